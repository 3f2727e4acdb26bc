import { useRef } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius, sizes, space } from '@/config/theme.config'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'

const KINDS = {
  primary: { ground: colors.primary, edge: colors.primary, ink: colors.onColor },
  secondary: { ground: colors.secondary, edge: colors.secondary, ink: colors.onColor },
  danger: { ground: colors.error, edge: colors.error, ink: colors.onColor },
  outline: { ground: colors.card, edge: colors.primary, ink: colors.primaryText },
  text: { ground: 'transparent', edge: 'transparent', ink: colors.primaryText },
}

interface ActionButtonProps {
  label: string
  /** Spoken in place of the label, where that alone would not say what the button acts on. */
  spokenLabel?: string
  /** A second, smaller line. */
  detail?: string
  /** Spoken after the label. By default it is the detail. */
  hint?: string
  kind?: keyof typeof KINDS
  icon?: IconName
  small?: boolean
  disabled?: boolean
  repeatable?: boolean
  style?: StyleProp<ViewStyle>
  /** Until a returned promise settles, further presses are ignored, so a slow save runs once. */
  onPress: () => unknown
}

const ActionButton = ({
  label,
  spokenLabel,
  detail,
  hint = detail,
  kind = 'primary',
  icon,
  small,
  disabled,
  repeatable,
  style,
  onPress,
}: ActionButtonProps) => {
  const { ground, edge, ink } = KINDS[kind]
  const working = useRef(false)

  const press = () => {
    const work = working.current ? undefined : onPress()
    if (work instanceof Promise) {
      working.current = true
      void work.finally(() => {
        working.current = false
      })
    }
  }

  return (
    <Tappable
      label={spokenLabel ?? label}
      accessibilityHint={hint}
      disabled={disabled}
      repeatable={repeatable}
      onPress={press}
      style={[styles.frame, !small && styles.large, { backgroundColor: ground, borderColor: edge }, style]}
    >
      {icon && <Icon name={icon} color={ink} size={small ? 20 : sizes.icon} />}
      <View style={styles.words}>
        <AppText variant={small ? 'label' : 'heading'} color={ink} centered style={styles.label}>{label}</AppText>
        {detail && <AppText variant="caption" color={ink} centered>{detail}</AppText>}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  large: { minHeight: sizes.button },
  words: { flexShrink: 1 },
  label: { textTransform: 'uppercase' },
})

export default ActionButton
