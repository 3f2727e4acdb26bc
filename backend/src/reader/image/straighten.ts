import { type Box, enclose, grow, pointBox } from '@/reader/image/box'
import { type Cell, findCells } from '@/reader/image/edges'
import type { Photo } from '@/reader/image/photo'
import { chain, invert, project, type Projection, scale, shift, turn } from '@/reader/image/projection'

const MIN_STRAIGHTNESS = 0.85
/** Moiré fringes are straight too, but fill their cell. */
const MAX_EDGE_SPREAD = 0.33
/** How far rows may converge, as a change of slope across the photo, and how finely that is searched. */
const MAX_CONVERGENCE = 0.7
const CONVERGENCE_STEP = 0.05
/** Between equals, the milder perspective wins. */
const CONVERGENCE_COST = 0.2
const MAX_TILT = 0.3
const TILT_STEP = 0.01
/** The fit forgets edges that miss it by more than these slopes, round after round. */
const TOLERANCES = [0.04, 0.03, 0.02, 0.015, 0.015]
/** With few edges, these weights hold the fit to "no tilt, no perspective". */
const TILT_PRIOR = 0.5
const CONVERGENCE_PRIOR = 0.1
/** Text is strong contrast in several directions. */
const TEXT_ENERGY = 60
const MAX_TEXT_STRAIGHTNESS = 0.7
/** Around the text-like cells, as a share of the photo's long side. */
const CONTENT_MARGIN = 0.025

/** A piece of a line that would be level on the screen itself. */
interface Edge {
  along: number
  across: number
  slope: number
}

/** Lines through one vanishing point obey slope = tilt + convergence × (slope × along − across). */
interface VanishingPoint {
  tilt: number
  convergence: number
}

/** The screen's plane as the photo shows it. */
export interface Plane {
  toPhoto: Projection
  /** The part of the plane that may hold text, if any does. */
  content?: Box
}

/** A menu's edges meet at right angles, so four times their angles agree. */
const rollOf = (cells: Cell[]): number => {
  const sum = (wave: (radians: number) => number) => cells.reduce((total, cell) => total + wave(4 * cell.angle), 0)
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 4
}

/** The rough vanishing point that most edges agree on, whatever else is in the room. */
const voteOnVanishingPoint = (edges: Edge[]): VanishingPoint => {
  const best = { tilt: 0, convergence: 0, votes: 0 }
  for (let convergence = -MAX_CONVERGENCE; convergence <= MAX_CONVERGENCE; convergence += CONVERGENCE_STEP) {
    const bins = new Float32Array(Math.round(2 * MAX_TILT / TILT_STEP) + 1)
    for (const { along, across, slope } of edges) {
      bins[Math.round((slope - convergence * (slope * along - across) + MAX_TILT) / TILT_STEP)]++
    }
    for (let bin = 1; bin < bins.length - 1; bin++) {
      const votes = (bins[bin] + (bins[bin - 1] + bins[bin + 1]) / 2) * (1 - CONVERGENCE_COST * Math.abs(convergence))
      if (votes > best.votes) {
        Object.assign(best, { tilt: bin * TILT_STEP - MAX_TILT, convergence, votes })
      }
    }
  }
  return best
}

/** Refines the vote by weighted least squares. */
const fitVanishingPoint = (edges: Edge[]) =>
  TOLERANCES.reduce(({ tilt, convergence }, tolerance) => {
    const sums = { n: TILT_PRIOR, x: 0, y: 0, xx: CONVERGENCE_PRIOR, xy: 0 }
    for (const { along, across, slope } of edges) {
      const x = slope * along - across
      const weight = Math.max(0, 1 - ((slope - tilt - convergence * x) / tolerance) ** 2) ** 2
      sums.n += weight
      sums.x += weight * x
      sums.y += weight * slope
      sums.xx += weight * x * x
      sums.xy += weight * x * slope
    }
    const determinant = sums.n * sums.xx - sums.x ** 2
    return {
      tilt: (sums.y * sums.xx - sums.x * sums.xy) / determinant,
      convergence: (sums.n * sums.xy - sums.x * sums.y) / determinant,
    }
  }, voteOnVanishingPoint(edges))

/** The perspective that is left once the roll is taken out. */
const fitPerspective = (cells: Cell[], toLevel: Projection, roll: number): Projection => {
  const rows: Edge[] = []
  const columns: Edge[] = []
  for (const cell of cells) {
    const [x, y] = project(toLevel, cell.x, cell.y)
    const slope = Math.tan(cell.angle - roll)
    if (Math.abs(slope) < 1) {
      rows.push({ along: x, across: y, slope })
    } else {
      columns.push({ along: y, across: x, slope: 1 / slope })
    }
  }
  const row = fitVanishingPoint(rows)
  const column = fitVanishingPoint(columns)
  return [1, column.tilt, 0, row.tilt, 1, 0, row.convergence, column.convergence, 1]
}

/**
 * Finds the screen's plane from the straight edges of its rows and panels. Its origin is the photo's centre.
 * Given where the screen is in the photo, it ignores the room around that.
 */
export const straighten = (
  { full, overview }: Photo,
  isOnScreen: (x: number, y: number) => boolean = () => true,
): Plane => {
  const zoom = overview.width / full.width
  const cells = findCells(overview).filter(({ x, y }) => isOnScreen(x / zoom, y / zoom))
  const straight = cells.filter((cell) => cell.straightness >= MIN_STRAIGHTNESS && cell.spread <= MAX_EDGE_SPREAD)
  const roll = rollOf(straight)
  const longSidePx = Math.max(full.width, full.height)
  const toOverview = scale(zoom)
  const fromLevel = chain(shift(full.width / 2, full.height / 2), turn(roll), scale(longSidePx))
  const toPhoto = chain(
    fromLevel,
    fitPerspective(straight, invert(chain(toOverview, fromLevel)), roll),
    scale(1 / longSidePx),
  )

  const toPlane = invert(chain(toOverview, toPhoto))
  const marks = cells
    .filter((cell) => cell.energy >= TEXT_ENERGY && cell.straightness <= MAX_TEXT_STRAIGHTNESS)
    .map((cell) => project(toPlane, cell.x, cell.y))
    .map(([x, y]) => pointBox(x, y))
  return { toPhoto, content: marks.length ? grow(enclose(marks), CONTENT_MARGIN * longSidePx) : undefined }
}
