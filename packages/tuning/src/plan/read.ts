import { SLIDER_KEYS } from '@ctc/contract'
import { intersection, mapValues } from 'es-toolkit'
import { changedTraits, type Trait } from '../model/build'
import { hasOldFigures } from '../model/setup'
import type { CarReading, SetupState } from '../model/types'
import { confirmSetup } from '../setup/confirm'
import { isSameBuild, RESTS_ON, slidersResetWith } from '../setup/restsOn'
import { buildOf } from '../setup/traits'
import { keptValue } from '../targets/fixedValues'
import { currentSetup } from './game'
import { activeRequests } from './target'
import type { EventContext, PlanState, PlanTarget } from './types'
import { findVersion, hasMoved, inGame, originOf, withCarOnRecord, withVersion } from './versions'
import { viewPlan } from './view'

/** An own value follows the game where the player has moved its slider. A new part's starting value is no such move. */
const followed = (own: PlanState['own'], before: SetupState, read: SetupState): PlanState['own'] => {
  const reset = slidersResetWith(changedTraits(buildOf(before), buildOf(read)))
  const moved = SLIDER_KEYS.filter((field) => own[field] && !reset.includes(field) && hasMoved(before, read, field))
  return { ...own, ...Object.fromEntries(moved.map((field) => [field, keptValue(read, field)])) }
}

const touchesEngine = (changed: Trait[]) => intersection(changed, RESTS_ON.curve).length > 0

/**
 * Figures that are read after new parts, and that those parts explain, are also those of every setup since the parts
 * went on. Gives the function that brings such a setup up to date.
 */
const lateFigures = (before: SetupState, read: SetupState) => {
  const weighed = (state: SetupState): SetupState =>
    ({ ...state, car: { ...read.car, drivetrain: state.car.drivetrain }, weighedAs: undefined })
  const [told, shown] = [before.weighedAs ?? {}, buildOf(read)].map((build) => changedTraits(build, buildOf(before)))
  const isExplained = hasOldFigures(before) && !hasOldFigures(read) && isSameBuild(weighed(before), read)
    && intersection(told, shown).length === 0 && (touchesEngine(told) || !touchesEngine(shown))
  return (state: SetupState) =>
    isExplained && hasOldFigures(state) && isSameBuild(state, before) ? weighed(state) : state
}

/** What was asked for since an engine's parts went on was asked of the power that they turn out to give. */
const withPower = (plan: PlanState, powerKw: number): PlanTarget => {
  const active = mapValues(activeRequests(plan), (request) =>
    request?.on.powerKw ? { ...request, on: { ...request.on, powerKw } } : request)
  return { ...plan.target, requested: { ...plan.target.requested, ...active } }
}

/**
 * The plan after new shots or typing, which replace the record of what was done. Shots that only bear out the tabs
 * that were set are the one version of them.
 */
export const withReading = (old: PlanState, reading: CarReading, context: EventContext): PlanState => {
  const before = currentSetup(old)
  const weighed = lateFigures(before, confirmSetup(reading, before))
  const { powerKw } = weighed(before).car
  const state = confirmSetup(reading, { ...before, car: { ...before.car, powerKw } })
  const hasStood = !SLIDER_KEYS.some((field) => hasMoved(before, state, field))
  const bearsOut = hasStood && isSameBuild(weighed(before), state)
  const recorded = bearsOut ? old : withCarOnRecord(old, context)
  const plan: PlanState = {
    ...recorded,
    game: { base: state, steps: [] },
    target: withPower(old, powerKw),
    own: followed(old.own, before, state),
    versions: recorded.versions.map((version) =>
      weighed(version.state) === version.state ? version : { ...version, state: weighed(version.state) }),
  }
  const earlier = bearsOut ? findVersion(old, before) : undefined
  // The player may have set the tune without saying so.
  const origin = hasStood && viewPlan(plan, context).tune.changes.length > 0
    ? inGame(old, context)
    : { ...originOf(plan, 'photo'), isPartial: false }
  const sameTuneAs = earlier?.sameTuneAs ?? earlier?.id
  return withVersion(plan, { ...origin, source: 'photo', state, sameTuneAs }, context)
}
