import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { matchCar } from '@/cars'
import { type Badge, locatePi, readBadge } from '@/reader/header/badge'
import {
  badgeFields,
  type Clues,
  cluesFrom,
  identify,
  type Identity,
  type Naming,
  scoreOf,
} from '@/reader/header/identity'
import { joinLines, locate } from '@/reader/header/lines'
import { aspectOf, type Box, heightOf, onSameLine } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** A year and then a word. The badge's digits can run into the year, so it is the last four digits that count. */
const YEAR_AND_ON = /[12I][\dO]{3}\s?[A-Z]{2}.*/i
const LIKE_A_CAR = 0.4
// Sizes are in heights of the name's box.
const WORD_GAP = 0.6
const SHORTEST_NAME = 3.2
const BADGE_WIDTH = 4.5
/** The header is at the top of the screen, so only an overlay or a player's name can come before it. */
const LINES_TRIED = 4

/** The car that a screen's header names. */
export interface Header {
  name: Reading
  badge?: Badge
}

/**
 * The first few long lines over a region, in reading order. The header's name and the screen's title are among them.
 */
export const linesAbove = (screen: Screen, below: Box): Box[] =>
  joinLines(screen.boxes.filter((box) => box.bottom < below.top), WORD_GAP)
    .filter((line) => aspectOf(line) > SHORTEST_NAME)
    .sort((a, b) => onSameLine(a, b) ? a.left - b.left : a.top - b.top)
    .slice(0, LINES_TRIED)

const namingOf = (reading: Reading, clues?: Clues): Naming => {
  const text = YEAR_AND_ON.exec(reading.text)?.[0] ?? reading.text
  return { text, candidates: matchCar({ place: 'header', title: text, ...clues }) }
}

/**
 * The first line that has a year and is like a listed name. One of the two will do if the year is misread or the car is
 * new.
 */
const findName = async (screen: Screen, below: Box): Promise<Reading | undefined> => {
  const readings: Reading[] = []
  for (const line of linesAbove(screen, below)) {
    const [reading] = await screen.read([line])
    if (YEAR_AND_ON.test(reading.text) && scoreOf(namingOf(reading)) >= LIKE_A_CAR) {
      return reading
    }
    readings.push(reading)
  }
  const likely = readings.filter(
    (reading) => YEAR_AND_ON.test(reading.text) || scoreOf(namingOf(reading)) >= LIKE_A_CAR,
  )
  return maxBy(likely, (reading) => scoreOf(namingOf(reading)))
}

const findBadge = async (screen: Screen, name: Box): Promise<Badge | undefined> => {
  const reach = BADGE_WIDTH * heightOf(name)
  const before = { ...name, left: name.left - reach, right: name.left - heightOf(name) / 2 }
  const detected = screen.boxes.filter(
    (box) =>
      onSameLine(box, name) && box.right > before.left && box.left < name.right + reach && aspectOf(box) < BADGE_WIDTH,
  )
  const beside = detected.filter((box) => box.right < name.left + heightOf(name) / 2).sort((a, b) => b.right - a.right)
  const after = detected.filter((box) => box.left > name.right)
  for (const box of [...beside.slice(0, 1), before, ...after]) {
    const digits = locatePi((await screen.read([box]))[0])
    const badge = digits && await readBadge(screen, digits)
    if (badge?.piClass) {
      return badge
    }
  }
}

/** Finds the header above a region. A close-up has none. */
export const findHeader = async (screen: Screen, below: Box): Promise<Header | undefined> => {
  const name = await findName(screen, below)
  return name && { name, badge: await findBadge(screen, locate(name, YEAR_AND_ON) ?? name.box) }
}

/** Matches the header's name, and reads it again if that leaves a doubt. */
export const nameHeader = async (screen: Screen, { name }: Header, clues: Clues): Promise<Naming> => {
  const first = namingOf(name, clues)
  if (scoreOf(first) >= TRUSTED_CONFIDENCE) {
    return first
  }
  const second = namingOf((await screen.read([name.box], 'second'))[0], clues)
  return scoreOf(second) >= scoreOf(first) ? second : first
}

/** The name, class, PI and candidates in the header of a tuning page whose sliders are in `below`. */
export const readHeader = async (screen: Screen, below: Box): Promise<Identity> => {
  const header = await findHeader(screen, below)
  const fields = badgeFields(header?.badge)
  return identify(fields, header && await nameHeader(screen, header, cluesFrom(fields)))
}
