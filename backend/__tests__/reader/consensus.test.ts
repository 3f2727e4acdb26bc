import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decodeValue, type Format, supportFrom } from '@/reader/ocr/printed'
import { type Step, toReading } from '@/reader/ocr/reading'
import { formatOf } from '@/reader/tuning/formats'
import { fakeReading, fakeScreen } from './fakeScreen'

const BOX = { left: 300, right: 400, top: 300, bottom: 330 }

/** "47[86]" is 478, whose last digit may be a 6. */
const stepsOf = (text: string): Step[] => text.match(/\[..\]|./g)!.flatMap((part): Step[] => [
  part.length > 1 ? [[part[1], 0.75], [part[2], 0.25]] : [[part, 1]],
  [['', 1]],
])

/** A screen whose looks see these texts in turn, and the last one from then on. */
const screenSeeing = (...texts: string[]) => ({
  ...fakeScreen([]),
  read: jest.fn(async () => [toReading(BOX, stepsOf(texts.length > 1 ? texts.shift()! : texts[0]))]),
})

const SPRING = formatOf('springFront', 'kgf/mm')
const DAMPER = formatOf('bumpFront')

const read = (screen: ReturnType<typeof screenSeeing>, format: Format, knobAt?: number) => readValue(screen, BOX, {
  decode: (reading) => decodeValue(reading, [format]),
  support: (value) => supportFrom(format, value)
    * (knobAt === undefined ? 1 : Math.abs(value - knobAt) < 0.6 ? SUPPORT.borneOut : SUPPORT.contradicted),
})

test.each<[string, string[], Format, number | undefined, number, boolean]>([
  ['a third look that agrees', ['47[86].5', '47[86].5', '478.5'], SPRING, undefined, 478.5, true],
  ['a third look that corrects a digit', ['47[86].5', '47[86].5', '476.5'], SPRING, undefined, 476.5, false],
  ['two looks that differ', ['478.5', '476.5', '478.5'], SPRING, undefined, 478.5, false],
  ['twin ones that only the wide look parts', ['31.7', '31.7', '311.7'], SPRING, undefined, 311.7, false],
  ['a third look that makes out nothing', ['47[86].5', '47[86].5', '#'], SPRING, undefined, 478.5, true],
  ['one look alone that makes out a value', ['478.5', '#', '#'], SPRING, undefined, 478.5, false],
  ['a point that looks like a colon', ['478:5'], SPRING, undefined, 478.5, true],
  ['a lone one in every look', ['31.7'], SPRING, undefined, 31.7, true],
  ['a knob that the digits allow', ['1.1', '11.2'], DAMPER, 11.3, 11.2, false],
  ['a knob that shows a lost 1', ['1.2', '11.2'], DAMPER, 11.3, 11.2, true],
  ['a knob that places a lost point', ['74'], DAMPER, 7.4, 7.4, true],
  ['a lost point that must be there', ['1222'], SPRING, undefined, 122.2, true],
  ['a lost point, or a lost last digit', ['512'], SPRING, undefined, 51.2, false],
  ['a knob elsewhere', ['7.4'], DAMPER, 14, 7.4, false],
  ['a lost last digit, which no knob shows', ['7'], DAMPER, 7.2, 7, false],
  ['a plain number off the step', ['24.63'], formatOf('antirollFront'), 24.6, 24.63, true],
  ['a blurred number off the step', ['24.6[80]'], formatOf('antirollFront'), 24.6, 24.6, true],
])('%s', async (_name, texts, format, knobAt, value, isTrusted) => {
  const best = (await read(screenSeeing(...texts), format, knobAt))!
  expect([best.value, best.probability >= TRUSTED_CONFIDENCE]).toEqual([value, isTrusted])
})

test.each([
  ['10.9', true],
  ['10.0', false],
  ['#', false],
])('a 10.9 with its shake undone, which reads %s as it was taken, is trusted: %s', async (asTaken, isTrusted) => {
  const seeing = jest.fn(async (_, look) => [fakeReading({ box: BOX, text: look === 'asTaken' ? asTaken : '10.9' })])
  const best = (await read({ ...screenSeeing(), isShaken: true, read: seeing }, DAMPER, 10.5))!
  expect([best.value, best.probability >= TRUSTED_CONFIDENCE]).toEqual([10.9, isTrusted])
})

test('a number that ends in its point has lost a digit, even on a page of whole numbers', () => {
  expect(decodeValue(fakeReading({ box: BOX, text: '12.' }), [{ ...DAMPER, decimals: 0, step: 1 }])).toEqual([])
})

test('one look is enough only where the knob bears it out', async () => {
  const [withKnob, without] = [screenSeeing('7.4'), screenSeeing('7.4')]
  await Promise.all([read(withKnob, DAMPER, 7.4), read(without, DAMPER)])
  expect([withKnob, without].map((screen) => screen.read.mock.calls.length)).toEqual([1, 2])
})
