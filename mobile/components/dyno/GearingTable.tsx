import { StyleSheet, View } from 'react-native'
import { GEAR_KEYS, type UnitSystem } from '@ctc/contract'
import type { GearedLane } from '@ctc/telemetry'
import { fieldLabel } from '@ctc/tuning'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { colors, space } from '@/config/theme.config'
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
}

const rowsFor = (gearCount: number, unitSystem: UnitSystem): TableRow[] => [
  { label: t('GEARING_TIME'), value: ({ timeS }) => formatSeconds(timeS) },
  { label: t('GEARING_TRAP'), value: ({ trapSpeedMs }) => formatMeasure(trapSpeedMs, 'speed', unitSystem) },
  ...GEAR_KEYS.slice(0, gearCount).map((key, index): TableRow => ({
    label: fieldLabel(key, t),
    value: ({ gearSpeedsMs }) => index < gearSpeedsMs.length
      ? t('GEAR_REACH', { speed: formatMeasure(gearSpeedsMs[index], 'speed', unitSystem) })
      : t('GEAR_NOT_DRIVEN'),
  })),
]

/** Gearings side by side, by their speeds: driving does not show what the sliders read. */
const GearingTable = ({ columns, unitSystem }: GearingTableProps) => (
  <>
    <Inline>
      <View style={styles.cell} />
      {columns.map(({ heading }) => <AppText key={heading} variant="caption" style={styles.cell}>{heading}</AppText>)}
    </Inline>
    {rowsFor(Math.max(...columns.map(({ lane }) => lane.gearSpeedsMs.length)), unitSystem).map(({ label, value }) => (
      <Inline key={label} accessible style={styles.line}>
        <AppText style={styles.cell}>{label}</AppText>
        {columns.map(({ heading, lane }) => (
          <AppText key={heading} variant="label" style={styles.cell}>{value(lane)}</AppText>
        ))}
      </Inline>
    ))}
  </>
)

const styles = StyleSheet.create({
  line: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1 },
})

export default GearingTable
