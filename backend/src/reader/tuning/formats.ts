import { plausibleRangeOf, type Range, scaleOf, type SliderKey, SLIDERS, type Unit, unitsOf } from '@ctc/contract'
import type { Format } from '@/reader/ocr/printed'

const between = (min: number, max: number): Range => ({ min, max })

/** What most cars show, where the ends differ from car to car. */
const USUAL: Partial<Record<Unit, Range>> = {
  'lb/in': between(100, 3000),
  'kgf/mm': between(20, 540),
  'N/mm': between(200, 5300),
  in: between(2, 20),
  cm: between(5, 50),
  lb: between(15, 1100),
  kgf: between(7, 500),
}

/** The units in which a slider can print. Most have none. */
export const unitsFor = (key: SliderKey): Unit[] => {
  const { quantity } = SLIDERS[key]
  return quantity ? unitsOf(quantity) : []
}

/** What a slider can print in one unit. */
export const formatOf = (key: SliderKey, unit?: Unit): Format => ({
  range: between(0, 0),
  ...unit && { range: plausibleRangeOf(unit), usual: USUAL[unit] },
  ...scaleOf(key, unit),
  unit,
  suffix: unit ? 'unit' : SLIDERS[key].symbol,
})

/** What a slider can print in this unit or, if that is unknown, in each of its units. */
export const formatsOf = (key: SliderKey, unit?: Unit): Format[] =>
  unit || !SLIDERS[key].quantity ? [formatOf(key, unit)] : unitsFor(key).map((each) => formatOf(key, each))
