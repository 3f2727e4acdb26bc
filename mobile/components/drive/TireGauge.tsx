import { StyleSheet, View } from 'react-native'
import { type DashValues, MAX_DASH_SLIP } from '@ctc/telemetry'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { colors, radius } from '@/config/theme.config'

const WIDTH = 26
const MIN_HEIGHT = 28
/** The game's reading at which a tire lets go. */
const GRIP_LIMIT = 1

interface TireGaugeProps {
  gauges: SharedValue<DashValues>
  wheel: number
}

/** One tire, which fills as it slips and turns red past the line. */
const TireGauge = ({ gauges, wheel }: TireGaugeProps) => {
  const fill = useAnimatedStyle(() => {
    const slip = gauges.get().slip[wheel]
    return {
      transform: [{ scaleY: slip / MAX_DASH_SLIP }],
      backgroundColor: slip > GRIP_LIMIT ? colors.error : colors.success,
    }
  })

  return (
    <View style={styles.tire}>
      <Animated.View testID="tire" style={[StyleSheet.absoluteFill, styles.fill, fill]} />
      <View style={styles.limit} />
    </View>
  )
}

const styles = StyleSheet.create({
  tire: {
    flex: 1,
    width: WIDTH,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  fill: { transformOrigin: 'bottom' },
  limit: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: `${(100 * GRIP_LIMIT) / MAX_DASH_SLIP}%`,
    height: 2,
    backgroundColor: colors.text,
  },
})

export default TireGauge
