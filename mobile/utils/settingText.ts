import type { SliderKey } from '@ctc/contract'
import { formatValue, knobText, type SliderSetting } from '@ctc/tuning'
import { t } from '@/lang/i18n'

/** A setting's value, or else its knob's place. Undefined if it has neither. */
export const settingText = (field: SliderKey, { value, unit, position }: SliderSetting = {}): string | undefined => {
  if (value !== undefined) {
    return formatValue(field, value, unit, t)
  }
  return position === undefined ? undefined : knobText(position, t)
}
