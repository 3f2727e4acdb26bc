import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { decodePi, locatePi } from '@/reader/header/badge'
import { aspectOf, type Box, centreX, enclose, grow, holds } from '@/reader/image/box'
import type { Decoded } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import { linesInGrid, linesOnCard } from '@/reader/stats/cardLines'
import type { NameLines } from '@/reader/stats/cardName'
import { findOutlines } from '@/reader/stats/outline'
import type { Panel } from '@/reader/stats/panel'

// Sizes are in the panel's pitches.
const GRID_ABOVE_ROWS = 14
const GRID_BELOW_ROWS = 16
/** A card reaches this far beyond its text. */
const CARD_MARGIN = 4
const FIRST_COLUMN = 10
/** The least room between a card's name and its badge. Its icons, which look like text, are nearer. */
const PICTURE_HEIGHT = 2
const BADGE_BAND = 1.4
const BADGE_ASPECT = { min: 1, max: 4 }
const OUTLINES_TRIED = 12

/** The card that the panel describes. */
export interface Card extends NameLines {
  /** The PI that the card itself prints. FH5's cards have none. */
  piValue?: Decoded<number>
  /** False when another card could as well be the one. */
  isSure: boolean
}

/** The side of the panel on which the rest of the screen lies. */
const gridOf = ({ boxes }: Screen, { box, pitch }: Panel): Box => {
  const text = grow(enclose([box, ...boxes]), CARD_MARGIN * pitch)
  const isPanelLeft = centreX(box) <= centreX(text)
  return {
    left: isPanelLeft ? box.right - pitch / 2 : text.left,
    right: isPanelLeft ? text.right : box.left + pitch / 2,
    top: Math.max(text.top, box.top - GRID_ABOVE_ROWS * pitch),
    bottom: Math.min(text.bottom, box.bottom + GRID_BELOW_ROWS * pitch),
  }
}

const badgesIn = ({ boxes }: Screen, region: Box): Box[] =>
  boxes.filter((box) => holds(region, box) && aspectOf(box) > BADGE_ASPECT.min && aspectOf(box) < BADGE_ASPECT.max)

const readCardPi = async (screen: Screen, card: Box, pitch: number): Promise<Decoded<number> | undefined> => {
  const readings = await screen.read(
    badgesIn(screen, { ...card, left: centreX(card), top: card.bottom - BADGE_BAND * pitch }),
  )
  return readings.filter(locatePi).flatMap(decodePi).at(0)
}

const isOtherPi = (printed?: Decoded<number>, piValue?: number): boolean =>
  printed !== undefined
  && piValue !== undefined
  && printed.value !== piValue
  && printed.probability >= TRUSTED_CONFIDENCE

const cardByOutline = async (
  screen: Screen,
  grid: Box,
  { box, pitch }: Panel,
  piValue?: number,
): Promise<Card | undefined> => {
  const outlined = await Promise.all(
    findOutlines(screen, grid, pitch)
      .slice(0, OUTLINES_TRIED)
      .map(async (outline) => ({ outline, printed: await readCardPi(screen, outline, pitch) })),
  )
  const agreeing = outlined.filter(({ printed }) => printed && printed.value === piValue)
  const possible = agreeing.length ? agreeing : outlined.filter(({ printed }) => !isOtherPi(printed, piValue))
  const isBesidePanel = ({ outline }: { outline: Box }) => outline.left - box.right < CARD_MARGIN * pitch
  const chosen = possible.find(isBesidePanel) ?? possible.at(0) ?? outlined.at(0)
  const lines = chosen && await linesOnCard(screen, chosen.outline, pitch)
  // A card that prints a PI must be borne out by it, since the gaps round one card can pass for an outline.
  const isSure = agreeing.length === 1 || (outlined.length === 1 && !outlined[0].printed)
  return lines && { ...lines, piValue: chosen.printed, isSure }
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
        ({ subtitle }) => badge.top - subtitle.bottom > PICTURE_HEIGHT * panel.pitch && centreX(subtitle) < badge.right,
      ),
      ({ subtitle }) => -Math.hypot(badge.left - centreX(subtitle), badge.top - subtitle.top),
    )
  const owners = readings
    .filter((reading) => locatePi(reading) && decodePi(reading).at(0)?.value === piValue)
    .map(({ box }) => cardOver(box))
  const agreeing = cards.filter((card) => owners.includes(card))
  const card = agreeing.at(0) ?? cards.at(0)
  return card && { ...card, isSure: agreeing.length === 1 }
}

/** Finds the selected card by its outline, and by its PI where the outline is in doubt. */
export const findSelectedCard = async (screen: Screen, panel: Panel, piValue?: number): Promise<Card | undefined> => {
  const grid = gridOf(screen, panel)
  // The game keeps the selection beside the panel unless a mouse moves it, and one column is far quicker to search.
  const firstColumn = { ...grid, right: Math.min(grid.right, grid.left + FIRST_COLUMN * panel.pitch) }
  const beside = await cardByOutline(screen, firstColumn, panel, piValue)
  if (beside?.isSure && piValue && beside.piValue?.value === piValue) {
    return beside
  }
  const outlined = await cardByOutline(screen, grid, panel, piValue)
  if (outlined?.isSure) {
    return outlined
  }
  const byPi = await cardByPi(screen, grid, panel, piValue)
  return byPi?.isSure ? byPi : outlined ?? byPi
}
