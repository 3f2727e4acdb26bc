import { StyleSheet } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Row from '@/components/ui/Row'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import type { Option } from '@/utils/fieldText'

interface ChipsProps<Value extends string> {
  /** What is being chosen, which is spoken with each option. */
  subject: string
  options: Option<Value>[]
  selected: string | undefined
  onSelect: (value: Value) => void
}

/** A few short options side by side, of which one holds. */
const Chips = <Value extends string>({ subject, options, selected, onSelect }: ChipsProps<Value>) => (
  <Row wrap role="radiogroup" style={styles.row}>
    {options.map(({ value, label }) => {
      const checked = value === selected
      return (
        <Tappable
          key={value}
          role="radio"
          label={t('OPTION_OF', { subject, option: label })}
          aria-checked={checked}
          onPress={() => onSelect(value)}
          style={[styles.chip, checked && styles.checked]}
        >
          {checked && <Icon name="check" color={colors.primaryText} size={16} />}
          <AppText variant="label" color={checked ? colors.primaryText : colors.text}>{label}</AppText>
        </Tappable>
      )
    })}
  </Row>
)

const styles = StyleSheet.create({
  row: { gap: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
})

export default Chips
