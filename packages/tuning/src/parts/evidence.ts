import type { SliderKey } from '@ctc/contract'
import { isSeen } from '../sliders'
import type { SetupState, SpringKind } from '../setup/types'
import { type PartKey, PARTS } from './catalog'

/** The kind of springs on the car, from a photo or else from a ticked part. */
export const installedSpringKind = (setup: SetupState): SpringKind | undefined =>
  setup.springKind ?? setup.installed.map((key) => PARTS[key].springKind).find((kind) => kind !== undefined)

/** Whether a shot, typing or a ticked part shows that the slider moves. */
export const isOpen = (setup: SetupState, field: SliderKey): boolean =>
  isSeen(setup, field) || setup.installed.some((key) => PARTS[key].unlocks?.includes(field))

/** Whether the car shows that it has this part, or one that does the same job. */
export const evidentlyHas = (setup: SetupState, key: PartKey): boolean => {
  const { unlocks = [], shownBy = unlocks, springKind, drivetrain } = PARTS[key]
  if (drivetrain) {
    return setup.car.drivetrain === drivetrain
  }
  // Open springs that follow neither rule are the factory's own, which serve as race springs.
  if (springKind && springKind !== (installedSpringKind(setup) ?? 'race')) {
    return false
  }
  return !unlocks.some((field) => setup.locked.includes(field)) && shownBy.some((field) => isOpen(setup, field))
}
