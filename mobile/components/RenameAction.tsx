import { useState } from 'react'
import Field from '@/components/ui/Field'
import IconAction from '@/components/ui/IconAction'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'
import { trySaving } from '@/utils/toasts'

/** Two lines of the top bar. */
const LONGEST_NAME = 60

interface RenameActionProps {
  label: string
  title: string
  name: string
  /** What a blank name brings back. */
  usualName: string
  color?: string
  save: (name: string) => Promise<unknown>
}

/** A button that asks for the player's own name for something. */
const RenameAction = ({ label, title, name, usualName, color, save }: RenameActionProps) => {
  const [typed, setTyped] = useState<string>()

  const submit = async (text: string) => {
    if (await trySaving(() => save(text === usualName ? '' : text))) {
      setTyped(undefined)
    }
  }

  return (
    <>
      <IconAction icon="edit" color={color} label={label} onPress={() => setTyped(name)} />
      {typed !== undefined && (
        <Prompt
          title={title}
          confirmLabel={t('RENAME_SAVE')}
          onConfirm={() => submit(typed)}
          onCancel={() => setTyped(undefined)}
        >
          <Field
            autoFocus
            selectTextOnFocus
            label={t('RENAME_LABEL')}
            help={t('RENAME_HELP', { name: usualName })}
            maxLength={LONGEST_NAME}
            returnKeyType="done"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => void submit(typed)}
          />
        </Prompt>
      )}
    </>
  )
}

export default RenameAction
