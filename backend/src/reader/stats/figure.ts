import { FIGURE_RANGES } from '@ctc/contract'
import { round } from 'es-toolkit'
import { type Box, heightOf } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { doubt, readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import { parseAmount } from '@/reader/stats/rows'

/**
 * Beyond `usual`, a figure is far more often a lost or added digit than a real car's.
 * Later looks start `leadIn` box heights further left, where a thousand that the detector missed would be.
 */
export const FIGURES = [
  { key: 'powerKw', row: 'power', usual: { min: 10, max: 2300 }, leadIn: 0.4 },
  { key: 'weightKg', row: 'weight', usual: { min: 350, max: 4600 }, leadIn: 0.4 },
  { key: 'frontWeightPct', row: 'front', usual: { min: 30, max: 70 }, leadIn: 0 },
] as const
type Figure = typeof FIGURES[number]

const parseFigure = ({ key, row }: Figure, text: string): number | undefined => {
  const amount = parseAmount(row, text)
  return amount && isWithin(amount, FIGURE_RANGES[key]) ? round(amount, 1) : undefined
}

/** One of the panel's figures in kW, kg or per cent. It is doubted if its first digit could be outside the photo. */
export const readFigure = async (screen: Screen, figure: Figure, box: Box): Promise<Decoded<number> | undefined> => {
  const roomier = { ...box, left: box.left - figure.leadIn * heightOf(box) }
  const best = await readValue(screen, box, {
    decode: (reading) => decode(reading, foldWords, (text) => parseFigure(figure, text)),
    support: (value) => isWithin(value, figure.usual) ? SUPPORT.neutral : SUPPORT.contradicted,
    roomier,
  })
  return best && !screen.shows({ ...roomier, right: box.left }) ? doubt(best) : best
}
