import fs from 'node:fs'
import path from 'node:path'
import { DRIVETRAINS, GAMES, type Game, type Stock } from '@ctc/contract'
import { parse } from 'csv-parse/sync'
import { CAR_LISTS_DIR } from '@/paths'
import { plainWords } from './spelling'

/** The figures that upgrades change. */
export const STOCK_FIGURES = ['piValue', 'powerKw', 'weightKg', 'frontWeightPct'] as const
export type StockFigures = Partial<Record<typeof STOCK_FIGURES[number], number>>

/** One row of one game's list. The two games can give one car different names and years. */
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

/** A car, with its row from each game that has it. */
export interface ListedCar {
  carId: string
  listings: Listing[]
}

const STOCK_NUMBERS = [...STOCK_FIGURES, 'topSpeedKmh', 'gears', 'ordinal'] as const

const numberOrBlank = (cell?: string): number | undefined => cell ? Number(cell) : undefined

const stockOf = (row: Record<string, string>): Stock => ({
  ...Object.fromEntries(STOCK_NUMBERS.map((column) => [column, numberOrBlank(row[column])])),
  drivetrain: DRIVETRAINS.find((drivetrain) => drivetrain === row.drivetrain),
  electric: row.electric ? row.electric === 'yes' : undefined,
})

const readList = (game: Game): Listing[] => {
  const rows = parse<Record<string, string>>(fs.readFileSync(path.join(CAR_LISTS_DIR, `${game}.csv`)), {
    columns: true,
  })
  return rows.map((row) => ({
    game,
    year: Number(row.year),
    make: row.make,
    model: row.model,
    shortName: row.shortName || undefined,
    likelyOrdinal: numberOrBlank(row.ordinal || row.formerOrdinal),
    stock: stockOf(row),
  }))
}

/** Year, make and model, as the game's header prints them. */
export const labelOf = ({ year, make, model }: Listing): string => `${year} ${make} ${model}`

/** Rows that share any of these are one car. */
const keysOf = (listing: Listing): string[] =>
  [
    listing.likelyOrdinal?.toString(),
    labelOf(listing),
    listing.shortName && `${listing.year} short ${listing.shortName}`,
  ].flatMap((key) => key ? plainWords(key).join('') : [])

/**
 * Every car of both games, once each.
 * The id comes from the oldest list that has the car, which is final, so it outlives changes to the newer list.
 */
export const readCars = (): ListedCar[] => {
  const carsByKey = new Map<string, ListedCar>()
  const cars: ListedCar[] = []
  for (const listing of GAMES.flatMap(readList)) {
    const keys = keysOf(listing)
    const known = keys
      .map((key) => carsByKey.get(key))
      .find((car) => car?.listings.every(({ game }) => game !== listing.game))
    if (known) {
      known.listings.push(listing)
    } else {
      const car = { carId: plainWords(labelOf(listing)).join('-').toLowerCase(), listings: [listing] }
      keys.forEach((key) => carsByKey.set(key, car))
      cars.push(car)
    }
  }
  return cars
}
