import fs from 'node:fs'
import { readoutSchema } from '@ctc/contract'
import sharp from 'sharp'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { type ReaderProcess, startReader } from '../../../__scripts/readerProcess'
import { samplePath } from '../samples'
import { until } from './harness'
import { postPhoto } from './postPhoto'

jest.setTimeout(120_000)

let reader: ReaderProcess

const plainImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#c8c0b0' }, limitInputPixels: false })

/** A small JPEG whose header claims another size, so that only a check before decoding can call it too large. */
const claimingSize = async (sidePx: number) => {
  const jpeg = await plainImage(64, 64).jpeg().toBuffer()
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]))
  jpeg.writeUInt16BE(sidePx, frameHeader + 5)
  jpeg.writeUInt16BE(sidePx, frameHeader + 7)
  return jpeg
}

beforeAll(async () => {
  reader = await startReader({ settings: { CTC_READER_THREADS: '2' } })
})

afterAll(() => reader.stop())

test('a stats page gives the car and its figures', async () => {
  const { fields, candidates } = readoutSchema.parse(
    (await postPhoto(reader.url, samplePath('stats'), 'stats').expect(200)).body,
  )
  expect(candidates[0].label).toBe('2002 Nissan Silvia Spec-R')
  expect(fields).toMatchObject({
    powerKw: { value: expect.closeTo(307, 0) },
    weightKg: { value: expect.closeTo(1185, 0) },
    drivetrain: { value: 'RWD' },
  })
})

test('a tuning page gives its values, whatever page it was said to be', async () => {
  const { pageType, fields } = readoutSchema.parse(
    (await postPhoto(reader.url, samplePath('springs'), 'Brakes').expect(200)).body,
  )
  expect(pageType).toBe('springs')
  expect(fields.springFront).toMatchObject({ value: SAMPLE_LABELS.springs.fields.springFront, unit: 'lb/in' })
})

test.each<[string, () => Promise<Buffer>, number, string]>([
  ['text', async () => Buffer.from('power 300 kW'), 415, 'UNREADABLE_IMAGE'],
  ['an empty file', async () => Buffer.alloc(0), 415, 'UNREADABLE_IMAGE'],
  ['a cut file', async () => fs.readFileSync(samplePath('tires')).subarray(0, 5000), 415, 'UNREADABLE_IMAGE'],
  ['an image of 144 megapixels', () => claimingSize(12_000), 413, 'TOO_LARGE'],
  ['a photo of a wall', () => plainImage(1600, 1200).jpeg().toBuffer(), 422, 'UNKNOWN_PAGE'],
])('%s is refused', async (_input, makePhoto, status, code) => {
  const reply = await postPhoto(reader.url, await makePhoto()).expect(status)
  expect(reply.body.error.code).toBe(code)
})

// Windows has no signals, so there a stop is a kill.
const posixTest = process.platform === 'win32' ? test.skip : test

posixTest('the server exits cleanly when asked to stop', async () => {
  expect(await reader.stop()).toBe(0)
})

const linuxTest = process.platform === 'linux' ? test : test.skip

linuxTest('the server runs with the allocator’s settings, and does not outlive a killed command', async () => {
  const { pid } = await startReader({ settings: { CTC_READER_THREADS: '1', MALLOC_ARENA_MAX: undefined } })
  const server = `/proc/${parseInt(fs.readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8'))}`
  const variables = fs.readFileSync(`${server}/environ`, 'utf8').split('\0')
  process.kill(pid, 'SIGKILL')

  expect(variables).toEqual(expect.arrayContaining(['MALLOC_ARENA_MAX=1', 'MALLOC_MMAP_THRESHOLD_=1048576']))
  await until(() => !fs.existsSync(`${server}/exe`))
})
