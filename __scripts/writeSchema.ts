// The app cannot read SQL files at run time, so the tables' SQL is bundled as JSON, a line to a column.
import { execSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

const mobile = path.join(__dirname, '../mobile')
const statements = execSync('drizzle-kit export', { cwd: mobile, encoding: 'utf8' })
  .split(/;\s*\n/)
  .map((statement) => statement.trim())
  .filter(Boolean)

const tables = statements.flatMap((statement) => {
  const name = /^CREATE TABLE `(\w+)`/.exec(statement)?.[1]
  return name ? [[name, statement.split('\n')] as const] : []
})
const indexes = statements.filter((statement) => !statement.startsWith('CREATE TABLE'))

fs.writeFileSync(
  path.join(mobile, 'database/format3/schema.json'),
  `${JSON.stringify({ tables: Object.fromEntries(tables), indexes }, null, 2)}\n`,
)
