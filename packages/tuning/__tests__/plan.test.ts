import { DEFAULT_UNITS, GEAR_KEYS, PAGE_TYPES, slidersOn, TUNING_PAGES } from '@ctc/contract'
import {
  applyEvent,
  askedFor,
  buildIdOf,
  confirmSetup,
  currentSetup,
  findVersion,
  gearRatios,
  keptValue,
  mergeReadouts,
  parseEnds,
  type PlanEvent,
  type PlanState,
  proposalStatus,
  startPlan,
  typedValue,
  viewPlan,
} from '../src'
import { ALL_BUT_TIRES, changeOf, follow, gameCar, shoot, shootAll } from './game'

const CONTEXT = { unitSystem: 'imperial', versionId: 'v', now: new Date(0) } as const

const planOf = (car = gameCar(), pages: readonly string[] = PAGE_TYPES) =>
  startPlan(confirmSetup(mergeReadouts(pages.map((page) => shoot(car, page)))).setup, CONTEXT)

const after = (plan: PlanState, ...events: PlanEvent[]) =>
  events.reduce((state, event) => applyEvent(state, event, CONTEXT), plan)

const view = (plan: PlanState, more = {}) => viewPlan(plan, { ...CONTEXT, ...more })
const changesOf = (plan: PlanState) => view(plan).tune.changes
const pagesOf = (plan: PlanState, status, more = {}) =>
  view(plan, more).tabs.filter((tab) => tab.status === status).map(({ page }) => page)
const required = (plan: PlanState) =>
  view(plan).tune.parts.filter(({ kind, state }) => kind === 'required' && state === 'open').map(({ part }) => part)

const style = (name, stripM?) => ({ type: 'styleChosen', style: name, stripM }) as const
const set = (page) => ({ type: 'tabSet', page }) as const
const undo = (page) => ({ type: 'tabUndone', page }) as const
const tick = (part) => ({ type: 'partTicked', part }) as const
const untick = (part) => ({ type: 'partUnticked', part }) as const
const skip = (part) => ({ type: 'partSkipped', part }) as const
const read = (car) => ({ type: 'read', readout: shootAll(car) }) as const
const keep = (values) => ({ type: 'kept', values }) as const
const SET_ALL = TUNING_PAGES.map(set)
const RUN = { type: 'runStarted' } as const

/** Advice worked out on what the plan's game holds now. */
const adviceOn = (plan: PlanState, values) => {
  const setup = currentSetup(plan)
  return { source: 'applied', buildId: buildIdOf(setup), values, units: setup.units, from: setup.values } as const
}
const propose = (proposal) => ({ type: 'proposed', proposal }) as const

const BUILT = planOf()
const TUNED = after(BUILT, ...SET_ALL)
const ONE_PHOTO = planOf(gameCar(), ['stats'])

