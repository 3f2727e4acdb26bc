import type { Range } from '@ctc/contract'
import { bestDriven, type Course, type CarModel, timeOver } from '@ctc/tuning'
import { maxBy } from 'es-toolkit'
import { lengthOf, timeAt, type Pass } from '../run/passes'
import { drivenAs } from './drivers'

/** Beyond these the pass was spoiled by something that the model should not learn. */
const BUILD_UP_RANGE_S: Range = { min: 0, max: 2 }
const PACE_RANGE: Range = { min: 0.8, max: 1.25 }
/** The launch has settled by here. */
const LAUNCH_M = 40
const HALVINGS = 8
/** The two unknowns hardly affect each other, so two rounds settle both. */
const ROUNDS = 2

/** The value in a range just past where `isTooHigh` turns true. */
const bisect = ({ min, max }: Range, isTooHigh: (value: number) => boolean) => {
  let low = min
  let high = max
  for (let halving = 0; halving < HALVINGS; halving++) {
    const middle = (low + high) / 2
    if (isTooHigh(middle)) {
      high = middle
    } else {
      low = middle
    }
  }
  return high
}

/** How far a pass went before the last lift. */
export const drivenLengthOf = ({ trace }: Pass): number =>
  trace.filter(({ throttle }) => throttle > 1 / 2).pop()?.distanceM ?? 0

/** The quickest pass over a strip or, if none got that far, the longest. */
export const bestPassOf = <T extends { pass: Pass }>(candidates: T[], stripM: number): T | undefined =>
  maxBy(candidates.filter(({ pass }) => lengthOf(pass) >= stripM), ({ pass }) => -timeAt(pass, stripM))
  ?? maxBy(candidates, ({ pass }) => drivenLengthOf(pass))

/** Sets the build-up and the pace so that the model, driven as a real pass was, matches its launch and its finish. */
export const calibrate = (model: CarModel, ratios: number[], pass: Pass, stripM: number): CarModel => {
  const finishM = Math.min(stripM, drivenLengthOf(pass))
  const entry = drivenAs(model, ratios, pass)
  const lateS = (distanceM: number, trial: Partial<CarModel>) =>
    timeOver({ ...entry, model: { ...entry.model, ...trial } }, distanceM) - timeAt(pass, distanceM)

  let { buildUpS, pace } = model
  for (let round = 0; round < ROUNDS; round++) {
    buildUpS = bisect(BUILD_UP_RANGE_S, (trial) => lateS(Math.min(LAUNCH_M, finishM), { buildUpS: trial, pace }) > 0)
    pace = bisect(PACE_RANGE, (trial) => lateS(finishM, { buildUpS, pace: trial }) < 0)
  }
  return { ...entry.model, buildUpS, pace }
}

/**
 * The model, made quicker if it must be so that driven at its best it does not lose to a real pass on the same gears.
 * A gain that is measured from a slower time than the player's own would not be there.
 */
export const keepUpWith = (course: Course, ratios: number[], pass: Pass): CarModel => {
  const { model } = course
  const stripM = Math.min(course.stripM, drivenLengthOf(pass))
  const keepsUp = (pace: number) =>
    timeOver(bestDriven({ ...course, stripM, model: { ...model, pace } }, ratios), stripM) <= timeAt(pass, stripM)
  const paces = { min: model.pace, max: model.pace * PACE_RANGE.max }
  return keepsUp(model.pace) ? model : { ...model, pace: bisect(paces, keepsUp) }
}
