import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import Constants from 'expo-constants'
import { readerUrl } from '@/config/runtime.config'
import { reader } from '@/services/ReaderService'

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }))

const configure = (expoConfig: object) => Object.assign(Constants, { expoConfig })

test.each([
  [
    'a configured address wins',
    { extra: { readerUrl: 'https://reader.example.com' }, hostUri: '192.168.1.7:8081' },
    'https://reader.example.com',
  ],
  ['a development build uses its computer', { extra: {}, hostUri: '192.168.1.7:8081' }, 'http://192.168.1.7:4730'],
  [
    'on the configured port',
    { extra: { readerUrl: '', readerPort: '5000' }, hostUri: 'desk.local:8081' },
    'http://desk.local:5000',
  ],
  ['a release build has no default', { extra: {} }, undefined],
])('the reader\'s address: %s', (_, expoConfig, expected) => {
  configure(expoConfig)
  expect(readerUrl()).toBe(expected)
})

describe('readPage over HTTP', () => {
  const READOUT = {
    pageType: 'brakes',
    fields: { brakeBalance: { value: 50, confidence: 0.5 } },
    locked: [],
    ranges: {},
    candidates: [],
  }
  let server: Server

  const serve = async (listener: RequestListener) => {
    server = createServer(listener).listen(0, '127.0.0.1')
    await once(server, 'listening')
    configure({ extra: { readerUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` } })
  }

  const send = () => reader.readPage(new Blob(['the pixels'], { type: 'image/jpeg' }), 'tires')

  afterEach(() => {
    jest.useRealTimers()
    server.closeAllConnections()
    server.close()
  })

  test('posts the photo and the hint as a form, and gives the readout', async () => {
    let request = ''
    await serve(async (incoming, response) => {
      request = `${incoming.method} ${incoming.url} ${await text(incoming)}`
      response.end(JSON.stringify(READOUT))
    })
    expect(await send()).toEqual(READOUT)
    expect(request).toMatch(/^POST \/v1\/readout .*name="pageType"\s+tires.*name="photo"; filename=.*the pixels/s)
  })

  test.each([
    [503, JSON.stringify({ error: { code: 'BUSY', message: 'The reader is busy.' } }), 'The reader is busy.'],
    [502, '<html>Bad Gateway</html>', 'HTTP 502'],
    [200, '<html>Sign in to use this Wi-Fi</html>', 'no readout'],
  ])('names the cause of a %d that is no readout', async (status, body, cause) => {
    await serve((_, response) => response.writeHead(status).end(body))
    await expect(send()).rejects.toThrow(cause)
  })

  test.each([
    ['UNKNOWN_PAGE', 422, 'refused'],
    ['BUSY', 503, 'failed'],
  ])('tells whether %s is the photo’s fault', async (code, status, kind) => {
    await serve((_, response) => response.writeHead(status).end(JSON.stringify({ error: { code, message: 'No.' } })))
    await expect(send()).rejects.toMatchObject({ kind })
  })

  test('says so when the connection fails', async () => {
    await serve((incoming) => incoming.socket.destroy())
    await expect(send()).rejects.toThrow('cannot be reached')
  })

  test('gives up 20 seconds after sending, and not before', async () => {
    await serve(() => {})
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
    const failed = jest.fn()
    const sending = send().catch(failed)
    await once(server, 'request')
    await jest.advanceTimersByTimeAsync(19_999)
    expect(failed).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(1)
    await sending
    expect(failed.mock.calls[0][0]).toMatchObject({ kind: 'timedOut', message: expect.stringMatching('20 seconds') })
  })
})
