import { StyleSheet } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Inline from '@/components/ui/Inline'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import type { Option } from '@/utils/fieldText'

interface ChipsProps {
  /** What is being chosen, which is spoken with each option. */
  subject: string
  options: Option[]
  selected: string
  onSelect: (value: string) => void
}

/** A few short options side by side, of which one holds. */
const Chips = ({ subject, options, selected, onSelect }: ChipsProps) => (
  <Inline wrap role="radiogroup">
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
