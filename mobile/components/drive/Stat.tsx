import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import { colors } from '@/config/theme.config'

interface StatProps {
  label: string
  value: string
  detail?: string
  /** The figure that its card is about. */
  main?: boolean
}

const Stat = ({ label, value, detail, main }: StatProps) => (
  <View accessible style={styles.stat}>
    <AppText variant="caption">{label}</AppText>
    <AppText variant={main ? 'figure' : 'title'} color={main ? colors.primaryText : colors.text}>{value}</AppText>
    {detail && <AppText variant="caption">{detail}</AppText>}
  </View>
)

const styles = StyleSheet.create({
  stat: { flexGrow: 1, alignSelf: 'flex-start' },
})

export default Stat
