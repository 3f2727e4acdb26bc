import { english, isGearCountAssumed, type SetupState, textKey, type Tune } from '@ctc/tuning'
import { union } from 'es-toolkit'
import type { GatheredCar } from '@/terminal/gatherCar'
import { tuneNotes } from '@/terminal/tuneNotes'

/** `values` has the gears even where the tune cannot move them, and then has no note on their count. */
const gearCountNotes = (setup: SetupState, { values }: Tune): string[] =>
  isGearCountAssumed(setup) && values.gear6 && !values.gear7 ? [english('NOTE_GEARS_ASSUMED')] : []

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
  parts: tune.parts.map(({ name, kind, section, benefit, instead, params, movesUpClass }) => ({
    part: english(name, params),
    kind,
    section: english(textKey('SECTION', section)),
    benefit: english(benefit, params),
    instead: instead && english(instead),
    movesUpClass,
  })),
  gearing: tune.gearing,
  mechBalance: tune.mechBalance,
  notes: union(tuneNotes(setup, tune, true), gearCountNotes(setup, tune)),
  doubtful,
  warnings,
})
