import { fireEvent, screen, waitFor } from '@testing-library/react-native'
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
  expect(PreferencesService.defaults()).toEqual({ unitSystem, port: 5300, onboarded: false, showsSheet: false })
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

describe('the port', () => {
  const storedPort = async () => (await PreferencesService.load()).port

  const typeKeyByKey = async (text: string) => {
    await openApp()
    await press('Settings')
    for (let length = 0; length <= text.length; length++) {
      await type('Telemetry port', text.slice(0, length))
    }
  }

  test.each(['', '80', '70000', '5301.0', '6e3', '0x1F90', '+6000', 'abc'])('%j is refused whole', async (text) => {
    await typeKeyByKey(text)
    fireEvent(screen.getByLabelText('Telemetry port'), 'submitEditing')

    expect(await screen.findByRole('alert')).toHaveTextContent(/1024 to 65535. Still using 5300/)
    await press('Back')
    expect(await storedPort()).toBe(5300)
  })

  test.each([
    ['Done', () => fireEvent(screen.getByLabelText('Telemetry port'), 'submitEditing')],
    ['leaving the field', () => fireEvent(screen.getByLabelText('Telemetry port'), 'blur')],
    ['leaving the screen', () => press('Back')],
  ])('is saved on %s, and not before', async (_, finish) => {
    await typeKeyByKey('60001')
    expect(await storedPort()).toBe(5300)

    await finish()
    await waitFor(async () => expect(await storedPort()).toBe(60001))
  })
})

test('Delete all data empties the Garage and keeps the purchase', async () => {
  await addCar()
  const bought = await billing.purchaseUnlock()
  await openApp()
  await press('Settings')
  await press('Delete all data')
  await press('Delete all')
  await screen.findByText('All data deleted')

  expect(['cars', 'setups', 'plans'].map(rowCount)).toEqual([0, 0, 0])
  expect(await billing.getEntitlement()).toEqual(bought)
})

test('Settings says what leaves the phone', async () => {
  await openApp()
  await press('Settings')

  expect(await screen.findByText(/iPhone’s own backup includes them/)).toBeOnTheScreen()
  expect(screen.getByText(/goes to the reader/)).toBeOnTheScreen()
})
