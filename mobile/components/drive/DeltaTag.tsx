import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import { formatTime, shownGapMs } from '@/utils/times'

interface DeltaTagProps {
  beforeMs: number
  afterMs: number
}

const DeltaTag = ({ beforeMs, afterMs }: DeltaTagProps) => {
  const gapMs = shownGapMs(beforeMs, afterMs)
  const time = formatTime(gapMs)
  if (gapMs === 0) {
    return <Tag label={t('RECORD_SAME')} />
  }
  return afterMs < beforeMs
    ? <Tag tone="success" icon="arrow-downward" label={t('RECORD_FASTER', { time })} />
    : <Tag tone="error" icon="arrow-upward" label={t('RECORD_SLOWER', { time })} />
}

export default DeltaTag
