import {
  DEFAULT_FIGURE_UNITS,
  DEFAULT_UNITS,
  isTrusted,
  type NumberField,
  type Readout,
  type SliderKey,
  UNIT_SYSTEMS,
  type UnitSystem,
} from '@ctc/contract'
import { intersection, omit } from 'es-toolkit'
import { conflict } from '../model/build'
import { unitOf } from '../model/sliders'
import type { SetupState } from '../model/types'
import { differencesSeen } from '../setup/traits'
import { readingsDiffer, slidersShown } from './sheets'

type Printed = string | undefined

const unitsIn = ({ fields }: Readout): Printed[] =>
  [fields.weightKg?.printed?.unit, ...Object.values(fields).map((field) => (field as NumberField | undefined)?.unit)]

/** One setting in the game makes every unit metric or imperial, but for those of springs and power. */
const systemsOf = (units: Printed[]): UnitSystem[] => UNIT_SYSTEMS.filter((system) =>
  [DEFAULT_FIGURE_UNITS[system].weightKg, ...Object.values(omit(DEFAULT_UNITS[system], ['springRate']))]
    .some((unit) => units.includes(unit)))

/** Other figures may mean another car, and so may other values in other units. */
const contradicts = (shot: Readout, owned: SetupState): boolean => {
  const isUnlike = (field: SliderKey) => {
    const [seen, value, unit] = [shot.fields[field], owned.values[field], unitOf(owned.units, field)]
    return seen && isTrusted(seen) && value !== undefined && conflict(seen.unit, unit)
      && readingsDiffer(field, seen, { value, unit, confidence: 1 })
  }
  return shot.pageType === 'stats'
    ? differencesSeen(shot, owned).some(({ isSure }) => isSure)
    : slidersShown(shot).some(isUnlike)
}

/** Whether a shot that names no car is unlike the shots that are surely of it, or unlike the garage car. */
export const isStray = (shot: Readout, sure: Readout[], owned: SetupState | undefined): boolean => {
  // Two shots of one page are compared value by value, which tells more.
  if (sure.some(({ pageType }) => pageType === shot.pageType)) {
    return false
  }
  const shown = systemsOf(unitsIn(shot))
  const [known = UNIT_SYSTEMS] = [sure.flatMap(unitsIn), Object.values(owned?.units ?? {})]
    .map(systemsOf)
    .filter((systems) => systems.length > 0)
  return (shown.length > 0 && intersection(shown, known).length === 0) || (!!owned && contradicts(shot, owned))
}
