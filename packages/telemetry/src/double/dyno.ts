import { RAD_S_PER_RPM } from '@ctc/tuning'
import { groupBy, maxBy, round, sum } from 'es-toolkit'
import { W_PER_KW } from '../maths'
import { binOf, powerAt, type EngineBin } from '../run/pulls'
import type { RunSummary } from '../run/summary'
import { fitRoadLoad } from './roadLoad'

export interface DynoPoint {
  rpm: number
  powerKw: number
  torqueNm: number
}

export interface Dyno {
  /** The engine's own power, as the game sends it. */
  engine: DynoPoint[]
  /** Mass × acceleration × speed, with slope and air drag added back. Empty if the tires hardly ever gripped. */
  wheels: DynoPoint[]
  sampleCount: number
  peakPower: DynoPoint
  peakTorque: DynoPoint
}

/** Less than this is not a curve. */
const MIN_SAMPLES = 30
const MIN_BINS = 3

const countOf = (bins: { count: number }[]) => sum(bins.map(({ count }) => count))

const asCurve = (bins: EngineBin[]) =>
  bins.length >= MIN_BINS && countOf(bins) >= MIN_SAMPLES ? bins.sort((a, b) => a.rpm - b.rpm) : []

/**
 * The engine's bins over several runs, or none if they make no curve. As within a run, the strongest stands for each
 * bin.
 */
export const mergeEngineBins = (summaries: RunSummary[]): EngineBin[] => {
  const groups = groupBy(
    summaries.flatMap(({ pulls }) => pulls.engine),
    binOf,
  )
  return asCurve(
    Object.values(groups).map((bins) => ({
      ...(maxBy(bins, ({ powerKw }) => powerKw) ?? bins[0]),
      count: countOf(bins),
    })),
  )
}

const mergeWheelBins = (summaries: RunSummary[], weightKg: number) => {
  const { dragPerM } = fitRoadLoad(summaries, weightKg)
  const groups = groupBy(summaries.flatMap(({ pulls }) => pulls.wheels), binOf)
  const merged = Object.values(groups).map((bins) => {
    const count = countOf(bins)
    const watts = sum(
      bins.map((bin) => bin.count * weightKg * (bin.accelMs2 + dragPerM * bin.speedMs ** 2) * bin.speedMs),
    )
    return { rpm: sum(bins.map((bin) => bin.count * bin.rpm)) / count, powerKw: watts / count / W_PER_KW, count }
  })
  return asCurve(merged.filter(({ powerKw }) => powerKw > 0))
}

/** The torque that gives a power at some revs. */
export const torqueOf = (powerKw: number, rpm: number): number => powerKw * W_PER_KW / (rpm * RAD_S_PER_RPM)

/** A point at the centre of each bin. */
export const toPoints = (bins: EngineBin[]): DynoPoint[] => bins.map(binOf).filter((rpm) => rpm > 0).map((rpm) => {
  const powerKw = powerAt(bins, rpm)
  return { rpm, powerKw: round(powerKw, 1), torqueNm: round(torqueOf(powerKw, rpm), 1) }
})

/** A curve's two peaks, if it has any points. */
export const peaksOf = (points: DynoPoint[]): Pick<Dyno, 'peakPower' | 'peakTorque'> | undefined => {
  const peakPower = maxBy(points, ({ powerKw }) => powerKw)
  const peakTorque = maxBy(points, ({ torqueNm }) => torqueNm)
  return peakPower && peakTorque && { peakPower, peakTorque }
}

/** Both curves from all the runs of one build, once there are 30 clean samples in 3 bins. */
export const measureDyno = (summaries: RunSummary[], weightKg: number): Dyno | undefined => {
  const bins = mergeEngineBins(summaries)
  const engine = toPoints(bins)
  const peaks = peaksOf(engine)
  return (
    peaks && { engine, wheels: toPoints(mergeWheelBins(summaries, weightKg)), sampleCount: countOf(bins), ...peaks }
  )
}
