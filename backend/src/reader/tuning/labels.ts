import { maxBy, meanBy, median, minBy, range, uniq } from 'es-toolkit'
import { aspectOf, type Box, centreY, grow, heightOf, holds, onSameLine } from '@/reader/image/box'
import { SURE_ENOUGH } from '@/reader/ocr/consensus'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'
import { ALIKE, isLabel, labelLikeness, likenessTo, skimFor, TAB_NAMES } from '@/reader/tuning/wording'

// Lengths are in text heights.
const COLUMN_TOLERANCE = 0.6
/** A heading may be indented from its rows, or they from it. */
const MAX_INDENT = 1.5
const MAX_HEADING_INSET = 14
const MIN_HEADING_ROOM = 4
const MAX_LABEL_LENGTH = 12
const MIN_LINE_PITCH = 1.1
const MAX_LINE_PITCH = 3.5
/** Lines further apart than this are not one list. */
const MAX_LINE_GAP = 7.5
/** How unevenly lines seem to be spaced when they are not, in pitches. */
const PITCH_ERROR = 0.1
/** The room for a label that was not detected. */
const GUESSED_LABEL_LENGTH = 5

const PROBES_PER_COLUMN = 2
const MAX_MISSED_LINES = 3

const ALL_TAB_NAMES = Object.values(TAB_NAMES).flat()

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

/** The first box after another on its line. */
const nextAfter = (box: Box, boxes: Box[]): Box | undefined =>
  minBy(boxes.filter((other) => other.left > box.right && onSameLine(box, other)), ({ left }) => left)

/** A slider's label has a long stretch without text after it, and then a value. */
const roomAfter = (box: Box, boxes: Box[]): number => (nextAfter(box, boxes)?.left ?? box.right) - box.right

const probesOf = (column: Box[], boxes: Box[]) =>
  column.toSorted((a, b) => roomAfter(b, boxes) - roomAfter(a, boxes)).slice(0, PROBES_PER_COLUMN)

/** The leftmost box of each line that starts about where the seed does, as far up and down as the lines run on. */
const linesAlong = (seed: Box, boxes: Box[]): Box[] => {
  const near = boxes.filter((box) =>
    Math.abs(box.left - seed.left) < MAX_INDENT * heightOf(seed)
    && heightOf(box) > heightOf(seed) / 2
    // The Performance panel's short values start as near, and end where the labels begin.
    && box.right > seed.left + heightOf(seed) / 2)
  const lines = near.filter((box) => !near.some((other) => other.left < box.left && onSameLine(box, other))).sort(byTop)
  const breaks = lines.slice(1)
    .filter((box, index) => box.top - lines[index].bottom > MAX_LINE_GAP * heightOf(seed))
  return lines.filter((box) => breaks.every(({ top }) => (top <= box.top) === (top <= centreY(seed))))
}

/** The middles of the lines that must lie among the known ones, or next to them, for all to be evenly spaced. */
const spacedAmong = (known: Box[], height: number): number[] => {
  const gaps = known.slice(1).map((box, index) => centreY(box) - centreY(known[index]))
  const misfitOf = (step: number) => meanBy(gaps, (gap) => Math.abs(gap / step - Math.round(gap / step)))
  const pitches = range(1, MAX_MISSED_LINES + 1)
    .flatMap((steps) => gaps.map((gap) => gap / steps))
    .filter((step) => step > MIN_LINE_PITCH * height && step < MAX_LINE_PITCH * height)
  // Half the true pitch fits too, so the widest that fits is taken.
  const pitch = minBy(pitches, (step) => (misfitOf(step) + PITCH_ERROR) / step) ?? NaN
  const between = gaps.flatMap((gap, index) => {
    const steps = Math.round(gap / pitch)
    return steps <= MAX_MISSED_LINES + 1
      ? range(1, steps).map((step) => centreY(known[index]) + (gap * step) / steps)
      : []
  })
  return pitch ? [centreY(known[0]) - pitch, ...between, centreY(known[known.length - 1]) + pitch] : []
}

/** Some boxes, and those that follow one another over and under them. */
const stackedWith = (stack: Box[], boxes: Box[], gap: number): Box[] => {
  const more = boxes.filter((box) => !stack.includes(box) && stack.some((other) => holds(grow(other, 0, gap), box)))
  return more.length ? stackedWith([...stack, ...more], boxes, gap) : stack
}

