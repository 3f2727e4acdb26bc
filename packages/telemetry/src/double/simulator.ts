import { RAD_S_PER_RPM } from '../maths'
import { CLUTCH_S, FIRST_MOVEMENT_MS, TRACE_STEP_S, type TracePoint } from '../run/passes'
import { BIN_RPM } from '../run/pulls'
import { SPIN_LOSS, SPINNING_SLIP } from '../run/readings'
import { inertiaOf, type RoadLoad } from './roadLoad'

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

export interface Driver {
  /** The pedal at a time, 0 to 1. Left out, it is as much as the tires can take. */
  throttleAt?: (tS: number) => number
  /** For each gear from first: it is left at `speedMs` or at the ceiling, but not before `fromS`, and that costs `lostS` of drive. */
  shifts: { speedMs: number, fromS: number, lostS: number }[]
}

/** A car with its gears and its driver. */
export interface Entry {
  model: CarModel
  /** Final drive × gear, from first up. */
  ratios: number[]
  driver: Driver
}

export interface CarState extends TracePoint {
  /** What is left of a shift's break in the drive. */
  cutS: number
  /** The share of the tires' grip in use. */
  gripUsed: number
}

export const STEP_S = 0.01
/** Longer than the slowest car takes over the longest strip. */
export const GIVE_UP_S = 300
/** After the launch the clutch slips only to keep the engine above this share of its range. */
const BOG_SHARE = 0.27
/** A gripping tire turns up to this much faster than the road. */
const CREEP_AT_LIMIT = 0.08
/** Asking this much more than the tires can give has them spinning freely. */
const OVERLOAD_TO_SPIN = 0.15

export const START_LINE: CarState = { tS: 0, distanceM: 0, speedMs: FIRST_MOVEMENT_MS, rpm: 0, gear: 1, throttle: 0, slip: 0, cutS: 0, gripUsed: 0 }

/** The engine's torque at some revs, level beyond the table. */
export const torqueAt = ({ torqueNm }: CarModel, rpm: number): number => {
  const place = Math.min(rpm / BIN_RPM, torqueNm.length - 2)
  const below = Math.floor(place)
  return torqueNm[below] + (torqueNm[below + 1] - torqueNm[below]) * (place - below)
}

/** The acceleration that each N·m gives in a gear, before drag. */
export const accelPerNm = (model: CarModel, ratio: number): number => model.efficiency * ratio / model.tireRadiusM / model.weightKg / inertiaOf(ratio)

/** The revs for each m/s in a gear, with no slip. */
export const rpmPerMs = (model: CarModel, ratio: number): number => ratio / model.tireRadiusM / RAD_S_PER_RPM

/**
 * Moves a car on in fixed steps of 10 ms, until the step that passes `untilS` or the instant that it reaches `finishM`.
 * One loop over local variables, since a search for gears runs it a hundred times.
 */
export const advance = ({ model, ratios, driver }: Entry, from: CarState, finishM: number, untilS = GIVE_UP_S): CarState => {
  const { ceilingRpm, launchRpm, gripMs2, buildUpS, pace } = model
  const { throttleAt, shifts } = driver
  let { tS, distanceM, speedMs, rpm, gear, throttle, slip, cutS, gripUsed } = from
  const bogRpm = ceilingRpm * BOG_SHARE
  const lastStepS = untilS - STEP_S / 2

  while (distanceM < finishM && tS < lastStepS) {
    const ratio = ratios[gear - 1]
    const revsPerMs = rpmPerMs(model, ratio) * (1 + CREEP_AT_LIMIT * gripUsed)
    const pushPerNm = accelPerNm(model, ratio)
    const dragPerM = model.dragPerM / inertiaOf(ratio)
    const roadRpm = speedMs * revsPerMs
    const shift = shifts[gear - 1]
    if (shift && (roadRpm >= ceilingRpm || speedMs >= shift.speedMs) && tS >= shift.fromS) {
      cutS += shift.lostS
      gear++
      continue
    }
    rpm = Math.max(roadRpm, tS < CLUTCH_S ? launchRpm : 0, bogRpm)
    const fullMs2 = roadRpm < ceilingRpm ? torqueAt(model, rpm) * pushPerNm : 0
    throttle = throttleAt ? throttleAt(tS) : Math.min(1, gripMs2 / fullMs2)

    const demand = throttle * fullMs2 / gripMs2
    const spin = demand > 1 ? Math.min(1, (demand - 1) / OVERLOAD_TO_SPIN) : 0
    const cutShare = Math.min(1, cutS / STEP_S)
    gripUsed = demand > 1 ? 1 - SPIN_LOSS * spin : demand
    slip = cutShare > 0 ? 0 : Math.min(1, demand) + spin * (SPINNING_SLIP - 1)
    cutS -= cutShare * STEP_S

    const driveShare = (1 - cutShare) * (tS < buildUpS ? (1 + 2 * tS / buildUpS) / 3 : 1)
    const gainedMs = (pace * driveShare * gripUsed * gripMs2 - dragPerM * speedMs * speedMs) * STEP_S
    const movedM = (speedMs + gainedMs / 2) * STEP_S
    const stepShare = Math.min(1, (finishM - distanceM) / movedM)
    distanceM = stepShare < 1 ? finishM : distanceM + movedM
    speedMs += gainedMs * stepShare
    tS += STEP_S * stepShare
  }
  return { tS, distanceM, speedMs, rpm, gear, throttle, slip, cutS, gripUsed }
}

/** The time from a standing start to the finish. */
export const timeOver = (entry: Entry, finishM: number): number => advance(entry, START_LINE, finishM).tS

/** A standing pass, ten points a second. */
export const traceOver = (entry: Entry, finishM: number): TracePoint[] => {
  let state = { ...START_LINE, rpm: entry.model.launchRpm }
  const trace = [state]
  while (state.distanceM < finishM && state.tS < GIVE_UP_S) {
    state = advance(entry, state, finishM, state.tS + TRACE_STEP_S)
    trace.push(state)
  }
  return trace
}
