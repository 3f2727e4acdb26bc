import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import type { SharedValue } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import { colors } from '@/config/theme.config'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { shownUnit } from '@/utils/measures'
import LiveText from './LiveText'

type Motion = Pick<DashValues, 'speedMs' | 'gear'>

interface SpeedAndGearProps<Value extends Motion> {
  gauges: SharedValue<Value>
  fontSize: number
}

const formatGear = ({ gear }: Motion) => {
  'worklet'
  return gear
}

const SpeedAndGear = <Value extends Motion>({ gauges, fontSize }: SpeedAndGearProps<Value>) => {
  const { unit, size } = shownUnit('speed', usePreferences().unitSystem)
  const formatSpeed = ({ speedMs }: Motion) => {
    'worklet'
    return String(Math.round(speedMs / size))
  }

  return (
    <View style={styles.pair}>
      <View style={styles.speed}>
        <LiveText label={t('DASH_SPEED')} source={gauges} format={formatSpeed} style={{ fontSize }} />
        <AppText variant="caption" centered>{unit}</AppText>
      </View>
      <View style={styles.gear}>
        <LiveText
          label={t('DASH_GEAR')}
          source={gauges}
          format={formatGear}
          style={{ fontSize, color: colors.primary }}
        />
        <AppText variant="caption" centered>
          {t('DASH_GEAR')}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  // Room for three digits and for two.
  speed: { flex: 3 },
  gear: { flex: 2, borderLeftWidth: 1, borderColor: colors.border },
})

export default SpeedAndGear
