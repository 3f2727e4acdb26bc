import { DEFAULT_UNITS, type SliderKey, toSi } from '@ctc/contract'
import fc from 'fast-check'
import {
  confirmSetup,
  installPart,
  mergeReadouts,
  parseEnds,
  pinRange,
  seemsMistyped,
  setInGame,
  sliderRange,
  snapValue,
  targetText,
  withUnits,
} from '../src'
import { changeOf, COUPE, gameCar, readout, setupOf, shoot, trueRange, tune } from './game'

const STATS = readout('stats', { ...COUPE })
const setupWith = (...shots: ReturnType<typeof readout>[]) => confirmSetup(mergeReadouts([STATS, ...shots]))
const height = (value: number, position: number, unit = 'in') =>
  readout('springs', { rideHeightFront: { value, position, unit } })

describe('one shot', () => {
  test('gives a spring’s range when the knob agrees with the weight', () => {
    expect(sliderRange(setupOf(gameCar()), 'springFront', 'metric')).toEqual({
      unit: 'lb/in',
      step: 0.1,
      decimals: 1,
      range: { min: 319.8, max: 1598.8 },
      flagged: false,
    })
  })

  test('flags factory springs that break the rule, and leads with the knob', () => {
    const change = changeOf(
      tune(setupWith(readout('springs', { springFront: { value: 440, position: 0.6, unit: 'lb/in' } })), 'balanced')
        .changes,
      'springFront',
    )!
    expect(change).toMatchObject({ from: 440, fromPosition: 0.6, flagged: true, byKnob: true })
    expect(targetText(change)).toBe('a third along (about 298.9 lb/in)')
  })

  test('solves a rally rear spring’s floor, and flags only a value near it', () => {
    const rearFor = (frontWeightPct: number) => {
      const car = gameCar({ frontWeightPct }, { springs: 'rally' })
      const { changes, ranges } = tune(setupOf(car), 'crossCountry')
      expect(ranges.springRear!.min / trueRange(car, 'springRear').min).toBeCloseTo(1, 2)
      return changeOf(changes, 'springRear')!
    }
    expect([rearFor(50).flagged, rearFor(60).flagged]).toEqual([false, true])
  })

  test('places a usual span for ride height and aero, flagged', () => {
    const setup = setupWith(height(5.2, 0.5), readout('aero', { aeroFront: { value: 160, position: 0.5, unit: 'lb' } }))
    expect(sliderRange(setup, 'rideHeightFront', 'metric')).toMatchObject({
      range: { min: 4.2, max: 6.2 },
      flagged: true,
    })
    expect(sliderRange(setup, 'aeroFront', 'metric')).toMatchObject({ range: { min: 120, max: 200 }, flagged: true })
    expect(sliderRange(setup, 'aeroRear', 'metric')).toMatchObject({ unit: 'lb', range: undefined, flagged: true })
  })

  test('a flagged slider changes only when its knob must move by 0.05', () => {
    const changeAt = (position: number) =>
      changeOf(tune(setupWith(height(5.2, position)), 'handling').changes, 'rideHeightFront')
    expect(changeAt(0.04)).toBeUndefined()
    expect(targetText(changeAt(0.1)!)).toBe('all the way left')
  })

  test('a guess is stored as a knob, never as a value', () => {
    const setup = setupWith(height(5.2, 0.5))
    const after = setInGame(setup, tune(setup, 'handling').changes)
    expect([after.values.rideHeightFront, after.knobs.rideHeightFront, after.unconfirmed.caster]).toEqual([
      undefined,
      0,
      { value: 6.7 },
    ])
    expect(changeOf(tune(after, 'rally').changes, 'rideHeightFront')).toMatchObject({
      from: null,
      fromPosition: 0,
      to: null,
      position: 0.75,
    })
  })
})

