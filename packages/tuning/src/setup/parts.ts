import { type SliderKey, slidersOn, type Tires } from '@ctc/contract'
import { difference, intersection, omit, pick, union } from 'es-toolkit'
import { pagesTouchedBy, slidersResetBy } from '../parts/advice'
import { type PartKey, PARTS } from '../parts/catalog'
import { isSpring, locksAfterSwap } from '../sliders'
import { forgetSliders, retireBuild } from './build'
import { conflict } from './figures'
import type { SetupState } from './types'

/** Putting a part on and taking it off both reset its sliders. */
const refit = (setup: SetupState, key: PartKey): SetupState => {
  const reset = slidersResetBy(key)
  const movesWeight = key === 'weightReduction' || PARTS[key].drivetrain !== undefined
  const keepsEnds = (field: SliderKey) => !reset.includes(field) && !(movesWeight && isSpring(field))
  return retireBuild(forgetSliders(setup, reset), pagesTouchedBy(key), keepsEnds)
}

/** The car without a ticked part: what that took the place of is back, at values that are not known. */
export const removePart = (setup: SetupState, key: PartKey): SetupState => {
  const before = setup.displaced[key]
  if (!before) {
    return setup
  }
  const { unlocks = [], locks = [], springKind, drivetrain, tires, gearCount } = PARTS[key]
  const changed = [...unlocks, ...locks]
  const locked = union(difference(setup.locked, changed), intersection(before.locked, changed))
  const car = drivetrain ? { ...setup.car, drivetrain: before.drivetrain } : setup.car
  return {
    ...refit(setup, key),
    car,
    locked: drivetrain || changed.some((field) => slidersOn('diff').includes(field))
      ? locksAfterSwap(locked, car.drivetrain)
      : locked,
    springKind: springKind ? before.springKind : setup.springKind,
    tires: tires ? before.tires : setup.tires,
    gearCount: gearCount ? before.gearCount : setup.gearCount,
    installed: setup.installed.filter((other) => other !== key),
    displaced: omit(setup.displaced, [key]),
  }
}

const clearSlot = (setup: SetupState, slot: string | undefined): SetupState =>
  setup.installed.filter((other) => slot && PARTS[other].slot === slot).reduce(removePart, setup)

/** The car with a part on, in place of any other of its slot. Its sliders are open at values that are not known. */
export const installPart = (current: SetupState, key: PartKey): SetupState => {
  if (current.installed.includes(key)) {
    return current
  }
  const { slot, unlocks = [], locks = [], springKind, drivetrain, tires, gearCount } = PARTS[key]
  const setup = clearSlot(current, slot)
  const { car, locked } = setup
  const before = { drivetrain: car.drivetrain, ...pick(setup, ['locked', 'springKind', 'tires', 'gearCount']) }
  return {
    ...refit(setup, key),
    car: { ...car, drivetrain: drivetrain ?? car.drivetrain },
    locked: union(difference(drivetrain ? locksAfterSwap(locked, drivetrain) : locked, unlocks), locks),
    springKind: springKind ? undefined : setup.springKind,
    tires: tires ?? setup.tires,
    gearCount: gearCount ?? setup.gearCount,
    installed: [...setup.installed, key],
    displaced: { ...setup.displaced, [key]: before },
    skipped: setup.skipped.filter((other) => other !== key),
  }
}

/** The car on the compound that the player names. Another than the one known makes it another build. */
export const withTires = (setup: SetupState, tires: Tires): SetupState => {
  if (!conflict(setup.tires, tires)) {
    return { ...setup, tires }
  }
  return { ...retireBuild(clearSlot(setup, 'tires'), [], () => true), tires, revision: setup.revision + 1 }
}
