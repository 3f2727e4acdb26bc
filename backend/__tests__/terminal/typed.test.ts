import { generateTune, parseCar, type TuneStyle } from '@ctc/tuning'
import { gatherCar } from '@/terminal/gatherCar'
import { tuneJson } from '@/terminal/tuneJson'
import { tuneText } from '@/terminal/tuneText'
import { asStockCar, matchTypedName } from '@/terminal/typedName'
import { CAR } from './scratch'

describe('a shortened name', () => {
  const match = (name: string, more = {}) => matchTypedName(parseCar({ ...CAR, ...more, name }))

  test.each([
    ['unimog', {}, '2014 Mercedes-Benz Unimog U5023'],
    ['Hummer EV', {}, '2022 GMC HUMMER EV Pickup'],
    ['2005 M3', {}, '2005 BMW M3'],
    ['Porsche 911 GT3 RS', { powerKw: 386, weightKg: 1450 }, '2023 Porsche 911 GT3 RS'],
  ])('%s is the one car that it can mean', (name, more, label) => {
    expect(match(name, more)).toMatchObject({ typed: { listed: { label } }, warnings: [] })
  })

  test('a nickname whose words are in one listed name is not that car', () => {
    expect(match('Hill Climb').typed.listed).toBeUndefined()
  })

  test.each(['my car', 'Tesla Model S'])('%s is no listed car, and none is suggested', (name) => {
    const { typed, warnings } = match(name)
    expect([typed.listed, warnings]).toEqual([undefined, [expect.stringMatching(/come from it\.$/)]])
  })
})

describe('a name with no figures', () => {
  const NO_PHOTOS = { read: [], refused: [] }
  const stockCar = (typed: object, batch: any = NO_PHOTOS) => asStockCar(matchTypedName(parseCar(typed)).typed, batch)
  const setupOf = (typed: object) => gatherCar(NO_PHOTOS, stockCar(typed)!).setup
  const shot = (pageType: string, fields = {}) => ({ ...NO_PHOTOS, read: [{ readout: { pageType, fields } }] })

  test('is the stock car, with its class and gearbox', () => {
    const setup = setupOf({ name: 'nsx type s' })
    expect(setup.car).toMatchObject({ game: 'fh6', drivetrain: 'AWD', powerKw: 447, piClass: 'S1' })
    expect(generateTune(setup, { style: 'balanced', unitSystem: 'metric' }).values).toHaveProperty('gear9')
  })

  test.each([
    [{ name: 'Abarth 131' }, ['fh6', 399]],
    [{ name: 'Abarth 131', game: 'fh5' }, ['fh5', 510]],
    [{ name: 'Peel Trident' }, ['fh5', 100]],
    [{ name: 'Peel Trident', game: 'fh6' }, ['fh6', undefined]],
  ])('%j has the PI of a game that lists it, and no other', (typed, expected) => {
    const { game, piValue } = setupOf(typed).car
    expect([game, piValue]).toEqual(expected)
  })

  test.each([
    ['a name that fits several cars', { name: 'BMW M3' }, NO_PHOTOS],
    ['one typed figure', { name: 'Abarth 131', powerKw: 300 }, NO_PHOTOS],
    ['a typed PI', { name: 'Abarth 131', piValue: 700 }, NO_PHOTOS],
    ['a stats photo', { name: 'Abarth 131' }, shot('stats')],
    ['a header with another PI', { name: 'Abarth 131' }, shot('gearing', { piValue: { value: 700 } })],
    ['a photo that was not read', { name: 'Abarth 131' }, { ...NO_PHOTOS, refused: [{}] }],
  ])('is not taken for stock with %s', (_, typed, batch) => {
    expect(stockCar(typed, batch)).toBeUndefined()
  })
})

const outputOf = (typed: object, style: TuneStyle, unitSystem: 'imperial' | 'metric' = 'imperial') => {
  const car = gatherCar({ read: [], refused: [] }, parseCar({ ...CAR, ...typed }))
  const tune = generateTune(car.setup, { style, unitSystem })
  return { text: tuneText(car, { style, unitSystem }, tune), ...tuneJson(car, tune) }
}

test('the heading has one system of units in a metric game', () => {
  expect(outputOf({}, 'balanced', 'metric').text).toMatch(/^Your car\n300 kW, 1400 kg, .*\n.*\n.* km\/h/)
})

test('the balance that the panel will read is said once', () => {
  const values = { antirollFront: 48, antirollRear: 23, springFront: 400, springRear: 900, mechBalance: 0.55 }
  expect(outputOf({ values }, 'balanced').notes.filter((note) => note.includes('Mech. Balance')))
    .toEqual([expect.stringContaining('Mech. Balance should read')])
})

test('a drift tune that waits for its swap says that the differential is still to come', () => {
  const notesOf = (drivetrain: string) => outputOf({ drivetrain }, 'drift').notes.join()
  expect(notesOf('FWD')).toMatch(/run this again .* to tune: Differential\./)
  expect(notesOf('RWD')).not.toContain('run this again')
})
