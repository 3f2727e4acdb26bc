import { type Drivetrain, DRIVETRAINS, type SliderKey, TIRES, type Tires, toSi } from '@ctc/contract'
import { parseCar, setupFromTyped, type TuneStyle } from '../src'
import { COUPE, tune } from './game'

/**
 * What the tuning guides give for each style (docs/credits.md), widened where players' real tunes go further, and for
 * springs and bars where the split by weight takes a lopsided car past them. A topic's
 * band holds for both axles unless it has a pair. Ride height, aero and springs are knob positions.
 */
type Band = [number, number]
type Bands = Partial<Record<SliderKey, Band>>

const axles = (topic: string, front: Band, rear = front): Bands => ({
  [`${topic}Front`]: front,
  [`${topic}Rear`]: rear,
})
const diff = (axle: 'Front' | 'Rear', accel: Band, decel: Band): Bands => ({
  [`diff${axle}Accel`]: accel,
  [`diff${axle}Decel`]: decel,
})

const ROAD_DIFFS = {
  FWD: diff('Front', [15, 30], [0, 20]),
  RWD: diff('Rear', [40, 75], [10, 45]),
  AWD: {
    ...diff('Front', [10, 50], [0, 15]),
    ...diff('Rear', [50, 100], [3, 45]),
    diffCenterBalance: [60, 85] as Band,
  },
}
const ROAD_BARS = {
  FWD: axles('antiroll', [6, 22], [23, 43]),
  RWD: axles('antiroll', [17, 35], [18, 52]),
  AWD: axles('antiroll', [6, 37], [25, 65]),
}
const road = (drivetrain: Drivetrain): Bands => ({
  ...axles('tirePressure', [27, 33]),
  ...axles('camber', [-2, -1], [-1.5, -0.5]),
  ...axles('toe', [0, 0.1], [-0.2, 0]),
  caster: [5.5, 7],
  ...ROAD_BARS[drivetrain],
  ...axles('spring', [0.15, 0.54]),
  ...axles('rideHeight', [0, 0.1]),
  ...axles('rebound', [8, 14]),
  ...axles('bump', [4, 8]),
  ...axles('aero', [0.6, 1], [0.1, 1]),
  brakeBalance: [50, 56],
  brakePressure: [85, 125],
  ...ROAD_DIFFS[drivetrain],
})

const topSpeed = (drivetrain: Drivetrain): Bands => ({
  ...road(drivetrain),
  ...axles('tirePressure', [33, 40]),
  ...axles('camber', [-0.5, 0]),
  ...axles('toe', [0, 0]),
  caster: [7, 7],
  ...axles('aero', [0, 0]),
})

const STIFF: Band = [9, 20]
const SOFT: Band = [1, 5]
const drag = (drivetrain: Drivetrain): Bands => {
  const [driven, free]: Band[] = [[15, 25], [32, 55]]
  const [front, rear] = drivetrain === 'FWD' ? [SOFT, STIFF] : [STIFF, SOFT]
  return {
    ...axles('tirePressure', drivetrain === 'RWD' ? free : driven, drivetrain === 'FWD' ? free : driven),
    ...axles('camber', [-0.5, 0.5]),
    ...axles('toe', [0, 0]),
    caster: [7, 7],
    ...axles('antiroll', [33, 65]),
    ...axles('spring', [0, 0.25], [0.25, 0.8]),
    ...axles('rideHeight', [0, 0], [0.1, 0.4]),
    ...axles('bump', front, rear),
    ...axles('rebound', rear, front),
    ...axles('aero', [0, 0]),
    brakeBalance: [50, 50],
    brakePressure: [100, 100],
    ...diff('Front', [85, 100], [0, 20]),
    ...diff('Rear', [85, 100], [0, 20]),
    diffCenterBalance: [70, 80],
  }
}

const drift = (drivetrain: Drivetrain): Bands => ({
  ...axles('tirePressure', [26, 36], [30, 42]),
  ...axles('camber', [-5, -3], [-1.5, 0]),
  ...axles('toe', [0.2, 1.2], [-0.5, -0.1]),
  caster: [7, 7],
  ...axles('antiroll', [5, 12]),
  ...axles('spring', [0.05, 0.35]),
  ...axles('rideHeight', [0, 0.1]),
  ...axles('rebound', [4, 11]),
  ...axles('bump', [2, 6]),
  ...axles('aero', [0, 0]),
  brakeBalance: [68, 75],
  brakePressure: [55, 100],
  ...diff('Front', [10, 25], [0, 0]),
  ...diff('Rear', [100, 100], drivetrain === 'AWD' ? [10, 10] : [0, 20]),
  diffCenterBalance: [78, 90],
})

