import { cumsum, maxIndex } from 'd3-array'
import { clamp, maxBy, range, sumBy } from 'es-toolkit'
import { apart, type Colour } from '@/reader/image/ground'
import { CHANNELS } from '@/reader/image/raster'
import { lengthOf, lowerOf, median, smooth, type Stretch, within } from '@/reader/numbers'
import type { InkLine } from '@/reader/tuning/marks'
import { BLUR, INK_SHARE, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

/** That of the largest knob. */
export const KNOB_RADIUS = px(0.5)
/** As a share of the label's ink, summed over the knob's height. */
const MIN_BULGE = 0.55
/** The hollow marker that some tracks carry bulges less than this. A faint knob may too. */
const MARKER_BULGE = 2.2
/** The least change of colour at a fill's edge. */
const MIN_FILL_CONTRAST = 30

interface Knob extends Stretch {
  /** Whether it may be only a marker. */
  isSlight: boolean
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

/** The columns covered by a knob that has some part in `zone`. `row` is the track's middle. */
export const knobAround = (
  { strip, labelInk }: InkLine,
  row: number,
  track: Stretch,
  zone: Stretch,
): Knob | undefined => {
  const bulge = bulgeOf(strip, row, track)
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
  return { start: edge(-1), end: edge(1) + 1, isSlight: broad[peak] < MARKER_BULGE * labelInk }
}

/** The columns that a track's knob covers, if it has one. */
export const findKnob = (line: InkLine, row: number, track: Stretch): Knob | undefined =>
  knobAround(line, row, track, { start: track.start - BLUR, end: track.end + BLUR })

/** A track in one colour up to `edge`, and in another from there on. */
interface Fill {
  edge?: number
  before: Colour
  after: Colour
}

/**
 * Splits a track where the colour of its start gives way to that of its end. Glare changes a colour too, but gradually.
 */
const fillOf = ({ colours, ink, width }: Strip, row: number, track: Stretch): Fill => {
  // This row's track may stop a little short of the page's, and the bar behind it is no second colour.
  const line = ink.subarray(row * width, (row + 1) * width)
  const endNear = (x: number, inwards: number) => {
    const steps = range(KNOB_RADIUS).map((step) => Math.round(x) + inwards * step)
    const full = line[steps[KNOB_RADIUS - 1]]
    return (steps.find((at) => line[at] >= INK_SHARE.edge * full) ?? steps[0]) + inwards * (BLUR - 1)
  }
  const start = endNear(track.start, 1)
  const along = range(start, endNear(track.end, -1))
    .map((x) => [...colours.subarray((row * width + x) * CHANNELS, (row * width + x + 1) * CHANNELS)])
  const colourOf = (from: number, to: number): Colour =>
    [0, 1, 2].map((channel) => median(along.slice(Math.max(0, from), to).map((colour) => colour[channel])))
  // A marker is of neither colour, and counts for neither side.
  const edgeBetween = (before: Colour, after: Colour) => {
    const near = apart(before, after) / 2
    const leads = cumsum(along, (colour: Colour) =>
      Number(apart(colour, before) < near) - Number(apart(colour, after) < near / 2))
    return maxIndex(leads) + 1
  }
  const whole = colourOf(0, along.length)
  const ends = [[colourOf(0, 2 * BLUR), whole], [whole, colourOf(along.length - 2 * BLUR, along.length)]]
  const [first, last] = maxBy(ends, ([from, to]) => apart(from, to)) ?? ends[0]
  const edge = edgeBetween(first, last)
  const [before, after] = [colourOf(0, edge), colourOf(edge, along.length)]
  const step = apart(colourOf(edge - 4 * KNOB_RADIUS, edge), colourOf(edge, edge + 4 * KNOB_RADIUS))
  const isSplit = step > Math.max(MIN_FILL_CONTRAST, apart(before, after) / 2)
  return isSplit ? { edge: start + edge, before, after } : { before: whole, after: whole }
}

/** Where a slider is set. */
export interface Setting {
  knob?: Stretch
  /** From 0 to 1. */
  position?: number
  /** Where else it may be, since a marker can pass for a knob, and one colour be a full track or an empty one. */
  rivals?: number[]
}

/**
 * Where each of a page's sliders is set: at its knob, or at the edge of its fill. A page has knobs on all of its open
 * rows or on none, and where it has none, what looks like one is a marker.
 */
export const findSettings = (rows: { line: InkLine, row: number, hasTrack: boolean }[], track: Stretch): Setting[] => {
  const shareAt = (x: number) => clamp((x - track.start) / lengthOf(track), 0, 1)
  const knobs = rows.map(({ line, row }) => findKnob(line, row, track))
  const fills = rows.map(({ line, row, hasTrack }) => hasTrack ? fillOf(line.strip, row, track) : undefined)
  const split = fills.flatMap((fill) => fill?.edge === undefined ? [] : [fill])
  const isAtKnob = ({ edge = NaN }: Fill, knob?: Stretch) =>
    !!knob && edge > knob.start - 2 * BLUR && edge < knob.end + 2 * BLUR
  // Near an end, a change of colour may be only the track's cap or a marker.
  const isInner = ({ edge = NaN }: Fill) => edge > track.start + 2 * KNOB_RADIUS && edge < track.end - 2 * KNOB_RADIUS
  const votesForKnobs = sumBy(rows, (_, index) => {
    const [fill, knob] = [fills[index], knobs[index]]
    if (fill && isInner(fill)) {
      return isAtKnob(fill, knob) ? 1 : -1
    }
    return Number(!!fill && !!knob && (isAtKnob(fill, knob) || !knob.isSlight))
  })
  const hasKnobs = votesForKnobs ? votesForKnobs > 0 : !fills.some((fill, index) => fill?.edge && !knobs[index])
  const isFilled = !hasKnobs || fills.some((fill, index) => fill && isAtKnob(fill, knobs[index]))
  return fills.map((fill, index) => {
    const knob = knobs[index]
    const atKnob = knob ? [shareAt((knob.start + knob.end) / 2)] : []
    const atEnds = !knob || knob.isSlight || !hasKnobs ? [0, 1] : []
    const rivals = [...atKnob, ...fill?.edge === undefined ? atEnds : [shareAt(fill.edge)]]
    if (hasKnobs && knob) {
      return { knob, position: atKnob[0], rivals }
    }
    if (!fill || !isFilled || (hasKnobs && !isInner(fill))) {
      return {}
    }
    // A track in one colour is full or empty, and the other rows show which colour is which.
    const nearest = (side: 'before' | 'after') => Math.min(...split.map((other) => apart(fill.before, other[side])))
    const position = fill.edge === undefined ? Number(nearest('before') < nearest('after')) : shareAt(fill.edge)
    return { position, rivals }
  })
}
