import ActionButton from '@/components/ui/ActionButton'
import Notice from '@/components/ui/Notice'
import type { PlanActions } from '@/hooks/useCarPlan'
import { t } from '@/lang/i18n'
import type { CarPlan } from '@/services/PlanService'

interface LoadNoticeProps extends Pick<CarPlan, 'plan'> {
  actions: PlanActions
}

/** Offers to take back "I loaded it in the game" or "They are fitted", while that is the last thing done to the car. */
const LoadNotice = ({ plan: { game }, actions }: LoadNoticeProps) =>
  game.beforeLoad && (
    <Notice tone="success" message={t(game.beforeLoad.withSliders ? 'VERSION_LOADED' : 'VERSION_REFITTED')}>
      <ActionButton
        small
        kind="outline"
        icon="undo"
        label={t('VERSION_UNDO')}
        spokenLabel={t('VERSION_SPOKEN_UNDO')}
        onPress={() => actions.record({ type: 'loadUndone' })}
      />
    </Notice>
  )

export default LoadNotice
