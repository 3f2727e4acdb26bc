import { isTrusted, type Readout, TRUSTED_CONFIDENCE } from '@ctc/contract'

/** What is known of which car this is. */
export interface Identity {
  /** The cars that it may well be. */
  carIds: string[]
  /** Those, and any that it only resembles. */
  resembles: string[]
  piValue?: number
}

/** The car that a shot names. */
export const identityOf = ({ candidates, fields: { piValue } }: Readout): Identity => ({
  carIds: candidates.filter(({ score }) => score >= TRUSTED_CONFIDENCE).map(({ carId }) => carId),
  resembles: candidates.map(({ carId }) => carId),
  piValue: isTrusted(piValue) ? piValue?.value : undefined,
})

/**
 * How a shot differs from the car in hand, if it does. The same PI outweighs a name, which a header shortens and a card
 * cuts.
 */
export const mismatchOf = (shot: Identity, car: Identity): 'car' | 'pi' | undefined => {
  if (shot.piValue !== undefined && shot.piValue === car.piValue) {
    return undefined
  }
  if (shot.carIds.length > 0 && car.carIds.length > 0 && !shot.resembles.some((carId) => car.carIds.includes(carId))) {
    return 'car'
  }
  return shot.piValue !== undefined && car.piValue !== undefined ? 'pi' : undefined
}