describe('two shots', () => {
  test('half a track apart pin the range, in one capture or in two', () => {
    const inTwo = confirmSetup(mergeReadouts([height(6, 1)]), setupWith(height(4.8, 0.2)))
    for (const setup of [setupWith(height(4.8, 0.2), height(6, 1)), inTwo]) {
      expect(sliderRange(setup, 'rideHeightFront', 'metric')).toMatchObject({
        range: { min: 4.5, max: 6 },
        flagged: false,
      })
    }
  })

  test('do not when closer, contradictory, or of different builds', () => {
    const rebuilt = confirmSetup(
      mergeReadouts([readout('stats', { weightKg: 1300 }), height(6, 1)]),
      installPart(setupWith(height(4.8, 0.2)), 'rallySprings'),
    )
    for (const setup of [
      setupWith(height(4.8, 0.2), height(5.4, 0.6)),
      setupWith(height(6, 0.2), height(4.8, 1)),
      rebuilt,
    ]) {
      expect(sliderRange(setup, 'rideHeightFront', 'metric').flagged).toBe(true)
    }
  })

  test('never give a value off the real slider, although knobs are read with an error', () => {
    const knob = (min: number, max: number) =>
      fc.tuple(fc.double({ min, max, noNaN: true }), fc.double({ min: -0.01, max: 0.01, noNaN: true }))
    fc.assert(
      fc.property(
        knob(0, 0.24),
        knob(0.76, 1),
        fc.constantFrom('handling', 'crossCountry', 'dragMile'),
        (left, right, style) => {
          const shots = [left, right].flatMap(([at, error]) => {
            const car = gameCar(
              {},
              { settings: { rideHeightFront: toSi(4.5 + 1.5 * at, 'in'), aeroFront: toSi(99 + 67 * at, 'lb') } },
            )
            return (['springs', 'aero'] as const).map((page) => {
              const shot = shoot(car, page)
              const reading = shot.fields.rideHeightFront ?? shot.fields.aeroFront!
              reading.position = Math.min(1, Math.max(0, reading.position! + error))
              return shot
            })
          })
          const setup = setupWith(...shots)
          for (const field of ['rideHeightFront', 'aeroFront'] as SliderKey[]) {
            expect(sliderRange(setup, field, 'metric').flagged).toBe(false)
            expect(tune(setup, style).values[field]).toBeGreaterThanOrEqual(trueRange(gameCar(), field).min)
            expect(tune(setup, style).values[field]).toBeLessThanOrEqual(trueRange(gameCar(), field).max)
          }
        },
      ),
      { seed: 4, numRuns: 200 },
    )
  })
})

describe('typed ends', () => {
  const setup = setupWith(height(15.5, 0.2, 'cm'))
  const endsOf = (min, max) => parseEnds(setup, 'rideHeightFront', { min, max }, 'cm')

  test('pin the range, and centimetres say nearest', () => {
    const change = changeOf(
      tune(pinRange(setup, 'rideHeightFront', endsOf('14,8', '18.2')), 'handling').changes,
      'rideHeightFront',
    )!
    expect(change).toMatchObject({ to: 14.8, flagged: false })
    expect(targetText(change)).toBe('14.8 cm or nearest')
  })

  test('a difference under 0.3 cm is no change', () => {
    expect(
      changeOf(
        tune(pinRange(setup, 'rideHeightFront', endsOf(15.3, 18.2)), 'handling').changes,
        'rideHeightFront',
      ),
    ).toBeUndefined()
  })

  test.each([
    [18, 14, 'left end must be lower'],
    [16, 18, 'is now 15.5 cm'],
    ['', 18, 'is missing'],
    [14, 1820, 'must be from'],
  ])('%j to %j are refused', (min, max, message) => {
    expect(() => endsOf(min, max)).toThrow(message)
  })

  test.each([
    [14.8, 18.2, false],
    [1.48, 18.2, true],
    [12.8, 18.2, true],
    [14.8, 82, true],
  ])('%d to %d seem mistyped: %s', (min, max, expected) => {
    expect(seemsMistyped(setup, 'rideHeightFront', endsOf(min, max))).toBe(expected)
  })
})

describe('values that are asked for', () => {
  const changesTo = (current, values, units = {}) =>
    tune(current, 'balanced', { own: withUnits(values, units) }).changes.filter(({ field }) => field in values)
  const setup = setupOf(gameCar({}, { locked: ['antirollRear'] }))

  test('are clamped, put on a step and filtered', () => {
    const values = {
      tirePressureFront: 33.1,
      finalDrive: 7,
      gear7: 0.6,
      antirollRear: 20,
      reboundFront: 23,
      springFront: 9000,
      diffFrontAccel: 50,
      camberFront: -1.26,
    }
    expect(changesTo(setup, values).map(({ field, to }) => [field, to])).toEqual([
      ['finalDrive', 6.1],
      ['camberFront', -1.3],
      ['springFront', 1582.9],
      ['reboundFront', 20],
    ])
  })

  test('are converted from their units', () => {
    expect(changesTo(setup, { tirePressureRear: 2 }, DEFAULT_UNITS.metric)).toMatchObject([
      { from: 33, to: 29, unit: 'psi' },
    ])
  })

  test('keep their number where the range is unknown, and invent no knob', () => {
    const bare = setupWith()
    const after = setInGame(bare, changesTo(bare, { rideHeightFront: 5.2 }))
    expect([after.values, after.knobs]).toEqual([{}, {}])
    expect(after.unconfirmed).toEqual({ rideHeightFront: { value: 5.2, unit: 'in' } })
  })

  test('snap alone too', () => {
    expect([snapValue(setup, 'tirePressureFront', 30.3, 'metric'), snapValue(setup, 'gear1', 0.1, 'metric')]).toEqual([
      30.5, 0.48,
    ])
  })
})
