import { type FieldKey, scaleOf, type SliderKey, SLIDERS, type Unit } from '@ctc/contract'
import { english, textKey, type Translate } from '../text/english'
import { BIAS_STEPS, type BiasKey } from './bias'
import { nearestStop } from './knobStops'
import type { Change, Note } from './types'

/** A field's name for a player. */
export const fieldLabel = (field: FieldKey | 'stripM' | 'style', t: Translate = english): string =>
  t(textKey('FIELD', field))

/** A slider's value as the game prints it. Toe also says in or out, since guides disagree on its sign. */
export const formatValue = (field: SliderKey, value: number, unit?: Unit, t: Translate = english): string => {
  const { symbol = '', quantity, section } = SLIDERS[field]
  const digits = quantity && !unit ? String(value) : value.toFixed(scaleOf(field, unit).decimals)
  const printed = quantity && unit ? `${digits} ${unit}` : `${digits}${symbol}`
  return section === 'Toe' && value !== 0
    ? t(value < 0 ? 'VALUE_TOE_IN' : 'VALUE_TOE_OUT', { value: printed })
    : printed
}

const BIAS_STEP_NAMES = ['lowest', 'low', 'middle', 'high', 'highest'] as const

/** A step of one of the driver's preferences, in words. */
export const biasText = (key: BiasKey, step = 0, t: Translate = english): string =>
  t(textKey(textKey('BIAS', key), BIAS_STEP_NAMES[BIAS_STEPS.indexOf(step)]))

/** Where to put a knob, in words. */
export const knobText = (position: number, t: Translate = english): string => t(nearestStop(position).phrase)

/** What to set a slider to. Where the range is a guess it leads with the knob, which any car can reach. */
export const targetText = (change: Change, t: Translate = english): string => {
  const { field, to, unit, position, byKnob, nearest, instruction } = change
  if (instruction) {
    return noteText(instruction.note, t)
  }
  if (to === null) {
    return knobText(position, t)
  }
  const value = formatValue(field, to, unit, t)
  if (byKnob) {
    return t('VALUE_BY_KNOB', { knob: knobText(position, t), value })
  }
  return nearest ? t('VALUE_NEAREST', { value }) : value
}

/** A note as a sentence. */
export const noteText = ({ key, params, pages, slider }: Note, t: Translate = english): string => t(key, {
  ...params,
  ...(pages && { pages: pages.map((page) => t(textKey('PAGE', page))).join(', ') }),
  ...(slider && { field: fieldLabel(slider.field, t), knob: knobText(slider.position, t) }),
})
