import { StyleSheet } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

interface UnitButtonProps {
  field: string
  unit: string
  onPress: () => void
}

/** Shows a field's unit, and steps to the next. */
const UnitButton = ({ field, unit, onPress }: UnitButtonProps) => (
  <Tappable label={t('CHANGE_UNIT', { field, unit })} onPress={onPress} style={styles.frame}>
    <AppText variant="label" color={colors.primaryText}>{unit}</AppText>
    <Icon name="unfold-more" color={colors.primaryText} size={20} />
  </Tappable>
)

const styles = StyleSheet.create({
  frame: {
    minWidth: 92,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
})

export default UnitButton
