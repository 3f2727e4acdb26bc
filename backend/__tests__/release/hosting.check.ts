// `npm run check:hosting`: two real readers behind the shipped nginx configuration, on loopback. Needs nginx and
// openssl.
import { errorReplySchema, READOUT_PATH } from '@ctc/contract'
import { type ReaderProcess, startReader } from '../../../__scripts/readerProcess'
import { postForm, postPhoto } from '../http/postPhoto'
import { samplePath } from '../samples'
import { startNginx } from './nginx'

jest.setTimeout(120_000)

const MB = 1024 * 1024
const RATE_LIMIT = 100

let readers: ReaderProcess[] = []
let nginx: Awaited<ReturnType<typeof startNginx>>

const send = (photo: Buffer | string) => postPhoto(nginx.url, photo, 'tires').ca(nginx.ca)

beforeAll(async () => {
  const settings = { CTC_TRUST_PROXY: '1', CTC_READER_THREADS: '1', CTC_RATE_LIMIT: String(RATE_LIMIT) }
  readers = await Promise.all([startReader({ settings }), startReader({ settings })])
  nginx = await startNginx(readers.map(({ url }) => url))
})

afterAll(() => Promise.all([nginx?.stop(), ...readers.map((reader) => reader.stop())]))

test('requests are shared among the replicas, and counted by their true address', async () => {
  const remaining: number[] = []
  for (const claimed of ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']) {
    const reply = await postForm(nginx.url).ca(nginx.ca).set('X-Forwarded-For', claimed)
    remaining.push(Number(reply.headers['ratelimit-remaining']))
  }
  expect(remaining.map((left) => RATE_LIMIT - left).sort()).toEqual([1, 1, 2, 2])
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
  await send(samplePath('tires')).expect(200)
  await send(samplePath('tires')).expect(200)
})

test('with none left, the client is told when to retry', async () => {
  await readers[1].stop()
  const reply = await send(Buffer.from('photo')).expect(503).expect('Retry-After', /^\d+$/)
  expect(errorReplySchema.parse(reply.body).error.code).toBe('BUSY')
})
