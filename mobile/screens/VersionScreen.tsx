import { useCallback } from 'react'
import { TUNING_PAGES } from '@ctc/contract'
import { textKey } from '@ctc/tuning'
import ShareTune from '@/components/plan/ShareTune'
import RenameAction from '@/components/RenameAction'
import DeleteThing from '@/components/storage/DeleteThing'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import RefitList from '@/components/versions/RefitList'
import VersionPage from '@/components/versions/VersionPage'
import VersionPhoto from '@/components/versions/VersionPhoto'
import VersionSummary from '@/components/versions/VersionSummary'
import { usePreferences } from '@/context/PreferencesContext'
import { useSaveToPlan } from '@/hooks/useProposal'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as PlanService from '@/services/PlanService'
import * as VersionService from '@/services/VersionService'
import { versionName } from '@/utils/versionText'

const VersionScreen = ({ route: { params: { carId, setupId } } }: ScreenPropsOf<'Version'>) => {
  const { data, ...loading } = useStored(useCallback(() => VersionService.load(carId, setupId), [carId, setupId]))
  const { unitSystem } = usePreferences()
  const saveToPlan = useSaveToPlan(carId)

  if (!data) {
    return (
      <Screen title={t('VERSIONS_TITLE')}>
        {data === null
          ? <EmptyState icon="history" title={t('VERSION_GONE')} message={t('VERSION_GONE_HELP')} />
          : <Pending {...loading} />}
      </Screen>
    )
  }

  const { car, setup, current, refit, photos } = data
  const { id = setupId, version, standing, state } = setup
  const isEmpty = Object.keys({ ...state.values, ...state.knobs, ...state.unconfirmed }).length === 0
  const goBackBy = (type: 'putBack' | 'loaded') => () =>
    saveToPlan(() => PlanService.dispatchToSetup(carId, { type, versionId: id }))

  return (
    <Screen
      title={version ? t('VERSION_NUMBER', { number: version }) : t('VERSION_CURRENT')}
      actions={(
        <>
          <RenameAction
            label={t('VERSION_RENAME')}
            title={t('VERSION_RENAME')}
            name={versionName(setup, unitSystem)}
            usualName={versionName({ ...setup, name: null }, unitSystem)}
            save={(name) => VersionService.rename(carId, id, name)}
          />
          {!isEmpty && (
            <ShareTune
              car={car}
              options={setup.style ? { style: setup.style, stripM: setup.stripM ?? undefined, unitSystem } : undefined}
              setup={state}
            />
          )}
        </>
      )}
      footer={standing !== 'inGame' && (
        <>
          {(!isEmpty || refit) && <ActionButton label={t('VERSION_RESTORE')} onPress={goBackBy('putBack')} />}
          <ActionButton small kind="outline" label={t('VERSION_LOAD')} onPress={goBackBy('loaded')} />
        </>
      )}
    >
      <Panel>
        <VersionSummary setup={setup} />
        {Object.keys(state.unconfirmed).length > 0 && (
          <AppText variant="caption">{t('VERSION_UNCONFIRMED_HELP')}</AppText>
        )}
      </Panel>
      {standing !== 'inGame' && refit && <RefitList items={refit} state={state} />}
      {standing !== 'inGame' && !refit && current.tires && !state.tires && (
        <Notice tone="caution" message={t('VERSION_TIRES_UNKNOWN', { tires: t(textKey('COMPOUND', current.tires)) })} />
      )}
      {photos.length > 0 && (
        <Panel heading={t('VERSION_PHOTOS')}>
          <Inline wrap>{photos.map((photo) => <VersionPhoto key={photo.id} photo={photo} />)}</Inline>
        </Panel>
      )}
      {isEmpty && <EmptyState icon="tune" title={t('VERSION_EMPTY')} message={t('VERSION_EMPTY_HELP')} />}
      {TUNING_PAGES.map((page) => <VersionPage key={page} page={page} setup={setup} />)}
      {version !== undefined && <DeleteThing thing={{ kind: 'version', id }} />}
    </Screen>
  )
}

export default VersionScreen
