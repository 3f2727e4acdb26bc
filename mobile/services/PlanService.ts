import type { TuningPage, UnitSystem } from '@ctc/contract'
import { type PartAdvice, setInGame, type SetupState, type TuneStyle } from '@ctc/tuning'
import { eq } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { type Plan, PLAN_STEPS, plans, type PlanStep, type Wanted } from '@/database/tables/plans'
import { partRecs, setups } from '@/database/tables/setups'
import * as PlanWriter from './PlanWriter'
import * as SetupService from './SetupService'

export interface CarPlan extends SetupService.CarWithSetup {
  plan: Plan
  parts: PartAdvice[]
}

const planOf = async (db: Database, carId: string): Promise<Plan> =>
  (await db.select().from(plans).where(eq(plans.carId, carId)))[0]

const partsOf = (db: Database, setupId: string) =>
  db.select().from(partRecs).where(eq(partRecs.setupId, setupId)).orderBy(partRecs.id)

/** All that the Car Plan shows. */
export const load = (carId: string): Promise<CarPlan | undefined> => read(async (db) => {
  const found = await SetupService.findCar(db, carId)
  const plan = await planOf(db, carId)
  return found && { ...found, plan, parts: await partsOf(db, plan.setupId) }
})

/** Remembers the step, so that the plan reopens there. */
export const goToStep = (carId: string, step: PlanStep) =>
  write((db) => db.update(plans).set({ step }).where(eq(plans.carId, carId)))

/**
 * Moves on by one step, counted in storage so that quick presses all count. Resolves to whether that finished the plan.
 */
export const advance = (carId: string): Promise<boolean> => write(async (db) => {
  const next = PLAN_STEPS.at(PLAN_STEPS.indexOf((await planOf(db, carId)).step) + 1)
  await db.update(plans).set({ step: next ?? PLAN_STEPS[0] }).where(eq(plans.carId, carId))
  return next === undefined
})

/** Plans again if the changes still to make would now differ, as after a measured run or a switch of units. */
export const refresh = (carId: string, unitSystem: UnitSystem) => write(async (db) => {
  const plan = await planOf(db, carId)
  const current = await SetupService.currentOf(db, carId)
  const { changes } = await PlanWriter.draft(db, current, plan, unitSystem)
  const remaining = plan.changes.filter(({ page }) => !plan.setPages.includes(page))
  if (JSON.stringify(changes) !== JSON.stringify(remaining)) {
    await PlanWriter.replan(db, current, plan, unitSystem)
  }
})

/** Generates the tune for a style. */
export const chooseStyle = (carId: string, style: TuneStyle, stripM: number | null, unitSystem: UnitSystem) =>
  write(async (db) => {
    const { step } = await planOf(db, carId)
    await PlanWriter.replan(
      db,
      await SetupService.currentOf(db, carId),
      { step, style, stripM, wanted: null },
      unitSystem,
    )
  })

/** Changes what is known of the car, by a part or a pinned range, and plans again. */
export const revise = (carId: string, change: (state: SetupState) => SetupState, unitSystem: UnitSystem) =>
  write(async (db) => {
    const plan = await planOf(db, carId)
    const before = await SetupService.currentOf(db, carId)
    const state = change(before.state)
    const buildKey = SetupService.buildKeyOf(state)
    const buildChanged = buildKey !== SetupService.buildKeyOf(before.state)
    await PlanWriter.dropPreview(db, carId)
    const current = await SetupService.makeCurrent(db, before, state, buildChanged ? buildKey : before.buildKey)
    await PlanWriter.replan(db, current, { ...plan, wanted: buildChanged ? null : plan.wanted }, unitSystem)
  })

/** Records that one tab's changes are now set in the game, or undoes that. */
export const markTab = (carId: string, page: TuningPage, isSet: boolean) => write(async (db) => {
  const plan = await planOf(db, carId)
  const setPages = [...plan.setPages.filter((other) => other !== page), ...isSet ? [page] : []]
  const state = setInGame(plan.base, plan.changes.filter((change) => setPages.includes(change.page)))
  const [target] = await db.select().from(setups).where(eq(setups.id, plan.setupId))
  const current = await SetupService.makeCurrent(db, target, state)
  await PlanWriter.storeParts(db, current.id, await partsOf(db, target.id))
  await db.update(plans).set({ setPages, setupId: current.id }).where(eq(plans.carId, carId))
})

interface Proposal extends Wanted {
  carId: string
  unitSystem: UnitSystem
}

/** Makes a pending version of these values, and opens the plan at Setup. Resolves to the version's id. */
export const proposeValues = async (db: Database, { carId, unitSystem, ...wanted }: Proposal): Promise<string> => {
  const { style, stripM } = await planOf(db, carId)
  return PlanWriter.replan(
    db,
    await SetupService.currentOf(db, carId),
    { step: 'setup', style, stripM, wanted },
    unitSystem,
  )
}
