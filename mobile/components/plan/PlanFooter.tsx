import { StyleSheet } from 'react-native'
import type { TuningPage } from '@ctc/contract'
import ActionButton from '@/components/ui/ActionButton'
import Row from '@/components/ui/Row'
import type { PlanStep } from '@/database/tables/plans'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'

interface PlanFooterProps {
  step: PlanStep
  tabs: SetupTabs
  markTab: PlanActions['markTab']
  onNext: () => void
}

/** Next is on every step. Inside Setup it stands beside the main button until every tab is set. */
const PlanFooter = ({ step, tabs, markTab, onNext }: PlanFooterProps) => {
  const { open, left, isOpenSet } = tabs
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

  const set = async (page: TuningPage) => {
    if (await markTab(page, true)) {
      tabs.advance()
    }
  }

  return (
    <Row style={styles.row}>
      {isOpenSet
        ? (
            <ActionButton
              kind="outline"
              icon="undo"
              label={t('SETUP_UNDO')}
              style={styles.main}
              onPress={() => markTab(open, false)}
            />
          )
        : (
            <ActionButton label={t('SETUP_SET')} style={styles.main} onPress={() => set(open)} />
          )}
      <ActionButton
        kind={left.length > 0 ? 'outline' : 'primary'}
        label={t('PLAN_NEXT')}
        detail={left.length > 0 ? t('PLAN_TABS_LEFT', { count: left.length }) : undefined}
        repeatable
        style={styles.next}
        onPress={onNext}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  main: { flex: 3 },
  next: { flex: 2 },
})

export default PlanFooter
