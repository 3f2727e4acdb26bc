import { maxBy } from 'es-toolkit'
import { isSure } from '@/reader/field'
import { decodePi, locatePi } from '@/reader/header/badge'
import { aspectOf, type Box, centreX, enclose, grow, holds } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import type { Decoded } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import { HALF_CARD, linesInGrid, linesOnCard, NAME_BAND, type NameLines } from '@/reader/stats/cardLines'
import { findOutlines } from '@/reader/stats/outline'
import type { Panel } from '@/reader/stats/panel'
import type { Tags } from '@/reader/stats/tags'

/** How far the grid of cards can go from the panel's rows, in its pitches. */
const GRID = { right: 40, beyondRows: 15 }
const BADGE_ASPECT = { min: 1, max: 4 }
const OUTLINES_TRIED = 12

/** The card that the panel describes. */
export interface Card extends NameLines {
  /** The PI that the card itself prints. FH5's cards have none. */
  piValue?: Decoded<number>
  /** False when another card could as well be the one. */
  isSettled: boolean
}

/** A card that seems to be outlined, and the PI that it prints. */
export interface OutlinedCard {
  outline: Box
  printed?: Decoded<number>
}

/** The cards lie right of the panel, and no further than its own screen goes. */
const gridOf = ({ boxes }: Screen, { box, pitch }: Panel): Box => {
  const text = grow(enclose([box, ...boxes]), HALF_CARD * pitch)
  return {
    left: box.right - pitch / 2,
    right: Math.min(text.right, box.right + GRID.right * pitch),
    top: Math.max(text.top, box.top - GRID.beyondRows * pitch),
    bottom: Math.min(text.bottom, box.bottom + GRID.beyondRows * pitch),
  }
}

const badgesIn = ({ boxes }: Screen, region: Box): Box[] =>
  boxes.filter((box) => holds(region, box) && isWithin(aspectOf(box), BADGE_ASPECT))

const readCardPi = async (screen: Screen, card: Box, pitch: number): Promise<Decoded<number> | undefined> => {
  const readings = await screen.read(
    badgesIn(screen, { ...card, left: centreX(card), top: card.bottom - NAME_BAND / 2 * pitch }),
  )
  return readings.filter(locatePi).flatMap(decodePi).at(0)
}

const isOtherPi = (printed?: Decoded<number>, piValue?: number): boolean =>
  piValue !== undefined && isSure(printed) && printed?.value !== piValue

const outlinedIn = (screen: Screen, region: Box, pitch: number): Promise<OutlinedCard[]> => Promise.all(
  findOutlines(screen, region, pitch)
    .slice(0, OUTLINES_TRIED)
    .map(async (outline) => ({ outline, printed: await readCardPi(screen, outline, pitch) })),
)

/** The game keeps the selection beside the panel unless a mouse moves it, and one column is far quicker to search. */
export const findOutlinedBeside = (screen: Screen, panel: Panel): Promise<OutlinedCard[]> => {
  const grid = gridOf(screen, panel)
  return outlinedIn(
    screen,
    { ...grid, right: Math.min(grid.right, grid.left + 3 * HALF_CARD * panel.pitch) },
    panel.pitch,
  )
}

const cardByOutline = async (
  screen: Screen,
  outlined: OutlinedCard[],
  { box, pitch }: Panel,
  piValue?: number,
): Promise<Card | undefined> => {
  const agreeing = outlined.filter(({ printed }) => printed && printed.value === piValue)
  const possible = agreeing.length ? agreeing : outlined.filter(({ printed }) => !isOtherPi(printed, piValue))
  const isBesidePanel = ({ outline }: OutlinedCard) => outline.left - box.right < HALF_CARD * pitch
  const chosen = possible.find(isBesidePanel) ?? possible.at(0) ?? outlined.at(0)
  const lines = chosen && await linesOnCard(screen, chosen.outline, pitch)
  // A card that prints a PI must be borne out by it, since the gaps round one card can pass for an outline.
  const isSettled = agreeing.length === 1 || (outlined.length === 1 && !outlined[0].printed)
  return lines && { ...lines, piValue: chosen.printed, isSettled }
}

/**
 * The cards over a badge that repeats the panel's PI, or else the first card, which is where the game scrolls the
 * selection to.
 */
const cardByPi = async (screen: Screen, grid: Box, panel: Panel, piValue?: number): Promise<Card | undefined> => {
  const cards = linesInGrid(
    screen.boxes.filter((box) => holds(grid, box)),
    panel,
  )
  const readings = piValue && cards.length ? await screen.read(badgesIn(screen, grid), 'skim') : []
  const cardOver = (badge: Box) =>
    maxBy(
      cards.filter(
        ({ subtitle }) => badge.top - subtitle.bottom > NAME_BAND * panel.pitch && centreX(subtitle) < badge.right,
      ),
      ({ subtitle }) => -Math.hypot(badge.left - centreX(subtitle), badge.top - subtitle.top),
    )
  const owners = readings
    .filter((reading) => locatePi(reading) && decodePi(reading).at(0)?.value === piValue)
    .map(({ box }) => cardOver(box))
  const agreeing = cards.filter((card) => owners.includes(card))
  const card = agreeing.at(0) ?? cards.at(0)
  return card && { ...card, isSettled: agreeing.length === 1 }
}

/**
 * Finds the selected card by its outline, and by its PI where the outline is in doubt. Only a PI that is tied to the
 * panel can choose a card alone, since a stray one would choose the card that it came from.
 */
export const findSelectedCard = async (
  screen: Screen,
  panel: Panel,
  { badge, isBadgeTied }: Tags, outlinedBeside: OutlinedCard[],
): Promise<Card | undefined> => {
  const piValue = isSure(badge?.piValue) ? badge?.piValue.value : undefined
  const grid = gridOf(screen, panel)
  const beside = await cardByOutline(screen, outlinedBeside, panel, piValue)
  if (beside?.isSettled && piValue && beside.piValue?.value === piValue) {
    return beside
  }
  const outlined = await cardByOutline(screen, await outlinedIn(screen, grid, panel.pitch), panel, piValue)
  if (outlined?.isSettled) {
    return outlined
  }
  const byPi = await cardByPi(screen, grid, panel, isBadgeTied ? piValue : undefined)
  return byPi?.isSettled ? byPi : outlined ?? byPi
}
