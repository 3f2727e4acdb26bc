import { type NumberField, type Range, type Unit, unitsOf } from '@ctc/contract'
import { aspectOf, type Box, holds, onSameLine } from '@/reader/image/box'
import { pool, readTwice } from '@/reader/ocr/consensus'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { ALIKE } from '@/reader/tuning/layouts'
import { decodeUnit, decodeValue, type Format } from '@/reader/tuning/printed'
import { skimFor } from '@/reader/tuning/skim'

const LABEL = 'Top Speed'
const LABEL_ASPECT: Range = { min: 1.4, max: 7.5 }
const UNITS = unitsOf('speed')
const SPEED = { decimals: 1, step: 0.1, suffix: 'unit' } as const
/** From a microcar to a hypercar. */
const FORMATS: Partial<Record<Unit, Format>> = {
  mph: { ...SPEED, range: { min: 15, max: 370 }, usualMin: 75 },
  'km/h': { ...SPEED, range: { min: 25, max: 600 }, usualMin: 120 },
}
/** Labels are skimmed a few at a time, so that the search can stop early. */
const BATCH = 4

interface Pair {
  label: Box
  value: Box
}

/**
 * Boxes of the right length with a neighbour on their right, the longest neighbour first: the speed is the panel's
 * longest figure.
 */
const pairsBeside = (boxes: Box[], sliders: Box): Pair[] => {
  const others = boxes.filter((box) => box.top >= sliders.top && !holds({ ...sliders, bottom: Infinity }, box))
  const isLeft = (box: Box) => box.left < sliders.left
  return others
    .filter((box) => aspectOf(box) >= LABEL_ASPECT.min && aspectOf(box) <= LABEL_ASPECT.max)
    .flatMap((label) => {
      const [value] = others
        .filter((box) => box.left > label.left && onSameLine(label, box))
        .sort((a, b) => a.left - b.left)
      return value && isLeft(value) === isLeft(label) ? [{ label, value }] : []
    })
    .sort((a, b) => aspectOf(b.value) - aspectOf(a.value))
}

const readSpeed = async (screen: Screen, box: Box): Promise<NumberField | undefined> => {
  const readings = await readTwice(screen, box)
  const unit = pool<Unit>(readings.map((reading) => decodeUnit(reading, UNITS))).at(0)
  const format = unit && FORMATS[unit.value]
  const speed = format && pool(readings.map((reading) => decodeValue(reading, [format]))).at(0)
  return (
    unit && speed && { value: speed.value, unit: unit.value, confidence: Math.min(speed.probability, unit.probability) }
  )
}

/** The Performance panel's top speed. There is none while the game is still simulating. */
export const readTopSpeed = async (screen: Screen, sliders: Box): Promise<NumberField | undefined> => {
  const pairs = pairsBeside(screen.boxes, sliders)
  for (let first = 0; first < pairs.length; first += BATCH) {
    const labels = await skimFor(
      screen,
      pairs.slice(first, first + BATCH).map(({ label }) => label),
      (text) => likeness(text, LABEL),
    )
    const found = labels.findIndex(({ text }) => likeness(text, LABEL) >= ALIKE)
    if (found >= 0) {
      return readSpeed(screen, pairs[first + found].value)
    }
  }
  return undefined
}
