import { maxBy } from 'es-toolkit'
import { type Box, centreY, grow, heightOf, widthOf } from '@/reader/image/box'
import { greyOf } from '@/reader/image/raster'
import { median } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { lengthOf, peakOf, runsWhere } from '@/reader/tuning/profile'
import type { Grid } from '@/reader/tuning/strip'

const SAMPLE_ROWS = 44
const MIN_LETTER_ROWS = 8
/** A detected box may cut into its letters above or below, and take in the bar's end at its side. */
const SLACK = 0.18
const INSET_PX = 7
/** A "text height" is this many capitals high, which is the size of box that the recogniser reads best. */
const CAPITALS_PER_TEXT_HEIGHT = 1.55
/** A row of pixels is part of the letters if it has a stroke at least this share as sharp as the sharpest. */
const STROKE_SHARE = 0.45
const STROKE_PX = 3
/** Against the capitals' height: letters that measure outside this were not truly found. */
const LETTER_HEIGHT = { min: 0.8, max: 1.4 }
/** Labels with descenders measure tallest, so the tallest quarter is left out. */
const PLAIN_LABELS = 0.75
const MAX_GROWTH = 1.25
/** In text heights from a line's middle: from just clear of its letters to as far as a knob can stand out. */
const REACH = { min: 0.42, max: 0.75, step: 0.04 }
/** The margin kept from the bar's blurred edge, in steps. */
const EDGE_STEPS = 2
const BAR_EDGE_CONTRAST = 20
const BAR_SAMPLE = { length: 10, columns: 40 }

/** The top and bottom of a box's letters. Detection's own are too loose to measure by. */
const lettersOf = (screen: Screen, detected: Box): Box => {
  const box = grow(detected, 0, SLACK * heightOf(detected))
  const unit = heightOf(box) / SAMPLE_ROWS
  const patch = screen.patch(grow(box, -INSET_PX * unit, 0), widthOf(box) / unit, SAMPLE_ROWS)
  const grey = greyOf(patch)
  const strokes = new Float32Array(SAMPLE_ROWS).map((_, y) => {
    const row = grey.subarray(y * patch.width, (y + 1) * patch.width)
    return peakOf(row.subarray(STROKE_PX).map((value, x) => Math.abs(value - row[x])))
  })
  const threshold = STROKE_SHARE * peakOf(strokes)
  const rows = maxBy(
    runsWhere({ start: 0, end: SAMPLE_ROWS }, (y) => strokes[y] > threshold),
    lengthOf,
  )
  return rows && lengthOf(rows) > MIN_LETTER_ROWS
    ? { ...box, top: box.top + rows.start * unit, bottom: box.top + rows.end * unit }
    : detected
}

/** Gives labels of one size the same true text height, each centred on its own letters. */
export const fitLabels = (screen: Screen, labels: Box[]): Box[] => {
  const letters = labels.map((label) => lettersOf(screen, label))
  const detected = median(labels.map(heightOf))
  const capitals = median(
    letters
      .map(heightOf)
      .toSorted((a, b) => a - b)
      .slice(0, Math.ceil(letters.length * PLAIN_LABELS)),
  )
  const height = Math.min(CAPITALS_PER_TEXT_HEIGHT * capitals, MAX_GROWTH * detected)
  return letters.map((box, index) => {
    const isFound = heightOf(box) > LETTER_HEIGHT.min * capitals && heightOf(box) < LETTER_HEIGHT.max * capitals
    // A descender adds to the bottom only.
    const middle = isFound ? box.top + Math.min(capitals, heightOf(box)) / 2 : centreY(labels[index])
    return { ...box, top: middle - height / 2, bottom: middle + height / 2 }
  })
}

/** How far above and below a label's middle, in text heights, there is still only the bar that it is printed on. */
export const reachOf = (screen: Screen, label: Box, { textHeight }: Grid): number => {
  const levelAt = (offset: number) => {
    const y = centreY(label) + offset * textHeight
    return median(
      greyOf(
        screen.patch(
          { left: label.right, right: label.right + BAR_SAMPLE.length * textHeight, top: y, bottom: y },
          BAR_SAMPLE.columns,
          1,
        ),
      ),
    )
  }
  const inside = levelAt(-REACH.min + REACH.step)
  const isEdge = (offset: number) =>
    [offset, -offset].some((side) => Math.abs(levelAt(side) - inside) > BAR_EDGE_CONTRAST)
  let reach = REACH.min
  while (reach < REACH.max && !isEdge(reach + EDGE_STEPS * REACH.step)) {
    reach += REACH.step
  }
  return reach
}
