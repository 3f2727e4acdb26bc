import { slidersOn, type TuningPage } from '@ctc/contract'
import { maxBy, range } from 'es-toolkit'
import { type Box, centreX, grow, heightOf, onSameLine } from '@/reader/image/box'
import { apart, type Colour, medianColour, tilesOf } from '@/reader/image/ground'
import { isWithin, median, quantile } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { showsListEnd } from '@/reader/tuning/listEnd'
import type { MeasuredLine, SliderPage } from '@/reader/tuning/sliders'
import { ALIKE, hasFixedRows, labelLikeness, likenessTo, SECTIONS } from '@/reader/tuning/wording'

const PLAIN_WORD = 0.8
/** The strip has nine tabs and two buttons. More on one line are those of two screens. */
const TAB_COUNT = { min: 6, max: 13 }
/** A lit tab's colour is this far from those of the tabs around it. */
const LIT = 40
const HARDLY_ANY = 0.15
/** LB and RB, at the strip's ends, are no tabs. */
const BUTTON_NAME = /^\W*(\w{1,2}|[LR]B.)\W*$/

/** Whether a row, or the heading over one, plainly has another tab's words. */
const hasForeignWords = (page: TuningPage, lines: MeasuredLine[]): boolean => {
  const own = SECTIONS.filter((section) => section.page === page)
    .flatMap((section) => [section, ...section.rows].flatMap(({ names }) => names))
  return lines.some(({ text, hasTrack }, index) => (hasTrack || lines[index + 1]?.hasTrack)
    && labelLikeness(text) >= PLAIN_WORD && likenessTo(text, own) < ALIKE)
}

/** The tabs over a page, left to right. The words of a tab that is half lit can vanish, so gaps are filled in. */
const tabsAbove = ({ boxes }: Screen, top: number): Box[] => {
  const above = boxes.filter((box) => box.bottom < top)
  const lines = above.map((box) => above.filter((other) => onSameLine(box, other)))
  const strip = (maxBy(lines, ({ length }) => length) ?? []).sort((a, b) => a.left - b.left)
  const gaps = strip.slice(1).map((box, index) => centreX(box) - centreX(strip[index]))
  return !isWithin(strip.length, TAB_COUNT)
    ? []
    : strip.flatMap((box, index) => {
        const count = Math.round(gaps[index] / median(gaps)) || 1
        return range(count).map((step) => step && step * gaps[index] / count)
          .map((by) => ({ ...box, left: box.left + by, right: box.right + by }))
      })
}

const hasTwoLitTabs = async (screen: Screen, top: number): Promise<boolean> => {
  const tabs = tabsAbove(screen, top)
  const tiles = tabs.map((tab) => tilesOf(screen.patch, grow(tab, heightOf(tab) / 2, 0), heightOf(tab) / 5).flat())
  const colours = tiles.map(medianColour)
  const usual = medianColour(colours)
  // Bright words can swell to fill their box, so a tab is unlike another only if hardly any of it has that colour.
  const lacks = (tab: Colour[], colour = usual) => quantile(tab.map((tile) => apart(tile, colour)), HARDLY_ANY) > LIT
  const first = range(tabs.length - 1).find((at) => tiles.slice(at, at + 2)
    .every((tab) => [usual, colours[at - 1], colours[at + 2]].every((colour) => lacks(tab, colour))))
  return first !== undefined
    && !(await screen.read(tabs.slice(first, first + 2), 'skim')).some(({ text, box }) =>
      (box === tabs[0] || box === tabs.at(-1)) && BUTTON_NAME.test(text))
}

/**
 * Whether the frame caught one tab giving way to the next. Torn, it has the other's words, or stops short of its own
 * rows. Fading, it has the knobs of both, and both are lit.
 */
export const showsTwoPages = async (screen: Screen, { page, lines, sliders }: SliderPage): Promise<boolean> => {
  return hasForeignWords(page, lines)
    || (hasFixedRows(page) && sliders.length < slidersOn(page).length && showsListEnd(screen, sliders))
    || sliders.filter(({ hasTwinKnobs }) => hasTwinKnobs).length > 1
    || hasTwoLitTabs(screen, sliders[0].label.box.top)
}
