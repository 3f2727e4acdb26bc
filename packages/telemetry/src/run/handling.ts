import type { Drivetrain } from '@ctc/contract'
import { isForward } from '../live/packet'
import {
  createAirWatch,
  drivenSlip,
  frontOf,
  isFloored,
  PEDAL_MAX,
  rearOf,
  type Sample,
  type Wheels,
} from '../live/sample'
import { MS_PER_S } from '../maths'
import { ROLLING_MS } from './readings'

/** Seconds spent in each state. The states after `cornering` and `braking` are parts of those. */
export interface Handling {
  moving: number
  frontBottomed: number
  rearBottomed: number
  /** Against the limiter in the highest gear that the run used. */
  limitedOnTop: number
  cornering: number
  understeer: number
  oversteer: number
  exitSpin: number
  braking: number
  frontLocked: number
  rearLocked: number
}

/** More than a lane change, and within reach on dirt. */
const CORNER_MS2 = 4
/** One axle must slip this much more than the other to be the one that gave up. */
const BALANCE_MARGIN = 0.2
/** Anti-lock brakes hold a tire between -1 and -2. */
const LOCKED_SLIP = -3
const BOTTOMED_TRAVEL = 0.99
const FIRM_PEDAL = PEDAL_MAX / 3
/** Bouncing off the limiter keeps the revs this close to it. */
const LIMITER_BAND = 0.985

/** Whether the engine is held against its limiter. */
export const isLimited = (sample: Sample, limiterRpm = Infinity): boolean =>
  isFloored(sample) && sample.rpm >= limiterRpm * LIMITER_BAND

/** The highest forward gear in some samples, or 0. */
export const topGearOf = (samples: Sample[]): number =>
  samples.reduce((top, { gear }) => (isForward(gear) ? Math.max(top, gear) : top), 0)

const addCorner = (seconds: Handling, sample: Sample, stepS: number, drivetrain: Drivetrain) => {
  const front = Math.abs(frontOf(sample.slipAngle))
  const rear = Math.abs(rearOf(sample.slipAngle))
  seconds.cornering += stepS
  // A slide made with the throttle or the handbrake says nothing of the chassis' own balance.
  if (sample.throttle > FIRM_PEDAL && drivenSlip(sample, drivetrain) > 1) {
    seconds.exitSpin += stepS
  } else if (front > Math.max(1, rear + BALANCE_MARGIN)) {
    seconds.understeer += stepS
  } else if (rear > Math.max(1, front + BALANCE_MARGIN) && sample.handbrake === 0) {
    seconds.oversteer += stepS
  }
}

const isBottomed = (travel: Wheels, left: number) => Math.max(travel[left], travel[left + 1]) >= BOTTOMED_TRAVEL

/** Adds up how the tires, brakes and suspension spent a run. */
export const measureHandling = (samples: Sample[], drivetrain: Drivetrain, limiterRpm?: number): Handling => {
  const seconds: Handling = {
    moving: 0,
    frontBottomed: 0,
    rearBottomed: 0,
    limitedOnTop: 0,
    cornering: 0,
    understeer: 0,
    oversteer: 0,
    exitSpin: 0,
    braking: 0,
    frontLocked: 0,
    rearLocked: 0,
  }
  const topGear = topGearOf(samples)
  const isInAir = createAirWatch(drivetrain)
  for (let index = 1; index < samples.length; index++) {
    const sample = samples[index]
    const stepS = (sample.tMs - samples[index - 1].tMs) / MS_PER_S
    if (isInAir(sample) || sample.speedMs <= ROLLING_MS) {
      continue
    }
    seconds.moving += stepS
    seconds.frontBottomed += isBottomed(sample.travel, 0) ? stepS : 0
    seconds.rearBottomed += isBottomed(sample.travel, 2) ? stepS : 0
    seconds.limitedOnTop
      += sample.gear === topGear && isLimited(sample, limiterRpm) && drivenSlip(sample, drivetrain) < 1 ? stepS : 0
    if (Math.abs(sample.lateralMs2) > CORNER_MS2) {
      addCorner(seconds, sample, stepS, drivetrain)
    }
    if (sample.brake > FIRM_PEDAL && sample.handbrake === 0) {
      seconds.braking += stepS
      seconds.frontLocked += frontOf(sample.slipRatio) < LOCKED_SLIP ? stepS : 0
      seconds.rearLocked += rearOf(sample.slipRatio) < LOCKED_SLIP ? stepS : 0
    }
  }
  return seconds
}
