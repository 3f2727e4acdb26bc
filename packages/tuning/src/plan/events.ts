import { GEAR_KEYS, SLIDER_KEYS, SLIDERS, type TuningPage } from '@ctc/contract'
import { isEqual, omit, pick } from 'es-toolkit'
import { parseStyle } from '../input/car'
import type { Bias } from '../model/bias'
import { forgetSettings } from '../model/setup'
import type { PartKey } from '../model/shop'
import { filterSliders } from '../model/sliders'
import type { SetupState } from '../model/types'
import { isSameBuild } from '../setup/restsOn'
import type { TuneStyle } from '../styles/names'
import { requireRoomForGears } from '../targets/fixedValues'
import { asDriven, currentSetup, withoutSlip, withStep } from './game'
import { asLoaded, needsRefit, targetOfVersion } from './putBack'
import { withReading } from './read'
import { activeRequests, proposalStatus, withProposal, withRequests } from './target'
import type { EventContext, GameStep, PlanEvent, PlanState, PlanTarget, PlanView, Proposal, RefitStep } from './types'
import { inGame, originOfChanges, requestedSetup, UNTUNED, withCarOnRecord, withVersion } from './versions'
import { undoableStep, viewPlan } from './view'

/** The tabs that the driver's taste moves. */
const BIASED_PAGES: TuningPage[] = ['antiroll', 'springs', 'damping']

/** A plan for a setup, with nothing chosen and no version yet. */
export const blankPlan = (setup: SetupState): PlanState => ({
  game: { base: setup, steps: [] },
  target: { style: 'balanced', customStripM: 1000, bias: {}, requested: {}, refitTo: null },
  own: {},
  versions: [],
  versionCount: 0,
})

/** The plan of a car that is new to the garage. */
export const startPlan = (state: SetupState, context: EventContext): PlanState =>
  withVersion(blankPlan(state), { ...UNTUNED, source: 'photo', state }, context)

const withTarget = (plan: PlanState, target: PlanTarget): PlanState =>
  ({ ...plan, target, game: plan.game.beforeLoad ? omit(plan.game, ['beforeLoad']) : plan.game })

const retarget = (plan: PlanState, target: PlanTarget, context: EventContext): PlanState =>
  isEqual(target, plan.target) ? plan : withTarget(withCarOnRecord(plan, context), target)

/** Another style is another whole tune, so it drops what was requested. The same one again changes nothing. */
const forStyle = (plan: PlanState, style: TuneStyle, stripM?: number): PlanTarget => {
  const { target } = plan
  const customStripM = (stripM === undefined ? undefined : parseStyle(style, stripM).stripM) ?? target.customStripM
  const isSame = style === target.style && customStripM === target.customStripM
  return isSame ? target : { ...withRequests(plan, {}), style, customStripM }
}

const forBias = (plan: PlanState, chosen: Bias): PlanTarget => {
  const bias = { ...plan.target.bias, ...chosen }
  const others = filterSliders(activeRequests(plan), (field) => !BIASED_PAGES.includes(SLIDERS[field].page))
  return isEqual(bias, plan.target.bias) ? plan.target : { ...withRequests(plan, others), bias }
}

/** Whether an event chooses another tune at the cost of requests that are still to set. */
export const dropsWaitingRequests = (plan: PlanState, { refit, tune }: PlanView, event: PlanEvent): boolean => {
  if (event.type !== 'styleChosen' && event.type !== 'biasChosen') {
    return false
  }
  const next = event.type === 'styleChosen' ? forStyle(plan, event.style, event.stripM) : forBias(plan, event.bias)
  const requested = activeRequests(plan)
  return refit
    ? !next.refitTo
    : tune.changes.some(({ field }) => requested[field] && !plan.own[field] && !next.requested[field])
}

const addStep = (plan: PlanState, step: GameStep): PlanState => ({ ...plan, game: withStep(plan.game, step) })

const withSkip = (plan: PlanState, part: PartKey, isSkipped: boolean): PlanState => {
  const { installed, skipped } = currentSetup(plan)
  return installed.includes(part) || skipped.includes(part) === isSkipped
    ? plan
    : addStep(plan, { type: 'skip', part, isSkipped })
}

const withRefit = (old: PlanState, step: RefitStep, context: EventContext): PlanState => {
  const isDone = ({ tires, installed }: SetupState) =>
    step.type === 'tires' ? tires === step.tires : installed.includes(step.part) === (step.type === 'install')
  const plan = isDone(currentSetup(old)) ? old : { ...old, game: withoutSlip(old.game, step) }
  if (isDone(currentSetup(plan))) {
    return plan
  }
  const game = withStep(plan.game, step)
  return { ...isSameBuild(currentSetup(plan), currentSetup({ game })) ? plan : withCarOnRecord(plan, context), game }
}

/** Marks a tab as set, or with no page all of them. */
const setTabs = (plan: PlanState, context: EventContext, page?: TuningPage): PlanState => {
  const changes = viewPlan(plan, context).tune.changes.filter((change) => change.page === (page ?? change.page))
  return changes.length > 0 ? addStep(plan, { type: 'set', changes, origin: originOfChanges(plan, changes) }) : plan
}

