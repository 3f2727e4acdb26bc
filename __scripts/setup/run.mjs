import { spawnSync } from 'node:child_process'

/**
 * Runs a program on this terminal. If it fails, so does this process.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} options
 */
export const runOrExit = (command, args, options) => {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', ...options })
  if (error) {
    throw error
  }
  if (status !== 0) {
    process.exit(status ?? 1)
  }
}
