import { type ReactNode, useRef, useState } from 'react'
import { Image, Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'
import { fitContainer, ResumableZoom, type ResumableZoomRefType, useImageResolution } from 'react-native-zoom-toolkit'
import AppText from '@/components/ui/AppText'
import IconAction from '@/components/ui/IconAction'
import Inline from '@/components/ui/Inline'
import TopBar from '@/components/ui/TopBar'
import { colors, space } from '@/config/theme.config'
import { type StoredPicture, usePhotoUri } from '@/hooks/usePhotoUri'
import { t } from '@/lang/i18n'
import ZoomButtons from './ZoomButtons'

/** The game's digits are under 2% of the screen's height, and the screen may fill only part of the photo. */
const MAX_ZOOM = 8
const ZOOM_STEP = 2

const Picture = ({ uri }: { uri: string }) => {
  const zoom = useRef<ResumableZoomRefType>(null)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const { resolution, error } = useImageResolution({ uri })
  const zoomBy = (factor: number) => zoom.current?.zoom(zoom.current.getState().scale * factor)

  return (
    <View style={styles.picture} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {error && <AppText color={colors.onColor} centered>{t('READ_BAD_FILE')}</AppText>}
      {resolution && (
        <ResumableZoom ref={zoom} maxScale={MAX_ZOOM} extendGestures>
          {/* Android would otherwise decode it at the fitted size, and the zoom would show only blur. */}
          <Image
            source={{ uri }}
            aria-label={t('PHOTO_ITSELF')}
            resizeMethod="none"
            style={fitContainer(resolution.width / resolution.height, frame)}
          />
        </ResumableZoom>
      )}
      <View style={styles.zoomButtons}>
        <ZoomButtons onIn={() => zoomBy(ZOOM_STEP)} onOut={() => zoomBy(1 / ZOOM_STEP)} />
      </View>
    </View>
  )
}

interface PhotoViewerProps {
  shot: StoredPicture
  title: string
  /** Under the photo: what to look for in it, or what to do with it. */
  children?: ReactNode
  onClose: () => void
}

/** A shot on the whole screen, to pinch or double-tap into. */
const PhotoViewer = ({ shot, title, children, onClose }: PhotoViewerProps) => {
  const uri = usePhotoUri(shot)

  // A modal is a window of its own, which the app's gesture and safe-area roots do not reach.
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <TopBar
            title={title}
            actions={<IconAction icon="close" label={t('PHOTO_CLOSE')} onPress={onClose} />}
          />
          {uri ? <Picture uri={uri} /> : <View style={styles.picture} />}
          <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.footer}>
            <Inline wrap style={styles.footerRow}>{children}</Inline>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.backdrop },
  picture: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  zoomButtons: { position: 'absolute', right: space.sm, bottom: space.sm },
  footer: { backgroundColor: colors.card },
  footerRow: { justifyContent: 'center', padding: space.md },
})

export default PhotoViewer
