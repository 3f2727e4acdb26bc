import { useEffect, useEffectEvent, useState } from 'react'
import NumberField from '@/components/NumberField'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { parsePort, PORT_RANGE } from '@/services/PreferencesService'

/** The telemetry port. It is saved on Done or on leaving the field, since 7000 may be only the start of 70000. */
const PortField = () => {
  const { port, update } = usePreferences()
  const [edit, setEdit] = useState<{ text: string, replaces: number, refused?: boolean }>()
  // Another control may have changed the port since.
  const typed = edit?.replaces === port ? edit : undefined

  const save = () => {
    const valid = typed && parsePort(typed.text)
    setEdit(typed && !valid ? { ...typed, refused: true } : undefined)
    if (valid) {
      void update({ port: valid })
    }
  }

  // A field that closes with its screen hears no blur.
  const saveOnClosing = useEffectEvent(save)
  useEffect(() => () => saveOnClosing(), [])

  return (
    <NumberField
      label={t('PORT_LABEL')}
      help={t('PORT_HELP')}
      error={typed?.refused ? t('PORT_INVALID', { ...PORT_RANGE, port }) : undefined}
      keyboardType="number-pad"
      value={typed?.text ?? String(port)}
      onChangeText={(text) => setEdit({ text, replaces: port })}
      onSubmitEditing={save}
      onBlur={save}
    />
  )
}

export default PortField
