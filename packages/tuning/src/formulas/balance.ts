import { type BySlider, fromSi, type SliderKey, toSi } from '@ctc/contract'
import { isNotNil, mapValues, pickBy } from 'es-toolkit'
import { clampTo, positionIn, roundTo, valueAt } from '../model/numbers'
import type { FixedValue, Note } from '../model/types'
import { springRule } from '../ranges/springRule'
import { isSameValue, type Target } from '../targets/changes'
import { isWorkedAround, valueIn } from '../targets/fixedValues'
import { BALANCE_SLIDERS, balanceModel, isRollSetup, type RollSetup } from './balanceModel'
import type { ChassisInput } from './chassis'
import { damperTargets, leaningOf, rollTargets, turningHelpOf } from './suspension'
import { BALANCE_PER_BIAS, leanByTaste, leansFor } from './trim'

type RollKey = keyof RollSetup

const SPRINGS: RollKey[] = ['springFront', 'springRear']
const BARS: RollKey[] = ['antirollFront', 'antirollRear']

/** Those of the bars and springs that have a value. */
const bySlider = (valueOf: (field: RollKey) => number | undefined): BySlider<number> =>
  pickBy(Object.fromEntries(BALANCE_SLIDERS.map((field) => [field, valueOf(field)])), isNotNil)

/** The car's bars and springs in SI units: where they stand, which of them the tune may move, and where to. */
const rollOf = (input: ChassisInput, own: BySlider<FixedValue>) => {
  const { setup, recipe } = input
  const leaning = leaningOf(input)
  const tracks = mapValues(leaning(0), (_, field) => input.tracks(field))
  const si = (field: RollKey, value: number | undefined) => {
    const { unit } = tracks[field]
    return unit && value !== undefined ? toSi(value, unit) : value
  }
  const fixed = bySlider((field) => {
    const [{ unit, range }, setting = {}] = [tracks[field], own[field]]
    const atKnob = range && setting.position !== undefined ? valueAt(range, setting.position) : undefined
    return si(field, valueIn(setting, unit) ?? atKnob)
  })
  const today = bySlider((field) => si(field, setup.values[field]))
  const stays = (field: SliderKey) => fixed[field] === undefined && (setup.locked.includes(field) || field in own)
  const movable = BALANCE_SLIDERS.filter((field) => !stays(field) && !isWorkedAround(own[field]))

  /** As the slider would print it. */
  const printed = (field: RollKey, wanted: number) => {
    const { source, unit, range, safe = range } = tracks[field]
    if (!unit || !range || !safe) {
      return wanted
    }
    const position = positionIn(springRule(recipe.springs.kind, field, setup.car.weightKg), wanted)
    return clampTo(source === 'placed' ? valueAt(range, position) : fromSi(wanted, unit), safe)
  }
  const onSliders = (roll: RollSetup) => mapValues(roll, (wanted, field) => si(field, printed(field, wanted)) ?? wanted)
  const isSetAt = (sliders: RollKey[]) => (lean: number) => {
    const fields = sliders.filter((field) => movable.includes(field))
    return fields.length > 0 && fields.every((field) =>
      isSameValue(field, tracks[field], setup.values[field] ?? NaN, printed(field, leaning(lean)[field])))
  }
  const kept = bySlider((field) => (movable.includes(field) ? undefined : fixed[field] ?? today[field]))
  return { leaning, onSliders, isSetAt, fixed, kept, stays, movable }
}

interface Balance {
  lean: number
  /** What the panel should read once the whole tune is set. */
  expected?: number
  notes: Note[]
}

/** Why a tune stops short of its Mech. Balance. */
const shortfallKey = (isHeld: boolean, weight: number): Note['key'] => {
  if (isHeld && weight > 0) {
    return 'NOTE_BALANCE_HELD'
  }
  return weight < 1 ? 'NOTE_BALANCE_TAIL_HEAVY' : 'NOTE_BALANCE_AT_LIMITS'
}

/** The lean that meets the style's Mech. Balance, around any bar or spring that stays. */
const balanceOf = (input: ChassisInput, roll: ReturnType<typeof rollOf>, isNewBalance: boolean): Balance => {
  const { setup, recipe, bias: { balance: bias = 0 } } = input
  const reading = setup.measured.panel.mechBalance
  const target = recipe.mechBalance?.target
  const untrimmed = leanByTaste(bias)
  if (!reading) {
    return { lean: untrimmed, notes: [] }
  }
  const { leaning, onSliders, isSetAt, fixed, kept, stays, movable } = roll
  // A slider that is unknown but never moves weighs about the same in every reading, whatever it is taken to be.
  const readWith = bySlider((field) => reading.sliders[field] ?? (stays(field) ? leaning(0)[field] : undefined))
  if (!isRollSetup(readWith)) {
    const note: Note = { key: 'NOTE_BALANCE_NEEDS_SHOTS', topic: 'antiroll', pages: ['antiroll', 'springs'] }
    return { lean: untrimmed, notes: target ? [note] : [] }
  }

  const model = balanceModel(reading.value, readWith)
  const held = bySlider((field) => (movable.includes(field) ? undefined : kept[field] ?? readWith[field]))
  const balanceAt = (lean: number, requested = {}) => model({ ...onSliders(leaning(lean)), ...held, ...requested })
  const weight = turningHelpOf(setup.car)
  const leans = target && movable.length > 0 ? leansFor({ balanceAt, target, bias, weight }) : [untrimmed]
  // Bars or springs that were set for one of these leans stay, so that a new reading does not move them again.
  const set = leans.find(isSetAt(BALANCE_SLIDERS))
    ?? leans.find((each) => isSetAt(BARS)(each) || isSetAt(SPRINGS)(each))
  const lean = isNewBalance ? leans[0] : set ?? leans[0]
  const expected = roundTo(balanceAt(lean, fixed), 2)

  const wanted = roundTo(target ? target + bias * BALANCE_PER_BIAS : expected, 2)
  // To end beyond the aim, the way that the driver asked for, is no miss.
  const misses = (balance: number) => roundTo(balance, 2) !== wanted && (wanted - balance) * bias >= 0
  const stopsShort = misses(expected) && misses(balanceAt(leans[0]))
  const note: Note = {
    key: stopsShort ? shortfallKey(movable.length < BALANCE_SLIDERS.length, weight) : 'NOTE_BALANCE',
    topic: SPRINGS.some((field) => movable.includes(field)) ? 'springs' : 'antiroll',
    params: { balance: expected.toFixed(2), wanted: wanted.toFixed(2) },
  }
  const isAnyOpen = BALANCE_SLIDERS.some((field) => !setup.locked.includes(field))
  return { lean, expected, notes: target && isAnyOpen ? [note] : [] }
}

/** The bars, springs and dampers of a style, leaned to the driver's taste and to the game's Mech. Balance. */
export const planSuspension = (input: ChassisInput, own: BySlider<FixedValue>, isNewBalance = false) => {
  const roll = rollOf(input, own)
  const { lean, expected, notes } = balanceOf(input, roll, isNewBalance)
  const [leaned, usual] = [roll.leaning(lean), leaningOf({ ...input, bias: {} })(0)]
  const targets: BySlider<Target> = {
    ...rollTargets(input, leaned),
    ...damperTargets(input, { ...leaned, ...roll.kept }, usual),
  }
  const isTrimmed = expected !== undefined && !!input.recipe.mechBalance && turningHelpOf(input.setup.car) > 0
  return { targets, mechBalance: expected, isTrimmed, notes }
}
