import type { PageType } from '@ctc/contract'
import type { CarSnapshot } from '@ctc/tuning'
import { eq, isNull, sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import { read, write } from '@/database/connection'
import { shots, type StoredShot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'
import { newId } from '@/utils/newId'
import * as DraftService from './DraftService'
import * as ImageService from './ImageService'
import * as PhotoFileService from './PhotoFileService'
import * as PhotoService from './PhotoService'
import { reader, ReadFailure } from './ReaderService'

/** A photo as the camera, the picker or the app's own samples give it. */
export interface NewShot {
  uri: string
  hint: PageType
  askedPage: PageType | null
  fileName?: string | null
  /** Its file is the app's own, and stays where it is. */
  isBundled?: boolean
}

/** More would share the phone's uplink, and bring each nearer to its timeout. */
const UPLOADS_AT_ONCE = 2

/**
 * Adds shots to a capture, still unread. Their files leave the cache at once, since the system may empty it. Nothing is
 * decoded yet, so the shutter is soon free again.
 */
export const addShots = (carId: string | undefined, added: NewShot[], carWas?: CarSnapshot): Promise<unknown> => {
  const rows = added.map((shot) => {
    const id = newId()
    return { ...shot, id, carWas, isEncoded: false, localUri: `original-${id}.jpg` }
  })
  return PhotoService.whileFiling(async () => {
    try {
      for (const { uri, localUri } of rows) {
        await PhotoFileService.copyIn(uri, localUri)
      }
    } finally {
      rows.filter(({ isBundled }) => !isBundled).forEach(({ uri }) => PhotoFileService.dropOriginal(uri))
    }
    await write((db) => DraftService.fileShots(db, carId, rows))
  })
}

/** The ids of the shots of any capture that have never been read, oldest first. */
export const listUnread = async (): Promise<string[]> =>
  (await read((db) => db.select({ id: shots.id }).from(shots).where(isNull(shots.readout)).orderBy(sql`rowid`)))
    .map(({ id }) => id)

/** Undefined if the shot was removed while it waited. */
const find = (id: string) => read((db) => db.select().from(shots).where(eq(shots.id, id)).get())

const change = (id: string, changed: Partial<StoredShot>) =>
  write((db) => db.update(shots).set(changed).where(eq(shots.id, id)))

const unopenable = (): never => {
  throw new ReadFailure(t('READ_BAD_FILE'), { isFinal: true })
}

const encode = async (id: string) => {
  const shot = await find(id)
  if (shot && !shot.isEncoded) {
    const encoded = await PhotoFileService.uriOf(shot.localUri).then(ImageService.reencode).catch(unopenable)
    const localUri = `${id}.jpg`
    await PhotoService.whileFiling(async () => {
      await PhotoFileService.keep(encoded, localUri)
      await change(id, { localUri, isEncoded: true })
    })
  }
}

const send = async (id: string) => {
  const shot = await find(id)
  if (shot) {
    const readout = await reader.readPage(await PhotoFileService.asFormPart(shot.localUri).catch(unopenable), shot.hint)
    await write((db) => DraftService.fileReadout(db, shot, readout))
  }
}

/**
 * Gives a function that re-encodes a shot's photo, has it read and stores the readout. Shots take turns in the order
 * given.
 */
export const createShotQueue = (): ((shotId: string) => Promise<void>) => {
  // A decoded photo takes some 50 MB.
  const inTurnToEncode = pLimit(1)
  const inTurnToSend = pLimit(UPLOADS_AT_ONCE)
  return async (shotId) => {
    await inTurnToEncode(encode, shotId)
    await inTurnToSend(send, shotId)
  }
}
