import { DEFAULT_UNITS, GEAR_KEYS, slidersOn } from '@ctc/contract'
import {
  currentSetup, dropsWaitingRequests, gearRatios, keptValue, mergeReadouts, parseEnds, proposalStatus, typedValue,
} from '../src'
import { ALL_BUT_TIRES, changeOf, gameCar, shoot } from './game'
import {
  adviceOn, after, BUILT, changesOf, keep, ONE_PHOTO, pagesOf, planOf, propose, putBack, read, required, RUN, set,
  SET_ALL, skip, style, tick, tires, TUNED, undo, untick, view,
} from './planSteps'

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

  test('waits while its slider has another part, or its gears another engine, and outlasts any other change', () => {
    const [bar, gear] = [{ antirollRear: 3 }, { gear1: 3.9 }].map((values) => adviceOn(BUILT, values))
    const pressure = adviceOn(BUILT, { tirePressureRear: 22 })
    const plan = after(BUILT, ...[bar, gear, pressure].map(propose))
    const statusesAfter = (...events) =>
      [bar, gear, pressure].map((advice) => proposalStatus(after(plan, ...events), advice))
    expect(statusesAfter(tick('weightReduction'))).toEqual(['pending', 'pending', 'pending'])
    expect(statusesAfter(read(gameCar({ powerKw: 400 })))).toEqual(['pending', 'outdated', 'pending'])
    expect(statusesAfter(tick('slicks'))).toEqual(['pending', 'pending', 'outdated'])
    expect(statusesAfter(tick('slicks'), untick('slicks'))).toEqual(['pending', 'pending', 'pending'])
    expect(view(after(plan, tick('slicks'))).tune.values.tirePressureRear).not.toBe(22)
    expect(proposalStatus(after(BUILT, tick('slicks')), gear)).toBe('outdated')
  })

  test('for a gearbox is refused while the player keeps any of it otherwise', () => {
    const advice = adviceOn(BUILT, { finalDrive: 3.9, gear1: 3.9 })
    const plan = after(BUILT, keep({ finalDrive: { value: 3.4 } }))
    expect([proposalStatus(plan, advice), after(plan, propose(advice))]).toEqual(['kept', plan])
  })

  test('from the demo drive says so on its tab and its version', () => {
    const plan = after(TUNED, propose({ ...adviceOn(TUNED, { tirePressureRear: 22 }), demo: true }))
    expect(view(plan).tabs[0]).toMatchObject({ sources: ['demo'], changes: [{ reason: 'REASON_DEMO' }] })
    expect(plan.versions.at(-1).source).toBe('demo')
  })

  test('is worth a question before another style or taste drops it, until it is set', () => {
    const [bar, pressure] = [{ antirollRear: 3 }, { tirePressureRear: 22 }]
      .map((values) => after(BUILT, propose(adviceOn(BUILT, values))))
    const events = [style('rally'), style('balanced'), { type: 'biasChosen', bias: { balance: 1 } }]
    const asks = (plan) => events.map((event) => dropsWaitingRequests(plan, view(plan), event))
    expect([bar, pressure, after(bar, set('antiroll'))].map(asks))
      .toEqual([[true, false, true], [true, false, false], [false, false, false]])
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
    expect(currentSetup(after(swapped, undo('diff'), untick('rwdSwap'))))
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
    const plan = after(HATCH, tick('driftSprings'), set('damping'), untick('driftSprings'))
    expect(Object.keys(currentSetup(plan).values).join()).not.toMatch(/bump|camber|spring/)
    expect(currentSetup(plan).sources).toHaveProperty('bumpFront')
    expect(required(plan)).toEqual(required(HATCH))
  })

  test('ticks by mistake lose nothing, in any order', () => {
    const both = after(BUILT, tick('rallySprings'), tick('awdSwap'))
    expect(after(both, untick('rallySprings'))).toEqual(after(BUILT, tick('awdSwap')))
    expect(after(both, untick('rallySprings'), untick('awdSwap'))).toEqual(BUILT)
  })

  test('a skipped part’s sliders stay, unless they are seen to move', () => {
    const suspensionOf = (plan) => pagesOf(plan, 'toSet').filter((page) => /alignment|springs|damping/.test(page))
    const plan = after(ONE_PHOTO, skip('raceSprings'))
    expect([after(HATCH, skip('driftSprings')), plan].map(suspensionOf)).toEqual([suspensionOf(ONE_PHOTO), []])
    expect(changesOf(after(plan, { type: 'partUnskipped', part: 'raceSprings' }))).toEqual(changesOf(ONE_PHOTO))
  })

  test('a FWD car gets no rear differential before its swap is ticked', () => {
    const diffOf = (plan) => changesOf(plan).filter(({ page }) => page === 'diff').map(({ field }) => field)
    expect([HATCH, after(HATCH, skip('rwdSwap')), after(HATCH, tick('rwdSwap'))].map(diffOf))
      .toEqual([[], ['diffFrontAccel', 'diffFrontDecel'], ['diffRearAccel', 'diffRearDecel']])
  })

  test('a slip among the compounds costs nothing, but a part that was driven on was really there', () => {
    expect(after(BUILT, tires('slick'), tires('sport'))).toEqual(after(BUILT, tires('sport')))
    const driven = after(BUILT, tick('rallySprings'), RUN, untick('rallySprings'))
    expect(currentSetup(driven).values).not.toHaveProperty('caster')
  })

  test('ticking several at once is ticking each', () => {
    const parts = required(ONE_PHOTO)
    expect(after(ONE_PHOTO, { type: 'partsTicked', parts })).toEqual(after(ONE_PHOTO, ...parts.map(tick)))
  })

  test('after new parts, only Stats and Gearing are asked for', () => {
    const { notes } = view(after(ONE_PHOTO, tick('raceSprings'))).tune
    expect(notes.filter(({ topic }) => topic === 'parts').flatMap(({ pages = [] }) => pages))
      .toEqual(['stats', 'gearing'])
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

  test('takes no number that may be off its slider', () => {
    const plan = after(BUILT, keep({ rideHeightFront: { value: 9.5, unit: 'in' } }), set('springs'))
    const { values, unconfirmed } = currentSetup(plan)
    expect([values.rideHeightFront, unconfirmed.rideHeightFront.value]).toEqual([undefined, 9.5])
  })

  test('forgets a row that a new shot of its page left unread', () => {
    const readout = { ...mergeReadouts([]), fields: { bumpFront: { value: 5, confidence: 1 } }, unread: ['bumpRear'] }
    const { values } = currentSetup(after(BUILT, { type: 'read', readout }))
    expect([values.bumpFront, values.bumpRear, values.reboundRear]).toEqual([5, undefined, 11.3])
  })

  test('takes every tab in one step, which is undone whole or a tab at a time', () => {
    const all = after(BUILT, set('tires'), { type: 'allSet' })
    expect([currentSetup(all), view(all).canUndo, view(BUILT).canUndo]).toEqual([currentSetup(TUNED), true, false])
    expect(after(all, { type: 'allUndone' })).toEqual(after(BUILT, set('tires')))
    expect(pagesOf(after(all, undo('damping')), 'toSet')).toEqual(['damping'])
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
    const events = [style('drift'), read(gameCar({ powerKw: 400 })), propose(advice), putBack(BUILT.versions[0])]
    for (const event of events) {
      expect(barsOf(after(BUILT, BARS, event))).toEqual([['antirollFront', 5]])
    }
    expect(proposalStatus(after(BUILT, BARS), advice)).toBe('kept')
    expect(after(BUILT, BARS, { type: 'released', fields: slidersOn('antiroll') })).toEqual(BUILT)
  })

  test('follow the game where the player moves them, but not where a new part does', () => {
    const kept = after(BUILT, BARS, keep({ caster: { value: 5 } }))
    const plan = after(kept, read(gameCar({}, { springs: 'rally', settings: { antirollRear: 33, caster: 6 } })))
    expect(plan.own).toEqual({ antirollFront: { value: 5 }, antirollRear: { value: 33 }, caster: { value: 5 } })
    expect(barsOf(plan)).toEqual([['antirollFront', 5]])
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
