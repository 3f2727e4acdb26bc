import { FOOT_M, MILE_M, toSi, UNIT_SYSTEMS, type UnitSystem } from '@ctc/contract'
import { interpolate, MS_PER_S } from '../maths'
import { lengthOf, timeAt, type Pass } from '../run/passes'
import { caughtSlides } from '../run/slides'
import type { RunSummary } from '../run/summary'

/** A drag strip's timing beams. */
const DISTANCES_M = {
  SIXTY_FEET: 60 * FOOT_M,
  EIGHTH_MILE: MILE_M / 8,
  THOUSAND_FEET: 1000 * FOOT_M,
  QUARTER_MILE: MILE_M / 4,
  HALF_MILE: MILE_M / 2,
  MILE: MILE_M,
}

const SPEEDS_MS = {
  metric: { TO_100_KMH: toSi(100, 'km/h'), TO_200_KMH: toSi(200, 'km/h') },
  imperial: { TO_60_MPH: toSi(60, 'mph'), TO_100_MPH: toSi(100, 'mph') },
}

export interface Split {
  /** FINISH is the end of a custom strip. LAP and SLIDE come once for each, in order. */
  key:
    | keyof typeof DISTANCES_M
    | keyof typeof SPEEDS_MS.metric
    | keyof typeof SPEEDS_MS.imperial
    | 'FINISH'
    | 'LAP'
    | 'SLIDE'
  timeMs: number
  /**
   * Set on a speed mark, which is a round number in one system only. A verdict has both, since the player can switch.
   */
  unitSystem?: UnitSystem
  /** At a distance. */
  speedMs?: number
  /** The mean over a slide. */
  angleDeg?: number
}

/** A long drift run shows only its longest slides. */
const MAX_SLIDES = 10

const marksOf = (table: Partial<Record<Split['key'], number>>) => Object.entries(table) as [Split['key'], number][]

const toMs = (seconds: number) => Math.round(seconds * MS_PER_S)

/** The marks of distance and speed that a pass reached on its strip, in the order that it reached them. */
export const passSplits = (pass: Pass, stripM: number): Split[] => {
  const endM = Math.min(stripM, lengthOf(pass))
  const trapMs = interpolate(pass.trace, 'distanceM', endM, 'speedMs')
  const beams = Object.values(DISTANCES_M).includes(stripM) ? DISTANCES_M : { ...DISTANCES_M, FINISH: stripM }
  const distances = marksOf(beams)
    .filter(([, distanceM]) => distanceM <= endM)
    .map(([key, distanceM]) => ({
      key,
      timeMs: toMs(timeAt(pass, distanceM)),
      speedMs: interpolate(pass.trace, 'distanceM', distanceM, 'speedMs'),
    }))
  const speeds = UNIT_SYSTEMS.flatMap((unitSystem) =>
    marksOf(SPEEDS_MS[unitSystem])
      .filter(([, speedMs]) => speedMs <= trapMs)
      .map(([key, speedMs]) => ({ key, unitSystem, timeMs: toMs(interpolate(pass.trace, 'speedMs', speedMs, 'tS')) })),
  )
  return [...distances, ...speeds].sort((a, b) => a.timeMs - b.timeMs)
}

/** A run's laps. */
export const lapSplits = ({ laps }: RunSummary): Split[] => laps.map(({ timeMs }) => ({ key: 'LAP', timeMs }))

/** The longest slides that the driver caught. */
export const slideSplits = ({ slides }: RunSummary): Split[] => {
  const longest = caughtSlides(slides).sort((a, b) => b.durationS - a.durationS).slice(0, MAX_SLIDES)
  return slides
    .filter((slide) => longest.includes(slide))
    .map(({ durationS, meanDeg }) => ({ key: 'SLIDE', timeMs: toMs(durationS), angleDeg: meanDeg }))
}
