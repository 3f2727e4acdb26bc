import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

/** The checkout's command line, as arguments for Node. */
export const CLI_SCRIPT = path.join(__dirname, 'cli.mjs')

/** Measurements and tests must not be turned away, however slow the machine. */
const UNHURRIED = {
  CTC_RATE_LIMIT: '1000000',
  CTC_QUEUE_WAIT_SECONDS: '600',
  CTC_REPLY_SECONDS: '600',
  CTC_LOG_LEVEL: 'warn',
}

interface ReaderProcessOptions {
  /** A web export of the app, to serve at the same address. */
  webDir?: string
  /** `CTC_` settings. An empty one takes the server's default. */
  settings?: Record<string, string>
  /** Another copy of the command line, such as an installed one. */
  script?: string
}

export interface ReaderProcess {
  url: string
  pid: number
  /** Asks the server to stop, and resolves with its exit code. */
  stop: () => Promise<number | null>
}

/** Starts the real server as a child process, on a free loopback port. */
export const startReader = async ({
  webDir,
  settings,
  script = CLI_SCRIPT,
}: ReaderProcessOptions = {}): Promise<ReaderProcess> => {
  const child = spawn(process.execPath, [script, 'serve', ...(webDir ? ['--web', path.resolve(webDir)] : [])], {
    env: { ...process.env, CTC_HOST: '127.0.0.1', CTC_PORT: '0', ...UNHURRIED, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const kill = () => child.kill()
  process.once('exit', kill)
  const exited = once(child, 'exit').then(() => process.off('exit', kill))

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(line.slice(line.indexOf('http://'))))
    exited.then(() => reject(new Error('The reader stopped before it was listening')), reject)
  })

  const stop = async () => {
    kill()
    await exited
    return child.exitCode
  }

  return { url, pid: child.pid ?? 0, stop }
}
