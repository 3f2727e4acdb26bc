import ProblemNotice from '@/components/capture/ProblemNotice'
import Thumbnail from '@/components/capture/Thumbnail'
import Notice from '@/components/ui/Notice'
import type { OpenDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'

interface ReviewNoticesProps {
  draft: OpenDraft
  /** No field is missing or doubtful. */
  clean: boolean
}

/** How the reading is going. Failed shots share one notice, as they share one Retry. */
const ReviewNotices = ({ draft: { problems, shots, waiting, merged }, clean }: ReviewNoticesProps) => {
  const failed = problems.filter(({ kind }) => kind === 'failed')
  const groups = [failed, ...problems.filter(({ kind }) => kind !== 'failed').map((problem) => [problem])].filter(
    (group) => group.length > 0,
  )

  if (groups.length === 0 && waiting.length > 0) {
    return <Notice icon="hourglass-top" message={t('REVIEW_WAITING')} />
  }
  if (groups.length === 0) {
    return (
      clean
      && merged.pages.length > 0 && (
        <Notice tone="success" message={t('REVIEW_CLEAN', { count: merged.pages.length })} />
      )
    )
  }
  return groups.map(([first, ...more]) => (
    <ProblemNotice
      key={first.shot.id}
      problem={{ ...first, message: t('PROBLEM_AND_MORE', { message: first.message, count: more.length }) }}
      shots={shots}
    >
      {[first, ...more].map(({ shot }) => (
        <Thumbnail key={shot.id} shot={shot} />
      ))}
    </ProblemNotice>
  ))
}

export default ReviewNotices
