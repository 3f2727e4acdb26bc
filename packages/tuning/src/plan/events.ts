import { GEAR_KEYS, type Tires, type TuningPage } from '@ctc/contract'
import { isEqual, omit } from 'es-toolkit'
import type { PartKey } from '../parts/catalog'
import { buildIdOf } from '../setup/build'
import { confirmSetup } from '../setup/confirm'
import { requireRoomForGears } from '../setup/fixedValues'
import type { SetupState } from '../setup/types'
import type { MergedReadout } from '../shots/types'
import { parseStyle } from '../input/car'
import type { TuneStyle } from '../styles/names'
import { currentSetup, withoutStep, withPart, withStep } from './game'
import { proposalStatus, targetOfVersion, withProposal } from './target'
import type { EventContext, GameStep, PlanEvent, PlanState, PlanTarget, Proposal } from './types'
import {
  askedFor,
  bearsOut,
  findVersion,
  inGame,
  originOf,
  originOfChanges,
  withSetTabsRecorded,
  withVersion,
} from './versions'
import { undoableStep, viewPlan } from './view'

/** A plan for a setup, with nothing chosen and no version yet. */
export const blankPlan = (setup: SetupState): PlanState => ({
  game: { base: setup, steps: [] },
  target: { style: 'balanced', customStripM: 1000, requested: {} },
  own: {},
  versions: [],
  versionCount: 0,
})

/** Shots replace the record of what was done, so nothing before them can be undone. */
const withShots = (plan: PlanState, state: SetupState, context: EventContext, sameTuneAs?: string): PlanState =>
  withVersion(
    { ...plan, game: { base: state, steps: [] } },
    { ...originOf(plan, 'photo'), isPartial: false, state, sameTuneAs },
    context,
  )

/** The plan of a car that is new to the garage. */
export const startPlan = (setup: SetupState, context: EventContext): PlanState =>
  withShots(blankPlan(setup), setup, context)

/** Shots that only bear out the tabs that were set are the one version of them. */
const read = (plan: PlanState, readout: MergedReadout, context: EventContext): PlanState => {
  const before = currentSetup(plan)
  const { setup } = confirmSetup(readout, before)
  const earlier = findVersion(plan, before)
  return bearsOut(before, setup)
    ? withShots(plan, setup, context, earlier?.sameTuneAs ?? earlier?.id)
    : withShots(withSetTabsRecorded(plan, context), setup, context)
}

const retarget = (plan: PlanState, target: PlanTarget, context: EventContext): PlanState =>
  isEqual(target, plan.target) ? plan : { ...withSetTabsRecorded(plan, context), target }

/** Another style is another whole tune, so it drops what was requested. The same one again changes nothing. */
const chooseStyle = (plan: PlanState, style: TuneStyle, stripM: number | undefined, context: EventContext) => {
  const customStripM = (stripM === undefined ? undefined : parseStyle(style, stripM).stripM) ?? plan.target.customStripM
  const isSame = style === plan.target.style && customStripM === plan.target.customStripM
  return isSame ? plan : retarget(plan, { style, customStripM, requested: {} }, context)
}

const addStep = (plan: PlanState, step: GameStep): PlanState => ({ ...plan, game: withStep(plan.game, step) })

const withSkip = (plan: PlanState, part: PartKey, isSkipped: boolean): PlanState => {
  const { installed, skipped } = currentSetup(plan)
  return installed.includes(part) || skipped.includes(part) === isSkipped
    ? plan
    : addStep(plan, { type: 'skip', part, isSkipped })
}

/** A tap straight after another corrects it, unless a version was made on the first compound in between. */
const chooseTires = (plan: PlanState, tires: Tires): PlanState => {
  const setup = currentSetup(plan)
  const last = plan.game.steps[plan.game.steps.length - 1]
  const isOnRecord = plan.versions.some(
    ({ buildId, state }) => buildId === buildIdOf(setup) && state.tires === setup.tires,
  )
  const before = last?.type === 'tires' && !isOnRecord ? { ...plan, game: withoutStep(plan.game, last) } : plan
  return currentSetup(before).tires === tires ? before : addStep(before, { type: 'tires', tires })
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
  if (proposalStatus(plan, proposal) === 'outdated') {
    return plan
  }
  const next = { ...plan, target: withProposal(plan, proposal) }
  return withVersion(next, { ...askedFor(next, context), source: proposal.source }, context)
}

/** The plan after something has happened. Throws an `InputError` for figures or values that cannot be right. */
export const applyEvent = (plan: PlanState, event: PlanEvent, context: EventContext): PlanState => {
  switch (event.type) {
    case 'read':
      return read(plan, event.readout, context)
    case 'styleChosen':
      return chooseStyle(plan, event.style, event.stripM, context)
    case 'partTicked':
    case 'partUnticked':
      return { ...plan, game: withPart(plan.game, event.part, event.type === 'partTicked') }
    case 'partsTicked':
      return { ...plan, game: event.parts.reduce((game, part) => withPart(game, part, true), plan.game) }
    case 'partSkipped':
    case 'partUnskipped':
      return withSkip(plan, event.part, event.type === 'partSkipped')
    case 'tiresChosen':
      return chooseTires(plan, event.tires)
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
      return isEqual(currentSetup(plan).build.pinned[event.field], event.ends)
        ? plan
        : addStep(plan, { type: 'pin', field: event.field, ends: event.ends })
    case 'kept':
      return keep(plan, event.values)
    case 'released':
      return { ...plan, own: omit(plan.own, event.fields) }
    case 'proposed':
      return propose(plan, event.proposal, context)
    case 'putBack': {
      const version = plan.versions.find(({ id }) => id === event.versionId)
      return version ? retarget(plan, targetOfVersion(plan, version), context) : plan
    }
    case 'requestsDropped':
      return retarget(plan, { ...plan.target, requested: {} }, context)
    case 'runStarted':
      return withVersion(plan, inGame(plan, context), context)
  }
}
