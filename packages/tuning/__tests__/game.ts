import { allCars } from '@ctc/cars'
import {
  type BySlider,
  DEFAULT_UNITS,
  fromSi,
  GEAR_KEYS,
  type PageType,
  type Range,
  type Readout,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  slidersOn,
  type Tires,
  toSi,
  TUNING_PAGES,
} from '@ctc/contract'
import {
  type CarFigures,
  type Change,
  confirmSetup,
  generateTune,
  mergeReadouts,
  noteText,
  type SetupState,
  snapRatio,
  type Tune,
  type TuneOptions,
  type TuneStyle,
  type Units,
} from '../src'

/**
 * A stand-in for the game: a car whose true slider ends and speeds are known, and the readouts that shots of it would
 * give.
 */
export interface GameCar {
  figures: CarFigures
  units: Required<Units>
  springs: 'race' | 'rally'
  /** In SI units where the slider has a unit. */
  settings: BySlider<number>
  locked: SliderKey[]
  speedPerRatioKmh: number
  /** With the wings at their starting values. */
  topSpeedKmh: number
  hasGraph: boolean
  /** Scales the rear's share of the roll stiffness. Only a car that has one shows a Mech. Balance. */
  rollBias?: number
  tires?: Tires
}

export const COUPE: CarFigures = {
  powerKw: 300,
  weightKg: 1400,
  frontWeightPct: 52,
  drivetrain: 'RWD',
  game: 'fh6',
  piClass: 'A',
  piValue: 680,
}

export const LISTED = allCars()
  .flatMap(({ listings }) => listings)
  .map(({ game, stock: { powerKw, weightKg, frontWeightPct, drivetrain } }) =>
    ({ game, powerKw, weightKg, frontWeightPct, drivetrain }))
  .filter((figures) => Object.values(figures).every(Boolean)) as CarFigures[]

const STOCK_GEARS = {
  1: [1.1],
  2: [2, 1],
  4: [2.89, 1.99, 1.35, 1],
  6: [4.14, 2.67, 1.82, 1.33, 1, 0.8],
  7: [4.17, 2.89, 2.17, 1.66, 1.32, 1.07, 0.85],
  10: [4, 2.9, 2.29, 1.85, 1.51, 1.25, 1.04, 0.87, 0.74, 0.62],
}
export const GEAR_COUNTS = [1, 2, 4, 6, 7, 10] as const

const DIFFS = {
  FWD: { diffFrontAccel: 30, diffFrontDecel: 10 },
  RWD: { diffRearAccel: 25, diffRearDecel: 35 },
  AWD: { diffFrontAccel: 30, diffFrontDecel: 10, diffRearAccel: 55, diffRearDecel: 13, diffCenterBalance: 60 },
}

export const gameCar = (
  figures: Partial<CarFigures> = {},
  more: Partial<GameCar> & { gears?: keyof typeof STOCK_GEARS } = {},
): GameCar => {
  const car = { ...COUPE, ...figures }
  const springRate = car.weightKg * (more.springs === 'rally' ? 65 : 95)
  return {
    figures: car,
    units: DEFAULT_UNITS.imperial,
    springs: 'race',
    locked: [],
    speedPerRatioKmh: 1050,
    topSpeedKmh: 42 * Math.cbrt(car.powerKw),
    hasGraph: true,
    ...more,
    settings: {
      tirePressureFront: toSi(33, 'psi'), tirePressureRear: toSi(33, 'psi'), finalDrive: 3.4,
      ...Object.fromEntries(STOCK_GEARS[more.gears ?? 6].map((ratio, gear) => [GEAR_KEYS[gear], ratio])),
      camberFront: -2,
      camberRear: -1.5,
      toeFront: 0,
      toeRear: 0,
      caster: 5,
      antirollFront: 39.2,
      antirollRear: 28.8,
      springFront: springRate,
      springRear: springRate,
      rideHeightFront: toSi(5.4, 'in'),
      rideHeightRear: toSi(5.4, 'in'),
      reboundFront: 12.1,
      reboundRear: 11.3,
      bumpFront: 7.6,
      bumpRear: 7.1,
      aeroFront: toSi(140, 'lb'),
      aeroRear: toSi(210, 'lb'),
      brakeBalance: 50,
      brakePressure: 100,
      ...DIFFS[car.drivetrain],
      ...more.settings,
    },
  }
}

