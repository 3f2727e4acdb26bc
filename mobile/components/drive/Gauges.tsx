import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Panel from '@/components/ui/Panel'
import { space } from '@/config/theme.config'
import { useGauges } from '@/hooks/useGauges'
import DriftGauge from './DriftGauge'
import RevBar from './RevBar'
import SlipGauge from './SlipGauge'
import SpeedAndGear from './SpeedAndGear'

/** The large figures' size, as the share of the window's width and height that still leaves room for the rest. */
const FIGURE_SHARES = { upright: { width: 0.27, height: 0.12 }, sideways: { width: 0.13, height: 0.24 } }
const MAX_FIGURE_SIZE = 112

interface GaugesProps {
  sideways: boolean
}

const Gauges = ({ sideways }: GaugesProps) => {
  const gauges = useGauges()
  const { width, height } = useWindowDimensions()
  const share = FIGURE_SHARES[sideways ? 'sideways' : 'upright']

  return (
    <View style={[styles.board, sideways && styles.across]}>
      <Panel style={sideways ? styles.wide : styles.tall}>
        <RevBar gauges={gauges} />
        <SpeedAndGear
          gauges={gauges}
          fontSize={Math.min(MAX_FIGURE_SIZE, width * share.width, height * share.height)}
        />
      </Panel>
      <View style={[styles.board, styles.across, sideways && styles.narrow]}>
        <SlipGauge gauges={gauges} />
        <DriftGauge gauges={gauges} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: space.md },
  across: { flexDirection: 'row' },
  tall: { flexGrow: 1 },
  wide: { flex: 5 },
  narrow: { flexGrow: 4, flexBasis: 0 },
})

export default memo(Gauges)
