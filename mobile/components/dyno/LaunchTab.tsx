import LineChart from '@/components/charts/LineChart'
import { seriesOf } from '@/components/charts/series'
import GapPrompt from '@/components/drive/GapPrompt'
import Stat from '@/components/drive/Stat'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Notice from '@/components/ui/Notice'
import Panel from '@/components/ui/Panel'
import { t } from '@/lang/i18n'
import { formatSeconds } from '@/utils/times'
import PassPicker from './PassPicker'
import type { TabProps } from './tabProps'

const ONE_PERCENT = 0.01

const LaunchTab = (props: TabProps) => (
  <PassPicker {...props}>
    {({ launch }) =>
      launch
        ? (
            <Panel>
              <Inline wrap>
                <Stat label={t('LAUNCH_SPINNING')} value={formatSeconds(launch.spinningS)} />
                <Stat label={t('LAUNCH_HELD_BACK')} value={formatSeconds(launch.heldBackS)} />
              </Inline>
              <LineChart
                x={{ label: t('AXIS_TIME') }}
                y={{ label: t('AXIS_THROTTLE'), size: ONE_PERCENT }}
                series={[
                  seriesOf('LAUNCH_THROTTLE', 'main', launch.points, 'tS', 'throttle'),
                  seriesOf('LAUNCH_LIMIT', 'other', launch.points, 'tS', 'limit'),
                ]}
              />
              <AppText variant="caption">{t('LAUNCH_HELP')}</AppText>
            </Panel>
          )
        : props.room.gap
          ? <GapPrompt carId={props.carId} gap={props.room.gap} />
          : <Notice message={t('LAUNCH_OTHER_BUILD')} />}
  </PassPicker>
)

export default LaunchTab
