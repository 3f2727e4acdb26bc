import type { BySlider, TuningPage } from '@ctc/contract'
import { applyEvent, buildOf, startPlan, viewPlan, type PlanEvent } from '@ctc/tuning'
import { offerAdvice, type Advice } from '../src'
import { CONTEXT, DEMO_GEARING, QUARTER_M, setupOf } from './drives'

const BASIS = setupOf({ ...DEMO_GEARING, tirePressureRear: 31.5, antirollFront: 30, antirollRear: 30 })
const CHANGES: Advice[] = [
  { key: 'GEAR_SET', values: { gear1: 3, gear2: 2, gear3: 1.5 } },
  { key: 'FINAL_DRIVE', values: { finalDrive: 3.9 } },
  { key: 'FIRST_GEAR', values: { gear1: 3.6 } },
  { key: 'LAUNCH_PRESSURE', values: { tirePressureRear: 27.5 } },
]

const verdictWith = (changes = CHANGES, basis = BASIS, rest = {}) => {
  let plan = startPlan(basis, CONTEXT)
  const does = (event: PlanEvent) => void (plan = applyEvent(plan, event, CONTEXT))
  does({ type: 'styleChosen', style: 'dragQuarter' })
  const offers = () =>
    offerAdvice({ changes, tips: [{ key: 'EXIT_SPIN' }], stripM: QUARTER_M, standing: 'own', ...rest }, basis, plan)
  return {
    does,
    offers,
    statuses: () => offers().offers.map(({ status }) => status),
    takes: (index: number) => does({ type: 'proposed', proposal: offers().offers[index].proposal }),
    sets: (page: TuningPage) => does({ type: 'tabSet', page }),
    toSet: (page: TuningPage): BySlider<number | null> => Object.fromEntries(
      viewPlan(plan, CONTEXT).tune.changes.filter((change) => change.page === page).map(({ field, to }) => [field, to]),
    ),
  }
}

test('each card has its own standing, and Apply takes only what is left', () => {
  const verdict = verdictWith()
  verdict.takes(3)
  expect(verdict.statuses()).toEqual(['open', 'open', 'open', 'pending'])
  verdict.sets('tires')
  expect(verdict.statuses()).toEqual(['open', 'open', 'open', 'set'])
  expect(verdict.offers().together!.values).toEqual({ ...DEMO_GEARING, ...CHANGES[0].values })
})

test('cards add up', () => {
  const verdict = verdictWith()
  ;[1, 3, 2].forEach(verdict.takes)
  expect(verdict.toSet('gearing')).toEqual({ finalDrive: 3.9, gear1: 3.6 })
  expect(verdict.toSet('tires')).toMatchObject({ tirePressureRear: 27.5 })
})

test.each([
  [0, 1],
  [1, 0],
])('a whole set of gears is never mixed with another gearing card (%i, %i)', (first, second) => {
  const verdict = verdictWith()
  verdict.takes(first)
  expect(verdict.offers().offers[second].replaces).toBe(true)
  verdict.takes(second)
  expect(verdict.toSet('gearing')).toEqual(CHANGES[second].values)
})

test('the style\'s own gears and pressures put the advice out of date', () => {
  const verdict = verdictWith()
  verdict.sets('gearing')
  expect(verdict.statuses()).toEqual(['outdated', 'outdated', 'outdated', 'open'])
  verdict.sets('tires')
  expect([verdict.statuses()[3], verdict.offers().together]).toEqual(['outdated', undefined])
})

test('gears from Lunch Run that are still waiting are not mixed into a card\'s', () => {
  const verdict = verdictWith()
  const proposal = { source: 'lunchRun', build: buildOf(BASIS), values: { gear5: 1.1 }, units: {} } as const
  verdict.does({ type: 'proposed', proposal })
  verdict.takes(1)
  expect(verdict.toSet('gearing')).toEqual({ finalDrive: 3.9 })
})

test('gears that were set with no shot of their tab put advice out of date too', () => {
  const verdict = verdictWith([{ key: 'GEAR_SET', values: DEMO_GEARING }], setupOf({}))
  expect(verdict.statuses()).toEqual(['open'])
  verdict.sets('gearing')
  expect(verdict.statuses()).toEqual(['outdated'])
})

test('no advice survives a new engine, with numbers or without', () => {
  const verdict = verdictWith([...CHANGES, { key: 'FINAL_DRIVE', values: {} }])
  expect(verdict.statuses()[4]).toBe('unread')
  expect(verdict.offers().unread).toEqual(['diff'])
  verdict.does({ type: 'partTicked', part: 'enginePower' })
  expect(verdict.statuses()).toEqual(Array(5).fill('outdated'))
  expect(verdict.offers().unread).toEqual([])
})

test.each(['topSpeed', 'balanced', 'drift', 'dragHalf'])('quarter-mile advice is not offered on %s', (style) => {
  const verdict = verdictWith()
  verdict.does({ type: 'styleChosen', style })
  expect(verdict.offers()).toMatchObject({ offers: [], together: undefined, withheld: ['OTHER_STRIP'] })
})

test.each([
  ['handling', ['OVERSTEER', 'REAR_BOTTOMS']],
  ['drift', ['SHALLOW_SLIDES', 'REAR_BOTTOMS']],
  ['dragMile', ['REAR_BOTTOMS']],
] as const)('%s is not cured of what it is tuned for', (style, keys) => {
  const symptoms = ['OVERSTEER', 'SHALLOW_SLIDES', 'REAR_BOTTOMS'] as const
  const verdict = verdictWith(symptoms.map((key) => ({ key, values: { antirollRear: 20 } })))
  verdict.does({ type: 'styleChosen', style })
  expect(verdict.offers().offers.map(({ advice }) => advice.key)).toEqual(keys)
  expect(verdict.offers().withheld).toEqual(['OTHER_STYLE'])
})

test.each([
  ['FH5_BRAKES', setupOf({ brakeBalance: 50 }, {}, { game: 'fh5' })],
  ['NO_SLIDER', setupOf({ brakeBalance: 50 }, { locked: ['brakeBalance'] })],
  ['WOULD_UNDO', setupOf({ brakeBalance: 50 })],
])('locked front brakes that got no change are put down to %s', (reason, basis) => {
  expect(verdictWith([], basis, { tips: [{ key: 'FRONT_LOCKS' }] }).offers().withheld).toEqual([reason])
})
