import { SLIDERS, toSi } from '@ctc/contract'
import { gearRatios, isSameBuild } from '@ctc/tuning'
import { screen, waitFor, within } from '@testing-library/react-native'
import { omit } from 'es-toolkit'
import { write } from '@/database/connection'
import { dynoCurves } from '@/database/tables/dynoCurves'
import * as PlanService from '@/services/PlanService'
import { openApp, press, tapInPlace, type } from './support/app'
import { addCar, CAR_NAME, rangeOf, topGearMph, VALUES } from './support/cars'
import { choose, currentValues, goTo, isAt, numberIn, openPlan, openTab, shownFields } from './support/plan'
import { rawDatabase } from './support/sqliteEngine'

const inRow = async (field: string, button: string) => {
  await press(new RegExp(`^${field}:`))
  await press(button)
}

test('acceptance 4: Handling shows only the fields that differ, each within its range', async () => {
  const probe = await addCar({ name: 'Probe' })
  await PlanService.dispatch(probe, { type: 'styleChosen', style: 'handling' })
  const { tune } = (await PlanService.load(probe)).view
  const alreadyRight = ['tirePressureFront', 'brakeBalance', 'brakePressure']
  const values = { ...VALUES, ...Object.fromEntries(alreadyRight.map((field) => [field, tune.values[field]])) }

  await openPlan({ values })
  await choose(/^Handling/)
  await goTo('Setup')

  expect(screen.queryByRole('tab', { name: /^Brake/ })).toBeNull()
  const shown = []
  const tabs = screen
    .getAllByRole('tab')
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => !label.startsWith('Step'))
  for (const tab of tabs) {
    await openTab(tab)
    for (const field of shownFields()) {
      shown.push(field)
      expect(numberIn(field, 'from')).toBe(values[field])
      if (!/^(rideHeight|aero)/.test(field)) {
        expect(numberIn(field, 'to')).not.toBe(values[field])
        expect(numberIn(field, 'to')).toBeGreaterThanOrEqual(rangeOf(field).min)
        expect(numberIn(field, 'to')).toBeLessThanOrEqual(rangeOf(field).max)
      }
    }
  }
  expect(shown).toEqual(Object.keys(values).filter((field) => tune.values[field] !== values[field]))
  expect(shown).toEqual(expect.not.arrayContaining(alreadyRight))
})

test('acceptance 5: a custom strip of 800 m is stored, and top gear ends near the trap speed', async () => {
  const carId = await openPlan()
  await choose(/custom/i)
  await type('Strip length', '800')

  await waitFor(async () => expect((await PlanService.load(carId)).setup.stripM).toBe(800))
  const { setup, view } = await PlanService.load(carId)
  expect(setup).toMatchObject({ style: 'dragCustom', stripM: 800 })

  const topGearKmh = topGearMph(view.tune.values) * 1.609
  const halfMileTrapKmh = 370 * Math.cbrt(248 / 1549)
  expect(topGearKmh / halfMileTrapKmh).toBeGreaterThan(0.98)
  expect(topGearKmh / halfMileTrapKmh).toBeLessThan(1.15)
})

test('acceptance 6: five presses of Next run the steps in order and return to the Garage', async () => {
  const carId = await openPlan()
  for (const step of ['Style', 'Parts', 'Setup', 'Drive', 'Review']) {
    await isAt(step)
    await press('Next')
  }

  expect(await screen.findByRole('button', { name: 'Capture' })).toBeOnTheScreen()
  expect(await currentValues(carId)).toEqual(VALUES)
  await press(CAR_NAME)
  await isAt('Style')
})

test('a strip shows its feet as it is typed; an impossible one is named, and the last good one is kept', async () => {
  const carId = await openPlan()
  await choose(/custom/i)
  await type('Strip length', '1320')
  await screen.findByText('m = 4331 ft')
  await type('Strip length', '0')

  await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/strip.*still for 1320 m/i))
  expect((await PlanService.load(carId)).setup.stripM).toBe(1320)
})

test('Set in game changes one tab and moves on; Undo takes it back, also after a restart', async () => {
  const carId = await openPlan()
  await goTo('Setup')
  expect(screen.getByText('9 tabs left')).toBeOnTheScreen()
  const front = numberIn('tirePressureFront', 'to')
  const rear = numberIn('tirePressureRear', 'to')

  await press('Set in game')
  await screen.findByRole('tab', { name: 'Gearing', selected: true })
  await screen.findByText('8 tabs left')
  expect(await currentValues(carId)).toEqual({ ...VALUES, tirePressureFront: front, tirePressureRear: rear })

  await openApp()
  await press(CAR_NAME)
  await screen.findByRole('tab', { name: 'Gearing', selected: true })
  await openTab('Tires')
  await press('Undo')
  await screen.findByText('9 tabs left')
  expect(await currentValues(carId)).toEqual(VALUES)
})

