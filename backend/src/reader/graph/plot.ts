import { median, range } from 'es-toolkit'
import type { Limiter } from '@/reader/graph/limiter'
import { CHANNELS, greyOf, type Raster } from '@/reader/image/raster'
import type { Screen } from '@/reader/screen'

/** The speed axis is resampled to this length, whatever its size in the photo. */
const AXIS_PX = 400
const MARGIN_PX = 32
/** The plot's height, from limiter to speed axis. */
const DEPTH_PX = { min: 0.25 * AXIS_PX, max: 1.25 * AXIS_PX }
/** Just wider than a blurred line, and narrower than the gap between two gears. */
const CLEARANCE_PX = 7
const SAMPLES = { stepPx: 3, min: 3, max: 32 }
/** What straightening may leave of the plot's lean, at its foot. */
const LEANS_PX = [-4, 0, 4]
/** Between the grid's upright lines, which divide the axis into tenths. */
const PROBE_COLUMNS_PX = range(20).map((column) => (column + 0.25) * AXIS_PX / 20)
/** An edge is the change between these two distances from a row. */
const EDGE_PX = { above: 4, below: 1 }
const MAX_AXIS_CANDIDATES = 4

/**
 * One guess at how the plot lies under a limiter. Speeds in it are shares of the axis, and revs are shares of the
 * limiter.
 */
export interface Plot {
  /** The speed axis's height on the screen, at its middle. */
  axisY: number
  /** From limiter to speed axis, as a share of the axis. */
  depth: number
  /**
   * How well a line stands out along a gear that meets the limiter at `end` and is entered at speed `from`.
   * It is undefined when too little of that line would be in view.
   */
  gearContrast(from: number, end: number): number | undefined
}

/** A line of any colour is brighter than a dark ground in some channel, or darker than a light one. */
const inkPlanes = ({ data }: Raster): Uint8Array[] => {
  const [onDark, onLight] = [new Uint8Array(data.length / CHANNELS), new Uint8Array(data.length / CHANNELS)]
  for (let i = 0, at = 0; at < data.length; i++, at += CHANNELS) {
    onDark[i] = Math.max(data[at], data[at + 1], data[at + 2])
    onLight[i] = 255 - Math.min(data[at], data[at + 1], data[at + 2])
  }
  return [onDark, onLight]
}

/** The depths of the strongest edges that run the plot's whole width. One of them is the speed axis. */
const findAxisDepths = (raster: Raster, slope: number): number[] => {
  const grey = greyOf(raster)
  const at = (x: number, depth: number) =>
    grey[Math.round(MARGIN_PX + depth + slope * x) * raster.width + MARGIN_PX + x]
  const edges = range(DEPTH_PX.min, DEPTH_PX.max + 1).map((depth) => ({
    depth,
    strength: Math.abs(
      median(PROBE_COLUMNS_PX.map((x) => at(x, depth + EDGE_PX.below) - at(x, depth - EDGE_PX.above))),
    ),
  }))
  // A line has two edges, of which the upper is wanted.
  const isPeak = ({ strength }: (typeof edges)[number], index: number) =>
    edges
      .slice(Math.max(0, index - 2 * CLEARANCE_PX), index + EDGE_PX.above)
      .every((other) => other.strength <= strength)
  return edges
    .filter(isPeak)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MAX_AXIS_CANDIDATES)
    .map(({ depth }) => depth)
}

const gearContrastIn = (
  ink: Uint8Array,
  width: number,
  slope: number,
  depthPx: number,
  leanPx: number,
): Plot['gearContrast'] => {
  const at = (x: number, y: number) => ink[Math.round(MARGIN_PX + y + slope * x) * width + Math.round(MARGIN_PX + x)]
  return (from, end) => {
    // Every gear's line points at the origin, since speed is in proportion to revs.
    const [runX, runY] = [end * AXIS_PX - leanPx, -depthPx]
    const length = Math.hypot(runX, runY)
    const [sideX, sideY] = [-runY / length * CLEARANCE_PX, runX / length * CLEARANCE_PX]
    const firstRevs = from / end
    const lastRevs = Math.min(1 - CLEARANCE_PX / depthPx, 1 / end)
    const count = Math.min(SAMPLES.max, Math.floor((lastRevs - firstRevs) * length / SAMPLES.stepPx))
    let sum = 0
    for (let sample = 0; sample < count; sample++) {
      const revs = firstRevs + (lastRevs - firstRevs) * (sample + 0.5) / count
      const [x, y] = [leanPx + revs * runX, depthPx + revs * runY]
      const middle = (at(x, y) + at(x + sideX / 4, y + sideY / 4) + at(x - sideX / 4, y - sideY / 4)) / 3
      sum += Math.max(0, middle - Math.max(at(x + sideX, y + sideY), at(x - sideX, y - sideY)))
    }
    return count >= SAMPLES.min ? sum / count : undefined
  }
}

/** Every way in which a plot could hang from this limiter. First gear's line tells which is right. */
export const guessPlots = (screen: Screen, { left, right, y, slope }: Limiter): Plot[] => {
  const step = (right - left) / AXIS_PX
  const [width, height] = [AXIS_PX + 2 * MARGIN_PX, DEPTH_PX.max + 2 * MARGIN_PX]
  const corner = { left: left - (MARGIN_PX + 0.5) * step, top: y - (MARGIN_PX + 0.5) * step }
  const raster = screen.patch(
    { ...corner, right: corner.left + width * step, bottom: corner.top + height * step },
    width,
    height,
  )
  const inks = inkPlanes(raster)
  return findAxisDepths(raster, slope).flatMap((depthPx) => inks.flatMap((ink) => LEANS_PX.map((leanPx) => ({
    axisY: y + (depthPx + slope * AXIS_PX / 2) * step,
    depth: depthPx / AXIS_PX,
    gearContrast: gearContrastIn(ink, width, slope, depthPx, leanPx),
  }))))
}
