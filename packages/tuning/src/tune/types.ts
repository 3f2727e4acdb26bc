import type { BySlider, Range, UnitSystem } from '@ctc/contract'
import type { Bias } from '../model/bias'
import type { Change, FixedValue, Note, TunedSetting, Units } from '../model/types'
import type { PartAdvice } from '../parts/types'
import type { EngineFacts } from '../simulator/carModel'
import type { TuneStyle } from '../styles/names'

export interface TuneOptions {
  style: TuneStyle
  /** For `dragCustom`. */
  stripM?: number
  /** A style ignores a preference that it has no use for. */
  bias?: Bias
  /** The car was set for another balance, so its bars and springs move however near the panel reads to the new aim. */
  isNewBalance?: boolean
  /** For the pages that were not shot. */
  unitSystem: UnitSystem
  engine?: EngineFacts
  /** Settings to take as given: the player's own, and those that a run or an earlier version asks for. */
  own?: BySlider<FixedValue>
}

export interface Tune {
  /** The whole tune, locked sliders included, but for those of which only the knob's position is known. */
  values: BySlider<number>
  /** Where it leaves each open slider, changed or not. */
  settings: BySlider<TunedSetting>
  units: Required<Units>
  ranges: BySlider<Range>
  /** In the game's order, and never of a locked slider. */
  changes: Change[]
  /** In the shop's order. */
  parts: PartAdvice[]
  notes: Note[]
  gearing: {
    /** What the car should reach with this tune's aero. */
    topSpeedKmh: number
    /** No shot bears that speed out. */
    isEstimate: boolean
    gearsUsed: number
    /** Where the final drive is a place across the game's graph: how far across top gear's line should end. */
    graphShare?: number
  }
  /** What FH6's panel should read once the tune is set, where it was read before. */
  mechBalance?: number
}
