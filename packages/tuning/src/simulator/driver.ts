import { accelPerNm, type CarModel, rpmPerMs, torqueAt } from './carModel'
import { advance, type CarState, driveInGear, isUnderway, type Racer, START_LINE } from './simulator'

/** What the game's automatic or a quick hand takes. */
export const QUICK_SHIFT_S = 0.1
const SEARCH_STEP_RPM = 100

/** A car on a strip, which is what gears are chosen for. */
export interface Course {
  model: CarModel
  shiftS: number
  stripM: number
}

/** The revs at which the next gear starts to pull harder, or the ceiling if it never does. */
const crossoverRpm = (model: CarModel, ratio: number, nextRatio: number): number => {
  const leverage = accelPerNm(model, nextRatio) / accelPerNm(model, ratio)
  const nextPullsHarder = (rpm: number) => torqueAt(model, (rpm * nextRatio) / ratio) * leverage > torqueAt(model, rpm)
  let rpm = model.ceilingRpm
  while (rpm > model.ceilingRpm / 2 && nextPullsHarder(rpm - SEARCH_STEP_RPM)) {
    rpm -= SEARCH_STEP_RPM
  }
  return rpm
}

interface Outcome {
  racer: Racer
  finish: CarState
}

/** Close to the line a shift costs more than the next gear can win back, so the driver then stays in gear. */
const driveShiftingAt = (course: Course, ratios: number[], shiftRpms: number[], isRough: boolean): Outcome => {
  const { model, shiftS, stripM } = course
  const shifts = shiftRpms.map((rpm, gear) => ({
    speedMs: rpm / rpmPerMs(model, ratios[gear]),
    fromS: 0,
    lostS: shiftS,
  }))
  const shifting = (count: number): Racer => ({ model, ratios, isRough, driver: { shifts: shifts.slice(0, count) } })

  const racer = shifting(shifts.length)
  const shiftPoints: CarState[] = []
  let finish = driveInGear(racer, START_LINE, stripM)
  while (isUnderway(finish, stripM)) {
    shiftPoints.push(finish)
    finish = driveInGear(racer, finish, stripM)
  }

  let best = { racer, finish }
  for (const point of shiftPoints.reverse()) {
    const holding = shifting(point.gear - 2)
    const held = advance(holding, { ...point, gear: point.gear - 1, cutS: point.cutS - shiftS }, stripM)
    if (held.tS >= best.finish.tS) {
      break
    }
    best = { racer: holding, finish: held }
  }
  return best
}

/**
 * The car coasts through a shift, and the faster it coasts the less ground that loses. So a shift waits until the next
 * gear's extra pull is worth more than that.
 */
const delayedShiftRpm = ({ model, shiftS }: Course, [ratio, next]: number[], fromRpm: number, trapMs: number) => {
  const secondsPerMs = (inRatio: number, speedMs: number) => {
    const pullMs2 = torqueAt(model, speedMs * rpmPerMs(model, inRatio)) * accelPerNm(model, inRatio)
    return 1 / Math.max(0, Math.min(model.gripMs2, pullMs2) - model.dragPerM * speedMs ** 2)
  }
  const pays = (speedMs: number) =>
    (secondsPerMs(ratio, speedMs) - secondsPerMs(next, speedMs)) * (trapMs - speedMs) > shiftS
  let rpm = fromRpm
  while (rpm < model.ceilingRpm && !pays(rpm / rpmPerMs(model, ratio))) {
    rpm += SEARCH_STEP_RPM
  }
  return rpm
}

/** The best pass on some overall ratios: at the limit of grip, and shifted at the best revs. */
export const driveBest = (course: Course, ratios: number[], isRough = false): Outcome => {
  const { model } = course
  const earliestRpms = ratios.slice(1).map((next, gear) => crossoverRpm(model, ratios[gear], next))
  const early = driveShiftingAt(course, ratios, earliestRpms, isRough)
  if (earliestRpms.slice(0, early.finish.gear - 1).every((rpm) => rpm === model.ceilingRpm)) {
    return early
  }
  const laterRpms = earliestRpms.map((rpm, gear) =>
    delayedShiftRpm(course, ratios.slice(gear), rpm, early.finish.speedMs))
  const later = driveShiftingAt(course, ratios, laterRpms, isRough)
  return later.finish.tS < early.finish.tS ? later : early
}

/** The revs at which a car's driver leaves a gear, counted from 1: the ceiling for one that is held to the line. */
export const shiftRpmOf = ({ model, ratios, driver }: Racer, gear: number): number =>
  Math.min(model.ceilingRpm, (driver.shifts[gear - 1]?.speedMs ?? Infinity) * rpmPerMs(model, ratios[gear - 1]))

/** A car with the driver who gets the most from it on this strip. */
export const bestDriven = (course: Course, ratios: number[]): Racer => driveBest(course, ratios).racer
