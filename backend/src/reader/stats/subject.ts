import { type Fields, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { findHeader, linesAbove, nameHeader } from '@/reader/header'
import { type Badge, checkBadge, surerBadge } from '@/reader/header/badge'
import { badgeFields, type Clues, cluesFrom, identify, type Identity, scoreOf } from '@/reader/header/identity'
import { joinLines } from '@/reader/header/lines'
import { type Box, heightOf, holds } from '@/reader/image/box'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { doubtNaming, readName } from '@/reader/stats/cardName'
import type { Panel } from '@/reader/stats/panel'
import { findSelectedCard } from '@/reader/stats/selectedCard'

const FORZA_EDITION = 'forza edition'
const RARITIES = ['common', 'rare', 'epic', 'legendary', FORZA_EDITION]
const SAME_WORD = 0.7
/** How far over the rows the rarity banner and an auction's name can be, in pitches. */
const BANNER_REACH = 2.2
const AUCTION_REACH = 7
/** A tile in a shop is outlined too. It is a car's card if it has a PI, scores this, or has a year and a make. */
const SOME_CAR = 0.25
const YEAR_AND_MAKE = /^[12][\dO]{3}\s?[A-Z]{2}/i
/** Only FH5 prints a card as MODEL YEAR over MAKE. */
const FH5_CARD = /^\D.*\D(19|20)\d\d$/

/** A panel, and what has been read from it. */
export interface PanelReading {
  screen: Screen
  panel: Panel
  figures: Fields
  badge?: Badge
}

type Source = (reading: PanelReading) => Promise<Identity | undefined>

const panelLinesOver = ({ screen, panel: { box, pitch } }: PanelReading, reach: number): Box[] =>
  joinLines(screen.boxes.filter((found) => holds({ ...box, top: box.top - reach * pitch, bottom: box.top }, found)), 1)

const readRarity = async (reading: PanelReading): Promise<Clues> => {
  const lines = await reading.screen.read(panelLinesOver(reading, BANNER_REACH), 'skim')
  const rarity = RARITIES.find((word) => lines.some(({ text }) => likeness(text, word) >= SAME_WORD))
  return rarity ? { isForzaEdition: rarity === FORZA_EDITION } : {}
}

const fromCard: Source = async (reading) => {
  const { screen, panel, figures, badge } = reading
  // A misread PI could be another card's.
  const surePi = badge && badge.piValue.probability >= TRUSTED_CONFIDENCE ? badge.piValue.value : undefined
  const [card, rarity] = await Promise.all([findSelectedCard(screen, panel, surePi), readRarity(reading)])
  if (!card) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(checkBadge(badge, card.piValue)) }
  const naming = await readName(screen, card, { ...cluesFrom(fields), ...rarity })
  if (!card.piValue && scoreOf(naming) < SOME_CAR && !YEAR_AND_MAKE.test(naming.text) && !FH5_CARD.test(naming.text)) {
    return undefined
  }
  const isFh5 = naming.text.endsWith(String(naming.candidates.at(0)?.year)) && FH5_CARD.test(naming.text)
  const layout: Fields = isFh5 ? { game: { value: 'fh5', confidence: scoreOf(naming) } } : {}
  return identify({ ...layout, ...fields }, card.isSure ? naming : doubtNaming(naming))
}

const fromAuction: Source = async (reading) => {
  const { screen, figures, badge } = reading
  const lines = await screen.read(panelLinesOver(reading, AUCTION_REACH))
  const index = lines.findLastIndex(({ text }) => YEAR_AND_MAKE.test(text))
  if (index < 1) {
    return undefined
  }
  const [title, subtitle] = [lines[index - 1].box, lines[index].box]
  if (subtitle.top - title.bottom > heightOf(title)) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(badge) }
  return identify(fields, await readName(screen, { title: [title], subtitle }, cluesFrom(fields)))
}

const isUpgradeShop = async ({ screen, panel }: PanelReading): Promise<boolean> =>
  panel.values.pwr !== undefined
  || (await screen.read(linesAbove(screen, panel.box))).some(({ text }) => /upgrade/i.test(text))

/**
 * The header names the car being driven. That is the panel's car in the upgrade shop, or wherever the two have one PI.
 */
const fromHeader: Source = async (reading) => {
  const { screen, panel, figures, badge } = reading
  const header = await findHeader(screen, panel.box)
  if (!header) {
    return undefined
  }
  const isSamePi = badge && header.badge?.piValue.value === badge.piValue.value
  const isShop = await isUpgradeShop(reading)
  if (!isShop && !isSamePi) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(!badge || isSamePi ? surerBadge(badge, header.badge) : badge) }
  const naming = await nameHeader(screen, header, cluesFrom(fields))
  return identify(fields, isShop ? naming : doubtNaming(naming))
}

/** The panel's fields with the car that it describes. The panel holds no name, and a close-up shows none. */
export const findSubject = async (reading: PanelReading): Promise<Identity> => {
  let identity: Identity | undefined
  for (const source of reading.panel.values.pwr
    ? [fromHeader, fromCard, fromAuction]
    : [fromCard, fromAuction, fromHeader]) {
    identity ??= await source(reading)
  }
  return identity ?? identify({ ...reading.figures, ...badgeFields(reading.badge) })
}
