import { type BySlider, fromSi, type Range, type SliderKey } from '@ctc/contract'
import { clampTo, roundTo } from '../numbers'
import type { PanelReading } from '../setup/types'

export const BALANCE_SLIDERS = ['antirollFront', 'antirollRear', 'springFront', 'springRear'] satisfies SliderKey[]

/** Bars in slider points, and springs in N/m. */
type RollSetup = Record<typeof BALANCE_SLIDERS[number], number>

/** A spring resists roll like this many bar points for each √(lb/in). It fits 16 real readings within 0.011. */
const POINTS_PER_ROOT_SPRING = 6
/** The trim stays off the sliders' ends, where a car is all springs or all bars. */
const TRIMMED_BAR: Range = { min: 6, max: 60 }
/** The panel prints two decimals, and the model is out by up to 0.011. */
const BALANCE_TOLERANCE = 0.015
/** Both bars are rounded to 0.1. */
const BAR_TOLERANCE = 0.15
const HALVINGS = 12

const stiffness = (bar: number, springNPerM: number) =>
  bar + POINTS_PER_ROOT_SPRING * Math.sqrt(fromSi(springNPerM, 'lb/in'))

const rearOverFront = (roll: RollSetup) =>
  stiffness(roll.antirollRear, roll.springRear) / stiffness(roll.antirollFront, roll.springFront)

/** Whether both bars and both springs are known. */
export const isRollSetup = (sliders: BySlider<number>): sliders is RollSetup =>
  BALANCE_SLIDERS.every((field) => sliders[field] !== undefined)

/** What FH6's Mech. Balance reads with any bars and springs, from one reading of the same build. */
export const balanceModel = (reading: PanelReading['value'], readWith: RollSetup) => {
  const buildConstant = reading / (1 - reading) / rearOverFront(readWith)
  return (roll: RollSetup): number => 1 - 1 / (1 + buildConstant * rearOverFront(roll))
}

interface Trim {
  balanceOf: (roll: RollSetup) => number
  target: number
  /** The style's own bars and springs, or the player's. */
  untrimmed: RollSetup
  movable: SliderKey[]
  current: BySlider<number>
}

/**
 * Moves stiffness from one bar to the other until the panel should read the target. Bars that are trimmed in just this
 * way already, and are as near as the panel can tell, stay.
 */
export const trimBars = ({ balanceOf, target, untrimmed, movable, current }: Trim): RollSetup => {
  const moved = (field: keyof RollSetup, points: number) =>
    movable.includes(field) ? roundTo(clampTo(untrimmed[field] + points, TRIMMED_BAR), 1) : untrimmed[field]
  const shifted = (rearward: number): RollSetup =>
    ({ ...untrimmed, antirollFront: moved('antirollFront', -rearward), antirollRear: moved('antirollRear', rearward) })

  const { antirollFront = NaN, antirollRear = NaN } = current
  const isToday = (roll: RollSetup) =>
    Math.abs(roll.antirollFront - antirollFront) < BAR_TOLERANCE
    && Math.abs(roll.antirollRear - antirollRear) < BAR_TOLERANCE
  const today = { ...untrimmed, antirollFront, antirollRear }
  const shiftsToToday = [untrimmed.antirollFront - antirollFront, antirollRear - untrimmed.antirollRear]
  if (shiftsToToday.map(shifted).some(isToday) && Math.abs(balanceOf(today) - target) <= BALANCE_TOLERANCE) {
    return today
  }

  let rearward = 0
  for (let halving = 1; halving <= HALVINGS; halving++) {
    rearward += Math.sign(target - balanceOf(shifted(rearward))) * TRIMMED_BAR.max / 2 ** halving
  }
  return shifted(rearward)
}
