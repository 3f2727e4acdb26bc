import { locatePi } from '@/reader/header/badge'
import { joinLines } from '@/reader/header/lines'
import { aspectOf, type Box, centreX, centreY, enclose, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import { decode, type Decoded, foldDigits } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import type { NameLines } from '@/reader/stats/card'
import { findOutline } from '@/reader/stats/outline'
import type { Panel } from '@/reader/stats/panel'

/** How far the grid of cards reaches from the panel's rows, in pitches. */
const GRID_ABOVE = 14
const GRID_BELOW = 16
/** Sizes on a card, in pitches. */
const TITLE_BAND = 2.4
const BADGE_BAND = 1.4
const BORDER = 0.25
const DETECTED_PITCH_PX = 56
/** From a title to its subtitle, in heights of the title's box. */
const LINE_STEP = 0.72
const MAX_LINE_STEP = 1.5
const MAX_BADGE_ASPECT = 4

/** A card of the garage's grid. */
export interface Card extends NameLines {
  /** The PI that the card itself prints. FH5's cards have none. */
  piValue?: Decoded<number>
  /** False when it is only the likeliest card, by its place. */
  isSelected: boolean
}

const gridOf = ({ boxes }: Screen, { box, pitch }: Panel): Box => {
  const text = grow(enclose([box, ...boxes]), 2 * pitch)
  const isPanelLeft = centreX(box) < centreX(text)
  return {
    left: isPanelLeft ? box.right - pitch / 2 : text.left,
    right: isPanelLeft ? text.right + 2 * pitch : box.left + pitch / 2,
    top: Math.max(text.top, box.top - GRID_ABOVE * pitch),
    bottom: Math.min(text.bottom, box.bottom + GRID_BELOW * pitch),
  }
}

const readPi = async (screen: Screen, boxes: Box[]): Promise<Decoded<number> | undefined> => {
  const readings = await screen.read(boxes.filter((box) => aspectOf(box) < MAX_BADGE_ASPECT))
  const badge = readings.find(locatePi)
  return badge && decode(badge, foldDigits, (text) => Number(/\d{3}$/.exec(text)?.[0]) || undefined).at(0)
}

const isUnder = (title: Box, box: Box): boolean => {
  const step = (centreY(box) - centreY(title)) / heightOf(title)
  return step > LINE_STEP / 2 && step < MAX_LINE_STEP && box.left < title.right && box.right > title.left
}

/** A scrolling title has a gap in it and its faint subtitle is often missed, so both are read across the card. */
const linesOn = async (screen: Screen, outline: Box, pitch: number): Promise<NameLines | undefined> => {
  const inside = grow(outline, -BORDER * pitch)
  const band = { ...outline, bottom: outline.top + TITLE_BAND * pitch }
  const found = (await screen.findText(band, DETECTED_PITCH_PX / pitch)).concat(screen.boxes).filter((box) => holds(band, box))
  const first = found.filter((box) => heightOf(box) > pitch / 3).sort((a, b) => centreY(a) - centreY(b)).at(0)
  if (!first) {
    return undefined
  }
  const across = (line: Box): Box => {
    const { left, right } = enclose(found.filter((box) => Math.abs(centreY(box) - centreY(line)) < heightOf(line) / 4))
    return { ...line, left: Math.max(left, inside.left), right: Math.min(right, inside.right) }
  }
  const title = across(first)
  const second = found.filter((box) => isUnder(title, box) && heightOf(box) > heightOf(title) / 2).sort((a, b) => widthOf(b) - widthOf(a)).at(0)
  const step = LINE_STEP * heightOf(title)
  const guessed = grow({ ...inside, top: title.top + step, bottom: title.bottom + step }, -widthOf(inside) / 8, -heightOf(title) / 8)
  return { title, subtitle: second ? across(second) : guessed }
}

const outlinedCard = async (screen: Screen, grid: Box, pitch: number): Promise<Card | undefined> => {
  const outline = findOutline(screen, grid, pitch)
  if (!outline) {
    return undefined
  }
  const corner = { ...outline, left: centreX(outline), top: outline.bottom - BADGE_BAND * pitch }
  const [lines, piValue] = await Promise.all([linesOn(screen, outline, pitch), readPi(screen, screen.boxes.filter((box) => holds(corner, box)))])
  return lines && { ...lines, piValue, isSelected: true }
}

/** Every title that has a subtitle under it, column by column from the panel. */
const nameLinesIn = (boxes: Box[], { box: rows, pitch }: Panel): NameLines[] => {
  const lines = joinLines(boxes, 0).filter((line) => heightOf(line) > pitch / 2)
  const columnOf = ({ subtitle }: NameLines) => Math.abs(centreX(subtitle) - centreX(rows))
  return lines
    .flatMap((title) => {
      const subtitle = lines.find((line) => isUnder(title, line) && Math.abs(centreX(line) - centreX(title)) < 2 * pitch)
      return subtitle ? { title, subtitle } : []
    })
    .sort((a, b) => Math.abs(columnOf(a) - columnOf(b)) > 3 * pitch ? columnOf(a) - columnOf(b) : a.title.top - b.title.top)
}

/** With no outline to go by: the card over the one badge that repeats the panel's PI, or else the first card. */
const cardByPi = async (screen: Screen, grid: Box, panel: Panel, piValue?: number): Promise<Card | undefined> => {
  const boxes = screen.boxes.filter((box) => holds(grid, box))
  const cards = nameLinesIn(boxes, panel)
  const short = boxes.filter((box) => aspectOf(box) > 1 && aspectOf(box) < MAX_BADGE_ASPECT)
  const readings = piValue && cards.length > 1 ? await screen.read(short, 'skim') : []
  const matching = readings
    .filter((reading) => locatePi(reading) && reading.text.endsWith(String(piValue)))
    .flatMap(({ box }) => cards
      .filter(({ subtitle }) => subtitle.bottom < box.top && centreX(subtitle) < box.right)
      .sort((a, b) => Math.hypot(box.left - centreX(a.subtitle), box.top - a.title.top) - Math.hypot(box.left - centreX(b.subtitle), box.top - b.title.top))
      .slice(0, 1))
  const card = cards.find((lines) => matching.includes(lines)) ?? cards.at(0)
  return card && { ...card, isSelected: new Set(matching).size === 1 }
}

/** The card that the panel describes. */
export const findCard = async (screen: Screen, panel: Panel, piValue?: number): Promise<Card | undefined> => {
  const grid = gridOf(screen, panel)
  return await outlinedCard(screen, grid, panel.pitch) ?? cardByPi(screen, grid, panel, piValue)
}
