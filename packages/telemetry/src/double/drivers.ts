import { interpolate } from '../maths'
import { CLUTCH_S, type Pass } from '../run/passes'
import { isInShift } from '../run/shifts'
import { accelPerNm, rpmPerMs, STEP_S, torqueAt, type CarModel, type Entry } from './simulator'

/** What the game's automatic or a quick hand takes. */
export const QUICK_SHIFT_S = 0.1
const SEARCH_STEP_RPM = 100

/** The revs at which the next gear starts to pull harder, or the ceiling if it never does. */
export const bestShiftRpm = (model: CarModel, ratio: number, nextRatio: number): number => {
  const nextPullsHarder = (rpm: number) =>
    torqueAt(model, (rpm * nextRatio) / ratio) * accelPerNm(model, nextRatio)
    > torqueAt(model, rpm) * accelPerNm(model, ratio)
  let rpm = model.ceilingRpm
  while (rpm > model.ceilingRpm / 2 && nextPullsHarder(rpm - SEARCH_STEP_RPM)) {
    rpm -= SEARCH_STEP_RPM
  }
  return rpm
}

/** A car driven at the limit of grip and shifted at the best revs. */
export const bestDriven = (model: CarModel, ratios: number[], shiftS: number): Entry => {
  const shifts = ratios.slice(1).map((next, index) =>
    ({ speedMs: bestShiftRpm(model, ratios[index], next) / rpmPerMs(model, ratios[index]), fromS: 0, lostS: shiftS }))
  return { model, ratios, driver: { shifts } }
}

/**
 * A pass's throttle for each step, less what the engine had not yet spooled up to. A lift for a shift is counted with
 * the shift.
 */
const pedalOf = ({ trace, shifts, spool }: Pass) => {
  const pedal: number[] = []
  const points = trace.map(({ tS, throttle }) => ({ tS, throttle: isInShift(shifts, tS) ? 1 : throttle }))
  points.forEach((point, index) => {
    const span = points.slice(Math.max(0, index - 1), index + 1)
    for (let tS = pedal.length * STEP_S; tS <= point.tS; tS = pedal.length * STEP_S) {
      pedal.push(
        Math.min(interpolate(span, 'tS', tS, 'throttle'), tS < CLUTCH_S ? interpolate(spool, 'tS', tS, 'share') : 1),
      )
    }
  })
  return pedal
}

/** A car driven as a real pass was: its launch, its throttle, and its shifts at the same moments and cost. */
export const drivenAs = (model: CarModel, ratios: number[], pass: Pass): Entry => {
  const shifts = ratios.slice(1).map((_, index) => {
    // A gear that the pass started above, or skipped, is left with the next real shift and costs nothing more.
    const shift = pass.shifts.find(({ toGear }) => toGear >= index + 2)
    const startsAbove = pass.trace[0].gear >= index + 2
    return {
      speedMs: 0,
      fromS: startsAbove ? 0 : (shift?.tS ?? Infinity),
      lostS: shift?.toGear === index + 2 ? shift.lostS : 0,
    }
  })
  return {
    model: { ...model, launchRpm: Math.min(pass.launchRpm, model.ceilingRpm) },
    ratios,
    driver: { shifts, pedal: pedalOf(pass) },
  }
}
