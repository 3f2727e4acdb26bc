import { type Box, centreX, centreY, enclose, heightOf, pointBox, widthOf } from '@/reader/image/box'
import type { Photo } from '@/reader/image/photo'
import { chain, project, type Projection, scale } from '@/reader/image/projection'
import { type Bow, type Raster, warp } from '@/reader/image/raster'

/** Samples that are further apart than these, in each image's own pixels, come from the overview. */
const MAX_FULL_STEP_PX = 1.5
const MIN_OVERVIEW_STEP_PX = 0.75

/** How good a view of the screen the camera had. */
export interface View {
  /** The angle between the line of sight and the way that the screen faces. */
  obliquityDeg: number
  /** The share of the photo's long side that the screen's text spans. */
  fill: number
  /** The share of a cell that a straight edge is smeared over: about an eighth if the photo is sharp. */
  edgeSpread: number
}

/** The screen laid flat, and how the photo shows it. */
export interface Plane {
  bow: Bow
  /** Applies to a point once it is bowed. */
  toPhoto: Projection
  view: View
  /** The part of the plane that may hold text, if any does. */
  content?: Box
}

/** The photo's own rectangle. */
export const frameOf = ({ full }: Photo): Box => ({ left: 0, top: 0, right: full.width, bottom: full.height })

const pointInPhoto = ({ bow, toPhoto }: Plane, x: number, y: number): [number, number] =>
  project(toPhoto, x, bow.lift(x) + bow.swell(x) * y)

/** The upright box around where a box of the plane lies in the photo. */
export const boxInPhoto = (plane: Plane, box: Box): Box => enclose(
  [box.left, box.right].flatMap((x) => [box.top, box.bottom].map((y) => pointBox(...pointInPhoto(plane, x, y)))),
)

/** Samples a region of the plane. Coarse sampling uses the overview, so that it does not alias. */
export const samplePlane = (
  { full, overview }: Photo,
  plane: Plane,
  region: Box,
  width: number,
  height: number,
): Raster => {
  const [x, y] = pointInPhoto(plane, centreX(region), centreY(region))
  const stepTo = (dx: number, dy: number) => {
    const [nextX, nextY] = pointInPhoto(plane, centreX(region) + dx, centreY(region) + dy)
    return Math.hypot(nextX - x, nextY - y)
  }
  const step = Math.min(stepTo(widthOf(region) / width, 0), stepTo(0, heightOf(region) / height))
  const isCoarse = step >= Math.max(MAX_FULL_STEP_PX, MIN_OVERVIEW_STEP_PX * full.width / overview.width)
  const source = isCoarse ? overview : full
  const toSource = chain(scale(source.width / full.width, source.height / full.height), plane.toPhoto)
  return warp(source, toSource, region, width, height, plane.bow)
}
