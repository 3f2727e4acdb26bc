import { type BySlider, MILE_M, type UnitSystem } from '@ctc/contract'
import { isSameBuild, stillHolds, stripLengthM, type SetupState, type TuneStyle } from '@ctc/tuning'
import { isUndefined, mapValues, omitBy } from 'es-toolkit'
import { isSameCar } from './live/packet'
import type { RunSummary, RunType } from './run/summary'
import type { Standing } from './standing'

/** A stored run. */
export interface RunRecord {
  id: string
  standing: Standing
  startedAt: Date
  /** As detected, or as the player corrected it. */
  type: RunType
  summary: RunSummary
  /** The setup that was current, unless that is lost, and its sliders. */
  setup?: SetupState
  values: BySlider<number>
  /** The values of each change that its verdict advised, so that a later one does not undo it. */
  advised?: BySlider<number>[]
}

/** One build of a car: its setup, what it is tuned for, and its runs. */
export interface CarHistory {
  setup: SetupState
  style?: TuneStyle
  /** For `dragCustom`. */
  stripM?: number
  unitSystem: UnitSystem
  /** With its engine, drivetrain and tires, oldest first. */
  runs: RunRecord[]
}

/**
 * A setup with the numbers that the player has set on sliders never seen in a shot. They are no facts, but advice has
 * nothing better to start from, and a run shows it when the gears are not those.
 */
export const asSet = (setup: SetupState): SetupState => {
  const told = omitBy(mapValues(setup.unconfirmed, (setting) => setting?.value), isUndefined)
  return { ...setup, values: { ...told, ...setup.values } }
}

/** Whether a run is known to have been driven with other parts than a setup has. */
export const isOtherBuild = ({ setup }: Pick<RunRecord, 'setup'>, other?: SetupState): boolean =>
  setup !== undefined && other !== undefined && !isSameBuild(setup, other)

/** The runs that had a setup's engine, drivetrain and tires. */
export const runsLike = (now: SetupState, runs: RunRecord[]): RunRecord[] =>
  runs.filter(({ setup }) => !setup || stillHolds('pass', setup, now))

/**
 * The runs of the car that was driven last. Packets that differ with no known change of parts to explain it may be
 * another engine's, and two must not blend into one curve.
 */
export const runsOfLatestCar = (runs: RunRecord[]): RunRecord[] => {
  const latest = runs[runs.length - 1]
  return runs.filter((run) => isSameCar(run.summary.car, latest.summary.car)
    || (run.summary.car.maxRpm === latest.summary.car.maxRpm && isOtherBuild(run, latest.setup)))
}

/** The distance that a car's passes are timed over: its style's strip, or else the quarter mile. */
export const stripOf = ({ style, stripM }: Pick<CarHistory, 'style' | 'stripM'>): number =>
  (style && stripLengthM(style, stripM)) ?? MILE_M / 4
