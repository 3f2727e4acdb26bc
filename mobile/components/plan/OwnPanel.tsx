import { StyleSheet, View } from 'react-native'
import type { SliderKey } from '@ctc/contract'
import { fieldLabel, formatValue, pinnedEnds, type PlanTab, sliderRange } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import Tag from '@/components/ui/Tag'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { settingText } from '@/utils/settingText'
import RowButton, { type RowAction } from './RowButton'

interface OwnPanelProps extends Pick<CarPlan, 'plan' | 'view' | 'context'> {
  tab: PlanTab
  onAction: (action: RowAction, field: SliderKey) => unknown
}

/** What the player has decided on a tab: their own values that need no change, and the ranges that they pinned. */
const OwnPanel = ({ plan, view: { setup }, context, tab, onAction }: OwnPanelProps) => {
  const kept = tab.own.filter((field) => !tab.changes.some((change) => change.field === field))

  const endsText = (field: SliderKey) => {
    const { unit } = sliderRange(setup, field, context.unitSystem)
    const ends = unit && pinnedEnds(setup, field, unit)
    return ends && t('PIN_ENDS', { min: formatValue(field, ends.min, unit), max: formatValue(field, ends.max, unit) })
  }

  const row = (action: RowAction, field: SliderKey, text: string | undefined) => (
    <Inline key={field} testID={`${action}-${field}`}>
      <View accessible style={styles.words}>
        <AppText variant="label">{fieldLabel(field, t)}</AppText>
        <AppText>{text}</AppText>
      </View>
      {action === 'release' && <Tag tone="accent" icon="person" label={t('OWN_TAG')} />}
      <RowButton action={action} field={field} onPress={() => onAction(action, field)} />
    </Inline>
  )

  return (
    <>
      {kept.length > 0 && (
        <Panel heading={t('OWN_HEADING')}>
          {kept.map((field) => row('release', field, settingText(field, plan.own[field]) ?? t('OWN_LEFT_ALONE')))}
        </Panel>
      )}
      {tab.pinned.length > 0 && (
        <Panel heading={t('PIN_HEADING')}>{tab.pinned.map((field) => row('editPin', field, endsText(field)))}</Panel>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
})

export default OwnPanel
