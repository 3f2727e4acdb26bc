// Takes the place of expo-sqlite's native module only, so its JavaScript and all our SQL really run.
import initSqlJs from 'sql.js'

let database

/** The SQLite database under the app, for tests that look at it or break it. */
export const rawDatabase = () => database

export const rowCount = (table: string): number => database.exec(`SELECT count(*) FROM "${table}"`)[0].values[0][0]

class NativeStatement {
  prepared

  async runAsync(owner, plain, blobs, positional) {
    const bindings = { ...plain, ...blobs }
    this.prepared.bind(positional ? Object.values(bindings) : bindings)
    const firstRowValues = await this.stepAsync() ?? []
    const [[lastInsertRowId]] = owner.engine.exec('SELECT last_insert_rowid()')[0].values
    return { firstRowValues, lastInsertRowId, changes: owner.engine.getRowsModified() }
  }

  async stepAsync() {
    return this.prepared.step() ? this.prepared.get() : null
  }

  async getAllAsync() {
    const rest = []
    while (this.prepared.step()) {
      rest.push(this.prepared.get())
    }
    return rest
  }

  async getColumnNamesAsync() {
    return this.prepared.getColumnNames()
  }

  async resetAsync() {
    this.prepared.reset()
  }

  async finalizeAsync() {
    this.prepared.free()
  }
}

class NativeDatabase {
  engine

  constructor(private path: string) {}

  async initAsync() {
    const { Database } = await initSqlJs()
    this.engine = this.path === ':memory:' ? new Database() : database ??= new Database()
  }

  async closeAsync() {}

  async execAsync(sql) {
    this.engine.exec(sql)
  }

  async prepareAsync(statement, sql) {
    statement.prepared = this.engine.prepare(sql)
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/',
  deleteDatabaseAsync: async () => {
    database = undefined
  },
  ensureDatabasePathExistsAsync: async () => {},
}
