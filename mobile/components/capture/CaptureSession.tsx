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
import * as PhotoService from '@/services/PhotoService'
import CaptureDesk from './CaptureDesk'

/**
 * A capture left from before may be out of date: a new car's after an hour, and a garage car's at once, since its plan
 * changes sliders.
 */
const staleMessage = (draft: OpenDraft): string | undefined => {
  const leftAtMs = Math.max(
    ...draft.shots.map(({ takenAt }) => takenAt.getTime()),
    ...Object.values(draft.entries).map(({ atMs }) => atMs),
  )
  const isStale
    = PhotoService.holdsWork(draft)
      && Number.isFinite(leftAtMs)
      && (draft.owned || Date.now() - leftAtMs > millisecondsInHour)
  return isStale ? t('START_OVER_STALE', { age: formatDistanceToNowStrict(leftAtMs) }) : undefined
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
      title={car ? t('CAPTURE_TITLE_OF', { car: car.gameCarName }) : t('CAPTURE_TITLE')}
      body="full"
      actions={
        PhotoService.holdsWork(draft) && (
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
