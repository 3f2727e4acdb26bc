import fs from 'node:fs'
import { type Cause, CAUSE_MESSAGES, isTrusted, type PageType, ReadoutError } from '@ctc/contract'
import { range } from 'es-toolkit'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import { findCells } from '@/reader/image/edges'
import { decodePhoto } from '@/reader/image/photo'
import { samplePlane } from '@/reader/image/plane'
import { project } from '@/reader/image/projection'
import { straighten } from '@/reader/image/straighten'
import { drawPlate } from '../../../__scripts/pages/chrome'
import { drawPage } from '../../../__scripts/pages/drawPage'
import { PALETTES } from '../../../__scripts/pages/palettes'
import { Pen } from '../../../__scripts/pages/pen'
import { randomPage } from '../../../__scripts/pages/randomFolder'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import { drawTuningPage } from '../../../__scripts/pages/tuning/tuningPage'
import type { Conditions, SceneName } from '../../../__scripts/scenes/conditions'
import { photograph } from '../../../__scripts/scenes/photograph'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

/** Smaller than a phone's photos, to be quick. */
const shoot = (page: PageType, scene: SceneName, changes: Partial<Conditions>) =>
  photograph(fs.readFileSync(samplePath(page)), scene, 1, { widthPx: 1800, fill: 0.8, defocusPx: 0.6, ...changes })

describe('a page reads as it does from straight ahead', () => {
  test.each<[string, SceneName, Partial<Conditions>]>([
    ['from a side seat', 'sideSeat', { yawDeg: 35, fill: 0.7 }],
    ['on a curved screen', 'curved', { bend: 0.7, pitchDeg: 12 }],
  ])('%s', async (_, scene, changes) => {
    expectPage(await reader.read(await shoot('damping', scene, changes)), SAMPLE_LABELS.damping)
  })

  test('in a shaken photo, where what shows only once the shake is undone is in doubt', async () => {
    const readout = await reader.read(await shoot('damping', 'shaken', { shakePx: 9 }))
    expectPage(readout, SAMPLE_LABELS.damping, ['reboundFront', 'reboundRear', 'bumpRear'])
    expect(readout.fields.reboundRear).toMatchObject({ confidence: 0.5, cause: 'blurred' })
  })
})

test('a curved screen\'s rows are laid level from end to end', async () => {
  const photo = await decodePhoto(await shoot('damping', 'curved', { bend: 0.7, pitchDeg: 12, yawDeg: 0 }))
  const plane = straighten(photo, findCells(photo.overview), 0)
  const { width, height, data } = samplePlane(photo, plane, plane.content!, 400, 500)
  // The tab strip is the first white thing under the header.
  const isWhite = (x: number, y: number) => [0, 1, 2].every((channel) => data[3 * (y * width + x) + channel] > 190)
  const stripTop = (x: number) => range(height).find((y) => range(x, x + 12).every((along) => isWhite(along, y)))!
  const tops = [35, 110, 160, 270, 355].map(stripTop)
  expect(Math.max(...tops) - Math.min(...tops)).toBeLessThanOrEqual(5)
})

test.each([-3, 2, 3.5])('a digitally zoomed photo that is rolled by %d° is laid level', async (rollDeg) => {
  const changes = { widthPx: 2560, digitalZoom: 3, yawDeg: 0, pitchDeg: 0, rollDeg }
  const look = { ...SAMPLE_LOOK, palette: PALETTES.asphalt }
  const photo = await decodePhoto(await photograph(await drawPage(SAMPLE_BUILD, look, 'tires'), 'zoomed', 1, changes))
  const { toPhoto } = straighten(photo, findCells(photo.overview), 0)
  const [[left, leftY], [right, rightY]] = [-800, 800].map((x) => project(toPhoto, x, -400))
  expect(Math.atan2(leftY - rightY, right - left) * 180 / Math.PI).toBeCloseTo(rollDeg, 0)
})

test('a short, blurred value in the shape of a padlock is read, and not called locked', async () => {
  const { build, look } = randomPage(1023, 1, 'brakes')
  const { fields, locked } = await reader.read(await photograph(await drawPage(build, look, 'brakes'), 'zoomed', 1))
  expect([fields.brakePressure?.value, locked]).toEqual([0, []])
})

test('a row whose label glare has erased is found by its value', async () => {
  const glare = { create: { width: 220, height: 280, channels: 3, background: 'white' } } as const
  const { fields: clean } = await reader.read(fs.readFileSync(samplePath('gearing')))
  const top = Math.round(clean.gear2!.box![1] * 1080) - 10
  const page = sharp(samplePath('gearing')).composite([{ input: glare, left: 470, top }])
  const { fields } = await reader.read(await page.toBuffer())
  for (const key of ['gear2', 'gear3', 'gear4', 'gear5', 'gear6'] as const) {
    expect([key, fields[key]?.value, isTrusted(fields[key])]).toEqual([key, clean[key]!.value, true])
  }
})

