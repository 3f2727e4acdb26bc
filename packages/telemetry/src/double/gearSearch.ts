import { GEAR_KEYS, type Range, type SliderKey } from '@ctc/contract'
import { maxBy, sum } from '../maths'
import { bestDriven } from './drivers'
import { FINAL_DRIVE_RANGE, overallRatios, snapRatio, toGearing, type Gearbox, type Gearing } from './gearbox'
import { advance, rpmPerMs, START_LINE, timeOver, type CarModel } from './simulator'

/** What gears are chosen for. */
export interface Course {
  model: CarModel
  shiftS: number
  stripM: number
}

export interface TimedGearing {
  gearing: Gearing
  timeS: number
}

/**
 * Where first and top gear may run out, as shares of the speed at the finish. A top gear far past it is one left
 * unused.
 */
const FIRST_GEAR_REACH: Range = { min: 0.22, max: 0.8 }
const TOP_GEAR_REACH: Range = { min: 0.95, max: 2.2 }
/** Each step between gears is this share of the one before, as in the game's own gearboxes. */
const STEP_TAPER = 0.85
/** First gear stays at least this much shorter than second. */
const MIN_STEP = 1.1
const MAX_STEP = 2.2
const GRID_POINTS = 5
const REFINEMENTS = 4

/** A gearing with its time over a course, driven at its best. */
export const timeGearing = ({ model, shiftS, stripM }: Course, gearing: Gearing): TimedGearing =>
  ({ gearing, timeS: timeOver(bestDriven(model, overallRatios(gearing), shiftS), stripM) })

/** The quickest of some timed gearings, the first on a tie. */
const quickest = <T extends TimedGearing>(trials: T[]) => maxBy(trials, ({ timeS }) => -timeS) ?? trials[0]

/**
 * Tries a grid over some ranges, since each number of shifts has a valley of its own, and then closes in on the best.
 */
const search = (course: Course, ranges: Range[], build: (point: number[]) => Gearing): TimedGearing => {
  const attempt = (place: number[]) =>
    ({ place, ...timeGearing(course, build(ranges.map(({ min, max }, axis) => min * (max / min) ** place[axis]))) })
  const points = ranges.length === 1 ? GRID_POINTS * 2 : GRID_POINTS
  const marks = Array.from({ length: points }, (_, index) => (index + 1 / 2) / points)
  const grid = ranges.reduce<number[][]>(
    (places) => places.flatMap((place) => marks.map((mark) => [...place, mark])),
    [[]],
  )

  let best = quickest(grid.map(attempt))
  for (let round = 1; round <= REFINEMENTS; round++) {
    const step = 1 / points / 2 ** round
    for (let axis = 0; axis < ranges.length; axis++) {
      const { place } = best
      best = quickest([
        best,
        ...[-step, step].map((move) => attempt(place.map((at, index) => (index === axis ? at + move : at)))),
      ])
    }
  }
  return best
}

const searchSlider = (course: Course, gearing: Gearing, key: SliderKey, range: Range) =>
  search(course, [range], ([value]) => ({ ...gearing, [key]: snapRatio(key, value) }))

/** The best final drive for today's gears, if it can be moved. */
export const bestFinalDrive = (course: Course, { gearing, open }: Gearbox): TimedGearing | undefined =>
  open.includes('finalDrive') ? searchSlider(course, gearing, 'finalDrive', FINAL_DRIVE_RANGE) : undefined

/** The best first gear under today's second, if it can be moved. */
export const bestFirstGear = (course: Course, { gearing, open }: Gearbox): TimedGearing | undefined =>
  gearing.gear2 && open.includes('gear1')
    ? searchSlider(course, gearing, 'gear1', { min: gearing.gear2 * MIN_STEP, max: gearing.gear2 * MAX_STEP })
    : undefined

/** The best whole set of gears, if they can be moved. */
export const bestGearSet = (course: Course, { gearing, open }: Gearbox): TimedGearing | undefined => {
  const count = open.filter((key) => GEAR_KEYS.includes(key)).length
  if (count < 2) {
    return undefined
  }
  const { model, shiftS, stripM } = course
  const steps = Array.from({ length: count - 1 }, (_, index) => STEP_TAPER ** index)
  const spread = (firstMs: number, topMs: number) => Array.from({ length: count }, (_, index) =>
    model.ceilingRpm / rpmPerMs(model, 1) / (firstMs * (topMs / firstMs) ** (sum(steps.slice(0, index)) / sum(steps))))

  // Today's gears may cap the finishing speed, so it is taken again with gears that reach twice as far.
  const finishMs = (ratios: number[]) => advance(bestDriven(model, ratios, shiftS), START_LINE, stripM).speedMs
  const todayMs = finishMs(overallRatios(gearing))
  const trapMs = Math.max(todayMs, finishMs(spread(todayMs / 2, todayMs * 2)))
  return search(course, [FIRST_GEAR_REACH, TOP_GEAR_REACH], ([first, top]) =>
    toGearing(spread(first * trapMs, top * trapMs), gearing.finalDrive),
  )
}

/** The quickest gearing within reach of the open sliders, which may be today's. */
export const bestGearing = (course: Course, gearbox: Gearbox): TimedGearing =>
  quickest([
    timeGearing(course, gearbox.gearing),
    ...[bestFinalDrive, bestGearSet].flatMap((find) => find(course, gearbox) ?? []),
  ])
