import fs from 'node:fs'
import { createReader, type Reader } from '@/reader'
import { decodePhoto } from '@/reader/image/photo'
import { loadModels } from '@/reader/ocr/models'
import { openScreen } from '@/reader/openScreen'
import { likeness } from '@/reader/ocr/words'
import { marksBeside } from '@/reader/tuning/marks'
import { measureLines } from '@/reader/tuning/sliders'
import { describeWithReference, referencePath } from '../../../__tests__/reference'
import { READING_TIMEOUT_MS } from './expectPage'

jest.setTimeout(READING_TIMEOUT_MS)

const screenshot = (file: string) => fs.readFileSync(referencePath('screens/real', file))

describeWithReference('the sliders of the game\'s settings pages', () => {
  test.each<[string, Record<string, number>]>([
    ['fh6-other-05.png', { 'HUD Safe Frame Horizontal': 0.072, 'HUD Safe Frame Vertical': 0.371 }],
    [
      'fh5-other-01.png',
      {
        'Cockpit Drift Camera Sensitivity': 0.5,
        'Cockpit Drift Camera Look Speed': 0.25,
        'Cockpit Drift Camera Range': 1,
      },
    ],
  ])('%s has its knobs found and its values set apart', async (file, positions) => {
    const models = await loadModels(2)
    try {
      const screen = await openScreen(models, await decodePhoto(screenshot(file)))
      const lines = await screen.read(screen.boxes, 'skim')
      const labels = Object.keys(positions).map((words) => lines.find(({ text }) => likeness(text, words) > 0.85)!)
      const measured = await measureLines(screen, labels)
      for (const [index, position] of Object.values(positions).entries()) {
        const line = measured[index]
        const [{ start, end }] = marksBeside(line, line.track!, line.knob)
        expect(Math.abs(line.position! - position)).toBeLessThanOrEqual(0.02)
        expect((await screen.read([line.strip.toBox(start, end)]))[0].text).toMatch(/^(5|9|50|25|100)$/)
      }
    } finally {
      await models.close()
    }
  })
})

describeWithReference('real screens that are none of the ten pages', () => {
  let reader: Reader
  beforeAll(async () => {
    reader = await createReader({ threads: 2 })
  })
  afterAll(() => reader.close())

  test.each([
    ['fh6-other-01.jpg', 'UNKNOWN_PAGE', /not a car's stats/],
    ['fh6-other-05.png', 'UNKNOWN_PAGE', /not a car's stats/],
    ['fm2023-other-01.png', 'UNKNOWN_PAGE', /Motorsport/],
    ['fh6-stats-32.png', 'UNSUPPORTED_LANGUAGE', /English/],
  ])('%s is refused as %s', async (file, code, message) => {
    await expect(reader.read(screenshot(file))).rejects.toMatchObject({ code, message: expect.stringMatching(message) })
  })
})
