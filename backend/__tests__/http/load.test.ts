import { CONCURRENT_READS } from '@/config/runtime.config'
import { log } from '@/utils/log'
import { heldRead, MB, PHOTO, rawRequest, READOUT, sendRaw, serveWith, until } from './harness'
import { postPhoto } from './postPhoto'

jest.setTimeout(60_000)

const quickRead = async () => READOUT

const sendMany = (url: string, count: number, photo = PHOTO) =>
  Array.from({ length: count }, () => postPhoto(url, photo).then((reply) => reply))

/** A server all of whose turns are taken until `finish`. */
const occupiedServer = async (settings = {}) => {
  const { read, finish } = heldRead()
  const server = await serveWith(read, settings)
  const replies = sendMany(server.url, CONCURRENT_READS)
  await until(() => read.mock.calls.length === CONCURRENT_READS)
  const finishAll = () => {
    finish()
    return Promise.all(replies)
  }
  return { ...server, read, finishAll }
}

afterEach(() => jest.restoreAllMocks())

describe('the queue', () => {
  test('answers a burst of 100 with 200 or 503 alone, and is well afterwards', async () => {
    const { read, finish } = heldRead()
    const { url } = await serveWith(read, { CTC_QUEUE_WAIT_SECONDS: '60', CTC_REPLY_SECONDS: '60' })
    const admitted = CONCURRENT_READS + 32
    const statuses: number[] = []
    const burst = sendMany(url, 100).map(async (reply) => statuses.push((await reply).status))

    await until(() => statuses.length === 100 - admitted)
    expect(read).toHaveBeenCalledTimes(CONCURRENT_READS)
    finish()
    await Promise.all(burst)

    expect(statuses).toEqual([...Array(100 - admitted).fill(503), ...Array(admitted).fill(200)])
    await postPhoto(url).expect(200)
  })

  test('turns away a photo that has waited too long, and says when to retry', async () => {
    const { url, finishAll } = await occupiedServer({ CTC_QUEUE_WAIT_SECONDS: '0.05' })
    const reply = await postPhoto(url).expect(503).expect('Retry-After', '5')
    expect(reply.body.error.code).toBe('BUSY')
    await finishAll()
  })

  test('gives up on a reading that would come too late', async () => {
    const { read, finish } = heldRead()
    const { url } = await serveWith(read, { CTC_REPLY_SECONDS: '0.05' })
    await postPhoto(url).expect(503).expect('Retry-After', '5')
    await until(() => read.mock.calls[0][2]!.aborted)
    finish()
  })

  test('never reads for a client that left while waiting', async () => {
    const logged = jest.spyOn(log, 'info')
    const { url, read, finishAll } = await occupiedServer({ CTC_QUEUE_LENGTH: '1' })
    const rivals = [postPhoto(url), postPhoto(url)]

    // The refusal of one shows that the other is in the queue.
    const refused = await Promise.race(rivals.map((rival, index) => rival.then(() => index, () => index)))
    rivals[1 - refused].abort()
    await until(() => logged.mock.calls.some(([line]) => String(line).startsWith('Client left')))

    await finishAll()
    expect(read).toHaveBeenCalledTimes(CONCURRENT_READS)
  })

  test('tells the reader when its client leaves', async () => {
    const { read, finish } = heldRead()
    const { url } = await serveWith(read)
    const client = postPhoto(url)
    client.catch(() => {})
    await until(() => read.mock.calls.length === 1)
    const signal = read.mock.calls[0][2]!
    expect(signal.aborted).toBe(false)

    client.abort()
    await until(() => signal.aborted)
    finish()
  })
})

