import ActionButton from '@/components/ui/ActionButton'
import EmptyState from '@/components/ui/EmptyState'
import Screen from '@/components/ui/Screen'
import { t } from '@/lang/i18n'
import type { UnclaimedReport } from '@/services/RunService'
import * as VerdictService from '@/services/VerdictService'
import { carName } from '@/utils/carText'
import { trySaving } from '@/utils/toasts'

interface ClaimQuestionProps {
  report: UnclaimedReport
  onDiscard: () => Promise<void>
}

/** Asks before a run that may be another car's counts as this one's. Going back leaves the question open. */
const ClaimQuestion = ({ report: { run, car, summary, doubt = 'OTHER_CAR' }, onDiscard }: ClaimQuestionProps) => (
  <Screen
    title={t('RUN_VERDICT')}
    footer={(
      <>
        <ActionButton
          label={t('CLAIM_KEEP')}
          onPress={() => trySaving(() => VerdictService.keepAs(run.id, summary.detectedType))}
        />
        <ActionButton small kind="outline" label={t('CLAIM_DISCARD')} onPress={onDiscard} />
      </>
    )}
  >
    <EmptyState
      icon="help-outline"
      title={t('CLAIM_QUESTION', { name: carName(car) })}
      message={t(`CLAIM_${doubt}`, { ...run.drivenCar })}
    />
  </Screen>
)

export default ClaimQuestion
