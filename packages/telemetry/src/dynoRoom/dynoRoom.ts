import { bestDriven, type Gearing, overallRatios, traceOver, type TracePoint } from '@ctc/tuning'
import { combineAdvice, isGearing, type Advice } from '../advice/advice'
import { askCrewChief } from '../advice/crewChief'
import { bestPassOf } from '../double/calibration'
import { buildDouble, passesOf, type Double, type Gap, type RunPass } from '../double/double'
import { measureDyno, type Dyno } from '../double/dyno'
import { gearSpeedsOf } from '../double/gearbox'
import { runsOfLatestCar, stripOf, type CarHistory } from '../history'
import { interpolate } from '../maths'
import { lengthOf, timeAt, type Pass } from '../run/passes'
import type { Shift } from '../run/shifts'
import { coachLaunch, type LaunchCoaching } from './launchCoach'
import { findTimeLoss, type TimeLoss } from './timeLoss'

/** A pass up to the finish, thinned for a chart. */
export interface Lane {
  trace: TracePoint[]
  timeS: number
  trapSpeedMs: number
}

export interface PassChart extends Lane {
  runId: string
  /** The strip's length, or less if the pass ended early. */
  distanceM: number
  shifts: Shift[]
  loss?: TimeLoss
  launch?: LaunchCoaching
}

/** The double on some gears, with the player's usual shift time. */
export interface GearedLane extends Lane {
  gearing: Gearing
  /** The speed at which each gear runs out, from first up. */
  gearSpeedsMs: number[]
}

/** All six tabs. Without a double, `gap` says what to drive. */
export interface DynoRoom {
  stripM: number
  dyno?: Dyno
  /** The latest first. */
  passes: PassChart[]
  gap?: Gap
  crewChief: Advice[]
  /**
   * The best real pass over the whole strip, the double on today's gears, and the double on the crew chief's if it has
   * better.
   */
  race?: { real?: Lane, current: GearedLane, proposed?: GearedLane }
}

const MAX_PASSES = 10
/** About one for every two points of a phone's width. */
const MAX_CHART_POINTS = 150

const toLane = ({ trace }: Pick<Pass, 'trace'>, stripM: number): Lane => {
  const distanceM = Math.min(stripM, lengthOf({ trace }))
  const timeS = timeAt({ trace }, distanceM)
  const trapSpeedMs = interpolate(trace, 'tS', timeS, 'speedMs')
  const onStrip = trace.filter(({ tS }) => tS < timeS)
  const every = Math.ceil(onStrip.length / (MAX_CHART_POINTS - 1))
  const finish = { ...trace[onStrip.length], tS: timeS, distanceM, speedMs: trapSpeedMs }
  return { trace: [...onStrip.filter((_, index) => index % every === 0), finish], timeS, trapSpeedMs }
}

const chartPass = (driven: RunPass, stripM: number, double?: Double): PassChart => {
  const lane = toLane(driven.pass, stripM)
  return {
    ...lane,
    runId: driven.run.id,
    distanceM: lengthOf(lane),
    shifts: driven.pass.shifts.filter(({ tS }) => tS < lane.timeS),
    loss: double && findTimeLoss(double, driven, stripM),
    launch: double && coachLaunch(double, driven),
  }
}

const gearedLane = ({ model, shiftS }: Double, gearing: Gearing, stripM: number): GearedLane => ({
  ...toLane({ trace: traceOver(bestDriven({ model, shiftS, stripM }, overallRatios(gearing)), stripM) }, stripM),
  gearing,
  gearSpeedsMs: gearSpeedsOf(model, gearing),
})

/** Everything that the Dyno Room shows for one build. */
export const openDynoRoom = (history: CarHistory): DynoRoom => {
  const stripM = stripOf(history)
  const { double, gap } = buildDouble(history)
  const driven = passesOf(runsOfLatestCar(history.runs).filter(({ type }) => type === 'drag'))
  const dyno = measureDyno(history.runs.map(({ summary }) => summary), history.setup.car.weightKg)
  const passes = driven.slice(-MAX_PASSES).reverse().map((pass) => chartPass(pass, stripM, double))
  if (!double) {
    return { stripM, dyno, passes, gap, crewChief: [] }
  }

  const crewChief = askCrewChief(double, history)
  const regearing = crewChief.filter(isGearing)
  const { gearing } = double.gearbox
  const best = bestPassOf(driven.filter(({ pass }) => lengthOf(pass) >= stripM), stripM)
  const race = {
    real: best && toLane(best.pass, stripM),
    current: gearedLane(double, gearing, stripM),
    proposed:
      regearing.length > 0 ? gearedLane(double, { ...gearing, ...combineAdvice(regearing) }, stripM) : undefined,
  }
  return { stripM, dyno, passes, crewChief, race }
}
