import { z } from 'zod'
import { type Cause, causeSchema } from './causes'

/** Every way in which the reader can refuse, with its HTTP status. */
export const ERROR_STATUSES = {
  MISSING_PART: 400,
  UNKNOWN_PAGE_TYPE: 400,
  MALFORMED_REQUEST: 400,
  NOT_FOUND: 404,
  TOO_LARGE: 413,
  UNREADABLE_IMAGE: 415,
  UNKNOWN_PAGE: 422,
  UNSUPPORTED_LANGUAGE: 422,
  TOO_MANY_REQUESTS: 429,
  INTERNAL: 500,
  NO_READER: 501,
  BUSY: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    cause: causeSchema,
  }),
})
export type ErrorReply = z.infer<typeof errorReplySchema>

/** A refusal whose message names the cause and what to do. */
export class ReadoutError extends Error {
  readonly code: ErrorCode
  /** What is wrong with the photo, where its pixels show it. */
  readonly photoCause?: Cause

  constructor(code: ErrorCode, message: string, photoCause?: Cause) {
    super(message)
    this.code = code
    this.photoCause = photoCause
  }
}
