import { findBlobs } from '@/reader/image/blobs'
import { type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { CHANNELS, greyOf, type Raster } from '@/reader/image/raster'
import { sharpen } from '@/reader/image/sharpen'
import type { Network } from '@/reader/ocr/network'
import type { Screen } from '@/reader/screen'

/** The network halves its input five times. */
const SIDE_MULTIPLE_PX = 32
const CORE_THRESHOLD = 0.3
const MIN_MEAN_CHANCE = 0.5
const MIN_CORE_PX = 2
/** The network marks a line's core, shrunk by about this many times its area over its perimeter. */
const UNSHRINK = 1.5
/** Moiré is mostly colour, and hides text from the network. */
const SATURATION = 0.25
/** The network overlooks blurred text that the recogniser can still read. */
const SHARPEN_RADIUS_PX = 2
const SHARPEN_AMOUNT = 1.2

const toSide = (px: number) => Math.max(1, Math.round(px / SIDE_MULTIPLE_PX)) * SIDE_MULTIPLE_PX

/** Blue, green and red planes from −1 to 1. */
const toPlanes = (image: Raster) => {
  const grey = greyOf(image)
  const crisp = sharpen(grey, image.width, SHARPEN_RADIUS_PX, SHARPEN_AMOUNT)
  const planes = new Float32Array(grey.length * CHANNELS)
  for (let plane = 0, out = 0; plane < CHANNELS; plane++) {
    for (let i = 0, at = CHANNELS - 1 - plane; i < grey.length; i++, at += CHANNELS) {
      planes[out++] = Math.max(0, Math.min(255, crisp[i] + SATURATION * (image.data[at] - grey[i]))) / 127.5 - 1
    }
  }
  return planes
}

const unshrink = (core: Box): Box => grow(core, UNSHRINK * widthOf(core) * heightOf(core) / (2 * (widthOf(core) + heightOf(core))))

/** The lines of text in a region that is sampled at `zoom` pixels to a unit, top to bottom. */
export const detectText = async (detector: Network, patch: Screen['patch'], region: Box, zoom: number): Promise<Box[]> => {
  const width = toSide(widthOf(region) * zoom)
  const height = toSide(heightOf(region) * zoom)
  const chances = await detector.run(toPlanes(patch(region, width, height)), width, height)
  const toScreen = chain(shift(region.left, region.top), scale(widthOf(region) / width, heightOf(region) / height))
  return findBlobs(chances, width, CORE_THRESHOLD)
    .filter((blob) => blob.mass / blob.area >= MIN_MEAN_CHANCE && Math.min(widthOf(blob), heightOf(blob)) >= MIN_CORE_PX)
    .map((blob) => projectBox(toScreen, unshrink(blob)))
}
