import { MILE_M } from '@ctc/contract'
import {
  bestGearing, byGearKey, fitGears, type Gearbox, type Gearing, gearRatios, QUICK_SHIFT_S, snapRatio, timeGearing,
} from '@ctc/tuning'
import { round } from 'es-toolkit'
import type { Double } from '../double/double'
import { wholeGearbox } from '../double/gearbox'
import { MS_PER_S } from '../maths'
import { startLunchRun, type Terms } from './game'

/** One car's challenge for one day. Plain JSON: stored, it stays the same all day whatever else is driven. */
export interface Challenge extends Terms {
  /** The day's grip as a share of the car's own, already applied to `model`. */
  gripShare: number
  /** The gearing to start from, and the sliders that the player may move. */
  gearbox: Gearbox
}

const STRIPS_M = [MILE_M / 8, MILE_M * 3 / 16, MILE_M / 4, MILE_M / 2]
/** From a damp strip to the car's own best. */
const LOWEST_GRIP_SHARE = 0.7
const TARGET_MARGIN = 1.03
const DETUNE_FACTORS = [1.15, 1.3, 1.5, 1.75, 2, 2.5]
/** Wheelspin costs little once the car is fast, so a day of low grip has a short strip. */
const SLIPPERY_STRIP_M = STRIPS_M[1]
const GRIP_STEP = 0.85
const ICY_GRIP_SHARE = 0.1
const MS_PER_DAY = 86_400_000
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2

/** A share from 0 to 1. Multiples of an irrational number never repeat, and no two days running come close. */
const drawFor = (date: string, irrational: number) => Date.parse(date) / MS_PER_DAY * irrational % 1

/** Ever worse gearings, on the day's side of the car's own first and then on the other. */
const detunings = ({ gearing, open }: Gearbox, date: string): Gearing[] => {
  const side = drawFor(date, Math.E) < 1 / 2 ? 1 : -1
  const factors = [side, -side].flatMap((sign) => DETUNE_FACTORS.map((factor) => factor ** sign))
  return factors.map((factor) => {
    const wanted = (gearing.finalDrive ?? 0) * factor
    const finalDrive = snapRatio('finalDrive', wanted)
    // Past the end of the final drive's slider, the gears take the rest.
    const rest = open.includes('gear1') ? round(wanted / finalDrive, 1) : 1
    return { finalDrive, ...byGearKey(fitGears(gearRatios(gearing).map((ratio) => ratio * rest))) }
  })
}

const termsOf = ({ model }: Double, gearbox: Gearbox, stripM: number, gripShare: number): Challenge => {
  const course = { model: { ...model, gripMs2: model.gripMs2 * gripShare }, shiftS: QUICK_SHIFT_S, stripM }
  const targetMs = Math.round(bestGearing(course, gearbox).timeS * TARGET_MARGIN * MS_PER_S)
  return { ...course, gripShare, gearbox, targetMs }
}

const losesFloored = (challenge: Challenge, gearing = challenge.gearbox.gearing) => {
  const step = startLunchRun(challenge, gearing)
  step(0, 1)
  return step(Infinity, 1).timeMs > challenge.targetMs
}

/**
 * The challenge for a local date (YYYY-MM-DD). Its target is the best gearing, driven perfectly, plus 3%.
 * Flooring it must not be enough. So the day starts on gears that miss the target however they are driven, or, where
 * no such gears can be set, on a strip slippery enough that the throttle decides.
 */
export const createChallenge = (double: Double, date: string): Challenge => {
  const gearbox = wholeGearbox(double.gearbox)
  const gripShare = round(LOWEST_GRIP_SHARE + (1 - LOWEST_GRIP_SHARE) * drawFor(date, Math.SQRT2), 2)
  const stripM = STRIPS_M[Math.floor(drawFor(date, GOLDEN_RATIO) * STRIPS_M.length)]
  const challenge = termsOf(double, gearbox, stripM, gripShare)

  const starts = gearbox.open.length > 0 ? [gearbox.gearing, ...detunings(gearbox, date)] : []
  const gearing = starts.find((start) =>
    timeGearing(challenge, start).timeS * MS_PER_S > challenge.targetMs && losesFloored(challenge, start))
  if (gearing) {
    return { ...challenge, gearbox: { ...gearbox, gearing } }
  }
  let slippery = challenge
  while (!losesFloored(slippery) && slippery.gripShare > ICY_GRIP_SHARE) {
    slippery = termsOf(double, gearbox, Math.min(stripM, SLIPPERY_STRIP_M), round(slippery.gripShare * GRIP_STEP, 2))
  }
  return slippery
}
