import LineChart from '@/components/charts/LineChart'
import { measureAxis, seriesOf } from '@/components/charts/series'
import AppText from '@/components/ui/AppText'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { gapText } from '@/utils/runText'
import PassPicker from './PassPicker'
import type { TabProps } from './tabProps'
import TimeLossPanel from './TimeLossPanel'

const PassesTab = (props: TabProps) => (
  <PassPicker {...props}>
    {({ trace, shifts, loss }) => {
      const shared = {
        x: { label: t('AXIS_TIME') },
        markers: shifts.map(({ tS, toGear }) => ({ at: tS, label: String(toGear) })),
      }
      return (
        <>
          <Panel>
            <LineChart
              {...shared}
              y={measureAxis('speed', props.unitSystem)}
              series={[seriesOf('PASS_YOURS', 'main', trace, 'tS', 'speedMs')]}
            />
            <LineChart
              {...shared}
              y={{ label: t('AXIS_REVS') }}
              series={[seriesOf('PASS_YOURS', 'main', trace, 'tS', 'rpm')]}
            />
            {shifts.length > 0 && <AppText variant="caption">{t('PASS_SHIFTS_HELP')}</AppText>}
          </Panel>
          {loss && <TimeLossPanel loss={loss} />}
          {props.room.gap && <Notice message={gapText(props.room.gap)} />}
        </>
      )
    }}
  </PassPicker>
)

export default PassesTab
