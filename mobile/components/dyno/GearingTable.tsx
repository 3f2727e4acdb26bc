import { StyleSheet } from 'react-native'
import { GEAR_KEYS, type SliderKey, type UnitSystem } from '@ctc/contract'
import type { GearedLane } from '@ctc/telemetry'
import { fieldLabel, formatValue } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Row from '@/components/ui/Row'
import { t } from '@/lang/i18n'
import { formatMeasure } from '@/utils/measures'
import { formatSeconds } from '@/utils/times'

interface GearingTableProps {
  columns: { heading: string, lane: GearedLane }[]
  unitSystem: UnitSystem
}

interface TableRow {
  label: string
  value: (lane: GearedLane) => string
  detail?: (lane: GearedLane) => string
}

const ratioRow = (key: SliderKey): TableRow => ({ label: fieldLabel(key, t), value: ({ gearing }) => formatValue(key, gearing[key] ?? 0) })

const rowsFor = (gearCount: number, unitSystem: UnitSystem): TableRow[] => [
  { label: t('GEARING_TIME'), value: ({ timeS }) => formatSeconds(timeS) },
  { label: t('GEARING_TRAP'), value: ({ trapSpeedMs }) => formatMeasure(trapSpeedMs, 'speed', unitSystem) },
  ratioRow('finalDrive'),
  ...GEAR_KEYS.slice(0, gearCount).map((key, index): TableRow =>
    ({ ...ratioRow(key), detail: ({ gearSpeedsMs }) => ` ${formatMeasure(gearSpeedsMs[index], 'speed', unitSystem)}` })),
]

/** Gearings side by side. */
const GearingTable = ({ columns, unitSystem }: GearingTableProps) => (
  <>
    <Row>
      <AppText style={styles.name} />
      {columns.map(({ heading }) => <AppText key={heading} variant="caption" style={styles.cell}>{heading}</AppText>)}
    </Row>
    {rowsFor(columns[0].lane.gearSpeedsMs.length, unitSystem).map(({ label, value, detail }) => (
      <Row key={label} accessible>
        <AppText variant="caption" style={styles.name}>{label}</AppText>
        {columns.map(({ heading, lane }) => (
          <AppText key={heading} variant="label" style={styles.cell}>
            {value(lane)}
            {detail && <AppText variant="caption">{detail(lane)}</AppText>}
          </AppText>
        ))}
      </Row>
    ))}
  </>
)

const styles = StyleSheet.create({
  name: { flex: 3 },
  cell: { flex: 4 },
})

export default GearingTable
