import fc from 'fast-check'
import {
  errorText,
  generateTune,
  InputError,
  parseCar,
  parseField,
  parseStyle,
  setupFromTyped,
  stripLengthM,
} from '../src'
import { COUPE, gameCar, shootAll } from './game'

const outcome = (...args: Parameters<typeof parseField>) => {
  const result = parseField(...args)
  return 'error' in result ? errorText(result.error) : result.value
}

describe('one field', () => {
  test.each<[...Parameters<typeof parseField>, unknown]>([
    ['camberFront', '−1,5', {}, -1.5],
    ['camberFront', ' – 1.5° ', {}, -1.5],
    ['toeFront', '+,2', {}, 0.2],
    ['toeFront', '-0', {}, 0],
    ['weightKg', '1,549', {}, 1549],
    ['weightKg', '1.549', {}, 1549],
    ['weightKg', '1\u202f549,5 KG', {}, 1549.5],
    ['weightKg', '1.549,5', {}, 1549.5],
    ['weightKg', '3,415', { unit: 'lb' }, 1549],
    ['powerKw', '333 hp', { unit: 'hp' }, 248.3],
    ['powerKw', '487', { unit: 'PS' }, 358.2],
    ['frontWeightPct', '53 %', {}, 53],
    ['finalDrive', '3,500', {}, 3.5],
    ['springFront', '1,008', { unit: 'lb/in' }, 1008],
    ['stripM', '1,000 m', {}, 1000],
    ['drivetrain', ' awd', {}, 'AWD'],
    ['piClass', 's1', {}, 'S1'],
    ['game', 'FH 5', {}, 'fh5'],
    ['name', ' My car ', {}, 'My car'],
  ])('%s takes %j', (field, raw, options, value) => {
    expect(outcome(field, raw, options)).toBe(value)
  })

  test.each<[...Parameters<typeof parseField>, string]>([
    [
      'powerKw',
      '1,234',
      {},
      'Power could be 1.234 or 1234. Type it without a thousands separator, or with fewer decimals.',
    ],
    ['frontWeightPct', 140, {}, 'Front weight must be from 20 to 80%.'],
    ['weightKg', '50', { unit: 'lb' }, 'Weight must be from 221 to 22046 lb.'],
    ['tirePressureFront', '32', { unit: 'bar' }, 'Front tire pressure must be from 1 to 3.8 bar.'],
    ['weightKg', ' ', {}, 'Weight is missing.'],
    ['piValue', '700.5', {}, 'PI must be a whole number.'],
    ['drivetrain', '6WD', {}, 'Drivetrain must be one of: FWD, RWD, AWD.'],
  ])('%s refuses %j', (field, raw, options, message) => {
    expect(outcome(field, raw, options)).toBe(message)
  })

  test.each(['1e3', '0x500', '14 00', '1,2,3', '1400 lb', '--1400', NaN, true, [1400], '1'.repeat(1e6)])(
    'is no number: %#',
    (raw) => {
      expect(outcome('weightKg', raw)).toBe('Weight must be a number.')
    },
  )

  test('a number reads the same as any locale writes it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: 100_000 }),
        fc.constantFrom('en', 'de', 'fr', 'de-CH', 'sv'),
        (tenths, locale) => {
          expect(outcome('weightKg', (tenths / 10).toLocaleString(locale))).toBe(tenths / 10)
        },
      ),
      { seed: 4 },
    )
  })
})

