import { DEFAULT_UNITS, DRIVETRAINS, SLIDER_KEYS, slidersOn, toSi } from '@ctc/contract'
import {
  confirmSetup,
  english,
  formatValue,
  mergeReadouts,
  noteText,
  parseCar,
  setupFromTyped,
  targetText,
  TUNE_STYLES,
  type TuneStyle,
} from '../src'
import { changeOf, COUPE, gameCar, setupOf, shoot, trueRange, tune } from './game'

const valuesFor = (style: TuneStyle, figures = {}) =>
  tune(setupFromTyped(parseCar({ ...COUPE, ...figures })), style).values

/** The frequency that the spring formula was given. */
const hzOf = (lbPerIn: number, cornerKg: number) => Math.sqrt(toSi(lbPerIn, 'lb/in') / 2.25 / cornerKg) / (2 * Math.PI)

describe('springs', () => {
  test.each<[TuneStyle, number, number]>([
    ['balanced', 2, 2],
    ['topSpeed', 2, 2],
    ['dragQuarter', 1.6, 2.4],
    ['drift', 1.8, 1.7],
    ['compDrift', 2, 1.9],
    ['rally', 1.6, 1.6],
    ['crossCountry', 1.45, 1.45],
  ])('%s is %d Hz front and %d Hz rear', (style, front, rear) => {
    const { springFront, springRear } = valuesFor(style)
    expect(hzOf(springFront!, 1400 * 0.52 / 2)).toBeCloseTo(front, 2)
    expect(hzOf(springRear!, 1400 * 0.48 / 2)).toBeCloseTo(rear, 2)
  })

  test('handling is up to a tenth stiffer than balanced', () => {
    for (const field of ['springFront', 'springRear'] as const) {
      const ratio = valuesFor('handling')[field]! / valuesFor('balanced')[field]!
      expect(ratio).toBeGreaterThan(1.03)
      expect(ratio).toBeLessThan(1.101)
    }
  })

  test('grip springs sit a third along the slider, not on its floor', () => {
    const car = gameCar(
      { weightKg: 1431, frontWeightPct: 50 },
      { units: DEFAULT_UNITS.metric, settings: { springFront: 220_000 } },
    )
    const { ranges, changes } = tune(setupOf(car), 'balanced')
    expect(ranges.springFront).toEqual({ min: 58.4, max: 291.8 })
    expect(changeOf(changes, 'springFront')).toMatchObject({
      to: 129.6,
      unit: 'kgf/mm',
      position: 0.305,
      flagged: false,
    })
  })

  test('metric units print ten times the physical rate', () => {
    const printed = (springRate: 'lb/in' | 'kgf/mm' | 'N/mm') =>
      tune(
        setupOf(
          gameCar(
            { weightKg: 1183, frontWeightPct: 50 },
            { units: { ...DEFAULT_UNITS.metric, springRate }, settings: { springFront: 200_000 } },
          ),
        ),
        'balanced',
      ).values.springFront
    expect([printed('lb/in'), printed('kgf/mm'), printed('N/mm')]).toEqual([600, 107.2, 1050.8])
  })

  test.each(['rally', 'crossCountry'] as const)('%s springs and ride height stay on rally sliders', (style) => {
    const car = gameCar({}, { springs: 'rally' })
    const { changes, ranges } = tune(setupOf(car), style)
    expect(ranges.springFront).toEqual(trueRange(car, 'springFront'))
    expect(changeOf(changes, 'springFront')!.position).toBeGreaterThan(0.3)
    expect(changeOf(changes, 'springRear')!.to).toBeGreaterThan(trueRange(car, 'springRear').min)
    expect(targetText(changeOf(changes, 'rideHeightFront')!)).toMatch(
      style === 'rally' ? /^three quarters along/ : /^all the way right/,
    )
  })
})

describe('signs and units', () => {
  test('a steadying rear toe is negative, and is worded as in', () => {
    const { toeFront, toeRear } = valuesFor('handling')
    expect([formatValue('toeFront', toeFront!), formatValue('toeRear', toeRear!), formatValue('toeRear', 0)]).toEqual([
      '0.1° (out)',
      '-0.1° (in)',
      '0.0°',
    ])
  })

  test('the photo’s units win, and Settings’ serve the pages that were not shot', () => {
    const setup = setupFromTyped(
      parseCar({ ...COUPE, values: { tirePressureFront: 2.3 }, units: { tirePressureFront: 'bar' } }),
    )
    expect(tune(setup, 'balanced', { unitSystem: 'imperial' }).units).toMatchObject({
      pressure: 'bar',
      springRate: 'lb/in',
      height: 'in',
    })
    expect(tune(setup, 'balanced', { unitSystem: 'metric' }).units).toMatchObject({
      pressure: 'bar',
      springRate: 'kgf/mm',
      height: 'cm',
    })
    expect(tune(setup, 'balanced').values.tirePressureRear).toBe(2)
  })

  test.each(TUNE_STYLES)('FH5 brake balance is left alone by %s, with the reason where FH6’s would move', (style) => {
    const car = gameCar({ game: 'fh5' }, { settings: { brakeBalance: 55 } })
    const { values, changes, notes } = tune(setupOf(car), style)
    expect([values.brakeBalance, changeOf(changes, 'brakeBalance')]).toEqual([55, undefined])
    expect(notes.map((note) => noteText(note)).join().includes('balance backward')).toBe(!style.startsWith('drag'))
    expect(tune(setupFromTyped(parseCar(car.figures)), style).settings).not.toHaveProperty('brakeBalance')
  })

  test('a current value off its slider’s step is changed from as it is, or stays as it is', () => {
    const setup = setupFromTyped(parseCar({ ...COUPE, values: { tirePressureFront: 30.2, tirePressureRear: 31.7 } }))
    const pressures = ({ changes }) => changes.filter(({ page }) => page === 'tires').map(({ from, to }) => [from, to])
    expect(pressures(tune(setup, 'balanced'))).toEqual([[31.7, 29.5]])
    expect(tune(setup, 'balanced', { own: { tirePressureRear: {} } }).values)
      .toMatchObject({ tirePressureFront: 30, tirePressureRear: 31.7 })
  })

  test('drag leaves the brakes as they are', () => {
    const { changes, values } = tune(
      setupOf(gameCar({}, { settings: { brakeBalance: 56, brakePressure: 120 } })),
      'dragHalf',
    )
    expect(changes.filter(({ page }) => page === 'brakes')).toEqual([])
    expect(values).toMatchObject({ brakeBalance: 56, brakePressure: 120 })
  })
})

