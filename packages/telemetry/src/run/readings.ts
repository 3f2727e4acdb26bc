import { type Drivetrain, GRAVITY_MS2 } from '@ctc/contract'
import { RAD_S_PER_RPM, SPIN_LOSS, SPINNING_SLIP } from '@ctc/tuning'
import { groupBy, maxBy, median, percentile } from 'es-toolkit'
import { createLimiterWatch } from '../live/limiter'
import { isForward, type TelemetryCar } from '../live/packet'
import { drivenOf, drivenSlip, type Sample } from '../live/sample'

/** Engine turns for each turn of the wheels (final drive × gear), by gear number. */
export type Ratios = Partial<Record<number, number>>

export interface Grip {
  /** The hardest forward pull seen, or what the tires give at their peak if they let go. */
  accelMs2: number
  /** Whether they let go. If not, the figure is only a lower bound. */
  reached: boolean
}

/** What one run shows of the car itself. */
export interface Readings {
  ratios: Ratios
  tireRadiusM?: number
  limiterRpm?: number
  grip?: Grip
}

/** Fewer instants than this could all be one bump. */
const MIN_SAMPLES = 4
/** Below this the automatic clutch is still slipping, and the wheels turn too slowly to measure by. */
export const ROLLING_MS = 5
/** A ratio repeats to 0.2% when the clutch is home. */
const RATIO_TOLERANCE = 0.02
/** A slipping clutch gives higher, ever-changing ratios, and in a tall gear it may slip most of the time. */
const LIKELY_PERCENTILES = [15, 50]
const MIN_AGREEING_SHARE = 0.3
/** A slip reading of 1 is a wheel turning 10–18% faster than the road. */
const SPIN_PER_SLIP = 0.13
/** Past this angle the car is sliding rather than driving straight. */
export const STRAIGHT_DEG = 5
/** Launch grip is read before air drag and downforce matter. */
const LAUNCH_SPEEDS_MS = { min: 3, max: 30 }
/** Harder than any tire pulls: this is a knock. */
export const IMPACT_MS2 = 2.5 * GRAVITY_MS2

/** How hard the car would accelerate on a level road. */
export const levelAccelMs2 = (sample: Sample): number => sample.accelMs2 + GRAVITY_MS2 * Math.sin(sample.pitchRad)

/** Engine speed over wheel speed at one instant. */
export const ratioOf = (sample: Sample, drivetrain: Drivetrain): number =>
  (sample.rpm * RAD_S_PER_RPM) / drivenOf(sample.wheelRadS, drivetrain)

/** Whether two ratios are the same gear. */
export const isSameRatio = (a: number, b: number, tolerance = RATIO_TOLERANCE): boolean =>
  Math.abs(a / b - 1) < tolerance

const measureRatios = (rolling: Sample[], drivetrain: Drivetrain): Ratios => {
  const ratios: Ratios = {}
  for (const [gear, samples] of Object.entries(groupBy(rolling, (sample) => sample.gear))) {
    const seen = samples.map((sample) => ratioOf(sample, drivetrain))
    const clusters = LIKELY_PERCENTILES.map((rank) => percentile(seen, rank)).map((likely) =>
      seen.filter((ratio) => isSameRatio(ratio, likely)),
    )
    const agreeing = maxBy(clusters, ({ length }) => length) ?? []
    if (agreeing.length >= Math.max(MIN_SAMPLES, seen.length * MIN_AGREEING_SHARE)) {
      ratios[Number(gear)] = median(agreeing)
    }
  }
  return ratios
}

/** Road speed over wheel speed, from the third of the run with the least slip and corrected for that slip. */
const measureRadiusM = (rolling: Sample[], drivetrain: Drivetrain) => {
  const gripping = rolling
    .filter((sample) => Math.abs(sample.driftDeg) < STRAIGHT_DEG)
    .map((sample) => ({
      slip: drivenOf(sample.slipRatio, drivetrain),
      radiusM: sample.speedMs / drivenOf(sample.wheelRadS, drivetrain),
    }))
    .filter(({ slip }) => Math.abs(slip) < 1)
  if (gripping.length < MIN_SAMPLES) {
    return undefined
  }
  const calmSlip = percentile(gripping.map(({ slip }) => Math.abs(slip)), 100 / 3)
  return median(
    gripping
      .filter(({ slip }) => Math.abs(slip) <= calmSlip)
      .map(({ slip, radiusM }) => radiusM * (1 + SPIN_PER_SLIP * slip)),
  )
}

const measureGrip = (samples: Sample[], drivetrain: Drivetrain): Grip | undefined => {
  const pulling = samples.filter((sample) =>
    sample.speedMs > LAUNCH_SPEEDS_MS.min && sample.speedMs < LAUNCH_SPEEDS_MS.max && sample.torqueNm > 0
    && sample.accelMs2 > 0 && sample.accelMs2 < IMPACT_MS2 && Math.abs(sample.driftDeg) < STRAIGHT_DEG)
  if (pulling.length < MIN_SAMPLES) {
    return undefined
  }
  const peaksMs2 = pulling
    .filter((sample) => drivenSlip(sample, drivetrain) >= 1)
    .map((sample) => levelAccelMs2(sample) / (drivenSlip(sample, drivetrain) >= SPINNING_SLIP ? 1 - SPIN_LOSS : 1))
  const reached = peaksMs2.length >= MIN_SAMPLES
  const hardestMs2 = percentile(pulling.map(levelAccelMs2), 95)
  return { accelMs2: reached ? Math.max(hardestMs2, median(peaksMs2)) : hardestMs2, reached }
}

/** Measures the gears, the tire, the limiter and the grip, as far as the run shows them. */
export const takeReadings = (samples: Sample[], car: TelemetryCar): Readings => {
  const { drivetrain } = car
  const watchLimiter = createLimiterWatch(car)
  const rolling = samples.filter((sample) =>
    sample.speedMs > ROLLING_MS && sample.rpm > 0 && isForward(sample.gear)
    && sample.clutch + sample.handbrake === 0 && drivenOf(sample.wheelRadS, drivetrain) > 1)
  return {
    ratios: measureRatios(rolling, drivetrain),
    tireRadiusM: measureRadiusM(rolling, drivetrain),
    limiterRpm: samples.map((sample) => watchLimiter(sample, sample.tMs).limiterRpm).pop(),
    grip: measureGrip(samples, drivetrain),
  }
}
