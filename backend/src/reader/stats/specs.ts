import { FIGURE_RANGES, type Fields, type Range } from '@ctc/contract'
import { mapValues, round } from 'es-toolkit'
import { doubted, ifClear, inDoubt, isSure, type Placed, toField } from '@/reader/field'
import { type Box, heightOf } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, foldWords } from '@/reader/ocr/decode'
import { decodeValue } from '@/reader/ocr/printed'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import type { Panel } from '@/reader/stats/panel'
import { ARROW_ROOM, besideArrow, findArrow } from '@/reader/stats/preview'
import { type Amount, parseAmount, parsePwr, parseUnit, UNIT_SIZES } from '@/reader/stats/rows'

/** Beyond `usual`, a figure is far more often a lost or added digit than a real car's. */
const FIGURES = [
  { key: 'powerKw', row: 'power', usual: { min: 10, max: 2300 } },
  { key: 'weightKg', row: 'weight', usual: { min: 350, max: 4600 } },
  { key: 'frontWeightPct', row: 'front', usual: { min: 30, max: 70 } },
] as const
type Figure = typeof FIGURES[number]

/** Later looks start this many box heights further left, where a thousand that the detector missed would be. */
const LEAD_IN = 0.4
/** Peak power over peak torque gives revs, from racing trucks' to electric hypercars'. A lost digit gives a tenth. */
const IMPLIED_RPM = { min: 1100, max: 16_000 }
const RPM_PER_KW_PER_NM = 9549
/** Power of two digits may be three with a twin lost (776 as 76), so it needs the torque to bear it out. */
const TWO_DIGIT_KW = 100
/** In kW per kg: half of PWR's last digit in hp per lb, and a little for the rounding of the other two. */
const PWR_TOLERANCE = 0.011
/** Torque need only be of the right size, so any value that is this likely counts. */
const LIKELY_TORQUE = 0.15

/** A figure in kW, kg or per cent. */
interface ReadFigure extends Placed<number> {
  printed: Amount
  first: Reading
  isPreviewed: boolean
}

const sizeOf = ({ value, unit }: Amount): number => round(value * UNIT_SIZES[unit], 1)

const parseTorque = (text: string) => {
  const amount = parseAmount('torque', text)
  return amount && sizeOf(amount)
}

const decodeWhole = (reading: Reading, range: Range, unit: Amount['unit']) => decodeValue(reading, [
  { decimals: 0, step: 1, range, suffix: unit === '%' ? unit : 'unit', ...unit === 'lb' && { unit } },
]).filter(({ value }) => Number.isInteger(value))

const readFigure = async (
  screen: Screen,
  panel: Panel,
  { key, row, usual }: Figure,
): Promise<ReadFigure | undefined> => {
  const place = panel.values[row]
  if (!place) {
    return undefined
  }
  const line = { ...place, left: panel.box.left }
  const arrow = findArrow(screen, { ...line, right: line.right + ARROW_ROOM * panel.pitch }, panel.pitch)
  const box = besideArrow(place, arrow)
  const leadIn = row === 'front' ? 0 : LEAD_IN * heightOf(box)
  const roomier = besideArrow({ ...box, left: box.left - leadIn }, arrow)
  const unit = await readValue(screen, box, {
    decode: (reading) => decode(reading, foldWords, (text) => parseUnit(row, text)),
    // The row always has one of so few units.
    support: () => SUPPORT.borneOut,
    roomier,
  })
  const inUnit = (kwOrKg: Range) => mapValues(kwOrKg, (end) => end / UNIT_SIZES[unit?.value ?? '%'])
  const number = unit && await readValue(screen, box, {
    decode: (reading) => decodeWhole(reading, inUnit(FIGURE_RANGES[key]), unit.value),
    support: (value) => isWithin(value, inUnit(usual)) ? SUPPORT.neutral : SUPPORT.contradicted,
    roomier,
  })
  const printed = unit && number && { value: number.value, unit: unit.value }
  screen.note({ kind: printed ? 'row' : 'unread', box: line, text: row })
  if (!printed) {
    return undefined
  }
  const best = { value: sizeOf(printed), probability: Math.min(number.probability, unit.probability) }
  const [first] = await screen.read([box])
  // Its first digit could be outside the photo.
  const isCut = !screen.shows({ ...roomier, right: box.left })
  return { ...isCut ? doubted({ ...best, box }) : { ...best, box }, printed, first, isPreviewed: arrow !== undefined }
}

/** The values that a checking row may hold, likeliest first. */
const readCheck = async (screen: Screen, box: Box | undefined, parse: (text: string) => number | undefined) =>
  (await screen.read(box ? [box] : [])).flatMap((reading) => decode(reading, foldWords, parse))

/** Power, weight and front weight from a panel in specs mode, checked against its torque and PWR. */
export const readSpecs = async (screen: Screen, panel: Panel): Promise<Fields> => {
  const [[power, weight, front], torques, [pwr]] = await Promise.all([
    Promise.all(FIGURES.map((figure) => readFigure(screen, panel, figure))),
    readCheck(screen, panel.values.torque, parseTorque),
    readCheck(screen, panel.values.pwr, parsePwr),
  ])
  const torquesNm = torques.filter(({ probability }) => probability >= LIKELY_TORQUE).map(({ value }) => value)
  const fitsTorque = (powerKw: number) => torquesNm.length
    ? torquesNm.some((torqueNm) => isWithin(RPM_PER_KW_PER_NM * powerKw / torqueNm, IMPLIED_RPM))
    : powerKw >= TWO_DIGIT_KW
  const fitsPwr = power && weight && isSure(pwr)
    ? Math.abs(power.value / weight.value - pwr.value) <= PWR_TOLERANCE
    : undefined

  const fieldOf = (figure: ReadFigure, fits: boolean) => {
    const field = toField(screen, fits ? figure : doubted(figure))
    return figure.isPreviewed ? inDoubt(field, 'preview') : ifClear(screen, field, figure.first)
  }
  return {
    ...power && { powerKw: { ...fieldOf(power, fitsPwr ?? fitsTorque(power.value)), printed: power.printed } },
    ...weight && { weightKg: { ...fieldOf(weight, fitsPwr ?? true), printed: weight.printed } },
    ...front && { frontWeightPct: fieldOf(front, true) },
  } as Fields
}
