import { eq, inArray } from 'drizzle-orm'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { drafts, shots } from '@/database/tables/drafts'
import { photos } from '@/database/tables/photos'
import * as DraftService from './DraftService'
import * as PhotoFileService from './PhotoFileService'

const oneSweepAtATime = pLimit(1)

const listedFiles = (db: Database) =>
  db.select({ name: photos.localUri }).from(photos).unionAll(db.select({ name: shots.localUri }).from(shots))

const sweep = async () => {
  const stored = await PhotoFileService.list()
  const listed = new Set((await read(listedFiles)).map(({ name }) => name))
  await Promise.all(stored.filter((name) => !listed.has(name)).map(PhotoFileService.remove))
}

/** Deletes the photo files that no row refers to. It never rejects: the next call takes what this one could not. */
export const removeOrphanFiles = (): Promise<void> => oneSweepAtATime(sweep).catch(console.warn)

/**
 * Runs work that stores photo files and then lists them, with no sweep in between. Whatever it leaves unlisted goes.
 */
export const whileFiling = (work: () => Promise<unknown>): Promise<unknown> =>
  oneSweepAtATime(work).finally(removeOrphanFiles)

/** Removes shots from a capture in progress, with their files. */
export const removeShots = async (ids: string[]): Promise<void> => {
  await write((db) => db.delete(shots).where(inArray(shots.id, ids)))
  await removeOrphanFiles()
}

/** Ends a garage car's capture, or with no id the new car's, and deletes its shots. */
export const discardCapture = async (carId?: string): Promise<void> => {
  await write((db) => db.delete(drafts).where(eq(drafts.id, DraftService.draftIdOf(carId))))
  await removeOrphanFiles()
}
