import { type BySlider, GEAR_KEYS, type SliderKey, slidersOn, type Stock, toSi } from '@ctc/contract'
import { mapValues, uniq } from 'es-toolkit'
import {
  confirmSetup,
  editField,
  gearRatios,
  installPart,
  keptValue,
  mergeReadouts,
  parseCar,
  setInGame,
  type SetupState,
  setupFromTyped,
  targetText,
  TUNE_STYLES,
  type TuneStyle,
} from '../src'
import {
  changeOf,
  COUPE,
  expectWithin,
  follow,
  gameCar,
  type GameCar,
  GEAR_COUNTS,
  gearingOf,
  gearSpeedsKmh,
  instructedKmh,
  notesOf,
  readout,
  setupOf,
  shoot,
  shootAll,
  speedsAfter,
  trueTopSpeedKmh,
  tune,
} from './game'

const typed = (car: object, stock?: Stock): SetupState => ({ ...setupFromTyped(parseCar({ ...COUPE, ...car })), stock })
const topAfter = (...args: Parameters<typeof speedsAfter>) => speedsAfter(...args).at(-1)!
const keeping = (setup: SetupState, ...fields: SliderKey[]) =>
  ({ own: Object.fromEntries(fields.map((field) => [field, keptValue(setup, field)])) })

const ROAD_STYLES = ['topSpeed', 'balanced', 'handling', 'drift', 'compDrift', 'rally', 'crossCountry'] as const
const MPH = 1.609344

describe('with speed per ratio', () => {
  test.each(GEAR_COUNTS)('top gear of %d meets the top speed with this tune’s aero at 98%% of the limiter', (gears) => {
    for (const style of ['topSpeed', 'balanced', 'handling'] as const) {
      const car = gameCar({}, { gears, topSpeedKmh: 255 })
      const result = tune(setupOf(car), style)
      const tuned = follow(car, result.changes)
      expectWithin(0.98 * gearSpeedsKmh(tuned).at(-1)!, result.gearing.topSpeedKmh, 0.005)
      expectWithin(result.gearing.topSpeedKmh, 1.005 * trueTopSpeedKmh(tuned), 0.015)
      expect(gearingOf(result).some(({ flagged }) => flagged)).toBe(false)
    }
  })

  test('the final drive alone gets there when the gears are padlocked', () => {
    const car = gameCar({}, { locked: [...GEAR_KEYS, ...slidersOn('aero')], topSpeedKmh: 270 })
    expect(gearingOf(tune(setupOf(car), 'balanced'))).toMatchObject([
      { field: 'finalDrive', from: 3.4, to: 4.72, flagged: false },
    ])
  })

  test('dirt and drift aim lower', () => {
    const car = gameCar({}, { locked: slidersOn('aero') })
    const [road, ...loose] = (['balanced', 'rally', 'crossCountry', 'compDrift', 'drift'] as const)
      .map((style) => topAfter(car, style))
    expect(loose.map((speed) => (speed / road).toFixed(2))).toEqual(['0.85', '0.78', '0.82', '0.75'])
  })

  test('only the final drive and top gear need to have been read', () => {
    const car = gameCar()
    const { changes } = tune(
      confirmSetup(editField(editField(shootAll(car), 'gear1', undefined), 'gear3', undefined)),
      'balanced',
    )
    expect(gearSpeedsKmh(follow(car, changes))).toEqual(speedsAfter(car, 'balanced'))
  })

  test('telemetry overrules the graph', () => {
    const { values, gearing } = tune(setupOf(gameCar()), 'balanced', { engine: { speedPerRatioMs: toSi(900, 'km/h') } })
    expectWithin(0.98 * 900 / values.finalDrive! / values.gear6!, gearing.topSpeedKmh, 0.005)
  })

  test.each([0.6, 0.95, 1.05, 1.4])('our own gears with %p times the final drive get that one change', (factor) => {
    const tuned = follow(gameCar(), tune(setupOf(gameCar()), 'balanced').changes)
    const { finalDrive } = tuned.settings
    const moved = { ...tuned, settings: { ...tuned.settings, finalDrive: Math.min(6.1, finalDrive! * factor) } }
    const [change, ...others] = gearingOf(tune(setupOf(moved), 'balanced'))
    expectWithin(change.to!, finalDrive!, 0.012)
    expect([change.field, others]).toEqual(['finalDrive', []])
  })

  test('a final drive that cannot reach its aim says where the gear will end', () => {
    const car = gameCar({ powerKw: 30 }, { locked: GEAR_KEYS })
    expect(notesOf(tune(setupOf(car), 'balanced'))).toMatch(/Gear 6 will end at 134 mph where this style wants 8\d mph/)
  })
})

