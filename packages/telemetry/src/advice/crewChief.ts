import { type BySlider, convertUnit, type Drivetrain, type SliderKey } from '@ctc/contract'
import { bestFinalDrive, bestFirstGear, bestGearing, type Course, type Gearing, timeGearing } from '@ctc/tuning'
import { pickBy, round, sum } from 'es-toolkit'
import type { Double } from '../double/double'
import { asSliders, wholeGearbox, type KnownGearbox } from '../double/gearbox'
import { stripOf, type CarHistory } from '../history'
import { slidersIn, undoesAdvice, type Advice } from './advice'
import { nudged } from './nudges'

/** Smaller gains are hidden. */
const MIN_GAIN_S = 0.01
/** The model moves a little with every run, so earlier advice is undone only for a gain past this share of the time. */
const MODEL_NOISE = 0.01

const ONE_SLIDER = [
  { key: 'FINAL_DRIVE', field: 'finalDrive', find: bestFinalDrive },
  { key: 'FIRST_GEAR', field: 'gear1', find: bestFirstGear },
] as const

const DRIVEN_TIRES: Record<Drivetrain, SliderKey[]> = {
  FWD: ['tirePressureFront'],
  RWD: ['tirePressureRear'],
  AWD: ['tirePressureFront', 'tirePressureRear'],
}
/** Drag tuners run the driven tires at 15–25 psi, and get there a few psi at a time. */
const PRESSURE_STEP_PSI = 4
const PRESSURE_FLOOR_PSI = 20
/** Assumed, and on the low side: no recording shows one car at two pressures. */
const GRIP_PER_PSI = 0.004

/** A change with its simulated time. */
type Trial = Advice & { timeS: number }

const lowerPressure = (course: Course, gearing: Gearing, history: CarHistory): Trial[] => {
  const { car, units, values: current } = history.setup
  const psiPerUnit = convertUnit(1, units.pressure ?? 'psi', 'psi')
  const letDown = (value: number) =>
    Math.min(value, Math.max(PRESSURE_FLOOR_PSI, value * psiPerUnit - PRESSURE_STEP_PSI) / psiPerUnit)
  const tires = DRIVEN_TIRES[car.drivetrain]
  // The gain is only assumed, so one step must be driven before the next is advised.
  if (tires.some((key) => (history.runs[history.runs.length - 1].values[key] ?? current[key]) !== current[key])) {
    return []
  }
  const values = nudged(history, Object.fromEntries(tires.map((key) => [key, letDown])))
  const dropPsi
    = (sum(tires.map((key) => (current[key] ?? 0) - (values[key] ?? current[key] ?? 0))) / tires.length) * psiPerUnit
  const model = { ...course.model, gripMs2: course.model.gripMs2 * (1 + GRIP_PER_PSI * dropPsi) }
  return [{ key: 'LAUNCH_PRESSURE', values, timeS: timeGearing({ ...course, model }, gearing).timeS }]
}

/** Where the slider's present value is not known, the change is given as a multiple of it. */
const moveOneSlider = (course: Course, gearbox: KnownGearbox): Trial[] =>
  ONE_SLIDER.flatMap(({ key, field, find }) => {
    const start = asSliders(gearbox)
    const found = find(course, start)
    const [from, to] = [start.gearing[field], found?.gearing[field]]
    if (!found || !from || !to) {
      return []
    }
    return gearbox.sliders === 'known'
      ? { key, timeS: found.timeS, values: { [field]: to } }
      : { key, timeS: found.timeS, values: {}, scaled: { field, factor: round(to / from, 2) } }
  })

/** The best gearing of all, after which no slider is left to gain from. */
const respace = (course: Course, gearbox: KnownGearbox, onRecord: BySlider<number>): Trial => {
  const { gearing, timeS } = bestGearing(course, wholeGearbox(gearbox))
  const start = asSliders(gearbox)
  const values = {
    known: pickBy(gearing, (value, key) => value !== start.gearing[key]),
    unread: gearing,
    // Setup leaves out a value that is on record already, and the game may not have it.
    outdated: slidersIn(gearing).some((key) => gearing[key] === onRecord[key]) ? {} : gearing,
  }[gearbox.sliders]
  return { key: 'GEAR_SET', timeS, values }
}

const regear = (course: Course, gearbox: KnownGearbox, { setup }: CarHistory): Trial[] => {
  const simple = moveOneSlider(course, gearbox)
  if (!gearbox.open.includes('gear2')) {
    return simple
  }
  const whole = respace(course, gearbox, setup.values)
  const isNeedless = simple.some(({ scaled, timeS }) => !scaled && timeS - whole.timeS < MIN_GAIN_S)
  return isNeedless ? simple : [whole, ...simple]
}

/** The changes that the double says are worth time over the car's strip, the largest first. */
export const askCrewChief = (double: Double, history: CarHistory): Advice[] => {
  const { model, shiftS, gearbox } = double
  const course = { model, shiftS, stripM: stripOf(history) }
  const { gearing } = asSliders(gearbox)
  const todayS = timeGearing(course, gearing).timeS
  return [...regear(course, gearbox, history), ...lowerPressure(course, gearing, history)]
    .map(({ timeS, ...advice }) => ({ ...advice, gainS: round(todayS - timeS, 3) }))
    .filter(({ gainS }) => gainS >= MIN_GAIN_S)
    .filter(
      ({ gainS, values }) => gainS > todayS * MODEL_NOISE || !undoesAdvice(values, history.setup.values, history.runs),
    )
    .sort((a, b) => b.gainS - a.gainS)
}
