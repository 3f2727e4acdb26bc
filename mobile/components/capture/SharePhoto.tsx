import ActionButton from '@/components/ui/ActionButton'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import * as ShotService from '@/services/ShotService'
import { complain } from '@/utils/toasts'

interface SharePhotoProps {
  shot: Shot
}

/** Lets the player pass on a photo with what the reader made of it, once the reader has answered. */
const SharePhoto = ({ shot }: SharePhotoProps) => {
  const { failures } = useShotQueue()
  const reply = shot.readout ?? failures[shot.id]?.reply

  return reply && (
    <ActionButton
      small
      kind="outline"
      icon="share"
      label={t('SHARE_PHOTO')}
      onPress={() => ShotService.sharePhoto(shot.localUri, reply).catch((error: unknown) => {
        console.warn(error)
        complain(t('SHARE_PHOTO_FAILED'))
      })}
    />
  )
}

export default SharePhoto
