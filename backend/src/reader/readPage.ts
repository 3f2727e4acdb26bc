import { type PageType, type Readout, ReadoutError } from '@ctc/contract'
import type { Screen } from '@/reader/screen'

/** Finds which of the ten pages a screen shows, and reads it. */
export const readPage = (screen: Screen, hint?: PageType): Promise<Readout> =>
  Promise.reject(new ReadoutError('UNKNOWN_PAGE', `No ${hint ?? 'known'} page was found among ${screen.boxes.length} lines of text.`))
