import { DOUBTED_CONFIDENCE, FIGURE_RANGES, GAMES, type PiClass, piClassOf } from '@ctc/contract'
import { maxBy, uniq } from 'es-toolkit'
import { doubted, isSure, type Placed } from '@/reader/field'
import { locate } from '@/reader/header/lines'
import { type Box, centreX, heightOf, widthOf } from '@/reader/image/box'
import { readValue, SUPPORT } from '@/reader/ocr/consensus'
import { decode, type Decoded, type Fold } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** A class and a PI, which the game prints side by side. Both have the whole badge for their box. */
export interface Badge {
  piValue: Placed<number>
  piClass?: Placed<PiClass>
}

/** Three digits that end a short text, or are followed by the drivetrain. A price has a comma, a point or CR. */
const PI_DIGITS = /(?<=^[^.,]{0,3})(?<!CR)[1-9][\dO]{2}(?!CR)(?=\D{0,5}$)/
/** The class lies between these many widths of the digits left of their middle. */
const CLASS_PLACE = { left: 1.75, right: 0.75 }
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

/** The surer of two readings of a badge, or the first of equals. */
export const surerBadge = (a?: Badge, b?: Badge): Badge | undefined =>
  maxBy([a, b], (badge) => (badge?.piValue.probability ?? 0) + (badge?.piClass?.probability ?? 0))

/** Where a PI's digits are in a reading, if it could be a badge. */
export const locatePi = (reading: Reading): Box | undefined => locate(reading, PI_DIGITS)

/** The PIs that a badge may hold. */
export const decodePi = (reading: Reading): Decoded<number>[] => decode(reading, foldBadge, parsePi)

/** The class in a box, if it is one that the PI allows. */
const readClass = async (screen: Screen, box: Box, allowed: PiClass[]): Promise<Decoded<PiClass> | undefined> => {
  const piClass = await readValue(screen, box, {
    decode: (reading) => decode(reading, foldBadge, parseClass),
    support: (value) => allowed.includes(value) ? SUPPORT.borneOut : SUPPORT.neutral,
  })
  return piClass && allowed.includes(piClass.value) ? piClass : undefined
}

/**
 * Reads the badge whose digits this reading found, if any. Its class is seldom detected, so is looked for where it must
 * be. A PI is trusted only beside a class that allows it, and if the first reading saw no other.
 */
export const readBadge = async (screen: Screen, first: Reading): Promise<Badge | undefined> => {
  const digits = locatePi(first)
  if (!digits) {
    return undefined
  }
  const leftOfDigits = (widths: number) => centreX(digits) - widths * Math.max(widthOf(digits), heightOf(digits))
  const letter = { ...digits, left: leftOfDigits(CLASS_PLACE.left), right: leftOfDigits(CLASS_PLACE.right) }
  const box = { ...digits, left: letter.left }
  const pi = await readValue(screen, box, { decode: decodePi })
  if (!pi || pi.probability < NOT_A_PI) {
    return undefined
  }
  const allowed = uniq(GAMES.flatMap((game) => piClassOf(game, pi.value) ?? []))
  const beside = await readClass(screen, box, allowed)
  // Read alone, a pale letter has all the contrast to itself.
  const alone = isSure(beside) ? undefined : await readClass(screen, letter, allowed)
  const implied = allowed.length === 1 ? { value: allowed[0], probability: DOUBTED_CONFIDENCE } : undefined
  const piClass = maxBy([beside, alone, implied], (one) => one?.probability ?? 0)
  const isDisputed = decodePi(first).some((other) => isSure(other) && other.value !== pi.value)
  return {
    piValue: isSure(piClass) && !isDisputed ? { ...pi, box } : doubted({ ...pi, box }),
    piClass: piClass && { ...piClass, box },
  }
}
