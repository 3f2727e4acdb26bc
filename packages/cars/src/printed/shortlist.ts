import type { ListedCar } from '../lists'
import { fold } from './spelling'

/** Enough for every car that shares a model's first word, such as the Mustangs. */
const SHORTLIST_LENGTH = 20
const SHARE_OF_BEST = 0.5
/** Among cars that share as many pairs, those with fewer left over come first. */
const UNSHARED_PAIR = 0.01

/** Every two neighbouring characters of folded lines. The ends count, so that a model of one letter has pairs too. */
const pairsOf = (lines: string[]): Set<string> => {
  const pairs = new Set<string>()
  for (const line of lines.filter(Boolean)) {
    const padded = ` ${line} `
    for (let i = 1; i < padded.length; i++) {
      pairs.add(padded[i - 1] + padded[i])
    }
  }
  return pairs
}

const linesOf = (car: ListedCar): string[] =>
  car.listings.flatMap(({ year, make, model, shortName = '' }) => [model, `${year} ${make}`, shortName]).map(fold)

/**
 * Indexes the cars, and returns a quick search for the few that are worth comparing with folded lines letter by letter.
 */
export const createShortlist = (cars: ListedCar[]): (lines: string[]) => ListedCar[] => {
  const carsByPair = new Map<string, number[]>()
  const handicaps = cars.map((car, index) => {
    const pairs = pairsOf(linesOf(car))
    for (const pair of pairs) {
      const sharing = carsByPair.get(pair) ?? []
      sharing.push(index)
      carsByPair.set(pair, sharing)
    }
    return -pairs.size * UNSHARED_PAIR
  })

  return (lines) => {
    const shared = [...handicaps]
    for (const pair of pairsOf(lines)) {
      carsByPair.get(pair)?.forEach((index) => shared[index]++)
    }
    const least = Math.max(0, ...shared) * SHARE_OF_BEST
    return [...shared.keys()]
      .filter((index) => shared[index] > least)
      .sort((a, b) => shared[b] - shared[a])
      .slice(0, SHORTLIST_LENGTH)
      .map((index) => cars[index])
  }
}
