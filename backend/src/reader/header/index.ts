import { matchCar } from '@ctc/cars'
import { maxBy } from 'es-toolkit'
import { type Badge, readBadge } from '@/reader/header/badge'
import { joinLines, locate } from '@/reader/header/lines'
import {
  badgeFields,
  type Clues,
  cluesFrom,
  isMatched,
  type NamedCar,
  type Naming,
  scoreOf,
  withName,
  YEAR_AND_MAKE,
} from '@/reader/header/naming'
import { aspectOf, type Box, heightOf, onSameLine } from '@/reader/image/box'
import { SURE_ENOUGH } from '@/reader/ocr/consensus'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

const LIKE_A_CAR = 0.4
const LEADING_BADGE = /^\W?[A-Z][12]?\s?\d{3}/
// Sizes are in heights of the name's box.
const WORD_GAP = 0.6
const SHORTEST_NAME = 3.2
const BADGE_WIDTH = 4.5
/**
 * A screen is about 56 by 32, and its header starts in its top left corner. A name that starts further than this from
 * a page's own corner belongs to another screen. The shop's panel stands further right than the sliders do.
 */
const SAME_SCREEN = { left: { sliders: 30, panel: 58 }, right: 16, above: 22 }
/** The header is at the top of the screen, so only an overlay or the player's credits can come before it. */
const LINES_TRIED = 4

/** The car that a screen's header names. */
export interface Header {
  name: Reading
  badge?: Badge
}

/** The part of a screen that a header is sought for. */
interface Page extends Box {
  kind: keyof typeof SAME_SCREEN.left
}

const isOnScreenOf = (page: Page, line: Box): boolean =>
  line.left > page.left - SAME_SCREEN.left[page.kind] * heightOf(line)
  && line.left < page.left + SAME_SCREEN.right * heightOf(line)
  && line.top > page.top - SAME_SCREEN.above * heightOf(line)

/** The first few long lines over a page, from the top and then from the right. Its header and title are among them. */
export const linesAbove = (screen: Screen, page: Page): Box[] =>
  joinLines(screen.boxes.filter((box) => box.bottom < page.top), WORD_GAP)
    .filter((line) => aspectOf(line) > SHORTEST_NAME && isOnScreenOf(page, line))
    .sort((a, b) => onSameLine(a, b) ? b.left - a.left : a.top - b.top)
    .slice(0, LINES_TRIED)

/** The badge's digits can run into the year, so the name starts at the last four digits before the make. */
const namingOf = (reading: Reading, clues?: Clues): Naming => {
  const text = YEAR_AND_MAKE.exec(reading.text)?.[0] ?? reading.text.replace(LEADING_BADGE, '')
  const box = locate(reading, YEAR_AND_MAKE) ?? reading.box
  return { text, box, clarity: reading.confidence, candidates: matchCar({ place: 'header', title: text, ...clues }) }
}

/** The first line that has a year and is like a listed name. One will do if the year is misread or the car is new. */
const findName = async (screen: Screen, page: Page): Promise<Reading | undefined> => {
  const likely: { reading: Reading, score: number }[] = []
  for (const line of linesAbove(screen, page)) {
    const [skimmed] = await screen.read([line], 'skim')
    const isClear = skimmed.confidence >= SURE_ENOUGH
      || (YEAR_AND_MAKE.test(skimmed.text) && isMatched(namingOf(skimmed)))
    const [reading] = isClear ? [skimmed] : await screen.read([line])
    const score = scoreOf(namingOf(reading))
    const signs = [YEAR_AND_MAKE.test(reading.text), score >= LIKE_A_CAR]
    if (signs.every(Boolean)) {
      return reading
    }
    likely.push(...signs.some(Boolean) ? [{ reading, score }] : [])
  }
  return maxBy(likely, ({ score }) => score)?.reading
}

const findBadge = async (screen: Screen, name: Box): Promise<Badge | undefined> => {
  const width = BADGE_WIDTH * heightOf(name)
  const before = { ...name, left: name.left - width, right: name.left - heightOf(name) / 2 }
  const detected = screen.boxes.filter((box) =>
    onSameLine(box, name) && box.right > before.left && box.left < name.right + width && aspectOf(box) < BADGE_WIDTH)
  const beside = detected.filter((box) => box.right < name.left + heightOf(name) / 2).sort((a, b) => b.right - a.right)
  const after = detected.filter((box) => box.left > name.right)
  for (const box of [...beside.slice(0, 1), before, ...after]) {
    const badge = await readBadge(screen, (await screen.read([box], 'skim'))[0])
    if (badge?.piClass) {
      return badge
    }
  }
}

/** Finds the header of the screen that a page is on. A close-up has none. */
export const findHeader = async (screen: Screen, page: Page): Promise<Header | undefined> => {
  const name = await findName(screen, page)
  return name && { name, badge: await findBadge(screen, locate(name, YEAR_AND_MAKE) ?? name.box) }
}

/** Matches the header's name, and reads it again if that leaves a doubt. */
export const nameHeader = async (screen: Screen, { name }: Header, clues: Clues): Promise<Naming> => {
  const first = namingOf(name, clues)
  if (isMatched(first)) {
    return first
  }
  const second = namingOf((await screen.read([name.box], 'second'))[0], clues)
  return scoreOf(second) >= scoreOf(first) ? second : first
}

/** The name, class, PI and candidates in the header of a tuning page with these sliders. */
export const readHeader = async (screen: Screen, sliders: Box): Promise<NamedCar> => {
  const header = await findHeader(screen, { ...sliders, kind: 'sliders' })
  const fields = badgeFields(screen, header?.badge)
  return withName(screen, fields, header && await nameHeader(screen, header, cluesFrom(fields)))
}
