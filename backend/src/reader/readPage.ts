import type { PageType, Readout } from '@ctc/contract'
import { refusalOf } from '@/reader/refusal'
import type { Screen } from '@/reader/screen'
import { readStats } from '@/reader/stats'
import { readTuning } from '@/reader/tuning'

/** Finds which of the ten pages a screen shows, and reads it. */
export const readPage = async (screen: Screen, hint?: PageType): Promise<Readout> => {
  const parsers = [readTuning, readStats]
  for (const parse of hint === 'stats' ? parsers.toReversed() : parsers) {
    const readout = await parse(screen)
    if (readout) {
      return readout
    }
  }
  throw await refusalOf(screen)
}
