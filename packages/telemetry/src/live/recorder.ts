import { isSameCar, type Datagram, type TelemetryCar } from './packet'
import type { Sample } from './sample'
import { createSampler } from './sampler'

/** A run ends after this long without driving, be it a menu, a pause or silence. */
export const AUTO_STOP_MS = 5000
export const MAX_RUN_MS = 10 * 60 * 1000

export type StopReason = 'NOT_RACING' | 'CAR_CHANGED' | 'MAX_LENGTH'

export interface Recorder {
  /** The samples that a datagram adds to the run, to be saved. None once the run has ended. */
  push: (datagram: Datagram, nowMs: number) => Sample[]
  /** Why the run has ended by itself, if it has. Ask on a timer, since silence ends it too. */
  stopReason: (nowMs: number) => StopReason | undefined
  /** The run's car, known from its first sample. */
  car: () => TelemetryCar | undefined
}

/** Records one run. It waits for driving to begin, so the player may press Start in a menu. */
export const createRecorder = (): Recorder => {
  const sample = createSampler()
  let car: TelemetryCar | undefined
  let lastSampleMs = Infinity
  let stopped: StopReason | undefined

  const stopReason = (nowMs: number) => {
    if (nowMs - lastSampleMs >= AUTO_STOP_MS) {
      stopped ??= 'NOT_RACING'
    }
    return stopped
  }

  const push = (datagram: Datagram, nowMs: number) => {
    if (stopReason(nowMs) || datagram.kind !== 'DRIVING') {
      return []
    }
    const samples = sample(datagram.packet)
    if (samples.length === 0) {
      return samples
    }
    car ??= datagram.packet.car
    if (!isSameCar(car, datagram.packet.car)) {
      stopped = 'CAR_CHANGED'
      return []
    }
    if (samples[0].tMs >= MAX_RUN_MS) {
      stopped = 'MAX_LENGTH'
    }
    lastSampleMs = nowMs
    return samples
  }

  return { push, stopReason, car: () => car }
}
