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

/** How the reading went. Failed shots share one notice, as they share one Retry. */
const ReviewNotices = ({ draft: { problems, shots, waiting, merged }, clean }: ReviewNoticesProps) => {
  const failed = problems.filter(({ kind }) => kind === 'failed')
  const [first] = failed
  const failure = first && failed.length > 1 ? { ...first, message: t('PROBLEM_AND_MORE', { message: first.message, count: failed.length - 1 }) } : first
  const told = [...failure ? [failure] : [], ...problems.filter(({ kind }) => kind !== 'failed')]

  if (told.length === 0) {
    return clean && waiting.length === 0 && merged.pages.length > 0 && <Notice tone="success" message={t('REVIEW_CLEAN', { count: merged.pages.length })} />
  }
  return told.map((problem) => (
    <ProblemNotice key={problem.shot.id} problem={problem} shots={shots}>
      <Thumbnail shot={problem.shot} />
    </ProblemNotice>
  ))
}

export default ReviewNotices
