import { screen, within } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { openApp, press } from './support/app'
import { addCar, CAR_NAME } from './support/cars'

const openParts = async (figures = {}) => {
  const carId = await addCar({ figures })
  await openApp({ unitSystem: 'imperial' })
  await press(CAR_NAME)
  await press(/: Parts$/, 'tab')
  await screen.findByText('Tires on the car')
  return carId
}

test('one tap on a compound moves the pressure, and those tires are no longer offered', async () => {
  const carId = await openParts()
  const frontPsi = async () => (await PlanService.load(carId)).view.tune.values.tirePressureFront
  expect([await frontPsi(), screen.queryByText('Semi-Slick Race Tire Compound')]).toEqual([30, expect.anything()])

  await press(/Semi-slick$/, 'radio')
  await screen.findByRole('radio', { name: /Semi-slick$/, checked: true })
  expect([await frontPsi(), screen.queryByText('Semi-Slick Race Tire Compound')]).toEqual([30.5, null])
})

test.each([
  [600, 1],
  [554, 0],
])('at PI %d, %d list sets apart what moves the car up a class', async (piValue, lists) => {
  await openParts({ piValue })
  const apart = screen.queryAllByTestId('parts-upAClass')
  expect(apart.map((list) => within(list).queryAllByText('Race Weight Reduction').length)).toEqual(Array(lists).fill(1))
})

test('once a part is on, the PI and figures from before it no longer pass for the car\'s', async () => {
  const carId = await openParts()
  expect(screen.getByText(/leaves 46 to spend/)).toBeOnTheScreen()
  await press('Race Weight Reduction', 'checkbox')
  await screen.findByText(/so watch its class/)
  expect(screen.queryByText(/to spend/)).toBeNull()

  await press(/: Style$/, 'tab')
  await screen.findByText(/from before the parts changed/)
  await press('Setup versions')
  expect(await screen.findByRole('button', { name: 'In the game now' })).not.toHaveTextContent(/554|hp|lb/)
  expect(screen.getByRole('button', { name: 'Version 1' })).toHaveTextContent(/554.*hp.*lb/)

  await addCar({ carId, figures: { weightKg: 1400, piValue: 580 } })
  await press('Back')
  await press(/: Parts$/, 'tab')
  await screen.findByText(/leaves 20 to spend/)
})
