import { type Range, scaleOf, type SliderKey, SLIDERS, type Unit, unitsOf } from '@ctc/contract'
import type { Format } from '@/reader/ocr/printed'

const between = (min: number, max: number): Range => ({ min, max })

/** Where the ends differ from car to car: what any car could show, from a microcar to a lorry, and what most do. */
const PLAUSIBLE: Partial<Record<Unit, Pick<Format, 'range' | 'usual'>>> = {
  'lb/in': { range: between(10, 9999), usual: between(100, 3000) },
  'kgf/mm': { range: between(2, 2000), usual: between(20, 540) },
  'N/mm': { range: between(20, 9999), usual: between(200, 5300) },
  in: { range: between(0.5, 40), usual: between(2, 20) },
  cm: { range: between(1, 100), usual: between(5, 50) },
  lb: { range: between(0, 3000), usual: between(15, 1100) },
  kgf: { range: between(0, 1400), usual: between(7, 500) },
}

/** The units in which a slider can print. Most have none. */
export const unitsFor = (key: SliderKey): Unit[] => {
  const { quantity } = SLIDERS[key]
  return quantity ? unitsOf(quantity) : []
}

/** What a slider can print in one unit. */
export const formatOf = (key: SliderKey, unit?: Unit): Format => ({
  range: between(0, 0),
  ...unit && PLAUSIBLE[unit],
  ...scaleOf(key, unit),
  unit,
  suffix: unit ? 'unit' : SLIDERS[key].symbol,
})

/** What a slider can print in this unit or, if that is unknown, in each of its units. */
export const formatsOf = (key: SliderKey, unit?: Unit): Format[] =>
  unit || !SLIDERS[key].quantity ? [formatOf(key, unit)] : unitsFor(key).map((each) => formatOf(key, each))
