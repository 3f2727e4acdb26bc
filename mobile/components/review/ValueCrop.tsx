import { useEffect, useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import type { PhotoBox } from '@ctc/contract'
import Tappable from '@/components/ui/Tappable'
import { colors, radius } from '@/config/theme.config'
import type { StoredPicture } from '@/hooks/usePhotoUri'
import * as CropService from '@/services/CropService'
import * as PhotoFileService from '@/services/PhotoFileService'

interface ValueCropProps {
  shot: StoredPicture
  box: PhotoBox
  label: string
  onPress: () => void
}

/** The part of a photo that one value was read from. */
const ValueCrop = ({ shot: { localUri }, box: [left, top, right, bottom], ...button }: ValueCropProps) => {
  const [uri, setUri] = useState<string>()

  useEffect(() => {
    const crop = CropService.cropValue(localUri, [left, top, right, bottom]).catch((error) => void console.warn(error))
    void crop.then(setUri)
    return () => void crop.then((made) => made && PhotoFileService.dropTemporary(made))
  }, [localUri, left, top, right, bottom])

  return (
    <Tappable {...button} style={styles.frame}>
      {uri && <Image testID="crop" source={{ uri }} resizeMode="contain" style={styles.image} />}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  frame: { ...CropService.CROP_FRAME, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.text },
  image: { flex: 1 },
})

export default ValueCrop
