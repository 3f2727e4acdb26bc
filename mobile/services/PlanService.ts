import {
  applyEvent,
  blankPlan,
  blankSetup,
  currentSetup,
  type EventContext,
  findVersion,
  type PlanEvent,
  type PlanState,
  type PlanView,
  type Proposal,
  requestedSetup,
  type TuneContext,
  type Version,
  viewPlan,
} from '@ctc/tuning'
import { eq } from 'drizzle-orm'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { cars } from '@/database/tables/cars'
import { PLAN_STEPS, plans, type PlanStep } from '@/database/tables/plans'
import { newId } from '@/utils/newId'
import * as DraftService from './DraftService'
import * as DynoService from './DynoService'
import * as PreferencesService from './PreferencesService'
import * as PlanStoreService from './PlanStoreService'

export interface OpenPlan extends PlanStoreService.StoredPlan {
  context: TuneContext
}

export interface CarPlan extends OpenPlan {
  view: PlanView
}

interface Outcome {
  plan: PlanState
  /** After a proposal, the version that it asks for. Otherwise the one that is in the game, if there is one. */
  version: Version | undefined
}

/** More to store in the transaction that stores an event. */
type Alongside = (db: Database, outcome: Outcome) => Promise<unknown>

/** The database is free while an event is worked out, so events must take turns by themselves. */
const inTurn = pLimit(1)

/** A car's plan state, with what its tune depends on. */
export const open = async (carId: string): Promise<OpenPlan | undefined> => {
  const { unitSystem } = await PreferencesService.load()
  return read(async (db) => {
    const stored = await PlanStoreService.findPlan(db, carId)
    const engine = stored && await DynoService.engineFactsOf(db, stored.setup)
    return stored && { ...stored, context: { unitSystem, engine } }
  })
}

/** The same for a car that must be in the garage. */
export const openExisting = async (carId: string): Promise<OpenPlan> => {
  const opened = await open(carId)
  if (!opened) {
    throw new Error(`Car ${carId} is not in the garage`)
  }
  return opened
}

/** All that the Car Plan shows. */
export const load = async (carId: string): Promise<CarPlan | undefined> => {
  const opened = await open(carId)
  return opened && { ...opened, view: viewPlan(opened.plan, opened.context) }
}

/** What an event needs to add a version. */
export const eventContext = (context: TuneContext): EventContext => ({
  ...context,
  versionId: newId(),
  now: new Date(),
})

/** Loads a car's plan, applies an event and saves the result. */
export const dispatch = (carId: string, event: PlanEvent, alongside?: Alongside): Promise<Outcome> =>
  inTurn(async () => {
    const before = await openExisting(carId)
    const plan = applyEvent(before.plan, event, eventContext(before.context))
    const setup = event.type === 'proposed' ? requestedSetup(plan, before.context).state : currentSetup(plan)
    const outcome = { plan, version: findVersion(plan, setup) }
    await write(async (db) => {
      await DraftService.rememberCar(db, carId, currentSetup(before.plan))
      await PlanStoreService.savePlan(db, carId, plan, before.plan.versions)
      await alongside?.(db, outcome)
    })
    return outcome
  })

const storeStep = (db: Database, carId: string, step: PlanStep) =>
  db.update(plans).set({ step }).where(eq(plans.carId, carId))

/** The same for an event that gives the player something to set, so that the plan reopens at Setup. */
export const dispatchToSetup = (carId: string, event: PlanEvent, alongside?: Alongside): Promise<Outcome> =>
  dispatch(carId, event, async (db, outcome) => {
    await storeStep(db, carId, 'setup')
    await alongside?.(db, outcome)
  })

/** Adds a proposal to what is still to set. */
export const propose = (carId: string, proposal: Proposal, alongside?: Alongside): Promise<Outcome> =>
  dispatchToSetup(carId, { type: 'proposed', proposal }, alongside)

/** Stores a run on the version that holds what is in the game, which is added if there is none. */
export const startRun = (carId: string, storeRun: (db: Database, version: Version) => Promise<unknown>) =>
  dispatch(carId, { type: 'runStarted' }, async (db, { version }) => version && storeRun(db, version))

/** Remembers the step, so that the plan reopens there. */
export const goToStep = (carId: string, step: PlanStep) => write((db) => storeStep(db, carId, step))

/** Moves on by one step, counted in storage so that quick presses all count. Resolves to whether that was the last. */
export const advance = (carId: string): Promise<boolean> => write(async (db) => {
  const [{ step }] = await db.select({ step: plans.step }).from(plans).where(eq(plans.carId, carId))
  const next = PLAN_STEPS.at(PLAN_STEPS.indexOf(step) + 1)
  await storeStep(db, carId, next ?? PLAN_STEPS[0])
  return next === undefined
})

/** Replaces a damaged plan by one that knows only the car's figures. Its versions and runs stay. */
export const restart = (carId: string): Promise<void> => write(async (db) => {
  const [car] = await db.select().from(cars).where(eq(cars.id, carId))
  const { powerKw, weightKg, frontWeightPct, drivetrain, game, piClass, piValue } = car
  const pi = { piClass: piClass ?? undefined, piValue: piValue ?? undefined }
  const setup = blankSetup({ powerKw, weightKg, frontWeightPct, drivetrain, game, ...pi })
  await PlanStoreService.savePlan(db, carId, blankPlan(setup), [])
})
