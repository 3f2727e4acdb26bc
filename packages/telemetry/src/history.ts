import type { BySlider, UnitSystem } from '@ctc/contract'
import { stripLengthM, type SetupState, type TuneStyle } from '@ctc/tuning'
import type { Advice } from './advice/advice'
import type { RunSummary, RunType } from './run/summary'

/** A stored run. */
export interface RunRecord {
  id: string
  /** As detected, or as the player corrected it. */
  type: RunType
  summary: RunSummary
  /** The sliders of the setup that was current. */
  values: BySlider<number>
  /** What its verdict advised, so that a later one does not undo it. */
  advised?: Advice[]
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

export const MILE_M = 1609.344

/** The distance that a car's passes are timed over: its style's strip, or else the quarter mile. */
export const stripOf = ({ style, stripM }: Pick<CarHistory, 'style' | 'stripM'>): number => (style && stripLengthM(style, stripM)) ?? MILE_M / 4
