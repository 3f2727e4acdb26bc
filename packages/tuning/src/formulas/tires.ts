import type { Tires } from '@ctc/contract'
import type { CarFigures } from '../model/types'
import { USUAL_GRIP_G } from '../simulator/carModel'
import type { Recipe, Surface } from '../styles/recipe'

interface Behaviour {
  /** Against sport tires on tarmac, and rally tires on loose ground. A softer carcass wants less. */
  psi: number
  /** At a launch, against sport tires on tarmac. */
  grip: number
}

/** The guides give the pressures' order and bands. The grips are estimates, but for loose ground's 0.6. */
const COMPOUNDS: Record<Tires, Record<Surface, Behaviour>> = {
  offroad: { tarmac: { psi: -1.5, grip: 0.85 }, loose: { psi: -7.5, grip: 0.85 } },
  snow: { tarmac: { psi: -1.5, grip: 0.8 }, loose: { psi: 0, grip: 0.7 } },
  rally: { tarmac: { psi: -1, grip: 0.95 }, loose: { psi: 0, grip: 0.8 } },
  vintage: { tarmac: { psi: -1, grip: 0.8 }, loose: { psi: 0, grip: 0.55 } },
  street: { tarmac: { psi: -0.5, grip: 0.9 }, loose: { psi: 0.5, grip: 0.6 } },
  drift: { tarmac: { psi: 0, grip: 0.92 }, loose: { psi: 1, grip: 0.55 } },
  drag: { tarmac: { psi: 0, grip: 1.3 }, loose: { psi: 1, grip: 0.5 } },
  sport: { tarmac: { psi: 0, grip: 1 }, loose: { psi: 1, grip: 0.6 } },
  semiSlick: { tarmac: { psi: 0.5, grip: 1.08 }, loose: { psi: 1.5, grip: 0.55 } },
  slick: { tarmac: { psi: 1, grip: 1.16 }, loose: { psi: 2, grip: 0.5 } },
}

/** The driven axle's share of the weight on the cars whose launches gave the usual grip. */
const USUAL_DRIVEN_PCT = { FWD: 61, RWD: 49 }

const behaviourOf = ({ surface, usualTires }: Recipe, tires = usualTires): Behaviour => COMPOUNDS[tires][surface]

/** How far a compound moves the pressures from those that the style gives its usual tires. */
export const pressureShiftPsi = (recipe: Recipe, tires?: Tires): number =>
  behaviourOf(recipe, tires).psi - behaviourOf(recipe).psi

/** The acceleration in g that the driven tires allow on the style's ground. */
export const launchGripG = ({ drivetrain, frontWeightPct }: CarFigures, recipe: Recipe, tires?: Tires): number => {
  const drivenPct = drivetrain === 'FWD' ? frontWeightPct : 100 - frontWeightPct
  const load = drivetrain === 'AWD' ? 1 : drivenPct / USUAL_DRIVEN_PCT[drivetrain]
  return USUAL_GRIP_G[drivetrain] * load * behaviourOf(recipe, tires).grip
}
