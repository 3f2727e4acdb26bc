import { isForward } from '../live/packet'
import type { Sample } from '../live/sample'
import { clamp, MS_PER_S } from '../maths'
import { powerAt, type EngineBin } from './pulls'

export interface Shift {
  /** When the drive began to fall away, and the speed and revs at that moment. */
  tS: number
  speedMs: number
  rpm: number
  toGear: number
  /** The full-power time that the shift cost, with any lift, limiter and lost boost around it. */
  lostS: number
}

/** At this share of the engine's power the car is pulling properly. */
const PULLING_SHARE = 0.9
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

/** The upshifts in one stretch of acceleration, timed from `startMs`. */
export const findShifts = (samples: Sample[], engine: EngineBin[], startMs: number): Shift[] => {
  const driveShare = (index: number) => {
    const { powerKw, rpm, clutch, gear } = samples[index]
    if (clutch > 0 || !isForward(gear) || powerKw <= 0) {
      return 0
    }
    return engine.length > 0 ? clamp(powerKw / powerAt(engine, rpm), 0, 1) : 1
  }

  return upshiftIndices(samples).map((at) => {
    const isUpset = (index: number) =>
      index > 0 && index < samples.length - 1 && Math.abs(samples[index].tMs - samples[at].tMs) < REACH_MS && driveShare(index) < PULLING_SHARE
    let first = at - 1
    let last = at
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
    const { tMs, speedMs, rpm } = samples[first]
    return { tS: (tMs - startMs) / MS_PER_S, speedMs, rpm, toGear: samples[at].gear, lostS: lostMs / MS_PER_S }
  })
}
