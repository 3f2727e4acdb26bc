import { createHash } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import { PAGE_TYPES, type Readout, ReadoutError, TUNING_PAGES } from '@ctc/contract'
import { once } from 'es-toolkit'
import PQueue from 'p-queue'
import type { Random } from 'random-js'
import type { Reader } from '@/reader'
import { drawPage } from '../pages/drawPage'
import { labelOf } from '../pages/label'
import { randomPage } from '../pages/randomFolder'
import { seeded } from '../pages/seeded'
import { withCover } from '../scenes/covers'
import { photograph } from '../scenes/photograph'
import { betweenTabs, randomMoment } from '../scenes/tabChanges'
import { readLabels, type Truth } from './labels'
import type { Showing } from './measures'
import { type Check, scorePicture } from './score'

/** Simulating one photo overlaps with reading others. */
const AT_ONCE = 3

/** An image, and the truth of each page that is in it. */
interface Shown {
  image: Buffer
  truths: Truth[]
}

/** A labelled screenshot or photo. */
export interface Picture {
  image: Buffer
  truth: Truth
  /** Its readout as it is, which also tells where to put a cover. */
  read: () => Promise<Readout | undefined>
  /** Only a page that the project draws has a next tab to change to. */
  changeTab?: (random: Random) => Promise<Shown>
}

const readOrRefuse = (reader: Reader, image: Buffer, { pageType }: Truth) =>
  reader.read(image, pageType === 'other' ? 'stats' : pageType).catch((error: unknown) => {
    if (!(error instanceof ReadoutError)) {
      throw error
    }
    return undefined
  })

const pictureOf = (reader: Reader, image: Buffer, truth: Truth): Picture =>
  ({ image, truth, read: once(() => readOrRefuse(reader, image, truth)) })

/** The pictures that a folder's labels.json lists. */
export const picturesIn = async (reader: Reader, folder: string): Promise<Picture[]> => Promise.all(
  (await readLabels(folder)).map(async (truth) =>
    pictureOf(reader, await fs.readFile(path.join(folder, truth.file)), truth)),
)

/** A seed's ten pages, each of another car and in another look. */
export const randomPictures = (reader: Reader, seed: number): Promise<Picture[]> =>
  Promise.all(PAGE_TYPES.map(async (page) => {
    const { build, look } = randomPage(seed, 1, page)
    const truthOf = (shown: typeof page) => labelOf(build, look, shown, page) as Truth
    const picture = pictureOf(reader, await drawPage(build, look, page), truthOf(page))
    if (page === 'stats') {
      return picture
    }
    const changeTab = async (random: Random) => {
      const pages = random.shuffle([page, TUNING_PAGES[(TUNING_PAGES.indexOf(page) + 1) % TUNING_PAGES.length]])
      return { image: await betweenTabs(build, look, pages, randomMoment(random)), truths: pages.map(truthOf) }
    }
    return { ...picture, changeTab }
  }))

const cover = async ({ image, truth, read }: Picture, random: Random): Promise<Shown | undefined> => {
  const boxes = Object.entries((await read())?.fields ?? {})
    .flatMap(([key, { value, box }]) => box && typeof value === 'number' && key in truth.fields ? [box] : [])
  return boxes.length ? { image: await withCover(image, random.pick(boxes), random), truths: [truth] } : undefined
}

/** A picture in a scene, unless the scene cannot be made of it. Each picture makes its own use of the seed. */
export const show = async (picture: Picture, showing: Showing, seed: number): Promise<Shown | undefined> => {
  const { image, truth } = picture
  const ownSeed = createHash('sha1').update(image).update(`${seed} ${showing}`).digest().readUInt32LE()
  if (showing !== 'covered' && showing !== 'changingTab') {
    return { image: showing === 'asIs' ? image : await photograph(image, showing, ownSeed), truths: [truth] }
  }
  const random = seeded(ownSeed)
  const shown = await (showing === 'covered' ? cover(picture, random) : picture.changeTab?.(random))
  // Half stay screenshots, whose crisp digits are the most convincing.
  return shown && random.bool() ? { ...shown, image: await photograph(shown.image, 'steady', ownSeed) } : shown
}

/** Reads and scores some pictures in a scene. Each miss goes to standard error. */
export const scorePictures = async (reader: Reader, pictures: Picture[], showing: Showing, seed: number) => {
  const tasks = pictures.map((picture) => async (): Promise<Check[]> => {
    const shown = await show(picture, showing, seed)
    if (!shown) {
      return []
    }
    const readout = await (showing === 'asIs' ? picture.read() : readOrRefuse(reader, shown.image, picture.truth))
    const truth = shown.truths.find(({ pageType }) => pageType === readout?.pageType) ?? picture.truth
    const checks = scorePicture(truth, readout)
    const misses = new Set(checks.filter(({ passed }) => !passed).map(({ detail }) => detail))
    misses.forEach((miss) => console.error(`${showing}, seed ${seed}, ${picture.truth.file}: ${miss}`))
    return checks
  })
  return (await new PQueue({ concurrency: AT_ONCE }).addAll(tasks)).flat()
}
