import { bestDriven, overallRatios, traceOver, type TracePoint } from '@ctc/tuning'
import { once } from 'es-toolkit'
import { isGearing, type Advice } from '../advice/advice'
import { askCrewChief } from '../advice/crewChief'
import { bestPassOf } from '../double/calibration'
import { buildDouble, passesOf, type Double, type Gap, type RunPass } from '../double/double'
import { asSliders, gearSpeedsOf } from '../double/gearbox'
import { isOtherBuild, runsOfLatestCar, stripOf, type CarHistory } from '../history'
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
  /** The strip's length, or less if the pass ended early. */
  distanceM: number
  shifts: Shift[]
  loss?: TimeLoss
  launch?: LaunchCoaching
}

/** The double on some gears, with the player's usual shift time. */
export interface GearedLane extends Lane {
  /** The speed at which each gear runs out, from first up. */
  gearSpeedsMs: number[]
}

/** The tabs after the power curve. Without a double, `gap` says what to drive. */
export interface DynoRoom {
  stripM: number
  /** The latest first. Each is simulated only when it is looked at, since a car can have hundreds. */
  passes: { runId: string, startedAt: Date, isOtherBuild: boolean, chart: () => PassChart }[]
  gap?: Gap
  crewChief: Advice[]
  /**
   * The best real pass over the whole strip, the double on today's gears, and the double on the crew chief's if it has
   * better.
   */
  race?: { real?: Lane, current: GearedLane, proposed?: GearedLane }
}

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
    distanceM: lengthOf(lane),
    shifts: driven.pass.shifts.filter(({ tS }) => tS < lane.timeS),
    loss: double && findTimeLoss(double, driven, stripM),
    launch: double && coachLaunch(double, driven),
  }
}

const gearedLane = ({ model, shiftS }: Double, ratios: number[], stripM: number): GearedLane => ({
  ...toLane({ trace: traceOver(bestDriven({ model, shiftS, stripM }, ratios), stripM) }, stripM),
  gearSpeedsMs: gearSpeedsOf(model, ratios),
})

/** A build's Dyno Room. It lists the passes of `allRuns`, and judges those that the double can stand for. */
export const openDynoRoom = (history: CarHistory, allRuns = history.runs): DynoRoom => {
  const stripM = stripOf(history)
  const { double, gap } = buildDouble(history)
  const driven = passesOf(runsOfLatestCar(history.runs).filter(({ type }) => type === 'drag'))
  const passes = passesOf(allRuns.filter(({ type }) => type === 'drag'))
    .map((pass) => ({
      runId: pass.run.id,
      startedAt: pass.run.startedAt,
      isOtherBuild: isOtherBuild(pass.run, history.setup),
      chart: once(() => chartPass(pass, stripM, driven.some(({ run }) => run === pass.run) ? double : undefined)),
    }))
    .reverse()
  if (!double) {
    return { stripM, passes, gap, crewChief: [] }
  }

  const crewChief = askCrewChief(double, history)
  const regearing = crewChief.find(isGearing)
  const { gearing } = asSliders(double.gearbox)
  const best = bestPassOf(driven.filter(({ pass }) => lengthOf(pass) >= stripM), stripM)
  const race = {
    real: best && toLane(best.pass, stripM),
    current: gearedLane(double, double.gearbox.ratios, stripM),
    proposed: regearing && gearedLane(double, overallRatios({ ...gearing, ...regearing.values }), stripM),
  }
  return { stripM, passes, crewChief, race }
}
