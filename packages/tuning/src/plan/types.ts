import type { BySlider, Range, SliderKey, Tires, TuningPage, UnitSystem } from '@ctc/contract'
import type { Bias } from '../model/bias'
import type { Build } from '../model/build'
import type { PartKey } from '../model/shop'
import type { CarReading, Change, FixedValue, SetupState, Units } from '../model/types'
import type { EngineFacts } from '../simulator/carModel'
import type { TuneStyle } from '../styles/names'
import type { Tune } from '../tune/types'

/**
 * Who asked for values other than the style's: a run's advice, Lunch Run, either of them from the demo drive, a fix by
 * feel or an earlier version. `generated` is the style itself, as an earlier release worked it out.
 */
export type RequestSource = 'applied' | 'lunchRun' | 'demo' | 'feel' | 'putBack' | 'generated'

/** Where a version's values came from, and what they were tuned for. `parts` is the car after ticks alone. */
export interface Origin {
  source: 'photo' | 'parts' | RequestSource
  /** Null for the car before any tune was set. */
  style: TuneStyle | null
  /** Only for custom drag. */
  stripM: number | null
  bias: Bias | null
}

export type RefitStep
  = ({ type: 'install' | 'remove', part: PartKey } | { type: 'tires', tires: Tires }) & { isDriven?: boolean }

/** Something that the player has done to the car since its last shots. Taking it out of the list undoes it. */
export type GameStep
  = | RefitStep
    | { type: 'skip', part: PartKey, isSkipped: boolean }
    | { type: 'set', changes: Change[], origin: Origin }
    | { type: 'pin', field: SliderKey, ends?: Range }

/** What is in the game: the car as last shot or loaded, and all that was done to it since. */
export interface GameRecord {
  base: SetupState
  steps: GameStep[]
  /** What loading a version replaced, or refitting it without its sliders, until the car or the target moves on. */
  beforeLoad?: Pick<PlanState, 'game' | 'target'> & { withSliders: boolean }
}

export interface RequestedValue extends FixedValue {
  source: RequestSource
  /** The traits that it was worked out for. It waits while the car has others. */
  on: Build
}

/** What the player is after: a style's tune, with any requested values in place of its own. */
export interface PlanTarget {
  style: TuneStyle
  /** Remembered while another style is chosen. */
  customStripM: number
  bias: Bias
  requested: BySlider<RequestedValue>
  /** The version that is being put back, until the car has its parts. */
  refitTo: string | null
}

/** A setup with where it came from. */
export interface Snapshot extends Origin {
  /** Some tabs of the style's tune were still to set. */
  isPartial: boolean
  /** The earlier version of which shots have only shown more, so that runs on both count as runs on one tune. */
  sameTuneAs?: string | null
  state: SetupState
}

/** A build, its sliders and its style, as they were on the car or were asked for. */
export interface Version extends Snapshot {
  id: string
  /** Its number among the car's versions, from 1. */
  version: number
  /** The player's own name for it. */
  name: string | null
  createdAt: Date
}

/** All that the app knows and wants of one car's sliders. */
export interface PlanState {
  game: GameRecord
  target: PlanTarget
  /** The player's own values, which outrank the target until they are released. */
  own: BySlider<FixedValue>
  /** Oldest first. */
  versions: Version[]
  /** The number of the latest version, which may since have been deleted. */
  versionCount: number
}

/** What a tune depends on besides the plan. */
export interface TuneContext {
  unitSystem: UnitSystem
  /** What runs measured on the current build. */
  engine?: EngineFacts
}

/** With the id and the time for a version, should the event add one. */
export interface EventContext extends TuneContext {
  versionId: string
  now: Date
}

/** Values that a run's advice or Lunch Run asks for. */
export interface Proposal {
  source: 'applied' | 'lunchRun'
  /** It was worked out from the demo drive. */
  demo?: boolean
  /** The build that it was worked out on. */
  build: Build
  values: BySlider<number>
  /** Of `values` and `from`. */
  units: Units
  /** The values that the advice started from. Without them it holds whatever the game has now. */
  from?: BySlider<number>
}

/** `kept` means that all it would still change are the player's own values. */
export type ProposalStatus = 'open' | 'pending' | 'set' | 'outdated' | 'kept'

export type PlanEvent
  = | { type: 'read', readout: CarReading }
    | { type: 'styleChosen', style: TuneStyle, stripM?: number }
    | { type: 'biasChosen', bias: Bias }
    | { type: 'partTicked' | 'partUnticked' | 'partSkipped' | 'partUnskipped', part: PartKey }
    | { type: 'partsTicked', parts: PartKey[] }
    | { type: 'tiresChosen', tires: Tires }
    | { type: 'tabSet' | 'tabUndone', page: TuningPage }
  /** Every waiting tab as one step, and the latest step that set anything. */
    | { type: 'allSet' | 'allUndone' }
  /** In SI units, from `parseEnds`. With no ends, it clears the pin. */
    | { type: 'pinned', field: SliderKey, ends?: Range }
    | { type: 'kept', values: BySlider<FixedValue> }
    | { type: 'released', fields: SliderKey[] }
    | { type: 'proposed', proposal: Proposal }
    | { type: 'felt', requested: PlanTarget['requested'] }
  /** The player means to put a version back by hand, or has loaded it in the game. */
    | { type: 'putBack' | 'loaded', versionId: string }
    | { type: 'refitted' | 'loadUndone' }
    | { type: 'requestsDropped' }
  /** Makes what is in the game a version. */
    | { type: 'runStarted' }

/** One of the game's tabs, as Setup shows it. */
export interface PlanTab {
  page: TuningPage
  /** `untouched` has nothing to set or undo, only own values or pinned ranges. */
  status: 'toSet' | 'set' | 'untouched'
  /** Those still to make, or once the tab is set, those that were made. */
  changes: Change[]
  /** Who asked for those of them that are not the style's. */
  sources: RequestSource[]
  own: SliderKey[]
  pinned: SliderKey[]
}

/** One thing to do in the game's shop. */
export type RefitItem
  = | { part: PartKey, isOn: boolean }
    | { trait: 'drivetrain' | 'gearCount' | 'tires' }

/** All that follows from a plan. None of it is stored. */
export interface PlanView {
  setup: SetupState
  tune: Tune
  /** What the car needs first, to take a version that is being put back. Until then there are no tabs. */
  refit?: { version: Version, items: RefitItem[] }
  tabs: PlanTab[]
  /** Whether `allUndone` has anything to take back. */
  canUndo: boolean
  /** Who has asked for values in place of the style's. */
  requestSources: RequestSource[]
  /** The tabs on which the player's own values keep an earlier version from coming back whole. */
  notPutBack: TuningPage[]
}
