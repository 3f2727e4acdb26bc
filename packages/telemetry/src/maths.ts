export const MS_PER_S = 1000
export const W_PER_KW = 1000
export const DEG_PER_RAD = 180 / Math.PI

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
