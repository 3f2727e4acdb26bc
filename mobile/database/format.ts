import type { SQLiteDatabase } from 'expo-sqlite'

/**
 * Gives the columns of a row that change; the others are copied. An object or an array is stored as JSON. If it gives
 * nothing, the row is left out. If it throws, or finds no value for a column that needs one, the row is kept with its
 * JSON columns empty, which reads as damaged.
 */
export type RowConversion<OldRow = never> = (row: OldRow) => object | undefined

/** One subject's part of an upgrade: its conversions by table. `old` still holds every table of the format before. */
export type DataStep = (old: SQLiteDatabase) => Promise<Record<string, RowConversion>>

/** One version of what the app stores. */
export interface StoredFormat {
  /** Kept in SQLite's `user_version`. */
  number: number
  /** Each table's `CREATE` statement, as lines. */
  tables: Record<string, string[]>
  indexes: string[]
  /** How to get here from the format before. Steps that convert the same table each get its old row. */
  steps: DataStep[]
}
