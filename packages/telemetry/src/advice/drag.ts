import { QUICK_SHIFT_S, type Racer, shiftRpmOf, timeOver } from '@ctc/tuning'
import { maxBy, median } from 'es-toolkit'
import { bestPassOf } from '../double/calibration'
import { buildDouble, passesOf, type Double, type Gap, type RunPass } from '../double/double'
import { coachLaunch, spinningTimeS } from '../dynoRoom/launchCoach'
import { findTimeLoss, optimumOf, type TimeLoss } from '../dynoRoom/timeLoss'
import { stripOf, type CarHistory, type RunRecord } from '../history'
import { lengthOf, timeAt } from '../run/passes'
import type { Shift } from '../run/shifts'
import { askCrewChief } from './crewChief'
import { when, type Findings } from './findings'

export interface DragFindings extends Findings {
  loss?: TimeLoss
  /** What to drive before there can be a time loss and a crew chief. */
  gap?: Gap
}

/** A phase that lost less than this share of the pass's time is within the model's error of the best. */
const CLEAN_SHARE = 0.015
/** Wheelspin or holding back that lasts this long is worth a word. */
const NOTICEABLE_S = 0.4
const SLOW_SHIFT_S = QUICK_SHIFT_S * 3
/** A shift point is worth a word when it is this far from the best revs, and simulating it costs this much. */
const SHIFT_RPM_TOLERANCE = 0.04
const SHIFT_POINT_COST_S = 0.02
const TIP_STEP_RPM = 100

const shiftPointTip = (optimum: Racer, shifts: Shift[], stripM: number): Findings['tips'] => {
  const { ratios, driver } = optimum
  const optimumS = timeOver(optimum, stripM)
  const points = shifts
    .filter(({ toGear }) => toGear <= ratios.length)
    .map(({ toGear, rpm, speedMs }) => {
      const gear = toGear - 1
      const bestRpm = shiftRpmOf(optimum, gear)
      const asDriven = {
        shifts: driver.shifts.map((shift, index) => (index === gear - 1 ? { ...shift, speedMs } : shift)),
      }
      return {
        gear,
        bestRpm,
        miss: rpm / bestRpm - 1,
        costS: timeOver({ ...optimum, driver: asDriven }, stripM) - optimumS,
      }
    })
  const worst = maxBy(
    points.filter(({ miss, costS }) => Math.abs(miss) > SHIFT_RPM_TOLERANCE && costS > SHIFT_POINT_COST_S),
    ({ costS }) => costS,
  )
  if (!worst) {
    return []
  }
  // Rounded down, so that it is never the limiter itself.
  const rpm = Math.ceil(worst.bestRpm / TIP_STEP_RPM - 1) * TIP_STEP_RPM
  return [{ key: worst.miss < 0 ? 'SHIFT_LATER' : 'SHIFT_SOONER', gear: worst.gear, rpm }]
}

const shiftTips = (double: Double, driven: RunPass, stripM: number) => {
  const shifts = driven.pass.shifts.filter(({ tS }) => tS < timeAt(driven.pass, stripM))
  const seconds = shifts.length > 0 ? median(shifts.map(({ lostS }) => lostS)) : 0
  return [
    ...when(seconds >= SLOW_SHIFT_S, { key: 'SLOW_SHIFTS', seconds }),
    ...shiftPointTip(optimumOf(double, driven, stripM), shifts, stripM),
  ]
}

const judgeAgainst = (double: Double, driven: RunPass, history: CarHistory): DragFindings => {
  const stripM = stripOf(history)
  const loss = findTimeLoss(double, driven, stripM)
  const cleanS = loss.optimumS * CLEAN_SHARE
  const changes = askCrewChief(double, history)
  const { spinningS, heldBackS } = coachLaunch(double, driven)
  return {
    loss,
    changes,
    worked: [
      ...when(loss.launchS < cleanS && Math.max(spinningS, heldBackS) < NOTICEABLE_S, { key: 'CLEAN_LAUNCH' }),
      ...when(loss.shiftsS < cleanS && driven.pass.shifts.length > 0, { key: 'CLEAN_SHIFTS' }),
      ...when(loss.topEndS < cleanS && lengthOf(driven.pass) >= stripM, { key: 'STRONG_TOP_END' }),
      ...when(double.gearbox.open.length > 0 && changes.every(({ key }) => key === 'LAUNCH_PRESSURE'), {
        key: 'GEARING_SUITS',
      }),
    ],
    tips: [
      ...when(double.gearbox.sliders === 'outdated', { key: 'OTHER_GEARS' }),
      ...when(heldBackS >= NOTICEABLE_S, { key: 'HELD_BACK', seconds: heldBackS }),
      ...shiftTips(double, driven, stripM),
    ],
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
    tips: [
      ...when(distanceM < stripM, { key: 'SHORT_PASS', distanceM }),
      ...when(seconds >= NOTICEABLE_S, { key: 'WHEELSPIN', seconds }),
      ...judged.tips,
    ],
  }
}
