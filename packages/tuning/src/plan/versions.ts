import { SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import { isSameKnob } from '../changes'
import { buildIdOf } from '../setup/build'
import { settingOf } from '../setup/fixedValues'
import { setInGame } from '../setup/setInGame'
import type { Change, SetupState } from '../setup/types'
import { currentSetup, setSteps } from './game'
import { activeRequests, isAt } from './target'
import type { EventContext, Origin, PlanState, Snapshot, TuneContext, Version } from './types'
import { customStripOf, viewPlan } from './view'

const sliderText = (setup: SetupState, field: SliderKey): string =>
  JSON.stringify([settingOf(setup, field), setup.unconfirmed[field], setup.locked.includes(field)])

const isSameSetup = (a: SetupState, b: SetupState): boolean =>
  buildIdOf(a) === buildIdOf(b) && SLIDER_KEYS.every((field) => sliderText(a, field) === sliderText(b, field))

/** Whether later shots show the same car with nothing moved, though they may know more of it. */
export const bearsOut = (before: SetupState, shot: SetupState): boolean =>
  buildIdOf(before) === buildIdOf(shot) && SLIDER_KEYS.every((field) => {
    const [was, is] = [settingOf(before, field) ?? before.unconfirmed[field] ?? {}, settingOf(shot, field)]
    const knob = shot.knobs[field]
    return was.position === undefined
      ? was.value === undefined || is?.value === undefined || isAt(shot, field, was, is)
      : knob === undefined || isSameKnob(knob, was.position)
  })

/** The latest version that holds this build with these settings. */
export const findVersion = ({ versions }: Pick<PlanState, 'versions'>, setup: SetupState): Version | undefined =>
  versions.filter(({ state }) => isSameSetup(state, setup)).pop()

/** The plan's style, with a source. */
export const originOf = ({ target }: PlanState, source: Origin['source']): Origin =>
  ({ source, style: target.style, stripM: customStripOf(target) })

/** Where some of the plan's changes come from: whoever asked for one of them, or else the style. */
export const originOfChanges = (plan: PlanState, changes: Change[]): Origin => {
  const requested = activeRequests(plan)
  return originOf(plan, changes.flatMap(({ field }) => requested[field]?.source ?? [])[0] ?? 'generated')
}

/** What is in the game now, and where it came from. */
export const inGame = (plan: PlanState, context: TuneContext): Snapshot => {
  const origin = setSteps(plan.game).pop()?.origin ?? originOf(plan, 'parts')
  const isWhole = () => origin.style === plan.target.style && viewPlan(plan, context).tune.changes.length === 0
  return { ...origin, isPartial: origin.source === 'generated' && !isWhole(), state: currentSetup(plan) }
}

/** What would be in the game with every tab set. */
export const askedFor = (plan: PlanState, context: TuneContext): Snapshot => {
  const { setup, tune: { changes } } = viewPlan(plan, context)
  return { ...originOfChanges(plan, changes), isPartial: false, state: setInGame(setup, changes) }
}

/** The plan with a version of this setup, unless it has one. */
export const withVersion = (plan: PlanState, snapshot: Snapshot, { versionId, now }: EventContext): PlanState => {
  if (findVersion(plan, snapshot.state)) {
    return plan
  }
  const version = plan.versionCount + 1
  // An event can add two versions.
  const id = `${versionId}-${version}`
  const added = { ...snapshot, id, version, buildId: buildIdOf(snapshot.state), createdAt: now }
  return { ...plan, versions: [...plan.versions, added], versionCount: version }
}

/** Keeps a record of tabs that were set, before the plan moves on from them. Browsing styles leaves no trail. */
export const withSetTabsRecorded = (plan: PlanState, context: EventContext): PlanState =>
  setSteps(plan.game).length > 0 && !findVersion(plan, currentSetup(plan))
    ? withVersion(plan, inGame(plan, context), context)
    : plan
