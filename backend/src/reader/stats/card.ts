import { TRUSTED_CONFIDENCE } from '@ctc/contract'
import { matchCar } from '@/cars'
import { type Clues, type Naming, scoreOf } from '@/reader/header/identity'
import type { Box } from '@/reader/image/box'
import { DOUBTFUL_CONFIDENCE } from '@/reader/ocr/consensus'
import type { Reading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'

/** Where a car's name stands on two lines: on a card, or at the top of an auction's panel. */
export interface NameLines {
  title: Box
  subtitle: Box
}

const CLEAR_DIGIT = 0.9
const YEAR_FIRST = /^\d{4}/

const hasClearDigits = ({ characters }: Reading): boolean =>
  characters.every(({ character, probability }) => !/\d/.test(character) || probability >= CLEAR_DIGIT)

const namingOf = (title: Reading, subtitle: Reading, clues: Clues): Naming => ({
  text: `${subtitle.text} ${title.text}`.replace(YEAR_FIRST, '$& ').replace(/\s+/g, ' ').trim(),
  candidates: matchCar({ place: 'card', title: title.text, subtitle: subtitle.text, ...clues }),
})

/** The same candidates, none of them trusted. */
export const doubtNaming = ({ text, candidates }: Naming): Naming =>
  ({ text, candidates: candidates.map((candidate) => ({ ...candidate, score: Math.min(candidate.score, DOUBTFUL_CONFIDENCE) })) })

/** Reads and matches a name. One digit can make it another car, so a doubt takes a second look, and two sure answers must agree. */
export const readName = async (screen: Screen, { title, subtitle }: NameLines, clues: Clues): Promise<Naming> => {
  const look = (kind: Look) => screen.read([title, subtitle], kind)
  const plain = await look('plain')
  const first = namingOf(plain[0], plain[1], clues)
  if (scoreOf(first) >= TRUSTED_CONFIDENCE && plain.every(hasClearDigits)) {
    return first
  }
  const second = await look('second')
  const namings = [first, namingOf(second[0], second[1], clues), namingOf(plain[0], second[1], clues), namingOf(second[0], plain[1], clues)]
  const [best, ...others] = namings.sort((a, b) => scoreOf(b) - scoreOf(a))
  const isDisputed = others.some((other) => scoreOf(other) >= TRUSTED_CONFIDENCE && other.candidates[0].carId !== best.candidates[0].carId)
  return isDisputed ? doubtNaming(best) : best
}
