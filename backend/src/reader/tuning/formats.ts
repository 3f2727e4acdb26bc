import { scaleOf, type SliderKey, SLIDERS, type Unit, unitsOf } from '@ctc/contract'
import type { Format } from '@/reader/tuning/printed'

/** Where the ends differ from car to car: what any car could show, from a microcar to a lorry. */
const PLAUSIBLE: Partial<Record<Unit, Pick<Format, 'range' | 'usualMin'>>> = {
  'lb/in': { range: { min: 10, max: 9999 }, usualMin: 100 },
  'kgf/mm': { range: { min: 2, max: 2000 }, usualMin: 20 },
  'N/mm': { range: { min: 20, max: 9999 }, usualMin: 200 },
  in: { range: { min: 0.5, max: 40 }, usualMin: 2 },
  cm: { range: { min: 1, max: 100 }, usualMin: 5 },
  lb: { range: { min: 0, max: 3000 }, usualMin: 40 },
  kgf: { range: { min: 0, max: 1400 }, usualMin: 20 },
}

/** The units in which a slider can print. Most have none. */
export const unitsFor = (key: SliderKey): Unit[] => {
  const { quantity } = SLIDERS[key]
  return quantity ? unitsOf(quantity) : []
}

/** What a slider can print in one unit. */
export const formatOf = (key: SliderKey, unit?: Unit): Format => {
  return {
    range: { min: 0, max: 0 },
    ...(unit && PLAUSIBLE[unit]),
    ...scaleOf(key, unit),
    suffix: unit ? 'unit' : SLIDERS[key].symbol,
  }
}

/** What a slider can print in any of its units. */
export const formatsOf = (key: SliderKey): Format[] =>
  SLIDERS[key].quantity ? unitsFor(key).map((unit) => formatOf(key, unit)) : [formatOf(key)]
