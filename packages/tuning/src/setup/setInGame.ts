import { GEAR_KEYS, type SliderKey, SLIDERS } from '@ctc/contract'
import { union } from 'es-toolkit'
import { forgetSliders } from '../model/setup'
import type { Change, SetupState } from '../model/types'
import { isOpen } from '../parts/evidence'
import { inUnits } from './readings'

/** A ticked gearbox opens its gears, but only a shot or typing tells how many it has. */
const surelyMoves = (setup: SetupState, field: SliderKey): boolean =>
  isOpen(setup, field) && (!GEAR_KEYS.includes(field) || setup.gearCount !== undefined)

const setOne = (setup: SetupState, change: Change): SetupState => {
  const { field, to, unit, position, rangeIsGuess, byKnob, fits, instruction } = change
  const { quantity } = SLIDERS[field]
  const moves = surelyMoves(setup, field)
  const cleared = forgetSliders(quantity && unit ? inUnits(setup, { [quantity]: unit }) : setup, [field])
  const base: SetupState = moves ? { ...cleared, sources: { ...cleared.sources, [field]: 'set' } } : cleared
  const knobs = { ...base.knobs, [field]: position }
  const unconfirmed = (told: SetupState['unconfirmed'][SliderKey]) =>
    ({ ...base, unconfirmed: { ...base.unconfirmed, [field]: told } })

  if (instruction) {
    return unconfirmed({ speedMs: instruction.speedMs })
  }
  if (byKnob || to === null) {
    return moves ? { ...base, knobs, setByKnob: union(base.setByKnob, [field]) } : unconfirmed({ position })
  }
  return moves && fits
    ? { ...base, knobs: rangeIsGuess ? base.knobs : knobs, values: { ...base.values, [field]: to } }
    : unconfirmed({ value: to, unit })
}

/**
 * The setup once the player has made these changes in the game. A value becomes current only if the slider is known to
 * move and to reach it.
 */
export const setInGame = (setup: SetupState, changes: Change[]): SetupState => changes.reduce(setOne, setup)
