import type { SQLiteDatabase } from 'expo-sqlite'

/**
 * Runs work as one transaction. A full disk makes SQLite roll back by itself, after which both Expo's helper and
 * Drizzle's report only that their own rollback found nothing to do.
 */
export const inTransaction = async <T>(sqlite: SQLiteDatabase, work: () => Promise<T>): Promise<T> => {
  await sqlite.execAsync('BEGIN')
  try {
    const result = await work()
    await sqlite.execAsync('COMMIT')
    return result
  } catch (error) {
    await sqlite.execAsync('ROLLBACK').catch(() => undefined)
    throw error
  }
}
