import { type Range, scaleOf, type SliderKey, toSi, type Unit } from '@ctc/contract'
import type { SpringKind } from '../model/build'
import type { SetupState } from '../model/types'
import { installedSpringKind } from '../parts/evidence'
import { type Ends, scaledThrough } from './ends'
import { agreesWith, solveRallyRear, springRule } from './springRule'

/** The weight rule was out by 0.6% on one recorded car. */
const RULE_MARGIN = 0.01

/** The highest recorded floor of a rally rear spring, as a share of its maximum. */
const HIGHEST_RALLY_REAR_FLOOR = 0.54

const insideRule = ({ min, max }: Range): Range => ({ min: min * (1 + RULE_MARGIN), max: max * (1 - RULE_MARGIN) })

/**
 * With no knob to go by, a value that only one kind can take shows that kind, and so does one that a tune held at a
 * kind's end.
 */
const kindByValue = ({ values, car }: SetupState, unit: Unit): SpringKind | undefined => {
  const rates = [values.springFront, values.springRear].flatMap((value) =>
    value === undefined ? [] : toSi(value, unit),
  )
  const [race, rally] = [
    springRule('race', 'springFront', car.weightKg),
    springRule('rally', 'springFront', car.weightKg),
  ]
  const halfStep = toSi(scaleOf('springFront', unit).step / 2, unit)
  const isAt = (end: number) => rates.some((rate) => Math.abs(rate - end) <= halfStep)
  if (Math.max(...rates) > rally.max * (1 + RULE_MARGIN)) {
    return 'race'
  }
  if (Math.min(...rates) < race.min * (1 - RULE_MARGIN)) {
    return 'rally'
  }
  if (isAt(insideRule(race).min)) {
    return 'race'
  }
  return isAt(insideRule(rally).max) ? 'rally' : undefined
}

/** A spring's ends in N/m by the weight rule, which is certain when every knob seen agrees with it. */
export const springEnds = (setup: SetupState, field: SliderKey, unit: Unit, wanted: SpringKind): Ends => {
  const sightings = setup.measured.sightings[field] ?? []
  const [leftmost] = sightings
  const kind = installedSpringKind(setup) ?? (leftmost ? 'race' : kindByValue(setup, unit)) ?? wanted
  const rule = springRule(kind, field, setup.car.weightKg)
  const hasOwnFloor = kind === 'rally' && field === 'springRear'
  if (!leftmost) {
    const sureFrom = hasOwnFloor ? HIGHEST_RALLY_REAR_FLOOR * rule.max : undefined
    return { source: 'rule', range: rule, safe: insideRule(rule), sureFrom }
  }
  const solved = hasOwnFloor ? solveRallyRear(leftmost, setup.car.weightKg) : undefined
  const range = solved?.range ?? rule
  return sightings.every((sighting) => agreesWith(range, sighting))
    ? { source: 'certain', range, safe: insideRule(range), sureFrom: solved?.sureFrom }
    : scaledThrough(rule, leftmost)
}
