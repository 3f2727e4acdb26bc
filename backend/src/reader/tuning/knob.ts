import { maxBy } from 'es-toolkit'
import { median, span } from '@/reader/numbers'
import { type Run, smooth, within } from '@/reader/tuning/profile'
import { type InkLine, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

const MAX_RADIUS = px(0.5)
/** A knob's centre is on the track, give or take the error in finding its ends. */
const OVERHANG = px(0.15)
/** As a share of the label's ink, summed over the knob's height. */
const MIN_BULGE = 0.55
/** Rows with more than this share of the track's ink are still the track. */
const TRACK_ROW_INK = 0.7
const SMOOTHING = px(0.15)
/** A knob's edge is where its bulge falls to this share of the peak, for longer than a ring's hollow could explain. */
const EDGE_BULGE = 0.3
const MAX_HOLLOW = px(0.1)

/**
 * How much more ink a column has above and below the track's middle than the track itself has there. Both sides
 * must have it, which rules out the triangle that marks the default.
 */
const bulgeOf = ({ ink, width }: Strip, row: number, track: Run): Float32Array => {
  const bulge = new Float32Array(width)
  const inkAlong = (y: number) => ink.subarray(y * width, (y + 1) * width)
  const middle = smooth(inkAlong(row), 1)
  const middleInk = median(within(middle, track.start, track.end))
  for (let offset = 1; offset <= Math.min(MAX_RADIUS, row, 2 * MIDDLE - row); offset++) {
    const [above, below] = [inkAlong(row - offset), inkAlong(row + offset)]
    const both = above.map((value, x) => Math.min(value, below[x]))
    const usual = median(within(both, track.start, track.end))
    const trackShare = usual / Math.max(1, middleInk)
    for (let x = 0; x < width && trackShare < TRACK_ROW_INK; x++) {
      bulge[x] += Math.max(0, both[x] - Math.max(usual, trackShare * middle[x]))
    }
  }
  return bulge
}

/** The columns covered by a knob that has some part in `zone`. `row` is the track's middle. */
export const knobAround = ({ strip, labelInk }: InkLine, row: number, track: Run, zone: Run): Run | undefined => {
  const bulge = bulgeOf(strip, row, track)
  const broad = smooth(bulge, SMOOTHING)
  const peak = maxBy(span(Math.max(0, Math.round(zone.start)), Math.round(zone.end)), (x) => broad[x] ?? 0) ?? 0
  if (!(broad[peak] >= MIN_BULGE * labelInk)) {
    return undefined
  }
  const edge = (outwards: number) => {
    let last = peak
    for (let x = peak; Math.abs(x - last) <= MAX_HOLLOW && Math.abs(x - peak) <= 2 * MAX_RADIUS; x += outwards) {
      last = bulge[x] >= EDGE_BULGE * broad[peak] ? x : last
    }
    return last
  }
  return { start: edge(-1), end: edge(1) + 1 }
}

/** The columns that a track's knob covers, if it has one. */
export const findKnob = (line: InkLine, row: number, track: Run): Run | undefined =>
  knobAround(line, row, track, { start: track.start - OVERHANG, end: track.end + OVERHANG })
