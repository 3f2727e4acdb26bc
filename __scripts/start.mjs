// `npm start`: the reader and the app for a browser, at one address.
import { runCli } from './setup/bundle.mjs'
import { ensureWebApp, WEB_DIR } from './setup/expo.mjs'
import { ensureInstalled } from './setup/install.mjs'

ensureInstalled()
await ensureWebApp()
await runCli(['serve', '--web', WEB_DIR])