describe('a proposal', () => {
  test('is out of date once the gears that it rests on have moved, and then changes nothing', () => {
    const advice = adviceOn(BUILT, { gear5: 0.95 })
    const regeared = after(BUILT, style('rally'), set('gearing'))
    expect([proposalStatus(BUILT, advice), proposalStatus(regeared, advice)]).toEqual(['open', 'outdated'])
    expect(after(regeared, propose(advice))).toBe(regeared)
  })

  test('is out of date once its own slider has moved, but not for another tab', () => {
    const advice = adviceOn(BUILT, { tirePressureRear: 27.5 })
    expect(proposalStatus(after(BUILT, style('dragQuarter'), set('tires')), advice)).toBe('outdated')
    expect(proposalStatus(after(BUILT, set('damping')), advice)).toBe('open')
  })

  test('goes from open to pending to set, with one version however often it is pressed', () => {
    const advice = adviceOn(TUNED, { tirePressureRear: 22 })
    const pending = after(TUNED, propose(advice), propose(advice))
    const done = after(pending, set('tires'), propose(advice), RUN)
    expect([pending, done].map((plan) => proposalStatus(plan, advice))).toEqual(['pending', 'set'])
    expect(done.versions.map(({ source }) => source)).toEqual(['photo', 'applied'])
    expect(currentSetup(pending).values).toEqual(currentSetup(TUNED).values)
  })

  test('adds to another, and to the tabs that are still to set', () => {
    const half = after(BUILT, set('gearing'))
    const cards = [{ tirePressureRear: 22 }, { finalDrive: 3.1 }, { gear1: 4.5 }].map((values) =>
      adviceOn(half, values),
    )
    const plan = after(half, ...cards.map(propose))
    const targets = Object.fromEntries(changesOf(plan).map(({ field, to }) => [field, to]))
    expect(targets).toMatchObject({ tirePressureRear: 22, finalDrive: 3.1, gear1: 4.5 })
    expect(pagesOf(plan, 'toSet')).toEqual(pagesOf(BUILT, 'toSet'))
  })

  test('for one gear keeps the gearbox that was driven, and not the style’s waiting one', () => {
    const changes = changesOf(after(BUILT, propose(adviceOn(BUILT, { gear1: 3.76 }))))
    expect(changes.filter(({ page }) => page === 'gearing')).toMatchObject([{ field: 'gear1', from: 4.14, to: 3.76 }])
  })

  test('replaces an earlier one whose gears it would cross', () => {
    const [first, second] = [{ gear2: 3.5 }, { gear1: 3.2 }].map((values) => adviceOn(BUILT, values))
    expect(gearRatios(view(after(BUILT, propose(first), propose(second))).tune.values).slice(0, 2)).toEqual([3.2, 2.67])
  })

  test('keeps its units when the game’s change', () => {
    const advice = adviceOn(BUILT, { tirePressureRear: 27.5 })
    const metric = read(gameCar({}, { units: DEFAULT_UNITS.metric }))
    for (const plan of [after(BUILT, propose(advice), metric), after(BUILT, metric, propose(advice))]) {
      expect(changeOf(changesOf(plan), 'tirePressureRear')).toMatchObject({ from: 2.3, to: 1.9, unit: 'bar' })
    }
  })

  test('does not survive a new build, but comes back with the old one', () => {
    const advice = adviceOn(BUILT, { antirollRear: 3 })
    const plan = after(BUILT, propose(advice))
    const barOf = (each) => changeOf(changesOf(each), 'antirollRear').to
    for (const rebuilt of [after(plan, tick('weightReduction')), after(plan, read(gameCar({ powerKw: 400 })))]) {
      expect([barOf(rebuilt) === 3, proposalStatus(rebuilt, advice)]).toEqual([false, 'outdated'])
    }
    expect(barOf(after(plan, tick('weightReduction'), untick('weightReduction')))).toBe(3)
  })

  test('stays when the same style is tapped, and goes with another or on request', () => {
    const plan = after(BUILT, propose(adviceOn(BUILT, { antirollRear: 3 })))
    const sourcesAfter = (event) => view(after(plan, event)).requestSources
    expect([style('balanced'), style('rally'), { type: 'requestsDropped' }].map(sourcesAfter))
      .toEqual([['applied'], [], []])
  })
})

