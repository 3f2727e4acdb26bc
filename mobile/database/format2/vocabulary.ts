// The sliders and parts as format 2 knew them. The app's own lists move on, and must not change what an upgrade gives.
import { mapValues, range } from 'es-toolkit'

export type ByField<Value> = Record<string, Value | undefined>

const axles = (...names: string[]) => names.flatMap((name) => [`${name}Front`, `${name}Rear`])

export const PAGE_FIELDS: Record<string, string[]> = {
  tires: axles('tirePressure'),
  gearing: ['finalDrive', ...range(1, 11).map((gear) => `gear${gear}`)],
  alignment: [...axles('camber', 'toe'), 'caster'],
  antiroll: axles('antiroll'),
  springs: axles('spring', 'rideHeight'),
  damping: axles('rebound', 'bump'),
  aero: axles('aero'),
  brakes: ['brakeBalance', 'brakePressure'],
  diff: ['diffFrontAccel', 'diffFrontDecel', 'diffRearAccel', 'diffRearDecel', 'diffCenterBalance'],
}

export const FIELDS = Object.values(PAGE_FIELDS).flat()

const OPENED_BY: [part: RegExp, fields: string[]][] = [
  [/Springs$/, [...PAGE_FIELDS.alignment, ...PAGE_FIELDS.springs, ...PAGE_FIELDS.damping]],
  [/^frontBar$/, ['antirollFront']],
  [/^rearBar$/, ['antirollRear']],
  [/^sportTransmission$/, ['finalDrive']],
  [/^raceTransmission$|Speed$/, PAGE_FIELDS.gearing],
  [/Diff$/, PAGE_FIELDS.diff],
  [/^raceBrakes$/, PAGE_FIELDS.brakes],
  [/^frontAero$/, ['aeroFront']],
  [/^rearAero$/, ['aeroRear']],
]

/** The sliders that move on any car with these parts. */
export const fieldsOpenedBy = (parts: string[]): string[] => [
  ...PAGE_FIELDS.tires,
  ...OPENED_BY.flatMap(([name, fields]) => (parts.some((part) => name.test(part)) ? fields : [])),
]

const QUANTITIES: ByField<string> = {
  tirePressure: 'pressure',
  spring: 'springRate',
  rideHeight: 'height',
  aero: 'downforce',
}

/** What a slider measures, where the player's settings choose its unit. */
export const quantityIn = (field: string): string | undefined => QUANTITIES[field.replace(/Front$|Rear$/, '')]

/** Values, each with its unit. */
export const asSettings = (values: ByField<number>, units: ByField<string>) =>
  mapValues(values, (value, field) => ({ value, unit: units[quantityIn(field) ?? ''] }))
