import { type BySlider, GEAR_KEYS, SLIDER_KEYS, type SliderKey, slidersOn } from '@ctc/contract'
import { mapValues, pick, uniq } from 'es-toolkit'
import { type Build, isTrueOf } from '../model/build'
import { filterSliders, gearRatios, resolveUnits } from '../model/sliders'
import type { Change, FixedValue, SetupState, SliderSetting } from '../model/types'
import { tracksOf } from '../ranges/track'
import { partOf, RESTS_ON } from '../setup/restsOn'
import { buildOf } from '../setup/traits'
import { isSameValue } from '../targets/changes'
import { fallingGears, falls, fixedValues, keptValue, valueIn, withUnits } from '../targets/fixedValues'
import { currentSetup } from './game'
import type { PlanState, PlanTarget, Proposal, ProposalStatus, RequestedValue, RequestSource } from './types'

const GEARING = slidersOn('gearing')

const fieldsOf = (settings: BySlider<unknown>) => SLIDER_KEYS.filter((field) => settings[field] !== undefined)

/** A value is asked of a slider's own part, and a gear also of the engine that turns it. */
const groundsOf = (field: SliderKey, build: Build): Build =>
  pick(build, [...partOf(field), ...GEARING.includes(field) ? RESTS_ON.curve : []])

/** Settings as requests that were made on a build. */
export const asRequests = (settings: BySlider<FixedValue>, source: RequestSource, build: Build) =>
  mapValues(settings, (setting, field): RequestedValue => ({ ...setting, source, on: groundsOf(field, build) }))

/** The requested values that hold for the car as it is built now. */
export const activeRequests = (plan: PlanState): BySlider<RequestedValue> => {
  const { requested, refitTo } = plan.target
  const build = buildOf(currentSetup(plan))
  return refitTo ? {} : filterSliders(requested, (field) => isTrueOf(requested[field]?.on ?? {}, build))
}

/** Who asked for some of the plan's changes. An instruction for the final drive goes with its gears. */
export const sourcesOf = (plan: PlanState, changes: Change[], requested = activeRequests(plan)): RequestSource[] =>
  uniq(changes.flatMap(({ field, instruction }) =>
    plan.own[field] ? [] : requested[instruction ? 'gear1' : field]?.source ?? []))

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
export const proposalStatus = (plan: PlanState, { build, values, units, from }: Proposal): ProposalStatus => {
  const setup = currentSetup(plan)
  const [wanted, start] = [withUnits(values, units), withUnits(from ?? {}, units)]
  const fields = fieldsOf(wanted)
  const holds = (field: SliderKey, setting?: SliderSetting) => isAt(setup, field, keptValue(setup, field), setting)
  const isSet = (field: SliderKey) =>
    holds(field, wanted[field]) || isAt(setup, field, setup.unconfirmed[field], wanted[field])
  // One gear's advice is only right among the gears that it was worked out with.
  const restsOn = fields.some((field) => GEARING.includes(field)) ? [...fields, ...GEARING] : fields
  const left = fields.filter((field) => !isSet(field))

  if (!fields.every((field) => isTrueOf(groundsOf(field, build), buildOf(setup)))) {
    return 'outdated'
  }
  if (left.length === 0) {
    return 'set'
  }
  if (from && restsOn.some((field) => !holds(field, start[field]) && !(wanted[field] && isSet(field)))) {
    return 'outdated'
  }
  const isKept = (field: SliderKey) => plan.own[field] && !isAt(setup, field, plan.own[field], wanted[field])
    && (left.includes(field) || plan.own[field].value !== undefined)
  const movable = left.filter((field) => !isKept(field))
  // A gearbox is worked out whole, so one own value in it spoils it.
  if (movable.length === 0 || fields.some((field) => GEARING.includes(field) && isKept(field))) {
    return 'kept'
  }
  const requested = activeRequests(plan)
  if (movable.every((field) => isAt(setup, field, requested[field], wanted[field]))) {
    return 'pending'
  }
  return isTrueOf(pick(build, RESTS_ON.pass), buildOf(setup)) ? 'open' : 'outdated'
}

/**
 * A proposal's gearing as a whole gearbox: the one in the game, with earlier advice for it if the gears still fall. The
 * style's own gears, should they be waiting, would make a box that nobody worked out.
 */
const withOtherGears = (plan: PlanState, wanted: BySlider<FixedValue>): BySlider<FixedValue> => {
  const setup = currentSetup(plan)
  const requested = activeRequests(plan)
  const inGame = Object.fromEntries(GEARING.map((field) => [field, keptValue(setup, field)]))
  const advised = filterSliders(requested, (field) => GEARING.includes(field) && requested[field]?.source !== 'putBack')
  const together = { ...inGame, ...advised, ...wanted }
  return falls(gearRatios(fixedValues(together, setup, setup.units))) ? together : { ...inGame, ...wanted }
}

/** The target with other requests, which are for the car as it is built now. */
export const withRequests = ({ target }: PlanState, requested: PlanTarget['requested']): PlanTarget =>
  ({ ...target, requested, refitTo: null })

/** The target with a proposal added to what it already asks for. */
export const withProposal = (plan: PlanState, { source, demo, build, values, units }: Proposal): PlanTarget => {
  const wanted = withUnits(values, units)
  const settings = mapValues(
    GEARING.some((field) => wanted[field]) ? withOtherGears(plan, wanted) : wanted,
    (setting): FixedValue => ({ ...setting, reason: demo ? 'REASON_DEMO' : 'REASON_DRIVEN' }),
  )
  return withRequests(plan, { ...activeRequests(plan), ...asRequests(settings, demo ? 'demo' : source, build) })
}
