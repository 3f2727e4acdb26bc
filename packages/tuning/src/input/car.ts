import {
  type Candidate,
  DEFAULT_UNITS,
  GEAR_KEYS,
  type NumberField,
  SLIDER_KEYS,
  type SliderKey,
  type Tires,
  unitsOf,
} from '@ctc/contract'
import { z } from 'zod'
import { type Bias, BIAS_RANGE } from '../model/bias'
import type { CarFigures, Units } from '../model/types'
import { TUNE_STYLES, type TuneStyle } from '../styles/names'
import { InputError, parseOrThrow } from './error'
import { FIGURE_SCHEMAS, gearCountSchema, type MeasureKey, measureSchema, quantityOf, stripSchema } from './fields'
import { typedChoice, typedNumber, typedObject } from './schemas'

/** A car as typed into a file. What is left out can come from photos. */
export interface TypedCar {
  figures: Partial<CarFigures> & { name?: string, tires?: Tires }
  measures: Partial<Record<MeasureKey, NumberField>>
  units: Units
  gearCount?: number
  /** The sliders to leave alone. */
  keep: SliderKey[]
  bias: Bias
  /** The listed car that its name means. */
  listed?: Candidate
}

const MEASURE_KEYS: MeasureKey[] = [...SLIDER_KEYS, 'topSpeed', 'topGearSpeed', 'graphEndSpeed', 'mechBalance']

/** Other keys, such as a label, are harmless. These would be settings that the tune silently went without. */
const MISPLACED
  = new RegExp(`^(value|unit|game|gear|keep|t[iy]re|bias|balance|stiffness)|^(${MEASURE_KEYS.join('|')})$`, 'i')

const BY_MEASURE = Object.fromEntries(MEASURE_KEYS.map((field) => [field, z.unknown().optional()]))
const byMeasure = typedObject(BY_MEASURE, () => true)
const biasStep = typedNumber({ range: BIAS_RANGE, whole: true }).optional()
const CAR_SHAPE = z.object({
  ...FIGURE_SCHEMAS,
  gears: gearCountSchema,
  keep: z.unknown(),
  bias: typedObject({ balance: biasStep, stiffness: biasStep }, () => true),
  values: byMeasure,
  units: byMeasure,
}).partial().shape
const carSchema = typedObject(CAR_SHAPE, (key) => MISPLACED.test(key))
const styleSchema = typedChoice(TUNE_STYLES)
const sliderSchema = typedChoice(SLIDER_KEYS)

const typedUnit = (field: MeasureKey, raw: unknown) => {
  const quantity = quantityOf(field)
  return quantity && raw !== undefined ? parseOrThrow(typedChoice(unitsOf(quantity)), raw, `units.${field}`) : undefined
}

/** Checks a typed car. A value with no unit has that of the other axle, or else the imperial one. */
export const parseCar = (json: unknown): TypedCar => {
  const {
    units: unitNames = {},
    gears,
    keep = [],
    bias = {},
    mechBalance,
    values: typed,
    ...figures
  } = parseOrThrow(carSchema, json, 'car')
  const values: Record<string, unknown> = { mechBalance, ...typed }
  const extraGear = GEAR_KEYS.slice(gears ?? GEAR_KEYS.length).find((gear) => values[gear] !== undefined)
  if (gears && extraGear) {
    throw new InputError(extraGear, 'INPUT_BEYOND_GEARS', { gears })
  }
  const units: Units = {}
  for (const field of MEASURE_KEYS) {
    const [quantity, unit] = [quantityOf(field), typedUnit(field, unitNames[field])]
    if (quantity && unit) {
      units[quantity] ??= unit
    }
  }
  const measures: TypedCar['measures'] = {}
  for (const field of MEASURE_KEYS.filter((key) => values[key] !== undefined)) {
    const quantity = quantityOf(field)
    const unit = quantity && (typedUnit(field, unitNames[field]) ?? units[quantity] ?? DEFAULT_UNITS.imperial[quantity])
    measures[field] = { value: parseOrThrow(measureSchema(field, unit), values[field], field), confidence: 1, unit }
  }
  const kept = [keep].flat().map((field) => parseOrThrow(sliderSchema, field, 'keep'))
  return { figures, measures, units, gearCount: gears, keep: kept, bias }
}

/** Checks a typed style, and the strip length that custom drag needs and no other style takes. */
export const parseStyle = (rawStyle: unknown, rawStrip?: unknown): { style: TuneStyle, stripM?: number } => {
  const style = parseOrThrow(styleSchema, rawStyle, 'style')
  if (style !== 'dragCustom' && rawStrip === undefined) {
    return { style }
  }
  const stripM = parseOrThrow(stripSchema, rawStrip, 'stripM')
  if (style !== 'dragCustom') {
    throw new InputError('stripM', 'INPUT_STRIP_UNUSED')
  }
  return { style, stripM }
}
