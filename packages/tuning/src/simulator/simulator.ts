import { accelPerNm, BIN_RPM, type CarModel, inertiaOf, rpmPerMs } from './carModel'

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
export interface Racer {
  model: CarModel
  /** Final drive × gear, from first up. */
  ratios: number[]
  driver: Driver
  /** For a search: steps are long, grow with time and end exactly at each shift. A pass then takes about 60 of them. */
  isRough?: boolean
}

/** One instant of a real or simulated pass. */
export interface TracePoint {
  tS: number
  distanceM: number
  speedMs: number
  rpm: number
  gear: number
  /** 0 to 1. */
  throttle: number
  /** Past 1 the driven tires have let go. */
  slip: number
}

export interface CarState extends TracePoint {
  /** What is left of a shift's break in the drive. */
  cutS: number
  /** The share of the tires' grip in use. */
  gripUsed: number
}

export const STEP_S = 0.01
export const TRACE_STEP_S = 0.1
const ROUGH_STEP_S = 0.06
const ROUGH_STEP_GROWTH = 0.03
/** Keeps rounding from ending a rough step just short of its shift. */
const PAST_SHIFT_MS = 1e-6
/** The drag clock starts at first movement, which is this speed. */
export const FIRST_MOVEMENT_MS = 0.5
/** The game's clutch holds the launch revs for about this long. */
export const CLUTCH_S = 1.1
/** Spinning tires pull 5–10% less than at their peak. */
export const SPIN_LOSS = 0.1
/** From this slip reading on the whole of that loss applies. */
export const SPINNING_SLIP = 2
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

/** Whether a pass has neither finished nor been given up. */
export const isUnderway = ({ distanceM, tS }: CarState, finishM: number, untilS = GIVE_UP_S): boolean =>
  distanceM < finishM && tS < untilS - STEP_S / 2

/**
 * Drives on in one gear until it is time to shift, the step nearest `untilS`, or the instant of the finish.
 * A search for gears takes thousands of these steps, so the loop keeps to local numbers and calls nothing: Hermes
 * inlines no calls.
 */
export const driveInGear = (
  { model, ratios, driver: { pedal, shifts }, isRough }: Racer,
  from: CarState,
  finishM: number,
  untilS = GIVE_UP_S,
): CarState => {
  const lastStepS = untilS - STEP_S / 2
  const { torqueNm, ceilingRpm, gripMs2, buildUpS, pace } = model
  const ratio = ratios[from.gear - 1]
  const revsPerMs = rpmPerMs(model, ratio)
  const askedPerNm = accelPerNm(model, ratio) / gripMs2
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
    // The share of the tires' grip that the engine asks for, at full throttle and then at the driver's.
    const mostAsked
      = roadRpm < ceilingRpm
        ? (torqueNm[bin] + (torqueNm[bin + 1] - torqueNm[bin]) * (rpm / BIN_RPM - bin)) * askedPerNm
        : 0
    throttle = pedal ? (pedal[(tS / STEP_S + 0.5) | 0] ?? pedal[pedal.length - 1]) : mostAsked > 1 ? 1 / mostAsked : 1

    const gripAsked = throttle * mostAsked
    const spin = gripAsked > 1 + OVERLOAD_TO_SPIN ? 1 : (gripAsked - 1) / OVERLOAD_TO_SPIN
    const stepS = isRough ? ROUGH_STEP_S + ROUGH_STEP_GROWTH * tS : STEP_S
    const cutShare = cutS < stepS ? cutS / stepS : 1
    gripUsed = spin > 0 ? 1 - SPIN_LOSS * spin : gripAsked
    slip = (spin > 0 ? 1 + spin * (SPINNING_SLIP - 1) : gripAsked) * (1 - cutShare)
    cutS -= cutShare * stepS

    const builtUp = tS < buildUpS ? FIRST_BITE + (1 - FIRST_BITE) * tS / buildUpS : 1
    const gainedMs = (pace * builtUp * (1 - cutShare) * gripUsed * gripMs2 - dragPerM * speedMs * speedMs) * stepS
    let stepShare = 1
    if (isRough && shiftFromS === 0 && gainedMs > 0) {
      const ceilingMs = ceilingRpm / revsPerMs / (1 + CREEP_AT_LIMIT * gripUsed)
      const toShiftMs = (shiftMs < ceilingMs ? shiftMs : ceilingMs) - speedMs + PAST_SHIFT_MS
      stepShare = toShiftMs >= gainedMs ? 1 : toShiftMs > 0 ? toShiftMs / gainedMs : 0
    }
    const movedM = (speedMs + gainedMs * stepShare / 2) * stepS * stepShare
    const isOver = distanceM + movedM > finishM
    stepShare *= isOver ? (finishM - distanceM) / movedM : 1
    distanceM = isOver ? finishM : distanceM + movedM
    speedMs += gainedMs * stepShare
    tS += stepS * stepShare
  }
  return { tS, distanceM, speedMs, rpm, gear, throttle, slip, cutS, gripUsed }
}

/** Moves a car on in fixed steps of 10 ms, to the step nearest `untilS` or the instant that it reaches `finishM`. */
export const advance = (racer: Racer, from: CarState, finishM: number, untilS = GIVE_UP_S): CarState => {
  let state = from
  while (isUnderway(state, finishM, untilS)) {
    state = driveInGear(racer, state, finishM, untilS)
  }
  return state
}

/** The time from a standing start to the finish. */
export const timeOver = (racer: Racer, finishM: number): number => advance(racer, START_LINE, finishM).tS

/** A standing pass, ten points a second. */
export const traceOver = (racer: Racer, finishM: number): TracePoint[] => {
  let state = { ...START_LINE, rpm: racer.model.launchRpm }
  const trace = [state]
  while (state.distanceM < finishM && state.tS < GIVE_UP_S - TRACE_STEP_S) {
    state = advance(racer, state, finishM, state.tS + TRACE_STEP_S)
    trace.push(state)
  }
  return trace
}
