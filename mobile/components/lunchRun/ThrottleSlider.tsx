import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clamp } from 'es-toolkit'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Inline from '@/components/ui/Inline'
import { colors, radius, sizes, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const FULL = 100
/** How far the buttons and a screen reader's swipe move it. */
const STEP_PERCENT = 10
const KNOB_WIDTH = 24
const STEPS: Partial<Record<string, number>> = { increment: STEP_PERCENT, decrement: -STEP_PERCENT }
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }))

interface ThrottleSliderProps {
  /** From 0 to 1. */
  throttle: number
  onChange: (throttle: number) => void
}

/** It jumps to wherever it is touched, and stays where it is left. */
const ThrottleSlider = ({ throttle, onChange }: ThrottleSliderProps) => {
  const [width, setWidth] = useState(0)
  const percent = Math.round(throttle * FULL)
  const setPercent = (wanted: number) => onChange(clamp(Math.round(wanted), 0, FULL) / FULL)
  const follow = ({ x }: { x: number }) => setPercent((x - KNOB_WIDTH / 2) / Math.max(1, width - KNOB_WIDTH) * FULL)
  const slide = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow)

  return (
    <View>
      <AppText variant="label" centered aria-hidden>{t('LUNCH_THROTTLE_AT', { percent })}</AppText>
      <Inline style={styles.line}>
        <IconAction
          repeatable
          icon="remove"
          color={colors.primary}
          label={t('LUNCH_THROTTLE_LESS')}
          onPress={() => setPercent(percent - STEP_PERCENT)}
        />
        <GestureDetector gesture={slide}>
          <View
            accessible
            role="slider"
            aria-label={t('LUNCH_THROTTLE')}
            aria-valuemin={0}
            aria-valuemax={FULL}
            aria-valuenow={percent}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => setPercent(percent + (STEPS[nativeEvent.actionName] ?? 0))}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.track}
          >
            <View style={[styles.fill, { width: KNOB_WIDTH + throttle * Math.max(0, width - KNOB_WIDTH) }]}>
              <View style={styles.knob} />
            </View>
          </View>
        </GestureDetector>
        <IconAction
          repeatable
          icon="add"
          color={colors.primary}
          label={t('LUNCH_THROTTLE_MORE')}
          onPress={() => setPercent(percent + STEP_PERCENT)}
        />
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { marginTop: space.xs, marginHorizontal: -space.sm },
  track: {
    flex: 1,
    cursor: 'pointer',
    height: sizes.touch,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  fill: { flex: 1, alignItems: 'flex-end', backgroundColor: colors.tint },
  knob: { flex: 1, width: KNOB_WIDTH, borderRadius: radius.card, backgroundColor: colors.primary },
})

export default ThrottleSlider