describe('parts', () => {
  const HATCH = after(planOf(gameCar({ drivetrain: 'FWD' }, { locked: slidersOn('brakes') })), style('drift'))

  test('an unticked swap is undone, also after tabs were set or shot', () => {
    const swapped = after(HATCH, tick('rwdSwap'), set('tires'), set('diff'))
    const shot = after(swapped, read(gameCar({ drivetrain: 'RWD' }, { locked: slidersOn('brakes') })))
    for (const plan of [swapped, shot].map((each) => after(each, untick('rwdSwap')))) {
      expect(currentSetup(plan).car.drivetrain).toBe('FWD')
      expect(currentSetup(plan).values).not.toHaveProperty('diffRearAccel')
      expect(required(plan)).toContain('rwdSwap')
    }
    expect(currentSetup(after(swapped, untick('rwdSwap'))))
      .toEqual(currentSetup(after(HATCH, set('tires'))))
  })

  test('an unticked part’s padlocks come back', () => {
    const fitted = after(HATCH, tick('raceBrakes'), set('brakes'))
    for (const plan of [
      fitted,
      after(fitted, { type: 'read', readout: mergeReadouts([shoot(gameCar(), 'brakes')]) }),
    ]) {
      const unticked = after(plan, untick('raceBrakes'))
      expect(currentSetup(unticked).locked).toEqual(slidersOn('brakes'))
      expect(view(unticked).tabs.map(({ page }) => page)).not.toContain('brakes')
    }
  })

  test('sliders that were set on a part are unknown once it is unticked, but still open if they were before', () => {
    const plan = after(HATCH, tick('rwdSwap'), set('gearing'), untick('rwdSwap'))
    expect(currentSetup(plan).values).not.toHaveProperty('finalDrive')
    expect(required(plan)).toEqual(required(HATCH))
  })

  test('ticks by mistake lose nothing, in any order', () => {
    const both = after(BUILT, tick('rallySprings'), tick('awdSwap'))
    expect(after(both, untick('rallySprings'))).toEqual(after(BUILT, tick('awdSwap')))
    expect(after(both, untick('rallySprings'), untick('awdSwap'))).toEqual(BUILT)
  })

  test('a skipped part’s sliders stay, though they are open', () => {
    const plan = after(HATCH, skip('driftSprings'))
    expect(pagesOf(HATCH, 'toSet')).toEqual(expect.arrayContaining(['alignment', 'springs', 'damping']))
    expect(pagesOf(plan, 'toSet').filter((page) => /alignment|springs|damping/.test(page))).toEqual([])
    expect(changesOf(after(plan, { type: 'partUnskipped', part: 'driftSprings' }))).toEqual(changesOf(HATCH))
  })

  test('a FWD car gets no rear differential before its swap is ticked', () => {
    const diffOf = (plan) => changesOf(plan).filter(({ page }) => page === 'diff').map(({ field }) => field)
    expect([HATCH, after(HATCH, skip('rwdSwap')), after(HATCH, tick('rwdSwap'))].map(diffOf))
      .toEqual([[], ['diffFrontAccel', 'diffFrontDecel'], ['diffRearAccel', 'diffRearDecel']])
  })

  test('a slip among the compounds costs nothing, but other tires after a run are another build', () => {
    const tires = (compound) => ({ type: 'tiresChosen', tires: compound }) as const
    const onSport = after(BUILT, tires('sport'), RUN)
    const idOf = (plan) => buildIdOf(currentSetup(plan))
    expect(after(BUILT, tires('slick'), tires('sport'))).toEqual(after(BUILT, tires('sport')))
    const onSlicks = after(onSport, set('tires'), tires('slick'), RUN)
    expect(new Set([onSport, onSlicks, after(onSlicks, tires('drag'))].map(idOf)).size).toBe(3)
  })

  test('one note asks for the tabs that new parts changed, and the open ones that were never shot', () => {
    const notes = view(after(ONE_PHOTO, tick('frontBar'))).tune.notes.filter(({ pages }) => pages?.includes('tires'))
    expect(notes.map(({ pages }) => pages)).toEqual([PAGE_TYPES.filter((page) => !/aero|brakes/.test(page))])
  })

  test('parts, figures and the gear count each move the build id, and nothing else does', () => {
    const idAfter = (...events) => buildIdOf(currentSetup(after(BUILT, ...events)))
    const moves = [tick('slicks'), read(gameCar({ weightKg: 1300 })), read(gameCar({}, { gears: 4 }))]
    moves.forEach((event) => expect(idAfter(event)).not.toBe(idAfter()))
    expect(idAfter(...SET_ALL, style('rally'), skip('rallySprings'), read(gameCar()), RUN)).toBe(idAfter())
  })
})

