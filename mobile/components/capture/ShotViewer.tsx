import ActionButton from '@/components/ui/ActionButton'
import type { Shot } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import { trySaving } from '@/utils/toasts'
import { shotTitle } from '@/utils/shotText'
import PhotoViewer from './PhotoViewer'
import SharePhoto from './SharePhoto'

interface ShotViewerProps {
  shot: Shot
  onClose: () => void
}

/** A shot, with the ways to share it and to take it out of the capture. */
const ShotViewer = ({ shot, onClose }: ShotViewerProps) => {
  const remove = () => {
    onClose()
    return trySaving(() => PhotoService.removeShots([shot.id]))
  }

  return (
    <PhotoViewer shot={shot} title={shotTitle(shot)} onClose={onClose}>
      <ActionButton small kind="outline" icon="delete-outline" label={t('SHOT_REMOVE')} onPress={remove} />
      <SharePhoto shot={shot} />
    </PhotoViewer>
  )
}

export default ShotViewer
