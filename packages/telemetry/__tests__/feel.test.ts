import { DRIVETRAINS, scaleOf, SLIDER_KEYS, TUNING_PAGES, type BySlider, type SliderKey } from '@ctc/contract'
import {
  applyEvent,
  currentSetup,
  startPlan,
  TUNE_STYLES,
  viewPlan,
  type PlanEvent,
  type SetupState,
} from '@ctc/tuning'
import { pick } from 'es-toolkit'
import { complaintsFor, fixByFeel, type Complaint, type FeelFix } from '../src'
import { CONTEXT, DEMO_GEARING, setupOf } from './drives'

const VALUES = {
  ...DEMO_GEARING,
  tirePressureFront: 30, tirePressureRear: 30, toeRear: 0, caster: 5, antirollFront: 30, antirollRear: 30,
  springFront: 700, springRear: 700, reboundRear: 10, bumpFront: 6, bumpRear: 6,
}
const DIFFS = {
  FWD: { diffFrontAccel: 40, diffFrontDecel: 10 },
  RWD: { diffRearAccel: 60, diffRearDecel: 20 },
  AWD: { diffFrontAccel: 40, diffFrontDecel: 10, diffRearAccel: 60, diffRearDecel: 20, diffCenterBalance: 70 },
}

const carOf = (drivetrain: keyof typeof DIFFS, values = {}, rest = {}) =>
  setupOf({ ...VALUES, ...DIFFS[drivetrain], ...values }, rest, { drivetrain })

/** A player with a plan, who complains and sets tabs. */
const playerWith = (setup: SetupState) => {
  const player = {
    plan: startPlan(setup, CONTEXT),
    fixes: [] as FeelFix[],
    does: (event: PlanEvent) => void (player.plan = applyEvent(player.plan, event, CONTEXT)),
    feels: (complaint: Complaint) => {
      const answer = fixByFeel(complaint, player.plan, player.fixes, 'imperial')
      player.does({ type: 'felt', requested: answer.requested })
      player.fixes = answer.fixes
      return answer
    },
    setsEverything: () => TUNING_PAGES.forEach((page) => player.does({ type: 'tabSet', page })),
    values: () => currentSetup(player.plan).values,
    changes: () => viewPlan(player.plan, CONTEXT).tune.changes,
  }
  return player
}

const answer = (complaint: Complaint, setup: SetupState) => {
  const { fix: { to }, unread } = playerWith(setup).feels(complaint)
  return { to, unread }
}

const EVERY_COMPLAINT = [...new Set(TUNE_STYLES.flatMap(complaintsFor))]

test.each<[Complaint, keyof typeof DIFFS, BySlider<number>]>([
  ['ENTRY_PUSH', 'RWD', { diffRearDecel: 15, reboundRear: 10.5 }],
  ['ENTRY_LOOSE', 'FWD', { diffFrontDecel: 15, reboundRear: 9.5 }],
  ['UNDERSTEER', 'RWD', { antirollFront: 26.4, antirollRear: 33.6 }],
  ['EXIT_PUSH', 'FWD', { diffFrontAccel: 30 }],
  ['EXIT_PUSH', 'AWD', { diffRearAccel: 70, diffCenterBalance: 75 }],
  ['EXIT_SPIN', 'RWD', { diffRearAccel: 50 }],
  ['LAUNCH_SPIN', 'FWD', { tirePressureFront: 28, gear1: 3.93 }],
  ['NERVOUS', 'RWD', { toeRear: -0.1, caster: 5.5 }],
])('%s in a %s car gives %j', (complaint, drivetrain, values) => {
  expect(answer(complaint, carOf(drivetrain)).to).toEqual(values)
})

test('each style has its own complaints', () => {
  expect(complaintsFor('dragHalf')).not.toContain('UNDERSTEER')
  expect(complaintsFor('drift')).toContain('SHALLOW_SLIDES')
  expect(complaintsFor('rally')).not.toContain('SHALLOW_SLIDES')
})

test.each(DRIVETRAINS)('every complaint moves one or two of a %s car\'s sliders, by little', (drivetrain) => {
  const setup = carOf(drivetrain)
  for (const complaint of EVERY_COMPLAINT.filter((key) => drivetrain !== 'FWD' || key !== 'SHORT_SLIDES')) {
    const moves = Object.entries(answer(complaint, setup).to) as [SliderKey, number][]
    expect([[complaint, 1], [complaint, 2]]).toContainEqual([complaint, moves.length])
    for (const [key, to] of moves) {
      const { min, max } = scaleOf(key, 'psi').range!
      expect(Math.abs(to - setup.values[key]!) / (max - min)).toBeLessThanOrEqual(0.15)
    }
  }
})

