import { type Box, heightOf } from '@/reader/image/box'
import { clamp } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { findKnob } from '@/reader/tuning/knob'
import { findMarks, isClear, isTall, textInkOf } from '@/reader/tuning/marks'
import type { Row } from '@/reader/tuning/matchPage'
import { lengthOf, peakOf, type Run, within } from '@/reader/tuning/profile'
import { type Grid, type InkLine, MIDDLE, px, sampleStrip, type Strip } from '@/reader/tuning/strip'
import { fitLabels, reachOf } from '@/reader/tuning/textLine'
import { agreeOnTrack } from '@/reader/tuning/track'
import { findTrackLine } from '@/reader/tuning/trackLine'

const TRACK_MARGIN = px(0.12)
/** A value starts no further than this from its track, and is no longer than this with its unit. */
const MAX_VALUE_DISTANCE = px(9)
const MAX_VALUE_LENGTH = px(7.5)
/** A selected row may have arrows at its track's ends. */
const MAX_ARROW_LENGTH = px(0.5)

/** What the pixels of a row show. */
export interface SliderRow<T = Row> extends InkLine {
  row: T
  grid: Grid
  /** The columns of the page's tracks, unless none could be made out. */
  track?: Run
  /** Whether this row's own track shows, or only the other rows'. */
  hasTrack: boolean
  knob?: Run
  /** The knob's place on its track, from 0 to 1. */
  position?: number
  /** Whatever stands beside the track, nearest first: a value or a padlock. */
  marks: Run[]
}

/** Samples the line of a label, and finds where the label's ink ends. */
export const sampleLine = (screen: Screen, label: Box, grid: Grid): InkLine => {
  const strip = sampleStrip(screen, label, grid, reachOf(screen, label, grid))
  const zone = { start: strip.toColumn(label.left), end: strip.toColumn(label.right) }
  const labelInk = peakOf(within(textInkOf(strip), zone.start, zone.end))
  const words = findMarks(strip, { start: zone.start, end: zone.end + px(0.5) }, labelInk)
  return { strip, labelInk, labelEnd: (words.at(-1)?.end ?? zone.end) + px(0.3) }
}

const marksBeside = (line: InkLine, track: Run, knob?: Run): Run[] => {
  const { strip, labelEnd, labelInk } = line
  const start = Math.min(track.start, knob?.start ?? Infinity) - TRACK_MARGIN
  const end = Math.max(track.end, knob?.end ?? 0) + TRACK_MARGIN
  const before = findMarks(strip, { start: labelEnd, end: start }, labelInk)
  const after = findMarks(strip, { start: end, end: end + MAX_VALUE_DISTANCE + MAX_VALUE_LENGTH }, labelInk)
  const near = after.filter((mark) => mark.start < end + MAX_VALUE_DISTANCE && isTall(strip, mark))
  // What follows the first clear mark on the right is most likely the Description.
  const clear = near.findIndex((mark) => isClear(line, mark) && lengthOf(mark) > MAX_ARROW_LENGTH)
  return [...before.filter((mark) => isTall(strip, mark)).reverse(), ...clear < 0 ? near : near.slice(0, clear + 1)]
    .filter((mark) => lengthOf(mark) <= MAX_VALUE_LENGTH)
}

const positionOf = (knob: Run, track: Run) => clamp(((knob.start + knob.end) / 2 - track.start) / lengthOf(track), 0, 1)

/** Finds each labelled row's knob and the marks beside its track. */
export const measureRows = <T extends { label: Box }>(screen: Screen, rows: T[]): SliderRow<T>[] => {
  const labels = fitLabels(screen, rows.map(({ label }) => label))
  const grid = { left: Math.min(...labels.map(({ left }) => left)), textHeight: heightOf(labels[0]) }
  const lines = labels.map((label) => sampleLine(screen, label, grid)).map((line) => ({ line, track: findTrackLine(line) }))
  const track = agreeOnTrack(lines)
  return lines.map(({ line, track: own }, index) => {
    const knob = track && findKnob(line, own?.row ?? MIDDLE, track)
    const marks = track ? marksBeside(line, track, knob) : []
    return { ...line, row: rows[index], grid, track, hasTrack: !!own, knob, position: track && knob && positionOf(knob, track), marks }
  })
}
