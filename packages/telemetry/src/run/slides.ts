import { sum } from 'es-toolkit'
import { hasDriftAngle } from '../live/packet'
import type { Sample } from '../live/sample'
import { MS_PER_S } from '../maths'
import { isLimited } from './handling'

export interface Slide {
  durationS: number
  meanDeg: number
  /** The time against the limiter. */
  limitedS: number
  /** Whether it ended with the car coming round. */
  spun: boolean
}

/** Tires in a gripping corner run a few degrees of slip; this is well past that. */
const SLIDE_DEG = 10
/** Swinging from one side to the other takes the angle through zero for about this long. */
const TRANSITION_MS = 500
/** Anything shorter is a twitch. */
const MIN_SLIDE_S = 0.7
/** No steering lock catches more. */
const SPIN_DEG = 75

const angleOf = (sample: Sample) => Math.abs(sample.driftDeg)

const toSlide = (samples: Sample[], limiterRpm?: number): Slide => {
  const durationS = (samples[samples.length - 1].tMs - samples[0].tMs) / MS_PER_S
  return {
    durationS,
    meanDeg: sum(samples.map(angleOf)) / samples.length,
    limitedS: durationS * samples.filter((sample) => isLimited(sample, limiterRpm)).length / samples.length,
    spun: samples.some((sample) => angleOf(sample) > SPIN_DEG),
  }
}

/** The slides that did not end in a spin. Only these are timed and praised. */
export const caughtSlides = (slides: Slide[]): Slide[] => slides.filter(({ spun }) => !spun)

/** The time spent in some slides. */
export const slidingS = (slides: Slide[]): number => sum(slides.map(({ durationS }) => durationS))

/** The mean angle of one or more slides. */
export const meanSlideDeg = (slides: Slide[]): number =>
  sum(slides.map(({ meanDeg, durationS }) => meanDeg * durationS)) / slidingS(slides)

/** Every slide of a run, with linked ones counted as one. */
export const findSlides = (samples: Sample[], limiterRpm?: number): Slide[] => {
  const groups: Sample[][] = []
  let last: Sample | undefined
  for (const sample of samples) {
    if (hasDriftAngle(sample) && angleOf(sample) >= SLIDE_DEG) {
      if (sample.stint !== last?.stint || sample.tMs - last.tMs > TRANSITION_MS) {
        groups.push([])
      }
      groups[groups.length - 1].push(sample)
      last = sample
    }
  }
  return groups.map((group) => toSlide(group, limiterRpm)).filter(({ durationS }) => durationS >= MIN_SLIDE_S)
}
