import { useCallback } from 'react'
import { TUNING_PAGES } from '@ctc/contract'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import VersionPage from '@/components/versions/VersionPage'
import VersionPhoto from '@/components/versions/VersionPhoto'
import VersionSummary from '@/components/versions/VersionSummary'
import { useSaveToPlan } from '@/hooks/useProposal'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as PlanService from '@/services/PlanService'
import * as VersionService from '@/services/VersionService'

const VersionScreen = ({ route: { params: { carId, setupId } } }: ScreenPropsOf<'Version'>) => {
  const { data, ...loading } = useStored(useCallback(() => VersionService.load(carId, setupId), [carId, setupId]))
  const saveToPlan = useSaveToPlan(carId)

  if (!data) {
    return <Screen title={t('VERSIONS_TITLE')}><Pending {...loading} /></Screen>
  }

  const { setup, photos } = data
  const { version, standing, state } = setup
  const isEmpty = Object.keys({ ...state.sources, ...state.unconfirmed }).length === 0
  const putBack = () => saveToPlan(() => PlanService.dispatchToSetup(carId, { type: 'putBack', versionId: setupId }))

  return (
    <Screen
      title={version ? t('VERSION_NUMBER', { number: version }) : t('VERSION_CURRENT')}
      footer={standing !== 'inGame' && !isEmpty && <ActionButton label={t('VERSION_RESTORE')} onPress={putBack} />}
    >
      <Panel>
        <VersionSummary setup={setup} />
        {Object.keys(state.unconfirmed).length > 0 && (
          <AppText variant="caption">{t('VERSION_UNCONFIRMED_HELP')}</AppText>
        )}
      </Panel>
      {photos.length > 0 && (
        <Panel heading={t('VERSION_PHOTOS')}>
          <Inline wrap>{photos.map((photo) => <VersionPhoto key={photo.id} photo={photo} />)}</Inline>
        </Panel>
      )}
      {isEmpty && <EmptyState icon="tune" title={t('VERSION_EMPTY')} message={t('VERSION_EMPTY_HELP')} />}
      {TUNING_PAGES.map((page) => <VersionPage key={page} page={page} state={state} />)}
    </Screen>
  )
}

export default VersionScreen
