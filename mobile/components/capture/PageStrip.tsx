import type { PageType } from '@ctc/contract'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import AppText from '@/components/ui/AppText'
import Icon, { type IconName } from '@/components/ui/Icon'
import Tappable from '@/components/ui/Tappable'
import { colors, radius, space } from '@/config/theme.config'
import { t, type TextKey } from '@/lang/i18n'
import type { PageProgress, PageStatus } from '@/utils/pageProgress'
import { PAGE_TEXT, pageName } from '@/utils/pageText'

const MARK_SIZE = 20
/** Five names share a row even on the narrowest phone, so they can grow only so far. */
const NAME_MAX_SCALE = 1.2

const MARKS: Record<PageStatus, { word: TextKey, color: string, icon?: IconName }> = {
  open: { word: 'STATUS_OPEN', color: colors.outline, icon: 'radio-button-unchecked' },
  waiting: { word: 'STATUS_WAITING', color: colors.primary },
  read: { word: 'STATUS_READ', color: colors.success, icon: 'check-circle' },
  doubtful: { word: 'STATUS_DOUBTFUL', color: colors.caution, icon: 'warning' },
  failed: { word: 'STATUS_FAILED', color: colors.error, icon: 'error' },
}

interface PageStripProps {
  pages: PageProgress[]
  aim: PageType | undefined
  perRow: number
  onSelect: (page: PageType) => void
}

/** Every page at a glance, with nothing to scroll. */
const PageStrip = ({ pages, aim, perRow, onSelect }: PageStripProps) => (
  <View role="tablist" style={styles.strip}>
    {pages.map(({ page, status, isAsked }) => {
      const aimed = page === aim
      const { word, color, icon } = MARKS[status]
      const mark
        = aimed && status === 'open'
          ? ({ name: 'photo-camera', color: colors.primary } as const)
          : icon && { name: status === 'open' && !isAsked ? 'add' as const : icon, color }
      return (
        <Tappable
          key={page}
          role="tab"
          label={t('PAGE_STATUS', { page: pageName(page), status: t(word) })}
          aria-selected={aimed}
          onPress={() => onSelect(page)}
          style={[styles.cell, { width: `${100 / perRow}%` }, aimed && styles.aimed]}
        >
          {mark ? <Icon {...mark} size={MARK_SIZE} /> : <ActivityIndicator color={color} aria-hidden />}
          <AppText
            color={aimed ? colors.primaryText : colors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={NAME_MAX_SCALE}
            style={styles.name}
          >
            {t(PAGE_TEXT[page].short)}
          </AppText>
        </Tappable>
      )
    })}
  </View>
)

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, backgroundColor: colors.card },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  aimed: { backgroundColor: colors.tint, borderColor: colors.primary },
  name: { fontSize: 12, lineHeight: 16 },
})

export default PageStrip
