import type { Range } from '@ctc/contract'
import { advance, bestDriven, type CarModel, QUICK_SHIFT_S, rpmPerMs, START_LINE } from '@ctc/tuning'
import { median } from 'es-toolkit'
import { runsOfLatestCar, stripOf, type CarHistory, type RunRecord } from '../history'
import { lengthOf, type Pass } from '../run/passes'
import { bestPassOf, calibrate, drivenLengthOf, keepUpWith } from './calibration'
import { mergeEngineBins } from './dyno'
import { byGear, findGearbox, fromFirst, USUAL_STEP, type KnownGearbox } from './gearbox'
import { measureModel, missingRevs } from './model'

/** The virtual copy of a car. Plain JSON. */
export interface Double {
  model: CarModel
  gearbox: KnownGearbox
  /** What a shift cost in the player's best pass. */
  shiftS: number
  /** Whether it has been matched to a real standing pass. */
  calibrated: boolean
}

/** What the player must still drive: full throttle at all, full throttle through some revs, or some gear. */
export type Gap = { key: 'NO_DYNO' } | { key: 'MISSING_REVS', revs: Range[] } | { key: 'MISSING_GEAR', gear: number }

export type DoubleOrGap = { double: Double, gap?: undefined } | { double?: undefined, gap: Gap }

/** A pass with the run that it came from. */
export interface RunPass {
  run: RunRecord
  pass: Pass
}

/** A shorter pass is all launch, and cannot tell a slow start from a weak engine. */
const CALIBRATION_M = 150

/** Every pass of some runs. */
export const passesOf = (runs: RunRecord[]): RunPass[] =>
  runs.flatMap((run) => run.summary.passes.map((pass) => ({ run, pass })))

/** The gears that a run was driven on: those that it measured, and the gearbox's for the rest. */
export const ratiosOfRun = ({ summary }: RunRecord, gearbox: KnownGearbox): number[] =>
  fromFirst({ ...byGear(gearbox.ratios), ...summary.readings.ratios })

/**
 * A gearbox known only from driving may have more gears than were driven, which matters if the known ones run out on
 * the strip.
 */
const runsOutOfGears = ({ model, gearbox: { ratios } }: Double, stripM: number) => {
  const unlimited = bestDriven({ model, shiftS: QUICK_SHIFT_S, stripM }, [
    ...ratios,
    ratios[ratios.length - 1] * USUAL_STEP,
  ])
  return advance(unlimited, START_LINE, stripM).speedMs * rpmPerMs(model, ratios[ratios.length - 1]) > model.ceilingRpm
}

/** The middle shift of some passes. */
const shiftTimeOf = (passes: RunPass[]): number | undefined => {
  const shiftsS = passes.flatMap(({ pass }) => pass.shifts.map(({ lostS }) => lostS))
  return shiftsS.length > 0 ? median(shiftsS) : undefined
}

/** The car's virtual double, calibrated to its best real pass, or what must be driven first. */
export const buildDouble = (history: CarHistory): DoubleOrGap => {
  const runs = runsOfLatestCar(history.runs)
  const summaries = runs.map(({ summary }) => summary)
  const bins = mergeEngineBins(summaries)
  if (bins.length === 0) {
    return { gap: { key: 'NO_DYNO' } }
  }
  const gearbox = findGearbox(history.setup, runs)
  if (!gearbox) {
    return { gap: { key: 'MISSING_GEAR', gear: 1 } }
  }
  const { ratios } = gearbox
  const revs = missingRevs(bins, summaries, ratios)
  if (revs.length > 0) {
    return { gap: { key: 'MISSING_REVS', revs } }
  }

  const stripM = stripOf(history)
  const passes = passesOf(runs)
  const best = bestPassOf(
    passes.filter(({ pass }) => pass.trace[0].gear === 1 && drivenLengthOf(pass) >= Math.min(stripM, CALIBRATION_M)),
    stripM,
  )
  const measured = measureModel(bins, summaries, history.setup.car.weightKg, best?.run.summary.readings.grip)
  const shiftS = shiftTimeOf(best ? [best] : []) ?? shiftTimeOf(passes) ?? QUICK_SHIFT_S
  const matchedTo = ({ run, pass }: RunPass) => {
    const driven = ratiosOfRun(run, gearbox)
    return keepUpWith({ model: calibrate(measured, driven, pass, stripM), shiftS, stripM }, driven, pass)
  }
  const double = { model: best ? matchedTo(best) : measured, gearbox, shiftS, calibrated: best !== undefined }
  const allGearsKnown
    = !gearbox.measured || ratios.length === history.setup.gearCount || (best && lengthOf(best.pass) >= stripM)
  return allGearsKnown || !runsOutOfGears(double, stripM)
    ? { double }
    : { gap: { key: 'MISSING_GEAR', gear: ratios.length + 1 } }
}
