import {
  type BySlider,
  convertUnit,
  GEAR_KEYS,
  SLIDER_KEYS,
  type SliderKey,
  type Unit,
  type UnitSystem,
} from '@ctc/contract'
import { mapValues, range } from 'es-toolkit'
import { InputError, parseOrThrow } from '../input/error'
import { measureSchema } from '../input/fields'
import { formatValue } from '../model/format'
import { clampTo, snap } from '../model/numbers'
import { fitGears, GEAR_RANGE } from '../model/ratios'
import { gearCountOf, resolveUnits, unitOf } from '../model/sliders'
import type { FixedValue, SetupState, SliderSetting, Units } from '../model/types'
import { tracksOf } from '../ranges/track'

/** Where a slider is known to stand. */
export const settingOf = ({ values, knobs, units }: SetupState, field: SliderKey): SliderSetting | undefined => {
  const [value, position] = [values[field], knobs[field]]
  if (value !== undefined) {
    return { value, unit: unitOf(units, field) }
  }
  return position === undefined ? undefined : { position }
}

/** What keeps a slider as it is: its setting, or where that is not known, the wish to leave it alone. */
export const keptValue = (setup: SetupState, field: SliderKey): FixedValue => settingOf(setup, field) ?? {}

/**
 * Whether the style's formulas should make up for a fixed setting with the other sliders. A cure or a run's advice is
 * meant to change how the car drives, so making up for it would cancel it.
 */
export const isWorkedAround = (fixed?: FixedValue): boolean =>
  fixed !== undefined && [undefined, 'REASON_OWN_MOVED', 'REASON_PUT_BACK'].includes(fixed.reason)

/** Values as settings that carry their units. */
export const withUnits = (values: BySlider<number>, units: Units): BySlider<FixedValue> =>
  mapValues(values, (value, field) => ({ value, unit: unitOf(units, field) }))

/** A setting's number in a unit. */
export const valueIn = ({ value, unit: from }: SliderSetting, unit: Unit | undefined): number | undefined =>
  value !== undefined && from && unit ? convertUnit(value, from, unit) : value

/** A fixed setting's number in a unit. A slider that is left alone has its current one, if that is known. */
export const fixedNumber = (fixed: FixedValue, current: number | undefined, unit: Unit | undefined) =>
  fixed.position === undefined ? valueIn(fixed, unit) ?? current : undefined

/** The numbers of all the fixed settings that have one. */
export const fixedValues = (own: BySlider<FixedValue>, setup: SetupState, units: Units): BySlider<number> =>
  Object.fromEntries(SLIDER_KEYS.flatMap((field) => {
    const value = own[field] && fixedNumber(own[field], setup.values[field], unitOf(units, field))
    return value === undefined ? [] : [[field, value]]
  }))

/** A typed value on its slider's step. Throws an `InputError` for one that the slider cannot take. */
export const typedValue = (setup: SetupState, field: SliderKey, text: unknown, unitSystem: UnitSystem): FixedValue => {
  const { unit, step, range: ends, source } = tracksOf(setup, resolveUnits(setup.units, unitSystem))(field)
  const value = parseOrThrow(measureSchema(field, unit), text, field)
  if (source === 'certain' && ends && value !== clampTo(value, ends)) {
    const [min, max] = [ends.min, ends.max].map((end) => formatValue(field, end, unit))
    throw new InputError(field, 'INPUT_OUT_OF_RANGE', { min, max })
  }
  return { value: snap(value, step), unit }
}

/** Whether each gear is lower than the one before. */
export const falls = (ratios: number[]): boolean =>
  ratios.every((ratio, gear) => gear === 0 || ratio < ratios[gear - 1])

/** Even steps between two fixed gears. Beyond the outermost, the wanted spread goes on as far as the slider allows. */
const respaced = (wanted: number[], fixed: (number | undefined)[], gear: number, above: number, below: number) => {
  const [first, last] = [Math.max(above, 0), Math.min(below, wanted.length - 1)]
  const spread = wanted[first] / wanted[last]
  const upper = fixed[first] ?? clampTo((fixed[last] ?? wanted[last]) * spread, GEAR_RANGE)
  const lower = fixed[last] ?? clampTo(upper / spread, GEAR_RANGE)
  return upper * (lower / upper) ** ((gear - first) / (last - first))
}

/** The gears with the fixed ones in place. Those between them are spaced again where they would not fall. */
export const fallingGears = (wanted: number[], fixed: (number | undefined)[]): number[] => {
  const merged = wanted.map((ratio, gear) => fixed[gear] ?? ratio)
  if (falls(merged)) {
    return merged
  }
  const anchors = range(wanted.length).filter((gear) => fixed[gear] !== undefined)
  const spaced = merged.map((ratio, gear) => {
    const above = Math.max(-1, ...anchors.filter((other) => other <= gear))
    const below = Math.min(wanted.length, ...anchors.filter((other) => other >= gear))
    return falls(merged.slice(Math.max(above, 0), below + 1)) ? ratio : respaced(wanted, fixed, gear, above, below)
  })
  return fitGears(spaced, fixed)
}

/** Throws an `InputError` if `field` is a gear and no falling gearbox holds all of these settings. */
export const requireRoomForGears = (own: BySlider<FixedValue>, setup: SetupState, field: SliderKey): void => {
  const values = fixedValues(own, setup, setup.units)
  const fixed = GEAR_KEYS.slice(0, gearCountOf(setup)).map((gear) => values[gear])
  if (GEAR_KEYS.includes(field) && !falls(fitGears(fixed.map(() => 0), fixed))) {
    throw new InputError(field, 'INPUT_GEAR_NO_ROOM')
  }
}
