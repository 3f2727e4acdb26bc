// The app cannot read SQL files at run time, so drizzle-kit's output is bundled as JSON.
import fs from 'node:fs'
import path from 'node:path'
import { readMigrationFiles } from 'drizzle-orm/migrator'

const folder = path.join(__dirname, '../mobile/database/migrations')
const steps = readMigrationFiles({ migrationsFolder: folder }).map(({ sql }) => sql.join(''))

fs.writeFileSync(`${folder}.json`, `${JSON.stringify(steps, null, 2)}\n`)
