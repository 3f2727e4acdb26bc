import { StyleSheet } from 'react-native'
import ProblemNotice from '@/components/capture/ProblemNotice'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { groupProblems } from '@/utils/shotText'

interface ReviewNoticesProps {
  draft: OpenDraft
}

/** How the reading is going, and what is wrong with the shots. */
const ReviewNotices = ({ draft }: ReviewNoticesProps) => {
  const { stopWaiting } = useShotQueue()
  const { problems, waiting } = draft.review

  return (
    <>
      {waiting.length > 0 && (
        <Notice icon="hourglass-top" message={t('REVIEW_STILL_READING')}>
          <ActionButton
            small
            kind="outline"
            label={t('TYPE_IT_IN')}
            onPress={() => stopWaiting(waiting.map(({ id }) => id))}
            style={styles.button}
          />
        </Notice>
      )}
      {groupProblems(problems).map((group) => (
        <ProblemNotice key={`${group[0].kind} ${group[0].shot.id}`} group={group} draft={draft} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
})

export default ReviewNotices
