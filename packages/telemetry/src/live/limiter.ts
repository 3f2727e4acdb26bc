import { median } from '../maths'
import { isForward } from './packet'
import { isFloored, type Motion } from './sample'

/** The lowest limiter reported is at 81% of the dial, so a cut below this is traction control or a shift. */
const MIN_SHARE_OF_DIAL = 0.75
/** Bounces off one limiter land this close together. */
const BOUNCE_SPREAD = 0.03
/** Enough for a steady median, and it keeps the live dash's work bounded. */
const MAX_HITS = 25

/** One limiter from several sightings: the middle of the highest cluster. */
export const settleLimiter = (sightingsRpm: number[]): number | undefined => {
  const floorRpm = Math.max(...sightingsRpm) * (1 - BOUNCE_SPREAD)
  return sightingsRpm.length > 0 ? median(sightingsRpm.filter((rpm) => rpm >= floorRpm)) : undefined
}

/**
 * Learns the limiter, and gives the best figure so far for each instant that it is fed.
 * The limiter cuts torque as the revs rise at full throttle, and gives it back in the same gear.
 * An automatic shift gives it back in the next gear, or cuts it as the revs fall.
 */
export const createLimiterWatch = (maxRpm: number): (motion: Motion) => number | undefined => {
  const hitsRpm: number[] = []
  let limiterRpm: number | undefined
  let pulling: Motion | undefined
  let rising = false
  let cutRpm = 0
  let highestRpm = maxRpm * MIN_SHARE_OF_DIAL

  return (motion) => {
    const floored = isFloored(motion) && isForward(motion.gear)
    if (!floored || motion.gear !== pulling?.gear) {
      pulling = undefined
      cutRpm = 0
    }
    if (floored && motion.torqueNm > 0) {
      if (cutRpm > 0 && cutRpm >= highestRpm * (1 - BOUNCE_SPREAD) && hitsRpm.length < MAX_HITS) {
        hitsRpm.push(cutRpm)
        limiterRpm = settleLimiter(hitsRpm)
      }
      rising = pulling !== undefined && motion.rpm > pulling.rpm
      highestRpm = rising ? Math.max(highestRpm, motion.rpm) : highestRpm
      pulling = motion
      cutRpm = 0
    } else if (pulling && rising && cutRpm === 0) {
      // The last revs that pulled, since spinning wheels carry the engine well past the cut.
      cutRpm = pulling.rpm
    }
    // An engine that has pulled well past a cut was not at its limiter then.
    return limiterRpm !== undefined && highestRpm < limiterRpm * (1 + BOUNCE_SPREAD * 2) ? limiterRpm : undefined
  }
}
