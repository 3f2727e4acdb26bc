import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import type { Box } from '@/reader/image/box'
import type { Decoded } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

/** The most that a field scores once any evidence is against it. */
export const DOUBTFUL_CONFIDENCE = TRUSTED_CONFIDENCE - 0.2

/**
 * Two looks can share a slip, such as a blurred 6 taken for an 8, but not while being this sure. Below it, a third is
 * taken.
 */
export const CLEAR_PROBABILITY = 0.9

const digitsIn = ({ text }: Reading) => text.replace(/\D/g, '')

const hasClearDigits = ({ characters }: Reading) =>
  characters.every(({ character, probability }) => !/\d/.test(character) || probability >= CLEAR_PROBABILITY)

const disputes = (third: Reading, looks: Reading[]) =>
  hasClearDigits(third)
  && looks.every((look) => digitsIn(look).length === digitsIn(third).length && digitsIn(look) !== digitsIn(third))

const onesIn = ({ text }: Reading) => text.match(/[1Il|]/g)?.length ?? 0

/**
 * A box in two independent looks, to be pooled. In a narrow font both may take "11" for "1", since the recogniser
 * needs a step of its own between twins. A wide look settles that, and outvotes them when it finds more ones.
 * It joins the pool when it clearly reads another digit than they do.
 */
export const readTwice = async (screen: Screen, box: Box): Promise<Reading[]> => {
  const looks = (await Promise.all([screen.read([box]), screen.read([box], 'second')])).flat()
  const hasOne = looks.some(({ text }) => text.includes('1'))
  if (!hasOne && looks.every(hasClearDigits)) {
    return looks
  }
  const [wide] = await screen.read([box], 'wide')
  if (disputes(wide, looks)) {
    return [...looks, wide]
  }
  const [fewer, more] = looks.toSorted((a, b) => onesIn(a) - onesIn(b))
  if (
    !hasOne
    || onesIn(wide) <= onesIn(fewer)
    || wide.text.replaceAll(' ', '').length <= fewer.text.replaceAll(' ', '').length
  ) {
    return looks
  }
  return onesIn(wide) === onesIn(more) ? [wide, more] : [wide, wide, more]
}

/**
 * The recogniser merges twin ones often and doubles a lone one hardly ever, so a hint of twins counts this many times
 * over.
 */
const TWIN_ONES_ODDS = 6

/** Moves probability to each number from the one that it becomes when its twin ones merge: to 311 from 31. */
export const favourTwinOnes = (decoded: Decoded<number>[]): Decoded<number>[] => {
  const values = decoded.map((one) => ({ ...one }))
  for (const long of values.toSorted((a, b) => a.value - b.value)) {
    const short = values.find(
      ({ value }) =>
        value !== long.value
        && value === Number(String(long.value).replace(/^(-?\d*)11/, (_, head: string) => `${head}1`)),
    )
    if (short) {
      const moved = Math.min(short.probability, (TWIN_ONES_ODDS - 1) * long.probability)
      short.probability -= moved
      long.probability += moved
    }
  }
  return values.sort((a, b) => b.probability - a.probability)
}

/**
 * Pools independent readings of one field, best value first. A value's probability is the geometric mean of what
 * each reading gave it, so it is high only when all of them agree.
 */
export const pool = <T extends string | number>(looks: Decoded<T>[][]): Decoded<T>[] => {
  const unseen = 0.001
  const values = new Set(looks.flat().map(({ value }) => value))
  const probabilityOf = (value: T) =>
    looks.reduce(
      (product, look) => product * (look.find((decoded) => decoded.value === value)?.probability ?? unseen),
      1,
    )
    ** (1 / looks.length)
  return [...values]
    .map((value) => ({ value, probability: probabilityOf(value) }))
    .sort((a, b) => b.probability - a.probability)
}
