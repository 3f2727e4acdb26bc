import {
  DEFAULT_UNITS,
  DRIVETRAINS,
  GAMES,
  GEAR_KEYS,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  TIRES,
  toSi,
  unitsOf,
} from '@ctc/contract'
import fc from 'fast-check'
import {
  type CarFigures,
  confirmSetup,
  isSameBuild,
  gearRatios,
  keptValue,
  parseCar,
  setInGame,
  setupFromTyped,
  stripLengthM,
  type Tune,
  TUNE_STYLES,
  type TuneStyle,
} from '../src'
import {
  ALL_BUT_TIRES,
  follow,
  gameCar,
  type GameCar,
  GEAR_COUNTS,
  gearSpeedsKmh,
  LISTED,
  setupOf,
  shootAll,
  trueRange,
  tune,
} from './game'

const METRIC_SETS = [DEFAULT_UNITS.metric, { ...DEFAULT_UNITS.metric, springRate: 'N/mm' as const }]

const unitIn = ({ units }: Tune, field: SliderKey) => SLIDERS[field].quantity && units[SLIDERS[field].quantity]

/** Plain checks rather than `expect`, which would be too slow for ten thousand tunes. */
const faultsOf = (car: GameCar, style: TuneStyle, result: Tune): string[] => {
  const { values, ranges, changes } = result
  const faults: string[] = []
  const check = (holds: boolean, fault: string) => holds || faults.push(fault)
  for (const [field, value] of Object.entries(values) as [SliderKey, number][]) {
    const { step } = scaleOf(field, unitIn(result, field))
    check(value >= ranges[field]!.min && value <= ranges[field]!.max, `${field} is out of range`)
    check(
      Math.abs(value / step - Math.round(value / step)) < 1e-6 && !Object.is(value, -0),
      `${field} is off its step`,
    )
  }
  for (const { field, from, to, unit, flagged, position } of changes) {
    const { min, max } = trueRange(car, field)
    check(
      from === null || to === null || Math.abs(to - from) > scaleOf(field, unit).step - 1e-6,
      `${field} changes by under a step`,
    )
    check(flagged || (to! >= min && to! <= max), `${field} is off the real slider`)
    check(position >= 0 && position <= 1 && to === (values[field] ?? null), `${field} disagrees with its value`)
    check(!car.locked.includes(field), `${field} is locked`)
  }
  const [gears, count] = [gearRatios(values), gearRatios(car.settings).length]
  check(
    // Hidden gears may have nothing to be worked out from.
    (gears.length === count || (gears.length === 0 && car.locked.includes('gear1')))
    && result.gearing.gearsUsed <= count
    && gears.every((ratio, gear) => gear === 0 || ratio < gears[gear - 1]),
    'gears do not fall',
  )
  check(
    stripLengthM(style, 1) !== undefined
    || (values.bumpFront! < values.reboundFront! && values.bumpRear! < values.reboundRear!),
    'bump is over rebound',
  )
  const driven = car.figures.drivetrain === 'FWD' && /drift/i.test(style) ? 'RWD' : car.figures.drivetrain
  check(
    'diffFrontAccel' in values === (driven !== 'RWD')
    && 'diffRearAccel' in values === (driven !== 'FWD')
    && 'diffCenterBalance' in values === (driven === 'AWD'),
    'wrong differential',
  )
  return faults
}

/** The sliders whose values differ by more than their two units' rounding. */
const unitFaults = (a: Tune, b: Tune, isDrag: boolean): string[] =>
  (Object.keys(a.values) as SliderKey[]).filter((field) => {
    const [unitA, unitB] = [unitIn(a, field), unitIn(b, field)]
    if (SLIDERS[field].page === 'gearing') {
      // A drag search can tip either way between two gearboxes that are equally quick.
      return (
        field !== 'finalDrive'
        && !isDrag
        && Math.abs((a.values.finalDrive! * a.values[field]!) / (b.values.finalDrive! * b.values[field]!) - 1) > 0.03
      )
    }
    if (!unitA || !unitB) {
      return a.values[field] !== b.values[field]
    }
    const [si, rounding] = [
      toSi(a.values[field]!, unitA),
      toSi(scaleOf(field, unitA).step, unitA) + toSi(scaleOf(field, unitB).step, unitB),
    ]
    return Math.abs(si - toSi(b.values[field]!, unitB)) > Math.max(rounding, (unitB === 'cm' ? 0.03 : 0.015) * si)
  })

test('every listed car gets a sound tune in a third of the styles, and the same one in every unit', () => {
  expect(LISTED.length).toBeGreaterThan(1400)
  const faults = LISTED.flatMap((figures, index) => {
    const build = { gears: GEAR_COUNTS[index % GEAR_COUNTS.length], springs: index % 5 ? 'race' : 'rally' } as const
    const cars = [DEFAULT_UNITS.imperial, METRIC_SETS[(index % 7) % 2]].map((units) =>
      gameCar(figures, { ...build, units }),
    )
    const setups = cars.map((car) => setupOf(car))
    return TUNE_STYLES.filter((_, place) => (index + place) % 3 === 0 || index % 50 === 0).flatMap((style) => {
      const tunes = setups.map((setup) => tune(setup, style))
      const found = tunes.flatMap((each, units) => [
        ...faultsOf(cars[units], style, each),
        ...(units ? unitFaults(tunes[0], each, style.startsWith('drag')) : []),
      ])
      return found.map((fault) => `${index} ${JSON.stringify(figures)} ${style}: ${fault}`)
    })
  })
  expect(faults.slice(0, 10)).toEqual([])
}, 300_000)

