import { type Column, desc, eq, inArray, type SQL, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { sum } from 'es-toolkit'
import { type Database, discardFile, read, shrinkFile, write, writeQuietly } from '@/database/connection'
import { faultOf, type StoredThing } from '@/database/errors'
import { cars } from '@/database/tables/cars'
import { drafts } from '@/database/tables/drafts'
import { entitlement } from '@/database/tables/entitlement'
import { photos } from '@/database/tables/photos'
import { runs, sampleChunks } from '@/database/tables/runs'
import * as PhotoFileService from './PhotoFileService'
import * as PhotoService from './PhotoService'
import * as PlanService from './PlanService'
import * as VerdictService from './VerdictService'
import * as VersionService from './VersionService'

export { onWrite } from '@/database/connection'

/** Hears how much of a deletion is done, from 0 to 1. */
export type OnProgress = (share: number) => void

type Rows = [table: SQLiteTable, where: SQL | undefined]

/** A few megabytes of samples. */
const MAX_BATCH_ROWS = 256

/** Slower than the room grows, since a batch that does not fit is work wasted. */
const BATCH_GROWTH = 1.25

// Newest first: they lie at the end of the file, which can then shrink without moving other rows.
const deleteSome = (db: Database, [table, where]: Rows, limit: number) => {
  const rowid = sql`rowid`
  const newest = db.select({ rowid }).from(table).where(where).orderBy(desc(rowid)).limit(limit)
  return db.delete(table).where(inArray(rowid, newest))
}

/**
 * SQLite copies whatever a transaction deletes to its journal first, which a nearly full phone has no room for. So rows
 * go in batches, as small as it takes, and each makes room for the next.
 */
const deleteInBatches = async (doomed: Rows[], onProgress?: OnProgress) => {
  const counts = await read((db) => Promise.all(doomed.map(([table, where]) => db.$count(table, where))))
  let done = 0
  let batchRows = MAX_BATCH_ROWS
  for (const [index, rows] of doomed.entries()) {
    for (let left = counts[index]; left > 0;) {
      const limit = Math.min(batchRows, left)
      try {
        await writeQuietly((db) => deleteSome(db, rows, limit))
      } catch (error) {
        // A browser reports a full disk as an I/O error.
        if (limit === 1 || !['FULL', 'DISK'].includes(faultOf(error))) {
          throw error
        }
        batchRows = Math.ceil(limit / 4)
        continue
      }
      left -= limit
      done += limit
      batchRows = Math.min(Math.ceil(batchRows * BATCH_GROWTH), MAX_BATCH_ROWS)
      onProgress?.(done / sum(counts))
    }
  }
}

const samplesOf = (whichRuns?: SQL): Rows => [
  sampleChunks,
  whichRuns && sql`${sampleChunks.runId} IN (SELECT ${runs.id} FROM ${runs} WHERE ${whichRuns})`,
]

/** One car, or with no id all of them. */
const removeCars = async (carId: string | undefined, onProgress?: OnProgress) => {
  const ofCar = (column: Column) => carId === undefined ? undefined : eq(column, carId)
  // Files need no room to be deleted, so they go first and make some.
  const files = await read((db) => db.select({ name: photos.localUri }).from(photos).where(ofCar(photos.carId)))
  await Promise.allSettled(files.map(async ({ name }) => PhotoFileService.remove(name)))
  await deleteInBatches([samplesOf(ofCar(runs.carId)), [runs, ofCar(runs.carId)], [cars, ofCar(cars.id)]], onProgress)
  await write((db) => db.delete(drafts).where(ofCar(drafts.carId)))
}

const REMOVERS: Record<StoredThing['kind'], (id: string, onProgress?: OnProgress) => Promise<unknown>> = {
  plan: PlanService.restart,
  version: VersionService.remove,
  run: async (id, onProgress) => {
    await deleteInBatches([samplesOf(eq(runs.id, id))], onProgress)
    await VerdictService.remove(id)
  },
  capture: (id) => write((db) => db.delete(drafts).where(eq(drafts.id, id))),
}

const giveSpaceBack = async () => {
  PhotoFileService.dropShared()
  await PhotoService.removeOrphanFiles()
  await shrinkFile()
}

/** Deletes a thing, whether or not it can be read. */
export const remove = async ({ kind, id }: StoredThing, onProgress?: OnProgress): Promise<void> => {
  await REMOVERS[kind](id, onProgress)
  await giveSpaceBack()
}

/** Deletes a car with its photos, versions and runs. */
export const removeCar = async (carId: string, onProgress?: OnProgress): Promise<void> => {
  await removeCars(carId, onProgress)
  await giveSpaceBack()
}

/** Reads the file, only so that it counts as in use. */
export const touch = (): Promise<unknown> => read(async (db) => db.$count(entitlement))

const replaceFile = async () => {
  const kept = await read((db) => db.select().from(entitlement)).catch(() => [])
  await discardFile()
  await write((db) => Promise.all(kept.map((row) => db.insert(entitlement).values(row))))
}

/** Deletes every car, run and photo. The trial and the purchase stay, unless a damaged file has lost them. */
export const removeEverything = async (onProgress?: OnProgress): Promise<void> => {
  try {
    await removeCars(undefined, onProgress)
  } catch (error) {
    if (faultOf(error) !== 'CORRUPT') {
      throw error
    }
    await replaceFile()
  }
  await giveSpaceBack()
}
