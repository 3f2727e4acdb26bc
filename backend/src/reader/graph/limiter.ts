import { median } from 'es-toolkit'
import { CLEARANCE, colourDistance, findLevelLines, LINE_LENGTH } from '@/reader/graph/levelLines'
import { type Box, centreX, centreY, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import type { Raster } from '@/reader/image/raster'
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

/** The strip in which a line is followed. Lengths are in heights of a line of text. */
const TRACE = { columnsPerHeight: 16, rowsPerHeight: 20, reach: 12, halfHeight: 0.8 }
const CLEARANCE_ROWS = CLEARANCE * TRACE.rowsPerHeight
/** From the line's upper edge to its middle. */
const HALF_LINE_ROWS = 1.2
/** The line ends where its contrast falls to this share. */
const END_CONTRAST = 0.4
/** A shorter dip is the limiter's colour blending with a gear's. */
const GAP_COLUMNS = 3
const MAX_CANDIDATES = 4

/** Where, going down a column near the strip's middle, the colour first changes by half of its greatest change. */
const upperEdgeRow = (strip: Raster, column: number): number => {
  const firstRow = Math.floor(strip.height / 2) - 2 * CLEARANCE_ROWS
  const above = firstRow * strip.width + column
  const changes = Array.from({ length: 3 * CLEARANCE_ROWS }, (_, row) =>
    colourDistance(strip, above + row * strip.width, above),
  )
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

/**
 * Follows a roughly found line to both its ends. Only what is above it counts, since the gears' lines crowd it from
 * below.
 */
const trace = (screen: Screen, line: Box, textHeight: number): Limiter => {
  const region = grow(
    { ...line, top: centreY(line), bottom: centreY(line) },
    TRACE.reach * textHeight,
    TRACE.halfHeight * textHeight,
  )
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
  for (const line of findLevelLines(screen, textHeight)
    .filter((found) => !holds(sliders, found))
    .slice(0, MAX_CANDIDATES)) {
    const limiter = trace(screen, line, textHeight)
    if (limiter.right - limiter.left >= LINE_LENGTH.min * textHeight) {
      yield limiter
    }
  }
}
