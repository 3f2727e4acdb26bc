import Stat from '@/components/drive/Stat'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Tag from '@/components/ui/Tag'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { LunchDay } from '@/services/ChallengeService'
import { stripText } from '@/utils/runText'
import { formatTime } from '@/utils/times'

interface ChallengeCardProps {
  day: LunchDay
}

const ChallengeCard = ({ day: { challenge, demo } }: ChallengeCardProps) => {
  const { terms: { stripM, gripShare, targetMs }, bestMs } = challenge
  const { unitSystem } = usePreferences()
  const beaten = bestMs !== null && bestMs <= targetMs

  return (
    <Panel heading={t('LUNCH_TODAY', { strip: stripText(stripM, unitSystem), grip: Math.round(gripShare * 100) })}>
      <Inline wrap>
        <Stat main label={t('LUNCH_TARGET')} value={formatTime(targetMs)} />
        <Stat label={t('LUNCH_BEST')} value={bestMs === null ? t('LUNCH_NO_TIME') : formatTime(bestMs)} />
      </Inline>
      {(beaten || demo) && (
        <Inline wrap>
          {beaten && <Tag tone="success" icon="emoji-events" label={t('LUNCH_BEATEN_TAG')} />}
          {demo && <Tag tone="caution" label={t('LUNCH_DEMO')} />}
        </Inline>
      )}
    </Panel>
  )
}

export default ChallengeCard
