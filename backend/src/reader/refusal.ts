import { type Cause, CAUSE_MESSAGES, ReadoutError } from '@ctc/contract'
import { causeOfRefusal, isTextCut } from '@/reader/causes'
import { aspectOf, type Box, onSameLine } from '@/reader/image/box'
import { areForeign } from '@/reader/language'
import { ALL_PROBES, legibilityOf } from '@/reader/legibility'
import type { Reading } from '@/reader/ocr/reading'
import { isOneOf } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'
import { rowOf } from '@/reader/stats/rows'
import { isLabel } from '@/reader/tuning/wording'

const MAX_WORD_ASPECT = 8
/** A refusal should not cost more than a reading. */
const MAX_WORDS = 40
/** Where a middling word is read as surely as this, the photo is not what is wrong. */
const LEGIBLE = 0.9
/** A word or two of the ten pages can turn up on any screen. */
const MIN_KNOWN_WORDS = 3

/** Forza Motorsport's tuning screens have Horizon's headings, under this title and beside these tabs. */
const MOTORSPORT_WORDS = ['Tune Setup', 'Suspension Geometry', 'Steering Wheel']
/** Horizon's title is shorter, and the other's has its line to itself, but for an icon. */
const TITLE_ASPECT = { min: 3, max: 16 }
/** Horizon's own tabs are nearly all shorter, and so need no reading. */
const MIN_TAB_ASPECT = 6
const MIN_TABS = 6

const isMotorsport = ({ text }: Reading) => isOneOf(text, MOTORSPORT_WORDS)

const isKnown = ({ text }: Reading) => isLabel(text) || rowOf(text)?.isLabel

const motorsportRefusal = () => new ReadoutError(
  'UNKNOWN_PAGE',
  'This is a Forza Motorsport screen. The tunes are for Forza Horizon 5 and 6, so photograph one of those.',
)

/** A spoiled photo may be of the wrong screen as well, and nothing can tell. */
export const spoiledRefusal = (cause: Cause): ReadoutError => new ReadoutError(
  'UNKNOWN_PAGE',
  `${CAUSE_MESSAGES[cause]} It must show a car's stats or a tab of the Tune menu.`,
  cause,
)

/** Why a screen that is none of the ten pages was refused. */
export const refusalOf = async (screen: Screen): Promise<ReadoutError> => {
  const words = await screen.read(
    screen.boxes.filter((box) => aspectOf(box) < MAX_WORD_ASPECT).slice(0, MAX_WORDS),
    'skim',
  )
  if (words.some(isMotorsport)) {
    return motorsportRefusal()
  }
  // A screen that reads well and has none of a page's words is simply another screen.
  const mayBePage = words.filter(isKnown).length >= MIN_KNOWN_WORDS
  const cause = (mayBePage || await legibilityOf(screen, ALL_PROBES) < LEGIBLE) && causeOfRefusal(screen)
  // Garbled words look foreign, so the pixels come first.
  if (cause) {
    return spoiledRefusal(cause)
  }
  if (areForeign(words)) {
    return new ReadoutError('UNSUPPORTED_LANGUAGE', CAUSE_MESSAGES.language, 'language')
  }
  if (mayBePage && isTextCut(screen)) {
    return spoiledRefusal('cutOff')
  }
  return new ReadoutError(
    'UNKNOWN_PAGE',
    words.length
      ? 'This is not a car\'s stats or a tab of the Tune menu in English. '
      + 'Open one of those, fill the frame with the screen, keep it clear, and try again.'
      : 'No text was found in the photo. Point the camera at the game\'s screen, hold still, and try again.',
  )
}

/** Throws if the title or the tabs above a page's sliders are Forza Motorsport's, whose cars and ranges differ. */
export const refuseMotorsport = async (screen: Screen, sliders: Box) => {
  const above = screen.boxes.filter((box) => box.bottom < sliders.top)
  const isSuspect = (box: Box) => {
    const onItsLine = above.filter((other) => onSameLine(box, other)).length
    return (
      aspectOf(box) < TITLE_ASPECT.max
      && (onItsLine <= 2 ? aspectOf(box) > TITLE_ASPECT.min : onItsLine >= MIN_TABS && aspectOf(box) > MIN_TAB_ASPECT)
    )
  }
  if ((await screen.read(above.filter(isSuspect), 'skim')).some(isMotorsport)) {
    throw motorsportRefusal()
  }
}
