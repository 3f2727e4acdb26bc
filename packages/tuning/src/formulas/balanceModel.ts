import { type BySlider, fromSi, type SliderKey } from '@ctc/contract'

export const BALANCE_SLIDERS = ['antirollFront', 'antirollRear', 'springFront', 'springRear'] satisfies SliderKey[]

/** Bars in slider points, and springs in N/m. */
export type RollSetup = Record<typeof BALANCE_SLIDERS[number], number>

/** A spring resists roll like this many bar points for each √(lb/in). It fits 16 real readings within 0.011. */
const POINTS_PER_ROOT_SPRING = 6

const stiffness = (bar: number, springNPerM: number) =>
  bar + POINTS_PER_ROOT_SPRING * Math.sqrt(fromSi(springNPerM, 'lb/in'))

const rearOverFront = (roll: RollSetup) =>
  stiffness(roll.antirollRear, roll.springRear) / stiffness(roll.antirollFront, roll.springFront)

/** Whether both bars and both springs are known. */
export const isRollSetup = (sliders: BySlider<number>): sliders is RollSetup =>
  BALANCE_SLIDERS.every((field) => sliders[field] !== undefined)

/** What FH6's Mech. Balance reads with any bars and springs, from one reading of the same build. */
export const balanceModel = (reading: number, readWith: RollSetup) => {
  const buildConstant = reading / (1 - reading) / rearOverFront(readWith)
  return (roll: RollSetup): number => 1 - 1 / (1 + buildConstant * rearOverFront(roll))
}
