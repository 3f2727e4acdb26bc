import { type Box, heightOf, widthOf } from '@/reader/image/box'
import { CHANNELS, type Raster } from '@/reader/image/raster'
import { median } from '@/reader/numbers'

/** Colour tells a track from a bar of the same brightness, but moiré is mostly colour. */
const COLOUR_WEIGHT = 0.3

/** Brightness and two colour differences. */
export type Planes = Float32Array[]

/** A picture as planes in which distance is how different two colours look. */
export const planesOf = ({ data }: Raster): Planes => {
  const [brightness, redness, blueness] = [0, 1, 2].map(() => new Float32Array(data.length / CHANNELS))
  for (let i = 0, at = 0; at < data.length; i++, at += CHANNELS) {
    brightness[i] = (data[at] + data[at + 1] + data[at + 2]) / CHANNELS
    redness[i] = COLOUR_WEIGHT * (data[at] - data[at + 1])
    blueness[i] = COLOUR_WEIGHT * (data[at + 2] - (data[at] + data[at + 1]) / 2)
  }
  return [brightness, redness, blueness]
}

export type Colour = number[]

/** How different two colours are. */
export const apart = (a: Colour, b: Colour): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2)

/** The colour that most of these are near. */
export const medianColour = (colours: Colour[]): Colour =>
  [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel])))

/** Each tile is the mean of this many samples each way, which evens out noise. */
const TILE_SAMPLES = 3

/** A region's colours in square tiles, row by row. */
export const tilesOf = (
  patch: (region: Box, width: number, height: number) => Raster,
  region: Box,
  side: number,
): Colour[][] => {
  const [columns, rows] = [widthOf(region), heightOf(region)].map((length) => Math.max(1, Math.round(length / side)))
  const width = columns * TILE_SAMPLES
  const tiles = Array.from({ length: rows }, () => Array.from({ length: columns }, () => [0, 0, 0]))
  planesOf(patch(region, width, rows * TILE_SAMPLES)).forEach((plane, channel) => plane.forEach((level, at) => {
    tiles[at / width / TILE_SAMPLES | 0][at % width / TILE_SAMPLES | 0][channel] += level / TILE_SAMPLES ** 2
  }))
  return tiles
}

/** The change of colour across each tile of a line. Glare changes it gradually, and the edge of a thing at once. */
export const stepsAlong = (line: Colour[]): number[] => line.slice(2).map((colour, at) => apart(colour, line[at]))

/** The sharpest change among some tiles, across or down. */
export const sharpestStep = (tiles: Colour[][]): number =>
  Math.max(0, ...[...tiles, ...tiles[0].map((_, column) => tiles.map((row) => row[column]))].flatMap(stepsAlong))
