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

/** Asks before a run that may be another car's, or another version's, counts. Going back leaves the question open. */
const ClaimQuestion = ({ report: { run, car, summary: { detectedType }, doubt }, onDiscard }: ClaimQuestionProps) => {
  const isAboutGears = doubt === 'WAITING_GEARS' || doubt === 'WAITING_TUNE'
  const keep = () => trySaving(() => VerdictService.keepAs(run.id, detectedType))
  const keepAsSet = (what: 'gears' | 'all') => () => trySaving(() => VerdictService.keepAsSet(run, detectedType, what))

  const answers = isAboutGears
    ? (
        <>
          {doubt === 'WAITING_TUNE' && <ActionButton label={t('CLAIM_SET_ALL')} onPress={keepAsSet('all')} />}
          <ActionButton label={t('CLAIM_SET_GEARS')} onPress={keepAsSet('gears')} />
          <ActionButton small kind="outline" label={t('CLAIM_NOT_SET')} onPress={keep} />
        </>
      )
    : (
        <>
          <ActionButton label={t('CLAIM_KEEP')} onPress={keep} />
          <ActionButton small kind="outline" label={t('CLAIM_DISCARD')} onPress={onDiscard} />
        </>
      )

  return (
    <Screen title={t('RUN_VERDICT')} footer={answers}>
      <EmptyState
        icon="help-outline"
        title={isAboutGears ? t('CLAIM_SET_QUESTION') : t('CLAIM_QUESTION', { name: carName(car) })}
        message={t(`CLAIM_${doubt ?? 'NO_DOUBT'}`, { ...run.drivenCar })}
      />
    </Screen>
  )
}

export default ClaimQuestion
