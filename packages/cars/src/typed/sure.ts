import type { Game } from '@ctc/contract'
import { uniq } from 'es-toolkit'
import type { ListedCar, Listing, StockFigures } from '../lists'
import { plainText } from '../plainText'
import type { Entry, Narrowed } from './narrow'
import type { WordPattern } from './words'

/** With more cars than this, a name such as Corvette means the family, and not the one car that is called only that. */
const SMALL_FAMILY = 4
/** Lists and screens round a stock figure in different units. */
const STOCK_ERROR = 0.01

const isStock = (figures: StockFigures, { stock }: Listing): boolean => (['powerKw', 'weightKg'] as const)
  .every((figure) => Math.abs((figures[figure] ?? NaN) / (stock[figure] ?? NaN) - 1) <= STOCK_ERROR)

const isAllTyped = (name: string, patterns: WordPattern[]): boolean => {
  const text = plainText(name)
  const untyped = text.split('')
  for (const { index, 0: word } of patterns.flatMap(({ whole }) => [...text.matchAll(new RegExp(whole, 'g'))])) {
    untyped.fill('', index, index + word.length)
  }
  return !/\w/.test(untyped.join(''))
}

/** A make alone names no car, and neither does a nickname that happens to be in one's name, such as Hill Climb. */
const isNamed = ({ make, model }: Listing, patterns: WordPattern[]): boolean => {
  const placesIn = (name: string) => patterns.map(({ whole }) => plainText(name).search(whole)).filter((at) => at >= 0)
  return placesIn(model).includes(0) || (placesIn(model).length > 0 && placesIn(make).length > 0)
}

const preferring = (entries: Entry[], isBetter: (listing: Listing) => boolean): Entry[] => {
  const better = entries.filter(({ listing }) => isBetter(listing))
  return better.length > 0 ? better : entries
}

const carsOf = (entries: Entry[]) => uniq(entries.map(({ car }) => car))

/** The one car that finished words can mean. Among several, stock figures, a whole name and then the game decide. */
export const sureCar = (
  { entries, patterns, isLoose }: Narrowed,
  game: Game | undefined,
  figures: StockFigures,
): ListedCar | undefined => {
  const stock = preferring(entries, (listing) => isStock(figures, listing))
  const isFamily = carsOf(stock).length > SMALL_FAMILY && uniq(stock.map(({ listing }) => listing.year)).length > 1
  const whole = isFamily ? stock : preferring(stock, ({ model }) => isAllTyped(model, patterns))
  const fullest = preferring(whole, ({ make, model }) => !isFamily && isAllTyped(`${make} ${model}`, patterns))
  const left = preferring(fullest, (listing) => listing.game === game)
  const isSure = !isLoose && carsOf(left).length === 1 && left.some(({ listing }) => isNamed(listing, patterns))
  return isSure ? left[0].car : undefined
}
