import { FIGURE_RANGES, type Fields, type Range } from '@ctc/contract'
import { doubt, toField } from '@/reader/header/identity'
import { readTwice } from '@/reader/header/lines'
import { type Box, heightOf } from '@/reader/image/box'
import { pool } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import type { Panel } from '@/reader/stats/panel'
import { parseAmount, parsePwr } from '@/reader/stats/rows'

/**
 * Beyond `usual`, a figure is far more often a lost or added digit than a real car's.
 * The second look starts `leadIn` box heights further left, where a thousand that the detector missed would be.
 */
const FIGURES = [
  { key: 'powerKw', row: 'power', usual: { min: 10, max: 2300 }, leadIn: 0.4 },
  { key: 'weightKg', row: 'weight', usual: { min: 350, max: 4600 }, leadIn: 0.4 },
  { key: 'frontWeightPct', row: 'front', usual: { min: 30, max: 70 }, leadIn: 0 },
] as const
type Figure = typeof FIGURES[number]

const UNUSUAL_WEIGHT = 0.15
/** Text that is no figure at all, such as one with a garbled unit, is a weaker rival than another figure. */
const NONSENSE_WEIGHT = 0.45

/** Peak power over peak torque gives revs, from racing trucks' to electric hypercars'. A lost digit gives a tenth of them. */
const IMPLIED_RPM = { min: 1100, max: 16_000 }
const RPM_PER_KW_PER_NM = 9549
/** Power of two digits may be three with a twin lost (776 as 76), so it needs the torque to bear it out. */
const TWO_DIGIT_KW = 100
/** In kW per kg: half of PWR's last digit in hp per lb, and a little for the rounding of the other two. */
const PWR_TOLERANCE = 0.011
/** How likely a checking row's value must be to count. Torque need only be of the right size. */
const LIKELY_TORQUE = 0.15
const SURE_PWR = 0.85

const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max

const decodeFigure = (reading: Reading, { key, row, usual }: Figure): Decoded<number>[] => {
  const amounts = decode(reading, foldWords, (text) => parseAmount(row, text))
    .filter(({ value }) => isWithin(value, FIGURE_RANGES[key]))
    .map(({ value, probability }) => ({ value: Number(value.toFixed(1)), probability: probability * (isWithin(value, usual) ? 1 : UNUSUAL_WEIGHT) }))
  const sense = amounts.reduce((sum, { probability }) => sum + probability, 0)
  return amounts.map(({ value, probability }) => ({ value, probability: probability / (sense + NONSENSE_WEIGHT * Math.max(0, 1 - sense)) }))
}

const readFigure = async (screen: Screen, figure: Figure, box?: Box): Promise<Decoded<number> | undefined> => {
  if (!box) {
    return undefined
  }
  const withLeadIn = { ...box, left: box.left - figure.leadIn * heightOf(box) }
  const best = pool((await readTwice(screen, box, withLeadIn)).map((reading) => decodeFigure(reading, figure))).at(0)
  return best && (screen.shows({ ...withLeadIn, right: box.left }) ? best : doubt(best))
}

/** The values that a checking row may well hold. */
const readCheck = async (screen: Screen, box: Box | undefined, parse: (text: string) => number | undefined, least: number): Promise<number[]> => {
  const readings = await screen.read(box ? [box] : [])
  return readings.flatMap((reading) => decode(reading, foldWords, parse)).filter(({ probability }) => probability >= least).map(({ value }) => value)
}

const fitsTorque = (powerKw: number, torquesNm: number[]): boolean =>
  torquesNm.length ? torquesNm.some((torqueNm) => isWithin(RPM_PER_KW_PER_NM * powerKw / torqueNm, IMPLIED_RPM)) : powerKw >= TWO_DIGIT_KW

/** Power, weight and front weight from a panel in specs mode, checked against its torque and PWR. */
export const readFigures = async (screen: Screen, { values }: Panel): Promise<Fields> => {
  const [[power, weight, front], torquesNm, pwrs] = await Promise.all([
    Promise.all(FIGURES.map((figure) => readFigure(screen, figure, values[figure.row]))),
    readCheck(screen, values.torque, (text) => parseAmount('torque', text), LIKELY_TORQUE),
    readCheck(screen, values.pwr, parsePwr, SURE_PWR),
  ])
  const fitsPwr = power && weight && pwrs.length ? Math.abs(power.value / weight.value - pwrs[0]) <= PWR_TOLERANCE : undefined
  return {
    ...power && { powerKw: toField(fitsPwr ?? fitsTorque(power.value, torquesNm) ? power : doubt(power)) },
    ...weight && { weightKg: toField(fitsPwr === false ? doubt(weight) : weight) },
    ...front && { frontWeightPct: toField(front) },
  }
}
