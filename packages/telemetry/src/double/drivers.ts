import { type CarModel, CLUTCH_S, type Racer, STEP_S } from '@ctc/tuning'
import { interpolate } from '../maths'
import { type Pass } from '../run/passes'
import { isInShift } from '../run/shifts'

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
export const drivenAs = (model: CarModel, ratios: number[], pass: Pass): Racer => {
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
