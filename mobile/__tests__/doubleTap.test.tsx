import { addDrivenCar, openApp, openDash, openStep, press } from './drive/support'
import { screen } from '@testing-library/react-native'
import { tapInPlace } from './support/app'
import { CAR_NAME } from './support/cars'

const PLAN_STEP_COUNT = 5

const tabsLeft = () => parseInt(screen.getByText(/tabs left$/).props.children)

beforeEach(() => addDrivenCar())

test.each([[250, 1], [450, 2]])('two taps on Set in game, %i ms apart, set %i', async (gapMs, tabsSet) => {
  await openApp()
  await press(CAR_NAME)
  await press(/: Setup$/, 'tab')
  await screen.findByRole('button', { name: 'Set in game' })
  const before = tabsLeft()
  await tapInPlace(['Set in game', 'Set in game'], gapMs)

  expect(tabsLeft()).toBe(before - tabsSet)
})

test('five quick taps on Next lead to the Garage, and a sixth does not land on Capture', async () => {
  await openApp()
  await press(CAR_NAME)
  await tapInPlace([...Array(PLAN_STEP_COUNT).fill('Next'), 'Capture'], 150)

  expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen()
})

test('a double tap on the Next before Setup sets no tab', async () => {
  await openStep('Parts')
  await screen.findByRole('tab', { name: /: Parts$/, selected: true })
  await tapInPlace(['Next', 'Set in game'])

  expect(screen.getAllByRole('tab')).toHaveLength(PLAN_STEP_COUNT + tabsLeft())
})

test('a double tap on Start run leaves the run going', async () => {
  await openDash()
  await tapInPlace(['Start run', 'Stop run'])

  expect(screen.getByRole('button', { name: 'Stop run' })).toBeOnTheScreen()
})
