import { type Box, enclose, grow } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'
import { recogniseColumn } from '@/reader/stats/cells'
import { DETECTED_PITCH_PX, layOutPanel, type Panel, USUAL_WIDTH, withinRow } from '@/reader/stats/panel'
import { rowOf } from '@/reader/stats/rows'
import { findStacks, type Stack } from '@/reader/stats/stacks'

const STACKS_SKIMMED = 6
const STACKS_READ = 3
const MAX_ROWS = 8
const RATING = /^(\d[.,]\d|10)$/
const MIN_HINTS = 2
/** In pitches. */
const ROWS_MISSED = 3

const readStack = (screen: Screen, { boxes, pitch }: Stack, look: Look): Promise<Reading[]> =>
  screen.read(boxes.slice(0, MAX_ROWS).map((box) => withinRow(box, pitch)), look)

const findAmong = async (screen: Screen, boxes: Box[], look: Look): Promise<Panel | undefined> => {
  for (const stack of findStacks(boxes).slice(0, look === 'skim' ? STACKS_SKIMMED : STACKS_READ)) {
    const column = recogniseColumn(await readStack(screen, stack, look), stack.pitch)
    if (column) {
      return layOutPanel(boxes, column, stack.pitch)
    }
  }
}

/** Detects again around a column that has something of a panel about it, though too little to be sure. */
const lookCloser = async (screen: Screen): Promise<Panel | undefined> => {
  for (const stack of findStacks(screen.boxes).slice(0, STACKS_READ)) {
    const readings = await readStack(screen, stack, 'plain')
    if (readings.filter(({ text }) => RATING.test(text) || rowOf(text)).length >= MIN_HINTS) {
      const around = grow(enclose(stack.boxes), USUAL_WIDTH * stack.pitch, ROWS_MISSED * stack.pitch)
      return findAmong(screen, await screen.findText(around, DETECTED_PITCH_PX / stack.pitch), 'plain')
    }
  }
}

/**
 * Finds the panel by its column of labels or, failing that, of values. A skim is enough unless the photo is blurred.
 */
export const findPanel = async (screen: Screen): Promise<Panel | undefined> =>
  await findAmong(screen, screen.boxes, 'skim') ?? await findAmong(screen, screen.boxes, 'plain') ?? lookCloser(screen)
