import { type SliderKey, SLIDER_KEYS, TRUSTED_CONFIDENCE } from '@ctc/contract'
import fc from 'fast-check'
import { favourTwinOnes } from '@/reader/ocr/consensus'
import { decode, foldDigits } from '@/reader/ocr/decode'
import { toReading } from '@/reader/ocr/reading'
import { refusalOf, refuseMotorsport } from '@/reader/refusal'
import { doubtRisingGears, weighValue } from '@/reader/tuning/evidence'
import { formatOf, formatsOf } from '@/reader/tuning/formats'
import { matchPage } from '@/reader/tuning/matchPage'
import { decodeUnit, decodeValue } from '@/reader/tuning/printed'
import { fakeReading, fakeScreen } from './fakeScreen'

const lineAt = (text: string, index = 0) => ({
  text,
  box: { left: 0, right: 120, top: 60 * index, bottom: 60 * index + 30 },
})
const readingOf = (text: string, index = 0) => fakeReading(lineAt(text, index))
const valuesOf = (key: SliderKey, text: string) => decodeValue(readingOf(text), formatsOf(key))
const weigh = (key: SliderKey, text: string, position?: number, hasDash = text.startsWith('-')) =>
  weighValue(key, { values: valuesOf(key, text), readings: [], hasDash, isSuspect: false }, undefined, position)

test('decoding finds the likeliest text that the field can hold', () => {
  const reading = toReading(lineAt('').box, [[['1', 1]], [['1', 0.9], ['', 0.1]], [['S', 0.6], ['5', 0.4]]])
  expect(reading.text).toBe('1S')
  expect(decode(reading, foldDigits, (text) => (/^\d+$/.test(text) ? Number(text) : undefined))).toEqual([
    { value: 15, probability: expect.closeTo(0.4) },
  ])
})

test('a hint of twin ones outweighs a lone one, and leaves other numbers alone', () => {
  const decoded = favourTwinOnes([
    { value: 31.7, probability: 0.7 },
    { value: 311.7, probability: 0.1 },
    { value: 37.7, probability: 0.05 },
  ])
  expect(decoded).toEqual([
    { value: 311.7, probability: expect.closeTo(0.6) },
    { value: 31.7, probability: expect.closeTo(0.2) },
    { value: 37.7, probability: 0.05 },
  ])
})

