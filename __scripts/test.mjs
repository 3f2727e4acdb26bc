// `npm test`. Arguments go to Jest.
import { ensureInstalled } from './setup/install.mjs'
import { fromRoot } from './setup/root.mjs'
import { runOrExit } from './setup/run.mjs'

ensureInstalled()
runOrExit(process.execPath, [fromRoot('node_modules/jest/bin/jest.js'), ...process.argv.slice(2)], {
  cwd: fromRoot('.'),
})
