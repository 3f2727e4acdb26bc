import dgram from 'node:dgram'
import fs from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { gunzip } from 'node:zlib'
import { FIGURE_RANGES, type Range } from '@ctc/contract'
import { analyseRecording, decodeRecording, DEFAULT_PORT, demoDrive, type RecordedDatagram } from '@ctc/telemetry'
import { InvalidArgumentError, program } from 'commander'

interface Options {
  host: string
  port: number
  analyse?: boolean
  weight?: number
}

const PORTS: Range = { min: 1, max: 65_535 }
/** Over an hour of driving at the highest packet rate seen. */
const MAX_RECORDING_MB = 256
/** A longer hole in a recording is cut to this, which is still enough to end a run. */
const MAX_PAUSE_MS = 6000

const numberIn = ({ min, max }: Range, isValid: (value: number) => boolean, kind: string) => (text: string) => {
  const value = Number(text)
  if (!isValid(value) || value < min || value > max) {
    throw new InvalidArgumentError(`It must be ${kind} from ${min} to ${max}.`)
  }
  return value
}

const load = async (file: string) => {
  // npm runs scripts from the project's root, wherever it was called from.
  const zipped = await fs.readFile(path.resolve(process.env.INIT_CWD ?? '', file))
  const bytes = await promisify(gunzip)(zipped, { maxOutputLength: MAX_RECORDING_MB * 2 ** 20 }).catch(
    (error: Error) => {
      throw new Error(`${file} is not a gzipped recording of at most ${MAX_RECORDING_MB} MB (${error.message}).`)
    },
  )
  return decodeRecording(bytes)
}

const send = async (datagrams: RecordedDatagram[], { host, port }: Options) => {
  const socket = dgram.createSocket('udp4')
  const sendOne = (bytes: Uint8Array) =>
    new Promise<void>((resolve, reject) => socket.send(bytes, port, host, (error) => error ? reject(error) : resolve()))
  let dueMs = performance.now()
  let lastMs = datagrams[0]?.atMs
  try {
    for (const { atMs, bytes } of datagrams) {
      dueMs += Math.min(Math.max(0, atMs - lastMs), MAX_PAUSE_MS)
      lastMs = atMs
      if (dueMs > performance.now()) {
        await sleep(dueMs - performance.now())
      }
      await sendOne(bytes)
    }
  } finally {
    socket.close()
  }
  console.log(`Sent ${datagrams.length} packets to ${host}:${port}.`)
}

const replay = async (file: string | undefined, options: Options) => {
  const datagrams = file === undefined ? demoDrive() : await load(file)
  if (!options.analyse) {
    return send(datagrams, options)
  }
  if (options.weight === undefined) {
    throw new Error('--analyse needs --weight KG, since the packets do not say what the car weighs.')
  }
  console.log(JSON.stringify(analyseRecording(datagrams, options.weight), null, 2))
}

program
  .name('npm run -s replay --')
  .description('Sends a telemetry recording as UDP at its own pace, or analyses it.')
  .argument('[file]', 'a .fdo.gz recording; without one, the demo drive')
  .option('--host <address>', 'where to send it', '127.0.0.1')
  .option(
    '--port <number>',
    'the port that the app listens on',
    numberIn(PORTS, Number.isInteger, 'a whole number'),
    DEFAULT_PORT,
  )
  .option('--analyse', 'print the app\'s analysis as JSON instead of sending')
  .option(
    '--weight <kg>',
    'the car\'s weight, for --analyse',
    numberIn(FIGURE_RANGES.weightKg, Number.isFinite, 'a number'),
  )
  .action(replay)
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`))
