import { useCallback } from 'react'
import EmptyState from '@/components/ui/EmptyState'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import ClaimQuestion from '@/components/verdict/ClaimQuestion'
import FullVerdict from '@/components/verdict/FullVerdict'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as RunService from '@/services/RunService'
import { trySaving } from '@/utils/toasts'

const RunVerdictScreen = ({ navigation, route: { params: { runId } } }: ScreenPropsOf<'RunVerdict'>) => {
  const { data: report, ...loading } = useStored(useCallback(() => RunService.load(runId), [runId]))

  const remove = async () => {
    if (await trySaving(() => RunService.remove(runId))) {
      navigation.goBack()
    }
  }

  if (!report) {
    return (
      <Screen title={t('RUN_VERDICT')}>
        {report === null
          ? (
              <EmptyState icon="timer-off" title={t('VERDICT_GONE')} message={t('VERDICT_GONE_HELP')} />
            )
          : (
              <Pending {...loading} />
            )}
      </Screen>
    )
  }
  return RunService.isJudged(report)
    ? (
        <FullVerdict report={report} onDelete={remove} />
      )
    : (
        <ClaimQuestion report={report} onDiscard={remove} />
      )
}

export default RunVerdictScreen
