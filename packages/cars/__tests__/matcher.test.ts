import { type Game, isTrustedMatch, TRUSTED_CONFIDENCE } from '@ctc/contract'
import fc from 'fast-check'
import { allCars, gameOfCar, labelOf, type Listing, matchCar, type ShownCar } from '../src'
import { createMatcher } from '../src/printed/matcher'

const cars = allCars()
const rows = cars.flatMap((car) => car.listings.map((listing) => ({ car, listing })))
const firstLabel = (shown: ShownCar) => matchCar(shown)[0]?.label

describe('the car lists', () => {
  test('hold each car once, under an id of its own', () => {
    expect(new Set(cars.map(({ carId }) => carId)).size).toBe(cars.length)
    expect(cars.filter(({ listings }) => new Set(listings.map(({ game }) => game)).size < listings.length)).toEqual([])
    expect(rows.length).toBe(902 + 657)
  })

  test('give a car that the games name differently one id, and the name that its game prints', () => {
    const [fh5] = matchCar({ place: 'card', title: 'SHELBY GT500 2013', subtitle: 'FORD', game: 'fh5' })
    const [fh6, ...others] = matchCar({
      place: 'card',
      title: 'MUSTANG SHELBY GT500',
      subtitle: '2013 FORD',
      game: 'fh6',
    })
    expect(fh5).toMatchObject({
      carId: '2013-ford-shelby-gt500',
      label: '2013 Ford Shelby GT500',
      games: ['fh5', 'fh6'],
    })
    expect(fh6).toMatchObject({ carId: fh5.carId, label: '2013 Ford Mustang Shelby GT500', ordinal: fh5.ordinal })
    expect(others.map(({ carId }) => carId)).not.toContain(fh5.carId)
  })
})

describe('the stock facts of a candidate', () => {
  const best = (title: string, game?: Game) => matchCar({ place: 'header', title, game })[0]

  test('are those of each game', () => {
    expect(best('1997 Nissan Skyline GT-R V-Spec').stock).toMatchObject({
      fh5: { piValue: 635, drivetrain: 'AWD', topSpeedKmh: 268.8, gears: 5, electric: false },
      fh6: { piValue: 555, drivetrain: 'AWD', topSpeedKmh: 281.5, gears: 5, electric: false },
    })
    expect(best('2021 Rimac Nevera').stock?.fh6).toMatchObject({ gears: 1, electric: true })
    expect(best('2022 Acura NSX Type S').stock?.fh6).toMatchObject({ gears: 9, electric: false })
  })

  test('leave out what the lists lack', () => {
    expect(best('2025 McLaren W1').stock).toEqual({ fh6: { piValue: 918, drivetrain: 'RWD', powerKw: 938 } })
  })

  test('have an ordinal only where that game was seen to use it', () => {
    expect(best('1997 Nissan Skyline GT-R V-Spec', 'fh6')).toMatchObject({
      ordinal: 4057,
      stock: { fh5: { ordinal: 1043 }, fh6: { ordinal: 4057 } },
    })
    const carriedOver = best('1980 Abarth Fiat 131', 'fh6')
    expect([carriedOver.ordinal, carriedOver.stock?.fh6?.ordinal]).toEqual([1124, undefined])
  })
})

describe('the game that a car gives away', () => {
  test.each([
    ['a car that only FH6 has', '2022-acura-nsx-type-s', 800, 'fh6'],
    ['the stock PI of FH6', '1980-abarth-fiat-131', 399, 'fh6'],
    ['the stock PI of FH5', '1980-abarth-fiat-131', 510, 'fh5'],
    ['an upgraded car', '1980-abarth-fiat-131', 700, undefined],
    ['a PI that is stock in both', '1968-abarth-595-esseesse', 100, undefined],
    ['no PI, where one list has none either', '2004-saleen-s7', undefined, undefined],
    ['a car that FH6 may yet gain', '1965-peel-trident', 100, undefined],
  ])('%s', (_, carId, piValue, game) => {
    expect(gameOfCar(carId, piValue)).toBe(game)
  })
})

