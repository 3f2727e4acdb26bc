import { meanBy, median, sumBy } from 'es-toolkit'
import { aspectOf, type Box, heightOf } from '@/reader/image/box'
import { quantile } from '@/reader/numbers'
import type { Reading } from '@/reader/ocr/reading'
import type { Screen } from '@/reader/screen'

const WORD_ASPECT = 2
/** A few words show that a photo is upright and steady. Finding otherwise takes more. */
export const FIRST_PROBES = 3
export const ALL_PROBES = 10

/** Whether more words stand upright than lie level. */
export const isSideways = (boxes: Box[]): boolean =>
  boxes.filter((box) => aspectOf(box) < 1 / WORD_ASPECT).length
  > boxes.filter((box) => aspectOf(box) > WORD_ASPECT).length

/** Skims some words of middling length. The shortest are often icons. */
const probe = (screen: Screen, count: number): Promise<Reading[]> => {
  // Blur breaks faint lines into slivers, which no way of looking can read.
  const lowest = quantile(screen.boxes.map(heightOf), 0.5)
  const words = screen.boxes
    .filter((box) => aspectOf(box) > WORD_ASPECT && heightOf(box) >= lowest)
    .sort((a, b) => aspectOf(a) - aspectOf(b))
  return screen.read(words.slice(words.length / 3).slice(0, count), 'skim')
}

/** The mean probability of the characters in a middling word. */
export const legibilityOf = async (screen: Screen, probes: number): Promise<number> => median(
  (await probe(screen, probes)).map(({ characters }) => meanBy(characters, ({ probability }) => probability) || 0),
) || 0

/** How many times as many clear characters one way of looking gives. A mean would miss those that are left out. */
export const leadOf = async (...ways: [Screen, Screen]): Promise<number> => {
  const [one, other] = (await Promise.all(ways.map((way) => probe(way, ALL_PROBES))))
    .map((words) => sumBy(words.flatMap(({ characters }) => characters), ({ probability }) => probability ** 4))
  return one / other
}
