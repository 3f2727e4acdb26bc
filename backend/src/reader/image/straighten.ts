import { partition, sumBy } from 'es-toolkit'
import { type Box, enclose, grow, holds, pointBox, widthOf } from '@/reader/image/box'
import { type Cell, CELL_PX, isStraight } from '@/reader/image/edges'
import type { Photo } from '@/reader/image/photo'
import type { Plane } from '@/reader/image/plane'
import { chain, invert, project, type Projection, scale, shift, turn } from '@/reader/image/projection'
import { type Bow, FLAT } from '@/reader/image/raster'
import { clampFast, evenSample, quantile } from '@/reader/numbers'

// Lengths are in the photo's long side.
/** Moiré fringes are straight too, but fill their cell. */
const MAX_EDGE_SPREAD = 0.33
/** A phone's main camera. Taking a longer lens for it leaves text a little narrow, which does no harm. */
const FOCAL_LENGTH = 0.75
/** How far rows may converge, as a change of slope across the photo: a view from 65° to the side. */
const MAX_CONVERGENCE = 2.8
const CONVERGENCE_STEP = 0.05
/** Between equals, the milder perspective wins. */
const CONVERGENCE_COST = 0.08
/** More edges than this add time to a vote or to the fit of a curve, and no certainty. */
const VOTERS = 500
const MAX_TILT = 0.45
const TILT_STEP = 0.01
/** A tilt that is this far from the expected one loses half of its votes. */
const TILT_DOUBT = 0.1
/** A fit forgets edges that miss it by more than these slopes, round after round. */
const TOLERANCES = [0.04, 0.03, 0.02, 0.015, 0.015]
/** With few edges, this weight holds each term of a fit to 0. */
const PRIOR = 0.02
/** A screen is curved if that accounts for this many times as many edges as a flat one does. */
const CURVED_GAIN = 1.15
/** Text is strong contrast in several directions. */
const TEXT_ENERGY = 60
const MAX_TEXT_STRAIGHTNESS = 0.7
/** At least this share of a screen's strong contrast is text. */
const TEXT_SHARE = 0.25
const CONTENT_MARGIN = 0.025

/** A piece of a line that would be level on the screen itself. */
interface Edge {
  along: number
  across: number
  slope: number
}

/** An edge's slope, and the terms whose weighted sum should give it. */
interface Sample {
  terms: number[]
  slope: number
}

const agreement = ({ terms, slope }: Sample, weights: number[], tolerance: number): number => {
  const miss = terms.reduce((rest, term, index) => rest - term * weights[index], slope)
  return Math.max(0, 1 - (miss / tolerance) ** 2) ** 2
}

/** Solves a small symmetric system, whose rows end in their right-hand sides, by Gauss–Jordan elimination. */
const solve = (system: number[][]): number[] => system
  .reduce((rows, _, pivot) => rows.map((row, index) => index === pivot
    ? row.map((cell) => cell / row[pivot])
    : row.map((cell, column) => cell - rows[pivot][column] * row[pivot] / rows[pivot][pivot])), system)
  .map((row) => row[system.length])

/** The terms' weights by least squares, with less and less regard for the samples that disagree. */
const fitSlopes = (samples: Sample[], start: number[], tolerances: number[]): number[] =>
  tolerances.reduce((weights, tolerance) => {
    const system = weights.map((_, row) => [...weights.map((_, column) => row === column ? PRIOR : 0), 0])
    for (const sample of samples) {
      const weight = agreement(sample, weights, tolerance)
      const { terms, slope } = sample
      for (let row = 0; weight > 0 && row < terms.length; row++) {
        for (let column = 0; column < terms.length; column++) {
          system[row][column] += weight * terms[row] * terms[column]
        }
        system[row][terms.length] += weight * terms[row] * slope
      }
    }
    return solve(system)
  }, start)

/**
 * The tilt and convergence of the vanishing point that most edges agree on, whatever else is in the room. Lines through
 * one obey slope = tilt + convergence × (slope × along − across).
 */
