import { type BySlider, isSliderKey, SLIDER_KEYS } from '@ctc/contract'
import { pick, sortBy, uniqBy } from 'es-toolkit'
import { type Difference, differences, isTrueOf } from '../model/build'
import type { FixedValue, SetupState } from '../model/types'
import { PARTS } from '../parts/catalog'
import { withClass } from '../setup/figures'
import { carryMeasured } from '../setup/measured'
import { inUnits } from '../setup/readings'
import { buildOf, PART_KEYS } from '../setup/traits'
import { keptValue } from '../targets/fixedValues'
import { currentSetup } from './game'
import { asRequests } from './target'
import type { PlanState, PlanTarget, RefitItem, Version } from './types'

const SLOT_OF = { drivetrain: 'drivetrain', gearCount: 'transmission', tires: 'tires' }

const itemOf = ({ trait, is }: Difference, { springKind = 'race' }: SetupState): RefitItem[] => {
  if (trait === 'drivetrain' || trait === 'gearCount' || trait === 'tires') {
    return [{ trait }]
  }
  const field = trait === 'springKind' ? 'springFront' : trait
  const part = PART_KEYS.find((key) => isSliderKey(field)
    ? PARTS[key].unlocks?.includes(field) && (PARTS[key].springKind ?? springKind) === springKind
    : key === field)
  return part ? [{ part, isOn: is !== false }] : []
}

/** Whether a car lacks the parts that a version had. */
export const needsRefit = (setup: SetupState, wanted: SetupState): boolean => !isTrueOf(buildOf(wanted), buildOf(setup))

/**
 * The parts that make a car the build of a version: one for each menu of the shop, and first a swap, which resets
 * others. Parts that only move the figures cannot be named unless they were ticked.
 */
export const refitItems = (setup: SetupState, wanted: SetupState): RefitItem[] => {
  const items = differences(buildOf(setup), buildOf(wanted)).flatMap((difference) => itemOf(difference, wanted))
  const menuOf = (item: RefitItem) => 'part' in item ? PARTS[item.part].slot ?? item.part : SLOT_OF[item.trait]
  // What goes on says more than what comes off, and later traits, up to the ticks, name a part more exactly.
  const telling = sortBy(items.reverse(), [(item) => 'part' in item ? 2 - Number(item.isOn) : 0])
  return sortBy(uniqBy(telling, menuOf), [(item) => Number(menuOf(item) !== 'drivetrain')])
}

/** The car once the game has loaded a version. What has been learned of that build since still holds. */
export const asLoaded = (setup: SetupState, version: SetupState): SetupState => {
  const state = inUnits(version, setup.units)
  if (!needsRefit(setup, version)) {
    const sliders = pick(state, ['values', 'units', 'knobs', 'unconfirmed', 'setByKnob'])
    return { ...setup, ...sliders, sources: { ...setup.sources, ...state.sources }, tires: state.tires }
  }
  const carried = carryMeasured(setup.measured, buildOf(setup), buildOf(version))
  const { sightings, panel } = version.measured
  return {
    ...state,
    car: withClass({ ...state.car, game: setup.car.game }),
    stock: setup.stock,
    measured: { ...carried, sightings: { ...sightings, ...carried.sightings }, panel: { ...panel, ...carried.panel } },
  }
}

/** The target that leads back to a version. Sliders of which it knows nothing are left alone. */
export const targetOfVersion = (plan: PlanState, { id, state, style, stripM, bias }: Version): PlanTarget => {
  const settings: BySlider<FixedValue> = {}
  for (const field of SLIDER_KEYS) {
    const { speedMs, ...told } = state.unconfirmed[field] ?? {}
    // An instruction gave no number, so the version's style gives it again.
    if (speedMs === undefined || field in state.values) {
      settings[field] = { ...told, ...keptValue(state, field), reason: 'REASON_PUT_BACK' }
    }
  }
  return {
    ...plan.target,
    ...style && { style, bias: bias ?? {} },
    customStripM: stripM ?? plan.target.customStripM,
    requested: asRequests(settings, 'putBack', buildOf(state)),
    refitTo: needsRefit(currentSetup(plan), state) ? id : null,
  }
}
