import { type Box, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import { CORNER_PX, levelLines, type Plane, planeOf, plumbLine } from '@/reader/stats/thinLines'

/** With this many pixels to the panel's pitch, an outline is one to four thick. */
const PITCH_PX = 14
const CARD_SIDE_PX = { min: 3.5 * PITCH_PX, max: 17 * PITCH_PX }
const MAX_PIXELS = 400_000
/** A rectangle this much fainter than another is no rival to it. */
const RIVAL_CONTRAST = 0.6
/** A rectangle that holds one this much smaller goes round more than one card. */
const PART_AREA = 0.65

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

interface Ring extends Box {
  contrast: number
}

const areaOf = (box: Box): number => widthOf(box) * heightOf(box)

const ringsIn = (plane: Plane): Ring[] => {
  const lines = levelLines(plane, CARD_SIDE_PX)
  return lines.flatMap((top) => lines.flatMap((bottom) => {
    const height = bottom.y - top.y
    // Something may hide one corner, such as FH5's scroll arrow.
    const sharesAnEnd = Math.abs(top.left - bottom.left) <= CORNER_PX || Math.abs(top.right - bottom.right) <= CORNER_PX
    if (height < CARD_SIDE_PX.min || height > CARD_SIDE_PX.max || !sharesAnEnd) {
      return []
    }
    return [top, bottom].flatMap((level) => {
      const [left, right] = [level.left, level.right].map((x) => plumbLine(plane, x, top.y, bottom.y))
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
  const coloured = TINTS.flatMap((tint) => ringsIn(planeOf(patch, tint)))
  const rings = onePerCard(coloured.length ? coloured : ringsIn(planeOf(patch, DARKNESS)))
  const toX = (x: number) => region.left + (x + 1) * widthOf(region) / patch.width
  const toY = (y: number) => region.top + (y + 1) * heightOf(region) / patch.height
  return rings
    .filter(({ contrast }) => contrast > RIVAL_CONTRAST * rings[0].contrast)
    .map(({ left, top, right, bottom }) => ({ left: toX(left), top: toY(top), right: toX(right), bottom: toY(bottom) }))
}