const undoTabs = (plan: PlanState, page?: TuningPage): PlanState => {
  const undone = undoableStep(plan, page)
  const steps = plan.game.steps.flatMap((step) => {
    if (step !== undone) {
      return [step]
    }
    const changes = undone.changes.filter((change) => page && change.page !== page)
    return changes.length > 0 ? [{ ...undone, changes }] : []
  })
  return { ...plan, game: { ...plan.game, steps } }
}

const keep = (plan: PlanState, values: PlanState['own']): PlanState => {
  const own = { ...plan.own, ...values }
  const gear = GEAR_KEYS.find((field) => values[field])
  if (gear) {
    requireRoomForGears(own, currentSetup(plan), gear)
  }
  return { ...plan, own }
}

const propose = (plan: PlanState, proposal: Proposal, context: EventContext): PlanState => {
  if (['outdated', 'kept'].includes(proposalStatus(plan, proposal))) {
    return plan
  }
  const next = withTarget(plan, withProposal(plan, proposal))
  const source = proposal.demo ? 'demo' : proposal.source
  return withVersion(next, { ...requestedSetup(next, context), source }, context)
}

/** A version's parts are on the car: with its sliders if the game loaded it, and otherwise with none known. */
const load = (plan: PlanState, versionId: string | null, withSliders: boolean, context: EventContext): PlanState => {
  const version = plan.versions.find(({ id }) => id === versionId)
  if (!version) {
    return plan
  }
  const loaded = asLoaded(currentSetup(plan), version.state)
  const base = withSliders ? loaded : forgetSettings(loaded, SLIDER_KEYS)
  const beforeLoad = { game: omit(plan.game, ['beforeLoad']), target: plan.target, withSliders }
  const next = { ...withCarOnRecord(plan, context), game: { base, steps: [], beforeLoad } }
  return { ...next, target: targetOfVersion(next, version) }
}

const afterEvent = (plan: PlanState, event: PlanEvent, context: EventContext): PlanState => {
  switch (event.type) {
    case 'read':
      return withReading(plan, event.readout, context)
    case 'styleChosen':
      return retarget(plan, forStyle(plan, event.style, event.stripM), context)
    case 'biasChosen':
      return retarget(plan, forBias(plan, event.bias), context)
    case 'partTicked':
    case 'partUnticked':
      return withRefit(plan, { type: event.type === 'partTicked' ? 'install' : 'remove', part: event.part }, context)
    case 'partsTicked':
      return event.parts.reduce((each, part) => withRefit(each, { type: 'install', part }, context), plan)
    case 'tiresChosen':
      return withRefit(plan, { type: 'tires', tires: event.tires }, context)
    case 'partSkipped':
    case 'partUnskipped':
      return withSkip(plan, event.part, event.type === 'partSkipped')
    case 'tabSet':
      return setTabs(plan, context, event.page)
    case 'allSet':
      return setTabs(plan, context)
    case 'tabUndone':
      return viewPlan(plan, context).tabs.some(({ page, status }) => page === event.page && status === 'set')
        ? undoTabs(plan, event.page)
        : plan
    case 'allUndone':
      return undoTabs(plan)
    case 'pinned':
      return isEqual(currentSetup(plan).measured.pinned[event.field], event.ends)
        ? plan
        : addStep(plan, { type: 'pin', field: event.field, ends: event.ends })
    case 'kept':
      return keep(plan, event.values)
    case 'released':
      return { ...plan, own: omit(plan.own, event.fields) }
    case 'proposed':
      return propose(plan, event.proposal, context)
    case 'felt':
      return retarget(plan, withRequests(plan, event.requested), context)
    case 'requestsDropped':
      return retarget(plan, withRequests(plan, {}), context)
    case 'putBack': {
      const version = plan.versions.find(({ id }) => id === event.versionId)
      return version ? retarget(plan, targetOfVersion(plan, version), context) : plan
    }
    case 'refitted':
      return load(plan, plan.target.refitTo, false, context)
    case 'loaded':
      return load(plan, event.versionId, true, context)
    case 'loadUndone':
      return { ...plan, ...pick(plan.game.beforeLoad ?? plan, ['game', 'target']) }
    case 'runStarted':
      return { ...withVersion(plan, inGame(plan, context), context), game: asDriven(plan.game) }
  }
}

/** The plan after something has happened. Throws an `InputError` for figures or values that cannot be right. */
export const applyEvent = (before: PlanState, event: PlanEvent, context: EventContext): PlanState => {
  const plan = afterEvent(before, event, context)
  const wanted = plan.versions.find(({ id }) => id === plan.target.refitTo)
  // Ticks and shots can also show that a version's parts are back on.
  return plan.target.refitTo && !(wanted && needsRefit(currentSetup(plan), wanted.state))
    ? { ...plan, target: withRequests(plan, wanted ? plan.target.requested : {}) }
    : plan
}