describe('matching a name', () => {
  test.each<[string, ShownCar, string]>([
    ['a header', { place: 'header', title: '2022 Toyota GR86' }, '2022 Toyota GR86'],
    [
      'a header without spaces',
      { place: 'header', title: '1986AUDI#2AUDISPORTQUATTROS1' },
      '1986 Audi #2 Audi Sport quattro S1',
    ],
    ['a card', { place: 'card', title: 'M3', subtitle: '2005 BMW' }, '2005 BMW M3'],
    ['an FH5 card', { place: 'card', title: 'TRIDENT 1965', subtitle: 'PEEL' }, '1965 Peel Trident'],
    ['a model of one letter', { place: 'card', title: 'E', subtitle: '2022 HONDA' }, '2022 Honda e'],
    [
      'a model that looks like a year',
      { place: 'card', title: '2002 TURBO', subtitle: '1973 BMW' },
      '1973 BMW 2002 Turbo',
    ],
    [
      'a tail and then a head',
      { place: 'card', title: 'NTERCEPTOR   CRO', subtitle: '2010 FORD' },
      '2010 Ford Crown Victoria Police Interceptor',
    ],
    [
      'cut letters at both ends',
      { place: 'card', title: ')RIA POLICE INTERCEPTOF', subtitle: '2010 FORD' },
      '2010 Ford Crown Victoria Police Interceptor',
    ],
    ['a missing year line', { place: 'card', title: 'GIULIA QUADRIFOGLIO' }, '2017 Alfa Romeo Giulia Quadrifoglio'],
    ['look-alike characters', { place: 'card', title: 'GRB6', subtitle: '2O22 T0Y0TA' }, '2022 Toyota GR86'],
    [
      'lost accents',
      { place: 'card', title: 'HURACAN STO', subtitle: '2020 LAMBORGHINI' },
      '2020 Lamborghini Huracán STO',
    ],
    [
      'a short name',
      { place: 'card', title: 'LAMBO SESTO FE', subtitle: '2011 LAMBORGHINI' },
      '2011 Lamborghini Sesto Elemento Forza Edition',
    ],
    ['a plain car that has editions', { place: 'header', title: '1998 TOYOTA SUPRA RZ' }, '1998 Toyota Supra RZ'],
    [
      'an edition',
      { place: 'header', title: '2023 Ford F-150 Raptor R \'Welcome Pack\'' },
      '2023 Ford F-150 Raptor R Welcome Pack',
    ],
    [
      'an edition told by its banner',
      { place: 'card', title: 'MUSTANG GT 2+2', subtitle: '1968 FORD', isForzaEdition: true },
      '1968 Ford Mustang GT 2+2 Fastback Forza Edition',
    ],
    [
      'a plain car told by its banner',
      { place: 'card', title: 'MUSTANG GT 2+2', subtitle: '1968 FORD', isForzaEdition: false },
      '1968 Ford Mustang GT 2+2 Fastback',
    ],
  ])('is sure of %s', (_, shown, label) => {
    const [first] = matchCar(shown)
    expect(first.label).toBe(label)
    expect(first.score).toBeGreaterThanOrEqual(TRUSTED_CONFIDENCE)
  })

  test('offers a car whose listed year is not the printed one', () => {
    expect(firstLabel({ place: 'card', title: 'GIULIA QUADRIFOGLIO', subtitle: '2020 ALFA ROMEO' })).toBe(
      '2017 Alfa Romeo Giulia Quadrifoglio',
    )
  })

  test('is sure of none of several cars that fit equally', () => {
    const candidates = matchCar({ place: 'card', title: 'M3', subtitle: 'BMW' })
    expect(candidates.map(({ model }) => model)).toEqual(['M3', 'M3', 'M3'])
    expect(candidates.filter(isTrustedMatch)).toEqual([])
  })

  test('lets stock figures break a tie, but never overrule a name', () => {
    const figures = { powerKw: 248, weightKg: 1549, piValue: 554 }
    expect(firstLabel({ place: 'card', title: 'M3', subtitle: 'BMW', figures })).toBe('2005 BMW M3')
    expect(firstLabel({ place: 'card', title: 'M3', subtitle: '2008 BMW', figures })).toBe('2008 BMW M3')
  })

  test('lets the game break a tie', () => {
    const shown: ShownCar = { place: 'card', title: 'BRZ', subtitle: 'SUBARU' }
    const [older, newer] = cars.filter(({ listings }) => listings[0].model === 'BRZ')
    const match = createMatcher([
      { ...older, listings: [older.listings[0]] },
      { ...newer, listings: [newer.listings[1]] },
    ])
    expect(match({ ...shown, game: 'fh5' })[0].carId).toBe(older.carId)
    expect(match({ ...shown, game: 'fh6' })[0].carId).toBe(newer.carId)
  })

  test.each([
    '2025 BMW M5', '2012 BMW M7', '2024 Ford Mustang GTD', '2021 Porsche 911 GT3 Touring', '2021 Tesla Model S Plaid',
    '2016 Ferrari 488 Spider', '2004 Skoda Fabia RS', '2022 Toyota GR', '2019 Honda Civic', '2008 Dacia Sandero',
  ])('is sure of no car for the unlisted %s', (title) => {
    const [year, make, ...model] = title.split(' ')
    expect(matchCar({ place: 'header', title }).filter(isTrustedMatch)).toEqual([])
    expect(
      matchCar({ place: 'card', title: model.join(' '), subtitle: `${year} ${make}` }).filter(isTrustedMatch),
    ).toEqual([])
  })

  test.each(['', '...', 'Jump to Manufacturer', '我的车辆'])('offers nothing for "%s"', (title) => {
    expect(matchCar({ place: 'header', title })).toEqual([])
  })

  test('answers any text with at most three cars, best first', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (title, subtitle) => {
      const scores = matchCar({ place: 'card', title, subtitle }).map(({ score }) => score)
      expect(scores.length).toBeLessThanOrEqual(3)
      expect(scores).toEqual(scores.toSorted((a, b) => b - a))
      expect(scores.filter((score) => !(score >= 0 && score <= 1))).toEqual([])
    }), { seed: 1 })
  })
})

