import { maxBy, range, sumBy } from 'es-toolkit'
import FFT from 'fft.js'
import { clampFast } from '@/reader/numbers'

export const COLUMNS = 32
export const MAX_ROWS = 1024
/** A ripple repeats at least this often in a picture, and each time takes at least this many rows. */
const FEWEST_CYCLES = 2.5
const SHORTEST_PERIOD = 8
/** An edge counts as no steeper than this change in log level a row, so that the menu's do not outweigh a slow wave. */
const STEEPEST = 0.03
/** A menu's own rows make waves of nearly this mean slope. */
const FAINTEST = 0.0012
/** A cycle is folded into this many parts to see how well a ripple fits. */
const PARTS = 24
/** The fit moves by these shares of a cycle over the whole picture. */
const NUDGES = [0.2, 0.1, 0.05, 0.025, 0.012]

/** Something that repeats down a picture's columns, in cycles from one row, and from one column, to the next. */
export interface Ripple {
  perRow: number
  perColumn: number
}

const DOWN = new FFT(2 * MAX_ROWS)
const ACROSS = new FFT(2 * COLUMNS)

/** The strongest wave of each frequency, where it is stronger than those of the next frequencies. */
const peaksIn = (slopes: Float32Array[], maxRowsPerColumn: number) => {
  const rows = slopes[0].length
  const padded = new Float64Array(DOWN.size)
  const spectra = slopes.map((column) => {
    const spectrum = new Float64Array(2 * DOWN.size)
    padded.set(column)
    DOWN.realTransform(spectrum, padded)
    return spectrum
  })
  const [line, waves] = [new Float64Array(2 * ACROSS.size), new Float64Array(2 * ACROSS.size)]
  const wrap = waves.length - 1
  return range(Math.floor(FEWEST_CYCLES * DOWN.size / rows), Math.floor(DOWN.size / SHORTEST_PERIOD)).map((bin) => {
    spectra.forEach((spectrum, column) => {
      line[2 * column] = spectrum[2 * bin]
      line[2 * column + 1] = spectrum[2 * bin + 1]
    })
    ACROSS.transform(waves, line)
    const perRow = bin / DOWN.size
    const reach = Math.min(COLUMNS, Math.ceil(maxRowsPerColumn * perRow * ACROSS.size))
    const powerAt = (tilt: number) => waves[2 * tilt & wrap] ** 2 + waves[2 * tilt + 1 & wrap] ** 2
    const tilt = maxBy(range(-reach, reach + 1), powerAt) ?? 0
    return { perRow, perColumn: tilt / ACROSS.size, slope: Math.sqrt(powerAt(tilt)) / (rows * COLUMNS) }
  }).filter(({ slope }, at, all) => slope > Math.max(FAINTEST, all[at - 1]?.slope, all[at + 1]?.slope))
}

/** How much of the slopes is left when all of a ripple's cycles are laid on one another. */
const strengthOf = (slopes: Float32Array[], { perRow, perColumn }: Ripple): number => {
  const sums = new Float64Array(4 * PARTS)
  slopes.forEach((column, index) => {
    const start = perColumn * index + COLUMNS
    for (let row = 0; row < column.length; row++) {
      sums[((start + perRow * row) * sums.length | 0) % sums.length] += column[row]
    }
  })
  return sumBy(range(sums.length), (at) => (sums[at] + sums.at(at - 1)! + sums.at(at - 2)! + sums.at(at - 3)!) ** 2)
}

/** The ripples that may run through some columns of log levels. `fit` makes one exact. */
export const findRipples = (columns: Float32Array[], maxRowsPerColumn: number) => {
  const slopes = columns.map((levels) => {
    const slope = new Float32Array(levels.length - 1)
    for (let row = 0; row < slope.length; row++) {
      slope[row] = clampFast(levels[row + 1] - levels[row], -STEEPEST, STEEPEST)
    }
    return slope
  })
  const nudged = (ripple: Ripple, axis: keyof Ripple, by: number): Ripple => maxBy(
    [0, -by, by].map((step) => ({ ...ripple, [axis]: ripple[axis] + step })),
    (near) => strengthOf(slopes, near),
  ) ?? ripple
  return peaksIn(slopes, maxRowsPerColumn).map(({ slope, ...rough }) => ({
    // A hard-edged ripple's overtones have slopes as strong as its own.
    rank: slope ** 2 / Math.sqrt(rough.perRow),
    fit: () => NUDGES.reduce((ripple, nudge) =>
      nudged(nudged(ripple, 'perRow', 2 * nudge / MAX_ROWS), 'perColumn', nudge / COLUMNS), rough),
  }))
}
