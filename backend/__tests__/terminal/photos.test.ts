import type { Readout } from '@ctc/contract'
import { generateTune, parseCar } from '@ctc/tuning'
import { gatherCar } from '@/terminal/gatherCar'
import { tuneText } from '@/terminal/tuneText'

const sure = <T>(value: T) => ({ value, confidence: 0.98 })
const candidate = (model: string, score = 0.95) => ({
  carId: model,
  label: `2005 BMW ${model}`,
  score,
  year: 2005,
  make: 'BMW',
  model,
  games: [],
})

const FIGURES = {
  powerKw: sure(248),
  weightKg: sure(1549),
  frontWeightPct: sure(50),
  drivetrain: sure('RWD' as const),
  game: sure('fh6' as const),
}
const PRESSURES = {
  tirePressureFront: { ...sure(50), unit: 'psi' as const },
  tirePressureRear: { ...sure(51), unit: 'psi' as const },
}

const photo = (file: string, readout: Partial<Readout>) => ({
  file,
  readout: {
    pageType: 'stats',
    fields: FIGURES,
    locked: [],
    ranges: {},
    candidates: [candidate('M3')],
    ...readout,
  } as Readout,
})
const tires = (readout: Partial<Readout> = {}) =>
  photo('tires.jpg', { pageType: 'tires', fields: PRESSURES, ...readout })
const carOf = (read: ReturnType<typeof photo>[], typed = {}) => gatherCar({ read, refused: [] }, parseCar(typed))

describe('the text', () => {
  const BALANCED = { style: 'balanced', unitSystem: 'imperial' } as const
  const textOf = (car: ReturnType<typeof carOf>, keep = () => true) => {
    const tune = generateTune(car.setup, BALANCED)
    return tuneText(car, BALANCED, { ...tune, changes: tune.changes.filter(keep) })
  }

  test('names the padlocked pages that a second run will tune', () => {
    const locked = ['antirollFront', 'antirollRear'] as Readout['locked']
    const car = carOf([photo('stats.jpg', {}), photo('bars.jpg', { pageType: 'antiroll', fields: {}, locked })])
    expect(textOf(car)).toMatch(/run this again .* to tune: Antiroll Bars\./)
  })

  test('does not ask for the final drive again when all else is set', () => {
    const text = textOf(carOf([photo('stats.jpg', {})]), ({ instruction }) => instruction)
    expect(text).toMatch(/Nothing to change, .*- Move the final drive .*\n {2}- If you have already done that/s)
    expect(text).not.toContain('→')
  })
})

test('clean photos give the matched car and no warning', () => {
  expect(carOf([tires(), photo('stats.jpg', {})])).toMatchObject({
    label: '2005 BMW M3', setup: { values: { tirePressureFront: 50 } }, doubtful: [], warnings: [],
  })
})

test('doubtful fields are marked where they are printed, and listed', () => {
  const stats = photo('stats.jpg', { fields: { ...FIGURES, weightKg: { value: 1549, confidence: 0.5 } } })
  const car = carOf([
    stats,
    tires({ fields: { ...PRESSURES, tirePressureRear: { value: 51, unit: 'psi', confidence: 0.69 } } }),
  ])
  const options = { style: 'balanced', unitSystem: 'metric' } as const
  const text = tuneText(car, options, generateTune(car.setup, options))

  expect(car.doubtful).toEqual(['weightKg', 'tirePressureRear'])
  expect(text).toContain('248 kW, 1549 kg (?), 50% front')
  expect(text).toMatch(/50.0 psi +→.*\n.*51.0 psi \(\?\) +→/)
  expect(text).toContain('Weight is doubtful: read as 1549 kg.')
})

test('a typed value settles a doubtful one', () => {
  const stats = photo('stats.jpg', { fields: { ...FIGURES, weightKg: { value: 1849, confidence: 0.5 } } })
  expect(carOf([stats], { weightKg: 1549 })).toMatchObject({
    setup: { car: { weightKg: 1549 } },
    doubtful: [],
    warnings: [],
  })
})

test('a slider or a game that the photos do not show is pointed out', () => {
  const stats = photo('stats.jpg', { fields: { ...FIGURES, game: undefined } })
  const { warnings } = carOf([stats, tires({ fields: { tirePressureFront: PRESSURES.tirePressureFront } })])
  expect(warnings).toEqual([
    expect.stringContaining('Forza Horizon 6'),
    expect.stringMatching(/Rear tire pressure.*not found/),
  ])
})