describe('the top speed', () => {
  const speedOf = (setup: SetupState, style: TuneStyle = 'topSpeed') => tune(setup, style).gearing.topSpeedKmh
  const UNIMOG = { powerKw: 170, topSpeedKmh: 125 }
  const JESKO = { powerKw: 1195, topSpeedKmh: 457 }

  test('comes from the axis, else the panel, else the listed car, else power', () => {
    expect([
      speedOf(typed({ powerKw: 170, values: { graphEndSpeed: 111, topSpeed: 80 } }, UNIMOG)),
      speedOf(typed({ powerKw: 170, values: { topSpeed: 80 } }, UNIMOG)),
      speedOf(typed({ powerKw: 170 }, UNIMOG)),
      speedOf(typed({ powerKw: 170 * 8 }, UNIMOG)),
      speedOf(typed({ powerKw: 170 })),
    ]).toEqual([161, 134, 129, 257, 249])
  })

  test('falls with the wings that the tune sets', () => {
    const jesko = typed({ powerKw: 1195 }, JESKO)
    expectWithin(speedOf(jesko, 'handling') / speedOf(jesko), 0.94, 0.01)
    expect(speedOf(installPart(jesko, 'rearAero'), 'handling')).toBeLessThan(0.92 * speedOf(jesko))
  })

  test('falls by 1.4% for 58 lb more at the rear, as a real panel did', () => {
    const gr86 = typed({ powerKw: 216, values: { aeroFront: 190, aeroRear: 232, graphEndSpeed: 157 } })
    const speedWith = (value: number) =>
      tune(gr86, 'handling', { own: { aeroFront: { value: 190 }, aeroRear: { value } } }).gearing.topSpeedKmh
    expect([speedWith(232), speedWith(290)]).toEqual([228, 224])
  })

  test('is above a panel figure that short gears held back', () => {
    const gears = { gear1: 2.92, gear2: 2.05, gear3: 1.6, gear4: 1.3, gear5: 1.1, gear6: 0.95, gear7: 0.82 }
    const gr86 = typed({ powerKw: 261, values: { finalDrive: 4.82, ...gears, topSpeed: 140, topGearSpeed: 148 } })
    const { values } = tune(gr86, 'topSpeed')
    expectWithin(148 * 4.82 * 0.82 / values.finalDrive! / values.gear7!, 148.5, 0.01)
  })

  test('is estimated where the limiter stopped the panel’s figure', () => {
    expect(speedOf(typed({ values: { topSpeed: 140, topGearSpeed: 140.5 } }))).toBe(301)
  })

  test('is the listed car’s where the panel, with no graph, reads far under it', () => {
    const speedAt = (topSpeed: number) =>
      speedOf(typed({ powerKw: 468, values: { topSpeed } }, { powerKw: 468, topSpeedKmh: 392 }))
    expect([speedAt(175), speedAt(230)]).toEqual([404, 385])
  })

  test('does not pay for a wing again at each new graph, while the Aero tab is unseen', () => {
    const car = gameCar({ powerKw: 470 }, { topSpeedKmh: 400, speedPerRatioKmh: 1250 })
    const gearingOnly = (shot: GameCar) => confirmSetup(mergeReadouts([shoot(shot, 'stats'), shoot(shot, 'gearing')]))
    const first = tune(gearingOnly(car), 'handling')
    const tuned = { ...follow(car, gearingOf(first)), topSpeedKmh: first.gearing.topSpeedKmh * 1.11 / 1.12 }
    expect(gearingOf(tune(gearingOnly(tuned), 'handling'))).toEqual([])
  })

  test('takes the wings from a later shot, if they were not touched in between', () => {
    const car = gameCar({}, { settings: { aeroFront: toSi(166, 'lb'), aeroRear: toSi(282, 'lb') } })
    const setup = confirmSetup(mergeReadouts([shoot(car, 'stats'), shoot(car, 'gearing')]))
    expect(speedOf(confirmSetup(mergeReadouts([shoot(car, 'aero')]), setup))).toBe(speedOf(setupOf(car)))
  })
})

