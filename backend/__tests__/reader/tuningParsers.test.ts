import { type SliderKey, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { mapValues, takeRight } from 'es-toolkit'
import { decode, foldDigits } from '@/reader/ocr/decode'
import { decodeValue } from '@/reader/ocr/printed'
import { toReading } from '@/reader/ocr/reading'
import { decodeUnit, readUnit } from '@/reader/ocr/units'
import { refusalOf, refuseMotorsport } from '@/reader/refusal'
import { valuesAtOdds } from '@/reader/tuning/agreement'
import { formatsOf, unitsFor } from '@/reader/tuning/formats'
import { matchSections } from '@/reader/tuning/sections'
import { fakeReading, fakeScreen } from './fakeScreen'

const lineAt = (text: string, index = 0) => ({
  text,
  box: { left: 0, right: 120, top: 60 * index, bottom: 60 * index + 30 },
})
const readingOf = (text: string, index = 0) => fakeReading(lineAt(text, index))
const valuesOf = (key: SliderKey, text: string) => decodeValue(readingOf(text), formatsOf(key))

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
    ['rideHeightFront', '5.2 IN', 5.2],
    ['bumpRear', '6.B', 6.8],
  ])('%s "%s" is clearly %d', (key, text, value) => {
    expect(valuesOf(key, text)[0].value).toBe(value)
    expect(valuesOf(key, text)[0].probability).toBeGreaterThan(TRUSTED_CONFIDENCE)
  })

  test.each<[SliderKey, string, number]>([
    ['gear2', '258', 2.58],
    ['diffRearAccel', '4296', 42],
    ['caster', '5.59', 5.5],
    ['gear1', '3.6', 3.6],
    ['tirePressureFront', '26.31 PSI', 26.31],
    ['toeRear', '-3.19°', -3.19],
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

test.each<[string, Record<string, [value: number, position?: number]>, number]>([
  ['a ratio that rises', { gear1: [3], gear2: [1.2], gear3: [1.7] }, 2],
  ['a spring that lost a digit', { springFront: [119.4, 0.35], springRear: [22.2, 0.37] }, 2],
  ['springs at the two ends', { springFront: [543.9, 0], springRear: [2719.2, 1] }, 0],
  ['a rally rear spring at its high floor', { springFront: [200, 0], springRear: [540, 0] }, 0],
  ['dampers under Ride Height', { rideHeightFront: [8.6, 0.4], rideHeightRear: [8.6, 0.4] }, 2],
  ['one damper under Ride Height', { rideHeightFront: [5.2, 0.46], rideHeightRear: [8.6, 0.4] }, 1],
  ['a height that is like a damper by chance', { rideHeightFront: [5.2, 0.46], rideHeightRear: [4.8, 0.2] }, 0],
])('%s, %j, puts the last %i rows at odds', (_, rows, count) => {
  const fields = mapValues(rows, ([value, position]) => ({ value, position, confidence: 1 }))
  expect(valuesAtOdds(fields, Object.keys(rows) as never)).toEqual(takeRight(Object.keys(rows), count))
})

describe('a column of labels', () => {
  /** A line that ends in "=" has a track. A key ends in "?" where only order placed it. */
  const keysOf = async (labels: string, openTab?: string) => {
    const lines = labels.split('|').map((line) => ({ text: line.replace('=', ''), hasTrack: line.endsWith('=') }))
    const match = await matchSections(lines, async () => openTab as any)
    return match?.rows.map(({ key, isSure }) => key + (isSure ? '' : '?')).join(' ')
  }

  test.each([
    ['Springs|Springs|Front=|Rear=|Ride Height|Front=|Rear=', 'springFront springRear rideHeightFront rideHeightRear'],
    ['Bump Stiffness|Front=|Rear=|Rebound Stiffness|Front=|Rear=', 'bumpFront bumpRear reboundFront reboundRear'],
    ['Bump|Rear=|Front=|Rebound Damping|Rear=|Front=', 'bumpRear bumpFront reboundRear reboundFront'],
    ['Jounce|Front=|Rear=|Rebound|Front=|Rear=', 'bumpFront bumpRear reboundFront reboundRear'],
    ['Caster|Angle=|Toe Angle|Front=|Rear=|Camber|Front=|Rear=', 'caster toeFront toeRear camberFront camberRear'],
    ['Camber|Front=|Rear=|~|Front=|Rear=|Front Caster|Angle=', 'camberFront camberRear toeFront toeRear caster'],
    ['~|Front=|Rear=|~|Front=|Rear=|Caster|Angle=', 'camberFront? camberRear? toeFront? toeRear? caster'],
    ['Front Toe=|Rear Toe=|Front Camber=|Rear Camber=', 'toeFront toeRear camberFront camberRear'],
    ['Springs|Tyre Pressure (PSI)|Front|Rear', 'tirePressureFront tirePressureRear'],
    ['Anti-Roll Bars|~=|Rear=', 'antirollFront antirollRear'],
    ['REAR|ACCELERATION|DECELERATION', 'diffRearAccel diffRearDecel'],
    [
      'ALIGNMENT|Transm=|finalDrveRati=|Gear.=|ear=|Gear=|Gear4=|Gear=|Gearb=',
      'finalDrive gear1 gear2 gear3 gear4 gear5 gear6',
    ],
    ['Centre|Balance=|Rear Axle|Accel=|Front Axle|Accel=', 'diffCenterBalance diffRearAccel diffFrontAccel'],
    ['Braking Force|Pressure=|Balance=', 'brakePressure brakeBalance'],
    ['Forward Gears|Final Drive=|lst=|2nd=|Jrd=|4th=|6th=|6th=', 'finalDrive gear1 gear2 gear3 gear4 gear5 gear6'],
    ['Gear Ratios|1st Gear=|2nd Gear=|Final Drive=', 'gear1 gear2 finalDrive'],
    ['Forward Gears|Final Drive=|4th=|5th=|6th=', 'finalDrive gear4 gear5 gear6'],
    ['8th|9th|1Oth', 'gear8 gear9 gear10'],
    ['DOWNFORCE KGF|FRONT|REAR', 'aeroFront aeroRear'],
    ['Front=|Rear=', undefined],
    ['Speed|Handling|Launch|Braking', undefined],
    ['Power|Torque|Weight|Front|Displacement', undefined],
    ['Miscellaneous|Mech. Balance=|Aero Balance=', undefined],
    ['Roll Center Height Offset|Front=|Rear=', undefined],
    ['Springs|Stabilisers|Front=|Rear=', undefined],
  ])('%s is %s', async (labels, keys) => expect(await keysOf(labels)).toBe(keys))

  test('takes the open tab for an unknown heading, but never over a legible one', async () => {
    expect(await keysOf('Stabilisers|Front=|Rear=', 'antiroll')).toBe('antirollFront antirollRear')
    expect(await keysOf('Downforce|Front=|Rear=', 'antiroll')).toBe('aeroFront aeroRear')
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

describe('a unit', () => {
  const SPRING_UNITS = unitsFor('springFront')
  const unitOf = (texts: string[], suits?: (unit: string) => boolean) =>
    readUnit(fakeScreen([]), SPRING_UNITS, { readings: texts.map(readingOf), boxes: () => [], suits })

  test('is in doubt after one garbled sign, and sure after two', async () => {
    expect((await unitOf(['KOFNMM']))!.probability).toBeLessThan(TRUSTED_CONFIDENCE)
    expect(await unitOf(['KOFNMM', 'KOFNMM'])).toEqual({ value: 'kgf/mm', probability: expect.closeTo(0.81) })
  })

  test('stays in doubt however often it reads as like one as another', async () => {
    expect((await unitOf(Array(5).fill('GFNMM')))!.probability).toBeLessThan(TRUSTED_CONFIDENCE)
  })

  test('is in doubt beside a sign of another, unless the numbers rule that out', async () => {
    expect((await unitOf(['KGF/MM', 'N/M']))!.probability).toBeLessThan(TRUSTED_CONFIDENCE)
    expect((await unitOf(['KGF/MM', 'N/M'], (unit) => unit === 'kgf/mm'))!.probability).toBeGreaterThan(0.9)
  })

  test('never comes from the size of the numbers alone', async () => {
    expect(await unitOf(['57.6', 'STIFF'], (unit) => unit === 'kgf/mm')).toBeUndefined()
  })
})
