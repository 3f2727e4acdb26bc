import { type Drivetrain, DRIVETRAINS, SHOWN_TIRES } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { isSure, type Placed } from '@/reader/field'
import { type Badge, readBadge, surerBadge } from '@/reader/header/badge'
import { locate } from '@/reader/header/lines'
import { aspectOf, type Box, centreX, centreY, holds } from '@/reader/image/box'
import { isWithin } from '@/reader/numbers'
import { readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, foldWords } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { likeness, skeletonOf } from '@/reader/ocr/words'
import type { Look, Screen } from '@/reader/screen'
import { DETECTED_PITCH_PX, isText, type Panel } from '@/reader/stats/panel'

/** How far the panel runs on from its rows, in pitches. */
const PANEL_BEYOND_ROWS = { below: 9, above: 4 }
/** From a class's letter to the badge and the drivetrain in one box. */
const ASPECT = { min: 1, max: 9 }
/** The class, the PI, the drivetrain and any tires come before the price and the button prompts. */
const NEAREST_BOXES = { specs: 3, ratings: 4 }
/** The word with a badge before it or an icon after it, but not a part's name such as "AWD Drivetrain". */
const DRIVETRAIN_WORD = /(?<=^.{0,6})[FRA]W[DO0](?=.{0,4}$)/i
/** The word that ends the row of the tires, as its skeleton. */
const TIRES_WORD = /(t?[iy]re|t.{1,2}e)[s5]$|t[iy]r.?.?$/
/** One slip in five letters leaves no doubt between two compounds. */
const SAME_COMPOUND = 0.8

type Compound = typeof SHOWN_TIRES[number]

/** What stands in the panel besides its rows. */
export interface Tags {
  badge?: Badge
  /** Whether the badge is surely the panel's own. Cards have badges too, but none prints the drivetrain beside it. */
  isBadgeTied?: boolean
  drivetrain?: Placed<Drivetrain>
  tires?: Placed<Compound>
}

const parseDrivetrain = (text: string): Drivetrain | undefined => {
  const axles = DRIVETRAIN_WORD.exec(text)?.[0][0].toUpperCase()
  return DRIVETRAINS.find((drivetrain) => drivetrain[0] === axles)
}

/** The icon before the name may be read as a letter. */
const parseTires = (text: string): Compound | undefined => {
  const name = skeletonOf(text).replace(TIRES_WORD, '')
  const fitOf = (compound: Compound) => Math.max(likeness(name, compound), likeness(name.slice(1), compound))
  return maxBy(SHOWN_TIRES.filter((compound) => fitOf(compound) >= SAME_COMPOUND), fitOf)
}

const readWord = async <T extends string>(
  screen: Screen,
  box: Box | undefined,
  parse: (text: string) => T | undefined,
): Promise<Placed<T> | undefined> => {
  const word = box && await readValue(screen, box, {
    decode: (reading) => decode(reading, foldWords, parse),
    // Noise hardly ever spells one of so few words.
    support: () => SUPPORT.borneOut,
  })
  return word && { ...word, box }
}

/** The compound's row is read from its icon on, since "Semi-" may have been detected apart, or not at all. */
const tiresRowAmong = (readings: Reading[], { mode, box: rows, pitch }: Panel): Box | undefined => {
  const row = readings.find(({ text }) => mode === 'ratings' && TIRES_WORD.test(skeletonOf(text)))?.box
  return row && { ...row, left: Math.min(row.left, rows.left + pitch) }
}

const surer = <T>(...values: (Placed<T> | undefined)[]) => maxBy(values, (one) => one?.probability ?? 0)

/** Improves on the tags that are known with those in these readings. */
const readAmong = async (screen: Screen, panel: Panel, readings: Reading[], known: Tags): Promise<Tags> => {
  const bestBadge = async () => {
    let best = known.badge
    for (const reading of readings) {
      best = isSure(best?.piValue) ? best : surerBadge(best, await readBadge(screen, reading))
    }
    return best
  }
  const word = readings.map((reading) => locate(reading, DRIVETRAIN_WORD)).find(Boolean)
  const [badge, drivetrain, tires] = await Promise.all([
    bestBadge(),
    readWord(screen, isSure(known.drivetrain) ? undefined : word, parseDrivetrain),
    readWord(screen, isSure(known.tires) ? undefined : tiresRowAmong(readings, panel), parseTires),
  ])
  return { badge, drivetrain: surer(known.drivetrain, drivetrain), tires: surer(known.tires, tires) }
}

/** The tires, the PI badge and the drivetrain: under the rows in a garage or shop, and over them in an auction. */
export const readTags = async (screen: Screen, panel: Panel): Promise<Tags> => {
  const { box, pitch } = panel
  const column = { left: box.left - pitch / 4, right: box.right + pitch / 4 }
  const below = { ...column, top: box.bottom, bottom: box.bottom + PANEL_BEYOND_ROWS.below * pitch }
  const above = { ...column, top: box.top - PANEL_BEYOND_ROWS.above * pitch, bottom: box.top }
  const nearestIn = (region: Box, boxes: Box[]) => boxes
    .filter((found) => holds(region, found) && isWithin(aspectOf(found), ASPECT) && isText(found, pitch))
    .sort((a, b) => Math.abs(centreY(a) - centreY(box)) - Math.abs(centreY(b) - centreY(box)))
  const closerLook = async (region: Box) => nearestIn(region, await screen.findText(region, DETECTED_PITCH_PX / pitch))
  // In a garage the badge and the drivetrain share a line, so one that was not detected is found from the other.
  const halvesOf = (line?: Box) =>
    line ? [{ ...line, left: box.left, right: centreX(box) }, { ...line, left: centreX(box), right: box.right }] : []

  const searches: [Look, (known: Tags) => Box[] | Promise<Box[]>][] = [
    ['skim', () => nearestIn(below, screen.boxes).slice(0, NEAREST_BOXES[panel.mode])],
    ['plain', () => nearestIn(below, screen.boxes)],
    ['plain', () => nearestIn(above, screen.boxes)],
    ['plain', ({ drivetrain, badge }) => halvesOf((drivetrain ?? badge?.piValue)?.box)],
    ['plain', () => closerLook(below)],
    ['plain', () => closerLook(above)],
  ]
  let tags: Tags = {}
  for (const [look, search] of searches) {
    if (!isSure(tags.badge?.piValue) || !isSure(tags.drivetrain)) {
      tags = await readAmong(screen, panel, await screen.read(await search(tags), look), tags)
    }
  }
  const { badge, drivetrain } = tags
  if (!badge || !drivetrain) {
    const line = { ...(drivetrain ?? badge?.piValue)?.box ?? { ...below, bottom: centreY(below) }, ...column }
    screen.note({ kind: 'unread', box: line, text: badge ? 'drivetrain' : 'PI' })
    return tags
  }
  return { ...tags, isBadgeTied: Math.abs(centreY(badge.piValue.box) - centreY(drivetrain.box)) < 2 * pitch }
}
