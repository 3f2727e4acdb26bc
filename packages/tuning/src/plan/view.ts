import { SLIDER_KEYS, type SliderKey, slidersOn, TUNING_PAGES, type TuningPage } from '@ctc/contract'
import { isEqual, uniq } from 'es-toolkit'
import { BALANCE_SLIDERS } from '../formulas/balanceModel'
import type { BiasKey } from '../model/bias'
import type { Change, SetupState } from '../model/types'
import { settingOf } from '../targets/fixedValues'
import { generateTune } from '../tune/generate'
import type { Tune, TuneOptions } from '../tune/types'
import { currentSetup, setSteps } from './game'
import { refitItems } from './putBack'
import { activeRequests, fixedSettings, isAt, sourcesOf } from './target'
import type { PlanState, PlanTab, PlanTarget, PlanView, TuneContext, Version } from './types'

/** The strip's length if the style is custom drag. */
export const customStripOf = ({ style, customStripM }: PlanTarget): number | null =>
  style === 'dragCustom' ? customStripM : null

/** The step that Undo would take back: the latest that set the tab, or any tab, if it was for the chosen style. */
export const undoableStep = ({ game, target }: PlanState, page?: TuningPage) => {
  const step = setSteps(game).filter(({ changes }) => !page || changes.some((change) => change.page === page)).pop()
  return step?.origin.style === target.style ? step : undefined
}

const tabOf = (plan: PlanState, requested: PlanTarget['requested'], page: TuningPage, toSet: Change[]): PlanTab[] => {
  const { measured, sources: known, unconfirmed } = currentSetup(plan)
  const own = slidersOn(page).filter((field) => plan.own[field])
  const pinned = slidersOn(page).filter((field) => measured.pinned[field])
  // A part that was ticked afterwards may have reset some of them.
  const made = (undoableStep(plan, page)?.changes ?? [])
    .filter((change) => change.page === page && (known[change.field] ?? unconfirmed[change.field]))
  const changes = toSet.length > 0 ? toSet : made
  const status = toSet.length > 0 ? 'toSet' : made.length > 0 ? 'set' : 'untouched'
  const sources = sourcesOf(plan, changes, requested)
  return changes.length + own.length + pinned.length > 0 ? [{ page, status, changes, sources, own, pinned }] : []
}

/** The taste that the bars and springs in the game were set for, if a tune set them. */
const biasInGame = (plan: PlanState) => {
  const setup = currentSetup(plan)
  const step = setSteps(plan.game)
    .filter(({ changes }) => BALANCE_SLIDERS.some((slider) => changes.some(({ field }) => field === slider)))
    .pop()
  const holdsThem = ({ state }: Version) =>
    BALANCE_SLIDERS.every((field) => isAt(setup, field, settingOf(state, field), settingOf(setup, field)))
  return (step?.origin ?? [...plan.versions].reverse().find(holdsThem))?.bias
}

/** What the plan asks of the formulas. */
export const tuneOptionsOf = (plan: PlanState, { unitSystem, engine }: TuneContext): TuneOptions => {
  const { style, bias } = plan.target
  const setFor = currentSetup(plan).measured.panel.mechBalance && biasInGame(plan)
  const isNewBalance = !!setFor && (setFor.balance ?? 0) !== (bias.balance ?? 0)
  const stripM = customStripOf(plan.target) ?? undefined
  return { style, stripM, bias, isNewBalance, unitSystem, engine, own: fixedSettings(plan) }
}

const tuneOf = (plan: PlanState, context: TuneContext, isPutBack: boolean): Tune => {
  const setup = currentSetup(plan)
  // A version has its own parts, whichever its style would ask for.
  const tuned: SetupState = isPutBack ? { ...setup, skipped: [...setup.skipped, 'rwdSwap'] } : setup
  const tune = generateTune(tuned, tuneOptionsOf(plan, context))
  return {
    ...tune,
    changes: plan.target.refitTo ? [] : tune.changes,
    parts: tune.parts.filter(({ kind, state }) => !isPutBack || kind === 'upgrade' || state === 'installed'),
  }
}

/** The target's tune, and what must change on each tab to get there from what is in the game. */
export const viewPlan = (plan: PlanState, context: TuneContext): PlanView => {
  const setup = currentSetup(plan)
  const version = plan.versions.find(({ id }) => id === plan.target.refitTo)
  const requested = activeRequests(plan)
  const sources = version ? ['putBack' as const] : uniq(SLIDER_KEYS.flatMap((field) => requested[field]?.source ?? []))
  const tune = tuneOf(plan, context, sources.includes('putBack'))
  // The style's notes on its gears are not true of somebody else's.
  const notes = tune.notes.filter(({ topic }) => topic !== 'gearing' || !requested.finalDrive)
  const isOverruled = (field: SliderKey) => {
    const [own, wanted] = [plan.own[field], requested[field]]
    return own && wanted?.source === 'putBack' && wanted.value !== undefined && !isAt(setup, field, own, wanted)
  }
  return {
    setup,
    tune: { ...tune, notes },
    refit: version && { version, items: refitItems(setup, version.state) },
    tabs: (version ? [] : TUNING_PAGES)
      .flatMap((page) => tabOf(plan, requested, page, tune.changes.filter((change) => change.page === page))),
    canUndo: undoableStep(plan) !== undefined,
    requestSources: sources,
    notPutBack: TUNING_PAGES.filter((page) => slidersOn(page).some(isOverruled)),
  }
}

/** Whether a preference stands beyond the car's limits, so that one step nearer the middle gives the same tune. */
export const isBiasSpent = (plan: PlanState, { setup, tune }: PlanView, context: TuneContext, key: BiasKey) => {
  const step = plan.target.bias[key] ?? 0
  const target = { ...plan.target, bias: { ...plan.target.bias, [key]: step - Math.sign(step) } }
  return step !== 0 && isEqual(tune.values, generateTune(setup, tuneOptionsOf({ ...plan, target }, context)).values)
}
