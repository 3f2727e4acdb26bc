import { availableParallelism } from 'node:os'
import { type PageType, type Readout, ReadoutError } from '@ctc/contract'
import { drawFindings } from '@/reader/explain'
import { decodePhoto } from '@/reader/image/photo'
import { withBudget } from '@/reader/ocr/budget'
import { loadModels } from '@/reader/ocr/models'
import { openScreen } from '@/reader/openScreen'
import { readPage } from '@/reader/readPage'
import type { Screen } from '@/reader/screen'

/** What became of a photo. A file that is no image has nothing to draw. */
interface Examination {
  outcome: Readout | ReadoutError
  drawFindings?: () => Promise<Buffer>
}

export interface Reader {
  /**
   * Reads whichever of the ten pages the photo shows; the hint only says which to try first.
   * Rejects with a `ReadoutError`, or with the signal's reason once it aborts.
   */
  read(photo: Buffer, hint?: PageType, signal?: AbortSignal): Promise<Readout>
  /** Reads a photo, and keeps what it takes to show how, whether or not it is refused. */
  examine(photo: Buffer): Promise<Examination>
  close(): Promise<void>
}

interface ReaderOptions {
  /** How many cores the networks may use. All of them by default. */
  threads?: number
}

/** Loads the models. One reader serves any number of photos at once. */
export const createReader = async ({ threads = availableParallelism() }: ReaderOptions = {}): Promise<Reader> => {
  const models = await loadModels(threads)
  const open = async (photo: Buffer, signal?: AbortSignal) =>
    openScreen(withBudget(models), await decodePhoto(photo), signal)
  return {
    read: async (photo, hint, signal) => {
      signal?.throwIfAborted()
      return readPage(await open(photo, signal), hint)
    },
    examine: async (photo) => {
      let screen: Screen | undefined
      const outcome = await open(photo).then((opened) => readPage(screen = opened)).catch((error: unknown) => {
        if (error instanceof ReadoutError) {
          return error
        }
        throw error
      })
      return { outcome, drawFindings: screen && drawFindings.bind(null, screen) }
    },
    close: () => models.close(),
  }
}
