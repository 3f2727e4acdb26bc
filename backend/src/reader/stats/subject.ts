import type { Fields } from '@ctc/contract'
import { doubted, inDoubt, isSure } from '@/reader/field'
import { findHeader, linesAbove, nameHeader } from '@/reader/header'
import { type Badge, surerBadge } from '@/reader/header/badge'
import { joinLines } from '@/reader/header/lines'
import {
  badgeFields,
  type Clues,
  cluesFrom,
  doubtNaming,
  type NamedCar,
  scoreOf,
  withName,
  YEAR_AND_MAKE,
} from '@/reader/header/naming'
import { type Box, heightOf, holds } from '@/reader/image/box'
import type { Decoded } from '@/reader/ocr/decode'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { findSelectedCard, type OutlinedCard } from '@/reader/stats/card'
import { readName } from '@/reader/stats/cardName'
import type { Panel } from '@/reader/stats/panel'
import { ARROW_ROOM, findArrow } from '@/reader/stats/preview'
import type { Tags } from '@/reader/stats/tags'

const FORZA_EDITION = 'forza edition'
const RARITIES = ['common', 'rare', 'epic', 'legendary', FORZA_EDITION]
const SAME_WORD = 0.7
/** How far over the rows the rarity banner and an auction's name can be, in pitches. */
const OVER_ROWS = { banner: 2.2, auctionName: 7 }
/** A tile in a shop is outlined too. It is a car's card if it has a PI, scores this, or has a year and a make. */
const SOME_CAR = 0.25
/** Only FH5 prints a card as MODEL YEAR over MAKE. */
const FH5_CARD = /^\D.*\D(19|20)\d\d$/

/** A panel, and what has been read from it. */
export interface PanelReading extends Tags {
  screen: Screen
  panel: Panel
  figures: Fields
  outlinedBeside: OutlinedCard[]
}

type Source = (reading: PanelReading) => Promise<NamedCar | undefined>

const startsWithYear = (text: string) => YEAR_AND_MAKE.exec(text)?.index === 0

const linesOverRows = (screen: Screen, { box, pitch }: Panel, pitches: number): Box[] =>
  joinLines(screen.boxes.filter((line) => holds({ ...box, top: box.top - pitches * pitch, bottom: box.top }, line)), 1)

/** The panel's badge, trusted only if the panel or a witness ties it to this car, and no sure witness denies it. */
const tiedBadge = ({ badge, isBadgeTied }: Tags, witness?: Decoded<number>): Badge | undefined => {
  if (!badge) {
    return undefined
  }
  const { piValue } = badge
  if (witness?.value === piValue.value) {
    return { ...badge, piValue: { ...piValue, probability: Math.max(piValue.probability, witness.probability) } }
  }
  return isBadgeTied && !isSure(witness) ? badge : { ...badge, piValue: doubted(piValue) }
}

/** Away from the garage, a badge may show the PI that a part would give. */
const shopBadgeFields = ({ screen, panel, badge }: PanelReading, shown?: Badge, isChanged = false): Fields => {
  const fields = badgeFields(screen, shown)
  const { piClass, piValue } = fields
  const room = ARROW_ROOM * panel.pitch
  const sidesOf = (box: Box) =>
    [{ ...box, left: box.left - room, right: box.left }, { ...box, left: box.right, right: box.right + room }]
  const hasArrow = [badge, shown]
    .flatMap((one) => one ? sidesOf(one.piValue.box) : [])
    .some((side) => findArrow(screen, side, panel.pitch))
  return piValue && (hasArrow || isChanged)
    ? { ...fields, piValue: inDoubt(piValue, 'preview'), ...piClass && { piClass: inDoubt(piClass, 'preview') } }
    : fields
}

