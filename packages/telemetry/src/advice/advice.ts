import { SLIDER_KEYS, SLIDERS, type BySlider, type SliderKey } from '@ctc/contract'
import type { RunRecord } from '../history'
import type { MeasuredSymptom } from './diagnosis'

export type CrewChiefKey = 'GEAR_SET' | 'FINAL_DRIVE' | 'FIRST_GEAR' | 'LAUNCH_PRESSURE'

/** A change to make. */
export interface Advice {
  key: CrewChiefKey | MeasuredSymptom
  /**
   * The sliders that it moves, in the setup's own units, and never locked or out of range. It is empty for gearing that
   * cannot be put in numbers until the Gearing tab has been shot.
   */
  values: BySlider<number>
  /** Without values: how many times its present value one slider should be. */
  scaled?: { field: SliderKey, factor: number }
  /** The simulated gain, which is an estimate. Only the crew chief claims one. */
  gainS?: number
}

/** The sliders that have an entry, in the game's order. */
export const slidersIn = (values: BySlider<unknown>): SliderKey[] => SLIDER_KEYS.filter((key) => key in values)

const direction = (key: SliderKey, from: BySlider<number>, to: BySlider<number>) =>
  Math.sign((to[key] ?? NaN) - (from[key] ?? NaN))

/** Whether some values would move a slider back against advice that the player took after one of these runs. */
export const undoesAdvice = (values: BySlider<number>, current: BySlider<number>, runs: RunRecord[]): boolean =>
  runs.some((run) => run.advised?.some((earlier) => slidersIn(values).some((key) => {
    const advised = direction(key, run.values, earlier)
    const wasTaken = advised !== 0 && direction(key, run.values, current) === advised
    return wasTaken && direction(key, current, values) === -advised
  })))

/** Whether a change moves the final drive or a gear. */
export const isGearing = ({ values }: Advice): boolean =>
  slidersIn(values).some((key) => SLIDERS[key].page === 'gearing')

/**
 * Ranked changes as one set of values. Gearing changes are alternatives, so only the first counts, as does the first
 * claim on any slider.
 */
export const combineAdvice = (changes: Advice[]): BySlider<number> => {
  const gearing = changes.find(isGearing)
  return changes
    .filter((advice) => advice === gearing || !isGearing(advice))
    .reduce((all, { values }) => ({ ...values, ...all }), {})
}
