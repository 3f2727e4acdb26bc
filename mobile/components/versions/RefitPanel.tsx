import type { PlanView } from '@ctc/tuning'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import { usePreferences } from '@/context/PreferencesContext'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import { versionName } from '@/utils/versionText'
import RefitList from './RefitList'

interface RefitPanelProps extends NonNullable<PlanView['refit']> {
  record: PlanActions['record']
}

/** Stands in for Parts and Setup until the car has the parts of the version that is being put back. */
const RefitPanel = ({ version, items, record }: RefitPanelProps) => {
  const { unitSystem } = usePreferences()

  return (
    <>
      <RefitList items={items} state={version.state}>
        <AppText variant="caption">{t('REFIT_HELP', { name: versionName(version, unitSystem) })}</AppText>
      </RefitList>
      <ActionButton
        small
        kind="outline"
        label={t('VERSION_LOAD')}
        onPress={() => record({ type: 'loaded', versionId: version.id })}
      />
    </>
  )
}

export default RefitPanel
