import { type Range, scaleOf, type SliderKey } from '@ctc/contract'
import { clamp, EPSILON, snap } from '../numbers'

const ratioScale = (field: SliderKey) => {
  const { step, range = { min: 0, max: Infinity } } = scaleOf(field)
  return { step, range }
}
const GEAR = ratioScale('gear1')
const FINAL_DRIVE = ratioScale('finalDrive')

/** Near the middle of its slider, so that the player can move it either way. */
const USUAL_FINAL_DRIVE = 3.7

/**
 * The first shift drops this many times the revs of the last, as in the game's own gearboxes: air drag leaves less to
 * spare at speed.
 */
const TAPER = 1.7

/** The mean step between two gears: closer is not worth a shift, and wider falls out of any power band. */
const MEAN_STEP: Range = { min: 1.06, max: 1.9 }

export interface Gearbox {
  finalDrive: number
  gears: number[]
}

/** The nearest final drive that the slider can take. */
export const snapFinalDrive = (ratio: number): number => snap(ratio, FINAL_DRIVE.step, FINAL_DRIVE.range)

/** The nearest gear ratio that the slider can take. */
export const snapGear = (ratio: number): number => snap(ratio, GEAR.step, GEAR.range)

/** The nearest ratio of first gear to top gear that this many gears can cover well. */
export const usableSpread = (spread: number, count: number): number =>
  clamp(spread, {
    min: MEAN_STEP.min ** (count - 1),
    max: Math.min(MEAN_STEP.max ** (count - 1), GEAR.range.max / GEAR.range.min),
  })

/** The share of the way from first to top gear, in logarithms, that each gear has come. */
const taperedShares = (count: number): number[] => {
  const shares = [0]
  for (let shift = 0; shift < count - 1; shift++) {
    shares.push(shares[shift] + TAPER - (TAPER - 1) * shift / Math.max(1, count - 2))
  }
  return shares.map((share) => share / shares[count - 1])
}

/**
 * Gears from `first` to `top` in steps that narrow upward. No step above the first shift is wider than `widestStep`,
 * and that one only when the others cannot cover the rest.
 */
export const spaceGears = (first: number, top: number, count: number, widestStep = Infinity): number[] => {
  if (count === 1) {
    return [top]
  }
  const gears = taperedShares(count).map((share) => snapGear(first * (top / first) ** share))
  for (let gear = 1; gear < count - 1; gear++) {
    gears[gear] = Math.max(
      gears[gear],
      snap(gears[gear], GEAR.step, { min: gears[gear - 1] / widestStep, max: GEAR.range.max }),
    )
  }
  for (let gear = count - 2; gear > 0; gear--) {
    const next = gears[gear + 1]
    gears[gear] = Math.max(
      snapGear(next + GEAR.step),
      snap(gears[gear], GEAR.step, { min: next, max: next * widestStep }),
    )
  }
  return gears
}

/** The shortest first gear from which every shift up to `top` can stay within `widestStep`, on the slider's steps. */
export const shortestFirstGear = (top: number, count: number, widestStep: number): number => {
  let ratio = top
  for (let shift = 1; shift < count; shift++) {
    ratio = Math.floor(ratio * widestStep / GEAR.step + EPSILON) * GEAR.step
  }
  return ratio
}

/**
 * Splits an overall ratio into a final drive, `near` one if it can be, and a top gear that leaves room for a first gear
 * `spread` times as short. Where the sliders cannot give both, top gear's speed comes first.
 */
export const splitOverall = (overall: number, count: number, spread: number, near = USUAL_FINAL_DRIVE) => {
  const shortest = clamp(overall / FINAL_DRIVE.range.max + GEAR.step, {
    min: GEAR.range.max / spread,
    max: GEAR.range.max / usableSpread(1, count),
  })
  const top = snap(overall / near, GEAR.step, { min: GEAR.range.min, max: Math.max(GEAR.range.min, shortest) })
  return { finalDrive: snapFinalDrive(overall / top), top }
}
