import { type BySlider, GEAR_KEYS, SLIDER_KEYS, type SliderKey, slidersOn } from '@ctc/contract'
import { mapValues } from 'es-toolkit'
import { isSameValue } from '../changes'
import { tracksOf } from '../ranges/track'
import { buildIdOf } from '../setup/build'
import { fallingGears, falls, fixedValues, keptValue, valueIn, withUnits } from '../setup/fixedValues'
import { conflict } from '../setup/figures'
import type { FixedValue, SetupState, SliderSetting } from '../setup/types'
import { filterSliders, gearRatios, resolveUnits } from '../sliders'
import { currentSetup } from './game'
import type { PlanState, PlanTarget, Proposal, ProposalStatus, RequestedValue, Version } from './types'

const GEARING = slidersOn('gearing')

const fieldsOf = (settings: BySlider<unknown>) => SLIDER_KEYS.filter((field) => settings[field] !== undefined)

/** The requested values that hold for the car as it is built now. */
export const activeRequests = (plan: PlanState): BySlider<RequestedValue> => {
  const { requested } = plan.target
  const buildId = buildIdOf(currentSetup(plan))
  return filterSliders(requested, (field) => !conflict(requested[field]?.buildId, buildId))
}

/** All that the style's formulas must take as given. Requested gears make way for the player's own. */
export const fixedSettings = (plan: PlanState): BySlider<FixedValue> => {
  const setup = currentSetup(plan)
  const requested = activeRequests(plan)
  const own = fixedValues(plan.own, setup, setup.units)
  const wanted = gearRatios(fixedValues(requested, setup, setup.units))
  const gears = fallingGears(wanted, GEAR_KEYS.slice(0, wanted.length).map((gear) => own[gear]))
  const moved = gears.flatMap((value, index) =>
    value === wanted[index] ? [] : [[GEAR_KEYS[index], { ...requested[GEAR_KEYS[index]], value }] as const])
  return { ...requested, ...Object.fromEntries(moved), ...plan.own }
}

/** Whether two settings of a slider have the same number, or both have none. */
export const isAt = (setup: SetupState, field: SliderKey, a?: SliderSetting, b?: SliderSetting): boolean => {
  const track = tracksOf(setup, resolveUnits(setup.units, 'imperial'))(field)
  const [first, second] = [a, b].map((setting) => setting && valueIn(setting, track.unit))
  return first === undefined || second === undefined ? first === second : isSameValue(field, track, first, second)
}

/** Where a proposal stands. Advice is out of date once a slider that it rests on has moved anywhere else. */
export const proposalStatus = (plan: PlanState, { buildId, values, units, from }: Proposal): ProposalStatus => {
  const setup = currentSetup(plan)
  const [wanted, start] = [withUnits(values, units), withUnits(from ?? {}, units)]
  const fields = fieldsOf(wanted)
  const holds = (field: SliderKey, setting?: SliderSetting) => isAt(setup, field, keptValue(setup, field), setting)
  const isSet = (field: SliderKey) =>
    holds(field, wanted[field]) || isAt(setup, field, setup.unconfirmed[field], wanted[field])
  // One gear's advice is only right among the gears that it was worked out with.
  const restsOn = fields.some((field) => GEARING.includes(field)) ? [...fields, ...GEARING] : fields
  const left = fields.filter((field) => !isSet(field))

  if (buildId !== buildIdOf(setup)) {
    return 'outdated'
  }
  if (left.length === 0) {
    return 'set'
  }
  if (from && restsOn.some((field) => !holds(field, start[field]) && !(wanted[field] && isSet(field)))) {
    return 'outdated'
  }
  const movable = left.filter((field) => !plan.own[field] || isAt(setup, field, plan.own[field], wanted[field]))
  if (movable.length === 0) {
    return 'kept'
  }
  const requested = activeRequests(plan)
  return movable.every((field) => isAt(setup, field, requested[field], wanted[field])) ? 'pending' : 'open'
}

/**
 * A proposal's gearing as a whole gearbox: the one in the game, with earlier advice for it if the gears still fall. The
 * style's own gears, should they be waiting, would make a box that nobody worked out.
 */
const wholeGearbox = (plan: PlanState, wanted: BySlider<FixedValue>): BySlider<FixedValue> => {
  const setup = currentSetup(plan)
  const requested = activeRequests(plan)
  const inGame = Object.fromEntries(GEARING.map((field) => [field, keptValue(setup, field)]))
  const advised = filterSliders(requested, (field) => GEARING.includes(field) && requested[field]?.source !== 'putBack')
  const together = { ...inGame, ...advised, ...wanted }
  return falls(gearRatios(fixedValues(together, setup, setup.units))) ? together : { ...inGame, ...wanted }
}

/** The target with a proposal added to what it already asks for. */
export const withProposal = (plan: PlanState, { source, demo, buildId, values, units }: Proposal): PlanTarget => {
  const wanted = withUnits(values, units)
  const settings = GEARING.some((field) => wanted[field]) ? wholeGearbox(plan, wanted) : wanted
  const asker: RequestedValue = demo ? { source: 'demo', reason: 'REASON_DEMO' } : { source, reason: 'REASON_DRIVEN' }
  const added = mapValues(settings, (setting) => ({ ...setting, ...asker, buildId }))
  return { ...plan.target, requested: { ...activeRequests(plan), ...added } }
}

/** The target that leads back to a version. Sliders of which it knows nothing are left alone. */
export const targetOfVersion = (plan: PlanState, { state, style, stripM }: Version): PlanTarget => {
  const hasOtherGearbox = conflict(state.gearCount, currentSetup(plan).gearCount)
  const requested: BySlider<RequestedValue> = {}
  for (const field of SLIDER_KEYS) {
    const { speedMs, ...told } = state.unconfirmed[field] ?? {}
    // An instruction gave no number, so the version's style gives it again.
    if (speedMs === undefined || field in state.values) {
      const setting = hasOtherGearbox && GEARING.includes(field) ? {} : { ...told, ...keptValue(state, field) }
      requested[field] = { ...setting, source: 'putBack', reason: 'REASON_PUT_BACK', needsPart: true }
    }
  }
  return { style, customStripM: stripM ?? plan.target.customStripM, requested }
}
