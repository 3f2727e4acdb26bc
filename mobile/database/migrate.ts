import { compact, isNil, mapValues } from 'es-toolkit'
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite'
import { NewerFormatError } from './errors'
import type { RowConversion, StoredFormat } from './format'
import { FORMAT_2 } from './format2'
import { FORMAT_3 } from './format3'
import { inTransaction } from './transaction'

/** Oldest first. Format 1 needs no entry, since nothing is upgraded to it. */
const FORMATS = [FORMAT_2, FORMAT_3]

/** A run's row can be hundreds of kilobytes, so a table is never in memory whole. */
const ROWS_AT_ONCE = 50

interface Column {
  name: string
  isRequired: number
  /** Its default, as SQL. */
  fallback: string | null
}

const columnsOf = (sqlite: SQLiteDatabase, table: string) => sqlite.getAllAsync<Column>(
  'SELECT name, dflt_value AS fallback, "notnull" AND dflt_value IS NULL AS isRequired FROM pragma_table_info(?)',
  table,
)

const toBound = (value: unknown) =>
  (typeof value === 'object' && value !== null ? JSON.stringify(value) : value) as SQLiteBindValue

/** Empty text is no JSON, so the app shows such a row as damaged instead of taking an old shape for a new one. */
const asDamaged = (row: object, columns: Column[]) => ({
  ...Object.fromEntries(columns.filter(({ isRequired }) => isRequired).map(({ name }) => [name, ''])),
  ...mapValues(row, (value) => (typeof value === 'string' && /^[{[]/.test(value) ? '' : value)),
})

type Row = Record<string, unknown>

const converted = (row: Row, conversions: RowConversion[], columns: Column[]): Row | undefined => {
  try {
    const changes = conversions.map((convert) => convert(row as never))
    if (changes.includes(undefined)) {
      return undefined
    }
    const changed = Object.assign({}, ...changes) as Row
    const lost = columns.find(({ name, isRequired }) => isRequired && name in changed && isNil(changed[name]))
    if (lost) {
      throw new Error(`It holds nothing for ${lost.name}`)
    }
    return { ...row, ...changed }
  } catch (error) {
    console.warn('A damaged row could not be upgraded', error)
    return asDamaged(row, columns)
  }
}

/** Fills `new_<table>` from the table, in the same order. A row that breaks a constraint fails the whole upgrade. */
const copyRows = async (sqlite: SQLiteDatabase, table: string, conversions: RowConversion[]) => {
  const columns = await columnsOf(sqlite, `new_${table}`)
  const page = `SELECT * FROM "${table}" ORDER BY rowid LIMIT ${ROWS_AT_ONCE} OFFSET ?`
  // One statement for a page of rows, since each is a round trip to SQLite's thread.
  const slots = `(${columns.map(({ fallback }) => `coalesce(?, ${fallback ?? 'NULL'})`).join()})`
  for (let offset = 0, isFull = true; isFull; offset += ROWS_AT_ONCE) {
    const old = await sqlite.getAllAsync<Row>(page, offset)
    const rows = compact(old.map((row) => converted(row, conversions, columns)))
    if (rows.length > 0) {
      await sqlite.runAsync(
        `INSERT INTO "new_${table}" VALUES ${rows.map(() => slots).join()}`,
        rows.flatMap((row) => columns.map(({ name }) => toBound(row[name] ?? null))),
      )
    }
    isFull = old.length === ROWS_AT_ONCE
  }
}

/** Does what each link would have done if the rows that were left out had been deleted. */
const mendLinks = async (sqlite: SQLiteDatabase): Promise<void> => {
  const broken = await sqlite.getAllAsync<{ child: string, id: number, link: string, action: string }>(`
    SELECT found."table" AS child, found.rowid AS id, link."from" AS link, link.on_delete AS action
    FROM pragma_foreign_key_check AS found
    JOIN pragma_foreign_key_list(found."table") AS link ON link.id = found.fkid`)
  for (const { child, id, link, action } of broken) {
    const change = action === 'SET NULL' ? `UPDATE "${child}" SET "${link}" = NULL` : `DELETE FROM "${child}"`
    await sqlite.runAsync(`${change} WHERE rowid = ?`, id)
  }
  return broken.length > 0 ? mendLinks(sqlite) : undefined
}

/** Rebuilds each table that changes beside the old one, so that every step reads the old format whole. */
const upgrade = async (sqlite: SQLiteDatabase, { number, tables, indexes, steps }: StoredFormat) => {
  const stored = await sqlite.getAllAsync<{ type: string, name: string, sql: string }>(
    'SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL AND name NOT LIKE \'sqlite%\'',
  )
  const oldSql = new Map(stored.filter(({ type }) => type === 'table').map(({ name, sql }) => [name, sql]))
  const byStep: Record<string, RowConversion>[] = []
  for (const step of steps) {
    byStep.push(await step(sqlite))
  }
  const conversionsOf = (table: string) => compact(byStep.map((conversions) => conversions[table]))

  const rebuilt = Object.keys(tables).filter(
    (name) => conversionsOf(name).length > 0 || oldSql.get(name) !== tables[name].join('\n'),
  )
  for (const name of rebuilt) {
    await sqlite.execAsync(tables[name].join('\n').replace(`\`${name}\``, `\`new_${name}\``))
    if (oldSql.has(name)) {
      await copyRows(sqlite, name, conversionsOf(name))
    }
  }

  const outdated = stored.filter(({ type, name }) => type === 'index' || rebuilt.includes(name) || !tables[name])
  await sqlite.execAsync([
    ...outdated.map(({ type, name }) => `DROP ${type} IF EXISTS "${name}"`),
    ...rebuilt.map((name) => `ALTER TABLE "new_${name}" RENAME TO "${name}"`),
    ...indexes,
    `PRAGMA user_version = ${number}`,
  ].join(';'))
  await mendLinks(sqlite)
}

/** Brings a database to this release's format. It gets there or stays as it was. Foreign keys must be off. */
export const migrate = async (sqlite: SQLiteDatabase, formats: StoredFormat[] = FORMATS): Promise<void> => {
  const stored = (await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0
  const latest = formats[formats.length - 1]
  if (stored > latest.number) {
    throw new NewerFormatError(
      `The database is format ${stored}, from a newer release than this one (${latest.number})`,
    )
  }
  const missing = stored === 0 ? [{ ...latest, steps: [] }] : formats.filter(({ number }) => number > stored)
  if (missing.length > 0) {
    await inTransaction(sqlite, async () => {
      for (const format of missing) {
        await upgrade(sqlite, format)
      }
    })
  }
}
