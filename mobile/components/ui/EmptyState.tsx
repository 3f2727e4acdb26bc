import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@/config/theme.config'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  /** What to do next. */
  children?: ReactNode
}

const EmptyState = ({ icon, title, message, children }: EmptyStateProps) => (
  <View style={styles.frame}>
    <View style={styles.disc}><Icon name={icon} color={colors.primary} size={44} /></View>
    <AppText variant="title" role="heading" centered>{title}</AppText>
    <AppText color={colors.muted} centered>{message}</AppText>
    {children}
  </View>
)

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  disc: { alignSelf: 'center', padding: space.xl, borderRadius: radius.round, backgroundColor: colors.tint },
})

export default EmptyState
