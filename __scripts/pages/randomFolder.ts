import fs from 'node:fs/promises'
import path from 'node:path'
import { PAGE_TYPES, type PageType } from '@ctc/contract'
import { drawPage } from './drawPage'
import { type Label, labelOf } from './label'
import { randomLook } from './look'
import { randomBuild } from './randomBuild'
import { withOtherSteps } from './randomSettings'
import { seeded } from './seeded'

const OTHER_STEPS_CHANCE = 0.4

/** The build and the look that a seed gives to one page of a set. Every page has its own, for the most variety. */
export const randomPage = (seed: number, set: number, pageType: PageType) => {
  const random = seeded(seed, set, PAGE_TYPES.indexOf(pageType))
  const [build, look] = [randomBuild(random), randomLook(random)]
  const settings = random.bool(OTHER_STEPS_CHANCE) ? withOtherSteps(random, build.settings) : build.settings
  return { build: { ...build, settings }, look }
}

/** Writes `sets` pages of each type into the folder, with their labels.json. */
export const drawRandomFolder = async (
  folder: string,
  seed: number,
  sets: number,
  pageTypes: readonly PageType[] = PAGE_TYPES,
) => {
  const labels: Label[] = []
  await fs.mkdir(folder, { recursive: true })
  for (let set = 1; set <= sets; set++) {
    for (const pageType of pageTypes) {
      const { build, look } = randomPage(seed, set, pageType)
      const label = labelOf(build, look, pageType, `${pageType}-${set}.png`)
      await fs.writeFile(path.join(folder, label.file), await drawPage(build, look, pageType))
      labels.push(label)
    }
  }
  await fs.writeFile(path.join(folder, 'labels.json'), JSON.stringify(labels, null, 1))
}
