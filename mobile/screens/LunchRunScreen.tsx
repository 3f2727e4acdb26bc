import { useCallback, useState } from 'react'
import { formatISO } from 'date-fns'
import GapPrompt from '@/components/drive/GapPrompt'
import DailyChallenge from '@/components/lunchRun/DailyChallenge'
import Pending from '@/components/ui/Pending'
import Screen from '@/components/ui/Screen'
import { useScreenAwake } from '@/hooks/useScreenAwake'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import type { ScreenPropsOf } from '@/navigation/routes'
import * as ChallengeService from '@/services/ChallengeService'

const LunchRunScreen = ({ route: { params: { carId } } }: ScreenPropsOf<'LunchRun'>) => {
  // Fixed on arrival, so that midnight does not swap the challenge in the middle of a pass.
  const [date] = useState(() => formatISO(new Date(), { representation: 'date' }))
  const { data, ...loading } = useStored(useCallback(() => ChallengeService.open({ carId, date }), [carId, date]))
  useScreenAwake()

  if (data && 'challenge' in data) {
    return <DailyChallenge day={data} />
  }
  return (
    <Screen title={t('LUNCH_RUN')}>{data ? <GapPrompt carId={carId} gap={data} /> : <Pending {...loading} />}</Screen>
  )
}

export default LunchRunScreen
