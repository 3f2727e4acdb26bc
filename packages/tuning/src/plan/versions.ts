import { SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import type { Change, SetupState } from '../model/types'
import { isSameBuild } from '../setup/restsOn'
import { setInGame } from '../setup/setInGame'
import { isSameKnob } from '../targets/changes'
import { settingOf } from '../targets/fixedValues'
import { currentSetup, setSteps } from './game'
import { activeRequests, isAt, sourcesOf } from './target'
import type { EventContext, Origin, PlanState, Snapshot, TuneContext, Version } from './types'
import { customStripOf, viewPlan } from './view'

/** The origin of a car on which no tune has been set. */
export const UNTUNED = { style: null, stripM: null, bias: null, isPartial: false }

const heldIn = (setup: SetupState, field: SliderKey) => settingOf(setup, field) ?? setup.unconfirmed[field]

/** Whether a slider stands alike in two setups, where both tell. */
const standsAlike = (a: SetupState, b: SetupState, field: SliderKey): boolean | undefined => {
  const [first, second] = [heldIn(a, field), heldIn(b, field)]
  if (first?.value !== undefined && second?.value !== undefined) {
    // A value that was set is the slider's nearest to it, but two that were read are exact.
    const isExact = first.value === second.value || (a.sources[field] === 'read' && b.sources[field] === 'read')
    return isExact && first.unit === second.unit ? first.value === second.value : isAt(b, field, first, second)
  }
  const [knob, other] = [first?.position ?? a.knobs[field], second?.position ?? b.knobs[field]]
  if (knob !== undefined && other !== undefined) {
    return isSameKnob(knob, other)
  }
  const [speedMs, otherMs] = [a.unconfirmed[field]?.speedMs, b.unconfirmed[field]?.speedMs]
  return speedMs && otherMs ? speedMs === otherMs : undefined
}

/** Whether a slider is known to stand elsewhere in a later setup. */
export const hasMoved = (before: SetupState, after: SetupState, field: SliderKey): boolean =>
  standsAlike(before, after, field) === false

const holdsAllOf = (holder: SetupState, setup: SetupState): boolean =>
  SLIDER_KEYS.every((field) => !heldIn(setup, field) || standsAlike(holder, setup, field))

/** The latest version that holds this build with these settings. */
export const findVersion = ({ versions }: Pick<PlanState, 'versions'>, setup: SetupState): Version | undefined =>
  versions
    .filter(({ state }) => holdsAllOf(state, setup) && holdsAllOf(setup, state) && isSameBuild(state, setup))
    .pop()

/** The latest version with all the settings that the car has now, and if there is one, with its build too. */
const versionBehind = (plan: PlanState): Version | undefined => {
  const setup = currentSetup(plan)
  const holders = plan.versions.filter(({ state }) => holdsAllOf(state, setup))
  return findVersion(plan, setup) ?? holders.filter(({ state }) => isSameBuild(state, setup)).pop() ?? holders.pop()
}

/** The plan's style, with a source. */
export const originOf = ({ target }: PlanState, source: Origin['source']): Origin =>
  ({ source, style: target.style, stripM: customStripOf(target), bias: target.bias })

/** Where some of the plan's changes come from: whoever asked for one of them, or else the style. */
export const originOfChanges = (plan: PlanState, changes: Change[]): Origin =>
  originOf(plan, sourcesOf(plan, changes)[0] ?? 'generated')

/** What is in the game now, and where it came from. */
export const inGame = (plan: PlanState, context: TuneContext): Snapshot => {
  const state = currentSetup(plan)
  const origin = setSteps(plan.game).pop()?.origin
  if (!origin) {
    const { style, stripM, bias, isPartial } = versionBehind(plan) ?? UNTUNED
    return { source: 'parts', style, stripM, bias, isPartial, state }
  }
  const isAllSet = () => origin.style === plan.target.style && viewPlan(plan, context).tune.changes.length === 0
  return { ...origin, isPartial: origin.source === 'generated' && !isAllSet(), state }
}

/** What would be in the game after some of the plan's changes. */
export const askedFor = (plan: PlanState, changes: Change[]): Snapshot =>
  ({ ...originOfChanges(plan, changes), isPartial: false, state: setInGame(currentSetup(plan), changes) })

/** What would be in the game once the requests are set. The style's own tabs may never be. */
export const requestedSetup = (plan: PlanState, context: TuneContext): Snapshot => {
  const requested = activeRequests(plan)
  return askedFor(plan, viewPlan(plan, context).tune.changes.filter(({ field }) => requested[field]))
}

/** The plan with a version of this setup, unless it has one. */
export const withVersion = (plan: PlanState, snapshot: Snapshot, { versionId, now }: EventContext): PlanState => {
  if (findVersion(plan, snapshot.state)) {
    return plan
  }
  const version = plan.versionCount + 1
  // An event can add two versions.
  const added = { ...snapshot, id: `${versionId}-${version}`, version, name: null, createdAt: now }
  return { ...plan, versions: [...plan.versions, added], versionCount: version }
}

/**
 * Makes what is on the car a version, before anything replaces it. Browsing styles, ticking one part after another and
 * stopping half way back to a version leave no trail.
 */
export const withCarOnRecord = (plan: PlanState, context: EventContext): PlanState => {
  const last = plan.game.steps.filter(({ type }) => type !== 'pin' && type !== 'skip').pop()
  const setup = currentSetup(plan)
  const isNew = (field: SliderKey) => (plan.own[field] ?? plan.target.requested[field]?.source === 'feel')
    && heldIn(setup, field) && !plan.versions.some(({ state }) => standsAlike(state, setup, field))
  const isOnRecord = last?.type === 'set'
    ? last.origin.source === 'putBack' && !SLIDER_KEYS.some(isNew)
    : versionBehind(plan)
  return isOnRecord || findVersion(plan, setup) ? plan : withVersion(plan, inGame(plan, context), context)
}
