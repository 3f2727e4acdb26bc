import { convertUnit, type Range, type SliderKey, SLIDERS, toSi, type Unit } from '@ctc/contract'
import { demand, InputError } from '../input/error'
import { measureSchema } from '../input/fields'
import { mapRange } from '../numbers'
import { filterSliders, union, unitOf } from '../sliders'
import { formatValue } from '../text/format'
import type { Change, SetupState } from './types'
import { forgetSliders } from './build'
import { inUnits } from './readings'

const setOne = (setup: SetupState, { field, to, unit, position, flagged, byKnob }: Change): SetupState => {
  const { quantity } = SLIDERS[field]
  const cleared = forgetSliders(quantity && unit ? inUnits(setup, { [quantity]: unit }) : setup, [field])
  const knobs = { ...cleared.knobs, [field]: position }
  if (byKnob || to === null) {
    return { ...cleared, knobs, flagged: union(cleared.flagged, [field]) }
  }
  return { ...cleared, knobs: flagged ? cleared.knobs : knobs, values: { ...cleared.values, [field]: to } }
}

/** The setup once the player has made these changes in the game. Where a range was a guess, only the knob is known. */
export const setInGame = (setup: SetupState, changes: Change[]): SetupState => {
  const regears = changes.some(({ page }) => page === 'gearing')
  const ownGearing
    = setup.build.ownGearing
      ?? (regears ? filterSliders(setup.values, (field) => SLIDERS[field].page === 'gearing') : undefined)
  return { ...changes.reduce(setOne, setup), beforeTicks: undefined, build: { ...setup.build, ownGearing } }
}

/**
 * Pins a slider's range to the ends that the player typed, in `unit`. Throws an `InputError` for ends that cannot be
 * its own.
 */
export const pinRange = (
  setup: SetupState,
  field: SliderKey,
  ends: { min: unknown, max: unknown },
  unit: Unit,
): SetupState => {
  const schema = measureSchema(field, unit)
  const range: Range = { min: demand(schema, ends.min, field), max: demand(schema, ends.max, field) }
  if (range.min >= range.max) {
    throw new InputError(field, 'INPUT_ENDS_REVERSED')
  }
  const [stored, storedUnit] = [setup.values[field], unitOf(setup.units, field) ?? unit]
  const value = stored === undefined ? range.min : convertUnit(stored, storedUnit, unit)
  if (value < range.min || value > range.max) {
    throw new InputError(field, 'INPUT_ENDS_EXCLUDE', { value: formatValue(field, value, unit) })
  }
  const pinned = { ...setup.build.pinned, [field]: mapRange(range, (end) => toSi(end, unit)) }
  return { ...setup, build: { ...setup.build, pinned } }
}
