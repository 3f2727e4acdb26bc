import { range } from 'es-toolkit'
import { type Blob, findBlobs } from '@/reader/image/blobs'
import { aspectOf, type Box, centreX, grow, heightOf, widthOf } from '@/reader/image/box'
import { chain, projectBox, scale, shift } from '@/reader/image/projection'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import { isWithin, median, quantile } from '@/reader/numbers'
import type { Screen } from '@/reader/screen'

/** A row is searched at this many pixels to the panel's pitch. The sizes that follow are in pitches. */
const PITCH_PX = 48
const ARROW_HEIGHT = { min: 0.2, max: 0.7 }
/** How far beyond a value its arrow may stand. */
export const ARROW_ROOM = 1.6
const ARROW_ASPECT = { min: 0.75, max: 1.8 }
/** A red arrow on a dark panel is much fainter than white text, so ink is sought at these shares of the strongest. */
const INK_LEVELS = [0.25, 0.5]
/** The overlap of a mark and a solid triangle, over their union. An A or a 4 stays under this. */
const MIN_LIKENESS = 0.79

/** How far each pixel's colour is from the ground's. */
const inkOf = ({ width, height, data }: Raster): Float32Array => {
  const ground = range(CHANNELS).map((channel) =>
    median(range(width).map((x) => data[((x % height) * width + x) * CHANNELS + channel])),
  )
  const ink = new Float32Array(width * height)
  for (let at = 0; at < data.length; at++) {
    ink[(at / CHANNELS) | 0] += Math.abs(data[at] - ground[at % CHANNELS])
  }
  return ink
}

const isTriangle = (blob: Blob, isInk: (x: number, y: number) => boolean): boolean =>
  [blob.top, blob.bottom].some((tip) => {
    let [both, either] = [0, 0]
    for (let y = blob.top; y < blob.bottom; y++) {
      // Blur rounds the corners off, so the triangle runs a pixel beyond the mark.
      const halfWidth = ((Math.abs(y + 0.5 - tip) + 1) / heightOf(blob)) * (widthOf(blob) / 2 + 1)
      for (let x = blob.left; x < blob.right; x++) {
        const isInside = Math.abs(x + 0.5 - centreX(blob)) < halfWidth
        both += Number(isInside && isInk(x, y))
        either += Number(isInside || isInk(x, y))
      }
    }
    return both >= MIN_LIKENESS * either
  })

/** The ▲ or ▼ on a stretch of a line. The upgrade shop puts one beside each figure that a part would change. */
export const findArrow = (screen: Screen, line: Box, pitch: number): Box | undefined => {
  const region = grow(line, 0, (ARROW_HEIGHT.max * pitch - heightOf(line)) / 2)
  const zoom = PITCH_PX / pitch
  const patch = screen.patch(region, widthOf(region) * zoom, heightOf(region) * zoom)
  const ink = inkOf(patch)
  const strongest = quantile(ink, 0.98)
  const arrow = INK_LEVELS.flatMap((level) =>
    findBlobs(ink, patch.width, level * strongest).filter(
      (blob) =>
        isWithin(heightOf(blob) / PITCH_PX, ARROW_HEIGHT)
        && isWithin(aspectOf(blob), ARROW_ASPECT)
        && isTriangle(blob, (x, y) => ink[y * patch.width + x] > level * strongest),
    ),
  ).at(0)
  return arrow && projectBox(chain(shift(region.left, region.top), scale(1 / zoom)), arrow)
}

/** A value's box, clear of an arrow on either side of it. The recogniser looks a little beyond a box. */
export const besideArrow = (box: Box, arrow?: Box): Box => {
  if (!arrow) {
    return box
  }
  const clear = grow(arrow, heightOf(box) / 4)
  return centreX(arrow) < centreX(box)
    ? { ...box, left: Math.max(box.left, clear.right) }
    : { ...box, right: Math.min(box.right, clear.left) }
}
