import { GEAR_KEYS, SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import { difference, mapValues, omit, pick, union } from 'es-toolkit'
import { type Build, changedTraits, type Trait } from '../model/build'
import { forgetSliders } from '../model/setup'
import type { PartKey } from '../model/shop'
import { locksAfterSwap, slidersOf } from '../model/sliders'
import type { SetupState } from '../model/types'
import { PARTS } from '../parts/catalog'
import { withClass } from './figures'
import { carryMeasured } from './measured'
import { openedWith, slidersResetWith } from './restsOn'
import { buildOf, FIGURES, KINDS, PART_KEYS } from './traits'

/** What is true of any car with this part. */
const traitsOf = (key: PartKey): Build => ({
  ...pick(PARTS[key], KINDS),
  ...Object.fromEntries(PARTS[key].unlocks?.map((field) => [field, true]) ?? []),
  ...Object.fromEntries(PARTS[key].locks?.map((field) => [field, false]) ?? []),
})

const locksOf = ({ locked }: SetupState, shown: Build, changed: Trait[]): SliderKey[] => {
  const { drivetrain } = shown
  const expected = drivetrain && changed.includes('drivetrain') ? locksAfterSwap(locked, drivetrain) : locked
  return SLIDER_KEYS.filter((field) => field in shown
    ? shown[field] === false
    : expected.includes(field) && !openedWith(field).some((other) => changed.includes(other)))
}

/**
 * The car once it has these traits, whether a tick, a tire chip, typing or a photo told of them. A trait that is given
 * as undefined is no longer known. Each difference resets the sliders and retires the measurements that depend on it.
 */
export const refit = (setup: SetupState, traits: Build): SetupState => {
  const before = buildOf(setup)
  const gone = setup.installed.filter((key) => changedTraits({ ...traitsOf(key), [key]: true }, traits).length > 0)
  const fitted = PART_KEYS.filter((key) => traits[key])
  const changed = union(changedTraits(before, traits), gone)
  const installed = union(difference(setup.installed, gone), fitted)
  const { gearCount, springKind, tires, drivetrain = setup.car.drivetrain } = { ...setup, ...traits }
  // Every differential row is kept, since a tune can be for a swap that the figures do not show yet.
  const absent = difference(SLIDER_KEYS, slidersOf('AWD', gearCount ?? GEAR_KEYS.length))
  const figures = FIGURES.filter((figure) => changed.includes(figure) || before[figure] === undefined)
  const next: SetupState = {
    ...forgetSliders(omit(setup, ['weighedAs']), [...slidersResetWith(changed), ...absent]),
    car: withClass({ ...setup.car, ...pick(traits, figures), drivetrain }),
    locked: difference(locksOf(setup, traits, changed), absent),
    gearCount,
    springKind: traits.springFront === false ? undefined : springKind,
    tires,
    installed,
    displaced: pick(setup.displaced, installed),
    skipped: difference(setup.skipped, fitted),
  }
  const weighedAs = setup.weighedAs ?? before
  const isWeighed = traits.weightKg !== undefined
    || (setup.weighedAs ? changedTraits(weighedAs, buildOf(next)) : changed).length === 0
  return {
    ...next,
    ...!isWeighed && { weighedAs },
    measured: carryMeasured(setup.measured, before, { ...buildOf(next), ...traits }),
  }
}

/** The car without a ticked part: what that took the place of is back, at values that are not known. */
export const removePart = (setup: SetupState, key: PartKey): SetupState => {
  if (!setup.installed.includes(key)) {
    return setup
  }
  const displaced: Build = mapValues(traitsOf(key), (_, trait) => setup.displaced[key]?.[trait] as never)
  const next = refit(setup, { ...displaced, [key]: false })
  const open = slidersOf(next.car.drivetrain, next.gearCount).filter((field) => displaced[field])
  return {
    ...next,
    sources: { ...next.sources, ...Object.fromEntries(open.map((field) => [field, 'read'])) },
    // The drivetrain may have been swapped since this differential went on.
    locked: PARTS[key].slot === 'diff' ? locksAfterSwap(next.locked, next.car.drivetrain) : next.locked,
  }
}

/** The car with a part on, in place of any other of its slot. Its sliders are open at values that are not known. */
export const installPart = (current: SetupState, key: PartKey): SetupState => {
  if (current.installed.includes(key)) {
    return current
  }
  const { slot } = PARTS[key]
  const setup = current.installed.filter((other) => slot && PARTS[other].slot === slot).reduce(removePart, current)
  const traits = traitsOf(key)
  const next = refit(setup, { ...traits, [key]: true })
  return { ...next, displaced: { ...next.displaced, [key]: pick(buildOf(setup), Object.keys(traits) as Trait[]) } }
}
