import type { SetupState } from '@ctc/tuning'
import { desc, eq, max } from 'drizzle-orm'
import { type Database, read } from '@/database/connection'
import { cars, type GarageCar } from '@/database/tables/cars'
import { runs } from '@/database/tables/runs'
import { type Setup, setups } from '@/database/tables/setups'
import { newId } from '@/utils/newId'

export interface CarWithSetup {
  car: GarageCar
  /** The current one. */
  setup: Setup
}

/** Comes out the same when a part is unticked again, so the earlier dyno curve returns. */
export const buildKeyOf = ({ car, installed }: SetupState): string =>
  [
    Math.round(car.powerKw),
    Math.round(car.weightKg),
    car.frontWeightPct,
    car.drivetrain,
    car.piValue,
    ...[...installed].sort(),
  ].join('/')

/** The columns of a car that mirror its current setup. */
export const figuresOf = ({ car }: SetupState) => ({
  ...car,
  piClass: car.piClass ?? null,
  piValue: car.piValue ?? null,
})

/** A car with its current setup, if it is in the garage. */
export const findCar = async (db: Database, carId: string): Promise<CarWithSetup | undefined> =>
  (
    await db
      .select({ car: cars, setup: setups })
      .from(cars)
      .innerJoin(setups, eq(setups.id, cars.currentSetupId))
      .where(eq(cars.id, carId))
  )[0]

/** The setup that is in the game now. */
export const currentOf = async (db: Database, carId: string): Promise<Setup> => {
  const found = await findCar(db, carId)
  if (!found) {
    throw new Error(`Car ${carId} is not in the garage`)
  }
  return found.setup
}

/** Stores a car's next version. */
export const addVersion = async (
  db: Database,
  content: Omit<Setup, 'id' | 'version' | 'createdAt'>,
): Promise<Setup> => {
  const [{ latest }] = await db
    .select({ latest: max(setups.version) })
    .from(setups)
    .where(eq(setups.carId, content.carId))
  const setup = { ...content, id: newId(), version: (latest ?? 0) + 1, createdAt: new Date() }
  await db.insert(setups).values(setup)
  return setup
}

/** Records that the game now holds `state`, under this version or, if a run refers to it, under a copy. */
export const makeCurrent = async (
  db: Database,
  version: Setup,
  state: SetupState,
  buildKey = version.buildKey,
): Promise<Setup> => {
  const revision = { state, buildKey, setAt: version.setAt ?? new Date() }
  const [driven] = await db.select({ id: runs.id }).from(runs).where(eq(runs.setupId, version.id)).limit(1)
  const [current] = driven
    ? [await addVersion(db, { ...version, ...revision })]
    : await db.update(setups).set(revision).where(eq(setups.id, version.id)).returning()
  await db.update(cars).set({ ...figuresOf(state), currentSetupId: current.id }).where(eq(cars.id, version.carId))
  return current
}

/** A car's versions, newest first. */
export const listVersions = (carId: string) => read((db) => db
  .select({ setup: setups, currentSetupId: cars.currentSetupId })
  .from(setups)
  .innerJoin(cars, eq(cars.id, setups.carId))
  .where(eq(setups.carId, carId))
  .orderBy(desc(setups.version)))

/** One version, and whether it is the one in the game. */
export const loadVersion = (setupId: string) => read(async (db) => {
  const [setup] = await db.select().from(setups).where(eq(setups.id, setupId))
  return setup && { setup, isCurrent: (await currentOf(db, setup.carId)).id === setupId }
})
