import { execFile } from 'node:child_process'
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { seeded } from '../pages/seeded'
import { CLI_SCRIPT } from '../readerProcess'
import { photograph } from '../scenes/photograph'
import type { Result } from './measures'
import { type PageTruth, type PrintedTune, tuneFaults } from './tuneFaults'

const faultsOfTuning = async (photos: string[], pages: PageTruth[]): Promise<string[]> => {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [
      CLI_SCRIPT,
      'tune',
      '--style',
      'handling',
      '--json',
      ...photos,
    ])
    return tuneFaults(JSON.parse(stdout) as PrintedTune, pages)
  } catch (error) {
    return [String(error)]
  }
}

/** Runs the whole job in the terminal on steady photos of a car's ten pages, under names that give nothing away. */
export const tuneWholeCar = async (
  pages: PageTruth[],
  folder: string,
  seeds: number[],
  scratchDir: string,
): Promise<Result> => {
  let passed = 0
  for (const seed of seeds) {
    const photos = await Promise.all(seeded(seed).shuffle([...pages]).map(async ({ file }, index) => {
      const photo = path.join(scratchDir, `photo-${index}.jpg`)
      const page = await fs.readFile(path.join(folder, file))
      await fs.writeFile(photo, await photograph(page, 'steady', seed * pages.length + index))
      return photo
    }))
    const faults = await faultsOfTuning(photos, pages)
    faults.forEach((fault) => console.error(`steady, seed ${seed}, tuned: ${fault}`))
    passed += Number(faults.length === 0)
  }
  return {
    name: 'Ten shuffled photos give the right changes',
    figure: `${passed}/${seeds.length}`,
    shortfall: passed < seeds.length ? 'must be all' : undefined,
  }
}
