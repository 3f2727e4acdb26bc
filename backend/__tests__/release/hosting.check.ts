// `npm run check:hosting`: two real readers behind the shipped nginx configuration, on loopback.
// Needs Linux, nginx and openssl.
import { setTimeout as sleep } from 'node:timers/promises'
import { errorReplySchema, READOUT_PATH } from '@ctc/contract'
import { type ReaderProcess, startReader } from '../../../__scripts/readerProcess'
import { postForm, postPhoto } from '../http/postPhoto'
import { samplePath } from '../samples'
import { freePort, startNginx } from './nginx'

jest.setTimeout(120_000)

const MB = 1024 * 1024
/** Replicas share a port, as in Docker. Their rate limits differ, so that a reply shows which one sent it. */
const REPLICAS = [{ address: '127.0.0.2', rateLimit: 1000 }, { address: '127.0.0.3', rateLimit: 2000 }]
const LOOKUP_MS = 3500

const knownAddresses = [REPLICAS[0].address]
let readers: ReaderProcess[] = []
let nginx: Awaited<ReturnType<typeof startNginx>>

const send = (photo: Buffer | string) => postPhoto(nginx.url, photo, 'tires').ca(nginx.ca)

/** The rate limits of the replicas that answer a run of requests. nginx picks one at random for each. */
const answering = async () => {
  const limits = new Set<number>()
  for (let sent = 0; sent < 30; sent++) {
    limits.add(Number((await postForm(nginx.url).ca(nginx.ca)).headers['ratelimit-limit']))
  }
  return limits
}

beforeAll(async () => {
  const port = await freePort()
  const settings = { CTC_TRUST_PROXY: '1', CTC_READER_THREADS: '1', CTC_PORT: String(port) }
  readers = await Promise.all(REPLICAS.map(({ address, rateLimit }) =>
    startReader({ settings: { ...settings, CTC_HOST: address, CTC_RATE_LIMIT: String(rateLimit) } })))
  nginx = await startNginx(knownAddresses, port)
})

afterAll(() => Promise.all([nginx?.stop(), ...readers.map((reader) => reader.stop())]))

test('requests are counted by their true address', async () => {
  const remaining: number[] = []
  for (const claimed of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
    const reply = await postForm(nginx.url).ca(nginx.ca).set('X-Forwarded-For', claimed)
    remaining.push(Number(reply.headers['ratelimit-remaining']))
  }
  expect(remaining).toEqual([999, 998, 997])
})

test('a replica that starts after nginx gets its share', async () => {
  expect(await answering()).toEqual(new Set([1000]))
  knownAddresses.push(REPLICAS[1].address)
  await sleep(LOOKUP_MS)
  expect(await answering()).toEqual(new Set([1000, 2000]))
})

test('a photo is read over TLS', async () => {
  const reply = await send(samplePath('tires')).expect(200)
  expect(reply.body.fields.tirePressureFront.value).toBeGreaterThan(0)
})

test('plain HTTP is sent to TLS', async () => {
  await postForm(nginx.plainUrl).expect(308).expect('Location', `https://127.0.0.1${READOUT_PATH}`)
})

test('the largest photo reaches the reader without touching the disk', async () => {
  await send(Buffer.alloc(25 * MB)).expect(415)
})

test('a larger one is refused in the shape of every other error', async () => {
  const reply = await send(Buffer.alloc(27 * MB)).expect(413)
  expect(errorReplySchema.parse(reply.body).error.code).toBe('TOO_LARGE')
})

test('one replica can stop unnoticed', async () => {
  await readers[0].stop()
  expect(await answering()).toEqual(new Set([2000]))
  await send(samplePath('tires')).expect(200)
})

test('with none left, the client is told when to retry', async () => {
  await readers[1].stop()
  const reply = await send(Buffer.from('photo')).expect(503).expect('Retry-After', /^\d+$/)
  expect(errorReplySchema.parse(reply.body).error.code).toBe('BUSY')
})
