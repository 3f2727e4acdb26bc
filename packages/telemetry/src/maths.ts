export const MS_PER_S = 1000
export const W_PER_KW = 1000
export const DEG_PER_RAD = 180 / Math.PI

/** A value held between two bounds. */
export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

/** A value rounded to a number of decimals. */
export const round = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) / 10 ** decimals

/** The total of some numbers. */
export const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0)

/** The value that `share` of the numbers lie below. There must be at least one. */
export const quantile = (numbers: number[], share: number): number => {
  const sorted = Float64Array.from(numbers).sort()
  const place = (sorted.length - 1) * share
  const below = sorted[Math.floor(place)]
  return below + (sorted[Math.ceil(place)] - below) * (place % 1)
}

/** The middle value. There must be at least one. */
export const median = (numbers: number[]): number => quantile(numbers, 0.5)

/** The item that scores highest, the first on a tie. */
export const maxBy = <T>(items: T[], score: (item: T) => number): T | undefined => {
  let best: T | undefined
  let bestScore = -Infinity
  for (const item of items) {
    const value = score(item)
    if (value > bestScore) {
      best = item
      bestScore = value
    }
  }
  return best
}

/** Items sorted into lists by a key, in their own order. */
export const groupBy = <T, K>(items: T[], keyOf: (item: T) => K): Map<K, T[]> => {
  const groups = new Map<K, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) {
      group.push(item)
    } else {
      groups.set(key, [item])
    }
  }
  return groups
}

/** Reads `y` where `x` first reaches a value, on straight lines between the rows and level beyond the ends. */
export const interpolate = <K extends string>(rows: Record<NoInfer<K>, number>[], x: K, at: number, y: K): number => {
  const next = rows.findIndex((row) => row[x] >= at)
  if (next <= 0) {
    return rows[next === 0 ? 0 : rows.length - 1][y]
  }
  const before = rows[next - 1]
  const after = rows[next]
  return before[y] + (after[y] - before[y]) * (at - before[x]) / (after[x] - before[x])
}
