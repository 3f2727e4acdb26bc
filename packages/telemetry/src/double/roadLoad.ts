import { inertiaOf, type RoadLoad, USUAL_CAR } from '@ctc/tuning'
import { clamp, median } from 'es-toolkit'
import type { WheelBin } from '../run/pulls'
import type { RunSummary } from '../run/summary'

/** How far cars differ from the usual one. */
const EFFICIENCY_SPREAD = 0.15
/** Half the air's density times a drag area of 0.75 m². */
const USUAL_DRAG_KG_M = 0.46
const DRAG_SPREAD = 0.3
/** How far a bin's acceleration strays on an ordinary road. */
const ROAD_NOISE_MS2 = 0.25
const FIT_ROUNDS = 4

/**
 * Least squares, drawn toward the usual car so that one slow pull cannot give nonsense, and with knocks and dirt
 * weighted down.
 */
const refit = (bins: WheelBin[], weightKg: number, guess: RoadLoad, noiseMs2: number): RoadLoad => {
  const usualDragPerM = USUAL_DRAG_KG_M / weightKg
  let pushPush = EFFICIENCY_SPREAD ** -2
  let airAir = (usualDragPerM * DRAG_SPREAD) ** -2
  let pushAir = 0
  let pushSeen = pushPush * USUAL_CAR.efficiency
  let airSeen = airAir * usualDragPerM
  for (const { axleNm, speedMs, accelMs2, ratio } of bins) {
    const push = axleNm / guess.tireRadiusM / weightKg
    const air = -speedMs * speedMs
    const seen = accelMs2 * inertiaOf(ratio)
    const miss = seen - guess.efficiency * push - guess.dragPerM * air
    const trust = 1 / (ROAD_NOISE_MS2 ** 2 * (1 + (miss / noiseMs2) ** 2))
    pushPush += trust * push * push
    airAir += trust * air * air
    pushAir += trust * push * air
    pushSeen += trust * push * seen
    airSeen += trust * air * seen
  }
  const determinant = pushPush * airAir - pushAir * pushAir
  const dragPerM = clamp((airSeen * pushPush - pushSeen * pushAir) / determinant, usualDragPerM / 4, usualDragPerM * 8)
  const efficiency = Math.max(USUAL_CAR.efficiency / 4, (pushSeen - dragPerM * pushAir) / pushPush)
  return { ...guess, efficiency, dragPerM }
}

/** The tire's rolling radius over all runs, if any of them measured it. */
export const tireRadiusOf = (summaries: RunSummary[]): number | undefined => {
  const radiiM = summaries.flatMap(({ readings }) => readings.tireRadiusM ?? [])
  return radiiM.length > 0 ? median(radiiM) : undefined
}

/** Fits the losses and the air drag to a build's full-throttle driving. */
export const fitRoadLoad = (summaries: RunSummary[], weightKg: number): RoadLoad => {
  const bins = summaries.flatMap(({ pulls }) => pulls.wheels)
  let load = {
    tireRadiusM: tireRadiusOf(summaries) ?? USUAL_CAR.tireRadiusM,
    efficiency: USUAL_CAR.efficiency,
    dragPerM: USUAL_DRAG_KG_M / weightKg,
  }
  for (let round = FIT_ROUNDS - 1; round >= 0; round--) {
    load = refit(bins, weightKg, load, ROAD_NOISE_MS2 * 2 ** round)
  }
  return load
}
