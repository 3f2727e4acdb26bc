import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { colors, radius, typography } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import LiveText from './LiveText'

const CAR = { width: 30, height: 58 }
const MAX_HEIGHT = 130

interface DriftGaugeProps {
  gauges: SharedValue<DashValues>
}

const formatAngle = ({ driftDeg }: DashValues) => {
  'worklet'
  return driftDeg === null ? '–' : `${Math.round(Math.abs(driftDeg))}°`
}

/** The car from above, turned against the line that it travels along. */
const DriftGauge = ({ gauges }: DriftGaugeProps) => {
  const heading = useAnimatedStyle(() => ({ transform: [{ rotate: `${-(gauges.get().driftDeg ?? 0)}deg` }] }))

  return (
    <Panel style={styles.panel}>
      <View style={styles.road}>
        <View style={styles.path} />
        <Animated.View style={[styles.car, heading]}><View style={styles.windscreen} /></Animated.View>
      </View>
      <View>
        <LiveText label={t('DASH_DRIFT')} source={gauges} format={formatAngle} style={styles.figure} />
        <AppText variant="caption" centered>{t('DASH_DRIFT')}</AppText>
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center' },
  road: { flexGrow: 1, minHeight: 64, maxHeight: MAX_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  path: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  car: { ...CAR, paddingTop: 15, alignItems: 'center', borderRadius: radius.button, backgroundColor: colors.primary },
  windscreen: { width: '74%', height: 10, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, backgroundColor: colors.tint },
  figure: { fontSize: typography.title.fontSize },
})

export default DriftGauge
