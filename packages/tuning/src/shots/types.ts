import type {
  BySlider,
  Candidate,
  Cause,
  FieldKey,
  Fields,
  FigureUnit,
  Game,
  NumberField,
  PageType,
  Readout,
  SliderKey,
  Unit,
  UnitSystem,
} from '@ctc/contract'
import type { InputError } from '../input/error'
import type { SetupState } from '../model/types'

/** Several shots of one build as one readout. */
export interface MergedReadout {
  /** The pages that it holds, in the game's order. */
  pages: PageType[]
  fields: Fields
  locked: SliderKey[]
  /** Rows of those pages that were not read, so that what was known of them may no longer hold. */
  unread: SliderKey[]
  candidates: Candidate[]
  /** The listed car that the player confirmed, or else a trusted match. */
  listed?: Candidate
  /** Older readings of a slider, whose knobs can pin its range. */
  earlier: BySlider<NumberField[]>
}

/** What a photo or the garage calls a car. */
export interface CarName {
  text: string
  /** Its entry in the car lists, where that is sure. */
  listId?: string
  /** The entry that it all but matches. */
  nearId?: string
}

/** A garage car's pages at one moment, each as a text that differs once the page has been changed. */
export type CarSnapshot = Partial<Record<PageType, string>>

/** Why a shot is unread. */
export interface ShotFailure {
  message: string
  /** The fault is the photo's own, so trying again would not help. */
  isFinal: boolean
}

export interface CapturedShot {
  id: string
  /** Null until it is read. */
  readout: Readout | null
  /** The page that it was shot for. One of several photos that were picked at once has none. */
  askedPage?: PageType | null
  failure?: ShotFailure
  /** See `nextTurn`. Photos that were given at once share theirs, since their order says nothing. */
  takenTurn: number
  readTurn: number | null
  /** The garage car when the shot was filed under it. */
  carWas?: CarSnapshot | null
}

export type ReadShot<Shot> = Shot & { readout: Readout, readTurn: number }

/** When the player typed, chose or answered a thing, and which car the shots then showed. */
export interface EditStamp {
  turn: number
  carName?: CarName
}

/** A field as the player typed it, which may not be a value yet. */
export interface FieldEdit extends EditStamp {
  /** Undefined if only the unit was changed, which vouches for no digits. A car file gives numbers. */
  text?: string | number
  unit?: Unit | FigureUnit
  /** It was typed among the rows to check. */
  wasAsked?: boolean
}

export type FieldEdits = Partial<Record<FieldKey, FieldEdit>>

/** The listed car that the player chose, or else the name that they typed. */
export interface CarChoice extends EditStamp {
  listed?: Candidate
  /** Set if it was picked by name, as that game sells it. */
  game?: Game
  typedName: string
}

type ProblemDetail<Shot>
  /** The reader did not answer, or it answered that the photo is of no use. */
  = | { kind: 'failed' | 'refused', message: string }
    /** Left out: it names another car. */
    | { kind: 'otherCar', carName: CarName }
    /** Left out: it shows another PI than the other shots. */
    | { kind: 'otherBuild', piValue: number }
    /** Left out: its differential is another drivetrain's. */
    | { kind: 'otherDrivetrain' }
    /** Left out: it names no car, and has other figures or units than the car in hand. */
    | { kind: 'unnamed' }
    /** Left out: its page was changed on the garage car after it was taken. */
    | { kind: 'outdated' }
    /** Left out for `rival`, which shows its page otherwise. Nothing says which of them is the car as it is now. */
    | { kind: 'disagrees', shot: ReadShot<Shot>, rival: ReadShot<Shot> }
    /** Used, but at a PI for which the garage car's figures are not known. */
    | { kind: 'newBuild', piValue: number }
    /** Used, and what the player had typed before any shot of this car is left out. */
    | { kind: 'typedBefore' }
    /** Used, but power and weight are on the panel's other view. */
    | { kind: 'ratings' }
    /** Used, but values are missing or doubtful for this cause. */
    | { kind: 'poorPhoto', cause: Cause }

export type ShotProblem<Shot = CapturedShot> = ProblemDetail<Shot> & { shot: Shot }
export type ProblemKind = ShotProblem['kind']

/** The player's word that a shot is to be used in spite of one kind of problem. */
export interface ShotAnswer extends EditStamp {
  kind: ProblemKind
  shotId: string
  /** Of two shots that disagree, the one that they turned down. */
  overId?: string
}

export interface OwnedCar {
  /** With no `listId`, it is whatever the player typed. */
  name: CarName
  setup: SetupState
}

/** All that the player has given toward one car. */
export interface Capture<Shot extends CapturedShot = CapturedShot> {
  /** Oldest first. */
  shots: Shot[]
  edits: FieldEdits
  choice?: CarChoice | null
  /** Oldest first. */
  answers: ShotAnswer[]
  /** The garage car that it updates. */
  owned?: OwnedCar
  /** For the fields whose unit no photo shows. */
  unitSystem: UnitSystem
}

/** One field, as Review shows it. */
export interface ReviewRow<Shot = CapturedShot> {
  field: FieldKey
  page: PageType
  /** The digits that the game prints, or what the player has typed. */
  text: string
  unit?: Unit | FigureUnit
  state: 'blank' | 'locked' | 'doubtful' | 'trusted' | 'stock' | 'entered'
  /** The text is the player's. */
  isTyped: boolean
  /** What a later photo shows in place of the player's text. */
  photoShows?: Pick<ReviewRow, 'text' | 'unit'>
  /** The reader's, if it read the field. */
  confidence?: number
  /** The car cannot be saved without it. */
  required: boolean
  /** Why it cannot be saved as it is. */
  error?: InputError
  /** The photo to check it against, and the value's place in that. */
  shot?: Shot
  box?: NumberField['box']
}

export interface CaptureReview<Shot = CapturedShot> {
  /** What a save would store. */
  readout: MergedReadout
  /** The shots that it comes from. */
  used: ReadShot<Shot>[]
  /** The shots that a save would discard. Any that are in neither list are still to be read. */
  discarded: Shot[]
  /** Unread, and not failed either. */
  waiting: Shot[]
  /** In the order of their shots. */
  problems: ShotProblem<Shot>[]
  /** Missing, then doubtful. They stay here once answered, so that nothing moves under the thumb. */
  toCheck: ReviewRow<Shot>[]
  /** All other rows, in the game's order. */
  others: ReviewRow<Shot>[]
  /** The car that the shots show, for the stamp of the next edit. */
  carName?: CarName
  /** The player's edits and choice, less those that were made for another car. */
  edits: FieldEdits
  choice?: CarChoice
  /** The name to save, if no listed car is chosen. */
  typedName?: string
  /** It has the PI and the drivetrain that it is sold with. */
  isStock: boolean
  /** Every shot is read and used, and nothing is left to ask. */
  isClear: boolean
}
