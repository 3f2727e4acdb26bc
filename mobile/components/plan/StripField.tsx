import { useState } from 'react'
import { errorText, parseField, STRIP_RANGE_M } from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { formatMeasure } from '@/utils/measures'

interface StripFieldProps {
  stripM: number
  onChange: (stripM: number) => unknown
}

/** The custom strip's length. A valid one takes effect as it is typed. */
const StripField = ({ stripM, onChange }: StripFieldProps) => {
  const [text, setText] = useState(String(stripM))
  const parsed = parseField('stripM', text)
  const { unitSystem } = usePreferences()
  // The other strips are named in feet, so a player may well type 1320.
  const feet = unitSystem === 'imperial' && 'value' in parsed && formatMeasure(parsed.value, 'distance', unitSystem)

  const change = (next: string) => {
    setText(next)
    const typed = parseField('stripM', next)
    if ('value' in typed) {
      onChange(typed.value)
    }
  }

  return (
    <NumberField
      label={t('STRIP_LABEL')}
      unit={feet ? t('STRIP_IN_FEET', { feet }) : 'm'}
      help={t('STRIP_HELP', { ...STRIP_RANGE_M })}
      error={'error' in parsed ? `${errorText(parsed.error, t)} ${t('STRIP_KEPT', { stripM })}` : undefined}
      value={text}
      onChangeText={change}
    />
  )
}

export default StripField
