import fs from 'node:fs'
import path from 'node:path'
import type { PageType } from '@ctc/contract'
import { SAMPLES_DIR } from '@/paths'

/** The bundled sample of a page. */
export const samplePath = (page: PageType) =>
  path.join(SAMPLES_DIR, fs.readdirSync(SAMPLES_DIR).find((file) => path.parse(file).name === page)!)
