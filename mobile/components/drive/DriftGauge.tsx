import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { colors, radius } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import GaugePanel from './GaugePanel'

const CAR = { width: 30, height: 58 }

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
    <GaugePanel label={t('DASH_DRIFT')} gauges={gauges} format={formatAngle} pictureStyle={styles.road}>
      <View style={styles.path} />
      <Animated.View style={[styles.car, heading]}><View style={styles.windscreen} /></Animated.View>
    </GaugePanel>
  )
}

const styles = StyleSheet.create({
  road: { alignItems: 'center' },
  path: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  car: { ...CAR, paddingTop: 15, alignItems: 'center', borderRadius: radius.button, backgroundColor: colors.primary },
  windscreen: {
    width: '74%',
    height: 10,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tint,
  },
})

export default DriftGauge
