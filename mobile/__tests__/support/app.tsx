import { cleanup, fireEvent, render, screen } from '@testing-library/react-native'
import App from '@/App'
import * as PreferencesService from '@/services/PreferencesService'

/** Starts the whole app at the Garage, on what is stored. Calling it again is like killing the app and reopening it. */
export const openApp = async (preferences = {}) => {
  cleanup()
  await PreferencesService.save({ ...await PreferencesService.load(), onboarded: true, ...preferences })
  render(<App />)
  await screen.findByRole('button', { name: 'Settings' })
}

/** Presses a control by its label, once it is on the screen in front. */
export const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

/** Types into a field by its label. */
export const type = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
