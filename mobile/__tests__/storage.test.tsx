import fs from 'node:fs'
import path from 'node:path'
import { screen } from '@testing-library/react-native'
import { getTableColumns, getTableName, is, Table } from 'drizzle-orm'
import { openDatabaseAsync } from 'expo-sqlite'
import { read, write } from '@/database/connection'
import { migrate } from '@/database/migrate'
import { cars } from '@/database/tables/cars'
import { billing } from '@/services/BillingService'
import { openApp, press } from './support/app'
import { addCar } from './support/cars'
import { DUMPED_FORMATS, firstColumn, restoreDump, tableNames, upgrade } from './support/dumps'
import { rowCount } from './support/sqliteEngine'

const TABLES_DIR = path.join(__dirname, '../database/tables')

const rowCounts = () => Object.fromEntries(tableNames().map((name) => [name, rowCount(name)]))

test('the migrations build exactly the tables that the code declares', () => {
  const declared = fs.readdirSync(TABLES_DIR)
    .flatMap((file) => Object.values(jest.requireActual(path.join(TABLES_DIR, file))))
    .filter((value) => is(value, Table))
    .map((table) => [getTableName(table), Object.keys(getTableColumns(table)).sort()])
  const built = tableNames().map((name) => [name, firstColumn(`SELECT name FROM pragma_table_info('${name}')`).sort()])

  expect(Object.fromEntries(built)).toEqual(Object.fromEntries(declared))
})

test.each(DUMPED_FORMATS)('what was stored at format %i opens whole', async (format) => {
  restoreDump(format)
  const stored = rowCounts()
  await upgrade()
  const kept = tableNames().filter((name) => name in stored)
  expect(kept.map(rowCount)).toEqual(kept.map((name) => stored[name]))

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
  const FIRST = {
    number: 1,
    tables: {
      notes: ['CREATE TABLE `notes` (id integer PRIMARY KEY, body)'],
      tags: ['CREATE TABLE `tags` (noteId REFERENCES notes(id) ON DELETE cascade)'],
      pins: ['CREATE TABLE `pins` (noteId REFERENCES notes(id) ON DELETE set null)'],
    },
    indexes: ['CREATE INDEX tagsByNote ON tags (noteId)'],
    steps: [],
  }
  const SECOND = {
    ...FIRST,
    number: 2,
    tables: {
      ...FIRST.tables,
      notes: ['CREATE TABLE `notes` (id integer PRIMARY KEY, words NOT NULL, done DEFAULT 0)'],
    },
    steps: [async () => ({
      notes: ({ body }) => (body === 'needless' ? undefined : { words: JSON.parse(body).words }),
    })],
  }

  const atFirstFormat = async (bodies: string[]) => {
    const sqlite = await openDatabaseAsync(':memory:')
    await migrate(sqlite, [FIRST])
    for (const body of bodies) {
      const { lastInsertRowId: id } = await sqlite.runAsync('INSERT INTO notes (body) VALUES (?)', body)
      await sqlite.execAsync(`INSERT INTO tags VALUES (${id}); INSERT INTO pins VALUES (${id})`)
    }
    return sqlite
  }

  test('converts every row once, and an upgrade that fails changes nothing', async () => {
    const sqlite = await atFirstFormat(Array.from({ length: 120 }, (_, index) => `{"words":[${index}]}`))
    await expect(migrate(sqlite, [FIRST, { ...SECOND, indexes: ['not sql'] }])).rejects.toThrow(/syntax/)
    await migrate(sqlite, [FIRST, SECOND])
    await migrate(sqlite, [FIRST, SECOND])

    expect(await sqlite.getAllAsync('SELECT * FROM notes'))
      .toEqual(Array.from({ length: 120 }, (_, index) => ({ id: index + 1, words: `[${index}]`, done: 0 })))
  })

  test('a damaged row stays, emptied, and one that is left out takes only what hangs on it', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {}).mockImplementationOnce(() => {})
    const sqlite = await atFirstFormat(['{"wor', 'needless', '{"words":"kept"}', '{}'])
    await migrate(sqlite, [FIRST, SECOND])

    expect(await sqlite.getAllAsync('SELECT words FROM notes'))
      .toEqual([{ words: '' }, { words: 'kept' }, { words: '' }])
    expect(await sqlite.getAllAsync('SELECT * FROM tags')).toEqual([1, 3, 4].map((noteId) => ({ noteId })))
    expect(await sqlite.getAllAsync('SELECT * FROM pins')).toEqual([1, null, 3, 4].map((noteId) => ({ noteId })))
  })

  test.each([
    ['a required column with no step', 'words, title NOT NULL', /NOT NULL/],
    ['a key that two rows share', 'words UNIQUE', /UNIQUE/],
  ])('a format with %s leaves the database as the last release had it', async (_, columns, cause) => {
    const bodies = ['{"words":"same"}', '{"words":"same"}']
    const sqlite = await atFirstFormat(bodies)
    const notes = [`CREATE TABLE \`notes\` (id integer PRIMARY KEY, ${columns})`]
    const third = { ...FIRST, number: 3, tables: { ...FIRST.tables, notes } }

    await expect(migrate(sqlite, [FIRST, SECOND, third])).rejects.toThrow(cause)
    expect(await sqlite.getAllAsync('SELECT body FROM notes')).toEqual(bodies.map((body) => ({ body })))
    expect(await sqlite.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: 1 })
  })

  test('two steps each convert their own columns of a table', async () => {
    const sqlite = await atFirstFormat(['{"words":"a","done":1}'])
    const second = async () => ({ notes: ({ body }) => ({ done: JSON.parse(body).done }) })
    await migrate(sqlite, [FIRST, { ...SECOND, steps: [...SECOND.steps, second] }])

    expect(await sqlite.getAllAsync('SELECT * FROM notes')).toEqual([{ id: 1, words: 'a', done: 1 }])
  })

  test('refuses a database from a newer release', async () => {
    const sqlite = await openDatabaseAsync(':memory:')
    await migrate(sqlite, [FIRST, SECOND])

    await expect(migrate(sqlite, [FIRST])).rejects.toThrow(/newer release/)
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
