import type { Range } from '@ctc/contract'
import { valueAt } from '../model/numbers'
import type { KnobReading } from '../model/types'
import { KNOB_AGREEMENT } from './springRule'

/** Two knobs closer than this magnify a reading's error too much to give the ends. */
const PINNING_DISTANCE = 0.5

/** How well a knob is read from a photo, as a share of its track. */
const KNOB_ERROR = 0.01

/**
 * The ends of the line through two sightings far enough apart, and the part of it that is on the slider
 * even if both were read badly. `stepSi` is the slider's step, since a printed value is rounded.
 */
export const solveEnds = (sightings: KnobReading[], stepSi: number): { range: Range, safe: Range } | undefined => {
  const [left, right = left] = sightings
  if (!left || right.knob - left.knob < PINNING_DISTANCE) {
    return undefined
  }
  const distance = right.knob - left.knob
  const span = (right.si - left.si) / distance
  const range = { min: left.si - left.knob * span, max: right.si + (1 - right.knob) * span }
  const errorAt = (beyond: number) => (stepSi / 2 + KNOB_ERROR * span) * (1 + (2 * beyond) / distance)
  const safe = {
    min: Math.min(left.si, range.min + errorAt(left.knob)),
    max: Math.max(right.si, range.max - errorAt(1 - right.knob)),
  }
  return range.min > 0 ? { range, safe } : undefined
}

/**
 * Keeps the leftmost and the rightmost sighting. A new one replaces any that it repeats or contradicts,
 * but ends that are solved stay as they are while it agrees, so that a tune does not drift from shot to shot.
 */
export const addKnobReading = (sightings: KnobReading[], latest: KnobReading, stepSi: number): KnobReading[] => {
  const range = solveEnds(sightings, stepSi)?.range
  if (range && Math.abs(valueAt(range, latest.knob) - latest.si) <= stepSi + KNOB_AGREEMENT * (range.max - range.min)) {
    return sightings
  }
  const fits = ({ si, knob }: KnobReading) =>
    Math.abs(knob - latest.knob) > KNOB_AGREEMENT && (knob - latest.knob) * (si - latest.si) > 0
  const sorted = [...sightings.filter(fits), latest].sort((a, b) => a.knob - b.knob)
  return sorted.filter((_, index) => index === 0 || index === sorted.length - 1)
}
