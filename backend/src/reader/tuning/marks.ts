import { range, sumBy } from 'es-toolkit'
import type { Box } from '@/reader/image/box'
import {
  bridge,
  isWithin,
  lengthOf,
  mean,
  peakOf,
  quantile,
  type Stretch,
  stretchesWhere,
  within,
} from '@/reader/numbers'
import { BLUR, INK_SHARE, inkBetween, isOneGround, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

/** Half the height of a digit. */
const TEXT_REACH = px(0.25)
/** Wider than the space between a number and its unit. */
const WORD_GAP = px(0.5)
/** A mark's strongest ink is at least this share of the label's. */
const MIN_MARK_INK = 0.2
/** Where glare has erased a label, the rest of its line is measured against this. */
const MIN_LABEL_INK = 30
const CLEAR_INK = 0.55
/** A mark's edge is judged against the strongest ink within this distance. */
const NEARBY = px(2)
/** At least this share of a line is blank, and ink must be this many times as strong. */
const BLANK_SHARE = 0.25
const NOISE_MARGIN = 2
const MIN_CHARACTER = { width: px(0.2), height: px(0.42) }
const DASH = { width: px(0.17), height: px(0.33) }
const ICON_REACH = px(0.6)
const ICON_ASPECT = { min: 0.5, max: 1.45 }
/** How alike a padlock's left and right are, and how much more ink its lower half has than its upper. */
const PADLOCK = { symmetry: 0.82, weightBelow: 1.12 }

/** A value starts no further than this from its track, and is no longer than this with its unit. */
const MAX_VALUE_DISTANCE = px(9)
const MAX_VALUE_LENGTH = px(7.5)
const MAX_DIGIT_LENGTH = px(0.55)
const MAX_THOUSANDS_GAP = px(0.85)
/** Whatever follows a label starts no sooner than this after it. */
const LABEL_MARGIN = px(0.3)

/** A strip, and what its label says about it. */
export interface InkLine {
  strip: Strip
  labelEnd: number
  /** How strong the label's ink is. Glare fades a whole line alike, so other ink is measured against it. */
  labelInk: number
}

/** The strongest ink of each column, at the height of the text. */
const textInkOf = (strip: Strip): Float32Array => inkBetween(strip, MIDDLE - TEXT_REACH, MIDDLE + TEXT_REACH)

/** The words and icons in a zone of a line, left to right. */
export const findMarks = (strip: Strip, zone: Stretch, labelInk: number): Stretch[] => {
  const ink = textInkOf(strip)
  const noise = NOISE_MARGIN * quantile(ink, BLANK_SHARE)
  const isInked = (x: number) =>
    ink[x] > noise
    && ink[x] > INK_SHARE.edge * peakOf(within(ink, Math.max(zone.start, x - NEARBY), Math.min(zone.end, x + NEARBY)))
  const strokes = stretchesWhere(zone, isInked).filter(
    (run) => peakOf(within(ink, run.start, run.end)) > MIN_MARK_INK * labelInk,
  )
  return bridge(strokes, WORD_GAP).filter((run) => lengthOf(run) >= BLUR)
}

const rowsOfInk = ({ ink, width }: Strip, { start, end }: Stretch): Float32Array[] =>
  range(MIDDLE - ICON_REACH, MIDDLE + ICON_REACH + 1).map((row) => ink.subarray(row * width + start, row * width + end))

/** How many rows of some columns have ink. */
const inkedRows = (strip: Strip, columns: Stretch): number => {
  const peaks = rowsOfInk(strip, columns).map(peakOf)
  return peaks.filter((peak) => peak > Math.max(...peaks) / 2).length
}

/** Whether a mark is a character or an icon, and not the edge of a bar or the end of a track. */
const isTall = (strip: Strip, mark: Stretch): boolean =>
  lengthOf(mark) >= MIN_CHARACTER.width && inkedRows(strip, mark) >= MIN_CHARACTER.height

/** Whether a mark is about as strong as its line's label, which a moiré fringe is not. */
const isClear = ({ strip, labelInk }: InkLine, mark: Stretch): boolean =>
  Math.max(...rowsOfInk(strip, mark).map(peakOf)) >= CLEAR_INK * labelInk

/**
 * Whether a mark is a padlock, in any style: clear, about as tall as it is wide, the same on its left and right, and
 * heavier below than above. A character is lopsided, and a smudge is faint, wide or even. A notice's icon has
 * another ground than the label's.
 */
export const isPadlock = (line: InkLine, mark: Stretch): boolean => {
  const all = rowsOfInk(line.strip, mark)
  const peak = Math.max(...all.map(peakOf))
  const hasInk = (row: Float32Array) => peakOf(row) > INK_SHARE.edge * peak
  const rows = all.slice(all.findIndex(hasInk), all.findLastIndex(hasInk) + 1)
  const inkIn = (some: Float32Array[]) => sumBy(some, mean)
  // The mark's edges are known only to a pixel.
  const mirrored = [-1, 0, 1].map((shift) =>
    inkIn(rows.map((row) => row.map((ink, x) => Math.min(ink, row[row.length - 1 - x + shift] ?? 0)))))
  const half = Math.floor(rows.length / 2)
  return isClear(line, mark)
    && isOneGround(line.strip, [mark.end + 2 * BLUR, ...range(mark.start - 2 * BLUR, line.labelEnd, -px(1))])
    && isWithin(lengthOf(mark) / rows.length, ICON_ASPECT)
    && Math.max(...mirrored) >= PADLOCK.symmetry * inkIn(rows)
    && inkIn(rows.slice(-half)) >= PADLOCK.weightBelow * inkIn(rows.slice(0, half))
}

/** Whether a number opens with a short level stroke, judged without the recogniser. */
export const opensWithDash = ({ strip, labelInk }: InkLine, { left, right }: Box): boolean => {
  const mark = findMarks(strip, { start: strip.toColumn(left), end: strip.toColumn(right) }, labelInk).at(0)
  return !!mark && inkedRows(strip, { start: mark.start, end: mark.start + DASH.width }) <= DASH.height
}

/** Finds how strong a line's label is, and where its ink ends. */
export const measureLabel = (strip: Strip, label: Box): InkLine => {
  const zone = { start: strip.toColumn(label.left), end: strip.toColumn(label.right) }
  const labelInk = Math.max(MIN_LABEL_INK, peakOf(within(textInkOf(strip), zone.start, zone.end)))
  const words = findMarks(strip, { start: zone.start, end: zone.end + WORD_GAP }, labelInk)
  return { strip, labelInk, labelEnd: (words.at(-1)?.end ?? zone.end) + LABEL_MARGIN }
}

/** The words and icons in a zone. A lone digit stays with the number that follows it, as in "1 050". */
const charactersIn = (line: InkLine, zone: Stretch): Stretch[] =>
  findMarks(line.strip, zone, line.labelInk)
    .filter((mark) => isTall(line.strip, mark))
    .reduce<Stretch[]>((marks, mark) => {
      const last = marks.at(-1)
      const isThousands
        = last && lengthOf(last) <= MAX_DIGIT_LENGTH && mark.start - last.end <= MAX_THOUSANDS_GAP
          && isClear(line, last)
      return isThousands ? [...marks.slice(0, -1), { start: last.start, end: mark.end }] : [...marks, mark]
    }, [])

/** The columns that a track and its knob take up. */
export const spanOf = (track: Stretch, knob = track): Stretch =>
  ({ start: Math.min(track.start, knob.start) - BLUR, end: Math.max(track.end, knob.end) + BLUR })

/** Whatever stands beside a track, nearest first: a value or a padlock. */
export const marksBeside = (line: InkLine, track: Stretch, knob?: Stretch): Stretch[] => {
  const { start, end } = spanOf(track, knob)
  const before = charactersIn(line, { start: line.labelEnd, end: start })
  const after = charactersIn(line, { start: end, end: end + MAX_VALUE_DISTANCE + MAX_VALUE_LENGTH }).filter(
    (mark) => mark.start < end + MAX_VALUE_DISTANCE,
  )
  // What follows the first clear mark on the right is most likely the Description, unless that mark is an arrow.
  const clear = after.findIndex((mark) => isClear(line, mark) && lengthOf(mark) > MAX_DIGIT_LENGTH)
  return [...before.reverse(), ...after.slice(0, clear < 0 ? undefined : clear + 1)].filter(
    (mark) => lengthOf(mark) <= MAX_VALUE_LENGTH,
  )
}
