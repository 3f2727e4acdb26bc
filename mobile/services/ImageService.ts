import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator'
import { JPEG_QUALITY, LONG_SIDE_PX } from '@/config/photo.config'

const saveAsJpeg = async (image: ImageRef): Promise<string> => {
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    image.release()
  }
}

/**
 * Draws any photo anew as an upright JPEG no larger than the reader needs. Only pixels carry over, so no location does.
 */
export const reencode = async (uri: string): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  try {
    // Measured after loading, since a picker may report the sides from before the EXIF rotation.
    const full = await context.renderAsync()
    const { width, height } = full
    if (Math.max(width, height) <= LONG_SIDE_PX) {
      return await saveAsJpeg(full)
    }
    full.release()
    return await saveAsJpeg(
      await context.resize(width > height ? { width: LONG_SIDE_PX } : { height: LONG_SIDE_PX }).renderAsync(),
    )
  } finally {
    context.release()
  }
}
