import { type SliderKey, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { decode, foldDigits } from '@/reader/ocr/decode'
import { toReading } from '@/reader/ocr/reading'
import { refusalOf, refuseMotorsport } from '@/reader/refusal'
import { matchPage } from '@/reader/tuning/matchPage'
import { decodeUnit, decodeValue, formatOf, unitsFor } from '@/reader/tuning/printed'
import { fakeReading, fakeScreen } from './fakeScreen'

const lineAt = (text: string, index = 0) => ({
  text,
  box: { left: 0, right: 120, top: 60 * index, bottom: 60 * index + 30 },
})
const readingOf = (text: string, index = 0) => fakeReading(lineAt(text, index))
const valuesOf = (key: SliderKey, text: string) =>
  decodeValue(readingOf(text), (unitsFor(key).length ? unitsFor(key) : [undefined]).map((unit) => formatOf(key, unit)))

test('decoding finds the likeliest text that the field can hold', () => {
  const reading = toReading(lineAt('').box, [[['1', 1]], [['1', 0.9], ['', 0.1]], [['S', 0.6], ['5', 0.4]]])
  expect(reading.text).toBe('1S')
  expect(decode(reading, foldDigits, (text) => (/^\d+$/.test(text) ? Number(text) : undefined))).toEqual([
    { value: 15, probability: expect.closeTo(0.4) },
  ])
})

describe('a printed value', () => {
  test.each<[SliderKey, string, number]>([
    ['camberFront', '-1,5°', -1.5],
    ['toeRear', '-0.0°', 0],
    ['tirePressureFront', '30.2', 30.2],
    ['antirollFront', '24.63', 24.63],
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
    ['caster', '5.59', 5.5],
    ['gear1', '3.6', 3.6],
  ])('%s "%s" is %d, in doubt', (key, text, value) => {
    expect(valuesOf(key, text)[0].value).toBe(value)
    expect(valuesOf(key, text)[0].probability).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test.each<[SliderKey, string]>([
    ['reboundFront', '-3.5'],
    ['gear1', '8.10'],
    ['aeroFront', 'Front and rear'],
  ])('%s cannot be "%s"', (key, text) => expect(valuesOf(key, text)).toEqual([]))

  test('has a unit only if letters follow it', () => {
    expect(decodeUnit(readingOf('111'), ['lb', 'kgf'])).toEqual([])
    expect(decodeUnit(readingOf('111 Ib'), ['lb', 'kgf'])[0].value).toBe('lb')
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