describe('every listed car', () => {
  const CARD_WIDTH = 20
  const SLIPS = {
    O: '0',
    0: 'O',
    I: 'l',
    1: 'I',
    S: '5',
    5: 'S',
    B: '8',
    E: 'F',
    M: 'N',
    R: 'P',
    C: 'G',
    T: '7',
    3: '8',
    9: '0',
  }
  const diceArbitrary = fc.infiniteStream(fc.noBias(fc.integer({ min: 0, max: 9999 })))

  /** A card or header as a camera catches it: scrolled or cut, with slips, and sometimes without its faint line. */
  const damaged = (listing: Listing, roll: () => number): ShownCar => {
    const misread = (line: string, rate: number) =>
      [...line.toUpperCase()].map((char) => (roll() < rate ? (SLIPS[char] ?? '') : char)).join('')
    const scrolled = (line: string) => {
      const start = Math.floor(roll() * (line.length + 4))
      return line.length <= CARD_WIDTH ? line : `${line}    ${line}`.slice(start, start + CARD_WIDTH)
    }
    const { game, year, make, model, shortName } = listing
    const screen = roll()
    if (screen < 0.2) {
      return { place: 'header', title: misread(labelOf(listing).slice(0, 40), 0.05), game }
    }
    const [title, subtitle]
      = screen < 0.3 && shortName
        ? [shortName, `${year} ${make}`]
        : game === 'fh5'
          ? [scrolled(`${model} ${year}`), make]
          : [scrolled(model), `${year} ${make}`]
    return {
      place: 'card',
      title: misread(title, 0.05),
      subtitle: roll() < 0.1 ? undefined : misread(subtitle, 0.1),
      game,
    }
  }

  test('comes first, and is trusted, under its own header', () => {
    const missed = rows.filter(({ car, listing }) => {
      const [first] = matchCar({ place: 'header', title: labelOf(listing), game: listing.game })
      return first.carId !== car.carId || !isTrustedMatch(first)
    })
    expect(missed.map(({ listing }) => labelOf(listing))).toEqual([])
  }, 60_000)

  test.each([1, 2, 3])('is among the three 99 times in 100 when its name is damaged (seed %i)', (seed) => {
    const [dice] = fc.sample(diceArbitrary, { seed, numRuns: 1 })
    const results = rows.map(({ car, listing }) => {
      const shown = damaged(listing, () => dice.next().value / 10_000)
      const candidates = matchCar(shown)
      const rank = candidates.findIndex(({ carId }) => carId === car.carId)
      return { rank, isSure: candidates.some(isTrustedMatch) }
    })
    const share = (has: (result: typeof results[number]) => boolean) => results.filter(has).length / results.length
    expect(share(({ rank }) => rank >= 0)).toBeGreaterThanOrEqual(0.99)
    expect(share(({ rank }) => rank === 0)).toBeGreaterThanOrEqual(0.95)
    expect(share(({ rank, isSure }) => isSure && rank !== 0)).toBeLessThan(0.002)
  }, 60_000)

  test('gets no trusted candidate once it is taken off the lists', () => {
    const FOLDS = 7
    const mistaken = Array.from({ length: FOLDS }).flatMap((_, fold) => {
      const match = createMatcher(cars.filter((_, index) => index % FOLDS !== fold))
      return cars
        .filter((_, index) => index % FOLDS === fold)
        .flatMap(({ listings: [listing] }) =>
          match({ place: 'header', title: labelOf(listing) })
            .filter(isTrustedMatch)
            .map(({ label }) => `${labelOf(listing)} as ${label}`),
        )
    })
    expect(mistaken).toEqual([])
  }, 60_000)
})
