import { joinLines, locate } from '@/reader/header/lines'
import { type Box, centreY, enclose, grow, heightOf, onSameLine } from '@/reader/image/box'
import { bestBy, median } from '@/reader/numbers'
import type { Cell, Column } from '@/reader/stats/cells'
import { FEWEST_ROWS, type Mode, PANEL_ROWS, placeOf, type Row, VALUE_AFTER_LABEL } from '@/reader/stats/rows'

/** The size of a pitch, in pixels, at which a closer look finds text best. */
export const DETECTED_PITCH_PX = 44

/** The width of a garage's panel, in pitches, as are the sizes that follow. */
export const USUAL_WIDTH = 6.2
const MAX_WIDTH = 18
const USUAL_VALUE_WIDTH = 2.4
const MAX_TEXT_HEIGHT = 0.85
const EDGE_TOLERANCE = 0.4
/** In box heights: a number's thousands and its unit can be detected apart. */
const WORD_GAP = 0.3

/** The table of a car's specs or ratings. */
export interface Panel {
  mode: Mode
  /** Around the rows. */
  box: Box
  /** From one row to the next. Everything else on the screen is measured in this. */
  pitch: number
  values: Partial<Record<Row, Box>>
}

/** Blurred text is detected with too much room around it, which shrinks it for the recogniser and lets the next row in. */
export const withinRow = (box: Box, pitch: number): Box => grow(box, 0, Math.min(0, MAX_TEXT_HEIGHT * pitch - heightOf(box)) / 2)

/** The text nearest to a cell on one side of it. */
const beside = (boxes: Box[], cell: Box, side: 'left' | 'right', pitch: number): Box | undefined => {
  const gapTo = (box: Box) => side === 'right' ? box.left - cell.right : cell.left - box.right
  const inRow = boxes.filter((box) => Math.abs(centreY(box) - centreY(cell)) < pitch / 3 && gapTo(box) > -pitch / 2 && gapTo(box) < MAX_WIDTH * pitch)
  return bestBy(joinLines(inRow, WORD_GAP), (box) => -gapTo(box))
}

const valueOf = (boxes: Box[], { isLabel, reading }: Cell, pitch: number): Box | undefined => {
  if (!isLabel) {
    return reading.box
  }
  const merged = locate(reading, VALUE_AFTER_LABEL)
  return merged ? { ...merged, right: reading.box.right } : beside(boxes, reading.box, 'right', pitch)
}

/** The edge that most of the boxes share. A row whose own text was missed offers a card's, which shares none. */
const sharedEdge = (edges: number[], pitch: number): number | undefined => {
  const groups = edges.toSorted((a, b) => a - b).map((edge) => edges.filter((other) => Math.abs(other - edge) < EDGE_TOLERANCE * pitch))
  const largest = bestBy(groups, (group) => group.length) ?? []
  return largest.length > 1 ? median(largest) : undefined
}

const sidesOf = (boxes: Box[], cells: Cell[], pitch: number): Pick<Box, 'left' | 'right'> => {
  const known = enclose(cells.map(({ reading }) => reading.box))
  const valueEnds = cells.flatMap((cell) => valueOf(boxes, cell, pitch)?.right ?? [])
  const labelStarts = cells.flatMap(({ isLabel, reading }) => (isLabel ? reading.box : beside(boxes, reading.box, 'left', pitch))?.left ?? [])
  const right = sharedEdge(valueEnds, pitch) ?? (valueEnds.length > 1 ? median(valueEnds) : known.left + USUAL_WIDTH * pitch)
  return { left: sharedEdge(labelStarts, pitch) ?? Math.min(known.left, right - USUAL_WIDTH * pitch), right }
}

/** Lays the panel out around one of its columns. A value that was not detected gets the place where it must be. */
export const layOutPanel = (boxes: Box[], { mode, cells }: Column, pitch: number): Panel => {
  const { left, right } = sidesOf(boxes, cells, pitch)
  const halfHeight = median(cells.map(({ reading }) => heightOf(reading.box))) / 2

  const expected = (row: Row): Box => {
    const rowsFrom = (cell: Cell) => placeOf(mode, row) - placeOf(mode, cell.row)
    const nearest = cells.reduce((best, cell) => Math.abs(rowsFrom(cell)) < Math.abs(rowsFrom(best)) ? cell : best)
    const y = centreY(nearest.reading.box) + rowsFrom(nearest) * pitch
    return { left: right - USUAL_VALUE_WIDTH * pitch, right, top: y - halfHeight, bottom: y + halfHeight }
  }
  const valueIn = (row: Row): Box => {
    const place = expected(row)
    const cell = cells.find((known) => known.row === row)
    const found = (cell && valueOf(boxes, cell, pitch)) ?? boxes.find((box) => onSameLine(box, place) && Math.abs(box.right - right) < EDGE_TOLERANCE * pitch)
    const isUsable = found && found.left < right && heightOf(found) > halfHeight
    return isUsable ? { ...withinRow(found, pitch), right: Math.max(right, Math.min(found.right, right + EDGE_TOLERANCE * pitch)) } : place
  }

  const rows = PANEL_ROWS[mode].filter((row, place) => place < FEWEST_ROWS || cells.some((cell) => cell.row === row))
  return { mode, pitch, box: { ...enclose(rows.map(expected)), left, right }, values: Object.fromEntries(rows.map((row) => [row, valueIn(row)])) }
}
