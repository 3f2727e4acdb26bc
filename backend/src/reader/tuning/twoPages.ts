import { slidersOn, type TuningPage } from '@ctc/contract'
import type { Screen } from '@/reader/screen'
import { showsListEnd } from '@/reader/tuning/listEnd'
import type { MeasuredLine, SliderPage } from '@/reader/tuning/sliders'
import { hasTwoLitTabs } from '@/reader/tuning/tabs'
import { ALIKE, hasFixedRows, labelLikeness, likenessTo, SECTIONS } from '@/reader/tuning/wording'

const PLAIN_WORD = 0.8

/** Whether a row, or the heading over one, plainly has another tab's words. */
const hasForeignWords = (page: TuningPage, lines: MeasuredLine[]): boolean => {
  const own = SECTIONS.filter((section) => section.page === page)
    .flatMap((section) => [section, ...section.rows].flatMap(({ names }) => names))
  return lines.some(({ text, hasTrack }, index) => (hasTrack || lines[index + 1]?.hasTrack)
    && labelLikeness(text) >= PLAIN_WORD && likenessTo(text, own) < ALIKE)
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
