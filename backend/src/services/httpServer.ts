import { once } from 'node:events'
import http from 'node:http'
import { type AddressInfo, isIPv6 } from 'node:net'
import type { RuntimeConfig } from '@/config/runtime.config'
import { UsageError } from '@/utils/UsageError'

/** How often Node looks for overdue uploads, and a closing server for connections that have fallen idle. */
const SWEEP_MS = 250

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_MS = 65_000

/** No client waits longer than this for its reply. */
const CLOSING_GRACE_MS = 20_000

export interface RunningServer {
  url: string
  /** Stops listening, and resolves once the requests under way are answered. */
  close: () => Promise<void>
}

const closeWhenIdle = async (server: http.Server) => {
  const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS)
  const deadline = setTimeout(() => server.closeAllConnections(), CLOSING_GRACE_MS)
  await once(server.close(), 'close')
  clearInterval(sweep)
  clearTimeout(deadline)
}

/** Serves `app` on the configured address. */
export const listen = async (app: http.RequestListener, config: RuntimeConfig): Promise<RunningServer> => {
  const { CTC_HOST: host, CTC_PORT: port } = config
  const server = http.createServer({
    requestTimeout: Math.ceil(config.CTC_UPLOAD_SECONDS * 1000),
    connectionsCheckingInterval: SWEEP_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
  }, app)

  try {
    await once(server.listen(port, host), 'listening')
  } catch (error) {
    throw new UsageError(
      `Cannot listen on ${host}, port ${port} (${(error as Error).message}). Set another CTC_PORT or CTC_HOST.`,
    )
  }

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    close: () => closeWhenIdle(server),
  }
}
