import { GEAR_KEYS, type BySlider, type SliderKey } from '@ctc/contract'
import {
  type CarModel,
  type Gearbox,
  type Gearing,
  gearRatios,
  overallRatios,
  type SetupState,
  snapRatio,
  speedPerRatioOf,
  toGearing,
} from '@ctc/tuning'
import type { RunRecord } from '../history'
import { isSameRatio, type Ratios } from '../run/readings'

/** A gearbox as its setup and its runs show it. */
export interface KnownGearbox extends Gearbox {
  /**
   * The values were worked out from driving, which shows only final drive × gear.
   * They give the right ratios when set together, so a change must set them all.
   */
  measured: boolean
  /** Open gears above the highest whose ratio is known. */
  undriven: SliderKey[]
}

/** An ordinary step between two upper gears. */
export const USUAL_STEP = 0.82

/** The speed at which each gear runs out, from first up. */
export const gearSpeedsOf = (model: CarModel, gearing: Gearing): number[] =>
  overallRatios(gearing).map((ratio) => speedPerRatioOf(model) / ratio)

/** The ratios from first gear up to the first that is unknown. */
export const fromFirst = (ratios: Ratios): number[] => {
  const known: number[] = []
  for (let ratio = ratios[1]; ratio !== undefined; ratio = ratios[known.length + 1]) {
    known.push(ratio)
  }
  return known
}

/** Ratios from first up, by gear number. */
export const byGear = (ratios: number[]): Ratios => Object.fromEntries(ratios.map((ratio, index) => [index + 1, ratio]))

/** Whether two sets of ratios agree in every gear that both have. */
export const agree = (a: Ratios, b: Ratios): boolean => Object.entries(a).every(([gear, ratio]) => {
  const other = b[Number(gear)]
  return ratio === undefined || other === undefined || isSameRatio(ratio, other)
})

/** Whether two setups have the same gearing sliders. */
const isSameGearing = (a: Gearing, b: Gearing) =>
  a.finalDrive === b.finalDrive && GEAR_KEYS.every((key) => a[key] === b[key])

/**
 * The ratios last driven and the sliders of that time: the latest run's, filled in from earlier ones back to the last
 * change of gearing.
 */
export const lastDriven = (runs: RunRecord[]): { ratios: Ratios, values: Gearing } => {
  const latestFirst = runs.filter(({ summary }) => Object.keys(summary.readings.ratios).length > 0).reverse()
  const values = latestFirst.length > 0 ? latestFirst[0].values : {}
  let ratios: Ratios = {}
  for (const run of latestFirst) {
    if (!isSameGearing(values, run.values) || !agree(ratios, run.summary.readings.ratios)) {
      break
    }
    ratios = { ...run.summary.readings.ratios, ...ratios }
  }
  return { ratios, values }
}

/**
 * The gearbox as it is now: the setup's, unless that was not read or the latest run shows that the game has another.
 */
export const findGearbox = (setup: SetupState, runs: RunRecord[]): KnownGearbox | undefined => {
  const { values, locked } = setup
  const { ratios: driven, values: lastValues } = lastDriven(runs)
  const read = values.finalDrive === undefined ? [] : overallRatios(values)
  const isStale = isSameGearing(values, lastValues) && !agree(byGear(read), driven)
  const measured = isStale || read.length < Math.max(1, fromFirst(driven).length)

  // With the gears hidden, the final drive may have been moved since they were last driven.
  const sinceDriven = values.finalDrive && lastValues.finalDrive ? values.finalDrive / lastValues.finalDrive : 1
  const ratios = measured ? fromFirst(driven).map((ratio) => ratio * sinceDriven) : read
  if (ratios.length === 0) {
    return undefined
  }
  const gearsOpen = !GEAR_KEYS.some((key) => locked.includes(key))
  const finalOpen = !locked.includes('finalDrive') && (gearsOpen || values.finalDrive !== undefined)
  const openGears = finalOpen && gearsOpen ? GEAR_KEYS : []
  return {
    gearing: toGearing(ratios, values.finalDrive),
    open: [...finalOpen ? ['finalDrive' as const] : [], ...openGears.slice(0, ratios.length)],
    measured,
    undriven: openGears.slice(ratios.length, setup.gearCount ?? 0),
  }
}

/**
 * The slider values that take a gearbox to another gearing. Gears that were never driven follow on, so that they stay
 * in order.
 */
export const valuesFor = ({ gearing, open, measured, undriven }: KnownGearbox, wanted: Gearing): BySlider<number> => {
  const values: BySlider<number> = Object.fromEntries(
    open.filter((key) => measured || wanted[key] !== gearing[key]).map((key) => [key, wanted[key]]),
  )
  const topGear = Math.min(...gearRatios(wanted))
  undriven.forEach((key, index) => {
    values[key] = snapRatio(key, topGear * USUAL_STEP ** (index + 1))
  })
  return values
}
