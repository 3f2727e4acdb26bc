import type { Range, Scale, Unit } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { favourTwinOnes } from '@/reader/ocr/consensus'
import { decodeWeighted, type Decoded, type Fold, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { likeness } from '@/reader/ocr/words'

/** What is left of a text's probability when it has to be mended: a lost point, other decimals, a stray mark. */
const MENDED = 0.4
const UNUSUAL = 0.1
const MIN_UNIT_LIKENESS = 0.5
/**
 * What may be read along with a unit: a word over a track's end, the heading, or the number (but the 1 of "1b" is an
 * l).
 */
const END_WORD = /speed|cornering|soft|stiff|low|high/i
const HEADING = /^.*(?:[([]|sure|ings|ght|orce)/i
const NUMBER = /^[\d.,O]*[\dO](?=\D{2}|1[BbNn])/

/** "lb" folds to "1b", but right after a point the 1 is a digit, as in "2.1 bar". */
const L_OF_LB = /(?<!\.)1(?=b)/

/** What a field may hold. */
export interface Format extends Scale {
  range: Range
  /** Few cars go below this, so a lower value with a 1 in it has probably lost that 1's twin. */
  usualMin?: number
  suffix?: '°' | '%' | 'unit'
}

/** What each suffix looks like once folded. A degree sign comes out as almost any character, and a blurred % as 96. */
const SUFFIXES = {
  '°': { clean: '.?', blurred: '.{2}' },
  '%': { clean: '%?', blurred: '[^%]{1,2}|.%' },
  unit: { clean: '(?:1?[xb].*)?', blurred: '[^\\d.].*' },
  none: { clean: '', blurred: '\\D' },
}

/**
 * Letters count only as "a unit follows", so that their many spellings do not crowd out the digits. The b is kept for
 * "1b".
 */
const foldValue: Fold = (character) => foldDigits(character).toLowerCase().replace(/[ac-z/]/, 'x')

const isReachable = (value: number, { range, step }: Format) =>
  value >= range.min && value <= range.max && Math.abs(value / step - Math.round(value / step)) < 1e-6

const mayLackAOne = (value: number, { usualMin = -Infinity, range }: Format) => {
  const withTwin = Number(String(value).replace(/^\d*1/, (head) => `${head}1`))
  return value < usualMin && withTwin !== value && withTwin <= range.max
}

/** The ways in which a format's number may come out, cleanest first. The group is the number. */
const formsOf = ({ decimals, suffix }: Format) => {
  const { clean, blurred } = SUFFIXES[suffix ?? 'none']
  const whole = String.raw`-?(?:[1-9]\.\d{3}|[1-9]\d{0,3}|0)`
  const number = decimals ? String.raw`${whole}\.\d{${decimals}}` : whole
  const pointless = String.raw`-?\d{${decimals + 1},5}`
  return [
    { pattern: `(${number})(?:${clean})`, decimals, probability: 1 },
    { pattern: String.raw`[^\d-]?(${number})(?:${clean}|${blurred})`, decimals, probability: MENDED },
    { pattern: String.raw`(-?\d+\.\d)(?:${clean})`, decimals: 1, probability: MENDED },
    { pattern: `(${pointless})(?:${clean})`, decimals, probability: MENDED },
    { pattern: `(${pointless}?)(?:${blurred})`, decimals, probability: MENDED },
    { pattern: `(${pointless}?)(?:${clean})`, decimals, probability: MENDED },
  ]
}

/** The value of a folded text, and how much of the text's probability it keeps. */
const interpret = (text: string, format: Format): Decoded<number> | undefined => formsOf(format)
  .map(({ pattern, decimals, probability }) => {
    const digits = new RegExp(`^${pattern}$`).exec(text.replace(L_OF_LB, 'x'))?.[1].replaceAll('.', '')
    // Adding 0 turns the −0.0 that a toe slider can print into 0.
    const value = Number(digits) / 10 ** decimals + 0
    return { value, probability: probability * (mayLackAOne(value, format) ? UNUSUAL : 1) }
  })
  .find(({ value }) => isReachable(value, format))

/** The values that a reading may hold in any of these formats, likeliest first. */
export const decodeValue = (reading: Reading, formats: Format[]): Decoded<number>[] =>
  favourTwinOnes(
    decodeWeighted(reading, foldValue, (text) =>
      maxBy(
        formats.map((format) => interpret(text, format)),
        (found) => found?.probability ?? 0,
      ),
    ),
  )

/** The unit that some text names: surely if it is spelt right, and less so the more it is like another of the units. */
const unitIn = (text: string, units: Unit[]): Decoded<Unit> | undefined => {
  const name = text.replace(END_WORD, '').replace(HEADING, '').replace(NUMBER, '')
  const [best, next] = units
    .map((value) => ({ value, likeness: likeness(name, value) }))
    .sort((a, b) => b.likeness - a.likeness)
  if (best.likeness < MIN_UNIT_LIKENESS || !/[a-z]/i.test(name)) {
    return undefined
  }
  return {
    value: best.value,
    probability: best.likeness === 1 ? 1 : Math.min(1, MENDED + best.likeness - next.likeness),
  }
}

/** The units that may stand in a reading, alone or after a number, likeliest first. */
export const decodeUnit = (reading: Reading, units: Unit[]): Decoded<Unit>[] =>
  decodeWeighted(reading, (character) => character.trim(), (text) => unitIn(text, units))
