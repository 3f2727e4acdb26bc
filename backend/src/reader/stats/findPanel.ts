import { type Box, enclose, grow } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { recogniseColumn } from '@/reader/stats/cells'
import { DETECTED_PITCH_PX, layOutPanel, type Panel, USUAL_WIDTH } from '@/reader/stats/panel'
import { rowOf } from '@/reader/stats/rows'
import { findStacks, type Stack } from '@/reader/stats/stacks'

const STACKS_TRIED = 6
const MAX_ROWS = 8
const RATING = /^(\d[.,]\d|10)$/
const MIN_HINTS = 2
/** In pitches. */
const ROWS_MISSED = 3

const skim = (screen: Screen, { boxes }: Stack): Promise<Reading[]> => screen.read(boxes.slice(0, MAX_ROWS), 'skim')

const findAmong = async (screen: Screen, boxes: Box[]): Promise<Panel | undefined> => {
  for (const stack of findStacks(boxes).slice(0, STACKS_TRIED)) {
    const column = recogniseColumn(await skim(screen, stack), stack.pitch)
    if (column) {
      return layOutPanel(boxes, column, stack.pitch)
    }
  }
}

/** A column that has something of a panel about it, though too little was read to be sure. */
const findHint = async (screen: Screen): Promise<Stack | undefined> => {
  for (const stack of findStacks(screen.boxes).slice(0, STACKS_TRIED)) {
    if ((await skim(screen, stack)).filter(({ text }) => RATING.test(text) || rowOf(text)).length >= MIN_HINTS) {
      return stack
    }
  }
}

/** Finds the panel by its column of labels or, failing that, of values. Where blur hid most of them, it takes a closer look. */
export const findPanel = async (screen: Screen): Promise<Panel | undefined> => {
  const panel = await findAmong(screen, screen.boxes)
  const hint = panel ? undefined : await findHint(screen)
  if (!hint) {
    return panel
  }
  const around = grow(enclose(hint.boxes), USUAL_WIDTH * hint.pitch, ROWS_MISSED * hint.pitch)
  return findAmong(screen, await screen.findText(around, DETECTED_PITCH_PX / hint.pitch))
}
