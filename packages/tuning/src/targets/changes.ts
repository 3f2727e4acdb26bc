import {
  type BySlider,
  GEAR_KEYS,
  type Range,
  type SliderKey,
  SLIDERS,
  type Unit,
  type UnitSystem,
} from '@ctc/contract'
import { pick } from 'es-toolkit'
import { clampTo, EPSILON, isNear, positionIn, roundTo, snap, TRACK, valueAt } from '../model/numbers'
import { isSpring, resolveUnits, slidersOf } from '../model/sliders'
import type { Change, FixedValue, Instruction, SetupState, TunedSetting } from '../model/types'
import { installedSpringKind } from '../parts/evidence'
import { holdsValue } from '../ranges/ends'
import { type Track, type Tracks, tracksOf } from '../ranges/track'
import type { TextKey } from '../text/english'
import { fallingGears, fixedNumber, valueIn } from './fixedValues'

/** A knob is set by eye to about this share of its track. */
const KNOB_TOLERANCE = 0.05
/** The end of a line on the gear graph is set by eye to about this share of its speed. */
const SPEED_TOLERANCE = 0.02
/** Ride height moves in tenths of an inch whatever it prints, so centimetres skip. */
const HEIGHT_TOLERANCE_CM = 0.3
/** A spring's step follows its range. */
const SPRING_TOLERANCE_SHARE = 0.002
const SKIPPING_UNITS: (Unit | undefined)[] = ['cm', 'lb/in', 'N/mm']

/** What is wanted of a slider: a value in its printed unit, or else a knob position, or else an instruction. */
export interface Target {
  value?: number
  position?: number
  instruction?: Instruction
  /** The value rests on a guess other than the range. */
  unsure?: boolean
  /** Not worth a visit to a page that was not shot. */
  optional?: boolean
  /** The value was asked for by its number, so only ends that are certain may move it. */
  isFixed?: boolean
}

/** A target on a real slider: the value that it will have, and the change that gets it there, if one is needed. */
interface Outcome {
  value: number | null
  change?: Change
}

/** Whether two values of a slider are too close to be worth a change. */
export const isSameValue = (field: SliderKey, { unit, step, range }: Track, a: number, b: number): boolean => {
  const springStep = isSpring(field) && range ? SPRING_TOLERANCE_SHARE * (range.max - range.min) : 0
  return Math.abs(a - b) < (unit === 'cm' ? HEIGHT_TOLERANCE_CM : Math.max(step, springStep)) - EPSILON
}

/** Whether two knob positions are too close to tell apart by eye. */
export const isSameKnob = (a: number, b: number | null | undefined): boolean =>
  typeof b === 'number' && Math.abs(a - b) < KNOB_TOLERANCE - EPSILON

const knobFor = (range: Range | undefined, value: number | null): number | null =>
  range && range.max > range.min && value !== null ? clampTo(positionIn(range, value), TRACK) : null

const reachableValue = ({ value, position = 0, isFixed }: Target, { range, safe, step, source }: Track) => {
  if (isFixed && value !== undefined) {
    const isOff = source === 'certain' && range && value !== clampTo(value, range)
    return snap(value, step, isOff ? safe ?? range : undefined)
  }
  const wanted = value ?? (range && valueAt(range, position))
  return wanted === undefined ? null : snap(wanted, step, safe ?? range)
}

/** Whether the slider surely reaches a value: by its ends, by the springs on the car, or between values seen on it. */
const surelyReaches = (setup: SetupState, field: SliderKey, track: Track, value: number): boolean => {
  const { source, safe, sureFrom = -Infinity, unit } = track
  const seen = (setup.measured.sightings[field] ?? []).map(({ si }) => si)
  const isInRule = source === 'rule' && installedSpringKind(setup) && safe && value === clampTo(value, safe)
  return ((source === 'certain' || !!isInRule) && value >= sureFrom)
    || (!!unit && holdsValue({ min: Math.min(...seen), max: Math.max(...seen) }, field, value, unit))
}

/** Whether the game holds the change already, or the player has been through it. */
const isDone = (setup: SetupState, change: Change, track: Track, isFixed = false): boolean => {
  const { field, from, to, fromPosition, position, byKnob, instruction } = change
  const told = setup.unconfirmed[field] ?? {}
  if (instruction) {
    return told.speedMs !== undefined && isNear(told.speedMs, instruction.speedMs, SPEED_TOLERANCE)
  }
  // A knob that was set by eye stays, also once its ends are known, unless a number is asked for.
  const goesByKnob = byKnob || (!isFixed && setup.setByKnob.includes(field))
  const held = from ?? valueIn(told, track.unit)
  return (held !== undefined && to !== null && isSameValue(field, track, held, to))
    || (goesByKnob && isSameKnob(position, fromPosition ?? told.position))
}

