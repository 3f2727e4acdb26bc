import type { Dyno } from '@ctc/telemetry'
import LineChart from '@/components/charts/LineChart'
import { measureAxis, seriesOf } from '@/components/charts/series'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'

const FIELDS = { power: 'powerKw', torque: 'torqueNm' } as const

interface DynoChartProps {
  dyno: Dyno
  measure: keyof typeof FIELDS
}

const DynoChart = ({ dyno: { engine, wheels }, measure }: DynoChartProps) => (
  <LineChart
    x={{ label: t('AXIS_REVS'), fromZero: false }}
    y={measureAxis(measure, usePreferences().unitSystem)}
    series={[
      seriesOf('POWER_ENGINE', 'main', engine, 'rpm', FIELDS[measure]),
      seriesOf('POWER_WHEELS', 'other', wheels, 'rpm', FIELDS[measure]),
    ]}
  />
)

export default DynoChart
