import type { BySlider, TuningPage } from '@ctc/contract'
import type { TuneStyle } from '@ctc/tuning'
import type { CarHistory } from '../history'
import { slidersIn } from './advice'
import { nudged, unreadPages } from './nudges'
import { cureFor, oppositeOf, type SymptomKey } from './symptoms'

const CORNERING = [
  'ENTRY_PUSH', 'UNDERSTEER', 'EXIT_PUSH', 'ENTRY_LOOSE', 'OVERSTEER', 'EXIT_SPIN', 'LAUNCH_SPIN', 'BOTTOMS', 'NERVOUS',
] as const satisfies SymptomKey[]
const DRAG = ['LAUNCH_SPIN', 'LAUNCH_BOG', 'OUT_OF_GEARS', 'BOTTOMS', 'NERVOUS'] as const satisfies SymptomKey[]
const TOP_SPEED = [
  'OUT_OF_GEARS', 'NERVOUS', 'UNDERSTEER', 'OVERSTEER', 'LAUNCH_SPIN', 'BOTTOMS',
] as const satisfies SymptomKey[]
const DRIFT = [
  'ENTRY_PUSH', 'ENTRY_LOOSE', 'SHALLOW_SLIDES', 'SPINS', 'SHORT_SLIDES', 'LIMITER_IN_SLIDES', 'BOTTOMS', 'NERVOUS',
] as const satisfies SymptomKey[]

const COMPLAINTS = {
  dragQuarter: DRAG,
  dragHalf: DRAG,
  dragMile: DRAG,
  dragCustom: DRAG,
  topSpeed: TOP_SPEED,
  balanced: CORNERING,
  handling: CORNERING,
  drift: DRIFT,
  compDrift: DRIFT,
  rally: CORNERING,
  crossCountry: CORNERING,
} satisfies Record<TuneStyle, unknown>

/** A symptom that a player can feel without telemetry. */
export type Complaint = typeof COMPLAINTS[TuneStyle][number]

/** What a complaint moved, in the setup's own units. Plain JSON. */
export interface FeelFix {
  complaint: Complaint
  from: BySlider<number>
  to: BySlider<number>
}

export interface FeelAnswer<Earlier> {
  /** Empty if no slider that would help can be moved. */
  to: BySlider<number>
  /** The earlier fix that this one takes back. */
  undoes?: Earlier
  /** With nothing to move: the tabs whose shots could change that. */
  unread: TuningPage[]
}

/** What a player may have felt while driving a style. */
export const complaintsFor = (style: TuneStyle): Complaint[] => COMPLAINTS[style]

/**
 * The change for a complaint. It starts from what is in the game, since that is what was felt, so saying it twice
 * before setting it moves nothing further. After the opposite complaint it goes back exactly, which a step of the same
 * size would not do near a slider's end. `standing` holds the earlier fixes that are still in force, oldest first.
 */
export const fixByFeel = <Earlier extends FeelFix>(
  complaint: Complaint,
  car: Pick<CarHistory, 'setup' | 'unitSystem'>,
  standing: Earlier[],
): FeelAnswer<Earlier> => {
  const undoes = standing.filter((fix) => fix.complaint === oppositeOf(complaint)).pop()
  if (undoes) {
    return { to: undoes.from, undoes, unread: [] }
  }
  const cure = cureFor(complaint, car.setup)
  const to = nudged(car, cure)
  return { to, unread: slidersIn(to).length > 0 ? [] : unreadPages(car.setup, cure) }
}
