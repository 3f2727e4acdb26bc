import { isTrusted, type PageType, type Readout } from '@ctc/contract'
import { causeOfRefusal, lacksRows, withCauses } from '@/reader/causes'
import { enclose, grow, widthOf } from '@/reader/image/box'
import { OverBudgetError } from '@/reader/ocr/budget'
import { refusalOf, spoiledRefusal } from '@/reader/refusal'
import type { Screen } from '@/reader/screen'
import { readStats } from '@/reader/stats'
import { readTuning } from '@/reader/tuning'

/** A closer look takes in this share of the text's width on every side. */
const CLOSER_MARGIN = 0.04
const CLOSER_ZOOM = 2

const parse = async (screen: Screen, hint?: PageType): Promise<Readout | undefined> => {
  for (const read of hint === 'stats' ? [readStats, readTuning] : [readTuning, readStats]) {
    const earlier = screen.findings.length
    const readout = await read(screen)
    if (readout) {
      // What was noted on the way to nothing says nothing about this page.
      screen.findings.splice(0, earlier)
      return withCauses(screen, readout)
    }
  }
}

/**
 * The screen with its text detected again, larger and in linear light. That finds small, blurred or swollen words, and
 * a screen that is far off in a cluttered room.
 */
const lookCloser = async (screen: Screen): Promise<Screen> => {
  const text = enclose(screen.boxes)
  return { ...screen, boxes: await screen.findText(grow(text, CLOSER_MARGIN * widthOf(text)), CLOSER_ZOOM, true) }
}

const settledIn = ({ fields, locked }: Readout) => Object.values(fields).filter(isTrusted).length + locked.length

/** A page with rows missing gets a closer look, which replaces it only if it settles more of the same page. */
const completed = async (screen: Screen, first: Readout): Promise<Readout> => {
  const findings = screen.findings.splice(0)
  const second = await lookCloser(screen).then((closer) => parse(closer, first.pageType)).catch((error: unknown) => {
    if (!(error instanceof OverBudgetError)) {
      throw error
    }
  })
  if (second && second.pageType === first.pageType && settledIn(second) > settledIn(first)) {
    return second
  }
  screen.findings.splice(0, Infinity, ...findings)
  return first
}

const search = async (screen: Screen, hint?: PageType): Promise<Readout> => {
  const first = screen.boxes.length > 0 && await parse(screen, hint)
  if (first) {
    return lacksRows(screen, first) ? completed(screen, first) : first
  }
  const second = screen.boxes.length > 0 && await parse(await lookCloser(screen), hint)
  if (!second) {
    throw await refusalOf(screen)
  }
  return second
}

/** Finds which of the ten pages a screen shows, and reads it. */
export const readPage = (screen: Screen, hint?: PageType): Promise<Readout> =>
  search(screen, hint).catch((error: unknown) => {
    // Illegible words are read again and again, so a spoiled photo can use up its budget with little text.
    const cause = error instanceof OverBudgetError && causeOfRefusal(screen)
    throw cause ? spoiledRefusal(cause) : error
  })
