// `npm run expo "--" ARGUMENTS`: Expo's command line in the app's folder. A bare `npx expo` would report to Expo.
import { runExpo } from './setup/expo.mjs'
import { ensureInstalled } from './setup/install.mjs'

ensureInstalled()
runExpo(process.argv.slice(2))
