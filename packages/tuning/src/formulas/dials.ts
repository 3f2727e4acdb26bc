import type { Range } from '@ctc/contract'
import { clampTo } from '../model/numbers'
import type { CarFigures } from '../model/types'
import type { Setting } from '../styles/recipe'

/**
 * The middling car, and the distance from it at which a dial has moved all the way. Nine cars in ten lie within that.
 */
const WEIGHT_KG = { middle: 1400, span: 700 }
const FRONT_WEIGHT_PCT = { middle: 50, span: 12 }
/** Power is felt in ratios, so its span is a factor: 0.10 to 0.60 kW/kg. */
const KW_PER_KG = { middle: 0.25, factor: 2.4 }

const FULL_TURN: Range = { min: -1, max: 1 }

/** A setting's value for this car. */
export const turnDial = (setting: Setting, car: CarFigures): number => {
  if (typeof setting === 'number') {
    return setting
  }
  if (!('base' in setting)) {
    return turnDial(setting[car.drivetrain] ?? 0, car)
  }
  const { base, heavy = 0, power = 0, nose = 0, least = -Infinity } = setting
  return Math.max(least, base
    + heavy * clampTo((car.weightKg - WEIGHT_KG.middle) / WEIGHT_KG.span, FULL_TURN)
    + power * clampTo(Math.log(car.powerKw / car.weightKg / KW_PER_KG.middle) / Math.log(KW_PER_KG.factor), FULL_TURN)
    + nose * clampTo((car.frontWeightPct - FRONT_WEIGHT_PCT.middle) / FRONT_WEIGHT_PCT.span, FULL_TURN))
}