/** Clamps a target to its slider, puts it on a step, and filters out a change too small to make. */
const outcomeOf = (setup: SetupState, field: SliderKey, track: Track, target: Target, reason: TextKey): Outcome => {
  const { instruction, isFixed, unsure = false } = target
  const from = setup.values[field] ?? null
  const to = instruction ? null : reachableValue(target, track)
  const fits = to !== null && surelyReaches(setup, field, track, to)
  const rangeIsGuess = track.source !== 'certain' || (to !== null && !fits)
  const hasNumber = target.value !== undefined && (isFixed || track.source === 'rule')
  const byKnob = rangeIsGuess && !hasNumber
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
    position: roundTo(clampTo(position, TRACK), 3),
    flagged: (rangeIsGuess && !(hasNumber && isFixed && fits)) || unsure || instruction !== undefined,
    rangeIsGuess,
    byKnob,
    fits: fits && !byKnob,
    nearest: SKIPPING_UNITS.includes(track.unit),
    reason,
    ...(instruction && { instruction }),
  }
  // A guessed height or downforce is off the real slider too often to be shown.
  const shown = byKnob && !isSpring(field) ? null : to
  if (isDone(setup, change, track, isFixed && target.value !== undefined)) {
    // A value that needs no change stays in the tune, unless it is off its step and the tune's own is as good.
    const stays = from !== null && to !== null && (isFixed || from === snap(from, track.step, track.range))
    return { value: stays ? from : shown }
  }
  return target.optional && from === null ? { value: shown } : { value: shown, change: { ...change, to: shown } }
}

interface Settlement {
  /** What is in the game. */
  current: SetupState
  /** Those of the car that the tune is for, in the game's order. */
  sliders: SliderKey[]
  /** Those that the tune may not move. Only a padlock stops a fixed value. */
  closed: SliderKey[]
  tracks: Tracks
  targets: BySlider<Target>
  own?: BySlider<FixedValue>
  reasonOf: (field: SliderKey) => TextKey
}

/** The style's targets with the fixed ones in their place. A slider that is left alone and is unknown has none. */
const withFixed = ({ current, sliders, tracks, targets, own = {} }: Settlement): BySlider<Target> => {
  const merged = { ...targets }
  for (const field of sliders) {
    const fixed = own[field]
    if (fixed) {
      const { position } = fixed
      const value = fixedNumber(fixed, current.values[field], tracks(field).unit)
      merged[field] = value === undefined && position === undefined ? undefined : { value, position, isFixed: true }
    }
  }
  const gears = sliders.filter((field) => GEAR_KEYS.includes(field))
  const fixedGears = gears.map((gear) => (own[gear] ? merged[gear]?.value : undefined))
  if (fixedGears.some((ratio) => ratio !== undefined)) {
    const wanted = gears.map((gear, index) => targets[gear]?.value ?? gears.length - index)
    fallingGears(wanted, fixedGears).forEach((value, index) => {
      merged[gears[index]] &&= { ...merged[gears[index]], value }
    })
  }
  return merged
}

/** Turns a style's targets into the whole tune, and the changes that lead to it from what is in the game. */
export const settleTargets = (settlement: Settlement) => {
  const { current, sliders, closed, tracks, own = {}, reasonOf } = settlement
  const targets = withFixed(settlement)
  const onCar = slidersOf(current.car.drivetrain, GEAR_KEYS.length)
  const values: BySlider<number> = {}
  const ranges: BySlider<Range> = {}
  const settings: BySlider<TunedSetting> = {}
  const changes: Change[] = []
  for (const field of sliders) {
    const [target, track, fixed] = [targets[field], tracks(field), own[field]]
    const reason = fixed ? fixed.reason ?? 'REASON_OWN' : reasonOf(field)
    const { value, change }: Outcome = target ? outcomeOf(current, field, track, target, reason) : { value: null }
    if (value !== null && (track.range || fixed)) {
      values[field] = value
    }
    if (value !== null && track.range) {
      // A kept value beyond ends that were only a guess shows that the slider goes further.
      const [min, max] = [Math.min(track.range.min, value), Math.max(track.range.max, value)]
      ranges[field] = fixed ? { min, max } : track.range
    }
    if (target && !(fixed ? current.locked : closed).includes(field) && onCar.includes(field)) {
      changes.push(...change ? [change] : [])
      if (!target.optional || field in current.values) {
        settings[field] = value === null ? pick(target, ['position', 'instruction']) : { value, unit: track.unit }
      }
    }
  }
  return { values, ranges, settings, changes }
}

/** A slider's unit, step and ends on this car. It is flagged while the ends are a guess or unknown. */
export const sliderRange = (setup: SetupState, field: SliderKey, unitSystem: UnitSystem) => {
  const { unit, step, decimals, range, source } = tracksOf(setup, resolveUnits(setup.units, unitSystem))(field)
  return { unit, step, decimals, range, flagged: source !== 'certain' }
}

/** The nearest value that the slider can take on this car. */
export const snapValue = (setup: SetupState, field: SliderKey, value: number, unitSystem: UnitSystem): number =>
  reachableValue({ value }, tracksOf(setup, resolveUnits(setup.units, unitSystem))(field)) ?? value
