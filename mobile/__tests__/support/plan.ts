import { screen, within } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { openApp, press } from './app'
import { addCar, CAR_NAME } from './cars'

export const openPlan = async (options = {}) => {
  const carId = await addCar(options)
  await openApp({ unitSystem: 'imperial' })
  await press(CAR_NAME)
  return carId
}

export const isAt = (step: string) => screen.findByRole('tab', { name: new RegExp(`: ${step}$`), selected: true })

export const goTo = async (step: string) => {
  await press(new RegExp(`: ${step}$`), 'tab')
  await isAt(step)
}

export const choose = async (style: string | RegExp) => {
  await press(style, 'radio')
  await screen.findByRole('radio', { name: style, checked: true })
}

export const openTab = async (name: string) => {
  await press(name, 'tab')
  await screen.findByRole('tab', { name, selected: true })
}

export const shownFields = () =>
  screen.queryAllByTestId(/^change-/).map((card) => card.props.testID.replace('change-', ''))

export const numberIn = (field: string, side: 'from' | 'to') =>
  parseFloat(within(screen.getByTestId(`change-${field}`)).getByTestId(side).props.children.replace('−', '-'))

export const currentValues = async (carId: string) => (await PlanService.load(carId)).setup.state.values
