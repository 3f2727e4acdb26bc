import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { fromRoot } from './root.mjs'

/** Folders that builds write, or that no build reads. */
const SKIPPED = new Set(['node_modules', 'dist', '.expo', 'android', 'ios', '__tests__'])

/**
 * @param {string} entry
 * @returns {string[]} The name, size and time of each file at or below `entry`.
 */
const describeFiles = (entry) => {
  const stats = fs.statSync(entry, { throwIfNoEntry: false })
  if (!stats?.isDirectory()) {
    return [`${entry} ${stats?.size} ${stats?.mtimeMs}`]
  }
  return fs
    .readdirSync(entry)
    .filter((name) => !SKIPPED.has(name))
    .flatMap((name) => describeFiles(path.join(entry, name)))
}

/**
 * Runs `build` unless `outputDir` was already built from these very inputs.
 * @param {{ outputDir: string, sources: string[], settings?: string }} target Sources are paths from the root.
 * @param {() => unknown} build
 */
export const buildIfStale = async ({ outputDir, sources, settings = '' }, build) => {
  const stampFile = path.join(outputDir, '.fingerprint')
  const files = sources.flatMap((source) => describeFiles(fromRoot(source)))
  const fingerprint = createHash('sha1').update([settings, ...files].join('\n')).digest('hex')

  if (!fs.existsSync(stampFile) || fs.readFileSync(stampFile, 'utf8') !== fingerprint) {
    await build()
    fs.writeFileSync(stampFile, fingerprint)
  }
}
