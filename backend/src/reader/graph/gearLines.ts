import { GEAR_KEYS } from '@ctc/contract'
import { maxBy, mean } from 'es-toolkit'
import type { Plot } from '@/reader/graph/plot'

/**
 * One entry for each gear's row: its ratio, or undefined if it is locked or doubtful. Empty when the rows are not all
 * in view.
 */
export type Ratios = (number | undefined)[]

/** One gear's line. `end` is its speed at the limiter as a share of the axis, above 1 when it runs off. */
interface GearLine {
  end: number
  contrast: number
}

/** The plot in which first gear's line stands out most, with that line. */
export interface AnchoredPlot {
  plot: Plot
  first: GearLine
}

/** Top gear's speed at the limiter as a share of the axis, and whether a second source bears it out. */
export interface TopGear {
  end: number
  isConfirmed: boolean
  /** How many gears' lines were found. A tall gear's may lie wholly beyond the axis. */
  lines: number
  /** The measured ratios of gears that are drawn but whose rows were not seen, such as under glare. */
  unlistedRatios: number[]
}

const FIRST_GEAR_ENDS = { min: 0.04, max: 2.2 }
/**
 * One gear's end against the last one's. Closer gears leave no line to see, and the sliders allow no wider gap.
 * A line after so wide a gap is as flat as the grid, so it is believed only when the list has a gear for it.
 */
const STEPS = { min: 1.03, max: 12.5, maxUnlisted: 2 }
/** About a line's thickness, as a share of the axis. A steep line found again within it is not another gear. */
const MIN_GAP = 0.015
const MIN_FIRST_CONTRAST = 18
/** Against first gear's line. The grid stays well below this, and a selected gear's other colour above. */
const MIN_CONTRAST_SHARE = 0.35
/** The search's steps, as shares of the speed, or of half the axis for a slower gear. */
const COARSE_STEP = 0.016
const FINE_STEP = 0.002
/** How far a fine search strays from a coarse one, and from where first gear alone puts top gear. */
const REFINING_REACH = 0.05
const RATIO_FIT_REACH = 0.1
/** A line that ends beyond this leaves too little room to show whether another follows. */
const LAST_CLEAR_END = 0.95

const bestEnd = (min: number, max: number, step: number, contrastAt: (end: number) => number | undefined): GearLine => {
  let best = { end: min, contrast: 0 }
  for (let end = min; end <= max; end += step * Math.max(end, 0.5)) {
    const contrast = contrastAt(end) ?? 0
    if (contrast > best.contrast) {
      best = { end, contrast }
    }
  }
  return best
}

const bestEndNear = (end: number, share: number, contrastAt: (end: number) => number | undefined) =>
  bestEnd(end / (1 + share), end * (1 + share), FINE_STEP, contrastAt)

const lineFromOrigin = (plot: Plot, maxEnd: number) =>
  bestEnd(FIRST_GEAR_ENDS.min, maxEnd, COARSE_STEP, (end) => plot.gearContrast(0, end))

/**
 * Picks the plot by first gear's line, the only one that starts at the origin. With no such line this is no gear graph.
 */
export const anchorPlot = (plots: Plot[]): AnchoredPlot | undefined => {
  // The upper part of that line also fits a plot that ends at a grid line, so a longer fit counts for more.
  const worth = ({ plot, first }: AnchoredPlot) => first.contrast * Math.sqrt(plot.depth)
  const best = maxBy(plots.map((plot) => ({ plot, first: lineFromOrigin(plot, FIRST_GEAR_ENDS.max) })), worth)
  if (!best || best.first.contrast < MIN_FIRST_CONTRAST) {
    return undefined
  }
  // After a very short first gear, second gear's line is nearly as long and stands clearer of the axis.
  const steeper = lineFromOrigin(best.plot, best.first.end / 2)
  const { end } = steeper.contrast > best.first.contrast / 2 ? steeper : best.first
  return { plot: best.plot, first: bestEndNear(end, REFINING_REACH, (nearEnd) => best.plot.gearContrast(0, nearEnd)) }
}

/** The ends of the lines that follow one another from a gear's end. `expected` is how many the list says there are. */
const endsAfter = (anchored: AnchoredPlot, from: number, expected: number): number[] => {
  const widestStep = expected > 0 ? STEPS.max : STEPS.maxUnlisted
  const nearest = Math.max(from * STEPS.min, from + MIN_GAP)
  const { end, contrast } = bestEnd(nearest, from * widestStep, FINE_STEP, (nextEnd) =>
    anchored.plot.gearContrast(from, nextEnd),
  )
  return contrast > MIN_CONTRAST_SHARE * anchored.first.contrast ? [end, ...endsAfter(anchored, end, expected - 1)] : []
}

/**
 * Without all the ratios, follows the lines from first gear up. Only their number can confirm that the last is top
 * gear.
 */
const followLines = (anchored: AnchoredPlot, gears: Ratios): TopGear | undefined => {
  const ends = [anchored.first.end, ...endsAfter(anchored, anchored.first.end, gears.length - 1)]
  const lines = ends.length
  const end = ends[lines - 1]
  if (lines >= gears.length) {
    const byRatios = anchored.first.end * Number(gears[0]) / Number(gears.at(-1))
    const isCounted = gears.length ? lines === gears.length : end < LAST_CLEAR_END
    const isDenied = Math.abs(end / byRatios - 1) > REFINING_REACH
    return { end, lines, isConfirmed: isCounted && !isDenied, unlistedRatios: [] }
  }
  const [lastSeenRatio, topRatio] = [gears[lines - 1], gears[gears.length - 1]]
  return lastSeenRatio && topRatio
    ? { end: (end * lastSeenRatio) / topRatio, lines, isConfirmed: false, unlistedRatios: [] }
    : undefined
}

/**
 * Every gear's end times its ratio is the same number, so the ratios place all the lines at once, even those out of
 * view.
 */
const fitRatios = (anchored: AnchoredPlot, ratios: number[]): TopGear | undefined => {
  const { plot, first } = anchored
  const lastRatio = ratios[ratios.length - 1]
  const contrastsAt = (lastEnd: number) =>
    ratios.flatMap(
      (ratio, gear) =>
        plot.gearContrast(gear ? (lastEnd * lastRatio) / ratios[gear - 1] : 0, (lastEnd * lastRatio) / ratio) ?? [],
    )
  const { end } = bestEndNear((first.end * ratios[0]) / lastRatio, RATIO_FIT_REACH, (lastEnd) =>
    mean(contrastsAt(lastEnd)),
  )
  if (contrastsAt(end).some((contrast) => contrast < MIN_CONTRAST_SHARE * first.contrast)) {
    return undefined
  }
  const unlistedEnds = endsAfter(anchored, end, 0).slice(0, GEAR_KEYS.length - ratios.length)
  return {
    end: unlistedEnds.at(-1) ?? end,
    lines: contrastsAt(end).length + unlistedEnds.length,
    isConfirmed: unlistedEnds.length === 0,
    unlistedRatios: unlistedEnds.map((unlistedEnd) => lastRatio * end / unlistedEnd),
  }
}

/** Where top gear meets the limiter. There is no answer if that gear is out of view and has no ratio. */
export const findTopGear = (anchored: AnchoredPlot, gears: Ratios): TopGear | undefined => {
  const hasRatios = gears.length > 0 && gears.every((ratio) => ratio !== undefined)
  return (hasRatios && fitRatios(anchored, gears)) || followLines(anchored, gears)
}
