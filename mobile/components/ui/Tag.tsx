import { StyleSheet, View } from 'react-native'
import { radius, space, type Tone, tones } from '@/config/theme.config'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'

interface TagProps {
  label: string
  tone?: Tone
  icon?: IconName
}

const Tag = ({ label, tone = 'neutral', icon }: TagProps) => (
  <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
    {icon && <Icon name={icon} color={tones[tone].color} size={16} />}
    <AppText variant="label" color={tones[tone].color} style={styles.words}>{label}</AppText>
  </View>
)

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1 },
})

export default Tag
