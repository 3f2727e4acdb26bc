import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type Change, shortKnobText } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { digitsOf, spokenChange } from '@/utils/changeText'

interface SheetCellProps {
  change: Change
  isSet: boolean
  showsFrom: boolean
  style?: StyleProp<ViewStyle>
}

const SheetCell = ({ change, isSet, showsFrom, style }: SheetCellProps) => {
  const { from, to, suffix } = digitsOf(change)

  return (
    <View accessible role="group" aria-label={spokenChange(change)} testID={`change-${change.field}`} style={style}>
      <View style={styles.values}>
        {showsFrom && from && to && (
          <>
            <AppText variant="fine" color={colors.muted} testID="from">{from}</AppText>
            <Icon name="arrow-forward" size={11} />
          </>
        )}
        <AppText variant={to ? 'sheetFigure' : 'heading'} color={isSet ? colors.muted : colors.primaryText} testID="to">
          {to ?? shortKnobText(change.position, t)}
        </AppText>
        {suffix && !change.unit && <AppText variant="fine" color={colors.muted}>{suffix}</AppText>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: 1 },
})

export default SheetCell
