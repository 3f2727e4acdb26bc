import { eq } from 'drizzle-orm'
import pLimit from 'p-limit'
import { type Database, read, write } from '@/database/connection'
import { type Draft, drafts, type Shot, shots } from '@/database/tables/drafts'
import { photos } from '@/database/tables/photos'
import * as DraftService from './DraftService'
import * as PhotoFileService from './PhotoFileService'

const oneSweepAtATime = pLimit(1)

const listedFiles = (db: Database) =>
  db.select({ name: photos.localUri }).from(photos).unionAll(db.select({ name: shots.localUri }).from(shots))

const sweep = async () => {
  // Files before rows: a shot's row comes first, so one that is added meanwhile is in both lists or only the second.
  const stored = await PhotoFileService.list()
  const listed = new Set((await read(listedFiles)).map(({ name }) => name))
  await Promise.all(stored.filter((name) => !listed.has(name)).map(PhotoFileService.remove))
}

/** Deletes the photo files that no row refers to. It never rejects: the next call takes what this one could not. */
export const removeOrphanFiles = (): Promise<void> => oneSweepAtATime(sweep).catch(console.warn)

/** Removes one shot from a capture in progress, with its file. */
export const removeShot = async ({ id }: Shot): Promise<void> => {
  await write((db) => db.delete(shots).where(eq(shots.id, id)))
  await removeOrphanFiles()
}

/** Ends a garage car's capture, or with no id the new car's, and deletes its shots. */
export const discardCapture = async (carId?: string): Promise<void> => {
  await write((db) => db.delete(drafts).where(eq(drafts.id, DraftService.draftIdOf(carId))))
  await removeOrphanFiles()
}

/** Whether a capture holds anything that the player would miss. */
export const holdsWork = ({ shots: taken, entries, choice }: Draft): boolean =>
  taken.length > 0 || Boolean(choice?.typedName) || Object.values(entries).some(({ text }) => text)

/** Whether a garage car, or with no id a new car, has an unfinished capture. */
export const hasCaptureInProgress = async (carId?: string): Promise<boolean> =>
  holdsWork(await DraftService.loadDraft(carId))
