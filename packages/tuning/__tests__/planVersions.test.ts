import { slidersOn } from '@ctc/contract'
import { currentSetup, findVersion } from '../src'
import { changeOf, follow, gameCar } from './game'
import {
  adviceOn, after, BUILT, changesOf, planOf, propose, putBack, read, required, RUN, set, SET_ALL, style, tick, tires,
  TUNED, untick, view,
} from './planSteps'

const REFITTED = { type: 'refitted' } as const
const loaded = ({ id }) => ({ type: 'loaded', versionId: id }) as const
const numberInGame = (plan) => findVersion(plan, currentSetup(plan))?.version

describe('a version', () => {
  test('is not left by browsing styles, ticking parts, or shots of the same setup', () => {
    const events = [
      style('rally'), style('drift'), tick('slicks'), tick('awdSwap'), untick('slicks'), untick('awdSwap'),
    ]
    expect(after(BUILT, ...events, read(gameCar())).versions).toEqual(BUILT.versions)
  })

  test('keeps a tune that was set when the plan moves on, and says if it was only partly set', () => {
    const latest = (plan) => after(plan, style('rally')).versions.at(-1)
    expect(latest(TUNED)).toMatchObject({ version: 2, source: 'generated', style: 'balanced', isPartial: false })
    expect(latest(after(BUILT, set('tires')))).toMatchObject({ version: 2, isPartial: true })
  })

  test.each([
    ['a tick', [tick('semiSlicks'), tick('awdSwap'), tick('rallySprings')]],
    ['a tire chip', [tires('drag')]],
    ['a photo', [read(gameCar({ drivetrain: 'AWD' }), ['stats'])]],
  ])('holds a tune whole before %s resets part of it', (_, events) => {
    const tuned = after(planOf(gameCar({}, { tires: 'sport' })), style('handling'), ...SET_ALL)
    expect(after(tuned, ...events).versions.filter(({ source }) => source !== 'photo'))
      .toMatchObject([{ style: 'handling', isPartial: false, state: currentSetup(tuned) }])
  })

  test('from shots of a tune that was set is its only one, and other shots leave that tune on record', () => {
    const originsAfter = (car) => after(TUNED, read(car)).versions.map((version) => [version.source, version.style])
    expect(originsAfter(follow(gameCar(), changesOf(BUILT)))).toEqual([['photo', null], ['photo', 'balanced']])
    expect(originsAfter(gameCar())).toEqual([['photo', null], ['generated', 'balanced']])
  })

  test('has the style that is on the car, and not one that was only chosen', () => {
    const styleOf = (plan) =>
      after(plan, style('rally'), read(gameCar({ powerKw: 400 }), ['stats'])).versions.at(-1).style
    expect([BUILT, TUNED].map(styleOf)).toEqual([null, 'balanced'])
  })

  test('stays as it was driven', () => {
    const driven = after(BUILT, set('tires'), RUN)
    const stored = JSON.stringify(driven.versions)
    const later = after(driven, ...SET_ALL, tick('slicks'), read(gameCar({ powerKw: 400 })))
    expect(JSON.stringify(later.versions.slice(0, 2))).toBe(stored)
    expect(findVersion(later, currentSetup(driven)).version).toBe(2)
  })

  test('from Apply holds the advice and none of the style’s waiting tabs, so setting the advice reaches it', () => {
    const applied = after(BUILT, propose(adviceOn(BUILT, { finalDrive: 3.1 })))
    expect(applied.versions[1].state.values).toEqual({ ...currentSetup(BUILT).values, finalDrive: 3.1 })
    expect(numberInGame(after(applied, set('gearing')))).toBe(2)
  })
})