test('another style starts from what was set, and the earlier versions stay viewable', async () => {
  await openPlan()
  await goTo('Setup')
  const balancedRear = numberIn('tirePressureRear', 'to')
  await press('Set in game')
  await screen.findByText('8 tabs left')

  await goTo('Style')
  await choose('Drift')
  await goTo('Setup')
  expect(numberIn('tirePressureRear', 'from')).toBe(balancedRear)

  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'Not set yet' })).toHaveTextContent(/Drift.*Not set yet/)
  expect(screen.getByRole('button', { name: 'Version 2' })).toHaveTextContent(
    /^Balanced.*In the game now.*Partly set/s,
  )
  await press('Version 1')
  expect(await screen.findByText('24.0 psi')).toBeOnTheScreen()
})

test('a locked slider gets no change until its part is ticked, and unticking loses nothing', async () => {
  const carId = await openPlan({ locked: ['antirollFront'] })
  const before = (await PlanService.load(carId)).setup
  await goTo('Setup')
  await openTab('Antiroll Bars')
  expect(shownFields()).toEqual(['antirollRear'])

  await goTo('Parts')
  await press(/front anti-?roll/i, 'checkbox')
  await screen.findByRole('button', { name: 'Take the shots' })
  await goTo('Setup')
  await openTab('Antiroll Bars')
  expect(within(screen.getByTestId('change-antirollFront')).queryByTestId('from')).toBeNull()
  expect(isSameBuild((await PlanService.load(carId)).setup.state, before.state)).toBe(false)

  await goTo('Parts')
  await press(/front anti-?roll/i, 'checkbox')
  await screen.findByRole('checkbox', { name: /front anti-?roll/i, checked: false })
  expect((await PlanService.load(carId)).setup).toEqual(before)
})

test('a guessed range leads with the knob, and typed ends turn it into a number', async () => {
  await openPlan()
  await goTo('Setup')
  await openTab('Springs')
  const row = () => screen.getByTestId('change-rideHeightFront')
  expect(row()).toHaveProp('accessibilityHint', 'Range is a guess')
  expect(numberIn('rideHeightFront', 'to')).toBeNaN()

  await inRow('Front ride height', 'Pin range')
  await type('Left end', '6,4')
  await type('Right end', 'low')
  await press('Save ends')
  expect(await screen.findByRole('alert')).toHaveTextContent(/ride height/i)

  await type('Left end', '4,8')
  await type('Right end', '6,4')
  await press('Save ends')
  await waitFor(() => expect(row()).toHaveProp('accessibilityHint', ''))
  expect(numberIn('rideHeightFront', 'to')).toBeGreaterThanOrEqual(4.8)
  expect(numberIn('rideHeightFront', 'to')).toBeLessThan(5.4)
})

test('new shots of an applied tune leave nothing to change', async () => {
  const carId = await addCar()
  const { changes } = (await PlanService.load(carId)).view.tune
  const set = ({ field, to, byKnob, position }) => {
    const { min, max } = rangeOf(field)
    return [field, byKnob ? Number((min + position * (max - min)).toFixed(SLIDERS[field].page === 'aero' ? 0 : 1)) : to]
  }
  await addCar({ carId, values: { ...VALUES, ...Object.fromEntries(changes.map(set)) } })

  expect((await PlanService.load(carId)).view.tune.changes).toEqual([])
})

test('a save that fails is shown, stays on its tab and changes nothing', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const carId = await openPlan()
  await goTo('Setup')
  rawDatabase().exec(
    'CREATE TRIGGER full BEFORE UPDATE ON plans BEGIN SELECT RAISE(ABORT, \'database or disk is full\'); END',
  )
  await press('Set in game')

  await screen.findByText(/could not be saved/)
  rawDatabase().exec('DROP TRIGGER full')
  expect(screen.getByRole('tab', { name: 'Tires', selected: true })).toBeOnTheScreen()
  expect(await currentValues(carId)).toEqual(VALUES)
})

test('a double tap on Set in game sets one tab', async () => {
  await openPlan()
  await goTo('Setup')
  await tapInPlace(['Set in game', 'Set in game'])

  expect(await screen.findByText('8 tabs left')).toBeOnTheScreen()
})

