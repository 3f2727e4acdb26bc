import type { SliderKey, UnitSystem } from '@ctc/contract'
import { type Change, fieldLabel, formatValue, pinnedEnds, type SetupState, sliderRange, targetText } from '@ctc/tuning'
import { t } from '@/lang/i18n'

/** A change's digits, apart from the unit or "out" that follows them in small. One that goes by knob has no `to`. */
export const digitsOf = ({ field, unit, from, to, byKnob }: Change) => {
  const split = (value: number | null) => value === null ? [] : formatValue(field, value, unit, t).split(/[ ()]+/)
  const target = split(byKnob ? null : to)
  return { from: split(from).at(0), to: target.at(0), suffix: target.at(1) }
}

/** A change as a screen reader says it. */
export const spokenChange = (change: Change): string => {
  const { field, from, unit } = change
  const words = { field: fieldLabel(field, t), to: targetText(change, t) }
  return from === null
    ? t('CHANGE_SPOKEN_UNREAD', words)
    : t('CHANGE_SPOKEN', { ...words, from: formatValue(field, from, unit, t) })
}

/** Whether a change rests on a guessed range. The end of a track is the end whatever its number. */
export const restsOnGuess = ({ rangeIsGuess, byKnob, position }: Change): boolean =>
  rangeIsGuess && !(byKnob && (position === 0 || position === 1))

/** The ends that the player pinned for a slider, if any. */
export const pinText = (setup: SetupState, field: SliderKey, unitSystem: UnitSystem): string | undefined => {
  const { unit } = sliderRange(setup, field, unitSystem)
  const ends = unit && pinnedEnds(setup, field, unit)
  return ends && t('PIN_ENDS', { min: formatValue(field, ends.min, unit), max: formatValue(field, ends.max, unit) })
}
