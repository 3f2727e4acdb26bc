import { Image, StyleSheet } from 'react-native'
import { useImageResolution } from 'react-native-zoom-toolkit'
import type { ReviewRow } from '@ctc/tuning'
import Tappable from '@/components/ui/Tappable'
import { colors, radius } from '@/config/theme.config'
import { type StoredPicture, usePhotoUri } from '@/hooks/usePhotoUri'

const FRAME = { width: 116, height: 52 }

/** How much of the frame the value fills at most. The rest shows a sign or a digit that the reader may have missed. */
const FILL = { width: 0.7, height: 0.6 }

/** Points for each pixel of the photo. More would only enlarge the blur. */
const MAX_SCALE = 4

type Box = NonNullable<ReviewRow['box']>

/** The whole photo, so large and so placed that only the box is in the frame. */
const Enlargement = ({ uri, box: [left, top, right, bottom] }: { uri: string, box: Box }) => {
  const { resolution } = useImageResolution({ uri })
  if (!resolution) {
    return null
  }
  const aspect = resolution.width / resolution.height
  const width = 1 / Math.max(
    (right - left) / (FRAME.width * FILL.width),
    (bottom - top) / (FRAME.height * FILL.height * aspect),
    1 / (resolution.width * MAX_SCALE),
  )
  const height = width / aspect
  const corner = { left: (FRAME.width - width * (left + right)) / 2, top: (FRAME.height - height * (top + bottom)) / 2 }
  return <Image testID="crop" source={{ uri }} resizeMethod="none" style={[styles.image, corner, { width, height }]} />
}

interface ValueCropProps {
  shot: StoredPicture
  box: Box
  label: string
  onPress: () => void
}

/** The part of a photo that one value was read from. */
const ValueCrop = ({ shot, box, ...button }: ValueCropProps) => {
  const uri = usePhotoUri(shot)
  return <Tappable {...button} style={styles.frame}>{uri && <Enlargement uri={uri} box={box} />}</Tappable>
}

const styles = StyleSheet.create({
  frame: { ...FRAME, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.text },
  image: { position: 'absolute' },
})

export default ValueCrop
