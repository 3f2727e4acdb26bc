import { isTrusted, isTrustedMatch, type Readout } from '@ctc/contract'
import { deburr, head } from 'es-toolkit'
import type { CarName } from './types'

/** A name that fits several listed cars equally well, such as a model without its year, scores above this for each. */
export const LIKELY_SCORE = 0.3

const wordsOf = (text: string): string[] => deburr(text).toLowerCase().match(/[a-z\d]+/g) ?? []

/** Unrelated cars share years and single letters. */
const isTelling = (word: string) => !/^(.|(19|20)\d\d)$/.test(word)

/** The car that a shot names, if its name is in the frame. A clear name is taken at its word, listed or not. */
export const carNameOf = ({ candidates, fields: { name } }: Readout): CarName | undefined => {
  const [best] = candidates
  if (isTrustedMatch(best)) {
    return { text: best.label, listId: best.carId }
  }
  const likely = isTrusted(name) ? [] : candidates.filter(({ score }) => score >= LIKELY_SCORE)
  const text = name?.value ?? head(likely)?.label
  return text ? { text, mayBe: likely.map(({ carId }) => carId) } : undefined
}

/** Spaces are easily misread, and a card cuts a name anywhere, so a word need only start or end where one does. */
const isAmong = (word: string, words: string[]): boolean => words.some((_, index) =>
  words.slice(index).join('').startsWith(word) || words.slice(0, index + 1).join('').endsWith(word))

/** Whether an unlisted name says nothing that the other does not, as when it is cut, shortened or typed as "gr86". */
const isShortFor = ({ text, listId }: CarName, other: CarName): boolean => {
  const [words, otherWords] = [wordsOf(text), wordsOf(other.text)]
  return !listId && words.some(isTelling) && words.every((word) => isAmong(word, otherWords))
}

const listIdsOf = ({ listId, mayBe = [] }: CarName) => listId ? [listId] : mayBe

/** Whether two names are of different cars. The PI plays no part: players build many cars to the same class cap. */
export const namesDiffer = (a: CarName, b: CarName): boolean => a.listId && b.listId
  ? a.listId !== b.listId
  : a.text !== b.text && !listIdsOf(a).some((id) => listIdsOf(b).includes(id)) && !isShortFor(a, b) && !isShortFor(b, a)
