import { FIGURE_RANGES, type Fields, KG_PER_LB, KW_PER_HP, KW_PER_PS, type NumberField } from '@ctc/contract'
import { toField } from '@/reader/header/identity'
import { type Box, heightOf } from '@/reader/image/box'
import { DOUBTFUL_CONFIDENCE, pool } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import type { Panel } from '@/reader/stats/panel'
import { type MeasuredRow, parseAmount } from '@/reader/stats/rows'

/** Beyond `usual`, a figure is far more often a lost or added digit than a real car's. */
const FIGURES = [
  { key: 'powerKw', row: 'power', usual: { min: 10, max: 2300 } },
  { key: 'weightKg', row: 'weight', usual: { min: 350, max: 4600 } },
  { key: 'frontWeightPct', row: 'front', usual: { min: 30, max: 70 } },
] as const

/** Peak power over peak torque gives revs. Racing trucks are at the low end and electric hypercars at the high. */
const IMPLIED_RPM = { min: 1100, max: 16_000 }
const RPM_PER_KW_PER_NM = 9549
/** PWR is printed to two decimals. */
const PWR_TOLERANCE = 0.011
const PWR_UNITS: Record<string, number> = { hp: KW_PER_HP, kw: 1, ps: KW_PER_PS, kg: 1, lb: KG_PER_LB }
/** The second look starts this many box heights further left, where a leading 1 that the detector missed would be. */
const LEAD_IN = 0.5
const SURE = 0.9

const isWithin = (value: number, { min, max }: { min: number, max: number }) => value >= min && value <= max

const doubted = (field: NumberField): NumberField => ({ ...field, confidence: Math.min(field.confidence, DOUBTFUL_CONFIDENCE) })

const readFigure = async (screen: Screen, box: Box, { key, row, usual }: typeof FIGURES[number]): Promise<NumberField | undefined> => {
  const parse = (text: string) => {
    const amount = parseAmount(row, text)
    return amount && isWithin(amount, FIGURE_RANGES[key]) ? Number(amount.toFixed(1)) : undefined
  }
  const readings = await Promise.all([screen.read([box]), screen.read([{ ...box, left: box.left - LEAD_IN * heightOf(box) }], 'second')])
  const best = pool(readings.flat().map((reading) => decode(reading, foldWords, parse))).at(0)
  return best && (isWithin(best.value, usual) ? toField(best) : doubted(toField(best)))
}

/** PWR in kW per kg, with its last digit's worth of play. */
const parsePwr = (text: string): number | undefined => {
  const [, ratio, power, weight] = /^(\d[.,]\d{2,3})(hp|kw|ps)\/(kg|[l1i]b)$/.exec(text) ?? []
  return ratio ? Number(ratio.replace(',', '.')) * PWR_UNITS[power] / (PWR_UNITS[weight] ?? KG_PER_LB) : undefined
}

/** A row that only checks the others: it counts when a skim leaves no doubt about it. */
const readWitness = async (screen: Screen, box: Box | undefined, parse: (text: string) => number | undefined): Promise<number | undefined> => {
  const best: Decoded<number> | undefined = box && decode((await screen.read([box], 'skim'))[0], foldWords, parse).at(0)
  return best && best.probability >= SURE ? best.value : undefined
}

/** Power, weight and front weight from a panel in specs mode, checked against its torque and PWR. */
export const readFigures = async (screen: Screen, { values }: Panel): Promise<Fields> => {
  const readRow = async (figure: typeof FIGURES[number]) => {
    const box = values[figure.row]
    return box && readFigure(screen, box, figure)
  }
  const torque: MeasuredRow = 'torque'
  const [[power, weight, front], torqueNm, kwPerKg] = await Promise.all([
    Promise.all(FIGURES.map(readRow)),
    readWitness(screen, values.torque, (text) => parseAmount(torque, text)),
    readWitness(screen, values.pwr, parsePwr),
  ])
  const defiesTorque = power && torqueNm && !isWithin(RPM_PER_KW_PER_NM * power.value / torqueNm, IMPLIED_RPM)
  const defiesPwr = power && weight && kwPerKg && Math.abs(power.value / weight.value - kwPerKg) > PWR_TOLERANCE
  return {
    ...power && { powerKw: defiesTorque || defiesPwr ? doubted(power) : power },
    ...weight && { weightKg: defiesPwr ? doubted(weight) : weight },
    ...front && { frontWeightPct: front },
  }
}
