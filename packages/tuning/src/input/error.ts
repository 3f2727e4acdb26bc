import { z } from 'zod'
import { english, isTextKey, type TextKey, textKey, type TextParams, type Translate } from '../text/english'

/** Text that the player made up is quoted, cut short and escaped, so that it stays text. */
const QUOTED_LENGTH = 40

const labelOf = (field: string, t: Translate): string | undefined => {
  const key = textKey('FIELD', field)
  return isTextKey(key) ? t(key) : undefined
}

/** A field both as a player and as a typed car's file knows it. */
const fullName = (field: string): string => {
  const label = labelOf(field, english)
  if (!label) {
    return JSON.stringify(field.slice(0, QUOTED_LENGTH))
  }
  return label.toLowerCase() === field ? `The ${field}` : `${label} (${field})`
}

/** Typed input that cannot be right, with an English message that names the field. */
export class InputError extends Error {
  readonly field: string
  readonly key: TextKey
  readonly params: TextParams

  constructor(field: string, key: TextKey, params: TextParams = {}) {
    super(english(key, { ...params, field: fullName(field) }))
    this.field = field
    this.key = key
    this.params = params
  }
}

/** An input error for a player, with the field's label alone. */
export const errorText = ({ field, key, params }: InputError, t: Translate = english): string =>
  t(key, { ...params, field: labelOf(field, t) ?? field })

/** Reports a problem from inside a schema, as a line of the wording. */
export const refuse = (context: z.RefinementCtx, key: TextKey, params?: TextParams): never => {
  context.addIssue({ code: 'custom', message: key, params })
  return z.NEVER
}

/** What a schema makes of the input, or its first problem, named after the field that has it. */
export const check = <T>(schema: z.ZodType<T>, raw: unknown, field: string): { value: T } | { error: InputError } => {
  const result = schema.safeParse(raw)
  if (result.success) {
    return { value: result.data }
  }
  const [issue] = result.error.issues
  const name = String(issue.path[issue.path.length - 1] ?? field)
  if (issue.code === 'unrecognized_keys') {
    return { error: new InputError(issue.keys[0], 'INPUT_UNKNOWN_FIELD') }
  }
  if (issue.code === 'custom' && isTextKey(issue.message)) {
    return { error: new InputError(name, issue.message, issue.params) }
  }
  // Every field has a rule of its own, so all that is left for zod to refuse is a thing that should hold fields.
  return { error: new InputError(name, 'INPUT_NOT_AN_OBJECT') }
}

/** The same as `check`, throwing the problem. */
export const parseOrThrow = <T>(schema: z.ZodType<T>, raw: unknown, field: string): T => {
  const result = check(schema, raw, field)
  if ('error' in result) {
    throw result.error
  }
  return result.value
}

/** What some work on typed input gives, or the problem that it throws. */
export const tryInput = <T>(work: () => T): { value: T } | { error: InputError } => {
  try {
    return { value: work() }
  } catch (error) {
    if (error instanceof InputError) {
      return { error }
    }
    throw error
  }
}
