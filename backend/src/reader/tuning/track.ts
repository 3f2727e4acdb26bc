import { maxBy, range, sumBy } from 'es-toolkit'
import {
  bridge,
  lengthOf,
  lowerOf,
  mean,
  median,
  quantile,
  smooth,
  type Stretch,
  stretchesWhere,
  within,
} from '@/reader/numbers'
import { findKnobs, KNOB_RADIUS, knobAround } from '@/reader/tuning/knob'
import type { InkLine } from '@/reader/tuning/marks'
import { BLUR, INK_SHARE, inkBetween, MIDDLE, px, sizesOf, type Strip } from '@/reader/tuning/strip'

const MAX_OFFSET = px(0.2)
/** From a track's middle to just clear of the thickest one. */
const CLEARANCE = px(0.27)
/** Averaging along the track cancels moiré and noise. */
const SMOOTHING = px(0.3)
/** The faintest that a track can be. */
export const MIN_CONTRAST = 7
/** Longer than any minus sign. */
const MIN_PIECE = px(0.6)
/**
 * Moiré can leave short streaks in line with a track, but none this strong, whether outright or as a share of the
 * track.
 */
const STREAK = { contrast: 2 * MIN_CONTRAST, share: 0.25 }
const MOST = 0.7
const MIN_TRACK = px(3)

/**
 * For an end that a knob hides. A line without a legible label may be only the edge of a bar, and counts less still.
 */
const WEAK_VOTE = 0.4

/** A long, thin, even line. */
export interface TrackLine {
  /** The strip's row along its middle. */
  row: number
  /** Most of it: a knob may hide an end. */
  core: Stretch
  /** How far it stands out in each column. */
  ridge: Float32Array
  /** Its contrast times its length. */
  strength: number
}

/** How far each column's pixel in this row stands out from those above and below it. */
const ridgeAlong = ({ difference, ink, width }: Strip, row: number): Float32Array => {
  const sizes = sizesOf(difference.map((plane) => {
    const ridge = new Float32Array(width)
    for (let x = 0, at = row * width; x < width; x++, at++) {
      ridge[x] = plane[at] - (plane[at - CLEARANCE * width] + plane[at + CLEARANCE * width]) / 2
    }
    return smooth(ridge, SMOOTHING)
  }))
  // The blank beside a line of text stands out from it too, but has no ink of its own.
  return lowerOf(sizes, smooth(ink.subarray(row * width, (row + 1) * width), SMOOTHING))
}

/**
 * The sharpest change of ink across each column. The lowest rows are left out, because the default's marker is there.
 */
const changesAcross = ({ ink, width }: Strip): Float32Array => {
  const changes = new Float32Array(width)
  for (let y = MIDDLE - CLEARANCE; y <= MIDDLE + CLEARANCE / 2; y++) {
    for (let x = 1, at = y * width + 1; x < width - 2; x++, at++) {
      changes[x] = Math.max(changes[x], Math.abs(ink[at + 2] - ink[at - 1]))
    }
  }
  return changes
}

const withoutStreaks = (pieces: Stretch[], ridge: Float32Array): Stretch[] => {
  const contrastOf = ({ start, end }: Stretch) => median(within(ridge, start, end))
  const longest = maxBy(pieces, lengthOf)
  const faint = Math.min(STREAK.contrast, longest ? STREAK.share * contrastOf(longest) : 0)
  return pieces.filter((piece) => lengthOf(piece) > 3 * KNOB_RADIUS || contrastOf(piece) >= faint)
}

/** The strip's row along the middle of whatever lies in these columns: a track, or only its knob. */
export const middleRowOf = ({ ink, width }: Strip, { start, end }: Stretch): number => {
  const rows = range(MIDDLE - CLEARANCE, MIDDLE + CLEARANCE + 1)
    .map((row) => ({ row, level: mean(within(ink, row * width + start, row * width + end)) }))
  const peak = Math.max(...rows.map(({ level }) => level))
  return Math.round(mean(rows.filter(({ level }) => level >= INK_SHARE.core * peak).map(({ row }) => row))) || MIDDLE
}

/** Finds the track in a row, right of its label. */
export const findTrackLine = ({ strip, labelEnd, labelInk }: InkLine): TrackLine | undefined => {
  const changes = changesAcross(strip)
  const lines = range(MIDDLE - MAX_OFFSET, MIDDLE + MAX_OFFSET + 1, 2).flatMap((row) => {
    const ridge = ridgeAlong(strip, row)
    // A character changes the ink from column to column, and a track does not.
    const pieces = stretchesWhere(
      { start: labelEnd, end: strip.width },
      (x) => ridge[x] > MIN_CONTRAST && changes[x] < INK_SHARE.edge * labelInk,
    )
    return bridge(withoutStreaks(pieces.filter((run) => lengthOf(run) >= MIN_PIECE), ridge), 3 * KNOB_RADIUS)
      .filter((core) => lengthOf(core) >= MIN_TRACK)
      .map((core) => ({ row, core, ridge, strength: median(within(ridge, core.start, core.end)) * lengthOf(core) }))
  })
  // Further right, a blurred sentence of the Description or the gear graph's limiter may be the stronger line.
  const isBehind = ({ core, strength }: TrackLine) => lines.some((nearer) =>
    nearer.core.end < core.start
    && lengthOf(nearer.core) > lengthOf(core) / 2
    && nearer.strength > Math.min(STREAK.contrast * lengthOf(nearer.core), STREAK.share * strength))
  const best = maxBy(lines.filter((line) => !isBehind(line)), ({ strength }) => strength)
  return best && { ...best, row: middleRowOf(strip, best.core) }
}

