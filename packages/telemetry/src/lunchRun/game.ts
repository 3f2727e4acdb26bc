import { advance, bestDriven, type Course, type Gearing, overallRatios, START_LINE } from '@ctc/tuning'
import { clamp } from 'es-toolkit'
import { MS_PER_S } from '../maths'

/** A car on a strip, with the time to beat. */
export interface Terms extends Course {
  targetMs: number
}

export interface LunchRunState {
  /** STAGED until the first throttle starts the clock. BEATEN and MISSED are at the finish. */
  status: 'STAGED' | 'RUNNING' | 'BEATEN' | 'MISSED' | 'TIMED_OUT'
  timeMs: number
  distanceM: number
  speedMs: number
  gear: number
  rpm: number
  /** The revs as a share of the limiter, 0 to 1. */
  rpmShare: number
  /** Past 1 the tires are spinning; 2 is the most. */
  slip: number
}

/** A pass that takes this many times the target is called off. */
const TIME_OUT_FACTOR = 3

/**
 * One attempt, from the release of the line lock. Shifts are automatic.
 * Call it on every frame and every move of the slider, with any steady clock: the throttle (0 to 1) holds from that
 * moment on. The car moves in fixed steps between those moments, so the frames make no difference to the result.
 */
export const startLunchRun = (
  terms: Terms,
  gearing: Gearing,
): ((nowMs: number, throttle: number) => LunchRunState) => {
  const { model, stripM, targetMs } = terms
  const timeOutMs = Math.ceil(targetMs * TIME_OUT_FACTOR / MS_PER_S) * MS_PER_S
  let pedal = 0
  let startMs: number | undefined
  let car = { ...START_LINE, rpm: model.launchRpm }
  const automatic = bestDriven(terms, overallRatios(gearing))

  const statusAt = (timeMs: number): LunchRunState['status'] => {
    if (car.distanceM >= stripM) {
      return timeMs <= targetMs ? 'BEATEN' : 'MISSED'
    }
    if (startMs === undefined) {
      return 'STAGED'
    }
    return timeMs >= timeOutMs ? 'TIMED_OUT' : 'RUNNING'
  }

  return (nowMs, throttle) => {
    if (startMs === undefined) {
      startMs = throttle > 0 ? nowMs : undefined
    } else {
      const racer = { ...automatic, driver: { ...automatic.driver, pedal: [pedal] } }
      car = advance(racer, car, stripM, Math.min(nowMs - startMs, timeOutMs) / MS_PER_S)
    }
    pedal = clamp(throttle, 0, 1)
    const { tS, distanceM, speedMs, gear, rpm, slip } = car
    const timeMs = Math.round(tS * MS_PER_S)
    return {
      status: statusAt(timeMs),
      timeMs,
      distanceM,
      speedMs: tS > 0 ? speedMs : 0,
      gear,
      rpm,
      rpmShare: Math.min(1, rpm / model.ceilingRpm),
      slip,
    }
  }
}
