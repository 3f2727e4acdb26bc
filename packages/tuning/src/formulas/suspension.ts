import { type BySlider, fromSi, type Range } from '@ctc/contract'
import { nearestStop } from '../model/knobStops'
import { clampTo, positionIn, TRACK } from '../model/numbers'
import type { CarFigures } from '../model/types'
import { springRule } from '../ranges/springRule'
import type { Target } from '../targets/changes'
import type { RollSetup } from './balanceModel'
import type { ChassisInput } from './chassis'
import { turnDial } from './dials'

/**
 * The textbook (2π)² puts every car at the bottom of the game's slider; this much more lands among the game's own
 * defaults.
 */
const SPRING_CONSTANT = 2.25 * (2 * Math.PI) ** 2
/** Two steps either way keep a road tune within the guides' frequencies. */
const HZ_SHARE_PER_STIFFNESS = 0.04

/** At full lean each spring has moved by this share, and so has each bar of a style that sets no limits for them. */
const FULL_LEAN = { spring: 0.15, bar: 0.4 }

const FADING_FRONT_PCT: Range = { min: 40, max: 50 }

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

/** How much help to turn the car gets, from 1 down to 0: one with its weight at the back turns well without any. */
export const turningHelpOf = ({ frontWeightPct }: CarFigures): number =>
  clampTo(positionIn(FADING_FRONT_PCT, frontWeightPct), TRACK)

const springNPerM = (axle: Axle, { setup: { car, skipped }, recipe, bias }: ChassisInput): number => {
  const { frontHz, rearHz, downforceStiffening = 0 } = recipe.springs
  const [weightPct, hz] = axle.side === 'front' ? [car.frontWeightPct, frontHz] : [100 - car.frontWeightPct, rearHz]
  const cornerKg = (car.weightKg * weightPct) / 100 / 2
  const downforce = skipped.includes(axle.wing) ? 0 : nearestStop(turnDial(recipe.dials[axle.aero] ?? 0, car)).position
  const driversHz = hz * (1 + HZ_SHARE_PER_STIFFNESS * (bias.stiffness ?? 0))
  return SPRING_CONSTANT * cornerKg * driversHz ** 2 * (1 + downforceStiffening * downforce)
}

/**
 * The style's bars and springs at any lean. At 0 they follow the weight. Toward 1 the front softens and the rear
 * stiffens, so that the car turns more, and bars and springs reach their limits together. Toward −1 it turns less.
 */
export const leaningOf = (input: ChassisInput): (lean: number) => RollSetup => {
  const { setup: { car }, recipe: { bars, mechBalance } } = input
  const total = turnDial(bars.total, car)
  const frontShare = (car.frontWeightPct - turnDial(bars.rearwardPct, car) * turningHelpOf(car)) / 100
  const limits = mechBalance?.bars[car.drivetrain]
  const limited = (bar: number) => (limits ? clampTo(bar, limits) : bar)
  const [front, rear] = [total * frontShare, total * (1 - frontShare)].map(limited)
  const { min, max } = limits ?? { min: front * (1 - FULL_LEAN.bar), max: rear * (1 + FULL_LEAN.bar) }
  const [springFront, springRear] = AXLES.map((axle) => springNPerM(axle, input))
  return (lean) => ({
    antirollFront: limited(front + lean * (min - front)),
    antirollRear: limited(rear + lean * (max - rear)),
    springFront: springFront * (1 - lean * FULL_LEAN.spring),
    springRear: springRear * (1 + lean * FULL_LEAN.spring),
  })
}

/** Bars and springs as targets. A spring that breaks the weight rule is on another scale, so it goes by its knob. */
export const rollTargets = ({ setup, recipe, units, tracks }: ChassisInput, roll: RollSetup): BySlider<Target> => ({
  antirollFront: { value: roll.antirollFront },
  antirollRear: { value: roll.antirollRear },
  ...Object.fromEntries(AXLES.map(({ spring }) => [
    spring,
    tracks(spring).source === 'placed'
      ? { position: positionIn(springRule(recipe.springs.kind, spring, setup.car.weightKg), roll[spring]) }
      : { value: fromSi(roll[spring], units.springRate) },
  ])),
})

/** Dampers for springs that differ from the style's `usual` ones. The same damping ratio goes by the rate's root. */
export const damperTargets = (
  { setup: { car }, recipe }: ChassisInput,
  springs: BySlider<number>,
  usual: RollSetup,
): BySlider<Target> => Object.fromEntries(AXLES.flatMap(({ side, spring, rebound, bump }) => {
  const stiffening = (springs[spring] ?? usual[spring]) / usual[spring]
  const value = turnDial(recipe.dials[rebound] ?? 0, car) * Math.sqrt(stiffening)
  return [[rebound, { value }], [bump, { value: value * turnDial(recipe.bumpShare[side], car) }]]
}))
