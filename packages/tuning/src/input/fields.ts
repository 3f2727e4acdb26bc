import {
  DEFAULT_UNITS,
  DRIVETRAINS,
  type FieldKey,
  type Fields,
  FIGURE_RANGES,
  FIGURE_UNIT_SIZES,
  type FigureUnit,
  GAMES,
  GEAR_KEYS,
  isConvertedFigure,
  isSliderKey,
  PI_CLASSES,
  plausibleRangeOf,
  type Quantity,
  scaleOf,
  type SliderKey,
  SLIDERS,
  TIRES,
  type Unit,
} from '@ctc/contract'
import type { z } from 'zod'
import { roundTo } from '../model/numbers'
import { STRIP_RANGE_M } from '../styles/names'
import { check, type InputError } from './error'
import { typedChoice, typedNumber, typedText } from './schemas'

/** A number that has its unit in the game's settings, or none. */
export type MeasureKey = SliderKey | 'topSpeed' | 'topGearSpeed' | 'graphEndSpeed' | 'mechBalance'

const isSpeedKey = (field: string) => field === 'topSpeed' || field === 'topGearSpeed' || field === 'graphEndSpeed'

/** What a field measures, where the game's settings choose its unit. */
export const quantityOf = (field: FieldKey): Quantity | undefined => {
  if (isSliderKey(field)) {
    return SLIDERS[field].quantity
  }
  return isSpeedKey(field) ? 'speed' : undefined
}

const figureSchema = (field: 'powerKw' | 'weightKg', unit: FigureUnit) => {
  const size = FIGURE_UNIT_SIZES[unit]
  const range = { min: Math.ceil(FIGURE_RANGES[field].min / size), max: Math.floor(FIGURE_RANGES[field].max / size) }
  return typedNumber({ range, suffix: unit }).transform((value) => size === 1 ? value : roundTo(value * size, 1))
}

/** The rules of every field but the measures. */
export const FIGURE_SCHEMAS = {
  name: typedText,
  powerKw: figureSchema('powerKw', 'kW'),
  weightKg: figureSchema('weightKg', 'kg'),
  frontWeightPct: typedNumber({ range: FIGURE_RANGES.frontWeightPct, suffix: '%' }),
  drivetrain: typedChoice(DRIVETRAINS),
  game: typedChoice(GAMES),
  tires: typedChoice(TIRES),
  mechBalance: typedNumber({ range: { min: 0.05, max: 0.95 } }),
  piClass: typedChoice(PI_CLASSES),
  piValue: typedNumber({ range: FIGURE_RANGES.piValue, whole: true }),
}

export const gearCountSchema = typedNumber({ range: { min: 1, max: GEAR_KEYS.length }, whole: true })

export const stripSchema = typedNumber({ range: STRIP_RANGE_M, suffix: 'm' })

/** The rule of a measure typed in a unit. */
export const measureSchema = (field: MeasureKey, unit: Unit | undefined) => {
  if (field === 'mechBalance') {
    return FIGURE_SCHEMAS.mechBalance
  }
  const quantity = quantityOf(field)
  const fixed = isSliderKey(field) ? scaleOf(field, unit).range : undefined
  const plausible = unit && quantity && plausibleRangeOf(unit)
  const symbol = isSliderKey(field) ? SLIDERS[field].symbol : undefined
  return typedNumber({ range: fixed ?? plausible ?? { min: 0, max: Infinity }, suffix: quantity ? unit : symbol })
}

type FieldValue<Key> = Key extends FieldKey ? NonNullable<Fields[Key]>['value'] : number

const schemaOf = (field: FieldKey | 'stripM', unit: Unit | FigureUnit | undefined): z.ZodType => {
  if (isSliderKey(field) || isSpeedKey(field)) {
    const quantity = quantityOf(field)
    return measureSchema(field, unit as Unit | undefined ?? (quantity && DEFAULT_UNITS.metric[quantity]))
  }
  if (isConvertedFigure(field) && unit) {
    return figureSchema(field, unit as FigureUnit)
  }
  return { ...FIGURE_SCHEMAS, gearCount: gearCountSchema, stripM: stripSchema }[field]
}

/**
 * Checks one field, typed in `unit` or else in the metric one. A measure stays in its unit, while power and weight
 * come back in kW and kg.
 */
export const parseField = <Key extends FieldKey | 'stripM'>(
  field: Key,
  raw: unknown,
  { unit }: { unit?: Unit | FigureUnit } = {},
): { value: FieldValue<Key> } | { error: InputError } =>
  check(schemaOf(field, unit) as z.ZodType<FieldValue<Key>>, raw, field)
