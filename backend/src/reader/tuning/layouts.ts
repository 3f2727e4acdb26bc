import { type SliderKey, SLIDERS, slidersOn, TUNING_PAGES, type TuningPage, UNIT_NAMES } from '@ctc/contract'
import { likeness } from '@/reader/ocr/words'

/** From this likeness up, text is taken to be the word. */
export const ALIKE = 0.65

/** One line of a page: a section's heading, or a slider's row. */
export interface Entry {
  words: string
  key?: SliderKey
}

/** A new section starts where the heading changes, and on the Brake page at each slider. */
const opensSection = (key: SliderKey, above?: SliderKey) =>
  !above || SLIDERS[above].section !== SLIDERS[key].section || SLIDERS[key].page === 'brakes'

const entriesOf = (page: TuningPage): Entry[] => slidersOn(page).flatMap((key, index, keys) => [
  ...opensSection(key, keys[index - 1]) ? [{ words: SLIDERS[key].section }] : [],
  { words: SLIDERS[key].row, key },
])

/** Each page's lines, top to bottom. A car may lack some of them. */
export const LAYOUTS = TUNING_PAGES.map((page) => ({ page, entries: entriesOf(page) }))

const VOCABULARY = [...new Set(LAYOUTS.flatMap(({ entries }) => entries.map(({ words }) => words)))]

/** A unit that follows a heading, in brackets or not. */
const TRAILING_UNIT = new RegExp(String.raw`(?<=.{7})\s*(?:[([].*|${UNIT_NAMES.join('|')})$`, 'i')

/** How like an entry's words a label is. */
export const likenessTo = (text: string, words: string): number => likeness(text.replace(TRAILING_UNIT, ''), words)

/** How like the nearest heading or row's label, on any page, some text is. */
export const labelLikeness = (text: string): number => Math.max(...VOCABULARY.map((words) => likenessTo(text, words)))

/** Whether the text is a heading or a row's label on some page. */
export const isLabel = (text: string): boolean => labelLikeness(text) >= ALIKE
