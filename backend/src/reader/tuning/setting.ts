import { cumsum, maxIndex } from 'd3-array'
import { clamp, maxBy, range, sumBy } from 'es-toolkit'
import { apart, type Colour, medianColour } from '@/reader/image/ground'
import { CHANNELS } from '@/reader/image/raster'
import { lengthOf, median, type Stretch, within } from '@/reader/numbers'
import { areAlike, findKnobs, KNOB_RADIUS } from '@/reader/tuning/knob'
import type { InkLine } from '@/reader/tuning/marks'
import { BLUR, INK_SHARE, isOneGround, type Strip } from '@/reader/tuning/strip'
import { MIN_CONTRAST } from '@/reader/tuning/track'

/** The least change of colour at a fill's edge. */
const MIN_FILL_CONTRAST = 30
const MAX_KNOB_RADII = 5
/** On a bar as bright as this, a pale track may have burnt out. */
const BURNT_LEVEL = 240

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
  const colourOf = (from: number, to: number): Colour => medianColour(along.slice(Math.max(0, from), to))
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
  /** Whether the whole track shows, with nothing else on it that could as well be its knob. */
  isPlain?: boolean
  hasRivalKnob?: boolean
  hasTwinKnobs?: boolean
}

/** Whether a track shows from end to end, on its own row's ground. */
const showsWhole = (strip: Strip, row: number, track: Stretch, knobs: Stretch[]): boolean => {
  const columns = range(Math.round(track.start) + KNOB_RADIUS, Math.round(track.end) - BLUR, 2 * KNOB_RADIUS)
    .filter((x) => !knobs.some(({ start, end }) => x > start - 2 * BLUR && x < end + 2 * BLUR))
  const line = strip.ink.subarray(row * strip.width)
  return isOneGround(strip, columns)
    && columns.every((x) => median(within(line, x - BLUR, x + BLUR)) > MIN_CONTRAST || strip.ground[0][x] > BURNT_LEVEL)
}

/** A knob's centre is on its track, so what bulges further beyond an end is the value's first digit. */
const centredOn = <K extends Stretch>(track: Stretch, knob: K): K => ({
  ...knob,
  start: Math.max(knob.start, Math.min(track.start, 2 * track.start - knob.end) - BLUR),
  end: Math.min(knob.end, Math.max(track.end, 2 * track.end - knob.start) + BLUR),
})

const isAtKnob = ({ edge = NaN }: Fill, knob?: Stretch) =>
  !!knob && edge > knob.start - 2 * BLUR && edge < knob.end + 2 * BLUR

/**
 * Where each of a page's sliders is set: at its knob, or at the edge of its fill. A page has knobs on all of its open
 * rows or on none, and where it has none, what looks like one is a marker.
 */
export const findSettings = (rows: { line: InkLine, row: number, hasTrack: boolean }[], track: Stretch): Setting[] => {
  const shareAt = (x: number) => clamp((x - track.start) / lengthOf(track), 0, 1)
  const bulges = rows.map(({ line, row }) => findKnobs(line, row, track)
    // A bright fill swells too, but along its whole length.
    .filter((knob) => lengthOf(knob) <= MAX_KNOB_RADII * knob.radius)
    .map((knob) => centredOn(track, knob)))
  const fills = rows.map(({ line, row, hasTrack }) => hasTrack ? fillOf(line.strip, row, track) : undefined)
  const split = fills.flatMap((fill) => fill?.edge === undefined ? [] : [fill])
  // Near an end, a change of colour may be only the track's cap or a marker.
  const isInner = ({ edge = NaN }: Fill) => edge > track.start + 2 * KNOB_RADIUS && edge < track.end - 2 * KNOB_RADIUS
  const atFills = fills.map((fill, index) => bulges[index].find((one) => fill && isInner(fill) && isAtKnob(fill, one)))
  const knobs = bulges.map((found, index) => atFills[index] ?? found.at(0))
  const votesForKnobs = sumBy(rows, (_, index) => {
    const [fill, knob] = [fills[index], knobs[index]]
    if (fill && isInner(fill)) {
      return isAtKnob(fill, knob) ? 1 : -1
    }
    return Number(!!fill && !!knob && (isAtKnob(fill, knob) || !knob.isSlight))
  })
  const hasKnobs = votesForKnobs
    ? votesForKnobs > 0
    : !fills.some((fill, index) => fill?.edge && (isInner(fill) ? !atFills[index] : !knobs[index]))
  const isFilled = !hasKnobs || fills.some((fill, index) => fill && isAtKnob(fill, knobs[index]))
  return fills.map((fill, index) => {
    const knob = knobs[index]
    const atKnob = knob ? [shareAt((knob.start + knob.end) / 2)] : []
    const atEnds = !knob || knob.isSlight || !hasKnobs ? [0, 1] : []
    const rivals = [...atKnob, ...fill?.edge === undefined ? atEnds : [shareAt(fill.edge)]]
    const isPlain = showsWhole(rows[index].line.strip, rows[index].row, track, bulges[index])
    if (hasKnobs && knob) {
      const others = bulges[index].filter((other) => other !== knob)
      const fellows = knobs.filter((other, at) => other !== knob && rows[at].hasTrack).flatMap((other) => other ?? [])
      const isOnlyOne = others.every(({ radius }) => radius < knob.radius - 1)
        && (!fellows.length || fellows.some(({ radius }) => Math.abs(radius - knob.radius) <= BLUR))
      return {
        knob,
        position: atKnob[0],
        // A fill ends at its knob's side, which is no second place.
        rivals: atFills[index] && !knob.isSlight ? [] : rivals,
        isPlain: isPlain && (isFilled && fill && isInner(fill) ? isAtKnob(fill, knob) : isOnlyOne),
        hasRivalKnob: !atFills[index] && others.some(({ isSlight }) => !isSlight),
        hasTwinKnobs: others.some((other) => areAlike(knob, other)),
      }
    }
    if (!fill || !isFilled || (hasKnobs && !isInner(fill))) {
      return {}
    }
    // A track in one colour is full or empty, and the other rows show which colour is which.
    const nearest = (side: 'before' | 'after') => Math.min(...split.map((other) => apart(fill.before, other[side])))
    const position = fill.edge === undefined ? Number(nearest('before') < nearest('after')) : shareAt(fill.edge)
    // Glare can split one track in two, so it takes a second to show that the page has no knobs.
    return { position, rivals, isPlain: isPlain && fills.filter(Boolean).length > 1 }
  })
}