describe('what is in the game', () => {
  test('holds nothing for a padlocked slider, and only the knob of a guessed height', () => {
    const { values, knobs } = currentSetup(after(planOf(gameCar({}, { locked: GEAR_KEYS })), ...SET_ALL))
    expect([values.gear1, values.rideHeightFront, knobs.rideHeightFront]).toEqual([
      undefined,
      undefined,
      expect.any(Number),
    ])
    expect(Object.keys(currentSetup(after(planOf(gameCar({}, { locked: ALL_BUT_TIRES })), ...SET_ALL)).values)).toEqual(
      slidersOn('tires'),
    )
  })

  test('takes no value from a tab that was never seen, which then proves no part and is not asked for again', () => {
    const plan = after(ONE_PHOTO, style('topSpeed'), ...SET_ALL)
    expect(Object.keys(currentSetup(plan).values)).toEqual(slidersOn('tires'))
    expect(changesOf(plan)).toEqual([])
    expect(required(after(plan, style('rally')))).toEqual(required(after(ONE_PHOTO, style('rally'))))
    expect(required(after(plan, style('rally')))).toContain('raceTransmission')
  })

  test('takes the values of a ticked part’s sliders', () => {
    expect(currentSetup(after(ONE_PHOTO, tick('frontBar'), set('antiroll')))).toMatchObject({
      sources: { antirollFront: 'set' },
      values: { antirollFront: expect.any(Number) },
      unconfirmed: { antirollRear: { value: expect.any(Number) } },
    })
  })

  test('is as before after Undo, so a run on either side has the same version', () => {
    expect(after(BUILT, set('tires'), undo('tires'), RUN)).toEqual(BUILT)
    expect(after(BUILT, set('tires'), RUN, undo('tires'), set('tires'), RUN).versions).toHaveLength(2)
  })

  test('keeps its ticks through a pin, the same style, another style and back, and other units', () => {
    const ends = parseEnds(currentSetup(BUILT), 'aeroFront', { min: 99, max: 166 }, 'lb')
    const two = after(BUILT, set('tires'), set('damping'))
    const pinned = after(two, { type: 'pinned', field: 'aeroFront', ends }, style('balanced'))
    expect(pinned.versions).toHaveLength(1)
    for (const plan of [pinned, after(two, style('drift'), style('balanced'))]) {
      expect(pagesOf(plan, 'set', { unitSystem: 'metric' })).toEqual(['tires', 'damping'])
      expect(currentSetup(after(plan, undo('tires'), undo('damping'))).values).toEqual(currentSetup(BUILT).values)
    }
  })

  test('drops a value that was set on a mistyped pin, once that is mended or cleared', () => {
    const pin = (ends?) => ({
      type: 'pinned',
      field: 'rideHeightFront',
      ends: ends && parseEnds(currentSetup(BUILT), 'rideHeightFront', ends, 'in'),
    })
    const slipped = after(BUILT, style('handling'), pin({ min: 0.45, max: 6 }), set('springs'))
    expect(currentSetup(slipped).values.rideHeightFront).toBe(0.5)
    expect(changesOf(after(slipped, pin({ min: 4.5, max: 6 })))).toContainEqual(
      expect.objectContaining({ field: 'rideHeightFront', from: null, to: 4.5 }),
    )
    expect(changeOf(changesOf(after(slipped, pin())), 'rideHeightFront')).toMatchObject({ from: null, byKnob: true })
  })

  test('keeps a pin through new tires and the shots that they ask for', () => {
    const ends = parseEnds(currentSetup(BUILT), 'aeroFront', { min: 99, max: 166 }, 'lb')
    const pinned = after(BUILT, { type: 'pinned', field: 'aeroFront', ends })
    const heavier = read(gameCar({ weightKg: 1410, piValue: 700 }))
    expect(currentSetup(after(pinned, tick('slicks'), heavier)).build.pinned).toEqual({ aeroFront: ends })
    expect(currentSetup(after(pinned, heavier)).build.pinned).toEqual({})
  })

  test('is the same when old steps have been folded away', () => {
    const swaps = Array.from({ length: 8 }, (_, turn) => [style(turn % 2 ? 'balanced' : 'drift'), ...SET_ALL]).flat()
    const plan = after(BUILT, tick('weightReduction'), ...swaps)
    expect(plan.game.steps).toHaveLength(50)
    expect([changesOf(plan), currentSetup(plan).installed]).toEqual([[], ['weightReduction']])
    expect(currentSetup(after(plan, untick('weightReduction'))).installed).toEqual([])
  })
})

test('what runs measured reaches the tune', () => {
  const topRatio = (engine?) => {
    const { values } = view(BUILT, { engine }).tune
    return values.finalDrive * values.gear6
  }
  expect(topRatio({ speedPerRatioMs: 1.2 * 1050 / 3.6 }) / topRatio()).toBeCloseTo(1.2, 1)
})

test('a custom strip is remembered while another style is chosen', () => {
  expect(after(BUILT, style('dragCustom', 800), style('rally'), style('dragCustom')).target.customStripM).toBe(800)
  expect(() => after(BUILT, style('dragCustom', 0))).toThrow(/from 50/)
})

