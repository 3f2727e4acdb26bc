import type { PageType } from '@ctc/contract'
import { type Catch, type Frame, NEW_SWEEP, seeFrame, type Sweep, wantsDetail } from '@ctc/tuning'
import { AbortError, delay, noop, uniq } from 'es-toolkit'
import * as ImageService from './ImageService'
import * as PhotoFileService from './PhotoFileService'
import { isRefusal, isTimeout, reader } from './ReaderService'
import type { Picture } from './ShotService'

/** At most 240 frames a minute, where the reader allows 300 by default. */
const FRAME_GAP_MS = 250
const IDLE_MS = 60_000
/** The player is watching the TV, so a hiccup of the camera or the Wi-Fi should not end the sweep. */
const FAILURES_IN_A_ROW = 3

interface SweepJob extends Pick<Sweep, 'ownName'> {
  signal: AbortSignal
  takeStill: () => Promise<Picture>
  /** The page that the reader should try first. */
  expectedPage: () => PageType
  /** The frame's file is gone once this has ended. */
  onCatch: (caught: Catch, uri: string) => Promise<unknown>
  onTrouble: (trouble: Sweep['trouble']) => void
}

const readFrame = async (uri: string, hint: PageType): Promise<Frame> => {
  try {
    return { readout: await reader.readPage(await PhotoFileService.asFormPart(uri), hint) }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error
    }
    return { cause: error.reply?.error.cause }
  }
}

/** A still with the small copy that is usually sent in its place. */
type Prepared = Picture & { smallUri: string }

const prepare = async (still: Picture): Promise<Prepared> => {
  try {
    return { ...still, smallUri: await ImageService.reencode(still.uri, 'small', still.zoom) }
  } catch (error) {
    PhotoFileService.dropTemporary(still.uri)
    throw error
  }
}

const drop = (...uris: string[]) => uniq(uris).forEach((uri) => PhotoFileService.dropTemporary(uri))

/**
 * Reads still after still, one request at a time, until it is stopped or a minute brings no new page. It rejects if
 * the camera, the reader or the storage keeps failing.
 */
export const runSweep = async (job: SweepJob): Promise<void> => {
  const { ownName, signal, takeStill, expectedPage, onCatch, onTrouble } = job
  let sweep: Sweep = { ...NEW_SWEEP, ownName }
  let newsAtMs = Date.now()

  const see = async ({ uri: still, smallUri, zoom }: Prepared) => {
    let uri = smallUri
    try {
      if (wantsDetail(sweep)) {
        uri = await ImageService.reencode(still, 'large', zoom)
      }
      const step = !signal.aborted && seeFrame(sweep, await readFrame(uri, expectedPage()))
      if (step && !signal.aborted) {
        await (step.caught && onCatch(step.caught, uri))
        newsAtMs = step.caught?.isNews ? Date.now() : newsAtMs
        sweep = step.sweep
        onTrouble(sweep.trouble)
      }
    } finally {
      drop(still, smallUri, uri)
    }
  }

  // Taking and scaling a still can last as long as reading one, so the next is prepared meanwhile.
  let gap = Promise.resolve()
  const stillAfter = (still?: Promise<unknown>) => {
    const next = Promise.allSettled([still]).then(() => gap).then(() => {
      gap = delay(FRAME_GAP_MS)
      return signal.aborted ? Promise.reject(new AbortError()) : takeStill().then(prepare)
    })
    next.catch(noop)
    return next
  }

  let next = stillAfter()
  try {
    for (let failures = 0; !signal.aborted && Date.now() - newsAtMs < IDLE_MS;) {
      const still = next
      next = stillAfter(still)
      try {
        await see(await still)
        failures = 0
      } catch (error) {
        if (++failures === FAILURES_IN_A_ROW || isTimeout(error)) {
          throw error
        }
      }
    }
  } finally {
    next.then(({ uri, smallUri }) => drop(uri, smallUri), noop)
  }
}
