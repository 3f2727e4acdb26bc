import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import type { PageType } from '@ctc/contract'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { millisecondsInHour } from 'date-fns/constants'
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

/**
 * A capture left from before may be out of date, or of another car: a new car's after an hour, and at once a garage
 * car's, whose plan changes sliders, or one that was only typed, which no photo ties to a car.
 */
const staleMessage = (draft: OpenDraft): string | undefined => {
  const { shots, choice, owned } = draft
  if (shots.length === 0) {
    const car = owned ? carName(owned.car) : choice?.typedName.trim() || t('START_OVER_NAMELESS')
    return DraftService.holdsWork(draft) ? t('START_OVER_TYPED', { car }) : undefined
  }
  const leftAtMs = Math.max(...shots.map(({ takenAtMs }) => takenAtMs))
  return owned || Date.now() - leftAtMs > millisecondsInHour
    ? t('START_OVER_STALE', { count: shots.length, age: formatDistanceToNowStrict(leftAtMs) })
    : undefined
}

interface CaptureSessionProps {
  draft: OpenDraft
  asked: readonly PageType[]
}

const CaptureSession = ({ draft, asked }: CaptureSessionProps) => {
  const navigation = useNavigation()
  const capture = useCapture(draft, asked)
  const [leftOver] = useState(() => staleMessage(draft))
  const [question, setQuestion] = useState<'carryOn' | 'startOver' | undefined>(leftOver ? 'carryOn' : undefined)
  const car = draft.owned?.car
  const openReview = () => navigation.navigate('ReviewReadout', { carId: car?.id })
  const shutter = useShutter(capture.addPicture)
  const sweep = useSweep(draft, capture, shutter, openReview)

  const close = () => setQuestion(undefined)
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
          <IconAction icon="delete-sweep" label={t('START_OVER')} onPress={() => setQuestion('startOver')} />
        )
      }
    >
      <CaptureDesk draft={draft} capture={capture} shutter={shutter} sweep={sweep} onReview={openReview} />
      {question === 'carryOn' && (
        <Prompt
          title={t('CARRY_ON_QUESTION')}
          message={leftOver}
          confirmLabel={t('START_OVER_KEEP')}
          cancelLabel={t('START_OVER_CONFIRM')}
          onConfirm={close}
          onCancel={startOver}
          onDismiss={close}
        />
      )}
      {question === 'startOver' && (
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
