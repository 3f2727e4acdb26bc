import type { Candidate, Game } from '@ctc/contract'
import { once } from 'es-toolkit'
import {
  allCars,
  byCost,
  type Fit,
  type ListedCar,
  type Listing,
  STOCK_FIGURES,
  type StockFigures,
  toCandidate,
} from '../lists'
import { nameCost, type PrintedName } from './nameCost'
import { createShortlist } from './shortlist'
import { fold } from './spelling'

/** What a screen says about a car. */
export interface ShownCar extends PrintedName {
  game?: Game
  /** What the rarity banner says, where it was read. */
  isForzaEdition?: boolean
  figures?: StockFigures
}

type Matcher = (shown: ShownCar) => Candidate[]

const MAX_CANDIDATES = 3
/** No listed name is nearly this long. */
const LONGEST_LINE = 100
/** Beyond this, a car has no more in common with the text than chance gives. */
const HOPELESS_COST = 2.3
/** Not decisive, since FH6 keeps gaining cars from FH5. */
const OTHER_GAME = 0.15
/** Enough to settle a cut name, and not to overrule one that shows. */
const WRONG_EDITION = 0.25
/** Less than any fault in a name, since upgrades change every figure. */
const FAR_FROM_STOCK = 0.1
/** A figure this far off, as a share, says as little as any that is further. */
const STOCK_SPREAD = 0.1
/** The lead at which a rival's claim has fallen to about a third. */
const CLEAR_LEAD = 0.1

const stockCost = (figures: StockFigures, stock: StockFigures): number => {
  const gaps = STOCK_FIGURES
    .map((figure) => Math.abs((figures[figure] ?? NaN) / (stock[figure] ?? NaN) - 1))
    .filter(Number.isFinite)
  return gaps.reduce((sum, gap) => sum + FAR_FROM_STOCK * gap / (gap + STOCK_SPREAD) / gaps.length, 0)
}

const contextCost = ({ game, isForzaEdition, figures = {} }: ShownCar, listing: Listing): number => {
  const isOtherGame = game !== undefined && game !== listing.game
  const isWrongEdition = isForzaEdition !== undefined && isForzaEdition !== listing.model.endsWith('Forza Edition')
  return (isOtherGame ? OTHER_GAME : 0) + (isWrongEdition ? WRONG_EDITION : 0) + stockCost(figures, listing.stock)
}

/** A car scores by how well it fits, and half of that when another fits as well. */
const scoreOf = (fit: Fit, ranked: Fit[]): number => {
  const lead = (ranked.find((other) => other !== fit)?.cost ?? Infinity) - fit.cost
  const rivalry = Math.min(1, Math.exp(-lead / CLEAR_LEAD))
  return Math.exp(-fit.cost) * (1 - rivalry / 2)
}

/** A matcher over these cars. It answers with the best three at most, and none for text that is no car's name. */
export const createMatcher = (cars: ListedCar[]): Matcher => {
  const shortlist = createShortlist(cars)
  return (shown) => {
    const [title, subtitle] = [shown.title, shown.subtitle ?? ''].map((line) => fold(line.slice(0, LONGEST_LINE)))
    const fitOf = (car: ListedCar): Fit =>
      car.listings
        .map((listing) => ({
          car,
          listing,
          cost: nameCost({ place: shown.place, title, subtitle }, listing) + contextCost(shown, listing),
        }))
        .reduce((best, fit) => (fit.cost <= best.cost ? fit : best))
    const ranked = shortlist([title, subtitle])
      .map(fitOf)
      .filter(({ cost }) => cost < HOPELESS_COST)
      .sort(byCost)
    return ranked.slice(0, MAX_CANDIDATES).map((fit) => toCandidate(fit, scoreOf(fit, ranked)))
  }
}

const listedMatcher = once(() => createMatcher(allCars()))

/** The listed cars that a screen most likely shows, best first. */
export const matchCar: Matcher = (shown) => listedMatcher()(shown)
