import { useCallback } from 'react'
import { TUNING_PAGES } from '@ctc/contract'
import EmptyState from '@/components/ui/EmptyState'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import VersionPage from '@/components/versions/VersionPage'
import VersionSummary from '@/components/versions/VersionSummary'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as SetupService from '@/services/SetupService'

const VersionScreen = ({ route: { params: { setupId } } }: ScreenPropsOf<'Version'>) => {
  const { data, ...loading } = useStored(useCallback(() => SetupService.loadVersion(setupId), [setupId]))

  if (!data) {
    return <Screen title={t('VERSIONS_TITLE')}><Pending {...loading} /></Screen>
  }

  return (
    <Screen title={t('VERSION_NUMBER', { number: data.setup.version })}>
      <Panel>
        <VersionSummary {...data} />
      </Panel>
      {Object.keys(data.setup.values).length === 0 && (
        <EmptyState icon="tune" title={t('VERSION_EMPTY')} message={t('VERSION_EMPTY_HELP')} />
      )}
      {TUNING_PAGES.map((page) => (
        <VersionPage key={page} page={page} {...data} />
      ))}
    </Screen>
  )
}

export default VersionScreen
