import { setImmediate } from 'node:timers/promises'
import type { SliderKey, TuningPage } from '@ctc/contract'
import { maxBy, sumBy } from 'es-toolkit'
import { aspectOf, type Box, enclose, holds, onSameLine, widthOf } from '@/reader/image/box'
import type { Stretch } from '@/reader/numbers'
import { DECIMALS, decodeValue } from '@/reader/ocr/printed'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { formatsOf } from '@/reader/tuning/formats'
import { findLabelColumns } from '@/reader/tuning/labels'
import { type InkLine, isPadlock, marksBeside, measureLabel } from '@/reader/tuning/marks'
import { matchSections, type PageMatch } from '@/reader/tuning/sections'
import { findSettings, type Setting } from '@/reader/tuning/setting'
import { MIDDLE, px, sampleStrips } from '@/reader/tuning/strip'
import { findOpenTab } from '@/reader/tuning/tabs'
import { agreeOnTrack, findTrackLine, isOnTrack, middleRowOf, type RowOnPage } from '@/reader/tuning/track'
import { isLabel } from '@/reader/tuning/wording'

/** Lines are sampled this far. Faded labels measure too small, and then their tracks run on beyond the first. */
const LINE_LENGTH = { usual: px(45), most: px(80) }
const MAX_PLACES = 4
const MAX_VALUE_ASPECT = 6
/** From the first probability up, a mark is the row's value. From the second, it is all of it. */
const LIKE_A_NUMBER = 0.3
const WHOLE_NUMBER = 0.8
/** Any mark is this like a number, which is no reason to prefer it to a smudge in the values' column. */
const STRAY_FIT = 0.01

/** A line of the label column, with what its pixels show. */
export interface MeasuredLine extends InkLine, Setting {
  label: Reading
  text: string
  /** The columns of the page's tracks, unless none could be made out. */
  track?: Stretch
  /** Whether this line's own track shows. */
  hasTrack: boolean
}

/** A slider's row. */
export interface Slider extends MeasuredLine {
  key: SliderKey
  heading?: MeasuredLine
  /** False where only the usual order says which slider it is. */
  isSure: boolean
}

/** Finds the tracks to the right of a column of labels, and where each is set. */
export const measureLines = async (
  screen: Screen,
  labels: Reading[],
  columns = LINE_LENGTH.usual,
): Promise<MeasuredLine[]> => {
  const lines: RowOnPage[] = []
  for (const strip of sampleStrips(screen, labels.map(({ box }) => box), columns)) {
    const { box, text } = labels[lines.length]
    const line = measureLabel(strip, box)
    lines.push({ line, track: findTrackLine(line), isLabelled: isLabel(text) })
    // The header is being read meanwhile, and each of its looks waits for a turn on this thread.
    await setImmediate()
  }
  const track = agreeOnTrack(lines)
  if (track && track.end + px(MAX_VALUE_ASPECT) > columns && columns < LINE_LENGTH.most) {
    return measureLines(screen, labels, LINE_LENGTH.most)
  }
  const rows = lines.map(({ line, track: own }) => ({
    line,
    row: track ? middleRowOf(line.strip, track) : MIDDLE,
    hasTrack: !!own && !!track && isOnTrack(line, own, track),
  }))
  const settings = track ? findSettings(rows, track) : []
  return rows.map(({ line, hasTrack }, index) =>
    ({ ...line, ...settings[index], label: labels[index], text: labels[index].text, track, hasTrack }))
}

/** A tab of the Tune menu. */
export interface SliderPage {
  page: TuningPage
  sliders: Slider[]
  /** Every line of the labels' column. */
  lines: MeasuredLine[]
}

/** Tells which tab of the Tune menu a screen shows, and finds its sliders. `onLabel` hears of each early find. */
export const findSliders = async (screen: Screen, onLabel: (label: Box) => void): Promise<SliderPage | undefined> => {
  const matches: (PageMatch<MeasuredLine> & { lines: MeasuredLine[] })[] = []
  for await (const labels of findLabelColumns(screen, onLabel)) {
    const lines = await measureLines(screen, labels)
    const firstRow = lines.find(({ hasTrack }) => hasTrack)?.label.box
    const match = await matchSections(lines, async () => firstRow && findOpenTab(screen, firstRow.top))
    matches.push(...match ? [{ ...match, lines }] : [])
    // Other columns hold a few of the same words, but never beside two tracks.
    if (match && match.rows.filter(({ line }) => line.hasTrack && isLabel(line.text)).length > 1) {
      break
    }
  }
  const best = maxBy(matches, ({ score }) => score)
  return best && { ...best, sliders: best.rows.map(({ line, ...row }) => ({ ...line, ...row })) }
}

