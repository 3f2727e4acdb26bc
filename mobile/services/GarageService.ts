import type { Candidate } from '@ctc/contract'
import {
  confirmSetup,
  currentSetup,
  hasOldFigures,
  type MergedReadout,
  startPlan,
  type TuneStyle,
  type Version,
} from '@ctc/tuning'
import { and, desc, eq, isNull } from 'drizzle-orm'
import { attempt } from 'es-toolkit'
import { type Database, read, write } from '@/database/connection'
import { DAMAGED } from '@/database/jsonColumn'
import { cars, type GarageCar } from '@/database/tables/cars'
import { type Photo, photos } from '@/database/tables/photos'
import { plans } from '@/database/tables/plans'
import { newId } from '@/utils/newId'
import * as PlanService from './PlanService'
import * as PreferencesService from './PreferencesService'
import * as HistoryService from './HistoryService'
import * as PlanStoreService from './PlanStoreService'

/** Which car it is: one from the reader's list, or only a typed name. */
export interface NamedModel {
  name: string
  candidate?: Candidate
}

export interface ConfirmedReadout {
  /** The car to update. Without it, a new one is added. */
  carId?: string
  identity: NamedModel
  readout: MergedReadout
  /** Those that it was read from. */
  photos?: Omit<Photo, 'carId' | 'setupId'>[]
}

export interface GarageListing {
  car: GarageCar
  style: TuneStyle
  /** Parts have changed since its stats were last shot. */
  areFiguresOld: boolean
  record?: HistoryService.CarRecord
}

const listColumns = ({ carId: listId, ordinal, make, model, year }: Candidate) => ({
  listId,
  ordinal,
  make,
  model,
  year,
})

/**
 * Makes a reviewed readout what is in the game, of a garage car or of a new one. `alongside` runs in the same
 * transaction. Resolves to the car's id.
 */
export const saveReadout = async (
  { carId: ownedId, identity: { name, candidate }, readout, photos: shot = [] }: ConfirmedReadout,
  alongside?: (db: Database, carId: string) => Promise<unknown>,
): Promise<string> => {
  const carId = ownedId ?? newId()
  const listed = { ...readout, listed: readout.listed ?? candidate }
  const storeTheRest = async (db: Database, version: Version | undefined) => {
    if (candidate) {
      await db.update(cars).set(listColumns(candidate)).where(and(eq(cars.id, carId), isNull(cars.listId)))
    }
    for (const photo of shot) {
      await db.insert(photos).values({ ...photo, carId, setupId: version?.id })
    }
    await alongside?.(db, carId)
  }

  if (ownedId) {
    await PlanService.dispatch(carId, { type: 'read', readout: listed }, (db, { version }) => storeTheRest(db, version))
    return carId
  }
  const { unitSystem } = await PreferencesService.load()
  const context = PlanService.eventContext({ unitSystem })
  const plan = startPlan(confirmSetup(listed), context)
  await write(async (db) => {
    await db
      .insert(cars)
      .values({ id: carId, gameCarName: name, ...PlanStoreService.figuresOf(plan), createdAt: context.now })
    await PlanStoreService.savePlan(db, carId, plan, [])
    await storeTheRest(db, plan.versions[0])
  })
  return carId
}

/** Gives a car the player's own name. A blank one brings back the game's. */
export const rename = (carId: string, nickname: string) =>
  write((db) => db.update(cars).set({ nickname: nickname.trim() || null }).where(eq(cars.id, carId)))

/** A car with its current setup. */
export const loadCar = (carId: string): Promise<PlanStoreService.CarWithSetup | undefined> =>
  read((db) => PlanStoreService.findCar(db, carId))

/** Every car, newest first. */
export const listCars = (): Promise<GarageCar[]> => read((db) => db.select().from(cars).orderBy(desc(cars.createdAt)))

/** What the Garage's cards show, with the car last worked on first. */
export const listEntries = async (): Promise<GarageListing[]> => {
  const { rows, records } = await read(async (db) => ({
    rows: await db
      .select({ car: cars, style: plans.style, game: plans.game })
      .from(cars)
      .innerJoin(plans, eq(plans.carId, cars.id))
      .orderBy(desc(cars.workedAt), desc(cars.createdAt)),
    records: await HistoryService.recordsByCar(db),
  }))
  return rows.map(({ car, style, game }) => ({
    car,
    style,
    // A plan that cannot be replayed says so when it is opened, and must not cost the other cars their list.
    areFiguresOld: attempt(() => game !== DAMAGED && hasOldFigures(currentSetup({ game })))[1] === true,
    record: records.get(car.id),
  }))
}
