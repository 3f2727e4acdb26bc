import { memo } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { type Challenge, interpolate } from '@ctc/telemetry'
import { millisecondsInSecond } from 'date-fns/constants'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import LiveText from '@/components/drive/LiveText'
import RevBar from '@/components/drive/RevBar'
import SpeedAndGear from '@/components/drive/SpeedAndGear'
import StripLane from '@/components/drive/StripLane'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import Panel from '@/components/ui/Panel'
import { colors, typography } from '@/config/theme.config'
import type { StripGauges } from '@/hooks/useAttempt'
import { t } from '@/lang/i18n'
import { formatTime } from '@/utils/times'
import GripBar from './GripBar'

/**
 * The speed's size, from what leaves the controls in view on a small phone to what three digits fit in on a tall one.
 */
const FIGURE_SIZES = [{ height: 568, size: 44 }, { height: 844, size: 96 }]
const CLOCK_WIDTH = 90

interface StripViewProps {
  terms: Challenge
  gauges: SharedValue<StripGauges>
}

const formatClock = ({ timeMs }: StripGauges) => {
  'worklet'
  return (timeMs / millisecondsInSecond).toFixed(2)
}

/** The pass as it is driven. */
const StripView = ({ terms: { stripM, targetMs }, gauges }: StripViewProps) => {
  const progress = useDerivedValue(() => gauges.get().distanceM / stripM)
  const { height } = useWindowDimensions()

  return (
    <Panel style={styles.panel}>
      <Inline spread>
        <LiveText label={t('LUNCH_CLOCK')} source={gauges} format={formatClock} style={styles.clock} />
        <AppText variant="caption">{t('LUNCH_TARGET_IS', { time: formatTime(targetMs) })}</AppText>
      </Inline>
      <StripLane progress={progress} color={colors.primary} />
      <SpeedAndGear gauges={gauges} fontSize={interpolate(FIGURE_SIZES, 'height', height, 'size')} />
      <RevBar gauges={gauges} />
      <GripBar gauges={gauges} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  clock: { width: CLOCK_WIDTH, textAlign: 'left', fontSize: typography.title.fontSize },
})

export default memo(StripView)
