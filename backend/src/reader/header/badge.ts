import { FIGURE_RANGES, GAMES, piClassOf, type PiClass, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { maxBy } from 'es-toolkit'
import { locate } from '@/reader/header/lines'
import { type Box, centreX, heightOf, widthOf } from '@/reader/image/box'
import { doubt, DOUBTFUL_CONFIDENCE, readValue } from '@/reader/ocr/consensus'
import { decode, type Decoded, type Fold } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** A class and a PI, which the game prints side by side. */
export interface Badge {
  piValue: Decoded<number>
  piClass?: Decoded<PiClass>
}

/** Three digits that end a short text, or are followed by the drivetrain. A price has a comma, a point or CR. */
const PI_DIGITS = /(?<=^[^.,]{0,3})(?<!CR)[1-9][\dO]{2}(?!CR)(?=\D{0,5}$)/
/** The middle of the class lies this many widths of the digits left of theirs. */
const CLASS_OFFSET = 1.25
const CLASS_HALF_WIDTH = 0.5
/** The weight of "no class is printed here" against the classes that the PI allows. */
const NO_CLASS = 0.08
/** Below this, the class is read again alone, which gives a pale letter all the contrast. */
const SURE_CLASS = 0.9
/** Digits that are less likely than this are part of something else, such as a model's name. */
const NOT_A_PI = 0.15

const LOOKALIKES: Record<string, string> = { O: '0', I: '1', L: '1', '|': '1', S: '5', $: '5' }
/** Each class once it is folded, which turns its S into a 5. */
const CLASS_SPELLINGS: Record<string, PiClass> = {
  D: 'D',
  C: 'C',
  B: 'B',
  8: 'B',
  A: 'A',
  51: 'S1',
  52: 'S2',
  R: 'R',
  X: 'X',
}

const foldBadge: Fold = (character) => {
  const upper = character.toUpperCase()
  return LOOKALIKES[upper] ?? upper.replace(/[^A-Z\d]/, '')
}

const parsePi = (text: string): number | undefined => {
  const piValue = Number(/^.{0,3}?(\d{3})\D?$/.exec(text)?.[1])
  return piValue >= FIGURE_RANGES.piValue.min ? piValue : undefined
}

const parseClass = (text: string): PiClass | undefined => CLASS_SPELLINGS[text.replace(/\d{3}\D?$/, '')]

const classesWith = (piValue: number): PiClass[] => [
  ...new Set(GAMES.flatMap((game) => piClassOf(game, piValue) ?? [])),
]

/** The surer of two readings of a badge, or the first of equals. */
export const surerBadge = (a?: Badge, b?: Badge): Badge | undefined =>
  maxBy([a, b], (badge) => (badge?.piValue.probability ?? 0) + (badge?.piClass?.probability ?? 0))

/** Where a PI's digits are in a reading, if it could be a badge. */
export const locatePi = (reading: Reading): Box | undefined => locate(reading, PI_DIGITS)

/** The PIs that a badge may hold. */
export const decodePi = (reading: Reading): Decoded<number>[] => decode(reading, foldBadge, parsePi)

/** Weighs a badge against another place that prints the same car's PI. */
export const checkBadge = (badge?: Badge, witness?: Decoded<number>): Badge | undefined => {
  if (!badge || !witness || witness.probability < TRUSTED_CONFIDENCE) {
    return badge
  }
  const { piValue } = badge
  const surer = witness.probability > piValue.probability ? witness : piValue
  return { ...badge, piValue: witness.value === piValue.value ? surer : doubt(piValue) }
}

/** The likeliest class, weighed against the others that were seen and against there being none. */
const voteOnClass = (readings: Reading[], allowed: PiClass[]): Decoded<PiClass> | undefined => {
  const votes = readings.flatMap((reading) => decode(reading, foldBadge, parseClass))
  const shareOf = (isFor: (value: PiClass) => boolean) =>
    votes.reduce((sum, { value, probability }) => sum + (isFor(value) ? probability : 0), 0) / readings.length
  const total = shareOf(() => true) + NO_CLASS
  return allowed
    .map((value) => ({ value, probability: shareOf((voted) => voted === value) / total }))
    .filter(({ probability }) => probability > 0)
    .sort((a, b) => b.probability - a.probability)
    .at(0)
}

/**
 * Reads the badge whose digits are in this box. Its class is seldom detected, so is looked for where it must be.
 * A PI is trusted only beside a class that allows it.
 */
export const readBadge = async (screen: Screen, digits: Box): Promise<Badge | undefined> => {
  const width = Math.max(widthOf(digits), heightOf(digits))
  const classX = centreX(digits) - CLASS_OFFSET * width
  const letter = { ...digits, left: classX - CLASS_HALF_WIDTH * width, right: classX + CLASS_HALF_WIDTH * width }
  const readTwice = async (box: Box) => (await Promise.all([screen.read([box]), screen.read([box], 'second')])).flat()
  const badge = { ...digits, left: letter.left }
  const [whole, piValue] = await Promise.all([readTwice(badge), readValue(screen, badge, { decode: decodePi })])
  if (!piValue || piValue.probability < NOT_A_PI) {
    return undefined
  }
  const allowed = classesWith(piValue.value)
  let piClass = voteOnClass(whole, allowed)
  if (!piClass || piClass.probability < SURE_CLASS) {
    piClass = voteOnClass([...whole, ...await readTwice(letter)], allowed)
  }
  const isBacked = piClass && piClass.probability >= TRUSTED_CONFIDENCE
  return {
    piValue: isBacked ? piValue : doubt(piValue),
    piClass: piClass ?? (allowed.length === 1 ? { value: allowed[0], probability: DOUBTFUL_CONFIDENCE } : undefined),
  }
}
