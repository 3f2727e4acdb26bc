import { type BySlider, GEAR_KEYS, toSi } from '@ctc/contract'
import { isNear } from '../numbers'
import { gearCountOf } from '../sliders'
import { type Aim, aimOf, type GearingInput } from './aim'
import {
  type Gearbox,
  shortestFirstGear,
  snapFinalDrive,
  snapGear,
  spaceGears,
  splitOverall,
  usableSpread,
} from './spacing'

/** A 0.33 m tire at 7,500 rpm. It can be a quarter out either way. */
export const USUAL_SPEED_PER_RATIO_MS = toSi(930, 'km/h')

/** To keep the revs above peak torque, first gear may be this much taller than its best. Beyond that the car bogs. */
const TALLEST_FIRST_GEAR = 1.5

/**
 * How far from its aim a gearbox may be and stay. Any may be out by a measurement's error. One that a shot or typing
 * shows with our own spacing is this tune, made when more was known: its top speed, which it now caps, or its speed per
 * ratio.
 */
const TOLERANCE = { measurement: 0.02, topSpeed: 0.07, speedPerRatio: 0.45 }
/** With fewer gears there is no spacing to know a tune by. */
const GEARS_TO_RECOGNISE = 3

export interface GearingPlan extends Gearbox {
  aim: Aim
  /** False while speed per ratio is a guess. */
  measured: boolean
  /** The gears' ratios cannot be seen or set, so the final drive does the work alone. */
  hidden: boolean
}

/** The final drive and top gear are enough to go by. Another gear that was not read is 0, which matches no design. */
const gearboxOf = (values: BySlider<number>, count: number): Gearbox | undefined => {
  const gears = GEAR_KEYS.slice(0, count).map((gear) => values[gear] ?? 0)
  return values.finalDrive !== undefined && gears[count - 1] > 0 ? { finalDrive: values.finalDrive, gears } : undefined
}

const topOf = ({ gears }: Gearbox) => gears[gears.length - 1]

const gearsFrom = (top: number, count: number, { spread, widestStep }: Aim): number[] => {
  const best = top * spread
  const forTorque = Math.max(
    shortestFirstGear(top, count, widestStep),
    top * usableSpread(spread / TALLEST_FIRST_GEAR, count),
  )
  return spaceGears(snapGear(Math.min(best, forTorque)), top, count, widestStep)
}

const design = (overall: number, count: number, aim: Aim): Gearbox => {
  const { finalDrive, top } = splitOverall(overall, count, aim.spread)
  return { finalDrive, gears: gearsFrom(top, count, aim) }
}

/** Whether a gearbox is spaced as we would space it, with both ends near those of the design. */
const matches = (box: Gearbox, wanted: Gearbox, aim: Aim, tolerance: number): boolean =>
  isNear(box.finalDrive * topOf(box), wanted.finalDrive * topOf(wanted), tolerance)
  && isNear(box.gears[0] / topOf(box), wanted.gears[0] / topOf(wanted), Math.min(tolerance, TOLERANCE.topSpeed))
  && spaceGears(box.gears[0], topOf(box), box.gears.length, aim.widestStep).every(
    (ratio, gear) => ratio === box.gears[gear],
  )

/**
 * With no speed to gear for, today's first and top gear are the best evidence, and only the steps between them change.
 */
const respace = (own: Gearbox, aim: Aim): Gearbox => {
  const [count, top] = [own.gears.length, snapGear(topOf(own))]
  const spread = own.gears[0] / top
  return isNear(usableSpread(spread, count), spread, TOLERANCE.measurement)
    ? { finalDrive: own.finalDrive, gears: spaceGears(snapGear(own.gears[0]), top, count) }
    : design(own.finalDrive * top, count, aim)
}

const planOpenGears = (
  { setup: { build, values }, stripM, engine }: GearingInput,
  count: number,
  aim: Aim,
): GearingPlan => {
  const measured
    = engine.speedPerRatioMs !== undefined || (build.speedSource === 'graph' && build.speedPerRatioMs !== undefined)
  const speedPerRatioMs = engine.speedPerRatioMs ?? build.speedPerRatioMs ?? USUAL_SPEED_PER_RATIO_MS
  const wanted = design(speedPerRatioMs / aim.limiterSpeedMs, count, aim)
  const current = gearboxOf(values, count)
  const own = gearboxOf(build.ownGearing ?? values, count)
  const plan = (box: Gearbox) => ({ ...box, aim, measured, hidden: false })
  if (own && !measured && stripM === undefined) {
    return plan(respace(own, aim))
  }
  const isRecognisable = !build.ownGearing && count >= GEARS_TO_RECOGNISE && engine.speedPerRatioMs === undefined
  const lostKnowledge = measured ? TOLERANCE.topSpeed : TOLERANCE.speedPerRatio
  return plan(
    current && matches(current, wanted, aim, isRecognisable ? lostKnowledge : TOLERANCE.measurement) ? current : wanted,
  )
}

const planFinalDrive = (
  { setup: { build, values }, stripM, engine }: GearingInput,
  count: number,
  aim: Aim,
): GearingPlan => {
  const measured = engine.speedPerFinalDriveMs !== undefined || build.speedSource === 'graph'
  const speedPerFinalDriveMs = engine.speedPerFinalDriveMs ?? build.speedPerFinalDriveMs
  const overall = USUAL_SPEED_PER_RATIO_MS / aim.limiterSpeedMs
  const own = (build.ownGearing ?? values).finalDrive
  const scaled
    = speedPerFinalDriveMs !== undefined && (measured || stripM !== undefined)
      ? speedPerFinalDriveMs / aim.limiterSpeedMs
      : own
  if (scaled === undefined) {
    return { ...design(overall, count, aim), aim, measured: false, hidden: true }
  }
  const current = values.finalDrive ?? scaled
  const finalDrive = snapFinalDrive(isNear(current, scaled, TOLERANCE.measurement) ? current : scaled)
  // The gears are what an open gearbox should get with this final drive.
  const { top } = splitOverall(overall, count, aim.spread, finalDrive)
  return { finalDrive, gears: gearsFrom(top, count, aim), aim, measured, hidden: true }
}

/** The final drive and every gear for a style. */
export const planGearing = (input: GearingInput): GearingPlan => {
  const { setup } = input
  const count = gearCountOf(setup)
  const aim = aimOf(input, count)
  const hidden
    = setup.locked.some((field) => GEAR_KEYS.includes(field)) || setup.build.speedPerFinalDriveMs !== undefined
  return hidden ? planFinalDrive(input, count, aim) : planOpenGears(input, count, aim)
}
