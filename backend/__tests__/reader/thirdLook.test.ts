import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { pool, readTwice } from '@/reader/ocr/consensus'
import { FIGURES, readFigure } from '@/reader/stats/figure'
import { formatsOf } from '@/reader/tuning/formats'
import { decodeValue } from '@/reader/tuning/printed'
import { fakeReading, fakeScreen } from './fakeScreen'

const BOX = { left: 300, right: 400, top: 300, bottom: 330 }

/**
 * A screen whose first two looks see `blurred`, with some doubt of its third character, and whose next sees `enlarged`
 * clearly.
 */
const screenSeeing = (blurred: string, enlarged: string) => {
  let looks = 0
  const read = async () => {
    const isBlurred = looks++ < 2
    const reading = fakeReading({ box: BOX, text: isBlurred ? blurred : enlarged, probability: 1 })
    if (isBlurred) {
      reading.characters[2].probability = 0.75
      reading.steps[4] = [[blurred[2], 0.75], ['6', 0.25]]
    }
    return [reading]
  }
  return { ...fakeScreen([]), read }
}

const spring = async (enlarged: string) =>
  pool(
    (await readTwice(screenSeeing('478.5', enlarged), BOX)).map((reading) =>
      decodeValue(reading, formatsOf('springFront')),
    ),
  )[0]

const power = (enlarged: string) => readFigure(screenSeeing('478kW', enlarged), FIGURES[0], BOX)

test.each([
  ['a spring', () => spring('476.5'), 476.5],
  ['power', () => power('476kW'), 476],
])('%s is doubted when an enlarged look corrects a digit on which two agreed', async (_, read, value) => {
  const best = await read()
  expect(best.value).toBe(value)
  expect(best.probability).toBeLessThan(TRUSTED_CONFIDENCE)
})

test.each([
  ['a spring', () => spring('478.5'), 478.5],
  ['power', () => power('478kW'), 478],
])('%s stays trusted when the enlarged look agrees', async (_, read, value) => {
  const best = await read()
  expect(best.value).toBe(value)
  expect(best.probability).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
})
