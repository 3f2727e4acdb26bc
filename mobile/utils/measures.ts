import { FOOT_M, KG_PER_LB, KW_PER_HP, UNITS, type UnitSystem } from '@ctc/contract'

const NM_PER_LB_FT = 1.355818

/** For each measure, the unit shown and its size in the stored unit: kW, kg, N·m, m/s or m. */
const MEASURES = {
  power: { metric: { unit: 'kW', size: 1 }, imperial: { unit: 'hp', size: KW_PER_HP } },
  weight: { metric: { unit: 'kg', size: 1 }, imperial: { unit: 'lb', size: KG_PER_LB } },
  torque: { metric: { unit: 'N·m', size: 1 }, imperial: { unit: 'lb·ft', size: NM_PER_LB_FT } },
  speed: { metric: { unit: 'km/h', size: UNITS['km/h'].si }, imperial: { unit: 'mph', size: UNITS.mph.si } },
  distance: { metric: { unit: 'm', size: 1 }, imperial: { unit: 'ft', size: FOOT_M } },
}

export type Measure = keyof typeof MEASURES

/** The player's unit for a measure. A stored value divided by `size` is in that unit. */
export const shownUnit = (measure: Measure, system: UnitSystem): { unit: string, size: number } =>
  MEASURES[measure][system]

/** A stored value as a whole number in the player's unit, such as "333 hp". */
export const formatMeasure = (value: number, measure: Measure, system: UnitSystem): string => {
  const { unit, size } = shownUnit(measure, system)
  return `${Math.round(value / size)} ${unit}`
}
