import { grow, heightOf } from '@/reader/image/box'
import { pool } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { formatsOf } from '@/reader/tuning/formats'
import { isCompact, isSolid, opensWithDash } from '@/reader/tuning/marks'
import { decodeValue } from '@/reader/tuning/printed'
import type { SliderRow } from '@/reader/tuning/sliderRows'

const MAX_MARKS = 3
/** Below this, a mark is not a number. */
const MIN_PROBABILITY = 0.02

/** The number printed in a row. */
export interface Printed {
  /** What it may be, likeliest first. */
  values: Decoded<number>[]
  readings: Reading[]
  hasDash: boolean
  /** Whether the photo's edge may have cut off some of it. */
  isCut: boolean
}

/** Whether a row has a padlock where its knob and value would be. */
export const isLocked = ({ strip, position, marks }: SliderRow, printed?: Printed): boolean =>
  position === undefined
    ? marks.some((mark) => isSolid(strip, mark) || (!printed && isCompact(mark)))
    : !printed && marks.some((mark) => isSolid(strip, mark))

/** Reads the first mark beside the track that is a value of this slider, in two looks. */
export const readPrinted = async (screen: Screen, { row, strip, marks }: SliderRow): Promise<Printed | undefined> => {
  const formats = formatsOf(row.key)
  for (const mark of marks.filter((run) => !isSolid(strip, run)).slice(0, MAX_MARKS)) {
    const ink = strip.toBox(mark.start, mark.end)
    const readings = (await Promise.all([screen.read([ink]), screen.read([ink], 'second')])).flat()
    const values = pool(readings.map((reading) => decodeValue(reading, formats)))
    if (values[0]?.probability >= MIN_PROBABILITY) {
      return { values, readings, hasDash: opensWithDash(strip, mark), isCut: !screen.shows(grow(ink, heightOf(ink) / 4, 0)) }
    }
  }
  return undefined
}
