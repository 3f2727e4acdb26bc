import { mean, range } from 'es-toolkit'
import { greyOf, type Raster } from '@/reader/image/raster'

export const CELL_PX = 16
/** Every other pixel, as on a chessboard. */
const SAMPLES = CELL_PX ** 2 / 2
/** Mean squared gradient below which a cell is blank wall or noise. */
const MIN_ENERGY = 15
const MIN_STRAIGHTNESS = 0.85
/** An edge is followed for this many cells each way, while it turns by less than this slope. */
const EDGE_CELLS = 3
const MAX_TURN = 0.2

/** A small square of the image that has some contrast. */
export interface Cell {
  x: number
  y: number
  /** The direction in which its edges run, in radians. */
  angle: number
  /** 1 for one straight edge, near 0 for text or texture. */
  straightness: number
  energy: number
  /** The share of the cell that its contrast covers: little for an edge, most of it for moiré. */
  spread: number
}

/** Whether a cell holds one straight edge. */
export const isStraight = ({ straightness }: Cell): boolean => straightness >= MIN_STRAIGHTNESS

/** Scharr's gradient, whose angle is true to a fraction of a degree, summed into a structure tensor. */
const measureCell = (grey: Float32Array, width: number, left: number, top: number): Cell => {
  let xx = 0
  let yy = 0
  let xy = 0
  let squares = 0
  for (let y = top; y < top + CELL_PX; y++) {
    for (let at = y * width + left + y % 2, end = at + CELL_PX; at < end; at += 2) {
      const falling = grey[at + width + 1] - grey[at - width - 1]
      const rising = grey[at - width + 1] - grey[at + width - 1]
      const dx = (3 * (falling + rising) + 10 * (grey[at + 1] - grey[at - 1])) / 32
      const dy = (3 * (falling - rising) + 10 * (grey[at + width] - grey[at - width])) / 32
      xx += dx * dx
      yy += dy * dy
      xy += dx * dy
      squares += (dx * dx + dy * dy) * (dx * dx + dy * dy)
    }
  }
  return {
    x: left + CELL_PX / 2,
    y: top + CELL_PX / 2,
    angle: Math.atan2(2 * xy, xx - yy) / 2 + Math.PI / 2,
    straightness: Math.hypot(xx - yy, 2 * xy) / (xx + yy),
    energy: (xx + yy) / SAMPLES,
    spread: (xx + yy) ** 2 / squares / SAMPLES,
  }
}

/**
 * In an enlarged or coarse photo a slanting edge is a staircase, whose cells are mostly level. So each straight cell
 * takes the mean direction of those that carry its edge on.
 */
const alongEdges = (cells: Cell[], width: number): Cell[] => {
  const straight = new Map(cells.filter(isStraight).map((cell) => [cell.y * width + cell.x, cell]))
  return cells.map((cell) => {
    if (!isStraight(cell)) {
      return cell
    }
    const turns = range(-EDGE_CELLS, EDGE_CELLS + 1).flatMap((step) => {
      const [x, y] = [Math.cos(cell.angle), Math.sin(cell.angle)].map((share) => CELL_PX * Math.round(step * share))
      const turn = Math.tan((straight.get((cell.y + y) * width + cell.x + x)?.angle ?? NaN) - cell.angle)
      return Math.abs(turn) < MAX_TURN ? turn : []
    })
    return { ...cell, angle: cell.angle + mean(turns) }
  })
}

/** Every cell of the image that is not blank. */
export const findCells = (image: Raster): Cell[] => {
  const grey = greyOf(image)
  const cells: Cell[] = []
  for (let top = 1; top + CELL_PX < image.height; top += CELL_PX) {
    for (let left = 1; left + CELL_PX < image.width; left += CELL_PX) {
      cells.push(measureCell(grey, image.width, left, top))
    }
  }
  return alongEdges(cells.filter((cell) => cell.energy >= MIN_ENERGY), image.width)
}
