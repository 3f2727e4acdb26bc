import type { Unit } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { type Box, centreX } from '@/reader/image/box'
import { readTwice } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { unitsFor } from '@/reader/tuning/formats'
import { findMarks } from '@/reader/tuning/marks'
import { decodeUnit } from '@/reader/tuning/printed'
import { lengthOf } from '@/reader/tuning/profile'
import { sampleLine, type SliderRow } from '@/reader/tuning/sliderRows'
import { type Grid, px } from '@/reader/tuning/strip'
import { fitLabels } from '@/reader/tuning/textLine'

/** In text heights. */
const MAX_UNIT_LENGTH = 4.5
/** A heading holds two end words and the unit. */
const MAX_HEADING_MARKS = 4
const MIN_PROBABILITY = 0.25

/** A slider's units look nothing alike, so one clear reading is enough, as long as none says otherwise. */
const unitOf = (readings: Reading[], units: Unit[]): Decoded<Unit> | undefined => {
  const seen = readings.flatMap((reading) => decodeUnit(reading, units))
  const best = maxBy(seen, ({ probability }) => probability)
  const rival = Math.max(0, ...seen.filter(({ value }) => value !== best?.value).map(({ probability }) => probability))
  return best && best.probability >= MIN_PROBABILITY
    ? { ...best, probability: best.probability * (1 - rival) }
    : undefined
}

/** The short words on a heading's bar, starting with the one above the values. */
const wordsBeside = (screen: Screen, heading: Box, value: Box, grid: Grid): Box[] => {
  const { strip, labelEnd, labelInk } = sampleLine(screen, fitLabels(screen, [heading])[0], grid)
  const distanceOf = (box: Box) => Math.abs(centreX(box) - centreX(value))
  return findMarks(strip, { start: labelEnd, end: strip.width }, labelInk)
    .filter((mark) => lengthOf(mark) <= px(MAX_UNIT_LENGTH))
    .map((mark) => strip.toBox(mark.start, mark.end))
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .slice(0, MAX_HEADING_MARKS)
}

/** A row's unit, which may follow its value, follow its heading or stand alone on the heading's bar. */
export const readUnit = async (
  screen: Screen,
  { row: { key, heading }, grid }: SliderRow,
  value: Reading[],
): Promise<Decoded<Unit> | undefined> => {
  const units = unitsFor(key)
  const attached = unitOf(value, units) ?? (heading && unitOf([heading], units))
  if (attached) {
    return attached
  }
  const { box: number } = value[0]
  const afterNumber = { ...number, right: number.right + MAX_UNIT_LENGTH * grid.textHeight }
  for (const box of [...heading ? wordsBeside(screen, heading.box, number, grid) : [], afterNumber]) {
    const readings = await readTwice(screen, box)
    const unit = unitOf(readings, units)
    if (unit) {
      return unit
    }
  }
  return undefined
}