/** What stands beside a track: a padlock, or a first reading of whatever is most like a value of its slider. */
export type Printed = { padlock: Box } | { first: Reading, isBesidePadlock?: boolean }

/** How like a value of its slider a reading is, with any number of decimals or with these. */
const chanceOf = ({ key }: Slider, reading: Reading, decimals = DECIMALS) => {
  const formats = formatsOf(key).flatMap((format) => decimals.map((each) => ({ ...format, decimals: each })))
  return decodeValue(reading, formats).at(0)?.probability ?? 0
}

/** The boxes that detection found on a row, which may show a value where glare has washed out the track. */
const detectedOn = (screen: Screen, { label: { box: label }, strip, track }: Slider): Box[] => screen.boxes
  .filter((box) => box.left > label.right && onSameLine(label, box) && aspectOf(box) < MAX_VALUE_ASPECT)
  .filter((box) => !track || !holds(strip.toBox(track.start, track.end), box))
  .sort((a, b) => a.left - b.left)

const findPrinted = async (screen: Screen, slider: Slider): Promise<Printed | undefined> => {
  const { strip, track, knob } = slider
  const marks = track ? marksBeside(slider, track, knob) : []
  const boxes = marks.map(({ start, end }) => strip.toBox(start, end))
  const padlock = boxes.find((_, index) => isPadlock(slider, marks[index]))
  // The recogniser can take a padlock for a lone digit, which counts only where a knob makes a padlock unlikely.
  const isNumber = (reading: Reading) => chanceOf(slider, reading) >= LIKE_A_NUMBER
    && (reading.box !== padlock || knob || reading.characters.length > 1)
  const found: Reading[] = []
  for (const box of [...boxes, ...padlock ? [] : detectedOn(screen, slider)].slice(0, MAX_PLACES)) {
    const [first] = await screen.read([box])
    if (isNumber(first)) {
      return { first, isBesidePadlock: !!padlock && padlock !== box }
    }
    found.push(first)
  }
  const first = maxBy(found, (reading) => chanceOf(slider, reading))
  return padlock ? { padlock } : first && { first }
}

const overlaps = (one: Box, other: Box) => other.left < one.right && other.right > one.left

/**
 * What each slider prints. The values share a column, so where a row's own ink is too faint to show all of its value,
 * that column is read.
 */
export const findValues = async (screen: Screen, sliders: Slider[]): Promise<(Printed | undefined)[]> => {
  const found = await Promise.all(sliders.map((slider) => findPrinted(screen, slider)))
  const firsts = found.map((printed) => printed && 'first' in printed ? printed.first : undefined)
  const numbers = firsts.flatMap((first, index) =>
    first && chanceOf(sliders[index], first) >= LIKE_A_NUMBER ? [first.box] : [])
  const overlapping = (box: Box) => numbers.filter((other) => overlaps(box, other))
  const column = maxBy(numbers.map(overlapping), (boxes) => sumBy(boxes, widthOf))
  return Promise.all(sliders.map(async (slider, index) => {
    const own = firsts[index]
    const fitOf = (reading: Reading) => chanceOf(slider, reading, [formatsOf(slider.key)[0].decimals])
    if (!column || (own ? column.includes(own.box) && fitOf(own) >= WHOLE_NUMBER : found[index])) {
      return found[index]
    }
    // The row's own value may be the column's longest, and must not be cut to the others' length.
    const { left, right } = enclose([...column, ...own && overlaps(own.box, enclose(column)) ? [own.box] : []])
    const [first] = await screen.read([{ ...slider.strip.toBox(0, 0), left, right }])
    return own && fitOf(own) * LIKE_A_NUMBER > fitOf(first) + STRAY_FIT ? found[index] : { ...found[index], first }
  }))
}