test('from a side seat, a garage gives its own car, with each box on its value', async () => {
  const photo = await shoot('stats', 'sideSeat', { yawDeg: 35, fill: 0.7 })
  const { fields, cause } = await reader.read(photo, 'stats')
  for (const [key, value] of Object.entries({ ...SAMPLE_LABELS.stats.fields, name: '2002 Nissan Silvia Spec-R' })) {
    expect([key, fields[key].value, isTrusted(fields[key])]).toEqual([key, value, true])
  }
  expect(cause).toBeUndefined()

  const [left, top, right, bottom] = fields.weightKg!.box!.map((share, side) =>
    Math.round(share * (side % 2 ? 1350 : 1800)),
  )
  const blot = { create: { width: right - left, height: bottom - top, channels: 3, background: '#000' } } as const
  const blotted = await reader.read(await sharp(photo).composite([{ input: blot, left, top }]).toBuffer(), 'stats')
  expect(isTrusted(blotted.fields.weightKg)).toBe(false)
  expect(isTrusted(blotted.fields.powerKw)).toBe(true)
})

test.each<[Cause, SceneName, Partial<Conditions>]>([
  ['tooBright', 'darkRoom', { exposure: 7, defocusPx: 1 }],
  ['blurred', 'couch', { defocusPx: 3.5 }],
  ['tooFar', 'couch', { fill: 0.2 }],
  ['tooOblique', 'couch', { yawDeg: 62, fill: 0.55 }],
  ['cutOff', 'steady', { fill: 1.6, aim: [-0.18, -0.1] }],
])('a spoiled photo is %s', async (cause, scene, changes) => {
  const { outcome } = await reader.examine(await shoot('springs', scene, changes))
  if (outcome instanceof ReadoutError) {
    expect(outcome).toMatchObject({ photoCause: cause, message: expect.stringContaining(CAUSE_MESSAGES[cause]) })
  } else {
    expect(outcome.cause).toBe(cause)
  }
})

test('a smudge on one value of a sharp screen is that field\'s cause', async () => {
  const page = fs.readFileSync(samplePath('stats'))
  const { width, height } = await sharp(page).metadata()
  const [left, top, right, bottom] = (await reader.read(page)).fields.weightKg!.box!
    .map((share, side) => Math.round(share * (side % 2 ? height : width)))
  const digits = { left, top, width: Math.round(0.7 * (right - left)), height: bottom - top }
  const smudge = await sharp(page).extract(digits).blur(height / 400).toBuffer()
  const { fields } = await reader.read(await sharp(page).composite([{ input: smudge, left, top }]).toBuffer())
  expect(fields.weightKg?.cause).toBe('blurred')
  expect(fields.powerKw?.cause).toBeUndefined()
})

describe('of two screens in one photo, the name is that of the one whose values are read', () => {
  const OTHER = { ...SAMPLE_BUILD, car: { year: 2005, make: 'BMW', model: 'M3' } }

  test.each([
    ['side by side', { left: 1280, top: 0 }],
    ['one over the other', { left: 0, top: 720 }],
  ])('%s', async (_, place) => {
    const look = { ...SAMPLE_LOOK, screenHeightPx: 720 }
    const header = await sharp(await drawPage(OTHER, look, 'springs'))
      .extract({ left: 0, top: 0, width: 1280, height: 110 })
      .extend({ bottom: 610 + place.top, right: place.left })
      .toBuffer()
    const both = sharp(header).composite([{ input: await drawPage(SAMPLE_BUILD, look, 'springs'), ...place }])
    const { fields } = await reader.read(await both.toBuffer())
    expect(fields.name?.value).toBe('2002 Nissan Silvia Spec-R')
    expect(fields.springFront?.value).toBe(SAMPLE_LABELS.springs.fields.springFront)
  })
})

test('a page with Horizon\'s rows under Motorsport\'s title is refused', async () => {
  const scene = { pen: new Pen(SAMPLE_LOOK), look: SAMPLE_LOOK, build: SAMPLE_BUILD, random: seeded(1) }
  drawTuningPage(scene, 'springs')
  drawPlate(
    scene,
    'Tune Setup',
    { x: SAMPLE_LOOK.margin, y: 100, width: 330, height: 52 },
    SAMPLE_LOOK.palette.panel,
    1.3,
  )
  await expect(reader.read(await scene.pen.toPng())).rejects.toThrow('Forza Motorsport')
})
