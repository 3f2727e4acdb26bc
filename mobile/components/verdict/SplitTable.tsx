import { StyleSheet } from 'react-native'
import type { UnitSystem } from '@ctc/contract'
import type { Split } from '@ctc/telemetry'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { usePreferences } from '@/context/PreferencesContext'
import { t } from '@/lang/i18n'
import { formatMeasure } from '@/utils/measures'
import { formatTime } from '@/utils/times'

const TIME_WIDTH = 72

interface SplitTableProps {
  splits: Split[]
}

const detailOf = ({ speedMs, angleDeg }: Split, unitSystem: UnitSystem) => {
  if (angleDeg !== undefined) {
    return t('DEGREES', { angle: Math.round(angleDeg) })
  }
  return speedMs === undefined ? undefined : formatMeasure(speedMs, 'speed', unitSystem)
}

const SplitTable = ({ splits }: SplitTableProps) => {
  const { unitSystem } = usePreferences()

  return (
    <Panel heading={t('VERDICT_SPLITS')}>
      {splits.filter((split) => (split.unitSystem ?? unitSystem) === unitSystem).map((split, index) => (
        <Inline key={index} accessible>
          <AppText style={styles.name}>{t(`SPLIT_${split.key}`, { number: index + 1 })}</AppText>
          <AppText variant="caption">{detailOf(split, unitSystem)}</AppText>
          <AppText variant="heading" style={styles.time}>{formatTime(split.timeMs)}</AppText>
        </Inline>
      ))}
    </Panel>
  )
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  time: { minWidth: TIME_WIDTH, textAlign: 'right' },
})

export default SplitTable
