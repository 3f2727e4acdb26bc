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
    ? t('START_OVER_STALE', { age: formatDistanceToNowStrict(leftAtMs) })
    : undefined
}

interface CaptureSessionProps {
  draft: OpenDraft
  asked: readonly PageType[]
}

const CaptureSession = ({ draft, asked }: CaptureSessionProps) => {
  const navigation = useNavigation()
  const capture = useCapture(draft, asked)
  const [question, setQuestion] = useState(() => staleMessage(draft))
  const car = draft.owned?.car

  const startOver = () => {
    setQuestion(undefined)
    return capture.startOver()
  }

  return (
    <Screen
      title={car ? t('CAPTURE_TITLE_OF', { car: carName(car) }) : t('CAPTURE_TITLE')}
      body="full"
      actions={
        DraftService.holdsWork(draft) && (
          <IconAction icon="delete-sweep" label={t('START_OVER')} onPress={() => setQuestion(t('START_OVER_DETAIL'))} />
        )
      }
    >
      <CaptureDesk
        draft={draft}
        capture={capture}
        onReview={() => navigation.navigate('ReviewReadout', { carId: car?.id })}
      />
      {question && (
        <Prompt
          destructive
          title={t('START_OVER_QUESTION')}
          message={question}
          confirmLabel={t('START_OVER_CONFIRM')}
          cancelLabel={t('START_OVER_KEEP')}
          onConfirm={startOver}
          onCancel={() => setQuestion(undefined)}
        />
      )}
    </Screen>
  )
}

export default CaptureSession
