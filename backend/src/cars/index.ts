import type { Game } from '@ctc/contract'
import { readCars } from './lists'
import { createMatcher } from './matcher'
import { createNameSearch } from './nameSearch'

export type { ShownCar } from './matcher'

const cars = readCars()

/** The cars of the bundled lists that a screen most likely shows, best first. */
export const matchCar = createMatcher(cars)

/** The full names of the listed cars that a typed, shortened name can mean. */
export const searchNames = createNameSearch(cars)

/**
 * The game that a car gives away: FH5's roster is final, so a car that it lacks is FH6's, and a stock PI differs
 * between the two.
 */
export const gameOfCar = (carId: string, piValue?: number): Game | undefined => {
  const listings = cars.find((car) => car.carId === carId)?.listings ?? []
  if (listings.length === 1) {
    return listings[0].game === 'fh6' ? 'fh6' : undefined
  }
  const stockIn = listings.filter(({ stock }) => piValue !== undefined && stock.piValue === piValue)
  return stockIn.length === 1 ? stockIn[0].game : undefined
}
