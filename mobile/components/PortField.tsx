import { useState } from 'react'
import NumberField from '@/components/NumberField'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { PORT_RANGE, portSchema } from '@/services/PreferencesService'

/** The telemetry port. A valid number takes effect as it is typed. */
const PortField = () => {
  const { port, update } = usePreferences()
  const [typed, setTyped] = useState<{ text: string, port: number }>()
  // Another control may have changed the port since.
  const text = typed?.port === port ? typed.text : String(port)

  const change = (next: string) => {
    const valid = portSchema.safeParse(next).data
    setTyped({ text: next, port: valid ?? port })
    if (valid) {
      void update({ port: valid })
    }
  }

  return (
    <NumberField
      label={t('PORT_LABEL')}
      help={t('PORT_HELP')}
      error={portSchema.safeParse(text).success ? undefined : t('PORT_INVALID', { ...PORT_RANGE, port })}
      keyboardType="number-pad"
      value={text}
      onChangeText={change}
    />
  )
}

export default PortField
