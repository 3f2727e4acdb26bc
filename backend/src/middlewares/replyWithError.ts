import { inspect } from 'node:util'
import { ERROR_STATUSES, type ErrorReply, READOUT_PATH, ReadoutError } from '@ctc/contract'
import type { ErrorRequestHandler, RequestHandler } from 'express'
import { BusyError, RETRY_AFTER_SECONDS } from '@/utils/BusyError'
import { log } from '@/utils/log'

/** Refuses whatever no route took. */
export const refuseUnknownRoute: RequestHandler = () => {
  throw new ReadoutError('NOT_FOUND', `There is nothing here. The only endpoint is POST ${READOUT_PATH}.`)
}

const toRefusal = (error: unknown): ReadoutError => {
  if (error instanceof ReadoutError) {
    return error
  }
  log.error(inspect(error))
  return new ReadoutError('INTERNAL', 'The reader failed on this photo. Take it again, or type the values in.')
}

/** Answers every error in the contract's shape. An unforeseen one is logged, and its details stay on the server. */
export const replyWithError: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (response.headersSent) {
    next(error)
    return
  }
  if (error instanceof BusyError) {
    response.set('Retry-After', String(RETRY_AFTER_SECONDS))
  }
  const { code, message, photoCause: cause } = toRefusal(error)
  response.status(ERROR_STATUSES[code]).json({ error: { code, message, cause } } satisfies ErrorReply)
}
