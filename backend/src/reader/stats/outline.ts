import { type Box, heightOf, widthOf } from '@/reader/image/box'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import type { Screen } from '@/reader/screen'

/** Sizes here are in pixels of a patch that has this many to the panel's pitch. An outline is then one to four thick. */
const PITCH_PX = 14
const MIN_SIDE_PX = 3.5 * PITCH_PX
const MAX_SIDE_PX = 17 * PITCH_PX
/** A rounded corner ends a side this far short of the next one. */
const CORNER_PX = 8
/** Longer than the gap between two cards, so that gaps run on across the grid and only an outline ends at a card's corners. */
const BRIDGED_PX = 8
const MAX_PIXELS = 400_000
/** How far a line's colour must stand out from both its sides, out of 255. */
const MIN_CONTRAST = 24
const MIN_COVERAGE = 0.55
const MAX_LINES = 200

/** Red, green and blue weights that measure yellow, magenta and cyan. Their opposites measure blue, green and red. */
const TINTS = [[0.5, 0.5, -1], [0.5, -1, 0.5], [-1, 0.5, 0.5]].flatMap((tint) => [tint, tint.map((weight) => -weight)])

const { abs, max, min } = Math

interface Line {
  y: number
  left: number
  right: number
  contrast: number
}

interface Plane {
  values: Float32Array
  width: number
  height: number
}

const planeOf = ({ width, height, data }: Raster, [red, green, blue]: number[]): Plane => {
  const values = new Float32Array(width * height)
  for (let i = 0, at = 0; i < values.length; i++, at += CHANNELS) {
    values[i] = red * data[at] + green * data[at + 1] + blue * data[at + 2]
  }
  return { values, width, height }
}

/** How far a pixel, or the next one across, stands above both sides of a thin line. `step` leads across the line. */
const ridgeAt = (values: Float32Array, at: number, step: number): number =>
  max(values[at], values[at + step]) - max(min(values[at - step], values[at - 3 * step]), min(values[at + 2 * step], values[at + 4 * step]))

const MARGIN_PX = 4

const levelLines = ({ values, width, height }: Plane): Line[] => {
  const lines: Line[] = []
  for (let y = MARGIN_PX; y < height - MARGIN_PX; y++) {
    let left = 0
    let right = -Infinity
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
        if (right - left > MIN_SIDE_PX && right - left < MAX_SIDE_PX && count > MIN_COVERAGE * (right - left)) {
          lines.push({ y, left, right, contrast: sum / (right - left) })
        }
        count = 0
        sum = 0
      }
    }
  }
  return lines.sort((a, b) => b.contrast - a.contrast).slice(0, MAX_LINES)
}

/** The strongest plumb line near `x` between two level ones. */
const plumbLine = ({ values, width }: Plane, nearX: number, top: number, bottom: number): { x: number, contrast: number } => {
  let best = { x: nearX, contrast: 0 }
  for (let x = max(MARGIN_PX, nearX - CORNER_PX); x <= min(width - MARGIN_PX - 1, nearX + CORNER_PX); x++) {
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

const ringsIn = (plane: Plane): (Box & { contrast: number })[] => {
  const lines = levelLines(plane)
  return lines.flatMap((top) => lines.flatMap((bottom) => {
    const height = bottom.y - top.y
    if (height < MIN_SIDE_PX || height > MAX_SIDE_PX || min(abs(top.left - bottom.left), abs(top.right - bottom.right)) > CORNER_PX) {
      return []
    }
    return [top, bottom].flatMap((level) => {
      const [left, right] = [level.left, level.right].map((x) => plumbLine(plane, x, top.y, bottom.y))
      const contrast = min(top.contrast, bottom.contrast, left.contrast, right.contrast)
      return contrast > 0 ? { left: left.x, top: top.y, right: right.x, bottom: bottom.y, contrast } : []
    })
  }))
}

/** The clearest rectangle in a region that is drawn in a thin line of one colour, whichever colour that is. */
export const findOutline = (screen: Screen, region: Box, pitch: number): Box | undefined => {
  const zoom = min(PITCH_PX / pitch, Math.sqrt(MAX_PIXELS / (widthOf(region) * heightOf(region))))
  const patch = screen.patch(region, widthOf(region) * zoom, heightOf(region) * zoom)
  const ring = TINTS.flatMap((tint) => ringsIn(planeOf(patch, tint))).sort((a, b) => b.contrast - a.contrast).at(0)
  const toX = (x: number) => region.left + (x + 1) * widthOf(region) / patch.width
  const toY = (y: number) => region.top + (y + 1) * heightOf(region) / patch.height
  return ring && { left: toX(ring.left), top: toY(ring.top), right: toX(ring.right), bottom: toY(ring.bottom) }
}