describe('styles', () => {
  test.each<[TuneStyle, TuneStyle]>([
    ['balanced', 'handling'],
    ['drift', 'compDrift'],
    ['rally', 'crossCountry'],
  ])('%s and %s differ on most sliders', (a, b) => {
    expect(SLIDER_KEYS.filter((field) => valuesFor(a)[field] !== valuesFor(b)[field]).length).toBeGreaterThan(15)
  })

  test.each(DRIVETRAINS)('the %s bar split follows front weight point for point, from behind it', (drivetrain) => {
    const frontPct = (frontWeightPct: number) => {
      const { antirollFront, antirollRear } = valuesFor('balanced', { drivetrain, frontWeightPct })
      return 100 * antirollFront! / (antirollFront! + antirollRear!)
    }
    expect(frontPct(64) - frontPct(52)).toBeCloseTo(12, 0)
    expect(frontPct(50)).toBeLessThan(46)
  })

  test('a rear-heavy car’s bars follow its weight alone, and its road brakes stay at 50% or more', () => {
    const gt3 = { powerKw: 383, weightKg: 1430, frontWeightPct: 39 }
    expect(valuesFor('handling', gt3)).toMatchObject({ antirollFront: 21.1, antirollRear: 33, brakeBalance: 50 })
    const { antirollFront, antirollRear } = valuesFor('balanced', { drivetrain: 'AWD', frontWeightPct: 45 })
    expect(100 * antirollFront! / (antirollFront! + antirollRear!)).toBeCloseTo(45 - 11 / 2, 0)
  })

  test('FWD drag’s reasons speak of the front tires, and never of a squat', () => {
    const { changes } = tune(setupOf(gameCar({ drivetrain: 'FWD', frontWeightPct: 61 })), 'dragQuarter')
    const reasons = changes.map(({ reason }) => english(reason))
    expect(reasons.filter((reason) => /squat|to the rear/.test(reason))).toEqual([])
    expect(english(changeOf(changes, 'bumpRear')!.reason)).toContain('front tires')
  })

  test('weight and power move the values', () => {
    expect(valuesFor('balanced', { weightKg: 2200 }).tirePressureFront).toBeGreaterThan(
      valuesFor('balanced', { weightKg: 900 }).tirePressureFront!,
    )
    expect(valuesFor('balanced', { powerKw: 700 }).diffRearAccel).toBeGreaterThan(
      valuesFor('balanced', { powerKw: 150 }).diffRearAccel!,
    )
  })

  test('drag softens the driven tires', () => {
    expect(valuesFor('dragMile', { drivetrain: 'RWD' })).toMatchObject({
      tirePressureFront: 50,
      tirePressureRear: 19.5,
    })
    expect(valuesFor('dragMile', { drivetrain: 'FWD' })).toMatchObject({
      tirePressureFront: 19.5,
      tirePressureRear: 50,
    })
  })

  test('figures alone give every slider a value or a knob position, and a reason', () => {
    const { changes } = tune(setupFromTyped(parseCar({ ...COUPE, drivetrain: 'AWD' })), 'handling')
    expect(changes.map(({ field }) => field)).toEqual(SLIDER_KEYS.filter((field) => !/^gear\d/.test(field)))
    expect(changes.filter(({ to }) => to === null).map(({ field }) => field)).toEqual([
      'finalDrive',
      'rideHeightFront',
      'rideHeightRear',
      ...slidersOn('aero'),
    ])
    expect(english(changeOf(changes, 'bumpRear')!.reason)).toMatch(/^Softer than rebound/)
  })
})

test.each([
  ['imperial', ['gearing'], ['tires: psi']],
  ['imperial', ['gearing', 'tires'], ['springs: lb/in']],
  ['imperial', ['gearing', 'tires', 'springs'], []],
  ['imperial', [], []],
  ['metric', ['gearing'], []],
] as const)('under %s settings, a metric game’s %j raise doubt on %j', (unitSystem, pages, doubted) => {
  const car = gameCar({}, { units: DEFAULT_UNITS.metric })
  const setup = confirmSetup(mergeReadouts(['stats', ...pages].map((page) => shoot(car, page))))
  const notes = tune(setup, 'balanced', { unitSystem }).notes.filter(({ key }) => key === 'NOTE_OTHER_UNITS')
  expect(notes.map(({ topic, params }) => `${topic}: ${params.unit}`)).toEqual(doubted)
})
