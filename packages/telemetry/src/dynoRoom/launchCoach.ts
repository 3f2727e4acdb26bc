import { accelPerNm, torqueAt, type TracePoint } from '@ctc/tuning'
import { round, sum } from 'es-toolkit'
import { ratiosOfRun, type Double, type RunPass } from '../double/double'
import { type Pass } from '../run/passes'
import { isInShift } from '../run/shifts'

export interface LaunchCoaching {
  /** The player's throttle and the most that the tires could take, both 0 to 1. */
  points: { tS: number, throttle: number, limit: number }[]
  spinningS: number
  /** The time spent well under the limit while the tires gripped. */
  heldBackS: number
}

/** Grip has stopped mattering by then in all but the wildest cars. */
const COACHED_S = 4
/** Less throttle than this share of the limit is holding back. */
const HELD_BACK_SHARE = 0.85
/** A tire at its best hovers around a slip of 1. */
const WHEELSPIN_SLIP = 1.5

const launchOf = ({ trace }: Pass) => trace.filter(({ tS }) => tS <= COACHED_S)

const secondsWhere = <T extends { tS: number }>(points: T[], holds: (point: T) => boolean) =>
  sum(points.slice(1).map((point, index) => holds(point) ? point.tS - points[index].tS : 0))

/** How long the driven tires spun during a launch. */
export const spinningTimeS = (pass: Pass): number => secondsWhere(launchOf(pass), ({ slip }) => slip >= WHEELSPIN_SLIP)

/** A launch's throttle against the traction limit at the same revs and gear. */
export const coachLaunch = ({ model, gearbox }: Double, { run, pass }: RunPass): LaunchCoaching => {
  const ratios = ratiosOfRun(run, gearbox)
  const limitAt = ({ rpm, gear }: TracePoint) => {
    const fullMs2 = torqueAt(model, Math.max(0, rpm)) * accelPerNm(model, ratios[Math.min(gear, ratios.length) - 1])
    return round(Math.min(1, model.gripMs2 / fullMs2), 2)
  }
  const launch = launchOf(pass).map((point) => ({ ...point, limit: limitAt(point) }))
  return {
    points: launch.map(({ tS, throttle, limit }) => ({ tS, throttle, limit })),
    spinningS: spinningTimeS(pass),
    heldBackS: secondsWhere(
      launch,
      ({ tS, throttle, limit, slip }) => slip < 1 && throttle < limit * HELD_BACK_SHARE && !isInShift(pass.shifts, tS),
    ),
  }
}
