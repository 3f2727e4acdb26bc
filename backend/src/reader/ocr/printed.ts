import type { Range, Scale, Unit } from '@ctc/contract'
import { range } from 'es-toolkit'
import { isWithin } from '@/reader/numbers'
import { SUPPORT } from '@/reader/ocr/consensus'
import { byProbability, type Decoded, type Fold, foldDigits, likelyTexts, valuesIn } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'

/** What a field may hold. Its `step` and `decimals` are what is expected, and the page may prove them wrong. */
export interface Format extends Scale {
  range: Range
  /** Outside this, a value has more often lost or gained a digit than not. */
  usual?: Range
  unit?: Unit
  suffix?: '°' | '%' | 'unit'
}

/** How many decimals a page might print. */
export const DECIMALS = [0, 1, 2, 3]

/** What is left of a text's probability when it has to be mended: a lost point, a blurred suffix, a stray mark. */
const MENDED = 0.5
/** For a point that must be there, since few cars go as high as the bare digits. */
const NEEDED_POINT = 0.7
const LOST_MINUS = 0.25
/** For other decimals than expected. Too few to show one step may mean a lost last digit, which no knob would show. */
const OTHER_DECIMALS = { enough: 0.3, tooFew: 0.05 }
/** For the other ways to take a text, beside its cleanest. They win only if that one is contradicted. */
const FAR_FETCHED = 0.01
/** A blurred suffix can come out as this many digits, as % does in 96. */
const MAX_SUFFIX_DIGITS = 2

/** What each suffix looks like once folded. */
const SUFFIXES = {
  '°': { clean: /^\D?$/, blurred: /^([089]|\D{2})$/ },
  '%': { clean: /^%?$/, blurred: /^([^%]{1,2}|.%)$/ },
  unit: { clean: /^([xb].*)?$/, blurred: /^[^\d.]/ },
  none: { clean: /^$/, blurred: /^\D$/ },
}

const NUMBER_AND_REST = /^([^\d-]?)(-?[\d.]+)(.*)$/
const THOUSANDS_MARK = /(?<=^[1-9])\.(?=\d{3}(\.|$))/
const PLAIN_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.(\d+))?$/
/** "lb" may read as "1b", and "IN" as "1x". Before any other unit, or right after a point, the 1 is a digit. */
const ONE_IN_UNIT: Partial<Record<string, RegExp>> = { l: /(?<!\.)1(?=b)/, i: /(?<=\.\d+)1(?=x)/ }

/** How far a format bears a value out. One off its step is kept, but must be plainly printed to be trusted. */
export const supportFrom = ({ step, usual }: Format, value: number): number => {
  const isOnStep = Math.abs(value / step - Math.round(value / step)) < 1e-6
  return isOnStep && (!usual || isWithin(value, usual)) ? SUPPORT.neutral : SUPPORT.unusual
}

/**
 * Letters count only as "a unit follows", so that their many spellings do not crowd out the digits. One that looks like
 * a 1 stays apart, until it is known whether a b follows.
 */
const foldValue: Fold = (character) =>
  /[Il]/.test(character) ? 'l' : foldDigits(character).toLowerCase().replace(/[ac-z/]/, 'x')

/** Digits and points as they stand, and with a lost point put back. Adding 0 turns a toe's −0.0 into 0. */
const numbersIn = (digits: string, { decimals, step, range: ends, usual = ends }: Format): Decoded<number>[] => {
  const plain = PLAIN_NUMBER.exec(digits)
  const printed = plain?.[1]?.length ?? 0
  const ifOther = 1 / 10 ** printed <= step ? OTHER_DECIMALS.enough : OTHER_DECIMALS.tooFew
  const asPrinted = { value: Number(digits) + 0, probability: printed === decimals ? 1 : ifOther }
  const hasLostPoint = decimals > 0 && /^-?\d+$/.test(digits) && digits.replace('-', '').length > decimals
  const ifLost = Math.abs(Number(digits)) > usual.max ? NEEDED_POINT : MENDED
  return [
    ...plain ? [asPrinted] : [],
    ...hasLostPoint ? [{ value: Number(digits) / 10 ** decimals + 0, probability: ifLost }] : [],
  ]
}

/** The values that a folded text may stand for, with how much of the text's probability each keeps. */
const interpret = (text: string, format: Format): Decoded<number>[] => {
  const [, stray, digits = '', rest] = NUMBER_AND_REST.exec(text) ?? []
  const { clean, blurred } = SUFFIXES[format.suffix ?? 'none']
  return range(digits.length, Math.max(0, digits.length - MAX_SUFFIX_DIGITS - 1), -1).flatMap((length) => {
    const [number, suffix] = [digits.slice(0, length), digits.slice(length) + rest]
    // "12." has lost a digit.
    if (suffix === '.' && !number.includes('.')) {
      return []
    }
    const kept = (clean.test(suffix) ? 1 : Number(blurred.test(suffix)) * MENDED) * (stray ? MENDED : 1)
    return [number, ...THOUSANDS_MARK.test(number) ? [number.replace(THOUSANDS_MARK, '')] : []]
      .flatMap((whole) => kept ? numbersIn(whole, format) : [])
      .filter(({ value }) => isWithin(value, format.range))
      .map(({ value, probability }) => ({ value, probability: probability * kept }))
  })
}

/** A text with a 1 taken for its unit's first letter, where it may be, and then as it stands. */
const spellingsOf = (folded: string, { unit }: Format): string[] => {
  const text = folded.replace('lb', 'xb').replaceAll('l', '1').replace('.b', '.8')
  const one = ONE_IN_UNIT[unit?.[0] ?? '']
  return one?.test(text) ? [text.replace(one, 'x'), text] : [text]
}

/** The values that a reading may hold in any of these formats, likeliest first. */
export const decodeValue = (reading: Reading, formats: Format[]): Decoded<number>[] =>
  valuesIn(likelyTexts(reading, foldValue), (text) => {
    const [cleanest, ...others] = formats
      .flatMap((format) => spellingsOf(text, format).flatMap((spelling) => interpret(spelling, format)))
      .sort(byProbability)
    const rivals = others.filter(({ value }) => value !== cleanest.value)
    if (!cleanest) {
      return []
    }
    const negative = { value: -cleanest.value, probability: cleanest.probability * LOST_MINUS }
    const mayBeNegative = negative.value < 0 && formats.some((format) => isWithin(negative.value, format.range))
    return [
      cleanest,
      ...(mayBeNegative ? [negative] : []),
      ...rivals.map(({ value }) => ({ value, probability: FAR_FETCHED })),
    ]
  })
