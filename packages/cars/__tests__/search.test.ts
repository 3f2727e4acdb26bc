import { isTrustedMatch, readoutSchema } from '@ctc/contract'
import fc from 'fast-check'
import { allCars, labelOf, searchCars } from '../src'

const labelsOf = (...query: Parameters<typeof searchCars>) => searchCars(...query).map(({ label }) => label)
const sureOf = (...query: Parameters<typeof searchCars>) => searchCars(...query).find(isTrustedMatch)?.label

test.each([
  ['nev', '2021 Rimac Nevera'],
  ['  NEVERA rimac', '2021 Rimac Nevera'],
  ['gr 86', '2022 Toyota GR86'],
  ['gt3rs 911 2019', '2019 Porsche 911 GT3 RS'],
  ['rx7 type r', '1992 Mazda RX-7 Type R'],
  ['lambo Huracán sto', '2020 Lamborghini Huracán STO'],
  ['’83 vw gti', '1983 Volkswagen Golf GTI'],
  ['evo 9', '2006 Mitsubishi Lancer Evolution IX MR'],
  ['porshe 918', '2014 Porsche 918 Spyder'],
  ['spura rz', '1998 Toyota Supra RZ'],
  ['konigseg jes', '2020 Koenigsegg Jesko'],
  ['mevera', '2021 Rimac Nevera'],
  ['evera', '2021 Rimac Nevera'],
  ['envera', '2021 Rimac Nevera'],
  ['supra rz mk4', '1998 Toyota Supra RZ'],
  ['2020 nevera', '2021 Rimac Nevera'],
])('"%s" suggests the %s first', (text, label) => {
  expect(labelsOf(text)[0]).toBe(label)
})

test.each(['', ' ', 'r', '.*(', 'my car', 'Tesla Model S', '我的车辆', 'q77x9'])('"%s" suggests nothing', (text) => {
  expect(searchCars(text)).toEqual([])
})

test('a suggestion has each game’s stock figures, PI and gearbox', () => {
  expect(searchCars('nevera')).toMatchObject([{
    games: ['fh5', 'fh6'],
    stock: { fh6: { drivetrain: 'AWD', powerKw: 1412, piValue: expect.any(Number), gears: 1, electric: true } },
  }])
})

test('the game’s own cars come first, under its own names', () => {
  const inFh6 = searchCars('rx7', { game: 'fh6' }).map(({ games }) => games.includes('fh6'))
  expect(inFh6.join()).toMatch(/^(true,)+false(,false)*$/)
  expect(labelsOf('2013 gt500', { game: 'fh5' })).toEqual(['2013 Ford Shelby GT500'])
  expect(labelsOf('2013 gt500', { game: 'fh6' })).toEqual(['2013 Ford Mustang Shelby GT500'])
})

describe('a sure name', () => {
  test.each([
    ['Rimac Nevara', '2021 Rimac Nevera'],
    ['Ferrari F40', '1987 Ferrari F40'],
    ['Lotus Evija', '2020 Lotus Evija'],
  ])('"%s" is the %s', (text, label) => {
    expect(sureOf(text, { game: 'fh6' })).toBe(label)
  })

  test.each([
    ['a word that is only begun', 'nev'],
    ['a make alone', 'Rimac'],
    ['several years', 'BMW M3'],
    ['a family', 'Nissan Skyline GT-R'],
    ['another year', '2020 Rimac Nevera'],
    ['another model', '2012 BMW M7'],
    ['a slip in a short word', 'Honda Bear'],
    ['a nickname', 'Beast'],
  ])('is not %s', (_, text) => {
    expect(labelsOf(text, { game: 'fh6' })).not.toEqual([])
    expect(sureOf(text, { game: 'fh6' })).toBeUndefined()
  })

  test('is every listed car’s own, and gives a candidate that the contract allows', () => {
    const missed = allCars().flatMap(({ carId, listings }) => listings.filter((listing) => {
      const [first] = readoutSchema.shape.candidates.parse(searchCars(labelOf(listing), { ...listing, limit: 1 }))
      return first.carId !== carId || !isTrustedMatch(first)
    }))
    expect(missed.map(labelOf)).toEqual([])
  })
})

test('any text gives each car once, within the limit, and only the first can be sure', () => {
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-z1-3 ]{1,5}$/)), (text) => {
    const found = searchCars(text, { limit: 4 })
    expect(new Set(found.map(({ carId }) => carId)).size).toBe(Math.min(4, found.length))
    expect(found.slice(1).filter(isTrustedMatch)).toEqual([])
  }), { seed: 1 })
})
