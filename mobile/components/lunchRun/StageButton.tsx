import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, sizes } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { buzz } from '@/utils/haptics'

const HOLD_MS = 800
/** A thumb may wander this far while it holds. */
const WANDER = 200
const ACTIONS = [{ name: 'activate' }]

const LABELS = {
  fresh: 'LUNCH_HOLD',
  holding: 'LUNCH_STAGING',
  staged: 'LUNCH_RELEASE',
  dropped: 'LUNCH_HOLD_LONGER',
} as const

interface StageButtonProps {
  onLaunch: () => void
}

/**
 * The line lock: hold until the car is staged, and let go to launch. A screen reader or a keyboard launches with one
 * press.
 */
const StageButton = ({ onLaunch }: StageButtonProps) => {
  const [phase, setPhase] = useState<keyof typeof LABELS>('fresh')
  const held = phase === 'holding' || phase === 'staged'
  const fill = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(held ? 1 : 0, { duration: held ? HOLD_MS : 0, easing: Easing.linear }) }],
  }))

  const hold = Gesture.LongPress()
    .withTestId('stage')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(WANDER)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setPhase('holding'))
    .onStart(() => {
      setPhase('staged')
      buzz('stage')
    })
    .onFinalize((_event, released) => released ? onLaunch() : setPhase('dropped'))

  return (
    <GestureDetector gesture={hold}>
      <Tappable
        label={t('LUNCH_HOLD')}
        accessibilityHint={t('LUNCH_HOLD_HINT')}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onLaunch}
        // A press that no touch began is a key's.
        onPress={() => phase === 'fresh' && onLaunch()}
        style={styles.button}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
        <AppText variant="heading" color={colors.onColor} centered style={styles.words}>{t(LABELS[phase])}</AppText>
      </Tappable>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.primary,
  },
  fill: { backgroundColor: colors.success, transformOrigin: 'left' },
  words: { textTransform: 'uppercase' },
})

export default StageButton
