import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import type { Box } from '@/reader/image/box'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** The most that a field scores once any evidence is against it. */
export const DOUBTFUL_CONFIDENCE = TRUSTED_CONFIDENCE - 0.2

/** A box in two independent looks. */
export const readTwice = async (screen: Screen, box: Box): Promise<Reading[]> =>
  (await Promise.all([screen.read([box]), screen.read([box], 'second')])).flat()

/**
 * Pools independent readings of one field, best value first. A value's probability is the geometric mean of what
 * each reading gave it, so it is high only when all of them agree.
 */
export const pool = <T extends string | number>(looks: Decoded<T>[][]): Decoded<T>[] => {
  const unseen = 0.001
  const values = new Set(looks.flat().map(({ value }) => value))
  const probabilityOf = (value: T) =>
    looks.reduce((product, look) => product * (look.find((decoded) => decoded.value === value)?.probability ?? unseen), 1) ** (1 / looks.length)
  return [...values].map((value) => ({ value, probability: probabilityOf(value) })).sort((a, b) => b.probability - a.probability)
}