describe('a printed value', () => {
  test.each<[SliderKey, string, number]>([
    ['camberFront', '-1,5°', -1.5],
    ['toeRear', '-0.0°', 0],
    ['caster', '5.59', 5.5],
    ['springFront', '1,050.8', 1050.8],
    ['springFront', '1.050,8 N/MM', 1050.8],
    ['springFront', '1 050,8', 1050.8],
    ['aeroRear', '138 Ib', 138],
    ['aeroRear', '131 lb', 131],
    ['tirePressureFront', '2.1 BAR', 2.1],
    ['tirePressureFront', '2,1bar', 2.1],
    ['brakePressure', '1OO%', 100],
  ])('%s "%s" is clearly %d', (key, text, value) => {
    expect(valuesOf(key, text)[0].value).toBe(value)
    expect(valuesOf(key, text)[0].probability).toBeGreaterThan(TRUSTED_CONFIDENCE)
  })

  test.each<[SliderKey, string, number]>([
    ['gear2', '258', 2.58],
    ['diffRearAccel', '4296', 42],
    ['aeroFront', '11', 11],
  ])('%s "%s" is %d, in doubt', (key, text, value) => {
    expect(valuesOf(key, text)[0].value).toBe(value)
    expect(valuesOf(key, text)[0].probability).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test.each<[SliderKey, string]>([
    ['tirePressureFront', '30.2'],
    ['reboundFront', '-3.5'],
    ['gear1', '8.10'],
    ['aeroFront', 'Front and rear'],
  ])('%s cannot be "%s"', (key, text) => expect(valuesOf(key, text)).toEqual([]))

  test('has a unit only if letters follow it', () => {
    expect(decodeUnit(readingOf('111'), ['lb', 'kgf'])).toEqual([])
    expect(decodeUnit(readingOf('111 Ib'), ['lb', 'kgf'])[0].value).toBe('lb')
  })
})

describe('evidence', () => {
  test('trusts a value with its knob, and doubts one without', () => {
    expect(weigh('camberFront', '-2.0°', 0.3).confidence).toBeGreaterThan(TRUSTED_CONFIDENCE)
    expect(weigh('camberFront', '2.0°', 0.3).confidence).toBeLessThan(TRUSTED_CONFIDENCE)
    expect(weigh('camberFront', '-2.0°').confidence).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test('doubts a sign that the pixels contradict', () => {
    expect(weigh('toeFront', '0.1°', 0.5, true).confidence).toBeLessThan(TRUSTED_CONFIDENCE)
    expect(weigh('toeFront', '-0.1°', 0.5, false).confidence).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test('tells a pressure\'s unit from its size, but never a spring\'s', () => {
    expect(weigh('tirePressureRear', '2.4', 0.5)).toMatchObject({ unit: 'bar', confidence: expect.closeTo(0.97) })
    expect(weigh('springRear', '512.7', 0.5).confidence).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test('doubts both gears where the ratio rises', () => {
    const { gear1, gear2, gear3 } = doubtRisingGears({
      gear1: { value: 3, confidence: 1 },
      gear2: { value: 1.2, confidence: 1 },
      gear3: { value: 1.7, confidence: 1 },
    })
    expect([gear1, gear2, gear3].map((gear) => gear!.confidence >= TRUSTED_CONFIDENCE)).toEqual([true, false, false])
  })

  test('never yields a value outside its bounds, whatever the text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789012345.,-%°lb O'), maxLength: 7 })
    fc.assert(
      fc.property(
        fc.constantFrom(...SLIDER_KEYS),
        texts,
        fc.double({ min: 0, max: 1, noNaN: true }),
        (key, text, position) => {
          fc.pre(valuesOf(key, text).length > 0)
          const { value, unit } = weigh(key, text, position)
          const { min, max } = formatOf(key, unit).range
          return value >= min && value <= max
        },
      ),
      { seed: 11, numRuns: 300 },
    )
  })
})

describe('a column of labels', () => {
  test.each([
    ['Springs|Springs|Front|Rear|Ride Height|Front|Rear', 'springFront springRear rideHeightFront rideHeightRear'],
    ['Springs|Tyre Pressure (PSI)|Front|Rear', 'tirePressureFront tirePressureRear'],
    ['Camber|Front|Rear|~|Front|Rear|Front Caster|Angle', 'camberFront camberRear toeFront toeRear caster'],
    ['REAR|ACCELERATION|DECELERATION', 'diffRearAccel diffRearDecel'],
    ['Front|Acceleration|Rear|Acceleration|Centre|Balance', 'diffFrontAccel diffRearAccel diffCenterBalance'],
    ['Forward Gears|Final Drive|lst|2nd|Jrd|4th|6th|6th', 'finalDrive gear1 gear2 gear3 gear4 gear5 gear6'],
    ['Forward Gears|Final Drive|4th|5th|6th', 'finalDrive gear4 gear5 gear6'],
    ['8th|9th|1Oth', 'gear8 gear9 gear10'],
    ['Bump Stiffness|Front|Rear', 'bumpFront bumpRear'],
    ['DOWNFORCE KGF|FRONT|REAR', 'aeroFront aeroRear'],
    ['Front|Rear', undefined],
    ['Acceleration|Deceleration', undefined],
    ['Speed|Handling|Acceleration|Launch|Braking', undefined],
    ['Power|Torque|Weight|Front|Displacement', undefined],
    ['Roll Center Height Offset|Front|Rear', undefined],
  ])('%s is %s', (labels, keys) => {
    expect(matchPage(labels.split('|').map(readingOf))?.rows.map(({ key }) => key).join(' ')).toBe(keys)
  })
})

test.each([
  ['Reifen|Getriebe|Vorne|Hinten', 'UNSUPPORTED_LANGUAGE'],
  ['轮胎|齿比|前侧', 'UNSUPPORTED_LANGUAGE'],
  ['Settings|Audio|Video|Back', 'UNKNOWN_PAGE'],
])('a screen that says %s is refused as %s', async (words, code) => {
  expect((await refusalOf(fakeScreen(words.split('|').map(lineAt)))).code).toBe(code)
})

test('Forza Motorsport is told by its title', async () => {
  const under = (title: string) =>
    refuseMotorsport(fakeScreen([{ text: title, box: { left: 0, right: 200, top: 0, bottom: 30 } }]), {
      left: 0,
      right: 900,
      top: 200,
      bottom: 400,
    })
  await expect(under('TUNE SETUP')).rejects.toThrow('Motorsport')
  await expect(under('Tune')).resolves.toBeUndefined()
})
