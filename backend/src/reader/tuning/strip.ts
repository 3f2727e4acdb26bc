import { maxBy } from 'es-toolkit'
import { type Box, centreY, grow, heightOf, widthOf } from '@/reader/image/box'
import { apart, type Planes, planesOf } from '@/reader/image/ground'
import { greyOf } from '@/reader/image/raster'
import { clampFast, lengthOf, median, peakOf, stretchesWhere, within } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'

/** Strips are sampled so that a text height is this many pixels, whatever the photo's size. */
const TEXT_PX = 24
/** The strip's middle row. It has as many rows above that as below. */
export const MIDDLE = 19
const STRIP_ROWS = 2 * MIDDLE + 1
/** The bar's colour is taken at these shares of its reach above and below the middle. */
const BACKGROUND_AT = [-1, -0.9, -0.8, 0.85, 1]

// Fitting a line to its label's letters.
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
/** More than glare or moiré changes a bar's colour within a text height or two. */
const OTHER_GROUND = 30
const BAR_SAMPLE = { length: 10, columns: 40 }

/** One line of a page, from its label rightwards, with the bar behind it taken away. */
export interface Strip {
  width: number
  /** Each column's background. */
  ground: Planes
  /** Each pixel's colour less its column's background, row by row. */
  difference: Planes
  /** The size of that difference. */
  ink: Float32Array
  /** The pixels as they were sampled. */
  colours: Uint8Array
  toColumn(screenX: number): number
  toBox(left: number, right: number): Box
}

/** A length in text heights, in a strip's pixels. */
export const px = (textHeights: number): number => Math.round(textHeights * TEXT_PX)

/** How far blur spreads an edge. */
export const BLUR = px(0.13)
/** Whatever is inked ends where it falls below the first share of its strength, and its core is above the second. */
export const INK_SHARE = { edge: 0.3, core: 0.7 }

/** The length of each pixel's colour. */
export const sizesOf = ([brightness, redness, blueness]: Planes): Float32Array => {
  const sizes = new Float32Array(brightness.length)
  for (let at = 0; at < sizes.length; at++) {
    sizes[at] = Math.sqrt(brightness[at] * brightness[at] + redness[at] * redness[at] + blueness[at] * blueness[at])
  }
  return sizes
}

/** Without sorting, since it runs for every column: the lowest and the highest of any four cannot be the median. */
const medianOfFive = (a: number, b: number, c: number, d: number, e: number): number => {
  const one = Math.max(Math.min(a, b), Math.min(c, d))
  const other = Math.min(Math.max(a, b), Math.max(c, d))
  return clampFast(e, Math.min(one, other), Math.max(one, other))
}

/** Takes from each pixel the median of its column's background rows, and gives those medians. */
const subtractBackground = (plane: Float32Array, width: number, rows: number[]): Float32Array => {
  const [first, second, third, fourth, fifth] = rows.map((row) => plane.slice(row * width, (row + 1) * width))
  const background = first.map((level, x) => medianOfFive(level, second[x], third[x], fourth[x], fifth[x]))
  for (let start = 0; start < plane.length; start += width) {
    for (let x = 0; x < width; x++) {
      plane[start + x] -= background[x]
    }
  }
  return background
}

/** What a page's lines have in common, in screen units. */
interface Grid {
  left: number
  textHeight: number
  /** The most columns that a strip may have. */
  columns: number
}

/** Samples the line that `label` is on. `reach` is how many text heights its bar extends above and below its middle. */
const sampleStrip = (screen: Screen, label: Box, { left, textHeight, columns }: Grid, reach: number): Strip => {
  const unit = textHeight / TEXT_PX
  const width = Math.max(1, Math.min(columns, Math.floor((screen.bounds.right - left) / unit)))
  const y = centreY(label)
  const region = { left, right: left + width * unit, top: y - STRIP_ROWS * unit / 2, bottom: y + STRIP_ROWS * unit / 2 }
  const patch = screen.patch(region, width, STRIP_ROWS)
  const difference = planesOf(patch)
  const backgroundRows = BACKGROUND_AT.map((share) => MIDDLE + Math.round(share * Math.min(MIDDLE, px(reach))))
  const ground = difference.map((plane) => subtractBackground(plane, width, backgroundRows))
  return {
    width,
    ground,
    difference,
    ink: sizesOf(difference),
    colours: patch.data,
    toColumn: (screenX) => Math.round((screenX - left) / unit),
    toBox: (from, to) => ({
      left: left + from * unit,
      right: left + to * unit,
      top: y - textHeight / 2,
      bottom: y + textHeight / 2,
    }),
  }
}

/** Whether the bar has much the same colour in each of these columns as in the one before. */
export const isOneGround = ({ ground }: Strip, columns: number[]): boolean => columns
  .map((x) => ground.map((plane) => median(within(plane, x - BLUR, x + BLUR))))
  .every((colour, index, all) => !(apart(colour, all[index - 1] ?? colour) > OTHER_GROUND))

/** The strongest ink of each column, between two rows. */
export const inkBetween = ({ ink, width }: Strip, firstRow: number, lastRow: number): Float32Array => {
  const profile = new Float32Array(width)
  for (let y = Math.max(0, firstRow); y <= Math.min(STRIP_ROWS - 1, lastRow); y++) {
    for (let x = 0; x < width; x++) {
      profile[x] = Math.max(profile[x], ink[y * width + x])
    }
  }
  return profile
}

/** The top and bottom of a box's letters. Detection's own are too loose to measure by. */
const lettersOf = (screen: Screen, detected: Box): Box => {
  const box = grow(detected, 0, SLACK * heightOf(detected))
  const unit = heightOf(box) / SAMPLE_ROWS
  const patch = screen.print(grow(box, -INSET_PX * unit, 0), widthOf(box) / unit, SAMPLE_ROWS)
  const grey = greyOf(patch)
  const strokes = new Float32Array(SAMPLE_ROWS).map((_, y) => {
    const row = grey.subarray(y * patch.width, (y + 1) * patch.width)
    return peakOf(row.subarray(STROKE_PX).map((value, x) => Math.abs(value - row[x])))
  })
  const threshold = STROKE_SHARE * peakOf(strokes)
  const rows = maxBy(
    stretchesWhere({ start: 0, end: SAMPLE_ROWS }, (y) => strokes[y] > threshold),
    lengthOf,
  )
  return rows && lengthOf(rows) > MIN_LETTER_ROWS
    ? { ...box, top: box.top + rows.start * unit, bottom: box.top + rows.end * unit }
    : detected
}

/** Gives labels of one size the same true text height, each centred on its own letters. */
const fitLabels = (screen: Screen, labels: Box[]): Box[] => {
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
const reachOf = (screen: Screen, label: Box, { textHeight }: Grid): number => {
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

/** Samples the lines of a column of labels one by one, all from the same left edge and at the same scale. */
export function* sampleStrips(screen: Screen, detected: Box[], columns: number): Generator<Strip> {
  const labels = fitLabels(screen, detected)
  const grid = { left: Math.min(...labels.map(({ left }) => left)), textHeight: heightOf(labels[0]), columns }
  for (const label of labels) {
    yield sampleStrip(screen, label, grid, reachOf(screen, label, grid))
  }
}
