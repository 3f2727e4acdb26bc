import type { SetupState } from '@ctc/tuning'
import type { TelemetryCar } from '../live/packet'

export type Mismatch = 'OTHER_CAR' | 'OTHER_DRIVETRAIN' | 'OTHER_PI' | 'OTHER_ENGINE'

/** As much of a setup as names its car. Empty if the setup is lost. */
export type CarPages = Partial<Pick<SetupState, 'car' | 'stock' | 'weighedAs'>>

/** What a car's packets must say. The list gives an ordinal only where it is sure of it for this game. */
export const carOfPages = ({ car, stock, weighedAs }: CarPages): Partial<TelemetryCar> =>
  ({ ordinal: stock?.ordinal, piValue: weighedAs ? undefined : car?.piValue, drivetrain: car?.drivetrain })

/** What is known of the car that a run is meant for. */
export interface ExpectedCar {
  /** From its pages. */
  garage: Partial<TelemetryCar>
  /** From the packets of its latest own run, and of its latest on this build. */
  lastDriven?: TelemetryCar
  lastOnBuild?: TelemetryCar
}

const TELLS = [
  ['ordinal', 'OTHER_CAR'],
  ['drivetrain', 'OTHER_DRIVETRAIN'],
  ['piValue', 'OTHER_PI'],
  ['maxRpm', 'OTHER_ENGINE'],
] as const

/**
 * The plainest way in which the packets' car is not the one expected. Earlier runs outrank the pages: the player has
 * vouched for them, and a run of any other car would take their place in the dyno.
 */
export const carMismatch = (
  driven: TelemetryCar,
  { garage, lastDriven, lastOnBuild }: ExpectedCar,
): Mismatch | undefined => {
  const expected: Partial<TelemetryCar> = { ...garage, ...lastOnBuild, ordinal: lastDriven?.ordinal ?? garage.ordinal }
  return TELLS.find(([key]) => driven[key] !== (expected[key] ?? driven[key]))?.[1]
}
