import fs from 'node:fs'
import path from 'node:path'
import { openDatabaseAsync } from 'expo-sqlite'
import { migrate } from '@/database/migrate'
import { rawDatabase } from './sqliteEngine'

const DUMPS_DIR = path.join(__dirname, '../formats')

/** The formats that have a dump. */
export const DUMPED_FORMATS = fs
  .readdirSync(DUMPS_DIR)
  .filter((file) => /^\d+\.sql$/.test(file))
  .map((file) => parseInt(file))

export const firstColumn = (sql: string) => rawDatabase().exec(sql)[0]?.values.map(([value]) => value) ?? []

export const tableNames = () => firstColumn('SELECT name FROM sqlite_master WHERE type = \'table\'')

/** Runs one of the SQL files beside the dumps. */
export const runDump = (name: number | string) =>
  rawDatabase().exec(fs.readFileSync(path.join(DUMPS_DIR, `${name}.sql`), 'utf8'))

/** Replaces the database with what an earlier release stored. Edit it through `rawDatabase`, then call `upgrade`. */
export const restoreDump = (format: number) => {
  rawDatabase().exec('PRAGMA foreign_keys = OFF')
  tableNames().forEach((name) => rawDatabase().exec(`DROP TABLE "${name}"`))
  runDump(format)
}

/** Migrates the database, as a start of the app does. */
export const upgrade = async () => {
  await migrate(await openDatabaseAsync('garage.db'))
  rawDatabase().exec('PRAGMA foreign_keys = ON')
}
