import { GEAR_KEYS, scaleOf, TRUSTED_CONFIDENCE } from '@ctc/contract'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import type { Build } from '../../../__scripts/pages/build'
import { drawPage } from '../../../__scripts/pages/drawPage'
import type { Look } from '../../../__scripts/pages/look'
import { PALETTES } from '../../../__scripts/pages/palettes'
import { SAMPLE_BUILD, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { describeWithReference, referencePath } from '../../../__tests__/reference'

jest.setTimeout(120_000)

const SIX_GEARS = [4.14, 2.67, 1.82, 1.33, 1, 0.8]
const TEN_GEARS = [4.8, 3.4, 2.6, 2.08, 1.7, 1.42, 1.2, 1.02, 0.88, 0.77]
/** The graph's place on the sample's Gearing tab. */
const GRAPH = { left: 1400, top: 580, width: 440, height: 404 }

const gearbox = (ratios: number[], locked = false): Pick<Build, 'settings'> => ({
  settings: {
    finalDrive: SAMPLE_BUILD.settings.finalDrive,
    ...Object.fromEntries(
      ratios.map((value, gear) => [GEAR_KEYS[gear], { value, range: scaleOf('gear1').range, locked }]),
    ),
  },
})

const gearingTab = (build: Partial<Build>, look: Partial<Look> = {}) => {
  const topSpeed = Math.min(Number(SAMPLE_BUILD.topSpeed), build.topGearSpeed ?? Infinity)
  return drawPage({ ...SAMPLE_BUILD, topSpeed, ...build }, { ...SAMPLE_LOOK, ...look }, 'gearing')
}

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

const topGearSpeedOn = async (page: Buffer) => (await reader.read(page, 'gearing')).fields.topGearSpeed

const expectTrusted = async (page: Buffer, speed: number, unit: string) => {
  const field = await topGearSpeedOn(page)
  expect(field?.unit).toBe(unit)
  expect(Math.abs(field!.value / speed - 1)).toBeLessThan(0.03)
  expect(field!.confidence).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
}

describe('top gear\'s speed, on an axis that ends at 216', () => {
  test.each<[string, Partial<Build>, Partial<Look>?]>([
    ['six gears in view', { topGearSpeed: 205 }, {}],
    ['top gear running off the axis', { topGearSpeed: 250 }, {}],
    ['three gears wholly off the axis', { ...gearbox(TEN_GEARS), topGearSpeed: 340 }, {}],
    ['locked gears', { ...gearbox(SIX_GEARS, true), topGearSpeed: 170 }, {}],
    ['locked gears, the top one running off', { ...gearbox(SIX_GEARS, true), topGearSpeed: 236 }, {}],
    ['no number at the middle', { topGearSpeed: 190 }, { numbersMidAxis: false }],
    [
      'a graph right under the rows, whose limiter is no gear\'s track',
      { ...gearbox([4.17, 0.86]), topGearSpeed: 145 },
      { numbersMidAxis: false, graph: { ...SAMPLE_LOOK.graph, banded: true, underSliders: true } },
    ],
    ['a single gear', { ...gearbox([1.2]), topGearSpeed: 150 }, {}],
    ['a single locked gear that runs off', { ...gearbox([1.2], true), topGearSpeed: 270 }, {}],
    ['a very short first gear', { ...gearbox([6, 1.43, 0.48]), topGearSpeed: 245 }, {}],
    [
      'a very short first gear, all locked',
      { ...gearbox([6, 1.56, 0.48], true), topGearSpeed: 198 },
      { graph: { ...SAMPLE_LOOK.graph, banded: true } },
    ],
    ['two top gears set alike', { ...gearbox([3, 2, 1.4, 1, 1]), topGearSpeed: 190 }, {}],
    ['dark lines on a light panel', { topGearSpeed: 180 }, { palette: PALETTES.paper, font: 'oswald' }],
    [
      'numbers on bands, at 720p',
      { topGearSpeed: 214 },
      { palette: PALETTES.fiesta, screenHeightPx: 720, graph: { ...SAMPLE_LOOK.graph, banded: true } },
    ],
    [
      'a wide graph under the sliders',
      { ...gearbox([3, 2, 1.4, 1]), topGearSpeed: 190 },
      { graph: { ...SAMPLE_LOOK.graph, underSliders: true } },
    ],
    ['a green limiter', { topGearSpeed: 160 }, { graph: { ...SAMPLE_LOOK.graph, limiterColour: '#30d060' } }],
    [
      'the unit only in the caption',
      { speedUnit: 'km/h', topSpeed: 'SIMULATING...', topGearSpeed: 199 },
      { capitals: true },
    ],
  ])('%s', async (_name, build, look) => {
    await expectTrusted(await gearingTab(build, look), build.topGearSpeed!, build.speedUnit ?? 'mph')
  })

  test('is doubted when the panel says that the car goes far faster', async () => {
    expect((await topGearSpeedOn(await gearingTab({ topGearSpeed: 120, topSpeed: 176.4 })))?.confidence).toBeLessThan(
      TRUSTED_CONFIDENCE,
    )
  })

  test('is not guessed when a locked top gear is wholly off the axis', async () => {
    expect(await topGearSpeedOn(await gearingTab({ ...gearbox(TEN_GEARS, true), topGearSpeed: 340 }))).toBeUndefined()
  })

  test('is doubted when the last rows are lost to glare, and their gears are measured from the graph', async () => {
    const glare = { create: { width: 940, height: 124, channels: 3, background: 'white' } } as const
    const { fields } = await reader.read(
      await sharp(await gearingTab({}))
        .composite([{ input: glare, left: 460, top: 594 }])
        .toBuffer(),
    )
    expect(fields.gear4).toMatchObject({ value: 1.33 })
    expect(fields.gear5?.value).toBeCloseTo(1, 1)
    expect(fields.gear6?.value).toBeCloseTo(0.8, 1)
    expect(fields.gear7).toBeUndefined()
    for (const field of [fields.gear5, fields.gear6, fields.topGearSpeed]) {
      expect(field?.confidence).toBeLessThan(TRUSTED_CONFIDENCE)
    }
  })

  test('is absent from a shot without the graph', async () => {
    const { fields } = await reader.read(
      await sharp(await gearingTab({}))
        .extract({ left: 0, top: 0, width: GRAPH.left, height: 1080 })
        .toBuffer(),
    )
    expect(fields.gear6?.value).toBe(0.8)
    expect(fields.topGearSpeed).toBeUndefined()
  })
})

describeWithReference('real gear graphs, each set into a Gearing tab with six locked gears', () => {
  test.each([
    ['fh4-gearing-01.png', 273, 'km/h'],
    ['fh4-gearing-02.jpg', 146, 'mph'],
    ['fh4-gearing-03.jpg', 143, 'mph'],
    ['fh3-gearing-01.jpg', 384, 'km/h'],
  ] as const)('%s', async (file, speed, speedUnit) => {
    const graph = await sharp(referencePath('screens/graphs', file))
      .resize(GRAPH.width, GRAPH.height, { fit: 'contain', background: '#333' })
      .toBuffer()
    const tab = sharp(await gearingTab({ ...gearbox(SIX_GEARS, true), speedUnit, topGearSpeed: speed }))
    await expectTrusted(
      await tab.composite([{ input: graph, left: GRAPH.left, top: GRAPH.top }]).toBuffer(),
      speed,
      speedUnit,
    )
  })
})
