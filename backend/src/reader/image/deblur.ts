import { chunk, range } from 'es-toolkit'
import { aspectOf, type Box, grow, heightOf, widthOf } from '@/reader/image/box'
import type { Photo } from '@/reader/image/photo'
import { boxInPhoto, type Plane } from '@/reader/image/plane'
import { chain, invert, scale, shift } from '@/reader/image/projection'
import { CHANNELS, lightOf, type Raster, warp } from '@/reader/image/raster'
import type { Trail } from '@/reader/image/shake'
import { clampFast, quantiles } from '@/reader/numbers'

/** A longer trail takes more rounds to undo. Still more would only bring up noise. */
const ROUNDS_PER_PX = 7
const ROUGH_ROUNDS = 0.7
/** Pixels are merged until a trail is no longer than this, and a large region gets fewer rounds, to bound the work. */
const MAX_TRAIL_PX = 10
const MAX_PIXEL_ROUNDS = 8_000_000
const TRAIL_SAMPLES = 50
/** Even a steady lens spreads this share of a pixel's light to each neighbour. */
const STEADY_LENS = { smooth: 0.25, rough: 0.12 }
/** The share of a patch's darkest and lightest pixels that may be noise. */
const OUTLIERS = 0.02
/** In shares of a patch's brightest light: how hard its ripples are flattened, and how high they are at most. */
const RIPPLES = { pull: 0.0008, height: 0.03 }
/** A line is refocused at this size, which is small, since blur has left no finer detail. */
const DEFOCUS = { rows: 24, maxColumns: 120, rounds: 100 }

/** The shares of a pixel's light that land some pixels further on. */
type Spread = { offset: number, share: number }[]
const NO_LIGHT = { offset: 0, share: 0 }

/** The path of a point of light, over pixels that come in rows of `width`. It lights the four around each place. */
const spreadAlong = (trail: Trail, width: number): Spread => {
  const shares = new Map<number, number>()
  for (const sample of range(TRAIL_SAMPLES)) {
    const [x, y] = [trail.x, trail.y].map((length) => length * ((sample + 0.5) / TRAIL_SAMPLES - 0.5))
    for (const column of [Math.floor(x), Math.floor(x) + 1]) {
      for (const row of [Math.floor(y), Math.floor(y) + 1]) {
        const share = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row)) / TRAIL_SAMPLES
        shares.set(row * width + column, share + (shares.get(row * width + column) ?? 0))
      }
    }
  }
  return [...shares].map(([offset, share]) => ({ offset, share })).filter(({ share }) => share > 0)
}

/** A lens spreads this share of a pixel's light to each neighbour, across and then down. */
const spreadsOfLens = (share: number, width: number): Spread[] => [1, width].map((stride) =>
  [-1, 0, 1].map((side) => ({ offset: side * stride, share: side ? share : 1 - 2 * share })))

/** Pixels that would draw on light from beyond the first or the last are left as they are. */
const spreadOut = (light: Float32Array, spread: Spread): Float32Array => {
  const start = Math.max(...spread.map(({ offset }) => Math.abs(offset)))
  const end = light.length - start
  const out = light.slice().fill(0, start, Math.max(start, end))
  // Three at a time make a third as many passes over the pixels.
  for (const [first, second = NO_LIGHT, third = NO_LIGHT] of chunk(spread, 3)) {
    const [a, b, c] = [first.offset, second.offset, third.offset]
    const [ofA, ofB, ofC] = [first.share, second.share, third.share]
    for (let at = start; at < end; at++) {
      out[at] += ofA * light[at + a] + ofB * light[at + b] + ofC * light[at + c]
    }
  }
  return out
}

