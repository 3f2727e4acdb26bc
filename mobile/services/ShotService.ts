import type { ErrorReply, PageType, Readout } from '@ctc/contract'
import type { CarSnapshot } from '@ctc/tuning'
import { inArray, isNull, sql } from 'drizzle-orm'
import { strToU8, zipSync } from 'fflate'
import { read, write } from '@/database/connection'
import { shots } from '@/database/tables/drafts'
import { newId } from '@/utils/newId'
import * as DraftService from './DraftService'
import * as PhotoFileService from './PhotoFileService'
import * as PhotoService from './PhotoService'
import * as ShareService from './ShareService'

export interface Picture {
  uri: string
  /** How many times the viewfinder enlarged its middle, which is all of it that counts. */
  zoom?: number
}

/** A photo as the camera, a sweep, the picker or the app's own samples give it. */
export interface NewShot extends Picture {
  hint: PageType
  askedPage: PageType | null
  fileName?: string | null
  /** Its file is the app's own, and stays where it is. */
  isBundled?: boolean
  /** A sweep's frame comes encoded and read, and may take an earlier one's place. */
  readout?: Readout
  replaces?: string
}

/**
 * Adds shots to a capture, and resolves to their ids. Their files leave the cache at once, since the system may empty
 * it. Nothing is decoded yet, so the shutter is soon free again.
 */
export const addShots = async (carId: string | undefined, added: NewShot[], carWas?: CarSnapshot) => {
  const rows = added.map((shot) => {
    const [id, isEncoded] = [newId(), Boolean(shot.readout)]
    return { ...shot, id, carWas, isEncoded, localUri: isEncoded ? `${id}.jpg` : `original-${id}.jpg` }
  })
  await PhotoService.whileFiling(async () => {
    try {
      for (const { uri, localUri } of rows) {
        await PhotoFileService.copyIn(uri, localUri)
      }
    } finally {
      rows.filter(({ isBundled }) => !isBundled).forEach(({ uri }) => PhotoFileService.dropTemporary(uri))
    }
    await write(async (db) => {
      await DraftService.fileShots(db, carId, rows)
      await db.delete(shots).where(inArray(shots.id, added.flatMap(({ replaces }) => replaces ?? [])))
    })
  })
  return rows.map(({ id }) => id)
}

/** The ids of the shots of any capture that have never been read, oldest first. */
export const listUnread = async (): Promise<string[]> =>
  (await read((db) => db.select({ id: shots.id }).from(shots).where(isNull(shots.readout)).orderBy(sql`rowid`)))
    .map(({ id }) => id)

/** Offers a photo and the reader's reply to the share sheet, which takes only one file. */
export const sharePhoto = async (localUri: string, reply: Readout | ErrorReply): Promise<void> => {
  const files = {
    'photo.jpg': await PhotoFileService.bytesOf(localUri),
    'reply.json': strToU8(JSON.stringify(reply, null, 2)),
  }
  await ShareService.shareZip('tuning-photo.zip', zipSync(files, { level: 0 }))
}
