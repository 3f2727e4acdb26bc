// The installed executable, run from the checkout.
import { createRequire } from 'node:module'
import { CLI_FILE, ensureBundle } from './setup/bundle.mjs'

await ensureBundle()

// npm runs scripts from the root, but the user's paths start where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.')
createRequire(import.meta.url)(CLI_FILE)
