import { SLIDER_KEYS, SLIDERS, type BySlider, type SliderKey } from '@ctc/contract'
import { sliderRange, snapValue } from '@ctc/tuning'
import type { CarHistory, RunRecord } from '../history'

export type CrewChiefKey = 'GEAR_SET' | 'FINAL_DRIVE' | 'FIRST_GEAR' | 'LAUNCH_PRESSURE'

export type SymptomKey
  = | 'UNDERSTEER'
    | 'OVERSTEER'
    | 'EXIT_SPIN'
    | 'FRONT_LOCKS'
    | 'REAR_LOCKS'
    | 'BOTH_LOCK'
    | 'FRONT_BOTTOMS'
    | 'REAR_BOTTOMS'
    | 'OUT_OF_GEARS'
    | 'SPINS'
    | 'SHALLOW_SLIDES'
    | 'SHORT_SLIDES'
    | 'LIMITER_IN_SLIDES'

/** A change to make. */
export interface Advice {
  key: CrewChiefKey | SymptomKey
  /** What sets it up, in the setup's own units. Never empty, locked or out of range. */
  values: BySlider<number>
  /** The simulated gain, which is an estimate. Only the crew chief claims one. */
  gainS?: number
}

/** How far to move a slider from where it is. */
export type Nudge = (value: number) => number

const keysOf = (values: BySlider<unknown>) => SLIDER_KEYS.filter((key) => key in values)

/** Where some nudges put the sliders. One that is locked, unread, at its end or of a guessed range is left out. */
export const nudged = ({ setup, unitSystem }: CarHistory, nudges: BySlider<Nudge>): BySlider<number> => {
  const values: BySlider<number> = {}
  for (const key of keysOf(nudges)) {
    const from = setup.values[key]
    const wanted = from === undefined ? undefined : nudges[key]?.(from)
    if (
      from === undefined
      || wanted === undefined
      || setup.locked.includes(key)
      || sliderRange(setup, key, unitSystem).flagged
    ) {
      continue
    }
    const to = snapValue(setup, key, wanted, unitSystem)
    if ((to - from) * (wanted - from) > 0) {
      values[key] = to
    }
  }
  return values
}

const direction = (key: SliderKey, from: BySlider<number>, to: BySlider<number>) =>
  Math.sign((to[key] ?? NaN) - (from[key] ?? NaN))

/** Whether some values would move a slider back against advice that the player took after one of these runs. */
export const undoesAdvice = (values: BySlider<number>, current: BySlider<number>, runs: RunRecord[]): boolean =>
  runs.some((run) =>
    run.advised?.some((earlier) =>
      keysOf(values).some((key) => {
        const advised = direction(key, run.values, earlier.values)
        return (
          advised !== 0
          && direction(key, run.values, current) === advised
          && direction(key, current, values) === -advised
        )
      }),
    ),
  )

const isGearing = ({ values }: Advice) => keysOf(values).some((key) => SLIDERS[key].page === 'gearing')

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
