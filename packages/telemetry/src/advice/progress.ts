/** A time, and what it was set over. */
export interface RunResult {
  timeMs: number
  distanceM: number
  /** Where a lap's line is on the map. A drag pass has none. */
  lineM?: [number, number]
}

export interface Progress {
  /** The best time over the course of the latest timed run. */
  best: RunResult
  /** The best there on the latest setup, and on the one before it. */
  change?: { afterMs: number, beforeMs: number }
}

/** Two laps of one track differ by the line taken, and by the width of the road at the finish. */
const LAP_LENGTH_TOLERANCE = 0.03
const LINE_TOLERANCE_M = 50

const isSameCourse = (a: RunResult, b: RunResult) => {
  if (!a.lineM || !b.lineM) {
    return a.lineM === b.lineM && a.distanceM === b.distanceM
  }
  return Math.abs(a.distanceM / b.distanceM - 1) < LAP_LENGTH_TOLERANCE
    && Math.hypot(a.lineM[0] - b.lineM[0], a.lineM[1] - b.lineM[1]) < LINE_TOLERANCE_M
}

/**
 * A car's best time, and whether its last change made it faster, from its runs oldest first. Only times over one course
 * are compared.
 */
export const progressOf = (runs: { setupId: string, result?: RunResult }[]): Progress | undefined => {
  const timed = runs.flatMap(({ setupId, result }) => result ? [{ setupId, result }] : []).reverse()
  if (timed.length === 0) {
    return undefined
  }
  const [latest] = timed
  const alike = timed.filter(({ result }) => isSameCourse(result, latest.result))
  const bestMsOn = (id: string) =>
    Math.min(...alike.filter(({ setupId }) => setupId === id).map(({ result }) => result.timeMs))
  const before = alike.find(({ setupId }) => setupId !== latest.setupId)
  return {
    best: alike.map(({ result }) => result).reduce((best, result) => result.timeMs < best.timeMs ? result : best),
    change: before && { afterMs: bestMsOn(latest.setupId), beforeMs: bestMsOn(before.setupId) },
  }
}
