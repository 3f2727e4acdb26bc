import { useCallback, useEffect } from 'react'
import { interpolate, type Lane } from '@ctc/telemetry'
import { millisecondsInSecond } from 'date-fns/constants'
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import LineChart from '@/components/charts/LineChart'
import { measureAxis, PENS, seriesOf } from '@/components/charts/series'
import GapPrompt from '@/components/drive/GapPrompt'
import ActionButton from '@/components/ui/ActionButton'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { stripText } from '@/utils/runText'
import RaceLane from './RaceLane'
import type { TabProps } from './tabProps'

const ENTRIES = [
  { key: 'real', label: 'RACE_REAL', pen: 'third' },
  { key: 'current', label: 'RACE_CURRENT', pen: 'main' },
  { key: 'proposed', label: 'RACE_PROPOSED', pen: 'other' },
] as const

/** The cars run too close together to tell apart on a chart of speed, so it shows the time between them. */
const leadOver = (rival: Lane, { trace }: Lane) =>
  trace.map(({ distanceM, tS }) => ({ distanceM, leadS: interpolate(rival.trace, 'distanceM', distanceM, 'tS') - tS }))

const RaceTab = ({ carId, room: { race, gap, stripM }, unitSystem }: TabProps) => {
  const clockS = useSharedValue(0)
  const entries = ENTRIES.flatMap((entry) => {
    const lane = race?.[entry.key]
    return lane ? { ...entry, lane } : []
  })
  const lastS = Math.max(0, ...entries.map(({ lane }) => lane.timeS))

  const run = useCallback(() => {
    clockS.set(
      withSequence(
        withTiming(0, { duration: 0 }),
        withTiming(lastS, { duration: lastS * millisecondsInSecond, easing: Easing.linear }),
      ),
    )
  }, [clockS, lastS])
  useEffect(run, [run])

  if (!race) {
    return <GapPrompt carId={carId} gap={gap} />
  }
  return (
    <>
      <Panel>
        {entries.map(({ key, label, pen, lane }) => (
          <RaceLane key={key} label={t(label)} color={PENS[pen].stroke} lane={lane} stripM={stripM} clockS={clockS} />
        ))}
        <ActionButton small kind="outline" icon="replay" label={t('RACE_AGAIN')} onPress={run} />
      </Panel>
      <Panel>
        <LineChart
          x={measureAxis('distance', unitSystem)}
          y={{ label: t('AXIS_LEAD') }}
          series={entries.map(({ label, pen, lane }) =>
            seriesOf(label, pen, leadOver(race.current, lane), 'distanceM', 'leadS'),
          )}
        />
      </Panel>
      <AppText variant="caption">{t('DYNO_ESTIMATES', { strip: stripText(stripM, unitSystem) })}</AppText>
    </>
  )
}

export default RaceTab
