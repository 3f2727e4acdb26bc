import {
  DEFAULT_UNITS,
  DRIVETRAINS,
  fromSi,
  GEAR_KEYS,
  PAGE_TYPES,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  slidersOn,
  TIRES,
  toSi,
  TUNING_PAGES,
  UNIT_SYSTEMS,
} from '@ctc/contract'
import { isEqual } from 'es-toolkit'
import fc from 'fast-check'
import {
  applyEvent,
  buildOf,
  type Change,
  confirmSetup,
  currentSetup,
  findVersion,
  gearRatios,
  isSameBuild,
  keptValue,
  mergeReadouts,
  type PlanEvent,
  type PlanState,
  type PlanView,
  startPlan,
  tryInput,
  TUNE_STYLES,
  typedValue,
  viewPlan,
} from '../src'
import { PARTS } from '../src/parts/catalog'
import { ALL_BUT_TIRES, gameCar, readout, trueRange } from './game'
import { Garage, menuOf, resets } from './garage'

const WALKS = Number(process.env.CTC_WALKS ?? 300)

const same = (a: unknown, b: unknown) => isEqual(JSON.parse(JSON.stringify(a)), JSON.parse(JSON.stringify(b)))
const choose = <T>(options: readonly T[], die: number): T | undefined => options[die % options.length]

const check = (holds: boolean, fault: string) => {
  if (!holds) {
    throw new Error(fault)
  }
}

/** A player who does in the game whatever they tell the app. */
class Walk {
  plan: PlanState
  view: PlanView
  context = { unitSystem: 'imperial', versionId: 'v', now: new Date(0) }
  /** What the player knows, to hold the app against. */
  own = {}
  padlocksShot = new Set<string>()
  /** The game as it was while each setup was current, by the setup's values. */
  saves = new WeakMap<object, any>()
  movesBack = new WeakMap<Change, () => unknown>()

  constructor(public garage: Garage, pages) {
    this.plan = startPlan(confirmSetup(this.shots(['stats', ...pages])), this.context)
    this.view = viewPlan(this.plan, this.context)
    this.save()
  }

  save() {
    const { garage } = this
    this.saves.set(this.view.setup.values, { car: garage.car, ticked: garage.ticked, load: garage.save() })
  }

  shots(pages) {
    const shots = this.garage.shots(pages)
    shots.locked.forEach((field) => this.padlocksShot.add(field))
    return shots
  }

  send(event: PlanEvent) {
    const before = this.plan
    this.plan = applyEvent(before, event, this.context)
    this.view = viewPlan(this.plan, this.context)
    const { garage, view: { setup } } = this
    if (/^(part|tires)/.test(event.type)) {
      Object.assign(garage, { ticked: setup.installed, bare: { ...garage.bare, tires: setup.tires } })
    }
    // An own value may follow a shot, but only to what that shows.
    for (const field of Object.keys(this.own).filter((each) => event.readout?.fields[each])) {
      this.own[field] = same(this.plan.own[field], this.own[field]) ? this.own[field] : keptValue(setup, field)
    }
    check(
      before.versions.every(({ state }, index) => state.values === this.plan.versions[index].state.values),
      'a version changed',
    )
    const again = applyEvent(this.plan, event, this.context)
    check(again.versions.length === this.plan.versions.length, `${event.type} twice adds a version`)
    // A second Undo rightly takes back an earlier setting of the tab, if that is what the tab then shows.
    check(
      event.type === 'tabUndone' || same(currentSetup(again).values, this.view.setup.values),
      `${event.type} twice moves a slider`,
    )
  }

  /** The event and its opposite must leave the plan as it was. */
  sendUndoable(event: PlanEvent, opposite: PlanEvent) {
    const { plan, view } = this
    this.send(event)
    const back = applyEvent(this.plan, opposite, this.context)
    check(same(currentSetup(back), view.setup), `${opposite.type} does not restore the setup`)
    check(same([back.target, back.own], [plan.target, plan.own]) || view.refit !== undefined, 'no way back')
  }

  rows = () => this.view.tabs.flatMap(({ changes }) => changes)
}

const shareOfRange = (walk: Walk, field: SliderKey, die: number) => {
  const { min, max } = trueRange(walk.garage.car, field)
  return min + (max - min) * (0.1 + (die % 80) / 100)
}

