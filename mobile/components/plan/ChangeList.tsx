import type { SliderKey } from '@ctc/contract'
import type { Change, PlanTab } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import ChangeRow from './ChangeRow'
import type { RowAction } from './RowButton'

interface ChangeListProps {
  tab: PlanTab
  onAction: (action: RowAction, field: SliderKey) => unknown
}

const groupByReason = (changes: Change[]): Change[][] => {
  const groups: Change[][] = []
  for (const change of changes) {
    const group = groups.at(-1)
    if (group?.[0].reason === change.reason) {
      group.push(change)
    } else {
      groups.push([change])
    }
  }
  return groups
}

/** Neighbours with the same reason share a card, so that more of a tab fits on the screen. */
const ChangeList = ({ tab: { changes, own }, onAction }: ChangeListProps) => groupByReason(changes).map((group) => (
  <Panel key={group[0].field}>
    {group.map((change) => (
      <ChangeRow
        key={change.field}
        change={change}
        isOwn={own.includes(change.field)}
        onAction={(action) => onAction(action, change.field)}
      />
    ))}
    <AppText variant="caption">{t(group[0].reason)}</AppText>
  </Panel>
))

export default ChangeList
