import { toSi } from '@ctc/contract'
import type { Recipe } from '../styles/recipe'
import type { SetupState } from '../setup/types'
import type { EngineFacts } from '../types'
import { usableSpread } from './spacing'
import { estimateLaunchG, estimateTopSpeedMs, firstGearSpeedMs, trapSpeedMs } from './speeds'

/** Top gear meets its target at this share of the limiter. */
const TARGET_SHARE_OF_LIMITER = 0.98

/** Loose ground and slides hold even the strongest car to about this, before the style's own share. */
const LOOSE_TOP_SPEED_MS = toSi(330, 'km/h')
/** They also keep a car under its panel figure, when that is low for its power. */
const LOOSE_SHARE_OF_PANEL = 0.92

/**
 * Away from a strip, first gear must also pull out of a hairpin, so it is at least this many times as short as top
 * gear.
 */
const LEAST_CORNERING_SPREAD = 2.8

/** An engine whose torque peaks at the limiter would otherwise ask for gears that are all the same. */
const NARROWEST_TORQUE_STEP = 1.06

export interface GearingInput {
  setup: SetupState
  recipe: Recipe
  stripM?: number
  engine: EngineFacts
}

/** What the gears should do, whatever their ratios. */
export interface Aim {
  /** Top gear's speed at the limiter. */
  limiterSpeedMs: number
  /** First gear's ratio over top gear's. */
  spread: number
  /** The widest step that keeps the revs at or above peak torque after a shift. */
  widestStep: number
}

const targetSpeedMs = ({ setup: { car, build }, recipe, stripM }: GearingInput, launchG: number): number => {
  const topSpeedMs = build.topSpeedMs ?? estimateTopSpeedMs(car)
  if (stripM !== undefined) {
    return trapSpeedMs(car, stripM, topSpeedMs, launchG)
  }
  const { topSpeedShare, slideKmh = 0 } = recipe.gearing
  if (topSpeedShare === 1) {
    return topSpeedMs
  }
  // From power, not from the panel: this gearing will cap the panel's figure, and a new shot must give the same target.
  const looseMs = topSpeedShare * Math.min(estimateTopSpeedMs(car), LOOSE_TOP_SPEED_MS)
  return Math.min(Math.max(looseMs, toSi(slideKmh, 'km/h')), LOOSE_SHARE_OF_PANEL * topSpeedMs)
}

/** The speeds that a style's gearing aims for on this car. */
export const aimOf = (input: GearingInput, count: number): Aim => {
  const { setup: { car }, recipe, stripM, engine: { limiterRpm, peakTorqueRpm, launchGripG } } = input
  const isDrag = stripM !== undefined
  const launchG = isDrag && launchGripG ? launchGripG : estimateLaunchG(car, recipe.gearing.grip)
  const limiterSpeedMs = targetSpeedMs(input, launchG) / TARGET_SHARE_OF_LIMITER
  return {
    limiterSpeedMs,
    spread: usableSpread(
      Math.max(limiterSpeedMs / firstGearSpeedMs(car, launchG), isDrag ? 1 : LEAST_CORNERING_SPREAD),
      count,
    ),
    widestStep:
      isDrag && limiterRpm && peakTorqueRpm ? Math.max(NARROWEST_TORQUE_STEP, limiterRpm / peakTorqueRpm) : Infinity,
  }
}
