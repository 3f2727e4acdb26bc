import { mean, median, span } from '@/reader/numbers'
import { bridge, lengthOf, peakOf, type Run, runsWhere, within } from '@/reader/tuning/profile'
import { inkBetween, MIDDLE, px, type Strip } from '@/reader/tuning/strip'

/** Half the height of a digit. */
const TEXT_REACH = px(0.25)
/** Wider than the space between a number and its unit. */
const WORD_GAP = px(0.5)
const MIN_MARK_WIDTH = px(0.12)
/** A mark's strongest ink is at least this share of the label's. */
const MIN_MARK_INK = 0.3
/** A mark reaches as far as this share of its strongest ink. */
const EDGE_INK = 0.3
const PADLOCK_WIDTH = { min: px(0.35), max: px(1.2) }

/** The strongest ink of each column, at the height of the text. */
export const textInkOf = (strip: Strip): Float32Array => inkBetween(strip, MIDDLE - TEXT_REACH, MIDDLE + TEXT_REACH)

/** The words and icons in a zone of a line, left to right. */
export const findMarks = (strip: Strip, zone: Run, labelInk: number): Run[] => {
  const ink = textInkOf(strip)
  const noise = Math.min(median(ink), labelInk / 4)
  const strength = Math.max(MIN_MARK_INK * labelInk, 2 * noise)
  const threshold = noise + EDGE_INK * (Math.min(labelInk, peakOf(within(ink, zone.start, zone.end))) - noise)
  return bridge(runsWhere(zone, (x) => ink[x] > threshold), WORD_GAP)
    .filter((run) => lengthOf(run) >= MIN_MARK_WIDTH && peakOf(within(ink, run.start, run.end)) > strength)
}

const rowsOfInk = ({ ink, width }: Strip, { start, end }: Run): Float32Array[] =>
  span(MIDDLE - px(0.45), MIDDLE + px(0.45)).map((row) => ink.subarray(row * width + start, row * width + end))

/** Whether a mark is one compact shape that is filled from side to side for much of its height, as no character is. */
export const isSolid = (strip: Strip, mark: Run): boolean => {
  const rows = rowsOfInk(strip, mark)
  const peak = Math.max(...rows.map(peakOf))
  return isCompact(mark) && rows.filter((row) => mean(row) > 0.65 * peak).length >= px(0.25)
}

/** Whether a mark has about the width of an icon. */
export const isCompact = (mark: Run): boolean => lengthOf(mark) >= PADLOCK_WIDTH.min && lengthOf(mark) <= PADLOCK_WIDTH.max

/** Whether a number opens with a short level stroke, judged without the recogniser. */
export const opensWithDash = (strip: Strip, mark: Run): boolean => {
  const heights = rowsOfInk(strip, { start: mark.start, end: mark.start + px(0.14) }).map(peakOf)
  const peak = Math.max(...heights)
  return heights.filter((ink) => ink > peak / 2).length <= px(0.24)
}
