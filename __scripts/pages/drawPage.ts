import { PAGE_TYPES, type PageType } from '@ctc/contract'
import type { Build } from './build'
import type { Look } from './look'
import { Pen } from './pen'
import { seeded } from './seeded'
import { drawStatsPage } from './stats/statsPage'
import { drawTuningPage } from './tuning/tuningPage'

/** One of a build's ten pages as a PNG screenshot. The same arguments give the same picture. */
export const drawPage = (build: Build, look: Look, pageType: PageType): Promise<Buffer> => {
  const scene = {
    pen: new Pen(look),
    look,
    build,
    random: seeded(build.piValue, build.weight.value, PAGE_TYPES.indexOf(pageType)),
  }
  if (pageType === 'stats') {
    drawStatsPage(scene)
  } else {
    drawTuningPage(scene, pageType)
  }
  return scene.pen.toPng()
}
