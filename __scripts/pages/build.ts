import {
  type BySlider,
  type Drivetrain,
  type Game,
  GEAR_KEYS,
  KG_PER_LB,
  KW_PER_HP,
  KW_PER_PS,
  type Range,
  type Unit,
} from '@ctc/contract'

export interface CarName {
  year: number
  make: string
  model: string
}

/** One slider's state. A locked one has a value too, which only the gear graph gives away. */
export interface Setting {
  value: number
  unit?: Unit
  range: Range
  locked: boolean
  /** Set where the page prints other decimals than players describe. */
  decimals?: number
}

export const KW_PER_POWER_UNIT = { hp: KW_PER_HP, kW: 1, PS: KW_PER_PS }
export const KG_PER_WEIGHT_UNIT = { lb: KG_PER_LB, kg: 1 }

/** Everything that the ten pages say about one car, in the units that they print. */
export interface Build {
  car: CarName
  game: Game
  piValue: number
  drivetrain: Drivetrain
  power: { value: number, unit: keyof typeof KW_PER_POWER_UNIT }
  weight: { value: number, unit: keyof typeof KG_PER_WEIGHT_UNIT }
  frontWeightPct: number
  /** Only the rows that this car has: its gears and its driven axles. */
  settings: BySlider<Setting>
  speedUnit: 'mph' | 'km/h'
  /** The Performance panel's figure, or what it says while it has none. */
  topSpeed: number | 'SIMULATING...' | 'FAILED!'
  topGearSpeed: number
  /** The last number on the gear graph's speed axis. */
  axisEndSpeed: number
  limiterRpm: number
}

/** A build's power, whichever unit it is printed in. */
export const powerKwOf = ({ power }: Pick<Build, 'power'>): number => power.value * KW_PER_POWER_UNIT[power.unit]

/** A build's weight, whichever unit it is printed in. */
export const weightKgOf = ({ weight }: Pick<Build, 'weight'>): number => weight.value * KG_PER_WEIGHT_UNIT[weight.unit]

/** What FH6's Performance panel prints as Mech. Balance. */
export const mechBalanceOf = ({ frontWeightPct }: Build): number => frontWeightPct / 100

/** Where the knob sits on its track, from 0 to 1. */
export const knobPositionOf = ({ value, range }: Setting): number => (value - range.min) / (range.max - range.min)

/** First gear to top gear. */
export const gearRatiosOf = ({ settings }: Pick<Build, 'settings'>): number[] =>
  GEAR_KEYS.flatMap((key) => settings[key]?.value ?? [])
