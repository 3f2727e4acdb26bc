import fs from 'node:fs'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import { findBands } from '@/reader/image/bands'
import { findCells } from '@/reader/image/edges'
import { decodePhoto } from '@/reader/image/photo'
import { SAMPLE_LABELS } from '../../../__scripts/pages/sample'
import type { Bands } from '../../../__scripts/scenes/conditions'
import { photograph } from '../../../__scripts/scenes/photograph'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

const banded = (bands: Partial<Bands>) => photograph(fs.readFileSync(samplePath('springs')), 'steady', 1, {
  bands: { depth: 0.4, period: 0.025, hardness: 1, thinness: 0, slope: 0.02, ...bands },
})

test.each<[string, Partial<Bands>, turnDeg: number]>([
  ['soft ones, a text height apart', {}, 0],
  ['hard ones, a quarter of the screen apart', { period: 0.25, hardness: 8 }, 0],
  ['thin ones, in a sideways photo', { period: 0.05, hardness: 4, thinness: 0.5 }, 90],
])('bands are divided out: %s', async (_, bands, turnDeg) => {
  expectPage(await reader.read(await sharp(await banded(bands)).rotate(turnDeg).toBuffer()), SAMPLE_LABELS.springs)
})

test('bands that leave no light are named as the cause', async () => {
  const { outcome } = await reader.examine(await banded({ depth: 1, period: 0.1, hardness: 8 }))
  expect('photoCause' in outcome ? outcome.photoCause : outcome.cause).toBe('banded')
})

test('a list of gears is not taken for bands', async () => {
  const list = sharp(samplePath('gearing')).extract({ left: 60, top: 200, width: 1400, height: 480 })
  const photo = await decodePhoto(await list.toBuffer())
  expect(findBands(photo, findCells(photo.overview))).toBeUndefined()
})
