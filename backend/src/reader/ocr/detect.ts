import { findBlobs } from '@/reader/image/blobs'
import { type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { CHANNELS, greyOf, type Raster } from '@/reader/image/raster'
import { detailOf } from '@/reader/image/sharpen'
import { clampFast } from '@/reader/numbers'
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
const SHARPENING = 1.2

const toSide = (px: number) => Math.max(1, Math.round(px / SIDE_MULTIPLE_PX)) * SIDE_MULTIPLE_PX

const toSigned = (level: number) => clampFast(level * (2 / 255) - 1, -1, 1)

/** Blue, green and red planes from −1 to 1. */
const toPlanes = (image: Raster) => {
  const grey = greyOf(image)
  const detail = detailOf(grey, image.width, SHARPENING)
  const { data } = image
  const size = grey.length
  const planes = new Float32Array(size * CHANNELS)
  for (let i = 0, at = 0; i < size; i++, at += CHANNELS) {
    const base = (1 - SATURATION) * grey[i] + detail[i]
    planes[i] = toSigned(base + SATURATION * data[at + 2])
    planes[size + i] = toSigned(base + SATURATION * data[at + 1])
    planes[2 * size + i] = toSigned(base + SATURATION * data[at])
  }
  return planes
}

const unshrink = (core: Box): Box =>
  grow(core, (UNSHRINK * widthOf(core) * heightOf(core)) / (2 * (widthOf(core) + heightOf(core))))

/** The lines of text in a region that is sampled at `zoom` pixels to a unit, top to bottom. */
export const detectText = async (
  detector: Network,
  patch: Screen['patch'],
  region: Box,
  zoom: number,
): Promise<Box[]> => {
  const width = toSide(widthOf(region) * zoom)
  const height = toSide(heightOf(region) * zoom)
  const chances = await detector.run(() => toPlanes(patch(region, width, height)), width, height)
  const toScreen = chain(shift(region.left, region.top), scale(widthOf(region) / width, heightOf(region) / height))
  return findBlobs(chances, width, CORE_THRESHOLD)
    .filter(
      (blob) => blob.mass / blob.area >= MIN_MEAN_CHANCE && Math.min(widthOf(blob), heightOf(blob)) >= MIN_CORE_PX,
    )
    .map((blob) => projectBox(toScreen, unshrink(blob)))
}
