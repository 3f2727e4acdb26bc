import { type Box, centreY, heightOf } from '@/reader/image/box'
import { apart, type Colour, sharpestStep, tilesOf } from '@/reader/image/ground'
import { median } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import type { Slider } from '@/reader/tuning/sliders'

/** Colours that are nearer than this are one surface. */
const SAME_SURFACE = 22
// Lengths are in text heights.
const USUAL_PITCH = 2
/** A row's bar starts within this of its label, and the backdrop shows beside it for at least that. */
const BAR_PADDING = 1.5
const GUTTER = 0.3
const TILE = 0.1

/** The colours just left of a row's bar, or all those left of its label if the bar does not stand out. */
const backdropBeside = (screen: Screen, line: Box): Colour[] => {
  const [height, y] = [heightOf(line), centreY(line)]
  const lane = { left: line.left - BAR_PADDING * height, right: line.left - TILE * height, top: y, bottom: y }
  const leftwards = tilesOf(screen.patch, lane, TILE * height)[0].reverse()
  const [bar] = leftwards
  // A dark bar differs little from a dark backdrop.
  const edge = leftwards.findIndex((colour) => apart(colour, bar) > Math.min(SAME_SURFACE, bar[0] / 4))
  return edge < 0 ? leftwards : leftwards.slice(edge, edge + 1 + Math.round(GUTTER / TILE))
}

/**
 * Whether the list plainly ends with its last row: where the next would be, the backdrop runs on bare from beside the
 * rows. Anything else there may hide a gear.
 */
export const showsListEnd = (screen: Screen, rows: Slider[]): boolean => {
  const lines = rows.map(({ strip, track, label, labelEnd }) =>
    strip.toBox(strip.toColumn(label.box.left), track?.end ?? labelEnd))
  const last = lines[lines.length - 1]
  const [height, y] = [heightOf(last), centreY(last)]
  const pitch = median(lines.slice(1).map((line, index) => line.top - lines[index].top)) || USUAL_PITCH * height
  const next = { ...last, top: y + pitch - height / 2, bottom: y + pitch + height / 2 }
  const tiles = tilesOf(screen.patch, next, height / 4)
  return screen.shows(next)
    && sharpestStep(tiles) < SAME_SURFACE
    && backdropBeside(screen, last).some((colour) => apart(colour, tiles[0][0]) < SAME_SURFACE)
}
