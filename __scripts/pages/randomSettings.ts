import assert from 'node:assert'
import {
  type BySlider,
  type Drivetrain,
  fromSi,
  GEAR_KEYS,
  type Quantity,
  type Range,
  scaleOf,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  slidersOn,
  type Unit,
  UNITS,
  unitsOf,
} from '@ctc/contract'
import { roundTo } from '@ctc/tuning'
import { clamp, mapValues } from 'es-toolkit'
import type { Random } from 'random-js'
import type { Setting } from './build'

/** Sliders that one part opens together. Groups overlap, since a Sport part opens only some of a page. */
const LOCK_GROUPS: SliderKey[][] = [
  slidersOn('gearing'),
  GEAR_KEYS,
  [...slidersOn('alignment'), ...slidersOn('springs'), ...slidersOn('damping')],
  ['antirollFront'],
  ['antirollRear'],
  ['aeroFront'],
  ['aeroRear'],
  slidersOn('brakes'),
  slidersOn('diff'),
  ['diffFrontDecel', 'diffRearDecel'],
]
const LOCK_CHANCE = 0.14
const END_OF_TRACK_CHANCE = 0.16
/** A slider with a shorter range than this needs its decimal. */
const MIN_WHOLE_STEPS = 30
const GEAR_COUNTS = [1, 2, 3, 4, 5, 5, 6, 6, 6, 7, 7, 8, 9, 10, 10]
const MISSING_DIFF_ROWS: Record<Drivetrain, RegExp | undefined> = {
  FWD: /^diff(Rear|Center)/,
  RWD: /^diff(Front|Center)/,
  AWD: undefined,
}

/** The ends, in SI, of the sliders that differ from car to car, within what players have recorded. */
const randomCarRange = (random: Random, quantity: Quantity, weightKg: number): Range => {
  if (quantity === 'springRate') {
    return { min: 40 * weightKg, max: 200 * weightKg }
  }
  if (quantity === 'height') {
    const min = random.real(0.086, 0.26)
    return { min, max: min + random.real(0.03, 0.1) }
  }
  const max = random.real(250, 3100)
  return { min: max * random.real(0.25, 0.8), max }
}

const rangeOf = (random: Random, key: SliderKey, unit: Unit | undefined, weightKg: number): Range => {
  const { range, decimals } = scaleOf(key, unit)
  if (range) {
    return range
  }
  assert(unit, `${key} needs a unit`)
  const { min, max } = randomCarRange(random, UNITS[unit].quantity, weightKg)
  return { min: roundTo(fromSi(min, unit), decimals), max: roundTo(fromSi(max, unit), decimals) }
}

const randomValue = (random: Random, key: SliderKey, unit: Unit | undefined, { min, max }: Range): number => {
  const { step, decimals } = scaleOf(key, unit)
  const steps = Math.round((max - min) / step)
  return roundTo(
    min + step * (random.bool(END_OF_TRACK_CHANCE) ? random.pick([0, steps]) : random.integer(0, steps)),
    decimals,
  )
}

/** Ratios that fall from first to top, in steps that narrow as a real gearbox's do. */
const randomRatios = (random: Random): number[] => {
  const count = random.pick(GEAR_COUNTS)
  const first = random.bool(0.1) ? 6 : random.real(2.4, 4.8)
  const top = random.bool(0.1) ? 0.48 : random.real(0.55, count < 4 ? 1.6 : 1.1)
  const narrowing = random.real(0.75, 1)
  return Array.from({ length: count }, (_, gear) =>
    roundTo(count === 1 ? top : first * (top / first) ** ((gear / (count - 1)) ** narrowing), 2),
  )
}

/** The same settings, in a game whose sliders of one kind have finer steps or print other decimals than described. */
export const withOtherSteps = (random: Random, settings: BySlider<Setting>): BySlider<Setting> => {
  const shifts: Record<string, number> = {}
  return mapValues(settings, (setting, key) => {
    const { page, quantity } = SLIDERS[key]
    // Gears keep their steps, since the graph is drawn from them.
    if (!setting || page === 'gearing') {
      return setting
    }
    const { value, unit, range } = setting
    const scale = scaleOf(key, unit)
    const canDropOne = scale.decimals > 0 && range.max - range.min > MIN_WHOLE_STEPS
    const decimals = scale.decimals + (shifts[quantity ?? page] ??= random.pick([canDropOne ? -1 : 0, 0, 1]))
    const moved = clamp(value + random.real(-scale.step, scale.step), range.min, range.max)
    return { ...setting, decimals, value: roundTo(moved, decimals) }
  })
}

/** Every slider that a car has, anywhere on its track, with each quantity's unit chosen on its own. */
export const randomSettings = (random: Random, drivetrain: Drivetrain, weightKg: number): BySlider<Setting> => {
  const ratios = randomRatios(random)
  const locked = LOCK_GROUPS.filter(() => random.bool(LOCK_CHANCE)).flat()
  const units: Partial<Record<Quantity, Unit>> = {}
  const settings: BySlider<Setting> = {}
  for (const key of SLIDER_KEYS) {
    const gear = GEAR_KEYS.indexOf(key)
    if (gear >= ratios.length || MISSING_DIFF_ROWS[drivetrain]?.test(key)) {
      continue
    }
    const { quantity } = SLIDERS[key]
    const unit = quantity && (units[quantity] ??= random.pick(unitsOf(quantity)))
    const range = rangeOf(random, key, unit, weightKg)
    settings[key] = {
      value: ratios[gear] ?? randomValue(random, key, unit, range),
      unit,
      range,
      locked: locked.includes(key),
    }
  }
  return settings
}
