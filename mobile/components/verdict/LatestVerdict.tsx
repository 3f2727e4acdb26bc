import { isLive, type Offers } from '@ctc/telemetry'
import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { findingText, tabsText } from '@/utils/runText'
import Bullet from './Bullet'
import RunHeadline from './RunHeadline'

interface LatestVerdictProps {
  report: JudgedReport
}

const nextStep = ({ offers, unread }: Offers) => {
  const next = offers.find((offer) => isLive(offer) || offer.status === 'unread')
  if (next) {
    const change = t(`ADVICE_${next.advice.key}`)
    return t(next.status === 'pending' ? 'REVIEW_WAITING' : 'REVIEW_NEXT_CHANGE', { change })
  }
  if (unread.length > 0) {
    return t('REVIEW_UNREAD', { tabs: tabsText(unread) })
  }
  return offers.some(({ status }) => status !== 'kept') ? t('REVIEW_DRIVE_AGAIN') : undefined
}

/** A verdict in short: the first of what worked, of the tips, and of the changes that are still to make. */
const LatestVerdict = ({ report }: LatestVerdictProps) => {
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()
  const { worked: [worked], tips: [tip] } = report.verdict
  const next = report.advice && nextStep(report.advice)

  return (
    <Panel heading={t('REVIEW_LATEST')}>
      <RunHeadline report={report} />
      {worked && <Bullet kind="worked" text={findingText(worked, unitSystem)} />}
      {tip && <Bullet kind="tip" text={findingText(tip, unitSystem)} />}
      {next && <Bullet kind="change" text={next} />}
      <ActionButton
        small
        kind="outline"
        label={t('REVIEW_OPEN')}
        onPress={() => navigation.navigate('RunVerdict', { runId: report.run.id })}
      />
    </Panel>
  )
}

export default LatestVerdict
