import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import { colors, radius, space, typography } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import LiveText from './LiveText'

const BAR_HEIGHT = 28
const FIGURE_WIDTH = 54
/** Finer than this, the last digits would only flicker. */
const RPM_STEP = 50

export type Revs = Pick<DashValues, 'rpm' | 'rpmShare' | 'shiftLight'>

interface RevBarProps<Value extends Revs> {
  gauges: SharedValue<Value>
}

const formatRpm = ({ rpm }: Revs) => {
  'worklet'
  return String(Math.round(rpm / RPM_STEP) * RPM_STEP)
}

/** The revs up to the limiter, and the shift light. */
const RevBar = <Value extends Revs>({ gauges }: RevBarProps<Value>) => {
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: gauges.get().rpmShare }] }))
  const light = useAnimatedStyle(() => ({ opacity: gauges.get().shiftLight ? 1 : 0 }))

  return (
    <View style={styles.line}>
      <View style={styles.track} aria-hidden>
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
        <Animated.View testID="shift-light" style={[StyleSheet.absoluteFill, styles.light, light]}>
          <AppText variant="heading" color={colors.onColor} allowFontScaling={false} centered>
            {t('DASH_SHIFT')}
          </AppText>
        </Animated.View>
      </View>
      <LiveText label={t('DASH_REVS')} source={gauges} format={formatRpm} style={styles.figure} />
      <AppText variant="caption">{t('DASH_RPM')}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { flex: 1, height: BAR_HEIGHT, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.border },
  fill: { backgroundColor: colors.primary, transformOrigin: 'left' },
  light: { justifyContent: 'center', backgroundColor: colors.blue },
  figure: { width: FIGURE_WIDTH, textAlign: 'right', fontSize: typography.heading.fontSize },
})

export default RevBar
