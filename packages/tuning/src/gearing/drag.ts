import { type Game, GEAR_KEYS, type Range } from '@ctc/contract'
import { dropRightWhile } from 'es-toolkit'
import { clampTo, mapRange } from '../model/numbers'
import { gearSpeeds, type Spread } from '../model/ratios'
import type { EngineFacts } from '../simulator/carModel'
import type { Course } from '../simulator/driver'
import { finishOn, firstGearRange, freeTrapSpeedMs, GEAR_STEP, leastTime } from '../simulator/gearSearch'
import { type Aim, TARGET_SHARE_OF_LIMITER } from './aim'

/** The recordings show shifts of 0.10–0.17 s in FH5, and 0.02–0.03 s in FH6. */
export const SHIFT_S: Record<Game, number> = { fh5: 0.135, fh6: 0.025 }

/** Another gear must gain this much more than its shift costs, since no player shifts as well as the simulator. */
const gearWorthS = ({ shiftS }: Course) => 0.01 + shiftS / 5
/** A larger transmission costs PI, so it must gain more than a gear does. */
const TRANSMISSION_WORTH_S = 0.05
/** Today's gears stay if they lose no more than a gear's worth and this share of the pass, the search's own noise. */
const SEARCH_NOISE = 0.002
/** A gear that follows the one before more closely than this is a spare. */
const WIDEST_SPARE_STEP = 1.05
/** Rounding two ratios to 0.01 can widen their step by this much. */
const ROUNDING_MARGIN = 1.015
/** Too few gears can stay above peak torque only with a first gear that bogs. The rule gives way at this cost. */
const TORQUE_RULE_COST_S = 0.3

/** With one more gear, the best first gear lies this near the last one found. A search of its whole range is slower. */
const FIRST_GEAR_MOVE: Range = { min: 0.6, max: 1.08 }

type TimedSpread = Spread & { timeS: number }

/** The widest step that lands at or above peak torque, where a dyno curve has shown that. */
export const torqueStepOf = ({ limiterRpm, peakTorqueRpm }: EngineFacts): number =>
  limiterRpm && peakTorqueRpm ? Math.max(GEAR_STEP.min * ROUNDING_MARGIN, limiterRpm / peakTorqueRpm) : Infinity

const bestWith = (course: Course, spread: Omit<Spread, 'firstMs'>, ends: Range, halvings: number): TimedSpread => {
  const timeAt = (firstMs: number) => finishOn(course, gearSpeeds({ ...spread, firstMs })).tS
  const { value, timeS } = ends.max > ends.min
    ? leastTime(ends, timeAt, 2, halvings)
    : { value: ends.max, timeS: timeAt(ends.max) }
  return { ...spread, firstMs: value, timeS }
}

/** The best pass with one gear, with two, and so on for as long as another gear pays. */
const passesOf = (course: Course, lastMs: number, most: number, widestStep: number): TimedSpread[] => {
  const passes: TimedSpread[] = []
  for (let used = 1; used <= most; used++) {
    const { firstMs = lastMs, timeS = Infinity } = passes[used - 2] ?? {}
    const { min, max } = firstGearRange(lastMs, used, widestStep)
    const near = mapRange(FIRST_GEAR_MOVE, (share) => clampTo(share * firstMs, { min, max }))
    const pass = bestWith(course, { lastMs, used, widestStep }, near, 1)
    if (pass.timeS > timeS - gearWorthS(course)) {
      break
    }
    passes.push(pass)
  }
  return passes
}

export interface DragAim extends Aim {
  /** How many gears the best pass would use, where a transmission with more than the car's is clearly quicker. */
  gearsWorthBuying?: number
}

/** The quickest way to reach the trap speed at 98% of the limiter, on as few of the car's gears as that takes. */
export const dragAim = (course: Course, engine: EngineFacts, count: number, canBuyGears: boolean): DragAim => {
  const lastMs = freeTrapSpeedMs(course) / TARGET_SHARE_OF_LIMITER
  const widestStep = torqueStepOf(engine) / ROUNDING_MARGIN
  const passes = passesOf(course, lastMs, canBuyGears ? GEAR_KEYS.length : count, widestStep)
  const [ruled, quickest] = [passes[Math.min(count, passes.length) - 1], passes[passes.length - 1]]
  const free = widestStep < GEAR_STEP.max && ruled.used === count
    ? bestWith(course, { lastMs, used: count }, firstGearRange(lastMs, count), 2)
    : ruled
  const spread = free.timeS < ruled.timeS - TORQUE_RULE_COST_S ? free : ruled

  const usedOf = (gears: number[]) => {
    const steps = gears.slice(1).map((ratio, gear) => gears[gear] / ratio)
    const used = dropRightWhile(steps, (step) => step > 1 && step < WIDEST_SPARE_STEP).length + 1
    const widest = spread === ruled ? torqueStepOf(engine) : Infinity
    const timeS = finishOn(course, gears.slice(0, used).map((ratio) => lastMs * gears[used - 1] / ratio)).tS
    const isAsQuick = timeS <= spread.timeS * (1 + SEARCH_NOISE) + gearWorthS(course)
    return isAsQuick && used <= spread.used + 1 && steps.every((step) => step > 1 && step <= widest) ? used : undefined
  }
  const gainS = spread.timeS - quickest.timeS
  return {
    spread,
    allowedMs: { min: lastMs, max: lastMs },
    usedOf,
    gearsWorthBuying: quickest.used > count && gainS > TRANSMISSION_WORTH_S ? quickest.used : undefined,
  }
}
