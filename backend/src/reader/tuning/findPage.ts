import { maxBy, median } from 'es-toolkit'
import { aspectOf, type Box, centreY, heightOf, onSameLine } from '@/reader/image/box'
import { span } from '@/reader/numbers'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { isLabel, labelLikeness } from '@/reader/tuning/layouts'
import { matchPage, type PageMatch } from '@/reader/tuning/matchPage'
import { NEARLY_ALIKE, skimFor } from '@/reader/tuning/skim'

// Lengths are in text heights.
const COLUMN_TOLERANCE = 0.6
/** A heading may be indented from its rows, or they from it. */
const MAX_INDENT = 1.5
const MAX_HEADING_INSET = 14
const MAX_LABEL_LENGTH = 12
const MIN_LINE_PITCH = 1.1
const MAX_LINE_PITCH = 3.5
/** A gap this many times the smallest has a line missing from it. */
const SAME_PITCH = 1.5
/** The room for a label that was not detected. */
const GUESSED_LABEL_LENGTH = 5

const PROBES_PER_COLUMN = 2
/** The likeliest columns are probed first, and nearly always hold the labels. */
const FIRST_COLUMNS = 2
const MAX_MISSED_LINES = 3

const byTop = (a: Box, b: Box) => a.top - b.top

/** Groups boxes by their left edge. */
const columnsOf = (boxes: Box[]): Box[][] => {
  const columns: Box[][] = []
  for (const box of boxes) {
    const column = columns.find(
      (others) => Math.abs(median(others.map(({ left }) => left)) - box.left) < COLUMN_TOLERANCE * heightOf(box),
    )
    if (column) {
      column.push(box)
    } else {
      columns.push([box])
    }
  }
  return columns
}

/** A slider's label has a long stretch without text after it, and then a value. */
const roomAfter = (box: Box, boxes: Box[]): number => {
  const gaps = boxes
    .filter((other) => other.left > box.right && onSameLine(box, other))
    .map(({ left }) => left - box.right)
  return gaps.length ? Math.min(...gaps) : 0
}

const probesOf = (column: Box[], boxes: Box[]) =>
  column.toSorted((a, b) => roomAfter(b, boxes) - roomAfter(a, boxes)).slice(0, PROBES_PER_COLUMN)

/** The leftmost box of each line that starts about where the seed does. */
const linesAlong = (seed: Box, boxes: Box[]): Box[] => {
  const near = boxes.filter(
    (box) => Math.abs(box.left - seed.left) < MAX_INDENT * heightOf(seed) && heightOf(box) > heightOf(seed) / 2,
  )
  return near.filter((box) => !near.some((other) => other.left < box.left && onSameLine(box, other))).sort(byTop)
}

/** Detection misses short labels, so lines are added wherever the pitch of the known ones leaves room. */
const missedLines = (known: Box[], all: Box[]): Box[] => {
  const height = median(known.map(heightOf))
  const gaps = known.slice(1).map((box, index) => centreY(box) - centreY(known[index]))
  const pitches = gaps.filter((gap) => gap > MIN_LINE_PITCH * height && gap < MAX_LINE_PITCH * height)
  const pitch = median(pitches.filter((gap) => gap < SAME_PITCH * Math.min(...pitches)))
  const between = gaps.flatMap((gap, index) => {
    const steps = Math.round(gap / pitch)
    return steps <= MAX_MISSED_LINES + 1
      ? span(1, steps - 1).map((step) => centreY(known[index]) + (gap * step) / steps)
      : []
  })
  const left = Math.min(...known.map((box) => box.left))
  return (pitch ? [centreY(known[0]) - pitch, ...between, centreY(known[known.length - 1]) + pitch] : [])
    .map((y) => ({ left, right: left + GUESSED_LABEL_LENGTH * height, top: y - height / 2, bottom: y + height / 2 }))
    .filter((guess) => !all.some((box) => onSameLine(guess, box)))
}

/** The boxes that could be headings set further in than their rows: first on their line, and just above a label. */
const insetHeadings = (labels: Box[], boxes: Box[]): Box[] =>
  labels.flatMap((label) => {
    const height = heightOf(label)
    const above = boxes.filter(
      (box) =>
        box.right > label.left
        && box.left < label.left + MAX_HEADING_INSET * height
        && centreY(box) < centreY(label) - MIN_LINE_PITCH * height
        && centreY(box) > centreY(label) - MAX_LINE_PITCH * height,
    )
    const lowest = maxBy(above, centreY)
    const first = maxBy(
      above.filter((box) => lowest && onSameLine(box, lowest)),
      ({ left }) => -left,
    )
    return first && first.left >= label.left + MAX_INDENT * height ? [first] : []
  })

const matchColumn = async (screen: Screen, seed: Box, boxes: Box[]): Promise<PageMatch | undefined> => {
  // In this column every box may be a label, however its skim came out.
  const lines = await skimFor(screen, linesAlong(seed, boxes), (text) => Math.max(NEARLY_ALIKE, labelLikeness(text)))
  const known = () => lines.filter(({ text }) => isLabel(text)).map(({ box }) => box)
  const add = (readings: Reading[]) => {
    lines.push(...readings)
    lines.sort((a, b) => byTop(a.box, b.box))
  }
  add((await screen.read([...new Set(insetHeadings(known(), boxes))], 'skim')).filter(({ text }) => isLabel(text)))
  for (let round = 0; round < MAX_MISSED_LINES; round++) {
    add(await screen.read(missedLines(known(), lines.map(({ box }) => box))))
  }
  return matchPage(lines)
}

/** Finds the column of slider labels, reading as little else as it can, and tells the page from it. */
export const findPage = async (screen: Screen): Promise<PageMatch | undefined> => {
  const boxes = screen.boxes.filter((box) => aspectOf(box) < MAX_LABEL_LENGTH)
  const probes = columnsOf(boxes)
    .filter((column) => column.length > 1)
    .map((column) => probesOf(column, screen.boxes))
    .sort((a, b) => roomAfter(b[1], screen.boxes) - roomAfter(a[1], screen.boxes))
  for (const wave of [probes.slice(0, FIRST_COLUMNS), probes.slice(FIRST_COLUMNS)]) {
    const seeds = (await skimFor(screen, wave.flat(), labelLikeness)).filter(({ text }) => isLabel(text))
    const matches = await Promise.all(
      columnsOf(seeds.map(({ box }) => box)).map(([seed]) => matchColumn(screen, seed, boxes)),
    )
    const best = maxBy(matches, (match) => match?.score ?? 0)
    if (best) {
      return best
    }
  }
  return undefined
}
