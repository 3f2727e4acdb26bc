import Notice from '@/components/ui/Notice'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { ProofNews } from '@/services/ChallengeService'
import { formatMeasure } from '@/utils/measures'
import { formatTime } from '@/utils/times'

interface ProofNoticeProps {
  news: ProofNews
}

const ProofNotice = ({ news }: ProofNoticeProps) => {
  const { unitSystem } = usePreferences()
  if ('provenMs' in news) {
    const times = { real: formatTime(news.provenMs), virtual: formatTime(news.virtualMs) }
    return <Notice tone="success" message={t('VERDICT_PROVES', times)} />
  }
  const [reached, strip] = [news.reachedM, news.stripM].map((lengthM) => formatMeasure(lengthM, 'distance', unitSystem))
  return <Notice tone="caution" message={t('VERDICT_SHORT_OF_PROOF', { reached, strip })} />
}

export default ProofNotice
