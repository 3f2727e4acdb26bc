import type { Range } from '@ctc/contract'

// Sums over rows of pixels. The libraries' own either refuse typed arrays or are several times slower on them.

/** For each share, the number that so many of them are below, interpolated as d3's is. NaN for none. */
export const quantiles = (numbers: ArrayLike<number>, shares: number[]): number[] => {
  const sorted = new Float64Array(numbers).sort()
  return shares.map((share) => {
    const place = (sorted.length - 1) * share
    const [below, above] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]]
    return below + (above - below) * (place % 1)
  })
}

/** The number that `share` of them are below. */
export const quantile = (numbers: ArrayLike<number>, share: number): number => quantiles(numbers, [share])[0]

/** The middle number, or halfway between the middle two. */
export const median = (numbers: ArrayLike<number>): number => quantile(numbers, 0.5)

/** The average. NaN for none. */
export const mean = (numbers: ArrayLike<number>): number => {
  let sum = 0
  for (let at = 0; at < numbers.length; at++) {
    sum += numbers[at]
  }
  return sum / numbers.length
}

/**
 * The nearest number within bounds. In a loop over pixels, comparing is several times as fast as `Math.min` and
 * `Math.max`.
 */
export const clampFast = (number: number, min: number, max: number): number =>
  number > min ? (number < max ? number : max) : min

/** Whether a value lies in a range, ends included. */
export const isWithin = (value: number, { min, max }: Range): boolean => value >= min && value <= max

/** A stretch of columns, from `start` up to but not including `end`. */
export interface Stretch {
  start: number
  end: number
}

/** How many columns it covers. */
export const lengthOf = ({ start, end }: Stretch): number => end - start

/** The highest value, or 0 for none. */
export const peakOf = (profile: Float32Array): number => {
  let peak = 0
  for (let x = 0; x < profile.length; x++) {
    peak = profile[x] > peak ? profile[x] : peak
  }
  return peak
}

/** The lower of two profiles in each column. */
export const lowerOf = (one: Float32Array, other: Float32Array): Float32Array => {
  const lower = new Float32Array(one.length)
  for (let x = 0; x < lower.length; x++) {
    lower[x] = Math.min(one[x], other[x])
  }
  return lower
}

/** The part of a profile between two columns, either of which may lie outside it. */
export const within = (profile: Float32Array, start: number, end: number): Float32Array =>
  profile.subarray(Math.max(0, Math.round(start)), Math.max(0, Math.round(end)))

/** A moving average over `radius` columns on each side. */
export const smooth = (profile: Float32Array, radius: number): Float32Array => {
  const smoothed = new Float32Array(profile.length)
  let sum = 0
  for (let x = -radius; x < profile.length; x++) {
    sum += (x + radius < profile.length ? profile[x + radius] : 0) - (x > radius ? profile[x - radius - 1] : 0)
    if (x >= 0) {
      smoothed[x] = sum / (2 * radius + 1)
    }
  }
  return smoothed
}

/** The stretches of `zone` where the test holds. */
export const stretchesWhere = (zone: Stretch, test: (x: number) => boolean): Stretch[] => {
  const runs: Stretch[] = []
  for (let x = Math.round(zone.start); x < zone.end; x++) {
    const last = runs.at(-1)
    if (test(x)) {
      if (last?.end === x) {
        last.end++
      } else {
        runs.push({ start: x, end: x + 1 })
      }
    }
  }
  return runs
}

/** Joins runs that are at most `gap` apart. */
export const bridge = (runs: Stretch[], gap: number): Stretch[] =>
  runs.reduce<Stretch[]>((joined, run) => {
    const last = joined.at(-1)
    return last && run.start - last.end <= gap
      ? [...joined.slice(0, -1), { start: last.start, end: run.end }]
      : [...joined, run]
  }, [])

/** At most `most` of the items, evenly spread among them. */
export const evenSample = <T>(items: T[], most: number): T[] =>
  items.filter((_, index) => index % Math.ceil(items.length / most) === 0)
