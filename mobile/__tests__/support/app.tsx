import { fireEvent, render, screen } from '@testing-library/react-native'
import App from '@/App'
import { read } from '@/database/connection'
import * as PreferencesService from '@/services/PreferencesService'
import { closeApp } from './closeApp'

/** Starts the whole app on what is stored. Calling it again is like killing the app and reopening it. */
export const startApp = async (preferences = {}) => {
  await closeApp()
  await PreferencesService.save({ ...await PreferencesService.load(), onboarded: true, ...preferences })
  render(<App />)
}

/** Starts the app, and waits for the Garage. */
export const openApp = async (preferences = {}) => {
  await startApp(preferences)
  await screen.findByRole('button', { name: 'Settings' })
}

/** Presses a control by its label, once it is on the screen in front. */
export const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

let touchClockMs = 0

/**
 * Taps controls one after another with a finger that stays in one place, as a double tap does. Each is looked for
 * once the one before has acted, and `gapMs` is the time between the touches however long that took.
 */
export const tapInPlace = async (names: (string | RegExp)[], gapMs = 250) => {
  touchClockMs += 60_000
  for (const name of names) {
    touchClockMs += gapMs
    const control = await screen.findByRole('button', { name, disabled: false })
    fireEvent.press(control, { nativeEvent: { pageX: 200, pageY: 800, timestamp: touchClockMs } })
    await settle()
  }
}

/** Resolves once the saves under way have ended, and the screens have drawn what they loaded afterwards. */
export const settle = async () => {
  for (let round = 0; round < 3; round++) {
    await read(async () => undefined)
    await new Promise((resolve) => setTimeout(resolve, 10))
  }
}

/** Types into a field by its label. */
export const type = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
