import { maxBy, median } from 'es-toolkit'
import { aspectOf, type Box, centreY, heightOf } from '@/reader/image/box'
import { FEWEST_ROWS } from '@/reader/stats/rows'

// Sizes are in box heights.
const EDGE_TOLERANCE = 0.45
const MIN_PITCH = 0.85
const MAX_PITCH = 3.2
/** Longer than any row of the panel, even when its label and value run together. */
const MAX_ASPECT = 11
const PITCH_TOLERANCE = 0.2
const MIN_ROWS = 3

/** Evenly spaced boxes that line up on one edge, top to bottom, as a table's column does. */
export interface Stack {
  edge: 'left' | 'right'
  boxes: Box[]
  pitch: number
}

const stepsOf = (boxes: Box[]): number[] => boxes.slice(1).map((box, index) => centreY(box) - centreY(boxes[index]))

const pitchOf = (run: Box[]): number => {
  const steps = stepsOf(run)
  return median(steps.map((step) => step / Math.round(step / steps[0])))
}

/** The longest even run down from the first box. It steps over one row that was not detected. */
const runFrom = (first: Box, aligned: Box[]): Box[] => {
  const runs = aligned.slice(0, 2).map((second) => {
    const run = [first, second]
    const [pitch] = stepsOf(run)
    for (const box of aligned) {
      const rows = (centreY(box) - centreY(run[run.length - 1])) / pitch
      if ([1, 2].some((whole) => Math.abs(rows - whole) < PITCH_TOLERANCE * whole)) {
        run.push(box)
      }
    }
    return pitch < MAX_PITCH * median(run.map(heightOf)) ? run : []
  })
  return maxBy(runs, (run) => run.length) ?? []
}

const stacksOn = (edge: Stack['edge'], boxes: Box[]): Stack[] => {
  const taken = new Set<Box>()
  return boxes.flatMap((first) => {
    const isAligned = (box: Box) =>
      Math.abs(box[edge] - first[edge]) < EDGE_TOLERANCE * heightOf(first)
      && centreY(box) - centreY(first) > MIN_PITCH * heightOf(first)
    const run = taken.has(first) ? [] : runFrom(first, boxes.filter(isAligned))
    if (run.length < MIN_ROWS) {
      return []
    }
    run.forEach((box) => taken.add(box))
    return { edge, boxes: run, pitch: pitchOf(run) }
  })
}

/**
 * The columns that could be a panel's labels or its values, found without reading. Labels come first, and longer
 * columns before shorter.
 */
export const findStacks = (boxes: Box[]): Stack[] => {
  const short = boxes.filter((box) => aspectOf(box) < MAX_ASPECT).sort((a, b) => centreY(a) - centreY(b))
  const rank = ({ edge, boxes }: Stack) => Math.min(boxes.length, FEWEST_ROWS) + (edge === 'left' ? 0.5 : 0)
  return [...stacksOn('left', short), ...stacksOn('right', short)].sort((a, b) => rank(b) - rank(a))
}
