import type { Candidate, Drivetrain, Game, Stock } from '@ctc/contract'
import { once } from 'es-toolkit'

/** A line of `cars.json`. What is not known is null, or left off the end. */
type ListingRow = [
  game: Game,
  year: number,
  make: string,
  model: string,
  shortName?: string | null,
  piValue?: number | null,
  drivetrain?: Drivetrain | null,
  powerKw?: number | null,
  weightKg?: number | null,
  frontWeightPct?: number | null,
  topSpeedKmh?: number | null,
  gears?: number | null,
  electric?: boolean | null,
  ordinal?: number | null,
  formerOrdinal?: number,
]

declare const require: (file: './cars.json') => [carId: string, ...ListingRow[]][]

/** The figures that upgrades change. */
export const STOCK_FIGURES = ['piValue', 'powerKw', 'weightKg', 'frontWeightPct'] as const
export type StockFigures = Partial<Record<typeof STOCK_FIGURES[number], number>>

/** A car in one game's list. The two games can give one car different names and years. */
export interface Listing {
  game: Game
  year: number
  make: string
  model: string
  /** What the auction house calls it. */
  shortName?: string
  /** The number by which telemetry knows it in this game, or else the one that it had in an earlier game. */
  likelyOrdinal?: number
  stock: Stock
}

export interface ListedCar {
  /** Garages store it, so it never changes. */
  carId: string
  /** One for each game that has the car, oldest first. */
  listings: Listing[]
}

const toListing = ([
  game, year, make, model, shortName, piValue, drivetrain, powerKw, weightKg, frontWeightPct, topSpeedKmh, gears,
  electric, ordinal, formerOrdinal,
]: ListingRow): Listing => ({
  game,
  year,
  make,
  model,
  shortName: shortName ?? undefined,
  likelyOrdinal: ordinal ?? formerOrdinal,
  stock: {
    piValue: piValue ?? undefined,
    drivetrain: drivetrain ?? undefined,
    powerKw: powerKw ?? undefined,
    weightKg: weightKg ?? undefined,
    frontWeightPct: frontWeightPct ?? undefined,
    topSpeedKmh: topSpeedKmh ?? undefined,
    gears: gears ?? undefined,
    electric: electric ?? undefined,
    ordinal: ordinal ?? undefined,
  },
})

/** Every car of both games, once each. They are loaded at first use, so that the app's start does not wait. */
export const allCars = once((): ListedCar[] =>
  require('./cars.json').map(([carId, ...listings]) => ({
    carId,
    listings: listings.map(toListing),
  })))

/** Year, make and model, as the game's header prints them. */
export const labelOf = ({ year, make, model }: Listing): string => `${year} ${make} ${model}`

/** A car, with the one of its listings that fits a name best. The lower the cost, the better. */
export interface Fit {
  car: ListedCar
  listing: Listing
  cost: number
}

export const byCost = (a: Fit, b: Fit): number => a.cost - b.cost

/** A car as it is offered to the player. */
export const toCandidate = ({ car, listing }: Fit, score: number): Candidate => ({
  carId: car.carId,
  label: labelOf(listing),
  score: Number(score.toFixed(2)),
  ordinal: listing.likelyOrdinal,
  year: listing.year,
  make: listing.make,
  model: listing.model,
  games: car.listings.map(({ game }) => game),
  stock: Object.fromEntries(car.listings.map(({ game, stock }) => [game, stock])),
})

/**
 * The game that a car gives away: FH5's roster is final, so a car that it lacks is FH6's, and a stock PI differs
 * between the two.
 */
export const gameOfCar = (carId: string, piValue?: number): Game | undefined => {
  const listings = allCars().find((car) => car.carId === carId)?.listings ?? []
  if (listings.length === 1) {
    return listings[0].game === 'fh6' ? 'fh6' : undefined
  }
  const stockIn = listings.filter(({ stock }) => piValue !== undefined && stock.piValue === piValue)
  return stockIn.length === 1 ? stockIn[0].game : undefined
}