describe('uploads', () => {
  test('are refused once the waiting photos fill their memory, which then comes back', async () => {
    const { read, finish } = heldRead()
    const { url } = await serveWith(read, { CTC_UPLOAD_MEMORY_MB: '25' })
    const photo = Buffer.alloc(15 * MB)
    const [first] = sendMany(url, 1, photo)
    await until(() => read.mock.calls.length === 1)

    await postPhoto(url, photo).expect(503).expect('Retry-After', /^\d+$/)
    finish()
    expect((await first).status).toBe(200)
    await postPhoto(url, photo).expect(200)
  })

  test('that stall take no turn from others', async () => {
    const { url } = await serveWith(quickRead)
    await Promise.all(Array.from({ length: 50 }, () => sendRaw(url, rawRequest(20 * MB, 100))))
    await postPhoto(url).expect(200)
  })

  test('that stall give up their memory to a quick one', async () => {
    const { url } = await serveWith(quickRead, { CTC_UPLOAD_MEMORY_MB: '25' })
    await sendRaw(url, rawRequest(25 * MB, 24 * MB))
    await postPhoto(url, Buffer.alloc(20 * MB)).expect(200)
  })

  test('that were sent back to back on a lost connection give up their memory', async () => {
    const { read, finish } = heldRead()
    const { url } = await serveWith(read, { CTC_UPLOAD_MEMORY_MB: '25' })
    const { socket } = await sendRaw(url, rawRequest(100) + rawRequest(15 * MB))
    await until(() => read.mock.calls.length === 2)

    socket.destroy()
    await until(() => read.mock.calls.every(([, , signal]) => signal?.aborted))
    finish()
    await postPhoto(url, Buffer.alloc(15 * MB)).expect(200)
  })

  test('that take too long are cut off', async () => {
    const { url } = await serveWith(quickRead, { CTC_UPLOAD_SECONDS: '0.1' })
    const { reply } = await sendRaw(url, rawRequest(MB, 100))
    expect(await reply).toMatch(/^HTTP\/1.1 408/)
  })
})

describe('the rate limit', () => {
  const from = (url: string, address: string) => postPhoto(url).set('X-Forwarded-For', address)

  test('refuses with a time to retry, whatever address the client claims', async () => {
    const { url } = await serveWith(quickRead, { CTC_RATE_LIMIT: '2' })
    await from(url, '192.0.2.1').expect(200)
    await from(url, '192.0.2.2').expect(200)
    const reply = await from(url, '192.0.2.3').expect(429).expect('Retry-After', /^\d+$/)
    expect(reply.body.error).toEqual({ code: 'TOO_MANY_REQUESTS', message: expect.stringMatching(/in \d+ s/) })
  })

  test.each(['1', 'loopback', '10.0.0.0/8, 127.0.0.1'])(
    'counts each client behind the trusted proxy %j',
    async (proxy) => {
      const { url } = await serveWith(quickRead, { CTC_RATE_LIMIT: '1', CTC_TRUST_PROXY: proxy })
      await from(url, '192.0.2.1').expect(200)
      await from(url, '192.0.2.2').expect(200)
      await from(url, '192.0.2.9, 192.0.2.1').expect(429)
    },
  )

  test.each([
    ['1', '192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.2:50001'],
    ['1', '[2001:db8:1::1]:50001', '2001:db8:1::2', '[2001:db8:2::1]:50001'],
    ['1', '2001:db8:1::1:50001', '2001:db8:1::1:50002', '2001:db8:2::1:50001'],
    ['loopback, 10.0.0.0/8', '192.0.2.1:1, 10.0.0.5:2', '192.0.2.1:3, 10.0.0.6:4', '192.0.2.2:1, 10.0.0.5:2'],
  ])('behind the proxies %j, counts %s and %s as one client, and %s as another', async (proxy, first, same, other) => {
    const { url } = await serveWith(quickRead, { CTC_RATE_LIMIT: '1', CTC_TRUST_PROXY: proxy })
    await from(url, first).expect(200)
    await from(url, same).expect(429)
    await from(url, other).expect(200)
  })
})

test('a closing server answers the photos under way and takes no more', async () => {
  const { url, close, finishAll } = await occupiedServer()
  const closed = close()
  await expect(postPhoto(url)).rejects.toThrow(/ECONNREFUSED/)

  const replies = await finishAll()
  expect(replies.map(({ status }) => status)).toEqual(Array(CONCURRENT_READS).fill(200))
  await closed
})
