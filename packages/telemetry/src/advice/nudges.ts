import { SLIDERS, type BySlider, type SliderKey, type TuningPage } from '@ctc/contract'
import { sliderRange, snapValue, type SetupState } from '@ctc/tuning'
import { uniq } from 'es-toolkit'
import type { CarHistory } from '../history'

/** How far to move each of some sliders from where it is, the most useful first. */
export type Nudges = BySlider<(value: number) => number>

/** With more at once, the player could not tell which one helped. */
const MAX_SLIDERS = 2

const unlockedIn = (nudges: Nudges, { locked }: SetupState) =>
  (Object.keys(nudges) as SliderKey[]).filter((key) => !locked.includes(key))

/**
 * Where the first two nudges that can be made put their sliders. None moves past its end, or within a guessed range.
 */
export const nudged = (
  { setup, unitSystem }: Pick<CarHistory, 'setup' | 'unitSystem'>,
  nudges: Nudges,
): BySlider<number> => {
  const moves = unlockedIn(nudges, setup).flatMap((key) => {
    const from = setup.values[key]
    const wanted = from === undefined ? undefined : nudges[key]?.(from)
    if (from === undefined || wanted === undefined || sliderRange(setup, key, unitSystem).flagged) {
      return []
    }
    const to = snapValue(setup, key, wanted, unitSystem)
    return (to - from) * (wanted - from) > 0 ? [[key, to] as const] : []
  })
  return Object.fromEntries(moves.slice(0, MAX_SLIDERS))
}

/** The tabs to shoot before some nudges can be made. */
export const unreadPages = (setup: SetupState, nudges: Nudges): TuningPage[] =>
  uniq(unlockedIn(nudges, setup).filter((key) => setup.values[key] === undefined).map((key) => SLIDERS[key].page))
