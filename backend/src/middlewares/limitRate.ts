import { ReadoutError } from '@ctc/contract'
import type { RequestHandler } from 'express'
import { rateLimit } from 'express-rate-limit'

const MINUTE_MS = 60_000

/** Refuses a client's requests beyond `perMinute`. The library sets `Retry-After`. */
export const limitRate = (perMinute: number): RequestHandler => rateLimit({
  windowMs: MINUTE_MS,
  limit: perMinute,
  standardHeaders: true,
  legacyHeaders: false,
  // Its checks print warnings that quote a client's headers.
  validate: false,
  handler: (_request, response, next) => next(new ReadoutError(
    'TOO_MANY_REQUESTS',
    `This address has sent over ${perMinute} photos in a minute. Try again in ${response.get('Retry-After')} s.`,
  )),
})