describe('without speed per ratio', () => {
  test('Balanced asks for a sport transmission, and so moves none of the gears that it padlocks', () => {
    const result = tune(typed({ powerKw: 252 }, { powerKw: 252, topSpeedKmh: 263 }), 'balanced')
    const [change, ...gears] = gearingOf(result)
    expect([change.to, gears, result.values.finalDrive]).toEqual([null, [], undefined])
    expect(targetText(change))
      .toBe('Move the final drive until top gear’s line ends 92% of the way across the graph.')
  })

  test.each([[216, 141.1], [239, 166.5]])('a place on the graph gears %d kW for its real %d mph', (powerKw, mph) => {
    const car = gameCar({ powerKw }, { topSpeedKmh: mph * MPH, locked: slidersOn('aero') })
    const { changes, gearing } = tune(typed({ powerKw }), 'balanced')
    expect(gearing.graphShare).toBe(0.92)
    expectWithin(0.98 * gearSpeedsKmh(follow(car, changes)).at(-1)!, mph * MPH, 0.015)
  })

  test('dirt ends sooner on the graph, and drag names a speed, with a stop where the graph may end first', () => {
    const setup = typed({})
    expect([tune(setup, 'rally').gearing.graphShare, tune(setup, 'dragMile').gearing.graphShare])
      .toEqual([0.78, undefined])
    expect(targetText(gearingOf(tune(setup, 'dragMile'))[0])).toMatch(/ends at \d+ mph/)
    expect((['dragQuarter', 'dragMile'] as const).map((style) => notesOf(tune(setup, style)).includes('Stop sooner')))
      .toEqual([false, true])
  })

  test('a final drive that has a number, a padlock or the player’s own value has no place on the graph', () => {
    const tunes = [
      tune(setupOf(gameCar()), 'balanced'),
      tune(setupOf(gameCar({}, { locked: slidersOn('gearing'), hasGraph: false })), 'balanced'),
      tune(typed({}), 'balanced', { own: { finalDrive: {} } }),
    ]
    expect(tunes.map(({ gearing }) => gearing.graphShare)).toEqual([undefined, undefined, undefined])
  })

  test('each style has its own speed and gears, which come true when the instruction is followed', () => {
    const car = gameCar({}, { hasGraph: false })
    const results = ROAD_STYLES.map((style) => tune(setupOf(car), style))
    expect(new Set(results.map(instructedKmh)).size).toBe(ROAD_STYLES.length)
    expect(new Set(results.map(({ values }) => gearRatios(values).join())).size).toBeGreaterThanOrEqual(5)
    for (const result of results) {
      const axisKmh = 1.12 * trueTopSpeedKmh(car)
      expectWithin(gearSpeedsKmh(follow(car, result.changes)).at(-1)!, result.gearing.graphShare! * axisKmh, 0.005)
    }
  })

  test('setting the instruction stores no number, and it is not asked for again', () => {
    const setup = setupOf(gameCar({}, { hasGraph: false }))
    const set = setInGame(setup, tune(setup, 'rally').changes)
    expect([set.values.finalDrive, gearingOf(tune(set, 'rally'))]).toEqual([undefined, []])
  })

  test.each([{ value: 240, confidence: 0.5 }, { value: 120 }])('a doubtful or too low graph is none: %j', (graph) => {
    const shot = readout('gearing', {
      finalDrive: 3.4,
      gear1: 3,
      gear2: 1.6,
      gear3: 1,
      topSpeed: { value: 170, unit: 'mph' },
      topGearSpeed: { ...graph, unit: 'mph' },
      graphEndSpeed: { ...graph, unit: 'mph' },
    })
    const result = tune(confirmSetup(mergeReadouts([readout('stats', { ...COUPE }), shot])), 'topSpeed')
    expectWithin(instructedKmh(result), 170 * MPH * 1.04 / 0.98, 0.002)
  })

  test('typed gears that rise are put in order around the same top gear', () => {
    const { values } = tune(typed({ values: { finalDrive: 4, gear1: 0.7, gear2: 2, gear3: 0.9 } }), 'balanced')
    expect(gearRatios(values)).toEqual([3.25, 1.45, 0.9])
  })
})

