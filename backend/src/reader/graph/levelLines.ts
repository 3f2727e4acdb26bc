import { findBlobs } from '@/reader/image/blobs'
import { type Box, enclose, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import type { Screen } from '@/reader/screen'

/** Lengths are in heights of a line of text, which is the only scale that a photo gives. */
const SEARCH = { margin: 4, columnsPerHeight: 3, rowsPerHeight: 12, maxRows: 1000, maxColumns: 500 }
export const LINE_LENGTH = { min: 3, max: 32 }
/** How far from a line's middle its surroundings are sampled. */
export const CLEARANCE = 0.25
/** A line must hold for this many columns to either side, in groups of three. */
const RUN_COLUMNS = 4
const MIN_CONTRAST = 35
/** A TV's moiré passes the lower bar, and can join the limiter to its surroundings. */
const VIVID_CONTRAST = 75
/** The limiter is the one coloured line among white and grey ones, so hue counts for more than brightness. */
const BRIGHTNESS_WEIGHT = 0.25

/** How far apart two of a raster's pixels are in hue, plus a share of how far in brightness. */
export const colourDistance = (
  { data }: Raster,
  first: number,
  second: number,
  brightnessWeight = BRIGHTNESS_WEIGHT,
): number => {
  const red = data[first * CHANNELS] - data[second * CHANNELS]
  const green = data[first * CHANNELS + 1] - data[second * CHANNELS + 1]
  const blue = data[first * CHANNELS + 2] - data[second * CHANNELS + 2]
  return (
    Math.max(red, green, blue)
    - Math.min(red, green, blue)
    + (brightnessWeight * Math.abs(red + green + blue)) / CHANNELS
  )
}

/** How much each pixel differs from both the pixel `rows` above it and the one `rows` below. */
const levelLineMap = (raster: Raster, rows: number): Float32Array => {
  const map = new Float32Array(raster.width * raster.height)
  const offset = rows * raster.width
  for (let at = offset; at < map.length; at++) {
    map[at] = colourDistance(raster, at, at - offset)
    map[at - offset] = Math.min(map[at - offset], map[at])
  }
  return map.fill(0, -offset)
}

/**
 * Keeps what runs level for some way. That drops the gears' slanting lines, and closes the gaps where they lie over the
 * limiter.
 */
const keepLongRuns = (map: Float32Array): Float32Array => {
  const kept = new Float32Array(map.length)
  for (let at = RUN_COLUMNS; at < map.length - RUN_COLUMNS; at++) {
    let weakest = Infinity
    for (let part = at - RUN_COLUMNS + 1; part < at + RUN_COLUMNS && weakest > MIN_CONTRAST; part += 3) {
      weakest = Math.min(weakest, Math.max(map[part - 1], map[part], map[part + 1]))
    }
    kept[at] = weakest
  }
  return kept
}

/** Thin level lines, the most vivid first. */
export const findLevelLines = (screen: Screen, textHeight: number): Box[] => {
  const region = grow(enclose(screen.boxes), SEARCH.margin * textHeight)
  const columns = Math.min(SEARCH.maxColumns, widthOf(region) / textHeight * SEARCH.columnsPerHeight)
  const rows = Math.min(SEARCH.maxRows, heightOf(region) / textHeight * SEARCH.rowsPerHeight)
  const raster = screen.patch(region, columns, rows)
  const toScreen = chain(
    shift(region.left, region.top),
    scale(widthOf(region) / raster.width, heightOf(region) / raster.height),
  )
  const map = keepLongRuns(levelLineMap(raster, CLEARANCE * SEARCH.rowsPerHeight))
  return [VIVID_CONTRAST, MIN_CONTRAST]
    .flatMap((threshold) => findBlobs(map, raster.width, threshold).sort((a, b) => b.mass / b.area - a.mass / a.area))
    .map((blob) => projectBox(toScreen, blob))
    .filter(
      (line) =>
        widthOf(line) >= LINE_LENGTH.min * textHeight
        && widthOf(line) <= LINE_LENGTH.max * textHeight
        && heightOf(line) < textHeight,
    )
    .filter((line, index, lines) => !lines.slice(0, index).some((likelier) => holds(grow(likelier, textHeight), line)))
}
