import { type Box, heightOf, widthOf } from '@/reader/image/box'
import type { Projection } from '@/reader/image/projection'

export const CHANNELS = 3

/** Pixels row by row, each a red, a green and a blue byte. */
export interface Raster {
  width: number
  height: number
  data: Uint8Array
}

/** Each pixel's brightness, 0 to 255. The channels count equally, because a TV's coloured moiré then cancels out. */
export const greyOf = ({ width, height, data }: Raster): Float32Array => {
  const grey = new Float32Array(width * height)
  for (let i = 0, at = 0; i < grey.length; i++, at += CHANNELS) {
    grey[i] = (data[at] + data[at + 1] + data[at + 2]) / CHANNELS
  }
  return grey
}

/** Samples `region` of a plane that `projection` maps into the source. Beyond the source, its edge repeats. */
export const warp = (source: Raster, projection: Projection, region: Box, width: number, height: number): Raster => {
  const [a, b, c, d, e, f, g, h, i] = projection
  const pixels = source.data
  const stride = source.width * CHANNELS
  const lastX = source.width - 1.001
  const lastY = source.height - 1.001
  const stepX = widthOf(region) / width
  const stepY = heightOf(region) / height
  const data = new Uint8Array(width * height * CHANNELS)
  for (let row = 0, out = 0; row < height; row++) {
    const v = region.top + (row + 0.5) * stepY
    for (let column = 0; column < width; column++) {
      const u = region.left + (column + 0.5) * stepX
      const depth = 1 / (g * u + h * v + i)
      const x = Math.max(0, Math.min(lastX, (a * u + b * v + c) * depth - 0.5))
      const y = Math.max(0, Math.min(lastY, (d * u + e * v + f) * depth - 0.5))
      const shareX = x - (x | 0)
      const shareY = y - (y | 0)
      const corner = (y | 0) * stride + (x | 0) * CHANNELS
      for (let at = corner; at < corner + CHANNELS; at++) {
        const upper = pixels[at] + (pixels[at + CHANNELS] - pixels[at]) * shareX
        const lower = pixels[at + stride] + (pixels[at + stride + CHANNELS] - pixels[at + stride]) * shareX
        data[out++] = upper + (lower - upper) * shareY + 0.5
      }
    }
  }
  return { width, height, data }
}
