import { fromSi, type Range, scaleOf, type SliderKey, SLIDERS, toSi, type Unit } from '@ctc/contract'
import { InputError, parseOrThrow } from '../input/error'
import { measureSchema } from '../input/fields'
import { formatValue } from '../model/format'
import { mapRange, positionIn, roundTo } from '../model/numbers'
import { forgetSettings } from '../model/setup'
import { filterSliders, unitOf } from '../model/sliders'
import type { KnobReading, SetupState } from '../model/types'
import { holdsValue } from '../ranges/ends'

/** The right end over the left one. Recorded cars reach 2.2 for ride height, 5 for springs and 4.4 for aero. */
const WIDEST_RATIO: Record<string, number> = { height: 3, springRate: 8, downforce: 6 }

/** Typed ends should put a value this near to where its knob was seen. A photo's own error is a fifth of it. */
const KNOB_SLACK = 0.1

/** Whether ends put a value far from where a shot showed its knob. */
export const missesKnob = (ends: Range, { si, knob }: KnobReading): boolean =>
  Math.abs(positionIn(ends, si) - knob) > KNOB_SLACK

/** Typed ends in SI units. Throws an `InputError` for ends that cannot be this slider's. */
export const parseEnds = (
  setup: SetupState,
  field: SliderKey,
  typed: { min: unknown, max: unknown },
  unit: Unit,
): Range => {
  const schema = measureSchema(field, unit)
  const ends = mapRange(
    { min: parseOrThrow(schema, typed.min, field), max: parseOrThrow(schema, typed.max, field) },
    (end) => toSi(end, unit),
  )
  if (ends.min >= ends.max) {
    throw new InputError(field, 'INPUT_ENDS_REVERSED')
  }
  const [value, valueUnit = unit] = [setup.values[field], unitOf(setup.units, field)]
  if (value !== undefined && setup.sources[field] === 'read' && !holdsValue(ends, field, value, valueUnit)) {
    throw new InputError(field, 'INPUT_ENDS_EXCLUDE', { value: formatValue(field, value, valueUnit) })
  }
  return ends
}

/** Whether possible ends are unlikely enough to ask again: wider than any car's, or at odds with a knob in a shot. */
export const seemsMistyped = (setup: SetupState, field: SliderKey, ends: Range): boolean =>
  ends.max / ends.min > WIDEST_RATIO[SLIDERS[field].quantity ?? '']
  || (setup.measured.sightings[field] ?? []).some((seen) => missesKnob(ends, seen))

/** A slider's pinned ends as the game prints them. */
export const pinnedEnds = (setup: SetupState, field: SliderKey, unit: Unit): Range | undefined => {
  const ends = setup.measured.pinned[field]
  return ends && mapRange(ends, (end) => roundTo(fromSi(end, unit), scaleOf(field, unit).decimals))
}

/**
 * Pins a slider's ends, in SI units, or with none clears its pin. A value that was set on the strength of the old pin
 * stands only if the new one holds it.
 */
export const pinRange = (setup: SetupState, field: SliderKey, ends?: Range): SetupState => {
  const others = filterSliders(setup.measured.pinned, (other) => other !== field)
  const [value, unit] = [setup.values[field], unitOf(setup.units, field)]
  const restedOnPin = setup.measured.pinned[field] && setup.sources[field] === 'set' && value !== undefined
  const kept = restedOnPin && !(ends && unit && holdsValue(ends, field, value, unit))
    ? forgetSettings(setup, [field])
    : setup
  return { ...kept, measured: { ...setup.measured, pinned: ends ? { ...others, [field]: ends } : others } }
}
