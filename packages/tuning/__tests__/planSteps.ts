import { PAGE_TYPES, TUNING_PAGES } from '@ctc/contract'
import {
  applyEvent, buildOf, confirmSetup, currentSetup, mergeReadouts, type PlanEvent, type PlanState, startPlan, viewPlan,
} from '../src'
import { gameCar, shoot } from './game'

export const CONTEXT = { unitSystem: 'imperial', versionId: 'v', now: new Date(0) } as const

export const planOf = (car = gameCar(), pages: readonly string[] = PAGE_TYPES) =>
  startPlan(confirmSetup(mergeReadouts(pages.map((page) => shoot(car, page)))), CONTEXT)

export const after = (plan: PlanState, ...events: PlanEvent[]) =>
  events.reduce((state, event) => applyEvent(state, event, CONTEXT), plan)

export const view = (plan: PlanState, more = {}) => viewPlan(plan, { ...CONTEXT, ...more })
export const changesOf = (plan: PlanState) => view(plan).tune.changes
export const pagesOf = (plan: PlanState, status, more = {}) =>
  view(plan, more).tabs.filter((tab) => tab.status === status).map(({ page }) => page)
export const required = (plan: PlanState) =>
  view(plan).tune.parts.filter(({ kind, state }) => kind === 'required' && state === 'open').map(({ part }) => part)

export const style = (name, stripM?) => ({ type: 'styleChosen', style: name, stripM }) as const
export const set = (page) => ({ type: 'tabSet', page }) as const
export const undo = (page) => ({ type: 'tabUndone', page }) as const
export const tick = (part) => ({ type: 'partTicked', part }) as const
export const untick = (part) => ({ type: 'partUnticked', part }) as const
export const skip = (part) => ({ type: 'partSkipped', part }) as const
export const read = (car, pages: readonly string[] = PAGE_TYPES) =>
  ({ type: 'read', readout: mergeReadouts(pages.map((page) => shoot(car, page))) }) as const
export const tires = (compound) => ({ type: 'tiresChosen', tires: compound }) as const
export const putBack = ({ id }) => ({ type: 'putBack', versionId: id }) as const
export const keep = (values) => ({ type: 'kept', values }) as const
export const SET_ALL = TUNING_PAGES.map(set)
export const RUN = { type: 'runStarted' } as const

/** Advice worked out on what the plan's game holds now. */
export const adviceOn = (plan: PlanState, values) => {
  const setup = currentSetup(plan)
  return { source: 'applied', build: buildOf(setup), values, units: setup.units, from: setup.values } as const
}
export const propose = (proposal) => ({ type: 'proposed', proposal }) as const

export const BUILT = planOf()
export const TUNED = after(BUILT, ...SET_ALL)
export const ONE_PHOTO = planOf(gameCar(), ['stats'])
