import { isTrusted, isTrustedMatch, type Readout } from '@ctc/contract'
import { deburr } from 'es-toolkit'
import type { CarName } from './types'

/** A name that fits several listed cars equally well, such as a model without its year, scores above this for each. */
const LIKELY_SCORE = 0.3

/** The car that a shot names, if its name is in the frame. */
export const carNameOf = ({ candidates: [best], fields: { name } }: Readout): CarName | undefined => {
  if (isTrustedMatch(best)) {
    return { text: best.label, listId: best.carId }
  }
  if (name && isTrusted(name)) {
    return { text: name.value }
  }
  return best && best.score >= LIKELY_SCORE ? { text: best.label } : undefined
}

const wordsOf = ({ text }: CarName): string[] => deburr(text).toLowerCase().match(/[a-z\d]+/g) ?? []

/** Unrelated cars share years and single letters. */
const isTelling = (word: string) => !/^(.|(19|20)\d\d)$/.test(word)

/**
 * Whether two names are clearly of different cars. Where one is not sure, they must have no word in common, since a
 * header shortens a name and a card cuts it. The PI plays no part: players build many cars to the same class cap.
 */
export const namesDiffer = (a: CarName, b: CarName): boolean => {
  if (a.listId && b.listId) {
    return a.listId !== b.listId
  }
  const words = wordsOf(b)
  return a.text !== b.text && !wordsOf(a).some((word) => isTelling(word) && words.includes(word))
}

/** Whether a name that the player typed, such as "gr86", plainly means the car that a shot names. */
export const typedNameFits = (typed: CarName, shown: CarName): boolean => {
  const [typedWords, shownWords] = [typed, shown].map(wordsOf)
  return typedWords.some(isTelling) && typedWords.every((word) => shownWords.includes(word))
}