const compDrift = (drivetrain: Drivetrain): Bands => ({
  ...drift(drivetrain),
  ...axles('camber', [-5, -5], [-1, -0.5]),
  ...axles('toe', [1, 1], [-0.5, -0.2]),
  ...axles('spring', [0.12, 0.47]),
  ...axles('rideHeight', [0, 0]),
  ...axles('rebound', [4, 11], [4, 17]),
  diffRearDecel: drivetrain === 'AWD' ? [10, 10] : [0, 85],
  diffCenterBalance: [90, 100],
})

const rally = (drivetrain: Drivetrain): Bands => ({
  ...axles('tirePressure', [24, 30]),
  ...axles('camber', [-1.3, -0.8], [-0.9, -0.5]),
  ...axles('toe', [0, 0], [-0.1, 0]),
  caster: [5, 7],
  ...axles('antiroll', [7, 24]),
  ...axles('spring', [0.3, 0.67], [0.15, 0.6]),
  ...axles('rideHeight', [0.7, 0.8]),
  ...axles('rebound', [6, 9]),
  ...axles('bump', [1, 3.5]),
  ...axles('aero', [0, 0.5]),
  brakeBalance: [48, 52],
  brakePressure: [85, 125],
  ...{
    FWD: ROAD_DIFFS.FWD,
    RWD: diff('Rear', [50, 55], [10, 12]),
    AWD: { ...diff('Front', [30, 40], [0, 15]), ...diff('Rear', [55, 90], [10, 25]) },
  }[drivetrain],
  diffCenterBalance: [50, 75],
})

const crossCountry = (drivetrain: Drivetrain): Bands => ({
  ...rally(drivetrain),
  ...axles('tirePressure', [15.5, 21]),
  ...axles('camber', [-1.3, -0.5], [-0.8, -0.5]),
  ...axles('antiroll', [13, 26]),
  ...axles('spring', [0.12, 0.5], [0.05, 0.4]),
  ...axles('rideHeight', [0.7, 1]),
  brakeBalance: [46, 55],
  ...drivetrain === 'AWD' && { ...diff('Front', [35, 45], [5, 15]), ...diff('Rear', [55, 75], [15, 25]) },
  diffCenterBalance: [50, 70],
})

const FRONT_WEIGHTS = { FWD: [55, 60, 64], RWD: [40, 50, 58], AWD: [40, 50, 60] }
const CARS = DRIVETRAINS.flatMap((drivetrain) =>
  [[60, 700], [600, 700], [250, 1400], [150, 2800], [1400, 2200]].flatMap(([powerKw, weightKg]) =>
    FRONT_WEIGHTS[drivetrain].map((frontWeightPct) => ({ drivetrain, powerKw, weightKg, frontWeightPct }))))

/** The wings are typed, so that they are open in every style. */
const tuneOf = (car: object, style: TuneStyle) =>
  tune(setupFromTyped(parseCar({ ...car, values: { aeroFront: 100, aeroRear: 100 } })), style)

const settingsOf = (car: object, style: TuneStyle): [SliderKey, number][] => {
  const { values, changes } = tuneOf(car, style)
  const knobs = changes
    .filter(({ field }) => /^(spring|rideHeight|aero)/.test(field))
    .map(({ field, position }) => [field, position])
  return Object.entries({ ...values, ...Object.fromEntries(knobs) }).filter(
    ([field]) => !/^(gear|final)/.test(field),
  ) as [SliderKey, number][]
}

const isOutside = (value: number, band?: Band) => !band || value < band[0] || value > band[1]

