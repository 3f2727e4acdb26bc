import { type BySlider, type SliderKey, slidersOn, toSi } from '@ctc/contract'
import { isNotNil, pickBy } from 'es-toolkit'
import type { Target } from '../changes'
import { clampTo, roundTo, valueAt } from '../numbers'
import { isWorkedAround, valueIn } from '../setup/fixedValues'
import type { FixedValue, Note } from '../setup/types'
import { isSpring } from '../sliders'
import { BALANCE_SLIDERS, balanceModel, isRollSetup, trimBars } from './balanceModel'
import type { ChassisInput } from './chassis'

export interface Balance {
  /** The trimmed bars, if the style trims them. */
  targets: BySlider<Target>
  /** What the panel should read once the whole tune is set. */
  expected?: number
  notes: Note[]
}

const BARS = slidersOn('antiroll')

const bySlider = (valueOf: (field: SliderKey) => number | undefined): BySlider<number> =>
  Object.fromEntries(BALANCE_SLIDERS.map((field) => [field, valueOf(field)]))

const balanceNotes = (afterBars: number | undefined, expected: number, movesBars: boolean): Note[] => {
  const [now, later] = [afterBars ?? expected, expected].map((balance) => balance.toFixed(2))
  const atEnd: Note = { key: 'NOTE_BALANCE_AT_END', topic: 'springs', params: { balance: later } }
  if (!movesBars || afterBars === undefined) {
    return [atEnd]
  }
  return now === later
    ? [{ key: 'NOTE_BALANCE', topic: 'antiroll', params: { balance: now } }]
    : [{ key: 'NOTE_BALANCE_BEFORE_SPRINGS', topic: 'antiroll', params: { balance: now, later } }, atEnd]
}

/** Trims the bars to the style's Mech. Balance, around any bar or spring that stays, and says what it will read. */
export const planBalance = (
  { setup, recipe, tracks }: ChassisInput,
  targets: BySlider<Target>,
  own: BySlider<FixedValue>,
): Balance => {
  const reading = setup.build.panel.mechBalance
  if (!reading) {
    return { targets: {}, notes: [] }
  }
  const si = (field: SliderKey, value: number | undefined) => {
    const { unit } = tracks(field)
    return unit && value !== undefined ? toSi(value, unit) : value
  }
  const atKnob = (field: SliderKey, position: number | undefined) => {
    const { range } = tracks(field)
    return range && position !== undefined ? valueAt(range, position) : undefined
  }
  const styles = bySlider((field) => {
    const { range, safe = range } = tracks(field)
    const value = targets[field]?.value ?? atKnob(field, targets[field]?.position)
    return si(field, value !== undefined && safe ? clampTo(value, safe) : value)
  })
  const owns = bySlider((field) => {
    const fixed = own[field]
    return fixed && si(field, valueIn(fixed, tracks(field).unit) ?? atKnob(field, fixed.position))
  })
  const stays = (field: SliderKey) => owns[field] === undefined && (setup.locked.includes(field) || field in own)

  // A spring that is unknown but never moves weighs about the same in every reading, whatever its rate is taken to be.
  const readWith = bySlider(
    (field) => reading.sliders[field] ?? (isSpring(field) && stays(field) ? styles[field] : undefined),
  )
  const current = bySlider((field) => si(field, setup.values[field]) ?? (stays(field) ? readWith[field] : undefined))
  const isKept = (field: SliderKey) => isWorkedAround(own[field])
  const untrimmed = bySlider((field) => stays(field) ? current[field] : (isKept(field) ? owns : styles)[field])
  if (!isRollSetup(readWith) || !isRollSetup(untrimmed)) {
    return {
      targets: {},
      notes: recipe.mechBalance
        ? [{ key: 'NOTE_BALANCE_NEEDS_SHOTS', topic: 'antiroll', pages: ['antiroll', 'springs'] }]
        : [],
    }
  }

  const balanceOf = balanceModel(reading.value, readWith)
  const movable = BARS.filter((field) => !stays(field) && !isKept(field))
  const target = recipe.mechBalance
  const trimmed = target ? trimBars({ balanceOf, target, untrimmed, movable, current }) : untrimmed
  const tuned = { ...trimmed, ...pickBy(owns, isNotNil) }
  const beforeSprings = { ...tuned, springFront: current.springFront, springRear: current.springRear }
  const expected = roundTo(balanceOf(tuned), 2)
  return {
    targets: target
      ? { antirollFront: { value: trimmed.antirollFront }, antirollRear: { value: trimmed.antirollRear } }
      : {},
    expected,
    notes: balanceNotes(
      isRollSetup(beforeSprings) ? roundTo(balanceOf(beforeSprings), 2) : undefined,
      expected,
      !BARS.every((field) => setup.locked.includes(field)),
    ),
  }
}
