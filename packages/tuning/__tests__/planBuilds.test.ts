import { GEAR_KEYS, slidersOn } from '@ctc/contract'
import { pick } from 'es-toolkit'
import {
  currentSetup, differencesSeen, engineFactsFor, hasOldFigures, isSameBuild, mergeReadouts, parseEnds, stillHolds,
} from '../src'
import { gameCar, readout, shootAll } from './game'
import {
  adviceOn, after, BUILT, changesOf, keep, ONE_PHOTO, planOf, propose, putBack, read, RUN, SET_ALL, skip, style, tick,
  tires, TUNED, untick, view,
} from './planSteps'

const SETUP = currentSetup(BUILT)
const setupAfter = (...events) => currentSetup(after(BUILT, ...events))
const stats = (figures) => read(gameCar(figures), ['stats'])
const typed = (values) => ({ type: 'read', readout: { ...mergeReadouts([]), fields: readout('stats', values).fields } })
const pin = (field, min, max, unit) => ({ type: 'pinned', field, ends: parseEnds(SETUP, field, { min, max }, unit) })
const PINS = [
  pin('springFront', 320, 1600, 'lb/in'), pin('rideHeightFront', 4.5, 6, 'in'), pin('aeroFront', 99, 166, 'lb'),
]
const pinsAfter = (...events) => Object.keys(setupAfter(...PINS, ...events).measured.pinned).sort()
const doubtful = (value) => ({ value, confidence: 0.5 })

describe('what differs', () => {
  test('is nothing for the same car, its figures rounded otherwise, or more of it', () => {
    expect(differencesSeen(shootAll(gameCar({ weightKg: 1400.6 })), SETUP)).toEqual([])
    expect(differencesSeen(shootAll(gameCar({}, { tires: 'slick' })), currentSetup(ONE_PHOTO))).toEqual([])
  })

  test('is sure where it was read well', () => {
    const shots = shootAll(gameCar({ powerKw: 400 }, { springs: 'rally', gears: 7, locked: ['aeroRear'] }))
    expect(differencesSeen(shots, SETUP).map(({ trait, was, is, isSure }) => [trait, was, is, isSure])).toEqual([
      ['powerKw', 300, 400, true],
      ['gearCount', 6, 7, true],
      ['springKind', 'race', 'rally', true],
      ['aeroRear', true, false, true],
    ])
  })

  test('is unsure where it was not, and unsure hardware is never stored', () => {
    const shot = typed({ tires: doubtful('slick'), gearCount: doubtful(4), weightKg: doubtful(1400) })
    expect(differencesSeen(shot.readout, SETUP))
      .toMatchObject([{ trait: 'gearCount', isSure: false }, { trait: 'tires', isSure: false }])
    expect(setupAfter(shot)).toEqual(SETUP)
    const { gearCount, values } = setupAfter(typed({ gearCount: doubtful(8) }))
    expect([gearCount, values.gear1]).toEqual([undefined, undefined])
  })
})