/** The middles of the boxes in the column of what first follows each known label, as its value does. */
const besideValues = (known: Box[], boxes: Box[], height: number): number[] => {
  const short = boxes.filter((box) => aspectOf(box) < GUESSED_LABEL_LENGTH)
  const values = known.flatMap((label) => nextAfter(label, boxes) ?? [])
  return stackedWith(values.filter((value) => short.includes(value)), short, MAX_LINE_PITCH * height / 2).map(centreY)
}

/** Detection misses short labels and glare erases them, so lines are added wherever the rest of the page has one. */
const missedLines = (known: Box[], all: Box[], boxes: Box[]): Box[] => {
  const height = median(known.map(heightOf))
  const left = Math.min(...known.map((box) => box.left))
  return [...besideValues(known, boxes, height), ...spacedAmong(known, height)]
    .map((y) => ({ left, right: left + GUESSED_LABEL_LENGTH * height, top: y - height / 2, bottom: y + height / 2 }))
    .reduce((lines, guess) => lines.some((line) => onSameLine(guess, line)) ? lines : [...lines, guess], all)
    .slice(all.length)
}

/** The boxes that could be headings set further in than their rows: first on their line, and just above a label. */
const insetHeadings = (labels: Box[], boxes: Box[], lines: Box[]): Box[] =>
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
    return first && !lines.some((line) => onSameLine(line, first)) ? [first] : []
  })

const readColumn = async (screen: Screen, seed: Box, boxes: Box[]): Promise<Reading[]> => {
  // In this column every box may be a label, so one whose skim is unclear is read properly.
  const lines = await Promise.all((await skimFor(screen, linesAlong(seed, boxes), labelLikeness)).map(async (line) =>
    isLabel(line.text) || line.confidence >= SURE_ENOUGH || likenessTo(line.text, ALL_TAB_NAMES) >= ALIKE
      ? line
      : (await screen.read([line.box]))[0]))
  const known = () => lines.filter(({ text }) => isLabel(text)).map(({ box }) => box)
  const add = (readings: Reading[]) => {
    lines.push(...readings)
    lines.sort((a, b) => byTop(a.box, b.box))
  }
  for (let round = 0; round < MAX_MISSED_LINES; round++) {
    const seen = lines.map(({ box }) => box)
    const inset = uniq(insetHeadings(known(), boxes, seen))
    add(await skimFor(screen, [...inset, ...missedLines(known(), [...seen, ...inset], boxes)], labelLikeness))
  }
  return known().length > 1 ? lines : []
}

/** The columns that could be the sliders' labels, likeliest first. Each is read only when it is asked for. */
export async function* findLabelColumns(screen: Screen, onLabel: (label: Box) => void): AsyncGenerator<Reading[]> {
  const boxes = screen.boxes.filter((box) => aspectOf(box) < MAX_LABEL_LENGTH)
  const columns = columnsOf(boxes).filter((column) => column.length > 1)
  const probes = columns
    .map((column) => probesOf(column, screen.boxes))
    .sort((a, b) => roomAfter(b[1], screen.boxes) - roomAfter(a[1], screen.boxes))
  // In a spoiled photo, some labels are illegible, and their neighbours or their headings may not be.
  const others = columns.map((column) =>
    column.filter((box) => roomAfter(box, screen.boxes) > MIN_HEADING_ROOM * heightOf(box))
      .sort((a, b) => aspectOf(b) - aspectOf(a))
      .slice(0, 2 * PROBES_PER_COLUMN))
  const [first = [], second = [], ...rest] = probes
  // Where values or padlocks stand left of their tracks, they have the most room after them, and labels come before.
  const before = first.flatMap((box) =>
    maxBy(boxes.filter((other) => other.right < box.left && onSameLine(box, other)), ({ right }) => right) ?? [])
  const tried: Box[] = []
  for (const wave of [[first, before.slice(0, 1)], [second, before.slice(1)], rest, others]) {
    const seeds = (await skimFor(screen, wave.flat(), labelLikeness)).filter(
      ({ text, box }) => isLabel(text) && !tried.includes(box),
    )
    for (const [seed] of columnsOf(seeds.map(({ box }) => box))) {
      onLabel(seed)
      const lines = await readColumn(screen, seed, boxes)
      tried.push(...lines.map(({ box }) => box))
      if (lines.length) {
        yield lines
      }
    }
  }
}
