import type { Candidate, UnitSystem } from '@ctc/contract'
import { confirmSetup, type MergedReadout, type SetupState, type TuneStyle } from '@ctc/tuning'
import { desc, eq } from 'drizzle-orm'
import { type Database, read, write } from '@/database/connection'
import { cars, type GarageCar } from '@/database/tables/cars'
import { plans } from '@/database/tables/plans'
import { newId } from '@/utils/newId'
import * as PhotoService from './PhotoService'
import * as PlanWriter from './PlanWriter'
import * as RunService from './RunService'
import * as SetupService from './SetupService'

/** Which car it is: one from the reader's list, or only a typed name. */
export interface Identity {
  name: string
  candidate?: Candidate
}

interface ConfirmedReadout {
  /** The car to update. Without it, a new one is added. */
  carId?: string
  identity: Identity
  readout: MergedReadout
  unitSystem: UnitSystem
}

export interface GarageEntry {
  car: GarageCar
  style: TuneStyle
  record?: RunService.CarRecord
}

const identityColumns = ({ name, candidate }: Identity) => ({
  gameCarName: name,
  listId: candidate?.carId,
  ordinal: candidate?.ordinal,
  make: candidate?.make,
  model: candidate?.model,
  year: candidate?.year,
})

const addCar = async (db: Database, identity: Identity, state: SetupState): Promise<string> => {
  const id = newId()
  // The car and its first setup refer to each other, so the same transaction fills this link in afterwards.
  await db
    .insert(cars)
    .values({
      id,
      ...identityColumns(identity),
      ...SetupService.figuresOf(state),
      currentSetupId: '',
      createdAt: new Date(),
    })
  return id
}

/** Makes a reviewed readout the car's current setup, and plans from it. Resolves to the car's id. */
export const saveReadout = async (
  db: Database,
  { carId: ownedId, identity, readout, unitSystem }: ConfirmedReadout,
): Promise<string> => {
  const before = ownedId ? await SetupService.currentOf(db, ownedId) : undefined
  const { setup: state, buildChanged } = confirmSetup(readout, before?.state)
  const carId = ownedId ?? (await addCar(db, identity, state))
  const [intent = PlanWriter.FIRST_INTENT] = await db.select().from(plans).where(eq(plans.carId, carId))

  await PlanWriter.dropPreview(db, carId)
  const shot = await SetupService.addVersion(db, {
    carId,
    source: 'photo',
    style: before?.style ?? intent.style,
    stripM: before?.stripM ?? null,
    buildKey: before && !buildChanged ? before.buildKey : SetupService.buildKeyOf(state),
    values: state.values,
    knobs: state.knobs,
    units: state.units,
    ranges: {},
    state,
    setAt: null,
  })
  const current = await SetupService.makeCurrent(db, shot, state)
  await PlanWriter.replan(db, current, { ...intent, wanted: buildChanged ? null : intent.wanted }, unitSystem)
  return carId
}

/** A car with its current setup. */
export const loadCar = (carId: string): Promise<SetupService.CarWithSetup | undefined> =>
  read((db) => SetupService.findCar(db, carId))

/** Every car, newest first. */
export const listCars = (): Promise<GarageCar[]> => read((db) => db.select().from(cars).orderBy(desc(cars.createdAt)))

/** What the Garage's cards show, newest first. */
export const listEntries = (): Promise<GarageEntry[]> =>
  read(async (db) => {
    const rows = await db
      .select({ car: cars, style: plans.style })
      .from(cars)
      .innerJoin(plans, eq(plans.carId, cars.id))
      .orderBy(desc(cars.createdAt))
    const records = await RunService.recordsByCar(db)
    return rows.map((row) => ({ ...row, record: records.get(row.car.id) }))
  })

/** Deletes a car with its photos, setups and runs. */
export const removeCar = async (carId: string): Promise<void> => {
  await write((db) => db.delete(cars).where(eq(cars.id, carId)))
  await PhotoService.removeOrphanFiles()
}

/** Deletes every car, run and photo, and keeps the entitlement. */
export const removeEverything = async (): Promise<void> => {
  await write((db) => db.delete(cars))
  await PhotoService.discardCapture()
  await PhotoService.removeOrphanFiles()
}
