import { type Drivetrain, DRIVETRAINS, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { type Badge, locatePi, readBadge } from '@/reader/header/badge'
import { locate } from '@/reader/header/lines'
import { aspectOf, type Box, centreY, heightOf, holds } from '@/reader/image/box'
import { pool } from '@/reader/ocr/consensus'
import { decode, type Decoded, foldWords } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'
import { DETECTED_PITCH_PX, type Panel } from '@/reader/stats/panel'

/** How far the panel runs on from its rows, in pitches. */
const REACH_BELOW = 9
const REACH_ABOVE = 4
const MAX_ASPECT = 7
const MIN_HEIGHT = 0.35
const DRIVETRAIN_WORD = /[FRA]WD/i

/** What stands in the panel besides its rows. */
export interface Tags {
  badge?: Badge
  drivetrain?: Decoded<Drivetrain>
}

const parseDrivetrain = (text: string): Drivetrain | undefined =>
  DRIVETRAINS.find((drivetrain) => DRIVETRAIN_WORD.exec(text)?.[0].toUpperCase() === drivetrain)

const readDrivetrain = async (screen: Screen, word: Box): Promise<Decoded<Drivetrain> | undefined> => {
  const readings = await Promise.all([screen.read([word]), screen.read([word], 'second')])
  return pool(readings.flat().map((reading) => decode(reading, foldWords, parseDrivetrain))).at(0)
}

const badgeSureness = (badge?: Badge): number => badge ? badge.piValue.probability + (badge.piClass?.probability ?? 0) : 0

const isSettled = ({ badge, drivetrain }: Tags): boolean =>
  [badge?.piValue, drivetrain].every((decoded) => decoded && decoded.probability >= TRUSTED_CONFIDENCE)

const surer = (a: Tags, b: Tags): Tags => ({
  badge: badgeSureness(b.badge) > badgeSureness(a.badge) ? b.badge : a.badge,
  drivetrain: (b.drivetrain?.probability ?? 0) > (a.drivetrain?.probability ?? 0) ? b.drivetrain : a.drivetrain,
})

const readAmong = async (screen: Screen, boxes: Box[]): Promise<Tags> => {
  const readings = await screen.read(boxes, 'skim')
  const word = readings.map((reading) => locate(reading, DRIVETRAIN_WORD)).find(Boolean)
  const numbers = readings.flatMap((reading) => locatePi(reading) ?? [])
  const readBest = async () => {
    let best: Badge | undefined
    for (const digits of numbers) {
      const badge = best?.piClass ? undefined : await readBadge(screen, digits)
      best = badgeSureness(badge) > badgeSureness(best) ? badge : best
    }
    return best
  }
  const [badge, drivetrain] = await Promise.all([readBest(), word && readDrivetrain(screen, word)])
  return { badge, drivetrain }
}

/** The PI badge and the drivetrain: under the rows in a garage or shop, and over them in an auction. */
export const readTags = async (screen: Screen, { box, pitch }: Panel): Promise<Tags> => {
  const column = { left: box.left - pitch / 4, right: box.right + pitch / 4 }
  const below = { ...column, top: box.bottom, bottom: box.bottom + REACH_BELOW * pitch }
  const above = { ...column, top: box.top - REACH_ABOVE * pitch, bottom: box.top }
  const likely = (boxes: Box[], region: Box) => boxes
    .filter((found) => holds(region, found) && aspectOf(found) < MAX_ASPECT && heightOf(found) > MIN_HEIGHT * pitch)
    .sort((a, b) => Math.abs(centreY(a) - centreY(box)) - Math.abs(centreY(b) - centreY(box)))

  let tags: Tags = {}
  for (const detectsAgain of [false, true]) {
    for (const region of [below, above]) {
      if (!isSettled(tags)) {
        const boxes = detectsAgain ? await screen.findText(region, DETECTED_PITCH_PX / pitch) : screen.boxes
        tags = surer(tags, await readAmong(screen, likely(boxes, region)))
      }
    }
  }
  return tags
}