describe('the same again is the same build', () => {
  const ON_SPORT = after(BUILT, tires('sport'), ...PINS, RUN)

  test.each([
    ['a mistyped weight', [stats({ weightKg: 1040 }), stats({})]],
    ['a mistyped power', [typed({ powerKw: 30 }), typed({ powerKw: 300 })]],
    ['a slip among the compounds', [tires('slick'), skip('rearAero'), tires('sport')]],
    ['other tires that were driven on', [tick('slicks'), RUN, tires('sport')]],
    ['an engine that was driven', [tick('enginePower'), RUN, untick('enginePower')]],
  ])('after %s, with all that was measured on it', (_, events) => {
    const [before, back] = [ON_SPORT, after(ON_SPORT, ...events)].map(currentSetup)
    expect(isSameBuild(before, currentSetup(after(ON_SPORT, events[0])))).toBe(false)
    expect([isSameBuild(before, back), stillHolds('pass', before, back), hasOldFigures(back)])
      .toEqual([true, true, false])
    expect(back.measured).toEqual(before.measured)
  })

  test('whether a tick or a photo told of its parts', () => {
    const shots = read(gameCar({ powerKw: 400, drivetrain: 'AWD' }, { springs: 'rally' }))
    const ticked = setupAfter(tick('awdSwap'), tick('rallySprings'), tick('enginePower'), shots)
    expect(isSameBuild(ticked, setupAfter(shots))).toBe(true)
  })

  test('for gears that were advised and a graph that was shot between a tick and its figures', () => {
    const ticked = after(BUILT, tick('enginePower'), read(gameCar(), ['gearing']))
    const weighed = after(ticked, propose(adviceOn(ticked, { finalDrive: 4.44 })), stats({ powerKw: 400 }))
    const [same, other] = [weighed, after(weighed, stats({ powerKw: 500 }))].map((plan) => view(plan))
    expect([same.tune.values.finalDrive, same.setup.measured.panel.speedPerRatioMs]).toEqual([4.44, expect.any(Number)])
    expect([other.requestSources, other.setup.measured.panel.speedPerRatioMs]).toEqual([[], undefined])
  })

  test('for a run between a tick and the figures that it led to, but not if the engine changed unticked', () => {
    const drivenOn = (part) => after(BUILT, tick(part), RUN, stats({ powerKw: 400, piValue: 750 }))
    const [engine, width] = [drivenOn('enginePower'), drivenOn('trackWidth')]
    expect(engine.versions.map(({ state }) => state.car.piValue)).toEqual([680, 750])
    expect([engine, width].map((plan) => stillHolds('curve', plan.versions[1].state, currentSetup(plan))))
      .toEqual([true, false])
  })

  test('but a run on a power that was typed keeps that power', () => {
    const { versions } = after(BUILT, typed({ powerKw: 400 }), RUN, stats({}))
    expect(versions.map(({ state }) => state.car.powerKw)).toEqual([300, 400])
  })
})

describe('a measurement is retired only by what it depends on', () => {
  test('a pin by its own part, and a spring’s by the weight', () => {
    expect(pinsAfter(tick('slicks'), stats({ powerKw: 400 }))).toEqual(['aeroFront', 'rideHeightFront', 'springFront'])
    for (const event of [tick('weightReduction'), stats({ weightKg: 1300 })]) {
      expect(pinsAfter(event)).toEqual(['aeroFront', 'rideHeightFront'])
    }
    expect(pinsAfter(tick('rallySprings'))).toEqual(['aeroFront'])
  })

  test('a pin by a shot that contradicts it', () => {
    expect(pinsAfter(typed({ aeroFront: 200 }))).toEqual(['rideHeightFront', 'springFront'])
  })

  test.each(['trackWidth', 'widerRears', 'raceDriveline'])('%s moves no target of a tune that is set', (part) => {
    const tuned = after(planOf(gameCar({}, { rollBias: 1 })), style('handling'), ...SET_ALL)
    expect(changesOf(after(tuned, tick(part)))).toEqual([])
  })

  test('the gear graph by the engine', () => {
    const hasGraph = (event) => 'speedPerRatioMs' in setupAfter(event).measured.panel
    expect([tick('awdSwap'), stats({ weightKg: 1300 }), tick('enginePower'), stats({ powerKw: 400 })].map(hasGraph))
      .toEqual([true, true, false, false])
  })

  test('Mech. Balance only by new springs that it was not read with', () => {
    const car = gameCar({}, { rollBias: 1 })
    const lasts = (plan) => 'mechBalance' in currentSetup(after(plan, tick('driftSprings'))).measured.panel
    expect([planOf(car), planOf(car, ['stats', 'antiroll'])].map(lasts)).toEqual([true, false])
  })

  test('a run’s curve by the engine, and its grip also by the tires and drivetrain', () => {
    const model = { weightKg: 1400, dragPerM: 1 }
    const facts = { limiterRpm: 7000, launchGripG: 1, speedPerFinalDriveMs: 300, model }
    const factsAfter = (event) => engineFactsFor(setupAfter(event), [{ state: SETUP, facts }])
    expect(factsAfter(tick('widerRears'))).toEqual(facts)
    expect(factsAfter(stats({ weightKg: 700 })).model).toEqual({ weightKg: 700, dragPerM: 2 })
    expect(factsAfter(tick('slicks'))).toEqual({ limiterRpm: 7000, speedPerFinalDriveMs: 300 })
    expect(factsAfter(tick('awdSwap'))).toEqual({ limiterRpm: 7000 })
    expect([tick('enginePower'), stats({ powerKw: 400 })].map(factsAfter)).toEqual([undefined, undefined])
  })
})

