import type { Range } from '@ctc/contract'
import { clamp, range } from 'es-toolkit'
import { snap } from '../model/numbers'

const LEAN: Range = { min: -1, max: 1 }
/** About a third of the panel's last digit. */
const LEAN_STEP = 0.05
const HALVINGS = 7

/** What one step of the driver's balance moves: the panel's figure, or else the lean that does about as much. */
export const BALANCE_PER_BIAS = 0.02
const LEAN_PER_BIAS = 0.3

/** The panel prints two decimals, and the model is out by up to 0.011. */
const BALANCE_ERROR = 0.015

/** The lean of a tune that has no Mech. Balance to go by. */
export const leanByTaste = (bias: number): number => bias * LEAN_PER_BIAS

interface Trim {
  /** What the panel would read at a lean. It never falls. */
  balanceAt: (lean: number) => number
  target: number
  bias: number
  /** How far the reading counts, from 0 to 1. */
  weight: number
}

/** The leans that meet the target as nearly as the panel can tell, best first. */
export const leansFor = ({ balanceAt, target, bias, weight }: Trim): number[] => {
  const [least, most] = [balanceAt(LEAN.min), balanceAt(LEAN.max)]
  const leanFor = (error: number) => {
    // The driver's steps start from what the car can reach, so that a car which stops short still feels the first.
    const aim = clamp(target + error, least, most) + bias * BALANCE_PER_BIAS
    let lean = 0
    for (let halving = 1; halving <= HALVINGS; halving++) {
      lean += Math.sign(aim - balanceAt(lean)) / 2 ** halving
    }
    return snap(weight * lean + (1 - weight) * leanByTaste(bias), LEAN_STEP, LEAN)
  }
  const best = leanFor(0)
  // Another reading can always round to the next step.
  const from = Math.min(leanFor(-BALANCE_ERROR), best - LEAN_STEP)
  const to = Math.max(leanFor(BALANCE_ERROR), best + LEAN_STEP)
  return range(Math.round((to - from) / LEAN_STEP) + 1)
    .map((steps) => snap(from + steps * LEAN_STEP, LEAN_STEP, LEAN))
    .sort((a, b) => Math.abs(a - best) - Math.abs(b - best))
}
