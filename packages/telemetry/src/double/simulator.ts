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
  /**
   * The throttle in each step, 0 to 1, with the last held to the end. Left out, it is as much as the tires can take.
   */
  pedal?: number[]
  /**
   * For each gear from first: it is left at `speedMs` or at the ceiling, but not before `fromS`, and that costs `lostS`
   * of drive.
   */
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
const GIVE_UP_S = 300
/** After the launch the clutch slips only to keep the engine above this share of its range. */
const BOG_SHARE = 0.27
/** A gripping tire turns up to this much faster than the road. */
const CREEP_AT_LIMIT = 0.08
/** Asking this much more than the tires can give has them spinning freely. */
const OVERLOAD_TO_SPIN = 0.15

/** The share of its drive that a car has as it first moves. */
const FIRST_BITE = 1 / 3
const NO_SHIFT = { speedMs: Infinity, fromS: Infinity, lostS: 0 }

export const START_LINE: CarState = {
  tS: 0,
  distanceM: 0,
  speedMs: FIRST_MOVEMENT_MS,
  rpm: 0,
  gear: 1,
  throttle: 0,
  slip: 0,
  cutS: 0,
  gripUsed: 0,
}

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

/**
 * Drives on in one gear until it is time to shift, the step that passes `lastStepS`, or the instant of the finish.
 * A search for gears takes 100,000 of these steps, so the loop keeps to local numbers and calls nothing: Hermes inlines
 * no calls.
 */
const driveInGear = (
  { model, ratios, driver: { pedal, shifts } }: Entry,
  from: CarState,
  finishM: number,
  lastStepS: number,
): CarState => {
  const { torqueNm, ceilingRpm, gripMs2, buildUpS, pace } = model
  const ratio = ratios[from.gear - 1]
  const revsPerMs = rpmPerMs(model, ratio)
  const demandPerNm = accelPerNm(model, ratio) / gripMs2
  const dragPerM = model.dragPerM / inertiaOf(ratio)
  const bogRpm = ceilingRpm * BOG_SHARE
  const launchRpm = Math.max(bogRpm, model.launchRpm)
  const { speedMs: shiftMs, fromS: shiftFromS, lostS } = shifts[from.gear - 1] ?? NO_SHIFT
  let { tS, distanceM, speedMs, rpm, gear, throttle, slip, cutS, gripUsed } = from

  while (distanceM < finishM && tS < lastStepS) {
    const roadRpm = speedMs * revsPerMs * (1 + CREEP_AT_LIMIT * gripUsed)
    if ((roadRpm >= ceilingRpm || speedMs >= shiftMs) && tS >= shiftFromS) {
      cutS += lostS
      gear++
      break
    }
    const clutchRpm = tS < CLUTCH_S ? launchRpm : bogRpm
    rpm = roadRpm > clutchRpm ? roadRpm : clutchRpm
    const bin = rpm / BIN_RPM | 0
    // Demand is the share of the tires' grip that the engine asks for.
    const fullDemand
      = roadRpm < ceilingRpm
        ? (torqueNm[bin] + (torqueNm[bin + 1] - torqueNm[bin]) * (rpm / BIN_RPM - bin)) * demandPerNm
        : 0
    throttle = pedal ? (pedal[(tS / STEP_S + 0.5) | 0] ?? pedal[pedal.length - 1]) : fullDemand > 1 ? 1 / fullDemand : 1

    const demand = throttle * fullDemand
    const spin = demand > 1 + OVERLOAD_TO_SPIN ? 1 : (demand - 1) / OVERLOAD_TO_SPIN
    const cutShare = cutS < STEP_S ? cutS / STEP_S : 1
    gripUsed = spin > 0 ? 1 - SPIN_LOSS * spin : demand
    slip = (spin > 0 ? 1 + spin * (SPINNING_SLIP - 1) : demand) * (1 - cutShare)
    cutS -= cutShare * STEP_S

    const builtUp = tS < buildUpS ? FIRST_BITE + (1 - FIRST_BITE) * tS / buildUpS : 1
    const gainedMs = (pace * builtUp * (1 - cutShare) * gripUsed * gripMs2 - dragPerM * speedMs * speedMs) * STEP_S
    const movedM = (speedMs + gainedMs / 2) * STEP_S
    const stepShare = distanceM + movedM > finishM ? (finishM - distanceM) / movedM : 1
    distanceM = stepShare < 1 ? finishM : distanceM + movedM
    speedMs += gainedMs * stepShare
    tS += STEP_S * stepShare
  }
  return { tS, distanceM, speedMs, rpm, gear, throttle, slip, cutS, gripUsed }
}

/** Moves a car on in fixed steps of 10 ms, to the step nearest `untilS` or the instant that it reaches `finishM`. */
export const advance = (entry: Entry, from: CarState, finishM: number, untilS = GIVE_UP_S): CarState => {
  const lastStepS = untilS - STEP_S / 2
  let state = from
  while (state.distanceM < finishM && state.tS < lastStepS) {
    state = driveInGear(entry, state, finishM, lastStepS)
  }
  return state
}

/** The time from a standing start to the finish. */
export const timeOver = (entry: Entry, finishM: number): number => advance(entry, START_LINE, finishM).tS

/** A standing pass, ten points a second. */
export const traceOver = (entry: Entry, finishM: number): TracePoint[] => {
  let state = { ...START_LINE, rpm: entry.model.launchRpm }
  const trace = [state]
  while (state.distanceM < finishM && state.tS < GIVE_UP_S - TRACE_STEP_S) {
    state = advance(entry, state, finishM, state.tS + TRACE_STEP_S)
    trace.push(state)
  }
  return trace
}
