// In a browser expo-image-manipulator resizes in JavaScript, which freezes the page for over a second a photo.
import { JPEG_QUALITY, LONG_SIDE_PX } from '@/config/photo.config'

/**
 * Draws any photo anew as an upright JPEG no larger than the reader needs. Only pixels carry over, so no location does.
 */
export const reencode = async (uri: string): Promise<string> => {
  const full = await createImageBitmap(await (await fetch(uri)).blob())
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(full.width, full.height))
  const canvas = new OffscreenCanvas(Math.round(full.width * scale), Math.round(full.height * scale))
  const pen = canvas.getContext('2d')
  if (!pen) {
    throw new Error('The browser has no canvas to draw on')
  }
  pen.imageSmoothingQuality = 'high'
  pen.drawImage(full, 0, 0, canvas.width, canvas.height)
  full.close()
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }))
}
