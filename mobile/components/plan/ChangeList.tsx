import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GEAR_KEYS, type SliderKey, SLIDERS, slidersOn } from '@ctc/contract'
import { fieldLabel, type PlanTab } from '@ctc/tuning'
import { chunk, partition } from 'es-toolkit'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { colors } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { pinText, spokenChange } from '@/utils/changeText'
import { settingText } from '@/utils/settingText'
import ChangeRow from './ChangeRow'
import GraphInstruction from './GraphInstruction'
import SliderRow from './SliderRow'

/** More gears than this stand in two columns, on a screen that is wide enough. */
const GEARS_IN_A_COLUMN = 6
const TWO_COLUMNS_FROM = 360

interface ChangeListProps extends Pick<CarPlan, 'plan' | 'view' | 'context'> {
  tab: PlanTab
  onOpen: (field: SliderKey) => unknown
}

/** A tab's changes, with the sliders that the player has kept or pinned among them. */
const ChangeList = ({ plan, view: { setup, tune }, context, tab, onOpen }: ChangeListProps) => {
  const { width, fontScale } = useWindowDimensions()
  const changeOf = (field: SliderKey) => tab.changes.find((change) => change.field === field)
  // The graph is matched last, since every gear moves its lines.
  const byGraph = tab.changes.find(({ instruction }) => instruction)
  const fields = slidersOn(tab.page).filter((field) =>
    field !== byGraph?.field && (changeOf(field) ?? [...tab.own, ...tab.pinned].includes(field)))
  const [gears, others] = partition(fields, (field) => GEAR_KEYS.includes(field))
  const isSplit = gears.length > GEARS_IN_A_COLUMN && width / fontScale >= TWO_COLUMNS_FROM

  const frameOf = (field: SliderKey) => ({
    label: isSplit && gears.includes(field) ? SLIDERS[field].row : fieldLabel(field, t),
    isOwn: tab.own.includes(field) && changeOf(field)?.reason !== 'REASON_OWN_MOVED',
    onPress: () => onOpen(field),
  })

  const row = (field: SliderKey) => {
    const [change, frame] = [changeOf(field), { ...frameOf(field), isDense: gears.length > 0 }]
    if (change) {
      return <ChangeRow key={field} {...frame} change={change} />
    }
    const text = frame.isOwn
      ? settingText(field, plan.own[field]) ?? t('OWN_LEFT_ALONE')
      : pinText(setup, field, context.unitSystem)
    return (
      <SliderRow key={field} {...frame} spoken={`${fieldLabel(field, t)}: ${text}`} testID={`unchanged-${field}`}>
        <AppText color={colors.muted}>{text}</AppText>
      </SliderRow>
    )
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.rows}>
        {others.map(row)}
        <View style={styles.columns}>
          {(isSplit ? chunk(gears, Math.ceil(gears.length / 2)) : [gears]).map((column, index) => (
            <View key={index} style={[styles.column, index > 0 && styles.ruled]}>{column.map(row)}</View>
          ))}
        </View>
        {byGraph && (
          <SliderRow
            {...frameOf(byGraph.field)}
            spoken={spokenChange(byGraph)}
            testID={`change-${byGraph.field}`}
            below={<GraphInstruction change={byGraph} tune={tune} place={gears.length > 0 ? 'underGears' : 'alone'} />}
          />
        )}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Hides the rule above the first row.
  rows: { marginTop: -1 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  ruled: { borderLeftWidth: 1, borderColor: colors.border },
})

export default ChangeList
