import { maxBy } from 'es-toolkit'
import { mean, quantile, span } from '@/reader/numbers'
import { bridge, lengthOf, peakOf, type Run, runsWhere, within } from '@/reader/tuning/profile'
import { inkBetween, type InkLine, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

/** Half the height of a digit. */
const TEXT_REACH = px(0.25)
/** Wider than the space between a number and its unit. */
const WORD_GAP = px(0.5)
const MIN_MARK_WIDTH = px(0.12)
/** A mark's strongest ink is at least this share of the label's. */
const MIN_MARK_INK = 0.2
const CLEAR_INK = 0.55
/** A mark reaches as far as this share of the strongest ink nearby. */
const EDGE_INK = 0.3
const NEARBY = px(2)
/** At least this share of a line is blank, and ink must be this many times as strong. */
const BLANK_SHARE = 0.25
const NOISE_MARGIN = 2
const MIN_CHARACTER = { width: px(0.2), height: px(0.42) }
const DASH = { width: px(0.17), height: px(0.33) }
const ICON_REACH = px(0.6)
const ICON_WIDTH = { min: px(0.35), max: px(1.3) }
const BODY_FILL = 0.65
const MIN_BODY_HEIGHT = px(0.22)
const SHACKLE_HEIGHT = px(0.15)
const SHACKLE_INK = 0.35

/** The strongest ink of each column, at the height of the text. */
export const textInkOf = (strip: Strip): Float32Array => inkBetween(strip, MIDDLE - TEXT_REACH, MIDDLE + TEXT_REACH)

/** The words and icons in a zone of a line, left to right. */
export const findMarks = (strip: Strip, zone: Run, labelInk: number): Run[] => {
  const ink = textInkOf(strip)
  const noise = NOISE_MARGIN * quantile(ink, BLANK_SHARE)
  const isInked = (x: number) =>
    ink[x] > noise
    && ink[x] > EDGE_INK * peakOf(within(ink, Math.max(zone.start, x - NEARBY), Math.min(zone.end, x + NEARBY)))
  const strokes = runsWhere(zone, isInked).filter(
    (run) => peakOf(within(ink, run.start, run.end)) > MIN_MARK_INK * labelInk,
  )
  return bridge(strokes, WORD_GAP).filter((run) => lengthOf(run) >= MIN_MARK_WIDTH)
}

const rowsOfInk = ({ ink, width }: Strip, { start, end }: Run): Float32Array[] =>
  span(MIDDLE - ICON_REACH, MIDDLE + ICON_REACH).map((row) => ink.subarray(row * width + start, row * width + end))

/** How many rows of some columns have ink. */
const inkedRows = (strip: Strip, columns: Run): number => {
  const peaks = rowsOfInk(strip, columns).map(peakOf)
  return peaks.filter((peak) => peak > Math.max(...peaks) / 2).length
}

/** Whether a mark is a character or an icon, and not the edge of a bar or the end of a track. */
export const isTall = (strip: Strip, mark: Run): boolean =>
  lengthOf(mark) >= MIN_CHARACTER.width && inkedRows(strip, mark) >= MIN_CHARACTER.height

/** Whether a mark is about as strong as its line's label, which a moiré fringe is not. */
export const isClear = ({ strip, labelInk }: InkLine, mark: Run): boolean =>
  Math.max(...rowsOfInk(strip, mark).map(peakOf)) >= CLEAR_INK * labelInk

/** Whether a mark has about the width of an icon. */
export const isCompact = (mark: Run): boolean => lengthOf(mark) >= ICON_WIDTH.min && lengthOf(mark) <= ICON_WIDTH.max

/** Whether a mark is a body that is filled from side to side, as no character is, under a lighter shackle. */
export const isPadlock = (strip: Strip, mark: Run): boolean => {
  const rows = rowsOfInk(strip, mark)
  const peak = Math.max(...rows.map(peakOf))
  const body = maxBy(runsWhere({ start: 0, end: rows.length }, (y) => mean(rows[y]) > BODY_FILL * peak), lengthOf)
  const shackle = body && rows[body.start - SHACKLE_HEIGHT]
  return isCompact(mark) && !!shackle && lengthOf(body) >= MIN_BODY_HEIGHT && peakOf(shackle) > SHACKLE_INK * peak
}

/** Whether a number opens with a short level stroke, judged without the recogniser. */
export const opensWithDash = (strip: Strip, start: number): boolean =>
  inkedRows(strip, { start, end: start + DASH.width }) <= DASH.height