const setTab = (walk: Walk, a: number) => {
  const { tabs } = walk.view
  const tab = choose(tabs.filter(({ status }) => status === 'toSet'), a)
  if (tab) {
    const { page } = tab
    walk.sendUndoable({ type: 'tabSet', page }, { type: 'tabUndone', page })
    const { car } = walk.garage
    walk.plan.game.steps.at(-1).changes.forEach((change) => walk.movesBack.set(change, walk.garage.follow(change, car)))
    const targets = (all) => all.filter((each) => each.page !== page).map(({ changes }) => changes.map(({ to }) => to))
    check(walk.view.tabs.find((each) => each.page === page).status === 'set', `${page} asks again once it is set`)
    check(same(targets(walk.view.tabs), targets(tabs)), `setting ${page} moves another tab`)
  }
}

const hardwareOf = ({ figures, tires, springs, settings, locked }) => ({
  drivetrain: figures.drivetrain,
  tires,
  springKind: springs,
  gearCount: gearRatios(settings).length,
  ...Object.fromEntries(SLIDER_KEYS.filter((field) => settings[field] !== undefined)
    .map((field) => [field, !locked.includes(field)])),
})

/** Each way in which the car is not as it was has an item in the list, if the app was told of it then and now. */
const checkRefitList = ({ garage, view: { refit, setup } }: Walk, state, saved) => {
  const [now, then] = [hardwareOf(garage.car), hardwareOf(saved.car)]
  const isTold = (trait) => [buildOf(setup), buildOf(state), now, then].every((build) => build[trait] !== undefined)
  const parts = (refit?.items ?? []).flatMap(({ part, trait }) =>
    Object.keys(PARTS).filter((other) => part ? menuOf(other) === menuOf(part) : PARTS[other][trait]))
  for (const trait of Object.keys(then).filter((each) => isTold(each) && now[each] !== then[each])) {
    check(parts.some((part) => PARTS[part][trait] || resets(part, trait)), `${trait} is not listed to refit`)
  }
}

/** Goes back to a version that was on the car, by doing all that the app says or by loading it in the game. */
const goBack = (walk: Walk, a: number, b: number) => {
  const { id, state } = choose(walk.plan.versions, a)
  const saved = walk.saves.get(state.values)
  if (!saved) {
    return
  }
  walk.send({ type: 'released', fields: Object.keys(walk.own) })
  walk.own = {}
  walk.send({ type: 'putBack', versionId: id })
  checkRefitList(walk, state, saved)
  const [{ versions }, { refit }, isLoaded] = [walk.plan, walk.view, b % 3 === 0]
  if (isLoaded || refit) {
    saved.load(isLoaded)
    walk.padlocksShot.clear()
    walk.sendUndoable(isLoaded ? { type: 'loaded', versionId: id } : { type: 'refitted' }, { type: 'loadUndone' })
  }
  const { car } = walk.garage
  const { steps } = walk.plan.game
  walk.send({ type: 'allSet' })
  walk.plan.game.steps.filter((step) => !steps.includes(step)).flatMap(({ changes }) => changes)
    .forEach((change) => walk.movesBack.set(change, walk.garage.follow(change, car)))
  // A slider that is nearly there is not worth a change, so only a refit or a load is exact to the step.
  checkValues(walk, state, isLoaded || refit ? 0 : 0.08)
  walk.send({ type: 'putBack', versionId: choose(versions, b).id })
  check(walk.plan.versions.length === versions.length, 'going back adds a version')
}

const SEEN_IN_PHOTOS = ['raceSprings', 'rallySprings', 'frontBar', 'raceBrakes', 'rearAero', 'awdSwap', 'tenSpeed']

