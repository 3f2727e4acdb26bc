import { useState } from 'react'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import Prompt from '@/components/ui/Prompt'
import { t } from '@/lang/i18n'
import type { OnProgress } from '@/services/StorageService'
import { tryDeleting } from '@/utils/toasts'

interface DeletePromptProps {
  title: string
  message: string
  confirmLabel?: string
  remove: (onProgress: OnProgress) => Promise<unknown>
  onClose: () => void
  onDeleted?: () => void
}

/** Asks before deleting, and then stays open to show how far that has come. */
const DeletePrompt = ({
  confirmLabel = t('DELETE_CONFIRM'),
  remove,
  onClose,
  onDeleted,
  ...words
}: DeletePromptProps) => {
  const [progress, setProgress] = useState<number>()

  const confirm = async () => {
    setProgress(0)
    const deleted = await tryDeleting(() => remove(setProgress))
    onClose()
    if (deleted) {
      onDeleted?.()
    }
  }

  const isBusy = progress !== undefined
  return (
    <Prompt
      destructive
      {...isBusy ? { title: t('DELETING'), message: t('DELETING_HELP') } : words}
      busy={isBusy}
      confirmLabel={confirmLabel}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {isBusy && <View><ProgressBar progress={progress} aria-label={t('DELETING')} /></View>}
    </Prompt>
  )
}

export default DeletePrompt
