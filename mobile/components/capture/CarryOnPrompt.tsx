import { useState } from 'react'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { millisecondsInHour } from 'date-fns/constants'
import Prompt from '@/components/ui/Prompt'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import * as DraftService from '@/services/DraftService'
import { carName } from '@/utils/carText'

/**
 * A capture left from before may be out of date, or of another car: a new car's after an hour, and at once a garage
 * car's, whose plan changes sliders, or one that was only typed, which no photo ties to a car.
 */
const staleMessage = (draft: OpenDraft, atAnyAge?: boolean): string | undefined => {
  const { shots, choice, owned } = draft
  if (shots.length === 0) {
    const car = owned ? carName(owned.car) : choice?.typedName.trim() || t('START_OVER_NAMELESS')
    return DraftService.holdsWork(draft) ? t('START_OVER_TYPED', { car }) : undefined
  }
  const leftAtMs = Math.max(...shots.map(({ takenAtMs }) => takenAtMs))
  return owned || atAnyAge || Date.now() - leftAtMs > millisecondsInHour
    ? t('START_OVER_STALE', { count: shots.length, age: formatDistanceToNowStrict(leftAtMs) })
    : undefined
}

interface CarryOnPromptProps {
  draft: OpenDraft
  /** The player came to add a car without photos, so even fresh ones may be another car's. */
  atAnyAge?: boolean
  onDiscard: () => unknown
}

/** Asks about what a capture held when the screen opened. */
const CarryOnPrompt = ({ draft, atAnyAge, onDiscard }: CarryOnPromptProps) => {
  const [message, setMessage] = useState(() => staleMessage(draft, atAnyAge))
  const close = () => setMessage(undefined)
  const discard = () => {
    close()
    return onDiscard()
  }

  return message && (
    <Prompt
      title={t('CARRY_ON_QUESTION')}
      message={message}
      confirmLabel={t('START_OVER_KEEP')}
      cancelLabel={t('START_OVER_CONFIRM')}
      onConfirm={close}
      onCancel={discard}
      onDismiss={close}
    />
  )
}

export default CarryOnPrompt
