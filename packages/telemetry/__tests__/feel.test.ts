import { DRIVETRAINS, scaleOf, SLIDER_KEYS, type BySlider, type SliderKey } from '@ctc/contract'
import { TUNE_STYLES, type SetupState } from '@ctc/tuning'
import { complaintsFor, fixByFeel, type Complaint, type FeelFix } from '../src'
import { DEMO_GEARING, setupOf } from './drives'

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
const answer = (complaint: Complaint, setup: SetupState, standing: FeelFix[] = []) =>
  fixByFeel(complaint, { setup, unitSystem: 'imperial' }, standing)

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
  const { to } = answer(complaint, before)
  const from = Object.fromEntries(Object.keys(to).map((key) => [key, before.values[key as SliderKey]]))
  const after = { ...before, values: { ...before.values, ...to } }
  expect({ ...after.values, ...answer(opposite, after, [{ complaint, from, to }]).to }).toEqual(before.values)
})
