import type {
  BySlider,
  Candidate,
  Drivetrain,
  Fields,
  Game,
  NumberField,
  PageType,
  PiClass,
  Quantity,
  Range,
  SliderKey,
  Stock,
  Tires,
  TuningPage,
  Unit,
} from '@ctc/contract'
import type { TextKey, TextParams } from '../text/english'
import type { Build, SpringKind } from './build'
import type { PartKey } from './shop'

/** The car as built, which is often far from stock. */
export interface CarFigures {
  powerKw: number
  weightKg: number
  frontWeightPct: number
  drivetrain: Drivetrain
  game: Game
  piClass?: PiClass
  piValue?: number
}

/** The unit that the player's game prints, for each quantity seen so far. */
export type Units = Partial<Record<Quantity, Unit>>

/** A value and its knob in one shot. */
export interface KnobReading {
  si: number
  knob: number
}

/** A figure from the game, with the sliders that bear on it as they stood then, in SI units. */
export interface PanelReading {
  value: number
  sliders: BySlider<number>
  /** The wings' ends as they were known then. Later shots refine those, which must not move a tune that is set. */
  ends?: BySlider<Range>
}

/** What the Performance panel and the gear graph have shown of a build. It holds readings only, never estimates. */
export interface PanelEvidence {
  /** Speed at the limiter × final drive × gear ratio, which is the same in every gear. */
  speedPerRatioMs?: number
  /** Its stand-in where the gears' ratios are hidden: top gear's speed at the limiter × final drive. */
  speedPerFinalDriveMs?: number
  /** The end of the graph's axis. */
  axisMs?: PanelReading
  /** With top gear's speed at the limiter, which tells whether the gears capped it. */
  topSpeedMs?: PanelReading & { topGearMs?: number }
  mechBalance?: PanelReading
}

/** One entry of `Measured`, with the traits that it rests on as they were. */
export interface Measurement {
  group: 'pinned' | 'sightings' | 'panel'
  key: string
  value: unknown
  on: Build
}

/** What shots and the player have measured on the build. */
export interface Measured {
  /** Slider ends that the player typed, in SI units. */
  pinned: BySlider<Range>
  /** The leftmost and the rightmost sighting of each slider whose ends differ from car to car. */
  sightings: BySlider<KnobReading[]>
  panel: PanelEvidence
  /** What held for earlier builds, oldest first. */
  retired: Measurement[]
}

/** Where a slider stands or should stand: a value with its unit, or else only its knob's position. */
export interface SliderSetting {
  value?: number
  unit?: Unit
  position?: number
}

/** A setting that the style's formulas must take as given. With no value or position, the slider is left alone. */
export interface FixedValue extends SliderSetting {
  reason?: TextKey
}

/** Something to tell the player. `noteText` words it. */
export interface Note {
  key: TextKey
  /** Where it belongs: on a tab of the setup, or beside the parts. */
  topic: TuningPage | 'parts'
  params?: TextParams
  pages?: PageType[]
  slider?: { field: SliderKey, position: number }
}

/** What to do in place of a number: move the slider until the game shows this speed. */
export interface Instruction {
  speedMs: number
  note: Note
}

/** Where a tune leaves a slider: at a setting, or else as an instruction says. */
export type TunedSetting = SliderSetting & { instruction?: Instruction }

/** All that is known of a car's setup in the game. Plain JSON. */
export interface SetupState {
  car: CarFigures
  /** The listed car as the game sells it. */
  stock?: Stock
  /** As the game prints them. Never a guess. */
  values: BySlider<number>
  /** How each open slider's setting is known: from a shot or typing, or the player set it as the plan said. */
  sources: BySlider<'read' | 'set'>
  units: Units
  /** From 0, the left end, to 1. */
  knobs: BySlider<number>
  /**
   * What the player was told to set where it may not have been possible, or gave no number. It only keeps the plan from
   * asking again: it is no current value, and no evidence of a part.
   */
  unconfirmed: BySlider<SliderSetting & { speedMs?: number }>
  locked: SliderKey[]
  /** Sliders that were set by the knob's position, because their range was a guess. */
  setByKnob: SliderKey[]
  gearCount?: number
  springKind?: SpringKind
  tires?: Tires
  installed: PartKey[]
  /** What each ticked part took the place of, so that taking it off brings that back. */
  displaced: Partial<Record<PartKey, Build>>
  skipped: PartKey[]
  /** The build that the figures were read on, while the car is another. */
  weighedAs?: Build
  measured: Measured
}

/** What shots and typing say of a car. */
export interface CarReading {
  /** A doubtful `gearCount` is the least that the gearbox has. */
  fields: Fields & { gearCount?: NumberField }
  locked: SliderKey[]
  /** Rows that were not read on a page that was shot, so that what was known of them may no longer hold. */
  unread: SliderKey[]
  /** The listed car that the player confirmed, or else a trusted match. */
  listed?: Candidate
  /** Older readings of a slider, whose knobs can pin its range. */
  earlier: BySlider<NumberField[]>
}

export interface Change {
  field: SliderKey
  page: TuningPage
  /** Null if unread. */
  from: number | null
  /** Null if only the knob's position or an instruction is known. */
  to: number | null
  unit?: Unit
  fromPosition: number | null
  position: number
  /** The range, or for gearing the speed per ratio, is a guess. */
  flagged: boolean
  /** The range is a guess, which typed ends would settle. */
  rangeIsGuess: boolean
  /** The number may be off the slider, so lead with `position`. */
  byKnob: boolean
  /** The slider surely reaches `to`. */
  fits: boolean
  /** Stands in for `to` and `position`. */
  instruction?: Instruction
  /** The slider skips some numbers, so the nearest one will do. */
  nearest: boolean
  reason: TextKey
}
