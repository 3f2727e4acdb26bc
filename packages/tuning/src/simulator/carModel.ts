import type { Drivetrain } from '@ctc/contract'

/** How the engine's torque becomes acceleration: (efficiency × wheel force ÷ weight − drag × v²) ÷ inertia. */
export interface RoadLoad {
  tireRadiusM: number
  /** It also takes in rolling resistance and any error in the weight. */
  efficiency: number
  /** Air drag as deceleration for each (m/s)². */
  dragPerM: number
}

/** A car as a point mass on a level, straight road. */
export interface CarModel extends RoadLoad {
  weightKg: number
  /** At every 250 rpm from zero to past the ceiling. */
  torqueNm: number[]
  /** The limiter, or the end of the measured revs if that comes first. */
  ceilingRpm: number
  /** The revs held while the clutch takes up. */
  launchRpm: number
  /** The most that the tires give, as the car's acceleration. */
  gripMs2: number
  /** How long the clutch and the tires take to give full drive at a launch. Set by calibration. */
  buildUpS: number
  /** Scales all the drive. Set by calibration. */
  pace: number
}

export const BIN_RPM = 250
export const RAD_S_PER_RPM = Math.PI / 30

/** What is expected of a car before it has been driven. Even a staged car takes a moment to load its tires. */
export const USUAL_CAR = { tireRadiusM: 0.33, efficiency: 0.85, buildUpS: 0.2 }

/** Launch grip on tarmac, as recorded launches show it. Weight leaves the front wheels as the car squats. */
export const USUAL_GRIP_G: Record<Drivetrain, number> = { FWD: 0.65, RWD: 0.9, AWD: 1.3 }

/** An engine of 0.15 kg·m² in an ordinary car adds this share of its weight for each ratio². */
const INERTIA_PER_RATIO2 = 0.001

/** How much heavier the spinning engine makes the car in a gear. */
export const inertiaOf = (ratio: number): number => 1 + INERTIA_PER_RATIO2 * ratio * ratio

/** The engine's torque at some revs, level beyond the table. */
export const torqueAt = ({ torqueNm }: CarModel, rpm: number): number => {
  const place = Math.min(rpm / BIN_RPM, torqueNm.length - 2)
  const below = Math.floor(place)
  return torqueNm[below] + (torqueNm[below + 1] - torqueNm[below]) * (place - below)
}

/** The acceleration that each N·m gives in a gear, before drag. */
export const accelPerNm = (model: CarModel, ratio: number): number =>
  (model.efficiency * ratio) / model.tireRadiusM / model.weightKg / inertiaOf(ratio)

/** The revs for each m/s in a gear, with no slip. */
export const rpmPerMs = (model: CarModel, ratio: number): number => ratio / model.tireRadiusM / RAD_S_PER_RPM

/** Speed at the ceiling × final drive × gear ratio, which is the same in every gear. */
export const speedPerRatioOf = (model: CarModel): number => model.ceilingRpm / rpmPerMs(model, 1)

/** What telemetry measured on this build. */
export interface EngineFacts {
  limiterRpm?: number
  peakTorqueRpm?: number
  peakPowerRpm?: number
  /** Speed at the limiter × final drive × gear ratio. */
  speedPerRatioMs?: number
  /** Where the gears' ratios are hidden: top gear's speed at the limiter × final drive. */
  speedPerFinalDriveMs?: number
  /** The most that the tires gave at a launch, as the car's acceleration in g. */
  launchGripG?: number
  /** The whole car, once its curve covers the revs that a pass uses. */
  model?: CarModel
}
