import { useNavigation } from '@react-navigation/native'
import DynoChart from '@/components/dyno/DynoChart'
import TimeLossPanel from '@/components/dyno/TimeLossPanel'
import ActionButton from '@/components/ui/ActionButton'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import Screen from '@/components/ui/Screen'
import { usePreferences } from '@/context/PreferencesContext'
import { useApply } from '@/hooks/useProposal'
import { t } from '@/lang/i18n'
import type { JudgedReport } from '@/services/RunService'
import { findingText } from '@/utils/runText'
import Bullet from './Bullet'
import DeleteRun from './DeleteRun'
import ProofNotice from './ProofNotice'
import RankedChanges from './RankedChanges'
import RunHeadline from './RunHeadline'
import SplitTable from './SplitTable'
import TypeCorrection from './TypeCorrection'

interface FullVerdictProps {
  report: JudgedReport
}

const FullVerdict = ({ report }: FullVerdictProps) => {
  const {
    run: { id, carId, demo },
    verdict: { type, worked, tips, splits, loss },
    advice,
    dyno,
    lunchRun,
  } = report
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()
  const apply = useApply(carId)
  const together = advice?.together

  return (
    <Screen
      title={t('RUN_VERDICT')}
      actions={<DeleteRun runId={id} />}
      footer={together && (
        <ActionButton
          label={t('VERDICT_APPLY')}
          detail={demo ? t('DEMO_APPLY') : undefined}
          onPress={() => apply(together)}
        />
      )}
    >
      <Panel>
        <RunHeadline report={report}>{advice && <TypeCorrection runId={id} type={type} />}</RunHeadline>
      </Panel>
      {lunchRun && <ProofNotice news={lunchRun} />}
      {splits.length > 0 && <SplitTable splits={splits} />}
      {worked.length > 0 && (
        <Panel heading={t('VERDICT_WORKED')}>
          {worked.map((finding) => <Bullet key={finding.key} kind="worked" text={findingText(finding, unitSystem)} />)}
        </Panel>
      )}
      {tips.length > 0 && (
        <Panel heading={t('VERDICT_TIPS')}>
          {tips.map((finding) => <Bullet key={finding.key} kind="tip" text={findingText(finding, unitSystem)} />)}
        </Panel>
      )}
      <RankedChanges report={report} />
      {loss && <TimeLossPanel loss={loss} />}
      <Panel>
        {dyno && <DynoChart dyno={dyno} measure="power" />}
        <LinkRow
          icon="show-chart"
          label={t('DYNO_ROOM')}
          detail={t('DYNO_ROOM_HINT')}
          onPress={() => navigation.navigate('DynoRoom', { carId })}
        />
      </Panel>
    </Screen>
  )
}

export default FullVerdict
