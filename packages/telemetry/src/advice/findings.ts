import type { Advice } from './advice'
import type { MeasuredSymptom } from './diagnosis'

export type WorkedKey
  = | 'CLEAN_LAUNCH' | 'CLEAN_SHIFTS' | 'STRONG_TOP_END' | 'GEARING_SUITS' | 'NO_WHEELSPIN'
    | 'BALANCED' | 'CLEAN_EXITS' | 'STEADY_BRAKING' | 'NO_BOTTOMING' | 'FED_DYNO'
    | 'GOOD_ANGLE' | 'LONG_SLIDE' | 'NO_SPINS'

/** A symptom comes as a tip when no slider can be moved for it. */
export type TipKey
  = | 'NO_PASS'
    | 'SHORT_PASS'
    | 'WHEELSPIN'
    | 'HELD_BACK'
    | 'SLOW_SHIFTS'
    | 'SHIFT_LATER'
    | 'SHIFT_SOONER'
    | 'OTHER_GEARS'
    | 'NO_SLIDE'
    | 'NO_FULL_LAP'
    | MeasuredSymptom

/** Something to tell the player, with the figures that its key needs. */
export interface Finding<K> {
  key: K
  /** WHEELSPIN, HELD_BACK, SLOW_SHIFTS (for each shift) and LONG_SLIDE. */
  seconds?: number
  /** SHORT_PASS: how far it got. */
  distanceM?: number
  /** SHIFT_LATER and SHIFT_SOONER: the gear to leave, and the revs to leave it at. */
  gear?: number
  rpm?: number
  /** GOOD_ANGLE. */
  angleDeg?: number
}

export interface Findings {
  worked: Finding<WorkedKey>[]
  /** For the driver rather than the sliders. */
  tips: Finding<TipKey>[]
  /** The most useful first. */
  changes: Advice[]
}

/** A finding, as a list that is empty unless it holds. */
export const when = <K extends WorkedKey | TipKey>(holds: boolean, finding: Finding<K>): Finding<K>[] =>
  holds ? [finding] : []
