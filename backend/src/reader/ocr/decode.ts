import type { Reading, Step } from '@/reader/ocr/reading'

const BEAM_WIDTH = 24
/** Against the likeliest text. No evidence could make up for less. */
const NEGLIGIBLE = 1e-4

/** Maps a character to what it stands for in a field, or to the empty string to drop it. */
export type Fold = (character: string) => string

/** A value that a reading may hold. */
export interface Decoded<T> {
  value: T
  probability: number
}

/** A text so far, and the character that is still running at its end, if any. */
interface Path {
  text: string
  running: string
  probability: number
}

const DIGIT_LOOKALIKES: Record<string, string>
  = { O: '0', o: '0', I: '1', l: '1', '|': '1', ',': '.', ':': '.', ' ': '' }

/** For a bare number: letters that look like digits become them, a comma or a colon becomes a point, and spaces go. */
export const foldDigits: Fold = (character) => DIGIT_LOOKALIKES[character] ?? character

/** For words and units: lower case, without spaces. */
export const foldWords: Fold = (character) => character.trim().toLowerCase()

/** Sorts the likeliest first. */
export const byProbability = (a: { probability: number }, b: { probability: number }): number =>
  b.probability - a.probability

const advance = (paths: Path[], step: Step, fold: Fold): Path[] => {
  const next = new Map<string, Path>()
  const least = NEGLIGIBLE * paths[0].probability * step[0][1]
  for (const [character, chance] of step) {
    const running = character && fold(character)
    for (const path of paths) {
      const probability = path.probability * chance
      if (probability < least) {
        break
      }
      const text = running === path.running ? path.text : path.text + running
      const key = `${running}\n${text}`
      next.set(key, { text, running, probability: probability + (next.get(key)?.probability ?? 0) })
    }
  }
  return [...next.values()].sort(byProbability).slice(0, BEAM_WIDTH)
}

/** The likeliest texts of a reading, once folded. The same one may come twice. */
export const likelyTexts = ({ steps }: Reading, fold: Fold): Decoded<string>[] => steps
  .reduce((beam, step) => advance(beam, step, fold), [{ text: '', running: '', probability: 1 }])
  .map(({ text, probability }) => ({ value: text, probability }))

/**
 * The values that some texts stand for, likeliest first. `parse` says how much of a text's probability each keeps:
 * less, if it had to be mended.
 */
export const valuesIn = <T extends string | number>(
  texts: Decoded<string>[],
  parse: (text: string) => Decoded<T>[],
): Decoded<T>[] => {
  const totals = new Map<T, number>()
  for (const text of texts) {
    for (const { value, probability } of parse(text.value)) {
      totals.set(value, (totals.get(value) ?? 0) + text.probability * probability)
    }
  }
  return [...totals]
    .map(([value, probability]) => ({ value, probability: Math.min(1, probability) }))
    .sort(byProbability)
}

/**
 * Decodes a reading under what a field may hold: every likely text is folded and offered to `parse`, which returns
 * undefined for one that the field cannot print. Values come likeliest first. Their probabilities are not rescaled,
 * so a box that holds something else scores near 0.
 */
export const decode = <T extends string | number>(
  reading: Reading,
  fold: Fold,
  parse: (text: string) => T | undefined,
): Decoded<T>[] =>
  valuesIn(likelyTexts(reading, fold), (text) => {
    const value = parse(text)
    return value === undefined ? [] : [{ value, probability: 1 }]
  })
