import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { errorReplySchema, MAX_PHOTO_BYTES, READOUT_PATH, ReadoutError } from '@ctc/contract'
import request from 'supertest'
import { log } from '@/utils/log'
import { MB, PHOTO, rawRequest, READOUT, sendRaw, serveWith, until } from './harness'
import { postForm, postPhoto } from './postPhoto'

jest.setTimeout(60_000)

const read = jest.fn()
let url: string

beforeEach(async () => {
  read.mockReset().mockResolvedValue(READOUT)
  ;({ url } = await serveWith(read))
})

afterEach(() => jest.restoreAllMocks())

describe('a good request', () => {
  test('hands the photo to the reader and returns its readout, uncached', async () => {
    const reply = await postPhoto(url, PHOTO, 'aero').expect(200, READOUT)
    expect(read).toHaveBeenCalledWith(PHOTO, 'aero', expect.any(AbortSignal))
    expect(reply.headers['cache-control']).toContain('no-store')
  })

  test.each(['Springs', 'SPRINGS', ' springs\r\n'])('may spell the page type %j', async (pageType) => {
    await postPhoto(url, PHOTO, pageType).expect(200)
    expect(read.mock.calls[0][1]).toBe('springs')
  })

  test('may put the photo first and add other text parts', async () => {
    await postForm(url).attach('photo', PHOTO, 'IMG_1.JPG').field('note', 'couch').field('pageType', 'diff').expect(200)
  })

  test('may be exactly as large as the limit', async () => {
    await postPhoto(url, Buffer.alloc(MAX_PHOTO_BYTES)).expect(200)
    expect(read.mock.calls[0][0].length).toBe(MAX_PHOTO_BYTES)
  })

  test('may come from a page on another origin', async () => {
    const reply = await postPhoto(url).set('Origin', 'http://localhost:8081').expect('Access-Control-Allow-Origin', '*')
    expect(reply.headers['access-control-expose-headers']).toBe('Retry-After')
  })
})

describe('a bad request', () => {
  test.each<[string, () => request.Test, number, string, RegExp]>([
    ['no body', () => postForm(url), 400, 'MISSING_PART', /photo/],
    ['a JSON body', () => postForm(url).send({ pageType: 'stats' }), 400, 'MISSING_PART', /multipart/],
    ['no photo', () => postForm(url).field('pageType', 'stats'), 400, 'MISSING_PART', /photo/],
    [
      'the photo as text',
      () => postForm(url).field('pageType', 'stats').field('photo', 'A'.repeat(5000)),
      400,
      'MALFORMED_REQUEST',
      /a file "photo"/,
    ],
    [
      'the photo under another name',
      () => postForm(url).attach('image', PHOTO, 'a.jpg'),
      400,
      'MISSING_PART',
      /"photo"/,
    ],
    ['no page type', () => postForm(url).attach('photo', PHOTO, 'a.jpg'), 400, 'MISSING_PART', /pageType/],
    ['an unknown page type', () => postPhoto(url, PHOTO, 'engine'), 400, 'UNKNOWN_PAGE_TYPE', /stats, tires/],
    ['two page types', () => postPhoto(url).field('pageType', 'aero'), 400, 'UNKNOWN_PAGE_TYPE', /one of/],
    ['two photos', () => postPhoto(url).attach('photo', PHOTO, 'b.jpg'), 400, 'MALFORMED_REQUEST', /more than one/],
    [
      'no boundary',
      () => postForm(url).type('multipart/form-data').send('text'),
      400,
      'MALFORMED_REQUEST',
      /malformed/,
    ],
    [
      'a form cut short',
      () => postForm(url).type('multipart/form-data; boundary=b').send('--b\r\nContent-'),
      400,
      'MALFORMED_REQUEST',
      /cut short/,
    ],
    ['one byte too many', () => postPhoto(url, Buffer.alloc(MAX_PHOTO_BYTES + 1)), 413, 'TOO_LARGE', /25 MB/],
    ['another method', () => request(url).get(READOUT_PATH), 404, 'NOT_FOUND', /POST \/v1\/readout/],
    ['another path', () => request(url).get('/'), 404, 'NOT_FOUND', /POST \/v1\/readout/],
  ])('with %s is refused, unread', async (_fault, send, status, code, message) => {
    const reply = await send().expect(status)
    expect(errorReplySchema.parse(reply.body).error).toEqual({ code, message: expect.stringMatching(message) })
    expect(read).not.toHaveBeenCalled()
  })

  test('that declares too large a size is refused before it is uploaded', async () => {
    const { reply } = await sendRaw(url, rawRequest(500 * MB, 100))
    expect(await reply).toMatch(/^HTTP\/1.1 413/)
  })
})

describe('a failed reading', () => {
  test('passes on the refusal of the reader', async () => {
    read.mockRejectedValue(new ReadoutError('UNKNOWN_PAGE', 'Not a page.'))
    await postPhoto(url).expect(422, { error: { code: 'UNKNOWN_PAGE', message: 'Not a page.' } })
  })

  test('keeps a fault to the log, and frees its turn', async () => {
    const logged = jest.spyOn(log, 'error')
    read.mockRejectedValue(new Error('tensor of the wrong shape'))
    for (let i = 0; i < 5; i++) {
      const reply = await postPhoto(url).expect(500)
      expect(reply.text).not.toContain('tensor')
    }
    expect(logged).toHaveBeenCalledWith(expect.stringContaining('tensor of the wrong shape'))
  })
})

test('the log holds a status and a time, and nothing that the client sent', async () => {
  const logged = jest.spyOn(log, 'info')
  await postPhoto(url, PHOTO, 'stats\nforged line')
  await until(() => logged.mock.calls.length > 0)
  expect(logged.mock.calls).toEqual([[expect.stringMatching(/^400 after \d+ ms$/)]])
})

test('a web export is served beside the endpoint, without its hidden files', async () => {
  const webDir = fs.mkdtempSync(path.join(os.tmpdir(), 'ctc-web-'))
  fs.writeFileSync(path.join(webDir, 'index.html'), '<title>Garage</title>')
  fs.writeFileSync(path.join(webDir, '.fingerprint'), '')
  const both = await serveWith(read, {}, webDir)

  await request(both.url).get('/').expect(200, '<title>Garage</title>')
  await request(both.url).get('/.fingerprint').expect(404)
  await postPhoto(both.url).expect(200)
  fs.rmSync(webDir, { recursive: true })
})
