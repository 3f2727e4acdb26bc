import { DEFAULT_UNITS, GEAR_KEYS, PAGE_TYPES } from '@ctc/contract'
import fc from 'fast-check'
import { confirmSetup, editField, gearRatios, mergeReadouts, reviewFields } from '../src'
import { COUPE, gameCar, readout, setupOf, shoot, shootAll } from './game'

const STATS = readout('stats', { ...COUPE })
const named = (carId: string, score = 0.95) => ({
  candidates: [{ carId, label: carId, score, year: 2020, make: 'Make', model: carId, games: ['fh6' as const] }],
})
const gears = (from: number, ratios: number[]) =>
  readout('gearing', {
    ...(from === 1 && { finalDrive: 3.5 }),
    ...Object.fromEntries(ratios.map((ratio, i) => [GEAR_KEYS[from - 1 + i], ratio])),
  })
const ratiosOf = (...shots: ReturnType<typeof readout>[]) =>
  gearRatios(confirmSetup(mergeReadouts([STATS, ...shots])).setup.values)

describe('merging', () => {
  test('pages in any order give the same readout', () => {
    const shots = PAGE_TYPES.map((page) => shoot(gameCar({}, { locked: ['aeroRear', 'caster'] }), page))
    fc.assert(fc.property(fc.shuffledSubarray(shots, { minLength: shots.length }), (shuffled) => {
      expect(mergeReadouts(shuffled)).toEqual(mergeReadouts(shots))
    }), { seed: 4, numRuns: 30 })
  })

  test('the newer reading wins unless it is doubtful', () => {
    const older = readout('antiroll', { antirollFront: 20, antirollRear: 30 })
    const newer = readout('antiroll', {
      antirollFront: { value: 25, confidence: 0.75 },
      antirollRear: { value: 38, confidence: 0.5 },
    })
    expect(mergeReadouts([older, newer]).fields).toMatchObject({
      antirollFront: { value: 25 },
      antirollRear: { value: 30 },
    })
  })

  test('a new padlock drops the value, and a new value the padlock', () => {
    const merged = mergeReadouts([
      readout('aero', { aeroFront: 100 }, { locked: ['aeroRear'] }),
      readout('aero', { aeroRear: 200 }, { locked: ['aeroFront'] }),
    ])
    expect([Object.keys(merged.fields), merged.locked]).toEqual([['aeroRear'], ['aeroFront']])
  })

  test('a newer shot with fewer gears drops the rest', () => {
    expect(ratiosOf(gears(1, [4, 3, 2, 1.5, 1]), gears(1, [2.9, 2, 1.4]))).toEqual([2.9, 2, 1.4])
    expect(ratiosOf(gears(1, [4, 3, 2, 1.5, 1]), gears(1, [4, 3, 2]))).toEqual([4, 3, 2])
  })

  test('scrolled gears join, in any order', () => {
    const [top, bottom] = [gears(1, [4, 3, 2]), gears(3, [2, 1.5, 1])]
    for (const shots of [[top, bottom], [bottom, top], [top, bottom, top]]) {
      expect(ratiosOf(...shots)).toEqual([4, 3, 2, 1.5, 1])
    }
  })

  test('a graph does not outlive the gears that it drew', () => {
    expect(
      mergeReadouts([shoot(gameCar(), 'gearing'), gears(1, [3, 2.2, 1.7, 1.3, 1.1, 0.9])]).fields,
    ).not.toHaveProperty('topGearSpeed')
  })

  test('the stats page’s name, PI and candidates outrank a header’s', () => {
    const merged = mergeReadouts([
      readout('stats', { name: 'Coupe GT', piValue: 680 }, named('coupe', 0.8)),
      readout('tires', { name: 'Coupe', piValue: 655 }, named('coupe', 1)),
    ])
    expect(merged).toMatchObject({
      fields: { name: { value: 'Coupe GT' }, piValue: { value: 680 } },
      candidates: [{ score: 0.8 }],
      mismatches: [{ index: 1, kind: 'pi' }],
    })
  })

  test('a badge settles the game', () => {
    expect(mergeReadouts([readout('tires', { piClass: 'A', piValue: 728 })]).fields.game?.value).toBe('fh5')
    expect(mergeReadouts([readout('tires', { piClass: 'D', piValue: 300 })]).fields.game).toBeUndefined()
  })

  test('a ratings panel is reported until a shot has the figures', () => {
    const ratings = readout('stats', { piValue: 680 }, { panel: 'ratings' })
    expect([
      mergeReadouts([ratings]).ratingsOnly,
      mergeReadouts([{ ...STATS, panel: 'specs' }, ratings]).ratingsOnly,
    ]).toEqual([true, false])
  })
})

