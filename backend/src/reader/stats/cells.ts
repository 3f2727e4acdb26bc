import { maxBy } from 'es-toolkit'
import { centreY } from '@/reader/image/box'
import type { Reading } from '@/reader/ocr/reading'
import { FIXED_ROWS, type Mode, MODES, placeOf, type Row, rowOf, TELLING_ROWS } from '@/reader/stats/rows'

const MIN_KNOWN_ROWS = 3

/** A label or a value that says which row it is in. */
export interface Cell {
  row: Row
  isLabel: boolean
  reading: Reading
}

/** The rows that were recognised in one column of a panel. */
export interface Column {
  mode: Mode
  cells: Cell[]
}

/** One mode's cells, without any that is out of step with the rest, as a torque that was skimmed as pounds would be. */
const inStep = (cells: Cell[], mode: Mode, pitch: number): Cell[] => {
  const ours = cells.filter(({ row }) => placeOf(mode, row) >= 0)
  const fixed = ours.filter(({ row }) => placeOf(mode, row) < FIXED_ROWS)
  const firstRowY = ({ row, reading }: Cell) => centreY(reading.box) - placeOf(mode, row) * pitch
  const groups = fixed.map((cell) => fixed.filter((other) => Math.abs(firstRowY(other) - firstRowY(cell)) < pitch / 2))
  return [...maxBy(groups, (group) => group.length) ?? [], ...ours.filter((cell) => !fixed.includes(cell))]
}

/** The panel's column that these evenly spaced readings are, if enough of them name a row of one mode. */
export const recogniseColumn = (readings: Reading[], pitch: number): Column | undefined => {
  const named = readings.flatMap((reading) => {
    const found = rowOf(reading.text)
    return found ? { ...found, reading } : []
  })
  return MODES.map((mode) => ({ mode, cells: inStep(named, mode, pitch) })).find(
    ({ cells }) =>
      new Set(cells.map(({ row }) => row)).size >= MIN_KNOWN_ROWS
        && cells.some(({ row }) => TELLING_ROWS.includes(row)),
  )
}
