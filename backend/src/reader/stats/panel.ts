import { median } from 'simple-statistics'
import { locate } from '@/reader/header/lines'
import { type Box, centreY, enclose, grow, heightOf, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { type Mode, PANEL_ROWS, type Row, rowOf, TELLING_ROWS, VALUE_AFTER_LABEL } from '@/reader/stats/rows'
import { findStacks, type Stack } from '@/reader/stats/stacks'

const MIN_KNOWN_ROWS = 3
const STACKS_TRIED = 8
const MAX_ROWS = 8
/** Sizes here are in pitches. */
const USUAL_WIDTH = 6.2
const MAX_WIDTH = 18
const USUAL_VALUE_WIDTH = 2.4
const EDGE_TOLERANCE = 0.4
/** Specs mode has these rows first, whatever follows them. */
const FIXED_ROWS = 4

/** The size of a pitch, in pixels, at which a closer look finds text best. */
export const DETECTED_PITCH_PX = 44

/** The table of a car's specs or ratings. */
export interface Panel {
  mode: Mode
  /** Around the rows. */
  box: Box
  /** From one row to the next. Everything else on the screen is measured in this. */
  pitch: number
  values: Partial<Record<Row, Box>>
}

interface Cell {
  row: Row
  isLabel: boolean
  reading: Reading
}

const orderOf = (mode: Mode): readonly Row[] => PANEL_ROWS[mode]

/** The cells of a stack that name a row of one mode, if there are enough of them to be a panel. */
const recognise = (readings: Reading[]): { mode: Mode, cells: Cell[] } | undefined => {
  const named = readings.flatMap((reading) => {
    const found = rowOf(reading.text)
    return found ? { ...found, reading } : []
  })
  return (['specs', 'ratings'] as const)
    .map((mode) => ({ mode, cells: orderOf(mode).flatMap((row) => named.find((cell) => cell.row === row) ?? []) }))
    .find(({ cells }) => cells.length >= MIN_KNOWN_ROWS && cells.some(({ row }) => TELLING_ROWS.includes(row)))
}

const pitchOf = ({ boxes }: Stack): number => {
  const steps = boxes.slice(1).map((box, index) => centreY(box) - centreY(boxes[index]))
  return median(steps.map((step) => step / Math.round(step / Math.min(...steps))))
}

/** The boxes on a cell's line to one side of it, nearest first. */
const beside = (boxes: Box[], cell: Box, side: 'left' | 'right', pitch: number): Box[] => {
  const gapTo = (box: Box) => side === 'right' ? box.left - cell.right : cell.left - box.right
  return boxes
    .filter((box) => box !== cell && Math.abs(centreY(box) - centreY(cell)) < pitch / 3 && gapTo(box) > -pitch / 2 && gapTo(box) < MAX_WIDTH * pitch)
    .sort((a, b) => gapTo(a) - gapTo(b))
}

const valueOf = (boxes: Box[], { isLabel, reading }: Cell, pitch: number): Box | undefined => {
  const merged = isLabel && locate(reading, VALUE_AFTER_LABEL)
  if (merged) {
    return { ...merged, right: reading.box.right }
  }
  return isLabel ? beside(boxes, reading.box, 'right', pitch).at(0) : reading.box
}

/** The edge that most of the boxes share, or the innermost of equals, since beyond the panel are the cards. */
const sharedEdge = (edges: number[], pitch: number): number | undefined => {
  const support = (edge: number) => edges.filter((other) => Math.abs(other - edge) < EDGE_TOLERANCE * pitch)
  const best = edges.toSorted((a, b) => a - b).map(support).sort((a, b) => b.length - a.length).at(0)
  return best && best.length > 1 ? median(best) : undefined
}

const layOut = (boxes: Box[], stack: Stack, mode: Mode, cells: Cell[]): Panel => {
  const pitch = pitchOf(stack)
  const known = enclose(cells.map(({ reading }) => reading.box))
  const found = cells.flatMap((cell) => valueOf(boxes, cell, pitch) ?? [])
  const labels = cells.flatMap(({ isLabel, reading }) => isLabel ? reading.box : beside(boxes, reading.box, 'left', pitch).slice(0, 1))
  const rightEdge = sharedEdge(found.map((box) => box.right), pitch)
  const right = rightEdge ?? (found.length > 1 ? median(found.map((box) => box.right)) + pitch : known.left + USUAL_WIDTH * pitch)
  const left = sharedEdge(labels.map((box) => box.left), pitch) ?? Math.min(known.left, right - USUAL_WIDTH * pitch)
  const halfHeight = median(cells.map(({ reading }) => heightOf(reading.box))) / 2

  const lineOf = (row: Row): Box => {
    const order = orderOf(mode)
    const rowsFrom = (cell: Cell) => order.indexOf(row) - order.indexOf(cell.row)
    const nearest = cells.reduce((best, cell) => Math.abs(rowsFrom(cell)) < Math.abs(rowsFrom(best)) ? cell : best)
    const y = centreY(nearest.reading.box) + rowsFrom(nearest) * pitch
    return { left: right - USUAL_VALUE_WIDTH * pitch, right, top: y - halfHeight, bottom: y + halfHeight }
  }
  const cellOf = (row: Row): Box => {
    const line = lineOf(row)
    const cell = cells.find((known) => known.row === row)
    const first = (cell && valueOf(boxes, cell, pitch)) ?? boxes.find((box) => onSameLine(box, line) && Math.abs(box.right - right) < EDGE_TOLERANCE * pitch)
    if (!first || first.left > right || heightOf(first) < halfHeight) {
      return line
    }
    return { ...first, right: rightEdge ? Math.max(rightEdge, Math.min(first.right, rightEdge + EDGE_TOLERANCE * pitch)) : first.right }
  }
  const rows = orderOf(mode).filter((row, index) => index < FIXED_ROWS || cells.some((cell) => cell.row === row))
  return {
    mode,
    pitch,
    box: { ...enclose(rows.map(lineOf)), left, right },
    values: Object.fromEntries(rows.map((row) => [row, cellOf(row)])),
  }
}

const findAmong = async (screen: Screen, boxes: Box[]): Promise<Panel | Box | undefined> => {
  let clue: Box | undefined
  for (const stack of findStacks(boxes).slice(0, STACKS_TRIED)) {
    const readings = await screen.read(stack.boxes.slice(0, MAX_ROWS), 'skim')
    const table = recognise(readings)
    if (table) {
      return layOut(boxes, stack, table.mode, table.cells)
    }
    if (stack.edge === 'right' && readings.filter(({ text }) => /^\d(\.\d|0)$/.test(text) || rowOf(text)?.isLabel === false).length >= 2) {
      clue ??= grow(enclose(stack.boxes), USUAL_WIDTH * pitchOf(stack), 2 * pitchOf(stack))
    }
  }
  return clue
}

/** Finds the panel by its column of labels or, failing that, of values. */
export const findPanel = async (screen: Screen): Promise<Panel | undefined> => {
  const found = await findAmong(screen, screen.boxes)
  if (!found || 'mode' in found) {
    return found
  }
  const again = await findAmong(screen, await screen.findText(found, 1))
  return again && 'mode' in again ? again : undefined
}
