import type { NumberField, Unit } from '@ctc/contract'
import { anchorPlot, findTopGear, type Ratios } from '@/reader/graph/gearLines'
import { findLimiters } from '@/reader/graph/limiter'
import { guessPlots } from '@/reader/graph/plot'
import { readSpeedAxis } from '@/reader/graph/speedAxis'
import type { Box } from '@/reader/image/box'
import { DOUBTFUL_CONFIDENCE } from '@/reader/ocr/consensus'
import type { Screen } from '@/reader/screen'

/** What the rest of the Gearing tab says. */
export interface GearingTab {
  /** Encloses the slider rows, whose tracks look much like the graph's limiter line. */
  sliders: Box
  gears: Ratios
  speedUnit?: Unit
}

/** A measured line is never as sure as a printed number. */
const CONFIRMED_CONFIDENCE = 0.9

/** Top gear's speed at the limiter, from the Gearing tab's graph. It is the only place where a photo ties ratios to speed. */
export const readTopGearSpeed = async (screen: Screen, { sliders, gears, speedUnit }: GearingTab): Promise<NumberField | undefined> => {
  for (const limiter of findLimiters(screen, sliders)) {
    const anchored = anchorPlot(guessPlots(screen, limiter))
    const axis = anchored && await readSpeedAxis(screen, limiter, anchored.plot.axisY, speedUnit)
    if (axis?.unit && anchored) {
      const topGear = findTopGear(anchored, gears)
      const confidence = topGear?.isConfirmed && axis.isConfirmed ? CONFIRMED_CONFIDENCE : DOUBTFUL_CONFIDENCE
      return topGear && { value: Math.round(topGear.end * axis.endSpeed), unit: axis.unit, confidence }
    }
  }
  return undefined
}
