import { type Range, scaleOf, type SliderKey, SLIDERS, type Unit, unitsOf } from '@ctc/contract'
import type { Format } from '@/reader/tuning/printed'

/** Where the ends differ from car to car: what any car could show, from a microcar to a lorry. */
const PLAUSIBLE: Partial<Record<Unit, Range>> = {
  'lb/in': { min: 10, max: 9999 },
  'kgf/mm': { min: 2, max: 2000 },
  'N/mm': { min: 20, max: 9999 },
  in: { min: 0.5, max: 40 },
  cm: { min: 1, max: 100 },
  lb: { min: 0, max: 3000 },
  kgf: { min: 0, max: 1400 },
}

/** The units in which a slider can print. Most have none. */
export const unitsFor = (key: SliderKey): Unit[] => {
  const { quantity } = SLIDERS[key]
  return quantity ? unitsOf(quantity) : []
}

/** What a slider can print in one unit. */
export const formatOf = (key: SliderKey, unit?: Unit): Format => {
  const scale = scaleOf(key, unit)
  const range = scale.range ?? (unit && PLAUSIBLE[unit]) ?? { min: 0, max: 0 }
  return { ...scale, range, suffix: unit ? 'unit' : SLIDERS[key].symbol }
}

/** What a slider can print in any of its units. */
export const formatsOf = (key: SliderKey): Format[] =>
  SLIDERS[key].quantity ? unitsFor(key).map((unit) => formatOf(key, unit)) : [formatOf(key)]
