import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, radius, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'

const STEPS = [
  { icon: 'photo-camera', title: 'WELCOME_SNAP', detail: 'WELCOME_SNAP_DETAIL' },
  { icon: 'tune', title: 'WELCOME_TUNE', detail: 'WELCOME_TUNE_DETAIL' },
  { icon: 'lock-outline', title: 'WELCOME_PRIVATE', detail: 'WELCOME_PRIVATE_DETAIL' },
] as const

const HowItWorks = () => STEPS.map(({ icon, title, detail }) => (
  <View key={title} style={styles.step}>
    <View style={styles.disc}><Icon name={icon} color={colors.primary} /></View>
    <View style={styles.words}>
      <AppText variant="heading">{t(title)}</AppText>
      <AppText variant="caption">{t(detail)}</AppText>
    </View>
  </View>
))

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.tint },
  words: { flex: 1 },
})

export default HowItWorks