type Outwards = -1 | 1

/** Where a track ends. One that a knob or a marker is near is only a guess. */
interface End {
  x: number
  isClear: boolean
}

type Vote = End & { weight: number }

const edgeOf = (run: Stretch, outwards: Outwards) => outwards > 0 ? run.end : run.start

/** Smoothing smears an end, which truly lies where the ridge falls to half of its height just inside. */
const clearEnd = ({ ridge, core }: TrackLine, outwards: Outwards): number => {
  const rough = edgeOf(core, outwards)
  const inside = rough - outwards * 3 * SMOOTHING
  const height = median(within(ridge, inside - SMOOTHING, inside + SMOOTHING))
  return (
    range(-SMOOTHING, 3 * SMOOTHING)
      .map((step) => rough - outwards * step)
      .find((x) => ridge[x] >= height / 2) ?? rough
  )
}

/** Where a knob is near an end, the track ends with the stub that shows beyond it, or else under its centre. */
const hiddenEnd = ({ strip }: InkLine, { row, core }: TrackLine, knob: Stretch, outwards: Outwards): number => {
  const ink = strip.ink.subarray(row * strip.width, (row + 1) * strip.width)
  const threshold = INK_SHARE.edge * median(within(ink, core.start, core.end))
  const first = edgeOf(knob, outwards) + outwards * BLUR
  const stub = range(2 * KNOB_RADIUS).findIndex((step) => !(ink[first + outwards * step] > threshold))
  return stub > 1 ? first + outwards * stub : (knob.start + knob.end) / 2
}

const endOf = (line: InkLine, track: TrackLine, inner: Stretch | undefined, outwards: Outwards): End => {
  const edge = edgeOf(track.core, outwards)
  // With the knob elsewhere, what stands at the edge is a marker or the value's first digit.
  const isElsewhere = inner && Math.abs(edgeOf(inner, outwards) - edge) > KNOB_RADIUS
  const knob
    = !isElsewhere && knobAround(line, track.row, track.core, { start: edge - KNOB_RADIUS, end: edge + KNOB_RADIUS })
  if (knob) {
    return { x: hiddenEnd(line, track, knob, outwards), isClear: false }
  }
  const x = clearEnd(track, outwards)
  const beyond = inkBetween(line.strip, track.row - MAX_OFFSET, track.row + MAX_OFFSET)[x + outwards * 2 * BLUR]
  return { x, isClear: !(beyond > INK_SHARE.edge * line.labelInk) }
}

/** Glare shortens a track and a knob hides its end, so the rows vote, and the outermost wins a tie. */
const agreeOn = (ends: Vote[], outwards: Outwards): number => {
  const near = (end: End) => ends.filter((other) => Math.abs(other.x - end.x) <= SMOOTHING)
  const votesFor = (end: End) => near(end).reduce((votes, { weight }) => votes + weight, 0)
  const winners = near(maxBy(ends.toSorted((a, b) => outwards * (b.x - a.x)), votesFor) ?? ends[0])
  const clear = winners.filter(({ isClear }) => isClear)
  return median((clear.length ? clear : winners).map(({ x }) => x))
}

const liesOn = (core: Stretch, track: Stretch): boolean =>
  Math.min(core.end, track.end) - Math.max(core.start, track.start) > MOST * lengthOf(core)

/**
 * Whether a row's line is one of the page's tracks. The gear graph's lines may lie there too, but start further left.
 */
export const isOnTrack = ({ labelEnd }: InkLine, { core, ridge }: TrackLine, track: Stretch): boolean =>
  liesOn(core, track)
  && !(quantile(within(ridge, labelEnd, track.start), INK_SHARE.edge)
    > INK_SHARE.edge * median(within(ridge, core.start, core.end)))

/** A line of the page, and what may be its track. */
export interface RowOnPage {
  line: InkLine
  track?: TrackLine
  isLabelled: boolean
}

/** The columns that a page's tracks share, if any row has a track. */
export const agreeOnTrack = (rows: RowOnPage[]): Stretch | undefined => {
  // The line that most rows share is the page's. One beside the sliders, such as the gear graph's, has no vote.
  const areAlike = (one: TrackLine, other?: TrackLine) =>
    !!other && (liesOn(one.core, other.core) || liesOn(other.core, one.core))
  const lines = rows.flatMap(({ track }) => track ?? []).sort((a, b) => b.strength - a.strength)
  const commonest = maxBy(lines, (line) => sumBy(rows, ({ track, isLabelled }) =>
    track && areAlike(track, line) ? lengthOf(track.core) * (isLabelled ? 1 : WEAK_VOTE) : 0))
  const votes = rows.flatMap(({ line, track, isLabelled }) => {
    if (!track || !areAlike(track, commonest)) {
      return []
    }
    const { row, core } = track
    const inner = findKnobs(line, row, { start: core.start + KNOB_RADIUS, end: core.end - KNOB_RADIUS }).at(0)
    const voteOn = (outwards: Outwards): Vote => {
      const end = endOf(line, track, inner, outwards)
      return { ...end, weight: (end.isClear ? 1 : WEAK_VOTE) * (isLabelled ? 1 : WEAK_VOTE ** 2) }
    }
    return { start: voteOn(-1), end: voteOn(1) }
  })
  const shared = commonest
    && { start: agreeOn(votes.map(({ start }) => start), -1), end: agreeOn(votes.map(({ end }) => end), 1) }
  return shared && shared.end > shared.start ? shared : undefined
}