test('a custom strip is remembered, and Setup names it in the player\'s units', async () => {
  const carId = await openPlan()
  expect(await screen.findByText(/for 1320\sft/)).toBeOnTheScreen()
  await choose(/custom/i)
  await type('Strip length', '800')
  await waitFor(async () => expect((await PlanService.load(carId)).setup.stripM).toBe(800))
  await choose('Rally')
  await choose(/custom/i)

  expect(screen.getByLabelText('Strip length')).toHaveDisplayValue('800')
  await goTo('Setup')
  expect(screen.getByText(/2625 ft \(800 m\)/)).toBeOnTheScreen()
})

test('a kept value is marked, outlasts new shots and another style, and is a change again once released', async () => {
  const carId = await openPlan()
  await goTo('Setup')
  await openTab('Antiroll Bars')
  await inRow('Front antiroll bar', 'Keep mine')
  expect(await screen.findByTestId('unchanged-antirollFront')).toHaveTextContent(/Yours.*50\.00/)

  await press(/^Rear antiroll bar:/)
  await type('My value', '70')
  await press('Keep mine')
  expect(await screen.findByRole('alert')).toHaveTextContent(/from 1.* to 65/)
  await type('My value', '60,5')
  await press('Keep mine')
  await waitFor(() => expect(screen.getByTestId('change-antirollRear')).toHaveTextContent(/Yours.*5\.00.*60\.50/))

  await addCar({ carId, values: { ...VALUES, antirollRear: 60.5 } })
  await goTo('Style')
  await choose('Drift')
  await goTo('Setup')
  await openTab('Antiroll Bars')
  expect(shownFields()).toEqual([])
  await inRow('Front antiroll bar', 'Release')
  await waitFor(() => expect(shownFields()).toEqual(['antirollFront']))
})

test('a pin with a slip is questioned, and can be edited and cleared', async () => {
  await openPlan()
  await goTo('Setup')
  await openTab('Springs')
  await inRow('Front ride height', 'Pin range')
  await type('Left end', '0.48')
  await type('Right end', '6.4')
  await press('Save ends')
  await screen.findByText(/0\.48 to 6\.4 in is unlikely/)
  await press('They are right')

  await inRow('Front ride height', 'Edit range')
  await type('Left end', '4.8')
  await press('Save ends')
  await press(/^Front ride height:/)
  await screen.findByText('Pinned: 4.8 in to 6.4 in')
  await press('Edit range')
  await press('Clear this pin')
  await inRow('Front ride height', 'Pin range')
})

test('what runs measured reaches the tune, and retires when shots show another engine', async () => {
  const carId = await addCar()
  const load = async () => {
    const { plan, view: { tune: { values } } } = await PlanService.load(carId)
    return { setupId: plan.versions[0].id, topRatio: values.finalDrive * gearRatios(values).at(-1) }
  }
  const before = await load()
  const engineFacts = { limiterRpm: 8000, speedPerRatioMs: toSi(565, 'mph') * 1.2 }
  await write((db) => db.insert(dynoCurves).values({ carId, setupId: before.setupId, engineFacts }))
  expect((await load()).topRatio / before.topRatio).toBeCloseTo(1.2, 1)

  await addCar({ carId, values: omit(VALUES, ['gear5', 'gear6']) })
  expect((await PlanService.load(carId)).context.engine).toEqual(engineFacts)
  await addCar({ carId, figures: { powerKw: 400 } })
  expect((await PlanService.load(carId)).context.engine).toBeUndefined()
})

test('events sent at once all count', async () => {
  const carId = await addCar()
  await Promise.all(['tires', 'damping', 'diff'].map((page) => PlanService.dispatch(carId, { type: 'tabSet', page })))

  expect((await PlanService.load(carId)).view.tabs.filter(({ status }) => status === 'set')).toHaveLength(3)
})

test('a damaged plan starts again from the car\'s figures, and its versions stay', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const carId = await addCar()
  rawDatabase().exec('UPDATE plans SET game = substr(game, 1, 40)')
  await openApp()
  await press(CAR_NAME)
  await press('Start the plan again')
  await press('Start again')

  await waitFor(async () => expect(await currentValues(carId)).toEqual({}))
  const { plan, setup } = await PlanService.load(carId)
  expect(plan.versions).toHaveLength(1)
  expect(setup.state.car).toEqual(plan.versions[0].state.car)
})
