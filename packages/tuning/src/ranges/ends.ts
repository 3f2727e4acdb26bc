import { type Range, scaleOf, type SliderKey, toSi, type Unit } from '@ctc/contract'
import { mapRange, valueAt } from '../model/numbers'
import type { KnobReading } from '../model/types'

/** What is known of a slider's ends. */
export interface Ends {
  /** `rule` is the weight rule with no knob to check it; `placed` is a usual span laid through one shot. */
  source: 'certain' | 'rule' | 'placed' | 'unknown'
  range?: Range
  /** The part of the range that is surely on the slider. */
  safe?: Range
  /** A value under this may be off the slider, although the rest of the range holds. */
  sureFrom?: number
}

/** A range with the proportions of `shape` that puts the value under its knob. */
export const scaledThrough = (shape: Range, { si, knob }: KnobReading): Ends =>
  ({ source: 'placed', range: mapRange(shape, (end) => end * si / valueAt(shape, knob)) })

/** Whether a printed value lies between ends in SI units, allowing for its rounding. */
export const holdsValue = ({ min, max }: Range, field: SliderKey, value: number, unit: Unit): boolean => {
  const halfStep = scaleOf(field, unit).step / 2
  return toSi(value + halfStep, unit) >= min && toSi(value - halfStep, unit) <= max
}
