import { maxBy } from 'es-toolkit'
import { aspectOf, type Box, centreY, enclose, grow, heightOf } from '@/reader/image/box'
import { median } from '@/reader/numbers'
import type { Reading } from '@/reader/ocr/reading'
import type { Look, Screen } from '@/reader/screen'
import {
  type NamedCell,
  type Column,
  DETECTED_PITCH_PX,
  layOutPanel,
  type Panel,
  USUAL_WIDTH,
  withinRow,
} from '@/reader/stats/panel'
import {
  FEWEST_ROWS,
  FIXED_ROWS,
  type Mode,
  MODES,
  placeOf,
  rowOf,
  TELLING_ROWS,
  TUNING_WORDS,
} from '@/reader/stats/rows'

// Sizes are in box heights.
const EDGE_TOLERANCE = 0.45
const MIN_PITCH = 0.85
const MAX_PITCH = 3.2
/** Longer than any row of the panel, even when its label and value run together. */
const MAX_ASPECT = 11
const PITCH_TOLERANCE = 0.2
/** This many rows make a column, and this many that are known make it a panel's. */
const MIN_ROWS = 3
/** The likeliest columns that are tried, and the most rows that a panel has with its banner and its tires. */
const STACKS_TRIED = 6
const MAX_ROWS = 8
const RATING = /^(\d[.,]\d|10)$/

/** Evenly spaced boxes that line up on one edge, top to bottom, as a table's column does. */
interface Stack {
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
 * The columns that could be a panel's labels or its values, found without reading. Labels come first, longer
 * columns before shorter, and close rows before the names and icons of a column of cards.
 */
const findStacks = (boxes: Box[]): Stack[] => {
  const short = boxes.filter((box) => aspectOf(box) < MAX_ASPECT).sort((a, b) => centreY(a) - centreY(b))
  const rank = ({ edge, boxes, pitch }: Stack) =>
    Math.min(boxes.length, FEWEST_ROWS) + Number(edge === 'left') - pitch / median(boxes.map(heightOf))
  return [...stacksOn('left', short), ...stacksOn('right', short)].sort((a, b) => rank(b) - rank(a))
}

/** One mode's cells, without any that is out of step with the rest, as a torque that was skimmed as pounds would be. */
const inStep = (cells: NamedCell[], mode: Mode, pitch: number): NamedCell[] => {
  const ours = cells.filter(({ row }) => placeOf(mode, row) >= 0)
  const fixed = ours.filter(({ row }) => placeOf(mode, row) < FIXED_ROWS)
  const firstRowY = ({ row, reading }: NamedCell) => centreY(reading.box) - placeOf(mode, row) * pitch
  const groups = fixed.map((cell) => fixed.filter((other) => Math.abs(firstRowY(other) - firstRowY(cell)) < pitch / 2))
  return [...maxBy(groups, (group) => group.length) ?? [], ...ours.filter((cell) => !fixed.includes(cell))]
}

/** The panel's column that these evenly spaced readings are, if enough of them name a row of one mode. */
const recogniseColumn = (readings: Reading[], pitch: number): Column | undefined => {
  const named = readings.flatMap((reading) => {
    const found = rowOf(reading.text)
    return found ? { ...found, reading } : []
  })
  return MODES.map((mode) => ({ mode, cells: inStep(named, mode, pitch) })).find(
    ({ cells }) =>
      new Set(cells.map(({ row }) => row)).size >= MIN_ROWS
        && cells.some(({ row }) => TELLING_ROWS.includes(row)),
  )
}

const readStack = (screen: Screen, { boxes, pitch }: Stack, look: Look): Promise<Reading[]> =>
  screen.read(boxes.slice(0, MAX_ROWS).map((box) => withinRow(box, pitch)), look)

const namesRow = ({ text }: Reading): boolean => {
  const row = rowOf(text)?.row
  return row !== undefined && !TUNING_WORDS.includes(row)
}

/** The panel among these boxes, or else the column that was most like one of its own. */
const search = async (screen: Screen, boxes: Box[]): Promise<{ panel?: Panel, nearest?: Stack }> => {
  const near: { stack: Stack, hints: number }[] = []
  for (const stack of findStacks(boxes).slice(0, STACKS_TRIED)) {
    // A skim is enough unless the photo is blurred, and then it still names a row.
    const skimmed = await readStack(screen, stack, 'skim')
    const isSettled = recogniseColumn(skimmed, stack.pitch) ?? !skimmed.some(namesRow)
    const readings = isSettled ? skimmed : await readStack(screen, stack, 'plain')
    const column = recogniseColumn(readings, stack.pitch)
    if (column) {
      return { panel: layOutPanel(boxes, column, stack.pitch) }
    }
    near.push({ stack, hints: readings.filter((reading) => namesRow(reading) || RATING.test(reading.text)).length })
  }
  return { nearest: maxBy(near.filter(({ hints }) => hints >= MIN_ROWS - 1), ({ hints }) => hints)?.stack }
}

/** Finds the panel by its column of labels or of values. Around a column that falls just short, it detects again. */
export const findPanel = async (screen: Screen): Promise<Panel | undefined> => {
  const { panel, nearest } = await search(screen, screen.boxes)
  if (!nearest) {
    return panel
  }
  const { boxes, pitch } = nearest
  const around = grow(enclose(boxes), USUAL_WIDTH * pitch, MIN_ROWS * pitch)
  return (await search(screen, await screen.findText(around, DETECTED_PITCH_PX / pitch))).panel
}
