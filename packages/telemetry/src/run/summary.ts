import type { TelemetryCar } from '../live/packet'
import type { Sample } from '../live/sample'
import { measureHandling, topGearOf, type Handling } from './handling'
import { distanceOf, findLaps, type Lap } from './laps'
import { findPasses, lengthOf, type Pass } from './passes'
import { findPulls, type Pulls } from './pulls'
import { takeReadings, type Readings } from './readings'
import { findSlides, slidingS, type Slide } from './slides'

export const RUN_TYPES = ['drag', 'drift', 'lap', 'free'] as const
export type RunType = typeof RUN_TYPES[number]

/** All that is known from one run, as plain JSON. Verdicts, curves and charts are made from this alone. */
export interface RunSummary {
  car: TelemetryCar
  /** What the drive looks like. The player may correct it. */
  detectedType: RunType
  durationMs: number
  distanceM: number
  topSpeedMs: number
  topGear: number
  maxDriftDeg: number
  readings: Readings
  pulls: Pulls
  passes: Pass[]
  slides: Slide[]
  laps: Lap[]
  handling: Handling
}

/** A drift run slides for this share of its time; a race on dirt stays under it. */
const DRIFT_SHARE = 0.25
const MIN_DRIFT_S = 2
/** A circuit or a stage corners for this share of its time; turning round after a pass does not. */
const CORNERING_SHARE = 0.2
const MIN_CORNERING_S = 6
/** A shorter pass is only pulling away, unless it is most of the run. */
const DRAG_PASS_M = 200

const detectType = ({
  laps,
  slides,
  passes,
  handling,
  distanceM,
}: Pick<RunSummary, 'laps' | 'slides' | 'passes' | 'handling' | 'distanceM'>): RunType => {
  if (slidingS(slides) >= Math.max(MIN_DRIFT_S, handling.moving * DRIFT_SHARE)) {
    return 'drift'
  }
  if (laps.length > 0 || handling.cornering >= Math.max(MIN_CORNERING_S, handling.moving * CORNERING_SHARE)) {
    return 'lap'
  }
  return passes.some((pass) => lengthOf(pass) >= Math.min(DRAG_PASS_M, distanceM / 2)) ? 'drag' : 'free'
}

/** `summariseRun` in stages, so that a screen can draw between them while a long run is worked through. */
export function* summariseInSteps(samples: Sample[], car: TelemetryCar): Generator<void, RunSummary> {
  const { drivetrain } = car
  const readings = takeReadings(samples, car)
  yield
  const pulls = findPulls(samples, car, readings)
  yield
  const passes = findPasses(samples, drivetrain, pulls.engine)
  yield
  const handling = measureHandling(samples, drivetrain, readings.limiterRpm)
  yield
  const driving = {
    passes,
    handling,
    slides: findSlides(samples, readings.limiterRpm),
    laps: findLaps(samples),
    distanceM: distanceOf(samples),
  }
  const highest = (read: (sample: Sample) => number) => samples.reduce((top, sample) => Math.max(top, read(sample)), 0)
  return {
    car,
    detectedType: detectType(driving),
    durationMs: Math.round(highest(({ tMs }) => tMs)),
    topSpeedMs: highest(({ speedMs }) => speedMs),
    topGear: topGearOf(samples),
    maxDriftDeg: highest(({ driftDeg }) => Math.abs(driftDeg)),
    readings,
    pulls,
    ...driving,
  }
}

/** Goes through a run's samples once and for all. */
export const summariseRun = (samples: Sample[], car: TelemetryCar): RunSummary => {
  const steps = summariseInSteps(samples, car)
  let step = steps.next()
  while (!step.done) {
    step = steps.next()
  }
  return step.value
}
