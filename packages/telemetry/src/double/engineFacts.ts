import { GRAVITY_MS2 } from '@ctc/contract'
import { BIN_RPM, type EngineFacts, RAD_S_PER_RPM } from '@ctc/tuning'
import { runsOfLatestCar, type CarHistory } from '../history'
import { ownRuns } from '../standing'
import { mergeEngineBins, peaksOf, toPoints } from './dyno'
import { findGearbox, lastDriven } from './gearbox'
import { gripOf, limiterOf, measureModel, missingRevs } from './model'
import { tireRadiusOf } from './roadLoad'

/**
 * What the player's own runs measured, for the tune's gearing. A peak at the edge of the measured revs is left out,
 * since the true one may lie beyond.
 */
export const measureEngine = (history: Pick<CarHistory, 'setup' | 'runs'>): EngineFacts | undefined => {
  const runs = runsOfLatestCar(ownRuns(history.runs))
  if (runs.length === 0) {
    return undefined
  }
  const summaries = runs.map(({ summary }) => summary)
  const bins = mergeEngineBins(summaries)
  const points = toPoints(bins)
  const peaks = peaksOf(points)
  const tireRadiusM = tireRadiusOf(summaries)
  const grip = gripOf(summaries)
  const limiterRpm = limiterOf(summaries)
  const facts: EngineFacts = { limiterRpm, launchGripG: grip?.reached ? grip.accelMs2 / GRAVITY_MS2 : undefined }

  if (peaks) {
    const topRpm = points[points.length - 1].rpm
    const reachesLimiter = limiterRpm !== undefined && topRpm >= limiterRpm - BIN_RPM
    const isTruePeak = (rpm: number) => rpm > points[0].rpm && (rpm < topRpm || reachesLimiter)
    facts.peakPowerRpm = isTruePeak(peaks.peakPower.rpm) ? peaks.peakPower.rpm : undefined
    facts.peakTorqueRpm = isTruePeak(peaks.peakTorque.rpm) ? peaks.peakTorque.rpm : undefined
  }
  const gearbox = findGearbox(history.setup, runs)
  if (limiterRpm && peaks && gearbox && missingRevs(bins, summaries, gearbox.ratios).length === 0) {
    facts.model = measureModel(bins, summaries, history.setup.car.weightKg)
  }
  if (limiterRpm && tireRadiusM) {
    facts.speedPerRatioMs = limiterRpm * RAD_S_PER_RPM * tireRadiusM
    const { ratios, values: { finalDrive } } = lastDriven(runs)
    const topRatio = ratios[history.setup.gearCount ?? 0]
    facts.speedPerFinalDriveMs = topRatio && finalDrive ? facts.speedPerRatioMs / topRatio * finalDrive : undefined
  }
  return facts
}