const MOVES: Record<string, (walk: Walk, a: number, b: number) => unknown> = {
  setTab,
  setTabs: (walk, a, b) => [a, b, a + b].forEach((die) => setTab(walk, die)),
  undo: (walk, a) => {
    const [tab, { steps }] = [choose(walk.view.tabs.filter(({ status }) => status === 'set'), a), walk.plan.game]
    if (tab) {
      walk.send({ type: 'tabUndone', page: tab.page })
      steps.find((step) => !walk.plan.game.steps.includes(step)).changes
        .filter(({ page }) => page === tab.page)
        .forEach((each) => walk.movesBack.get(each)())
    }
  },
  style: (walk, a) => walk.send({ type: 'styleChosen', style: choose(TUNE_STYLES, a) }),
  tick: (walk, a) => {
    const part = choose(walk.view.tune.parts.filter(({ state }) => state !== 'installed'), a)?.part
    const isFirstTap = !walk.plan.game.steps.some((step) => step.part === part && step.type !== 'skip')
    const [tick, untick] = [{ type: 'partTicked', part }, { type: 'partUnticked', part }]
    return part && (isFirstTap ? walk.sendUndoable(tick, untick) : walk.send(tick))
  },
  untick: (walk, a) => {
    const part = choose(walk.view.setup.installed, a)
    return part && walk.send({ type: 'partUnticked', part })
  },
  skip: (walk, a) => {
    const advice = choose(
      walk.view.tune.parts.filter(({ kind, state }) => kind === 'required' && state !== 'installed'),
      a,
    )
    return advice && walk.send({ type: advice.state === 'open' ? 'partSkipped' : 'partUnskipped', part: advice.part })
  },
  shoot: (walk, a) => walk.send({ type: 'read', readout: walk.shots(PAGE_TYPES.filter((_, bit) => a & (1 << bit))) }),
  moveByHand: (walk, a, b) => {
    const field = choose(SLIDER_KEYS.filter((each) => !GEAR_KEYS.includes(each)), a)
    walk.garage.move(field, shareOfRange(walk, field, b))
    walk.send({ type: 'read', readout: walk.shots([SLIDERS[field].page]) })
  },
  rebuild: (walk, a) => {
    const { garage } = walk
    garage.bare = { ...garage.bare, figures: { ...garage.bare.figures, powerKw: 150 + 50 * (a % 9) } }
    walk.send({ type: 'read', readout: walk.shots(['stats']) })
  },
  fitByPhoto: (walk, a, b) => {
    const { garage } = walk
    const part = choose(SEEN_IN_PHOTOS, a)
    const pages = TUNING_PAGES.filter((page) => slidersOn(page).some((field) => resets(part, field)))
    const [before, { setup }] = [hardwareOf(garage.car), walk.view]
    const kind = ['springKind', 'drivetrain', 'gearCount'].find((trait) => PARTS[part][trait] && setup[trait])
    const replacesTick = garage.ticked.some((other) => menuOf(other) === menuOf(part))
    if (replacesTick && (kind !== 'springKind' || PARTS[part][kind] === before[kind] || garage.bought.includes(part))) {
      return
    }
    garage.toggle(part)
    // One page that shows another kind of part must be enough for the app to distrust the part's other pages.
    const isTelling = b % 2 && kind && hardwareOf(garage.car)[kind] !== before[kind]
    const shot = isTelling ? { springKind: ['springs'], drivetrain: [], gearCount: ['gearing'] }[kind] : pages
    walk.padlocksShot.clear()
    walk.send({ type: 'read', readout: walk.shots(['stats', ...shot]) })
  },
  mistype: (walk, a) => {
    const { setup } = walk.view
    const figure = choose(['weightKg', 'powerKw', 'frontWeightPct', 'piValue'], a)
    for (const value of [setup.car[figure] - 9, setup.car[figure]]) {
      walk.send({ type: 'read', readout: mergeReadouts([readout('stats', { [figure]: value })]) })
    }
    check(isSameBuild(setup, walk.view.setup), 'a correction makes another build')
    const held = ({ values, measured }) => [values, { ...measured, retired: [] }]
    check(same(held(setup), held(walk.view.setup)), 'a correction loses something')
  },
  pin: (walk, a) => {
    const { field } = choose(walk.rows().filter(({ rangeIsGuess }) => rangeIsGuess), a) ?? {}
    const { car } = walk.garage
    if (field && !car.locked.includes(field)) {
      const [{ min, max }, unit] = [trueRange(car, field), car.units[SLIDERS[field].quantity]]
      walk.send({ type: 'pinned', field, ends: { min: toSi(min, unit), max: toSi(max, unit) } })
    }
  },
  unpin: (walk, a) => {
    const field = choose(walk.view.tabs.flatMap(({ pinned }) => pinned), a)
    return field && walk.send({ type: 'pinned', field })
  },
  keep: (walk, a, b) => {
    const { field, unit } = choose(walk.rows(), a) ?? {}
    const { setup } = walk.view
    const gameUnit = field && walk.garage.bare.units[SLIDERS[field].quantity]
    const typed = () =>
      unit ? fromSi(toSi(shareOfRange(walk, field, b), gameUnit), unit) : shareOfRange(walk, field, b)
    return (
      field
      && tryInput(() => {
        const value = b % 2 ? keptValue(setup, field) : typedValue(setup, field, typed(), walk.context.unitSystem)
        walk.send({ type: 'kept', values: { [field]: value } })
        walk.own[field] = value
      })
    )
  },
  release: (walk, a) => {
    const field = choose(Object.keys(walk.own), a)
    delete walk.own[field]
    walk.send({ type: 'released', fields: [field] })
  },
  propose: (walk, a, b) => {
    const { state } = choose(walk.plan.versions.slice(-2), b)
    const field = choose(
      ['finalDrive', 'gear1', 'tirePressureRear', 'antirollRear'].filter((key) => state.values[key]),
      a,
    )
    const values = field && { [field]: Number((state.values[field] * 1.07).toFixed(2)) }
    const proposal = { source: 'applied', build: buildOf(state), values, units: state.units, from: state.values }
    return field && walk.send({ type: 'proposed', proposal })
  },
  putBack: (walk, a) => walk.send({ type: 'putBack', versionId: choose(walk.plan.versions, a).id }),
  goBack,
  run: (walk) => {
    walk.send({ type: 'runStarted' })
    checkValues(walk, findVersion(walk.plan, walk.view.setup).state)
  },
  measure: (walk, a) => {
    const engine = { limiterRpm: 6000 + 4 * a, speedPerRatioMs: toSi(walk.garage.bare.speedPerRatioKmh, 'km/h') }
    walk.context = { ...walk.context, engine }
    walk.view = viewPlan(walk.plan, walk.context)
  },
  tires: (walk, a) => walk.send({ type: 'tiresChosen', tires: choose(TIRES, a) }),
  switchUnits: (walk, a) => {
    const ticks = () => walk.view.tabs.filter(({ status }) => status === 'set').map(({ page }) => page)
    const before = ticks()
    walk.context = { ...walk.context, unitSystem: choose(UNIT_SYSTEMS, a) }
    walk.view = viewPlan(walk.plan, walk.context)
    check(same(ticks(), before), 'other units lose a tick')
  },
}

