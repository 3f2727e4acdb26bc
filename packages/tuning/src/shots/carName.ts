import { isTrustedMatch, type Readout } from '@ctc/contract'
import { deburr } from 'es-toolkit'
import type { CarName } from './types'

/** A cut or a slip in a long word can leave a match above this. One in a number or a short word (M4, M5) cannot. */
const NEAR_SCORE = 0.65

/** On a card, a year or what is left of it runs into the word beside it. An O reads as a zero. */
const wordsOf = (text: string): string[] =>
  deburr(text).toLowerCase().replace(/^\d{3,4}|\d{4}$/g, ' $& ').replace(/o/g, '0').match(/[a-z\d]+/g) ?? []

/** Unrelated cars share years and single letters. */
const isTelling = (word: string) => !/^(.|(19|20)\d\d)$/.test(word)

/** The car that a shot names, if any. Unclear letters excuse no difference, since they may be other letters. */
export const carNameOf = ({ candidates, fields: { name } }: Readout): CarName | undefined => {
  const sure = candidates.find(isTrustedMatch)
  if (sure) {
    return { text: sure.label, listId: sure.carId }
  }
  const text = name?.value ?? candidates[0]?.label
  return text ? { text, nearId: candidates.find(({ score }) => score > NEAR_SCORE)?.carId } : undefined
}

/** Spaces are easily misread, and a card cuts a name anywhere, so a word need only start or end where one does. */
const isAmong = (word: string, words: string[]): boolean => words.some((_, index) =>
  words.slice(index).join('').startsWith(word) || words.slice(0, index + 1).join('').endsWith(word))

/** Whether an unlisted name says nothing that the other does not, as when it is cut, shortened or typed as "gr86". */
const isShortFor = ({ text, listId }: CarName, other: CarName): boolean => {
  const [words, otherWords] = [wordsOf(text), wordsOf(other.text)]
  return !listId && words.some(isTelling) && words.every((word) => isAmong(word, otherWords))
}

const mayMean = (name: CarName, other: CarName): boolean =>
  (!!name.nearId && name.nearId === (other.listId ?? other.nearId)) || isShortFor(name, other)

/** Whether two names are of different cars. The PI plays no part: players build many cars to the same class cap. */
export const namesDiffer = (a: CarName, b: CarName): boolean => a.listId && b.listId
  ? a.listId !== b.listId
  : a.text !== b.text && !mayMean(a, b) && !mayMean(b, a)
