import type { SliderKey, TuningPage } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import type { Box } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import { ALIKE, type Entry, isLabel, LAYOUTS, likenessTo } from '@/reader/tuning/layouts'

/** An illegible label costs little, so that its neighbours can place it. Another known word cannot be in its place. */
const ILLEGIBLE_SCORE = -0.1
const OTHER_WORD_SCORE = -1
/** For skipping lines of the screen or of the layout. */
const BREAK_SCORE = -0.6
/** Two clear words, or three blurred ones. */
const MIN_PAGE_SCORE = 1.4

/** A slider's row, known by its label and the lines around it. */
export interface Row {
  key: SliderKey
  label: Box
  heading?: Reading
}

export interface PageMatch {
  page: TuningPage
  rows: Row[]
  score: number
}

/** A line of the screen taken as an entry of the layout, with the best pairing of the lines above it. */
interface Pairing {
  line: number
  entry: number
  score: number
  previous?: Pairing
}

const isOrdinal = ({ words }: Entry) => /^\d/.test(words)

const scoreOf = ({ text }: Reading, entry: Entry): number => {
  const likeness = likenessTo(text, entry.words)
  if (likeness >= ALIKE) {
    return likeness ** 2
  }
  return isLabel(text) && !isOrdinal(entry) ? OTHER_WORD_SCORE : ILLEGIBLE_SCORE
}

const follows = (above: Pairing, line: number, entry: number) => above.line === line - 1 && above.entry === entry - 1

/** The best-scoring way to pair lines with entries in order. */
const align = (lines: Reading[], entries: Entry[]): Pairing | undefined => {
  const pairings: Pairing[] = []
  lines.forEach((reading, line) =>
    entries.forEach((wanted, entry) => {
      const carriedBy = (above: Pairing) => above.score + (follows(above, line, entry) ? 0 : BREAK_SCORE)
      const previous = maxBy(
        pairings.filter((above) => above.line < line && above.entry < entry && carriedBy(above) > 0),
        carriedBy,
      )
      pairings.push({ line, entry, previous, score: scoreOf(reading, wanted) + (previous ? carriedBy(previous) : 0) })
    }),
  )
  return maxBy(pairings, ({ score }) => score)
}

/** Splits a chain of pairings into its unbroken runs, top to bottom. */
const runsOf = (last: Pairing): Pairing[][] => {
  const runs = last.previous ? runsOf(last.previous) : []
  return last.previous && follows(last.previous, last.line, last.entry)
    ? [...runs.slice(0, -1), [...runs[runs.length - 1], last]]
    : [...runs, [last]]
}

/** "Front" and "Acceleration" are on many pages, so a run counts only with a legible heading, or with gears. */
const rowsOf = (run: Pairing[], lines: Reading[], entries: Entry[]): Row[] => {
  const legible = run
    .filter(({ line, entry }) => scoreOf(lines[line], entries[entry]) > 0)
    .map(({ entry }) => entries[entry])
  if (!legible.some((entry) => !entry.key || entry.key === 'finalDrive') && legible.filter(isOrdinal).length < 2) {
    return []
  }
  let heading: Reading | undefined
  return run.flatMap(({ line, entry }) => {
    const { key } = entries[entry]
    heading = key ? heading : lines[line]
    return key ? [{ key, label: lines[line].box, heading }] : []
  })
}

/** The tuning page whose headings and rows a column of labels spells out, if any. */
export const matchPage = (lines: Reading[]): PageMatch | undefined => {
  const matches = LAYOUTS.map(({ page, entries }) => {
    const last = align(lines, entries)
    return {
      page,
      score: last?.score ?? 0,
      rows: last ? runsOf(last).flatMap((run) => rowsOf(run, lines, entries)) : [],
    }
  })
  return maxBy(matches.filter(({ score, rows }) => score >= MIN_PAGE_SCORE && rows.length), ({ score }) => score)
}
