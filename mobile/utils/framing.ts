import { PHOTO_SIZES, type PhotoSize } from '@/config/photo.config'

/** The middle of a photo that a zoom leaves, and the size to draw it at, which never enlarges it. */
export const framingOf = (photo: { width: number, height: number }, size: PhotoSize, zoom: number) => {
  const [width, height] = [photo.width, photo.height].map((side) => Math.round(side / zoom))
  const [originX, originY] = [photo.width - width, photo.height - height].map((spare) => Math.floor(spare / 2))
  const scale = Math.min(1, PHOTO_SIZES[size].longSidePx / Math.max(width, height))
  return {
    crop: { originX, originY, width, height },
    drawn: { width: Math.round(width * scale), height: Math.round(height * scale) },
  }
}
