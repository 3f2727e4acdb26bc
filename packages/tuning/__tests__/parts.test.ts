import { GEAR_KEYS, slidersOn } from '@ctc/contract'
import { uniq } from 'es-toolkit'
import {
  confirmSetup,
  english,
  mergeReadouts,
  noteText,
  parseCar,
  installPart,
  pinRange,
  removePart,
  setInGame,
  type SetupState,
  setupFromTyped,
  TUNE_STYLES,
  type TuneStyle,
} from '../src'
import { ALL_BUT_TIRES, changeOf, COUPE, gameCar, readout, setupOf, tune } from './game'

const STOCK = setupOf(gameCar({}, { locked: ALL_BUT_TIRES }))
const BUILT = setupOf(gameCar())

const partsOf = (setup: SetupState, style: TuneStyle, kind = 'required') =>
  tune(setup, style)
    .parts.filter((part) => part.kind === kind)
    .map(({ part }) => part)
const notesOf = (setup: SetupState, style: TuneStyle) =>
  tune(setup, style)
    .notes.map((note) => noteText(note))
    .join('\n')

describe('advice', () => {
  test('a stock car needs the parts that open the style’s sliders', () => {
    expect(partsOf(STOCK, 'balanced')).toEqual(['raceSprings', 'frontBar', 'rearBar', 'sportTransmission', 'raceDiff'])
    expect(partsOf(STOCK, 'handling')).toEqual(expect.arrayContaining(['raceBrakes', 'frontAero', 'rearAero']))
    expect(tune(STOCK, 'dragQuarter').parts.map(({ part }) => part).join()).not.toMatch(/Aero|Wing|Brakes/)
  })

  test.each(TUNE_STYLES)('%s has values for locked sliders, but no change and no note about them', (style) => {
    const { values, changes, notes } = tune({ ...STOCK, car: { ...STOCK.car, game: 'fh5' } }, style)
    expect(values).toMatchObject({
      caster: expect.any(Number),
      springFront: expect.any(Number),
      gear6: expect.any(Number),
    })
    expect(changes.filter(({ page }) => page !== 'tires')).toEqual([])
    expect(notes.filter(({ topic }) => topic !== 'parts')).toEqual([])
  })

  test('never names a part that the shots show', () => {
    expect(partsOf(BUILT, 'handling')).toEqual([])
    expect(partsOf(BUILT, 'rally')).toEqual(['rallySprings'])
    expect(partsOf(setupOf(gameCar({}, { springs: 'rally' })), 'rally')).toEqual([])
    expect(partsOf(setupOf(gameCar({}, { springs: 'rally' })), 'balanced')).toEqual(['raceSprings'])
    expect(partsOf(setupOf(gameCar({ drivetrain: 'AWD' })), 'rally', 'upgrade')).not.toContain('awdSwap')
  })

  test('a sport transmission and a sport differential are not enough for drag', () => {
    const sport = setupOf(gameCar({}, { locked: [...GEAR_KEYS, 'diffRearDecel'] }))
    expect(partsOf(sport, 'dragHalf')).toEqual(['raceTransmission', 'raceDiff'])
    expect(partsOf(sport, 'balanced')).toEqual(['raceDiff'])
  })

  test('upgrades follow the car', () => {
    expect(
      partsOf(setupOf(gameCar({ powerKw: 100, weightKg: 850, drivetrain: 'FWD' })), 'balanced', 'upgrade'),
    ).toEqual(['enginePower', 'sportTires', 'widerFronts'])
    expect(partsOf(setupOf(gameCar({ powerKw: 600 })), 'balanced', 'upgrade')).toEqual([
      'enginePower',
      'weightReduction',
      'slicks',
      'widerRears',
    ])
    expect(partsOf(setupOf(gameCar({}, { gears: 1, locked: ['gear1'] })), 'topSpeed')).toEqual([])
  })

  test('parts stand under the shop’s sections, in its order, with what serves if one is missing', () => {
    const { parts } = tune(STOCK, 'rally')
    expect(uniq(parts.map(({ section }) => section)))
      .toEqual(['engine', 'platform', 'drivetrain', 'tires', 'conversions'])
    expect(parts.slice(1, 5).map(({ name }) => english(name)))
      .toEqual(['Race Brakes', 'Rally Spring and Dampers', 'Race Front Anti-roll Bars', 'Race Rear Anti-roll Bars'])
    expect(english(parts.find(({ part }) => part === 'rallyDiff')!.instead!)).toContain('Race Diff serves')
  })

  test.each(TUNE_STYLES)('%s offers a weak car power', (style) => {
    expect(tune(setupOf(gameCar({ powerKw: 47, weightKg: 760 })), style).parts[0].section).toBe('engine')
  })

  test('more power than the tires can use between corners is offered only for a straight', () => {
    const setup = setupOf(gameCar({ powerKw: 900 }))
    expect(TUNE_STYLES.filter((style) => partsOf(setup, style, 'upgrade').includes('enginePower')))
      .toEqual(['dragQuarter', 'dragHalf', 'dragMile', 'dragCustom', 'topSpeed'])
  })

  test.each([
    [47, 760, ['required: Engine upgrades to 220 hp (164 kW) or more']],
    [310, 2800, ['required: Engine upgrades to 790 hp (589 kW) or more']],
    [184, 1240, ['upgrade: Engine upgrades to 350 hp (261 kW) or more']],
    [200, 760, []],
  ])('a slide needs power for the weight: %d kW and %d kg', (powerKw, weightKg, advice) => {
    const parts = tune(setupOf(gameCar({ powerKw, weightKg })), 'drift')
      .parts.filter(({ section }) => section === 'engine')
    expect(parts.map(({ kind, name, params }) => `${kind}: ${english(name, params)}`)).toEqual(advice)
  })

  test('a FWD car gets its drift tune for the RWD swap', () => {
    const hatch = setupOf(gameCar({ drivetrain: 'FWD' }))
    expect(partsOf(hatch, 'drift')).toEqual(['driftSprings', 'rwdSwap'])
    expect(tune(hatch, 'drift').changes.filter(({ page }) => page === 'diff')).toEqual([])
    expect(tune(hatch, 'drift').values.diffRearAccel).toBe(100)
    expect(installPart(hatch, 'rwdSwap').car.drivetrain).toBe('RWD')
    expect(tune({ ...hatch, skipped: ['rwdSwap'] }, 'drift').values).not.toHaveProperty('diffRearAccel')
  })

  test.each([
    ['fh6', 680, 'Class A ends at 700, which leaves 20'],
    ['fh5', 680, 'Class B ends at 700, which leaves 20'],
    ['fh6', 905, 'Class R ends at 998'],
    ['fh5', 905, 'Class S2 ends at 998'],
    ['fh6', 400, 'top of class D (400)'],
    ['fh6', 999, 'watch its class'],
  ])('%s PI %d is told its class cap', (game, piValue, text) => {
    expect(notesOf(setupFromTyped(parseCar({ ...COUPE, game, piValue, piClass: undefined })), 'balanced')).toContain(
      text,
    )
  })
})