/** Whether the banner over the rows names a Forza Edition, if it can be read. */
const readRarity = async (screen: Screen, panel: Panel): Promise<Clues> => {
  const lines = await screen.read(linesOverRows(screen, panel, OVER_ROWS.banner), 'skim')
  const rarity = RARITIES.find((word) => lines.some(({ text }) => likeness(text, word) >= SAME_WORD))
  return rarity ? { isForzaEdition: rarity === FORZA_EDITION } : {}
}

const fromCard: Source = async (reading) => {
  const { screen, panel, figures } = reading
  const card = await findSelectedCard(screen, panel, reading, reading.outlinedBeside)
  if (!card) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(screen, tiedBadge(reading, card.piValue)) }
  const clues = cluesFrom(fields)
  const first = await readName(screen, card, clues)
  const mayBeEdition = first.candidates.some(({ model }) => model.toLowerCase().endsWith(FORZA_EDITION))
  const naming = mayBeEdition ? await readName(screen, card, { ...clues, ...await readRarity(screen, panel) }) : first
  const hasFh5Form = FH5_CARD.test(naming.text)
  if (!card.piValue && scoreOf(naming) < SOME_CAR && !startsWithYear(naming.text) && !hasFh5Form) {
    return undefined
  }
  const isFh5 = hasFh5Form && naming.text.endsWith(String(naming.candidates.at(0)?.year))
  const game: Fields['game'] = { value: 'fh5', confidence: scoreOf(naming), box: screen.placeInPhoto(naming.box) }
  return withName(screen, { ...isFh5 && { game }, ...fields }, card.isSettled ? naming : doubtNaming(naming))
}

/** An auction's panel has the name over its badge and its rows, and no card is near. */
const fromAuction: Source = async (reading) => {
  const { screen, panel, figures, badge } = reading
  const lines = await screen.read(linesOverRows(screen, panel, OVER_ROWS.auctionName))
  const index = lines.findLastIndex(({ text }) => startsWithYear(text))
  if (index < 1) {
    return undefined
  }
  const [title, subtitle] = [lines[index - 1].box, lines[index].box]
  if (subtitle.top - title.bottom > heightOf(title)) {
    return undefined
  }
  const fields = { ...figures, ...badgeFields(screen, badge) }
  return withName(screen, fields, await readName(screen, { title: [title], subtitle }, cluesFrom(fields)))
}

const isUpgradeShop = async ({ screen, panel }: PanelReading): Promise<boolean> =>
  panel.values.pwr !== undefined
  || (await screen.read(linesAbove(screen, { ...panel.box, kind: 'panel' }))).some(({ text }) => /upgrade/i.test(text))

/** The header names the car being driven. That is the panel's in the upgrade shop, and may be if they have one PI. */
const fromHeader: Source = async (reading) => {
  const { screen, panel, figures, badge } = reading
  const header = await findHeader(screen, { ...panel.box, kind: 'panel' })
  const isSamePi = badge && header?.badge?.piValue.value === badge.piValue.value
  const isShop = header && await isUpgradeShop(reading)
  if (!header || (!isShop && !isSamePi)) {
    return undefined
  }
  const shown = !badge || isSamePi ? surerBadge(badge, header.badge) : tiedBadge(reading)
  const isChanged = !isSamePi && isSure(badge?.piValue) && isSure(header.badge?.piValue)
  const fields = { ...figures, ...shopBadgeFields(reading, shown, isChanged) }
  const naming = await nameHeader(screen, header, cluesFrom(fields))
  return withName(screen, fields, isShop ? naming : doubtNaming(naming))
}

/** The panel's fields with the car that it describes. The panel holds no name, and a close-up shows none. */
export const findSubject = async (reading: PanelReading): Promise<NamedCar> => {
  const sources = reading.panel.values.pwr ? [fromHeader, fromCard, fromAuction] : [fromCard, fromAuction, fromHeader]
  let car: NamedCar | undefined
  for (const source of sources) {
    car ??= await source(reading)
  }
  return car ?? { fields: { ...reading.figures, ...shopBadgeFields(reading, tiedBadge(reading)) }, candidates: [] }
}
