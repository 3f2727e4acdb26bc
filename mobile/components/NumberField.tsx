import type { ComponentProps } from 'react'
import { Platform } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import Field from '@/components/ui/Field'
import { t } from '@/lang/i18n'

interface NumberFieldProps extends ComponentProps<typeof Field> {
  value: string
  onChangeText: (text: string) => void
  /** Adds a ± button, since the iPhone's decimal pad has no minus sign. */
  signed?: boolean
}

const flipSign = (text: string): string => /^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `-${text}`

const NumberField = ({ signed, ...field }: NumberFieldProps) => (
  <Field
    keyboardType="decimal-pad"
    returnKeyType="done"
    // Android selects all again at the field's next layout, so the second digit typed would replace the first.
    selectTextOnFocus={Platform.OS !== 'android'}
    accessory={signed && (
      <ActionButton
        small
        kind="outline"
        label="+/−"
        spokenLabel={t('FLIP_SIGN', { field: field.label })}
        onPress={() => field.onChangeText(flipSign(field.value))}
      />
    )}
    {...field}
  />
)

export default NumberField