describe('ticking a part', () => {
  test('opens its sliders with no current value, and asks for new shots', () => {
    const setup = installPart(STOCK, 'raceSprings')
    expect(changeOf(tune(setup, 'balanced').changes, 'camberFront')).toMatchObject({ from: null, to: -1.4 })
    expect(tune(setup, 'balanced').parts.find(({ kind }) => kind === 'required')).toMatchObject({
      part: 'raceSprings',
      state: 'installed',
      pages: ['stats', 'alignment', 'springs', 'damping'],
    })
    expect(notesOf(setup, 'balanced')).toContain('Take new shots of: Stats, Gearing.')
  })

  test('moves springs to the new kind’s range; until then the installed range holds', () => {
    expect(tune(BUILT, 'rally').ranges.springFront).toEqual({ min: 319.8, max: 1598.8 })
    expect(notesOf(BUILT, 'rally')).toContain('stay within the springs that are on the car')
    expect(tune(installPart(BUILT, 'rallySprings'), 'rally').ranges.springFront).toEqual({ min: 159.9, max: 799.4 })
  })

  test('retires the ends that it moves, and no others', () => {
    const pinned = pinRange(pinRange(BUILT, 'aeroRear', { min: 440, max: 1300 }), 'springRear', { min: 5e4, max: 3e5 })
    const pinsWith = (part) => Object.keys(installPart(pinned, part).measured.pinned).sort()
    expect(pinsWith('slicks')).toEqual(['aeroRear', 'springRear'])
    expect(pinsWith('weightReduction')).toEqual(['aeroRear'])
    expect(pinsWith('stockWing')).toEqual(['springRear'])
  })

  test('replaces another of its slot', () => {
    expect(installPart(installPart(STOCK, 'raceSprings'), 'rallySprings').installed).toEqual(['rallySprings'])
  })

  test('and removing it later forgets what was set on it', () => {
    const ticked = installPart(STOCK, 'frontBar')
    const setup = removePart(setInGame(ticked, tune(ticked, 'balanced').changes), 'frontBar')
    expect(setup.values).not.toHaveProperty('antirollFront')
    expect(setup.values.tirePressureFront).toBe(30)
    expect(partsOf(setup, 'balanced')).toContain('frontBar')
  })

  test('is overruled by a padlock in a new shot', () => {
    const shot = readout('brakes', {}, { locked: slidersOn('brakes') })
    expect(confirmSetup(mergeReadouts([shot]), installPart(STOCK, 'raceBrakes')).installed).toEqual([])
  })
})

