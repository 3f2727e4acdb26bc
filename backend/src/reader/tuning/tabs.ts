import { TUNING_PAGES, type TuningPage } from '@ctc/contract'
import { maxBy, range } from 'es-toolkit'
import { aspectOf, type Box, centreX, grow, heightOf, onSameLine } from '@/reader/image/box'
import { apart, type Colour, medianColour, tilesOf } from '@/reader/image/ground'
import { CHANNELS, greyOf } from '@/reader/image/raster'
import { isWithin, median, quantile, quantiles } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'
import { ALIKE, likenessTo, skimFor, TAB_NAMES } from '@/reader/tuning/wording'

const TAB_COLOUR_NOISE = 30
const TAB_PATCH = { width: 32, height: 8, maxAspect: 9 }
/** The strip has nine tabs and two buttons. More on one line are those of two screens. */
const TAB_COUNT = { min: 6, max: 13 }
/** A lit tab's colour is this far from those of the tabs around it. */
const LIT = 40
const HARDLY_ANY = 0.15
/** LB and RB, at the strip's ends, are no tabs. */
const BUTTON_NAME = /^\W*(\w{1,2}|[LR]B.)\W*$/

/** The tabs over a page, left to right. The words of a tab that is half lit can vanish, so gaps are filled in. */
export const tabsAbove = ({ boxes }: Screen, top: number): Box[] => {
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

/** Whether two neighbouring tabs both stand out, as they do while one fades into the other. */
export const hasTwoLitTabs = async (screen: Screen, top: number): Promise<boolean> => {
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

/** The colours of a box's ground and of its letters. Its upper edge shows which is which. */
const coloursOf = (screen: Screen, box: Box): number[] => {
  const patch = screen.patch(box, TAB_PATCH.width, TAB_PATCH.height)
  const [darkest, lightest] = quantiles(greyOf(patch), [0.1, 0.9])
  const ground = median(greyOf(screen.patch({ ...box, bottom: box.top }, TAB_PATCH.width, 1)))
  const shares = ground - darkest < lightest - ground ? [0.1, 0.9] : [0.9, 0.1]
  return [0, 1, 2].flatMap((channel) => quantiles(patch.data.filter((_, at) => at % CHANNELS === channel), shares))
}

/** The tab that is open above the sliders: the only one that is named, or the one whose colours are like no other's. */
export const findOpenTab = async (screen: Screen, above: number): Promise<TuningPage | undefined> => {
  const pageOf = (text: string) => maxBy(TUNING_PAGES, (page) => likenessTo(text, TAB_NAMES[page])) ?? 'tires'
  const likenessOf = (text: string) => likenessTo(text, TAB_NAMES[pageOf(text)])
  const boxes = screen.boxes.filter((box) => box.bottom < above && aspectOf(box) < TAB_PATCH.maxAspect)
  const tabs = (await skimFor(screen, boxes, likenessOf))
    .filter(({ text }) => likenessOf(text) >= ALIKE)
    .map(({ text, box }) => ({ page: pageOf(text), colours: coloursOf(screen, box) }))
  const [oddest, next] = tabs.map(({ page, colours }, index) => ({
    page,
    score: Math.min(...tabs.toSpliced(index, 1).map((other) =>
      Math.hypot(...other.colours.map((level, at) => level - colours[at])))),
  })).sort((a, b) => b.score - a.score)
  return oddest && (!next || oddest.score > 2 * next.score + TAB_COLOUR_NOISE) ? oddest.page : undefined
}
