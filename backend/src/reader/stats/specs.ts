import { FIGURE_RANGES, type Fields } from '@ctc/contract'
import { round } from 'es-toolkit'
import { doubted, isSure, type Placed, toField } from '@/reader/field'
import { type Box, heightOf } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, foldWords } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import type { Panel } from '@/reader/stats/panel'
import { ARROW_ROOM, asPreviewed, besideArrow, findArrow } from '@/reader/stats/preview'
import { type Amount, parseAmount, parsePwr, UNIT_SIZES } from '@/reader/stats/rows'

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
  isPreviewed: boolean
}

const sizeOf = (amount?: Amount): number | undefined => amount && round(amount.value * UNIT_SIZES[amount.unit], 1)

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
  const amounts = new Map<number, Amount>()
  const parse = (text: string) => {
    const amount = parseAmount(row, text)
    const size = sizeOf(amount)
    if (amount && size && isWithin(size, FIGURE_RANGES[key])) {
      amounts.set(size, amounts.get(size) ?? amount)
      return size
    }
  }
  const best = await readValue(screen, box, {
    decode: (reading) => decode(reading, foldWords, parse),
    support: (value) => isWithin(value, usual) ? SUPPORT.neutral : SUPPORT.contradicted,
    roomier,
  })
  const printed = best && amounts.get(best.value)
  screen.note({ kind: printed ? 'row' : 'unread', box: line, text: row })
  if (!printed) {
    return undefined
  }
  // Its first digit could be outside the photo.
  const isCut = !screen.shows({ ...roomier, right: box.left })
  return { ...isCut ? doubted({ ...best, box }) : { ...best, box }, printed, isPreviewed: arrow !== undefined }
}

/** The values that a checking row may hold, likeliest first. */
const readCheck = async (screen: Screen, box: Box | undefined, parse: (text: string) => number | undefined) =>
  (await screen.read(box ? [box] : [])).flatMap((reading) => decode(reading, foldWords, parse))

/** Power, weight and front weight from a panel in specs mode, checked against its torque and PWR. */
export const readSpecs = async (screen: Screen, panel: Panel): Promise<Fields> => {
  const [[power, weight, front], torques, [pwr]] = await Promise.all([
    Promise.all(FIGURES.map((figure) => readFigure(screen, panel, figure))),
    readCheck(screen, panel.values.torque, (text) => sizeOf(parseAmount('torque', text))),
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
    return figure.isPreviewed ? asPreviewed(field) : field
  }
  return {
    ...power && { powerKw: { ...fieldOf(power, fitsPwr ?? fitsTorque(power.value)), printed: power.printed } },
    ...weight && { weightKg: { ...fieldOf(weight, fitsPwr ?? true), printed: weight.printed } },
    ...front && { frontWeightPct: fieldOf(front, true) },
  } as Fields
}
