import type {
  BySlider,
  Drivetrain,
  Game,
  PageType,
  PiClass,
  Quantity,
  Range,
  SliderKey,
  TuningPage,
  Unit,
} from '@ctc/contract'
import type { PartKey } from '../parts/catalog'
import type { TextKey } from '../text/english'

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

/** Drift springs have the range of race springs, so a photo shows them as race. */
export type SpringKind = 'race' | 'rally'

/** A value and its knob in one shot. */
export interface Sighting {
  si: number
  knob: number
}

/** What holds until the car gets new figures or parts. */
export interface Build {
  /** Slider ends that the player typed, in SI units. */
  pinned: BySlider<Range>
  /** The leftmost and the rightmost sighting of each slider whose ends differ from car to car. */
  sightings: BySlider<Sighting[]>
  /** Speed at the limiter × final drive × gear ratio, which is the same in every gear. */
  speedPerRatioMs?: number
  /** Its stand-in where the gears' ratios are hidden: top gear's speed at the limiter × final drive. */
  speedPerFinalDriveMs?: number
  speedSource?: 'graph' | 'assumed'
  /** The top speed to gear for: the panel's, or an estimate where the gears capped that. */
  topSpeedMs?: number
  /** The gearing as the player had it before setting ours. Absent while the current gearing is the player's own. */
  ownGearing?: BySlider<number>
}

/** All that is known of a car's setup in the game. Plain JSON. */
export interface SetupState {
  car: CarFigures
  /** As the game prints them. Never a guess. */
  values: BySlider<number>
  units: Units
  /** From 0, the left end, to 1. */
  knobs: BySlider<number>
  locked: SliderKey[]
  /** Sliders that were set by the knob's position, because their range was a guess. */
  flagged: SliderKey[]
  gearCount?: number
  springKind?: SpringKind
  installed: PartKey[]
  skipped: PartKey[]
  /** Pages that a new part or new figures have put out of date. */
  reshoot: PageType[]
  build: Build
  /** The setup before the latest ticks, so that unticking a part loses nothing. */
  beforeTicks?: SetupState
}

/** A setup, and whether it is now another build, whose dyno curve must be measured anew. */
export interface SetupUpdate {
  setup: SetupState
  buildChanged: boolean
}

export interface Change {
  field: SliderKey
  page: TuningPage
  /** Null if unread. */
  from: number | null
  /** Null if only the knob's position is known. */
  to: number | null
  unit?: Unit
  fromPosition: number | null
  position: number
  /** The range, or for gearing the speed per ratio, is a guess. */
  flagged: boolean
  /** The range is a guess: lead with `position`, and offer to pin the ends. */
  byKnob: boolean
  /** The slider skips some numbers, so the nearest one will do. */
  nearest: boolean
  reason: TextKey
}
