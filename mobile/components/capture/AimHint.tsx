import type { PageType } from '@ctc/contract'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { PAGE_TEXT, pageName } from '@/utils/pageText'

/** The hint must leave room for the camera. */
const MAX_FONT_SCALE = 1.4

interface AimHintProps {
  /** Undefined once no page is left to shoot. */
  page: PageType | undefined
  again: boolean
}

/** Which page to shoot, and how to reach it in the game. */
const AimHint = ({ page, again }: AimHintProps) => (
  <View style={styles.frame} aria-live="polite">
    <AppText variant="heading" role="heading" color={colors.primaryText} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {page ? t(again ? 'AIM_AGAIN' : 'AIM_AT', { page: pageName(page) }) : t('AIM_DONE')}
    </AppText>
    <AppText variant="caption" color={colors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {t(page ? PAGE_TEXT[page].hint : 'AIM_DONE_HINT')}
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