const fitVanishingPoint = (edges: Edge[], expectedTilt?: (convergence: number) => number): number[] => {
  const samples = edges.map(({ along, across, slope }) => ({ terms: [1, slope * along - across], slope }))
  const voters = evenSample(samples, VOTERS)
  const bins = new Float32Array(Math.round(2 * MAX_TILT / TILT_STEP) + 1)
  let best = { weights: [0, 0], votes: 0 }
  for (let convergence = -MAX_CONVERGENCE; convergence <= MAX_CONVERGENCE; convergence += CONVERGENCE_STEP) {
    bins.fill(0)
    for (const { terms, slope } of voters) {
      // Edges that fit no tilt go to the end bins, which never win.
      bins[clampFast((slope - convergence * terms[1] + MAX_TILT) / TILT_STEP + 0.5, 0, bins.length - 1) | 0]++
    }
    for (let bin = 2; bin < bins.length - 2; bin++) {
      const tilt = bin * TILT_STEP - MAX_TILT
      const surprise = expectedTilt ? (tilt - expectedTilt(convergence)) / TILT_DOUBT : 0
      const votes = (bins[bin] + (bins[bin - 1] + bins[bin + 1]) / 2)
        * (1 - CONVERGENCE_COST * Math.abs(convergence)) / (1 + surprise ** 2)
      if (votes > best.votes) {
        best = { weights: [tilt, convergence], votes }
      }
    }
  }
  return fitSlopes(samples, best.weights, TOLERANCES)
}

/** The cells' edges on another plane, as pieces of its rows and of its columns. */
const edgesOn = (cells: Cell[], toPlane: Projection): { rows: Edge[], columns: Edge[] } => {
  const rows: Edge[] = []
  const columns: Edge[] = []
  for (const cell of cells) {
    const [x, y] = project(toPlane, cell.x, cell.y)
    const [nextX, nextY] = project(toPlane, cell.x + Math.cos(cell.angle), cell.y + Math.sin(cell.angle))
    const slope = (nextY - y) / (nextX - x)
    if (Math.abs(slope) < 1) {
      rows.push({ along: x, across: y, slope })
    } else {
      columns.push({ along: y, across: x, slope: 1 / slope })
    }
  }
  return { rows, columns }
}

/** A menu's edges meet at right angles, so four times their angles agree. */
const rollOf = (cells: Cell[]): number => {
  const sum = (wave: (radians: number) => number) => sumBy(cells, ({ angle }) => wave(4 * angle))
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 4
}

/** The perspective that is left once the roll is taken out. It gives foreshortened text its width back. */
const fitPerspective = (cells: Cell[], toLevel: Projection): { perspective: Projection, obliquityDeg: number } => {
  const { rows, columns } = edgesOn(cells, toLevel)
  const [rowTilt, rowConvergence] = fitVanishingPoint(rows)
  // A page has few plumb edges, which the gear graph's lines can outvote. Columns are square to the rows, though.
  const [columnTilt, columnConvergence]
    = fitVanishingPoint(columns, (convergence) => -rowTilt - FOCAL_LENGTH ** 2 * rowConvergence * convergence)
  const foreshortening = (convergence: number) => 1 / Math.hypot(1, FOCAL_LENGTH * convergence)
  return {
    perspective: chain(
      [1, columnTilt, 0, rowTilt, 1, 0, rowConvergence, columnConvergence, 1],
      scale(foreshortening(rowConvergence), foreshortening(columnConvergence)),
    ),
    obliquityDeg: Math.acos(foreshortening(Math.hypot(rowConvergence, columnConvergence))) * 180 / Math.PI,
  }
}

