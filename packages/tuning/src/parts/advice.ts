import {
  FIGURE_UNIT_SIZES,
  PAGE_TYPES,
  type PageType,
  PI_CAPS,
  piClassOf,
  type SliderKey,
  SLIDERS,
} from '@ctc/contract'
import { intersection, union } from 'es-toolkit'
import { type PartKey, SHOP } from '../model/shop'
import { gearCountOf } from '../model/sliders'
import type { CarFigures, SetupState } from '../model/types'
import { hasCorners, type Recipe } from '../styles/recipe'
import { isTextKey, textKey } from '../text/english'
import { GEAR_SETS, LONG_SLIDE_FROM, PARTS } from './catalog'
import { closedSliders, evidentlyHas } from './evidence'
import type { PartAdvice } from './types'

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

/** The car's class, its highest PI, and the points left under that. Class X has no class above it. */
export const classRoomOf = ({ game, piValue }: CarFigures) => {
  const piClass = piValue === undefined ? undefined : piClassOf(game, piValue)
  const cap = piClass && PI_CAPS[game][piClass]
  return piValue && piClass && cap && piClass !== 'X' ? { piClass, cap, points: cap - piValue } : undefined
}

const slidingPower = ({ weightKg }: CarFigures) => {
  const hp = 10 * Math.ceil(LONG_SLIDE_FROM * weightKg / FIGURE_UNIT_SIZES.hp / 10)
  return { hp, kW: Math.round(hp * FIGURE_UNIT_SIZES.hp) }
}

/** Advice on some parts, in the shop's order. */
const adviceOn = (setup: SetupState, keys: PartKey[], required: PartKey[]): PartAdvice[] =>
  SHOP.flatMap(({ section, parts }) => intersection(parts, keys).map((part) => ({
    part,
    section,
    kind: required.includes(part) || PARTS[part].isNeeded?.(setup) ? 'required' : 'upgrade',
    state: stateOf(setup, part),
    name: textKey('PART', part),
    benefit: textKey('BENEFIT', part),
    params: part === 'driftPower' ? slidingPower(setup.car) : undefined,
    instead: [textKey('INSTEAD', part) as string].find(isTextKey),
    movesUpClass: !PARTS[part].keepsPi && classRoomOf(setup.car)?.points === 0,
    pages: pagesTouchedBy(part),
  })))

/** The style's parts that this car lacks, and those already ticked, so that a tick can be taken back. */
export const adviseParts = (setup: SetupState, recipe: Recipe): PartAdvice[] => {
  // A single gear has no spacing to set, so its final drive is all that needs opening.
  const fitting = (key: PartKey): PartKey =>
    key === 'raceTransmission' && gearCountOf(setup) === 1 && !setup.installed.includes(key) ? 'sportTransmission' : key
  const [required, upgrades] = [recipe.required.map(fitting), recipe.upgrades.map(fitting)]
  const isWorthNaming = (key: PartKey) => setup.installed.includes(key)
    || (!evidentlyHas(setup, key) && (PARTS[key].suits?.(setup, hasCorners(recipe)) ?? true))
  return adviceOn(setup, union(required, upgrades).filter(isWorthNaming), required)
}

/** Says how many gears a drag pass uses, and adds a transmission with more where that is clearly quicker. */
export const withDragTransmission = (
  setup: SetupState,
  parts: PartAdvice[],
  used: number,
  gearsWorthBuying?: number,
): PartAdvice[] => {
  const larger = gearsWorthBuying && GEAR_SETS.find((key) => (PARTS[key].gearCount ?? 0) >= gearsWorthBuying)
  const offered = GEAR_SETS.filter((key) => key === larger || setup.installed.includes(key))
  const required = parts.filter(({ kind }) => kind === 'required').map(({ part }) => part)
  return adviceOn(setup, [...parts.map(({ part }) => part), ...offered], required).map((advice) =>
    advice.part === 'raceTransmission' ? { ...advice, benefit: 'BENEFIT_DRAG_TRANSMISSION', params: { used } } : advice)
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
