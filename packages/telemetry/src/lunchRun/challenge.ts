import { type BySlider, MILE_M } from '@ctc/contract'
import { bestGearing, type Course, type Gearing, overallRatios, QUICK_SHIFT_S } from '@ctc/tuning'
import type { Double } from '../double/double'
import { agree, byGear, valuesFor, type KnownGearbox } from '../double/gearbox'
import { MS_PER_S, round } from '../maths'
import { lengthOf } from '../run/passes'
import type { RunSummary } from '../run/summary'

/** One car's challenge for one day. Plain JSON: stored, it stays the same all day whatever else is driven. */
export interface Challenge extends Course {
  date: string
  /** The day's grip as a share of the car's own, already applied to `model`. */
  gripShare: number
  targetMs: number
  /** The gearing to start from, and the sliders that the player may move. */
  gearbox: KnownGearbox
}

const STRIPS_M = [MILE_M / 8, MILE_M * 3 / 16, MILE_M / 4, MILE_M / 2]
/** From a damp strip to the car's own best. */
const LOWEST_GRIP_SHARE = 0.7
const TARGET_MARGIN = 1.03
const MS_PER_DAY = 86_400_000
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/** A share from 0 to 1. Multiples of an irrational number never repeat, and no two days running come close. */
const drawFor = (date: string, irrational: number) => Date.parse(date) / MS_PER_DAY * irrational % 1

/** The challenge for a local date (YYYY-MM-DD). Its target is the best gearing, driven perfectly, plus 3%. */
export const createChallenge = ({ model, gearbox }: Double, date: string): Challenge => {
  const gripShare = round(LOWEST_GRIP_SHARE + (1 - LOWEST_GRIP_SHARE) * drawFor(date, Math.SQRT2), 2)
  const course = {
    model: { ...model, gripMs2: model.gripMs2 * gripShare },
    shiftS: QUICK_SHIFT_S,
    stripM: STRIPS_M[Math.floor(drawFor(date, GOLDEN_RATIO) * STRIPS_M.length)],
  }
  return {
    ...course,
    date,
    gripShare,
    gearbox,
    targetMs: Math.round(bestGearing(course, gearbox).timeS * TARGET_MARGIN * MS_PER_S),
  }
}

/** The slider values to save for the gearing that was played. */
export const valuesToSave = ({ gearbox }: Challenge, gearing: Gearing): BySlider<number> =>
  valuesFor({ ...gearbox, measured: true }, gearing)

/**
 * Whether a run made after saving proves the setup: a standing pass over the whole strip, on those gears by the
 * packets' own account.
 */
export const provesSetup = (
  { stripM, gearbox }: Challenge,
  saved: Gearing,
  { passes, readings }: RunSummary,
): boolean =>
  passes.some((pass) => lengthOf(pass) >= stripM)
  && Object.keys(readings.ratios).length > 0
  && agree(readings.ratios, byGear(overallRatios({ ...gearbox.gearing, ...saved })))
