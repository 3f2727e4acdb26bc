import type { Range } from '@ctc/contract'
import { z } from 'zod'
import { refuse } from './error'

/** No number or choice that we take is longer, so nothing longer is searched. */
const LONGEST_INPUT = 40

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/
/** Thousands set off by one mark, then perhaps decimals after the other. */
const GROUPED = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/

const isBlank = (raw: unknown) => raw === undefined || raw === null || (typeof raw === 'string' && raw.trim() === '')

/** Every number that the text can mean, smallest in size first: "1,234" is 1.234 or 1234. */
const readingsOf = (text: string, suffix: string): number[] => {
  const plain = text.toLowerCase().replace(/[‐-―−]/g, '-').trim()
  const bare = suffix && plain.endsWith(suffix) ? plain.slice(0, -suffix.length) : plain
  const digits = bare.replace(/^[-+]/, '').trim().replace(/[\s'’](?=\d{3}(\D|$))/g, '')
  const grouped = GROUPED.exec(digits)
  const sizes = [
    ...DECIMAL.test(digits) ? [Number(digits.replace(',', '.'))] : [],
    ...grouped ? [Number(`${grouped[1].replace(/[.,]/g, '')}.${grouped[3] ?? ''}`)] : [],
  ]
  return sizes.map((size) => bare.startsWith('-') ? 0 - size : size)
}

interface NumberRules {
  range: Range
  /** The unit or symbol that may follow the digits. */
  suffix?: string
  whole?: boolean
}

/** A number as people type it. One that can be read two ways is taken only when the range leaves a single reading. */
export const typedNumber = ({ range: { min, max }, suffix = '', whole }: NumberRules) =>
  z.unknown().transform((raw, context) => {
    if (isBlank(raw)) {
      return refuse(context, 'INPUT_MISSING')
    }
    const typed = typeof raw === 'string' && raw.length <= LONGEST_INPUT ? readingsOf(raw, suffix.toLowerCase()) : []
    const readings = typeof raw === 'number' && !Number.isNaN(raw) ? [raw] : typed
    if (readings.length === 0) {
      return refuse(context, 'INPUT_NOT_A_NUMBER')
    }
    const [value, other] = readings.filter((reading) => reading >= min && reading <= max)
    if (value === undefined) {
      return refuse(context, 'INPUT_OUT_OF_RANGE', {
        min,
        max: /^[a-z]/i.test(suffix) ? `${max} ${suffix}` : `${max}${suffix}`,
      })
    }
    if (other !== undefined) {
      return refuse(context, 'INPUT_AMBIGUOUS', { small: value, large: other })
    }
    return whole && !Number.isInteger(value) ? refuse(context, 'INPUT_NOT_WHOLE') : value
  })

const fold = (text: string) => text.toLowerCase().replace(/[\s_/-]/g, '')

/** One of a list, in any letter case and with or without spaces, hyphens and slashes. */
export const typedChoice = <T extends string>(choices: readonly T[]) =>
  z.unknown().transform((raw, context) => {
    if (isBlank(raw)) {
      return refuse(context, 'INPUT_MISSING')
    }
    const choice
      = typeof raw === 'string' && raw.length <= LONGEST_INPUT
        ? choices.find((each) => fold(each) === fold(raw))
        : undefined
    return choice ?? refuse(context, 'INPUT_NOT_A_CHOICE', { choices: choices.join(', ') })
  })

/** One line that is not blank. It holds no control character, which a terminal would obey. */
export const typedText = z.unknown().transform((raw, context) =>
  (typeof raw === 'string' && raw.replace(/[^ -~\u00a0-\uffff]+/g, ' ').trim()) || refuse(context, 'INPUT_MISSING'))

/**
 * An object whose keys are matched as choices are. A null, which a tune prints for what it does not know, is the same
 * as no key. An unknown key is dropped, unless it `isRefused`.
 */
export const typedObject = <Shape extends z.ZodRawShape>(shape: Shape, isRefused: (key: string) => boolean) => {
  const keys = new Map(Object.keys(shape).map((key) => [fold(key), key]))
  const respell = (raw: unknown): unknown => typeof raw === 'object' && raw !== null && !Array.isArray(raw)
    ? Object.fromEntries(Object.entries(raw)
        .filter(([key, value]) => value !== null && (keys.has(fold(key)) || isRefused(key)))
        .map(([key, value]) => [keys.get(fold(key)) ?? key, value]))
    : raw
  return z.preprocess(respell, z.strictObject(shape))
}
