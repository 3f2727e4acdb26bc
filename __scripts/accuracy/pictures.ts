import { createHash } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import { ReadoutError } from '@ctc/contract'
import PQueue from 'p-queue'
import type { Reader } from '@/reader'
import { photograph } from '../scenes/photograph'
import { readLabels } from './labels'
import type { Showing } from './measures'
import { type Check, scorePicture } from './score'

/** Simulating one photo overlaps with reading others. */
const AT_ONCE = 3

/** A file as it is, or a photo of it. Each file gets a photo of its own from the same seed. */
export const show = async (file: string, showing: Showing, seed: number): Promise<Buffer> => {
  const picture = await fs.readFile(file)
  const ownSeed = createHash('sha1').update(picture).update(`${seed} ${showing}`).digest().readUInt32LE()
  return showing === 'asIs' ? picture : photograph(picture, showing, ownSeed)
}

const unlessRefused = (error: unknown) => {
  if (!(error instanceof ReadoutError)) {
    throw error
  }
  return undefined
}

/** Reads and scores every picture in a folder's labels.json. Each miss goes to standard error. */
export const scoreFolder = async (reader: Reader, folder: string, showing: Showing, seed: number): Promise<Check[]> => {
  const tasks = (await readLabels(folder)).map((truth) => async () => {
    const picture = await show(path.join(folder, truth.file), showing, seed)
    const readout = await reader
      .read(picture, truth.pageType === 'other' ? 'stats' : truth.pageType)
      .catch(unlessRefused)
    const checks = scorePicture(truth, readout)
    const misses = new Set(checks.filter(({ passed }) => !passed).map(({ detail }) => detail))
    misses.forEach((miss) => console.error(`${showing}, seed ${seed}, ${truth.file}: ${miss}`))
    return checks
  })
  return (await new PQueue({ concurrency: AT_ONCE }).addAll(tasks)).flat()
}
