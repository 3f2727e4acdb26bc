import { type SliderKey, SLIDERS } from '@ctc/contract'
import type { SpringKind } from '../model/build'
import type { PartKey } from '../model/shop'
import { gearCountOf, isSeen, slidersOf } from '../model/sliders'
import type { SetupState } from '../model/types'
import { PARTS } from './catalog'
import type { PartAdvice } from './types'

/** The kind of springs on the car, from a photo or else from a ticked part. */
export const installedSpringKind = (setup: SetupState): SpringKind | undefined =>
  setup.springKind ?? setup.installed.map((key) => PARTS[key].springKind).find((kind) => kind !== undefined)

const unlocks = (key: PartKey, field: SliderKey) => PARTS[key].unlocks?.includes(field) ?? false

/**
 * Whether the slider is known to move: every car's tires do, and others once a shot, typing or a ticked part shows it.
 */
export const isOpen = (setup: SetupState, field: SliderKey): boolean =>
  SLIDERS[field].page === 'tires' || isSeen(setup, field) || setup.installed.some((key) => unlocks(key, field))

/** Whether the car shows that it has this part, or one that does the same job. */
export const evidentlyHas = (setup: SetupState, key: PartKey): boolean => {
  const { unlocks: opened = [], shownBy = opened, springKind, drivetrain } = PARTS[key]
  if (drivetrain) {
    return setup.car.drivetrain === drivetrain
  }
  // Open springs that follow neither rule are the factory's own, which serve as race springs.
  if (springKind && springKind !== (installedSpringKind(setup) ?? 'race')) {
    return false
  }
  return !opened.some((field) => setup.locked.includes(field)) && shownBy.some((field) => isOpen(setup, field))
}

/** The needed parts that are neither ticked nor skipped. */
export const partsToFit = (parts: PartAdvice[]): PartKey[] =>
  parts.filter(({ kind, state }) => kind === 'required' && state === 'open').map(({ part }) => part)

/** The sliders that a tune must leave alone: padlocked ones, and unseen ones that no part of car or plan opens. */
export const closedSliders = (setup: SetupState, parts: PartAdvice[]): SliderKey[] => {
  const toBuy = partsToFit(parts)
  const awaitsSwap = toBuy.some((key) => PARTS[key].drivetrain)
  const opening = [...toBuy, ...(Object.keys(PARTS) as PartKey[]).filter((key) => evidentlyHas(setup, key))]
  return slidersOf('AWD', gearCountOf(setup)).filter((field) =>
    setup.locked.includes(field)
    || (awaitsSwap && SLIDERS[field].page === 'diff')
    || !(isOpen(setup, field) || opening.some((key) => unlocks(key, field))))
}
