import { screen } from '@testing-library/react-native'
import { subHours } from 'date-fns'
import { millisecondsInHour } from 'date-fns/constants'
import { write } from '@/database/connection'
import { entitlement } from '@/database/tables/entitlement'
import { billing } from '@/services/BillingService'
import * as PlanService from '@/services/PlanService'
import { openApp, press } from './support/app'
import { addCar, CAR_NAME } from './support/cars'

const openAfter = async (hours: number) => {
  const carId = await addCar()
  await write((db) => db.insert(entitlement).values({ trialStart: subHours(new Date(), hours), unlocked: false }))
  await openApp()
  return carId
}

const paywall = () => screen.findByRole('button', { name: 'Buy unlock' })

test('acceptance 10: after 73 hours Capture leads to the Paywall, and cars stay viewable', async () => {
  await openAfter(73)
  await press('Capture')
  await paywall()
  expect(screen.getByRole('heading', { name: 'Your free trial has ended' })).toBeOnTheScreen()

  await press('Back')
  await press(CAR_NAME)
  await press(/: Setup$/, 'tab')
  expect(await screen.findByTestId('change-tirePressureFront')).toHaveTextContent(/36\.0/)
})

test('at 71 hours one day is left and Capture is open', async () => {
  await openAfter(71)
  await screen.findByText('Free trial: 1 day left')
  await press('Capture')

  expect(await screen.findByRole('button', { name: /sample photos/i })).toBeOnTheScreen()
})

test('the Garage says so when the trial ends while it is open', async () => {
  await openAfter(71)
  await screen.findByText('Free trial: 1 day left')
  const now = Date.now
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 2 * millisecondsInHour)

  await screen.findByText('Your free trial has ended').finally(() => clock.mockRestore())
})

test.each([
  ['a new style', [[/^Handling/, 'radio']]],
  ['a part', [[/: Parts$/, 'tab'], [/^Race Weight Reduction/i, 'checkbox']]],
  ['new shots', [['New shots of this car']]],
  ['Live Dash', [[/: Drive$/, 'tab'], [/Live Dash/]]],
  ['Telemetry Setup', [[/: Drive$/, 'tab'], [/Telemetry Setup/]]],
  ['Lunch Run', [[/: Drive$/, 'tab'], [/Lunch Run/]]],
])('after the trial, %s leads to the Paywall', async (_, presses) => {
  const carId = await openAfter(73)
  const { plan: before } = await PlanService.load(carId)
  await press(CAR_NAME)
  for (const [name, role] of presses) {
    await press(name, role)
  }

  await paywall()
  expect((await PlanService.load(carId)).plan).toEqual(before)
})

test('buying opens the screen that was asked for, and lasts', async () => {
  await openAfter(73)
  await press('Capture')
  await press('Buy unlock')
  await screen.findByRole('button', { name: /sample photos/i })

  await openApp()
  await press('Capture')
  expect(await screen.findByRole('button', { name: /sample photos/i })).toBeOnTheScreen()
})

test.each([
  ['cancelled', () => billing.getEntitlement()],
  ['refused', () => Promise.reject(new Error('Declined'))],
])('a %s purchase stays locked, on the Paywall, and can be made again', async (_, outcome) => {
  jest.spyOn(billing, 'purchaseUnlock').mockImplementationOnce(outcome)
  await openAfter(73)
  await press('Capture')
  await press('Buy unlock')

  await screen.findByText(/did not go through/)
  await paywall()
  expect((await billing.getEntitlement()).unlocked).toBe(false)

  await press('Buy unlock')
  expect(await screen.findByRole('button', { name: /sample photos/i })).toBeOnTheScreen()
})

test('restoring with no purchase unlocks nothing', async () => {
  await openAfter(73)
  await press('Capture')
  await press('Restore purchase')

  await screen.findByText(/No purchase was found/)
  expect(await billing.getEntitlement()).toMatchObject({ unlocked: false, restoredAt: null })
})
