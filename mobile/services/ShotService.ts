import { eq } from 'drizzle-orm'
import pLimit from 'p-limit'
import { read, write } from '@/database/connection'
import { type Shot, shots } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'
import * as ImageService from './ImageService'
import * as PhotoFileService from './PhotoFileService'
import * as PhotoService from './PhotoService'
import { reader, ReadFailure } from './ReaderService'

/** More would share the phone's uplink, and bring each nearer to its timeout. */
const UPLOADS_AT_ONCE = 2

const find = (id: string) => read((db) => db.select().from(shots).where(eq(shots.id, id)).get())

const change = (id: string, changed: Partial<Shot>) =>
  write((db) => db.update(shots).set(changed).where(eq(shots.id, id)))

const unopenable = (): never => {
  throw new ReadFailure(t('READ_BAD_FILE'))
}

const storeFile = async (id: string) => {
  const shot = await find(id)
  if (!shot?.sourceUri) {
    return
  }
  await PhotoFileService.keep(await ImageService.reencode(shot.sourceUri).catch(unopenable), shot.localUri)
  await change(id, { sourceUri: null })
  if (shot.origin !== 'sample') {
    PhotoFileService.dropOriginal(shot.sourceUri)
  }
}

const send = async (id: string) => {
  const shot = await find(id)
  if (!shot) {
    // Removed while it waited, perhaps just before its file was written.
    return PhotoService.removeOrphanFiles()
  }
  const readout = await reader.readPage(await PhotoFileService.asFormPart(shot.localUri).catch(unopenable), shot.hint)
  await change(id, { readout, readAt: new Date() })
}

/**
 * Gives a function that stores a shot's photo, has it read and stores the readout. Shots take turns in the order given.
 */
export const createShotQueue = (): ((shotId: string) => Promise<void>) => {
  // A decoded photo takes some 50 MB.
  const inTurnToEncode = pLimit(1)
  const inTurnToSend = pLimit(UPLOADS_AT_ONCE)
  return async (shotId) => {
    await inTurnToEncode(storeFile, shotId)
    await inTurnToSend(send, shotId)
  }
}
