import { english, type Tune } from '@ctc/tuning'
import type { GatheredCar } from '@/terminal/gatherCar'
import { tuneNotes } from '@/terminal/tuneNotes'

/**
 * What `--json` prints. Other programs read it, so its names and shapes stay as they are. An instruction has neither a
 * value nor a knob's position, so it is a note here and no change.
 */
export const tuneJson = ({ label, setup, doubtful, warnings }: GatheredCar, tune: Tune) => ({
  car: { label, ...setup.car, tires: setup.tires },
  values: tune.values,
  ranges: tune.ranges,
  changes: tune.changes
    .filter(({ instruction }) => !instruction)
    .map(({ field, from, to, unit, position, flagged, reason }) => ({
      field,
      from,
      to,
      unit,
      position,
      flagged,
      reason: english(reason),
    })),
  parts: tune.parts.map(({ name, kind, benefit, params, movesUpClass }) => ({
    part: english(name, params),
    kind,
    benefit: english(benefit, params),
    movesUpClass,
  })),
  gearing: tune.gearing,
  mechBalance: tune.mechBalance,
  notes: tuneNotes(setup, tune, true),
  doubtful,
  warnings,
})
