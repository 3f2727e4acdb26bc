import type { BySlider, PageType, Range, UnitSystem } from '@ctc/contract'
import type { PartKey, ShopSection } from './parts/partKey'
import type { Change, FixedValue, Instruction, Note, SliderSetting, Units } from './setup/types'
import type { CarModel } from './simulator/carModel'
import type { Bias } from './styles/bias'
import type { TuneStyle } from './styles/names'
import type { TextKey, TextParams } from './text/english'

/** What telemetry measured on this build. */
export interface EngineFacts {
  limiterRpm?: number
  peakTorqueRpm?: number
  peakPowerRpm?: number
  /** Speed at the limiter × final drive × gear ratio. */
  speedPerRatioMs?: number
  /** Where the gears' ratios are hidden: top gear's speed at the limiter × final drive. */
  speedPerFinalDriveMs?: number
  /** The most that the tires gave at a launch, as the car's acceleration in g. */
  launchGripG?: number
  /** The whole car, once its curve covers the revs that a pass uses. */
  model?: CarModel
}

export interface TuneOptions {
  style: TuneStyle
  /** For `dragCustom`. */
  stripM?: number
  /** A style ignores a preference that it has no use for. */
  bias?: Bias
  /** For the pages that were not shot. */
  unitSystem: UnitSystem
  engine?: EngineFacts
  /** Settings to take as given: the player's own, and those that a run or an earlier version asks for. */
  own?: BySlider<FixedValue>
}

export interface PartAdvice {
  part: PartKey
  section: ShopSection
  kind: 'required' | 'upgrade'
  state: 'open' | 'installed' | 'skipped'
  name: TextKey
  benefit: TextKey
  /** For the placeholders of both. */
  params?: TextParams
  /** What serves on a car that is not offered it. */
  instead?: TextKey
  /** The car is at its class's cap, and this part raises PI. */
  movesUpClass: boolean
  /** The pages to shoot again once it is installed. */
  pages: PageType[]
}

export interface Tune {
  /** The whole tune, locked sliders included, but for those of which only the knob's position is known. */
  values: BySlider<number>
  /** Where it leaves each open slider, changed or not: at a value, or else a knob position or an instruction. */
  settings: BySlider<SliderSetting & { instruction?: Instruction }>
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
