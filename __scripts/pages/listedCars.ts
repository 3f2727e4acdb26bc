import { allCars, labelOf, type Listing } from '@ctc/cars'
import type { Game } from '@ctc/contract'

const LISTINGS = allCars()
  .flatMap((car) => car.listings)
  .sort((a, b) => a.make.localeCompare(b.make, 'en') || labelOf(a).localeCompare(labelOf(b), 'en'))

/** One game's cars, by make, as its garage sorts them. */
export const listedCars = (game: Game): Listing[] => LISTINGS.filter((listing) => listing.game === game)
