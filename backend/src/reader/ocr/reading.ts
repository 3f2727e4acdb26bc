import { type Box, widthOf } from '@/reader/image/box'

/** The chances of what starts at one step along a line, likeliest first. The empty string is "nothing new". */
export type Step = [character: string, probability: number][]

export interface ReadCharacter {
  character: string
  probability: number
  /** Roughly its centre on the screen. */
  x: number
}

/** What the recogniser saw in a box. */
export interface Reading {
  box: Box
  /** The likeliest text. Spaces are often dropped. */
  text: string
  /** The probability of its least certain character, spaces aside; 0 for no text. */
  confidence: number
  characters: ReadCharacter[]
  /** Everything else that it might be, for `decode`. */
  steps: Step[]
}

/**
 * Takes the likeliest character of each step, the steps being spread evenly over `span`. A run of one character counts
 * once.
 */
export const toReading = (box: Box, steps: Step[], span: Box = box): Reading => {
  const characters: ReadCharacter[] = []
  steps.forEach(([[character, probability]], index) => {
    const last = characters.at(-1)
    if (last && character && character === steps[index - 1][0][0]) {
      last.probability = Math.max(last.probability, probability)
    } else if (character) {
      characters.push({ character, probability, x: span.left + widthOf(span) * (index + 0.5) / steps.length })
    }
  })
  const printed = characters.filter(({ character }) => character !== ' ')
  return {
    box,
    text: characters.map(({ character }) => character).join('').trim(),
    confidence: printed.length ? Math.min(...printed.map(({ probability }) => probability)) : 0,
    characters,
    steps,
  }
}