describe('a typed car', () => {
  const setupFor = (json: unknown) => setupFromTyped(parseCar(json))

  test('is FH6, imperial and six gears unless told', () => {
    const setup = setupFor({
      powerKw: '248',
      weightKg: '1 549',
      frontWeightPct: 50,
      drivetrain: 'rwd',
      label: 'ignored',
      values: { tirePressureFront: '31,5', aeroFront: null },
    })
    expect(setup).toMatchObject({
      car: { powerKw: 248, weightKg: 1549, drivetrain: 'RWD', game: 'fh6' },
      values: { tirePressureFront: 31.5 },
      units: { pressure: 'psi' },
    })
    expect(generateTune(setup, { style: 'balanced', unitSystem: 'imperial' }).values).toHaveProperty('gear6')
  })

  test('takes units in any case, for both axles, and converts a mix', () => {
    const values = { springFront: 120, springRear: 110, tirePressureFront: 2, tirePressureRear: 30.5 }
    expect(
      setupFor({
        ...COUPE,
        values,
        units: {
          springRear: 'KGF/MM',
          tirePressureFront: 'Bar',
          tirePressureRear: 'PSI',
          aeroRear: 'kgf',
          caster: '°',
        },
      }),
    ).toMatchObject({
      values: { ...values, tirePressureRear: 2.1 },
      units: { springRate: 'kgf/mm', pressure: 'bar', downforce: 'kgf' },
    })
  })

  test('takes keys in any case', () => {
    expect(
      setupFor({
        POWERKW: 248,
        weight_kg: 1549,
        FrontWeightPct: 50,
        Drivetrain: 'rwd',
        Game: 'FH5',
        Values: { SpringFront: 100 },
        UNITS: { springfront: 'kgf/mm' },
      }),
    ).toMatchObject({
      car: { powerKw: 248, weightKg: 1549, game: 'fh5' },
      values: { springFront: 100 },
      units: { springRate: 'kgf/mm' },
    })
  })

  test('wins over photos, which give the rest', () => {
    expect(setupFromTyped(parseCar({ powerKw: 410, values: { caster: 6.5 } }), shootAll(gameCar())))
      .toMatchObject({ car: { powerKw: 410, weightKg: 1400 }, values: { caster: 6.5, camberFront: -2 } })
  })

  test.each([
    [{ ...COUPE, weightKg: undefined }, 'weightKg', 'Weight (weightKg) is missing.'],
    [{ ...COUPE, frontWeightPct: 140 }, 'frontWeightPct', 'Front weight (frontWeightPct) must be from 20 to 80%.'],
    [{ ...COUPE, values: { camberFront: -9 } }, 'camberFront', 'Front camber (camberFront) must be from -5 to 5°.'],
    [{ ...COUPE, values: { 'nitro\n': 1 } }, 'nitro\n', expect.stringContaining('"nitro\\n" is unknown here')],
    [{ ...COUPE, springFront: 500 }, 'springFront', expect.stringContaining('Sliders go under "values"')],
    [{ ...COUPE, value: { caster: 6 } }, 'value', expect.stringContaining('"value" is unknown here')],
    [
      { ...COUPE, units: { springFront: 'psi' } },
      'units.springFront',
      '"units.springFront" must be one of: lb/in, kgf/mm, N/mm.',
    ],
    [{ ...COUPE, values: [1] }, 'values', '"values" must be a JSON object.'],
    [null, 'car', '"car" must be a JSON object.'],
  ])('names what is impossible: %#', (json, field, message) => {
    expect(() => setupFor(json)).toThrow(InputError)
    expect(() => setupFor(json)).toThrow(expect.objectContaining({ field, message }))
  })
})

describe('a style', () => {
  test('is taken in any case', () => {
    expect([parseStyle('Cross-Country'), parseStyle('DRAGCUSTOM', '800,5')]).toEqual([
      { style: 'crossCountry' },
      { style: 'dragCustom', stripM: 800.5 },
    ])
  })

  test.each([
    ['dragCustom', 0, 'Strip length (stripM) must be from 50 to 5000 m.'],
    ['dragCustom', undefined, 'Strip length (stripM) is missing.'],
    ['rally', 800, 'Strip length (stripM) is only for the dragCustom style.'],
    ['fast', undefined, 'The style must be one of: dragQuarter, '],
  ])('%s with a strip of %j is refused', (style, strip, message) => {
    expect(() => parseStyle(style, strip)).toThrow(message)
  })

  test('is checked by the tune too', () => {
    expect(() =>
      generateTune(setupFromTyped(parseCar(COUPE)), { style: 'dragCustom', stripM: 0, unitSystem: 'metric' }),
    ).toThrow('stripM')
  })

  test('has a strip only for drag', () => {
    expect([stripLengthM('dragQuarter', 800), stripLengthM('dragCustom', 800), stripLengthM('rally', 800)]).toEqual([
      402.336,
      800,
      undefined,
    ])
  })
})

describe('a typed car’s gears and kept sliders', () => {
  const CAR = { powerKw: 300, weightKg: 1400, frontWeightPct: 52, drivetrain: 'RWD' }

  test('are taken as people write them', () => {
    expect(parseCar({ ...CAR, Gears: '7', keep: 'final drive' })).toMatchObject({ gearCount: 7, keep: ['finalDrive'] })
  })

  test.each([
    [{ gears: 11 }, /"gears" must be from 1 to 10/],
    [{ gears: 4, values: { gear5: 1 } }, /\(gear5\) has a value, but "gears" says/],
    [{ keep: ['wing'] }, /"keep" must be one of/],
    [{ tyres: 'slick' }, /"tyres" is unknown/],
  ])('%j is refused with its cause', (more, message) => {
    expect(() => parseCar({ ...CAR, ...more })).toThrow(message)
  })

  test('one typed gear of a listed car is not its whole gearbox', () => {
    const listed = { stock: { fh5: { gears: 8, ordinal: 7 } } }
    const { gearCount, stock } = setupFromTyped({ ...parseCar({ ...CAR, values: { gear1: 3 } }), listed })
    expect([gearCount, stock]).toEqual([8, { gears: 8 }])
  })
})

test('a typed name is one line, with no control characters', () => {
  expect(parseCar({ name: '\u001b[2JMy\r\nHuracán 🏁' }).figures.name).toBe('[2JMy Huracán 🏁')
})
