import { english, noteText, type Tune } from '@ctc/tuning'
import type { GatheredCar } from '@/terminal/gatherCar'

/** What `--json` prints. Other programs read it, so its names and shapes stay as they are. */
export const tuneJson = ({ label, setup, doubtful, warnings }: GatheredCar, tune: Tune) => ({
  car: { label, ...setup.car },
  values: tune.values,
  ranges: tune.ranges,
  changes: tune.changes.map(({ field, from, to, unit, position, flagged, reason }) => ({
    field,
    from,
    to,
    unit,
    position,
    flagged,
    reason: english(reason),
  })),
  parts: tune.parts.map(({ name, kind, benefit }) => ({ part: english(name), kind, benefit: english(benefit) })),
  notes: tune.notes.map((note) => noteText(note)),
  doubtful,
  warnings,
})
