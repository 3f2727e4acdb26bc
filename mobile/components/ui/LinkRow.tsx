import { StyleSheet, View } from 'react-native'
import { colors, space } from '@/config/theme.config'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'

interface LinkRowProps {
  label: string
  detail?: string
  icon: IconName
  onPress: () => unknown
}

/** A row that opens another screen. */
const LinkRow = ({ label, detail, icon, onPress }: LinkRowProps) => (
  <Tappable label={label} accessibilityHint={detail} onPress={onPress} style={styles.row}>
    <Icon name={icon} color={colors.primary} />
    <View style={styles.words}>
      <AppText>{label}</AppText>
      {detail && <AppText variant="caption">{detail}</AppText>}
    </View>
    <Icon name="chevron-right" />
  </Tappable>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
})

export default LinkRow
