import { convertUnit, type Drivetrain, type SliderKey } from '@ctc/contract'
import { bestFinalDrive, bestFirstGear, bestGearSet, type Course, timeGearing } from '@ctc/tuning'
import type { Double } from '../double/double'
import { valuesFor } from '../double/gearbox'
import { stripOf, type CarHistory } from '../history'
import { round, sum } from '../maths'
import { undoesAdvice, type Advice } from './advice'
import { nudged } from './nudges'

/** Smaller gains are hidden. */
const MIN_GAIN_S = 0.01
/** The model moves a little with every run, so earlier advice is undone only for a gain past this share of the time. */
const MODEL_NOISE = 0.01

const GEARING_CHANGES = [
  { key: 'FINAL_DRIVE', find: bestFinalDrive },
  { key: 'FIRST_GEAR', find: bestFirstGear },
  { key: 'GEAR_SET', find: bestGearSet },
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

const lowerPressure = (course: Course, { gearbox }: Double, history: CarHistory) => {
  const { car, units, values: current } = history.setup
  const psiPerUnit = convertUnit(1, units.pressure ?? 'psi', 'psi')
  const letDown = (value: number) =>
    Math.min(value, Math.max(PRESSURE_FLOOR_PSI, value * psiPerUnit - PRESSURE_STEP_PSI) / psiPerUnit)
  const tires = DRIVEN_TIRES[car.drivetrain]
  const values = nudged(history, Object.fromEntries(tires.map((key) => [key, letDown])))
  const dropPsi
    = (sum(tires.map((key) => (current[key] ?? 0) - (values[key] ?? current[key] ?? 0))) / tires.length) * psiPerUnit
  const model = { ...course.model, gripMs2: course.model.gripMs2 * (1 + GRIP_PER_PSI * dropPsi) }
  return { key: 'LAUNCH_PRESSURE' as const, values, timeS: timeGearing({ ...course, model }, gearbox.gearing).timeS }
}

/** The changes that the double says are worth time over the car's strip, the largest first. */
export const askCrewChief = (double: Double, history: CarHistory): Advice[] => {
  const { model, shiftS, gearbox } = double
  const course = { model, shiftS, stripM: stripOf(history) }
  const todayS = timeGearing(course, gearbox.gearing).timeS
  const gearings = GEARING_CHANGES.flatMap(({ key, find }) => {
    const found = find(course, gearbox)
    return found ? [{ key, values: valuesFor(gearbox, found.gearing), timeS: found.timeS }] : []
  })
  return [...gearings, lowerPressure(course, double, history)]
    .map(({ key, values, timeS }) => ({ key, values, gainS: round(todayS - timeS, 3) }))
    .filter(({ gainS }) => gainS >= MIN_GAIN_S)
    .filter(
      ({ gainS, values }) => gainS > todayS * MODEL_NOISE || !undoesAdvice(values, history.setup.values, history.runs),
    )
    .sort((a, b) => b.gainS - a.gainS)
}
