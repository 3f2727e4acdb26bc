import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, space, typography } from '@/config/theme.config'

const MARKS = {
  worked: { name: 'check-circle', color: colors.success },
  tip: { name: 'lightbulb-outline', color: colors.caution },
  change: { name: 'tune', color: colors.primary },
} as const

interface BulletProps {
  kind: keyof typeof MARKS
  text: string
}

const Bullet = ({ kind, text }: BulletProps) => (
  <View style={styles.line}>
    <Icon {...MARKS[kind]} size={typography.body.lineHeight} />
    <AppText style={styles.words}>{text}</AppText>
  </View>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
})

export default Bullet
