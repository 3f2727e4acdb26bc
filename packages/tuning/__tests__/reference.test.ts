import fs from 'node:fs'
import { PAGE_TYPES, type Range, type SliderKey } from '@ctc/contract'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import { confirmSetup, mergeReadouts, parseCar, setupFromTyped, TUNE_STYLES } from '../src'
import { readout, tune } from './game'

const readJson = (file: string) => JSON.parse(fs.readFileSync(referencePath(file), 'utf8'))

describeWithReference('the drawn cars', () => {
  const carOf = (name: string) => {
    const labels = readJson('screens/drawn/labels.json').filter(({ file }: any) => file.startsWith(`${name}/`))
    const shots = labels.map(({ pageType, fields, units = {}, positions = {}, locked = [], topGearSpeed, game }: any) =>
      readout(
        pageType,
        {
          ...Object.fromEntries(
            Object.entries(fields).map(([key, value]) => [key, { value, unit: units[key], position: positions[key] }]),
          ),
          topGearSpeed: topGearSpeed && { value: topGearSpeed, unit: units.topSpeed },
          game,
        },
        { locked, gearList: { endSeen: true } },
      ),
    )
    expect(shots).toHaveLength(PAGE_TYPES.length)
    const trueRanges: Record<string, Range> = Object.assign({}, ...labels.map((label: any) => label.trueRanges))
    return { setup: confirmSetup(mergeReadouts(shots)), trueRanges }
  }

  test.each(['gr86', 'civic', 'supra', 'quattro', 'focus'])(
    'no unflagged value of the %s leaves its slider',
    (name) => {
      const { setup, trueRanges } = carOf(name)
      const unflagged = TUNE_STYLES.flatMap((style) => tune(setup, style).changes).filter(
        ({ flagged, field }) => !flagged && trueRanges[field],
      )
      expect(unflagged.length).toBeGreaterThan(10)
      expect(unflagged.filter(({ field, to }) => to! < trueRanges[field].min || to! > trueRanges[field].max)).toEqual(
        [],
      )
    },
  )

  test.each(['gr86', 'civic', 'supra', 'quattro'])('one shot gives the %s’s spring ranges within 2%%', (name) => {
    const { setup, trueRanges } = carOf(name)
    for (const field of ['springFront', 'springRear'] as const) {
      const { min, max } = tune(setup, 'balanced').ranges[field]!
      expect(
        Math.max(Math.abs(min / trueRanges[field].min - 1), Math.abs(max / trueRanges[field].max - 1)),
      ).toBeLessThan(0.02)
    }
  })

  test.each(['gr86', 'civic', 'supra', 'quattro', 'focus'])(
    'the %s’s tunes, typed back in with no shots, change nothing',
    (name) => {
      const { setup } = carOf(name)
      for (const style of TUNE_STYLES) {
        const { values, units } = tune(setup, style)
        const byField = {
          tirePressureFront: units.pressure,
          springFront: units.springRate,
          rideHeightFront: units.height,
          aeroFront: units.downforce,
        }
        expect([
          style,
          tune(setupFromTyped(parseCar({ ...setup.car, values, units: byField })), style).changes,
        ]).toEqual([style, []])
      }
    },
  )
})

describeWithReference('real tunes that state a weight', () => {
  const NAMES: Partial<Record<SliderKey, string>> = {
    springFront: 'springF',
    springRear: 'springR',
    reboundFront: 'reboundF',
    reboundRear: 'reboundR',
  }

  test('have springs and rebound within a third of our road tunes’', () => {
    const real = readJson('game/real-tunes.json').tunes.filter(
      ({ weightKg, style }: any) => weightKg && style !== 'drift',
    )
    expect(real.length).toBeGreaterThan(4)
    for (const record of real) {
      const { values } = tune(
        setupFromTyped(parseCar({ ...record, values: {}, units: { springFront: record.units.spring.split(' ')[0] } })),
        record.style,
      )
      for (const [field, name] of Object.entries(NAMES)) {
        expect(Math.abs(record.values[name] / values[field as SliderKey]! - 1)).toBeLessThan(1 / 3)
      }
    }
  })
})
