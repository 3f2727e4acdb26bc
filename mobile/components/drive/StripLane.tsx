import { StyleSheet, View } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'
import Icon from '@/components/ui/Icon'
import { colors, radius, sizes } from '@/config/theme.config'

const CAR = { width: 30, height: 14 }

interface StripLaneProps {
  /** From 0 on the line to 1 at the finish. */
  progress: DerivedValue<number>
  color: string
}

/** One lane of a drag strip, seen from above. */
const StripLane = ({ progress, color }: StripLaneProps) => {
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: `${progress.get() * 100}%` }] }))

  return (
    <View style={styles.lane} aria-hidden>
      <View style={styles.tarmac}>
        <Animated.View style={moved}>
          <View style={[styles.car, { backgroundColor: color }]}><View style={styles.windscreen} /></View>
        </Animated.View>
      </View>
      <Icon name="sports-score" color={colors.text} />
    </View>
  )
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row' },
  tarmac: {
    flex: 1,
    height: sizes.icon,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingRight: CAR.width,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  car: { ...CAR, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 7, borderRadius: radius.card },
  windscreen: {
    width: 4,
    height: 10,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.card,
  },
})

export default StripLane