describe('the player’s own values', () => {
  const SETUP = currentSetup(BUILT)
  const BARS = keep({ antirollFront: { value: 5 }, antirollRear: keptValue(SETUP, 'antirollRear') })
  const barsOf = (plan) => changesOf(plan).filter(({ page }) => page === 'antiroll').map(({ field, to }) => [field, to])

  test('stand through styles, shots, advice and an earlier version, until they are released', () => {
    const advice = adviceOn(BUILT, { antirollRear: 40 })
    const putBack = { type: 'putBack', versionId: BUILT.versions[0].id }
    for (const event of [style('drift'), read(gameCar({ powerKw: 400 })), propose(advice), putBack]) {
      expect(barsOf(after(BUILT, BARS, event))).toEqual([['antirollFront', 5]])
    }
    expect(proposalStatus(after(BUILT, BARS), advice)).toBe('kept')
    expect(after(BUILT, BARS, { type: 'released', fields: slidersOn('antiroll') })).toEqual(BUILT)
  })

  test('are not moved onto a step, or inside a range that is a guess', () => {
    const fields = { antirollFront: { value: 24.63, confidence: 1 } }
    const offStep = after(BUILT, { type: 'read', readout: { ...mergeReadouts([]), fields } })
    expect(barsOf(after(offStep, keep({ antirollFront: { value: 24.63 } }))).flat()).not.toContain('antirollFront')
    expect(view(after(offStep, keep({ antirollFront: {} }))).tune.values.antirollFront).toBe(24.63)
    const height = typedValue(SETUP, 'rideHeightFront', '9,5', 'metric')
    expect(changeOf(changesOf(after(BUILT, keep({ rideHeightFront: height }))), 'rideHeightFront'))
      .toMatchObject({ to: 9.5, unit: 'in', byKnob: false, fits: false })
  })

  test('leave an unknown slider alone', () => {
    const plan = after(ONE_PHOTO, keep({ caster: keptValue(currentSetup(ONE_PHOTO), 'caster') }))
    expect([changeOf(changesOf(ONE_PHOTO), 'caster')?.field, changeOf(changesOf(plan), 'caster')]).toEqual([
      'caster',
      undefined,
    ])
  })

  test.each([
    ['gear1', 1.5],
    ['gear3', 3.9],
    ['gear6', 2.5],
  ])('a %s of %d has the other gears fall around it', (gear, value) => {
    const { values } = view(after(BUILT, keep({ [gear]: { value } }))).tune
    const steps = gearRatios(values).slice(1).map((ratio, index) => gearRatios(values)[index] / ratio)
    expect(values[gear]).toBe(value)
    expect(Math.min(...steps)).toBeGreaterThan(1.02)
  })

  test('are refused off the slider, or where gears could not fall', () => {
    expect(() => typedValue(SETUP, 'springFront', '9000', 'imperial')).toThrow(/from 319.8 lb\/in to 1598.8/)
    expect(() => after(BUILT, keep({ gear2: { value: 1.5 } }), keep({ gear3: { value: 1.82 } }))).toThrow(/3rd gear/)
    expect(() => after(BUILT, keep({ gear2: { value: 0.49 } }))).toThrow(/no room/)
  })
})

describe('versions', () => {
  test('browsing styles and ticking parts leave none, and shots of the same setup add none', () => {
    expect(after(BUILT, style('rally'), style('drift'), tick('slicks'), untick('slicks'), read(gameCar())).versions)
      .toEqual(BUILT.versions)
  })

  test('a tune that was set is kept when the plan moves on, and says if it was only partly set', () => {
    const latest = (plan) => after(plan, style('rally')).versions.at(-1)
    expect(latest(TUNED)).toMatchObject({ version: 2, source: 'generated', style: 'balanced', isPartial: false })
    expect(latest(after(BUILT, set('tires')))).toMatchObject({ version: 2, isPartial: true })
  })

  test('shots of a tune that was set are its one version, and other shots leave it on record', () => {
    const sourcesAfter = (car) => after(TUNED, read(car)).versions.map(({ source }) => source)
    expect(sourcesAfter(follow(gameCar(), changesOf(BUILT)))).toEqual(['photo', 'photo'])
    expect(sourcesAfter(gameCar())).toEqual(['photo', 'generated'])
  })

  test('a run’s version stays as it was driven', () => {
    const driven = after(BUILT, set('tires'), RUN)
    const stored = JSON.stringify(driven.versions)
    const later = after(driven, ...SET_ALL, tick('slicks'), read(gameCar({ powerKw: 400 })))
    expect(JSON.stringify(later.versions.slice(0, 2))).toBe(stored)
    expect(findVersion(later, currentSetup(driven)).version).toBe(2)
  })

  test('putting one back leads to exactly its values, and to no new version', () => {
    const plan = after(TUNED, { type: 'putBack', versionId: BUILT.versions[0].id })
    expect(changeOf(changesOf(plan), 'rideHeightFront')).toMatchObject({ to: 5.4, byKnob: false })
    expect(findVersion(plan, askedFor(plan, CONTEXT).state).version).toBe(1)
    expect(after(plan, ...SET_ALL, RUN).versions).toHaveLength(2)
  })

  test('a road tune comes back after a dirt one, with the springs that it needs', () => {
    const road = follow(gameCar(), changesOf(BUILT))
    const dirt = after(planOf(road), style('rally'), tick('rallySprings'), ...SET_ALL)
    const back = after(dirt, { type: 'putBack', versionId: dirt.versions[0].id })
    expect(required(back)).toEqual(['raceSprings'])
    const { values, unconfirmed } = currentSetup(after(back, tick('raceSprings'), ...SET_ALL))
    const told = Object.fromEntries(Object.entries(unconfirmed).map(([field, { value }]) => [field, value]))
    expect({ ...values, ...told }).toEqual(dirt.versions[0].state.values)
  })

  test('another gearbox’s ratios are not put back', () => {
    const plan = after(BUILT, read(gameCar({}, { gears: 4 })), { type: 'putBack', versionId: BUILT.versions[0].id })
    expect(changesOf(plan)).toEqual([])
  })
})
