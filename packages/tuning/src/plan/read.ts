import { SLIDER_KEYS } from '@ctc/contract'
import { changedTraits } from '../model/build'
import type { CarReading, SetupState } from '../model/types'
import { confirmSetup } from '../setup/confirm'
import { isSameBuild, slidersResetWith } from '../setup/restsOn'
import { buildOf } from '../setup/traits'
import { keptValue } from '../targets/fixedValues'
import { currentSetup } from './game'
import type { EventContext, PlanState } from './types'
import { findVersion, hasMoved, inGame, lateFigures, originOf, withCarOnRecord, withVersion } from './versions'
import { viewPlan } from './view'

/** An own value follows the game where the player has moved its slider. A new part's starting value is no such move. */
const followed = (own: PlanState['own'], before: SetupState, read: SetupState): PlanState['own'] => {
  const reset = slidersResetWith(changedTraits(buildOf(before), buildOf(read)))
  const moved = SLIDER_KEYS.filter((field) => own[field] && !reset.includes(field) && hasMoved(before, read, field))
  return { ...own, ...Object.fromEntries(moved.map((field) => [field, keptValue(read, field)])) }
}

/**
 * The plan after new shots or typing, which replace the record of what was done. Shots that only bear out the tabs
 * that were set are the one version of them.
 */
export const withReading = (old: PlanState, reading: CarReading, context: EventContext): PlanState => {
  const before = currentSetup(old)
  const state = confirmSetup(reading, before)
  const weighed = lateFigures(before, state)
  const hasStood = !SLIDER_KEYS.some((field) => hasMoved(before, state, field))
  const bearsOut = hasStood && isSameBuild(weighed(before), state)
  const recorded = bearsOut ? old : withCarOnRecord(old, context)
  const plan: PlanState = {
    ...recorded,
    game: { base: state, steps: [] },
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
