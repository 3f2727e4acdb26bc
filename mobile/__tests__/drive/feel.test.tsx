import { screen } from '@testing-library/react-native'
import * as PlanService from '@/services/PlanService'
import { addDrivenCar, addTypedCar, openStep, press, setTabs, toSet } from './support'

const complain = async (complaint: string, answer: string) => {
  await openStep('Review')
  await press(complaint)
  await press(answer)
}

const SETUP_STEP = { name: /: Setup$/, selected: true }

test('a complaint goes to Setup, and its opposite takes it back', async () => {
  const carId = await addDrivenCar()
  await complain('Pushes wide mid-corner', 'Set it up')
  await press(/^Front antiroll bar:/)
  expect(await screen.findByText(/moves grip to the front/)).toBeOnTheScreen()
  expect(await toSet(carId)).toMatchObject({ antirollFront: 44, antirollRear: 5.6 })

  await setTabs(carId, 'antiroll')
  await complain('Loose mid-corner', 'Set it up')
  await screen.findByRole('tab', SETUP_STEP)
  expect(await toSet(carId)).toMatchObject({ antirollFront: 50, antirollRear: 5 })
})

test('another style asks before it drops a fix that is still to set', async () => {
  const carId = await addDrivenCar()
  await complain('Pushes wide mid-corner', 'Set it up')
  await screen.findByRole('tab', SETUP_STEP)
  await press(/: Style$/, 'tab')
  await press(/^Rally/, 'radio')
  await screen.findByText(/fixes by feel\. Not all of that is set/)
  await press('Keep it')
  expect(await toSet(carId)).toMatchObject({ antirollFront: 44 })

  await press(/^Drift/, 'radio')
  await press('Drop it')
  await screen.findByRole('radio', { name: /^Drift/, checked: true })
  expect((await toSet(carId)).antirollFront).not.toBe(44)
})

test('the complaints suit the style', async () => {
  await PlanService.dispatch(await addDrivenCar(), { type: 'styleChosen', style: 'dragQuarter' })
  await openStep('Review')

  expect(await screen.findByText('Bogs off the line')).toBeOnTheScreen()
  expect(screen.queryByText('Pushes wide on entry')).toBeNull()
})

test('with the sliders locked it leads to Parts', async () => {
  await addDrivenCar({ locked: ['antirollFront', 'antirollRear'] })
  await complain('Pushes wide mid-corner', 'Open Parts')
  await screen.findByRole('tab', { name: /: Parts$/, selected: true })
})

test('with the sliders unread it asks for their tabs', async () => {
  await addTypedCar()
  await openStep('Review')
  await press('Nervous at speed')

  expect(await screen.findByText(/Shoot the Alignment tab first/)).toBeOnTheScreen()
})
