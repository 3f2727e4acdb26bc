import type { Range } from '@ctc/contract'
import { clamp, range } from 'es-toolkit'
import {
  FINAL_DRIVE_RANGE,
  fitGears,
  GEAR_RANGE,
  gearSpeeds,
  snapRatio,
  type Spread,
  USUAL_FINAL_DRIVE,
} from '../model/ratios'
import { GEAR_STEP } from '../simulator/gearSearch'

/**
 * The final drives that leave room to move either way. While speed per ratio is a guess, new gears leave more room and
 * today's need less, so that gears once laid survive another guess of the top speed.
 */
const ROOMY_FINAL_DRIVE = {
  known: { min: 2.9, max: 4.7 },
  guessedNew: { min: 3.1, max: 4.2 },
  guessedToday: { min: 2.6, max: 5.3 },
} satisfies Record<string, Range>

export const isRoomy = (finalDrive: number, kind: keyof typeof ROOMY_FINAL_DRIVE): boolean =>
  finalDrive >= ROOMY_FINAL_DRIVE[kind].min && finalDrive <= ROOMY_FINAL_DRIVE[kind].max

/** A slow car gets a shorter final drive rather than a first gear beyond this, at the end of its slider. */
const SHORTEST_USUAL_FIRST = 4.5

/** Keeps the final drive on its slider once the last gear has been rounded. */
const ROUNDING_ROOM = 1.01

type Ratios = (number | undefined)[]

interface Layout {
  spread: Spread
  /** Final drive × the last gear in use. */
  overall: number
  isGuess: boolean
  /** One for each gear: the player's own ratios, and those in the game. */
  kept: Ratios
  current: Ratios
  keptFinalDrive?: number
}

/**
 * The ratio of the last gear in use. It stays as it is where the final drive can do the rest, since that is one slider
 * less to move.
 */
const lastGearOf = (layout: Layout, shape: number[]): number => {
  const { spread: { used }, overall, isGuess, kept, current, keptFinalDrive } = layout
  const last = used - 1
  if (keptFinalDrive) {
    return overall / keptFinalDrive
  }
  const keptGears = range(last).flatMap((gear) => (kept[gear] ? [{ gear, ratio: kept[gear] }] : []))
  const tallest = GEAR_RANGE.min / shape[shape.length - 1]
  // A kept gear may squeeze the steps above it to half their width.
  const shortest = Math.min(
    GEAR_RANGE.max / shape[0],
    ...keptGears.map(({ gear, ratio }) => ratio / shape[gear] ** (1 / 2)),
  )
  const today = current[last] ?? NaN
  if (today >= tallest && today <= shortest && isRoomy(overall / today, isGuess ? 'guessedNew' : 'known')) {
    return today
  }
  const nearest = keptGears.pop()
  const finalDrive = clamp(overall * shape[0] / SHORTEST_USUAL_FIRST, USUAL_FINAL_DRIVE, ROOMY_FINAL_DRIVE.known.max)
  const wanted = Math.min(nearest ? nearest.ratio / shape[nearest.gear] : overall / finalDrive, shortest)
  // Where the sliders cannot give both ends, the last gear's speed comes first.
  const { min, max } = FINAL_DRIVE_RANGE
  const reaching = clamp(wanted, overall / max * ROUNDING_ROOM, overall / min / ROUNDING_ROOM)
  return clamp(reaching, tallest, GEAR_RANGE.max / GEAR_STEP.min ** last)
}

/** Ratios for a spread. Between two that are fixed, the others keep the spread's own share of the way. */
export const layGears = (layout: Layout): number[] => {
  const { spread, kept } = layout
  const last = spread.used - 1
  const shape = gearSpeeds(spread, kept.length).map((speedMs) => spread.lastMs / speedMs)
  const pins = [...kept]
  const shortest = Math.min(...range(last).map((gear) => (kept[gear] ?? Infinity) / GEAR_STEP.min ** (last - gear)))
  const tallest = Math.max(...range(last, kept.length).map((gear) => (kept[gear] ?? 0) / shape[gear]))
  pins[last] ??= snapRatio('gear1', Math.min(Math.max(lastGearOf(layout, shape), tallest), shortest))
  const lowest = pins.findIndex((ratio) => ratio !== undefined)
  pins[0] ??= Math.min(GEAR_RANGE.max, (pins[lowest] ?? 1) * shape[0] / shape[lowest])

  const fixed = pins.flatMap((ratio, gear) => (ratio === undefined ? [] : [{ gear, ratio }]))
  const wanted = shape.map((share, gear) => {
    const below = fixed.filter((pin) => pin.gear <= gear).pop() ?? fixed[0]
    const above = fixed.find((pin) => pin.gear > gear)
    const along = share / shape[below.gear]
    return above
      ? below.ratio * along ** (Math.log(above.ratio / below.ratio) / Math.log(shape[above.gear] / shape[below.gear]))
      : below.ratio * along
  })
  return fitGears(wanted, kept)
}
