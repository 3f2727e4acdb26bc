import { PAGE_TYPES, type PageType, type SliderKey } from '@ctc/contract'
import { filterSliders } from '../sliders'
import type { Build, CarFigures, SetupState } from './types'

const NEW_BUILD: Build = { pinned: {}, sightings: {} }

/** A car of which only the figures are known. */
export const blankSetup = (car: CarFigures): SetupState => ({
  car,
  values: {},
  units: {},
  knobs: {},
  locked: [],
  flagged: [],
  installed: [],
  skipped: [],
  reshoot: [],
  build: NEW_BUILD,
})

/** Drops what is known of these sliders. */
export const forgetSliders = (setup: SetupState, fields: SliderKey[]): SetupState => {
  const stays = (field: SliderKey) => !fields.includes(field)
  return {
    ...setup,
    values: filterSliders(setup.values, stays),
    knobs: filterSliders(setup.knobs, stays),
    flagged: setup.flagged.filter(stays),
  }
}

/** Retires what held for the old build, and asks for the pages that would bring it back, along with `touched`. */
export const retireBuild = (setup: SetupState, touched: PageType[] = []): SetupState => {
  const { sightings, speedSource } = setup.build
  const gaveFacts: Partial<Record<PageType, boolean>> = {
    springs: sightings.springFront !== undefined,
    gearing: speedSource === 'graph',
  }
  const reshoot = PAGE_TYPES.filter((page) => setup.reshoot.includes(page) || touched.includes(page) || gaveFacts[page])
  return { ...setup, build: NEW_BUILD, reshoot }
}
