import { useState } from 'react'
import IconAction from '@/components/ui/IconAction'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'

interface DeleteRunProps {
  onDelete: () => Promise<void>
}

/** The top bar's bin, which asks first. */
const DeleteRun = ({ onDelete }: DeleteRunProps) => {
  const [asking, setAsking] = useState(false)
  const close = () => setAsking(false)

  return (
    <>
      <IconAction icon="delete-outline" label={t('RUN_DELETE')} onPress={() => setAsking(true)} />
      {asking && (
        <Prompt
          destructive
          title={t('RUN_DELETE_QUESTION')}
          message={t('RUN_DELETE_DETAIL')}
          confirmLabel={t('RUN_DELETE_CONFIRM')}
          onConfirm={() => onDelete().then(close)}
          onCancel={close}
        />
      )}
    </>
  )
}

export default DeleteRun
