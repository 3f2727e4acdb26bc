import type { Drivetrain } from '@ctc/contract'
import type { TelemetryCar } from '../live/packet'

export type Mismatch = 'OTHER_CAR' | 'OTHER_PI' | 'OTHER_DRIVETRAIN'

/** The plainest way in which the packets' car is not the garage's, as far as the garage knows it. */
export const carMismatch = (
  driven: TelemetryCar,
  garage: { ordinal?: number, piValue?: number, drivetrain: Drivetrain },
): Mismatch | undefined => {
  if (driven.ordinal !== (garage.ordinal ?? driven.ordinal)) {
    return 'OTHER_CAR'
  }
  if (driven.drivetrain !== garage.drivetrain) {
    return 'OTHER_DRIVETRAIN'
  }
  return driven.piValue === (garage.piValue ?? driven.piValue) ? undefined : 'OTHER_PI'
}
