import type { Fields } from '@ctc/contract'
import { toField } from '@/reader/header/identity'
import type { Box } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { doubt } from '@/reader/ocr/consensus'
import { decode, foldWords } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import { FIGURES, readFigure } from '@/reader/stats/figure'
import type { Panel } from '@/reader/stats/panel'
import { parseAmount, parsePwr } from '@/reader/stats/rows'

/**
 * Peak power over peak torque gives revs, from racing trucks' to electric hypercars'. A lost digit gives a tenth of
 * them.
 */
const IMPLIED_RPM = { min: 1100, max: 16_000 }
const RPM_PER_KW_PER_NM = 9549
/** Power of two digits may be three with a twin lost (776 as 76), so it needs the torque to bear it out. */
const TWO_DIGIT_KW = 100
/** In kW per kg: half of PWR's last digit in hp per lb, and a little for the rounding of the other two. */
const PWR_TOLERANCE = 0.011
/** How likely a checking row's value must be to count. Torque need only be of the right size. */
const LIKELY_TORQUE = 0.15
const SURE_PWR = 0.85

/** The values that a checking row may well hold. */
const readCheck = async (
  screen: Screen,
  box: Box | undefined,
  parse: (text: string) => number | undefined,
  least: number,
): Promise<number[]> => {
  const readings = await screen.read(box ? [box] : [])
  return readings
    .flatMap((reading) => decode(reading, foldWords, parse))
    .filter(({ probability }) => probability >= least)
    .map(({ value }) => value)
}

const fitsTorque = (powerKw: number, torquesNm: number[]): boolean =>
  torquesNm.length
    ? torquesNm.some((torqueNm) => isWithin((RPM_PER_KW_PER_NM * powerKw) / torqueNm, IMPLIED_RPM))
    : powerKw >= TWO_DIGIT_KW

/** Power, weight and front weight from a panel in specs mode, checked against its torque and PWR. */
export const readSpecs = async (screen: Screen, { values }: Panel): Promise<Fields> => {
  const [[power, weight, front], torquesNm, pwrs] = await Promise.all([
    Promise.all(FIGURES.map(async (figure) => {
      const box = values[figure.row]
      return box && readFigure(screen, figure, box)
    })),
    readCheck(screen, values.torque, (text) => parseAmount('torque', text), LIKELY_TORQUE),
    readCheck(screen, values.pwr, parsePwr, SURE_PWR),
  ])
  const fitsPwr
    = power && weight && pwrs.length ? Math.abs(power.value / weight.value - pwrs[0]) <= PWR_TOLERANCE : undefined
  return {
    ...power && { powerKw: toField(fitsPwr ?? fitsTorque(power.value, torquesNm) ? power : doubt(power)) },
    ...weight && { weightKg: toField(fitsPwr === false ? doubt(weight) : weight) },
    ...front && { frontWeightPct: toField(front) },
  }
}
