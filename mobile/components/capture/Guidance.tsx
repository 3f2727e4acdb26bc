import { CAUSE_MESSAGES, type PageType } from '@ctc/contract'
import Notice from '@/components/ui/Notice'
import { useShotQueue } from '@/context/ShotQueueContext'
import type { CaptureControls } from '@/hooks/useCapture'
import type { OpenDraft } from '@/hooks/useDraft'
import type { SweepControls } from '@/hooks/useSweep'
import { t } from '@/lang/i18n'
import { PAGE_TEXT, pageName } from '@/utils/pageText'
import AimHint from './AimHint'
import ProblemNotice from './ProblemNotice'

const wayTo = (page: PageType, { owned, review }: OpenDraft): string => {
  if (page === 'stats' && owned) {
    return t('HINT_STATS_REFIT')
  }
  return t(page === 'gearing' && review.isStock ? 'HINT_GEARING_STOCK' : PAGE_TEXT[page].hint)
}

interface GuidanceProps {
  draft: OpenDraft
  capture: CaptureControls
  sweep: SweepControls
  taking: boolean
  onReview: () => void
}

/** The one thing that the player needs to know now: what is wrong, or else what to show the camera. */
const Guidance = ({ draft, capture, sweep, taking, onReview }: GuidanceProps) => {
  const { stopWaiting } = useShotQueue()
  const { aim, retaking, problems } = capture

  if (taking) {
    return <AimHint title={t('AIM_TAKING')} detail={t('AIM_TAKING_HINT')} />
  }
  if (sweep.progress) {
    const { missing, trouble } = sweep.progress
    const [page = 'stats'] = missing
    const fault = trouble ? { ...CAUSE_MESSAGES, unclear: t('SWEEP_UNCLEAR') }[trouble] : sweep.snag
    // From Tires on, every page is one press of the controller away.
    const way = page === 'stats' || page === 'tires' ? wayTo(page, draft) : t('SWEEP_HINT', { count: missing.length })
    return fault
      ? <Notice tone="caution" message={fault} />
      : <AimHint title={t('SWEEP_AIM', { page: pageName(page) })} detail={way} />
  }
  if (sweep.stoppedFor) {
    const message = t('SWEEP_STOPPED', { reason: sweep.stoppedFor })
    return <Notice tone="caution" message={message} onDismiss={sweep.dismiss} />
  }
  if (problems) {
    const onType = () => {
      stopWaiting(draft.review.waiting.map(({ id }) => id))
      onReview()
    }
    const shutter = { onType, onRetake: () => capture.retake(problems), onDismiss: () => capture.dismiss(problems) }
    return <ProblemNotice group={problems} draft={draft} shutter={shutter} />
  }
  return aim
    ? <AimHint title={t(retaking ? 'AIM_AGAIN' : 'AIM_AT', { page: pageName(aim) })} detail={wayTo(aim, draft)} />
    : <AimHint title={t('AIM_DONE')} detail={t('AIM_DONE_HINT')} />
}

export default Guidance
