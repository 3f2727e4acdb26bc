import { type Fields, type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { findHeader, nameHeader } from '@/reader/header'
import type { Badge } from '@/reader/header/badge'
import { badgeFields, type Clues, cluesFrom, identify, type Identity, scoreOf, toField } from '@/reader/header/identity'
import { joinLines } from '@/reader/header/lines'
import { type Box, heightOf, holds } from '@/reader/image/box'
import { DOUBTFUL_CONFIDENCE } from '@/reader/ocr/consensus'
import type { Decoded } from '@/reader/ocr/decode'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { doubtNaming, readName } from '@/reader/stats/card'
import { readFigures } from '@/reader/stats/figures'
import { findCard } from '@/reader/stats/grid'
import { findPanel, type Panel } from '@/reader/stats/panel'
import { readTags } from '@/reader/stats/tags'

const RARITIES = ['common', 'rare', 'epic', 'legendary', 'forza edition']
const BANNER_REACH = 2.2
const AUCTION_REACH = 7
const SOME_CAR = 0.3

interface Page {
  screen: Screen
  panel: Panel
  figures: Fields
  badge?: Badge
}

const linesAbove = ({ screen, panel: { box, pitch } }: Page, reach: number): Box[] =>
  joinLines(screen.boxes.filter((found) => holds({ ...box, top: box.top - reach * pitch, bottom: box.top }, found)), 1)

const readEdition = async (page: Page): Promise<Clues> => {
  const readings = await page.screen.read(linesAbove(page, BANNER_REACH), 'skim')
  const rarity = RARITIES.find((word) => readings.some(({ text }) => likeness(text, word) >= 0.7))
  return { isForzaEdition: rarity === undefined ? undefined : rarity === 'forza edition' }
}

const checked = (badge: Badge | undefined, witness?: Decoded<number>): Badge | undefined => {
  if (!badge || !witness || witness.probability < TRUSTED_CONFIDENCE) {
    return badge
  }
  const { value, probability } = badge.piValue
  return { ...badge, piValue: { value, probability: witness.value === value ? Math.max(probability, witness.probability) : Math.min(probability, DOUBTFUL_CONFIDENCE) } }
}

const fromCard = async (page: Page): Promise<Identity | undefined> => {
  const [card, edition] = await Promise.all([findCard(page.screen, page.panel, page.badge?.piValue.value), readEdition(page)])
  if (!card) {
    return undefined
  }
  const fields = { ...page.figures, ...badgeFields(checked(page.badge, card.piValue)) }
  const naming = await readName(page.screen, card, { ...cluesFrom(fields), ...edition })
  const isOtherPi = card.piValue && page.badge && card.piValue.value !== page.badge.piValue.value
  const isCar = scoreOf(naming) >= SOME_CAR || /(19|20)\d\d/.test(naming.text)
  return isCar ? identify(fields, card.isSelected && !isOtherPi ? naming : doubtNaming(naming)) : undefined
}

const fromAuction = async (page: Page): Promise<Identity | undefined> => {
  const lines = linesAbove(page, AUCTION_REACH)
  const readings = await page.screen.read(lines, 'skim')
  const index = readings.findLastIndex(({ text }) => /^[12][\dO]{3}\s?[A-Z]{2}/i.test(text))
  const [title, subtitle] = [lines[index - 1], lines[index]]
  if (index < 1 || subtitle.top - title.bottom > heightOf(title)) {
    return undefined
  }
  const fields = { ...page.figures, ...badgeFields(page.badge) }
  return identify(fields, await readName(page.screen, { title, subtitle }, cluesFrom(fields)))
}

const fromHeader = async ({ screen, panel, figures, badge }: Page): Promise<Identity | undefined> => {
  const header = await findHeader(screen, panel.box)
  const isSamePi = badge && header?.badge?.piValue.value === badge.piValue.value
  if (!header || !(panel.values.pwr || isSamePi)) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(badge ? checked(badge, isSamePi ? header.badge?.piValue : undefined) : header.badge) }
  return identify(fields, await nameHeader(screen, header, cluesFrom(fields)))
}

/** Reads a screen that has a car's stats panel, or answers undefined for any other. */
export const readStats = async (screen: Screen): Promise<Readout | undefined> => {
  const panel = await findPanel(screen)
  if (!panel) {
    return undefined
  }
  const [specs, { badge, drivetrain }] = await Promise.all([readFigures(screen, panel), readTags(screen, panel)])
  const figures = { ...specs, ...drivetrain && { drivetrain: toField(drivetrain) } }
  const page = { screen, panel, figures, badge }
  let identity: Identity | undefined
  for (const source of panel.values.pwr ? [fromHeader, fromCard, fromAuction] : [fromCard, fromAuction, fromHeader]) {
    identity ??= await source(page)
  }
  return { pageType: 'stats', ...identity ?? identify({ ...figures, ...badgeFields(badge) }), locked: [], ranges: {}, panel: panel.mode }
}