describe('one refit', () => {
  const SUSPENSION = [...slidersOn('alignment'), ...slidersOn('damping')]

  test.each([
    ['a swap', [...GEAR_KEYS, ...slidersOn('diff')], tick('awdSwap'), stats({ drivetrain: 'AWD' })],
    ['other springs', SUSPENSION, tick('rallySprings'), read(gameCar({}, { springs: 'rally' }), ['springs'])],
    ['a compound', slidersOn('tires'), tick('slicks'), read(gameCar({}, { tires: 'slick' }), ['stats'])],
    ['a chosen compound', slidersOn('tires'), tires('slick'), typed({ tires: 'slick' })],
  ])('resets the sliders of %s, however it became known', (_, fields, ...events) => {
    for (const { values } of events.map((event) => setupAfter(typed({ tires: 'sport' }), event))) {
      expect([pick(values, fields), values.antirollFront]).toEqual([{}, 39.2])
    }
  })

  test('takes the padlocks off a part’s other tabs once one of them is seen open', () => {
    const stock = planOf(gameCar({}, { locked: [...SUSPENSION, ...slidersOn('springs'), 'aeroRear'] }))
    expect(currentSetup(after(stock, read(gameCar(), ['springs']))).locked).toEqual(['aeroRear'])
  })
})

test.each(['finalDrive', 'gear6'])('a doubtful %s gives no speed per ratio', (field) => {
  const { readout: shot } = read(gameCar(), ['gearing'])
  const speedWith = (confidence) => {
    const fields = { ...shot.fields, [field]: { ...shot.fields[field], confidence } }
    return currentSetup(after(ONE_PHOTO, { type: 'read', readout: { ...shot, fields } })).measured.panel.speedPerRatioMs
  }
  expect([1, 0.5].map(speedWith)).toEqual([expect.closeTo(1050 / 3.6, 0), undefined])
})

test('a class follows a change of game', () => {
  const badge = { piClass: 'S1', piValue: 703 }
  for (const change of [{ game: 'fh5' }, { ...badge, game: 'fh5' }]) {
    expect(setupAfter(stats(badge), typed(change)).car).toMatchObject({ piClass: 'A', piValue: 703 })
  }
})

test('grip on unknown tires does not pass for that of ticked slicks, unless the PI shows that they were on', () => {
  const holdsAt = (piValue) => stillHolds('pass', SETUP, setupAfter(tick('slicks'), stats({ piValue })))
  expect([holdsAt(750), holdsAt(680)]).toEqual([false, true])
})

test('a version that was put back with an own value is recorded before a part resets it', () => {
  const back = after(TUNED, putBack(TUNED.versions[0]), keep({ antirollFront: { value: 9.9 } }), ...SET_ALL)
  expect(after(back, tick('slicks')).versions.at(-1).state.values).toEqual(currentSetup(back).values)
})

test('a pin goes when a shot has the knob far from where its ends would put it', () => {
  const pinnedOn = (springs) =>
    currentSetup(after(ONE_PHOTO, PINS[0], read(gameCar({}, { springs }), ['springs']))).measured.pinned
  expect([pinnedOn('race'), pinnedOn('rally')]).toEqual([{ springFront: PINS[0].ends }, {}])
})
