import type { Game } from '@ctc/contract'
import { uniq } from 'es-toolkit'
import { labelOf, type ListedCar, type Listing, type StockFigures } from './lists'
import { plainWords } from './spelling'

/** Lists and screens round a stock figure in different units. */
const STOCK_ERROR = 0.01

const isStock = (figures: StockFigures, { stock }: Listing): boolean => (['powerKw', 'weightKg'] as const)
  .every((figure) => Math.abs((figures[figure] ?? NaN) / (stock[figure] ?? NaN) - 1) <= STOCK_ERROR)

const preferring = (listings: Listing[], isBetter: (listing: Listing) => boolean): Listing[] =>
  listings.some(isBetter) ? listings.filter(isBetter) : listings

/**
 * Finds the cars whose names have all the typed words. The model's first word must be among them, so that a nickname
 * such as "drift car" names nothing. Among several, the game and then stock figures decide.
 */
export const createNameSearch = (cars: ListedCar[]) => (name: string, game: Game, figures: StockFigures): string[] => {
  const words = plainWords(name)
  const named = cars.flatMap(({ listings }) => listings).filter((listing) => {
    if (!words.includes(plainWords(listing.model)[0])) {
      return false
    }
    const listedWords = plainWords(labelOf(listing))
    return words.every((word) => listedWords.includes(word))
  })
  const inGame = preferring(named, (listing) => listing.game === game)
  return uniq(preferring(inGame, (listing) => isStock(figures, listing)).map(labelOf))
}
