import { StyleSheet, View } from 'react-native'
import { MAX_DASH_SLIP } from '@ctc/telemetry'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, radius, sizes } from '@/config/theme.config'
import type { StripGauges } from '@/hooks/useAttempt'
import { t } from '@/lang/i18n'

/** Ends the bar level with the rev bar above it. */
const LABEL_WIDTH = 79

interface GripBarProps {
  gauges: SharedValue<StripGauges>
}

/** How much of the tires' grip the throttle asks for. The line in the middle is all of it. */
const GripBar = ({ gauges }: GripBarProps) => {
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: gauges.get().slip / MAX_DASH_SLIP }] }))
  const alarm = useAnimatedStyle(() => ({ opacity: gauges.get().slip > 1 ? 1 : 0 }))

  return (
    <Inline aria-hidden>
      <View style={styles.track}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
        <View style={styles.limit} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.alarm, alarm]}>
          <AppText variant="label" color={colors.onColor} allowFontScaling={false} centered>
            {t('LUNCH_WHEELSPIN')}
          </AppText>
        </Animated.View>
      </View>
      <AppText variant="caption" style={styles.label}>{t('DASH_SLIP')}</AppText>
    </Inline>
  )
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.icon, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.border },
  label: { minWidth: LABEL_WIDTH, textAlign: 'right' },
  fill: { backgroundColor: colors.success, transformOrigin: 'left' },
  limit: { flex: 1, alignSelf: 'center', width: 2, backgroundColor: colors.text },
  alarm: { justifyContent: 'center', backgroundColor: colors.error },
})

export default GripBar
