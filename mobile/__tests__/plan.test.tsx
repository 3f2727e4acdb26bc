import { SLIDERS } from '@ctc/contract'
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { openApp, press, type } from './support/app'
import { addCar, CAR_NAME, rangeOf, topGearMph, VALUES } from './support/cars'
import { rawDatabase } from './support/sqliteEngine'

const openPlan = async (options = {}) => {
  const carId = await addCar(options)
  await openApp({ unitSystem: 'imperial' })
  await press(CAR_NAME)
  return carId
}

const isAt = (step: string) => screen.findByRole('tab', { name: new RegExp(`: ${step}$`), selected: true })

const goTo = async (step: string) => {
  await press(new RegExp(`: ${step}$`), 'tab')
  await isAt(step)
}

const choose = async (style: string | RegExp) => {
  await press(style, 'radio')
  await screen.findByRole('radio', { name: style, checked: true })
}

const openTab = async (name: string) => {
  await press(name, 'tab')
  await screen.findByRole('tab', { name, selected: true })
}

const shownFields = () => screen.queryAllByTestId(/^change-/).map((card) => card.props.testID.replace('change-', ''))

const numberIn = (field: string, side: 'from' | 'to') =>
  parseFloat(within(screen.getByTestId(`change-${field}`)).getByTestId(side).props.children.replace('−', '-'))

const currentValues = async (carId: string) => (await PlanService.load(carId)).setup.state.values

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
  expect(topGearKmh / halfMileTrapKmh).toBeLessThan(1.06)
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

test('an impossible strip is named, and the tune keeps the last good one', async () => {
  const carId = await openPlan()
  await choose(/custom/i)
  await type('Strip length', '0')

  expect(await screen.findByRole('alert')).toHaveTextContent(/strip.*still for 1000 m/i)
  expect((await PlanService.load(carId)).setup.stripM).toBe(1000)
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
    /Balanced tune, partly set.*In the game now/,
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
  expect(within(screen.getByTestId('change-antirollFront')).getByText('Set to')).toBeOnTheScreen()
  expect((await PlanService.load(carId)).setup.buildId).not.toBe(before.buildId)

  await goTo('Parts')
  await press(/front anti-?roll/i, 'checkbox')
  await screen.findByRole('checkbox', { name: /front anti-?roll/i, checked: false })
  expect((await PlanService.load(carId)).setup).toEqual(before)
})

test('a guessed range leads with the knob, and typed ends turn it into a number', async () => {
  await openPlan()
  await goTo('Setup')
  await openTab('Springs')
  const card = () => within(screen.getByTestId('change-rideHeightFront'))
  expect(card().getByText('Range is a guess')).toBeOnTheScreen()
  expect(numberIn('rideHeightFront', 'to')).toBeNaN()

  fireEvent.press(card().getByRole('button', { name: /^Pin/ }))
  await type('Left end', '6,4')
  await type('Right end', 'low')
  await press('Save ends')
  expect(await screen.findByRole('alert')).toHaveTextContent(/ride height/i)

  await type('Left end', '4,8')
  await type('Right end', '6,4')
  await press('Save ends')
  await waitFor(() => expect(card().queryByText('Range is a guess')).toBeNull())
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
