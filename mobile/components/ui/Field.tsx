import type { ReactNode } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'
import { colors, radius, sizes, space, typography } from '@/config/theme.config'
import AppText from './AppText'
import Inline from './Inline'

interface FieldProps extends TextInputProps {
  label: string
  /** Shown at the right of the label. */
  badge?: ReactNode
  unit?: string
  help?: string
  error?: string
  /** A control beside the input. */
  accessory?: ReactNode
}

const Field = ({ label, badge, unit, help, error, accessory, style, ...input }: FieldProps) => (
  <View style={styles.field}>
    <Inline spread>
      <AppText variant="label" style={styles.label}>{label}</AppText>
      {badge}
    </Inline>
    <Inline>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.muted}
        style={[styles.input, error !== undefined && styles.invalid, style]}
        {...input}
      />
      {unit && <AppText color={colors.muted}>{unit}</AppText>}
      {accessory}
    </Inline>
    {error
      ? (
          <AppText variant="caption" role="alert" color={colors.error}>
            {error}
          </AppText>
        )
      : (
          help && <AppText variant="caption">{help}</AppText>
        )}
  </View>
)

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { flexShrink: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  invalid: { borderColor: colors.error, borderWidth: 2 },
})

export default Field
