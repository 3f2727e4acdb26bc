import { GEAR_KEYS } from '@ctc/contract'
import { byGearKey, type Gearing, type PlanView } from '@ctc/tuning'
import { asSet, isOtherBuild, type RunRecord } from '../history'
import { isSameRatio, type Ratios } from '../run/readings'
import { fromFirst, lastDriven, SET_TOLERANCE } from './gearbox'

/** With no number for the final drive, it takes this many gears to know a gearbox by its spacing. */
const MIN_SPACED_GEARS = 3

const wasDriven = (ratios: Ratios, gearing: Gearing) => {
  const finalDrives = GEAR_KEYS.map((key, index) => (ratios[index + 1] ?? NaN) / (gearing[key] ?? NaN)).filter(Boolean)
  return finalDrives.length >= (gearing.finalDrive ? 1 : MIN_SPACED_GEARS)
    && finalDrives.every((each) => isSameRatio(each, gearing.finalDrive ?? finalDrives[0], SET_TOLERANCE))
}

/** Whether a run measured the gears that Setup asks for, and not those of the version that it is filed under. */
export const droveWaitingGears = (run: RunRecord, earlier: RunRecord[], { setup, tune }: PlanView): boolean => {
  const { ratios } = run.summary.readings
  const { ratios: before, values: { finalDrive } } = lastDriven(earlier)
  const hidden = finalDrive ? byGearKey(fromFirst(before).map((ratio) => ratio / finalDrive)) : {}
  const asked = Object.fromEntries(tune.changes.map(({ field, to }) => [field, to ?? undefined]))
  return !isOtherBuild(run, setup)
    && wasDriven(ratios, { ...hidden, ...asSet(setup).values, ...asked })
    && !wasDriven(ratios, { ...hidden, ...run.values })
}
