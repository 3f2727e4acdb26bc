import type { RequestHandler } from 'express'
import { log } from '@/utils/log'

/** Logs each request's status and duration, and nothing else about it. */
export const logReply: RequestHandler = (_request, response, next) => {
  const start = performance.now()
  response.once('close', () => {
    const outcome = response.writableEnded ? response.statusCode : 'Client left'
    log.info(`${outcome} after ${Math.round(performance.now() - start)} ms`)
  })
  next()
}
