import fs from 'node:fs'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import { createReader, type Reader } from '@/reader'
import { decodePhoto } from '@/reader/image/photo'
import { checkHeader } from '@/reader/image/photoHeader'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

/** The sample springs page at 1282 × 722, stored as an iPhone does: in tiles, on its side, with a rotation to apply. */
const heic = fs.readFileSync(path.join(__dirname, 'files/springs.heic'))

const plain = (width = 64, height = 64) => sharp({ create: { width, height, channels: 3, background: '#8a8078' } })

describe('reads', () => {
  let reader: Reader
  beforeAll(async () => {
    reader = await createReader({ threads: 2 })
  })
  afterAll(() => reader.close())

  test('HEIC', async () => {
    expectPage(await reader.read(heic), SAMPLE_LABELS.springs)
  })

  test.each([8, 10] as const)('AVIF of %i bits', async (bitdepth) => {
    const avif = await sharp(samplePath('springs')).resize(1280).avif({ bitdepth, effort: 0 }).toBuffer()
    expectPage(await reader.read(avif), SAMPLE_LABELS.springs)
  })
})

test('a HEIC comes out upright, and leaves sharp keeping nothing', async () => {
  expect((await decodePhoto(heic)).full).toMatchObject({ width: 1282, height: 722 })
  expect(sharp.cache().items.max).toBe(0)
})

test('a cut HEIC is refused', async () => {
  await expect(decodePhoto(heic.subarray(0, heic.length / 2))).rejects.toMatchObject({ code: 'UNREADABLE_IMAGE' })
})

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['JPEG XR', () => Buffer.from('II\xbc\x01'.padEnd(64, '\0'), 'latin1')],
  ['BMP', () => Buffer.from('BM'.padEnd(64, '\0'))],
  ['GIF', () => plain().gif().toBuffer()],
  ['TIFF', () => plain().tiff().toBuffer()],
])('%s is named, with what to do', async (name, file) => {
  await expect(decodePhoto(await file())).rejects.toMatchObject({
    code: 'UNREADABLE_IMAGE',
    message: `${name} images cannot be read. Convert this one to JPEG or PNG.`,
  })
})

describe('the header alone decides what is too costly', () => {
  const verdictOn = async (image: Sharp, width: number, height: number) => {
    const file = await image.toBuffer()
    const metadata = { ...await sharp(file).metadata(), width, height }
    jest.spyOn(sharp.prototype, 'metadata').mockResolvedValueOnce(metadata)
    return checkHeader(file).then(() => 'taken', ({ code }) => code)
  }

  test.each<[string, Sharp, number, number, string]>([
    ['a phone\'s 108 MP JPEG', plain().jpeg(), 12_000, 9000, 'taken'],
    ['the same, progressive', plain().jpeg({ progressive: true }), 12_000, 9000, 'TOO_LARGE'],
    ['a 50 MP progressive JPEG', plain().jpeg({ progressive: true }), 8192, 6144, 'taken'],
    ['the same in 4:4:4', plain().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }), 8192, 6144, 'TOO_LARGE'],
    ['a 50 MP CMYK JPEG', plain().toColourspace('cmyk').jpeg(), 8192, 6144, 'TOO_LARGE'],
    ['an 8K screenshot', plain().png(), 7680, 4320, 'taken'],
    ['a 119 MP PNG', plain().png(), 10_900, 10_900, 'TOO_LARGE'],
    ['a 50 MP 16-bit PNG', plain().toColourspace('rgb16').png(), 8192, 6144, 'TOO_LARGE'],
    ['an iPhone\'s 48 MP HEIC', { toBuffer: async () => heic } as never, 8064, 6048, 'taken'],
    ['a 12 MP HDR AVIF', plain().avif({ bitdepth: 10 }), 4032, 3024, 'taken'],
    ['a 50 MP AVIF', plain().avif(), 8192, 6144, 'TOO_LARGE'],
    ['a strip', plain().png(), 1_000_000, 40, 'UNKNOWN_PAGE'],
    ['a very wide image', plain().png(), 30_000, 1500, 'TOO_LARGE'],
  ])('%s', async (_name, image, width, height, verdict) => {
    expect(await verdictOn(image, width, height)).toBe(verdict)
  })
})

describe('a progressive JPEG', () => {
  const SCAN = Buffer.from([0xff, 0xda])

  /** The encoder writes ten scans, and this repeats the last. A comment and a trailer only seem to hold more. */
  const withScans = async (count: number) => {
    const jpeg = await plain().jpeg({ progressive: true }).toBuffer()
    const comment = Buffer.from([0xff, 0xfe, 0, 8, ...SCAN, 0, 2, 0xff, 0xd9])
    const repeats = Array(count - 10).fill(jpeg.subarray(jpeg.lastIndexOf(SCAN), -2))
    return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2, -2), ...repeats, jpeg.subarray(-2), jpeg])
  }

  test('of 32 scans is taken', async () => {
    expect((await checkHeader(await withScans(32))).width).toBe(64)
  })

  test('of 33 is refused, with the limit', async () => {
    await expect(checkHeader(await withScans(33)))
      .rejects.toMatchObject({ code: 'TOO_LARGE', message: expect.stringContaining('over 32 scans') })
  })
})
