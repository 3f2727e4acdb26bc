import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { colors, radius, space } from '@/config/theme.config'
import AppText from './AppText'

interface PanelProps {
  heading?: string
  style?: StyleProp<ViewStyle>
  testID?: string
  children: ReactNode
}

/** The white card that holds a screen's content. */
const Panel = ({ heading, style, testID, children }: PanelProps) => (
  <View style={[styles.card, style]} testID={testID}>
    {heading && <AppText variant="heading" role="heading">{heading}</AppText>}
    {children}
  </View>
)

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
})

export default Panel
