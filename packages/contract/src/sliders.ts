import type { TuningPage } from './pages'
import { fromSi, type Quantity, type Unit, UNITS } from './units'

export interface Range {
  min: number
  max: number
}

/** How a slider moves and prints. It has no range where the ends differ from car to car. */
export interface Scale {
  step: number
  decimals: number
  range?: Range
}

export interface Slider {
  page: TuningPage
  /** The section's heading and the row's label, as the English game prints them. */
  section: string
  row: string
  /** Set where the player's settings choose the unit, which then decides the scale. */
  quantity?: Quantity
  scale?: Scale
  /** Printed after the value. */
  symbol?: '°' | '%'
}

const scale = (min: number, max: number, step: number, decimals: number): Scale => ({
  range: { min, max },
  step,
  decimals,
})

const UNIT_SCALES: Partial<Record<Unit, Scale>> = {
  psi: scale(15, 55, 0.5, 1),
  bar: scale(1, 3.8, 0.1, 1),
  'lb/in': { step: 0.1, decimals: 1 },
  'kgf/mm': { step: 0.1, decimals: 1 },
  'N/mm': { step: 0.1, decimals: 1 },
  in: { step: 0.1, decimals: 1 },
  cm: { step: 0.1, decimals: 1 },
  lb: { step: 1, decimals: 0 },
  kgf: { step: 1, decimals: 0 },
}

/** In SI units, well beyond any car in the game. */
const PLAUSIBLE: Record<Exclude<Quantity, 'pressure'>, Range> = {
  springRate: { min: 1500, max: 2_500_000 },
  height: { min: 0.01, max: 1.5 },
  downforce: { min: 10, max: 40_000 },
  speed: { min: 5, max: 300 },
}

/** All that any car could show in a unit, whether it is read or typed. */
export const plausibleRangeOf = (unit: Unit): Range => {
  const { quantity } = UNITS[unit]
  if (quantity === 'pressure') {
    return UNIT_SCALES[unit]!.range!
  }
  const printed = (si: number) => Number(fromSi(si, unit).toFixed(1))
  return { min: printed(PLAUSIBLE[quantity].min), max: printed(PLAUSIBLE[quantity].max) }
}

const GEAR = { page: 'gearing', section: 'Forward Gears', scale: scale(0.48, 6, 0.01, 2) } as const
const ANGLE = { page: 'alignment', scale: scale(-5, 5, 0.1, 1), symbol: '°' } as const
const BAR = { page: 'antiroll', section: 'Antiroll Bars', scale: scale(1, 65, 0.1, 2) } as const
const DAMPER = { page: 'damping', scale: scale(1, 20, 0.1, 1) } as const
const BRAKE = { page: 'brakes', section: 'Braking Force', symbol: '%' } as const
const DIFF = { page: 'diff', scale: scale(0, 100, 1, 0), symbol: '%' } as const

const TABLE = {
  tirePressureFront: { page: 'tires', section: 'Tire Pressure', row: 'Front', quantity: 'pressure' },
  tirePressureRear: { page: 'tires', section: 'Tire Pressure', row: 'Rear', quantity: 'pressure' },
  finalDrive: { ...GEAR, row: 'Final Drive', scale: scale(2.2, 6.1, 0.01, 2) },
  gear1: { ...GEAR, row: '1st' },
  gear2: { ...GEAR, row: '2nd' },
  gear3: { ...GEAR, row: '3rd' },
  gear4: { ...GEAR, row: '4th' },
  gear5: { ...GEAR, row: '5th' },
  gear6: { ...GEAR, row: '6th' },
  gear7: { ...GEAR, row: '7th' },
  gear8: { ...GEAR, row: '8th' },
  gear9: { ...GEAR, row: '9th' },
  gear10: { ...GEAR, row: '10th' },
  camberFront: { ...ANGLE, section: 'Camber', row: 'Front' },
  camberRear: { ...ANGLE, section: 'Camber', row: 'Rear' },
  toeFront: { ...ANGLE, section: 'Toe', row: 'Front' },
  toeRear: { ...ANGLE, section: 'Toe', row: 'Rear' },
  caster: { ...ANGLE, section: 'Front Caster', row: 'Angle', scale: scale(1, 7, 0.1, 1) },
  antirollFront: { ...BAR, row: 'Front' },
  antirollRear: { ...BAR, row: 'Rear' },
  springFront: { page: 'springs', section: 'Springs', row: 'Front', quantity: 'springRate' },
  springRear: { page: 'springs', section: 'Springs', row: 'Rear', quantity: 'springRate' },
  rideHeightFront: { page: 'springs', section: 'Ride Height', row: 'Front', quantity: 'height' },
  rideHeightRear: { page: 'springs', section: 'Ride Height', row: 'Rear', quantity: 'height' },
  reboundFront: { ...DAMPER, section: 'Rebound Stiffness', row: 'Front' },
  reboundRear: { ...DAMPER, section: 'Rebound Stiffness', row: 'Rear' },
  bumpFront: { ...DAMPER, section: 'Bump Stiffness', row: 'Front' },
  bumpRear: { ...DAMPER, section: 'Bump Stiffness', row: 'Rear' },
  aeroFront: { page: 'aero', section: 'Downforce', row: 'Front', quantity: 'downforce' },
  aeroRear: { page: 'aero', section: 'Downforce', row: 'Rear', quantity: 'downforce' },
  brakeBalance: { ...BRAKE, row: 'Balance', scale: scale(0, 100, 1, 0) },
  brakePressure: { ...BRAKE, row: 'Pressure', scale: scale(0, 200, 1, 0) },
  diffFrontAccel: { ...DIFF, section: 'Front', row: 'Acceleration' },
  diffFrontDecel: { ...DIFF, section: 'Front', row: 'Deceleration' },
  diffRearAccel: { ...DIFF, section: 'Rear', row: 'Acceleration' },
  diffRearDecel: { ...DIFF, section: 'Rear', row: 'Deceleration' },
  diffCenterBalance: { ...DIFF, section: 'Center', row: 'Balance' },
} satisfies Record<string, Slider>

export type SliderKey = keyof typeof TABLE

/** Something known about some of the sliders. */
export type BySlider<T> = Partial<Record<SliderKey, T>>

/** Every slider of the Tune menu, in the game's order. */
export const SLIDERS: Record<SliderKey, Slider> = TABLE

export const SLIDER_KEYS = Object.keys(SLIDERS) as SliderKey[]

/** First gear to tenth. */
export const GEAR_KEYS = SLIDER_KEYS.filter((key) => /^gear\d/.test(key))

/** Tells a slider's key from the other fields of a readout. */
export const isSliderKey = (key: string): key is SliderKey => (SLIDER_KEYS as string[]).includes(key)

/** A page's sliders, top to bottom. */
export const slidersOn = (page: TuningPage): SliderKey[] => SLIDER_KEYS.filter((key) => SLIDERS[key].page === page)

/** A slider's scale. One that has a quantity needs its unit. */
export const scaleOf = (key: SliderKey, unit?: Unit): Scale => {
  const found = SLIDERS[key].scale ?? (unit && UNIT_SCALES[unit])
  if (!found) {
    throw new Error(`${key} has no scale in ${unit ?? 'a missing unit'}`)
  }
  return found
}
