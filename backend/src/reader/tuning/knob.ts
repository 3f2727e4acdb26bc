import { maxBy, range, takeWhile } from 'es-toolkit'
import { lengthOf, lowerOf, median, peakOf, smooth, type Stretch, within } from '@/reader/numbers'
import type { InkLine } from '@/reader/tuning/marks'
import { BLUR, INK_SHARE, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

/** That of the largest knob. */
export const KNOB_RADIUS = px(0.5)
/** As a share of the label's ink, summed over the knob's height. */
const MIN_BULGE = 0.55
/** The hollow marker that some tracks carry bulges less than this. A faint knob may too. */
const MARKER_BULGE = 2.2
const MOST_BULGES = 3

interface Knob extends Stretch {
  /** Whether it may be only a marker. */
  isSlight: boolean
  /** How far it reaches both above and below the track's middle. */
  radius: number
}

/**
 * How much more ink a column has above and below the track's middle than the track itself has there. Both sides
 * must have it, which rules out the triangle that marks the default.
 */
const bulgeOf = ({ ink, width }: Strip, row: number, track: Stretch): Float32Array => {
  const bulge = new Float32Array(width)
  const inkAlong = (y: number) => ink.subarray(y * width, (y + 1) * width)
  const middle = smooth(inkAlong(row), 1)
  const middleInk = median(within(middle, track.start, track.end))
  for (let offset = 1; offset <= Math.min(KNOB_RADIUS, row, 2 * MIDDLE - row); offset++) {
    const both = lowerOf(inkAlong(row - offset), inkAlong(row + offset))
    const usual = median(within(both, track.start, track.end))
    const trackShare = usual / Math.max(1, middleInk)
    for (let x = 0; x < width && trackShare < INK_SHARE.core; x++) {
      bulge[x] += Math.max(0, both[x] - Math.max(usual, trackShare * middle[x]))
    }
  }
  return bulge
}

/** The strongest bulge that has some part in `zone`. */
const knobIn = ({ strip, labelInk }: InkLine, row: number, bulge: Float32Array, zone: Stretch): Knob | undefined => {
  const broad = smooth(bulge, BLUR)
  const peak = maxBy(range(Math.max(0, Math.round(zone.start)), Math.round(zone.end) + 1), (x) => broad[x] ?? 0) ?? 0
  if (!(broad[peak] >= MIN_BULGE * labelInk)) {
    return undefined
  }
  // A ring's hollow makes a dip, which is too short to be its edge.
  const edge = (outwards: number) => {
    let last = peak
    for (let x = peak; Math.abs(x - last) <= BLUR && Math.abs(x - peak) <= 2 * KNOB_RADIUS; x += outwards) {
      last = bulge[x] >= INK_SHARE.edge * broad[peak] ? x : last
    }
    return last
  }
  const [start, end] = [edge(-1), edge(1) + 1]
  const inks = range(Math.min(row, 2 * MIDDLE - row)).map((offset) => Math.min(...[row - offset, row + offset]
    .map((y) => peakOf(within(strip.ink, y * strip.width + start, y * strip.width + end)))))
  const faint = Math.max(...inks.slice(BLUR, 2 * BLUR)) / 2
  const radius = takeWhile(inks.slice(BLUR), (ink) => ink > faint).length + BLUR - 1
  return { start, end, radius, isSlight: broad[peak] < MARKER_BULGE * labelInk }
}

/** The columns covered by a knob that has some part in `zone`. `row` is the track's middle. */
export const knobAround = (line: InkLine, row: number, track: Stretch, zone: Stretch): Knob | undefined =>
  knobIn(line, row, bulgeOf(line.strip, row, track), zone)

/** All that could be a track's knob, strongest first. A marker or a cursor bulges too. */
export const findKnobs = (line: InkLine, row: number, track: Stretch): Knob[] => {
  const bulge = bulgeOf(line.strip, row, track)
  return range(MOST_BULGES).flatMap(() => {
    const knob = knobIn(line, row, bulge, { start: track.start - BLUR, end: track.end + BLUR })
    if (knob) {
      bulge.fill(0, Math.max(0, knob.start - 2 * BLUR), knob.end + 2 * BLUR)
    }
    return knob ?? []
  })
}

/** Whether two bulges are of one size. In a fade, their strengths differ. */
export const areAlike = (one: Knob, other: Knob): boolean =>
  Math.abs(one.radius - other.radius) <= 1 && Math.abs(lengthOf(one) - lengthOf(other)) <= BLUR
