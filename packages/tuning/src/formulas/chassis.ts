import { type BySlider, convertUnit, isSliderKey, type SliderKey, SLIDERS } from '@ctc/contract'
import type { Bias } from '../model/bias'
import { nearestStop } from '../model/knobStops'
import type { SetupState, Units } from '../model/types'
import type { Tracks } from '../ranges/track'
import type { Recipe } from '../styles/recipe'
import type { Target } from '../targets/changes'
import { turnDial } from './dials'
import { pressureShiftPsi } from './tires'

/** What race brakes start from. */
const STOCK_BRAKES = { brakeBalance: 50, brakePressure: 100 }

export interface ChassisInput {
  setup: SetupState
  recipe: Recipe
  /** Only the preferences that the style has a use for. */
  bias: Bias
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

/** What the style's dials want of their sliders, before ranges and steps. */
export const dialTargets = (input: ChassisInput): BySlider<Target> => {
  const { setup: { car, values }, recipe } = input
  const targets: BySlider<Target> = {
    brakeBalance: { value: values.brakeBalance ?? STOCK_BRAKES.brakeBalance, optional: true },
    brakePressure: { value: values.brakePressure ?? STOCK_BRAKES.brakePressure, optional: true },
  }
  for (const [field, setting] of Object.entries(recipe.dials)) {
    // FH5's label for brake balance is reported to be reversed, so any move may be the wrong way.
    if (isSliderKey(field) && !(field === 'brakeBalance' && car.game === 'fh5')) {
      targets[field] = dialTarget(field, turnDial(setting, car), input)
    }
  }
  return targets
}
