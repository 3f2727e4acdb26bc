import { StyleSheet, View } from 'react-native'
import type { Lane } from '@ctc/telemetry'
import { interpolate, type SharedValue, useDerivedValue } from 'react-native-reanimated'
import StripLane from '@/components/drive/StripLane'
import AppText from '@/components/ui/AppText'
import Inline from '@/components/ui/Inline'
import { space } from '@/config/theme.config'
import { formatSeconds } from '@/utils/times'

interface RaceLaneProps {
  label: string
  color: string
  lane: Lane
  stripM: number
  clockS: SharedValue<number>
}

const RaceLane = ({ label, color, lane: { trace, timeS }, stripM, clockS }: RaceLaneProps) => {
  const timesS = trace.map(({ tS }) => tS)
  const shares = trace.map(({ distanceM }) => distanceM / stripM)
  const progress = useDerivedValue(() => interpolate(clockS.get(), timesS, shares, 'clamp'))

  return (
    <View accessible style={styles.lane}>
      <Inline>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="heading">{formatSeconds(timeS)}</AppText>
      </Inline>
      <StripLane progress={progress} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  lane: { gap: space.xs },
  label: { flex: 1 },
})

export default RaceLane
