import { useCallback, useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import Contained from '@/components/storage/Contained'
import ActionButton from '@/components/ui/ActionButton'
import LinkRow from '@/components/ui/LinkRow'
import Panel from '@/components/ui/Panel'
import Pending from '@/components/ui/Pending'
import LatestVerdict from '@/components/verdict/LatestVerdict'
import { SubjectContext } from '@/context/SubjectContext'
import { useStored } from '@/hooks/useStored'
import { t } from '@/lang/i18n'
import * as RunService from '@/services/RunService'
import FeelPanel from './FeelPanel'
import RunLink from './RunLink'

const RUNS_PER_PAGE = 20

interface ReviewStepProps {
  carId: string
}

const ReviewStep = ({ carId }: ReviewStepProps) => {
  const navigation = useNavigation()
  const [limit, setLimit] = useState(RUNS_PER_PAGE)
  const { data, ...loading } = useStored(useCallback(() => RunService.review(carId, limit), [carId, limit]))
  if (!data) {
    // What failed to load is runs, so starting the plan again would not help.
    return <SubjectContext value={undefined}><Pending {...loading} /></SubjectContext>
  }
  const { waiting, latest, others, hasMore } = data
  if (!latest && waiting.length + others.length === 0) {
    return (
      <>
        <FeelPanel carId={carId} />
        <Panel heading={t('REVIEW_NO_RUNS')}>
          <LinkRow
            icon="speed"
            label={t('OPEN_LIVE_DASH')}
            detail={t('REVIEW_NO_RUNS_HELP')}
            onPress={() => navigation.navigate('LiveDash', { carId })}
          />
        </Panel>
      </>
    )
  }

  return (
    <>
      {waiting.length > 0 && (
        <Panel heading={t('REVIEW_NEW_RUNS', { count: waiting.length })}>
          {waiting.map((run) => <RunLink key={run.id} run={run} />)}
        </Panel>
      )}
      {latest && <Contained thing={{ kind: 'run', id: latest.run.id }}><LatestVerdict report={latest} /></Contained>}
      <Panel>
        <LinkRow
          icon="show-chart"
          label={t('DYNO_ROOM')}
          detail={t('DYNO_ROOM_HINT')}
          onPress={() => navigation.navigate('DynoRoom', { carId })}
        />
      </Panel>
      <FeelPanel carId={carId} />
      {(others.length > 0 || hasMore) && (
        <Panel heading={t('REVIEW_OTHER_RUNS')}>
          {others.map((run) => (
            <RunLink key={run.id} run={run} />
          ))}
          {hasMore && (
            <ActionButton small kind="text" label={t('REVIEW_MORE')} onPress={() => setLimit(limit + RUNS_PER_PAGE)} />
          )}
        </Panel>
      )}
    </>
  )
}

export default ReviewStep
