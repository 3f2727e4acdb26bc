/** A stretch of columns, from `start` up to but not including `end`. */
export interface Run {
  start: number
  end: number
}

/** How many columns it covers. */
export const lengthOf = ({ start, end }: Run): number => end - start

/** The highest value, or 0 for none. */
export const peakOf = (profile: Float32Array): number => profile.reduce((peak, value) => Math.max(peak, value), 0)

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
export const runsWhere = (zone: Run, test: (x: number) => boolean): Run[] => {
  const runs: Run[] = []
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
export const bridge = (runs: Run[], gap: number): Run[] =>
  runs.reduce<Run[]>((joined, run) => {
    const last = joined.at(-1)
    return last && run.start - last.end <= gap
      ? [...joined.slice(0, -1), { start: last.start, end: run.end }]
      : [...joined, run]
  }, [])
