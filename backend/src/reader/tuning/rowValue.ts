import type { SliderKey } from '@ctc/contract'
import { aspectOf, type Box, grow, heightOf, onSameLine } from '@/reader/image/box'
import { pool, readTwice } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { formatsOf } from '@/reader/tuning/formats'
import { isClear, isCompact, isPadlock, opensWithDash } from '@/reader/tuning/marks'
import type { Row } from '@/reader/tuning/matchPage'
import { decodeValue } from '@/reader/tuning/printed'
import type { SliderRow } from '@/reader/tuning/sliderRows'

const MAX_MARKS = 3
const MAX_VALUE_ASPECT = 6
/** Below this, a mark is not a number. */
const MIN_PROBABILITY = 0.02
const CLEAR_NUMBER = 0.5

/** The number printed in a row. */
export interface Printed {
  /** What it may be, likeliest first. */
  values: Decoded<number>[]
  readings: Reading[]
  hasDash: boolean
  /** Whether it may be part of something else: cut by the photo's edge, or found without the track to go by. */
  isSuspect: boolean
}

/** Whether a row has a padlock and no number. Without a knob any icon will do, since padlocks come in many styles. */
export const isLocked = (slider: SliderRow, printed?: Printed): boolean => {
  const { strip, position, marks, hasTrack } = slider
  if (position !== undefined) {
    return !printed && marks.some((mark) => isPadlock(strip, mark) && isClear(slider, mark))
  }
  const isNumber = printed && !printed.isSuspect && printed.values[0].probability > CLEAR_NUMBER
  return !isNumber && marks.some((mark) => isPadlock(strip, mark) || (hasTrack && (!printed || printed.isSuspect) && isCompact(mark)))
}

const readNumber = async (screen: Screen, key: SliderKey, box: Box): Promise<Pick<Printed, 'values' | 'readings'> | undefined> => {
  const readings = await readTwice(screen, box)
  const values = pool(readings.map((reading) => decodeValue(reading, formatsOf(key))))
  return values[0]?.probability >= MIN_PROBABILITY ? { values, readings } : undefined
}

/** Where glare has washed out the track, detection may still have seen the value. */
const detectedBeside = (screen: Screen, { label }: Row): Box[] => screen.boxes
  .filter((box) => box.left > label.right && onSameLine(label, box) && aspectOf(box) < MAX_VALUE_ASPECT)
  .sort((a, b) => a.left - b.left)

/** Reads the first mark beside the track that is a value of this slider. */
export const readPrinted = async (screen: Screen, { row, strip, position, marks }: SliderRow): Promise<Printed | undefined> => {
  const unlike = marks.filter((mark) => position !== undefined || !isPadlock(strip, mark))
  for (const mark of unlike.slice(0, MAX_MARKS)) {
    const box = strip.toBox(mark.start, mark.end)
    const number = await readNumber(screen, row.key, box)
    if (number) {
      return { ...number, hasDash: opensWithDash(strip, mark), isSuspect: !screen.shows(grow(box, heightOf(box) / 4, 0)) }
    }
  }
  const [detected] = unlike.length < marks.length ? [] : detectedBeside(screen, row)
  const number = detected && await readNumber(screen, row.key, detected)
  return number && { ...number, hasDash: number.values[0].value < 0, isSuspect: true }
}
