import { range, sum } from 'es-toolkit'
import { type Box, centreY, grow, heightOf } from '@/reader/image/box'
import { apart, medianColour, sharpestStep, stepsAlong, tilesOf } from '@/reader/image/ground'
import { median, quantile } from '@/reader/numbers'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

// Whatever hides a digit has an edge, and what is left of the digit is ink that the reading does not account for.

const SEARCHED_ROWS = 21
/** The lengths that follow are in tiles, of which a digit's height has this many. */
const DIGIT_ROWS = 9
/** A character's ink ends sooner than this from where it was read. */
const CHARACTER_REACH = 6
/** Blur spreads ink this far beyond its edge. */
const FRINGE = 2
/** The ground that must show beyond the fringe. A row may end half a character after its value. */
const MARGIN = { left: 6, right: 2 }
const INKED = 0.35
/**
 * The ground may change by so many levels, plus a share of the print's contrast: from tile to tile, where there is
 * noise, and from one side of the value to the other, where that evens out.
 */
const ALLOWED = { step: { levels: 12, share: 0.17 }, shift: { levels: 5, share: 0.04 } }
/** Print that takes more than two tiles to gain this share of its contrast is too soft to tell a cover from a smear. */
const CRISP = 0.8

const DIGITS = /[-\dOoIl][\dOo.,]*/

/** The room that a value has to itself. What stands beyond is known to belong there, as its own knob does. */
export type Room = Partial<Pick<Box, 'left' | 'right'>>

/** The top and bottom of the digits whose middles a box spans. A row of tiles is theirs if it crosses strokes. */
const digitsIn = (screen: Screen, box: Box): Box => {
  const region = grow(box, heightOf(box) / 4)
  const strokes = tilesOf(screen.patch, region, heightOf(region) / SEARCHED_ROWS).map((row) => sum(stepsAlong(row)))
  const middle = strokes.length >> 1
  const least = INKED * median(strokes.slice(SEARCHED_ROWS / 3, -SEARCHED_ROWS / 3))
  const [top, bottom] = [-1, 1].map((way) => {
    const rows = range(FRINGE, middle).find((step) => !(strokes[middle + way * (step + 1)] > least)) ?? middle
    return centreY(box) + way * (rows + 0.5) * heightOf(region) / strokes.length
  })
  return { ...box, top, bottom }
}

/**
 * Whether the row's own ground runs unbroken around a number that was read, for a character on either side. Where it
 * does not, the number is `covered`, or else too smeared to tell.
 */
export const clearanceOf = (screen: Screen, reading: Reading, room: Room = {}): 'clear' | 'covered' | 'smeared' => {
  const printed = reading.characters.filter(({ character }) => character.trim())
  const number = DIGITS.exec(printed.map(({ character }) => character[0]).join(''))
  if (!number) {
    return 'smeared'
  }
  const after = number.index + number[0].length
  const digits = digitsIn(screen, { ...reading.box, left: printed[number.index].x, right: printed[after - 1].x })
  const tile = heightOf(digits) / DIGIT_ROWS
  const region = grow(digits, (CHARACTER_REACH + FRINGE + MARGIN.left) * tile, FRINGE * tile)
  const tiles = tilesOf(screen.patch, region, tile)
  const columnAt = (x: number) => Math.floor((x - region.left) / tile)
  const part = (from: number, to: number, top = 0, bottom = tiles.length) =>
    tiles.slice(top, bottom + 1).map((row) => row.slice(Math.max(0, from), Math.max(0, to + 1)))

  const [first, last] = [digits.left, digits.right].map(columnAt)
  const [top, bottom] = [FRINGE, tiles.length - 1 - FRINGE]
  const lanes = [0, tiles.length - 1]
  const ground = medianColour(lanes.flatMap((row) => part(first - FRINGE, last + FRINGE, row, row)[0]))
  const inks = tiles[0].map((_, x) => Math.max(...range(top, bottom + 1).map((y) => apart(tiles[y][x], ground))))
  const contrast = quantile(inks.slice(first - FRINGE, last + FRINGE + 1), 0.75)

  // A unit that follows shows that no digit is hidden there.
  const unit = printed.slice(after).find(({ character }) => /[%°a-z]/i.test(character))
  const limits = [room.left ?? -Infinity, unit ? unit.x - CHARACTER_REACH * tile : room.right ?? Infinity].map(columnAt)
  const [start, end] = [[first, -1], [last, 1]].map(([centre, way]) => {
    const reach = range(CHARACTER_REACH - 1).findLast((x) => inks[centre + way * x] > INKED * contrast) ?? 0
    return centre + way * (reach + FRINGE)
  })
  const [from, to] = [Math.max(start - MARGIN.left, limits[0]), Math.min(end + MARGIN.right, limits[1])]
  const sides = [part(from, start, top, bottom), ...unit ? [] : [part(end, to, top, bottom)]]
    .filter(([row]) => row.length)
  const [above, below] = lanes.map((row) => stepsAlong(part(from, to, row, row)[0]))
  const isUnderComma = (column: number) => printed.some(({ character, x }) =>
    /[.,]/.test(character) && Math.abs(column - columnAt(x)) < CHARACTER_REACH)

  const edge = Math.max(...above, ...below.filter((_, at) => !isUnderComma(from + 1 + at)))
  // Moiré ripples all of the ground alike.
  const ripple = median([...above, ...below]) || 0
  const step = Math.max(edge, ...sides.map(sharpestStep)) - ripple
  const shift = Math.max(...sides.map((side) => apart(medianColour(side.flat()), ground))) - ripple / 2
  const exceeds = (change: number, { levels, share }: typeof ALLOWED.step) => change > levels + share * contrast
  // The glow of bright print shifts the ground too, but has no edge.
  if (!exceeds(step, ALLOWED.step) && !exceeds(Math.min(shift, 2 * edge), ALLOWED.shift)) {
    return 'clear'
  }
  return sharpestStep(part(start, end, top, bottom)) > CRISP * contrast ? 'covered' : 'smeared'
}
