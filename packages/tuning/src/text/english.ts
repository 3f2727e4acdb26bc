import { ADVICE_TEXT } from './advice'
import { LABEL_TEXT } from './labels'
import { PART_TEXT } from './parts'
import { REASON_TEXT } from './reasons'
import { SHEET_TEXT } from './sheet'
import { SYMPTOM_TEXT } from './symptoms'

/** Every line of the tuning rules' wording, with placeholders as i18n-js writes them. */
export const TUNING_TEXT = {
  ...LABEL_TEXT, ...REASON_TEXT, ...PART_TEXT, ...ADVICE_TEXT, ...SYMPTOM_TEXT, ...SHEET_TEXT,
}

export type TextKey = keyof typeof TUNING_TEXT
export type TextParams = Record<string, string | number>
export type Translate = (key: TextKey, params?: TextParams) => string

type UpperSnake<S extends string> = S extends `${infer Head}${infer Tail}`
  ? `${Head extends Lowercase<Head> ? Uppercase<Head> : `_${Head}`}${UpperSnake<Tail>}`
  : ''

/**
 * The key of a thing's line: `textKey('STYLE', 'topSpeed')` is `STYLE_TOP_SPEED`. The compiler checks that the line
 * exists.
 */
export const textKey = <Prefix extends string, Name extends string>(prefix: Prefix, name: Name) =>
  `${prefix}_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}` as `${Prefix}_${UpperSnake<Name>}`

/** Whether there is a line with this key. */
export const isTextKey = (key: string): key is TextKey => key in TUNING_TEXT

/** A line in English, with its placeholders filled. */
export const english: Translate = (key, params = {}) =>
  TUNING_TEXT[key].replace(/%\{(\w+)\}/g, (_, name: string) => String(params[name]))
