import { useState } from 'react'
import { useNavigation, useRoute } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import type { StoredThing } from '@/database/errors'
import { t } from '@/lang/i18n'
import * as StorageService from '@/services/StorageService'
import DeletePrompt from './DeletePrompt'

interface DeleteThingProps {
  thing: StoredThing
  onDeleted?: () => void
}

/** Deletes something that cannot be shown, after asking. A screen that was about it closes. */
const DeleteThing = ({ thing, onDeleted }: DeleteThingProps) => {
  const navigation = useNavigation()
  const { params = {} } = useRoute()
  const [asking, setAsking] = useState(false)

  const moveOn = () => {
    if ((thing.kind === 'run' || thing.kind === 'version') && Object.values(params).includes(thing.id)) {
      navigation.goBack()
    } else {
      onDeleted?.()
    }
  }

  return (
    <>
      <ActionButton small kind="danger" label={t(`DELETE_${thing.kind}`)} onPress={() => setAsking(true)} />
      {asking && (
        <DeletePrompt
          title={`${t(`DELETE_${thing.kind}`)}?`}
          message={t(`DELETE_DETAIL_${thing.kind}`)}
          confirmLabel={t(thing.kind === 'plan' ? 'RESTART_CONFIRM' : 'DELETE_CONFIRM')}
          remove={(onProgress) => StorageService.remove(thing, onProgress)}
          onClose={() => setAsking(false)}
          onDeleted={moveOn}
        />
      )}
    </>
  )
}

export default DeleteThing
