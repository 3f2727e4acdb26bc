import { matchCar } from '@ctc/cars'
import { type Clues, doubtNaming, isMatched, type Naming, scoreOf } from '@/reader/header/naming'
import { enclose } from '@/reader/image/box'
import type { ReadCharacter, Reading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'
import type { NameLines } from '@/reader/stats/cardLines'

const CLEAR_CHARACTER = 0.8
const NOISE = 0.5
/** With a smaller share of clear characters, a faint line is noise and counts as missing. */
const LEGIBLE_SHARE = 0.4

interface Lines {
  title: string
  subtitle: string
  clarity: number
  hasClearDigits: boolean
}

/** A faint line without the noise at its ends, where moiré reads as letters. */
const faintText = ({ characters }: Reading): string => {
  const isLetter = ({ probability }: ReadCharacter) => probability >= NOISE
  const kept = characters.slice(characters.findIndex(isLetter), characters.findLastIndex(isLetter) + 1)
  const isLegible
    = kept.filter(({ probability }) => probability >= CLEAR_CHARACTER).length > LEGIBLE_SHARE * kept.length
  return isLegible
    ? kept
        .map(({ character }) => character)
        .join('')
        .trim()
    : ''
}

const readLines = async (screen: Screen, lines: NameLines, look: Look): Promise<Lines> => {
  const [subtitle, ...title] = await screen.read([lines.subtitle, ...lines.title], look)
  const digits = [subtitle, ...title]
    .flatMap(({ characters }) => characters)
    .filter(({ character }) => /\d/.test(character))
  return {
    title: title.map(({ text }) => text).join(' '),
    subtitle: faintText(subtitle),
    clarity: Math.min(...[subtitle, ...title].map(({ confidence }) => confidence)),
    hasClearDigits: digits.every(({ probability }) => probability >= CLEAR_CHARACTER),
  }
}

/**
 * Reads and matches a name. One digit can make it another car, so a doubt takes a second look, and two sure answers
 * must agree.
 */
export const readName = async (screen: Screen, lines: NameLines, clues: Clues): Promise<Naming> => {
  const namingOf = ({ title, clarity }: Lines, subtitle: string): Naming => ({
    text: `${subtitle.replace(/^\d{4}(?=\S)/, '$& ')} ${title}`.trim(),
    box: enclose([...lines.title, lines.subtitle]),
    clarity,
    candidates: matchCar({ place: 'card', title, subtitle, ...clues }),
  })
  const plain = await readLines(screen, lines, 'plain')
  const first = namingOf(plain, plain.subtitle)
  if (isMatched(first) && plain.hasClearDigits) {
    return first
  }
  const looks = [plain, await readLines(screen, lines, 'second')]
  const subtitles = looks.map(({ subtitle }) => subtitle).filter(Boolean)
  const [best, ...others] = looks
    .flatMap((look) => (subtitles.length ? subtitles : ['']).map((subtitle) => namingOf(look, subtitle)))
    .sort((a, b) => scoreOf(b) - scoreOf(a))
  const isDisputed = others.some(
    (other) => isMatched(other) && other.candidates[0].carId !== best.candidates[0].carId,
  )
  return isDisputed ? doubtNaming(best) : best
}
