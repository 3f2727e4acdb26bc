import { isForward } from '../live/packet'
import type { Sample } from '../live/sample'
import { MS_PER_S } from '../maths'
import { driveShareOf, PULLING_SHARE, type EngineBin } from './pulls'

export interface Shift {
  /** When the drive began to fall away, and the speed and revs at that moment. */
  tS: number
  speedMs: number
  rpm: number
  /** When the drive was back. */
  endS: number
  toGear: number
  /** The full-power time that the shift cost, with any lift, limiter and lost boost around it. */
  lostS: number
}

/** The slowest shift, by clutch and with a lift, is over within this of the gear number changing. */
const REACH_MS = 700

/** The indices at which the gear goes up. Neutral, which shows for an instant in between, is passed over. */
const upshiftIndices = (samples: Sample[]) => {
  const indices: number[] = []
  let gear = Infinity
  samples.forEach((sample, index) => {
    if (isForward(sample.gear)) {
      if (sample.gear > gear) {
        indices.push(index)
      }
      gear = sample.gear
    }
  })
  return indices
}

/** Whether an instant of a pass lies within one of its shifts. */
export const isInShift = (shifts: Shift[], tS: number): boolean =>
  shifts.some((shift) => tS >= shift.tS && tS <= shift.endS)

/** The upshifts in one stretch of acceleration, timed from its start. */
export const findShifts = (samples: Sample[], engine: EngineBin[]): Shift[] => {
  const secondsAt = (index: number) => (samples[index].tMs - samples[0].tMs) / MS_PER_S
  const driveShare = (index: number) => driveShareOf(samples[index], engine)

  let earliest = 0
  return upshiftIndices(samples).map((at) => {
    const isUpset = (index: number) =>
      index > earliest
      && index < samples.length - 1
      && Math.abs(samples[index].tMs - samples[at].tMs) < REACH_MS
      && driveShare(index) < PULLING_SHARE
    let first = Math.max(earliest, at - 1)
    let last = Math.max(earliest, at)
    while (isUpset(first)) {
      first--
    }
    while (isUpset(last)) {
      last++
    }
    let lostMs = 0
    for (let index = first; index < last; index++) {
      lostMs += (samples[index + 1].tMs - samples[index].tMs) * (1 - (driveShare(index) + driveShare(index + 1)) / 2)
    }
    earliest = last
    const { speedMs, rpm } = samples[first]
    return {
      tS: secondsAt(first),
      speedMs,
      rpm,
      endS: secondsAt(last),
      toGear: samples[at].gear,
      lostS: lostMs / MS_PER_S,
    }
  })
}
