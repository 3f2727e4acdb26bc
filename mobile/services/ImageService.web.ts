// In a browser expo-image-manipulator resizes in JavaScript, which freezes the page for over a second a photo.
import { PHOTO_SIZES, type PhotoSize } from '@/config/photo.config'
import { framingOf } from '@/utils/framing'

/** Draws any photo anew as a temporary, upright JPEG. Only pixels carry over, so no location does. */
export const reencode = async (uri: string, size: PhotoSize, zoom = 1): Promise<string> => {
  const full = await createImageBitmap(await (await fetch(uri)).blob())
  const { crop, drawn } = framingOf(full, size, zoom)
  const canvas = new OffscreenCanvas(drawn.width, drawn.height)
  const pen = canvas.getContext('2d')
  if (!pen) {
    throw new Error('The browser has no canvas to draw on')
  }
  pen.imageSmoothingQuality = 'high'
  pen.drawImage(full, crop.originX, crop.originY, crop.width, crop.height, 0, 0, drawn.width, drawn.height)
  full.close()
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_SIZES[size].quality }))
}
