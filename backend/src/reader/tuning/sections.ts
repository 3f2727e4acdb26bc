import { GEAR_KEYS, type SliderKey, TUNING_PAGES, type TuningPage } from '@ctc/contract'
import { ALIKE, isLabel, likenessTo, type Section, SECTIONS } from '@/reader/tuning/wording'

/** What each line adds to a way of reading the column. A legible word adds up to 1. */
const SCORES = {
  /** Little, so that the neighbours can place it. */
  unknownWord: -0.1,
  /** A known word cannot stand in another's place. */
  otherWord: -1,
  /** For a row, and against a heading. */
  track: 0.4,
  /** For passing over a line, or over gears. */
  gap: -0.4,
  usualOrder: 0.01,
}
/** A lead smaller than this rests on order alone. */
const CLEAR_LEAD = 0.15
const MIN_LEGIBLE_LINES = 2
const BEAM_WIDTH = 16

/** A line of the label column. */
export interface LabelLine {
  text: string
  hasTrack: boolean
}

/** A line taken as a slider's row. */
export interface SliderLine<T> {
  key: SliderKey
  line: T
  heading?: T
}

export interface PageMatch<T> {
  page: TuningPage
  /** `isSure` is false where only the usual order says which slider a row is. */
  rows: (SliderLine<T> & { isSure: boolean })[]
  score: number
}

/** One way to read the lines so far. The last of its sections is still open. */
interface Parse<T> {
  page: TuningPage
  sections: Section[]
  heading?: T
  rows: SliderLine<T>[]
  legibleLines: number
  score: number
}

/** What a line's words score as one of some names. */
type WordScore = (names: string[]) => number

const wordScoreOf = (text: string): WordScore => {
  const isKnown = isLabel(text)
  const scores = new Map(SECTIONS.flatMap((section) => [section, ...section.rows]).map(({ names }) => {
    const alike = isKnown ? likenessTo(text, names) : 0
    return [names, alike >= ALIKE ? alike ** 2 : isKnown ? SCORES.otherWord : SCORES.unknownWord]
  }))
  return (names) => scores.get(names) ?? 0
}

/** Gears count upwards and stand together, whatever else moves. */
const orderScore = (key: SliderKey, section: Section, above: SliderKey[]): number => {
  const gear = GEAR_KEYS.indexOf(key)
  const lastGear = Math.max(-1, ...above.map((other) => GEAR_KEYS.indexOf(other)))
  if (gear < 0) {
    return section.rows.find((row) => !above.includes(row.key))?.key === key ? SCORES.usualOrder : 0
  }
  const isNext = gear === lastGear + 1 && (gear === 0 || above.at(-1) === GEAR_KEYS[lastGear])
  return gear < lastGear ? -Infinity : isNext ? 0 : SCORES.gap
}

/** Every way to go on with one more line: as a row, as a heading, or as neither. */
const extend = <T extends LabelLine>(parse: Parse<T>, line: T, scoreAs: WordScore): Parse<T>[] => {
  const track = line.hasTrack ? SCORES.track : 0
  const taken = parse.rows.map(({ key }) => key)
  const adding = (from: Parse<T>, words: number, others: number): Parse<T> =>
    ({ ...from, legibleLines: from.legibleLines + Number(words > 0), score: from.score + words + others })
  const asRows = (from: Parse<T>, section: Section) =>
    section.rows.filter(({ key }) => !taken.includes(key)).map(({ key, names }) => {
      // One gear's label is easily misread as another's.
      const words = Math.max(scoreAs(names), GEAR_KEYS.includes(key) ? SCORES.unknownWord : -Infinity)
      const rows = [...from.rows, { key, line, heading: from.heading }]
      return adding({ ...from, rows }, words, track + orderScore(key, section, taken))
    })
  const unopened = SECTIONS.filter((section) => section.page === parse.page && !parse.sections.includes(section))
  const open = parse.sections.at(-1)
  const isEmpty = open && !open.rows.some(({ key }) => taken.includes(key))
  // Words between a heading and its first row are more likely the true heading, under the tab's title.
  const passingOver = isEmpty && line.text ? SCORES.otherWord : SCORES.gap
  return [
    { ...parse, score: parse.score + (open ? passingOver : 0) },
    ...open ? asRows(parse, open) : [],
    ...(isEmpty ? [] : unopened).flatMap((section, index) => {
      const opened = { ...parse, sections: [...parse.sections, section], heading: undefined }
      // A row such as "Front Camber" names its own section.
      const needsNoHeading = section.standsAlone || (line.hasTrack && scoreAs(section.names) > 0)
      return [
        adding({ ...opened, heading: line }, scoreAs(section.names), (index ? 0 : SCORES.usualOrder) - track),
        ...needsNoHeading ? asRows(opened, section).filter((next) => next.legibleLines > parse.legibleLines) : [],
      ]
    }),
  ]
}

const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score

/** The ways to read a column as any page, best first. Each may end at any line. */
const parsesOf = <T extends LabelLine>(lines: T[]): Parse<T>[] => {
  const scores = lines.map(({ text }) => wordScoreOf(text))
  return TUNING_PAGES.flatMap((page) => {
    const blank: Parse<T> = { page, sections: [], rows: [], legibleLines: 0, score: 0 }
    let beam: Parse<T>[] = []
    return lines.flatMap((line, index) => {
      beam = [blank, ...beam].flatMap((parse) => extend(parse, line, scores[index]))
        .filter(({ sections, score }) => sections.length && score > -Infinity)
        .sort(byScore)
        .slice(0, BEAM_WIDTH)
      return beam.filter(({ rows, legibleLines }) => rows.at(-1)?.line === line && legibleLines >= MIN_LEGIBLE_LINES)
    })
  }).sort(byScore)
}

/**
 * The page whose headings and rows a column of labels spells out, in any order. "Front" and "Rear" under an unknown
 * heading fit several pages, and then the open tab is asked for.
 */
export const matchSections = async <T extends LabelLine>(
  lines: T[],
  findTab: () => Promise<TuningPage | undefined>,
): Promise<PageMatch<T> | undefined> => {
  const parses = parsesOf(lines)
  const tied = parses.filter(({ score }) => score > parses[0].score - CLEAR_LEAD)
  const page = tied.some((parse) => parse.page !== tied[0].page) ? await findTab() : tied.at(0)?.page
  const [best, ...rivals] = tied.filter((parse) => parse.page === page)
  const isSure = ({ key, line }: SliderLine<T>) =>
    !rivals.some(({ rows }) => rows.some((row) => row.line === line && row.key !== key))
  return best && { page: best.page, score: best.score, rows: best.rows.map((row) => ({ ...row, isSure: isSure(row) })) }
}
