import type { Drivetrain } from '@ctc/contract'

/** Front left, front right, rear left, rear right. */
export type Wheels = [number, number, number, number]

/** What the car is doing at one instant. */
export interface Motion {
  /** Negative while the car travels backwards. */
  speedMs: number
  rpm: number
  /** 0 is reverse and 11 neutral. */
  gear: number
  /** The four controls run from 0 to 255. */
  throttle: number
  brake: number
  clutch: number
  handbrake: number
  /** At the engine. Negative on the overrun, at the limiter and during shifts. */
  powerKw: number
  torqueNm: number
  /** Above the air outside, so never positive without a turbo or a supercharger. */
  boostPsi: number
  accelMs2: number
  lateralMs2: number
  /** The pitch of the car's path, positive uphill, so without the body's squat and dive. */
  pitchRad: number
  /** Between heading and travel, positive to the right. 0 at 5 m/s and below, and going backwards. */
  driftDeg: number
  /** On the game's map. */
  mapXM: number
  mapZM: number
  lastLapS: number
  /** The game's own scale for both kinds of slip: beyond ±1 the tire has let go. */
  slipRatio: Wheels
  slipAngle: Wheels
  wheelRadS: Wheels
  /** Of the suspension: 0 extended, 1 compressed. */
  travel: Wheels
}

export interface Sample extends Motion {
  /** Driving time since the run began. */
  tMs: number
  /** Goes up after a rewind, a restart or a gap. Nothing is timed across two stints. */
  stint: number
}

/** From here up the pedal counts as floored. */
const FULL_THROTTLE = 250
export const PEDAL_MAX = 255

/** The mean of the front wheels. */
export const frontOf = (wheels: Wheels): number => (wheels[0] + wheels[1]) / 2

/** The mean of the rear wheels. */
export const rearOf = (wheels: Wheels): number => (wheels[2] + wheels[3]) / 2

/** The mean of the driven wheels. */
export const drivenOf = (wheels: Wheels, drivetrain: Drivetrain): number => {
  if (drivetrain === 'AWD') {
    return (frontOf(wheels) + rearOf(wheels)) / 2
  }
  return drivetrain === 'FWD' ? frontOf(wheels) : rearOf(wheels)
}

/** The driven wheels' spin, on the scale where 1 is the limit of grip. */
export const drivenSlip = (motion: Motion, drivetrain: Drivetrain): number => drivenOf(motion.slipRatio, drivetrain)

/** Whether the throttle is floored with no other pedal or lever against it. */
export const isFloored = (motion: Motion): boolean =>
  motion.throttle >= FULL_THROTTLE && motion.clutch + motion.brake + motion.handbrake === 0

/** A wheel that hangs this close to the end of its travel carries no weight. */
const HANGING_TRAVEL = 0.03

/**
 * Tells, for each instant in turn, whether the driven wheels are off the ground, where the revs say nothing of the
 * engine. Some recordings leave the travel at zero throughout, so it counts only once it has been seen to move.
 */
export const createAirWatch = (drivetrain: Drivetrain): (motion: Motion) => boolean => {
  let hasTravel = false
  return ({ travel }) => {
    const hangs = drivenOf(travel, drivetrain) < HANGING_TRAVEL
    hasTravel ||= !hangs
    return hasTravel && hangs
  }
}

/** The stored order of a sample's numbers. Boost follows them, in chunks that are wide enough. */
const SCALARS = [
  'tMs', 'stint', 'speedMs', 'rpm', 'gear', 'throttle', 'brake', 'clutch', 'handbrake', 'powerKw', 'torqueNm',
  'accelMs2', 'lateralMs2', 'pitchRad', 'driftDeg', 'mapXM', 'mapZM', 'lastLapS',
] as const
const PER_WHEEL = ['slipRatio', 'slipAngle', 'wheelRadS', 'travel'] as const
const BOOST_AT = SCALARS.length + PER_WHEEL.length * 4

/** A chunk of samples as 32-bit floats, for storage. It opens with a sample's width, negated so that it is no time. */
export const packSamples = (samples: Sample[]): Uint8Array => {
  const width = BOOST_AT + 1
  const floats = new Float32Array(1 + samples.length * width)
  let at = 0
  floats[at++] = -width
  for (const sample of samples) {
    for (const key of SCALARS) {
      floats[at++] = sample[key]
    }
    for (const key of PER_WHEEL) {
      floats.set(sample[key], at)
      at += 4
    }
    floats[at++] = sample.boostPsi
  }
  return new Uint8Array(floats.buffer)
}

/**
 * The samples of a stored chunk. One that was cut short gives those that are whole. Formats 1 and 2 stored neither a
 * width nor boost, and are read as they are, since samples are too large to rewrite while the app starts.
 */
export const unpackSamples = (bytes: Uint8Array): Sample[] => {
  // A copy, since a database's bytes need not be aligned for floats.
  const floats = new Float32Array(
    new Uint8Array(bytes).buffer,
    0,
    Math.floor(bytes.length / Float32Array.BYTES_PER_ELEMENT),
  )
  const samples: Sample[] = []
  let at = 0
  const width = floats[0] < 0 ? Math.max(BOOST_AT, -floats[at++]) : BOOST_AT
  while (at + width <= floats.length) {
    const sample = {} as Sample
    for (const key of SCALARS) {
      sample[key] = floats[at++]
    }
    for (const key of PER_WHEEL) {
      sample[key] = [floats[at++], floats[at++], floats[at++], floats[at++]]
    }
    sample.boostPsi = width > BOOST_AT ? floats[at++] : 0
    samples.push(sample)
  }
  return samples
}