describe('drift', () => {
  const slideGearOf = (result: ReturnType<typeof tune>) => Number(/Slide in gear (\d+)/.exec(notesOf(result))![1])

  test.each([[4, true], [6, true], [10, true], [6, false]] as const)(
    'with %d gears names one up to fourth that spins past 130 km/h before the limiter (graph: %p)',
    (gears, hasGraph) => {
      const car = gameCar({}, { gears, hasGraph })
      const gear = slideGearOf(tune(setupOf(car), 'drift'))
      expect([2, 3, 4]).toContain(gear)
      expect(speedsAfter(car, 'drift')[gear - 1]).toBeGreaterThan(130)
      expect(speedsAfter(car, 'drift')[gear - 1]).toBeLessThan(175)
    },
  )

  test.each([5, 6, 10])('a 63 hp car with %d gears slides low in the box, and has an ordinary first gear', (gears) => {
    const result = tune(typed({ powerKw: 47, weightKg: 760, gears }, { powerKw: 47, topSpeedKmh: 135 }), 'drift')
    const ratios = gearRatios(result.values)
    expect([2, 3, 4]).toContain(slideGearOf(result))
    expectWithin(ratios.at(-1)! / ratios[slideGearOf(result) - 1], 0.77, 0.1)
    expect(ratios[0]).toBeLessThan(4.7)
  })

  test('with hidden gears names the speed', () => {
    expect(notesOf(tune(setupOf(gameCar({}, { locked: GEAR_KEYS })), 'compDrift'))).toContain('reaches 96 mph')
  })
})

