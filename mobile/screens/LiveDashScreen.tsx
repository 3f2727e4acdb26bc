import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import DashStatus from '@/components/drive/DashStatus'
import Gauges from '@/components/drive/Gauges'
import RunClock from '@/components/drive/RunClock'
import ActionButton from '@/components/ui/ActionButton'
import IconAction from '@/components/ui/IconAction'
import Screen from '@/components/ui/Screen'
import { space } from '@/config/theme.config'
import { useRunRecorder } from '@/hooks/useRunRecorder'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'

const LiveDashScreen = ({ navigation, route: { params: { carId } } }: ScreenPropsOf<'LiveDash'>) => {
  const { recording, start, stop } = useRunRecorder(carId)
  const { width, height } = useWindowDimensions()
  const sideways = width > height
  useScreenAwake()

  const openSetup = () => navigation.navigate('TelemetrySetup', { carId })
  const button = recording
    ? <ActionButton small={sideways} kind="danger" icon="stop" label={t('RUN_STOP')} onPress={stop} />
    : <ActionButton small={sideways} icon="play-arrow" label={t('RUN_START')} onPress={start} />

  return (
    <Screen
      title={t('LIVE_DASH')}
      body={sideways ? 'full' : 'column'}
      actions={<IconAction icon="wifi" label={t('TELEMETRY_SETUP')} onPress={openSetup} />}
      footer={!sideways && button}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <DashStatus onSetUp={recording ? undefined : openSetup}>
          {recording && <RunClock recording={recording} />}
          {sideways && button}
        </DashStatus>
        <Gauges sideways={sideways} />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md, gap: space.md },
})

export default LiveDashScreen
