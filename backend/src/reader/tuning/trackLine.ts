import { maxBy } from 'es-toolkit'
import { mean, median, span } from '@/reader/numbers'
import { bridge, lengthOf, type Run, runsWhere, smooth, within } from '@/reader/tuning/profile'
import { type InkLine, MIDDLE, px, sizeAt, type Strip } from '@/reader/tuning/strip'

const MAX_OFFSET = px(0.2)
/** From a track's middle to just clear of the thickest one. */
const CLEARANCE = px(0.27)
/** Averaging along the track cancels moiré and noise. */
export const SMOOTHING = px(0.3)
const MIN_CONTRAST = 7
/**
 * A change of ink from column to column, as a share of the label's ink, that a character makes and a track does not.
 */
const BUSY_INK = 0.3
/** Longer than any minus sign. */
const MIN_PIECE = px(0.6)
const MAX_KNOB_GAP = px(1.4)
/**
 * Moiré can leave short streaks in line with a track, but none this strong, whether outright or as a share of the
 * track.
 */
const STREAK = { contrast: 2 * MIN_CONTRAST, share: 0.25 }
const MIN_TRACK = px(3)
/** A thick track is at least this share as strong on several rows, and its middle is among them. */
const SAME_LINE = 0.7

/** A long, thin, even line. */
export interface TrackLine {
  /** The strip's row along its middle. */
  row: number
  /** Most of it: a knob may hide an end. */
  core: Run
  /** How far it stands out in each column. */
  ridge: Float32Array
}

/** How far each column's pixel in this row stands out from those above and below it. */
const ridgeAlong = ({ difference, width }: Strip, row: number): Float32Array => {
  const planes = difference.map((plane) => {
    const ridge = new Float32Array(width)
    for (let x = 0, at = row * width; x < width; x++, at++) {
      ridge[x] = plane[at] - (plane[at - CLEARANCE * width] + plane[at + CLEARANCE * width]) / 2
    }
    return smooth(ridge, SMOOTHING)
  })
  return planes[0].map((_, x) => sizeAt(planes, x))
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

const withoutStreaks = (pieces: Run[], ridge: Float32Array): Run[] => {
  const contrastOf = ({ start, end }: Run) => median(within(ridge, start, end))
  const longest = maxBy(pieces, lengthOf)
  const faint = Math.min(STREAK.contrast, longest ? STREAK.share * contrastOf(longest) : 0)
  return pieces.filter((piece) => lengthOf(piece) > MAX_KNOB_GAP || contrastOf(piece) >= faint)
}

/** Finds the track in a row, right of its label. */
export const findTrackLine = ({ strip, labelEnd, labelInk }: InkLine): TrackLine | undefined => {
  const changes = changesAcross(strip)
  const lines = span(MIDDLE - MAX_OFFSET, MIDDLE + MAX_OFFSET).flatMap((row) => {
    const ridge = ridgeAlong(strip, row)
    const pieces = runsWhere(
      { start: labelEnd, end: strip.width },
      (x) => ridge[x] > MIN_CONTRAST && changes[x] < BUSY_INK * labelInk,
    )
    const core = maxBy(
      bridge(
        withoutStreaks(
          pieces.filter((run) => lengthOf(run) >= MIN_PIECE),
          ridge,
        ),
        MAX_KNOB_GAP,
      ),
      lengthOf,
    )
    return core && lengthOf(core) >= MIN_TRACK
      ? [{ row, core, ridge, strength: median(within(ridge, core.start, core.end)) * lengthOf(core) }]
      : []
  })
  const best = maxBy(lines, ({ strength }) => strength)
  const alike = lines.filter(({ strength }) => best && strength > SAME_LINE * best.strength)
  return best && { ...best, row: Math.round(mean(alike.map(({ row }) => row))) }
}
