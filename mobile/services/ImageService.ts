import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { PHOTO_SIZES, type PhotoSize } from '@/config/photo.config'
import { framingOf } from '@/utils/framing'

/** Draws any photo anew as a temporary, upright JPEG. Only pixels carry over, so no location does. */
export const reencode = async (uri: string, size: PhotoSize, zoom = 1): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  try {
    // Measured after loading, since a camera or a picker may report the sides from before the EXIF rotation.
    const full = await context.renderAsync()
    const { crop, drawn } = framingOf(full, size, zoom)
    full.release()
    const image = await context.crop(crop).resize(drawn).renderAsync()
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_SIZES[size].quality })
      .finally(() => image.release())
    return saved.uri
  } finally {
    context.release()
  }
}
