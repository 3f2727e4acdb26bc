import type { UnitSystem } from '@ctc/contract'
import { useNavigation } from '@react-navigation/native'
import LinkRow from '@/components/ui/LinkRow'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import type { ListedRun } from '@/services/RunService'
import { courseText, drivenText, markOf, typeText } from '@/utils/runText'
import { formatTime } from '@/utils/times'

interface RunLinkProps {
  run: ListedRun
}

const titleOf = ({ status, type, resultTimeMs, course, ...run }: ListedRun, unitSystem: UnitSystem) => {
  if (status !== 'saved' || !type) {
    return t(status === 'unclaimed' ? 'REVIEW_UNCLAIMED' : 'REVIEW_UNFINISHED')
  }
  const result
    = resultTimeMs && course
      ? t('PASS_RESULT', { strip: courseText(course, unitSystem), time: formatTime(resultTimeMs) })
      : undefined
  return [typeText(type), result, markOf(run)].filter(Boolean).join(' · ')
}

const RunLink = ({ run }: RunLinkProps) => {
  const navigation = useNavigation()
  const { unitSystem } = usePreferences()

  return (
    <LinkRow
      icon={run.status === 'saved' ? 'timer' : 'help-outline'}
      label={titleOf(run, unitSystem)}
      detail={drivenText(run.startedAt, run.setup, unitSystem)}
      onPress={() => navigation.navigate('RunVerdict', { runId: run.id })}
    />
  )
}

export default RunLink
