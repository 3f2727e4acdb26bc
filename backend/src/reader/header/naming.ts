import { gameOfCar, type matchCar } from '@ctc/cars'
import {
  type Candidate,
  DOUBTED_CONFIDENCE,
  type Fields,
  gamesWithPi,
  isTrusted,
  isTrustedMatch,
  type Readout,
} from '@ctc/contract'
import { round } from 'es-toolkit'
import { toField } from '@/reader/field'
import type { Badge } from '@/reader/header/badge'
import type { Box } from '@/reader/image/box'
import type { Screen } from '@/reader/screen'

/** The part of a readout that says which car a page shows. */
export type NamedCar = Pick<Readout, 'fields' | 'candidates'>

/** All that a page says of a car besides its name. */
export type Clues = Pick<Parameters<typeof matchCar>[0], 'game' | 'figures' | 'isForzaEdition'>

/** A car's name as printed, and the listed cars that it may be. */
export interface Naming {
  text: string
  box: Box
  /** How well its letters were read, which is not how well they fit the lists. */
  clarity: number
  candidates: Candidate[]
}

/** A year and then a make, whose O or I may be read as a digit. */
export const YEAR_AND_MAKE = /[12I][\dO]{3}(\s?[A-Z]|\s0)[A-Z01].*/i

/** How well the best candidate fits. */
export const scoreOf = (naming?: Naming): number => naming?.candidates.at(0)?.score ?? 0

/** Whether the best candidate fits well enough to be trusted. */
export const isMatched = (naming?: Naming): boolean => isTrustedMatch(naming?.candidates.at(0))

/** The same candidates, none of them trusted. */
export const doubtNaming = (naming: Naming): Naming => ({
  ...naming,
  clarity: Math.min(naming.clarity, DOUBTED_CONFIDENCE),
  candidates: naming.candidates.map((car) => ({ ...car, score: round(car.score * DOUBTED_CONFIDENCE, 2) })),
})

/** The class and the PI, and the game where their bands allow only one. */
export const badgeFields = (screen: Screen, badge?: Badge): Fields => {
  if (!badge) {
    return {}
  }
  const piValue = toField(screen, badge.piValue)
  if (!badge.piClass) {
    return { piValue }
  }
  const { value, probability } = badge.piClass
  const piClass = { ...piValue, value, confidence: Math.min(round(probability, 2), piValue.confidence) }
  const games = gamesWithPi(value, piValue.value)
  return { piClass, piValue, ...games.length === 1 && { game: { ...piClass, value: games[0] } } }
}

const trustedValue = <T>(field?: { value: T, confidence: number }) => isTrusted(field) ? field?.value : undefined

/** What the fields read so far tell the matcher. */
export const cluesFrom = ({ game, piValue, powerKw, weightKg, frontWeightPct }: Fields): Clues => ({
  game: trustedValue(game),
  figures: {
    piValue: piValue?.value,
    powerKw: powerKw?.value,
    weightKg: weightKg?.value,
    frontWeightPct: frontWeightPct?.value,
  },
})

/** Adds a name and its candidates to the fields. A sure match is spelled as listed, and any other as it was printed. */
export const withName = (screen: Screen, fields: Fields, naming?: Naming): NamedCar => {
  if (!naming?.text) {
    return { fields, candidates: [] }
  }
  const { text, box, clarity, candidates } = naming
  const match = isMatched(naming) ? candidates[0] : undefined
  const name = toField(screen, { value: match?.label ?? text, probability: match?.score ?? clarity, box })
  const game = match && gameOfCar(match.carId, trustedValue(fields.piValue))
  return { fields: { name, ...game && { game: { ...name, value: game } }, ...fields }, candidates }
}
