import { once } from 'es-toolkit'
import { allCars, type ListedCar, type Listing } from '../lists'
import { plainText } from '../plainText'
import { asMisspelt, asTyped, typedWords, type WordPattern } from './words'

/** A listing, with all that it may be called in one line of capitals. */
export interface Entry {
  car: ListedCar
  listing: Listing
  names: string
}

export interface Narrowed {
  entries: Entry[]
  patterns: WordPattern[]
  /** Whether a word was passed over, or may not be the one that it was taken for. */
  isLoose: boolean
}

/** A shorter word with a slip may be the player's own name for the car. */
const SHORTEST_SURE_SLIP = 6

const allEntries = once((): Entry[] => {
  const entries = allCars().flatMap((car) => car.listings.map((listing) => {
    const { make, model, year, shortName = '' } = listing
    // A typed word runs over spaces, but not over an underscore.
    return { car, listing, names: `${make} ${model} _ ${year} _ ${String(year).slice(2)} _ ${shortName}` }
  }))
  // In one piece, since a phone leaves its JavaScript engine for each call.
  plainText(entries.map(({ names }) => names).join('\n')).split('\n').forEach((names, index) => {
    entries[index].names = names
  })
  return entries
})

const hasDigit = (word: string) => /\d/.test(word)
/** Names narrow the list first, then numbers, and a year last. */
const doubtOf = (word: string) => Number(hasDigit(word)) + Number(/^(19|20)\d\d$/.test(word))

/**
 * The listings that have every typed word. A word with a digit is passed over if none of them has it, since the lists
 * lack chassis codes and have some years wrong.
 */
export const narrow = (text: string): Narrowed | undefined => {
  const words = typedWords(text).sort((a, b) => doubtOf(a) - doubtOf(b))
  const narrowed: Narrowed = { entries: allEntries(), patterns: [], isLoose: false }
  // One letter says too little. Its keystroke has time to spare for loading the lists.
  if (words.join('').length < 2) {
    return undefined
  }
  const narrowBy = (pattern?: WordPattern): boolean => {
    const kept = pattern ? narrowed.entries.filter(({ names }) => pattern.start.test(names)) : []
    if (pattern && kept.length > 0) {
      narrowed.entries = kept
      narrowed.patterns.push(pattern)
    }
    return kept.length > 0
  }

  for (const word of words) {
    if (narrowBy(asTyped(word))) {
      continue
    }
    if (!hasDigit(word) && !narrowBy(asMisspelt(word, narrowed.entries.map(({ names }) => names).join('\n')))) {
      return undefined
    }
    narrowed.isLoose ||= hasDigit(word) || word.length < SHORTEST_SURE_SLIP
  }
  return narrowed.patterns.length > 0 ? narrowed : undefined
}
