import { useState } from 'react'
import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import Prompt from '@/components/ui/Prompt'
import type { StoredThing } from '@/database/errors'
import { t } from '@/lang/i18n'
import * as DeletionService from '@/services/DeletionService'
import { trySaving } from '@/utils/toasts'

interface DeleteThingProps {
  thing: StoredThing
  onDeleted?: () => void
}

/** Deletes something that cannot be shown, after asking. A screen that was about it closes. */
const DeleteThing = ({ thing, onDeleted }: DeleteThingProps) => {
  const navigation = useNavigation()
  const { params = {} } = useRoute()
  const [asking, setAsking] = useState(false)

  const remove = async () => {
    setAsking(false)
    if (!await trySaving(() => DeletionService.remove(thing))) {
      return
    }
    if (thing.kind === 'car') {
      navigation.dispatch(StackActions.popTo('Garage'))
    } else if (thing.kind !== 'capture' && Object.values(params).includes(thing.id)) {
      navigation.goBack()
    } else {
      onDeleted?.()
    }
  }

  return (
    <>
      <ActionButton small kind="danger" label={t(`DELETE_${thing.kind}`)} onPress={() => setAsking(true)} />
      {asking && (
        <Prompt
          destructive
          title={`${t(`DELETE_${thing.kind}`)}?`}
          message={t(`DELETE_DETAIL_${thing.kind}`)}
          confirmLabel={t('DELETE_CONFIRM')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  )
}

export default DeleteThing
