import { StyleSheet, View } from 'react-native'
import type { PlanView } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import SheetTab from './SheetTab'

interface ChangeSheetProps {
  view: PlanView
}

/** Every tab's changes in the game's order, with front and rear side by side. */
const ChangeSheet = ({ view: { tabs, tune } }: ChangeSheetProps) => (
  <View style={styles.sheet}>
    <View style={styles.ends} aria-hidden>
      <AppText variant="label" style={styles.end}>{t('SHEET_FRONT')}</AppText>
      <AppText variant="label" style={styles.end}>{t('SHEET_REAR')}</AppText>
    </View>
    {tabs.map((tab) => tab.changes.length > 0 && <SheetTab key={tab.page} tab={tab} tune={tune} />)}
  </View>
)

const styles = StyleSheet.create({
  // From edge to edge: two columns of current → new need the width of a card's margins.
  sheet: {
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  ends: { flexDirection: 'row', justifyContent: 'flex-end' },
  end: { width: '33.3%', textAlign: 'right' },
})

export default ChangeSheet
