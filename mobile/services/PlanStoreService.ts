import { currentSetup, customStripOf, findVersion, type PlanState, type TuneStyle, type Version } from '@ctc/tuning'
import { and, eq } from 'drizzle-orm'
import { difference, omit } from 'es-toolkit'
import type { Database } from '@/database/connection'
import { isWhole, requireWhole } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { plans, type PlanStep } from '@/database/tables/plans'
import { type Setup, setups } from '@/database/tables/setups'

/** Any setup of a car, which stands for the build that it is on. */
export type OnBuild = Pick<Setup, 'carId' | 'state'>

/** A setup with the style that it is driven for. */
export type CarSetup = OnBuild & { style: TuneStyle, stripM: number | null }

export interface CarWithSetup {
  car: GarageCar
  /** What is in the game now. */
  setup: CarSetup
}

export interface StoredPlan extends CarWithSetup {
  step: PlanStep
  plan: PlanState
  /** The versions that cannot be read, which the plan does without. */
  damaged: Pick<Setup, 'id' | 'version'>[]
}

const findWithoutVersions = async (db: Database, carId: string) => {
  const [found] = await db.select().from(cars).innerJoin(plans, eq(plans.carId, cars.id)).where(eq(cars.id, carId))
  if (!found) {
    return undefined
  }
  const { step, game, own, ...row } = requireWhole(found.plans, { kind: 'plan', id: carId })
  const target = { ...omit(row, ['carId']), bias: row.bias ?? {} }
  const setup = { carId, state: currentSetup({ game }), style: target.style, stripM: customStripOf(target) }
  return { car: found.cars, setup, step, plan: { game, target, own } }
}

/** A car with its current setup, if it is in the garage. */
export const findCar = async (db: Database, carId: string): Promise<CarWithSetup | undefined> => {
  const found = await findWithoutVersions(db, carId)
  return found && { car: found.car, setup: found.setup }
}

/** The setup that is in the game now. */
export const currentOf = async (db: Database, carId: string): Promise<CarSetup> => {
  const found = await findCar(db, carId)
  if (!found) {
    throw new Error(`Car ${carId} is not in the garage`)
  }
  return found.setup
}

/** A car with its whole plan state, if it is in the garage. */
export const findPlan = async (db: Database, carId: string): Promise<StoredPlan | undefined> => {
  const found = await findWithoutVersions(db, carId)
  const rows = await db.select().from(setups).where(eq(setups.carId, carId)).orderBy(setups.version)
  const kept = rows.filter(({ isDeleted }) => !isDeleted)
  const versions = kept.flatMap((row) => (isWhole(row) ? [row] : []))
  return found && {
    ...found,
    plan: { ...found.plan, versions, versionCount: rows.at(-1)?.version ?? 0 },
    damaged: kept.filter((row) => !isWhole(row)),
  }
}

/** The columns of a car that mirror its current setup, so that the Garage lists cars without opening their plans. */
export const figuresOf = (plan: PlanState) => {
  const { car } = currentSetup(plan)
  return { ...car, piClass: car.piClass ?? null, piValue: car.piValue ?? null }
}

/** A deleted version that is still on the car is recorded again, which is no change for its runs to report. */
const tuneOfDeleted = async (db: Database, { carId, state }: OnBuild) => {
  const deleted = await db.select().from(setups).where(and(eq(setups.carId, carId), eq(setups.isDeleted, true)))
  const twin = findVersion({ versions: deleted.flatMap((row) => (isWhole(row) ? [row] : [])) }, state)
  return twin?.sameTuneAs ?? twin?.id
}

/** Stores a plan state, with the versions that it has added to the `stored` ones or brought up to date. */
export const savePlan = async (db: Database, carId: string, plan: PlanState, stored: Version[]): Promise<void> => {
  const columns = { game: plan.game, ...plan.target, own: plan.own }
  await db
    .insert(plans)
    .values({ carId, step: 'style', ...columns })
    .onConflictDoUpdate({ target: plans.carId, set: columns })
  await db.update(cars).set({ ...figuresOf(plan), workedAt: new Date() }).where(eq(cars.id, carId))
  for (const version of difference(plan.versions, stored)) {
    const sameTuneAs = version.sameTuneAs ?? await tuneOfDeleted(db, { carId, state: version.state })
    await db
      .insert(setups)
      .values({ ...version, carId, sameTuneAs })
      .onConflictDoUpdate({ target: setups.id, set: { state: version.state } })
  }
}