test('an uncertain match is not given as the car\'s name', () => {
  const stats = photo('stats.jpg', {
    fields: { ...FIGURES, name: sure('M3 Touring') },
    candidates: [candidate('M3', 0.4)],
  })
  expect(carOf([stats])).toMatchObject({
    label: 'M3 Touring',
    warnings: [expect.stringMatching(/not certain.*2005 BMW M3/)],
  })
})

test('a page of another car is left out, by name', () => {
  const { setup, warnings } = carOf([photo('stats.jpg', {}), tires({ candidates: [candidate('Z4')] })])
  expect(setup.values).toEqual({})
  expect(warnings).toEqual([expect.stringMatching(/tires.jpg shows another car/)])
})

test('so is a page with no name in the other system of units', () => {
  const weightKg = { ...FIGURES.weightKg, printed: { value: 1549, unit: 'kg' as const } }
  const stats = photo('stats.jpg', { fields: { ...FIGURES, weightKg } })
  const { setup, warnings } = carOf([stats, tires({ candidates: [] })])
  expect([setup.values, warnings]).toEqual([{}, [expect.stringMatching(/tires.jpg names no car/)]])
})

test.each([{}, { graphLines: 8 }])('gears whose end is not seen stay until their number is typed (%j)', (graph) => {
  const ratios = Object.fromEntries([4.2, 3.1, 2.4, 1.9, 1.6, 1.3].map((ratio, at) => [`gear${at + 1}`, sure(ratio)]))
  const fields = { ...ratios, finalDrive: sure(3.5), topGearSpeed: { ...sure(140), unit: 'mph' as const } }
  const gearList = { endSeen: false, ...graph }
  const photos = [photo('stats.jpg', {}), photo('gears.jpg', { pageType: 'gearing', fields, gearList })]
  const moved = (style, typed = {}) => generateTune(carOf(photos, typed).setup, { style, unitSystem: 'metric' })
    .changes.filter(({ page, to }) => page === 'gearing' && to).map(({ field }) => field)

  expect(carOf(photos).doubtful).toEqual(['gearCount'])
  expect(carOf(photos).warnings).toContainEqual(expect.stringMatching(/where the list of gears ends/))
  expect([moved('handling'), moved('dragQuarter'), moved('rally', { values: { gear1: 4 } })])
    .toEqual(Array(3).fill(['finalDrive']))
  expect(carOf(photos, { gears: 9 }).doubtful).toEqual([])
  expect(moved('handling', { gears: 9 })).toContain('gear9')
})

test('a ratings panel is enough for a stock car, and says where the figures come from', () => {
  const stock = { fh6: { piValue: 540, drivetrain: 'RWD' as const, powerKw: 246, weightKg: 1570, frontWeightPct: 50 } }
  const ratings = (piValue: number) => photo('stats.jpg', {
    panel: 'ratings',
    fields: { drivetrain: FIGURES.drivetrain, game: FIGURES.game, piValue: sure(piValue) },
    candidates: [{ ...candidate('M3'), stock }],
  })
  expect(carOf([ratings(540)])).toMatchObject({
    setup: { car: { powerKw: 246, weightKg: 1570 } },
    warnings: [expect.stringMatching(/stock power, weight and front weight from the car list/)],
  })
  expect(() => carOf([ratings(541)])).toThrow(/shows ratings/)
})

test('two photos of a page that disagree are both named', () => {
  const other = { tirePressureFront: { ...sure(2), unit: 'bar' as const } }
  const { setup, warnings } = carOf([
    photo('stats.jpg', {}),
    tires(),
    photo('crop.jpg', { pageType: 'tires', fields: other, candidates: [] }),
  ])
  expect(setup.values.tirePressureFront).toBe(50)
  expect(warnings).toEqual([expect.stringMatching(/crop.jpg and tires.jpg disagree/)])
})

test.each([
  ['no stats page', [tires()], /No photo shows the stats page/],
  [
    'a ratings panel',
    [photo('stats.jpg', { panel: 'ratings', fields: { drivetrain: FIGURES.drivetrain } })],
    /shows ratings/,
  ],
  [
    'a figure that was not read',
    [photo('stats.jpg', { fields: { ...FIGURES, powerKw: undefined } })],
    /car's power\. Photograph .* again/,
  ],
  [
    'stats pages of two cars',
    [photo('a.jpg', {}), photo('b.jpg', { candidates: [candidate('Z4')] })],
    /different cars: .*a.jpg, .*b.jpg/,
  ],
])('%s stops the tune', (_fault, photos, message) => {
  expect(() => carOf(photos)).toThrow(message)
})
