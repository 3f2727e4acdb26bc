import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@/config/theme.config'
import AppText from './AppText'
import Icon from './Icon'
import Tappable from './Tappable'

const MARKS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const

interface ChoiceRowProps {
  label: string
  detail?: string
  role?: keyof typeof MARKS
  checked: boolean
  onPress: () => unknown
}

const ChoiceRow = ({ label, detail, role = 'radio', checked, onPress }: ChoiceRowProps) => (
  <Tappable
    role={role}
    aria-checked={checked}
    label={label}
    accessibilityHint={detail}
    onPress={onPress}
    style={[styles.row, checked && styles.checked]}
  >
    <Icon name={checked ? MARKS[role].on : MARKS[role].off} color={checked ? colors.primary : colors.muted} />
    <View style={styles.words}>
      <AppText>{label}</AppText>
      {detail && <AppText variant="caption">{detail}</AppText>}
    </View>
  </Tappable>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, borderRadius: radius.card },
  checked: { backgroundColor: colors.tint },
  words: { flex: 1 },
})

export default ChoiceRow
