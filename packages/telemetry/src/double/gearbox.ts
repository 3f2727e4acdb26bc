import { GEAR_KEYS, type SliderKey } from '@ctc/contract'
import {
  byGearKey,
  type CarModel,
  fitGears,
  type Gearbox,
  gearCountOf,
  type Gearing,
  gearRatios,
  overallRatios,
  type SetupState,
  speedPerRatioOf,
  toGearing,
} from '@ctc/tuning'
import type { RunRecord } from '../history'
import { isSameRatio, type Ratios } from '../run/readings'

/**
 * A gearbox as its setup and its runs show it. Driving shows only final drive × gear, so it holds those ratios and no
 * value for a gear's slider, which could then pass for one that was read.
 */
export interface KnownGearbox extends Pick<Gearbox, 'open'> {
  /** From first up. */
  ratios: number[]
  /** As the setup has it. */
  finalDrive?: number
  /** `unread` without a final drive to divide by, and `outdated` when the game has others than the setup says. */
  sliders: 'known' | 'unread' | 'outdated'
  /** Open gears above the highest whose ratio is known. */
  undriven: SliderKey[]
  /** Whether its gears come from driving, so that the car may have more. */
  measured: boolean
}

/** Measuring is good to 0.2%, and a hidden gear is known to two decimals. */
export const SET_TOLERANCE = 0.01

/** An ordinary step between two upper gears. */
export const USUAL_STEP = 0.82

/** The speed at which each gear runs out, from first up. */
export const gearSpeedsOf = (model: CarModel, ratios: number[]): number[] =>
  ratios.map((ratio) => speedPerRatioOf(model) / ratio)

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

/** Whether two sets of ratios agree, within a share, in every gear that both have. */
export const agree = (a: Ratios, b: Ratios, tolerance?: number): boolean => Object.entries(a).every(([gear, ratio]) => {
  const other = b[Number(gear)]
  return ratio === undefined || other === undefined || isSameRatio(ratio, other, tolerance)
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
  const wasRegeared = measured && GEAR_KEYS.some((key) => values[key] !== lastValues[key])
  if (ratios.length === 0 || wasRegeared) {
    return undefined
  }
  const gearsOpen = !GEAR_KEYS.some((key) => locked.includes(key))
  const finalOpen = !locked.includes('finalDrive') && (gearsOpen || values.finalDrive !== undefined)
  const openGears = finalOpen && gearsOpen ? GEAR_KEYS : []
  return {
    ratios: overallRatios(toGearing(ratios, values.finalDrive)),
    finalDrive: values.finalDrive,
    open: [...finalOpen ? ['finalDrive' as const] : [], ...openGears.slice(0, ratios.length)],
    sliders: isStale ? 'outdated' : values.finalDrive === undefined ? 'unread' : 'known',
    measured,
    undriven: openGears.slice(ratios.length, gearCountOf(setup)),
  }
}

/** Made-up sliders that give a gearbox's ratios, for a search to start from. */
export const asSliders = ({ ratios, finalDrive, open }: KnownGearbox): Gearbox =>
  ({ gearing: toGearing(ratios, finalDrive), open })

/** The gearbox to choose a whole set for: gears that were never driven follow on at an ordinary step. */
export const wholeGearbox = (gearbox: KnownGearbox): Gearbox => {
  const { gearing, open } = asSliders(gearbox)
  const { undriven } = gearbox
  const gears = gearRatios(gearing)
  const above = undriven.map((_, index) => gears[gears.length - 1] * USUAL_STEP ** (index + 1))
  return { gearing: { ...gearing, ...byGearKey(fitGears([...gears, ...above])) }, open: [...open, ...undriven] }
}
