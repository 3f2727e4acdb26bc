import type { Box } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { ALIKE } from '@/reader/tuning/layouts'

/** A skim drops letters of a narrow font, but leaves the word at least this like itself. */
export const NEARLY_ALIKE = 0.4

/** Skims boxes for known words, and looks properly at those that only come near one. */
export const skimFor = async (screen: Screen, boxes: Box[], likenessOf: (text: string) => number): Promise<Reading[]> =>
  Promise.all((await screen.read(boxes, 'skim')).map(async (skimmed) => {
    const likeness = likenessOf(skimmed.text)
    return likeness >= NEARLY_ALIKE && likeness < ALIKE ? (await screen.read([skimmed.box]))[0] : skimmed
  }))
