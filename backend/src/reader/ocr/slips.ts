import type { Reading, Step } from '@/reader/ocr/reading'

// The recogniser is too sure of a few mistakes, so a reading is made to allow for them.

/** From this chance up, a step may hold the second of two ones already. */
const SOME_CHANCE = 0.02
/** A shake of this many text heights is about as long as the gap in a 6 is wide. */
const CLOSING_SHAKE = 0.11

/** A twin that no look saw may cast doubt on a digit, but takes its place only on other evidence. */
const LEAST_KEPT = 0.55

/** The digits that a long shake makes out of one another, by closing or opening a gap between two strokes. */
const SHAKEN_TWINS: Partial<Record<string, string>> = { 3: '8', 6: '58', 8: '6' }

/**
 * The recogniser doubts a spoiled digit only a little, and does not offer the true one. This gives the digits that it
 * may be, whose odds are some times that doubt. `shake` is the length of a shake's trail, in the text's heights.
 */
const twinsOf = (digit: string, shake: number): { twins: string[], odds: number } => digit === '7'
  ? { twins: ['1'], odds: 2 }
  : { twins: [...shake ? SHAKEN_TWINS[digit] ?? '' : ''], odds: (shake / CLOSING_SHAKE) ** 2 }

/** The same reading, in which a digit that blur makes out of another may be that other. */
export const allowingTwins = (reading: Reading, shake: number): Reading => {
  const steps = reading.steps.flatMap((step, index, all): Step[] => {
    const [[digit, chance], ...others] = step
    const { twins, odds } = twinsOf(digit, shake)
    if (!twins.length) {
      return [step]
    }
    // A digit that runs over two steps is decided once, in the clearer.
    const chanceAt = (near?: Step) => near?.[0][0] === digit ? near[0][1] : 0
    const kept = chance * Math.max(LEAST_KEPT, 1 / (1 + twins.length * odds * (1 - chance)))
    const slips: Step = twins.map((twin) => [twin, (chance - kept) / twins.length])
    const isClearest = chanceAt(all[index - 1]) < chance && chanceAt(all[index + 1]) <= chance
    return isClearest ? [[[digit, kept], ...slips, ...others]] : []
  })
  return { ...reading, steps }
}

const mayBeOne = (step: Step = []) => step.some(([character, chance]) => character === '1' && chance > SOME_CHANCE)

/** The same reading, in which each 1 may be followed by another. */
export const allowingMergedOnes = (reading: Reading, chance: number): Reading => ({
  ...reading,
  steps: reading.steps.flatMap((step, index, steps): Step[] =>
    step[0][0] === '1' && !mayBeOne(steps[index + 1]) ? [step, [['', 1]], [['', 1], ['1', chance]]] : [step]),
})
