import { screen } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { openApp, press } from './support/app'
import { addCar, CAR_NAME } from './support/cars'

const choose = async (name: string | RegExp) => {
  await press(name, 'radio')
  await screen.findByRole('radio', { name, checked: true })
}

const chosenTaste = () => screen.queryAllByRole('radio', { name: /^(Balance|Stiffness): /, checked: true })
  .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])

test('the driver’s taste leans the tune, hides where a style has no use for it, and stays with the car', async () => {
  const carId = await addCar()
  const values = async () => (await PlanService.load(carId)).view.tune.values
  await openApp({ unitSystem: 'imperial' })
  await press(CAR_NAME)
  await screen.findByText('Your taste')
  expect(chosenTaste()).toEqual(['Balance: Neutral', 'Stiffness: Medium'])

  const middle = await values()
  await choose('Stiffness: Very soft')
  expect((await values()).springFront / middle.springFront).toBeCloseTo(0.85)
  await choose('Balance: Eager')
  expect((await values()).antirollRear).toBeGreaterThan(middle.antirollRear)

  await choose(/^Quarter mile/)
  expect(chosenTaste()).toEqual([])
  await choose(/^Top speed/)
  expect(chosenTaste()).toEqual(['Stiffness: Very soft'])
  await choose(/^Rally/)
  expect(chosenTaste()).toEqual(['Balance: Eager', 'Stiffness: Very soft'])

  await choose(/^Top speed/)
  await PlanService.dispatch(carId, { type: 'allSet' })
  await choose(/^Handling/)
  await press('Setup versions')
  expect(await screen.findAllByText(/Top speed, Very soft/)).not.toEqual([])
})
