import fs from 'node:fs'
import path from 'node:path'
import { screen } from '@testing-library/react-native'
import { getTableColumns, getTableName, is, Table } from 'drizzle-orm'
import { openDatabaseAsync } from 'expo-sqlite'
import { read, write } from '@/database/connection'
import { migrate } from '@/database/migrate'
import migrations from '@/database/migrations.json'
import { cars } from '@/database/tables/cars'
import { billing } from '@/services/BillingService'
import { openApp, press } from './support/app'
import { addCar } from './support/cars'
import { rawDatabase, rowCount } from './support/sqliteEngine'

const TABLES_DIR = path.join(__dirname, '../database/tables')
const FORMATS = migrations.map((_, index) => index + 1)

const firstColumn = (sql: string) => rawDatabase().exec(sql)[0].values.map(([value]) => value)
const tableNames = () => firstColumn('SELECT name FROM sqlite_master WHERE type = \'table\'')
const rowCounts = () => Object.fromEntries(tableNames().map((name) => [name, rowCount(name)]))

const restoreDump = (format: number) => {
  rawDatabase().exec('PRAGMA foreign_keys = OFF')
  tableNames().forEach((name) => rawDatabase().exec(`DROP TABLE "${name}"`))
  rawDatabase().exec(fs.readFileSync(path.join(__dirname, `formats/${format}.sql`), 'utf8'))
}

test('the migrations build exactly the tables that the code declares', () => {
  const declared = fs.readdirSync(TABLES_DIR)
    .flatMap((file) => Object.values(jest.requireActual(path.join(TABLES_DIR, file))))
    .filter((value) => is(value, Table))
    .map((table) => [getTableName(table), Object.keys(getTableColumns(table)).sort()])
  const built = tableNames().map((name) => [name, firstColumn(`SELECT name FROM pragma_table_info('${name}')`).sort()])

  expect(Object.fromEntries(built)).toEqual(Object.fromEntries(declared))
})

test.each(FORMATS)('what was stored at format %i opens whole', async (format) => {
  restoreDump(format)
  const stored = rowCounts()
  await migrate(await openDatabaseAsync('garage.db'))
  rawDatabase().exec('PRAGMA foreign_keys = ON')
  expect(rowCounts()).toMatchObject(stored)

  await billing.purchaseUnlock()
  await openApp({ unitSystem: 'imperial' })
  await screen.findByText('Continue your capture')
  await screen.findByText(/11\.72 s/)
  await press('2002 Nissan Silvia Spec-R')
  await press('Setup versions')
  await press('Version 1')
  await screen.findByText('742.5 lb/in')
  await press('Back')
  await press('Back')
  await press(/: Review$/, 'tab')
  await press('Open verdict')
  await screen.findByText('0–60 mph')
  await press('Dyno Room')
  expect(await screen.findByText('411 hp')).toBeOnTheScreen()
})

describe('migrating', () => {
  const STEPS = [
    'CREATE TABLE notes (text); INSERT INTO notes VALUES (\'kept\');',
    'ALTER TABLE notes ADD done DEFAULT 0;',
  ]

  test('takes only the missing steps, and a step that fails changes nothing', async () => {
    const sqlite = await openDatabaseAsync(':memory:')
    await migrate(sqlite, STEPS.slice(0, 1))
    await expect(migrate(sqlite, [STEPS[0], 'DELETE FROM notes; not sql;'])).rejects.toThrow(/syntax/)
    await migrate(sqlite, STEPS)

    expect(await sqlite.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept', done: 0 }])
  })

  test('refuses a database from a newer release', async () => {
    const sqlite = await openDatabaseAsync(':memory:')
    await migrate(sqlite, STEPS)

    await expect(migrate(sqlite, STEPS.slice(0, 1))).rejects.toThrow(/newer release/)
  })
})

test('a save that fails halfway leaves no trace, and spares a save made at the same time', async () => {
  await addCar()
  const failing = write(async (db) => {
    await db.delete(cars)
    throw new Error('Disk full')
  })
  const other = addCar({ name: 'Second' })

  await expect(failing).rejects.toThrow('Disk full')
  await other
  expect(await read((db) => db.$count(cars))).toBe(2)
})
