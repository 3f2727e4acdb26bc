import type { Range } from '@ctc/contract'
import { type CarModel, timeOver } from '@ctc/tuning'
import { maxBy } from '../maths'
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

/** The value in a range at which `isTooHigh` turns true. */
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
  return (low + high) / 2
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
