import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { CarRecord } from '@/services/HistoryService'
import { courseText } from '@/utils/runText'
import { formatTime } from '@/utils/times'
import DeltaTag from './DeltaTag'

interface RecordLineProps {
  record?: CarRecord
}

/** A car's best time, and whether its last change made it faster. */
const RecordLine = ({ record }: RecordLineProps) => {
  const { unitSystem } = usePreferences()
  if (!record) {
    return <AppText variant="caption">{t('RECORD_NONE')}</AppText>
  }

  return (
    <Inline wrap>
      <AppText variant="label">
        {t('RECORD_BEST', { course: courseText(record.best, unitSystem), time: formatTime(record.best.timeMs) })}
      </AppText>
      {record.change && (
        <Inline>
          <AppText variant="caption">{t('RECORD_LAST_CHANGE')}</AppText>
          <DeltaTag {...record.change} />
        </Inline>
      )}
      {record.demo && <Tag tone="caution" label={t('MARK_demo')} />}
    </Inline>
  )
}

export default RecordLine
