import type { Range } from '@ctc/contract'
import { CHANNELS, type Raster } from '@/reader/image/raster'

/** A rounded corner ends a side this far short of the next one. */
export const CORNER_PX = 8
/**
 * Wider than the gap between two cards, so that gaps run on across the grid and only an outline ends at a card's
 * corners.
 */
const BRIDGED_PX = 8
/** How far a line's sides are looked for. */
const REACH_PX = 4
/** How far a line's colour must stand out from both its sides, out of 255, and along what share of its length. */
const MIN_CONTRAST = 24
const MIN_COVERAGE = 0.55
const MAX_LINES = 40

const { abs, max, min } = Math

/** How much of one colour each pixel has. */
export interface Plane {
  values: Float32Array
  width: number
  height: number
}

interface LevelLine {
  y: number
  left: number
  right: number
  contrast: number
}

/** Each pixel's red, green and blue, weighted and summed. */
export const planeOf = ({ width, height, data }: Raster, [red, green, blue]: number[]): Plane => {
  const values = new Float32Array(width * height)
  for (let i = 0, at = 0; i < values.length; i++, at += CHANNELS) {
    values[i] = red * data[at] + green * data[at + 1] + blue * data[at + 2]
  }
  return { values, width, height }
}

/** How far a pixel, or the next one, stands above both sides of a thin line. `step` leads across the line. */
const ridgeAt = (values: Float32Array, at: number, step: number): number => {
  const before = min(values[at - step], values[at - (REACH_PX - 1) * step])
  const after = min(values[at + 2 * step], values[at + REACH_PX * step])
  return max(values[at], values[at + step]) - max(before, after)
}

const linesInRow = ({ values, width }: Plane, y: number, length: Range): LevelLine[] => {
  const lines: LevelLine[] = []
  let left = 0
  let right = 0
  let count = 0
  let sum = 0
  for (let x = 0; x <= width + BRIDGED_PX; x++) {
    const ridge = x < width ? ridgeAt(values, y * width + x, width) : 0
    if (ridge > MIN_CONTRAST) {
      left = count ? left : x
      right = x
      count++
      sum += ridge
    } else if (count && x - right > BRIDGED_PX) {
      if (right - left > length.min && right - left < length.max && count > MIN_COVERAGE * (right - left)) {
        lines.push({ y, left, right, contrast: sum / (right - left) })
      }
      count = 0
      sum = 0
    }
  }
  return lines
}

const isSameLine = (a: LevelLine, b: LevelLine): boolean =>
  abs(a.y - b.y) < REACH_PX && max(abs(a.left - b.left), abs(a.right - b.right)) < CORNER_PX

/** The clearest thin level lines of a given length. */
export const levelLines = (plane: Plane, length: Range): LevelLine[] => {
  const rows = Array.from({ length: plane.height - 2 * REACH_PX }, (_, row) =>
    linesInRow(plane, row + REACH_PX, length),
  )
  const lines = rows.flat().sort((a, b) => b.contrast - a.contrast)
  return lines
    .filter((line, index) => lines.findIndex((other) => isSameLine(line, other)) === index)
    .slice(0, MAX_LINES)
}

/**
 * The clearest thin plumb line from `top` to `bottom` within a corner's reach of `nearX`. With none, its contrast is 0.
 */
export const plumbLine = (
  { values, width }: Plane,
  nearX: number,
  top: number,
  bottom: number,
): { x: number, contrast: number } => {
  let best = { x: nearX, contrast: 0 }
  for (let x = max(REACH_PX, nearX - CORNER_PX); x <= min(width - REACH_PX - 1, nearX + CORNER_PX); x++) {
    let count = 0
    let sum = 0
    for (let y = top; y < bottom; y++) {
      const ridge = ridgeAt(values, y * width + x, 1)
      count += ridge > MIN_CONTRAST ? 1 : 0
      sum += max(0, ridge)
    }
    if (count > MIN_COVERAGE * (bottom - top) && sum / (bottom - top) > best.contrast) {
      best = { x, contrast: sum / (bottom - top) }
    }
  }
  return best
}
