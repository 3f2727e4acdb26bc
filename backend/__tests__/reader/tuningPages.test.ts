import fs from 'node:fs'
import { type BySlider, isTrusted, TRUSTED_CONFIDENCE, TUNING_PAGES, type TuningPage } from '@ctc/contract'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import type { Setting } from '../../../__scripts/pages/build'
import { drawPage } from '../../../__scripts/pages/drawPage'
import { labelOf } from '../../../__scripts/pages/label'
import type { Look } from '../../../__scripts/pages/look'
import { randomPage } from '../../../__scripts/pages/randomFolder'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { DESCRIBED_WORDING } from '../../../__scripts/pages/tuning/wording'
import { samplePath } from '../samples'
import { expectPage, READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

/** The sample car's page, with some settings and some of its look changed. */
const variant = async (
  page: TuningPage,
  changes: BySlider<Partial<Setting> | null>,
  lookChanges: Partial<Look> = {},
) => {
  const settings = Object.entries(SAMPLE_BUILD.settings).flatMap(([key, setting]) =>
    changes[key] === null ? [] : [[key, { ...setting, ...changes[key] }]],
  )
  const build = { ...SAMPLE_BUILD, settings: Object.fromEntries(settings) }
  const look = { ...SAMPLE_LOOK, ...lookChanges }
  return { image: await drawPage(build, look, page), label: labelOf(build, look, page, '') }
}

const SECTIONS = DESCRIBED_WORDING.sections
const worded = (sections: Partial<typeof SECTIONS>) =>
  ({ wording: { ...DESCRIBED_WORDING, sections: { ...SECTIONS, ...sections } } })

test.each(TUNING_PAGES)('reads the %s tab in a random look', async (page) => {
  const { build, look } = randomPage(3, 1, page)
  expectPage(await reader.read(await drawPage(build, look, page)), labelOf(build, look, page, ''))
})

describe('reads', () => {
  const cases: [string, ...Parameters<typeof variant>][] = [
    [
      'signs next to zero, with decimal commas',
      'alignment',
      { toeFront: { value: 0.1 }, toeRear: { value: -0.1 } },
      { decimalMark: ',' },
    ],
    [
      'knobs that all hide the same end',
      'aero',
      { aeroFront: { value: 155 }, aeroRear: { value: 245 } },
      { knob: 'disc' },
    ],
    [
      'values on the left, with their units',
      'springs',
      { rideHeightFront: { value: 4.3 } },
      { valueSide: 'left', unitPlace: 'value' },
    ],
    [
      'thousands set off by a point',
      'springs',
      { springFront: { value: 1252.1 } },
      { decimalMark: ',', thousandsMark: '.' },
    ],
    [
      'thousands set off by a space',
      'springs',
      { springFront: { value: 1111.1 } },
      { thousandsMark: ' ', valueSide: 'left', font: 'lato' },
    ],
    ['one padlock, on the left', 'antiroll', { antirollRear: { locked: true } }, { padlockSide: 'left' }],
    ['a page of padlocks', 'brakes', { brakeBalance: { locked: true }, brakePressure: { locked: true } }],
    ['a scrolled list of gears', 'gearing', { finalDrive: null, gear1: null, gear2: null }],
    ['bump above rebound', 'damping', {}, worded({ damping: SECTIONS.damping.toReversed() })],
    ['an unknown heading, by its tab', 'aero', {}, worded({ aero: [{ ...SECTIONS.aero[0], heading: 'Wings' }] })],
    ['pressures off the step', 'tires', { tirePressureFront: { value: 30.2 }, tirePressureRear: { value: 31.7 } }],
    [
      'springs without decimals',
      'springs',
      { springFront: { value: 743, decimals: 0 }, springRear: { value: 688, decimals: 0 } },
    ],
    [
      'fills without knobs, among markers, one of them full',
      'springs',
      { rideHeightRear: { value: 6.5 } },
      { knob: 'none', hasTrimmings: true },
    ],
    [
      'a last 1 before the unit, among other decimals',
      'tires',
      { tirePressureFront: { value: 26.31, decimals: 2 }, tirePressureRear: { value: 37.67, decimals: 2 } },
      { unitPlace: 'value' },
    ],
    [
      'more decimals on the only open row',
      'aero',
      { aeroFront: { value: 117.7, decimals: 1 }, aeroRear: { locked: true } },
    ],
    ['a padlock in a ring', 'aero', { aeroFront: { locked: true } }, { padlock: 'ringed' }],
    ['British spelling in capitals', 'tires', {}, { tireWord: 'Tyre', capitals: true }],
  ]

  test.each(cases)('%s', async (_name, ...change) => {
    const { image, label } = await variant(...change)
    expectPage(await reader.read(image), label)
  })
})

test('gives the top speed, the header, and only the ranges that every car shares', async () => {
  const [gearing, springs] = await Promise.all([
    reader.read(fs.readFileSync(samplePath('gearing'))),
    reader.read(fs.readFileSync(samplePath('springs'))),
  ])
  expect(gearing.fields.topSpeed).toMatchObject({ value: 176.4, unit: 'mph' })
  expect(gearing.fields.graphEndSpeed).toMatchObject({ value: 216, unit: 'mph' })
  expect(gearing.candidates[0].label).toBe('2002 Nissan Silvia Spec-R')
  expect(gearing.ranges).toEqual(SAMPLE_LABELS.gearing.trueRanges)
  expect(springs.ranges).toEqual({})
})

test('gives Mech. Balance, and where in the photo each value stands', async () => {
  const { fields } = await reader.read(fs.readFileSync(samplePath('antiroll')))
  expect(fields.mechBalance?.value).toBe(0.52)
  expect(fields.mechBalance?.confidence).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
  expect(fields.antirollFront?.box).toEqual([0.674, 0.277, 0.712, 0.305].map((share) => expect.closeTo(share, 1.8)))
})

test.each(['ring', 'none'] as const)('a smudged value is missing and not locked, with the knob %s', async (knob) => {
  const { image } = await variant('diff', { diffRearDecel: { value: 5 } }, { knob })
  const smudge = await sharp(image).extract({ left: 1310, top: 355, width: 72, height: 44 }).blur(6).toBuffer()
  const smudged = await sharp(image).composite([{ input: smudge, left: 1310, top: 355 }]).toBuffer()
  const { fields, locked } = await reader.read(smudged)
  expect(fields.diffRearAccel?.value).toBe(28)
  expect(fields.diffRearDecel?.confidence ?? 0).toBeLessThan(TRUSTED_CONFIDENCE)
  expect(locked).toEqual([])
})

test('a value that is far out of focus comes back doubtful, with its place', async () => {
  const { image } = await variant('springs', {})
  const { box } = (await reader.read(image)).fields.springFront!
  const place = { left: Math.round(box![0] * 1920) - 8, top: Math.round(box![1] * 1080) - 4, width: 102, height: 38 }
  const smudge = await sharp(image).extract(place).blur({ sigma: 4.5, minAmplitude: 0.01 }).toBuffer()
  const { fields } = await reader.read(await sharp(image).composite([{ input: smudge, ...place }]).toBuffer())
  expect(fields.springFront).toMatchObject({ value: 742.5, box: box!.map((share) => expect.closeTo(share, 1.7)) })
  expect(fields.springFront!.confidence).toBeLessThan(TRUSTED_CONFIDENCE)
})

test('places the knobs on tracks that are long for the size of their labels', async () => {
  const { image, label } = await variant('springs', {}, { textSize: 15 })
  expect((await reader.read(image)).fields.springFront?.position).toBeCloseTo(label.positions!.springFront!, 1.5)
})

test('refuses a page that reads well but is Forza Motorsport\'s', async () => {
  const { image } = await variant('springs', {}, { wording: { ...DESCRIBED_WORDING, title: 'Tune Setup' } })
  await expect(reader.read(image)).rejects.toThrow('Motorsport')
})

test('finds the top speed in the narrowest font', async () => {
  const { image } = await variant('gearing', {}, { font: 'oswald', textSize: 22 })
  expect((await reader.read(image)).fields.topSpeed).toMatchObject({ value: 176.4, unit: 'mph' })
})

test('never trusts twin ones that merged in a narrow font', async () => {
  const { image, label } = await variant(
    'springs',
    { springFront: { value: 1111.1 }, springRear: { value: 311.7 } },
    { font: 'barlow-condensed', boldValues: false, textSize: 22 },
  )
  const { fields } = await reader.read(await sharp(image).blur(0.8).toBuffer())
  for (const key of ['springFront', 'springRear'] as const) {
    expect(fields[key]!.value === label.fields[key] || fields[key]!.confidence < TRUSTED_CONFIDENCE).toBe(true)
  }
})

test('doubts a positive angle whose track is lost to glare, as its minus may be', async () => {
  const { image } = await variant('alignment', { camberRear: { value: 1.2 }, toeFront: { value: -0.3 } })
  const { fields: clean } = await reader.read(image)
  const glare = { create: { width: 560, height: 48, channels: 3, background: 'white' } } as const
  const overTracks = [clean.camberRear!, clean.toeFront!]
    .map(({ box }) => ({ input: glare, left: 730, top: Math.round(box![1] * 1080) - 9 }))
  const { fields } = await reader.read(await sharp(image).composite(overTracks).toBuffer())
  expect([clean.camberRear, fields.camberRear, fields.toeFront].map((field) => [field!.value, isTrusted(field)]))
    .toEqual([[1.2, true], [1.2, false], [-0.3, true]])
})

test('doubts the rows that print fewer decimals than a neighbour, as they may have lost one', async () => {
  const { image } = await variant('damping', { bumpFront: { value: 7.43, decimals: 2 } })
  const { fields } = await reader.read(image)
  expect([fields.reboundRear?.value, isTrusted(fields.reboundRear)]).toEqual([10.9, false])
})

test('never trusts a point that no row prints, where whole numbers would do as well', async () => {
  const range = { min: 500, max: 2500 }
  const springs = { springFront: { value: 1723, decimals: 0, range }, springRear: { value: 2064, decimals: 0, range } }
  const { springRear } = (await reader.read((await variant('springs', springs, { thousandsMark: '' })).image)).fields
  expect(springRear!.value === 2064 || !isTrusted(springRear)).toBe(true)
})

test('doubts a value that its knob contradicts', async () => {
  const { image } = await variant('antiroll', { antirollFront: { range: { min: 1, max: 30 } } })
  const { fields } = await reader.read(image)
  expect(fields.antirollFront?.value).toBe(24.6)
  expect(fields.antirollFront?.confidence).toBeLessThan(TRUSTED_CONFIDENCE)
  expect(fields.antirollRear?.confidence).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
})

describe('a close-up', () => {
  const { margin, performanceWidth, descriptionWidth } = SAMPLE_LOOK
  const sliders = {
    left: margin + performanceWidth,
    top: 205,
    width: 1920 - 2 * margin - performanceWidth - descriptionWidth,
    height: 260,
  }
  const closeUp = (width: number) =>
    sharp(samplePath('aero'))
      .extract({ ...sliders, width })
      .resize(3000)
      .jpeg()
      .toBuffer()

  test('of only the sliders reads, and names no car', async () => {
    const readout = await reader.read(await closeUp(sliders.width))
    expectPage(readout, SAMPLE_LABELS.aero)
    expect(readout.candidates).toEqual([])
  })

  test.each([38, 44, 90])(
    'that cuts %i px off the values trusts none of them, and invents no padlock',
    async (cutPx) => {
      const { fields, locked } = await reader.read(await closeUp(sliders.width - cutPx))
      expect(Math.max(fields.aeroFront?.confidence ?? 0, fields.aeroRear?.confidence ?? 0)).toBeLessThan(
        TRUSTED_CONFIDENCE,
      )
      expect(locked).toEqual([])
    },
  )
})
