import { useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { CameraView } from 'expo-camera'
import Svg, { G, Path } from 'react-native-svg'
import { colors, space } from '@/config/theme.config'
import { useFullResolution } from '@/hooks/useFullResolution'
import type { Shutter } from '@/hooks/useShutter'
import ZoomButtons from './ZoomButtons'

/**
 * Shares of the lens's range that come to about 1×, 2×, 3× and 4×: enough for a TV across the room. Android multiplies
 * the longest zoom (usually 8×) by the share, and iOS raises its own (over 100×) to that power.
 */
const ZOOM_LEVELS = { linear: [0, 0.25, 0.375, 0.5], exponential: [0, 0.15, 0.22, 0.3] }

/** The four corners of a 16:9 screen. */
const GUIDE = 'M1 13V1h12M147 1h12v12M159 77v12h-12M13 89H1V77'

interface ViewfinderProps {
  cameraProps: Shutter['cameraProps']
}

const Viewfinder = ({ cameraProps }: ViewfinderProps) => {
  const levels = Platform.OS === 'android' ? ZOOM_LEVELS.linear : ZOOM_LEVELS.exponential
  const [level, setLevel] = useState(0)
  // Only one screen may hold the camera, and it drains the battery behind another.
  const focused = useIsFocused()
  useFullResolution()

  return (
    <View style={styles.frame}>
      {focused && (
        <CameraView
          {...cameraProps}
          zoom={levels[level]}
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.guide} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 160 90">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={GUIDE} stroke={colors.backdrop} strokeWidth={2} strokeOpacity={0.5} />
            <Path d={GUIDE} stroke={colors.onColor} />
          </G>
        </Svg>
      </View>
      {Platform.OS !== 'web' && (
        <View style={styles.zoom}>
          <ZoomButtons
            onIn={() => setLevel(Math.min(level + 1, levels.length - 1))}
            onOut={() => setLevel(Math.max(level - 1, 0))}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  guide: { position: 'absolute', inset: space.md, pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
})

export default Viewfinder
