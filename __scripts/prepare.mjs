// npm runs this after an install in the checkout, and before it packs the package or installs it from git.
import installGitHooks from 'husky'
import { ensureBundle } from './setup/bundle.mjs'

// It does nothing outside a git checkout.
installGitHooks()

await ensureBundle()
