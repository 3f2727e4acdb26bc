import { GEAR_KEYS, type Range, type SliderKey } from '@ctc/contract'
import { clamp, minBy, range } from 'es-toolkit'
import {
  byGearKey,
  FINAL_DRIVE_RANGE,
  finalDriveFor,
  fitGears,
  GEAR_RANGE,
  type Gearbox,
  type Gearing,
  gearSpeeds,
  overallRatios,
  snapRatio,
  type Spread,
} from '../model/ratios'
import { speedPerRatioOf } from './carModel'
import { type Course, driveBest } from './driver'
import type { CarState } from './simulator'

export interface TimedGearing {
  gearing: Gearing
  timeS: number
}

/** The step from one gear to the next: closer is not worth a shift, and wider falls out of any power band. */
export const GEAR_STEP: Range = { min: 1.06, max: 2.2 }
/** Where first gear and the last one in use may end, as shares of the speed at the finish. */
const FIRST_GEAR_END: Range = { min: 0.26, max: 0.85 }
const LAST_GEAR_END: Range = { min: 0.97, max: 1.9 }
/** An ordinary gearbox that no car can outrun, in m/s. */
const TALL_GEARBOX: Spread = { firstMs: 20, lastMs: 170, used: 10 }
/** Less than the crew chief would mention. */
const SETTLED_S = 0.005

const quickest = <T extends { timeS: number }>(trials: T[]): T => minBy(trials, ({ timeS }) => timeS) ?? trials[0]

/**
 * The value in a range that gives the least time. It tries `points` values spread evenly by ratio, since each number of
 * shifts has a valley of its own, and then halves the distance around the best.
 */
export const leastTime = ({ min, max }: Range, timeAt: (value: number) => number, points: number, halvings: number) => {
  const attempt = (wanted: number) => {
    const place = clamp(wanted, 0, 1)
    const value = min * (max / min) ** place
    return { place, value, timeS: timeAt(value) }
  }
  let best = quickest(range(points).map((index) => attempt((index + 1 / 2) / points)))
  for (let halving = 1; halving <= halvings; halving++) {
    const step = 1 / points / 2 ** halving
    best = quickest([best, attempt(best.place - step), attempt(best.place + step)])
  }
  return best
}

/** A rough pass on gears that end at these speeds. */
export const finishOn = (course: Course, speedsMs: number[]): CarState => {
  const speedPerRatioMs = speedPerRatioOf(course.model)
  return driveBest(course, speedsMs.map((speedMs) => speedPerRatioMs / speedMs), true).finish
}

/** The speed at the finish when no gear caps the car. */
export const freeTrapSpeedMs = (course: Course): number => {
  const { speedMs } = finishOn(course, gearSpeeds(TALL_GEARBOX))
  const used = TALL_GEARBOX.used / 2
  return Math.max(speedMs, finishOn(course, gearSpeeds({ firstMs: speedMs / 3, lastMs: speedMs * 1.1, used })).speedMs)
}

/** Where first gear may end, for this many gears in use with steps no wider than `widestStep`. */
export const firstGearRange = (lastMs: number, used: number, widestStep = Infinity): Range => {
  const max = lastMs / GEAR_STEP.min ** (used - 1)
  const min = Math.max(lastMs / Math.min(widestStep, GEAR_STEP.max) ** (used - 1), lastMs * FIRST_GEAR_END.min)
  return { min: Math.min(min, max), max: Math.min(max, Math.max(min, lastMs * FIRST_GEAR_END.max)) }
}

/** A gearing with its time over a course, driven at its best. */
export const timeGearing = (course: Course, gearing: Gearing): TimedGearing =>
  ({ gearing, timeS: driveBest(course, overallRatios(gearing)).finish.tS })

const searchSlider = (course: Course, gearing: Gearing, key: SliderKey, ends: Range): TimedGearing => {
  const moved = (value: number) => ({ ...gearing, [key]: snapRatio(key, value) })
  const { value } = leastTime(ends, (each) => driveBest(course, overallRatios(moved(each)), true).finish.tS, 16, 4)
  return timeGearing(course, moved(value))
}

/** The best final drive for today's gears, if it can be moved. */
export const bestFinalDrive = (course: Course, { gearing, open }: Gearbox): TimedGearing | undefined =>
  open.includes('finalDrive') ? searchSlider(course, gearing, 'finalDrive', FINAL_DRIVE_RANGE) : undefined

/** The best first gear under today's second, if it can be moved. */
export const bestFirstGear = (course: Course, { gearing, open }: Gearbox): TimedGearing | undefined => {
  const { gear2 } = gearing
  return gear2 && gear2 < GEAR_RANGE.max && open.includes('gear1')
    ? searchSlider(course, gearing, 'gear1', { min: gear2 * GEAR_STEP.min, max: gear2 * GEAR_STEP.max })
    : undefined
}

/** Moves the final drive and first gear until neither gains any more, so that no advice is left after this one. */
const settle = (course: Course, open: SliderKey[], start: TimedGearing): TimedGearing => {
  const gearbox = { gearing: start.gearing, open }
  const next = quickest([start, ...[bestFinalDrive, bestFirstGear].flatMap((find) => find(course, gearbox) ?? [])])
  return start.timeS - next.timeS < SETTLED_S ? start : settle(course, open, next)
}

/** The best ends for first gear and the last, with this many in use. Each is searched in turn, twice. */
const bestSpread = (course: Course, trapMs: number, used: number) => {
  const timeOf = (firstMs: number, lastMs: number) => finishOn(course, gearSpeeds({ firstMs, lastMs, used })).tS
  const lastEnds = { min: trapMs * LAST_GEAR_END.min, max: trapMs * LAST_GEAR_END.max }
  let best = { firstMs: trapMs, lastMs: trapMs * LAST_GEAR_END.min * GEAR_STEP.min, used, timeS: Infinity }
  for (let round = 0; round < 2; round++) {
    const { lastMs } = best
    const firstMs = leastTime(firstGearRange(lastMs, used), (each) => timeOf(each, lastMs), 3, 2).value
    const shortest = Math.max(lastEnds.min, used > 1 ? firstMs * GEAR_STEP.min ** (used - 1) : 0)
    const last = leastTime({ ...lastEnds, min: shortest }, (each) => timeOf(firstMs, each), 4, 3)
    best = { firstMs, lastMs: last.value, used, timeS: last.timeS }
  }
  return best
}

/** The best whole set of gears, if they can be moved. It does not depend on today's, so asking again gives the same. */
export const bestGearSet = (course: Course, { open }: Gearbox): TimedGearing | undefined => {
  const count = open.filter((key) => GEAR_KEYS.includes(key)).length
  if (count < 2) {
    return undefined
  }
  const trapMs = freeTrapSpeedMs(course)
  const spread = quickest(range(1, count + 1).map((used) => bestSpread(course, trapMs, used)))
  const ratios = gearSpeeds(spread, count).map((speedMs) => speedPerRatioOf(course.model) / speedMs)
  const finalDrive = finalDriveFor(ratios)
  const gears = fitGears(ratios.map((ratio) => ratio / finalDrive))
  return settle(course, open, timeGearing(course, { finalDrive, ...byGearKey(gears) }))
}

/** The quickest gearing within reach of the open sliders, which may be today's. */
export const bestGearing = (course: Course, gearbox: Gearbox): TimedGearing => {
  const today = settle(course, gearbox.open, timeGearing(course, gearbox.gearing))
  return quickest([today, bestGearSet(course, gearbox) ?? today])
}
