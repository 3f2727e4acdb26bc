import { createRequire } from 'node:module'
import { buildIfStale } from './fingerprint.mjs'
import { fromRoot } from './root.mjs'
import { runOrExit } from './run.mjs'

export const WEB_DIR = fromRoot('mobile/dist/web')

/** Expo's command line, as a script for Node. */
export const expoScript = () => createRequire(fromRoot('mobile/package.json')).resolve('expo/bin/cli')

/** Runs Expo in the app's folder, with no account and no calls to Expo's servers. */
export const expoOptions = () => ({
  cwd: fromRoot('mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
})

/** @param {string[]} args */
export const runExpo = (args) => runOrExit(process.execPath, [expoScript(), ...args], expoOptions())

const exportWebApp = () => {
  console.error('Building the app for the browser.')
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR])
}

/** Brings the web export in `WEB_DIR` up to date. */
export const ensureWebApp = () =>
  buildIfStale(
    { outputDir: WEB_DIR, sources: ['mobile', 'packages', 'package-lock.json'], settings: process.env.CTC_READER_URL },
    exportWebApp,
  )
