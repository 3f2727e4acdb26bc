import { type Candidate, type Fields, gamesWithPi, type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'
import { gameOfCar, type Sighting } from '@/cars'
import type { Badge } from '@/reader/header/badge'
import type { Decoded } from '@/reader/ocr/decode'

/** What a page says about which car it shows. */
export type Identity = Pick<Readout, 'fields' | 'candidates'>

/** All that a page says of a car besides its name. */
export type Clues = Pick<Sighting, 'game' | 'figures' | 'isForzaEdition'>

/** A car's name as printed, and the listed cars that it may be. */
export interface Naming {
  text: string
  candidates: Candidate[]
}

/** A decoded value as a field of the reply. */
export const toField = <T>({ value, probability }: Decoded<T>) => ({
  value,
  confidence: Number(probability.toFixed(2)),
})

const trusted = <T>(field?: { value: T, confidence: number }): T | undefined =>
  field && field.confidence >= TRUSTED_CONFIDENCE ? field.value : undefined

/** How well the best candidate fits. */
export const scoreOf = (naming?: Naming): number => naming?.candidates.at(0)?.score ?? 0

/** The class and the PI, and the game where their bands allow only one. */
export const badgeFields = (badge?: Badge): Fields => {
  if (!badge?.piClass) {
    return badge ? { piValue: toField(badge.piValue) } : {}
  }
  const { piClass, piValue } = badge
  const games = gamesWithPi(piClass.value, piValue.value)
  const probability = Math.min(piClass.probability, piValue.probability)
  return {
    piClass: toField({ ...piClass, probability }),
    piValue: toField(piValue),
    ...games.length === 1 && { game: toField({ value: games[0], probability }) },
  }
}

/** What the fields read so far tell the matcher. */
export const cluesFrom = ({ game, piValue, powerKw, weightKg, frontWeightPct }: Fields): Clues => ({
  game: trusted(game),
  figures: {
    piValue: piValue?.value,
    powerKw: powerKw?.value,
    weightKg: weightKg?.value,
    frontWeightPct: frontWeightPct?.value,
  },
})

/**
 * Adds a name and its candidates to the fields. A sure match is spelled as listed; any other name stays as it was
 * printed.
 */
export const identify = (fields: Fields, naming?: Naming): Identity => {
  if (!naming?.text) {
    return { fields, candidates: [] }
  }
  const { text, candidates } = naming
  const confidence = scoreOf(naming)
  if (confidence < TRUSTED_CONFIDENCE) {
    return { fields: { name: { value: text, confidence }, ...fields }, candidates }
  }
  const [{ carId, label }] = candidates
  const game = gameOfCar(carId, trusted(fields.piValue))
  return {
    fields: { name: { value: label, confidence }, ...(game && { game: { value: game, confidence } }), ...fields },
    candidates,
  }
}
