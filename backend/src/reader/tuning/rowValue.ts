import { grow, heightOf } from '@/reader/image/box'
import { pool } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { formatsOf } from '@/reader/tuning/formats'
import { isCompact, isPadlock, opensWithDash } from '@/reader/tuning/marks'
import { decodeValue } from '@/reader/tuning/printed'
import type { SliderRow } from '@/reader/tuning/sliderRows'

const MAX_MARKS = 3
/** Below this, a mark is not a number. */
const MIN_PROBABILITY = 0.02
const CLEAR_NUMBER = 0.5

/** The number printed in a row. */
export interface Printed {
  /** What it may be, likeliest first. */
  values: Decoded<number>[]
  readings: Reading[]
  hasDash: boolean
  /** Whether the photo's edge may have cut off some of it. */
  isCut: boolean
}

/** Whether a row has a padlock and no number. Without a knob any icon will do, since padlocks come in many styles. */
export const isLocked = ({ strip, position, marks, hasTrack }: SliderRow, printed?: Printed): boolean => {
  const isNumber = printed && (position !== undefined || printed.values[0].probability > CLEAR_NUMBER)
  return !isNumber && marks.some((mark) => isPadlock(strip, mark) || (position === undefined && hasTrack && !printed && isCompact(mark)))
}

/** Reads the first mark beside the track that is a value of this slider, in two looks. */
export const readPrinted = async (screen: Screen, { row, strip, position, marks }: SliderRow): Promise<Printed | undefined> => {
  const formats = formatsOf(row.key)
  for (const mark of marks.filter((run) => position !== undefined || !isPadlock(strip, run)).slice(0, MAX_MARKS)) {
    const ink = strip.toBox(mark.start, mark.end)
    const readings = (await Promise.all([screen.read([ink]), screen.read([ink], 'second')])).flat()
    const values = pool(readings.map((reading) => decodeValue(reading, formats)))
    if (values[0]?.probability >= MIN_PROBABILITY) {
      return { values, readings, hasDash: opensWithDash(strip, mark), isCut: !screen.shows(grow(ink, heightOf(ink) / 4, 0)) }
    }
  }
  return undefined
}
