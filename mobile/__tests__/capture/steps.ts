import { device } from './device'
import './standIn'
import { screen, waitFor } from '@testing-library/react-native'
import * as GarageService from '@/services/GarageService'
import { openApp, press, type } from '../support/app'
import { rawDatabase, rowCount } from '../support/sqliteEngine'

export const openCapture = async (unitSystem = 'metric') => {
  await openApp({ unitSystem })
  await press('Capture')
  await screen.findByRole('tab', { name: /^Stats: / })
}

/** Waits for a page of the strip to show a status, such as "Tires: read". */
export const seePage = (name: string, selected?: boolean) => screen.findByRole('tab', { name, selected })

/** Points the camera at a scene and presses the shutter. */
export const shoot = async (scene: string) => {
  const before = rowCount('shots')
  device.scene = scene
  await press('Take photo')
  await waitFor(() => expect(rowCount('shots')).toBe(before + 1))
  await screen.findByRole('button', { name: 'Review', disabled: false })
}

export const pick = async (...scenes: string[]) => {
  device.picked = scenes
  await press('Pick from photos')
}

/** Goes from a fresh start to Review, with these scenes read. */
export const review = async (...scenes: string[]) => {
  await openCapture()
  await pick(...scenes)
  await press('Review')
  await screen.findByRole('button', { name: 'Save car' })
}

/** Types all that a new car needs into Review. */
export const typeCar = async (name: string) => {
  await type('Car name', name)
  await type('Power', '300')
  await type('Weight', '1200')
  await type('Front weight', '52')
  await press('Drivetrain: RWD', 'radio')
  await press('Game: Horizon 6', 'radio')
}

export const seePlan = () => screen.findByRole('button', { name: /^Next/ })

/** Saves, and resolves to the newest car with its setup. */
export const save = async (button = 'Save car') => {
  await press(button)
  await seePlan()
  const [car] = await GarageService.listCars()
  return { car, state: (await GarageService.loadCar(car.id)).setup.state }
}

/** Makes the database refuse a statement such as "INSERT ON photos", as a full disk would, while `during` runs. */
export const withFullDisk = async (statement: string, during: () => Promise<unknown>) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  rawDatabase().exec(
    `CREATE TRIGGER fullDisk BEFORE ${statement} BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  )
  try {
    await during()
  } finally {
    rawDatabase().exec('DROP TRIGGER fullDisk')
  }
}
