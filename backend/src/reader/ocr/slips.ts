import type { Reading, Step } from '@/reader/ocr/reading'

// The recogniser is too sure of a few mistakes, so a reading is made to allow for them.

/** From this chance up, a step may hold the second of two ones already. */
const SOME_CHANCE = 0.02
/** The recogniser doubts a 7 that blur made of a 1 only a little, so the 1's odds are some times that doubt. */
const ONE_AS_SEVEN = 2
/** A 1 that no look saw may cast doubt on a 7, but takes its place only on other evidence. */
const LEAST_KEPT = 0.55

const chanceOfSeven = (step?: Step) => step?.[0][0] === '7' ? step[0][1] : 0

/** The same reading, in which a 7 may be a blurred 1. */
export const allowingBlurredOnes = (reading: Reading): Reading => ({
  ...reading,
  steps: reading.steps.flatMap((step, index, steps): Step[] => {
    const chance = chanceOfSeven(step)
    if (!chance) {
      return [step]
    }
    const kept = chance * Math.max(LEAST_KEPT, 1 / (1 + ONE_AS_SEVEN * (1 - chance)))
    // A digit that runs over two steps is decided once, in the clearer.
    const isClearest = chanceOfSeven(steps[index - 1]) < chance && chanceOfSeven(steps[index + 1]) <= chance
    return isClearest ? [[['7', kept], ['1', chance - kept], ...step.slice(1)]] : []
  }),
})

const mayBeOne = (step: Step = []) => step.some(([character, chance]) => character === '1' && chance > SOME_CHANCE)

/** The same reading, in which each 1 may be followed by another. */
export const allowingMergedOnes = (reading: Reading, chance: number): Reading => ({
  ...reading,
  steps: reading.steps.flatMap((step, index, steps): Step[] =>
    step[0][0] === '1' && !mayBeOne(steps[index + 1]) ? [step, [['', 1]], [['', 1], ['1', chance]]] : [step]),
})
