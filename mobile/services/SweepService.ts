import type { PageType } from '@ctc/contract'
import { type Catch, type Frame, NEW_SWEEP, seeFrame, type Sweep, wantsDetail } from '@ctc/tuning'
import { delay, noop } from 'es-toolkit'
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

/**
 * Reads still after still, one request at a time, until it is stopped or a minute brings no new page. It rejects if
 * the camera, the reader or the storage keeps failing.
 */
export const runSweep = async (job: SweepJob): Promise<void> => {
  const { ownName, signal, takeStill, expectedPage, onCatch, onTrouble } = job
  let sweep: Sweep = { ...NEW_SWEEP, ownName }
  let newsAtMs = Date.now()

  const see = async ({ uri: still, zoom }: Picture) => {
    const uri = await ImageService.reencode(still, wantsDetail(sweep) ? 'large' : 'small', zoom)
      .finally(() => PhotoFileService.dropTemporary(still))
    try {
      const step = !signal.aborted && seeFrame(sweep, await readFrame(uri, expectedPage()))
      if (step && !signal.aborted) {
        await (step.caught && onCatch(step.caught, uri))
        newsAtMs = step.caught?.isNews ? Date.now() : newsAtMs
        sweep = step.sweep
        onTrouble(sweep.trouble)
      }
    } finally {
      PhotoFileService.dropTemporary(uri)
    }
  }

  // A camera can take as long as the reader, so the next still is taken while this one is read.
  const stillAfter = (still: Promise<unknown>) => {
    const next = still.catch(noop).then(() => delay(FRAME_GAP_MS, { signal })).then(takeStill)
    next.catch(noop)
    return next
  }

  let next = takeStill()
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
    next.then(({ uri }) => PhotoFileService.dropTemporary(uri), noop)
  }
}
