import { maxBy } from 'es-toolkit'
import { joinLines } from '@/reader/header/lines'
import { aspectOf, type Box, centreX, centreY, enclose, grow, holds, pointBox, widthOf } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'
import { DETECTED_PITCH_PX, isText, type Panel, WORD_GAP } from '@/reader/stats/panel'

// Sizes are in the panel's pitches.
export const HALF_CARD = 3.5
/** A card's name takes up this much of its top, and its badge less of its foot. */
export const NAME_BAND = 2.4
const LINE_STEP = { min: 0.3, usual: 0.58, max: 1.2 }
/** In box heights. The icons on a card are no wider. */
const ICON_ASPECT = 1.3
/** The most of a card's width that its second line takes up. */
const SUBTITLE_WIDTH = 0.9

/** Where a car's name stands on two lines: on a card, or at the top of an auction's panel. */
export interface NameLines {
  /** A scrolling title has two pieces, its tail and its head. */
  title: Box[]
  subtitle: Box
}

const isUnder = (title: Box, box: Box, pitch: number): boolean => {
  const step = (centreY(box) - centreY(title)) / pitch
  return step > LINE_STEP.min && step < LINE_STEP.max
}

const nameOn = (card: Box, boxes: Box[], pitch: number): Partial<NameLines> => {
  const lines = boxes.filter((box) => isText(box, pitch))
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
  const halfWidth = Math.min(Math.max(centreX(card) - left, right - centreX(card)), SUBTITLE_WIDTH * widthOf(card) / 2)
  return { title, subtitle: { ...widest, left: centreX(card) - halfWidth, right: centreX(card) + halfWidth } }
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
  const expected = grow(pointBox(centreX(card), y), SUBTITLE_WIDTH * widthOf(card) / 2, LINE_STEP.usual * pitch / 2)
  return { title, subtitle: closer.subtitle ?? expected }
}

/** Every line that has a title close over it, as on a card, column by column away from the panel. */
export const linesInGrid = (boxes: Box[], { box: rows, pitch }: Panel): NameLines[] => {
  const lines = boxes.filter((box) => isText(box, pitch)).sort((a, b) => a.left - b.left)
  const distanceOf = ({ subtitle }: NameLines) => Math.abs(centreX(subtitle) - centreX(rows))
  return lines
    .map((subtitle) => ({
      subtitle,
      title: lines.filter(
        (line) => isUnder(line, subtitle, pitch) && Math.abs(centreX(line) - centreX(subtitle)) < HALF_CARD * pitch,
      ),
    }))
    .filter(({ title, subtitle }) => title.length && aspectOf(subtitle) > ICON_ASPECT)
    .sort((a, b) =>
      Math.abs(distanceOf(a) - distanceOf(b)) > HALF_CARD * pitch
        ? distanceOf(a) - distanceOf(b)
        : a.subtitle.top - b.subtitle.top,
    )
}
