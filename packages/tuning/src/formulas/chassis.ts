import { type BySlider, convertUnit, fromSi, isSliderKey, type Range, type SliderKey, SLIDERS } from '@ctc/contract'
import type { Target } from '../changes'
import { clampTo, positionIn, TRACK } from '../numbers'
import { nearestStop } from '../ranges/knobStops'
import { springRule } from '../ranges/springRule'
import type { Tracks } from '../ranges/track'
import type { CarFigures, SetupState, Units } from '../setup/types'
import type { Recipe } from '../styles/recipe'
import { turnDial } from './dials'
import { pressureShiftPsi } from './tires'

/**
 * The textbook (2π)² puts every car at the bottom of the game's slider; this much more lands among the game's own
 * defaults.
 */
const SPRING_CONSTANT = 2.25 * (2 * Math.PI) ** 2

/** What race brakes start from. FH5's balance label is reported to be reversed, and the middle is right either way. */
const STOCK_BRAKES = { brakeBalance: 50, brakePressure: 100 }

/** A car with its weight at the back turns well without help, so the bars' rearward offset fades over this range. */
const OFFSET_FRONT_PCT: Range = { min: 40, max: 50 }

const AXLES = [
  {
    side: 'front',
    spring: 'springFront',
    rebound: 'reboundFront',
    bump: 'bumpFront',
    aero: 'aeroFront',
    wing: 'frontAero',
  },
  { side: 'rear', spring: 'springRear', rebound: 'reboundRear', bump: 'bumpRear', aero: 'aeroRear', wing: 'rearAero' },
] as const
type Axle = typeof AXLES[number]

export interface ChassisInput {
  setup: SetupState
  recipe: Recipe
  units: Required<Units>
  tracks: Tracks
}

const dialTarget = (field: SliderKey, value: number, { setup, recipe, units }: ChassisInput): Target => {
  switch (SLIDERS[field].quantity) {
    case 'pressure':
      return { value: convertUnit(value + pressureShiftPsi(recipe, setup.tires), 'psi', units.pressure) }
    case 'height':
    case 'downforce':
      return { position: nearestStop(value).position }
    default:
      return { value }
  }
}

const barTargets = ({ bars }: Recipe, car: CarFigures): BySlider<Target> => {
  const total = turnDial(bars.total, car)
  const offsetPct = turnDial(bars.rearwardPct, car) * clampTo(positionIn(OFFSET_FRONT_PCT, car.frontWeightPct), TRACK)
  const frontShare = (car.frontWeightPct - offsetPct) / 100
  return { antirollFront: { value: total * frontShare }, antirollRear: { value: total * (1 - frontShare) } }
}

const springTarget = (axle: Axle, { setup, recipe, units, tracks }: ChassisInput): Target => {
  const { car } = setup
  const { kind, frontHz, rearHz, downforceStiffening = 0 } = recipe.springs
  const [weightPct, hz] = axle.side === 'front' ? [car.frontWeightPct, frontHz] : [100 - car.frontWeightPct, rearHz]
  const cornerKg = (car.weightKg * weightPct) / 100 / 2
  const downforce = setup.skipped.includes(axle.wing)
    ? 0
    : nearestStop(turnDial(recipe.dials[axle.aero] ?? 0, car)).position
  const rateNPerM = SPRING_CONSTANT * cornerKg * hz ** 2 * (1 + downforceStiffening * downforce)
  // A spring that breaks the weight rule is on some other scale, so only the knob's position carries over.
  return tracks(axle.spring).source === 'placed'
    ? { position: positionIn(springRule(kind, axle.spring, car.weightKg), rateNPerM) }
    : { value: fromSi(rateNPerM, units.springRate) }
}

/** What the style wants of every slider but the gearing's, before ranges and steps. */
export const chassisTargets = (input: ChassisInput): BySlider<Target> => {
  const { setup: { car, values }, recipe } = input
  const targets: BySlider<Target> = {
    ...barTargets(recipe, car),
    brakeBalance: { value: values.brakeBalance ?? STOCK_BRAKES.brakeBalance, optional: true },
    brakePressure: { value: values.brakePressure ?? STOCK_BRAKES.brakePressure, optional: true },
  }
  for (const [field, setting] of Object.entries(recipe.dials)) {
    if (isSliderKey(field)) {
      targets[field] = dialTarget(field, turnDial(setting, car), input)
    }
  }
  for (const axle of AXLES) {
    targets[axle.spring] = springTarget(axle, input)
    targets[axle.bump] = {
      value: turnDial(recipe.dials[axle.rebound] ?? 0, car) * turnDial(recipe.bumpShare[axle.side], car),
    }
  }
  if (car.game === 'fh5') {
    targets.brakeBalance = { ...targets.brakeBalance, value: STOCK_BRAKES.brakeBalance }
  }
  return targets
}
