/**
 * Every unit that the game prints, with its size in the SI unit of its quantity.
 * Both metric spring units print ten times the physical figure, which is why theirs look a tenth too small.
 */
export const UNITS = {
  psi: { quantity: 'pressure', si: 6894.757 },
  bar: { quantity: 'pressure', si: 100_000 },
  'lb/in': { quantity: 'springRate', si: 175.127 },
  'kgf/mm': { quantity: 'springRate', si: 980.665 },
  'N/mm': { quantity: 'springRate', si: 100 },
  in: { quantity: 'height', si: 0.0254 },
  cm: { quantity: 'height', si: 0.01 },
  lb: { quantity: 'downforce', si: 4.448222 },
  kgf: { quantity: 'downforce', si: 9.80665 },
  mph: { quantity: 'speed', si: 0.44704 },
  'km/h': { quantity: 'speed', si: 1 / 3.6 },
} as const

export type Unit = keyof typeof UNITS
export type Quantity = typeof UNITS[Unit]['quantity']

export const UNIT_NAMES = Object.keys(UNITS) as Unit[]

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const
export type UnitSystem = typeof UNIT_SYSTEMS[number]

/** The unit assumed for a page that was not photographed. */
export const DEFAULT_UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric: { pressure: 'bar', springRate: 'kgf/mm', height: 'cm', downforce: 'kgf', speed: 'km/h' },
  imperial: { pressure: 'psi', springRate: 'lb/in', height: 'in', downforce: 'lb', speed: 'mph' },
}

export const KW_PER_HP = 0.7457
export const KW_PER_PS = 0.7355
export const KG_PER_LB = 0.45359237
export const FOOT_M = 0.3048
export const MILE_M = 1609.344
export const GRAVITY_MS2 = 9.81

/** The units in which the game can print power and weight, each with its size in kW or kg. */
export const FIGURE_UNIT_SIZES = { hp: KW_PER_HP, PS: KW_PER_PS, kW: 1, lb: KG_PER_LB, kg: 1 }
export type FigureUnit = keyof typeof FIGURE_UNIT_SIZES

export const FIGURE_UNITS = { powerKw: ['hp', 'PS', 'kW'], weightKg: ['lb', 'kg'] } as const

export const DEFAULT_FIGURE_UNITS = {
  metric: { powerKw: 'kW', weightKg: 'kg' },
  imperial: { powerKw: 'hp', weightKg: 'lb' },
} as const

/** Whether a field is kept in kW or kg, whatever the game prints. */
export const isConvertedFigure = (field: string): field is keyof typeof FIGURE_UNITS =>
  field === 'powerKw' || field === 'weightKg'

/** The units in which the game can print a quantity. */
export const unitsOf = (quantity: Quantity): Unit[] => UNIT_NAMES.filter((unit) => UNITS[unit].quantity === quantity)

/** A printed value in Pa, N/m, m, N or m/s. */
export const toSi = (value: number, unit: Unit): number => value * UNITS[unit].si

/** An SI value as the game would print it, before rounding. */
export const fromSi = (value: number, unit: Unit): number => value / UNITS[unit].si

/** A printed value in another unit of the same quantity, before rounding. */
export const convertUnit = (value: number, from: Unit, to: Unit): number =>
  from === to ? value : fromSi(toSi(value, from), to)
