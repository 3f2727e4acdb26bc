import { uniq } from 'es-toolkit'
import { distance } from 'fastest-levenshtein'
import { plainText } from '../plainText'

/** No listed name has nearly this many characters. */
const LONGEST_TEXT = 100

/** What players type for a word of the lists. */
const NICKNAMES: Partial<Record<string, string>> = {
  VW: 'VOLKSWAGEN', CHEVY: 'CHEVROLET', LAMBO: 'LAMBORGHINI', VETTE: 'CORVETTE', EVO: 'EVOLUTION', MIATA: 'MX5',
  AE86: 'TRUENO', R32: 'SKYLINE', R33: 'SKYLINE', R34: 'SKYLINE', S13: 'SILVIA', S14: 'SILVIA', S15: 'SILVIA',
  FE: 'FORZAEDITION', 2: 'II', 3: 'III', 6: 'VI', 8: 'VIII', 9: 'IX', 10: 'X',
}

/** A shorter word with a wrong letter is another word. */
const SHORTEST_MISSPELT = 4
const LETTERS_PER_SLIP = 4
/** A short word is one slip from the starts of dozens, and each costs a pass over the names. */
const MOST_GUESSES = 4

/** Finds a typed word in a name in capitals. */
export interface WordPattern {
  /** At the start of any word. */
  start: RegExp
  /** As all of a word. */
  whole: RegExp
}

/** The typed words, each once and without punctuation. */
export const typedWords = (text: string): string[] =>
  uniq(plainText(text.slice(0, LONGEST_TEXT)).replace(/[^A-Z0-9\s]/g, '').match(/\S+/g) ?? [])

/** Spaces and punctuation never count, so "rx7" finds RX-7, and a word also ends where letters meet digits. */
export const asTyped = (typed: string): WordPattern => {
  const spellings = [typed].concat(NICKNAMES[typed] ?? [])
  const kindOf = (character: string) => character >= 'A' ? 'A-Z' : '0-9'
  const starts = spellings.map((word) => `(?:^|[^${kindOf(word[0])}])${word.split('').join('\\W*')}`)
  const wholes = spellings.map((word, index) => `${starts[index]}(?![${kindOf(word.slice(-1))}])`)
  return { start: new RegExp(starts.join('|')), whole: new RegExp(wholes.join('|')) }
}

const sortedLetters = (word: string) => word.split('').sort().join('')

/** The word may be unfinished. Two letters in each other's place are one slip. */
const slipsFrom = (word: string, listed: string): number => Math.min(...[-1, 0, 1].map((extra) => {
  const start = listed.slice(0, word.length + extra)
  const slips = distance(word, start)
  return slips === 2 && sortedLetters(word) === sortedLetters(start) ? 1 : slips
}))

/** The pattern of the words in `names` that a typed word is a small slip from, if there are any. */
export const asMisspelt = (word: string, names: string): WordPattern | undefined => {
  if (word.length < SHORTEST_MISSPELT) {
    return undefined
  }
  const allowed = word.length / LETTERS_PER_SLIP
  // Most words are spared the comparison: they begin otherwise, even given a slip, or are plainly too far off.
  const [a, b, c] = word
  const listed = uniq(names.match(new RegExp(`\\b(?:${a}|${b}${a}|[A-Z]?${b}${c}|[A-Z]${a}${b})[A-Z]+`, 'g')) ?? [])
    .filter((each) => distance(word, each.slice(0, word.length)) <= allowed + 1)
  const slips = listed.map((each) => slipsFrom(word, each))
  const fewest = Math.min(allowed, ...slips)
  const meant = listed.filter((_, index) => slips[index] <= fewest)
    .sort((one, other) => distance(word, one) - distance(word, other))
    .slice(0, MOST_GUESSES)
  const whole = new RegExp(`\\b(?:${meant.join('|')})(?![A-Z])`)
  return meant.length > 0 ? { start: whole, whole } : undefined
}
