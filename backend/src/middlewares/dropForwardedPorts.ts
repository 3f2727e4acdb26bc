import { isIP } from 'node:net'
import type { RequestHandler } from 'express'

const HEADER = 'x-forwarded-for'

const addressOf = (hop: string) => isIP(hop) ? hop : hop.replace(/:\d+$|[[\]]/g, '')

/** Some proxies write `address:port`, and Express would take each of a client's connections for another client. */
export const dropForwardedPorts: RequestHandler = (request, _response, next) => {
  request.headers[HEADER] = request.get(HEADER)?.split(',').map((hop) => addressOf(hop.trim())).join()
  next()
}
