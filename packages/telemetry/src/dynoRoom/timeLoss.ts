import {
  advance,
  bestDriven,
  BIN_RPM,
  type CarModel,
  QUICK_SHIFT_S,
  type Racer,
  START_LINE,
  timeOver,
} from '@ctc/tuning'
import { maxBy, sum } from 'es-toolkit'
import { ratiosOfRun, type Double, type RunPass } from '../double/double'
import { interpolate } from '../maths'
import { LAUNCH_S, lengthOf, timeAt, type Pass } from '../run/passes'

/** Where a pass lost time to the same car and gears driven at their best. The three add up to the whole loss. */
export interface TimeLoss {
  optimumS: number
  launchS: number
  shiftsS: number
  topEndS: number
}

/** The double on a run's own gears, driven at its best. */
export const optimumOf = ({ model, gearbox, shiftS }: Double, { run }: RunPass, stripM: number): Racer =>
  bestDriven({ model, shiftS: Math.min(shiftS, QUICK_SHIFT_S), stripM }, ratiosOfRun(run, gearbox))

const peakPowerRpm = ({ torqueNm, ceilingRpm }: CarModel) => {
  const revs = torqueNm.map((_, index) => index * BIN_RPM).filter((rpm) => rpm < ceilingRpm)
  return maxBy(revs, (rpm) => rpm * torqueNm[rpm / BIN_RPM]) ?? ceilingRpm
}

/** Each shift lasts from when the drive fell away until the revs are back at peak power, or the next shift begins. */
const shiftSpans = ({ shifts, trace }: Pass, peakRpm: number, launchEndS: number, endS: number) =>
  shifts
    .map((shift, index) => {
      const recovered = trace.find(({ tS, gear, rpm }) => tS >= shift.endS && gear === shift.toGear && rpm >= peakRpm)
      const toS = Math.min(recovered?.tS ?? endS, shifts[index + 1]?.tS ?? endS, endS)
      return { fromS: Math.max(shift.tS, launchEndS), toS }
    })
    .filter(({ fromS, toS }) => fromS < toS)

/**
 * Splits a pass's loss over the strip, or as far as it got.
 * At any instant the best finish still possible can be simulated; a phase's loss is how much that slipped during it.
 */
export const findTimeLoss = (double: Double, driven: RunPass, stripM: number): TimeLoss => {
  const { pass } = driven
  const finishM = Math.min(stripM, lengthOf(pass))
  const optimum = optimumOf(double, driven, finishM)
  const realS = timeAt(pass, finishM)
  const optimumS = Math.min(realS, timeOver(optimum, finishM))

  const bestFinishFrom = (tS: number) => {
    const gear = pass.shifts.filter((shift) => shift.tS < tS).pop()?.toGear ?? pass.trace[0].gear
    const distanceM = interpolate(pass.trace, 'tS', tS, 'distanceM')
    const speedMs = interpolate(pass.trace, 'tS', tS, 'speedMs')
    return advance(
      optimum,
      { ...START_LINE, tS, distanceM, speedMs, gear: Math.min(gear, optimum.ratios.length) },
      finishM,
    ).tS
  }
  // A shift that is under way as the launch ends counts wholly as a shift.
  const launchEndS = Math.min(realS, LAUNCH_S, ...pass.shifts.filter(({ endS }) => endS > LAUNCH_S).map(({ tS }) => tS))
  const spans = shiftSpans(pass, peakPowerRpm(double.model), launchEndS, realS)
  const launchS = bestFinishFrom(launchEndS) - optimumS
  const shiftsS = sum(spans.map(({ fromS, toS }) => bestFinishFrom(toS) - bestFinishFrom(fromS)))

  // A slope or the model's own error can make a phase look like a gain, which is taken off the others.
  const losses = [launchS, shiftsS, realS - optimumS - launchS - shiftsS].map((lossS) => Math.max(0, lossS))
  const scale = sum(losses) > 0 ? (realS - optimumS) / sum(losses) : 0
  return { optimumS, launchS: losses[0] * scale, shiftsS: losses[1] * scale, topEndS: losses[2] * scale }
}
