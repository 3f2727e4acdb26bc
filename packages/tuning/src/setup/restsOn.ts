import { SLIDER_KEYS, type SliderKey } from '@ctc/contract'
import { memoize, uniq } from 'es-toolkit'
import { differences, type Trait } from '../model/build'
import { slidersResetBy } from '../parts/advice'
import { PARTS } from '../parts/catalog'
import { hasOldFigures } from './build'
import { buildOf, KINDS, PART_KEYS } from './traits'
import type { SetupState } from './types'

const ENGINE: Trait[] = ['powerKw', 'enginePower', 'driftPower']

/** What a run's measurements depend on: the engine's curve with speed per ratio, and a pass's grip and time. */
export const RESTS_ON = {
  curve: ENGINE,
  pass: [...ENGINE, 'drivetrain', 'tires', ...PART_KEYS.filter((key) => PARTS[key].tires)],
} satisfies Record<string, Trait[]>

const openers = (field: SliderKey) => PART_KEYS.filter((key) => PARTS[key].unlocks?.includes(field)).join()

/** The sliders that come and go with this one, itself included. */
export const openedWith = memoize((field: SliderKey) =>
  SLIDER_KEYS.filter((other) => openers(other) === openers(field)))

/** A slider's own part, as every trait that can show a change of it. Such a change resets the slider. */
export const partOf = memoize((field: SliderKey): Trait[] => {
  const parts = PART_KEYS.filter((key) => slidersResetBy(key).includes(field))
  return uniq([...openedWith(field), ...parts, ...KINDS.filter((kind) => parts.some((key) => PARTS[key][kind]))])
})

/** Ticks tell builds apart only until the figures are read, since the player may have bought a part without ticking. */
const changedBetween = (a: SetupState, b: SetupState): Trait[] => differences(buildOf(a), buildOf(b))
  .map(({ trait }) => trait)
  .filter((trait) => !(trait in PARTS) || hasOldFigures(a) || hasOldFigures(b))

/** Whether two setups are on one build, however its figures and hardware became known. */
export const isSameBuild = (a: SetupState, b: SetupState): boolean => changedBetween(a, b).length === 0

/** Whether what a run measured on one setup's build is true of another's. */
export const stillHolds = (measurement: keyof typeof RESTS_ON, then: SetupState, now: SetupState): boolean =>
  !changedBetween(then, now).some((trait) => RESTS_ON[measurement].includes(trait))
