import { type Drivetrain, GRAVITY_MS2, toSi } from '@ctc/contract'
import type { CarFigures } from '../setup/types'

/** Stock cars top out at about 43 km/h × ∛kW, and nine in ten above 34. */
const TOP_SPEED_PER_ROOT_KW = { usual: toSi(43, 'km/h'), low: toSi(34, 'km/h') }

/**
 * A panel figure this close to top gear's speed at the limiter was stopped by the limiter. Our own gearing stays under
 * it.
 */
const CAPPED_SHARE = 0.988
/** A capped figure is a lower bound, so the estimate is at least this much more. */
const BEYOND_CAP = 1.04

/** The share of peak power that reaches the road over a whole pass, after shifts, the power band and losses. */
const PASS_EFFICIENCY = 0.65

/** A launch on street tires, in g, with half of the weight on each axle. */
const LAUNCH_G: Record<Drivetrain, number> = { FWD: 0.5, RWD: 0.72, AWD: 1.05 }

/** A stock first gear ends near this speed. */
const USUAL_FIRST_GEAR_MS = toSi(65, 'km/h')
/** A first gear that runs past this bogs off the line, however strong the engine. */
const TALLEST_FIRST_GEAR_MS = toSi(115, 'km/h')

/** The top speed that the car's power usually gives. */
export const estimateTopSpeedMs = (car: CarFigures): number => TOP_SPEED_PER_ROOT_KW.usual * Math.cbrt(car.powerKw)

/**
 * The panel's top speed, or an estimate where the gears capped it. Without top gear's speed, only a very low figure
 * shows a cap.
 */
export const uncappedTopSpeedMs = (car: CarFigures, panelMs: number, topGearMs?: number): number => {
  const isCapped
    = panelMs >= CAPPED_SHARE * (topGearMs ?? Infinity)
      || (!topGearMs && panelMs < TOP_SPEED_PER_ROOT_KW.low * Math.cbrt(car.powerKw))
  return isCapped ? Math.max(estimateTopSpeedMs(car), panelMs * BEYOND_CAP) : panelMs
}

/** The acceleration that the driven tires allow, in g. */
export const estimateLaunchG = ({ drivetrain, frontWeightPct }: CarFigures, grip: number): number => {
  const drivenPct = { FWD: frontWeightPct, RWD: 100 - frontWeightPct, AWD: 50 }[drivetrain]
  return LAUNCH_G[drivetrain] * grip * drivenPct / 50
}

const passPowerWPerKg = (car: CarFigures) => PASS_EFFICIENCY * 1000 * car.powerKw / car.weightKg

/**
 * The speed at the end of a strip: at the tires' limit until power runs short, then at constant power against air drag.
 */
export const trapSpeedMs = (car: CarFigures, stripM: number, topSpeedMs: number, launchG: number): number => {
  const launchMs2 = launchG * GRAVITY_MS2
  const power = passPowerWPerKg(car)
  const handoverMs = Math.min(power / launchMs2, topSpeedMs)
  const poweredM = stripM - handoverMs ** 2 / (2 * launchMs2)
  if (poweredM <= 0) {
    return Math.sqrt(2 * launchMs2 * stripM)
  }
  return Math.cbrt(
    topSpeedMs ** 3 - (topSpeedMs ** 3 - handoverMs ** 3) * Math.exp((-3 * power * poweredM) / topSpeedMs ** 3),
  )
}

/**
 * Where first gear should end: halfway, by ratio, between a stock first gear and the gear whose pull just matches the
 * tires. That alone would be too tall to leave the line on a strong car, and over at once on a weak one.
 */
export const firstGearSpeedMs = (car: CarFigures, launchG: number): number => {
  const gripLimitedMs = 1000 * car.powerKw / car.weightKg / (launchG * GRAVITY_MS2)
  return Math.min(TALLEST_FIRST_GEAR_MS, Math.sqrt(gripLimitedMs * USUAL_FIRST_GEAR_MS))
}
