import type { Range } from '@ctc/contract'

/** The number that `share` of them are below. NaN for none. */
export const quantile = (numbers: ArrayLike<number>, share: number): number =>
  Float64Array.from(numbers).sort()[Math.floor(numbers.length * share)] ?? NaN

/** The middle number, or the upper of the middle two. */
export const median = (numbers: ArrayLike<number>): number => quantile(numbers, 0.5)

/** The average. NaN for none. */
export const mean = (numbers: ArrayLike<number>): number =>
  Float64Array.from(numbers).reduce((sum, number) => sum + number, 0) / numbers.length

/** The whole numbers from `first` to `last`, both included. */
export const span = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index)

/**
 * The nearest number within bounds. In a loop over pixels, comparing is several times as fast as `Math.min` and
 * `Math.max`.
 */
export const clampFast = (number: number, min: number, max: number): number =>
  number > min ? (number < max ? number : max) : min

/** Whether a value lies in a range, ends included. */
export const isWithin = (value: number, { min, max }: Range): boolean => value >= min && value <= max
