import { StyleSheet } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface ChipsProps {
  /** What is being chosen, which is spoken with each option. */
  subject: string
  options: { value: string, label: string }[]
  selected: string
  onSelect: (value: string) => void
}

/** A few short options side by side, of which one holds. Each has an icon, so that a tap moves none of them. */
const Chips = ({ subject, options, selected, onSelect }: ChipsProps) => (
  <Inline wrap role="radiogroup">
    {options.map(({ value, label }) => {
      const checked = value === selected
      const color = checked ? colors.primaryText : colors.text
      return (
        <Tappable
          key={value}
          role="radio"
          label={t('OPTION_OF', { subject, option: label })}
          aria-checked={checked}
          onPress={() => onSelect(value)}
          style={[styles.chip, checked && styles.checked]}
        >
          <Icon name={checked ? 'check-circle' : 'radio-button-unchecked'} color={color} size={16} />
          <AppText variant="label" color={color}>{label}</AppText>
        </Tappable>
      )
    })}
  </Inline>
)

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.tint },
})

export default Chips
