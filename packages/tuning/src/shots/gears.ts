import { GEAR_KEYS, type SliderKey } from '@ctc/contract'
import { InputError } from '../input/error'
import { gearCountOf } from '../model/sliders'
import type { SetupState } from '../model/types'
import type { FieldErrors } from './edits'
import type { MergedReadout } from './types'

/** Typed gears must fall, and the gearbox must be known to have them. What the game itself showed is no error. */
export const gearErrors = (
  merged: MergedReadout,
  { fields }: MergedReadout,
  owned: SetupState | undefined,
): FieldErrors => {
  const isTyped = (gear: SliderKey) => !!fields[gear] && fields[gear].value !== merged.fields[gear]?.value
  const ownCount = owned && gearCountOf(owned)
  const gears = fields.gearCount?.value ?? ownCount
  const staying = gears === ownCount && !merged.pages.includes('gearing') ? owned?.values : undefined

  const errors: FieldErrors = {}
  if (!gears && GEAR_KEYS.some(isTyped)) {
    errors.gearCount = new InputError('gearCount', 'INPUT_MISSING')
  }
  let before: { gear: SliderKey, ratio: number } | undefined
  GEAR_KEYS.forEach((gear, index) => {
    const ratio = fields[gear]?.value ?? staying?.[gear]
    if (ratio === undefined) {
      return
    }
    if (gears && index >= gears) {
      errors[gear] = new InputError(gear, 'INPUT_NO_SUCH_GEAR', { gears })
    } else if (before && ratio >= before.ratio && (isTyped(gear) || isTyped(before.gear))) {
      errors[gear] = new InputError(gear, 'INPUT_GEAR_ORDER', { before: before.ratio.toFixed(2) })
    }
    before = { gear, ratio }
  })
  return errors
}
