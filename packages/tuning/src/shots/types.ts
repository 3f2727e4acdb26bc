import type { BySlider, Candidate, Fields, NumberField, PageType, SliderKey } from '@ctc/contract'

/** Several shots as one readout. */
export interface MergedReadout {
  /** The pages that it holds, in the game's order. */
  pages: PageType[]
  fields: Fields
  locked: SliderKey[]
  candidates: Candidate[]
  /** True when the only stats shots show ratings, which have no power or weight. */
  ratingsOnly: boolean
  /** Older readings of a slider, whose knobs can pin its range. */
  earlier: BySlider<NumberField[]>
  /** Shots, by their index, of another `car` (left out) or at another `pi` (kept). */
  mismatches: { index: number, pageType: PageType, kind: 'car' | 'pi' }[]
}
