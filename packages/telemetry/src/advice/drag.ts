import { bestPassOf } from '../double/calibration'
import { buildDouble, passesOf, type Double, type Gap, type RunPass } from '../double/double'
import { bestShiftRpm, QUICK_SHIFT_S } from '../double/drivers'
import { coachLaunch, spinningTimeS } from '../dynoRoom/launchCoach'
import { findTimeLoss, optimumOf, type TimeLoss } from '../dynoRoom/timeLoss'
import { stripOf, type CarHistory, type RunRecord } from '../history'
import { maxBy, median, round } from '../maths'
import { lengthOf } from '../run/passes'
import { askCrewChief } from './crewChief'
import { when, type Findings } from './findings'

export interface DragFindings extends Findings {
  loss?: TimeLoss
  /** What to drive before there can be a time loss and a crew chief. */
  gap?: Gap
}

/** A phase that lost less than this is within the model's error of the best. */
const CLEAN_PHASE_S = 0.1
/** Wheelspin or holding back that lasts this long is worth a word. */
const NOTICEABLE_S = 0.4
const SLOW_SHIFT_S = QUICK_SHIFT_S * 3
/** A shift within this share of the best revs costs next to nothing. */
const SHIFT_RPM_TOLERANCE = 0.06

const shiftTips = (double: Double, driven: RunPass, stripM: number): Findings['tips'] => {
  const { model, ratios } = optimumOf(double, driven)
  const { trace } = driven.pass
  const finishS = trace.find(({ distanceM }) => distanceM >= stripM)?.tS ?? Infinity
  const shifts = driven.pass.shifts.filter(({ tS, toGear }) => tS < finishS && toGear <= ratios.length)
  const points = shifts.map(({ toGear, rpm }) => {
    const bestRpm = bestShiftRpm(model, ratios[toGear - 2], ratios[toGear - 1])
    return { gear: toGear - 1, rpm: round(bestRpm, -2), miss: rpm / bestRpm - 1 }
  })
  const worst = maxBy(points, ({ miss }) => Math.abs(miss))
  if (!worst) {
    return []
  }
  const seconds = median(shifts.map(({ lostS }) => lostS))
  return [
    ...when(seconds >= SLOW_SHIFT_S, { key: 'SLOW_SHIFTS', seconds }),
    ...when(Math.abs(worst.miss) > SHIFT_RPM_TOLERANCE, { key: worst.miss < 0 ? 'SHIFT_LATER' : 'SHIFT_SOONER', gear: worst.gear, rpm: worst.rpm }),
  ]
}

const judgeAgainst = (double: Double, driven: RunPass, history: CarHistory): DragFindings => {
  const stripM = stripOf(history)
  const loss = findTimeLoss(double, driven, stripM)
  const changes = askCrewChief(double, history)
  const { heldBackS } = coachLaunch(double, driven)
  return {
    loss,
    changes,
    worked: [
      ...when(loss.launchS < CLEAN_PHASE_S, { key: 'CLEAN_LAUNCH' }),
      ...when(loss.shiftsS < CLEAN_PHASE_S && driven.pass.shifts.length > 0, { key: 'CLEAN_SHIFTS' }),
      ...when(loss.topEndS < CLEAN_PHASE_S && lengthOf(driven.pass) >= stripM, { key: 'STRONG_TOP_END' }),
      ...when(double.gearbox.open.length > 0 && changes.every(({ key }) => key === 'LAUNCH_PRESSURE'), { key: 'GEARING_SUITS' }),
    ],
    tips: [...when(heldBackS >= NOTICEABLE_S, { key: 'HELD_BACK', seconds: heldBackS }), ...shiftTips(double, driven, stripM)],
  }
}

/** Judges a run's best pass against the double, which this run helps to build. */
export const judgeDrag = (run: RunRecord, earlier: CarHistory): DragFindings => {
  const history = { ...earlier, runs: [...earlier.runs, run] }
  const stripM = stripOf(history)
  const driven = bestPassOf(passesOf([run]), stripM)
  if (!driven) {
    return { worked: [], tips: [{ key: 'NO_PASS' }], changes: [] }
  }
  const { double, gap } = buildDouble(history)
  const judged = double ? judgeAgainst(double, driven, history) : { worked: [], tips: [], changes: [], gap }
  const distanceM = lengthOf(driven.pass)
  const seconds = spinningTimeS(driven.pass)
  return {
    ...judged,
    worked: [...judged.worked, ...when(seconds < NOTICEABLE_S, { key: 'NO_WHEELSPIN' })],
    tips: [...when(distanceM < stripM, { key: 'SHORT_PASS', distanceM }), ...when(seconds >= NOTICEABLE_S, { key: 'WHEELSPIN', seconds }), ...judged.tips],
  }
}