describe('putting a version back', () => {
  const ROAD = after(
    planOf(gameCar({}, { tires: 'sport', locked: slidersOn('brakes') })),
    style('handling'), { type: 'biasChosen', bias: { stiffness: 2 } }, ...SET_ALL,
  )
  const DIRT_CAR = gameCar({ drivetrain: 'AWD', weightKg: 1480, piValue: 720 }, { springs: 'rally', tires: 'rally' })
  const DIRT_PARTS = ['rallySprings', 'rallyTires', 'awdSwap', 'raceBrakes']
  const TO_RALLY = [style('rally'), { type: 'biasChosen', bias: { stiffness: 0 } }]
  const BY_TICK = after(ROAD, ...TO_RALLY, ...DIRT_PARTS.map(tick), ...SET_ALL)
  const BY_PHOTO = after(ROAD, ...TO_RALLY, read(DIRT_CAR), ...SET_ALL)

  test('leads to exactly its values, and to no new version', () => {
    const plan = after(TUNED, putBack(BUILT.versions[0]))
    expect(changeOf(changesOf(plan), 'rideHeightFront')).toMatchObject({ to: 5.4, byKnob: false })
    const done = after(plan, ...SET_ALL, RUN)
    expect([numberInGame(done), done.versions.length]).toEqual([1, 2])
  })

  test('keeps the style, if it is from before any tune', () => {
    expect(after(ROAD, putBack(ROAD.versions[0])).target.style).toBe('handling')
  })

  test.each([
    ['ticked', BY_TICK],
    ['photographed', BY_PHOTO],
  ])('lists the parts that were %s, then all its sliders', (_, dirt) => {
    const road = dirt.versions[1]
    const waiting = after(dirt, putBack(road))
    expect(view(waiting).refit.items).toEqual([
      { trait: 'drivetrain' }, { trait: 'tires' },
      { part: 'raceSprings', isOn: true }, { part: 'raceBrakes', isOn: false },
    ])
    expect([view(waiting).tabs, after(waiting, { type: 'allSet' })]).toEqual([[], waiting])

    const fitted = after(waiting, REFITTED)
    const numbers = changesOf(fitted).filter(({ byKnob }) => !byKnob).map(({ field, to }) => [field, to])
    expect(Object.fromEntries(numbers)).toEqual(road.state.values)
    expect([currentSetup(fitted).car, required(fitted)]).toEqual([road.state.car, []])
    expect(fitted.target).toMatchObject({ style: 'handling', bias: { stiffness: 2 } })
    expect(after(fitted, RUN).versions.at(-1).style).toBe('handling')
    expect(numberInGame(after(fitted, ...SET_ALL))).toBe(2)
  })

  test('goes on to the sliders once shots show its parts', () => {
    const shots = read(gameCar({}, { tires: 'sport', locked: slidersOn('brakes') }))
    const plan = after(BY_PHOTO, putBack(BY_PHOTO.versions[1]), shots)
    expect([view(plan).refit, numberInGame(after(plan, ...SET_ALL))]).toEqual([undefined, 2])
  })

  test('by loading it in the game takes one step, which can be undone', () => {
    const plan = after(BY_TICK, loaded(BY_TICK.versions[1]))
    expect([numberInGame(plan), changesOf(plan), plan.target.style]).toEqual([2, [], 'handling'])
    expect(after(plan, { type: 'loadUndone' })).toMatchObject({ game: BY_TICK.game, target: BY_TICK.target })
  })

  test('brings no slider’s ends to a build on which that slider was never seen', () => {
    const rebuilt = after(planOf(gameCar(), ['stats']), read(DIRT_CAR))
    const [first, dirt] = rebuilt.versions
    expect(currentSetup(after(rebuilt, loaded(first))).measured.sightings).toEqual({})
    expect(currentSetup(after(rebuilt, loaded(first), loaded(dirt))).measured).toEqual(dirt.state.measured)
  })

  test('and swapping between two adds no third', () => {
    const { versions } = after(BY_TICK, RUN)
    const [, road, dirt] = versions
    const swaps = [
      loaded(road), loaded(dirt), putBack(road), REFITTED, ...SET_ALL, RUN, putBack(dirt), REFITTED, ...SET_ALL, RUN,
      putBack(road), REFITTED, set('tires'), loaded(dirt), RUN,
    ]
    expect(after(BY_TICK, ...swaps).versions).toEqual(versions)
  })
})