describe('the listed car', () => {
  const NEVERA = { powerKw: 1427, topSpeedKmh: 416, gears: 1, electric: true }
  const partsOf = (setup: SetupState) => tune(setup, 'dragQuarter').parts.map(({ part }) => part)

  test('gives the gear count until a shot or typing does', () => {
    const countOf = (car: object) => gearRatios(tune(typed(car, { gears: 8 }), 'rally').values).length
    expect([countOf({}), countOf({ gears: 5 })]).toEqual([8, 5])
  })

  test('says that six gears are assumed only where nothing gives the count', () => {
    const says = (setup: SetupState) => notesOf(tune(setup, 'rally')).includes('Six gears are assumed')
    expect([typed({}), typed({ gears: 6 }), typed({}, { gears: 6 }), setupOf(gameCar())].map(says))
      .toEqual([true, false, false, false])
  })

  test.each([1, 2])('if electric with %d gears, gets no ratio from a petrol engine’s revs, and no clutch', (gears) => {
    const setup = typed({ powerKw: 1427, weightKg: 2150, drivetrain: 'AWD' }, { ...NEVERA, gears })
    const result = tune(setup, 'dragQuarter')
    expect(gearingOf(result)).toMatchObject([{ field: 'finalDrive', to: null }])
    expect([result.gearing.gearsUsed, gearRatios(result.values)]).toEqual([gears, []])
    expect(partsOf(setup)).not.toContain('raceDriveline')
    expect(partsOf(setup)).toContain(gears === 1 ? 'sportTransmission' : 'raceTransmission')
    expect(partsOf(typed({}))).toContain('raceDriveline')
  })

  test('an unlisted car with one gear counts as electric, and keeps that gear', () => {
    const hummer = typed({ powerKw: 765, weightKg: 4111, drivetrain: 'AWD', values: { finalDrive: 4.8, gear1: 1.5 } })
    const result = tune(hummer, 'dragQuarter')
    expect([gearingOf(result).map(({ to }) => to), result.values.gear1]).toEqual([[null], 1.5])
  })

  test('an electric car’s graph gives it numbers', () => {
    const car = gameCar(
      { powerKw: 750, weightKg: 2160, drivetrain: 'AWD' },
      { gears: 1, speedPerRatioKmh: 1900, topSpeedKmh: 350, settings: { finalDrive: 3, gear1: 1.6 } },
    )
    expectWithin(0.98 * topAfter(car, 'dragQuarter'), 235, 0.01)
  })
})

describe('the player’s own gearing', () => {
  const car = gameCar()
  const setup = setupOf(car)
  const freeKmh = topAfter(car, 'balanced')

  test.each<SliderKey[]>([
    ['finalDrive'],
    ['gear6'],
    ['gear1'],
    ['gear3'],
    ['gear2', 'gear5'],
    ['finalDrive', 'gear2'],
  ])('keeping %s %s, the rest still ends top gear at the top speed', (...fields) => {
    const { changes, values } = tune(setup, 'balanced', keeping(setup, ...fields))
    expect(fields.map((field) => [changeOf(changes, field), values[field]])).toEqual(
      fields.map((field) => [undefined, car.settings[field]]),
    )
    const speeds = gearSpeedsKmh(follow(car, changes))
    expectWithin(speeds.at(-1)!, freeKmh, 0.006)
    expect(Math.min(...speeds.slice(1).map((speed, gear) => speed / speeds[gear]))).toBeGreaterThan(1.1)
  })

  test('with no graph, a kept final drive keeps top gear too, and asks for a shot', () => {
    const unread = setupOf({ ...car, hasGraph: false })
    const result = tune(unread, 'rally', keeping(unread, 'finalDrive'))
    expect(result.values).toMatchObject({ finalDrive: 3.4, gear6: 0.8 })
    expect(gearingOf(result).some(({ instruction }) => instruction)).toBe(false)
    expect(notesOf(result)).toContain('around your final drive')
  })

  test('a gear that is kept unread holds the others, and says so', () => {
    const [unread, given] = [{}, { value: 2 }].map((gear2) => tune(typed({ gears: 6 }), 'topSpeed', { own: { gear2 } }))
    expect([gearingOf(unread).length, gearingOf(given).length]).toEqual([1, 7])
    expect([unread, given].map((result) => notesOf(result).includes('around your gear 2'))).toEqual([true, false])
  })

  test.each([
    [{ gear6: 0.5 }, 'Gear 6 at 0.50 leaves no room for the other gears, so it goes to 0.52.'],
    [{ gear3: 6 }, 'Gear 3 at 6.00 leaves no room for the other gears, so it goes to 5.98.'],
    [{ gear2: 1.5, gear4: 1.5 }, 'Gear 2 at 1.50 leaves no room for the other gears, so it goes to 1.52.'],
    [{ gear6: 0.52 }, undefined],
  ])('ten gears fall around %j', (kept, note) => {
    for (const tenSpeed of [typed({ gears: 10 }), setupOf(gameCar({}, { gears: 10 }))]) {
      const result = tune(tenSpeed, 'topSpeed', { own: mapValues(kept, (value) => ({ value })) })
      const gears = gearRatios(result.values)
      expect([gears.length, gears]).toEqual([10, uniq(gears).sort((a, b) => b - a)])
      expect(/.*no room.*/.exec(notesOf(result))?.[0]).toBe(note)
      const calledOwn = result.changes.filter(({ reason }) => reason === 'REASON_OWN')
      expect(calledOwn.filter(({ field, to }) => to !== kept[field])).toEqual([])
    }
  })

  test('a cure on first gear is not cancelled by the other sliders', () => {
    const tuned = setInGame(setup, tune(setup, 'balanced').changes)
    const own: BySlider<object> = { gear1: { value: 0.95 * tuned.values.gear1!, reason: 'REASON_DRIVEN' } }
    const changes = gearingOf(tune(tuned, 'balanced', { own }))
    expect(changes.map(({ field }) => field)).toEqual(['gear1'])
    expect(gearingOf(tune(setInGame(tuned, changes), 'balanced', { own }))).toEqual([])
  })
})