const unitFor = (car: GameCar, field: SliderKey) => SLIDERS[field].quantity && car.units[SLIDERS[field].quantity]

/** A slider's real ends, as printed. */
export const trueRange = (car: GameCar, field: SliderKey): Range => {
  const kg = car.figures.weightKg
  const [min, max] = {
    springFront: car.springs === 'race' ? [40 * kg, 200 * kg] : [20 * kg, 100 * kg],
    springRear: car.springs === 'race' ? [40 * kg, 200 * kg] : [38 * kg, 100 * kg],
    rideHeightFront: [toSi(4.5, 'in'), toSi(6, 'in')],
    rideHeightRear: [toSi(4.5, 'in'), toSi(6, 'in')],
    aeroFront: [toSi(99, 'lb'), toSi(166, 'lb')],
    aeroRear: [toSi(116, 'lb'), toSi(282, 'lb')],
  }[field as string] ?? []
  const unit = unitFor(car, field)
  const { range, decimals } = scaleOf(field, unit)
  return (
    range ?? { min: Number(fromSi(min, unit!).toFixed(decimals)), max: Number(fromSi(max, unit!).toFixed(decimals)) }
  )
}

const gearsOf = (car: GameCar) => GEAR_KEYS.flatMap((gear) => car.settings[gear] ?? [])

/** Each gear's speed at the limiter. */
export const gearSpeedsKmh = (car: GameCar) =>
  gearsOf(car).map((ratio) => car.speedPerRatioKmh / ratio / car.settings.finalDrive!)

/** Each pound of downforce costs a little speed, by another law than the tune's own. */
export const trueTopSpeedKmh = ({ settings, topSpeedKmh, locked }: GameCar) => {
  const added = (field: SliderKey, startLb: number) =>
    locked.includes(field) ? 0 : fromSi(settings[field]!, 'lb') - startLb
  return topSpeedKmh * (1 - 0.00014 * added('aeroFront', 140) - 0.00028 * added('aeroRear', 210))
}

export const trueMechBalance = ({ settings, rollBias = NaN }: GameCar) => {
  const front = settings.antirollFront! + 5.7 * Math.sqrt(fromSi(settings.springFront!, 'lb/in'))
  const rear = rollBias * (settings.antirollRear! + 5.7 * Math.sqrt(fromSi(settings.springRear!, 'lb/in')))
  return rear / (front + rear)
}

export const readout = (pageType: PageType, values: Record<string, unknown>, more: Partial<Readout> = {}): Readout => ({
  pageType,
  fields: Object.fromEntries(
    Object.entries(values).flatMap(([key, value]) =>
      value === undefined
        ? []
        : [[key, typeof value === 'object' ? { confidence: 1, ...value } : { value, confidence: 1 }]],
    ),
  ),
  locked: [],
  ranges: {},
  candidates: [],
  ...pageType === 'gearing' && { gearList: { endSeen: true } },
  ...more,
})

