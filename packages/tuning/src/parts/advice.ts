import { PAGE_TYPES, type PageType, type SliderKey, SLIDERS } from '@ctc/contract'
import type { Recipe } from '../styles/recipe'
import { textKey } from '../text/english'
import type { SetupState } from '../setup/types'
import type { PartAdvice } from '../types'
import { type PartKey, PARTS } from './catalog'
import { closedSliders, evidentlyHas } from './evidence'

/** The sliders whose values are lost when the part goes on. */
export const slidersResetBy = (key: PartKey): SliderKey[] => {
  const { unlocks = [], resets = [], locks = [] } = PARTS[key]
  return [...unlocks, ...resets, ...locks]
}

/** The pages that a part puts out of date. Every part moves the weight or the PI. */
export const pagesTouchedBy = (key: PartKey): PageType[] =>
  PAGE_TYPES.filter((page) => page === 'stats' || slidersResetBy(key).some((field) => SLIDERS[field].page === page))

const stateOf = (setup: SetupState, key: PartKey): PartAdvice['state'] => {
  if (setup.installed.includes(key)) {
    return 'installed'
  }
  return setup.skipped.includes(key) ? 'skipped' : 'open'
}

/** The style's parts that this car lacks, and those already ticked, so that a tick can be taken back. */
export const adviseParts = (setup: SetupState, recipe: Recipe): PartAdvice[] => {
  const isWorthNaming = (key: PartKey) =>
    setup.installed.includes(key) || (!evidentlyHas(setup, key) && (PARTS[key].suits?.(setup) ?? true))
  return [...recipe.required, ...recipe.upgrades].filter(isWorthNaming).map((key) => ({
    part: key,
    kind: recipe.required.includes(key) ? 'required' : 'upgrade',
    state: stateOf(setup, key),
    name: textKey('PART', key),
    benefit: textKey('BENEFIT', key),
    pages: pagesTouchedBy(key),
  }))
}

/**
 * The car that the tune is for: with the drivetrain swap that the style needs, and with a padlock on every slider
 * that the plan leaves closed.
 */
export const carToTune = (setup: SetupState, parts: PartAdvice[]): SetupState => {
  const swap = parts.find(({ part, kind, state }) => kind === 'required' && state === 'open' && PARTS[part].drivetrain)
  const drivetrain = swap && PARTS[swap.part].drivetrain
  const locked = closedSliders(setup, parts)
  return { ...setup, locked, car: { ...setup.car, drivetrain: drivetrain ?? setup.car.drivetrain } }
}
