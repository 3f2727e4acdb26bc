// `npm run serve` and `npm run tune`.
import fs from 'node:fs'
import { runCli } from './setup/bundle.mjs'
import { ensureInstalled } from './setup/install.mjs'
import { fromRoot } from './setup/root.mjs'

// Only in a fresh clone: checking every package would slow each command.
if (!fs.existsSync(fromRoot('node_modules'))) {
  ensureInstalled()
}

await runCli(process.argv.slice(2))
