import { fromSi, type Range, scaleOf, type SliderKey, SLIDERS, toSi, type Unit } from '@ctc/contract'
import { mapRange, roundTo, valueAt } from '../numbers'
import { installedSpringKind } from '../parts/evidence'
import { unitOf } from '../sliders'
import type { SetupState, Sighting, SpringKind, Units } from '../types'
import { solveEnds } from './sightings'
import { agreesWith, solveRallyRear, springRule } from './springRule'

/** Recorded ride height sliders span 1.2 to 4 in. */
const USUAL_HEIGHT_SPAN_M = toSi(2, 'in')
/** No ride height starts under half of a value seen on it. */
const LOWEST_HEIGHT_SHARE = 0.5
/** The minimum is 60% of the maximum on most recorded aero sliders. */
const USUAL_AERO: Range = { min: 0.6, max: 1 }
/** The weight rule was out by 0.6% on one recorded car. */
const RULE_MARGIN = 0.01

interface Ends {
  /** `rule` is the weight rule with no knob to check it; `placed` is a usual span laid through one shot. */
  source: 'certain' | 'rule' | 'placed' | 'unknown'
  range?: Range
  /** The part of the range that is surely on the slider. */
  safe?: Range
  /** A value under this may be off the slider, although the rest of the range is certain. */
  sureFrom?: number
}

/** A slider on one car, in the unit that its game prints. */
export interface Track extends Ends {
  unit?: Unit
  step: number
  decimals: number
}

export type Tracks = (field: SliderKey) => Track

const insideRule = ({ min, max }: Range): Range => ({ min: min * (1 + RULE_MARGIN), max: max * (1 - RULE_MARGIN) })

const scaledThrough = (shape: Range, { si, knob }: Sighting): Ends => ({ source: 'placed', range: mapRange(shape, (end) => end * si / valueAt(shape, knob)) })

/** With no knob to go by, a value that only one kind of spring can take settles the kind. */
const kindByValue = (setup: SetupState, unit: Unit): SpringKind | undefined => {
  const rates = [setup.values.springFront, setup.values.springRear].flatMap((value) => value === undefined ? [] : toSi(value, unit))
  const ruleOf = (kind: SpringKind) => springRule(kind, 'springFront', setup.car.weightKg)
  if (rates.some((rate) => rate > ruleOf('rally').max * (1 + RULE_MARGIN))) {
    return 'race'
  }
  return rates.some((rate) => rate < ruleOf('race').min * (1 - RULE_MARGIN)) ? 'rally' : undefined
}

const springEnds = (setup: SetupState, field: SliderKey, unit: Unit, wanted: SpringKind): Ends => {
  const [sighting] = setup.build.sightings[field] ?? []
  const kind = installedSpringKind(setup) ?? (sighting ? 'race' : kindByValue(setup, unit)) ?? wanted
  const rule = springRule(kind, field, setup.car.weightKg)
  if (!sighting) {
    return { source: 'rule', range: rule, safe: insideRule(rule) }
  }
  const solved = kind === 'rally' && field === 'springRear' ? solveRallyRear(sighting, setup.car.weightKg) : undefined
  if (solved) {
    return { source: 'certain', ...solved, safe: insideRule(solved.range) }
  }
  return agreesWith(rule, sighting) ? { source: 'certain', range: rule, safe: insideRule(rule) } : scaledThrough(rule, sighting)
}

const placedEnds = (setup: SetupState, field: SliderKey, unit: Unit): Ends => {
  const [value, knob] = [setup.values[field], setup.knobs[field]]
  const sighting = value !== undefined && knob !== undefined ? { si: toSi(value, unit), knob } : setup.build.sightings[field]?.[0]
  if (!sighting || sighting.si <= 0) {
    return { source: 'unknown' }
  }
  if (SLIDERS[field].quantity === 'downforce') {
    return scaledThrough(USUAL_AERO, sighting)
  }
  const span = Math.min(USUAL_HEIGHT_SPAN_M, sighting.si * LOWEST_HEIGHT_SHARE / sighting.knob)
  return { source: 'placed', range: { min: sighting.si - sighting.knob * span, max: sighting.si + (1 - sighting.knob) * span } }
}

/** In SI units, from the best evidence that there is. */
const endsOf = (setup: SetupState, field: SliderKey, unit: Unit, wanted: SpringKind): Ends => {
  const pinned = setup.build.pinned[field]
  if (pinned) {
    return { source: 'certain', range: pinned }
  }
  const solved = solveEnds(setup.build.sightings[field] ?? [], toSi(scaleOf(field, unit).step, unit))
  if (solved) {
    return { source: 'certain', ...solved }
  }
  return SLIDERS[field].quantity === 'springRate' ? springEnds(setup, field, unit, wanted) : placedEnds(setup, field, unit)
}

/** The sliders of one car. `wanted` is the kind of springs to assume while the car's own is unknown. */
export const tracksOf = (setup: SetupState, units: Required<Units>, wanted: SpringKind = 'race'): Tracks => (field) => {
  const unit = unitOf(units, field)
  const scale = scaleOf(field, unit)
  if (scale.range || !unit) {
    return { ...scale, unit, source: 'certain' }
  }
  const { source, range, safe, sureFrom } = endsOf(setup, field, unit, wanted)
  const printed = (si: number) => roundTo(fromSi(si, unit), scale.decimals)
  return { ...scale, unit, source, range: range && mapRange(range, printed), safe: safe && mapRange(safe, printed), sureFrom: sureFrom && printed(sureFrom) }
}
