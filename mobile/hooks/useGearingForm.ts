import { useState } from 'react'
import { type BySlider, GEAR_KEYS, type SliderKey } from '@ctc/contract'
import { type Gearing, errorText, fieldLabel, formatValue, gearRatios, parseField } from '@ctc/tuning'
import { t } from '@/lang/i18n'

export interface GearingForm {
  /** A field with an error keeps its starting value here. */
  gearing: Gearing
  errors: BySlider<string>
  textOf: (key: SliderKey) => string
  type: (key: SliderKey, text: string) => void
}

/**
 * Ratios as the player types them, checked by the rules of the game's own sliders. Each gear must be taller than the
 * last.
 */
export const useGearingForm = (start: Gearing): GearingForm => {
  const [texts, setTexts] = useState<BySlider<string>>({})
  const gearing = { ...start }
  const errors: BySlider<string> = {}

  for (const key of Object.keys(texts) as SliderKey[]) {
    const parsed = parseField(key, texts[key])
    if ('error' in parsed) {
      errors[key] = errorText(parsed.error, t)
    } else {
      gearing[key] = Number(formatValue(key, parsed.value))
    }
  }

  const gears = gearRatios(gearing)
  gears.slice(1).forEach((ratio, index) => {
    const key = GEAR_KEYS[index + 1]
    if (ratio >= gears[index] && !errors[GEAR_KEYS[index]]) {
      errors[key] ??= t('INPUT_GEAR_ORDER', { field: fieldLabel(key, t), before: formatValue(key, gears[index]) })
    }
  })

  return {
    gearing,
    errors,
    textOf: (key) => texts[key] ?? formatValue(key, start[key] ?? 0),
    type: (key, text) => setTexts((typed) => ({ ...typed, [key]: text })),
  }
}
