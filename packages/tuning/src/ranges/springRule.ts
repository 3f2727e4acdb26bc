import type { Range, SliderKey } from '@ctc/contract'
import type { SpringKind } from '../model/build'
import { clampTo, mapRange, positionIn } from '../model/numbers'
import type { KnobReading } from '../model/types'

/** A spring slider's ends in N/m for each kg of the built car, as players have recorded them. */
const RACE: Range = { min: 40, max: 200 }
const RALLY_FRONT: Range = { min: 20, max: 100 }
const RALLY_REAR: Range = { min: 29.4, max: 100 }

/** A rally rear spring's floor as a share of its maximum. Recorded cars run from 0.24 to 0.54. */
const RALLY_REAR_FLOOR: Range = { min: 0.15, max: 0.7 }

/** How far a knob may be from where a rule puts it, for the rule to hold. */
export const KNOB_AGREEMENT = 0.03

/** The ends in N/m that the car's weight implies. */
export const springRule = (kind: SpringKind, field: SliderKey, weightKg: number): Range => {
  const rally = field === 'springFront' ? RALLY_FRONT : RALLY_REAR
  return mapRange(kind === 'race' ? RACE : rally, (perKg) => perKg * weightKg)
}

/** Whether a range puts the value where its knob was seen. */
export const agreesWith = (range: Range, { si, knob }: KnobReading): boolean =>
  Math.abs(positionIn(range, si) - knob) <= KNOB_AGREEMENT

/** The kind of springs that a front spring's value and knob show, unless they follow neither rule. */
export const springKindOf = (front: KnobReading, weightKg: number): SpringKind | undefined =>
  (['race', 'rally'] as const).find((kind) => agreesWith(springRule(kind, 'springFront', weightKg), front))

/**
 * A rally rear spring's ends, with the believable floor that best explains its knob, and the value under which that
 * floor's error matters.
 */
export const solveRallyRear = ({ si, knob }: KnobReading, weightKg: number): { range: Range, sureFrom: number } => {
  const rule = springRule('rally', 'springRear', weightKg)
  const floors = mapRange(RALLY_REAR_FLOOR, (share) => share * rule.max)
  const floorAt = (position: number) =>
    position < 1 ? clampTo((si - position * rule.max) / (1 - position), floors) : rule.min
  return { range: { min: floorAt(knob), max: rule.max }, sureFrom: Math.min(si, floorAt(knob - KNOB_AGREEMENT)) }
}
