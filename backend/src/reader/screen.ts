import type { PhotoBox } from '@ctc/contract'
import type { Box } from '@/reader/image/box'
import type { View } from '@/reader/image/plane'
import type { Raster } from '@/reader/image/raster'
import type { Reading } from '@/reader/ocr/reading'

/**
 * How a box is shown to the recogniser. `skim` shrinks it, which is cheaper and enough for words.
 * `second` differs from `plain` in margin, width and tone, so the two seldom make the same mistake.
 * `wide` enlarges it until the narrowest characters stand apart. `soft` and `softer` undo a blur of two sizes.
 * `asTaken` is the only one that leaves a shake in.
 */
export type Look = 'skim' | 'plain' | 'second' | 'wide' | 'soft' | 'softer' | 'asTaken'

/** Something that a parser found. `unread` is the place of a row that it expected and could not read. */
export interface Finding {
  kind: 'heading' | 'row' | 'track' | 'knob' | 'value' | 'padlock' | 'unread'
  box: Box
  text?: string
}

/**
 * A photographed screen, turned upright and straightened so that its rows are level and its columns plumb.
 * Coordinates are about the size of the photo's pixels, from its centre. This is all that a page's parser knows of the
 * photo.
 */
export interface Screen {
  bounds: Box
  /** Where text was detected, top to bottom. A box is about 1.7 times as high as its capitals. */
  boxes: Box[]
  view: View
  /** The share of the picture's level that flicker had taken, in bands that have been divided out. */
  bandDepth: number
  /** Whether a shake is undone for reading. */
  isShaken: boolean
  /** Recognises any boxes, detected or not. The cost follows their total length, and a repeat is free. */
  read(boxes: Box[], look?: Look): Promise<Reading[]>
  /** Detects again in one region, enlarged `zoom` times, for text that was missed or run together. */
  findText(region: Box, zoom: number, inLinearLight?: boolean): Promise<Box[]>
  /** Whether all of a box lies inside the photo's frame. */
  shows(box: Box): boolean
  /** Where a box lies in the photo, for a field's `box`. */
  placeInPhoto(box: Box): PhotoBox
  /** Records a finding, for the picture that explains a readout and for the search for what spoiled the photo. */
  note(finding: Finding): void
  /** All that was noted so far. */
  findings: Finding[]
  /** The region's pixels, resampled to the given size. */
  patch: (region: Box, width: number, height: number) => Raster
  /** The same as the networks see them, which is with any shake undone. That is slow, and loses the colours. */
  print(region: Box, width: number, height: number, isRough?: boolean): Raster
}
