// Where Android, iOS and browsers differ, in ways that the browser tests do not show.
import { device } from './capture/device'
import { Keyboard, Platform } from 'react-native'
import { renderHook, screen } from '@testing-library/react-native'
import { useStorageAwake } from '@/hooks/useStorageAwake.web'
import * as StorageService from '@/services/StorageService'
import { openCapture } from './capture/steps'
import { openApp, press } from './support/app'

let platform

const runOn = (system: 'android' | 'ios') => {
  platform = jest.replaceProperty(Platform, 'OS', system)
}

afterEach(() => platform?.restore())

test('a camera that was refused once, or allowed only that time, is asked for again', async () => {
  Object.assign(device, { permission: 'denied', canAskAgain: true })
  await openCapture()
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
  await press('Allow camera')

  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen()
})

test.each([['android', false], ['ios', true]] as const)(
  'on %s a number field that selects its text is %s, as Android would select again after the first digit',
  async (system, selects) => {
    await openApp()
    runOn(system)
    await press('Settings')

    expect(await screen.findByLabelText('Telemetry port')).toHaveProp('selectTextOnFocus', selects)
  },
)

test('a dialog puts the keyboard away', async () => {
  await openApp()
  await press('Settings')
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear()
  await press('Delete all data')

  expect(dismiss).toHaveBeenCalled()
})

test('a browser reads the garage well before a private window would drop it as unused', async () => {
  const touch = jest.spyOn(StorageService, 'touch')
  jest.useFakeTimers()
  const { unmount } = await renderHook(useStorageAwake)
  jest.advanceTimersByTime(5 * 60_000)
  await unmount()
  jest.useRealTimers()

  expect(touch).toHaveBeenCalled()
  await expect(touch.mock.results[0].value).resolves.toEqual(expect.any(Number))
})
