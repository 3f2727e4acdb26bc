import PortField from '@/components/PortField'
import DeleteEverything from '@/components/storage/DeleteEverything'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import ChoiceRow from '@/components/ui/ChoiceRow'
import Panel from '@/components/ui/Panel'
import Screen from '@/components/ui/Screen'
import { usePreferences } from '@/context/PreferencesContext'
import { useUnlock } from '@/context/UnlockContext'
import { useTrialStatus } from '@/hooks/useTrialStatus'
import { t } from '@/lang/i18n'
import { announce } from '@/utils/toasts'

const UNIT_CHOICES = [
  { system: 'metric', label: 'UNITS_METRIC', example: 'UNITS_METRIC_EXAMPLE' },
  { system: 'imperial', label: 'UNITS_IMPERIAL', example: 'UNITS_IMPERIAL_EXAMPLE' },
] as const

const PRIVACY_TEXT = ['PRIVACY_NO_TRACKING', 'PRIVACY_STORED', 'PRIVACY_SENT', 'PRIVACY_DELETING'] as const

const PreferencesScreen = () => {
  const { unitSystem, update } = usePreferences()
  const { restore } = useUnlock()
  const trialStatus = useTrialStatus()

  return (
    <Screen title={t('SETTINGS_TITLE')}>
      <Panel heading={t('UNITS_HEADING')}>
        {UNIT_CHOICES.map(({ system, label, example }) => (
          <ChoiceRow
            key={system}
            label={t(label)}
            detail={t(example)}
            checked={system === unitSystem}
            onPress={() => update({ unitSystem: system })}
          />
        ))}
        <AppText variant="caption">{t('UNITS_HELP')}</AppText>
      </Panel>
      <Panel><PortField /></Panel>
      <Panel heading={t('PURCHASE_HEADING')}>
        <AppText>{trialStatus}</AppText>
        <ActionButton small kind="outline" label={t('PAYWALL_RESTORE')} onPress={restore} />
      </Panel>
      <Panel heading={t('PRIVACY_HEADING')}>
        {PRIVACY_TEXT.map((key) => <AppText key={key} variant="caption">{t(key)}</AppText>)}
        <DeleteEverything onDeleted={() => announce(t('ERASE_ALL_DONE'))} />
      </Panel>
      <AppText variant="caption" centered>{t('INDEPENDENT')}</AppText>
    </Screen>
  )
}

export default PreferencesScreen
