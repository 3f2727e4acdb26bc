import { once } from 'node:events'
import net from 'node:net'
import { READOUT_PATH, type Readout } from '@ctc/contract'
import { createApp } from '@/app'
import { parseConfig } from '@/config/runtime.config'
import type { Reader } from '@/reader'
import { listen, type RunningServer } from '@/services/httpServer'
import { log } from '@/utils/log'

export const MB = 1024 * 1024
export const PHOTO = Buffer.from('bytes of a photo')
export const READOUT: Readout = { pageType: 'tires', fields: {}, locked: [], ranges: {}, candidates: [] }

const servers: RunningServer[] = []
const sockets: net.Socket[] = []

log.silent = true

afterEach(async () => {
  sockets.splice(0).forEach((socket) => socket.destroy())
  await Promise.all(servers.splice(0).map((server) => server.close()))
})

/** The real HTTP server on a free loopback port, around any `read`. It closes after the test. */
export const serveWith = async (read: Reader['read'], settings = {}, webDir?: string) => {
  const config = parseConfig({ CTC_PORT: '0', ...settings })
  const server = await listen(createApp({ read, close: async () => {} }, config, webDir), config)
  servers.push(server)
  return server
}

/** A `read` whose calls all wait for `finish`. */
export const heldRead = () => {
  let finish!: () => void
  const finished = new Promise<void>((resolve) => finish = resolve)
  return { read: jest.fn<Promise<Readout>, Parameters<Reader['read']>>(() => finished.then(() => READOUT)), finish }
}

/** Sends bytes as they are, for what an HTTP client would not do. */
export const sendRaw = async (url: string, bytes: string) => {
  const socket = net.connect(Number(new URL(url).port), '127.0.0.1')
  sockets.push(socket)
  const reply = once(socket, 'data').then(String, String)
  await new Promise((resolve) => socket.write(bytes, resolve))
  return { socket, reply }
}

const FORM_START = [
  '--edge', 'Content-Disposition: form-data; name="pageType"', '', 'stats',
  '--edge', 'Content-Disposition: form-data; name="photo"; filename="photo.jpg"', '', '',
].join('\r\n')
const FORM_END = '\r\n--edge--\r\n'

/** A request for a photo of `photoBytes`, which breaks off after `sentBytes` of it. */
export const rawRequest = (photoBytes: number, sentBytes = photoBytes) => [
  `POST ${READOUT_PATH} HTTP/1.1`,
  'Host: reader',
  'Content-Type: multipart/form-data; boundary=edge',
  `Content-Length: ${FORM_START.length + photoBytes + FORM_END.length}`,
  '',
  FORM_START + 'x'.repeat(sentBytes) + (sentBytes === photoBytes ? FORM_END : ''),
].join('\r\n')

/** Resolves once `isDone` holds. */
export const until = async (isDone: () => boolean) => {
  while (!isDone()) {
    await new Promise((resolve) => setTimeout(resolve, 5))
  }
}
