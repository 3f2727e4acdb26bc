import fs from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { buildIfStale } from './fingerprint.mjs'
import { stopWithParent } from './parent.mjs'
import { fromRoot } from './root.mjs'

const BUNDLE_DIR = fromRoot('backend/dist')
const CLI_FILE = path.join(BUNDLE_DIR, 'cli.js')

const writeBundle = async () => {
  const { build, stop } = await import('esbuild')
  const { dependencies } = JSON.parse(fs.readFileSync(fromRoot('package.json'), 'utf8'))
  const { outputFiles: [bundle] } = await build({
    absWorkingDir: fromRoot('backend'),
    entryPoints: ['src/cli.ts'],
    outfile: CLI_FILE,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The workspace packages go inside, since they are not published. So do the few helpers used from es-toolkit and
    // d3-array, which would otherwise load hundreds of files at every start.
    external: Object.keys(dependencies),
    write: false,
  })
  // Its process would otherwise live as long as the server.
  await stop()

  // Renamed into place, so that a command that starts meanwhile never loads half a file.
  fs.mkdirSync(BUNDLE_DIR, { recursive: true })
  const unfinishedFile = `${CLI_FILE}.${process.pid}`
  fs.writeFileSync(unfinishedFile, bundle.contents, { mode: 0o755 })
  fs.renameSync(unfinishedFile, CLI_FILE)
}

/** Brings the backend's bundle up to date. The checkout's commands and the packed package both run it. */
export const ensureBundle = () =>
  buildIfStale(
    { outputDir: BUNDLE_DIR, sources: ['backend/src', 'packages', 'package.json', '__scripts/setup/bundle.mjs'] },
    writeBundle,
  )

/**
 * Does in this process what the installed executable does.
 * @param {string[]} args
 */
export const runCli = async (args) => {
  stopWithParent()
  await ensureBundle()
  // npm runs scripts from the root, but the user's paths start where the command was typed.
  process.chdir(process.env.INIT_CWD ?? '.')
  process.argv.splice(2, Infinity, ...args)
  createRequire(import.meta.url)(CLI_FILE)
}
