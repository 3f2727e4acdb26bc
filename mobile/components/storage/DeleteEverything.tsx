import { useState } from 'react'
import ActionButton from '@/components/ui/ActionButton'
import { t } from '@/lang/i18n'
import * as StorageService from '@/services/StorageService'
import DeletePrompt from './DeletePrompt'

const DeleteEverything = ({ onDeleted }: { onDeleted: () => void }) => {
  const [asking, setAsking] = useState(false)

  return (
    <>
      <ActionButton small kind="danger" label={t('ERASE_ALL')} onPress={() => setAsking(true)} />
      {asking && (
        <DeletePrompt
          title={t('ERASE_ALL_QUESTION')}
          message={t('ERASE_ALL_DETAIL')}
          confirmLabel={t('ERASE_ALL_CONFIRM')}
          remove={StorageService.removeEverything}
          onClose={() => setAsking(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  )
}

export default DeleteEverything
