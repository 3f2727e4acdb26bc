import type { Candidate, Game } from '@ctc/contract'
import { sumBy, uniqBy } from 'es-toolkit'
import { byCost, type StockFigures, toCandidate } from '../lists'
import { narrow } from './narrow'
import { sureCar } from './sure'

interface SearchOptions {
  /** Its cars come first, under the names that it prints. */
  game?: Game
  /** They settle which of several cars is meant, if they are one's stock power and weight. */
  figures?: StockFigures
  limit?: number
}

const USUAL_LIMIT = 8
const SUGGESTION_SCORE = 0.5

// What counts against a car, where a word that is only begun counts 1.
const OTHER_GAME = 0.5
const MODEL_LETTER = 0.005

/**
 * The listed cars that a few typed letters may mean, best first. Words come in any order, and may be unfinished or
 * misspelt. The first car's score is a trusted one only if the text can mean no other.
 */
export const searchCars = (text: string, options: SearchOptions = {}): Candidate[] => {
  const { game, figures = {}, limit = USUAL_LIMIT } = options
  const narrowed = narrow(text)
  if (!narrowed) {
    return []
  }
  const { entries, patterns } = narrowed
  const unfinished = entries.map(({ names }) => sumBy(patterns, ({ whole }) => Number(!whole.test(names))))
  const sure = sureCar({ ...narrowed, entries: entries.filter((_, index) => unfinished[index] === 0) }, game, figures)
  const fits = entries.map(({ car, listing }, index) => ({
    car,
    listing,
    cost: Number(car !== sure) + unfinished[index] + (game && game !== listing.game ? OTHER_GAME : 0)
      + listing.model.length * MODEL_LETTER,
  }))
  // The lists run from old to new, so reversing them puts the newer of two equals first.
  return uniqBy(fits.reverse().sort(byCost), ({ car }) => car)
    .slice(0, limit)
    .map((fit) => toCandidate(fit, fit.car === sure ? 1 : SUGGESTION_SCORE))
}
