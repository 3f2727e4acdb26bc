import { availableParallelism } from 'node:os'
import type { PageType, Readout } from '@ctc/contract'
import { decodePhoto } from '@/reader/image/photo'
import { withBudget } from '@/reader/ocr/budget'
import { loadModels } from '@/reader/ocr/models'
import { openScreen } from '@/reader/openScreen'
import { readPage } from '@/reader/readPage'

export interface Reader {
  /**
   * Reads whichever of the ten pages the photo shows; the hint only says which to try first.
   * Rejects with a `ReadoutError`, or with the signal's reason once it aborts.
   */
  read(photo: Buffer, hint?: PageType, signal?: AbortSignal): Promise<Readout>
  close(): Promise<void>
}

interface ReaderOptions {
  /** How many cores the networks may use. All of them by default. */
  threads?: number
}

/** Loads the models. One reader serves any number of photos at once. */
export const createReader = async ({ threads = availableParallelism() }: ReaderOptions = {}): Promise<Reader> => {
  const models = await loadModels(threads)
  return {
    read: async (photo, hint, signal) => {
      signal?.throwIfAborted()
      return readPage(await openScreen(withBudget(models), await decodePhoto(photo), signal), hint)
    },
    close: () => models.close(),
  }
}
