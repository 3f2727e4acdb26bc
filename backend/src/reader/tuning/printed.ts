import { type Range, type Scale, scaleOf, type SliderKey, SLIDERS, type Unit, unitsOf } from '@ctc/contract'
import { range } from 'es-toolkit'
import { isWithin } from '@/reader/numbers'
import { SUPPORT } from '@/reader/ocr/consensus'
import { byProbability, type Decoded, decodeWeighted, type Fold, foldDigits } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { likeness } from '@/reader/ocr/words'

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

const between = (min: number, max: number): Range => ({ min, max })

/** Where the ends differ from car to car: what any car could show, from a microcar to a lorry, and what most do. */
const PLAUSIBLE: Partial<Record<Unit, Pick<Format, 'range' | 'usual'>>> = {
  'lb/in': { range: between(10, 9999), usual: between(100, 3000) },
  'kgf/mm': { range: between(2, 2000), usual: between(20, 540) },
  'N/mm': { range: between(20, 9999), usual: between(200, 5300) },
  in: { range: between(0.5, 40), usual: between(2, 20) },
  cm: { range: between(1, 100), usual: between(5, 50) },
  lb: { range: between(0, 3000), usual: between(15, 1100) },
  kgf: { range: between(0, 1400), usual: between(7, 500) },
}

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
  '°': { clean: /^\D?$/, blurred: /^[^1-7]{1,2}$/ },
  '%': { clean: /^%?$/, blurred: /^([^%]{1,2}|.%)$/ },
  unit: { clean: /^(1?[xb].*)?$/, blurred: /^[^\d.]/ },
  none: { clean: /^$/, blurred: /^\D$/ },
}

const NUMBER_AND_REST = /^([^\d-]?)(-?[\d.]+)(.*)$/
const THOUSANDS_MARK = /(?<=^[1-9])\.(?=\d{3}(\.|$))/
const PLAIN_NUMBER = /^-?(?:0|[1-9]\d*)(?:\.(\d+))?$/
/** "lb" folds to "1b", but right after a point the 1 is a digit, as in "2.1 bar". */
const L_OF_LB = /(?<!\.)1(?=b)/

const MIN_UNIT_LIKENESS = 0.5
/** The probability of a misspelt unit that is as like another. */
const MISSPELT = 0.4
/** What may be read along with a unit: a word over a track's end, the heading, or the number (but not the l of lb). */
const END_WORD = /speed|cornering|soft|stiff|low|high/i
const HEADING = /^.*(?:[([]|sure|ings|rate|ght|orce)/i
const NUMBER = /^[\d.,O]*[\dO](?=\D{2}|1[BbNn])/

/** The units in which a slider can print. Most have none. */
export const unitsFor = (key: SliderKey): Unit[] => {
  const { quantity } = SLIDERS[key]
  return quantity ? unitsOf(quantity) : []
}

/** What a slider can print in one unit. */
export const formatOf = (key: SliderKey, unit?: Unit): Format => ({
  range: between(0, 0),
  ...unit && PLAUSIBLE[unit],
  ...scaleOf(key, unit),
  unit,
  suffix: unit ? 'unit' : SLIDERS[key].symbol,
})

/** What a slider can print in this unit or, if that is unknown, in each of its units. */
export const formatsOf = (key: SliderKey, unit?: Unit): Format[] =>
  unit || !SLIDERS[key].quantity ? [formatOf(key, unit)] : unitsFor(key).map((each) => formatOf(key, each))

/** How far a format bears a value out. One off its step is kept, but must be plainly printed to be trusted. */
export const supportFrom = ({ step, usual }: Format, value: number): number => {
  const isOnStep = Math.abs(value / step - Math.round(value / step)) < 1e-6
  return isOnStep && (!usual || isWithin(value, usual)) ? SUPPORT.neutral : SUPPORT.unusual
}

/** Letters count only as "a unit follows", so that their many spellings do not crowd out the digits. */
const foldValue: Fold = (character) => foldDigits(character).toLowerCase().replace(/[ac-z/]/, 'x')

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
  const [, stray, digits = '', rest] = NUMBER_AND_REST.exec(text.replace(L_OF_LB, 'x')) ?? []
  const { clean, blurred } = SUFFIXES[format.suffix ?? 'none']
  return range(digits.length, Math.max(0, digits.length - MAX_SUFFIX_DIGITS - 1), -1).flatMap((length) => {
    const [number, suffix] = [digits.slice(0, length), digits.slice(length) + rest]
    const kept = (clean.test(suffix) ? 1 : Number(blurred.test(suffix)) * MENDED) * (stray ? MENDED : 1)
    return [number, ...THOUSANDS_MARK.test(number) ? [number.replace(THOUSANDS_MARK, '')] : []]
      .flatMap((whole) => kept ? numbersIn(whole, format) : [])
      .filter(({ value }) => isWithin(value, format.range))
      .map(({ value, probability }) => ({ value, probability: probability * kept }))
  })
}

/** The values that a reading may hold in any of these formats, likeliest first. */
export const decodeValue = (reading: Reading, formats: Format[]): Decoded<number>[] =>
  decodeWeighted(reading, foldValue, (text) => {
    const [cleanest, ...others] = formats.flatMap((format) => interpret(text, format)).sort(byProbability)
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

/** The unit that some text names: surely if it is spelt right, and less so the more it is like another of the units. */
const unitIn = (text: string, units: Unit[]): Decoded<Unit>[] => {
  const name = text.replace(END_WORD, '').replace(HEADING, '').replace(NUMBER, '')
  const [best, next] = units.map((value) => ({ value, probability: likeness(name, value) })).sort(byProbability)
  const probability = best.probability === 1 ? 1 : Math.min(1, MISSPELT + best.probability - next.probability)
  return best.probability >= MIN_UNIT_LIKENESS && /[a-z]/i.test(name) ? [{ value: best.value, probability }] : []
}

/** The units that may stand in a reading, alone or after a number, likeliest first. */
export const decodeUnit = (reading: Reading, units: Unit[]): Decoded<Unit>[] =>
  decodeWeighted(reading, (character) => character.trim(), (text) => unitIn(text, units))
