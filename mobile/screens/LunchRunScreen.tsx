import { useCallback, useState } from 'react'
import GapPrompt from '@/components/drive/GapPrompt'
import DailyChallenge from '@/components/lunchRun/DailyChallenge'
import SavedSetups from '@/components/lunchRun/SavedSetups'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { useStored } from '@/hooks/useStored'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as ChallengeService from '@/services/ChallengeService'

const LunchRunScreen = ({ route: { params: { carId } } }: ScreenPropsOf<'LunchRun'>) => {
  const today = useToday()
  const [heldDate, holdDate] = useState<string>()
  const date = heldDate ?? today
  const { data, ...loading } = useStored(useCallback(() => ChallengeService.open({ carId, date }), [carId, date]))
  useScreenAwake()

  if (data && 'challenge' in data) {
    const { challenge } = data
    // Other terms start the form and the strip afresh.
    const key = [challenge.date, challenge.runIds].join()
    return <DailyChallenge key={key} day={data} onHoldDate={holdDate} />
  }
  return (
    <Screen title={t('LUNCH_RUN')}>
      {data ? <GapPrompt carId={carId} gap={data.gap} /> : <Pending {...loading} />}
      {data && <SavedSetups carId={carId} saved={data.saved} />}
    </Screen>
  )
}

export default LunchRunScreen