test('gears laid with no graph stay when a wing that was typed before is left out', () => {
  const car = { powerKw: 152, weightKg: 1057, frontWeightPct: 51 }
  const stock = { powerKw: 95, topSpeedKmh: 202 }
  const gears = { gear1: 3.4, gear2: 2.79, gear3: 2.29, gear4: 1.87 }
  for (let gear5 = 0.8; gear5 < 1.7; gear5 += 0.01) {
    const { values } = tune(typed({ ...car, values: { ...gears, gear5, aeroRear: 200 } }, stock), 'rally')
    expect(tune(typed({ ...car, values }, stock), 'rally').changes).toEqual([])
  }
})

test('first gear follows the compound’s grip', () => {
  const [street, slick] = (['street', 'slick'] as const).map((tires) => {
    const car = gameCar()
    return gearSpeedsKmh(follow(car, tune({ ...setupOf(car), tires }, 'balanced').changes))[0]
  })
  expectWithin(street / slick, Math.sqrt(1.16 / 0.9), 0.01)
})

test('an engine that peaks early gets a hint to gear taller', () => {
  const engine = { limiterRpm: 8000, peakPowerRpm: 6344 }
  expect(notesOf(tune(setupOf(gameCar()), 'topSpeed', { engine }))).toContain('Power peaks at 6344 rpm')
})

describe.each(TUNE_STYLES)('%s, with nothing remembered,', (style) => {
  const car = gameCar({}, { gears: 7, rollBias: 1 })
  const first = tune(setupOf(car), style)

  test.each([0.99, 1, 1.01])('changes nothing on shots of its own tune, with the graph read at %p', (error) => {
    const tuned = follow(car, first.changes)
    expect(tune(setupOf({ ...tuned, speedPerRatioKmh: error * car.speedPerRatioKmh }), style).changes).toEqual([])
  })

  test.each([4, 6, 10] as const)('moves none of its own %d gears on shots with no graph', (gears) => {
    const stock = gameCar({}, { gears, hasGraph: false })
    const { changes } = tune(setupOf(follow(stock, tune(setupOf(stock), style).changes)), style)
    expect(changes.filter(({ instruction }) => !instruction)).toEqual([])
  })

  test.each([780, 1050, 1250])(
    'changes nothing when its values for %d km/h a ratio are typed in',
    (speedPerRatioKmh) => {
      const { values } = tune(setupOf({ ...car, speedPerRatioKmh, rollBias: undefined }), style)
      expect(tune(typed({ values }), style).changes).toEqual([])
    },
  )
})

test('a locked gearbox gets no change and no advice', () => {
  const result = tune(setupOf(gameCar({}, { locked: slidersOn('gearing'), hasGraph: false })), 'drift')
  expect([...gearingOf(result), ...result.notes.filter(({ topic }) => topic === 'gearing')]).toEqual([])
})
