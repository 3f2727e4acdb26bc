import { maxBy } from 'es-toolkit'
import { joinLines } from '@/reader/header/lines'
import { aspectOf, type Box, centreX, centreY, enclose, grow, heightOf, holds, widthOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import type { NameLines } from '@/reader/stats/cardName'
import { DETECTED_PITCH_PX, type Panel } from '@/reader/stats/panel'

// Sizes are in the panel's pitches.
const NAME_BAND = 2.4
const BORDER = 0.25
const MIN_LINE_HEIGHT = 0.35
const LINE_STEP = { min: 0.3, usual: 0.58, max: 1.2 }
const SUBTITLE_HEIGHT = 0.62
const HALF_CARD = 3.5
/** In box heights. The icons on a card are squarer. */
const SUBTITLE_ASPECT = 1.3
/** In box heights. The gap in a scrolling title is wider. */
const WORD_GAP = 0.3
/** The share of the card's width that is read when no subtitle was detected. */
const SUBTITLE_WIDTH = 0.7

const isUnder = (title: Box, box: Box, pitch: number): boolean => {
  const step = (centreY(box) - centreY(title)) / pitch
  return step > LINE_STEP.min && step < LINE_STEP.max
}

const nameOn = (card: Box, boxes: Box[], pitch: number): Partial<NameLines> => {
  const lines = boxes.filter((box) => heightOf(box) > MIN_LINE_HEIGHT * pitch)
  const first = maxBy(lines, (box) => -centreY(box))
  if (!first) {
    return {}
  }
  const title = joinLines(
    lines.filter((box) => centreY(box) - centreY(first) <= LINE_STEP.min * pitch),
    WORD_GAP,
  ).sort((a, b) => a.left - b.left)
  const pieces = lines.filter((box) => isUnder(first, box, pitch))
  const widest = maxBy(pieces, widthOf)
  if (!widest) {
    return { title }
  }
  // A faint line is often detected in part. It is centred, so it reaches as far to one side as to the other.
  const { left, right } = enclose(pieces)
  const reach = Math.min(Math.max(centreX(card) - left, right - centreX(card)), widthOf(card) / 2 - BORDER * pitch)
  return { title, subtitle: { ...widest, left: centreX(card) - reach, right: centreX(card) + reach } }
}

/**
 * The name on a card whose outline is known. The faint second line is read where it must be, even if it was not
 * detected.
 */
export const linesOnCard = async (screen: Screen, card: Box, pitch: number): Promise<NameLines | undefined> => {
  const band = { ...card, bottom: card.top + NAME_BAND * pitch }
  const detected = nameOn(
    card,
    screen.boxes.filter((box) => holds(band, box) && widthOf(box) < widthOf(card) + pitch),
    pitch,
  )
  const closer = detected.subtitle
    ? detected
    : nameOn(card, await screen.findText(band, DETECTED_PITCH_PX / pitch), pitch)
  const title = closer.title ?? detected.title
  if (!title) {
    return undefined
  }
  const y = centreY(title[0]) + LINE_STEP.usual * pitch
  const centre = { left: centreX(card), right: centreX(card), top: y, bottom: y }
  return {
    title,
    subtitle: closer.subtitle ?? grow(centre, (SUBTITLE_WIDTH * widthOf(card)) / 2, (SUBTITLE_HEIGHT * pitch) / 2),
  }
}

/** Every line that has a title close over it, as on a card, column by column away from the panel. */
export const linesInGrid = (boxes: Box[], { box: rows, pitch }: Panel): NameLines[] => {
  const lines = boxes.filter((box) => heightOf(box) > MIN_LINE_HEIGHT * pitch).sort((a, b) => a.left - b.left)
  const distanceOf = ({ subtitle }: NameLines) => Math.abs(centreX(subtitle) - centreX(rows))
  return lines
    .map((subtitle) => ({
      subtitle,
      title: lines.filter(
        (line) => isUnder(line, subtitle, pitch) && Math.abs(centreX(line) - centreX(subtitle)) < HALF_CARD * pitch,
      ),
    }))
    .filter(({ title, subtitle }) => title.length && aspectOf(subtitle) > SUBTITLE_ASPECT)
    .sort((a, b) =>
      Math.abs(distanceOf(a) - distanceOf(b)) > HALF_CARD * pitch
        ? distanceOf(a) - distanceOf(b)
        : a.subtitle.top - b.subtitle.top,
    )
}
