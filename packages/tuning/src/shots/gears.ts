import { GEAR_KEYS, type SliderKey } from '@ctc/contract'
import { InputError } from '../input/error'
import { highestGear } from '../sliders'
import type { SetupState } from '../setup/types'
import type { CapturedShot, MergedReadout, ReadShot } from './types'
import type { FieldErrors } from './edits'
import { GEARS_IN_VIEW, sheetOf, sheetsDiffer, slidersShown } from './sheets'

/** Most gearboxes have six, and hardly any has under four. */
const USUAL_GEARS = 6
const FEW_GEARS = 4

/** The gears to ask for when no photo says how many there are: always one more than the player has typed. */
export const gearsToAskFor = (edited: MergedReadout): SliderKey[] =>
  GEAR_KEYS.slice(0, Math.max(USUAL_GEARS, highestGear(slidersShown(edited)) + 1))

/** The typed gears that do not fall, and the gaps below a typed gear. What the game itself showed is no error. */
export const gearErrors = (
  merged: MergedReadout,
  edited: MergedReadout,
  owned: SetupState | undefined,
): FieldErrors => {
  const isTyped = (gear: SliderKey) => !!edited.fields[gear] && edited.fields[gear].value !== merged.fields[gear]?.value
  // Gears that start at first are the whole gearbox, so the garage car's fill no gap in them.
  const ratioOf = (gear: SliderKey) =>
    edited.fields[gear]?.value ?? (edited.fields.gear1 ? undefined : owned?.values[gear])
  const highestTyped = highestGear(GEAR_KEYS.filter(isTyped))
  const highestKnown = Math.max(highestGear(slidersShown(merged)), edited.fields.gear1 ? 0 : owned?.gearCount ?? 0)

  const errors: FieldErrors = {}
  let before: { gear: SliderKey, ratio: number } | undefined
  GEAR_KEYS.forEach((gear, index) => {
    const ratio = ratioOf(gear)
    if (ratio === undefined) {
      errors[gear] = index >= highestKnown && index < highestTyped ? new InputError(gear, 'INPUT_GEAR_GAP') : undefined
      return
    }
    if (before && ratio >= before.ratio && (isTyped(gear) || isTyped(before.gear))) {
      errors[gear] = new InputError(gear, 'INPUT_GEAR_ORDER', { before: before.ratio.toFixed(2) })
    }
    before = { gear, ratio }
  })
  return errors
}

/** Gears that start at first are saved as the whole gearbox. Gives their count if there may be more. */
export const doubtfulGearCount = (
  edited: MergedReadout,
  shots: ReadShot<CapturedShot>[],
  owned: SetupState | undefined,
): number | undefined => {
  const count = highestGear(slidersShown(edited))
  const pages = shots.map(({ readout }) => readout).filter(({ pageType }) => pageType === 'gearing')
  const counts = pages.map((page) => highestGear(slidersShown(page)))
  // A shot that only repeats the garage car's first gears is the top of a list that scrolls.
  const repeats = owned && counts.length > 0 && count >= GEARS_IN_VIEW
    && !sheetsDiffer(sheetOf(owned), edited, GEAR_KEYS)
  const known = repeats ? undefined : owned?.gearCount
  const expected = counts.length > 0 ? Math.max(known ?? 0, ...counts) : known ?? FEW_GEARS
  const mayBeCut = pages.length > 0 && pages.every(({ cause }) => cause)
  return edited.fields.gear1 && (count < expected || mayBeCut) ? count : undefined
}
