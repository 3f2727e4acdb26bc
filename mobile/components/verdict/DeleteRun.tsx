import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import DeletePrompt from '@/components/storage/DeletePrompt'
import IconAction from '@/components/ui/IconAction'
import { t } from '@/lang/i18n'
import * as StorageService from '@/services/StorageService'

interface DeleteRunProps {
  runId: string
}

/** The top bar's bin, which asks first and then leaves the verdict. */
const DeleteRun = ({ runId }: DeleteRunProps) => {
  const navigation = useNavigation()
  const [asking, setAsking] = useState(false)

  return (
    <>
      <IconAction icon="delete-outline" label={t('RUN_DELETE')} onPress={() => setAsking(true)} />
      {asking && (
        <DeletePrompt
          title={t('RUN_DELETE_QUESTION')}
          message={t('RUN_DELETE_DETAIL')}
          remove={(onProgress) => StorageService.remove({ kind: 'run', id: runId }, onProgress)}
          onClose={() => setAsking(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  )
}

export default DeleteRun