test.each<[TuneStyle, (drivetrain: Drivetrain) => Bands]>([
  ['balanced', road],
  ['handling', road],
  ['topSpeed', topSpeed],
  ['dragQuarter', drag],
  ['dragHalf', drag],
  ['dragMile', drag],
  ['dragCustom', drag],
  ['drift', drift],
  ['compDrift', compDrift],
  ['rally', rally],
  ['crossCountry', crossCountry],
])('every chassis value of %s lies in the guides’ band, on any car', (style, bandsOf) => {
  // A drift tune is for the RWD swap, which takes weight off the nose.
  const cars = CARS.filter(({ drivetrain }) => drivetrain !== 'FWD' || !/drift/i.test(style))
  const outside = cars.flatMap((car) => {
    const settings = settingsOf(car, style)
    expect(settings.length).toBeGreaterThanOrEqual(23)
    return settings
      .filter(([field, value]) => isOutside(value, bandsOf(car.drivetrain)[field]))
      .map(([field, value]) => `${Object.values(car).join(' ')}: ${field} ${value}`)
  })
  expect(outside).toEqual([])
})

test.each([
  ['FWD', 62, [8, 15], [25, 40]],
  ['RWD', 52, [18, 25], [25, 35]],
  ['AWD', 55, [22, 30], [28, 38]],
] as const)(
  'an ordinary %s car’s bars lie in the narrower band of the guides',
  (drivetrain, frontWeightPct, front, rear) => {
    for (const style of ['balanced', 'handling'] as const) {
      const { values } = tuneOf({ ...COUPE, drivetrain, frontWeightPct }, style)
      expect([isOutside(values.antirollFront!, [...front]), isOutside(values.antirollRear!, [...rear])]).toEqual([
        false,
        false,
      ])
    }
  },
)

test('road springs are 2.6 to 3.4 Hz as the guides count it', () => {
  for (const car of CARS) {
    for (const style of ['balanced', 'handling', 'topSpeed'] as const) {
      const cornerKg = car.weightKg * car.frontWeightPct / 200
      const hz = Math.sqrt(toSi(tuneOf(car, style).values.springFront!, 'lb/in') / cornerKg) / (2 * Math.PI)
      expect(isOutside(hz, [2.6, 3.4])).toBe(false)
    }
  }
})

describe('the compound', () => {
  const pressures = (car: object, style: TuneStyle, tires: Tires) => {
    const { values } = tuneOf({ ...car, tires }, style)
    return [values.tirePressureFront!, values.tirePressureRear!]
  }

  test.each(['balanced', 'handling', 'topSpeed', 'drift', 'rally', 'crossCountry'] as const)(
    'raises %s pressure from off-road through street to slick',
    (style) => {
      for (const car of CARS) {
        const fronts = (['offroad', 'rally', 'street', 'sport', 'semiSlick', 'slick'] as const)
          .map((tires) => pressures(car, style, tires)[0])
        expect(fronts).toEqual([...new Set(fronts)].sort((a, b) => a - b))
      }
    },
  )

  const ROAD_BANDS: Partial<Record<Tires, Band>> = { slick: [28, 32.5], street: [24, 31], offroad: [27, 30] }
  test.each<[TuneStyle, (tires: Tires) => Band]>([
    ['balanced', (tires) => ROAD_BANDS[tires] ?? [27, 33]],
    ['handling', (tires) => ROAD_BANDS[tires] ?? [27, 33]],
    ['topSpeed', () => [33, 40]],
    ['rally', (tires) => (tires === 'offroad' ? [15.5, 21] : [24, 30.5])],
    ['crossCountry', (tires) => (tires === 'offroad' ? [15.5, 21] : [24, 30.5])],
  ])('keeps %s pressure in that compound’s band', (style, bandOf) => {
    const outside = CARS.flatMap((car) => TIRES.flatMap((tires) =>
      pressures(car, style, tires).filter((psi) => isOutside(psi, bandOf(tires))).map((psi) => `${tires} ${psi}`)))
    expect(outside).toEqual([])
  })

  test.each(['drift', 'compDrift'] as const)('leaves %s more rear pressure than balanced, in either unit', (style) => {
    for (const car of CARS) {
      for (const [tires, unitSystem] of [
        [undefined, 'metric'],
        ['slick', 'metric'],
        ['offroad', 'imperial'],
      ] as const) {
        const rear = (each: TuneStyle) =>
          tune(setupFromTyped(parseCar({ ...car, tires })), each, { unitSystem }).values.tirePressureRear!
        expect(rear(style)).toBeGreaterThan(rear('balanced'))
      }
    }
  })
})
