import { areaOf, type Box, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import type { Screen } from '@/reader/screen'

/** With this many pixels to the panel's pitch, an outline is one to four thick. */
const PITCH_PX = 14
const CARD_SIDE_PX = { min: 3.5 * PITCH_PX, max: 17 * PITCH_PX }
const MAX_PIXELS = 400_000
/** A rectangle this much fainter than another is no rival to it. */
const RIVAL_CONTRAST = 0.6
/** A rectangle that holds one this much smaller goes round more than one card. */
const PART_AREA = 0.65
/**
 * A rounded corner ends a side this far short of the next one. A line is followed over a break of the same size, so
 * the gaps between cards run on across the grid, and only an outline ends at a card's corners.
 */
const CORNER_PX = 8
/** How far a line's sides are looked for. */
const FLANK_PX = 4
/** How far a line's colour must stand out from both its sides, out of 255, and along what share of its length. */
const MIN_CONTRAST = 24
const MIN_COVERAGE = 0.55
const MAX_LINES = 40

/**
 * Weights that measure yellow, magenta and cyan, and their opposites. Black, white and glare count for nothing in any
 * of them.
 */
const TINTS = [[0.5, 0.5, -1], [0.5, -1, 0.5], [-1, 0.5, 0.5]].flatMap((tint) => [tint, tint.map((weight) => -weight)])
/**
 * Both games' outlines have a dark line, which is all that a grey photo keeps. Its weights are low, so that the paler
 * gaps drop out.
 */
const DARKNESS = [-0.1, -0.1, -0.1]

const { abs, max, min } = Math

/** How much of one colour each pixel has. */
interface Tinted {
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
const tintOf = ({ width, height, data }: Raster, [red, green, blue]: number[]): Tinted => {
  const values = new Float32Array(width * height)
  for (let i = 0, at = 0; i < values.length; i++, at += CHANNELS) {
    values[i] = red * data[at] + green * data[at + 1] + blue * data[at + 2]
  }
  return { values, width, height }
}

/** How far a pixel, or the next one, stands above both sides of a thin line. `step` leads across the line. */
const ridgeAt = (values: Float32Array, at: number, step: number): number => {
  const before = min(values[at - step], values[at - (FLANK_PX - 1) * step])
  const after = min(values[at + 2 * step], values[at + FLANK_PX * step])
  return max(values[at], values[at + step]) - max(before, after)
}

const linesInRow = ({ values, width }: Tinted, y: number): LevelLine[] => {
  const lines: LevelLine[] = []
  let left = 0
  let right = 0
  let count = 0
  let sum = 0
  for (let x = 0; x <= width + CORNER_PX; x++) {
    const ridge = x < width ? ridgeAt(values, y * width + x, width) : 0
    if (ridge > MIN_CONTRAST) {
      left = count ? left : x
      right = x
      count++
      sum += ridge
    } else if (count && x - right > CORNER_PX) {
      if (right - left > CARD_SIDE_PX.min && right - left < CARD_SIDE_PX.max && count > MIN_COVERAGE * (right - left)) {
        lines.push({ y, left, right, contrast: sum / (right - left) })
      }
      count = 0
      sum = 0
    }
  }
  return lines
}

const isSameLine = (a: LevelLine, b: LevelLine): boolean =>
  abs(a.y - b.y) < FLANK_PX && max(abs(a.left - b.left), abs(a.right - b.right)) < CORNER_PX

/** The clearest thin level lines that are as long as a card's side. */
const levelLines = (tinted: Tinted): LevelLine[] => {
  const rows = Array.from({ length: tinted.height - 2 * FLANK_PX }, (_, row) =>
    linesInRow(tinted, row + FLANK_PX),
  )
  const lines = rows.flat().sort((a, b) => b.contrast - a.contrast)
  return lines
    .filter((line, index) => lines.findIndex((other) => isSameLine(line, other)) === index)
    .slice(0, MAX_LINES)
}

/**
 * The clearest thin plumb line from `top` to `bottom` within a corner's reach of `nearX`. With none, its contrast is 0.
 */
const plumbLine = (
  { values, width }: Tinted,
  nearX: number,
  top: number,
  bottom: number,
): { x: number, contrast: number } => {
  let best = { x: nearX, contrast: 0 }
  for (let x = max(FLANK_PX, nearX - CORNER_PX); x <= min(width - FLANK_PX - 1, nearX + CORNER_PX); x++) {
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

interface Ring extends Box {
  contrast: number
}

const ringsIn = (tinted: Tinted): Ring[] => {
  const lines = levelLines(tinted)
  return lines.flatMap((top) => lines.flatMap((bottom) => {
    const height = bottom.y - top.y
    // Something may hide one corner, such as FH5's scroll arrow.
    const sharesAnEnd = Math.abs(top.left - bottom.left) <= CORNER_PX || Math.abs(top.right - bottom.right) <= CORNER_PX
    if (height < CARD_SIDE_PX.min || height > CARD_SIDE_PX.max || !sharesAnEnd) {
      return []
    }
    return [top, bottom].flatMap((level) => {
      const [left, right] = [level.left, level.right].map((x) => plumbLine(tinted, x, top.y, bottom.y))
      const contrast = Math.min(top.contrast, bottom.contrast, left.contrast, right.contrast)
      return contrast > 0 ? { left: left.x, top: top.y, right: right.x, bottom: bottom.y, contrast } : []
    })
  }))
}

/** One ring for each card: the clearest of those that go round it alone. */
const onePerCard = (rings: Ring[]): Ring[] => {
  const isAroundSeveral = (ring: Ring) =>
    rings.some(
      (part) =>
        holds(ring, part) && areaOf(part) < PART_AREA * areaOf(ring) && part.contrast > RIVAL_CONTRAST * ring.contrast,
    )
  const single = rings.filter((ring) => !isAroundSeveral(ring)).sort((a, b) => b.contrast - a.contrast)
  return single.filter(
    (ring, index) => !single.slice(0, index).some((clearer) => holds(grow(clearer, -CORNER_PX), ring)),
  )
}

/**
 * The card-sized rectangles in a region that are drawn in a thin line of one colour, whichever that is, clearest first.
 * There is more than one when the gaps between cards look as much like an outline as the selection does.
 */
export const findOutlines = (screen: Screen, region: Box, pitch: number): Box[] => {
  const zoom = Math.min(PITCH_PX / pitch, Math.sqrt(MAX_PIXELS / areaOf(region)))
  const patch = screen.patch(region, widthOf(region) * zoom, heightOf(region) * zoom)
  const coloured = TINTS.flatMap((tint) => ringsIn(tintOf(patch, tint)))
  const rings = onePerCard(coloured.length ? coloured : ringsIn(tintOf(patch, DARKNESS)))
  const toX = (x: number) => region.left + (x + 1) * widthOf(region) / patch.width
  const toY = (y: number) => region.top + (y + 1) * heightOf(region) / patch.height
  return rings
    .filter(({ contrast }) => contrast > RIVAL_CONTRAST * rings[0].contrast)
    .map(({ left, top, right, bottom }) => ({ left: toX(left), top: toY(top), right: toX(right), bottom: toY(bottom) }))
}
