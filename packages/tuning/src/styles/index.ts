import type { BiasKey } from '../model/bias'
import { CROSS_COUNTRY, RALLY } from './dirt'
import { DRAG } from './drag'
import { COMPETITION_DRIFT, DRIFT } from './drift'
import type { TuneStyle } from './names'
import type { Recipe } from './recipe'
import { BALANCED, HANDLING, TOP_SPEED } from './road'

export const RECIPES: Record<TuneStyle, Recipe> = {
  dragQuarter: DRAG,
  dragHalf: DRAG,
  dragMile: DRAG,
  dragCustom: DRAG,
  topSpeed: TOP_SPEED,
  balanced: BALANCED,
  handling: HANDLING,
  drift: DRIFT,
  compDrift: COMPETITION_DRIFT,
  rally: RALLY,
  crossCountry: CROSS_COUNTRY,
}

/** The preferences that bear on a style. */
export const biasKeysOf = (style: TuneStyle): BiasKey[] => RECIPES[style].biasKeys
