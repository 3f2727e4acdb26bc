import type { BySlider, TuningPage, UnitSystem } from '@ctc/contract'
import {
  activeRequests, asRequests, buildOf, currentSetup, type PlanState, type PlanTarget, type TuneStyle, type Units,
  withUnits,
} from '@ctc/tuning'
import { mapValues, omit, pick } from 'es-toolkit'
import { asSet } from '../history'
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

/** What a complaint moved. Plain JSON. */
export interface FeelFix {
  complaint: Complaint
  from: BySlider<number>
  to: BySlider<number>
  units: Units
  /** The requests that it took the place of. */
  replaced: PlanTarget['requested']
}

export interface FeelAnswer {
  /**
   * `waiting` was asked for and is not set yet. `cancels` takes back an opposite fix that was never set. `kept` could
   * move only the player's own values.
   */
  kind: 'change' | 'waiting' | 'cancels' | 'kept' | 'none'
  fix: FeelFix
  /** With nothing to move: the tabs whose shots could change that. */
  unread: TuningPage[]
  /** The plan's requests and the list of fixes, once it is taken. */
  requested: PlanTarget['requested']
  fixes: FeelFix[]
}

/** Nobody backs out of more steps than this. */
const MAX_FIXES = 30

/** What a player may have felt while driving a style. */
export const complaintsFor = (style: TuneStyle): Complaint[] => COMPLAINTS[style]

/**
 * The change for a complaint, after the `earlier` fixes, oldest first. It starts from what is in the game, since that
 * is what was felt. After the opposite complaint it goes back exactly, which a step of the same size would not do near
 * a slider's end.
 */
export const fixByFeel = (
  complaint: Complaint,
  plan: PlanState,
  earlier: FeelFix[],
  unitSystem: UnitSystem,
): FeelAnswer => {
  const setup = asSet(currentSetup(plan))
  const requested = activeRequests(plan)
  const unchanged = { unread: [], requested, fixes: earlier }
  const stands = ({ from, to }: FeelFix) => slidersIn(to).every((field) =>
    !plan.own[field] && requested[field]?.value === to[field]
    && [from[field], to[field]].includes(setup.values[field]))
  const latest = (key?: SymptomKey) => earlier.filter((fix) => fix.complaint === key && stands(fix)).pop()
  const unset = ({ from }: FeelFix) => slidersIn(from).filter((field) => setup.values[field] === from[field])

  const same = latest(complaint)
  if (same && unset(same).length > 0) {
    return { ...unchanged, kind: 'waiting', fix: same }
  }

  const opposite = latest(oppositeOf(complaint))
  const cure = cureFor(complaint, setup)
  const wanted = opposite?.from ?? nudged({ setup, unitSystem }, cure)
  const to = pick(wanted, slidersIn(wanted).filter((field) => !plan.own[field]))
  const fields = slidersIn(to)
  const { units } = opposite ?? setup
  const from = opposite?.to ?? pick(setup.values, fields)
  const fix = { complaint, from, to, units, replaced: pick(requested, fields) }
  if (fields.length === 0) {
    return slidersIn(wanted).length > 0
      ? { ...unchanged, kind: 'kept', fix }
      : { ...unchanged, kind: 'none', fix, unread: unreadPages(setup, cure) }
  }

  // A slider that the opposite fix never got to move is left as if that had not been asked for.
  const untouched = opposite ? unset(opposite) : []
  const moved = slidersIn(omit(to, untouched))
  const others = earlier.filter((each) => each !== opposite || untouched.length === 0)
  const made = { ...fix, from: pick(from, moved), to: pick(to, moved) }
  const reason = `CURE_${complaint}` as const
  const settings = mapValues(withUnits(made.to, units), (setting) => ({ ...setting, reason }))
  return {
    kind: moved.length > 0 ? 'change' : 'cancels',
    fix: moved.length > 0 ? made : fix,
    unread: [],
    requested: {
      ...omit(requested, untouched),
      ...pick(opposite?.replaced ?? {}, untouched),
      ...asRequests(settings, 'feel', buildOf(currentSetup(plan))),
    },
    fixes: moved.length > 0 ? [...others, made].slice(-MAX_FIXES) : others,
  }
}
