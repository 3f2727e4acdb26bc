import { type Fields, GEAR_KEYS, type NumberField, type Range, scaleOf, type SliderKey, type Unit } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { isWithin } from '@/reader/numbers'
import { DOUBTFUL_CONFIDENCE } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import { formatOf, unitsFor } from '@/reader/tuning/formats'
import type { Printed } from '@/reader/tuning/rowValue'

/** How far a knob may be from where its value puts it, as a share of the track. */
const KNOB_TOLERANCE = 0.035
/** What is left of a value's probability when the knob is elsewhere, or the pixels show the other sign. */
const AGAINST_KNOB = 0.05
const AGAINST_SIGN = 0.3

const fitsKnob = (value: number, range?: Range, position?: number) =>
  !range
  || position === undefined
  || Math.abs((value - range.min) / (range.max - range.min) - position) <= KNOB_TOLERANCE

/**
 * The unit that was read, if the value can be in it; else the first that it can be in, which is certain if it is the
 * only one.
 */
const settleUnit = (key: SliderKey, value: number, read?: Decoded<Unit>): Decoded<Unit | undefined> => {
  const possible = unitsFor(key).filter((unit) => isWithin(value, formatOf(key, unit).range))
  if (read && possible.includes(read.value)) {
    return possible.length === 1 ? { ...read, probability: 1 } : read
  }
  const isImplied = !possible.length || (possible.length === 1 && !read && !!scaleOf(key, possible[0]).range)
  return { value: possible.at(0), probability: isImplied ? 1 : 0 }
}

/** From 1 up the knob tells the sign. Nearer to zero, the pixels must agree about the minus. */
const fitsSign = (value: number, { hasDash }: Printed, range?: Range) =>
  !range || range.min >= 0 || value === 0 || Math.abs(value) >= 1 || hasDash === (value < 0)

/** Weighs the readings of a row's value against its unit, its knob and the shape of its sign. */
export const weighValue = (
  key: SliderKey,
  printed: Printed,
  readUnit?: Decoded<Unit>,
  position?: number,
): NumberField => {
  const options = printed.values.map(({ value, probability }) => {
    const unit = settleUnit(key, value, readUnit)
    const { range } = scaleOf(key, unit.value)
    const support
      = (fitsKnob(value, range, position) ? 1 : AGAINST_KNOB) * (fitsSign(value, printed, range) ? 1 : AGAINST_SIGN)
    return { value, probability, unit, support }
  })
  const { value, probability, unit, support }
    = maxBy(options, (option) => option.probability * option.support) ?? options[0]
  const isSound = support === 1 && !printed.isSuspect && position !== undefined
  return {
    value,
    confidence: Math.min(probability, unit.probability, isSound ? 1 : DOUBTFUL_CONFIDENCE),
    unit: unit.value,
    position,
  }
}

/** Each gear is taller than the one before. Where one is not, either may be misread. */
export const doubtRisingGears = (fields: Fields): Fields => {
  const checked = { ...fields }
  GEAR_KEYS.slice(1).forEach((key, index) => {
    const [lower, higher] = [checked[GEAR_KEYS[index]], checked[key]]
    if (lower && higher && higher.value > lower.value) {
      checked[GEAR_KEYS[index]] = { ...lower, confidence: Math.min(lower.confidence, DOUBTFUL_CONFIDENCE) }
      checked[key] = { ...higher, confidence: Math.min(higher.confidence, DOUBTFUL_CONFIDENCE) }
    }
  })
  return checked
}
