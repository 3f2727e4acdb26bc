import type { Range } from '@ctc/contract'
import { clamp, round } from 'es-toolkit'

/** Absorbs binary rounding, so that 0.3 − 0.2 counts as a whole step of 0.1. */
export const EPSILON = 1e-9

export const TRACK: Range = { min: 0, max: 1 }

/** The number in the range that is nearest to this one. */
export const clampTo = (value: number, { min, max }: Range): number => clamp(value, min, max)

/** Rounds to a number of decimals, never giving −0. */
export const roundTo = (value: number, decimals: number): number => round(value, decimals) + 0

/** The nearest multiple of the step that lies in the range. */
export const snap = (value: number, step: number, range?: Range): number => {
  const steps = Math.round(value / step)
  const inside = range
    ? clampTo(steps, { min: Math.ceil(range.min / step - EPSILON), max: Math.floor(range.max / step + EPSILON) })
    : steps
  return roundTo(inside * step, 2)
}

/** Where a value's knob sits: 0 at the left end, 1 at the right, and beyond them for a value off the slider. */
export const positionIn = ({ min, max }: Range, value: number): number => (value - min) / (max - min)

/** The value under a knob. */
export const valueAt = ({ min, max }: Range, position: number): number => min + position * (max - min)

/** Applies a conversion to both ends. */
export const mapRange = ({ min, max }: Range, convert: (end: number) => number): Range => ({
  min: convert(min),
  max: convert(max),
})

/** Whether a value is within a share of another. */
export const isNear = (value: number, other: number, share: number): boolean =>
  Math.abs(value - other) <= share * Math.abs(other)
