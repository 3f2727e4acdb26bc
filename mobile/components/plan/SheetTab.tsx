import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GEAR_KEYS, SLIDERS } from '@ctc/contract'
import { type Change, type PlanTab, type SheetLine, sheetLines, textKey, type Tune } from '@ctc/tuning'
import { compact, partition } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Icon from '@/components/ui/Icon'
import { colors, space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import { restsOnGuess } from '@/utils/changeText'
import GraphInstruction from './GraphInstruction'
import SheetCell from './SheetCell'

/** A narrower screen has room for the new values alone. */
const CURRENT_VALUES_FROM = 375

interface SheetTabProps {
  tab: PlanTab
  tune: Tune
}

/** One of the game's tabs on the sheet. Its name shares the first line, and gears stand three abreast. */
const SheetTab = ({ tab: { page, status, changes }, tune }: SheetTabProps) => {
  const { width, fontScale } = useWindowDimensions()
  const look = { isSet: status === 'set', showsFrom: width / fontScale >= CURRENT_VALUES_FROM }
  const [byGraph, placed] = partition(changes, ({ instruction }) => !!instruction)
  const [gears, others] = partition(placed, ({ field }) => GEAR_KEYS.includes(field))
  const lines = sheetLines(page, others.map(({ field }) => field))
  const pageName = t(textKey('PAGE', page))

  const heading = (
    <View style={styles.heading}>
      <AppText
        variant="label"
        role="heading"
        aria-label={look.isSet ? t('SHEET_TAB_SET', { page: pageName }) : undefined}
        color={look.isSet ? colors.success : undefined}
      >
        {pageName}
      </AppText>
      {look.isSet && <Icon name="check" color={colors.success} size={12} />}
    </View>
  )

  const line = ({ label, fields, namesTab }: SheetLine, index: number) => {
    const cells = fields.map((field) => others.find((change) => change.field === field))
    const unit = cells.find((change) => change && !change.byKnob)?.unit
    return (
      <View key={fields[0]} style={styles.line}>
        <View style={[styles.third, styles.label]}>
          {index === 0 && heading}
          {compact(cells).some(restsOnGuess) && <Icon name="flag" color={colors.caution} size={14} />}
          <AppText variant="fine" color={colors.muted}>{compact([!namesTab && t(label), unit]).join(', ')}</AppText>
        </View>
        {cells.map((change, side) => change
          ? <SheetCell key={side} change={change} {...look} style={fields.length > 1 ? styles.third : styles.between} />
          : <View key={side} style={styles.third} />)}
      </View>
    )
  }

  const gear = (change: Change) => (
    <View key={change.field} style={[styles.third, styles.gear]}>
      <AppText variant="caption" aria-hidden>{SLIDERS[change.field].row}</AppText>
      <SheetCell change={change} {...look} showsFrom={false} />
    </View>
  )

  return (
    <View style={styles.tab}>
      {lines.length > 0 ? lines.map(line) : heading}
      <View style={styles.line}>{gears.map(gear)}</View>
      {byGraph.map((change) => (
        <View key={change.field} testID={`change-${change.field}`}>
          <GraphInstruction place="sheet" change={change} tune={tune} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tab: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: 'auto' },
  third: { width: '33.3%' },
  // A slider that belongs to neither end stands between their columns.
  between: { width: '50%' },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  gear: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
})

export default SheetTab