test('skipping a part drops its sliders from a page that was not shot, until it is taken back', () => {
  const setup = { ...setupFromTyped(parseCar(COUPE)), skipped: ['rearAero'] }
  const aeroOf = (each: SetupState) =>
    tune(each, 'handling')
      .changes.filter(({ page }) => page === 'aero')
      .map(({ field }) => field)
  expect(aeroOf(setup)).toEqual(['aeroFront'])
  expect(tune(setup, 'handling').values.springRear).toBe(tune(setup, 'balanced').values.springRear)
  expect(aeroOf({ ...setup, skipped: [] })).toEqual(['aeroFront', 'aeroRear'])
})

test('sliders that already move are tuned whether or not their part is skipped', () => {
  expect(tune({ ...BUILT, skipped: ['rallySprings'] }, 'rally').changes).toEqual(tune(BUILT, 'rally').changes)
})

describe('wings that were not shot', () => {
  const unshot = setupFromTyped(parseCar(COUPE))
  const aeroOf = (setup: SetupState, style: TuneStyle) =>
    tune(setup, style).changes.filter(({ page }) => page === 'aero')

  test.each(['topSpeed', 'dragQuarter', 'dragCustom'] as const)('go to the minimum for %s, if they adjust', (style) => {
    expect(aeroOf(unshot, style)).toMatchObject([{ to: null, position: 0 }, { to: null, position: 0 }])
    expect(notesOf(unshot, style)).toContain('only for a wing or bumper that adjusts')
    expect([aeroOf(STOCK, style), notesOf(BUILT, style)]).toEqual([[], expect.not.stringContaining('adjusts')])
  })

  test('are asked for once, which is no evidence of a wing', () => {
    const set = setInGame(unshot, aeroOf(unshot, 'topSpeed'))
    expect([aeroOf(set, 'topSpeed'), aeroOf(set, 'balanced')]).toEqual([[], []])
    expect(partsOf(set, 'handling')).toContain('rearAero')
  })
})

describe('tires', () => {
  const tiresFor = (tires: SetupState['tires'], style: TuneStyle) =>
    partsOf({ ...BUILT, tires }, style, 'upgrade').filter((part) => /tires|slicks/i.test(part))

  test('a car is not told to buy those that it has, or worse ones for the road', () => {
    expect([undefined, 'sport', 'semiSlick', 'slick', 'drag'].map((tires: any) => tiresFor(tires, 'balanced')))
      .toEqual([['semiSlicks'], ['semiSlicks'], [], [], ['semiSlicks']])
    expect([tiresFor('drag', 'dragMile'), tiresFor('rally', 'rally'), tiresFor('slick', 'rally')])
      .toEqual([[], [], ['rallyTires']])
  })

  test('a ticked compound moves the pressures', () => {
    const pressure = (setup: SetupState) => tune(setup, 'balanced').values.tirePressureFront
    expect([pressure(BUILT), pressure(installPart(BUILT, 'semiSlicks'))]).toEqual([30, 30.5])
  })
})

test('at the class cap, and only there, the parts that raise PI are marked', () => {
  const marked = (piValue: number) => tune({ ...STOCK, car: { ...STOCK.car, piValue } }, 'balanced')
    .parts.filter(({ movesUpClass }) => movesUpClass).map(({ part }) => part)
  expect([marked(680), marked(999)]).toEqual([[], []])
  expect(marked(700)).toEqual(expect.arrayContaining(['raceSprings', 'semiSlicks', 'weightReduction']))
  expect(marked(700).join()).not.toMatch(/Bar|Diff/)
})
