import { StyleSheet } from 'react-native'
import ActionButton from '@/components/ui/ActionButton'
import Inline from '@/components/ui/Inline'
import type { PlanStep } from '@/database/tables/plans'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'

interface PlanFooterProps {
  step: PlanStep
  tabs: SetupTabs
  record: PlanActions['record']
  onNext: () => void
}

/** Next is on every step. Inside Setup it stands beside the main button until every tab is set. */
const PlanFooter = ({ step, tabs, record, onNext }: PlanFooterProps) => {
  const { open, left } = tabs
  if (step !== 'setup' || !open) {
    return (
      <ActionButton
        label={t('PLAN_NEXT')}
        detail={step === 'review' ? t('PLAN_NEXT_GARAGE') : undefined}
        repeatable={step !== 'review'}
        onPress={onNext}
      />
    )
  }

  const set = async () => {
    // The tab stays on screen until the save has ended.
    tabs.select(open.page)
    if (await record({ type: 'tabSet', page: open.page })) {
      tabs.advance()
    }
  }

  return (
    <Inline style={styles.row}>
      {open.status === 'toSet' && <ActionButton label={t('SETUP_SET')} style={styles.main} onPress={set} />}
      {open.status === 'set' && (
        <ActionButton
          kind="outline"
          icon="undo"
          label={t('SETUP_UNDO')}
          style={styles.main}
          onPress={() => record({ type: 'tabUndone', page: open.page })}
        />
      )}
      {open.status === 'untouched' && left.length > 0 && (
        <ActionButton label={t('SETUP_NEXT_TAB')} style={styles.main} onPress={tabs.advance} />
      )}
      <ActionButton
        kind={left.length > 0 ? 'outline' : 'primary'}
        label={t('PLAN_NEXT')}
        detail={left.length > 0 ? t('PLAN_TABS_LEFT', { count: left.length }) : undefined}
        repeatable
        style={styles.next}
        onPress={onNext}
      />
    </Inline>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  main: { flex: 3 },
  next: { flex: 2 },
})

export default PlanFooter
