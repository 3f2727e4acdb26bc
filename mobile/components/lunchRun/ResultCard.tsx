import type { Challenge } from '@ctc/telemetry'
import Stat from '@/components/drive/Stat'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import type { Outcome } from '@/hooks/useAttempt'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import { formatTime, shownGapMs } from '@/utils/times'

interface ResultCardProps {
  terms: Challenge
  outcome: Outcome
}

const ResultCard = ({ terms, outcome: { status, timeMs } }: ResultCardProps) => {
  const { targetMs, stripM } = terms
  const { unitSystem } = usePreferences()
  const gapMs = shownGapMs(timeMs, targetMs)
  const time = gapMs > 0 ? formatTime(gapMs) : t('LUNCH_BY_A_HAIR')
  if (status === 'TIMED_OUT') {
    return <Notice tone="caution" message={t('LUNCH_TIMED_OUT')} />
  }

  return (
    <Panel>
      <Stat main label={t('LUNCH_YOUR_TIME')} value={formatTime(timeMs)} />
      <Inline role="alert">
        {status === 'BEATEN'
          ? <Tag tone="success" icon="emoji-events" label={t('LUNCH_BEATEN', { time })} />
          : <Tag tone="error" icon="timer" label={t('LUNCH_MISSED', { time })} />}
      </Inline>
      {terms.gearbox.open.length > 0 && (
        <AppText variant="caption">
          {t(status === 'BEATEN' ? 'LUNCH_SAVE_HELP' : 'LUNCH_WIN_TO_SAVE', { strip: stripText(stripM, unitSystem) })}
        </AppText>
      )}
    </Panel>
  )
}

export default ResultCard
