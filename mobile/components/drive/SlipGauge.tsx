import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import type { SharedValue } from 'react-native-reanimated'
import { space } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import GaugePanel from './GaugePanel'
import TireGauge from './TireGauge'

/** The front and rear wheel of each side, as the car is seen from above. */
const SIDES = [[0, 2], [1, 3]]

interface SlipGaugeProps {
  gauges: SharedValue<DashValues>
}

const formatSlip = ({ slip }: DashValues) => {
  'worklet'
  return Math.max(...slip).toFixed(1)
}

const SlipGauge = ({ gauges }: SlipGaugeProps) => (
  <GaugePanel label={t('DASH_SLIP')} gauges={gauges} format={formatSlip} pictureStyle={styles.car}>
    {SIDES.map((wheels, side) => (
      <View key={side} style={styles.side}>
        {wheels.map((wheel) => <TireGauge key={wheel} gauges={gauges} wheel={wheel} />)}
      </View>
    ))}
  </GaugePanel>
)

const styles = StyleSheet.create({
  car: { flexDirection: 'row', gap: space.xl },
  side: { gap: space.sm },
})

export default SlipGauge
