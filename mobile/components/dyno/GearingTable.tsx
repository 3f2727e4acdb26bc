import { StyleSheet, View } from 'react-native'
import { GEAR_KEYS, type SliderKey, type UnitSystem } from '@ctc/contract'
import type { GearedLane } from '@ctc/telemetry'
import { fieldLabel, formatValue } from '@ctc/tuning'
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
  detail?: (lane: GearedLane) => string
}

const ratioRow = (key: SliderKey): TableRow => ({
  label: fieldLabel(key, t),
  value: ({ gearing }) => formatValue(key, gearing[key] ?? 0),
})

const rowsFor = (gearCount: number, unitSystem: UnitSystem): TableRow[] => [
  { label: t('GEARING_TIME'), value: ({ timeS }) => formatSeconds(timeS) },
  { label: t('GEARING_TRAP'), value: ({ trapSpeedMs }) => formatMeasure(trapSpeedMs, 'speed', unitSystem) },
  ratioRow('finalDrive'),
  ...GEAR_KEYS.slice(0, gearCount).map((key, index): TableRow => ({
    ...ratioRow(key),
    detail: ({ gearSpeedsMs }) => t('GEAR_REACH', { speed: formatMeasure(gearSpeedsMs[index], 'speed', unitSystem) }),
  })),
]

/** Gearings side by side. */
const GearingTable = ({ columns, unitSystem }: GearingTableProps) => (
  <>
    <Inline>
      <View style={styles.cell} />
      {columns.map(({ heading }) => <AppText key={heading} variant="caption" style={styles.cell}>{heading}</AppText>)}
    </Inline>
    {rowsFor(columns[0].lane.gearSpeedsMs.length, unitSystem).map(({ label, value, detail }) => (
      <Inline key={label} accessible style={styles.line}>
        <AppText style={styles.cell}>{label}</AppText>
        {columns.map(({ heading, lane }) => (
          <View key={heading} style={styles.cell}>
            <AppText variant="heading">{value(lane)}</AppText>
            {detail && <AppText variant="caption">{detail(lane)}</AppText>}
          </View>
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
