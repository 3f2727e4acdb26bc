import { median } from 'es-toolkit'
import { isForward, type TelemetryCar } from './packet'
import { createAirWatch, isFloored, type Motion } from './sample'

/** The lowest limiter reported is at 81% of the dial, so a cut below this is traction control or a shift. */
const MIN_SHARE_OF_DIAL = 0.75
/** Hits on one limiter land this close together. */
const HIT_SPREAD = 0.03
/** Enough for a steady median, and it keeps the live dash's work bounded. */
const MAX_HITS = 25
/** No torque curve falls to this share of itself within `HIT_SPREAD` of the revs. */
const FADED_SHARE = 0.75
/** Revs that rise on less than this share of the torque are carried by spinning wheels, past the limiter. */
const CUT_SHARE = 0.1
/** A shift, or a pull under traction control, does not keep the revs this steady for this long. */
const HELD_SPREAD = 0.01
const HELD_MS = 300

/** Watches one pull in one gear, and gives the revs of a hit on the limiter at the instant that it is sure of one. */
type HitWatch = (motion: Motion, tMs: number) => number | undefined

/** One limiter from several hits: the middle of the highest cluster. */
export const settleLimiter = (hitsRpm: number[]): number | undefined => {
  const floorRpm = Math.max(...hitsRpm) * (1 - HIT_SPREAD)
  return hitsRpm.length > 0 ? median(hitsRpm.filter((rpm) => rpm >= floorRpm)) : undefined
}

/**
 * A hard limiter cuts the torque as the revs rise, and gives it back in the same gear. An automatic shift gives it back
 * in the next gear, or cuts it as the revs fall.
 */
const watchForBounce = (): HitWatch => {
  let pullingRpm = Infinity
  let rising = false
  let cutRpm: number | undefined

  return ({ rpm, torqueNm }) => {
    if (torqueNm <= 0) {
      // The last revs that pulled, since spinning wheels carry the engine well past the cut.
      cutRpm = rising ? pullingRpm : undefined
      return undefined
    }
    const hitRpm = cutRpm
    rising = rpm > pullingRpm
    pullingRpm = rpm
    cutRpm = undefined
    return hitRpm
  }
}

/** A soft limiter leaves just enough torque to hold the revs. Where it leaves none, they can settle a little higher. */
const watchForHold = (): HitWatch => {
  let strong: Motion | undefined
  let held: { rpm: number, dueMs: number } | undefined
  let cutRpm = Infinity

  return (motion, tMs) => {
    const { rpm, torqueNm } = motion
    if (!strong || torqueNm >= strong.torqueNm * CUT_SHARE) {
      cutRpm = Infinity
    } else if (rpm > strong.rpm) {
      cutRpm = Math.min(cutRpm, rpm)
    }
    if (!strong || torqueNm >= strong.torqueNm * FADED_SHARE) {
      const isOutdated = !strong || torqueNm > strong.torqueNm || Math.abs(rpm / strong.rpm - 1) > HIT_SPREAD
      strong = isOutdated && torqueNm > 0 ? motion : strong
      held = undefined
    } else if (!held || Math.abs(rpm / held.rpm - 1) > HELD_SPREAD) {
      held = { rpm, dueMs: tMs + HELD_MS }
    } else if (tMs >= held.dueMs && rpm > strong.rpm) {
      held.dueMs = Infinity
      return Math.min(rpm, cutRpm)
    }
    return undefined
  }
}

export interface RevsSeen {
  limiterRpm?: number
  /** The highest revs at which the engine has driven the car. */
  highestRpm: number
}

/** Learns the limiter from full throttle on the ground, and gives the best figures so far at each instant. */
export const createLimiterWatch = (car: TelemetryCar): (motion: Motion, tMs: number) => RevsSeen => {
  const isInAir = createAirWatch(car.drivetrain)
  const hitsRpm: number[] = []
  let limiterRpm: number | undefined
  let highestRpm = car.maxRpm * MIN_SHARE_OF_DIAL
  let mostNm = 0
  let last: Motion | undefined
  let watches: HitWatch[] = []

  const notePull = (motion: Motion, tMs: number) => {
    mostNm = Math.max(mostNm, motion.torqueNm)
    if (motion.gear !== last?.gear) {
      watches = [watchForBounce(), watchForHold()]
    } else if (motion.torqueNm > mostNm * CUT_SHARE && motion.rpm > last.rpm) {
      highestRpm = Math.max(highestRpm, motion.rpm)
    }
    for (const watch of watches) {
      const hitRpm = watch(motion, tMs) ?? 0
      if (hitRpm >= highestRpm * (1 - HIT_SPREAD) && hitsRpm.length < MAX_HITS) {
        hitsRpm.push(hitRpm)
        limiterRpm = settleLimiter(hitsRpm)
      }
    }
  }

  return (motion, tMs) => {
    const pulls = !isInAir(motion) && isFloored(motion) && isForward(motion.gear)
    if (pulls) {
      notePull(motion, tMs)
    }
    last = pulls ? motion : undefined
    // An engine that has pulled well past a hit was not at its limiter then.
    const stands = limiterRpm !== undefined && highestRpm < limiterRpm * (1 + HIT_SPREAD * 2)
    return { limiterRpm: stands ? limiterRpm : undefined, highestRpm }
  }
}
