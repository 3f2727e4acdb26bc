import fs from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { SAMPLES_DIR } from '@/paths'
import { drawPage } from './drawPage'
import { SAMPLE_BUILD, SAMPLE_LABELS, SAMPLE_LOOK } from './sample'

const drawSamples = async () => {
  await fs.mkdir(SAMPLES_DIR, { recursive: true })
  for (const { pageType, file } of Object.values(SAMPLE_LABELS)) {
    // The pages ship inside the app, and a palette makes them much smaller.
    await sharp(await drawPage(SAMPLE_BUILD, SAMPLE_LOOK, pageType))
      .png({ colours: 64, dither: 0 })
      .toFile(path.join(SAMPLES_DIR, file))
  }
}

void drawSamples()