/** Adds to each pixel's slope a pull towards its neighbours, which is no stronger at an edge than at a ripple. */
const addFlattening = (slopes: Float32Array, light: Float32Array, width: number, brightest: number) => {
  const [pull, ripple] = [RIPPLES.pull * brightest, (RIPPLES.height * brightest) ** 2]
  for (let at = 0; at < light.length - width; at++) {
    const across = light[at + 1] - light[at]
    const down = light[at + width] - light[at]
    const weight = pull / Math.sqrt(across * across + down * down + ripple)
    slopes[at] -= weight * (across + down)
    slopes[at + 1] += weight * across
    slopes[at + width] += weight * down
  }
}

/**
 * Looks for the light that the spreads would turn into the light seen, by gradient descent with momentum. Text is flat
 * and departs from its ground in one direction only, and holding it to that stops a plain filter's noise and echoes.
 */
const deconvolved = (image: Raster, spreads: Spread[], rounds: number, isRough = false): Raster => {
  const seen = lightOf(image)
  const sample = seen.filter((_, at) => at % Math.ceil(Math.cbrt(seen.length)) === 0)
  const [darkest, ground, lightest] = quantiles(sample, [OUTLIERS, 0.5, 1 - OUTLIERS])
  const [min, max] = ground - darkest < lightest - ground ? [darkest, 1] : [0, lightest]
  // Blur has dimmed pale print to about half.
  const brightest = clampFast(2 * lightest, OUTLIERS, max)
  const sharp = seen.slice()
  const ahead = seen.slice()
  for (let round = 0; round < rounds; round++) {
    const misses = spreads.reduce(spreadOut, ahead)
    for (let at = 0; at < seen.length; at++) {
      misses[at] -= seen[at]
    }
    const slopes = spreads.reduce(spreadOut, misses)
    if (!isRough) {
      addFlattening(slopes, ahead, image.width, brightest)
    }
    const momentum = round / (round + 3)
    for (let at = 0; at < seen.length; at++) {
      const next = clampFast(ahead[at] - slopes[at], min, max)
      ahead[at] = next + (next - sharp[at]) * momentum
      sharp[at] = next
    }
  }
  return { ...image, data: image.data.map((_, at) => 255 * sharp[at / CHANNELS | 0]), isLinear: true }
}

type Sampler = (region: Box, width: number, height: number) => Raster

/** Samples a line of text that a lens has spread this many times over, with that undone. */
export const refocusing = (sample: Sampler, times: number): Sampler => (region, width, height) => {
  const columns = Math.min(DEFOCUS.maxColumns, Math.ceil(DEFOCUS.rows * aspectOf(region)))
  const line = sample(region, columns, DEFOCUS.rows)
  const spreads = range(times).flatMap(() => spreadsOfLens(0.25, columns))
  // A smudge on the screen itself is in its levels, and not in light.
  const sharp = deconvolved({ ...line, isLinear: true }, spreads, DEFOCUS.rounds, true)
  return warp(sharp, scale(1), { left: 0, top: 0, right: columns, bottom: DEFOCUS.rows }, width, height)
}

/**
 * Samples a region of the plane with a shake undone. It is grey and in linear light, which keeps pale text thin.
 * Flattening can make a clean digit of the wrong one, and a rough sample, which is not flattened, seldom agrees.
 */
export const sampleUnshaken = (
  { full }: Photo,
  plane: Plane,
  trail: Trail,
  region: Box,
  width: number,
  height: number,
  isRough = false,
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
  const lens = spreadsOfLens(STEADY_LENS[isRough ? 'rough' : 'smooth'] / stepPx, columns)
  const shake = spreadAlong({ x: trail.x / stepPx, y: trail.y / stepPx }, columns)
  const rounds = Math.min(ROUNDS_PER_PX * lengthPx / stepPx, MAX_PIXEL_ROUNDS / (columns * rows))
  const sharp = deconvolved(crop, [shake, ...lens], isRough ? ROUGH_ROUNDS * rounds : rounds, isRough)
  return warp(sharp, chain(invert(toPhoto), plane.toPhoto), region, width, height, plane.bow)
}
