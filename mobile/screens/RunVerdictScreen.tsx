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
import * as StorageService from '@/services/StorageService'
import { tryDeleting } from '@/utils/toasts'

const RunVerdictScreen = ({ navigation, route: { params: { runId } } }: ScreenPropsOf<'RunVerdict'>) => {
  const { data: report, ...loading } = useStored(useCallback(() => RunService.load(runId), [runId]))

  const discard = async () => {
    if (await tryDeleting(() => StorageService.remove({ kind: 'run', id: runId }))) {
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
  return report.verdict
    ? <FullVerdict report={report} />
    : <ClaimQuestion report={report} onDiscard={discard} />
}

export default RunVerdictScreen
