import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import { formatTime } from '@/utils/times'

/** Less than this would print as 0.00 s. */
const SMALLEST_SHOWN_MS = 5

interface DeltaTagProps {
  /** Negative is faster. */
  deltaMs: number
}

const DeltaTag = ({ deltaMs }: DeltaTagProps) => {
  const time = formatTime(Math.abs(deltaMs))
  if (Math.abs(deltaMs) < SMALLEST_SHOWN_MS) {
    return <Tag label={t('RECORD_SAME')} />
  }
  return deltaMs < 0
    ? <Tag tone="success" icon="arrow-downward" label={t('RECORD_FASTER', { time })} />
    : <Tag tone="error" icon="arrow-upward" label={t('RECORD_SLOWER', { time })} />
}

export default DeltaTag
