import { useNavigation } from '@react-navigation/native'
import ActionButton from '@/components/ui/ActionButton'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { findingText } from '@/utils/runText'
import Bullet from './Bullet'
import RunHeadline from './RunHeadline'

interface LatestVerdictProps {
  report: JudgedReport
}

/** A verdict in short: the first of what worked, of the tips and of the changes. */
const LatestVerdict = ({ report }: LatestVerdictProps) => {
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()
  const { worked: [worked], tips: [tip], changes: [change] } = report.verdict

  return (
    <Panel heading={t('REVIEW_LATEST')}>
      <RunHeadline report={report} />
      {worked && <Bullet kind="worked" text={findingText(worked, unitSystem)} />}
      {tip && <Bullet kind="tip" text={findingText(tip, unitSystem)} />}
      {change && <Bullet kind="change" text={t('REVIEW_NEXT_CHANGE', { change: t(`ADVICE_${change.key}`) })} />}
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
