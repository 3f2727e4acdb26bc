import { labelOf, type Listing } from '../lists'
import { sliceCost, spell, wholeCost } from './spelling'

/** One way in which the game prints a line of a car's name. */
interface LineForm {
  print: (listing: Listing) => string | undefined
  hasYear?: boolean
  hasMake?: boolean
  /** The fewest characters that show when the line is too long for its box. */
  shownWhenCut: number
}

const CARD_LINE = 11
const HEADER_LINE = 40

const TITLE_FORMS = {
  card: [
    { print: ({ model }) => model, shownWhenCut: CARD_LINE },
    { print: ({ model, year }) => `${model} ${year}`, hasYear: true, shownWhenCut: CARD_LINE },
    { print: ({ make, model }) => `${make} ${model}`, hasMake: true, shownWhenCut: HEADER_LINE },
    { print: ({ shortName }) => shortName, shownWhenCut: HEADER_LINE },
  ],
  header: [
    { print: labelOf, hasYear: true, hasMake: true, shownWhenCut: HEADER_LINE },
    { print: ({ make, model }) => `${make} ${model}`, hasMake: true, shownWhenCut: HEADER_LINE },
    { print: ({ shortName }) => shortName, shownWhenCut: HEADER_LINE },
  ],
} satisfies Record<string, LineForm[]>

/** A name as read, and where. */
export interface PrintedName {
  place: keyof typeof TITLE_FORMS
  /** A card's first line, or the header's one line. It may be cut, scrolled or misread. */
  title: string
  /** A card's second line: the year and make, or the make alone. */
  subtitle?: string
}

const SUBTITLE_FORMS: LineForm[] = [
  { print: ({ year, make }) => `${year} ${make}`, hasYear: true, hasMake: true, shownWhenCut: CARD_LINE },
  { print: ({ make }) => make, hasMake: true, shownWhenCut: CARD_LINE },
  { print: ({ year }) => String(year), hasYear: true, shownWhenCut: CARD_LINE },
]

/** A name that is all there beats a longer one that starts the same way. */
const CUT = 0.16
/** Too little is showing for a cut, so this is more likely an unlisted car with a shorter name. */
const CUT_TOO_SHORT = 0.4
const NOTHING_SHOWN = 1
/** A name that fits its box neither scrolls nor is cut. */
const SHORTEST_CUT_NAME = 14
const NO_YEAR = 0.1
const NO_MAKE = 0.05
/**
 * The second line is faint, and the lists have some years wrong, so it can count against a car but never rule it out.
 */
const WORST_SUBTITLE = 1.6

const lineCost = (read: string, form: LineForm, listing: Listing): number => {
  const printed = form.print(listing)
  if (!printed) {
    return Infinity
  }
  const name = spell(printed)
  const whole = wholeCost(read, name)
  if (whole <= CUT || read.length > name.letters.length) {
    return whole
  }
  const tooFew = Math.max(0, 1 - read.length / form.shownWhenCut)
  const isLikelyCut = tooFew === 0 && name.letters.length >= SHORTEST_CUT_NAME
  return Math.min(whole, sliceCost(read, name) + (isLikelyCut ? CUT : CUT_TOO_SHORT + tooFew ** 2 * NOTHING_SHOWN))
}

const softened = (cost: number): number => WORST_SUBTITLE * Math.tanh(cost / WORST_SUBTITLE)

/** How badly the folded lines of a name fit a listing, in whichever of the game's forms fits best. */
export const nameCost = ({ place, title, subtitle }: PrintedName, listing: Listing): number => {
  const titles = TITLE_FORMS[place].map((form: LineForm) => ({ form, cost: lineCost(title, form, listing) }))
  const subtitles = subtitle
    ? SUBTITLE_FORMS.map((form) => ({ form, cost: softened(lineCost(subtitle, form, listing)) }))
    : [{ form: undefined, cost: 0 }]
  return Math.min(
    ...titles.flatMap((first) =>
      subtitles.map((second) => {
        const unseen
          = (first.form.hasYear || second.form?.hasYear ? 0 : NO_YEAR)
            + (first.form.hasMake || second.form?.hasMake ? 0 : NO_MAKE)
        return first.cost + second.cost + unseen
      }),
    ),
  )
}
