import { range, sumBy } from 'es-toolkit'
import { aspectOf, type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import type { Photo } from '@/reader/image/photo'
import { boxInPhoto, type Plane } from '@/reader/image/plane'
import { chain, invert, scale, shift } from '@/reader/image/projection'
import { CHANNELS, greyOf, lightOf, type Raster, warp } from '@/reader/image/raster'
import type { Trail } from '@/reader/image/shake'
import { clampFast, quantiles } from '@/reader/numbers'

/** A longer trail takes more rounds to undo. Still more would only bring up noise. */
const ROUNDS_PER_PX = 4
/** Pixels are merged until a trail is no longer than this, and a large region gets fewer rounds, to bound the work. */
const MAX_TRAIL_PX = 10
const MAX_PIXEL_ROUNDS = 8_000_000
const TRAIL_SAMPLES = 50
/** The share of a patch's darkest and lightest pixels that may be noise. */
const OUTLIERS = 0.02
/** A line is refocused at this size, which is small, since blur has left no finer detail. */
const DEFOCUS = { rows: 24, maxColumns: 120, rounds: 100 }

/** The shares of a pixel's light that land some pixels further on. */
type Spread = { offset: number, share: number }[]

/** The path of a point of light, over pixels that come in rows of `width`. */
const spreadAlong = ({ x, y }: Trail, width: number): Spread => {
  const offsets = range(-TRAIL_SAMPLES, TRAIL_SAMPLES + 1)
    .map((sample) => sample / TRAIL_SAMPLES / 2)
    .map((time) => Math.round(time * y) * width + Math.round(time * x))
  return [...new Set(offsets)]
    .map((offset) => ({ offset, share: sumBy(offsets, (other) => Number(other === offset)) / offsets.length }))
}

/** A lens spreads this share of a pixel's light to each neighbour, across and then down. */
const spreadsOfLens = (share: number, width: number): Spread[] => [1, width].map((stride) =>
  [-1, 0, 1].map((side) => ({ offset: side * stride, share: side ? share : 1 - 2 * share })))

/** Pixels that would draw on light from beyond the first or the last are left as they are. */
const spreadOut = (light: Float32Array, spread: Spread): Float32Array => {
  const start = Math.max(...spread.map(({ offset }) => Math.abs(offset)))
  const end = light.length - start
  const out = light.slice().fill(0, start, Math.max(start, end))
  for (const { offset, share } of spread) {
    for (let at = start; at < end; at++) {
      out[at] += share * light[at + offset]
    }
  }
  return out
}

/**
 * Looks for the light that the spreads would turn into the light seen, by gradient descent with momentum. Text departs
 * from its ground in one direction only, and holding it to that stops the echoes that a plain filter leaves.
 */
const deconvolve = (seen: Float32Array, spreads: Spread[], rounds: number): Float32Array => {
  const sample = seen.filter((_, at) => at % Math.ceil(Math.cbrt(seen.length)) === 0)
  const [darkest, ground, lightest] = quantiles(sample, [OUTLIERS, 0.5, 1 - OUTLIERS])
  const [min, max] = ground - darkest < lightest - ground ? [darkest, 1] : [0, lightest]
  const sharp = seen.slice()
  const ahead = seen.slice()
  for (let round = 0; round < rounds; round++) {
    const misses = spreads.reduce(spreadOut, ahead)
    for (let at = 0; at < seen.length; at++) {
      misses[at] -= seen[at]
    }
    const slopes = spreads.reduce(spreadOut, misses)
    const momentum = round / (round + 3)
    for (let at = 0; at < seen.length; at++) {
      const next = clampFast(ahead[at] - slopes[at], min, max)
      ahead[at] = next + (next - sharp[at]) * momentum
      sharp[at] = next
    }
  }
  return sharp
}

const paint = ({ data }: Raster, lights: Float32Array) => lights.forEach((light, at) => {
  for (let channel = 0; channel < CHANNELS; channel++) {
    data[at * CHANNELS + channel] = 255 * light
  }
})

type Sampler = (region: Box, width: number, height: number) => Raster

/** Samples a line of text that a lens has spread this many times over, with that undone. */
export const refocusing = (sample: Sampler, times: number): Sampler => (region, width, height) => {
  const columns = Math.min(DEFOCUS.maxColumns, Math.ceil(DEFOCUS.rows * aspectOf(region)))
  const line = sample(region, columns, DEFOCUS.rows)
  const spreads = range(times).flatMap(() => spreadsOfLens(0.25, columns))
  paint(line, deconvolve(greyOf(line).map((level) => level / 255), spreads, DEFOCUS.rounds))
  return warp(line, scale(1), { left: 0, top: 0, right: columns, bottom: DEFOCUS.rows }, width, height)
}

/** Samples a region of the plane with a shake undone. It is grey and in linear light, which keeps pale text thin. */
export const sampleUnshaken = (
  { full }: Photo,
  plane: Plane,
  trail: Trail,
  region: Box,
  width: number,
  height: number,
): Raster => {
  const lengthPx = Math.hypot(trail.x, trail.y)
  // Seen from far to the side, a region's corner can lie any distance beyond the photo.
  const { left, top, right, bottom } = boxInPhoto(plane, region)
  const [x, y] = [full.width, full.height].map((side) => (px: number) => clampFast(px, 0, side))
  const source = grow({ left: x(left), top: y(top), right: x(right), bottom: y(bottom) }, lengthPx)
  const stepPx = Math.max(1, heightOf(region) / height, lengthPx / MAX_TRAIL_PX)
  const [columns, rows] = [widthOf(source), heightOf(source)].map((side) => Math.ceil(side / stepPx))
  const toPhoto = chain(shift(Math.floor(source.left), Math.floor(source.top)), scale(stepPx))
  const crop = warp(full, toPhoto, { left: 0, top: 0, right: columns, bottom: rows }, columns, rows)
  // Even a steady lens spreads light a little.
  const lens = spreadsOfLens(0.25 / stepPx, columns)
  const shake = spreadAlong({ x: trail.x / stepPx, y: trail.y / stepPx }, columns)
  const rounds = Math.min(ROUNDS_PER_PX * lengthPx / stepPx, MAX_PIXEL_ROUNDS / (columns * rows))
  paint(crop, deconvolve(lightOf(crop), [shake, ...lens], rounds))
  return warp(crop, chain(invert(toPhoto), plane.toPhoto), region, width, height, plane.bow)
}