/** What the app calls current is what the game holds. */
const checkValues = ({ garage }: Walk, { values, knobs, units }, slack = 0) => {
  const { car } = garage
  for (const field of SLIDER_KEYS.filter((each) => values[each] !== undefined || knobs[each] !== undefined)) {
    const [unit, gameUnit] = [units, car.units].map((each) => each[SLIDERS[field].quantity])
    const [real, { min, max }] = [garage.printed(field, car), trueRange(car, field)]
    check(real !== undefined && !car.locked.includes(field), `${field} is not an open slider of the car`)
    if (values[field] === undefined) {
      // Once a range is pinned, a knob's place is asked for as the nearest number.
      const near = 0.01 + slack + scaleOf(field, gameUnit).step / 2 / (max - min)
      check(Math.abs(knobs[field] - (real - min) / (max - min)) < near, `${field} is not at ${knobs[field]}`)
    } else {
      const believed = unit ? fromSi(toSi(values[field], unit), gameUnit) : values[field]
      const rounding = Math.max(
        scaleOf(field, gameUnit).step,
        unit ? fromSi(toSi(scaleOf(field, unit).step, unit), gameUnit) : 0,
      )
      const near = /^(spring|ride)/.test(field) ? slack * (max - min) : 0
      check(Math.abs(believed - real) < rounding * 0.99 + near, `${field} is ${real}, not ${believed}`)
    }
  }
}

