import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { colors, sizes, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import AppText from './AppText'
import IconAction from './IconAction'

interface TopBarProps {
  title: string
  actions?: ReactNode
  onBack?: () => void
}

const TopBar = ({ title, actions, onBack }: TopBarProps) => (
  <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
    <View style={styles.bar}>
      {onBack && <IconAction icon="arrow-back" label={t('GO_BACK')} onPress={onBack} />}
      <AppText
        variant="heading"
        role="heading"
        color={colors.onColor}
        numberOfLines={2}
        style={[styles.title, !onBack && styles.inset]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  </SafeAreaView>
)

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.primary },
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  inset: { marginLeft: space.md },
})

export default TopBar
