import fs from 'node:fs'
import { type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'
import sharp from 'sharp'
import { createReader, type Reader } from '@/reader'
import { drawPage } from '../../../__scripts/pages/drawPage'
import { type Label, labelOf } from '../../../__scripts/pages/label'
import { Pen } from '../../../__scripts/pages/pen'
import { randomPage } from '../../../__scripts/pages/randomFolder'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from '../../../__scripts/pages/sample'
import { seeded } from '../../../__scripts/pages/seeded'
import type { Preview } from '../../../__scripts/pages/stats/figures'
import { drawUpgradeShop } from '../../../__scripts/pages/stats/statsPage'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import { samplePath } from '../samples'
import { READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

let reader: Reader
beforeAll(async () => {
  reader = await createReader({ threads: 2 })
})
afterAll(() => reader.close())

const plain = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '')

const expectFields = (readout: Readout, { fields }: Pick<Label, 'fields'>) => {
  for (const [key, truth] of Object.entries(fields)) {
    expect({ key, ...readout.fields[key] }).toMatchObject({
      key,
      value: typeof truth === 'number' ? expect.closeTo(truth, 0) : truth,
    })
    expect(readout.fields[key].confidence).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
  }
}

const expectCar = ({ candidates: [first] }: Readout, { car }: Pick<Label, 'car'>) => {
  expect(plain(first.label)).toBe(plain(`${car.year}${car.make}${car.model}`))
  expect(first.score).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
}

test.each(['garage', 'ratings', 'currentCar', 'upgradeShop', 'auction'] as const)(
  'a drawn %s screen in a random look',
  async (statsScreen) => {
    const { build, look } = randomPage(7, statsScreen.length, 'stats')
    const label = labelOf(build, { ...look, statsScreen }, 'stats', '')
    const readout = await reader.read(await drawPage(build, { ...look, statsScreen }, 'stats'), 'stats')
    expectFields(readout, label)
    expectCar(readout, label)
    expect(readout.panel).toBe(statsScreen === 'ratings' ? 'ratings' : 'specs')
  },
)

test('the Ratings view names its tires', async () => {
  const [build, look] = [
    { ...SAMPLE_BUILD, game: 'fh6', piValue: 702 },
    { ...SAMPLE_LOOK, statsScreen: 'ratings' },
  ] as const
  expectFields(await reader.read(await drawPage(build, look, 'stats'), 'stats'), { fields: { tires: 'semiSlick' } })
})

test.each<[Preview, string[]]>([
  [{ Weight: 'down', PWR: 'up' }, ['weightKg']],
  [{ Power: 'up', Torque: 'up', Front: 'down', PI: 'up' }, ['powerKw', 'frontWeightPct', 'piClass', 'piValue']],
])('the shop\'s preview of %j is not taken for the car', async (preview, previewed) => {
  const scene = { pen: new Pen(SAMPLE_LOOK), look: SAMPLE_LOOK, build: SAMPLE_BUILD, random: seeded(1) }
  drawUpgradeShop(scene, preview)
  const { fields, cause } = await reader.read(await scene.pen.toPng(), 'stats')
  const doubtful = Object.entries(fields).filter(([, { confidence }]) => confidence < TRUSTED_CONFIDENCE)
  expect(doubtful.map(([key, field]) => [key, field.cause])).toEqual(previewed.map((key) => [key, 'preview']))
  expect(cause).toBe('preview')
})

test('a grey photo of a garage names the selected car', async () => {
  const { look } = randomPage(7, 1, 'stats')
  const page = await drawPage(SAMPLE_BUILD, { ...look, statsScreen: 'garage' }, 'stats')
  expectCar(await reader.read(await sharp(page).greyscale().jpeg().toBuffer(), 'stats'), SAMPLE_BUILD)
})

test('no 1 is lost from a row of them in a narrow font', async () => {
  const build = { ...SAMPLE_BUILD, power: { ...SAMPLE_BUILD.power, value: 1114 } }
  const look = { ...SAMPLE_LOOK, font: 'barlow-condensed', boldValues: false, thousandsMark: '' } as const
  const { fields } = await reader.read(await drawPage(build, look, 'stats'), 'stats')
  expect(fields.powerKw?.value).toBe(labelOf(build, look, 'stats', '').fields.powerKw)
})

test('a tuning page names its car as the stats screen does', async () => {
  const { piClass, piValue } = SAMPLE_LABELS.stats.fields
  const readout = await reader.read(fs.readFileSync(samplePath('damping')), 'damping')
  expectFields(readout, { fields: { piClass, piValue, game: SAMPLE_LABELS.stats.game } })
  expectCar(readout, SAMPLE_LABELS.stats)
})

describeWithReference('the game\'s own stats screens', () => {
  const path = (file: string) => referencePath('screens/real', file)
  const labelFor = (file: string): Label =>
    JSON.parse(fs.readFileSync(path('labels.json'), 'utf8')).find((label: Label) => label.file === file)

  test.each([
    ['a Forza Edition whose name is cut', 'fh6-stats-01.jpg'],
    ['a name caught between its tail and its head', 'fh6-stats-02.jpg'],
    ['Buy Car in ratings mode', 'fh6-stats-28.png'],
    ['FH5\'s Car Select', 'fh5-stats-02.png'],
  ])('%s', async (_, file) => {
    const label = labelFor(file)
    const readout = await reader.read(fs.readFileSync(path(file)), 'stats')
    expectFields(readout, { fields: { ...label.fields, game: label.game } })
    expectCar(readout, label)
  })

  test('the selected card in another row and column', async () => {
    const file = 'fh6-stats-09.jpg'
    const places = [
      { left: 346, top: 181 },
      { left: 573, top: 525 },
    ]
    const cards = await Promise.all(
      places.map((place) =>
        sharp(path(file))
          .extract({ ...place, width: 232, height: 177 })
          .toBuffer(),
      ),
    )
    const swapped = await sharp(path(file))
      .composite(cards.map((input, index) => ({ input, ...places[1 - index] })))
      .png()
      .toBuffer()
    expectCar(await reader.read(swapped, 'stats'), labelFor(file))
  })

  test('a close-up of the panel', async () => {
    const file = 'fh6-stats-10.jpg'
    const readout = await reader.read(
      await sharp(path(file)).extract({ left: 140, top: 325, width: 215, height: 330 }).resize(860).toBuffer(),
      'stats',
    )
    expectFields(readout, labelFor(file))
    expect(readout.candidates).toEqual([])
  })
})