const unitChoice = <Q extends Parameters<typeof unitsOf>[0]>(quantity: Q) => fc.constantFrom(...unitsOf(quantity))

const anyFigures = fc.record({
  powerKw: fc.integer({ min: 1, max: 3000 }),
  weightKg: fc.integer({ min: 100, max: 10_000 }),
  frontWeightPct: fc.integer({ min: 20, max: 80 }),
  drivetrain: fc.constantFrom(...DRIVETRAINS),
  game: fc.constantFrom(...GAMES),
})

const carsOf = (figures: fc.Arbitrary<CarFigures>) =>
  fc
    .tuple(
      figures,
      fc.record({
        units: fc.record({
          pressure: unitChoice('pressure'),
          springRate: unitChoice('springRate'),
          height: unitChoice('height'),
          downforce: unitChoice('downforce'),
          speed: unitChoice('speed'),
        }),
        gears: fc.constantFrom(...GEAR_COUNTS),
        springs: fc.constantFrom('race' as const, 'rally' as const),
        speedPerRatioKmh: fc.integer({ min: 700, max: 1250 }),
        hasGraph: fc.boolean(),
        rollBias: fc.constantFrom(undefined, 0.8, 1, 1.2),
        tires: fc.constantFrom(undefined, ...TIRES),
        locked: fc.constantFrom<SliderKey[]>(
          [],
          [],
          GEAR_KEYS,
          ['aeroRear', 'antirollFront', 'diffFrontDecel', 'diffRearDecel'],
          ALL_BUT_TIRES,
        ),
      }),
    )
    .map(([car, more]) => gameCar(car, more))

const anyCar = carsOf(fc.oneof(anyFigures, fc.constantFrom(...LISTED)))
const anyStyle = fc.constantFrom(...TUNE_STYLES)
const anyStrip = fc.integer({ min: 50, max: 5000 })
const RUNS = { seed: 4, numRuns: 300 }

test('any car that can be typed gets a sound tune, whatever is locked', () => {
  fc.assert(fc.property(anyCar, anyStyle, anyStrip, (car, style, stripM) => {
    expect(faultsOf(car, style, tune(setupOf(car), style, { stripM }))).toEqual([])
  }), RUNS)
}, 60_000)

test('a tune that was set changes nothing, also after storage and after new shots', () => {
  fc.assert(fc.property(anyCar, anyStyle, anyStyle, anyStrip, (stock, earlierStyle, finalStyle, stripM) => {
    let [car, setup] = [stock, setupOf(stock)]
    for (const style of [earlierStyle, finalStyle]) {
      const { changes } = tune(setup, style, { stripM })
      car = follow(car, changes)
      setup = JSON.parse(JSON.stringify(setInGame(setup, changes)))
      expect(tune(setup, style, { stripM }).changes).toEqual([])
      const reshot = confirmSetup(shootAll(car), setup)
      expect(isSameBuild(setup, reshot)).toBe(true)
      setup = reshot
      // With no graph, gears that had capped the panel can hide that the car is faster until they are changed.
      const wasCapped = !stock.hasGraph && gearSpeedsKmh(stock).at(-1)! < stock.topSpeedKmh
      expect(tune(setup, style, { stripM }).changes.filter(({ page }) => !wasCapped || page !== 'gearing')).toEqual([])
    }
  }), RUNS)
}, 60_000)

test('kept values stand, and the rest is a sound tune that changes nothing once it is set', () => {
  const anyKept = fc.subarray(SLIDER_KEYS.filter((field) => /^(final|gear|antiroll|spring|aero|tire)/.test(field)))
  fc.assert(fc.property(anyCar, anyStyle, anyStrip, anyKept, (car, style, stripM, fields) => {
    const setup = setupOf(car)
    const kept = fields.slice(0, 4).filter((field) => setup.values[field] !== undefined)
    const options = { stripM, own: Object.fromEntries(kept.map((field) => [field, keptValue(setup, field)])) }
    const result = tune(setup, style, options)
    expect(result.changes.filter(({ field }) => kept.includes(field))).toEqual([])
    expect(kept.map((field) => result.values[field])).toEqual(kept.map((field) => setup.values[field]))
    expect(faultsOf(car, style, result)).toEqual([])
    expect(tune(setInGame(setup, result.changes), style, options).changes).toEqual([])
  }), RUNS)
}, 60_000)

const typedBack = (figures: CarFigures, result: Tune) => {
  const fields = Object.keys(result.values) as SliderKey[]
  return parseCar({
    ...figures,
    values: result.values,
    units: Object.fromEntries(fields.map((field) => [field, unitIn(result, field)])),
  })
}

test('a typed car’s tune, typed back in, changes nothing', () => {
  fc.assert(
    fc.property(
      anyFigures,
      anyStyle,
      anyStrip,
      fc.constantFrom('metric' as const, 'imperial' as const),
      (figures, style, stripM, unitSystem) => {
        const first = tune(setupFromTyped(parseCar(figures)), style, { stripM, unitSystem })
        const again = tune(setupFromTyped(typedBack(figures, first)), style, { stripM })
        expect(again.changes).toEqual([])
        expect(again.values).toEqual(first.values)
      },
    ),
    RUNS,
  )
}, 60_000)

test('a photographed car’s tune, typed over the same shots, changes no number', () => {
  fc.assert(fc.property(anyCar, anyStyle, anyStrip, (car, style, stripM) => {
    const first = tune(setupOf(car), style, { stripM })
    const { changes } = tune(setupFromTyped(typedBack(car.figures, first), shootAll(car)), style, { stripM })
    expect(changes.filter(({ to }) => to !== null)).toEqual([])
  }), RUNS)
}, 60_000)
