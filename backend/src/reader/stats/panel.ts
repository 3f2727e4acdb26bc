import { clamp, maxBy, median } from 'es-toolkit'
import { joinLines, locate } from '@/reader/header/lines'
import { type Box, centreY, enclose, grow, heightOf, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import { FEWEST_ROWS, type Mode, PANEL_ROWS, placeOf, type PanelRow, VALUE_AFTER_LABEL } from '@/reader/stats/rows'

/** The size of a pitch, in pixels, at which a closer look finds text best. */
export const DETECTED_PITCH_PX = 44

/** The width of a garage's panel, in pitches, as are the sizes that follow. */
export const USUAL_WIDTH = 6.2
const MAX_WIDTH = 18
const USUAL_VALUE_WIDTH = 2.4
const RAGGED_WIDTH = 7
const TEXT_HEIGHT = { min: 0.35, max: 0.85 }
const EDGE_TOLERANCE = 0.4
/** In box heights. Words, or a number's thousands, can be detected apart. The gap in a scrolling title is wider. */
export const WORD_GAP = 0.3

/** A label or a value that says which row it is in. */
export interface NamedCell {
  row: PanelRow
  isLabel: boolean
  reading: Reading
}

/** The rows that were recognised in one column of a panel. */
export interface Column {
  mode: Mode
  cells: NamedCell[]
}

/** The table of a car's specs or ratings. */
export interface Panel {
  mode: Mode
  /** Around the rows. */
  box: Box
  /** From one row to the next. Everything else on the screen is measured in this. */
  pitch: number
  /** Where each row's value is, or must be. */
  values: Partial<Record<PanelRow, Box>>
}

/** Whether a box is high enough to be a line of text, and not a speck. */
export const isText = (box: Box, pitch: number): boolean => heightOf(box) > TEXT_HEIGHT.min * pitch

/**
 * Blurred text is detected with too much room around it, which shrinks it for the recogniser and lets the next row in.
 */
export const withinRow = (box: Box, pitch: number): Box =>
  grow(box, 0, Math.min(0, TEXT_HEIGHT.max * pitch - heightOf(box)) / 2)

/** The text nearest to a cell on one side of it. */
const beside = (boxes: Box[], cell: Box, side: 'left' | 'right', pitch: number): Box | undefined => {
  const gapTo = (box: Box) => (side === 'right' ? box.left - cell.right : cell.left - box.right)
  const inRow = boxes.filter(
    (box) =>
      Math.abs(centreY(box) - centreY(cell)) < pitch / 3 && gapTo(box) > -pitch / 2 && gapTo(box) < MAX_WIDTH * pitch,
  )
  return maxBy(joinLines(inRow, WORD_GAP), (box) => -gapTo(box))
}

const valueOf = (boxes: Box[], { isLabel, reading }: NamedCell, pitch: number): Box | undefined => {
  if (!isLabel) {
    return reading.box
  }
  const merged = locate(reading, VALUE_AFTER_LABEL)
  return merged ? { ...merged, right: reading.box.right } : beside(boxes, reading.box, 'right', pitch)
}

/** The most edges that line up. A row whose own text was missed offers a card's, which lines up with none. */
const linedUp = (edges: number[], pitch: number): number[] => {
  const groups = edges
    .toSorted((a, b) => a - b)
    .map((edge) => edges.filter((other) => Math.abs(other - edge) < EDGE_TOLERANCE * pitch))
  return (
    maxBy(
      groups.filter((group) => group.length > 1),
      (group) => group.length,
    ) ?? []
  )
}

/** Values end at the panel's right side. Where they start in line instead, that side is some way beyond them. */
const sidesOf = (boxes: Box[], { mode, cells }: Column, pitch: number) => {
  const values = cells.flatMap((cell) => valueOf(boxes, cell, pitch) ?? [])
  const labels = cells.flatMap(({ isLabel, reading }) =>
    isLabel ? reading.box : (beside(boxes, reading.box, 'left', pitch) ?? []),
  )
  const [labelStarts, valueStarts, valueEnds] = [
    labels.map(({ left }) => left),
    values.map(({ left }) => left),
    values.map(({ right }) => right),
  ].map((edges) => linedUp(edges, pitch))
  const known = enclose(cells.map(({ reading }) => reading.box))
  // Ratings are all of one width, so one that ends out of line was only boxed badly.
  const isRagged = mode === 'specs' && valueStarts.length > valueEnds.length
  const valuesEnd = valueEnds.length ? median(valueEnds) : known.left + USUAL_WIDTH * pitch
  const right = isRagged ? median(valueStarts) + RAGGED_WIDTH * pitch : valuesEnd
  return {
    left: labelStarts.length ? median(labelStarts) : Math.min(known.left, right - USUAL_WIDTH * pitch),
    right,
    isRagged,
  }
}

/** Lays the panel out around one of its columns. A value that was not detected gets the place where it must be. */
export const layOutPanel = (boxes: Box[], { mode, cells }: Column, pitch: number): Panel => {
  const { left, right, isRagged } = sidesOf(boxes, { mode, cells }, pitch)
  const halfHeight = median(cells.map(({ reading }) => heightOf(reading.box))) / 2

  const expected = (row: PanelRow): Box => {
    const rowsFrom = (cell: NamedCell) => placeOf(mode, row) - placeOf(mode, cell.row)
    const nearest = cells.reduce((best, cell) => Math.abs(rowsFrom(cell)) < Math.abs(rowsFrom(best)) ? cell : best)
    const y = centreY(nearest.reading.box) + rowsFrom(nearest) * pitch
    return {
      left: right - (isRagged ? RAGGED_WIDTH : USUAL_VALUE_WIDTH) * pitch,
      right,
      top: y - halfHeight,
      bottom: y + halfHeight,
    }
  }
  const valueIn = (row: PanelRow): Box => {
    const place = expected(row)
    const cell = cells.find((known) => known.row === row)
    const found
      = (cell && valueOf(boxes, cell, pitch))
        ?? boxes.find((box) => onSameLine(box, place) && Math.abs(box.right - right) < EDGE_TOLERANCE * pitch)
    if (!found || found.left > right || heightOf(found) < halfHeight) {
      return place
    }
    return {
      ...withinRow(found, pitch),
      right: isRagged ? found.right : clamp(found.right, right, right + EDGE_TOLERANCE * pitch),
    }
  }

  const rows = PANEL_ROWS[mode].filter((row, place) => place < FEWEST_ROWS || cells.some((cell) => cell.row === row))
  return {
    mode,
    pitch,
    box: { ...enclose(rows.map(expected)), left, right },
    values: Object.fromEntries(rows.map((row) => [row, valueIn(row)])),
  }
}
