import { type Range, type Scale, type Unit } from '@ctc/contract'
import { bestBy } from '@/reader/numbers'
import { decode, type Decoded, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { ALIKE } from '@/reader/tuning/layouts'
import { likeness } from '@/reader/ocr/words'

/** What is left of a text's probability when it has to be mended: a lost point, other decimals, a stray mark. */
const MENDED = 0.4

/** What a field may hold. */
export interface Format extends Scale {
  range: Range
  /** What may follow the number: a symbol or a unit. */
  suffixes: string[]
}

/** The unit that some text names, if it names one of these. */
export const unitIn = (text: string, units: Unit[]): Unit | undefined => {
  const unit = bestBy(units, (name) => likeness(text, name))
  return unit && likeness(text, unit) >= ALIKE ? unit : undefined
}

const isSuffix = (text: string, { suffixes }: Format) =>
  !text || suffixes.some((suffix) => suffix === '°' ? text.length === 1 : text === suffix || (!/^\d*$/.test(text) && /\w/.test(suffix) && likeness(text, suffix) >= 0.5))

const isReachable = (value: number, { range, step }: Format) =>
  value >= range.min && value <= range.max && Math.abs(value / step - Math.round(value / step)) < 1e-6

/** The value of a folded text, and how much of the text's probability it keeps. */
const interpret = (text: string, format: Format): Decoded<number> | undefined => {
  const whole = String.raw`-?(?:0|[1-9]\d{0,3}|[1-9]\.\d{3})`
  const fraction = format.decimals ? String.raw`\.\d{${format.decimals}}` : ''
  const forms = [
    { pattern: `^(${whole}${fraction})(.*)$`, decimals: format.decimals, probability: 1 },
    { pattern: `^[^\\d-]?(${whole}${fraction})(?:\\D{1,6})?()$`, decimals: format.decimals, probability: MENDED },
    { pattern: String.raw`^(-?\d+\.\d)(\D*)$`, decimals: 1, probability: MENDED },
    { pattern: String.raw`^(-?\d{${format.decimals + 1},5})(\D*)$`, decimals: format.decimals, probability: MENDED },
    { pattern: String.raw`^(-?\d{${format.decimals + 1},4})(.+)$`, decimals: format.decimals, probability: MENDED / 2 },
  ]
  for (const { pattern, decimals, probability } of forms) {
    const [, number, suffix] = new RegExp(pattern).exec(text) ?? []
    // Adding 0 turns the −0.0 that a toe slider can print into 0.
    const value = Number(number?.replaceAll('.', '')) / 10 ** decimals + 0
    if (number && isSuffix(suffix, format) && isReachable(value, format)) {
      return { value, probability }
    }
  }
  return undefined
}

/** The values that a reading may hold in any of these formats, likeliest first. */
export const decodeValue = (reading: Reading, formats: Format[]): Decoded<number>[] => {
  const totals = new Map<number, number>()
  for (const text of decode(reading, foldDigits, (folded) => folded)) {
    const found = bestBy(formats.map((format) => interpret(text.value, format)), (value) => value?.probability ?? 0)
    if (found) {
      totals.set(found.value, (totals.get(found.value) ?? 0) + found.probability * text.probability)
    }
  }
  return [...totals].map(([value, probability]) => ({ value, probability })).sort((a, b) => b.probability - a.probability)
}

/** The unit after the number in a reading, and how likely it is. */
export const decodeUnit = (reading: Reading, units: Unit[]): Decoded<Unit>[] =>
  decode(reading, (character) => character.trim(), (text) => unitIn(text.replace(/^.*[([]|^[\d.,O]*[\dO](?=\D{2}|1[BbNn])/, ''), units))
