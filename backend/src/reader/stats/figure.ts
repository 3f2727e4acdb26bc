import { FIGURE_RANGES, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { doubt } from '@/reader/header/identity'
import { type Box, grow, heightOf } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { CLEAR_PROBABILITY, pool } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { parseAmount } from '@/reader/stats/rows'

/**
 * Beyond `usual`, a figure is far more often a lost or added digit than a real car's.
 * The second look starts `leadIn` box heights further left, where a thousand that the detector missed would be.
 */
export const FIGURES = [
  { key: 'powerKw', row: 'power', usual: { min: 10, max: 2300 }, leadIn: 0.4 },
  { key: 'weightKg', row: 'weight', usual: { min: 350, max: 4600 }, leadIn: 0.4 },
  { key: 'frontWeightPct', row: 'front', usual: { min: 30, max: 70 }, leadIn: 0 },
] as const
type Figure = typeof FIGURES[number]

const UNUSUAL_WEIGHT = 0.15
/** Text that is no figure at all, such as one with a garbled unit, is a weaker rival than another figure. */
const NONSENSE_WEIGHT = 0.45
/**
 * Cutting this share from a box's top and bottom enlarges its text, which parts narrow 1s that otherwise read as one.
 */
const CLOSE_TRIM = 0.2
const MOST_DIGITS = 4
/** A figure with one digit more is at least this many times as large. */
const DIGIT_MORE = 4
const CLEAR_RIVAL = 0.6

const decodeFigure = (reading: Reading, { key, row, usual }: Figure): Decoded<number>[] => {
  const amounts = decode(reading, foldWords, (text) => parseAmount(row, text))
    .filter(({ value }) => isWithin(value, FIGURE_RANGES[key]))
    .map(({ value, probability }) => ({
      value: Number(value.toFixed(1)),
      probability: probability * (isWithin(value, usual) ? 1 : UNUSUAL_WEIGHT),
    }))
  const sense = amounts.reduce((sum, { probability }) => sum + probability, 0)
  return amounts.map(({ value, probability }) => ({
    value,
    probability: probability / (sense + NONSENSE_WEIGHT * Math.max(0, 1 - sense)),
  }))
}

const mayLackAOne = ({ text }: Reading): boolean => {
  const digits = text.replace(/1b|\D/gi, '')
  return digits.includes('1') && digits.length < MOST_DIGITS
}

/**
 * Weighs a close look against the first two. A value needs it and one of them, and no clear rival but itself less a
 * digit.
 */
const weighClose = (close: Decoded<number>[], looks: Decoded<number>[][]): Decoded<number> | undefined => {
  const earlier = looks.flat().sort((a, b) => b.probability - a.probability)
  const best = pool([close, earlier]).at(0)
  const hasRival = earlier.some(
    ({ value, probability }) =>
      best && value !== best.value && value * DIGIT_MORE > best.value && probability > CLEAR_RIVAL,
  )
  return best && hasRival ? doubt(best) : best
}

const readValue = async (
  screen: Screen,
  figure: Figure,
  box: Box,
  withLeadIn: Box,
): Promise<Decoded<number> | undefined> => {
  const readings = (await Promise.all([screen.read([box]), screen.read([withLeadIn], 'second')])).flat()
  const looks = readings.map((reading) => decodeFigure(reading, figure))
  const sure = pool(looks).find(({ probability }) => probability >= TRUSTED_CONFIDENCE)
  if (sure && sure.probability >= CLEAR_PROBABILITY && (figure.row === 'front' || !mayLackAOne(readings[0]))) {
    return sure
  }
  const close = decodeFigure((await screen.read([grow(box, 0, -CLOSE_TRIM * heightOf(box))], 'second'))[0], figure)
  if (!sure) {
    return weighClose(close, looks)
  }
  const longer = close.find(
    ({ value, probability }) => value > DIGIT_MORE * sure.value && probability > 1 - TRUSTED_CONFIDENCE,
  )
  const rival = close.find(
    ({ value, probability }) => value !== sure.value && value * DIGIT_MORE > sure.value && probability > CLEAR_RIVAL,
  )
  const other = longer ?? rival
  return other ? doubt(other) : sure
}

/** One of the panel's figures in kW, kg or per cent. It is doubted if its first digit could be outside the photo. */
export const readFigure = async (screen: Screen, figure: Figure, box: Box): Promise<Decoded<number> | undefined> => {
  const withLeadIn = { ...box, left: box.left - figure.leadIn * heightOf(box) }
  const best = await readValue(screen, figure, box, withLeadIn)
  return best && !screen.shows({ ...withLeadIn, right: box.left }) ? doubt(best) : best
}
