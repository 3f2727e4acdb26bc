import type { BySlider, Candidate, Fields, NumberField, PageType, SliderKey } from '@ctc/contract'

/** Several shots as one readout. */
export interface MergedReadout {
  /** The pages that it holds, in the game's order. */
  pages: PageType[]
  fields: Fields
  locked: SliderKey[]
  /** Rows that were not read on a page that has changed, so that what was known of them no longer holds. */
  unread: SliderKey[]
  candidates: Candidate[]
  /** The listed car that the player confirmed, or else a trusted match. */
  listed?: Candidate
  /** True when the only stats shots show ratings, which have no power or weight. */
  ratingsOnly: boolean
  /** Older readings of a slider, whose knobs can pin its range. */
  earlier: BySlider<NumberField[]>
  /** Shots, by their index, of another `car` (left out) or at another `pi` (kept). */
  mismatches: { index: number, pageType: PageType, kind: 'car' | 'pi' }[]
}
