import { screen } from '@testing-library/react-native'
import { getLocales } from 'expo-localization'
import { billing } from '@/services/BillingService'
import * as PreferencesService from '@/services/PreferencesService'
import { openApp, press, type } from './support/app'
import { addCar } from './support/cars'
import { rowCount } from './support/sqliteEngine'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en', measurementSystem: 'us' }]) }))

test.each([
  [{ measurementSystem: 'us' }, 'imperial'],
  [{ measurementSystem: 'metric', regionCode: 'US' }, 'metric'],
  [{ measurementSystem: null, regionCode: 'US' }, 'imperial'],
  [{ measurementSystem: null, regionCode: 'DE' }, 'metric'],
])('units start from the locale %j', (locale, unitSystem) => {
  jest.mocked(getLocales).mockReturnValueOnce([locale])
  expect(PreferencesService.defaults()).toEqual({ unitSystem, port: 5300, onboarded: false })
})

test('a switch of units shows at once and survives a restart', async () => {
  await addCar()
  await openApp()
  await press('Settings')
  await press('Metric', 'radio')
  await press('Back')
  await screen.findByText(/248 kW/)

  await openApp()
  expect(await screen.findByText(/248 kW/)).toBeOnTheScreen()
})

test.each(['', '80', '70000', '53.5', 'abc'])('the port %j is refused and the last good one kept', async (text) => {
  await openApp()
  await press('Settings')
  await type('Telemetry port', '5301')
  await type('Telemetry port', text)

  expect(await screen.findByRole('alert')).toHaveTextContent(/1024 to 65535. Still using 5301/)
  expect((await PreferencesService.load()).port).toBe(5301)
})

test('Delete all data empties the Garage and keeps the purchase', async () => {
  await addCar()
  const bought = await billing.purchaseUnlock()
  await openApp()
  await press('Settings')
  await press('Delete all data')
  await press('Delete all')
  await screen.findByText('All data deleted')

  expect(['cars', 'setups', 'plans', 'partRecs'].map(rowCount)).toEqual([0, 0, 0, 0])
  expect(await billing.getEntitlement()).toEqual(bought)
})
