// npm runs this after an install in the checkout, and before it packs the package or installs it from git.
import { ensureBundle } from './setup/bundle.mjs'

await ensureBundle()
