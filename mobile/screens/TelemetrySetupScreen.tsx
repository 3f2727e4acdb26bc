import { StyleSheet, View } from 'react-native'
import ConnectionHelp from '@/components/drive/ConnectionHelp'
import ConnectionLight from '@/components/drive/ConnectionLight'
import SetupGuide from '@/components/drive/SetupGuide'
import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import Screen from '@/components/ui/Screen'
import { space } from '@/config/theme.config'
import { useCar } from '@/hooks/useCar'
import { useConnection } from '@/hooks/useConnection'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import { source } from '@/services/UdpService'

const TelemetrySetupScreen = ({ navigation, route: { params: { carId } } }: ScreenPropsOf<'TelemetrySetup'>) => {
  const link = useConnection()
  const { data } = useCar(carId)
  useScreenAwake()

  return (
    <Screen
      title={t('TELEMETRY_SETUP')}
      subheader={<View style={styles.status}><ConnectionLight link={link} /></View>}
      footer={<ActionButton label={t('OPEN_LIVE_DASH')} onPress={() => navigation.popTo('LiveDash', { carId })} />}
    >
      {source.demo && <Notice message={t('DEMO_IN_BROWSER')} />}
      <ConnectionHelp state={link.state} />
      <SetupGuide address={link.address} isFh6={data?.car.game === 'fh6'} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', padding: space.md },
})

export default TelemetrySetupScreen
