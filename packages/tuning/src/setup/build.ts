import { PAGE_TYPES, type PageType, type SliderKey } from '@ctc/contract'
import { filterSliders, isSpring } from '../sliders'
import type { Build, CarFigures, SetupState } from './types'

const NEW_BUILD: Build = { pinned: {}, sightings: {}, panel: {} }

/**
 * Names a build: a car with one set of figures and parts. Whatever was measured on it is filed under this id. Unticking
 * a part gives the earlier id back.
 */
export const buildIdOf = ({ revision, installed }: SetupState): string => [revision, ...[...installed].sort()].join('/')

/** A car of which only the figures are known. */
export const blankSetup = (car: CarFigures): SetupState => ({
  car,
  values: {},
  sources: {},
  units: {},
  knobs: {},
  unconfirmed: {},
  locked: [],
  setByKnob: [],
  installed: [],
  displaced: {},
  skipped: [],
  reshoot: [],
  revision: 0,
  build: NEW_BUILD,
})

/** Drops what is known of these sliders. */
export const forgetSliders = (setup: SetupState, fields: SliderKey[]): SetupState => {
  const stays = (field: SliderKey) => !fields.includes(field)
  return {
    ...setup,
    values: filterSliders(setup.values, stays),
    sources: filterSliders(setup.sources, stays),
    knobs: filterSliders(setup.knobs, stays),
    unconfirmed: filterSliders(setup.unconfirmed, stays),
    setByKnob: setup.setByKnob.filter(stays),
  }
}

/** Drops these sliders' settings, but not the knowledge that they move. */
export const forgetSettings = (setup: SetupState, fields: SliderKey[]): SetupState =>
  ({ ...forgetSliders(setup, fields), sources: setup.sources })

/**
 * Retires what held for the old build, and asks for the pages that would bring it back, along with `touched`.
 * `keepsEnds` names the sliders whose ends the change is known to leave alone.
 */
export const retireBuild = (
  setup: SetupState,
  touched: PageType[],
  keepsEnds: (field: SliderKey) => boolean,
): SetupState => {
  const { pinned, sightings, panel } = setup.build
  const gaveFacts: Partial<Record<PageType, boolean>> = {
    springs: sightings.springFront !== undefined,
    gearing: (panel.speedPerRatioMs ?? panel.speedPerFinalDriveMs) !== undefined,
    antiroll: panel.mechBalance !== undefined,
  }
  const reshoot = PAGE_TYPES.filter((page) => setup.reshoot.includes(page) || touched.includes(page) || gaveFacts[page])
  const build = {
    ...NEW_BUILD,
    pinned: filterSliders(pinned, keepsEnds),
    // A spring's knob is checked against the weight, which every change moves.
    sightings: filterSliders(sightings, (field) => keepsEnds(field) && !isSpring(field)),
  }
  return { ...setup, build, reshoot }
}

/** Whether parts have been changed since the car's PI, power and weight were read. */
export const hasOldFigures = ({ reshoot }: SetupState): boolean => reshoot.includes('stats')
