import { GRAVITY_MS2, type Range, toSi } from '@ctc/contract'
import { clamp } from 'es-toolkit'
import { isNear } from '../model/numbers'
import { gearSpeeds, type Spread } from '../model/ratios'
import type { CarFigures } from '../model/types'
import { GEAR_STEP } from '../simulator/gearSearch'
import type { Recipe } from '../styles/recipe'
import type { TopSpeed } from './topSpeed'

/** The last gear in use meets its target at this share of the limiter. */
export const TARGET_SHARE_OF_LIMITER = 0.98

/** A line on the gear graph is read to about this share of its speed, so a gear that is this near its aim stays. */
export const READING_ERROR = 0.03
/** A top speed that no shot has shown is often this far out, so gears that are spaced for one as near as that stay. */
const ESTIMATE_ERROR = 0.12

/** Loose ground and slides hold even the strongest car to about this, before the style's own share. */
const LOOSE_TOP_SPEED_MS = toSi(330, 'km/h')
/** First gear must also pull out of a hairpin, so it is at least this many times as short as top gear. */
const LEAST_CORNERING_SPREAD = 2.8
/** The steps of a road gearbox are no wider than this on average. */
const WIDEST_MEAN_STEP = 1.9

/** A stock first gear ends near this speed. */
const USUAL_FIRST_GEAR_MS = toSi(65, 'km/h')
/** A first gear that runs past this bogs out of slow corners, however strong the engine. */
const TALLEST_FIRST_GEAR_MS = toSi(115, 'km/h')

/** A slide belongs in these gears: first is too abrupt, and a fifth has too little pull to keep the tires spinning. */
export const SLIDE_GEARS: Range = { min: 2, max: 4 }
/** Beyond this share of top gear's speed, the air leaves too little power for a slide. */
const SLIDE_SHARE_OF_TOP = 0.7
/** The game's own drift transmission runs from 2.89 to 1.00. */
const DRIFT_GEARBOX_SPAN = 2.89

/** Where a slide's gear should end, with a reading's error to spare. A slow car makes do with less. */
export const slideSpeedMs = (slideKmh: number, lastMs: number): number =>
  (1 + READING_ERROR) * Math.min(toSi(slideKmh, 'km/h'), SLIDE_SHARE_OF_TOP * lastMs)

/** What the gears should do, whatever their ratios. */
export interface Aim {
  spread: Spread
  /** The ends of the last gear in use that the evidence cannot call wrong. */
  allowedMs: Range
  /** How many of these gears the style would use, if they are spaced well enough to stay as they are. */
  usedOf: (gears: number[], tolerance: number) => number | undefined
}

/** Whether each gear is within a share of the wanted one. */
export const areNear = (gears: number[], wanted: number[], tolerance = READING_ERROR): boolean =>
  gears.every((ratio, gear) => isNear(ratio, wanted[gear], tolerance))

/**
 * Where first gear should end: halfway, by ratio, between a stock first gear and the gear whose pull just matches the
 * tires. That alone would be too tall to leave the line on a strong car, and over at once on a weak one.
 */
const firstGearSpeedMs = (car: CarFigures, gripG: number): number => {
  const gripLimitedMs = 1000 * car.powerKw / car.weightKg / (gripG * GRAVITY_MS2)
  return Math.min(TALLEST_FIRST_GEAR_MS, Math.sqrt(gripLimitedMs * USUAL_FIRST_GEAR_MS))
}

const topGearEndMs = ({ gearing: { topSpeedShare, slideKmh = 0 } }: Recipe, topSpeedMs: number): number => {
  const looseMs = Math.max(topSpeedShare * Math.min(topSpeedMs, LOOSE_TOP_SPEED_MS), toSi(slideKmh, 'km/h'))
  return (topSpeedShare === 1 ? topSpeedMs : Math.min(topSpeedMs, looseMs)) / TARGET_SHARE_OF_LIMITER
}

/** The widest span from first gear to top with which the last of the slide's gears still reaches its speed. */
const widestSlidingSpan = (slideKmh: number, lastMs: number, count: number): number => {
  if (count <= SLIDE_GEARS.max) {
    return DRIFT_GEARBOX_SPAN
  }
  const shareAbove = -Math.log(gearSpeeds({ firstMs: 1 / Math.E, lastMs: 1, used: count })[SLIDE_GEARS.max - 1])
  return Math.min(DRIFT_GEARBOX_SPAN, (lastMs / slideSpeedMs(slideKmh, lastMs)) ** (1 / shareAbove))
}

/** The aim of every style but drag: all the gears, from a first that suits the tires to the style's top speed. */
export const roadAim = (car: CarFigures, recipe: Recipe, top: TopSpeed, gripG: number, count: number): Aim => {
  const { slideKmh } = recipe.gearing
  const spanAt = (lastMs: number) => clamp(
    Math.min(
      Math.max(LEAST_CORNERING_SPREAD, lastMs / firstGearSpeedMs(car, gripG)),
      slideKmh ? widestSlidingSpan(slideKmh, lastMs, count) : Infinity,
    ),
    GEAR_STEP.min ** (count - 1),
    WIDEST_MEAN_STEP ** (count - 1),
  )
  const allowedMs = { min: topGearEndMs(recipe, top.leastMs), max: topGearEndMs(recipe, top.mostMs) }
  const usedOf = (gears: number[], tolerance: number) => {
    const doubt = top.isEstimate ? ESTIMATE_ERROR : 0
    // Dirt and drift gears hold the panel's figure down to their own end, so gears that are spaced for it stay.
    const tallestMs = Math.max(allowedMs.max * (1 + doubt), (top.maybeLimiterMs ?? 0) * (1 + ESTIMATE_ERROR))
    const [least, most] = [spanAt(allowedMs.min * (1 - doubt)), spanAt(tallestMs)]
    const span = clamp(gears[0] / gears[count - 1], least, most)
    const wanted = gearSpeeds({ firstMs: 1 / span, lastMs: 1, used: count }).map((share) => gears[count - 1] / share)
    return areNear(gears, wanted, tolerance) ? count : undefined
  }
  const lastMs = topGearEndMs(recipe, top.speedMs)
  return { spread: { firstMs: lastMs / spanAt(lastMs), lastMs, used: count }, allowedMs, usedOf }
}
