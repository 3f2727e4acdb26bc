import {
  type BySlider,
  DEFAULT_UNITS,
  type Drivetrain,
  GEAR_KEYS,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  slidersOn,
  type Unit,
  type UnitSystem,
} from '@ctc/contract'
import type { SetupState, Units } from './types'

/** Most cars have six, so that is assumed of an unlisted car until the Gearing page is seen. */
export const USUAL_GEAR_COUNT = 6
/** Nearly every car with fewer is electric. */
export const FEWEST_ENGINE_GEARS = 3

const FRONT_DIFF: SliderKey[] = ['diffFrontAccel', 'diffFrontDecel']
const REAR_DIFF: SliderKey[] = ['diffRearAccel', 'diffRearDecel']
const DIFFS: Record<Drivetrain, SliderKey[]> = { FWD: FRONT_DIFF, RWD: REAR_DIFF, AWD: slidersOn('diff') }

/** Whether the slider is a spring's rate, whose ends follow the car's weight. */
export const isSpring = (field: SliderKey): boolean => SLIDERS[field].quantity === 'springRate'

/** The sliders that such a car has, in the game's order. */
export const slidersOf = (drivetrain: Drivetrain, gearCount = USUAL_GEAR_COUNT): SliderKey[] =>
  SLIDER_KEYS.filter((field) =>
    SLIDERS[field].page === 'diff' ? DIFFS[drivetrain].includes(field) : GEAR_KEYS.indexOf(field) < gearCount,
  )

/** The number of the highest gear among these sliders, or 0. */
export const highestGear = (fields: string[]): number =>
  Math.max(0, ...GEAR_KEYS.map((gear, index) => (fields.includes(gear) ? index + 1 : 0)))

/** How many gears the tune is for. Until their count is sure, that is at least as many as were seen. */
export const gearCountOf = ({ gearCount, stock, sources }: SetupState): number => gearCount
  ?? Math.max(highestGear(Object.keys(sources)), stock?.gears ?? (stock?.electric ? 1 : USUAL_GEAR_COUNT))

/** Whether neither a shot, the player nor the car list tells how many gears the car has. */
export const isGearCountAssumed = ({ gearCount, stock }: SetupState): boolean =>
  (gearCount ?? stock?.gears) === undefined && !stock?.electric

/** Whether some gears' ratios are known, but not how many follow them. */
export const isGearboxPartlySeen = ({ gearCount, values }: SetupState): boolean =>
  gearCount === undefined && GEAR_KEYS.some((gear) => values[gear] !== undefined)

/** Whether the car has an electric motor. A listed one with a whole gearbox has had an engine swap. */
export const isElectric = (setup: SetupState): boolean =>
  gearCountOf(setup) < FEWEST_ENGINE_GEARS && setup.stock?.electric !== false

/** The slider of the car's top gear. */
export const topGearOf = (setup: SetupState): SliderKey => GEAR_KEYS[gearCountOf(setup) - 1]

/** The gears' ratios from first upward, as far as they are known without a gap. */
export const gearRatios = (values: BySlider<number>): number[] => {
  const ratios: number[] = []
  for (const gear of GEAR_KEYS) {
    const ratio = values[gear]
    if (ratio === undefined) {
      break
    }
    ratios.push(ratio)
  }
  return ratios
}

/** The padlocks to expect after a drivetrain swap: a differential that was locked is locked on the new axle too. */
export const locksAfterSwap = (locked: SliderKey[], drivetrain: Drivetrain): SliderKey[] => {
  const lockedRows = locked.filter((field) => SLIDERS[field].page === 'diff').map((field) => SLIDERS[field].row)
  const staysLocked = (field: SliderKey) =>
    field === 'diffCenterBalance' ? lockedRows.length > 0 : lockedRows.includes(SLIDERS[field].row)
  return [...locked.filter((field) => SLIDERS[field].page !== 'diff'), ...DIFFS[drivetrain].filter(staysLocked)]
}

/** Whether a shot or the player has shown that the slider moves. */
export const isSeen = (setup: SetupState, field: SliderKey): boolean => setup.sources[field] !== undefined

/** The game's own units where they were seen, and those of Settings elsewhere. */
export const resolveUnits = (units: Units, unitSystem: UnitSystem): Required<Units> => ({
  ...DEFAULT_UNITS[unitSystem],
  ...units,
})

/** A slider's unit, if it has one. */
export const unitOf = (units: Units, field: SliderKey): Unit | undefined => {
  const { quantity } = SLIDERS[field]
  return quantity && units[quantity]
}

/** A copy with only the sliders that pass. */
export const filterSliders = <T>(source: BySlider<T>, keep: (field: SliderKey) => boolean): BySlider<T> =>
  Object.fromEntries(
    SLIDER_KEYS.filter((field) => source[field] !== undefined && keep(field)).map((field) => [field, source[field]]),
  )
