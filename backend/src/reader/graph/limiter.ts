import { findBlobs } from '@/reader/image/blobs'
import { type Box, centreX, centreY, enclose, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import { median } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'

/** The line across the top of the gear graph, where the engine runs out of revs. It spans the whole speed axis. */
export interface Limiter {
  left: number
  right: number
  /** Its height at `left`, and what straightening left of its tilt. */
  y: number
  slope: number
  /** The height of a line of text on its screen. */
  textHeight: number
}

/** Lengths are in heights of a line of text, which is the only scale that a photo gives. */
const SEARCH = { margin: 10, columnsPerHeight: 3, rowsPerHeight: 12, maxRows: 1000, maxColumns: 500 }
const TRACE = { columnsPerHeight: 16, rowsPerHeight: 20, reach: 12, halfHeight: 0.8 }
const LENGTH = { min: 3, max: 32 }
/** How far from the line's middle its surroundings are sampled. */
const CLEARANCE = 0.25
const CLEARANCE_ROWS = CLEARANCE * TRACE.rowsPerHeight
const HALF_LINE_ROWS = 1.2
const RUN_COLUMNS = 4
const MIN_CONTRAST = 35
/** A TV's moiré passes the lower bar, and can join the limiter to its surroundings. */
const VIVID_CONTRAST = 75
/** The limiter is the one coloured line among white and grey ones, so hue counts for more than brightness. */
const BRIGHTNESS_WEIGHT = 0.25
/** The line ends where its contrast falls to this share. */
const END_CONTRAST = 0.4
/** A shorter dip is the limiter's colour blending with a gear's. */
const GAP_COLUMNS = 3
const MAX_CANDIDATES = 4

const colourDistance = ({ data }: Raster, first: number, second: number, brightnessWeight: number): number => {
  const red = data[first * CHANNELS] - data[second * CHANNELS]
  const green = data[first * CHANNELS + 1] - data[second * CHANNELS + 1]
  const blue = data[first * CHANNELS + 2] - data[second * CHANNELS + 2]
  return Math.max(red, green, blue) - Math.min(red, green, blue) + brightnessWeight * Math.abs(red + green + blue) / CHANNELS
}

/** How much each pixel differs from both the pixel `rows` above it and the one `rows` below. */
const levelLineMap = (raster: Raster, rows: number): Float32Array => {
  const map = new Float32Array(raster.width * raster.height)
  const offset = rows * raster.width
  for (let at = offset; at < map.length - offset; at++) {
    map[at] = Math.min(colourDistance(raster, at, at - offset, BRIGHTNESS_WEIGHT), colourDistance(raster, at, at + offset, BRIGHTNESS_WEIGHT))
  }
  return map
}

/** Keeps what runs level for some way. That drops the gears' slanting lines, and closes the gaps where they lie over the limiter. */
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
const findLevelLines = (screen: Screen, textHeight: number): Box[] => {
  const region = grow(enclose(screen.boxes), SEARCH.margin * textHeight)
  const columns = Math.min(SEARCH.maxColumns, widthOf(region) / textHeight * SEARCH.columnsPerHeight)
  const rows = Math.min(SEARCH.maxRows, heightOf(region) / textHeight * SEARCH.rowsPerHeight)
  const raster = screen.patch(region, columns, rows)
  const toScreen = chain(shift(region.left, region.top), scale(widthOf(region) / raster.width, heightOf(region) / raster.height))
  const map = keepLongRuns(levelLineMap(raster, CLEARANCE * SEARCH.rowsPerHeight))
  return [VIVID_CONTRAST, MIN_CONTRAST]
    .flatMap((threshold) => findBlobs(map, raster.width, threshold).sort((a, b) => b.mass / b.area - a.mass / a.area))
    .map((blob) => projectBox(toScreen, blob))
    .filter((line) => widthOf(line) >= LENGTH.min * textHeight && widthOf(line) <= LENGTH.max * textHeight && heightOf(line) < textHeight)
    .filter((line, index, lines) => !lines.slice(0, index).some((likelier) => holds(grow(likelier, textHeight), line)))
}

/** Where, going down a column near the strip's middle, the colour first changes by half of its greatest change. */
const upperEdgeRow = (strip: Raster, column: number): number => {
  const firstRow = Math.floor(strip.height / 2) - 2 * CLEARANCE_ROWS
  const above = firstRow * strip.width + column
  const changes = Array.from({ length: 3 * CLEARANCE_ROWS }, (_, row) => colourDistance(strip, above + row * strip.width, above, BRIGHTNESS_WEIGHT))
  const half = Math.max(...changes, 1) / 2
  const row = changes.findIndex((change) => change >= half)
  return row > 0 ? firstRow + row - (changes[row] - half) / (changes[row] - changes[row - 1]) : firstRow
}

/** The row of the line's middle at any column, from the two halves of the columns that surely hold it. */
const fitRows = (strip: Raster, from: number, to: number) => {
  const rows = Array.from({ length: to - from }, (_, index) => upperEdgeRow(strip, from + index) + HALF_LINE_ROWS)
  const halfLength = Math.floor(rows.length / 2)
  const [leftRow, rightRow] = [median(rows.slice(0, halfLength)), median(rows.slice(halfLength))]
  return (column: number) => leftRow + (rightRow - leftRow) * ((column - from) / halfLength - 0.5)
}

/** Follows a roughly found line to both its ends. Only what is above it counts, since the gears' lines crowd it from below. */
const trace = (screen: Screen, line: Box, textHeight: number): Limiter => {
  const region = grow({ ...line, top: centreY(line), bottom: centreY(line) }, TRACE.reach * textHeight, TRACE.halfHeight * textHeight)
  const [stepX, stepY] = [textHeight / TRACE.columnsPerHeight, textHeight / TRACE.rowsPerHeight]
  const strip = screen.patch(region, widthOf(region) / stepX, heightOf(region) / stepY)
  const columnAt = (x: number) => Math.round((x - region.left) / stepX)
  const rowAt = fitRows(strip, columnAt(line.left), columnAt(line.right))
  const contrasts = Array.from({ length: strip.width }, (_, column) => {
    const at = Math.round(rowAt(column)) * strip.width + column
    return colourDistance(strip, at, at - CLEARANCE_ROWS * strip.width, 1) || 0
  })

  const floor = END_CONTRAST * median(contrasts.slice(columnAt(line.left), columnAt(line.right)))
  const middle = columnAt(centreX(line))
  const isGap = (column: number) => contrasts.slice(column, column + GAP_COLUMNS).every((contrast) => contrast < floor)
  const first = contrasts.findLastIndex((_, column) => column < middle && isGap(column)) + GAP_COLUMNS
  const last = contrasts.findIndex((_, column) => column > middle && isGap(column))
  return {
    left: region.left + first * stepX,
    right: region.left + last * stepX,
    y: region.top + (rowAt(first) + 0.5) * stepY,
    slope: (rowAt(1) - rowAt(0)) * stepY / stepX,
    textHeight,
  }
}

/** The lines outside the sliders that could be the limiter, likeliest first. */
export function* findLimiters(screen: Screen, sliders: Box): Generator<Limiter> {
  if (screen.boxes.length === 0) {
    return
  }
  const textHeight = median(screen.boxes.map(heightOf))
  for (const line of findLevelLines(screen, textHeight).filter((found) => !holds(sliders, found)).slice(0, MAX_CANDIDATES)) {
    const limiter = trace(screen, line, textHeight)
    if (limiter.right - limiter.left >= LENGTH.min * textHeight) {
      yield limiter
    }
  }
}
