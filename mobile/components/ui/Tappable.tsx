import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { DISABLED_OPACITY, PRESSED_OPACITY, sizes } from '@/config/theme.config'
import { acceptTap } from './doubleTap'

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string
  /** For a control that is meant to be tapped several times in a row. Any other takes a double tap as one. */
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
  onPress: () => unknown
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
const Tappable = ({ label, repeatable, style, onPress, disabled, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={(event) => void (acceptTap({ label, repeatable }, event) && onPress())}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...rest}
  />
)

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
})

export default Tappable