const checkTarget = ({ garage, view: { tune, setup }, padlocksShot, own, plan }: Walk) => {
  const { car } = garage
  for (const { field, to, unit, fits, from } of tune.changes) {
    const [{ min, max }, gameUnit] = [trueRange(car, field), car.units[SLIDERS[field].quantity]]
    const printed = unit ? fromSi(toSi(to, unit), gameUnit) : to
    const slack = unit === gameUnit ? 0 : 0.1 + 0.01 * max
    check(!car.locked.includes(field) || (!padlocksShot.has(field) && from === null), `${field} is locked`)
    check(!fits || (printed >= min - slack - 1e-9 && printed <= max + slack + 1e-9), `${field} cannot reach ${to}`)
  }
  for (const [field, { min, max }] of Object.entries(tune.ranges)) {
    const isGuess = own[field] || plan.target.requested[field]
    check(isGuess || (tune.values[field] >= min && tune.values[field] <= max), `${field} is out of its range`)
  }
  const gears = gearRatios(tune.values)
  check(gears.every((ratio, gear) => gear === 0 || ratio < gears[gear - 1]), `gears ${gears} do not fall`)

  check(same(plan.own, own), 'the own values changed')
  for (const { field, to, unit, fits, position } of tune.changes.filter((change) => own[change.field])) {
    const kept = own[field]
    const wanted = kept.unit ? fromSi(toSi(kept.value, kept.unit), unit) : kept.value
    const isClamped = fits && (wanted < tune.ranges[field].min || wanted > tune.ranges[field].max)
    const stands = kept.position === undefined
      ? Math.abs(to - wanted) <= scaleOf(field, unit).step || isClamped
      : Math.abs(position - kept.position) < 0.1
    const isExplained = GEAR_KEYS.includes(field) && tune.notes.some(({ key }) => key === 'NOTE_GEAR_NO_ROOM')
    check(stands || isExplained, `${field} goes to ${to} against ${JSON.stringify(kept)} from ${setup.values[field]}`)
  }
}

/** The app's build is the car's, as far as it claims to know. */
const checkBuild = ({ garage, view: { setup } }: Walk) => {
  for (const [trait, real] of Object.entries(hardwareOf(garage.car))) {
    check((buildOf(setup)[trait] ?? real) === real, `${trait} is ${real}`)
  }
}

const anyCar = fc.record({
  figures: fc.record({
    powerKw: fc.integer({ min: 6, max: 110 }).map((tens) => tens * 10),
    weightKg: fc.integer({ min: 700, max: 2600 }),
    frontWeightPct: fc.integer({ min: 38, max: 64 }),
    drivetrain: fc.constantFrom(...DRIVETRAINS),
  }),
  units: fc.constantFrom(DEFAULT_UNITS.imperial, DEFAULT_UNITS.metric),
  springs: fc.constantFrom('race', 'rally'),
  hasGraph: fc.boolean(),
  tires: fc.constantFrom('sport', undefined),
  locked: fc.constantFrom([], GEAR_KEYS, [...slidersOn('aero'), ...slidersOn('diff'), 'antirollFront'], ALL_BUT_TIRES),
  gears: fc.integer({ min: 4, max: 8 }),
  pages: fc.oneof(fc.constant(TUNING_PAGES), fc.subarray([...TUNING_PAGES])),
})

const die = fc.noBias(fc.nat(1023))
const FAVOURED = ['style', 'tick', 'tick', 'setTab', 'fitByPhoto', 'goBack']
const anyMove = fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(MOVES), ...FAVOURED)), die, die)

test('through any sequence of events, the plan stays true to the game', () => {
  const anyMoves = fc.oneof(
    { weight: 9, arbitrary: fc.array(anyMove, { minLength: 3, maxLength: 9 }) },
    { weight: 1, arbitrary: fc.array(anyMove, { maxLength: 30, size: 'max' }) },
  )
  fc.assert(
    fc.property(anyCar, anyMoves, ({ figures, gears, pages, ...build }, moves) => {
      const walk = new Walk(new Garage(gameCar(figures, build), gears), pages)
      for (const [name, a, b] of moves) {
        MOVES[name](walk, a, b)
        checkValues(walk, walk.view.setup)
        checkTarget(walk)
        checkBuild(walk)
        walk.save()
      }
    }),
    { seed: Number(process.env.CTC_SEED ?? 12), numRuns: WALKS },
  )
}, 600_000)
