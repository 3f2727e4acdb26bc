import type { SQLiteDatabase } from 'expo-sqlite'
import migrations from './migrations.json'

/** Brings a database to this release's format, one whole step at a time. `user_version` counts the steps taken. */
export const migrate = async (sqlite: SQLiteDatabase, steps: string[] = migrations): Promise<void> => {
  const version = (await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0
  if (version > steps.length) {
    throw new Error(`The database is format ${version}, from a newer release than this one (${steps.length})`)
  }
  for (let step = version; step < steps.length; step++) {
    await sqlite.withTransactionAsync(() => sqlite.execAsync(`${steps[step]}\nPRAGMA user_version = ${step + 1};`))
  }
}
