import type { Drivetrain } from '@ctc/contract'
import { CLUTCH_S, FIRST_MOVEMENT_MS, STRIP_RANGE_M, TRACE_STEP_S, type TracePoint } from '@ctc/tuning'
import { median, round } from 'es-toolkit'
import { isForward } from '../live/packet'
import { drivenSlip, isFloored, PEDAL_MAX, type Sample } from '../live/sample'
import { interpolate, MS_PER_S } from '../maths'
import { driveShareOf, PULLING_SHARE, type EngineBin } from './pulls'
import { findShifts, type Shift } from './shifts'

/** One stretch of hard acceleration. */
export interface Pass {
  trace: TracePoint[]
  shifts: Shift[]
  /** The revs held while the clutch took up. */
  launchRpm: number
  /**
   * The share of its power that the engine gave until it first had all of it. A launch from idle waits for boost; a
   * staged one does not.
   */
  spool: { tS: number, share: number }[]
}

export const LAUNCH_S = 2
/** A lift longer than any shift or any wait for the tires to bite ends a pass. */
const MAX_LIFT_MS = 1500
const LIGHT_PEDAL = PEDAL_MAX / 4
/** So does losing this much speed, or getting this far sideways. */
const MAX_SPEED_LOSS_MS = 3
const MAX_ANGLE_DEG = 30
/** Even a car that needs feathering is floored for this share of a pass. */
const MIN_FLOORED_SHARE = 0.4
const LAUNCH_STEP_S = 0.04

/** The index just past the end of the pass that starts at `start`. */
const endOfPass = (samples: Sample[], start: number) => {
  const first = samples[start]
  let pressedMs = first.tMs
  let fastestMs = 0
  for (let index = start + 1; index < samples.length; index++) {
    const { tMs, stint, speedMs, throttle, brake, driftDeg } = samples[index]
    pressedMs = throttle > LIGHT_PEDAL ? tMs : pressedMs
    fastestMs = Math.max(fastestMs, speedMs)
    const braking = brake > LIGHT_PEDAL && throttle <= LIGHT_PEDAL
    const upset
      = speedMs < Math.max(FIRST_MOVEMENT_MS, fastestMs - MAX_SPEED_LOSS_MS) || Math.abs(driftDeg) > MAX_ANGLE_DEG
    if (stint !== first.stint || braking || upset || tMs - pressedMs > MAX_LIFT_MS) {
      return index
    }
  }
  return samples.length
}

const traceOf = (samples: Sample[], drivetrain: Drivetrain) => {
  const trace: TracePoint[] = []
  let distanceM = 0
  let gear = samples.find((sample) => isForward(sample.gear))?.gear ?? 1
  let dueS = 0
  samples.forEach((sample, index) => {
    const before = samples[Math.max(0, index - 1)]
    const tS = (sample.tMs - samples[0].tMs) / MS_PER_S
    distanceM += (before.speedMs + sample.speedMs) / 2 * (sample.tMs - before.tMs) / MS_PER_S
    gear = isForward(sample.gear) ? sample.gear : gear
    if (tS >= dueS || index === samples.length - 1) {
      dueS += tS < LAUNCH_S ? LAUNCH_STEP_S : TRACE_STEP_S
      trace.push({
        tS: round(tS, 3),
        distanceM: round(distanceM, 2),
        speedMs: round(sample.speedMs, 2),
        rpm: Math.round(sample.rpm),
        gear,
        throttle: round(sample.throttle / PEDAL_MAX, 2),
        slip: round(drivenSlip(sample, drivetrain), 2),
      })
    }
  })
  return trace
}

const spoolOf = (samples: Sample[], engine: EngineBin[]) => {
  const points = samples
    .filter(({ tMs }) => tMs - samples[0].tMs <= CLUTCH_S * MS_PER_S)
    .map((sample) => ({
      tS: round((sample.tMs - samples[0].tMs) / MS_PER_S, 3),
      share: round(driveShareOf(sample, engine), 2),
    }))
  const full = points.find(({ share }) => share >= PULLING_SHARE) ?? points[points.length - 1]
  return [...points.slice(0, points.indexOf(full)), { tS: full.tS, share: 1 }]
}

/** A stretch of samples as a pass, timed from the first of them. */
export const toPass = (samples: Sample[], drivetrain: Drivetrain, engine: EngineBin[]): Pass => {
  const trace = traceOf(samples, drivetrain)
  const launchRpm = median(trace.filter(({ tS }) => tS <= CLUTCH_S).map(({ rpm }) => rpm))
  return { trace, shifts: findShifts(samples, engine), launchRpm, spool: spoolOf(samples, engine) }
}

/** How far a pass went. */
export const lengthOf = ({ trace }: Pick<Pass, 'trace'>): number => trace[trace.length - 1].distanceM

/** The time at which a pass reached a distance that it covers. */
export const timeAt = ({ trace }: Pick<Pass, 'trace'>, distanceM: number): number =>
  interpolate(trace, 'distanceM', distanceM, 'tS')

/** Every standing start that went on into hard acceleration. */
export const findPasses = (samples: Sample[], drivetrain: Drivetrain, engine: EngineBin[]): Pass[] => {
  const passes: Pass[] = []
  for (let start = 0; start < samples.length - 1; start++) {
    const still = samples[start]
    const moving = samples[start + 1]
    if (still.speedMs >= FIRST_MOVEMENT_MS || moving.speedMs < FIRST_MOVEMENT_MS) {
      continue
    }
    const driven = samples.slice(start + 1, endOfPass(samples, start))
    if (driven.filter(isFloored).length > driven.length * MIN_FLOORED_SHARE) {
      const tMs = interpolate([still, moving], 'speedMs', FIRST_MOVEMENT_MS, 'tMs')
      passes.push(toPass([{ ...moving, tMs, speedMs: FIRST_MOVEMENT_MS }, ...driven], drivetrain, engine))
    }
  }
  return passes.filter((pass) => lengthOf(pass) >= STRIP_RANGE_M.min)
}
