import { type BySlider, MILE_M, type UnitSystem } from '@ctc/contract'
import { stripLengthM, type SetupState, type TuneStyle } from '@ctc/tuning'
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
  /** The sliders of the setup that was current. */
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
  /** Of this build only, oldest first. */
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

/**
 * The summaries of the car that was driven last. A run saved in spite of a mismatch must not blend two engines into one
 * curve.
 */
export const ofLatestCar = (summaries: RunSummary[]): RunSummary[] =>
  summaries.filter(({ car }) => isSameCar(car, summaries[summaries.length - 1].car))

/** The runs of the car that was driven last. */
export const runsOfLatestCar = (runs: RunRecord[]): RunRecord[] =>
  runs.filter(({ summary }) => isSameCar(summary.car, runs[runs.length - 1].summary.car))

/** The distance that a car's passes are timed over: its style's strip, or else the quarter mile. */
export const stripOf = ({ style, stripM }: Pick<CarHistory, 'style' | 'stripM'>): number =>
  (style && stripLengthM(style, stripM)) ?? MILE_M / 4
