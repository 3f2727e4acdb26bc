import { type BySlider, GEAR_KEYS, type Range, scaleOf, type SliderKey } from '@ctc/contract'
import { clamp, range } from 'es-toolkit'
import { snap } from './numbers'
import { gearRatios } from './sliders'

/** `finalDrive` and `gear1` upward, as slider values. */
export type Gearing = BySlider<number>

export interface Gearbox {
  gearing: Gearing
  /** The sliders that can be moved. */
  open: SliderKey[]
}

/** Near the middle of its slider, so that the player can move it either way. Ordinary gears then fit theirs. */
export const USUAL_FINAL_DRIVE = 3.7

const rangeOf = (key: SliderKey): Range => scaleOf(key).range ?? { min: 0, max: Infinity }
export const FINAL_DRIVE_RANGE = rangeOf('finalDrive')
export const GEAR_RANGE = rangeOf('gear1')
const RATIO_STEP = scaleOf('gear1').step

/**
 * The first shift drops this many times the revs of the last, as in the game's own gearboxes: air drag leaves less to
 * spare at speed.
 */
const TAPER = 1.7

/** A gear that a drag pass never reaches ends this much beyond the one before. */
const SPARE_STEP = 1.02

/** The nearest value that a gearing slider can take. */
export const snapRatio = (key: SliderKey, value: number): number => snap(value, RATIO_STEP, rangeOf(key))

/** Final drive × gear, from first up. */
export const overallRatios = (gearing: Gearing): number[] =>
  gearRatios(gearing).map((gear) => gear * (gearing.finalDrive ?? USUAL_FINAL_DRIVE))

/** Gears from first up, by slider. */
export const byGearKey = (gears: number[]): Gearing =>
  Object.fromEntries(gears.map((ratio, index) => [GEAR_KEYS[index], ratio]))

/**
 * The final drive nearest to the wanted one with which these overall ratios fit the gears' sliders. Where none fits
 * both ends, top gear comes first.
 */
export const finalDriveFor = (ratios: number[], wanted = USUAL_FINAL_DRIVE): number =>
  snapRatio(
    'finalDrive',
    Math.min(Math.max(wanted, ratios[0] / GEAR_RANGE.max), ratios[ratios.length - 1] / GEAR_RANGE.min),
  )

/** Slider values for some overall ratios. The final drive moves only if the gears would not fit their sliders. */
export const toGearing = (ratios: number[], wantedFinalDrive?: number): Gearing => {
  const finalDrive = finalDriveFor(ratios, wantedFinalDrive)
  return { finalDrive, ...byGearKey(ratios.map((ratio) => snapRatio('gear1', ratio / finalDrive))) }
}

/**
 * Puts gears on their sliders' steps, each at least a step taller than the one before. Those that are `fixed` stay as
 * they are.
 */
export const fitGears = (wanted: number[], fixed: (number | undefined)[] = []): number[] => {
  const ceilings: number[] = []
  wanted.forEach((_, gear) => {
    ceilings.push(fixed[gear] ?? (gear === 0 ? GEAR_RANGE.max : ceilings[gear - 1] - RATIO_STEP))
  })
  const gears: number[] = []
  for (let gear = wanted.length - 1; gear >= 0; gear--) {
    const floor = (gears[gear + 1] ?? 0) + RATIO_STEP
    gears[gear] = fixed[gear] ?? snapRatio('gear1', Math.min(Math.max(wanted[gear], floor), ceilings[gear]))
  }
  return gears
}

/** The speeds at which a gearbox's gears should meet the limiter. */
export interface Spread {
  firstMs: number
  /** The end of the last gear in use. */
  lastMs: number
  used: number
  /** No shift drops the revs by more than this factor, if even steps can stay within it. */
  widestStep?: number
}

/** Each gear's speed at the limiter, in steps that narrow upward. Those not in use follow just beyond the last. */
export const gearSpeeds = ({ firstMs, lastMs, used, widestStep = Infinity }: Spread, count = used): number[] => {
  const shifts = used - 1
  const meanStep = Math.log(lastMs / firstMs) / Math.max(1, shifts)
  const firstStep = clamp(Math.log(widestStep), meanStep, meanStep * 2 * TAPER / (TAPER + 1))
  return range(count).map((gear) => gear >= shifts
    ? lastMs * SPARE_STEP ** (gear - shifts)
    : firstMs * Math.exp(gear * (firstStep - (firstStep - meanStep) * (gear - 1) / Math.max(1, shifts - 1))))
}