describe('a shot of another car', () => {
  const other = readout('tires', { tirePressureFront: 40, piValue: 512 }, named('van'))

  test('is reported and left out', () => {
    const merged = mergeReadouts([other, { ...STATS, ...named('coupe') }])
    expect(merged).toMatchObject({ pages: ['stats'], mismatches: [{ index: 0, pageType: 'tires', kind: 'car' }] })
    expect(merged.fields).not.toHaveProperty('tirePressureFront')
  })

  test('cannot overwrite the garage car, even as a stats page', () => {
    const merged = mergeReadouts([readout('stats', { weightKg: 2400, piValue: 512 }, named('van')), other], {
      carId: 'coupe',
      piValue: 680,
    })
    expect(merged).toMatchObject({ pages: [], mismatches: [{ kind: 'car' }, { kind: 'car' }] })
  })

  test('is not assumed from a weak match, or against the same PI', () => {
    const shots = [readout('tires', {}, named('van', 0.5)), readout('aero', { piValue: 680 }, named('van'))]
    expect(mergeReadouts([{ ...STATS, ...named('coupe') }, ...shots]).mismatches).toEqual([])
  })
})

describe('review', () => {
  const merged = mergeReadouts([
    readout('stats', { powerKw: 300, frontWeightPct: { value: 52, confidence: 0.5 }, drivetrain: 'RWD', game: 'fh6' }),
    readout('diff', { diffRearAccel: { value: 35, confidence: 0.69, position: 0.55 } }),
    readout('aero', {}, { locked: ['aeroFront', 'aeroRear'] }),
  ])

  test('lists the missing first, then the doubtful, and only what the shot pages have', () => {
    expect(
      reviewFields(merged).map(({ field, status, required }) => `${field} ${status}${required ? '!' : ''}`),
    ).toEqual([
      'weightKg missing!',
      'diffRearDecel missing',
      'frontWeightPct doubtful!',
      'diffRearAccel doubtful',
      'powerKw trusted!',
      'drivetrain trusted!',
      'game trusted',
    ])
  })

  test('asks nothing again of a car being updated', () => {
    expect(
      reviewFields(mergeReadouts([shoot(gameCar(), 'diff')]), setupOf(gameCar())).map(({ status }) => status),
    ).toEqual(['trusted', 'trusted'])
  })

  test('an edit is trusted and keeps the knob', () => {
    expect(editField(merged, 'diffRearAccel', 55).fields.diffRearAccel).toEqual({
      value: 55,
      confidence: 1,
      position: 0.55,
    })
    expect(editField(merged, 'diffRearAccel', undefined).fields).not.toHaveProperty('diffRearAccel')
  })

  test('saving names the figure that is missing', () => {
    expect(() => confirmSetup(merged)).toThrow('Weight (weightKg) is missing.')
    expect(confirmSetup(editField(merged, 'weightKg', 1400)).setup).toMatchObject({
      car: { weightKg: 1400 },
      values: { diffRearAccel: 35 },
      locked: ['aeroFront', 'aeroRear'],
    })
  })
})

describe('updating a car', () => {
  const setup = setupOf(gameCar())
  const update = (...shots: ReturnType<typeof readout>[]) => confirmSetup(mergeReadouts(shots), setup)

  test('keeps the build through other units and their rounding', () => {
    const { setup: next, buildChanged } = update(
      readout('stats', { powerKw: 299.8, weightKg: 1400.4 }),
      readout('tires', { tirePressureFront: { value: 2.1, unit: 'bar' } }),
    )
    expect(buildChanged).toBe(false)
    expect(next).toMatchObject({
      car: COUPE,
      build: setup.build,
      units: { ...DEFAULT_UNITS.imperial, pressure: 'bar' },
      values: { tirePressureFront: 2.1, tirePressureRear: 2.3 },
    })
  })

  test.each([
    ['power', readout('stats', { powerKw: 340 })],
    ['a header’s PI', readout('tires', { piValue: 700 })],
    ['a padlock', readout('aero', {}, { locked: ['aeroRear'] })],
    ['the kind of springs', shoot(gameCar({}, { springs: 'rally' }), 'springs')],
  ])('retires the build for %s', (_, shot) => {
    const { setup: next, buildChanged } = update(shot)
    expect([buildChanged, next.build.speedPerRatioMs, next.values.brakeBalance]).toEqual([true, undefined, 50])
    expect(next.reshoot).toContain('gearing')
  })

  test('takes a new gearbox whole', () => {
    const { setup: next, buildChanged } = confirmSetup(
      shootAll(gameCar({}, { gears: 4, speedPerRatioKmh: 900 })),
      setup,
    )
    expect([buildChanged, next.gearCount, gearRatios(next.values)]).toEqual([true, 4, [2.89, 1.99, 1.35, 1]])
    expect(next.build.speedPerRatioMs).toBeCloseTo(250, 0)
  })
})
