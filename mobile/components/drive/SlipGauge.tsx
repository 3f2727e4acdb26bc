import { StyleSheet, View } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import type { SharedValue } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { space, typography } from '@/config/theme.config'
import { t } from '@/lang/i18n'
import LiveText from './LiveText'
import TireGauge from './TireGauge'

/** The front and rear wheel of each side, as the car is seen from above. */
const SIDES = [[0, 2], [1, 3]]
const MAX_HEIGHT = 130

interface SlipGaugeProps {
  gauges: SharedValue<DashValues>
}

const formatSlip = ({ slip }: DashValues) => {
  'worklet'
  return Math.max(...slip).toFixed(1)
}

const SlipGauge = ({ gauges }: SlipGaugeProps) => (
  <Panel style={styles.panel}>
    <View style={styles.car}>
      {SIDES.map((wheels, side) => (
        <View key={side} style={styles.side}>
          {wheels.map((wheel) => <TireGauge key={wheel} gauges={gauges} wheel={wheel} />)}
        </View>
      ))}
    </View>
    <View>
      <LiveText label={t('DASH_SLIP')} source={gauges} format={formatSlip} style={styles.figure} />
      <AppText variant="caption" centered>{t('DASH_SLIP')}</AppText>
    </View>
  </Panel>
)

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center' },
  car: { flexGrow: 1, maxHeight: MAX_HEIGHT, flexDirection: 'row', justifyContent: 'center', gap: space.xl },
  side: { gap: space.sm },
  figure: { fontSize: typography.title.fontSize },
})

export default SlipGauge
