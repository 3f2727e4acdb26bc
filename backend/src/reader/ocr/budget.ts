import { ReadoutError } from '@ctc/contract'
import type { Models } from '@/reader/ocr/models'
import type { Network } from '@/reader/ocr/network'

/** Work is counted in pixels of the detector's input. One of the recogniser's takes about five times as long. */
const RECOGNISER_WORK_PER_PIXEL = 5

/** About twice what a photo of the garage takes, and a quarter more than the hardest one that could be read. */
export const MAX_WORK = 8_000_000

/** The refusal of a photo that has used up its share. */
export class OverBudgetError extends ReadoutError {}

/**
 * The models for one photo, which refuse it once it has asked for more than its share of their work.
 * Work is counted and not timed, so a photo gets the same answer on any machine and under any load.
 */
export const withBudget = (models: Models): Models => {
  let workAsked = 0

  const metered = (network: Network, workPerPixel: number): Network => ({
    ...network,
    run: async (draw, width, height) => {
      workAsked += width * height * workPerPixel
      // Lines that are asked for together are all counted first, so that none runs in vain.
      await Promise.resolve()
      if (workAsked > MAX_WORK) {
        throw new OverBudgetError(
          'UNKNOWN_PAGE',
          'The photo holds too much text to search. Fill the frame with a car\'s stats or a tab of the Tune menu, '
          + 'and try again.',
        )
      }
      return network.run(draw, width, height)
    },
  })

  return {
    ...models,
    detector: metered(models.detector, 1),
    recogniser: metered(models.recogniser, RECOGNISER_WORK_PER_PIXEL),
  }
}
