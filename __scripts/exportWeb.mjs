// Brings the web export up to date, and prints its folder last.
import { ensureWebApp, WEB_DIR } from './setup/expo.mjs'

await ensureWebApp()
console.log(WEB_DIR)
