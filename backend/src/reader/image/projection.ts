import { type Box, enclose, pointBox } from '@/reader/image/box'

/** A perspective map between two planes: a 3×3 matrix, row by row. */
export type Projection = readonly number[]

const INDICES = [0, 1, 2]

/** Applies the last map first. */
export const chain = (...maps: Projection[]): Projection =>
  maps.reduce((outer, inner) =>
    INDICES.flatMap((row) =>
      INDICES.map((column) => INDICES.reduce((sum, k) => sum + outer[row * 3 + k] * inner[k * 3 + column], 0)),
    ),
  )

/** Moves the plane. */
export const shift = (x: number, y: number): Projection => [1, 0, x, 0, 1, y, 0, 0, 1]

/** Enlarges the plane about its origin. */
export const scale = (x: number, y = x): Projection => [x, 0, 0, 0, y, 0, 0, 0, 1]

/** Turns the plane about its origin, from the x axis towards the y axis. */
export const turn = (radians: number): Projection =>
  [Math.cos(radians), -Math.sin(radians), 0, Math.sin(radians), Math.cos(radians), 0, 0, 0, 1]

/** The map back. A projection's scale is free, so the adjugate serves. */
export const invert = ([a, b, c, d, e, f, g, h, i]: Projection): Projection => [
  e * i - f * h,
  c * h - b * i,
  b * f - c * e,
  f * g - d * i,
  a * i - c * g,
  c * d - a * f,
  d * h - e * g,
  b * g - a * h,
  a * e - b * d,
]

/** Where a point lands. */
export const project = ([a, b, c, d, e, f, g, h, i]: Projection, x: number, y: number): [number, number] => {
  const depth = g * x + h * y + i
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth]
}

/** The upright box around where a box lands. */
export const projectBox = (projection: Projection, box: Box): Box => enclose(
  [box.left, box.right]
    .flatMap((x) => [box.top, box.bottom].map((y) => project(projection, x, y)))
    .map(([x, y]) => pointBox(x, y)),
)
