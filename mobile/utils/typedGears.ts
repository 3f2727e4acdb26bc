import { GEAR_KEYS, type SliderKey } from '@ctc/contract'
import type { MergedReadout, SetupState } from '@ctc/tuning'

/** Most gearboxes have six, and hardly any has under four. */
const USUAL_GEARS = 6
const FEW_GEARS = 4

const highestGear = ({ fields }: MergedReadout): number => GEAR_KEYS.findLastIndex((gear) => fields[gear]) + 1

/** The gears to ask for when no photo says how many there are: always one more than the player has typed. */
export const gearsToAskFor = (edited: MergedReadout): SliderKey[] =>
  GEAR_KEYS.slice(0, Math.max(USUAL_GEARS, highestGear(edited) + 1))

/** Typed gears are saved as the whole gearbox. Gives their count if it looks as though the player stopped early. */
export const oddGearCount = (
  merged: MergedReadout,
  edited: MergedReadout,
  previous: SetupState | undefined,
): number | undefined => {
  const count = highestGear(edited)
  const isTyped = edited.fields.gear1 && !merged.pages.includes('gearing')
  return isTyped && count < (previous?.gearCount ?? FEW_GEARS) ? count : undefined
}
