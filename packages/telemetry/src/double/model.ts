import { GRAVITY_MS2, type Range } from '@ctc/contract'
import { BIN_RPM, type CarModel, USUAL_CAR, USUAL_GRIP_G } from '@ctc/tuning'
import { maxBy, median } from 'es-toolkit'
import { settleLimiter } from '../live/limiter'
import { binOf, powerAt, type EngineBin } from '../run/pulls'
import type { Grip } from '../run/readings'
import type { RunSummary } from '../run/summary'
import { torqueOf } from './dyno'
import { fitRoadLoad } from './roadLoad'

/** Tires that held a pull had at least this much more to give. */
const GRIP_IN_HAND = 1.1
/**
 * Under the measured revs, torque is taken to curve down to this share at zero, so that no gearing gains from revs
 * never seen.
 */
const TORQUE_AT_ZERO = 0.5

/** An automatic shifts at about 92% of the limiter, and at 80% of the dial or more. */
const NEEDED_SHARE_OF_LIMITER = 0.88
const NEEDED_SHARE_OF_DIAL = 0.75
/** The first moments after a shift are left out of the curve, so it cannot start quite as low as the revs fall. */
const SETTLING_ALLOWANCE = 1.08
const SINGLE_GEAR_SHARE = 0.5
/** A torque curve is smooth enough to bridge a hole this wide. */
const MAX_HOLE_RPM = 1000

/** The limiter over all runs, if any of them met it. */
export const limiterOf = (summaries: RunSummary[]): number | undefined =>
  settleLimiter(summaries.flatMap(({ readings }) => readings.limiterRpm ?? []))

/**
 * The best launch grip of some runs. A pull that held counts only where it is clearly harder than any at which the
 * tires let go.
 */
export const gripOf = (summaries: RunSummary[]): Grip | undefined =>
  maxBy(
    summaries.flatMap(({ readings }) => readings.grip ?? []),
    ({ accelMs2, reached }) => (reached ? accelMs2 * GRIP_IN_HAND : accelMs2),
  )

/** The revs that a pass in these gears uses and that the curve lacks. */
export const missingRevs = (bins: EngineBin[], summaries: RunSummary[], ratios: number[]): Range[] => {
  const limiterRpm = limiterOf(summaries)
  const topRpm = limiterRpm ?? summaries[0].car.maxRpm
  const neededTopRpm = topRpm * (limiterRpm ? NEEDED_SHARE_OF_LIMITER : NEEDED_SHARE_OF_DIAL)
  const drop
    = ratios.length > 1 ? median(ratios.slice(1).map((ratio, index) => ratio / ratios[index])) : SINGLE_GEAR_SHARE
  const neededLowRpm = Math.min(
    Math.max(neededTopRpm, bins[bins.length - 1].rpm) * drop * SETTLING_ALLOWANCE,
    neededTopRpm,
  )

  const revs = bins.map(binOf)
  const holes = revs
    .slice(1)
    .map((max, index) => ({ min: revs[index], max }))
    .filter(({ min, max }) => max - min > MAX_HOLE_RPM && max > neededLowRpm)
  const below = { min: binOf({ rpm: neededLowRpm }), max: revs[0] }
  const above = { min: revs[revs.length - 1], max: binOf({ rpm: topRpm }) }
  return [...below.max - below.min > BIN_RPM ? [below] : [], ...holes, ...above.min < neededTopRpm ? [above] : []]
}

const torqueTable = (bins: EngineBin[], ceilingRpm: number) =>
  Array.from({ length: Math.ceil(ceilingRpm / BIN_RPM) + 2 }, (_, index) => {
    const rpm = Math.max(index * BIN_RPM, bins[0].rpm)
    return torqueOf(powerAt(bins, rpm), rpm) * (1 - (1 - TORQUE_AT_ZERO) * (1 - (index * BIN_RPM) / rpm) ** 2)
  })

/**
 * The car as its runs measured it, before calibration. The grip of the pass to calibrate on comes first, since roads
 * differ.
 */
export const measureModel = (
  bins: EngineBin[],
  summaries: RunSummary[],
  weightKg: number,
  passGrip?: Grip,
): CarModel => {
  const grip = passGrip?.reached ? passGrip : gripOf(summaries)
  const ceilingRpm = Math.min(limiterOf(summaries) ?? Infinity, bins[bins.length - 1].rpm + BIN_RPM)
  const torqueNm = torqueTable(bins, ceilingRpm)
  const usualMs2 = USUAL_GRIP_G[summaries[0].car.drivetrain] * GRAVITY_MS2
  return {
    ...fitRoadLoad(summaries, weightKg),
    weightKg,
    torqueNm,
    ceilingRpm,
    launchRpm: Math.min(ceilingRpm, torqueNm.indexOf(Math.max(...torqueNm)) * BIN_RPM),
    gripMs2: grip?.reached ? grip.accelMs2 : Math.max(usualMs2, (grip?.accelMs2 ?? 0) * GRIP_IN_HAND),
    buildUpS: USUAL_CAR.buildUpS,
    pace: 1,
  }
}
