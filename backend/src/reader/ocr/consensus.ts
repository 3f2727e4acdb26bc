import { DOUBTED_CONFIDENCE } from '@ctc/contract'
import { noop, sum, sumBy, uniq } from 'es-toolkit'
import type { Box } from '@/reader/image/box'
import { byProbability, type Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { allowingBlurredOnes, allowingMergedOnes } from '@/reader/ocr/slips'
import type { Look, Screen } from '@/reader/screen'

/** From here up, another look is not worth its time. */
export const SURE_ENOUGH = 0.9

/** The same value, now that some evidence is against it. */
export const doubt = <T>({ value, probability }: Decoded<T>): Decoded<T> => ({
  value,
  probability: Math.min(probability, DOUBTED_CONFIDENCE),
})

/**
 * By how much the rest of a page multiplies a value's odds. An unusual value is trusted only when it is plainly
 * printed, and a contradicted one never is.
 */
export const SUPPORT = { borneOut: 4, neutral: 1, unusual: 0.1, contradicted: 0.01 }

/** What is known about a printed value, besides its pixels. */
export interface Evidence<T> {
  /** The values that one reading may hold. */
  decode: (reading: Reading) => Decoded<T>[]
  support?: (value: T) => number
  /** A roomier box for the later looks, where the first may have cut the value short. */
  roomier?: Box
}

/**
 * The looks, in the order that they are taken until the best value is `enough`. Only a value that is borne out can be
 * sure after one. `twinOnes` is the chance that a 1 is two which the look ran together, as it does in a narrow font.
 */
const LOOKS: { look: Look, enough: number, twinOnes: number }[] = [
  { look: 'plain', enough: 0.99, twinOnes: 0.2 },
  { look: 'second', enough: SURE_ENOUGH, twinOnes: 0.1 },
  { look: 'wide', enough: 0, twinOnes: 0.01 },
]

/** Text that is no value at all, such as one with a garbled unit, is a weaker rival than another value. */
const NONSENSE = 0.3
/** The odds that the looks are all sure, and all wrong. */
const SHARED_SLIP = 0.02
/** What a look gives to a value that it did not see: almost nothing if it saw another, more if it made out none. */
const UNSEEN = { least: 0.001, ofNonsense: 0.05 }

const nonsenseIn = (values: Decoded<unknown>[]) => Math.max(0, 1 - sumBy(values, ({ probability }) => probability))

/**
 * A value's probability is the geometric mean of what each look gave it, so it is high only when they all agree. The
 * last look is the most easily spoiled, and counts only as far as it made out any value.
 */
const pool = <T>(looks: Decoded<T>[][]): Decoded<T>[] => {
  const chanceIn = (look: Decoded<T>[], value: T) => Math.max(
    look.find((decoded) => decoded.value === value)?.probability ?? 0,
    UNSEEN.least + UNSEEN.ofNonsense * nonsenseIn(look),
  )
  const weights = looks.map((look, index) => index === LOOKS.length - 1 ? 1 - nonsenseIn(look) : 1)
  return uniq(looks.flat().map(({ value }) => value)).map((value) => ({
    value,
    probability: looks.reduce(
      (mean, look, index) => mean * chanceIn(look, value) ** (weights[index] / sum(weights)),
      1,
    ),
  }))
}

/** Each value's share of the odds, against its rivals and against the text being something else. */
const weigh = <T>(values: Decoded<T>[], { support }: Evidence<T>): Decoded<T>[] => {
  const odds = values.map(({ value, probability }) => ({ value, probability: probability * (support?.(value) ?? 1) }))
  const total = sumBy(odds, ({ probability }) => probability) + NONSENSE * nonsenseIn(values) + SHARED_SLIP
  return odds.map(({ value, probability }) => ({ value, probability: probability / total })).sort(byProbability)
}

/** Starts the second look at some boxes. `readValue` then finds it done, and meets any failure itself. */
export const lookAhead = (screen: Screen, boxes: Box[]): void => void screen.read(boxes, 'second').catch(noop)

/**
 * Undoing a shake can draw a clean, wrong digit, in every look alike, and no knob is fine enough to tell. So the photo
 * as it was taken must give the same number.
 */
const showsAsTaken = async <T>(screen: Screen, box: Box, evidence: Evidence<T>, value: T): Promise<boolean> =>
  typeof value !== 'number'
  || weigh(evidence.decode((await screen.read([box], 'asTaken'))[0]), evidence).at(0)?.value === value

/** Reads the value in a box against its evidence, and looks again for as long as it is unsure. */
export const readValue = async <T>(
  screen: Screen,
  box: Box,
  evidence: Evidence<T>,
): Promise<Decoded<T> | undefined> => {
  const seen: Decoded<T>[][] = []
  // With nothing to bear a value out, the second look will be needed, and may as well run beside the first.
  if (!evidence.support) {
    lookAhead(screen, [evidence.roomier ?? box])
  }
  let best: Decoded<T> | undefined
  for (const { look, enough, twinOnes } of LOOKS) {
    const [reading] = await screen.read([seen.length ? evidence.roomier ?? box : box], look)
    seen.push(evidence.decode(allowingMergedOnes(allowingBlurredOnes(reading), twinOnes)))
    best = weigh(pool(seen), evidence).at(0)
    // What a shake leaves of a digit is never settled by one look.
    if (best && best.probability >= enough && (seen.length > 1 || !screen.isShaken)) {
      break
    }
  }
  return best && screen.isShaken && !await showsAsTaken(screen, box, evidence, best.value) ? doubt(best) : best
}

/** A guess at a value that is too blurred for any look. Undoing a blur can invent strokes, so it is never trusted. */
export const guessValue = async <T>(
  screen: Screen,
  box: Box,
  evidence: Evidence<T>,
): Promise<Decoded<T> | undefined> => {
  const readings = await Promise.all([screen.read([box], 'soft'), screen.read([box], 'softer')])
  const best = readings.flatMap(([reading]) => weigh(evidence.decode(reading), evidence)).sort(byProbability).at(0)
  return best && best.probability >= DOUBTED_CONFIDENCE ? doubt(best) : undefined
}
