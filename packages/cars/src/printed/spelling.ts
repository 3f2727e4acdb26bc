import { plainWords } from '../plainText'

/** Characters that OCR mixes up, each with the one that stands for both. */
const LOOKALIKES: Record<string, string> = { O: '0', Q: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' }

/**
 * From this length, a word with one wrong letter is still that word. A short word or a number becomes another model.
 */
const LONG_WORD = /^[A-Z]{5,}$/

// Costs add up, and e^-cost is the match's score: one slip in a short word takes it below the trusted level.
const SLIP_IN_LONG_WORD = 0.16
const SLIP_IN_SHORT_WORD = 0.42
/** A name that runs out of its box is cut through a letter, which then reads as anything. */
const CUT_LETTER = 0.04

/** A name as it is compared: its characters, and what a slip costs at each of them. */
export interface Spelling {
  letters: string
  slipCosts: number[]
}

/**
 * A text without all that OCR cannot be relied on for: case, accents, spaces, punctuation and look-alike characters.
 */
export const fold = (text: string): string =>
  plainWords(text)
    .join('')
    .replace(/[A-Z]/g, (letter) => LOOKALIKES[letter] ?? letter)

const spellings = new Map<string, Spelling>()

/** Prepares a listed name for comparison, once. */
export const spell = (name: string): Spelling => {
  const spelling = spellings.get(name) ?? {
    letters: fold(name),
    slipCosts: plainWords(name).flatMap((word) =>
      [...word].map(() => (LONG_WORD.test(word) ? SLIP_IN_LONG_WORD : SLIP_IN_SHORT_WORD)),
    ),
  }
  spellings.set(name, spelling)
  return spelling
}

const { min } = Math

/**
 * Weighted edit distance. `costs[j]` comes in as the cost of starting after j listed letters, and goes out as that of
 * ending there.
 */
const align = (read: string, { letters, slipCosts }: Spelling, costs: number[], edgeCost: number): number[] => {
  for (let i = 0; i < read.length; i++) {
    const ceiling = i === 0 || i === read.length - 1 ? edgeCost : SLIP_IN_SHORT_WORD
    const letter = read.charCodeAt(i)
    let diagonal = costs[0]
    costs[0] += ceiling
    for (let j = 1; j <= letters.length; j++) {
      const slip = slipCosts[j - 1]
      const swapped = letter === letters.charCodeAt(j - 1) ? diagonal : diagonal + slip
      // A letter after the end is how most trims are named (GT, GTS), so it is never cheap.
      const added = costs[j] + (j === letters.length ? ceiling : min(ceiling, slip))
      diagonal = costs[j]
      costs[j] = min(swapped, added, costs[j - 1] + slip)
    }
  }
  return costs
}

/** One slip is bad luck, and many are another name. */
const compounded = (cost: number): number => cost * (1 + cost / 2)

/** How badly folded text fits the whole of a name. */
export const wholeCost = (read: string, name: Spelling): number => {
  const skipped = [0]
  name.slipCosts.forEach((slip, j) => skipped.push(skipped[j] + slip))
  return compounded(align(read, name, skipped, SLIP_IN_SHORT_WORD)[name.letters.length])
}

/**
 * How badly folded text fits the best slice of a name. A scrolling name wraps, so a slice can be its tail and then its
 * head.
 */
export const sliceCost = (read: string, { letters, slipCosts }: Spelling): number => {
  const looped = {
    letters: letters + letters.slice(0, read.length),
    slipCosts: slipCosts.concat(slipCosts.slice(0, read.length)),
  }
  return compounded(min(...align(read, looped, [0, ...looped.slipCosts].fill(0), CUT_LETTER)))
}
