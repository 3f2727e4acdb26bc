import { buildIdOf, currentSetup, customStripOf, type PlanState } from '@ctc/tuning'
import { eq, getTableColumns } from 'drizzle-orm'
import type { Database } from '@/database/connection'
import { isWhole, requireWhole } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { plans, type PlanStep } from '@/database/tables/plans'
import { DELETED_STATE, type Setup, setups } from '@/database/tables/setups'

/** A version, or what is in the game now with the style that the plan is on. */
export type CarSetup = Pick<Setup, 'carId' | 'buildId' | 'state' | 'style' | 'stripM'>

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
  const { step, game, style, customStripM, requested, own } = requireWhole(found.plans, { kind: 'plan', id: carId })
  const target = { style, customStripM, requested }
  const state = currentSetup({ game })
  const setup = { carId, buildId: buildIdOf(state), state, style, stripM: customStripOf(target) }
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
  const rows = await db
    .select({ row: getTableColumns(setups), isDeleted: eq(setups.state, DELETED_STATE).mapWith(Boolean) })
    .from(setups)
    .where(eq(setups.carId, carId))
    .orderBy(setups.version)
  const kept = rows.filter(({ isDeleted }) => !isDeleted).map(({ row }) => row)
  const versions = kept.flatMap((row) => (isWhole(row) ? [row] : []))
  return found && {
    ...found,
    plan: { ...found.plan, versions, versionCount: rows.at(-1)?.row.version ?? 0 },
    damaged: kept.filter((row) => !isWhole(row)),
  }
}

/** The columns of a car that mirror its current setup, so that the Garage lists cars without opening their plans. */
export const figuresOf = (plan: PlanState) => {
  const { car } = currentSetup(plan)
  return { ...car, piClass: car.piClass ?? null, piValue: car.piValue ?? null }
}

/** Stores a plan state, of whose versions the first `storedCount` are stored already. */
export const savePlan = async (db: Database, carId: string, plan: PlanState, storedCount: number): Promise<void> => {
  const columns = { game: plan.game, ...plan.target, own: plan.own }
  await db
    .insert(plans)
    .values({ carId, step: 'style', ...columns })
    .onConflictDoUpdate({ target: plans.carId, set: columns })
  await db.update(cars).set(figuresOf(plan)).where(eq(cars.id, carId))
  for (const version of plan.versions.filter((each) => each.version > storedCount)) {
    await db.insert(setups).values({ ...version, carId })
  }
}
