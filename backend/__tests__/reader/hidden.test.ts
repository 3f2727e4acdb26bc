import fs from 'node:fs'
import { type FieldKey, isTrusted, type PageType, slidersOn, type TuningPage } from '@ctc/contract'
import { memoize } from 'es-toolkit'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import { drawPage } from '../../../__scripts/pages/drawPage'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import { type CoverName, withCover } from '../../../__scripts/scenes/covers'
import { betweenTabs, type Moment } from '../../../__scripts/scenes/tabChanges'
import { samplePath } from '../samples'
import { READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

const SMALL_LOOK = { ...SAMPLE_LOOK, screenHeightPx: 720 }

const sample = (page: PageType) => fs.readFileSync(samplePath(page))
const clean = memoize((page: PageType) => reader.read(sample(page), page))

const blotted = (page: Buffer, background: string, left: number, top: number, width: number, height: number) =>
  sharp(page).composite([{ input: { create: { width, height, channels: 3, background } }, left, top }])
    .jpeg({ quality: 95 })
    .toBuffer()

describe('a value that does not stand clear', () => {
  test.each<[CoverName, PageType, FieldKey, along: number, side: number, neighbour: FieldKey]>([
    ['cursor', 'aero', 'aeroRear', 0.25, -1, 'aeroFront'],
    ['finger', 'aero', 'aeroRear', 0.62, 1, 'aeroFront'],
  ])('is doubted beside a %s on the %s page', async (name, page, key, along, side, neighbour) => {
    const { box } = (await clean(page)).fields[key]!
    const { fields, cause } = await reader.read(await withCover(sample(page), box!, seeded(1), { name, along, side }))
    expect([isTrusted(fields[key]), isTrusted(fields[neighbour]), cause]).toEqual([false, true, 'covered'])
  })

  test('is doubted where a notice nearly as dark as the panel hides a weight\'s thousands', async () => {
    const [left, top] = (await clean('stats')).fields.weightKg!.box!
    const heavy = await drawPage({ ...SAMPLE_BUILD, weight: { value: 4892, unit: 'lb' } }, SAMPLE_LOOK, 'stats')
    const page = await blotted(heavy, '#222833', Math.round(left * 1920) - 30, Math.round(top * 1080) - 3, 57, 38)
    const { weightKg, powerKw } = (await reader.read(page, 'stats')).fields
    expect(weightKg!.printed!.value).toBe(892)
    expect([isTrusted(weightKg), weightKg!.cause, isTrusted(powerKw)]).toEqual([false, 'covered', true])
  })
})

test.each([{ locked: true }, { value: 150 }])('a notice that shows %j says nothing of its row', async (shown) => {
  const aeroRear = { ...SAMPLE_BUILD.settings.aeroRear!, ...shown }
  const settings = { ...SAMPLE_BUILD.settings, aeroRear }
  const other = await drawPage({ ...SAMPLE_BUILD, settings }, SAMPLE_LOOK, 'aero')
  const place = { left: 1270, top: Math.round((await clean('aero')).fields.aeroRear!.box![1] * 1080) - 10 }
  const notice = await sharp(other).extract({ ...place, width: 115, height: 50 }).negate({ alpha: false }).toBuffer()
  const page = await sharp(sample('aero')).composite([{ input: notice, ...place }]).toBuffer()
  const { fields, locked, cause } = await reader.read(page)
  expect([isTrusted(fields.aeroRear), locked, cause]).toEqual([false, [], 'covered'])
})

describe('with a cursor on its track, a knob', () => {
  const TRUE_PLACE = SAMPLE_LABELS.springs.positions.springFront!
  const knobOf = async (page: Buffer) => {
    const [, top, , bottom] = (await clean('springs')).fields.springFront!.box!
    const pointed = await withCover(page, [0.6, top, 0.6, bottom], seeded(3), { name: 'cursor', along: 0, side: 1 })
    return (await reader.read(pointed)).fields.springFront!.position
  }

  test('is where the fill ends', async () => {
    expect(await knobOf(sample('springs'))).toBeCloseTo(TRUE_PLACE, 1.5)
  })

  test('is never the cursor, though there is no fill to tell them apart', async () => {
    const look = { ...SMALL_LOOK, track: { ...SAMPLE_LOOK.track, filled: false } }
    expect(await knobOf(await drawPage(SAMPLE_BUILD, look, 'springs')) ?? TRUE_PLACE).toBeCloseTo(TRUE_PLACE, 1.5)
  })
})

describe('the list of gears', () => {
  const topOf = async (key: FieldKey) => Math.round((await clean('gearing')).fields[key]!.box![1] * 1080) - 12

  test('is seen to end, and the graph has a line for each', async () => {
    const { gearList, unread } = await clean('gearing')
    expect([gearList, unread]).toEqual([{ endSeen: true, graphLines: 6 }, undefined])
  })

  test('keeps the rows whose values are hidden', async () => {
    expect(await reader.read(await blotted(sample('gearing'), '#503828', 1200, await topOf('gear6'), 700, 400)))
      .toMatchObject({ unread: ['gear6'], locked: [], cause: 'covered' })
  })

  test('is not seen to end where something hides its last row whole', async () => {
    const page = await blotted(sample('gearing'), '#000', 0, await topOf('gear6'), 1920, 200)
    const { fields, gearList } = await reader.read(page)
    expect([isTrusted(fields.gear5), gearList?.endSeen]).toEqual([true, false])
  })
})

test.each<[Moment['name'], TuningPage[], number]>([
  ['fading', ['springs', 'damping'], 0.3],
  ['torn', ['aero', 'damping'], 0.33],
  ['torn', ['springs', 'antiroll'], 0.33],
  ['sliding', ['damping', 'springs'], 0.42],
])('a tab that is %s between %j gives no slider that is trusted', async (name, pages, progress) => {
  const { pageType, fields, cause }
    = await reader.read(await betweenTabs(SAMPLE_BUILD, SMALL_LOOK, pages, { name, progress }))
  const trusted = slidersOn(pageType).filter((key) => isTrusted(fields[key]))
  expect([trusted, cause]).toEqual([[], 'covered'])
})