/** On a curved screen each row is a parabola, which bends more the further it is from the camera's own height. */
const fitBow = (rows: Edge[], unitPx: number): Bow => {
  const samples = evenSample(rows, VOTERS).map(({ along, across, slope }) => ({
    terms: [1, across, along, along * across],
    slope,
  }))
  const flat = [0, 0, 0, 0]
  const weights = fitSlopes(samples, flat, [4 * TOLERANCES[0], 2 * TOLERANCES[0], ...TOLERANCES])
  const support = (fit: number[]) => sumBy(samples, (sample) => agreement(sample, fit, Math.min(...TOLERANCES)))
  const [tilt, spread, sag, bulge] = weights
  return support(weights) > CURVED_GAIN * support(flat)
    ? {
        lift: (x) => x * (tilt + (sag * x) / unitPx / 2),
        swell: (x) => 1 + (x / unitPx) * (spread + (bulge * x) / unitPx / 2),
      }
    : FLAT
}

/** The cells that look like text and have others near them. A lone one is a corner of something in the room. */
export const textAmong = (cells: Cell[]): Cell[] => {
  const strong = cells.filter(({ energy }) => energy >= TEXT_ENERGY)
  // A shake leaves only the strokes that run its own way, and then all text is fairly straight.
  const most = Math.max(MAX_TEXT_STRAIGHTNESS, quantile(strong.map(({ straightness }) => straightness), TEXT_SHARE))
  const marks = strong.filter(({ straightness }) => straightness <= most)
  const places = new Set(marks.map(({ x, y }) => `${x} ${y}`))
  const steps = [-CELL_PX, 0, CELL_PX]
  return marks.filter(({ x, y }) =>
    steps.some((dx) => steps.some((dy) => (dx || dy) && places.has(`${x + dx} ${y + dy}`))),
  )
}

/** A shake spreads the edges of one direction only. The lower quartile leaves out thin lines, which have two edges. */
const edgeSpreadOf = (cells: Cell[]): number => {
  const edges = cells.filter((cell) => isStraight(cell) && cell.energy >= TEXT_ENERGY)
  return Math.max(...partition(edges, ({ angle }) => Math.cos(2 * angle) > 0)
    .map((alike) => quantile(alike.map(({ spread }) => spread), 0.25) || 0))
}

/**
 * Finds the screen's plane from the straight edges of its rows and panels, among the cells of a photo's overview. Its
 * origin is the photo's centre, and `quarters` turns it by right angles.
 */
export const straighten = ({ full, overview }: Photo, cells: Cell[], quarters: number): Plane => {
  const straight = cells.filter((cell) => isStraight(cell) && cell.spread <= MAX_EDGE_SPREAD)
  const longSidePx = Math.max(full.width, full.height)
  const toOverview = scale(overview.width / full.width)
  const roll = rollOf(straight) + quarters * Math.PI / 2
  const fromLevel = chain(shift(full.width / 2, full.height / 2), turn(roll), scale(longSidePx))
  const { perspective, obliquityDeg } = fitPerspective(straight, invert(chain(toOverview, fromLevel)))
  const toPlane = invert(chain(toOverview, fromLevel, perspective))

  const marks = textAmong(cells).map((cell) => project(toPlane, cell.x, cell.y))
  const around = (points: [number, number][]): Box => enclose(points.map(([x, y]) => pointBox(x, y)))
  const onScreen = grow(around(marks), CONTENT_MARGIN)
  const rows = edgesOn(straight, toPlane).rows.filter(({ along, across }) => holds(onScreen, pointBox(along, across)))
  const bow = fitBow(rows, longSidePx)
  const unbowed = marks
    .map(([x, y]) => [x * longSidePx, y * longSidePx])
    .map(([x, y]): [number, number] => [x, (y - bow.lift(x)) / bow.swell(x)])
  return {
    bow,
    toPhoto: chain(fromLevel, perspective, scale(1 / longSidePx)),
    view: { obliquityDeg, fill: marks.length ? widthOf(onScreen) : 0, edgeSpread: edgeSpreadOf(cells) },
    content: marks.length ? grow(around(unbowed), CONTENT_MARGIN * longSidePx) : undefined,
  }
}
