import { distance } from 'fastest-levenshtein'

/** Lower-case letters and digits only, with those that OCR cannot tell apart made the same. */
export const skeletonOf = (text: string): string =>
  text.normalize('NFD').toLowerCase().replace(/[l1|!]/g, 'i').replace(/0/g, 'o').replace(/[^\p{L}\d]/gu, '')

/** How like a known word or phrase some read text is, from 0 to 1, whatever its case, spacing and accents. */
export const likeness = (text: string, word: string): number => {
  const [read, known] = [skeletonOf(text), skeletonOf(word)]
  return 1 - distance(read, known) / Math.max(read.length, known.length, 1)
}

const SAME_WORD = 0.8

/** Whether some read text is plainly one of these words. */
export const isOneOf = (text: string, words: string[]): boolean =>
  words.some((word) => likeness(text, word) >= SAME_WORD)
