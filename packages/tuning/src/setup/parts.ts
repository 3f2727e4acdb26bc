import { pagesTouchedBy, slidersResetBy } from '../parts/advice'
import { type PartKey, PARTS } from '../parts/catalog'
import { locksAfterSwap, union } from '../sliders'
import type { SetupState, SetupUpdate } from './types'
import { forgetSliders, retireBuild } from './build'

const install = (setup: SetupState, key: PartKey): SetupState => {
  const { slot, unlocks = [], locks = [], springKind, drivetrain } = PARTS[key]
  const others = setup.installed.filter((other) => !slot || PARTS[other].slot !== slot)
  const locked = drivetrain ? locksAfterSwap(setup.locked, drivetrain) : setup.locked
  return {
    ...retireBuild(forgetSliders(setup, slidersResetBy(key)), pagesTouchedBy(key)),
    car: { ...setup.car, drivetrain: drivetrain ?? setup.car.drivetrain },
    locked: union(locked.filter((field) => !unlocks.includes(field)), locks),
    springKind: springKind ? undefined : setup.springKind,
    installed: [...others, key],
    skipped: setup.skipped.filter((other) => other !== key),
  }
}

/** The part is on the car: its sliders are open at values that are not yet known. */
export const tickPart = (setup: SetupState, key: PartKey): SetupUpdate => setup.installed.includes(key)
  ? { setup, buildChanged: false }
  : { setup: { ...install(setup, key), beforeTicks: setup.beforeTicks ?? setup }, buildChanged: true }

/**
 * Takes back a tick or a skip. Until the next shot or change in the game, that restores all that the tick had dropped.
 */
export const untickPart = (setup: SetupState, key: PartKey): SetupUpdate => {
  const skipped = setup.skipped.filter((other) => other !== key)
  if (!setup.installed.includes(key)) {
    return { setup: { ...setup, skipped }, buildChanged: false }
  }
  const before = setup.beforeTicks
  const installed = setup.installed.filter((other) => other !== key)
  if (!before || before.installed.includes(key)) {
    const removed = retireBuild(forgetSliders(setup, slidersResetBy(key)), pagesTouchedBy(key))
    const springKind = PARTS[key].springKind ? undefined : setup.springKind
    return { setup: { ...removed, installed, springKind, beforeTicks: undefined }, buildChanged: true }
  }
  const stillTicked = installed.filter((other) => !before.installed.includes(other))
  const replayed = stillTicked.reduce((each, other) => tickPart(each, other).setup, before)
  return { setup: { ...replayed, skipped }, buildChanged: true }
}

/** The player will do without the part, so the tune leaves its sliders alone. */
export const skipPart = (setup: SetupState, key: PartKey): SetupUpdate => {
  const unticked = untickPart(setup, key)
  return { ...unticked, setup: { ...unticked.setup, skipped: [...unticked.setup.skipped, key] } }
}
