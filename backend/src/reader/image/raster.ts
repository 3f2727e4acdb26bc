import { type Box, heightOf, widthOf } from '@/reader/image/box'
import { chain, type Projection, scale, shift } from '@/reader/image/projection'
import { clampFast } from '@/reader/numbers'

export const CHANNELS = 3

/** Pixels row by row, each a red, a green and a blue byte. */
export interface Raster {
  width: number
  height: number
  data: Uint8Array
  /** Whether the bytes are in proportion to light. A photo's are not. */
  isLinear?: boolean
}

/** Each pixel's brightness, 0 to 255. The channels count equally, because a TV's coloured moiré then cancels out. */
export const greyOf = ({ width, height, data }: Raster): Float32Array => {
  const grey = new Float32Array(width * height)
  for (let i = 0, at = 0; i < grey.length; i++, at += CHANNELS) {
    grey[i] = (data[at] + data[at + 1] + data[at + 2]) * (1 / CHANNELS)
  }
  return grey
}

const [PHOTO_LIGHTS, LINEAR_LIGHTS]
  = [2.2, 1].map((gamma) => Float32Array.from({ length: 256 }, (_, level) => (level / 255) ** gamma / CHANNELS))

/** Each pixel's light, from 0 to 1. A lens blurs light, and not the levels that stand for it. */
export const lightOf = ({ width, height, data, isLinear }: Raster): Float32Array => {
  const lights = isLinear ? LINEAR_LIGHTS : PHOTO_LIGHTS
  const light = new Float32Array(width * height)
  for (let i = 0, at = 0; i < light.length; i++, at += CHANNELS) {
    light[i] = lights[data[at]] + lights[data[at + 1]] + lights[data[at + 2]]
  }
  return light
}

/** The same picture, with its bytes in proportion to light. */
export const toLinear = (image: Raster): Raster => image.isLinear
  ? image
  : { ...image, data: image.data.map((level) => 255 * CHANNELS * PHOTO_LIGHTS[level]), isLinear: true }

/** Positions between pixels are whole numbers of 256ths, which keeps the blending in fast integer arithmetic. */
const SUBPIXEL_BITS = 8
const SUBPIXELS = 1 << SUBPIXEL_BITS
const HALF_LEVEL = SUBPIXELS * SUBPIXELS / 2

const blend = (pixels: Uint8Array, at: number, stride: number, partX: number, partY: number): number => {
  const upper = pixels[at] * (SUBPIXELS - partX) + pixels[at + CHANNELS] * partX
  const lower = pixels[at + stride] * (SUBPIXELS - partX) + pixels[at + stride + CHANNELS] * partX
  return (upper * (SUBPIXELS - partY) + lower * partY + HALF_LEVEL) >> (2 * SUBPIXEL_BITS)
}

/** How a curved screen bends its rows: the point (x, y) shows where (x, lift + swell × y) would on a flat one. */
export interface Bow {
  lift: (x: number) => number
  swell: (x: number) => number
}

export const FLAT: Bow = { lift: () => 0, swell: () => 1 }

/** A patch's columns on the plane. */
interface Columns {
  xs: Float64Array
  lifts: Float64Array
  swells: Float64Array
}

const warpRow = (
  { width, height, data }: Raster,
  [a, b, c, d, e, f, g, h, i]: Projection,
  { xs, lifts, swells }: Columns,
  rowY: number,
  out: Uint8Array,
) => {
  const stride = width * CHANNELS
  const lastX = (width - 1) * SUBPIXELS - 1
  const lastY = (height - 1) * SUBPIXELS - 1
  for (let column = 0, to = 0; to < out.length; column++, to += CHANNELS) {
    const planeX = xs[column]
    const planeY = lifts[column] + swells[column] * rowY
    const depth = 1 / (g * planeX + h * planeY + i)
    const x = clampFast((a * planeX + b * planeY + c) * depth | 0, 0, lastX)
    const y = clampFast((d * planeX + e * planeY + f) * depth | 0, 0, lastY)
    const from = (y >> SUBPIXEL_BITS) * stride + (x >> SUBPIXEL_BITS) * CHANNELS
    const partX = x & (SUBPIXELS - 1)
    const partY = y & (SUBPIXELS - 1)
    out[to] = blend(data, from, stride, partX, partY)
    out[to + 1] = blend(data, from + 1, stride, partX, partY)
    out[to + 2] = blend(data, from + 2, stride, partX, partY)
  }
}

/** Samples `region` of a plane that `projection` maps into the source. Beyond the source, its edge repeats. */
export const warp = (
  source: Raster,
  projection: Projection,
  region: Box,
  width: number,
  height: number,
  bow = FLAT,
): Raster => {
  const toSubpixels = chain(scale(SUBPIXELS), shift(-0.5, -0.5), projection)
  const xs = new Float64Array(width).map((_, column) => region.left + (column + 0.5) * widthOf(region) / width)
  const columns = { xs, lifts: xs.map(bow.lift), swells: xs.map(bow.swell) }
  const data = new Uint8Array(width * height * CHANNELS)
  for (let row = 0; row < height; row++) {
    const rowY = region.top + (row + 0.5) * heightOf(region) / height
    warpRow(source, toSubpixels, columns, rowY, data.subarray(row * width * CHANNELS, (row + 1) * width * CHANNELS))
  }
  return { width, height, data, isLinear: source.isLinear }
}
