import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import type { PageType } from '@ctc/contract'
import IconAction from '@/components/ui/IconAction'
import Prompt from '@/components/ui/Prompt'
import Screen from '@/components/ui/Screen'
import { useCapture } from '@/hooks/useCapture'
import type { OpenDraft } from '@/hooks/useDraft'
import { useShutter } from '@/hooks/useShutter'
import { useSweep } from '@/hooks/useSweep'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import { carName } from '@/utils/carText'
import CaptureDesk from './CaptureDesk'
import CarryOnPrompt from './CarryOnPrompt'

interface CaptureSessionProps {
  draft: OpenDraft
  asked: readonly PageType[]
}

const CaptureSession = ({ draft, asked }: CaptureSessionProps) => {
  const navigation = useNavigation()
  const capture = useCapture(draft, asked)
  const [isAsking, setIsAsking] = useState(false)
  const car = draft.owned?.car
  const openReview = () => navigation.navigate('ReviewReadout', { carId: car?.id })
  const shutter = useShutter(capture.addPicture)
  const sweep = useSweep(draft, capture, shutter, openReview)

  const close = () => setIsAsking(false)
  const startOver = () => {
    close()
    return capture.startOver()
  }

  return (
    <Screen
      title={car ? t('CAPTURE_TITLE_OF', { car: carName(car) }) : t('CAPTURE_TITLE')}
      body="full"
      actions={
        DraftService.holdsWork(draft) && !sweep.progress && (
          <IconAction icon="delete-sweep" label={t('START_OVER')} onPress={() => setIsAsking(true)} />
        )
      }
    >
      <CaptureDesk draft={draft} capture={capture} shutter={shutter} sweep={sweep} onReview={openReview} />
      <CarryOnPrompt draft={draft} onDiscard={capture.startOver} />
      {isAsking && (
        <Prompt
          destructive
          title={t('START_OVER_QUESTION')}
          message={t('START_OVER_DETAIL')}
          confirmLabel={t('START_OVER_CONFIRM')}
          cancelLabel={t('START_OVER_KEEP')}
          onConfirm={startOver}
          onCancel={close}
        />
      )}
    </Screen>
  )
}

export default CaptureSession
