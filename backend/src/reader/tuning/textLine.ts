import { type Box, centreY, grow, heightOf, widthOf } from '@/reader/image/box'
import { greyOf } from '@/reader/image/raster'
import { bestBy, median } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { lengthOf, peakOf, runsWhere } from '@/reader/tuning/profile'
import type { Grid } from '@/reader/tuning/strip'

const SAMPLE_ROWS = 32
/** A "text height" is this many capitals high, which is the size of box that the recogniser reads best. */
const CAPITALS_PER_TEXT_HEIGHT = 1.55
/** A row of pixels is part of the letters if it has a stroke at least this share as sharp as the sharpest. */
const STROKE_SHARE = 0.45
const STROKE_PX = 3
/** In text heights from a line's middle: from just clear of its letters to as far as a knob can stand out. */
const REACH = { min: 0.42, max: 0.75, step: 0.04 }
/** The margin kept from the bar's blurred edge, in steps. */
const EDGE_STEPS = 2
const BAR_EDGE_CONTRAST = 20
const BAR_SAMPLE = { length: 10, columns: 40 }

/** The top and bottom of a box's letters. Detection's own are too loose to measure by. */
const lettersOf = (screen: Screen, box: Box): Box => {
  const unit = heightOf(box) / SAMPLE_ROWS
  const patch = screen.patch(grow(box, -unit, 0), widthOf(box) / unit, SAMPLE_ROWS)
  const grey = greyOf(patch)
  const strokes = new Float32Array(SAMPLE_ROWS).map((_, y) => {
    const row = grey.subarray(y * patch.width, (y + 1) * patch.width)
    return peakOf(row.subarray(STROKE_PX).map((value, x) => Math.abs(value - row[x])))
  })
  const threshold = STROKE_SHARE * peakOf(strokes)
  const rows = bestBy(runsWhere({ start: 0, end: SAMPLE_ROWS }, (y) => strokes[y] > threshold), lengthOf)
  return rows && lengthOf(rows) > SAMPLE_ROWS / 4 ? { ...box, top: box.top + rows.start * unit, bottom: box.top + rows.end * unit } : box
}

/** Gives labels of one size the same true text height, each centred on its own letters. */
export const fitLabels = (screen: Screen, labels: Box[]): Box[] => {
  const letters = labels.map((label) => lettersOf(screen, label))
  const detected = median(labels.map(heightOf))
  const capitals = median(letters.map(heightOf).toSorted((a, b) => a - b).slice(0, Math.ceil(letters.length * 0.75)))
  const height = Math.min(CAPITALS_PER_TEXT_HEIGHT * capitals, 1.25 * detected)
  return letters.map((box, index) => {
    // A descender adds to the bottom only. Where the letters are much taller than the rest, they were not found.
    const middle = heightOf(box) < 1.4 * capitals && heightOf(box) > 0.8 * capitals ? box.top + Math.min(capitals, heightOf(box)) / 2 : centreY(labels[index])
    return { ...box, top: middle - height / 2, bottom: middle + height / 2 }
  })
}

/** How far above and below a label's middle, in text heights, there is still only the bar that it is printed on. */
export const reachOf = (screen: Screen, label: Box, { textHeight }: Grid): number => {
  const levelAt = (offset: number) => {
    const y = centreY(label) + offset * textHeight
    return median(greyOf(screen.patch({ left: label.right, right: label.right + BAR_SAMPLE.length * textHeight, top: y, bottom: y }, BAR_SAMPLE.columns, 1)))
  }
  const inside = levelAt(-REACH.min + REACH.step)
  const isEdge = (offset: number) => [offset, -offset].some((side) => Math.abs(levelAt(side) - inside) > BAR_EDGE_CONTRAST)
  let reach = REACH.min
  while (reach < REACH.max && !isEdge(reach + EDGE_STEPS * REACH.step)) {
    reach += REACH.step
  }
  return reach
}
