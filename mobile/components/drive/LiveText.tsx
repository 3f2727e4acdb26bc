import { type StyleProp, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native'
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated'
import { colors, typography } from '@/config/theme.config'

const AnimatedInput = Animated.createAnimatedComponent(TextInput)

interface LiveTextProps<Value> {
  label: string
  source: SharedValue<Value>
  /** A worklet. */
  format: (value: Value) => string
  style?: StyleProp<TextStyle>
}

/**
 * A figure that changes with no render. It is a read-only input, since Reanimated can set an input's text and not a
 * label's.
 */
const LiveText = <Value extends object>({ label, source, format, style }: LiveTextProps<Value>) => {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = format(source.get())
    return { text, defaultValue: text }
  })

  return (
    <AnimatedInput
      readOnly
      aria-label={label}
      tabIndex={-1}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[styles.figure, style]}
    />
  )
}

const styles = StyleSheet.create({
  figure: {
    width: '100%',
    padding: 0,
    pointerEvents: 'none',
    includeFontPadding: false,
    textAlign: 'center',
    color: colors.text,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
  },
})

export default LiveText
