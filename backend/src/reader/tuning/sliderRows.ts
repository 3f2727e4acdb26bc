import { clamp } from 'es-toolkit'
import { type Box, heightOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import { findKnob } from '@/reader/tuning/knob'
import { findMarks, isClear, isTall, textInkOf } from '@/reader/tuning/marks'
import type { Row } from '@/reader/tuning/matchPage'
import { lengthOf, peakOf, type Run, within } from '@/reader/tuning/profile'
import { type Grid, type InkLine, MIDDLE, px, sampleStrip } from '@/reader/tuning/strip'
import { fitLabels, reachOf } from '@/reader/tuning/textLine'
import { agreeOnTrack } from '@/reader/tuning/track'
import { findTrackLine } from '@/reader/tuning/trackLine'

const TRACK_MARGIN = px(0.12)
/** A value starts no further than this from its track, and is no longer than this with its unit. */
const MAX_VALUE_DISTANCE = px(9)
const MAX_VALUE_LENGTH = px(7.5)
/** A selected row may have arrows at its track's ends. */
const MAX_ARROW_LENGTH = px(0.5)
const MAX_DIGIT_LENGTH = px(0.55)
const MAX_THOUSANDS_GAP = px(0.85)
/** A label's ink may run this far past its box, and whatever follows it starts no sooner than this after. */
const LABEL_OVERRUN = px(0.5)
const LABEL_MARGIN = px(0.3)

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
  const words = findMarks(strip, { start: zone.start, end: zone.end + LABEL_OVERRUN }, labelInk)
  return { strip, labelInk, labelEnd: (words.at(-1)?.end ?? zone.end) + LABEL_MARGIN }
}

/** The words and icons in a zone. A lone digit stays with the number that follows it, as in "1 050". */
const charactersIn = (line: InkLine, zone: Run): Run[] =>
  findMarks(line.strip, zone, line.labelInk)
    .filter((mark) => isTall(line.strip, mark))
    .reduce<Run[]>((marks, mark) => {
      const last = marks.at(-1)
      const isThousands
        = last && lengthOf(last) <= MAX_DIGIT_LENGTH && mark.start - last.end <= MAX_THOUSANDS_GAP
          && isClear(line, last)
      return isThousands ? [...marks.slice(0, -1), { start: last.start, end: mark.end }] : [...marks, mark]
    }, [])

const marksBeside = (line: InkLine, track: Run, knob?: Run): Run[] => {
  const start = Math.min(track.start, knob?.start ?? Infinity) - TRACK_MARGIN
  const end = Math.max(track.end, knob?.end ?? 0) + TRACK_MARGIN
  const before = charactersIn(line, { start: line.labelEnd, end: start })
  const after = charactersIn(line, { start: end, end: end + MAX_VALUE_DISTANCE + MAX_VALUE_LENGTH }).filter(
    (mark) => mark.start < end + MAX_VALUE_DISTANCE,
  )
  // What follows the first clear mark on the right is most likely the Description.
  const clear = after.findIndex((mark) => isClear(line, mark) && lengthOf(mark) > MAX_ARROW_LENGTH)
  return [...before.reverse(), ...after.slice(0, clear < 0 ? undefined : clear + 1)].filter(
    (mark) => lengthOf(mark) <= MAX_VALUE_LENGTH,
  )
}

const positionOf = (knob: Run, track: Run) => clamp(((knob.start + knob.end) / 2 - track.start) / lengthOf(track), 0, 1)

/** Finds each labelled row's knob and the marks beside its track. */
export const measureRows = <T extends { label: Box }>(screen: Screen, rows: T[]): SliderRow<T>[] => {
  const labels = fitLabels(screen, rows.map(({ label }) => label))
  const grid = { left: Math.min(...labels.map(({ left }) => left)), textHeight: heightOf(labels[0]) }
  const lines = labels
    .map((label) => sampleLine(screen, label, grid))
    .map((line) => ({ line, track: findTrackLine(line) }))
  const track = agreeOnTrack(lines)
  return lines.map(({ line, track: own }, index) => {
    const knob = track && findKnob(line, own?.row ?? MIDDLE, track)
    const marks = track ? marksBeside(line, track, knob) : []
    return {
      ...line,
      row: rows[index],
      grid,
      track,
      hasTrack: !!own,
      knob,
      position: track && knob && positionOf(knob, track),
      marks,
    }
  })
}