export const shoot = (car: GameCar, page: PageType): Readout => {
  if (page === 'stats') {
    return readout(page, { ...car.figures, tires: car.tires })
  }
  const rows = slidersOn(page).filter((field) => car.settings[field] !== undefined)
  const fields: Record<string, unknown> = {}
  for (const field of rows.filter((each) => !car.locked.includes(each))) {
    const unit = unitFor(car, field)
    const exact = unit ? fromSi(car.settings[field]!, unit) : car.settings[field]!
    const { step } = scaleOf(field, unit)
    const { min, max } = trueRange(car, field)
    fields[field] = {
      value: Number((Math.round(exact / step) * step).toFixed(2)),
      unit,
      position: Math.min(1, Math.max(0, Number(((exact - min) / (max - min)).toFixed(3)))),
    }
  }
  if (page === 'gearing') {
    const speed = (kmh: number) => ({
      value: Number(fromSi(toSi(kmh, 'km/h'), car.units.speed).toFixed(1)),
      unit: car.units.speed,
    })
    const limiterKmh = gearSpeedsKmh(car).at(-1)!
    fields.topSpeed = speed(Math.min(trueTopSpeedKmh(car), limiterKmh))
    fields.topGearSpeed = car.hasGraph ? speed(limiterKmh) : undefined
    fields.graphEndSpeed = car.hasGraph ? speed(1.12 * trueTopSpeedKmh(car)) : undefined
  }
  if (page === 'antiroll' && car.rollBias) {
    fields.mechBalance = Number(trueMechBalance(car).toFixed(2))
  }
  return readout(page, fields, { locked: rows.filter((field) => car.locked.includes(field)) })
}

export const shootAll = (car: GameCar) =>
  mergeReadouts((['stats', ...TUNING_PAGES] as const).map((page) => shoot(car, page)))

export const setupOf = (car: GameCar, previous?: SetupState) => confirmSetup(shootAll(car), previous)

/**
 * The car after a player has followed the changes: by the knob where they lead with it, else by the number, and last by
 * the graph where the final drive is an instruction.
 */
export const follow = (car: GameCar, changes: Change[]): GameCar => {
  const settings = { ...car.settings }
  for (const { field, to, unit, position, byKnob } of changes.filter(({ instruction }) => !instruction)) {
    const { min, max } = trueRange(car, field)
    const printed = byKnob ? min + position * (max - min) : to!
    settings[field] = unit ? toSi(printed, unit) : printed
  }
  const { speedMs: namedMs, note } = changes.find(({ instruction }) => instruction)?.instruction ?? {}
  if (namedMs) {
    const axisMs = toSi(1.12 * trueTopSpeedKmh(car), 'km/h')
    const speedMs = note!.params!.percent ? Number(note!.params!.percent) / 100 * axisMs : namedMs
    const gears = gearsOf({ ...car, settings })
    const ratio = note!.key === 'NOTE_MOVE_TO_END_GEAR' ? gears[Number(note!.params!.gear) - 1] : gears.at(-1)!
    settings.finalDrive = snapRatio('finalDrive', toSi(car.speedPerRatioKmh, 'km/h') / speedMs / ratio)
  }
  return { ...car, settings }
}

export const tune = (setup: SetupState, style: TuneStyle, more: Partial<TuneOptions> = {}) =>
  generateTune(setup, { style, stripM: 800, unitSystem: 'imperial', ...more })

export const changeOf = (changes: Change[], field: SliderKey) => changes.find((change) => change.field === field)

export const ALL_BUT_TIRES = SLIDER_KEYS.filter((field) => SLIDERS[field].page !== 'tires')

/** Each gear's real speed at the limiter once the tune is set. */
export const speedsAfter = (car: GameCar, style: TuneStyle, more: Partial<TuneOptions> = {}) =>
  gearSpeedsKmh(follow(car, tune(setupOf(car), style, more).changes))

export const gearingOf = ({ changes }: Tune) => changes.filter(({ page }) => page === 'gearing')
export const notesOf = ({ notes }: Tune) => notes.map((note) => noteText(note)).join('\n')
export const instructedKmh = ({ changes }: Tune) => 3.6 * changeOf(changes, 'finalDrive')!.instruction!.speedMs

export const expectWithin = (value: number, expected: number, share: number) =>
  expect(Math.abs(value / expected - 1)).toBeLessThanOrEqual(share)
