import { DOUBTED_CONFIDENCE, type Fields, GEAR_KEYS, scaleOf, type Unit } from '@ctc/contract'
import { isSure, toField } from '@/reader/field'
import { anchorPlot, findTopGear, type Ratios } from '@/reader/graph/gearLines'
import { findLimiters } from '@/reader/graph/limiter'
import { guessPlots } from '@/reader/graph/plot'
import { hasEndNumber, readSpeedAxis } from '@/reader/graph/speedAxis'
import type { Box } from '@/reader/image/box'
import type { Decoded } from '@/reader/ocr/decode'
import type { Screen } from '@/reader/screen'

/** What the rest of the Gearing tab says. */
export interface GearingTab {
  /** Encloses the slider rows, whose tracks look much like the graph's limiter line. */
  sliders: Box
  gears: Ratios
  /** Finds the unit of speed, in the graph's caption or elsewhere on the tab. */
  readUnit: (caption: Box) => Promise<Decoded<Unit> | undefined>
}

/** What the graph shows. */
interface GearGraph {
  fields: Fields
  /** Around the plot. */
  box?: Box
  lines?: number
}

/** A measured line is never as sure as a printed number. */
const CONFIRMED_CONFIDENCE = 0.9

/** Gears that only the graph shows are given as doubtful, so that the page does not pass for a smaller gearbox. */
const unlistedGears = (listedCount: number, ratios: number[]): Fields =>
  Object.fromEntries(
    ratios.map((ratio, index) => {
      const key = GEAR_KEYS[listedCount + index]
      return [key, { value: Number(ratio.toFixed(scaleOf(key).decimals)), confidence: DOUBTED_CONFIDENCE }]
    }),
  )

/**
 * Reads the end of the graph's axis and top gear's speed at the limiter. The graph is the only place where a photo ties
 * ratios to speed.
 */
export const readGearGraph = async (screen: Screen, { sliders, gears, readUnit }: GearingTab): Promise<GearGraph> => {
  for (const limiter of findLimiters(screen, sliders)) {
    const plots = guessPlots(screen, limiter)
    // Bright upper gears can pass for first gear in a shallower plot, which has no number at its foot.
    const anchored = anchorPlot(plots.filter(({ axisY }) => hasEndNumber(screen, limiter, axisY))) ?? anchorPlot(plots)
    const axis = anchored && await readSpeedAxis(screen, limiter, anchored.plot.axisY)
    const topGear = anchored && axis && findTopGear(anchored, gears)
    // Any number under a level line could pass for the axis's end, so its half or the gears' lines must go with it.
    const isAxis = axis && (axis.isHalved || (topGear?.isConfirmed && isSure(axis.endSpeed)))
    const speedUnit = isAxis && await readUnit(axis.caption)
    if (axis && speedUnit) {
      const [{ endSpeed: { value }, box }, unit] = [axis, speedUnit.value]
      const probability = Math.min(axis.endSpeed.probability, speedUnit.probability)
      const graphEndSpeed = { ...toField(screen, { value, probability, box }), unit }
      const plot = { ...box, left: limiter.left, top: limiter.y - limiter.textHeight }
      if (!topGear) {
        return { fields: { graphEndSpeed }, box: plot }
      }
      const topGearSpeed = {
        value: Math.round(topGear.end * value),
        unit,
        confidence: Math.min(
          graphEndSpeed.confidence,
          topGear.isConfirmed ? CONFIRMED_CONFIDENCE : DOUBTED_CONFIDENCE,
        ),
        box: screen.placeInPhoto(plot),
      }
      const fields = { graphEndSpeed, topGearSpeed, ...unlistedGears(gears.length, topGear.unlistedRatios) }
      return { fields, box: plot, lines: Math.min(topGear.lines, GEAR_KEYS.length) }
    }
  }
  return { fields: {} }
}
