import type { Unit } from '@ctc/contract'
import { sumBy } from 'es-toolkit'
import type { Box } from '@/reader/image/box'
import { SURE_ENOUGH, SUPPORT } from '@/reader/ocr/consensus'
import { byProbability, type Decoded, likelyTexts, valuesIn } from '@/reader/ocr/decode'
import type { Reading } from '@/reader/ocr/reading'
import { likeness } from '@/reader/ocr/words'
import type { Screen } from '@/reader/screen'

const MIN_UNIT_LIKENESS = 0.5
/** Any text is a little like some unit, so a reading counts only from this probability up. */
const SOME_SIGN = 0.25
/** The probability of a misspelt unit that is as like another. */
const MISSPELT = 0.4
/** What may be read along with a unit: a word over a track's end, the heading, or a number (but not the l of lb). */
const END_WORD = /speed|cornering|soft|stiff|low|high/i
const HEADING = /^.*(?:[([]|sure|ings|rate|ght|orce)/i
const NUMBER = /^[\d.,O-]*[\dO](?=\D{2}|1[BbNn])|-[0O]$/g

/** The unit that some text names: surely if it is spelt right, and less so the more it is like another of the units. */
const unitIn = (text: string, units: Unit[]): Decoded<Unit>[] => {
  const name = text.replace(END_WORD, '').replace(HEADING, '').replace(NUMBER, '')
  const alike = units.map((value) => ({ value, probability: likeness(name, value) })).sort(byProbability)
  const [best, next] = alike
  const probability = best.probability === 1 ? 1 : Math.min(1, MISSPELT + best.probability - next.probability)
  return alike
    .filter((unit) => unit.probability >= Math.max(MIN_UNIT_LIKENESS, best.probability) && /[a-z]/i.test(name))
    .map(({ value }) => ({ value, probability }))
}

/**
 * The units that may stand in a reading, alone or after a number, likeliest first. Small letters have more spellings
 * than can be tried, so the likely ones stand for the rest.
 */
export const decodeUnit = (reading: Reading, units: Unit[]): Decoded<Unit>[] => {
  const texts = likelyTexts(reading, (character) => character.trim())
  const total = sumBy(texts, ({ probability }) => probability)
  const shares = texts.map(({ value, probability }) => ({ value, probability: probability / total }))
  return valuesIn(shares, (text) => unitIn(text, units))
}

/** Where a unit may be printed. */
interface UnitPlaces {
  /** What has been read already. */
  readings: Reading[]
  /** What to read for as long as it is unsure, likeliest first. */
  boxes: () => Box[]
  /** Whether the numbers that go with it are of a usual size in a unit. */
  suits?: (unit: Unit) => boolean
}

/** Reads which of some units is printed. They look nothing alike, so every sign of one adds to the others. */
export const readUnit = async (
  screen: Screen,
  units: Unit[],
  { readings, boxes, suits = () => true }: UnitPlaces,
): Promise<Decoded<Unit> | undefined> => {
  const signs = readings.flatMap((reading) => decodeUnit(reading, units))
  const chanceOf = (unit: Unit) => 1 - signs
    .filter(({ value, probability }) => value === unit && probability >= SOME_SIGN)
    .reduce((doubt, { probability }) => doubt * (1 - probability), 1)
  const weigh = (unit: Unit) => units.filter((rival) => rival !== unit).reduce(
    (chance, rival) => chance * (1 - chanceOf(rival) * (suits(unit) && !suits(rival) ? SUPPORT.unusual : 1)),
    chanceOf(unit),
  )
  const best = () => units.map((value) => ({ value, probability: weigh(value) })).sort(byProbability)[0]
  const isSettled = () => best().probability >= SURE_ENOUGH
  const places = isSettled() ? [] : boxes()
  for (const look of ['plain', 'second'] as const) {
    for (const box of places) {
      // A repeat of a reading is no further sign.
      const isNew = look !== 'plain' || !readings.some((reading) => reading.box === box)
      signs.push(...isNew && !isSettled() ? decodeUnit((await screen.read([box], look))[0], units) : [])
    }
  }
  return chanceOf(best().value) > 0 ? best() : undefined
}
