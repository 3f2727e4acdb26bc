import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'

/** The hint must leave room for the camera. */
const MAX_FONT_SCALE = 1.4

interface AimHintProps {
  title: string
  detail: string
}

/** What to point the camera at, and how to reach it in the game. */
const AimHint = ({ title, detail }: AimHintProps) => (
  <View style={styles.frame}>
    <AppText variant="heading" role="heading" color={colors.primaryText} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {title}
    </AppText>
    <AppText variant="caption" color={colors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {detail}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  // As tall as two lines of hint, so the picture holds still from page to page.
  frame: {
    minHeight: 76,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.tint,
  },
})

export default AimHint
