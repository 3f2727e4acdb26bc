import {
  DEFAULT_FIGURE_UNITS,
  DRIVETRAINS,
  FIGURE_UNIT_SIZES,
  type FieldKey,
  GAMES,
  isSliderKey,
  PI_CLASSES,
  scaleOf,
  SLIDERS,
  type Unit,
  UNITS,
  unitsOf,
  type UnitSystem,
} from '@ctc/contract'
import { t } from '@/lang/i18n'

export interface Option {
  value: string
  label: string
}

/** The units in which a field is shown and typed. */
export interface FieldUnits {
  unit?: Unit
  unitSystem: UnitSystem
}

const GAME_NAMES = { fh5: 'GAME_FH5', fh6: 'GAME_FH6' } as const

const plainOptions = (values: readonly string[]): Option[] => values.map((value) => ({ value, label: value }))

/** What a field can be, if it is chosen rather than typed. */
export const choicesOf = (field: FieldKey): Option[] | undefined => {
  const choices: Partial<Record<FieldKey, Option[]>> = {
    drivetrain: plainOptions(DRIVETRAINS),
    piClass: plainOptions(PI_CLASSES),
    game: GAMES.map((value) => ({ value, label: t(GAME_NAMES[value]) })),
  }
  return choices[field]
}

/** Power and weight are stored in kW and kg, and shown in a unit system's units. */
export const isConverted = (field: FieldKey): field is 'powerKw' | 'weightKg' =>
  field === 'powerKw' || field === 'weightKg'

/** Whether a field can be below zero. */
export const isSigned = (field: FieldKey): boolean => isSliderKey(field) && (SLIDERS[field].scale?.range?.min ?? 0) < 0

/** A value as the player would type it: the digits that the game prints. */
export const textOf = (field: FieldKey, value: string | number, { unit, unitSystem }: FieldUnits): string => {
  if (typeof value === 'string') {
    return value
  }
  if (isConverted(field)) {
    return (value / FIGURE_UNIT_SIZES[DEFAULT_FIGURE_UNITS[unitSystem][field]]).toFixed(0)
  }
  return isSliderKey(field) ? value.toFixed(scaleOf(field, unit).decimals) : String(value)
}

/** The unit or symbol that follows a field's digits. */
export const suffixOf = (field: FieldKey, { unit, unitSystem }: FieldUnits): string | undefined => {
  if (isConverted(field)) {
    return DEFAULT_FIGURE_UNITS[unitSystem][field]
  }
  if (field === 'frontWeightPct') {
    return '%'
  }
  return unit ?? (isSliderKey(field) ? SLIDERS[field].symbol : undefined)
}

/** The next of the units that the game can print a field in, going round. */
export const nextUnits = ({ unit, unitSystem }: FieldUnits): FieldUnits => {
  if (!unit) {
    return { unitSystem: unitSystem === 'metric' ? 'imperial' : 'metric' }
  }
  const units = unitsOf(UNITS[unit].quantity)
  return { unit: units[(units.indexOf(unit) + 1) % units.length], unitSystem }
}

/** A field's text as a player reads it, such as "412 hp" or "-1.5°". */
export const printedOf = ({ field, text, ...units }: { field: FieldKey, text: string } & FieldUnits): string => {
  const suffix = suffixOf(field, units) ?? ''
  return (
    choicesOf(field)?.find(({ value }) => value === text)?.label ?? `${text}${/^\w/.test(suffix) ? ' ' : ''}${suffix}`
  )
}

/** A confidence or a score as a percentage. Rounding down keeps a doubtful field from showing the trusted 70. */
export const percentOf = (share: number): number => Math.floor(Number((share * 100).toFixed(2)))
