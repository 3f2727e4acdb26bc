import { StyleSheet } from 'react-native'
import type { ProblemKind } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { OpenDraft, Shot } from '@/hooks/useDraft'
import { t, type TextKey } from '@/lang/i18n'
import * as PhotoService from '@/services/PhotoService'
import { holdsStats, type ProblemGroup, problemText } from '@/utils/shotText'
import { trySaving } from '@/utils/toasts'
import RivalShots from './RivalShots'
import Thumbnail from './Thumbnail'

type Action = 'retry' | 'type' | 'retake' | 'remove' | 'use' | 'dropTyping'

/** What the player can do about each kind of problem. The first that is on offer is the main button. */
const ACTIONS: Record<ProblemKind, Action[]> = {
  failed: ['retry', 'type'],
  refused: ['retake', 'remove', 'type', 'retry'],
  otherCar: ['remove', 'use'],
  otherBuild: ['remove', 'use'],
  otherDrivetrain: ['remove', 'use'],
  unnamed: ['remove', 'use'],
  outdated: ['remove', 'use'],
  disagrees: [],
  newBuild: ['retake', 'use'],
  typedBefore: ['dropTyping', 'use'],
  ratings: ['retake'],
  poorPhoto: ['retake'],
}

const labelOfUse = (group: ProblemGroup, { owned }: OpenDraft): TextKey => {
  const [{ kind }] = group
  if (kind === 'otherCar' && !owned && holdsStats(group)) {
    return 'SHOT_TUNE_THAT_CAR'
  }
  return kind === 'otherCar' || kind === 'typedBefore' ? 'SHOT_SAME_CAR' : 'SHOT_USE_ANYWAY'
}

interface ProblemNoticeProps {
  group: ProblemGroup
  draft: OpenDraft
  /** At the shutter, where the picture must stay in view: the ways to shoot the page again, and to type it. */
  shutter?: { onRetake: () => unknown, onType: () => unknown, onDismiss: () => void }
}

/** What is wrong with one or more shots, and the ways to settle it. */
const ProblemNotice = ({ group, draft, shutter }: ProblemNoticeProps) => {
  const { retry } = useShotQueue()
  const [problem] = group
  const { kind } = problem
  const shots = group.map(({ shot }) => shot)
  const ids = shots.map(({ id }) => id)
  // One of several picked photos may be of any page, or of none.
  const isOfNoPage = kind === 'refused' && !problem.shot.askedPage
  // Its Retake removes the photo too, and a small phone has no room for a fourth button.
  const isRetaken = kind === 'refused' && shutter && !isOfNoPage

  const answer = (chosen: Shot[], over?: Shot) => {
    const stamp = draft.stamp()
    draft.change({
      answers: [...draft.answers, ...chosen.map(({ id }) => ({ kind, shotId: id, overId: over?.id, ...stamp }))],
    })
  }

  const offers: Record<Action, [label: TextKey, onPress: (() => unknown) | undefined]> = {
    retry: ['SHOT_RETRY', () => retry(ids)],
    type: ['TYPE_IT_IN', isOfNoPage ? undefined : shutter?.onType],
    retake: [kind === 'newBuild' ? 'SHOT_STATS_TOO' : 'SHOT_RETAKE', isOfNoPage ? undefined : shutter?.onRetake],
    remove: ['SHOT_REMOVE_SHORT', isRetaken ? undefined : () => trySaving(() => PhotoService.removeShots(ids))],
    use: [labelOfUse(group, draft), () => answer(shots)],
    dropTyping: [
      'SHOT_DROP_TYPING',
      () => draft.change({ edits: draft.review.edits, choice: draft.review.choice ?? null }),
    ],
  }
  // A car that was typed in has no name to tell it by, and shots from its own plan are most likely of it.
  const actions
    = kind === 'otherCar' && draft.owned && !draft.owned.car.listId ? (['use', 'remove'] as const) : ACTIONS[kind]
  const buttons = actions.flatMap((action) => {
    const [label, onPress] = offers[action]
    return onPress ? { label: t(label), onPress } : []
  })

  const ways = (
    <Inline wrap style={styles.buttons}>
      {(!shutter || isOfNoPage) && shots.map((shot) => <Thumbnail key={shot.id} shot={shot} />)}
      {buttons.map((button, index) => (
        <ActionButton key={button.label} small kind={index === 0 ? 'primary' : 'outline'} {...button} />
      ))}
    </Inline>
  )

  return (
    <Notice
      tone={problem.shot.readout ? 'caution' : 'error'}
      message={problemText(group, draft)}
      onDismiss={shutter?.onDismiss}
    >
      {problem.kind === 'disagrees'
        ? <RivalShots shots={[problem.rival, problem.shot]} onChoose={(shot, over) => answer([shot], over)} />
        : ways}
    </Notice>
  )
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'flex-end' },
})

export default ProblemNotice
