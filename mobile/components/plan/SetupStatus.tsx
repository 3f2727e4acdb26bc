import { StyleSheet } from 'react-native'
import { partsToFit, textKey } from '@ctc/tuning'
import WaitingShots from '@/components/capture/WaitingShots'
import AppText from '@/components/ui/AppText'
import EmptyState from '@/components/ui/EmptyState'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import LoadNotice from '@/components/versions/LoadNotice'
import type { PlanActions } from '@/hooks/useCarPlan'
import type { SetupTabs } from '@/hooks/useSetupTabs'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'
import { tabsText } from '@/utils/runText'
import { targetName } from './targetName'

const TAB_STATES = { toSet: 'SETUP_GAME_PATH', set: 'SETUP_TAB_SET', untouched: 'SETUP_TAB_UNTOUCHED' } as const

interface SetupStatusProps extends CarPlan {
  tabs: SetupTabs
  actions: PlanActions
}

/** Where the player stands. What keeps the tune from being whole is said at the start, and in place of the end. */
const SetupStatus = (props: SetupStatusProps) => {
  const { car, view: { tune, notPutBack }, tabs: { open, left, showsSheet, isFirstView } } = props
  const isOver = left.length === 0
  const count = partsToFit(tune.parts).length
  const obstacles = [
    ...count > 0 ? [t(isOver ? 'SETUP_PARTS_LEFT' : 'SETUP_PARTS_MISSING', { count })] : [],
    ...notPutBack.length > 0 ? [t('SETUP_OWN_STAYS', { tabs: tabsText(notPutBack) })] : [],
  ]

  return (
    <>
      {isFirstView && <LoadNotice {...props} />}
      {isFirstView && <WaitingShots carId={car.id} />}
      {(isFirstView || isOver) && obstacles.map((message) => <Notice key={message} tone="caution" message={message} />)}
      {isOver && obstacles.length === 0 && (open
        ? <Notice tone="success" message={t('SETUP_ALL_SET')} />
        : <EmptyState icon="check" title={t('SETUP_NOTHING')} message={t('SETUP_NOTHING_HELP')} />)}
      {!isOver && !showsSheet && open && (
        <Inline spread>
          <AppText variant="caption" style={styles.state}>
            {t(TAB_STATES[open.status], { target: targetName(props), page: t(textKey('PAGE', open.page)) })}
          </AppText>
          <AppText variant="caption">{t('SETUP_TABS_LEFT', { count: left.length })}</AppText>
        </Inline>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  state: { flex: 1 },
})

export default SetupStatus
