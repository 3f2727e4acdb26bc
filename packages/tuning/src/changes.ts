import {
  type BySlider,
  convertUnit,
  type Range,
  SLIDER_KEYS,
  type SliderKey,
  SLIDERS,
  type Unit,
  type UnitSystem,
} from '@ctc/contract'
import { clamp, EPSILON, positionIn, roundTo, snap, TRACK, valueAt } from './numbers'
import { type Track, tracksOf } from './ranges/track'
import { resolveUnits, slidersOf, unitOf } from './sliders'
import type { TextKey } from './text/english'
import type { Change, SetupState, Units } from './setup/types'

/** A knob is set by eye to about this share of its track. */
const KNOB_TOLERANCE = 0.05
/** Ride height moves in tenths of an inch whatever it prints, so centimetres skip. */
const HEIGHT_TOLERANCE_CM = 0.3
/** A spring's step follows its range. */
const SPRING_TOLERANCE_SHARE = 0.002
const SKIPPING_UNITS: (Unit | undefined)[] = ['cm', 'lb/in', 'N/mm']

/** What is wanted of a slider: a value in its printed unit, or else a knob position. */
export interface Target {
  value?: number
  position?: number
  /** The value rests on a guess other than the range. */
  unsure?: boolean
  /** Not worth a visit to a page that was not shot. */
  optional?: boolean
}

/** A target on a real slider: the value that it will have, and the change that gets it there, if one is needed. */
export interface Outcome {
  value: number | null
  change?: Change
}

const smallestChange = (field: SliderKey, { unit, step, range }: Track): number => {
  if (SLIDERS[field].quantity === 'springRate' && range) {
    return Math.max(step, SPRING_TOLERANCE_SHARE * (range.max - range.min))
  }
  return unit === 'cm' ? HEIGHT_TOLERANCE_CM : step
}

const knobFor = (range: Range | undefined, value: number | null): number | null =>
  range && range.max > range.min && value !== null ? clamp(positionIn(range, value), TRACK) : null

const reachableValue = (target: Target, { range, safe, step }: Track): number | null => {
  const wanted = target.value ?? (range && valueAt(range, target.position ?? 0))
  return wanted === undefined ? null : snap(wanted, step, safe ?? range)
}

const mustMove = (change: Change, track: Track, wasSetByKnob: boolean): boolean => {
  const { field, from, to, fromPosition, position, byKnob } = change
  if (from !== null && to !== null && Math.abs(to - from) < smallestChange(field, track) - EPSILON) {
    return false
  }
  return (
    !(byKnob || wasSetByKnob) || fromPosition === null || Math.abs(position - fromPosition) >= KNOB_TOLERANCE - EPSILON
  )
}

/** Clamps a target to its slider, puts it on a step, and filters out a change too small to make. */
export const reach = (setup: SetupState, field: SliderKey, track: Track, target: Target, reason: TextKey): Outcome => {
  const from = setup.values[field] ?? null
  const to = reachableValue(target, track)
  const byKnob = track.source !== 'certain' || (to !== null && to < (track.sureFrom ?? -Infinity))
  const seenKnob = setup.knobs[field] ?? null
  const fromPosition = byKnob ? seenKnob ?? knobFor(track.range, from) : knobFor(track.range, from) ?? seenKnob
  const position = (byKnob ? target.position : undefined) ?? knobFor(track.range, to) ?? seenKnob ?? 0
  const change: Change = {
    field,
    page: SLIDERS[field].page,
    from,
    to,
    unit: track.unit,
    fromPosition: fromPosition === null ? null : roundTo(fromPosition, 3),
    position: roundTo(clamp(position, TRACK), 3),
    flagged: byKnob || target.unsure === true,
    byKnob,
    nearest: SKIPPING_UNITS.includes(track.unit),
    reason,
  }
  if (mustMove(change, track, setup.flagged.includes(field))) {
    return target.optional && from === null ? { value: to } : { value: to, change }
  }
  return { value: from === null || to === null ? to : snap(from, track.step, track.range) }
}

/** The changes from the current setup to another version's values, clamped and filtered as a tune's are. */
export const changesTo = (
  setup: SetupState,
  version: { values: BySlider<number>, units?: Units },
  unitSystem: UnitSystem,
): Change[] => {
  const units = resolveUnits({ ...version.units, ...setup.units }, unitSystem)
  const tracks = tracksOf(setup, units)
  const open = slidersOf(setup.car.drivetrain, setup.gearCount ?? SLIDER_KEYS.length).filter(
    (field) => !setup.locked.includes(field),
  )
  return open.flatMap((field) => {
    const value = version.values[field]
    if (value === undefined) {
      return []
    }
    const track = tracks(field)
    const printed = track.unit
      ? convertUnit(value, unitOf(version.units ?? {}, field) ?? track.unit, track.unit)
      : value
    // Without a range there is no knob position to lead with, and the version's own number is all there is.
    const known: Track = track.source === 'unknown' ? { ...track, source: 'certain' } : track
    return reach(setup, field, known, { value: printed, unsure: known !== track }, 'REASON_DRIVEN').change ?? []
  })
}

/** A slider's unit, step and ends on this car. It is flagged while the ends are a guess or unknown. */
export const sliderRange = (setup: SetupState, field: SliderKey, unitSystem: UnitSystem) => {
  const { unit, step, decimals, range, source } = tracksOf(setup, resolveUnits(setup.units, unitSystem))(field)
  return { unit, step, decimals, range, flagged: source !== 'certain' }
}

/** The nearest value that the slider can take on this car. */
export const snapValue = (setup: SetupState, field: SliderKey, value: number, unitSystem: UnitSystem): number =>
  reachableValue({ value }, tracksOf(setup, resolveUnits(setup.units, unitSystem))(field)) ?? value
