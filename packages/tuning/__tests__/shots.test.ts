import { DEFAULT_UNITS, PAGE_TYPES } from '@ctc/contract'
import fc from 'fast-check'
import { confirmSetup, editField, gearRatios, hasOldFigures, isSameBuild, mergeReadouts } from '../src'
import { COUPE, gameCar, readout, setupOf, shoot, shootAll } from './game'

const STATS = readout('stats', { ...COUPE })
const named = (carId: string, score = 0.95) => ({
  candidates: [{ carId, label: carId, score, year: 2020, make: 'Make', model: carId, games: ['fh6' as const] }],
})

describe('merging', () => {
  test('pages in any order give the same readout', () => {
    const shots = PAGE_TYPES.map((page) => shoot(gameCar({}, { locked: ['aeroRear', 'caster'] }), page))
    fc.assert(fc.property(fc.shuffledSubarray(shots, { minLength: shots.length }), (shuffled) => {
      expect(mergeReadouts(shuffled)).toEqual(mergeReadouts(shots))
    }), { seed: 4, numRuns: 30 })
  })

  test('a new padlock drops the value, and a new value the padlock', () => {
    const merged = mergeReadouts([
      readout('aero', { aeroFront: 100 }, { locked: ['aeroRear'] }),
      readout('aero', { aeroRear: 200 }, { locked: ['aeroFront'] }),
    ])
    expect([Object.keys(merged.fields), merged.locked]).toEqual([['aeroRear'], ['aeroFront']])
  })

  test('a graph does not outlive the gears that it drew', () => {
    expect(
      mergeReadouts([shoot(gameCar(), 'gearing'), readout('gearing', { gear1: 3 })]).fields,
    ).not.toHaveProperty('topGearSpeed')
  })

  test('Mech. Balance and top speed last only while the sliders that they came from stand', () => {
    const bars = readout('antiroll', { antirollFront: 20, antirollRear: 30, mechBalance: 0.55 })
    const after = (...shots) => mergeReadouts([shoot(gameCar(), 'springs'), bars, ...shots]).fields.mechBalance?.value
    expect(after(readout('antiroll', { antirollFront: 20, antirollRear: 30 }))).toBe(0.55)
    expect(after(readout('antiroll', { antirollFront: 25, antirollRear: 30 }))).toBeUndefined()
    expect(
      after(readout('antiroll', { antirollFront: { value: 25, confidence: 0.4 }, antirollRear: 30 })),
    ).toBeUndefined()
    expect(after(shoot(gameCar({}, { springs: 'rally' }), 'springs'))).toBeUndefined()

    const wings = [100, 160].map((aeroFront) => readout('aero', { aeroFront }))
    const { topSpeed, topGearSpeed } = mergeReadouts([wings[0], shoot(gameCar(), 'gearing'), wings[1]]).fields
    expect([topSpeed, topGearSpeed]).toEqual([undefined, expect.anything()])
  })

  test('the stats page’s name, PI and candidates outrank a header’s', () => {
    const merged = mergeReadouts([
      readout('stats', { name: 'Coupe GT', piValue: 680 }, named('coupe', 0.8)),
      readout('tires', { name: 'Coupe', piValue: 655 }, named('coupe', 1)),
    ])
    expect(merged).toMatchObject({
      fields: { name: { value: 'Coupe GT' }, piValue: { value: 680 } },
      candidates: [{ score: 0.8 }],
    })
  })

  test('a badge settles the game', () => {
    expect(mergeReadouts([readout('tires', { piClass: 'A', piValue: 728 })]).fields.game?.value).toBe('fh5')
    expect(mergeReadouts([readout('tires', { piClass: 'D', piValue: 300 })]).fields.game).toBeUndefined()
  })

  test('an edit is trusted and keeps the knob', () => {
    const merged = mergeReadouts([readout('diff', { diffRearAccel: { value: 35, confidence: 0.69, position: 0.55 } })])
    expect(editField(merged, 'diffRearAccel', 55).fields.diffRearAccel).toEqual({
      value: 55,
      confidence: 1,
      position: 0.55,
    })
    expect(editField(merged, 'diffRearAccel', undefined).fields).not.toHaveProperty('diffRearAccel')
  })

  test('saving names the figure that is missing', () => {
    expect(() => confirmSetup(editField(mergeReadouts([STATS]), 'weightKg', undefined))).toThrow(
      'Weight (weightKg) is missing.',
    )
  })
})

describe('updating a car', () => {
  const setup = setupOf(gameCar())
  const update = (...shots: ReturnType<typeof readout>[]) => confirmSetup(mergeReadouts(shots), setup)

  test('keeps the build through other units and their rounding', () => {
    const next = update(
      readout('stats', { powerKw: 299.8, weightKg: 1400.4 }),
      readout('tires', { tirePressureFront: { value: 2.1, unit: 'bar' } }),
    )
    expect(isSameBuild(setup, next)).toBe(true)
    expect(next).toMatchObject({
      car: COUPE,
      measured: setup.measured,
      units: { ...DEFAULT_UNITS.imperial, pressure: 'bar' },
      values: { tirePressureFront: 2.1, tirePressureRear: 2.3 },
    })
  })

  test.each([
    ['power', readout('stats', { powerKw: 340 })],
    ['a header’s PI', readout('tires', { piValue: 700 })],
    ['a padlock', readout('aero', {}, { locked: ['aeroRear'] })],
    ['the kind of springs', shoot(gameCar({}, { springs: 'rally' }), 'springs')],
  ])('is another build, whose figures are asked for, after %s', (_, shot) => {
    const next = update(shot)
    expect([isSameBuild(setup, next), hasOldFigures(next), next.values.brakeBalance]).toEqual([false, true, 50])
  })

  test('takes a new gearbox whole', () => {
    const next = confirmSetup(
      shootAll(gameCar({}, { gears: 4, speedPerRatioKmh: 900 })),
      setup,
    )
    expect([isSameBuild(setup, next), next.gearCount, gearRatios(next.values)])
      .toEqual([false, 4, [2.89, 1.99, 1.35, 1]])
    expect(next.measured.panel.speedPerRatioMs).toBeCloseTo(250, 0)
  })
})
