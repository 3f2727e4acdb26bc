import { takeWhile } from 'es-toolkit'
import { type ByField, PAGE_FIELDS } from './vocabulary'

export interface SavedGears {
  gearing: ByField<number>
  values: ByField<number>
  stripM: number
}

export interface OldSummary {
  passes: { trace: { tS: number, distanceM: number }[] }[]
  /** Final drive × ratio, by the gear's number. */
  readings: { ratios: Record<string, number> }
}

const TOLERANCE = 0.01
const HIDDEN_FINAL_DRIVE = 3.7

const timesAt = ({ passes }: OldSummary, stripM: number) => passes.flatMap(({ trace }) => {
  const next = trace.findIndex(({ distanceM }) => distanceM >= stripM)
  const [from, to] = [trace[next - 1], trace[next]]
  return next > 0 ? [from.tS + (to.tS - from.tS) * (stripM - from.distanceM) / (to.distanceM - from.distanceM)] : []
})

/** Format 1 took any pass within 2% for a proof. This is the time of one that format 2 accepts. */
export const recheckProof = (
  { gearing, values, stripM }: SavedGears,
  summary: OldSummary,
  inGame: ByField<number>,
): number | undefined => {
  const [finalDrive = HIDDEN_FINAL_DRIVE, ...sliders] = PAGE_FIELDS.gearing.map((field) => gearing[field])
  const gears = takeWhile(sliders, (gear) => gear !== undefined)
  const measured = Object.entries(summary.readings.ratios)
  const times = timesAt(summary, stripM)
  const wasDriven = Object.keys(values).every((field) => inGame[field] === values[field])
    && measured.length > 0
    && measured.every(([number, ratio]) => {
      const gear = gears[Number(number) - 1]
      return !gear || Math.abs(ratio / (gear * finalDrive) - 1) < TOLERANCE
    })
  return wasDriven && times.length > 0 ? Math.round(Math.min(...times) * 1000) : undefined
}
