import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import type { DashValues } from '@ctc/telemetry'
import type { SharedValue } from 'react-native-reanimated'
import AppText from '@/components/ui/AppText'
import Panel from '@/components/ui/Panel'
import { typography } from '@/config/theme.config'
import LiveText from './LiveText'

const PICTURE_HEIGHT = { minHeight: 64, maxHeight: 130 }

interface GaugePanelProps {
  label: string
  gauges: SharedValue<DashValues>
  /** A worklet that gives the figure. */
  format: (values: DashValues) => string
  pictureStyle: StyleProp<ViewStyle>
  children: ReactNode
}

/** A small gauge: a moving picture above its figure. */
const GaugePanel = ({ label, gauges, format, pictureStyle, children }: GaugePanelProps) => (
  <Panel style={styles.panel}>
    <View style={[styles.picture, pictureStyle]}>{children}</View>
    <View>
      <LiveText label={label} source={gauges} format={format} style={styles.figure} />
      <AppText variant="caption" centered>{label}</AppText>
    </View>
  </Panel>
)

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center' },
  picture: { ...PICTURE_HEIGHT, flexGrow: 1, justifyContent: 'center' },
  figure: { fontSize: typography.title.fontSize },
})

export default GaugePanel
