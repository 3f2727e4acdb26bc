import type { Sample } from '../live/sample'
import { MS_PER_S } from '../maths'

export interface Lap {
  /** The game's own time. */
  timeMs: number
  /** The packets name no track, so its length and the place of its line stand for it. */
  distanceM: number
  lineM: [number, number]
}

/** A lap still counts as seen whole when recording began this far into it. */
const START_SLACK_MS = 2000

/** The distance driven over some samples. */
export const distanceOf = (samples: Sample[]): number =>
  samples.reduce(
    (totalM, sample, index) =>
      totalM + (Math.abs(sample.speedMs) * (sample.tMs - samples[Math.max(0, index - 1)].tMs)) / MS_PER_S,
    0,
  )

/** The laps that the game timed and that the run holds whole, with no rewind in them. */
export const findLaps = (samples: Sample[]): Lap[] => {
  const laps: Lap[] = []
  let start = 0
  for (let index = 1; index < samples.length; index++) {
    const { tMs, stint, lastLapS } = samples[index]
    const before = samples[index - 1]
    if (stint !== samples[start].stint) {
      start = index
    } else if (lastLapS > 0 && lastLapS !== before.lastLapS) {
      const timeMs = Math.round(lastLapS * MS_PER_S)
      if (tMs - samples[start].tMs >= timeMs - START_SLACK_MS) {
        const lap = samples.slice(start, index + 1).filter((sample) => sample.tMs >= tMs - timeMs)
        laps.push({ timeMs, distanceM: distanceOf(lap), lineM: [before.mapXM, before.mapZM] })
      }
      start = index
    }
  }
  return laps
}
