import { maxBy, range } from 'es-toolkit'
import { type Box, heightOf, widthOf } from '@/reader/image/box'
import type { Cell } from '@/reader/image/edges'
import type { Photo } from '@/reader/image/photo'
import { chain, invert, projectBox, type Projection, scale, shift } from '@/reader/image/projection'
import { CHANNELS, greyOf, type Raster, warp } from '@/reader/image/raster'
import { COLUMNS, findRipples, MAX_ROWS, type Ripple } from '@/reader/image/ripple'
import { median, quantile, quantiles } from '@/reader/numbers'

// A backlight flickers while the shutter rolls down the sensor. That dims the screen by a share which repeats exactly,
// whatever the screen shows, and that is how it differs from a menu's rows.

/** Bands follow the sensor's rows, which are plumb in an upright photo. */
const DIRECTIONS: Projection[] = [scale(1), [0, 1, 0, 1, 0, 0, 0, 0, 1]]
const MAX_SLOPE = 0.15
/** A cell with this much contrast in its weaker direction holds print, since bands have none along them. */
const PRINT_ENERGY = 25
const STRAYS = 0.02
const RIPPLES_TRIED = 3
/** Below this level there is too little light to show a band. */
const BLACK = 10
const POLISHES = 4
/** In log levels, as is the next. A pixel that is further than this from what is expected shows something else. */
const OTHER_SURFACE = 0.08
const MIN_DEPTH = 0.04
/** Bands are real if taking them out leaves this share of the stretches flatter. */
const MIN_FLATTENED = 0.7

/** The flicker in a photo. */
export interface Bands {
  /** A pixel's place in the cycle is x, y and 1 times these. */
  phase: readonly number[]
  /** The log of the share of a level that is left, through one cycle. */
  shape: number[]
  /** The share of a level that is lost where they are darkest. */
  depth: number
}

/** One cycle's worth of a column: its log levels, and which part of the cycle each is in. */
interface Stretch {
  levels: Float32Array
  parts: number[]
}

/** The brighter stretches. Each column is cut at other places, so that a gradient does not pass for a sawtooth. */
const stretchesOf = (columns: Float32Array[], { perRow, perColumn }: Ripple, parts: number): Stretch[] => {
  const length = Math.ceil(1 / perRow)
  const all = columns.flatMap((levels, column) =>
    range(Math.floor(column * 0.38 % 1 * length), levels.length - length, length).map((start) => ({
      levels: levels.subarray(start, start + length),
      parts: range(start, start + length).map((row) => (COLUMNS + perColumn * column + perRow * row) % 1 * parts | 0),
      level: median(levels.subarray(start, start + length)),
    })))
  // The room's light on a dark part of the screen does not flicker.
  const dimmest = Math.max(Math.log(BLACK), quantile(all.map(({ level }) => level), 1 / 3))
  return all.filter(({ level }) => level >= dimmest)
}

/** What all cycles have in common, by Tukey's median polish, and the share of the stretches that it makes flatter. */
const shapeOf = (columns: Float32Array[], ripple: Ripple) => {
  let shape = new Array<number>(Math.max(COLUMNS, Math.round(1 / ripple.perRow))).fill(0)
  const stretches = stretchesOf(columns, ripple, shape.length)
  const without = ({ levels, parts }: Stretch) => levels.map((level, at) => level - shape[parts[at]])
  for (let polish = 0; polish < POLISHES; polish++) {
    const seen = shape.map((): number[] => [])
    for (const stretch of stretches) {
      const surface = median(without(stretch))
      stretch.parts.forEach((part, at) => seen[part].push(stretch.levels[at] - surface))
    }
    // A period of a whole number of rows meets only some of the parts.
    shape = seen.map((_, part) => median([...seen.slice(part), ...seen].find(({ length }) => length) ?? [0]))
  }
  const roughness = (levels: Float32Array) => {
    const surface = median(levels)
    return levels.reduce((sum, level) => sum + Math.min(OTHER_SURFACE, Math.abs(level - surface)), 0)
  }
  const flatter = stretches.filter((stretch) => roughness(without(stretch)) < roughness(stretch.levels))
  return { shape, flattened: flatter.length / stretches.length }
}

/** Around the print among some cells, in the photo's pixels. */
const printedPart = ({ full, overview }: Photo, cells: Cell[]): Box => {
  const print = cells.filter(({ energy, straightness }) => energy * (1 - straightness) / 2 > PRINT_ENERGY)
  const [[left, right], [top, bottom]] = (['x', 'y'] as const)
    .map((axis) => quantiles(print.map((cell) => cell[axis] * full.width / overview.width), [STRAYS, 1 - STRAYS]))
    .map((sides) => sides.map(Math.round))
  return { left, top, right, bottom }
}

/** The bands on the screen that these cells show, if it has any. */
export const findBands = (photo: Photo, cells: Cell[]): Bands | undefined => {
  const printed = printedPart(photo, cells)
  if (!(Math.min(widthOf(printed), heightOf(printed)) > COLUMNS)) {
    return undefined
  }
  const ripples = DIRECTIONS.flatMap((direction) => {
    const region = projectBox(direction, printed)
    const rows = Math.min(MAX_ROWS, heightOf(region))
    const grey = greyOf(warp(photo.full, direction, region, COLUMNS, rows))
    const columns = range(COLUMNS).map((x) => new Float32Array(rows).map((_, y) => Math.log(1 + grey[y * COLUMNS + x])))
    const [across, down] = [widthOf(region) / COLUMNS, heightOf(region) / rows]
    const toSamples = invert(chain(direction, shift(region.left, region.top), scale(across, down), shift(0.5, 0.5)))
    return findRipples(columns, MAX_SLOPE * across / down).map((found) => ({ ...found, columns, toSamples }))
  })
  const tried = ripples.sort((a, b) => b.rank - a.rank).slice(0, RIPPLES_TRIED).map(({ fit, columns, toSamples }) => {
    const ripple = fit()
    const toPhase = chain([ripple.perColumn, ripple.perRow, 0, 0, 0, 0, 0, 0, 1], toSamples)
    return { ...shapeOf(columns, ripple), phase: toPhase.slice(0, 3).map((term) => term / toPhase[8]) }
  }).filter(({ flattened }) => flattened >= MIN_FLATTENED).map(({ shape, ...rest }) => {
    const [darkest, lightest] = quantiles(shape, [0.1, 0.9])
    return { ...rest, shape: shape.map((level) => level - lightest), depth: 1 - Math.exp(darkest - lightest) }
  })
  return maxBy(tried.filter(({ depth }) => depth >= MIN_DEPTH), ({ flattened }) => flattened)
}

/** Divides the bands out of a picture, in place. */
export const removeBands = ({ width, height, data }: Raster, { phase: [perX, perY, start], shape }: Bands) => {
  const gains = Float32Array.from(shape, (level) => Math.exp(-level))
  const levels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length)
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += CHANNELS) {
      const phase = start + perX * (x + 0.5) + perY * (y + 0.5)
      const gain = gains[(phase - Math.floor(phase)) * gains.length | 0]
      levels[at] *= gain
      levels[at + 1] *= gain
      levels[at + 2] *= gain
    }
  }
}
