// `npm run phone`: the reader on the local network, and Expo's dev server. Arguments go to `expo start`.
import { spawn } from 'node:child_process'
import { expoOptions, expoScript } from './setup/expo.mjs'
import { ensureInstalled } from './setup/install.mjs'
import { stopWithParent } from './setup/parent.mjs'
import { fromRoot } from './setup/root.mjs'

const EVERY_NETWORK = '0.0.0.0'

ensureInstalled()

// The app looks for the reader on the dev server's host at CTC_PORT, so both programs get the same settings.
const dotenv = await import('dotenv')
dotenv.config({ quiet: true })
process.env.CTC_HOST ||= EVERY_NETWORK

const children = [
  spawn(process.execPath, [fromRoot('__scripts/cli.mjs'), 'serve'], { stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, [expoScript(), 'start', '--dev-client', ...process.argv.slice(2)], {
    ...expoOptions(),
    stdio: 'inherit',
  }),
]

const stopBoth = () => children.forEach((child) => child.kill())

stopWithParent()
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth)
for (const child of children) {
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0
    stopBoth()
  })
}
