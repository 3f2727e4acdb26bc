import fs from 'node:fs'
import path from 'node:path'
import { buildIfStale } from './fingerprint.mjs'
import { fromRoot } from './root.mjs'

const BUNDLE_DIR = fromRoot('backend/dist')

export const CLI_FILE = path.join(BUNDLE_DIR, 'cli.js')

const writeBundle = async () => {
  const { build } = await import('esbuild')
  const { dependencies } = JSON.parse(fs.readFileSync(fromRoot('package.json'), 'utf8'))
  const { outputFiles } = await build({
    absWorkingDir: fromRoot('backend'),
    entryPoints: ['src/cli.ts', 'src/readerThread.ts'],
    outdir: BUNDLE_DIR,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // The workspace packages go inside, since they are not published.
    external: Object.keys(dependencies),
    write: false,
  })

  // Renamed into place, so that a command that starts meanwhile never loads half a file.
  fs.mkdirSync(BUNDLE_DIR, { recursive: true })
  for (const { path: file, contents } of outputFiles) {
    const draft = `${file}.${process.pid}`
    fs.writeFileSync(draft, contents, { mode: 0o755 })
    fs.renameSync(draft, file)
  }
}

/** Brings the backend's bundle up to date. The checkout's commands and the packed package both run it. */
export const ensureBundle = () =>
  buildIfStale({ outputDir: BUNDLE_DIR, sources: ['backend/src', 'packages', 'package.json', '__scripts/setup/bundle.mjs'] }, writeBundle)
