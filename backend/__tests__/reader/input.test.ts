import fs from 'node:fs'
import { MAX_PHOTO_BYTES } from '@ctc/contract'
import sharp, { type Sharp } from 'sharp'
import { createReader, type Reader } from '@/reader'
import { chain, shift, turn } from '@/reader/image/projection'
import { warp } from '@/reader/image/raster'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

const page = fs.readFileSync(samplePath('springs'))
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#8a8078' } })

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

describe('reads the same as a clean photo', () => {
  const forms: Record<string, (image: Sharp) => Sharp> = {
    'turned by its EXIF': (image) => image.rotate(270).withMetadata({ orientation: 6 }).jpeg(),
    'on its left side': (image) => image.rotate(90).jpeg(),
    'on its right side': (image) => image.rotate(270).jpeg(),
    'upside down': (image) => image.rotate(180).jpeg(),
    askew: (image) => image.rotate(-17, { background: '#665' }).jpeg(),
    progressive: (image) => image.jpeg({ progressive: true }),
    grey: (image) => image.toColourspace('b-w').jpeg(),
    'in Display P3': (image) => image.withIccProfile('p3').jpeg(),
    'of 50 megapixels': (image) => image.resize(9440).jpeg(),
    'shrunk by a chat app': (image) => image.resize(1600).jpeg({ quality: 60 }),
    'a PNG with alpha': (image) => image.ensureAlpha(0.9).png(),
    'a 16-bit PNG': (image) => image.toColourspace('rgb16').png(),
    'a WebP': (image) => image.webp(),
  }

  test.each(Object.keys(forms))('%s', async (form) => {
    expectPage(await reader.read(await forms[form](sharp(page)).toBuffer(), 'springs'), SAMPLE_LABELS.springs)
  })

  test('taken from the side', async () => {
    const { data, info } = await sharp(page)
      .removeAlpha()
      .extend({ top: 4, right: 4, bottom: 4, left: 4 })
      .raw()
      .toBuffer({ resolveWithObject: true })
    const toScreen = chain(shift(info.width / 2, info.height / 2), [1, 0, 0, 0, 0.8, 0, -0.0002, 0, 1], turn(0.08))
    const photo = warp({ ...info, data }, toScreen, { left: -1400, right: 1000, top: -900, bottom: 900 }, 2400, 1800)
    expectPage(
      await reader.read(
        await sharp(photo.data, { raw: { ...photo, channels: 3 } })
          .jpeg()
          .toBuffer(),
      ),
      SAMPLE_LABELS.springs,
    )
  })

  test('far off in a cluttered room', async () => {
    const random = seeded(1)
    const things = Array.from(
      { length: 400 },
      () =>
        `<circle cx="${random.integer(0, 4000)}" cy="${random.integer(0, 3000)}" r="${random.integer(15, 120)}" `
        + `fill="#${random.hex(3)}"/>`,
    )
    const room = sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000">${things.join('')}</svg>`),
    )
    expectPage(
      await reader.read(
        await room
          .composite([{ input: page }])
          .jpeg()
          .toBuffer(),
      ),
      SAMPLE_LABELS.springs,
    )
  })

  test('under a wrong hint or none, side by side', async () => {
    for (const readout of await Promise.all([
      reader.read(page, 'stats'),
      reader.read(page, 'diff'),
      reader.read(page),
    ])) {
      expectPage(readout, SAMPLE_LABELS.springs)
    }
  })
})

describe('refuses', () => {
  const cases: [string, string, () => Buffer | Promise<Buffer>][] = [
    ['an empty file', 'UNREADABLE_IMAGE', () => Buffer.alloc(0)],
    ['text', 'UNREADABLE_IMAGE', () => Buffer.from('Front 30.0 PSI')],
    [
      'an SVG',
      'UNREADABLE_IMAGE',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'),
    ],
    ['a cut PNG', 'UNREADABLE_IMAGE', () => page.subarray(0, page.length / 2)],
    ['a cut JPEG', 'UNREADABLE_IMAGE', async () => (await sharp(page).jpeg().toBuffer()).subarray(0, 30_000)],
    ['a file over the limit', 'TOO_LARGE', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    // Cut short, so that only its header can have been read.
    [
      '121 megapixels',
      'TOO_LARGE',
      async () => (await blank(11_000, 11_000).jpeg({ optimiseCoding: false }).toBuffer()).subarray(0, 2000),
    ],
    ['a wall', 'UNKNOWN_PAGE', () => blank(1600, 1200).jpeg().toBuffer()],
    ['a single pixel', 'UNKNOWN_PAGE', () => blank(1, 1).png().toBuffer()],
    ['a sliver', 'UNKNOWN_PAGE', () => sharp(page).resize(60_000, 40, { fit: 'fill' }).png().toBuffer()],
  ]

  test.each(cases)('%s with %s', async (_name, code, file) => {
    await expect(reader.read(await file())).rejects.toMatchObject({ code })
  })
})

test('stops for a caller that has left, and serves the next', async () => {
  const controller = new AbortController()
  const reading = reader.read(page, 'springs', controller.signal)
  controller.abort(new Error('Gone'))
  await expect(reading).rejects.toThrow('Gone')
  expectPage(await reader.read(page), SAMPLE_LABELS.springs)
})
