import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { Option, program } from 'commander'
import { drawRandomFolder } from '../pages/randomFolder'
import { startReader } from '../readerProcess'
import { HAS_REFERENCE, REFERENCE_DIR, referencePath } from '../reference'
import { judge, type Result } from './measures'
import { type Level, LEVELS, loadScorer, type Scorer, sumTallies, type Tally } from './scorer'
import { tuneWholeCars } from './wholeCars'

const SOURCES = { real: 'Real screenshots', drawn: 'Drawn pages of five cars', random: 'Pages in random looks' }
type Source = keyof typeof SOURCES

interface Options {
  seeds: string[]
  levels: Level[]
  sources: Source[]
  sets: number
}

interface Run {
  scorer: Scorer
  url: string
  seeds: number[]
  sets: number
  scratchDir: string
}

const folderOf = async ({ scratchDir, sets }: Run, source: Source, seed: number): Promise<string> => {
  if (source !== 'random') {
    return referencePath('screens', source)
  }
  const folder = path.join(scratchDir, `seed-${seed}`)
  await drawRandomFolder(folder, seed, sets)
  return folder
}

const scoreLevel = async (run: Run, source: Source, folders: string[], level: Level): Promise<Result[]> => {
  const tallies: Tally[] = []
  for (const [index, seed] of run.seeds.entries()) {
    // A seed changes only the photo, so the reference screenshots themselves count once.
    if (level !== 'screenshot' || folders.indexOf(folders[index]) === index) {
      tallies.push(await run.scorer.score(run.url, folders[index], seed, level))
    }
  }
  const wholeCars
    = source === 'drawn' && level === 'steady'
      ? [await tuneWholeCars(run.scorer, folders[0], run.seeds, run.scratchDir)]
      : []
  return [...judge(sumTallies(tallies), level), ...wholeCars]
}

/** Prints a source's table, and tells whether every figure met its floor. */
const checkSource = async (run: Run, source: Source, levels: Level[]): Promise<boolean> => {
  const folders = await Promise.all(run.seeds.map((seed) => folderOf(run, source, seed)))
  const table: Record<string, Partial<Record<Level, string>>> = {}
  let passed = true
  for (const level of levels) {
    for (const { name, figure, shortfall } of await scoreLevel(run, source, folders, level)) {
      table[name] = { ...table[name], [level]: shortfall ? `${figure} ✗ ${shortfall}` : figure }
      passed &&= !shortfall
    }
  }
  console.log(`\n${SOURCES[source]}, seed ${run.seeds.join(', ')}`)
  console.table(table)
  return passed
}

const checkAccuracy = async ({ seeds, levels, sources, sets }: Options) => {
  if (!HAS_REFERENCE) {
    console.log(`Skipped the accuracy check: there is no reference material in ${REFERENCE_DIR}.`)
    return
  }
  const scratchDir = await fs.mkdtemp(path.join(os.tmpdir(), 'ctc-accuracy-'))
  const reader = await startReader()
  try {
    const run = { scorer: await loadScorer(), url: reader.url, seeds: seeds.map(Number), sets, scratchDir }
    for (const source of sources) {
      if (!await checkSource(run, source, levels)) {
        process.exitCode = 1
      }
    }
  } finally {
    await reader.stop()
    await fs.rm(scratchDir, { recursive: true })
  }
}

void program
  .name('npm run accuracy --')
  .description(
    'Scores the real reader on labelled screens, and fails if a figure is under its floor. '
    + 'Misses go to standard error.',
  )
  .option('--seeds <numbers...>', 'each gives other photos, and other random looks', ['1'])
  .addOption(new Option('--levels <levels...>', 'how the screens are photographed').choices(LEVELS).default(['steady']))
  .addOption(
    new Option('--sources <sources...>', 'which screens to score')
      .choices(Object.keys(SOURCES))
      .default(Object.keys(SOURCES)),
  )
  .option('--sets <number>', 'random pages of each type, for each seed', Number, 3)
  .action(checkAccuracy)
  .parseAsync()
