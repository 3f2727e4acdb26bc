import { type Drivetrain, DRIVETRAINS, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { type Badge, locatePi, readBadge, surerBadge } from '@/reader/header/badge'
import { locate } from '@/reader/header/lines'
import { aspectOf, type Box, centreX, centreY, heightOf, holds } from '@/reader/image/box'
import { readValue } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Look, Screen } from '@/reader/screen'
import { DETECTED_PITCH_PX, type Panel } from '@/reader/stats/panel'

/** How far the panel runs on from its rows, and the least height of its text, in pitches. */
const REACH_BELOW = 9
const REACH_ABOVE = 4
const MIN_HEIGHT = 0.35
/** From a class's letter to the badge and the drivetrain in one box. */
const ASPECT = { min: 1, max: 7 }
/** The badge, the drivetrain and its icon come before the price and the button prompts. */
const NEAREST_BOXES = 3
/** The word with a badge before it or an icon after it, but not a part's name such as "AWD Drivetrain". */
const DRIVETRAIN_WORD = /(?<=^.{0,6})[FRA]W[DO0](?=.{0,4}$)/i

/** What stands in the panel besides its rows. */
export interface Tags {
  badge?: Badge
  drivetrain?: Decoded<Drivetrain>
  /** Where either of them was seen. */
  seenAt?: Box
}

const parseDrivetrain = (text: string): Drivetrain | undefined => {
  const axles = DRIVETRAIN_WORD.exec(text)?.[0][0].toUpperCase()
  return DRIVETRAINS.find((drivetrain) => drivetrain[0] === axles)
}

const readDrivetrain = (screen: Screen, word: Box): Promise<Decoded<Drivetrain> | undefined> =>
  readValue(screen, word, { decode: (reading) => decode(reading, foldWords, parseDrivetrain) })

const isTrusted = (decoded?: Decoded<unknown>): boolean => (decoded?.probability ?? 0) >= TRUSTED_CONFIDENCE

const bestBadge = async (screen: Screen, numbers: Box[], known?: Badge): Promise<Badge | undefined> => {
  let best = known
  for (const digits of numbers) {
    best = isTrusted(best?.piValue) ? best : surerBadge(best, await readBadge(screen, digits))
  }
  return best
}

/** Improves on the tags that are known with those among these boxes. */
const readAmong = async (screen: Screen, boxes: Box[], look: Look, known: Tags): Promise<Tags> => {
  const readings = await screen.read(boxes, look)
  const numbers = readings.flatMap((reading) => locatePi(reading) ?? [])
  const word = isTrusted(known.drivetrain)
    ? undefined
    : readings.map((reading) => locate(reading, DRIVETRAIN_WORD)).find(Boolean)
  const [badge, drivetrain] = await Promise.all([
    bestBadge(screen, numbers, known.badge),
    word && readDrivetrain(screen, word),
  ])
  return {
    badge,
    drivetrain:
      drivetrain && drivetrain.probability > (known.drivetrain?.probability ?? 0) ? drivetrain : known.drivetrain,
    seenAt: known.seenAt ?? word ?? numbers.at(0),
  }
}

/** The PI badge and the drivetrain: under the rows in a garage or shop, and over them in an auction. */
export const readTags = async (screen: Screen, { box, pitch }: Panel): Promise<Tags> => {
  const column = { left: box.left - pitch / 4, right: box.right + pitch / 4 }
  const below = { ...column, top: box.bottom, bottom: box.bottom + REACH_BELOW * pitch }
  const above = { ...column, top: box.top - REACH_ABOVE * pitch, bottom: box.top }
  const nearestIn = (region: Box, boxes: Box[]) =>
    boxes
      .filter(
        (found) =>
          holds(region, found)
          && aspectOf(found) > ASPECT.min
          && aspectOf(found) < ASPECT.max
          && heightOf(found) > MIN_HEIGHT * pitch,
      )
      .sort((a, b) => Math.abs(centreY(a) - centreY(box)) - Math.abs(centreY(b) - centreY(box)))
  const closerLook = async (region: Box) => nearestIn(region, await screen.findText(region, DETECTED_PITCH_PX / pitch))
  // In a garage the two share a line, so one that was not detected is found from the other.
  const halvesOf = (line?: Box) =>
    line
      ? [
          { ...line, left: box.left, right: centreX(box) },
          { ...line, left: centreX(box), right: box.right },
        ]
      : []

  const searches: ((known: Tags) => Box[] | Promise<Box[]>)[] = [
    () => nearestIn(below, screen.boxes),
    () => nearestIn(above, screen.boxes),
    ({ seenAt }) => halvesOf(seenAt),
    () => closerLook(below),
    () => closerLook(above),
  ]
  let tags = await readAmong(screen, nearestIn(below, screen.boxes).slice(0, NEAREST_BOXES), 'skim', {})
  for (const search of searches) {
    if (isTrusted(tags.badge?.piValue) && isTrusted(tags.drivetrain)) {
      break
    }
    tags = await readAmong(screen, await search(tags), 'plain', tags)
  }
  return tags
}
