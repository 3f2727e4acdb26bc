import { useState } from 'react'
import { errorText, parseField, STRIP_RANGE_M } from '@ctc/tuning'
import NumberField from '@/components/NumberField'
import { t } from '@/lang/i18n'

interface StripFieldProps {
  stripM: number
  onChange: (stripM: number) => unknown
}

/** The custom strip's length. A valid one takes effect as it is typed. */
const StripField = ({ stripM, onChange }: StripFieldProps) => {
  const [text, setText] = useState(String(stripM))
  const parsed = parseField('stripM', text)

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
      unit="m"
      help={t('STRIP_HELP', { ...STRIP_RANGE_M })}
      error={'error' in parsed ? `${errorText(parsed.error, t)} ${t('STRIP_KEPT', { stripM })}` : undefined}
      value={text}
      onChangeText={change}
    />
  )
}

export default StripField
