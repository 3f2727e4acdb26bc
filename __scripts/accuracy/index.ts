import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { InvalidArgumentError, Option, program } from 'commander'
import { SAMPLES_DIR } from '@/paths'
import { createReader, type Reader } from '@/reader'
import { SAMPLE_LABELS } from '../pages/sample'
import { HAS_REFERENCE, REFERENCE_DIR, referencePath } from '../reference'
import { judge, type Result, type Showing, SHOWINGS } from './measures'
import { picturesIn, randomPictures, scorePictures } from './pictures'
import type { Check } from './score'
import { tuneWholeCar } from './wholeCar'

const SOURCES = {
  random: 'The project\'s own pages, in random looks',
  sample: 'The bundled sample car, tuned from steady photos',
  real: 'Real screenshots from the reference folder',
  drawn: 'Drawn pages from the reference folder',
}
type Source = keyof typeof SOURCES
const OWN_SOURCES: Source[] = ['random', 'sample']

interface Options {
  seeds?: number[]
  scenes?: Showing[]
  sources?: Source[]
  folder?: string
}

const toCount = (text: string): number => {
  if (!/^\d+$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number.')
  }
  return Number(text)
}

/** Prints a table with a column for each showing, and fails the run if a figure falls short. */
const report = (title: string, columns: Record<string, Result[]>) => {
  const table: Record<string, Record<string, string>> = {}
  for (const [column, results] of Object.entries(columns)) {
    for (const { name, figure, shortfall } of results) {
      table[name] = { ...table[name], [column]: shortfall ? `${figure} ✗ ${shortfall}` : figure }
      process.exitCode ||= shortfall ? 1 : 0
    }
  }
  console.log(`\n${title}`)
  console.table(table)
}

const scoreShowings = async (
  reader: Reader,
  showings: readonly Showing[],
  seeds: number[],
  folder?: string,
): Promise<Record<string, Result[]>> => {
  const given = folder ? await picturesIn(reader, folder) : undefined
  const checks = showings.map((): Check[] => [])
  for (const seed of seeds) {
    const pictures = given ?? await randomPictures(reader, seed)
    for (const [column, showing] of showings.entries()) {
      // A seed changes only the photos of a folder's pictures, so as they are they count once.
      const isRepeat = given && showing === 'asIs' && seed !== seeds[0]
      checks[column].push(...isRepeat ? [] : await scorePictures(reader, pictures, showing, seed))
    }
  }
  return Object.fromEntries(showings.map((showing, column) => [showing, judge(checks[column], showing)]))
}

const checkSource = async (reader: Reader, source: Source, options: Options, scratchDir: string) => {
  const { seeds = [1], scenes } = options
  const title = `${SOURCES[source]}, seed ${seeds.join(', ')}`
  if (source === 'sample') {
    report(title, { steady: [await tuneWholeCar(Object.values(SAMPLE_LABELS), SAMPLES_DIR, seeds, scratchDir)] })
  } else if (source === 'random') {
    report(title, await scoreShowings(reader, scenes ?? SHOWINGS, seeds))
  } else {
    report(title, await scoreShowings(reader, scenes ?? ['asIs'], seeds, referencePath('screens', source)))
  }
}

const sourcesOf = ({ sources }: Options): Source[] => {
  if (!HAS_REFERENCE && sources?.some((source) => !OWN_SOURCES.includes(source))) {
    program.error(`There is no reference folder at ${REFERENCE_DIR}. Set CTC_REFERENCE_DIR, or score other sources.`)
  }
  if (!HAS_REFERENCE && !sources) {
    console.log(`There is no reference folder at ${REFERENCE_DIR}, so only the project's own pages are scored.`)
  }
  return sources ?? (HAS_REFERENCE ? Object.keys(SOURCES) as Source[] : OWN_SOURCES)
}

const checkAccuracy = async (options: Options) => {
  const { folder, scenes = ['asIs'], seeds = [1] } = options
  const sources = folder ? [] : sourcesOf(options)
  const scratchDir = await fs.mkdtemp(path.join(os.tmpdir(), 'ctc-accuracy-'))
  const reader = await createReader()
  try {
    if (folder) {
      // npm starts its scripts in the project's root, and not where it was called.
      const ownFolder = path.resolve(process.env.INIT_CWD ?? '', folder)
      report(`The pictures in ${ownFolder}`, await scoreShowings(reader, scenes, seeds, ownFolder))
    }
    for (const source of sources) {
      await checkSource(reader, source, options, scratchDir)
    }
  } finally {
    await reader.close()
    await fs.rm(scratchDir, { recursive: true })
  }
}

program
  .name('npm run accuracy --')
  .description(
    'Scores the reader on labelled pictures, and fails if a figure falls short. Misses go to standard error.',
  )
  .option('--folder <folder>', 'score only these pictures of your own, which its labels.json describes')
  .addOption(new Option('--sources <sources...>', 'which pictures to score (default: all that are there)')
    .choices(Object.keys(SOURCES)).conflicts('folder'))
  .addOption(new Option('--scenes <scenes...>', 'how to show them (default: every way for random, else asIs)')
    .choices(SHOWINGS))
  .addOption(new Option('--seeds <numbers...>', 'each gives other photos, and other random pages (default: 1)')
    .argParser((text, seeds?: number[]) => [...seeds ?? [], toCount(text)]))
  .action(checkAccuracy)
  .parseAsync()
  .catch((error: Error) => program.error(error.message))
