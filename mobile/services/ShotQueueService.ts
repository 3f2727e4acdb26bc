import type { Readout } from '@ctc/contract'
import { isComplete, tally } from '@ctc/tuning'
import { eq } from 'drizzle-orm'
import pLimit from 'p-limit'
import type { PhotoSize } from '@/config/photo.config'
import { read, write } from '@/database/connection'
import { shots, type StoredShot } from '@/database/tables/drafts'
import { t } from '@/lang/i18n'
import * as DraftService from './DraftService'
import * as ImageService from './ImageService'
import * as PhotoFileService from './PhotoFileService'
import * as PhotoService from './PhotoService'
import { isRefusal, isTimeout, reader, ReadFailure } from './ReaderService'

/** More would share the phone's uplink, and bring each nearer to its timeout. */
const UPLOADS_AT_ONCE = 2

/** Undefined if the shot was removed while it waited. */
const find = (id: string) => read((db) => db.select().from(shots).where(eq(shots.id, id)).get())

const change = (id: string, changed: Partial<StoredShot>) =>
  write((db) => db.update(shots).set(changed).where(eq(shots.id, id)))

const unopenable = (): never => {
  throw new ReadFailure(t('READ_BAD_FILE'), 'refused')
}

const encode = async ({ id, localUri: original, zoom }: StoredShot) => {
  await change(id, { isOpening: true })
  const encoded = await PhotoFileService.uriOf(original)
    .then((uri) => ImageService.reencode(uri, 'large', zoom))
    .catch(unopenable)
    .finally(() => change(id, { isOpening: false }))
  const localUri = `${id}.jpg`
  await PhotoService.whileFiling(async () => {
    await PhotoFileService.keep(encoded, localUri)
    await change(id, { localUri, isEncoded: true })
  })
}

const upload = async ({ localUri, hint }: StoredShot, size: PhotoSize): Promise<Readout> => {
  const large = await PhotoFileService.uriOf(localUri).catch(unopenable)
  const small = size === 'small' ? await ImageService.reencode(large, size).catch(unopenable) : undefined
  return reader
    .readPage(await PhotoFileService.asFormPart(small ?? large), hint)
    .finally(() => small && PhotoFileService.dropTemporary(small))
}

/** The large copy is sent only for what the small one left open, and costs nothing if it fails. */
const readSmallFirst = async (send: (size: PhotoSize) => Promise<Readout>): Promise<Readout> => {
  const small = await send('small').catch((error: unknown) => {
    if (!isRefusal(error)) {
      throw error
    }
  })
  if (!small || isComplete(small)) {
    return small ?? send('large')
  }
  const large = await send('large').catch(() => small)
  return large.pageType === small.pageType ? tally([small, large], 1) : large
}

/**
 * Gives a function that re-encodes a shot's photo, has it read and stores the readout. Shots take turns in the order
 * given.
 */
export const createShotQueue = (): ((shotId: string) => Promise<void>) => {
  // A decoded photo takes some 50 MB.
  const inTurnToEncode = pLimit(1)
  const inTurnToSend = pLimit(UPLOADS_AT_ONCE)
  const heldBack = new Set<string>()

  const encodeOnce = async (shot?: StoredShot) => {
    // The app died while it opened this photo, so only the player's Retry opens it again.
    if (shot?.isOpening && !heldBack.has(shot.id)) {
      heldBack.add(shot.id)
      throw new ReadFailure(t('READ_CLOSED_APP'), 'refused')
    }
    return shot && !shot.isEncoded && encode(shot)
  }

  const slowDown = (error: unknown): never => {
    if (isTimeout(error)) {
      inTurnToSend.concurrency = 1
    }
    throw error
  }

  const send = async (shot?: StoredShot) => {
    if (shot) {
      const readout = await readSmallFirst((size) => upload(shot, size).catch(slowDown))
      await write((db) => DraftService.fileReadout(db, shot, readout))
    }
  }

  return async (shotId) => {
    await inTurnToEncode(() => find(shotId).then(encodeOnce))
    await inTurnToSend(() => find(shotId).then(send))
  }
}
