import { type Box, centreY } from '@/reader/image/box'
import { CHANNELS } from '@/reader/image/raster'
import { clampFast } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'

/** Strips are sampled so that a text height is this many pixels, whatever the photo's size. */
const TEXT_PX = 24
/** The strip's middle row. It has as many rows above that as below. */
export const MIDDLE = 19
const STRIP_ROWS = 2 * MIDDLE + 1
/** The bar's colour is taken at these shares of its reach above and below the middle. */
const BACKGROUND_AT = [-1, -0.9, -0.8, 0.85, 1]
/** Colour tells a track from a bar of the same brightness, but moiré is mostly colour. */
const COLOUR_WEIGHT = 0.3
const MAX_LENGTH = 45

/** Brightness and two colour differences. */
type Planes = Float32Array[]

/** One line of a page, from its label rightwards, with the bar behind it taken away. */
export interface Strip {
  width: number
  /** Each pixel's colour less its column's background, row by row. */
  difference: Planes
  /** The size of that difference. */
  ink: Float32Array
  toColumn(screenX: number): number
  toBox(left: number, right: number): Box
}

/** A strip, and what its label says about it. */
export interface InkLine {
  strip: Strip
  labelEnd: number
  /** How strong the label's ink is. Glare fades a whole line alike, so other ink is measured against it. */
  labelInk: number
}

/** A length in text heights, in a strip's pixels. */
export const px = (textHeights: number): number => Math.round(textHeights * TEXT_PX)

/** The length of the colour at one index. */
export const sizeAt = (planes: Planes, index: number): number =>
  Math.sqrt(planes[0][index] ** 2 + planes[1][index] ** 2 + planes[2][index] ** 2)

const toPlanes = (data: Uint8Array): Planes => {
  const [brightness, redness, blueness] = [0, 1, 2].map(() => new Float32Array(data.length / CHANNELS))
  for (let i = 0, at = 0; at < data.length; i++, at += CHANNELS) {
    brightness[i] = (data[at] + data[at + 1] + data[at + 2]) / CHANNELS
    redness[i] = COLOUR_WEIGHT * (data[at] - data[at + 1])
    blueness[i] = COLOUR_WEIGHT * (data[at + 2] - (data[at] + data[at + 1]) / 2)
  }
  return [brightness, redness, blueness]
}

/** Without sorting, since it runs for every column: the lowest and the highest of any four cannot be the median. */
const medianOfFive = (a: number, b: number, c: number, d: number, e: number): number => {
  const one = Math.max(Math.min(a, b), Math.min(c, d))
  const other = Math.min(Math.max(a, b), Math.max(c, d))
  return clampFast(e, Math.min(one, other), Math.max(one, other))
}

/** Takes from each pixel the median of its column's background rows. */
const subtractBackground = (plane: Float32Array, width: number, rows: number[]) => {
  const [first, second, third, fourth, fifth] = rows.map((row) => plane.slice(row * width, (row + 1) * width))
  for (let x = 0; x < width; x++) {
    const background = medianOfFive(first[x], second[x], third[x], fourth[x], fifth[x])
    for (let at = x; at < plane.length; at += width) {
      plane[at] -= background
    }
  }
}

/** What a page's lines have in common, in screen units. */
export interface Grid {
  left: number
  textHeight: number
}

/** Samples the line that `label` is on. `reach` is how many text heights its bar extends above and below its middle. */
export const sampleStrip = (screen: Screen, label: Box, { left, textHeight }: Grid, reach: number): Strip => {
  const unit = textHeight / TEXT_PX
  const width = Math.max(1, Math.min(px(MAX_LENGTH), Math.floor((screen.bounds.right - left) / unit)))
  const y = centreY(label)
  const region = { left, right: left + width * unit, top: y - STRIP_ROWS * unit / 2, bottom: y + STRIP_ROWS * unit / 2 }
  const difference = toPlanes(screen.patch(region, width, STRIP_ROWS).data)
  const backgroundRows = BACKGROUND_AT.map((share) => MIDDLE + Math.round(share * Math.min(MIDDLE, px(reach))))
  difference.forEach((plane) => subtractBackground(plane, width, backgroundRows))
  const ink = new Float32Array(width * STRIP_ROWS)
  for (let at = 0; at < ink.length; at++) {
    ink[at] = sizeAt(difference, at)
  }
  return {
    width,
    difference,
    ink,
    toColumn: (screenX) => Math.round((screenX - left) / unit),
    toBox: (from, to) => ({
      left: left + from * unit,
      right: left + to * unit,
      top: y - textHeight / 2,
      bottom: y + textHeight / 2,
    }),
  }
}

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
