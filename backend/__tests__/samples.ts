import path from 'node:path'
import type { PageType } from '@ctc/contract'
import { SAMPLES_DIR } from '@/paths'
import { SAMPLE_LABELS } from '../../__scripts/pages/sample'

/** The bundled sample of a page. */
export const samplePath = (page: PageType) => path.join(SAMPLES_DIR, SAMPLE_LABELS[page].file)
