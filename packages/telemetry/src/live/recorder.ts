import { isSameCar, type Datagram, type TelemetryCar } from './packet'
import type { Sample } from './sample'
import { createSampler } from './sampler'

/** A run ends after this long without driving, be it a menu, a pause or silence. */
export const AUTO_STOP_MS = 5000
export const MAX_RUN_MS = 10 * 60 * 1000
/** A race's last time has been seen to come 3 to 11 s after the finish. */
export const LATE_TIME_MS = 15_000
/** A car that stayed under this only stood or crept. */
const DRIVEN_SPEED_MS = 3

export type StopReason = 'NOT_RACING' | 'CAR_CHANGED' | 'MAX_LENGTH'

export interface Recorder {
  /** The samples that a datagram adds to the run, to be saved. An ended run takes nothing but a race's last time. */
  push: (datagram: Datagram, nowMs: number) => Sample[]
  /** Ends the run at the player's word. */
  stop: () => void
  /** Why the run has ended by itself, if it has. Ask on a timer, since silence ends it too. */
  stopReason: (nowMs: number) => StopReason | undefined
  /** The run's car, once it has been driven. Until then there is no run to keep. */
  car: () => TelemetryCar | undefined
}

/** Records one run. It waits for driving to begin, so the player may press Start in a menu. */
export const createRecorder = (): Recorder => {
  const sample = createSampler()
  let car: TelemetryCar | undefined
  let last: Sample | undefined
  let lastSampleMs = Infinity
  let wasDriven = false
  let reason: StopReason | undefined
  let takes: 'all' | 'time' | 'nothing' = 'all'

  const stopReason = (nowMs: number) => {
    if (nowMs - lastSampleMs >= AUTO_STOP_MS) {
      reason ??= 'NOT_RACING'
    }
    return reason
  }

  const push = (datagram: Datagram, nowMs: number) => {
    if (datagram.kind !== 'DRIVING' || takes === 'nothing' || nowMs - lastSampleMs > LATE_TIME_MS) {
      return []
    }
    const samples = sample(datagram.packet)
    if (samples.length === 0) {
      return samples
    }
    const endsLap = samples[0].stint === last?.stint && samples[0].lastLapS !== last.lastLapS
    if (stopReason(nowMs) || takes === 'time') {
      takes = 'nothing'
      return endsLap ? samples : []
    }
    car ??= datagram.packet.car
    if (!isSameCar(car, datagram.packet.car)) {
      reason = 'CAR_CHANGED'
      return []
    }
    if (samples[0].tMs >= MAX_RUN_MS) {
      reason = 'MAX_LENGTH'
    }
    last = samples[samples.length - 1]
    lastSampleMs = endsLap ? lastSampleMs : nowMs
    wasDriven ||= Math.abs(last.speedMs) > DRIVEN_SPEED_MS
    return samples
  }

  const stop = () => {
    takes = takes === 'all' ? 'time' : takes
  }

  return { push, stop, stopReason, car: () => wasDriven ? car : undefined }
}
