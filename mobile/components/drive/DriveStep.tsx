import { useNavigation } from '@react-navigation/native'
import AppText from '@/components/ui/AppText'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'

interface DriveStepProps {
  carId: string
}

const DriveStep = ({ carId }: DriveStepProps) => {
  const navigation = useNavigation()

  return (
    <>
      <Panel heading={t('DRIVE_HEADING')}>
        <AppText variant="caption">{t('DRIVE_HELP')}</AppText>
        <LinkRow
          icon="wifi"
          label={t('TELEMETRY_SETUP')}
          detail={t('TELEMETRY_SETUP_HINT')}
          onPress={() => navigation.navigate('TelemetrySetup', { carId })}
        />
        <LinkRow
          icon="speed"
          label={t('LIVE_DASH')}
          detail={t('LIVE_DASH_HINT')}
          onPress={() => navigation.navigate('LiveDash', { carId })}
        />
      </Panel>
      <Panel heading={t('DRIVE_AFTER')}>
        <LinkRow
          icon="show-chart"
          label={t('DYNO_ROOM')}
          detail={t('DYNO_ROOM_HINT')}
          onPress={() => navigation.navigate('DynoRoom', { carId })}
        />
        <LinkRow
          icon="sports-score"
          label={t('LUNCH_RUN')}
          detail={t('LUNCH_RUN_HINT')}
          onPress={() => navigation.navigate('LunchRun', { carId })}
        />
      </Panel>
    </>
  )
}

export default DriveStep