test('no complaint moves a locked slider, or a spring whose range is a guess', () => {
  const locked = carOf('AWD', {}, { locked: SLIDER_KEYS })
  expect(EVERY_COMPLAINT.map((complaint) => answer(complaint, locked)))
    .toEqual(EVERY_COMPLAINT.map(() => ({ to: {}, unread: [] })))
  expect(answer('BOTTOMS', carOf('RWD')).to).toEqual({ bumpFront: 6.6, bumpRear: 6.6 })
})

test('without the sliders\' values it names the tabs to shoot', () => {
  expect(answer('ENTRY_PUSH', setupOf({}))).toEqual({ to: {}, unread: ['diff', 'damping'] })
})

test('a taller first gear never passes second', () => {
  expect(answer('LAUNCH_SPIN', carOf('RWD', { gear1: 2.7 })).to).toEqual({ tirePressureRear: 28 })
})

test.each<[Complaint, Complaint, BySlider<number>]>([
  ['UNDERSTEER', 'OVERSTEER', { antirollFront: 23.7, antirollRear: 64 }],
  ['ENTRY_PUSH', 'ENTRY_LOOSE', { diffRearDecel: 2 }],
  ['EXIT_SPIN', 'EXIT_PUSH', { diffRearAccel: 4 }],
  ['SHALLOW_SLIDES', 'SPINS', { tirePressureRear: 54 }],
  ['LAUNCH_BOG', 'LAUNCH_SPIN', {}],
])('%s is undone exactly by %s, also near a slider\'s end', (complaint, opposite, values) => {
  const before = carOf('RWD', values)
  const player = playerWith(before)
  const fields = Object.keys(player.feels(complaint).fix.to) as SliderKey[]
  player.setsEverything()
  expect(pick(player.values(), fields)).not.toEqual(pick(before.values, fields))
  player.feels(opposite)
  player.setsEverything()
  expect(pick(player.values(), fields)).toEqual(pick(before.values, fields))
})

test('a fix goes to Setup with its reason, and belongs to its style', () => {
  const player = playerWith(carOf('RWD'))
  const bars = ({ changes }) => changes().filter(({ page }) => page === 'antiroll')
  player.feels('UNDERSTEER')
  expect(bars(player)).toMatchObject([
    { from: 30, to: 26.4, reason: 'CURE_UNDERSTEER' },
    { from: 30, to: 33.6, reason: 'CURE_UNDERSTEER' },
  ])
  player.setsEverything()

  const [fixed, unfixed] = [player, playerWith(carOf('RWD'))].map((each) => {
    each.does({ type: 'styleChosen', style: 'rally' })
    return bars(each).map(({ to }) => to)
  })
  expect([fixed, player.plan.own]).toEqual([unfixed, {}])
  expect(fixed).toHaveLength(2)
})

test('a fix leaves the player\'s own values alone', () => {
  const player = playerWith(carOf('RWD'))
  player.does({ type: 'kept', values: { antirollFront: { value: 30 } } })
  expect(player.feels('UNDERSTEER').fix.to).toEqual({ antirollRear: 33.6 })
  player.does({ type: 'kept', values: { antirollRear: { value: 30 } } })
  expect(player.feels('UNDERSTEER').kind).toBe('kept')
})

test('before it is set, a complaint counts once, and its opposite leaves the plan as it was', () => {
  const player = playerWith(carOf('RWD'))
  player.does({ type: 'proposed', proposal: { source: 'applied', build: {}, values: { antirollFront: 9 }, units: {} } })
  const before = player.plan
  const kinds = (['UNDERSTEER', 'UNDERSTEER', 'OVERSTEER'] as const).map((complaint) => player.feels(complaint).kind)
  expect(kinds).toEqual(['change', 'waiting', 'cancels'])
  expect([player.plan, player.fixes]).toEqual([before, []])
})

test('a fix is not taken back from values that the game no longer has', () => {
  const player = playerWith(carOf('RWD'))
  player.feels('UNDERSTEER')
  player.plan = { ...player.plan, game: { base: carOf('RWD', { antirollFront: 10, antirollRear: 10 }), steps: [] } }
  expect(player.feels('OVERSTEER').fix).toMatchObject({ from: { antirollFront: 10 }, to: { antirollFront: 11.2 } })
})

test('two steps one way are taken back one at a time', () => {
  const player = playerWith(carOf('RWD'))
  const bars = (['UNDERSTEER', 'UNDERSTEER', 'OVERSTEER', 'OVERSTEER'] as const).map((complaint) => {
    player.feels(complaint)
    player.feels(complaint)
    player.setsEverything()
    return player.values().antirollFront
  })
  expect(bars).toEqual([26.4, 23.2, 26.4, 30])
})

test('a car that was tuned with no shots of its tabs is fixed from the values that were set', () => {
  const player = playerWith(setupOf({}))
  const front = player.changes().find(({ field }) => field === 'antirollFront')!.to!
  player.setsEverything()
  player.feels('UNDERSTEER')
  expect(player.changes().map(({ field }) => field)).toEqual(['antirollFront', 'antirollRear'])
  expect(player.changes()[0].to).toBeCloseTo(front * 0.88, 0)
})
