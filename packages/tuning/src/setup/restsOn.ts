import { SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import { memoize, uniq } from 'es-toolkit'
import { changedTraits, type Trait } from '../model/build'
import { hasOldFigures } from '../model/setup'
import type { SetupState } from '../model/types'
import { slidersResetBy } from '../parts/advice'
import { PARTS } from '../parts/catalog'
import { buildOf, KINDS, PART_KEYS } from './traits'

const openers = (field: SliderKey) => PART_KEYS.filter((key) => PARTS[key].unlocks?.includes(field)).join()

/** The sliders that come and go with this one, itself included. */
export const openedWith = memoize((field: SliderKey) =>
  SLIDER_KEYS.filter((other) => openers(other) === openers(field)))

/** A slider's own part, as every trait that can show a change of it. Such a change resets the slider. */
export const partOf = memoize((field: SliderKey): Trait[] => {
  const parts = PART_KEYS.filter((key) => slidersResetBy(key).includes(field))
  return uniq([...openedWith(field), ...parts, ...KINDS.filter((kind) => parts.some((key) => PARTS[key][kind]))])
})

/** The sliders that go back to the game's starting values when these traits change. */
export const slidersResetWith = (changed: Trait[]): SliderKey[] =>
  SLIDER_KEYS.filter((field) => changed.some((trait) => partOf(field).includes(trait)))

const ENGINE: Trait[] = ['powerKw', 'enginePower', 'driftPower']

/** What each kind of measurement depends on. Only a change in that retires it. */
export const RESTS_ON = {
  /** The engine's curve, and speed per ratio. */
  curve: ENGINE,
  /** Top gear's speed, where its ratio is hidden. */
  topGear: [...ENGINE, ...partOf('finalDrive')],
  /** Grip and times. */
  pass: [...ENGINE, 'drivetrain', ...partOf('tirePressureRear')],
} satisfies Record<string, Trait[]>

const COMPOUNDS: Trait[] = PART_KEYS.filter((key) => PARTS[key].tires)

/**
 * Ticks tell builds apart only until the figures are read, since the player may have bought a part without ticking.
 * The tires that came off are often unknown, so there another PI bears the tick out.
 */
const changedBetween = (a: SetupState, b: SetupState): Trait[] => {
  const changed = changedTraits(buildOf(a), buildOf(b))
  return hasOldFigures(a) || hasOldFigures(b)
    ? changed
    : changed.filter((trait) => !(trait in PARTS) || (COMPOUNDS.includes(trait) && changed.includes('piValue')))
}

/** Whether two setups are on one build, however its figures and hardware became known. */
export const isSameBuild = (a: SetupState, b: SetupState): boolean => changedBetween(a, b).length === 0

/** Whether what a run measured on one setup's build is true of another's. */
export const stillHolds = (measurement: keyof typeof RESTS_ON, then: SetupState, now: SetupState): boolean =>
  !changedBetween(then, now).some((trait) => RESTS_ON[measurement].includes(trait))
