import { StyleSheet, View } from 'react-native'
import { useIsFocused } from '@react-navigation/native'
import { CameraView } from 'expo-camera'
import Svg, { G, Path } from 'react-native-svg'
import { colors, space } from '@/config/theme.config'
import { useFullResolution } from '@/hooks/useFullResolution'
import type { Shutter } from '@/hooks/useShutter'
import ZoomButtons from './ZoomButtons'

/**
 * The zoom is a crop of the whole picture, and so the same on every phone. The library's own is a share of a range
 * that it does not tell. At 3×, a 12 MP photo still has the pixels that a page needs.
 */
const ZOOMS = [1, 1.5, 2, 3]

/** The four corners of a 16:9 screen. */
const GUIDE = 'M1 13V1h12M147 1h12v12M159 77v12h-12M13 89H1V77'

interface ViewfinderProps {
  shutter: Shutter
  sweeping: boolean
}

const Viewfinder = ({ shutter: { cameraProps, zoom, setZoom }, sweeping }: ViewfinderProps) => {
  const stepZoom = (steps: number) => setZoom(ZOOMS[ZOOMS.indexOf(zoom) + steps] ?? zoom)
  // Only one screen may hold the camera, and it drains the battery behind another.
  const focused = useIsFocused()
  useFullResolution()

  return (
    <View style={styles.frame}>
      {focused && (
        <View style={[StyleSheet.absoluteFill, { transform: [{ scale: zoom }] }]}>
          <CameraView
            {...cameraProps}
            animateShutter={!sweeping}
            responsiveOrientationWhenOrientationLocked
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.guide} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 160 90">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={GUIDE} stroke={colors.backdrop} strokeWidth={2} strokeOpacity={0.5} />
            <Path d={GUIDE} stroke={colors.onColor} />
          </G>
        </Svg>
      </View>
      <View style={styles.zoom}>
        <ZoomButtons onIn={() => stepZoom(1)} onOut={() => stepZoom(-1)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  guide: { position: 'absolute', inset: space.md, pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
})

export default Viewfinder
