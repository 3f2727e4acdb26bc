import { screen } from '@testing-library/react-native'
import { DrizzleQueryError } from 'drizzle-orm'
import * as Connection from '@/database/connection'
import { faultOf } from '@/database/errors'
import * as Migration from '@/database/migrate'
import { billing } from '@/services/BillingService'
import { openApp, press, startApp } from './support/app'
import { addCar, CAR_NAME } from './support/cars'
import { rawDatabase, rowCount } from './support/sqliteEngine'

const { migrate } = Migration

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

/** Has the next query open a new file, which `change` gets to first. */
const reopenAfter = async (change: string) => {
  await Connection.discardFile()
  jest.spyOn(Migration, 'migrate').mockImplementationOnce((sqlite) => {
    rawDatabase().exec(change)
    return migrate(sqlite)
  })
}

test.each([
  ['Calling the \'runAsync\' function has failed\n→ Caused by: Error code 13: database or disk is full', 'FULL'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'FULL'],
  ['NoModificationAllowedError: Access Handles cannot be created', 'IN_USE'],
  ['Error code 11: database disk image is malformed', 'CORRUPT'],
  ['Error code 10: disk I/O error', 'DISK'],
  ['FOREIGN KEY constraint failed', 'UNKNOWN'],
])('%j is told apart, whatever the player typed', (message, fault) => {
  expect(faultOf(new DrizzleQueryError('insert', ['The disk is full'], new Error(message)))).toBe(fault)
})

test('a save that fills the disk says so, though SQLite has already rolled it back', async () => {
  await addCar()
  const [[pages]] = rawDatabase().exec('PRAGMA page_count')[0].values
  rawDatabase().exec(`PRAGMA max_page_count = ${pages}`)
  const error = await addCar({ name: 'x'.repeat(50_000) }).catch((thrown) => thrown)
  rawDatabase().exec('PRAGMA max_page_count = 1000000')

  expect(faultOf(error)).toBe('FULL')
  await addCar()
  expect(rowCount('cars')).toBe(2)
})

test('data from a newer release asks for an update, and is left alone', async () => {
  await reopenAfter('CREATE TABLE future (kept); INSERT INTO future VALUES (1); PRAGMA user_version = 99')
  await startApp()
  await screen.findByText(/Update the app to open it/)

  expect(screen.queryByText(/space|Delete/)).toBeNull()
  expect(rowCount('future')).toBe(1)
  await Connection.discardFile()
})

test('a damaged file can be deleted to start again, and a purchase that it still holds is kept', async () => {
  await addCar()
  const bought = await billing.purchaseUnlock()
  rawDatabase().exec(`
    PRAGMA writable_schema = ON;
    UPDATE sqlite_master SET rootpage = (SELECT max(rootpage) FROM sqlite_master WHERE type = 'index')
    WHERE name = 'cars';
    PRAGMA writable_schema = RESET`)
  await openApp()
  await screen.findByText(/file that holds your garage is damaged/)
  await press('Delete all data')
  await press('Delete all')
  await screen.findByText('Snap your first car')

  expect(await billing.getEntitlement()).toEqual(bought)
  await addCar()
  expect(await screen.findByText(CAR_NAME)).toBeOnTheScreen()
})
